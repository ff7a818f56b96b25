"""Derivatives."""

from collections.abc import Sequence
from typing import Any

from sympy import Abs, Mul, diff, sign

from ..symbols import create_real_dummies, invert_mapping


def differentiate(expression: Any, variable_counts: Sequence[Any]) -> Any:
    """Differentiate along the real line, by each `(variable, order)` of `variable_counts`."""
    if not expression.has(Abs, sign):
        return diff(expression, *variable_counts)
    # Over the complex plane, the derivative of `Abs` is a formula in `re` and `im`.
    dummies = create_real_dummies(expression.free_symbols)
    real_counts = [(dummies.get(variable, variable), order) for variable, order in variable_counts]
    derivative = diff(expression.xreplace(dummies), *real_counts)
    return derivative.replace(Mul, _cancel_sign_over_abs).xreplace(invert_mapping(dummies))


def _cancel_sign_over_abs(*factors: Any) -> Any:
    """Rewrite `sign(u)/Abs(u)`, the derivative of `log(Abs(u))`, as `1/u`."""
    product: Any = Mul(*factors)
    for factor in factors:
        if isinstance(factor, sign) and 1 / Abs(factor.args[0]) in factors:
            product *= Abs(factor.args[0]) / factor / factor.args[0]
    return product
