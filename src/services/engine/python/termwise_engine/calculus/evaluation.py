"""Evaluation for callers that cannot show conditions."""

from sympy import And, Expr, Ne, Piecewise, Rel

from ..values import Formula
from .generic_case import evaluate_generic_case


def evaluate_calculus(value: Formula) -> Formula:
    """Return `value` evaluated, apart from isolated values of its symbols.

    A result that holds only on a range of them is a `Piecewise`, whose other case is `value`.
    """
    conditions: list[Rel] = []
    result = evaluate_generic_case(value, conditions)
    ranges = [condition for condition in conditions if not isinstance(condition, Ne)]
    is_scalar = isinstance(result, Expr) and not result.is_Matrix
    return Piecewise((result, And(*ranges)), (value, True)) if ranges and is_scalar else result
