"""The points where an elementary function jumps, bends or stops being real."""

from typing import Any

import sympy

from ..nodes import find_nodes
from ..real_root import RealRoot

_BREAKING_AT_ZERO = (RealRoot, sympy.log, sympy.Abs, sympy.sign, sympy.coth, sympy.csch)


def list_breakpoint_expressions(expression: Any, variable: Any) -> list[Any]:
    """Return expressions whose zeros include the breakpoints of every power and known function."""
    powers = find_nodes(expression, variable, sympy.Pow)
    functions = find_nodes(expression, variable, sympy.Function)
    return [
        *(power.base for power in powers if not (power.exp.is_Integer and power.exp > 0)),
        *(item for item in map(get_breakpoint_expression, functions) if item is not None),
    ]


def get_breakpoint_expression(function: Any) -> Any:
    """Return what is zero at the breakpoints of the call `function`, or None if none is known."""
    argument = function.args[0]
    if isinstance(function, _BREAKING_AT_ZERO):
        return argument
    if isinstance(function, sympy.tan | sympy.sec):
        return sympy.cos(argument)
    if isinstance(function, sympy.cot | sympy.csc):
        return sympy.sin(argument)
    return argument**2 - 1 if isinstance(function, sympy.asin | sympy.acos) else None
