"""Solves systems of equations by elimination."""

from collections.abc import Sequence

import sympy
from sympy import Dummy, Eq, Expr, Ne, Rel, S, Symbol

from ..errors import RefusalError
from ..forms import expand_numerator
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import substitute_sides
from .model import Branch
from .univariate import find_conditions_at, solve_univariate

# The values of some unknowns in terms of the others, and the conditions under which they exist.
Assignment = tuple[dict[Symbol, Expr], list[Rel]]


def solve_system(
    relations: Sequence[Rel],
    restrictions: Sequence[Rel],
    unknowns: Sequence[Symbol],
    log: SolverLog,
) -> list[Branch]:
    """Return a branch for each solution. An unknown that stays free has no statement."""
    equations = [relation for relation in relations if isinstance(relation, Eq)]
    if not equations:
        raise RefusalError("Inequalities can be solved for one variable at a time")
    constraints = [*restrictions, *(r for r in relations if r not in equations)]
    expressions = [equation.lhs - equation.rhs for equation in equations]
    branches: list[Branch] = []
    for values, conditions in _eliminate_unknowns(expressions, unknowns, log):
        remaining = find_conditions_at([*constraints, *conditions], values)
        reduced = None if remaining is None else reduce_conditions(remaining)
        if reduced is None:
            continue
        solved = [unknown for unknown in unknowns if unknown in values]
        if not solved:
            raise RefusalError("These equations hold for all values")
        statements = tuple(Eq(unknown, values[unknown], evaluate=False) for unknown in solved)
        branches.append(Branch(statements, tuple(reduced)))
    return branches


def _eliminate_unknowns(
    expressions: Sequence[Expr], unknowns: Sequence[Symbol], log: SolverLog
) -> list[Assignment]:
    """Solve `expressions = 0`: solve one equation for one unknown, substitute, and repeat."""
    numerators = [expand_numerator(item) for item in expressions]
    constants = [Eq(item, 0, evaluate=False) for item in numerators if not item.has(*unknowns)]
    conditions = find_conditions_at(constants, {})
    if conditions is None:
        return []
    numerators = [numerator for numerator in numerators if numerator.has(*unknowns)]
    if not numerators:
        return [({}, conditions)]

    assignments: list[Assignment] = []
    remaining, steps = _solve_one_step(numerators, unknowns, log)
    for values, step_conditions in steps:
        substituted = [expression.xreplace(values) for expression in remaining]
        for later_values, later_conditions in _eliminate_unknowns(substituted, unknowns, log):
            resolved = {unknown: value.xreplace(later_values) for unknown, value in values.items()}
            assignments.append(
                (resolved | later_values, conditions + step_conditions + later_conditions)
            )
    return assignments


def _solve_one_step(
    expressions: list[Expr], unknowns: Sequence[Symbol], log: SolverLog
) -> tuple[list[Expr], list[Assignment]]:
    """Return the equations that remain, and the alternatives for what the others determine."""
    present = [unknown for unknown in unknowns if any(item.has(unknown) for item in expressions)]
    if (values := _apply_cramer_rule(expressions, present, log)) is not None:
        return [], [(values, [])]

    pivots = [
        (expression, unknown, slope)
        for unknown in present
        for expression in expressions
        if expression.is_polynomial(unknown)
        and (slope := expression.diff(unknown)) != 0
        and not slope.has(*present)
    ]
    if pivots:
        expression, unknown, slope = min(pivots, key=lambda pivot: not pivot[2].is_number)
        log.assumptions.append(Ne(slope, 0, evaluate=False))
        value = -expression.subs(unknown, 0) / slope
        return _omit_expression(expressions, expression), [({unknown: value}, [])]

    for expression in expressions:
        own_unknowns = [unknown for unknown in present if expression.has(unknown)]
        if len(own_unknowns) == 1:
            return _omit_expression(expressions, expression), _solve_for_unknown(
                expression, own_unknowns[0], log
            )

    for expression in expressions:
        # In `x*y - 1`, the coefficient of `x` cannot be zero.
        constant, term = expression.as_independent(*present, as_Add=True)
        for unknown in present:
            if constant.is_nonzero and not (slope := sympy.cancel(term / unknown)).has(unknown):
                step = {unknown: -constant / slope}, [Ne(slope, 0, evaluate=False)]
                return _omit_expression(expressions, expression), [step]

    if all(expression.is_polynomial(*present) for expression in expressions):
        if any(expression.free_symbols - set(present) for expression in expressions):
            raise UnsolvableError
        basis = sympy.groebner(expressions, *present, order="lex").exprs
        if set(basis) != set(expressions):
            return list(basis), [({}, [])]

    for expression in expressions:
        # In `exp(x) + exp(y) - 5`, the one term with `x` can be undone.
        for unknown in present:
            term = expression.as_independent(unknown, as_Add=True)[1]
            is_invertible = term.free_symbols == {unknown} and term.count(unknown) == 1
            if is_invertible and term.has(sympy.exp, sympy.log):
                assignments = _solve_for_unknown(expression, unknown, log)
                return _omit_expression(expressions, expression), assignments
    raise UnsolvableError


def _apply_cramer_rule(
    expressions: list[Expr], unknowns: list[Symbol], log: SolverLog
) -> dict[Expr, Expr] | None:
    """Solve a square linear system, whose only condition is a nonzero determinant."""
    matrix = sympy.Matrix(expressions).jacobian(unknowns)
    is_linear = all(item.is_polynomial(*unknowns) for item in expressions)
    if not is_linear or not matrix.is_square or matrix.has(*unknowns):
        return None
    determinant = sympy.simplify(matrix.det())
    if determinant == 0:
        return None
    log.assumptions.append(Ne(determinant, 0, evaluate=False))
    constants = -sympy.Matrix(expressions).xreplace(dict.fromkeys(unknowns, S.Zero))
    return dict(zip(unknowns, matrix.cramer_solve(constants), strict=True))


def _solve_for_unknown(expression: Expr, unknown: Symbol, log: SolverLog) -> list[Assignment]:
    # Each periodic unknown needs a parameter of its own.
    parameter = {INTEGER_PARAMETER: Dummy("n", integer=True)}
    assignments: list[Assignment] = []
    for branch in solve_univariate([Eq(expression, 0, evaluate=False)], [], unknown, log):
        statement = branch.statements[0]
        if not isinstance(statement, Eq):
            raise UnsolvableError
        conditions = [substitute_sides(condition, parameter) for condition in branch.conditions]
        assignments.append(({unknown: statement.args[1].xreplace(parameter)}, conditions))
    return assignments


def _omit_expression(expressions: list[Expr], omitted: Expr) -> list[Expr]:
    return [expression for expression in expressions if expression is not omitted]
