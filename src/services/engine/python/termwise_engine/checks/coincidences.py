"""Recognizes relations that have the same solutions, though no step leads from one to the other."""

from collections.abc import Sequence

from sympy import Expr, Mul, Poly, Symbol, expand

from ..real_analysis.factors import list_factors
from ..real_analysis.signs import ZERO, Sign, get_sign
from .points import list_chart_values
from .solution_sets import compare_solution_sets
from .statements import (
    Constraint,
    Statement,
    collect_variables,
    get_only_equation,
    list_branch_equations,
    list_expressions,
)


def agree_by_coincidence(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> bool:
    """Both statements must have the same solutions under `conditions`."""
    if _changes_one_side(previous, following):
        return True
    variables = collect_variables(list_expressions([previous, following]))
    expressions = _find_changed_expressions(previous, following)
    if len(variables) != 1 or expressions is None:
        return False
    variable = variables[0]
    factors = [dict(list_factors(expression)) for expression in expressions]
    # A factor with no real zero may be dropped or added, but not exchanged for another.
    sums = [{base for base in items if base.is_Add} for items in factors]
    old, new = (
        {base for base in bases if _has_no_zero(base, variable)}
        for bases in (sums[0] - sums[1], sums[1] - sums[0])
    )
    if _is_exchange(old, new, variable):
        return True
    # The same holds for any factor if no solution is admissible, as in `2*x = -10` for `x > 0`.
    first, second = (
        {base for base, exponent in items.items() if exponent > 0 and base.has(variable)}
        for items in factors
    )
    return (
        _is_exchange(first - second, second - first, variable)
        and compare_solution_sets(previous, (), conditions).is_right
    )


def _find_changed_expressions(previous: Statement, following: Statement) -> list[Expr] | None:
    """Return `lhs - rhs` of the only relation in which the statements differ, before and after."""
    before, after = _collect_relations(previous), _collect_relations(following)
    if len(before - after) != 1 or len(after - before) != 1:
        return None
    return [item.expression for item in (*(before - after), *(after - before))]


def _collect_relations(statement: Statement) -> set[Constraint]:
    """Equations joined by `or` count as their product. Other disjunctions give no relation."""
    if len(statement) == 1:
        return set(statement[0].comparisons)
    factors = [item.expression for item in list_branch_equations(statement)]
    return {Constraint(Mul(*factors), ZERO)} if factors else set()


def _is_exchange(old: set[Expr], new: set[Expr], variable: Symbol) -> bool:
    if not (old and new):
        return False
    # An identity can relate factors in different functions, such as `sec(x)` and `cos(x)`.
    return len({kernel for base in old | new for kernel in _list_kernels(base, variable)}) <= 1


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
