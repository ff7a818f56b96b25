"""Antiderivatives, in the forms that a textbook gives."""

from typing import Any

from sympy import (
    Abs,
    Add,
    Dummy,
    I,
    Integral,
    Piecewise,
    Poly,
    Pow,
    RootSum,
    apart,
    csc,
    exp_polar,
    integrate,
    log,
    meijerg,
    roots,
    sec,
)
from sympy.core.function import AppliedUndef
from sympy.integrals.manualintegrate import manualintegrate
from sympy.integrals.rationaltools import ratint

from ..errors import RefusalError
from ..real_analysis.rational_functions import is_univariate_rational
from ..real_root import RealRoot
from ..symbols import create_real_dummies, invert_mapping
from .pieces import has_unsupported_cases
from .radicals import integrate_radical
from .sampling import compare_derivative, is_antiderivative, is_negative_on_domain

NO_CLOSED_FORM_MESSAGE = "No closed form was found for this integral"


def find_antiderivative(integrand: Any, variable: Any) -> Any:
    dummies = create_real_dummies([variable]) if integrand.has(Abs) else {}
    real_variable = dummies.get(variable, variable)
    real_integrand = integrand.xreplace(dummies)
    if has_unsupported_cases(real_integrand, real_variable):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    antiderivative = _integrate_with_real_roots(real_integrand, real_variable)
    if antiderivative.has(Integral, meijerg, exp_polar):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    antiderivative = antiderivative.xreplace(invert_mapping(dummies))
    return _make_logarithms_real(antiderivative, integrand, variable)


def find_algebraic_antiderivative(integrand: Any, variable: Any) -> Any:
    """Return the antiderivative that a substitution for a root gives, or None. It is quick."""
    candidate = integrate_radical(integrand, variable)
    if candidate is None or candidate.has(I, Integral, Piecewise, RootSum):
        return None
    return candidate if is_antiderivative(candidate, integrand, variable) else None


def _integrate_with_real_roots(integrand: Any, variable: Any) -> Any:
    """Integrate, substituting for an odd root of a linear radicand."""
    real_roots = [node for node in integrand.atoms(RealRoot) if node.has(variable)]
    if len(real_roots) != 1:
        return (
            find_algebraic_antiderivative(integrand, variable)
            or _integrate_with_root_sums(integrand, variable)
            or _integrate_by_rules(integrand, variable)
            or _integrate_with_check(integrand, variable)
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


def _integrate_with_root_sums(integrand: Any, variable: Any) -> Any:
    """Sum over the poles that need the cubic or quartic formula. Return None if there are none.

    SymPy spends minutes on writing those out.
    """
    if not is_univariate_rational(integrand) or not _has_unsolved_poles(integrand, variable):
        return None
    terms = Add.make_args(apart(integrand, variable))
    return Add(
        *(ratint(term, variable, real=not _has_unsolved_poles(term, variable)) for term in terms)
    )


def _has_unsolved_poles(function: Any, variable: Any) -> bool:
    denominator = Poly(function.as_numer_denom()[1], variable)
    return denominator.degree() > 2 and (
        sum(roots(denominator, cubics=False, quartics=False).values()) < denominator.degree()
    )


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
        if is_antiderivative(form, integrand, variable):
            return form
    return None


def _integrate_with_check(integrand: Any, variable: Any) -> Any:
    """Call `integrate`, whose answer for a root can hold for positive values alone."""
    antiderivative: Any = integrate(integrand, variable)
    if not _has_root(integrand, variable) or antiderivative.has(Integral):
        return antiderivative
    # A case with imaginary numbers is for the values where the integrand is not real.
    real_case = antiderivative.replace(Piecewise, _drop_imaginary_case)
    if real_case != antiderivative and is_antiderivative(real_case, integrand, variable):
        return real_case
    for form in (antiderivative, _make_even(antiderivative, variable)):
        if False not in compare_derivative(form, integrand, variable):
            return form
    raise RefusalError(NO_CLOSED_FORM_MESSAGE)


def _drop_imaginary_case(*pieces: Any) -> Any:
    real_values = [value for value, _ in pieces if not value.has(I)]
    return real_values[0] if len(real_values) == 1 else Piecewise(*pieces)


def _has_root(integrand: Any, variable: Any) -> bool:
    powers = integrand.atoms(Pow)
    return any(power.exp.is_integer is False and power.has(variable) for power in powers)


def _make_even(antiderivative: Any, variable: Any) -> Any:
    """Extend the antiderivative of an odd function from positive to negative values."""
    real_variable = Dummy(real=True)
    even_form = antiderivative.xreplace({variable: Abs(real_variable)})
    return even_form.xreplace({real_variable: variable})


def _make_logarithms_real(antiderivative: Any, integrand: Any, variable: Any) -> Any:
    """Change each `c*log(u)` by a locally constant term, so that it is real more often."""
    for logarithm in antiderivative.atoms(log) - integrand.atoms(log):
        # A logarithm in a sum over roots depends on the root.
        if not logarithm.free_symbols <= antiderivative.free_symbols:
            continue
        placeholder = Dummy()
        template = antiderivative.xreplace({logarithm: placeholder})
        is_linear = not template.diff(placeholder).has(variable, placeholder)
        argument = logarithm.args[0]
        if is_linear and argument.has(variable) and not argument.has(I):
            real_logarithm = log(_choose_argument(argument, integrand, variable))
            antiderivative = template.xreplace({placeholder: real_logarithm})
    return antiderivative


def _choose_argument(argument: Any, integrand: Any, variable: Any) -> Any:
    """Return `Abs(argument)` for a real variable, and otherwise `1 - sin(x)` for `sin(x) - 1`."""
    if variable.is_real:
        return argument if argument.is_nonnegative else Abs(argument, evaluate=False)
    return -argument if is_negative_on_domain(argument, integrand, variable) else argument
