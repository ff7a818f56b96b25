"""Convergence tests for infinite sums and products."""

from sympy import AccumBounds, Expr, Limit, Mul, Product, S, Sum, Symbol, combsimp, cos, limit, sin

from ..nodes import find_nodes

_DISTANT_INDEXES = range(10**6, 10**6 + 24)
_NEGLIGIBLE_DEVIATION = 1e-3


def is_divergent(node: Sum | Product) -> bool:
    """Whether a convergence test proves that the sum or product `node` diverges."""
    if not _is_infinite_and_numeric(node) or _passes_ratio_test(node):
        return False
    index, _, upper = node.limits[0]
    # SymPy's comparison tests ignore the signs of a sine, and reject the sum of `sin(k)/k`.
    if _has_periodic_terms(node):
        term_limit = limit(node.function, index, upper)
        neutral_term = S.Zero if isinstance(node, Sum) else S.One
        # The real function can oscillate between the integers alone, as `sin(pi*k)` does.
        if term_limit.has(AccumBounds):
            return _has_distant_deviation(node.function - neutral_term, index)
        return term_limit != neutral_term and not term_limit.has(Limit)
    try:
        return not node.is_convergent()
    except (NotImplementedError, ValueError):
        return False


def is_slowly_oscillating(node: Sum | Product) -> bool:
    """Whether `node` is like the sum of `sin(k)/k`, whose tail no numeric method here estimates."""
    return (
        _is_infinite_and_numeric(node)
        and _has_periodic_terms(node)
        and not _passes_ratio_test(node)
    )


def _is_infinite_and_numeric(node: Sum | Product) -> bool:
    return not node.free_symbols and len(node.limits) == 1 and node.has_finite_limits is False


def _has_periodic_terms(node: Sum | Product) -> bool:
    index = node.limits[0][0]
    calls = find_nodes(node.function, index, sin, cos)
    return any(call.args[0].is_polynomial(index) for call in calls)


def _has_distant_deviation(deviation: Expr, index: Symbol) -> bool:
    sizes = (abs(deviation.evalf(subs={index: value})) for value in _DISTANT_INDEXES)
    return any(size.is_Float and size > _NEGLIGIBLE_DEVIATION for size in sizes)


def _passes_ratio_test(node: Sum | Product) -> bool:
    """Whether the terms of a sum shrink geometrically, apart from bounded factors."""
    index, lower, _ = node.limits[0]
    bound = Mul(*(factor for factor in Mul.make_args(node.function) if not _is_bounded(factor)))
    if not isinstance(node, Sum) or lower.is_infinite or bound.has(sin, cos):
        return False
    try:
        ratio = limit(combsimp(bound.subs(index, index + 1) / bound), index, S.Infinity)
    except NotImplementedError:
        return False
    return bool(ratio.is_comparable and abs(ratio) < 1)


def _is_bounded(factor: Expr) -> bool:
    base, exponent = factor.as_base_exp()
    is_periodic = isinstance(base, sin | cos) and base.args[0].is_real and exponent.is_positive
    return bool(is_periodic or (base == -1 and exponent.is_real))
