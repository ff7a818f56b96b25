"""Antiderivatives: by a textbook's methods where they apply, and otherwise by SymPy's."""

from collections.abc import Collection
from dataclasses import dataclass

from sympy import (
    Abs,
    Add,
    Dummy,
    Expr,
    I,
    Integral,
    Piecewise,
    Poly,
    Pow,
    Rel,
    RootSum,
    Symbol,
    Tuple,
    apart,
    exp_polar,
    integrate,
    log,
    meijerg,
    roots,
)
from sympy.integrals.rationaltools import ratint

from ..errors import RefusalError
from ..real_analysis.rational_functions import is_univariate_rational
from ..symbols import create_real_dummies, invert_mapping, is_declared_complex
from .integration import LogAbs, Plan, find_plan, resolve_logarithms, simplify_antiderivative
from .pieces import has_unsupported_cases
from .quadratic_roots import integrate_quadratic_root
from .sampling import compare_derivative, is_antiderivative
from .special_cases import require_nonzero_divisors, select_generic_cases

NO_CLOSED_FORM_MESSAGE = "No closed form was found for this integral"


@dataclass(frozen=True)
class Antiderivative:
    # Its logarithms may be `LogAbs`.
    value: Expr
    conditions: list[Rel]


def create_real_symbols(symbols: Collection[Symbol]) -> dict[Expr, Expr]:
    """Map `symbols` to real ones, apart from those that are declared complex."""
    return create_real_dummies([symbol for symbol in symbols if not is_declared_complex(symbol)])


def find_antiderivative(integrand: Expr, variable: Symbol, conditions: list[Rel]) -> Expr:
    """Return an antiderivative, and append to `conditions` the relations that it relies on."""
    real_symbols = create_real_symbols(integrand.free_symbols | {variable})
    declared_symbols = invert_mapping(real_symbols)
    real_integrand, real_variable = (item.xreplace(real_symbols) for item in (integrand, variable))
    if found := find_quick_antiderivative(real_integrand, real_variable):
        value = found.value.xreplace(declared_symbols)
        conditions += [item.xreplace(declared_symbols) for item in found.conditions]
    else:
        value = select_generic_cases(
            _integrate_with_sympy(integrand, variable), integrand, conditions
        )
        value = _make_logarithms_real(value, integrand, variable)
    return resolve_logarithms(value, integrand)


def find_quick_antiderivative(integrand: Expr, variable: Symbol) -> Antiderivative | None:
    """Return what a textbook's methods give over real symbols, or None. Failing is quick too."""
    candidate = integrate_quadratic_root(integrand, variable)
    is_real = candidate is not None and not candidate.has(I, Integral, Piecewise, RootSum)
    if is_real and is_antiderivative(candidate, integrand, variable):
        return Antiderivative(_make_logarithms_real(candidate, integrand, variable), [])
    if (plan := find_verified_plan(integrand, variable)) is None:
        return None
    value = simplify_antiderivative(plan.antiderivative, variable)
    return Antiderivative(
        value, plan.list_conditions() + require_nonzero_divisors(value, integrand, variable)
    )


def find_verified_plan(
    integrand: Expr, variable: Symbol, used_names: Collection[str] = ()
) -> Plan | None:
    plan = find_plan(integrand, variable, used_names)
    if plan is None:
        return None
    value = plan.antiderivative.replace(LogAbs, log)
    return plan if is_antiderivative(value, integrand, variable, plan.list_conditions()) else None


def _integrate_with_sympy(integrand: Expr, variable: Symbol) -> Expr:
    real_symbols = create_real_symbols([variable]) if integrand.has(Abs) else {}
    real_integrand, real_variable = (item.xreplace(real_symbols) for item in (integrand, variable))
    if has_unsupported_cases(real_integrand, real_variable):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    antiderivative = _integrate_with_root_sums(real_integrand, real_variable) or (
        _integrate_with_check(real_integrand, real_variable)
    )
    if antiderivative.has(Integral, meijerg, exp_polar):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    return antiderivative.xreplace(invert_mapping(real_symbols))


def _integrate_with_root_sums(integrand: Expr, variable: Symbol) -> Expr | None:
    """Sum over the poles that need the cubic or quartic formula. Return None if there are none.

    SymPy spends minutes on writing those out.
    """
    if not is_univariate_rational(integrand) or not _has_unsolved_poles(integrand, variable):
        return None
    terms = Add.make_args(apart(integrand, variable))
    return Add(
        *(ratint(term, variable, real=not _has_unsolved_poles(term, variable)) for term in terms)
    )


def _has_unsolved_poles(function: Expr, variable: Symbol) -> bool:
    denominator = Poly(function.as_numer_denom()[1], variable)
    return denominator.degree() > 2 and (
        sum(roots(denominator, cubics=False, quartics=False).values()) < denominator.degree()
    )


def _integrate_with_check(integrand: Expr, variable: Symbol) -> Expr:
    """Call `integrate`, whose answer for a root can hold for positive values alone."""
    antiderivative = integrate(integrand, variable)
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


def _drop_imaginary_case(*pieces: Tuple) -> Expr:
    real_values = [value for value, _ in pieces if not value.has(I)]
    return real_values[0] if len(real_values) == 1 else Piecewise(*pieces)


def _has_root(integrand: Expr, variable: Symbol) -> bool:
    powers = integrand.atoms(Pow)
    return any(power.exp.is_integer is False and power.has(variable) for power in powers)


def _make_even(antiderivative: Expr, variable: Symbol) -> Expr:
    """Extend the antiderivative of an odd function from positive to negative values."""
    real_variable = Dummy(real=True)
    even_form = antiderivative.xreplace({variable: Abs(real_variable)})
    return even_form.xreplace({real_variable: variable})


def _make_logarithms_real(antiderivative: Expr, integrand: Expr, variable: Symbol) -> Expr:
    """Change each term `c*log(u)` by a local constant, to `c*log(Abs(u))`."""
    for logarithm in antiderivative.atoms(log) - integrand.atoms(log):
        # A logarithm in a sum over roots depends on the root.
        if not logarithm.free_symbols <= antiderivative.free_symbols:
            continue
        placeholder = Dummy()
        template = antiderivative.xreplace({logarithm: placeholder})
        is_linear = not template.diff(placeholder).has(variable, placeholder)
        if is_linear and logarithm.has(variable):
            antiderivative = template.xreplace({placeholder: LogAbs(logarithm.args[0])})
    return antiderivative
