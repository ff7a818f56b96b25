"""Sums and products over an index."""

from typing import Any

from sympy import (
    AccumBounds,
    Add,
    Dummy,
    Mul,
    Piecewise,
    Product,
    Sum,
    combsimp,
    factor,
    factorial,
    gamma,
)

from ..errors import RefusalError
from ..nodes import is_undefined
from .convergence import is_divergent

_MAX_WRITTEN_TERM_COUNT = 100


def evaluate_sum(node: Any) -> Any:
    noun = "sum" if isinstance(node, Sum) else "product"
    _, lower, upper = node.limits[-1]
    operation = Add if isinstance(node, Sum) else Mul
    if (upper - lower).is_finite and (upper - lower).is_number and not (upper - lower).is_integer:
        raise RefusalError(f"The limits of a {noun} must be whole numbers")
    if is_empty_range(node):
        return operation.identity
    if (inner_sums := _list_inner_sums(node)) is not None:
        return operation(*map(evaluate_sum, inner_sums))
    value = node.doit()
    if value.has(Sum) and upper.is_Symbol and upper.is_real is None:
        value = _evaluate_for_counts(node, upper) or value
    if is_undefined(value):
        raise RefusalError(f"This {noun} is undefined")
    if value.has(AccumBounds) or (value.has(Sum, Product) and not isinstance(value, Piecewise)):
        raise RefusalError(
            f"This {noun} does not converge"
            if is_divergent(node)
            else f"No closed form was found for this {noun}"
        )
    upper_symbols = upper.free_symbols
    return factor(value) if upper_symbols and value.is_polynomial(*upper_symbols) else value


def is_empty_range(node: Any) -> bool:
    """Whether `node` is a sum or product with reversed limits, which SymPy negates or inverts."""
    if not isinstance(node, Sum | Product):
        return False
    _, lower, upper = node.limits[-1]
    return bool((upper - lower).is_negative)


def _list_inner_sums(node: Any) -> list[Any] | None:
    """Write out the outer sum if an inner range depends on its index, and so may be empty."""
    *inner_limits, (index, lower, upper) = node.limits
    is_short = (upper - lower).is_Integer and upper - lower < _MAX_WRITTEN_TERM_COUNT
    if not (is_short and any(limit.has(index) for limit in inner_limits)):
        return None
    inner = node.func(node.function, *inner_limits)
    return [inner.xreplace({index: lower + offset}) for offset in range(upper - lower + 1)]


def _evaluate_for_counts(node: Any, upper: Any) -> Any:
    """Take `upper` to count terms, where SymPy answers for every complex value. May return None."""
    for minimum, assumption in ((0, "nonnegative"), (1, "positive")):
        count = Dummy(integer=True, **{assumption: True})
        closed_form = node.xreplace({upper: count}).doit()
        if not closed_form.has(Sum):
            simplified = combsimp(closed_form) if closed_form.has(gamma, factorial) else closed_form
            return Piecewise((simplified.xreplace({count: upper}), upper >= minimum), (node, True))
    return None
