"""Antiderivatives, in the forms that a textbook gives."""

import math
from typing import Any

from sympy import (
    Abs,
    Dummy,
    I,
    Integer,
    Integral,
    Piecewise,
    Pow,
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
from .derivatives import differentiate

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
        return _integrate_by_rules(integrand, variable) or _integrate_with_check(
            integrand, variable
        )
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
    has_power_of_sum = any(
        power.base.is_Add and power.exp.is_Integer and abs(power.exp) > 2
        for power in integrand.atoms(Pow)
    )
    needs_rules = has_power_of_sum or _has_root(integrand, variable) or integrand.has(sec, csc)
    if not needs_rules or integrand.has(AppliedUndef):
        return None
    candidate: Any = manualintegrate(integrand, variable)
    if candidate.has(Integral, I):
        return None
    # SymPy's range for a trigonometric substitution is unreliable, so the piece is tested instead.
    candidate = candidate.replace(
        lambda node: isinstance(node, Piecewise) and len(node.args) == 1,
        lambda node: node.args[0].expr,
    )
    for form in (candidate, _make_even(candidate, variable)):
        if (matches := _compare_derivative(form, integrand, variable)) and all(matches):
            return form
    return None


def _integrate_with_check(integrand: Any, variable: Any) -> Any:
    """Call `integrate`, whose answer for a root can hold for positive values alone."""
    antiderivative: Any = integrate(integrand, variable)
    if not _has_root(integrand, variable) or antiderivative.has(Integral):
        return antiderivative
    for form in (antiderivative, _make_even(antiderivative, variable)):
        if False not in _compare_derivative(form, integrand, variable):
            return form
    raise RefusalError(NO_CLOSED_FORM_MESSAGE)


def _has_root(integrand: Any, variable: Any) -> bool:
    powers = integrand.atoms(Pow)
    return any(power.exp.is_integer is False and power.has(variable) for power in powers)


def _make_even(antiderivative: Any, variable: Any) -> Any:
    """Extend the antiderivative of an odd function from positive to negative values."""
    real_variable = Dummy(real=True)
    even_form = antiderivative.xreplace({variable: Abs(real_variable)})
    return even_form.xreplace({real_variable: variable})


def _compare_derivative(candidate: Any, integrand: Any, variable: Any) -> list[bool | None]:
    """Compare at each sample point where `integrand` is real. None means that there is no value."""
    parameters = sorted(integrand.free_symbols - {variable}, key=str)
    values = {
        symbol: Integer(-size if symbol.is_negative else size)
        for size, symbol in enumerate(parameters, start=2)
    }
    expected, actual = (
        compile_real_function(function.xreplace(values), variable)
        for function in (integrand, differentiate(candidate, [(variable, 1)]))
    )
    points = [point for point in _SAMPLE_POINTS if (variable * point).is_negative is not True]
    return [
        None if math.isnan(slope) else math.isclose(slope, value, rel_tol=_TOLERANCE)
        for slope, value in ((actual(point), expected(point)) for point in points)
        if not math.isnan(value)
    ]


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
