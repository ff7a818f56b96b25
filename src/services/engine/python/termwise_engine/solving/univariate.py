"""Solves relations that hold together for one variable."""

from collections.abc import Sequence

import sympy
from sympy import Eq, Expr, Ne, Rel, Symbol

from ..errors import RefusalError
from ..nodes import is_undefined
from ..printer import print_source
from ..real_analysis.families import (
    find_common_period,
    get_spacing,
    is_periodic,
    list_function_periods,
    list_members,
    merge_families,
    sort_distinct,
)
from ..real_analysis.identities import prove_zero
from ..real_analysis.implication import find_possible_signs
from ..real_analysis.model import INTEGER_PARAMETER, Candidate, SolverLog
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import is_real_number, is_true
from ..real_analysis.zeros.finder import find_zeros
from .model import Branch
from .regions import solve_region
from .rounding import remove_rounding


def solve_univariate(
    relations: Sequence[Rel], restrictions: Sequence[Rel], variable: Symbol, log: SolverLog
) -> list[Branch]:
    """Solve `relations` where `restrictions`, the domain and the known conditions, hold."""
    relations = [part for relation in relations for part in remove_rounding(relation, variable)]
    equation = next((r for r in relations if isinstance(r, Eq) and r.has(variable)), None)
    if equation is None and any(not relation.has(variable) for relation in relations):
        return _solve_without_variable(relations, restrictions, variable, log)
    zeros = equation is not None and find_zeros(equation.lhs - equation.rhs, variable, log)
    if not zeros or zeros.has_intervals:
        return _solve_inequalities(relations, restrictions, variable)

    tests = [relation for relation in relations if relation is not equation or not zeros.is_exact]
    families = [
        c for c in zeros.candidates if get_spacing(c.value) is not None and not c.conditions
    ]
    merged, undecided = _merge_valid_members(families, [*restrictions, *relations], variable)
    branches = [_test_candidate(Candidate(family), undecided, variable) for family in merged]
    for candidate in zeros.candidates:
        value = candidate.value
        if (
            candidate in families
            or (not undecided and _is_member(value, merged))
            or not _is_admissible(value, log)
        ):
            continue
        # A numeric candidate is cheap to test, so even an exact one is.
        statements = [*restrictions, *(relations if value.is_number else tests)]
        branches.append(_test_candidate(candidate, statements, variable))
        if zeros.is_exact and find_conditions_at(restrictions, {variable: value}) is None:
            log.exclusions.append(Eq(variable, value, evaluate=False))
    return [member for branch in branches if branch for member in _expand_bounded_family(branch)]


def _test_candidate(
    candidate: Candidate, relations: Sequence[Rel], variable: Symbol
) -> Branch | None:
    """Return the branch of `candidate`, or None if it fails one of `relations`."""
    conditions = find_conditions_at(relations, {variable: candidate.value})
    reduced = (
        None if conditions is None else reduce_conditions([*candidate.conditions, *conditions])
    )
    if reduced is None:
        return None
    return Branch((Eq(variable, candidate.value, evaluate=False),), tuple(reduced))


def find_conditions_at(relations: Sequence[Rel], values: dict[Expr, Expr]) -> list[Rel] | None:
    """Substitute `values`. Return the relations that stay undecided, or None if one is false."""
    undecided: list[Rel] = []
    for relation in relations:
        instance = substitute_sides(relation, values)
        if is_undefined(instance):
            return None
        if instance.free_symbols:
            difference = instance.lhs - instance.rhs
            simplify = sympy.simplify if isinstance(relation, Eq) else sympy.together
            instance = relation.func(simplify(sympy.expand(difference)), 0, evaluate=False)
        if instance.free_symbols:
            undecided.append(instance)
        elif not is_true(instance):
            return None
    return undecided


def _is_admissible(value: Expr, log: SolverLog) -> bool:
    return log.is_complex or not value.is_number or is_real_number(value)


def _solve_without_variable(
    relations: Sequence[Rel], restrictions: Sequence[Rel], variable: Symbol, log: SolverLog
) -> list[Branch]:
    """Handle relations from which the variable cancelled: they hold for all values or none."""
    conditions = find_conditions_at([r for r in relations if not r.has(variable)], {})
    if conditions is None:
        return []
    remaining = [relation for relation in relations if relation.has(variable)]
    branches = solve_univariate(remaining, restrictions, variable, log)
    return [Branch(branch.statements, (*branch.conditions, *conditions)) for branch in branches]


def _merge_valid_members(
    families: list[Candidate], relations: Sequence[Rel], variable: Symbol
) -> tuple[list[Expr], list[Rel]]:
    """Test the members of linear `families` over one period, and merge those that pass.

    Return the merged families, and the relations whose truth differs from period to period.
    """
    if not families:
        return [], []
    spacings = [get_spacing(family.value) for family in families]
    period = find_common_period([*spacings, *list_function_periods(relations, variable)])
    members = [member for family in families for member in list_members(family.value, 0, period)]
    offsets: list[Expr] = []
    undecided: list[Rel] = []
    for offset in sort_distinct([*members, period])[:-1]:
        family = offset + period * INTEGER_PARAMETER
        outcomes = {
            relation: find_conditions_at(
                [relation], {variable: offset if is_periodic(relation, variable) else family}
            )
            for relation in relations
        }
        if None not in outcomes.values():
            offsets.append(offset)
            undecided += [relation for relation in relations if outcomes[relation]]
    return merge_families(offsets, period), list(dict.fromkeys(undecided))


def _is_member(value: Expr, families: list[Expr]) -> bool:
    is_comparable = value.is_number and value.is_real
    return is_comparable and any(list_members(family, value, value) for family in families)


def _expand_bounded_family(branch: Branch) -> list[Branch]:
    """Round the bounds on the integer parameter, and list the members if they are finite."""
    bounds = [
        condition
        for condition in branch.conditions
        if condition.lhs == INTEGER_PARAMETER and condition.rhs.is_number
        if condition.rel_op not in ("==", "!=")
    ]
    others = tuple(condition for condition in branch.conditions if condition not in bounds)
    rounded = list(map(_round_bound, bounds))
    lower = max((bound.rhs for bound in rounded if bound.rel_op == ">="), default=None)
    upper = min((bound.rhs for bound in rounded if bound.rel_op == "<="), default=None)
    if lower is None or upper is None:
        tightest = {bound for bound in rounded if bound.rhs in (lower, upper)}
        return [Branch(branch.statements, (*tightest, *others))]
    members: list[Branch] = []
    for index in list_members(INTEGER_PARAMETER, lower, upper):
        values = {INTEGER_PARAMETER: index}
        if (conditions := find_conditions_at(others, values)) is not None:
            members.append(
                Branch((substitute_sides(branch.statements[0], values),), tuple(conditions))
            )
    return members


def _round_bound(bound: Rel) -> Rel:
    match bound.rel_op:
        case ">":
            return sympy.Ge(bound.lhs, sympy.floor(bound.rhs) + 1)
        case ">=":
            return sympy.Ge(bound.lhs, sympy.ceiling(bound.rhs))
        case "<":
            return sympy.Le(bound.lhs, sympy.ceiling(bound.rhs) - 1)
        case _:
            return sympy.Le(bound.lhs, sympy.floor(bound.rhs))


def _solve_inequalities(
    relations: Sequence[Rel], restrictions: Sequence[Rel], variable: Symbol
) -> list[Branch]:
    constraints = [restriction for restriction in restrictions if restriction.has(variable)]
    known = [restriction for restriction in restrictions if not restriction.has(variable)]
    statements = [*constraints, *relations]
    numeric = [relation for relation in statements if relation.free_symbols == {variable}]
    symbolic = [
        _isolate_linear(relation, variable, known)
        for relation in statements
        if relation not in numeric and not _is_identity(relation)
    ]
    if symbolic and not numeric:
        return [Branch(tuple(symbolic))]
    return [Branch((*branch.statements, *symbolic)) for branch in solve_region([numeric], variable)]


def _is_identity(relation: Rel) -> bool:
    return isinstance(relation, Eq) and prove_zero(relation.lhs - relation.rhs)


def _isolate_linear(relation: Rel, variable: Symbol, known: Sequence[Rel]) -> Rel:
    """Solve an inequality with symbolic coefficients, which is possible if it is linear."""
    difference = sympy.expand(relation.lhs - relation.rhs)
    slope = difference.diff(variable)
    if slope.has(variable) or not difference.is_polynomial(variable):
        raise RefusalError("The solution depends on the values of the other symbols")
    signs = find_possible_signs(slope, known)
    if signs not in ({1}, {-1}) and not (isinstance(relation, Ne) and 0 not in signs):
        raise RefusalError(
            f"The solution depends on the sign of {print_source(slope)}; "
            "declare it positive or negative in Symbols"
        )
    operator = relation.rel_op if signs == {1} else relation.reversed.rel_op
    return Rel(variable, -difference.subs(variable, 0) / slope, operator, evaluate=False)
