"""Compares two statements by their solutions, and by how one leads to the other."""

from collections.abc import Sequence
from dataclasses import replace

from sympy import Expr, Poly, Symbol, expand

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.factors import list_factors
from ..real_analysis.signs import NONZERO, Sign, get_sign
from .antiderivatives import has_antiderivative
from .consequences import recognize_consequence
from .constants import covers_family, is_same_family, list_constants
from .domains import prove_zero_on_domain
from .families import list_family_parameters, remove_parameter
from .implication import prove_equivalence, refute_by_signs
from .points import list_chart_values, list_sample_points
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
        is_coincidence = _have_unrelated_factors(previous, following) or _changes_one_side(
            previous, following
        )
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
    equations = [item for part in following if (item := get_only_equation((part,)))]
    if first is None or not equations or len(equations) < len(following):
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


def _have_unrelated_factors(previous: Statement, following: Statement) -> bool:
    """Whether each relation has a factor with no real zero that the other lacks.

    Such a factor may be dropped or added, but `x**2 + 3*x + 4` does not become `x**2 + 3*x + 8`.
    """
    variables = _list_variables(previous, following)
    comparisons = [item.comparisons for step in (previous, following) for item in step]
    if len(variables) != 1 or len(previous) != 1 or [len(item) for item in comparisons] != [1, 1]:
        return False
    expressions = [items[0].expression for items in comparisons]
    first, second = (
        {base for base, _ in list_factors(item) if base.is_Add} for item in expressions
    )
    old, new = (
        [base for base in bases if _has_no_zero(base, variables[0])]
        for bases in (first - second, second - first)
    )
    # An identity can relate factors in different functions, such as `sec(x)` and `cos(x)`.
    kernels = {kernel for base in old + new for kernel in _list_kernels(base, variables[0])}
    return bool(old and new) and len(kernels) <= 1


def _changes_one_side(previous: Statement, following: Statement) -> bool:
    """Whether an equation with no solution keeps one side, while the other gains a constant."""
    first, second = get_only_equation(previous), get_only_equation(following)
    if first is None or second is None or not expand(first.expression).is_number:
        return False
    pairs = zip(first.get_sides(), second.get_sides(), strict=True)
    changes = [expand(after - before) for before, after in pairs if before.free_symbols]
    return len(changes) == 2 and all(item.is_number for item in changes) and changes.count(0) == 1


def _has_no_zero(factor: Expr, variable: Symbol) -> bool:
    if not (factor.has(variable) and variable.is_real):
        return False
    values, is_complete = list_chart_values([factor], variable)
    signs = {get_sign(factor.xreplace({variable: value})) for value in values}
    return is_complete and Sign.ZERO not in signs


def _list_kernels(factor: Expr, variable: Symbol) -> list[Expr]:
    """Return the functions of `variable` in which `factor` is a polynomial."""
    return [generator for generator in Poly(factor).gens if generator.has(variable)]
