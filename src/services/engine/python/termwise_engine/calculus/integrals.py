"""Antiderivatives and definite integrals."""

import math
from typing import Any

from mpmath import fp
from sympy import (
    Abs,
    AccumBounds,
    Add,
    Dummy,
    I,
    Integral,
    Piecewise,
    S,
    exp_polar,
    hyper,
    integrate,
    log,
    meijerg,
)

from ..errors import RefusalError
from ..numeric import compile_real_function
from ..real_root import RealRoot, expand_real_roots
from ..symbols import create_real_dummies, invert_mapping

_NO_CLOSED_FORM_MESSAGE = "No closed form was found for this integral"
_DIVERGENCE_MESSAGE = "This integral does not converge"
_QUADRATURE_TOLERANCE = 1e-6


def evaluate_integral(node: Any) -> Any:
    value = node.function
    for limit in node.limits:
        if len(limit) == 3:
            value = _integrate_between_limits(value, *limit)
        else:
            value = _find_antiderivative(value, limit[0]).subs(limit[0], limit[-1])
    return value


def _find_antiderivative(integrand: Any, variable: Any) -> Any:
    dummies = create_real_dummies([variable]) if integrand.has(Abs) else {}
    real_variable = dummies.get(variable, variable)
    antiderivative = _integrate_with_real_roots(integrand.xreplace(dummies), real_variable)
    if antiderivative.has(Integral, meijerg, exp_polar):
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
    antiderivative = antiderivative.xreplace(invert_mapping(dummies))
    if variable.is_real:
        return _add_absolute_values(antiderivative, integrand, variable)
    return antiderivative


def _integrate_with_real_roots(integrand: Any, variable: Any) -> Any:
    """Integrate, substituting for an odd root of a linear radicand."""
    real_roots = [node for node in integrand.atoms(RealRoot) if node.has(variable)]
    if len(real_roots) != 1:
        return integrate(integrand, variable)
    radicand, degree = real_roots[0].args
    slope = radicand.diff(variable)
    if slope.has(variable):
        return integrate(integrand, variable)
    root = Dummy("u", real=True)
    inverse = (root**degree - radicand.subs(variable, 0)) / slope
    substituted = integrand.xreplace({real_roots[0]: root}).subs(variable, inverse)
    antiderivative: Any = integrate(substituted * inverse.diff(root), root)
    if antiderivative.has(Integral):
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
    return antiderivative.subs(root, real_roots[0])


def _add_absolute_values(antiderivative: Any, integrand: Any, variable: Any) -> Any:
    """Write `c*log(u)` as `c*log(Abs(u))`, which differs from it by a locally constant term."""
    for logarithm in antiderivative.atoms(log) - integrand.atoms(log):
        placeholder = Dummy()
        template = antiderivative.xreplace({logarithm: placeholder})
        is_linear = not template.diff(placeholder).has(variable, placeholder)
        argument = logarithm.args[0]
        if is_linear and argument.has(variable) and not argument.has(I):
            absolute_value = argument if argument.is_nonnegative else Abs(argument, evaluate=False)
            antiderivative = template.xreplace({placeholder: log(absolute_value)})
    return antiderivative


def _integrate_between_limits(integrand: Any, variable: Any, lower: Any, upper: Any) -> Any:
    value: Any = integrate(expand_real_roots(integrand), (variable, lower, upper))
    if value.has(S.NaN, S.ComplexInfinity, AccumBounds):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    if value.has(Integral, meijerg, hyper) and not isinstance(value, Piecewise):
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
    if value.has(S.Infinity, S.NegativeInfinity) and isinstance(value, Add) and value.is_number:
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
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
