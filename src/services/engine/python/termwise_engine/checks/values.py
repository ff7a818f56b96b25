"""Compares two expressions by their values."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from sympy import (
    Basic,
    Derivative,
    Dummy,
    Expr,
    MatrixExpr,
    Pow,
    Rel,
    S,
)

from ..calculus.generic_case import evaluate_generic_case
from ..errors import NoValueError
from ..nodes import is_undefined
from .antiderivatives import (
    has_antiderivative,
    list_antiderivatives,
    remove_antiderivatives,
)
from .claims import Claim, are_plainly_equal, decide_claims, list_antiderivative_claims
from .constants import covers_family, is_integration_constant, is_same_family, list_constants
from .entries import list_entries
from .provisos import list_domain_provisos
from .statements import (
    Constraint,
    Statement,
    collect_variables,
    create_constraint,
    list_certain_constraints,
)
from .substitutions import find_substitutions
from .verdicts import (
    CHECKED,
    UNDECIDED,
    UNRELATED,
    Evidence,
    Verdict,
    create_differs_verdict,
)

_NO_VALUE = create_differs_verdict(Evidence("noValue"))


@dataclass(frozen=True)
class Value:
    formula: Basic
    restrictions: tuple[Constraint, ...]


def compare_values(previous: Value, following: Value, conditions: Sequence[Statement]) -> Verdict:
    """Compare where both are real. The verdict's conditions say how that narrows the domain."""
    known = list_certain_constraints(conditions)
    provisos = list_domain_provisos(previous.restrictions, following.restrictions, known)
    if provisos is None:
        return _NO_VALUE
    if previous.formula == following.formula or _are_equal_matrix_expressions(previous, following):
        return Verdict("checked", provisos)
    first, second = list_entries(previous.formula), list_entries(following.formula)
    if first is None or second is None:
        return UNDECIDED
    if first.shape != second.shape:
        return (
            create_differs_verdict(Evidence("value")) if first.shape and second.shape else UNRELATED
        )
    pairs = list(zip(first.values, second.values, strict=True))
    restrictions = [*previous.restrictions, *following.restrictions]
    verdict = _compare_entries(pairs, restrictions, conditions)
    if not verdict.is_right and (bounds := _list_base_bounds([*first.values, *second.values])):
        retried = _compare_entries(pairs, [*restrictions, *bounds], conditions)
        if retried.is_right:
            verdict = replace(retried, conditions=[item.get_relation() for item in bounds])
    if len(pairs) == 1:
        verdict = _allow_for_constants(verdict, *pairs[0])
    # That an antiderivative is undefined at some points goes without saying.
    variables = [item.limits[0][0] for item in list_antiderivatives(first.values)]
    provisos = [item for item in provisos if not (item.rel_op == "!=" and item.has(*variables))]
    return replace(verdict, conditions=[*provisos, *verdict.conditions])


def _list_base_bounds(scalars: Sequence[Expr]) -> list[Constraint]:
    """The laws of powers with variable exponents, such as `(a*b)**n`, assume positive bases."""
    powers = [power for scalar in scalars for power in scalar.atoms(Pow) if power.exp.free_symbols]
    free_symbols = collect_variables(scalars)
    bases = [
        item for item in collect_variables(power.base for power in powers) if item in free_symbols
    ]
    return [
        create_constraint(base, S.Zero, ">")
        for base in bases
        if base.is_real and not base.is_positive
    ]


def _are_equal_matrix_expressions(first: Value, second: Value) -> bool:
    left, right = first.formula, second.formula
    return (
        isinstance(left, MatrixExpr)
        and isinstance(right, MatrixExpr)
        and left.doit().expand().doit() == right.doit().expand().doit()
    )


def _allow_for_constants(verdict: Verdict, first: Expr, second: Expr) -> Verdict:
    """Let `C` absorb a constant, and remind of it where an antiderivative has none."""
    has_constant = has_antiderivative(second) or any(
        map(is_integration_constant, collect_variables([second]))
    )
    if list_antiderivatives([first]):
        needs_reminder = verdict.is_right and not has_constant
        return replace(verdict, reminder="constantOfIntegration") if needs_reminder else verdict
    constants = list_constants(first) or list_constants(second)
    if verdict.is_right or not constants or has_antiderivative(second):
        return verdict
    ordinate = Dummy("y", real=True)
    families = [
        side + (0 if list_constants(side) else constants[0]) - ordinate for side in (first, second)
    ]
    if not (is_same_family(*families) and covers_family(families[0], families[1:])):
        return verdict
    return CHECKED if has_constant else Verdict("checked", reminder="constantOfIntegration")


def _compare_entries(
    pairs: Sequence[tuple[Expr, Expr]],
    restrictions: Sequence[Constraint],
    conditions: Sequence[Statement],
) -> Verdict:
    pairs = [pair for pair in pairs if not are_plainly_equal(*pair)]
    substitutions = find_substitutions(conditions)
    assumed: list[Rel] = []
    claims: list[Claim] = []
    for first, second in pairs:
        if list_antiderivatives([first, second]):
            if (found := list_antiderivative_claims(first, second, substitutions)) is None:
                return UNDECIDED
            claims += found
            continue
        left, right = (_evaluate_side(side, assumed) for side in (first, second))
        if left is None or right is None:
            evidence = Evidence("noValue", {}, left, right)
            return UNDECIDED if left is right else create_differs_verdict(evidence)
        if left != right:
            claims.append(Claim(left.xreplace(substitutions), right.xreplace(substitutions)))
    restrictions = [
        *restrictions,
        *(create_constraint(item.lhs, item.rhs, item.rel_op) for item in assumed),
    ]
    verdict = decide_claims(claims, restrictions, conditions, substitutions)
    # An integral inside a function has no single value, so a difference proves nothing.
    is_ambiguous = any(_has_inner_antiderivative(side) for pair in pairs for side in pair)
    if verdict.status == "differs" and is_ambiguous:
        return UNDECIDED
    return replace(verdict, conditions=list(dict.fromkeys(assumed)))


def _has_inner_antiderivative(expression: Expr) -> bool:
    """The derivative of an integral has a single value, and does not count."""
    outer = remove_antiderivatives(expression)
    derivatives = {node: Dummy() for node in outer.atoms(Derivative)}
    return has_antiderivative(outer.xreplace(derivatives))


def _evaluate_side(side: Expr, assumed: list[Rel]) -> Expr | None:
    try:
        value = evaluate_generic_case(side, assumed)
    except NoValueError:
        return None
    return None if is_undefined(value) else value
