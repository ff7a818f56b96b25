"""Recognizes relations that have the same solutions, though no step leads from one to the other."""

from collections.abc import Sequence

from sympy import Expr, Mul, Poly, Symbol, expand

from ..real_analysis.factors import list_factors
from ..real_analysis.signs import ZERO, is_zero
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
    relations = _find_changed_relations(previous, following)
    if len(variables) != 1 or relations is None:
        return False
    variable = variables[0]
    before, after = (relation.expression for relation in relations)
    # A factor with no real zero may be dropped or added, but not exchanged for another.
    sums = [{base for base, _ in list_factors(item) if base.is_Add} for item in (before, after)]
    old, new = (
        {base for base in bases if _list_zeros(base, variable) == []}
        for bases in (sums[0] - sums[1], sums[1] - sums[0])
    )
    if _is_exchange(old, new, variable):
        return True
    # The same holds for a factor whose zeros are not admissible, such as `x + 3` for `x > 0`.
    old = _collect_unshared_factors(before, after, variable)
    new = _collect_unshared_factors(after, before, variable)
    if not _is_exchange(old, new, variable):
        return False
    # Another degree can come from a power of both sides: `x**3 = 8` to `x**2 = 4`, for `x > 0`.
    degrees = {Poly(Mul(*factors)).total_degree() for factors in (old, new)}
    if len(degrees) == 1 and all(relation.signs == ZERO for relation in relations):
        return True
    return compare_solution_sets(previous, (), conditions).is_right


def _find_changed_relations(previous: Statement, following: Statement) -> list[Constraint] | None:
    """Return the only relation in which the statements differ, before and after."""
    before, after = _collect_relations(previous), _collect_relations(following)
    if len(before - after) != 1 or len(after - before) != 1:
        return None
    return [*(before - after), *(after - before)]


def _collect_unshared_factors(expression: Expr, other: Expr, variable: Symbol) -> set[Expr]:
    """Return the factors of the numerator that `other` lacks, along with each of their zeros.

    The zeros decide, because `x**2 - 2` does not factor into `x - sqrt(2)` and `x + sqrt(2)`.
    """
    bases = {base for base, exponent in list_factors(expression) if exponent > 0}
    return {
        base
        for base in bases - {base for base, _ in list_factors(other)}
        if (zeros := _list_zeros(base, variable)) is not None
        if not any(is_zero(other.xreplace({variable: zero})) for zero in zeros)
    }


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


def _list_zeros(factor: Expr, variable: Symbol) -> list[Expr] | None:
    """Return the real zeros of `factor`, or None if it is constant or they are not all known."""
    if not (factor.has(variable) and variable.is_real):
        return None
    values, is_complete = list_chart_values([factor], variable)
    zeros = [value for value in values if is_zero(factor.xreplace({variable: value}))]
    return zeros if is_complete else None


def _list_kernels(factor: Expr, variable: Symbol) -> list[Expr]:
    """Return the functions of `variable` in which `factor` is a polynomial."""
    return [generator for generator in Poly(factor).gens if generator.has(variable)]
