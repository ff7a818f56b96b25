"""Fast floating-point evaluation, used to cross-check symbolic results."""

import math
from collections.abc import Callable

from sympy import Expr, Float, Integral, Product, Sum, Symbol

from .real_root import expand_real_roots

RealFunction = Callable[[float], float]

FLOAT_FUNCTIONS: dict[str, Callable[..., float]] = {
    **{
        name: getattr(math, name)
        for name in [
            "sin",
            "cos",
            "tan",
            "asin",
            "acos",
            "atan",
            "sinh",
            "cosh",
            "tanh",
            "asinh",
            "acosh",
            "atanh",
            "erf",
            "exp",
            "floor",
            "gamma",
            "log",
        ]
    },
    "Abs": math.fabs,
    "Add": lambda *terms: math.fsum(terms),
    "Max": max,
    "Min": min,
    "Mod": lambda dividend, divisor: dividend % divisor,
    "Mul": lambda *factors: math.prod(factors),
    "Pow": math.pow,
    "ceiling": math.ceil,
    "cot": lambda angle: 1 / math.tan(angle),
    "csc": lambda angle: 1 / math.sin(angle),
    "factorial": lambda value: math.gamma(value + 1),
    "sec": lambda angle: 1 / math.cos(angle),
    "sign": lambda value: (value > 0) - (value < 0),
}


def compile_real_function(expression: Expr, variable: Symbol) -> RealFunction:
    """Return `expression` as a function of `variable` that gives NaN where it is not real."""
    function = _compile_expression(expand_real_roots(expression), variable)

    def evaluate_at(value: float) -> float:
        try:
            return function(value)
        except (ArithmeticError, TypeError, ValueError):
            return math.nan

    return evaluate_at


def _compile_expression(expression: Expr, variable: Symbol) -> RealFunction:
    if expression == variable:
        return lambda value: value
    if expression.is_number and expression.is_real:
        constant = float(expression)
        return lambda _value: constant
    # A sum or an integral takes too long at each of hundreds of points.
    if expression.has(Integral, Product, Sum):
        return lambda _value: math.nan
    function = FLOAT_FUNCTIONS.get(type(expression).__name__)
    if function is None:
        return lambda value: float(expression.xreplace({variable: Float(value)}))
    operands = [_compile_expression(argument, variable) for argument in expression.args]
    return lambda value: function(*(operand(value) for operand in operands))
