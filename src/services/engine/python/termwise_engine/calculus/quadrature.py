"""Numeric estimates of definite integrals."""

import math
from itertools import pairwise
from typing import Any

from mpmath import fp
from sympy import Add, Expr, Integral, Poly

from ..numeric import compile_real_function

_TOLERANCE = 1e-6
_END_TOLERANCE = 1e-15


def are_finite_reals(*values: Any) -> bool:
    return all(value.is_number and value.is_real for value in values)


def get_tolerance(estimate: float) -> float:
    return _TOLERANCE * max(1, abs(estimate))


def estimate_integral(integrand: Any, variable: Any, bounds: tuple[Any, Any]) -> Any:
    """Return the value by quadrature, which is NaN if `integrand` is not real, and its error."""
    function = compile_real_function(integrand, variable)
    ends = [float(bound) for bound in bounds]

    def evaluate_inside(point: float) -> float:
        # The outermost nodes round to a limit, where the integrand may be undefined.
        value = function(point)
        is_end = any(math.isclose(point, end, rel_tol=_END_TOLERANCE) for end in ends)
        return 0 if is_end and math.isnan(value) else value

    return fp.quad(evaluate_inside, ends, error=True)


def split_at_peaks(integral: Any) -> Any:
    """Split `integral` where its integrand may peak or bend, as `exp(-(x - 100)**2)` does at 100.

    Quadrature nodes are dense only near the limits, and would miss a narrow peak between them.
    """
    variable, *bounds = integral.limits[0]
    is_single = len(integral.limits) == 1 and len(bounds) == 2 and not integral.free_symbols
    if not (is_single and all(bound.is_extended_real for bound in bounds)):
        return integral
    lower, upper = bounds
    centers = {item for item in _list_centers(integral.function, variable) if lower < item < upper}
    if not centers:
        return integral
    points = [lower, *sorted(centers), upper]
    return Add(*(Integral(integral.function, (variable, *ends)) for ends in pairwise(points)))


def _list_centers(expression: Any, variable: Any) -> list[Any]:
    """Return the zero of each linear part of `expression`, and the vertex of each quadratic one."""
    if not expression.has(variable):
        return []
    if isinstance(expression, Expr) and expression.is_polynomial(variable):
        leading, *others = Poly(expression, variable).all_coeffs()
        center = -others[0] / (len(others) * leading) if len(others) in (1, 2) else None
        return [center] if center is not None and center.is_real else []
    return [center for part in expression.args for center in _list_centers(part, variable)]
