"""Compares two statements by their solutions, and by how one leads to the other."""

from collections.abc import Sequence
from dataclasses import replace

from sympy import Symbol

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.signs import NONZERO
from .antiderivatives import has_antiderivative
from .coincidences import agree_by_coincidence
from .consequences import recognize_consequence
from .constants import covers_family, is_same_family, list_constants
from .domains import prove_zero_on_domain
from .families import list_family_parameters, remove_parameter
from .implication import prove_equivalence, refute_by_signs
from .points import list_sample_points
from .provisos import list_domain_provisos
from .solution_sets import compare_solution_sets
from .statements import (
    Alternative,
    Constraint,
    Statement,
    collect_variables,
    count_equations,
    evaluate_constraints,
    evaluate_statement,
    get_only_equation,
    list_branch_equations,
    list_certain_constraints,
    list_expressions,
    map_statement,
)
from .substitutions import find_substitutions
from .variables import create_function_renaming
from .verdicts import CHECKED, UNDECIDED, Evidence, Verdict, create_differs_verdict

_SAMPLE_COUNT = 20


def compare_statements(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Verdict:
    expressions = list_expressions([previous, following])
    if not all(expression.is_commutative for expression in expressions):
        return UNDECIDED
    # An antiderivative has no single value, so a difference proves nothing.
    is_exact = not any(map(has_antiderivative, expressions))
    if not is_exact and prove_equivalence(previous, following, conditions, refute_by_signs):
        return CHECKED
    previous, following, *conditions = _prepare_statements(previous, following, conditions)
    if list_family_parameters(previous, following):
        # A point would fix the parameter, where the step allows any integer.
        is_proved = prove_equivalence(previous, following, conditions, refute_by_signs)
        return CHECKED if is_proved else UNDECIDED

    verdict = _compare_on_common_domain(previous, following, conditions)
    if verdict.is_right:
        is_coincidence = agree_by_coincidence(previous, following, conditions)
        return create_differs_verdict(Evidence("equation")) if is_coincidence else verdict
    if _are_identities(previous, following, conditions):
        return CHECKED
    if _absorbs_constant(previous, following, was_integrated=not is_exact):
        return CHECKED
    if not is_exact:
        return UNDECIDED
    return recognize_consequence(previous, following, conditions, verdict.evidence) or verdict


def _prepare_statements(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> list[Statement]:
    """Return both steps and then the conditions, in plain unknowns only where that is possible."""
    statements = [
        map_statement(item, evaluate_calculus) for item in (previous, following, *conditions)
    ]
    if _list_variables(previous) != _list_variables(following):
        substitutions = find_substitutions(conditions)
        statements = [
            map_statement(s, lambda side: side.xreplace(substitutions)) for s in statements
        ]
    rename_functions = create_function_renaming(list_expressions(statements))
    statements = [map_statement(statement, rename_functions) for statement in statements]
    steps, conditions = statements[:2], statements[2:]
    for parameter in list_family_parameters(*steps):
        rewritten = [remove_parameter(step, parameter) for step in steps]
        if None not in rewritten and parameter not in _list_variables(*conditions):
            steps = [step for step in rewritten if step is not None]
    return [*steps, *conditions]


def _list_variables(*statements: Statement) -> list[Symbol]:
    return collect_variables(list_expressions(statements))


def _compare_on_common_domain(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Verdict:
    """Rearranging `F = m*a` as `a = F/m` assumes `m != 0`, and the verdict says so.

    Where the equations determine every variable, a narrower domain can lose a solution instead.
    """
    before, after = _list_shared_restrictions(previous), _list_shared_restrictions(following)
    assumed = [
        (Alternative((item,)),)
        for item in (*after, *before)
        if item in after or item.signs == NONZERO
    ]
    has_free_variable = len(_list_variables(previous, following)) > max(
        1, count_equations(previous)
    )
    if assumed and has_free_variable:
        provisos = list_domain_provisos(before, after, list_certain_constraints(conditions))
        narrowed = [*conditions, *assumed]
        if provisos is not None and not prove_equivalence(previous, (), narrowed, refute_by_signs):
            return replace(
                compare_solution_sets(previous, following, narrowed), conditions=provisos
            )
    return compare_solution_sets(previous, following, conditions)


def _list_shared_restrictions(statement: Statement) -> list[Constraint]:
    return [
        restriction
        for alternative in statement[:1]
        for restriction in alternative.restrictions
        if all(restriction in other.restrictions for other in statement)
    ]


def _are_identities(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> bool:
    """Each line of a proof of an identity holds on its own domain, and the domains may differ."""
    steps = (previous, following)
    known = list_certain_constraints(conditions)
    return all(map(_holds_at_samples, steps)) and all(
        prove_zero_on_domain(step[0].comparisons[0].expression, [*step[0].restrictions, *known])
        for step in steps
    )


def _holds_at_samples(step: Statement) -> bool:
    """Whether `step` is an equation that holds at the sample points of its domain."""
    if get_only_equation(step) is None:
        return False
    expressions = list_expressions([step])
    points = list_sample_points(collect_variables(expressions), expressions, _SAMPLE_COUNT)
    inside = (point for point in points if evaluate_constraints(step[0].restrictions, point))
    return all(evaluate_statement(step, point) is not False for point in inside)


def _absorbs_constant(previous: Statement, following: Statement, was_integrated: bool) -> bool:
    """`following` may have several branches, as `y = ±sqrt(2*x + C)` has."""
    first = get_only_equation(previous)
    equations = list_branch_equations(following)
    if first is None or not equations:
        return False
    branches = [item.expression for item in equations]
    constants = list_constants(branches[0])
    # A line that is solved for the constant gives its value, and so absorbs nothing.
    if not constants or any(side in constants for item in equations for side in item.get_sides()):
        return False
    needs_constant = was_integrated and not list_constants(first.expression)
    family = first.expression + (constants[0] if needs_constant else 0)
    # An antiderivative holds on one interval, so it may cover only part of the family.
    return all(is_same_family(family, branch) for branch in branches) and (
        was_integrated or covers_family(family, branches)
    )
