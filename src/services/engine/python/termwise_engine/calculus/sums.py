"""Sums and products over an index."""

from typing import Any

from sympy import AccumBounds, Piecewise, Product, S, Sum, factor

from ..errors import RefusalError


def evaluate_sum(node: Any) -> Any:
    noun = "sum" if isinstance(node, Sum) else "product"
    value = node.doit()
    if value.has(S.NaN, S.ComplexInfinity):
        raise RefusalError(f"This {noun} is undefined")
    if value.has(AccumBounds) or (value.has(Sum, Product) and not isinstance(value, Piecewise)):
        raise RefusalError(
            f"This {noun} does not converge"
            if is_divergent(node)
            else f"No closed form was found for this {noun}"
        )
    upper_symbols = node.limits[-1][2].free_symbols
    return factor(value) if upper_symbols and value.is_polynomial(*upper_symbols) else value


def is_divergent(node: Any) -> bool:
    """Whether a convergence test proves that the sum or product `node` diverges."""
    if node.free_symbols or len(node.limits) != 1:
        return False
    try:
        return not node.is_convergent()
    except NotImplementedError:
        return False
