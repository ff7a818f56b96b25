"""The constant and straight solutions that are lost when the variables are separated."""

from sympy import Dummy, Expr, Mul, Symbol, factor, simplify, solve

from ..nodes import is_undefined
from ..real_analysis.model import SolverLog, UnsolvableError
from ..real_analysis.zeros.finder import find_zeros
from .problem import FunctionProblem, Solution
from .substitutions import find_substitution


def list_constant_solutions(problem: FunctionProblem) -> list[Expr]:
    """A periodic family of them has `INTEGER_PARAMETER`."""
    if problem.is_recurrence or len(problem.functions) > 1:
        return []
    constant = Dummy(real=True)
    residual = problem.differences[0].subs(problem.functions[0], constant).doit()
    if is_undefined(residual):
        return []
    factors = Mul.make_args(factor(residual.as_numer_denom()[0]))
    equation = Mul(*(f for f in factors if f.has(constant) and not f.has(problem.variable)))
    zeros = _list_zeros(equation, constant)
    return [zero for zero in zeros if simplify(residual.subs(constant, zero)) == 0]


def list_lost_solutions(problem: FunctionProblem) -> list[Expr]:
    """Return the constant solutions, and those whose substituted unknown is constant."""
    values = list_constant_solutions(problem)
    if substitution := find_substitution(problem):
        (unknown,) = problem.unknowns
        zeros = _list_zeros(substitution.rate.as_numer_denom()[0], unknown)
        levels = [zero for zero in zeros if simplify(substitution.rate.subs(unknown, zero)) == 0]
        values += [substitution.old_unknown.subs(unknown, level) for level in levels]
    return list(dict.fromkeys(values))


def _list_zeros(expression: Expr, symbol: Symbol) -> list[Expr]:
    """Return candidates, or none if they cannot be found."""
    if not expression.has(symbol):
        return []
    try:
        return [zero.value for zero in find_zeros(expression, symbol, SolverLog()).candidates]
    except UnsolvableError:
        return []


def includes_constant(problem: FunctionProblem, family: Solution, value: Expr) -> bool:
    """Whether finite values of the constants of `family` make it equal `value`."""
    (equation,) = family.equations
    residual = (equation.lhs - equation.rhs).subs(problem.unknowns[0], value)
    constants = problem.list_constants(family)
    if is_undefined(residual) or not constants:
        return residual == 0
    if residual.xreplace(dict.fromkeys(constants, 0)) == 0:
        return True
    try:
        assignments = solve(residual, constants, dict=True)
    except NotImplementedError:
        return False
    return any(not any(v.has(problem.variable) for v in item.values()) for item in assignments)
