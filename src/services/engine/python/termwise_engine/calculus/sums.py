"""Sums and products over an index."""

from typing import Any

from sympy import AccumBounds, Dummy, Piecewise, Product, S, Sum, factor

from ..errors import RefusalError


def evaluate_sum(node: Any) -> Any:
    noun = "sum" if isinstance(node, Sum) else "product"
    value = node.doit()
    upper = node.limits[-1][2]
    if value.has(Sum) and upper.is_Symbol and upper.is_real is None:
        # An upper limit such as `n` counts terms, but SymPy answers for every complex `n`.
        count = Dummy(integer=True, nonnegative=True)
        closed_form = node.xreplace({upper: count}).doit().xreplace({count: upper})
        if not closed_form.has(Sum):
            value = Piecewise((closed_form, upper >= 0), (node, True))
    if value.has(S.NaN, S.ComplexInfinity):
        raise RefusalError(f"This {noun} is undefined")
    if value.has(AccumBounds) or (value.has(Sum, Product) and not isinstance(value, Piecewise)):
        raise RefusalError(
            f"This {noun} does not converge"
            if is_divergent(node)
            else f"No closed form was found for this {noun}"
        )
    upper_symbols = upper.free_symbols
    return factor(value) if upper_symbols and value.is_polynomial(*upper_symbols) else value


def is_divergent(node: Any) -> bool:
    """Whether a convergence test proves that the sum or product `node` diverges."""
    if node.free_symbols or len(node.limits) != 1:
        return False
    try:
        return not node.is_convergent()
    except NotImplementedError:
        return False
