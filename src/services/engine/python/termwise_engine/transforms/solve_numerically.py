"""Decimal solutions of one equation, for when Solve finds no closed form."""

import math

from sympy import Eq, Expr, Float, Rel, Symbol
from sympy.core.function import AppliedUndef

from ..errors import RefusalError
from ..numeric import compile_real_function
from ..real_analysis.relations import make_exact, substitute_sides
from ..real_analysis.signs import is_true
from ..real_analysis.zeros.scan import SCAN_LIMIT, locate_zeros
from ..solving.model import Problem
from ..statement import Alternatives
from .output import TransformOutput
from .solve_preparation import prepare_problem

_MAX_SOLUTION_COUNT = 10
_DIGIT_COUNT = 15


def solve_numerically(operand: list[Problem], variables: list[Symbol]) -> TransformOutput:
    """Return the real solutions that a scan finds. `operand` is as for `solve_problems`."""
    problems = [prepare_problem(*problem, variables) for problem in operand]
    zeros = {zero for problem in problems for zero in _locate_solutions(problem, variables)}
    if not zeros:
        raise RefusalError(f"No solution was found between −{SCAN_LIMIT} and {SCAN_LIMIT}")
    nearest = sorted(sorted(zeros, key=abs)[:_MAX_SOLUTION_COUNT])
    rows = [[Eq(variables[0], Float(zero, _DIGIT_COUNT), evaluate=False)] for zero in nearest]
    note = (
        f"These are the {_MAX_SOLUTION_COUNT} solutions nearest to 0; there are more"
        if len(zeros) > _MAX_SOLUTION_COUNT
        else f"Found by a search between −{SCAN_LIMIT} and {SCAN_LIMIT}; there may be others"
    )
    return TransformOutput(Alternatives(rows), note=note)


def _locate_solutions(problem: Problem, variables: list[Symbol]) -> list[float]:
    relations, facts = problem
    equations = [relation for relation in relations if isinstance(relation, Eq)]
    symbols = {symbol for relation in relations for symbol in relation.free_symbols}
    if len(equations) != 1 or len(variables) != 1 or symbols != set(variables):
        raise RefusalError("A numeric solution needs one equation in one unknown")
    if equations[0].has(AppliedUndef):
        raise RefusalError("A numeric solution needs a value for every function")
    (variable,) = variables
    difference = make_exact(equations[0]).lhs - make_exact(equations[0]).rhs
    tests = [item for item in relations + facts if item is not equations[0]]
    zeros = [_round_zero(zero, difference, variable) for zero in locate_zeros(difference, variable)]
    return [zero for zero in zeros if _is_allowed(zero, tests, variable)]


def _round_zero(zero: float, difference: Expr, variable: Symbol) -> float:
    """Prefer a short decimal that is as good a zero: bisection only approaches a multiple zero."""
    function = compile_real_function(difference, variable)
    rounded = round(zero, 4) + 0.0
    return rounded if abs(function(rounded)) <= abs(function(zero)) else zero


def _is_allowed(zero: float, tests: list[Rel], variable: Symbol) -> bool:
    value = {variable: Float(zero)}
    return (
        not (variable.is_integer and zero != math.floor(zero))
        and not (variable.is_positive and zero <= 0)
        and not (variable.is_negative and zero >= 0)
        and not (variable.is_nonzero and zero == 0)
        and all(
            is_true(substitute_sides(test, value))
            for test in tests
            if test.free_symbols == {variable}
        )
    )
