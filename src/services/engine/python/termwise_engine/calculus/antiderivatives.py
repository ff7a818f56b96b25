"""Antiderivatives, in the forms that a textbook gives."""

import math
from typing import Any

from sympy import (
    Abs,
    Dummy,
    I,
    Integral,
    Piecewise,
    Pow,
    Rational,
    cos,
    csc,
    exp_polar,
    integrate,
    log,
    meijerg,
    sec,
    sin,
)
from sympy.core.function import AppliedUndef
from sympy.integrals.manualintegrate import manualintegrate

from ..errors import RefusalError
from ..numeric import compile_real_function
from ..real_root import RealRoot
from ..symbols import create_real_dummies, invert_mapping

NO_CLOSED_FORM_MESSAGE = "No closed form was found for this integral"
_SAMPLE_POINTS = (-23.7, -3.7, -1.3, -0.3, 0.2, 0.7, 1.3, 3.7, 23.7)
_TOLERANCE = 1e-6


def find_antiderivative(integrand: Any, variable: Any) -> Any:
    dummies = create_real_dummies([variable]) if integrand.has(Abs) else {}
    real_variable = dummies.get(variable, variable)
    antiderivative = _integrate_with_real_roots(integrand.xreplace(dummies), real_variable)
    if antiderivative.has(Integral, meijerg, exp_polar):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    antiderivative = antiderivative.xreplace(invert_mapping(dummies))
    return _make_logarithms_real(antiderivative, integrand, variable)


def _integrate_with_real_roots(integrand: Any, variable: Any) -> Any:
    """Integrate, substituting for an odd root of a linear radicand."""
    real_roots = [node for node in integrand.atoms(RealRoot) if node.has(variable)]
    if len(real_roots) != 1:
        return _integrate_by_rules(integrand, variable) or integrate(integrand, variable)
    radicand, degree = real_roots[0].args
    slope = radicand.diff(variable)
    if slope.has(variable):
        return integrate(integrand, variable)
    root = Dummy("u", real=True)
    inverse = (root**degree - radicand.subs(variable, 0)) / slope
    substituted = integrand.xreplace({real_roots[0]: root}).subs(variable, inverse)
    antiderivative: Any = integrate(substituted * inverse.diff(root), root)
    if antiderivative.has(Integral):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    return antiderivative.subs(root, real_roots[0])


def _integrate_by_rules(integrand: Any, variable: Any) -> Any:
    """Return the textbook antiderivative where `integrate` is slow or unreadable, or None."""
    has_inner_sum = any(
        power.base.is_Add
        and power.exp.is_Rational
        and (abs(power.exp) > 2 or not power.exp.is_Integer)
        for power in integrand.atoms(Pow)
    )
    if not (has_inner_sum or integrand.has(sec, csc)) or integrand.has(AppliedUndef):
        return None
    candidate: Any = manualintegrate(integrand, variable)
    if candidate.has(Integral, I):
        return None
    # SymPy's range for a trigonometric substitution is unreliable, so the piece is tested instead.
    candidate = candidate.replace(
        lambda node: isinstance(node, Piecewise) and len(node.args) == 1,
        lambda node: node.args[0].expr,
    )
    return candidate if _has_derivative(candidate, integrand, variable) else None


def _has_derivative(candidate: Any, integrand: Any, variable: Any) -> bool:
    """Compare numerically where `integrand` is real, as the rules can lose the sign of a root."""
    parameters = sorted(integrand.free_symbols - {variable}, key=str)
    values = {symbol: Rational(2 * index + 3, 2) for index, symbol in enumerate(parameters)}
    expected, actual = (
        compile_real_function(function.xreplace(values), variable)
        for function in (integrand, candidate.diff(variable))
    )
    points = [point for point in _SAMPLE_POINTS if not math.isnan(expected(point))]
    return bool(points) and all(
        math.isclose(actual(point), expected(point), rel_tol=_TOLERANCE) for point in points
    )


def _make_logarithms_real(antiderivative: Any, integrand: Any, variable: Any) -> Any:
    """Change each `c*log(u)` by a locally constant term, so that it is real more often."""
    for logarithm in antiderivative.atoms(log) - integrand.atoms(log):
        placeholder = Dummy()
        template = antiderivative.xreplace({logarithm: placeholder})
        is_linear = not template.diff(placeholder).has(variable, placeholder)
        argument = logarithm.args[0]
        if is_linear and argument.has(variable) and not argument.has(I):
            real_logarithm = log(_choose_argument(argument, variable))
            antiderivative = template.xreplace({placeholder: real_logarithm})
    return antiderivative


def _choose_argument(argument: Any, variable: Any) -> Any:
    """Return `Abs(argument)` for a real variable, and otherwise `1 - sin(x)` for `sin(x) - 1`."""
    if variable.is_real:
        return argument if argument.is_nonnegative else Abs(argument, evaluate=False)
    return -argument if isinstance(argument + 1, sin | cos) else argument
