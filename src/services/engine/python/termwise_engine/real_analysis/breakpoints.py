"""The points where an elementary function jumps, bends or stops being real."""

from itertools import combinations

import sympy
from sympy import Expr, Symbol

from ..nodes import find_nodes
from ..real_root import RealRoot

_BREAKING_AT_ZERO = (
    *(RealRoot, sympy.log, sympy.Abs, sympy.sign, sympy.Heaviside),
    *(sympy.coth, sympy.csch, sympy.acot),
)
_BREAKING_AT_ONE = (sympy.asin, sympy.acos, sympy.acosh, sympy.atanh)
_ENTIRE_FUNCTIONS = (sympy.exp, sympy.sin, sympy.cos, sympy.sinh, sympy.cosh, sympy.erf)
_CONTINUOUS_REAL_FUNCTIONS = (sympy.atan, sympy.tanh, sympy.sech, sympy.asinh)
_CASE_FUNCTIONS = (sympy.Piecewise, sympy.Max, sympy.Min)


def list_breakpoint_expressions(expression: Expr, variable: Symbol) -> list[Expr]:
    """Return expressions whose zeros include the breakpoints of every power and known function."""
    powers = find_nodes(expression, variable, sympy.Pow)
    functions = find_nodes(expression, variable, sympy.Function)
    extrema = find_nodes(expression, variable, sympy.Max, sympy.Min)
    return [
        *(power.base for power in powers if not (power.exp.is_Integer and power.exp > 0)),
        *(item for item in map(get_breakpoint_expression, functions) if item is not None),
        *(case.lhs - case.rhs for case in find_nodes(expression, variable, sympy.Rel)),
        *(first - second for call in extrema for first, second in combinations(call.args, 2)),
    ]


def get_breakpoint_expression(function: Expr) -> Expr | None:
    """Return what is zero at the breakpoints of the call `function`, or None if none is known."""
    argument = function.args[0]
    if isinstance(function, _BREAKING_AT_ZERO):
        return argument
    if isinstance(function, sympy.tan | sympy.sec):
        return sympy.cos(argument)
    if isinstance(function, sympy.cot | sympy.csc):
        return sympy.sin(argument)
    return argument**2 - 1 if isinstance(function, _BREAKING_AT_ONE) else None


def has_known_breakpoints(expression: Expr, variable: Symbol) -> bool:
    """Whether `expression` is continuous away from the zeros of its breakpoint expressions."""
    real_functions = (*_CONTINUOUS_REAL_FUNCTIONS, *_CASE_FUNCTIONS) if variable.is_real else ()
    return all(
        isinstance(function, (*_ENTIRE_FUNCTIONS, *real_functions))
        or get_breakpoint_expression(function) is not None
        for function in find_nodes(expression, variable, sympy.Function)
    )
