"""Numeric estimates of definite integrals."""

import math
from itertools import pairwise

from mpmath import fp
from sympy import Abs, Add, Expr, Float, Integral, Poly, Symbol, cacheit

from ..nodes import find_nodes
from ..numeric import compile_real_function
from ..real_analysis.zeros.scan import locate_zeros

_TOLERANCE = 1e-6
_END_TOLERANCE = 1e-15
_FAR_DISTANCE = 20

Bounds = tuple[Expr, Expr]


def are_finite_reals(*values: Expr) -> bool:
    return all(value.is_number and value.is_real for value in values)


def is_real_on_range(integrand: Expr, variable: Symbol, bounds: Bounds) -> bool:
    """Whether `integrand` is real at every quadrature node between real, numeric `bounds`."""
    return all(bound.is_extended_real for bound in bounds) and not math.isnan(
        _estimate_integral(integrand, variable, bounds)[0]
    )


def contradicts_value(integrand: Expr, variable: Symbol, bounds: Bounds, value: Expr) -> bool:
    """Whether `value` is wrong, as when an antiderivative has a jump."""
    if not all(item.is_number for item in (value, *bounds)):
        return False
    exact = value.evalf()
    if not (exact.is_finite and all(bound.is_extended_real for bound in bounds)):
        return False
    estimate, error = _estimate_integral(integrand, variable, bounds)
    if math.isnan(estimate):
        return False
    tolerance = _TOLERANCE * max(1, abs(estimate))
    # A zero estimate comes from a narrow peak that the nodes missed, as they may on a half-line.
    is_reliable = (
        error < tolerance / 1000 and abs(estimate) > tolerance and are_finite_reals(*bounds)
    )
    difference = complex(exact) - estimate
    return abs(difference if is_reliable else difference.imag) > tolerance


@cacheit
def _estimate_integral(integrand: Expr, variable: Symbol, bounds: Bounds) -> tuple[float, float]:
    """Return the value by quadrature, which is NaN if `integrand` is not real, and its error."""
    function = compile_real_function(integrand, variable)
    ends = [float(bound) for bound in bounds]

    def evaluate_inside(point: float) -> float:
        # The outermost nodes round to a limit, where the integrand may be undefined or overflow.
        value = function(point)
        is_end = any(
            abs(point) > _FAR_DISTANCE
            if math.isinf(end)
            else math.isclose(point, end, rel_tol=_END_TOLERANCE, abs_tol=_END_TOLERANCE)
            for end in ends
        )
        return 0 if is_end and not math.isfinite(value) else value

    return fp.quad(evaluate_inside, ends, error=True)


def split_at_peaks(integral: Integral) -> Expr:
    """Split `integral` where its integrand may peak or bend, as `exp(-(x - 100)**2)` does at 100.

    Quadrature nodes are dense only near the limits, and would miss a narrow peak between them.
    """
    variable, *bounds = integral.limits[0]
    is_single = len(integral.limits) == 1 and len(bounds) == 2 and not integral.free_symbols
    if not (is_single and all(bound.is_extended_real for bound in bounds)):
        return integral
    lower, upper = bounds
    bends = [
        Float(zero)
        for bars in find_nodes(integral.function, variable, Abs)
        if lower.is_finite and upper.is_finite and not bars.args[0].is_polynomial(variable)
        for zero in locate_zeros(bars.args[0], variable)
    ]
    candidates = [*bends, *_list_centers(integral.function, variable)]
    centers = {item for item in candidates if lower < item < upper}
    if not centers:
        return integral
    points = [lower, *sorted(centers), upper]
    return Add(*(Integral(integral.function, (variable, *ends)) for ends in pairwise(points)))


def _list_centers(expression: Expr, variable: Symbol) -> list[Expr]:
    """Return the zero of each linear part of `expression`, and the vertex of each quadratic one."""
    if not expression.has(variable):
        return []
    if isinstance(expression, Expr) and expression.is_polynomial(variable):
        leading, *others = Poly(expression, variable).all_coeffs()
        center = -others[0] / (len(others) * leading) if len(others) in (1, 2) else None
        return [center] if center is not None and center.is_real else []
    return [center for part in expression.args for center in _list_centers(part, variable)]
