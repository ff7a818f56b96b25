"""Integrals, with the definite ones checked for convergence."""

import math
from typing import Any

from mpmath import fp
from sympy import AccumBounds, Add, Integral, Piecewise, S, hyper, integrate, meijerg

from ..errors import RefusalError
from ..numeric import compile_real_function
from ..real_root import expand_real_roots
from .antiderivatives import NO_CLOSED_FORM_MESSAGE, find_antiderivative
from .poles import list_pole_conditions

_DIVERGENCE_MESSAGE = "This integral does not converge"
_QUADRATURE_TOLERANCE = 1e-6


def evaluate_integral(node: Any) -> Any:
    if any(condition is S.false for condition in list_pole_conditions(node)):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    value = node.function
    for limit in node.limits:
        if len(limit) == 3:
            value = _integrate_between_limits(value, *limit)
        else:
            value = find_antiderivative(value, limit[0]).subs(limit[0], limit[-1])
    return value


def _integrate_between_limits(integrand: Any, variable: Any, lower: Any, upper: Any) -> Any:
    value: Any = integrate(expand_real_roots(integrand), (variable, lower, upper))
    if value.has(S.NaN, S.ComplexInfinity, AccumBounds):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    if value.has(Integral, meijerg, hyper) and not isinstance(value, Piecewise):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    if value.has(S.Infinity, S.NegativeInfinity) and isinstance(value, Add):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    if value.is_number and value.is_finite and lower.is_number and upper.is_number:
        _verify_by_quadrature(integrand, variable, (lower, upper), value)
    return value


def _verify_by_quadrature(
    integrand: Any, variable: Any, bounds: tuple[Any, Any], value: Any
) -> None:
    """Refuse a `value` that contradicts quadrature, as when an antiderivative has a jump."""
    if not all(bound.is_real for bound in bounds):
        return
    function = compile_real_function(integrand, variable)
    quadrature: Any = fp.quad(function, [float(bound) for bound in bounds], error=True)
    estimate, error = quadrature
    if math.isnan(estimate):
        return
    exact = complex(value)
    tolerance = _QUADRATURE_TOLERANCE * max(1, abs(estimate))
    if abs(exact.imag) > tolerance:
        raise RefusalError(_DIVERGENCE_MESSAGE)
    # A zero estimate comes from a narrow peak that the quadrature nodes missed.
    if error < tolerance / 1000 and abs(estimate) > tolerance and abs(exact - estimate) > tolerance:
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
