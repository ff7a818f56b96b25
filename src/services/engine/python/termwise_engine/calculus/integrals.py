"""Integrals, with the definite ones checked for convergence."""

from collections.abc import Sequence

from sympy import (
    Abs,
    AccumBounds,
    Add,
    DiracDelta,
    Dummy,
    Expr,
    Gt,
    Integral,
    Max,
    Min,
    Piecewise,
    Pow,
    Rel,
    S,
    Symbol,
    Tuple,
    hyper,
    integrate,
    meijerg,
    polar_lift,
    sign,
)

from ..errors import NoValueError, RefusalError
from ..nodes import is_undefined
from ..real_root import expand_real_roots
from ..symbols import invert_mapping
from .antiderivatives import (
    NO_CLOSED_FORM_MESSAGE,
    create_real_symbols,
    find_antiderivative,
)
from .bound_conditions import require_on_interval
from .definite_forms import average_with_reflection, integrate_beta_form
from .fundamental_theorem import apply_antiderivative, apply_continuous_antiderivative, is_bounded
from .pieces import has_cases, has_unsupported_cases, split_into_pieces
from .poles import has_interior_pole, has_sign_changing_pole, list_pole_conditions
from .quadrature import Bounds, are_finite_reals, contradicts_value, is_real_on_range
from .sampling import choose_parameter_values
from .special_cases import select_generic_cases

_DIVERGENCE_MESSAGE = "This integral does not converge"


def evaluate_integral(
    node: Integral, conditions: list[Rel], integrand_conditions: Sequence[Rel] = ()
) -> Expr:
    """Return the value of `node`, and append to `conditions` the relations that it relies on.

    The integrand of `node` is valid only where `integrand_conditions` hold.
    """
    radii = {radius: Dummy(radius.name, positive=True) for radius in _list_radii(node)}
    declared = invert_mapping(radii)
    found = [item.xreplace(radii) for item in integrand_conditions]
    value = node.function.xreplace(radii)
    for variable, *bounds in (item.xreplace(radii) for item in node.limits):
        if len(bounds) == 2:
            found = require_on_interval(found, variable, *bounds)
            value = _evaluate_definite_integral(value, variable, bounds[0], bounds[1], found)
        else:
            value = find_antiderivative(value, variable, found)
            value = value.subs(variable, bounds[0]) if bounds else value
    conditions += [
        *(Gt(radius, 0) for radius in radii),
        *(item.xreplace(declared) for item in found),
    ]
    return value.xreplace(declared)


def _evaluate_definite_integral(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr:
    integral = Integral(integrand, (variable, lower, upper))
    has_pole = has_interior_pole(integral)
    # A numeric integral across any other pole may be infinite, which is a value.
    if has_pole and (integral.free_symbols or has_sign_changing_pole(integral)):
        raise NoValueError(_DIVERGENCE_MESSAGE)
    conditions += [item for item in list_pole_conditions(integral) if item.free_symbols]
    value = _integrate_between_limits(integrand, variable, lower, upper, conditions)
    # A finite value is the principal value, in which two infinite areas cancel.
    if has_pole and not value.is_infinite:
        raise NoValueError(_DIVERGENCE_MESSAGE)

    # The integral of `x**n` from 0 has a term `0**(n + 1)`, which is 0 for a positive exponent.
    zero_powers = [power for power in value.atoms(Pow) if power.base == 0]
    conditions += [Gt(power.exp, 0) for power in zero_powers]
    return value.xreplace(dict.fromkeys(zero_powers, S.Zero))


def _list_radii(integral: Integral) -> list[Symbol]:
    """Return each `a` of unknown sign in a root or denominator such as `x**2 + a**2`."""
    sums = [
        power.base
        for power in integral.function.atoms(Pow)
        if power.base.is_Add and power.base.has(*integral.variables)
        if power.exp.is_Rational and not (power.exp.is_Integer and power.exp > 0)
    ]
    bases = {square.base for part in sums for square in part.atoms(Pow) if square.exp == 2}
    parameters = integral.free_symbols - {*integral.variables}
    return sorted((base for base in bases & parameters if base.is_positive is None), key=str)


def _integrate_between_limits(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr:
    pieces = split_into_pieces(integrand, variable, lower, upper)
    total = Add(
        *(_integrate_piece(part, variable, start, end, conditions) for part, start, end in pieces)
    )
    if is_undefined(total):
        raise NoValueError(_DIVERGENCE_MESSAGE)
    return total


def _integrate_piece(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr:
    """Try the cheap methods first: SymPy's can take minutes on an integral that they solve."""
    if has_unsupported_cases(integrand, variable):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    is_numeric = integrand.free_symbols <= {variable} and lower.is_number and upper.is_number
    value = integrate_beta_form(integrand, variable, lower, upper, conditions)
    if value is None and is_numeric:
        value = _evaluate_numeric_integral(integrand, variable, lower, upper)
    if value is None and not is_numeric:
        value = apply_continuous_antiderivative(integrand, variable, lower, upper, conditions)
    if value is not None:
        return select_generic_cases(value, integrand, conditions)

    value = _integrate_with_sympy(integrand, variable, lower, upper)
    value = select_generic_cases(value, integrand, conditions)
    # SymPy marks the principal branch of a parameter, which is the one that a formula means.
    value = value.replace(polar_lift, lambda argument: argument)
    if not is_numeric and _fails_at_sample(integrand, variable, (lower, upper), value, conditions):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    return value


def _fails_at_sample(
    integrand: Expr, variable: Symbol, bounds: Bounds, value: Expr, conditions: list[Rel]
) -> bool:
    """Whether quadrature contradicts `value` for parameters that satisfy `conditions`."""
    parameters = Integral(integrand, (variable, *bounds)).free_symbols
    relations = [item for item in conditions if item.is_Relational]
    values = choose_parameter_values(parameters, relations)
    if values is None or variable in parameters or integrand.has(DiracDelta):
        return False
    lower, upper = (bound.xreplace(values) for bound in bounds)
    return contradicts_value(
        integrand.xreplace(values), variable, (lower, upper), value.xreplace(values)
    )


def _evaluate_numeric_integral(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr
) -> Expr | None:
    bounds = (lower, upper)
    if not is_real_on_range(integrand, variable, bounds):
        return None
    mean = (
        average_with_reflection(integrand, variable, *bounds) if are_finite_reals(*bounds) else None
    )
    value = None
    if mean is not None and is_bounded(integrand, variable, *sorted(bounds)):
        value = apply_antiderivative(mean, variable, *bounds)
    if value is None:
        value = apply_antiderivative(integrand, variable, *bounds)
    if value is None:
        return None
    _require_convergence(value)
    is_wrong = not value.is_extended_real or contradicts_value(integrand, variable, bounds, value)
    return None if is_wrong else value


def _integrate_with_sympy(integrand: Expr, variable: Symbol, lower: Expr, upper: Expr) -> Expr:
    function = expand_real_roots(integrand)
    symbols: dict[Symbol, Symbol] = {}
    parameters = Tuple(integrand, lower, upper).free_symbols - {variable}
    # SymPy orders the limits and the points where a case changes only if all of them are real.
    if parameters and has_cases(integrand, variable):
        symbols = create_real_symbols(parameters | {variable})
        function = function.xreplace(symbols).rewrite([Abs, Max, Min, sign], Piecewise)
    limits = Tuple(variable, lower, upper).xreplace(symbols)
    # The Meijer G-function method can lose a sign when a limit is negative.
    for options in ({}, {"meijerg": False}):
        value = integrate(function, limits, **options).xreplace(invert_mapping(symbols))
        if isinstance(value, Piecewise) and is_undefined(value):
            break  # It diverges in only one of its cases.
        _require_convergence(value)
        if value.has(Integral, meijerg, hyper) and not isinstance(value, Piecewise):
            break
        is_checkable = not integrand.has(DiracDelta)
        if not (is_checkable and contradicts_value(integrand, variable, (lower, upper), value)):
            return value
    raise RefusalError(NO_CLOSED_FORM_MESSAGE)


def _require_convergence(value: Expr) -> None:
    is_infinite_sum = (
        isinstance(value, Add)
        and value.has(S.Infinity, S.NegativeInfinity)
        and not value.has(Integral, meijerg, hyper)
    )
    if is_undefined(value) or value.has(AccumBounds) or is_infinite_sum:
        raise NoValueError(_DIVERGENCE_MESSAGE)
