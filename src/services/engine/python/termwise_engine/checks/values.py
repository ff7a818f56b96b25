"""Compares two expressions by their values."""

from collections.abc import Sequence
from dataclasses import dataclass

from sympy import Abs, Basic, Expr, MatrixExpr, Order, S, Symbol

from ..calculus.evaluation import evaluate_calculus
from ..nodes import is_undefined
from ..real_analysis.identities import prove_zero_by_expansion
from ..real_analysis.signs import NONZERO, ZERO, Sign, get_sign
from .antiderivatives import (
    differentiate_antiderivative,
    evaluate_definite,
    is_inexact,
    list_integration_variables,
)
from .domains import prove_zero_on_domain
from .entries import list_entries
from .points import list_sample_points
from .statements import (
    Constraint,
    Point,
    Statement,
    collect_variables,
    evaluate_admissibility,
    evaluate_constraints,
    list_certain_constraints,
    list_constraints,
    map_constraints,
    map_statement,
)
from .variables import create_function_renaming
from .verdicts import CHECKED, UNDECIDED, UNRELATED, Verdict, create_differs_verdict

_SAMPLE_COUNT = 30
_INFINITIES = (S.Infinity, S.NegativeInfinity)


@dataclass(frozen=True)
class Value:
    formula: Basic
    restrictions: tuple[Constraint, ...]


@dataclass(frozen=True)
class _Domain:
    restrictions: Sequence[Constraint]
    conditions: Sequence[Statement]


def compare_values(previous: Value, following: Value, conditions: Sequence[Statement]) -> Verdict:
    """Compares where `previous` is real and `following` is defined, real or not.

    `2*log(x)` may therefore become `log(x**2)`, while the reverse step differs at x = -1.
    """
    if previous.formula == following.formula or _are_equal_matrix_expressions(previous, following):
        return CHECKED
    restrictions = [
        *previous.restrictions,
        *(
            Constraint(item.expression, NONZERO)
            for item in following.restrictions
            if _excludes_zero(item)
        ),
    ]
    domain = _Domain(restrictions, conditions)
    first, second = list_entries(previous.formula), list_entries(following.formula)
    if first is None or second is None:
        return UNDECIDED
    if first.shape != second.shape:
        return create_differs_verdict({}) if first.shape and second.shape else UNRELATED
    return _compare_entries(list(zip(first.values, second.values, strict=True)), domain)


def _excludes_zero(restriction: Constraint) -> bool:
    return Sign.ZERO not in restriction.signs


def _are_equal_matrix_expressions(first: Value, second: Value) -> bool:
    left, right = first.formula, second.formula
    return (
        isinstance(left, MatrixExpr)
        and isinstance(right, MatrixExpr)
        and left.doit().expand().doit() == right.doit().expand().doit()
    )


def _compare_entries(pairs: Sequence[tuple[Expr, Expr]], domain: _Domain) -> Verdict:
    substitutions = _find_substitutions(domain.conditions)
    differences = [_compute_difference(first, second, substitutions) for first, second in pairs]
    differences = [item for item in differences if not prove_zero_by_expansion(item)]
    if not differences:
        return CHECKED
    if any(difference.has(Order) or is_undefined(difference) for difference in differences):
        return UNDECIDED
    rename = create_function_renaming(differences)

    def prepare_expression(expression: Expr) -> Expr:
        return rename(evaluate_calculus(expression).xreplace(substitutions))

    domain = _Domain(
        map_constraints(domain.restrictions, prepare_expression),
        [map_statement(condition, prepare_expression) for condition in domain.conditions],
    )
    is_exact = not any(map(is_inexact, differences))
    differences = [prepare_expression(difference) for difference in differences]
    # A difference can be constant, as in 3*(x + 2) and 3*x + 2. Its point is still worth showing.
    variables = collect_variables(differences) or collect_variables(sum(pairs, ()))
    point = _find_counterexample(differences, variables, domain) if is_exact else None
    if point is not None:
        return create_differs_verdict(point)
    known = [*domain.restrictions, *list_certain_constraints(domain.conditions)]
    is_proved = all(prove_zero_on_domain(item, known) for item in differences)
    return CHECKED if is_proved else UNDECIDED


def _find_substitutions(conditions: Sequence[Statement]) -> dict[Symbol, Expr]:
    """The conditions that define a variable, such as `u = x**2`, solved for that variable."""
    substitutions: dict[Symbol, Expr] = {}
    for item in list_certain_constraints(conditions):
        defined = [
            name for name in collect_variables([item.expression]) if item.expression.diff(name) == 1
        ]
        if item.signs == ZERO and defined:
            definition = (defined[0] - item.expression).xreplace(substitutions)
            substitutions = {
                name: value.xreplace({defined[0]: definition})
                for name, value in substitutions.items()
            } | {defined[0]: definition}
    return substitutions


def _compute_difference(first: Expr, second: Expr, substitutions: dict[Symbol, Expr]) -> Expr:
    """An expression that is zero exactly if the two agree (antiderivatives up to a constant)."""
    variables = list_integration_variables([first, second])
    # After u = a*x, an integral over u alone is an antiderivative in x, the later letter.
    originals = variables - substitutions.keys() or {
        name for variable in variables for name in collect_variables([substitutions[variable]])[-1:]
    }
    if len(originals) == 1:
        return differentiate_antiderivative(first - second, originals.pop(), substitutions)
    # Equal infinite values have no difference. Otherwise, what both share needs no evaluation.
    if first.has(*_INFINITIES) or second.has(*_INFINITIES):
        first, second = evaluate_definite(first), evaluate_definite(second)
    return S.Zero if first == second else evaluate_definite(first - second).xreplace(substitutions)


def _find_counterexample(
    differences: Sequence[Expr], variables: Sequence[Symbol], domain: _Domain
) -> Point | None:
    constraints = [*domain.restrictions, *list_constraints(domain.conditions)]
    boundaries = [item.expression for item in constraints]
    boundaries += [node.args[0] for difference in differences for node in difference.atoms(Abs)]
    all_variables = collect_variables([*variables, *boundaries])
    for point in list_sample_points(all_variables, boundaries, _SAMPLE_COUNT):
        values = (difference.xreplace(point) for difference in differences)
        if (
            evaluate_admissibility(domain.conditions, point)
            and evaluate_constraints(domain.restrictions, point)
            # At a point, an infinite value is a pole. Without variables, it is a limit.
            and any(
                get_sign(value) in NONZERO
                for value in values
                if not (variables and value.is_infinite)
            )
        ):
            return {variable: point[variable] for variable in variables}
    return None
