"""Computes every unevaluated construct of an expression, innermost first."""

from typing import Any

from sympy import (
    Add,
    Basic,
    Derivative,
    Determinant,
    Integral,
    Limit,
    MatrixBase,
    MatrixExpr,
    Mul,
    NDimArray,
    Pow,
    Product,
    Subs,
    Sum,
    Trace,
    Tuple,
)

from .derivatives import compute_derivative
from .integrals import evaluate_integral
from .limits import evaluate_limit
from .sums import evaluate_sum


def evaluate_calculus(value: Any) -> Any:
    """Return `value` evaluated, or raise `RefusalError` if a part has no value or closed form."""
    if isinstance(value, MatrixBase | NDimArray):
        return value.applyfunc(evaluate_calculus)
    if not isinstance(value, Basic) or not value.args:
        return value
    arguments = tuple(_evaluate_argument(value, argument) for argument in value.args)
    node: Any = value if arguments == value.args else value.func(*arguments)
    match node:
        case Limit():
            return evaluate_limit(node)
        case Integral():
            return evaluate_integral(node)
        case Sum() | Product():
            return evaluate_sum(node)
        case Derivative():
            return compute_derivative(node.expr, node.variable_count)
        case Determinant() | Subs() | MatrixExpr() | Trace():
            return node.doit()
        case Add() | Mul() | Pow() | Tuple():
            # `doit` would multiply out the `2*(x + 3)` that a call of `factor` returned.
            return node
        case _:
            return node.doit(deep=False)


def _evaluate_argument(parent: Any, argument: Any) -> Any:
    # The derivative of an integral needs no antiderivative.
    if isinstance(parent, Derivative) and isinstance(argument, Integral):
        return argument
    return evaluate_calculus(argument)
