"""Integrals, with the definite ones checked for convergence."""

from itertools import pairwise

from sympy import (
    Abs,
    AccumBounds,
    Add,
    DiracDelta,
    Dummy,
    Expr,
    Function,
    Gt,
    Integral,
    Limit,
    Max,
    Min,
    Piecewise,
    Pow,
    Rel,
    S,
    Symbol,
    Tuple,
    acos,
    acot,
    asin,
    asinh,
    atan,
    cos,
    cosh,
    cot,
    erf,
    exp,
    hyper,
    integrate,
    limit,
    meijerg,
    sign,
    sin,
    sinh,
    tan,
)

from ..errors import NoValueError, RefusalError
from ..nodes import find_nodes, is_undefined
from ..real_analysis.model import UnsolvableError
from ..real_root import RealRoot, expand_real_roots
from ..symbols import invert_mapping
from .antiderivatives import (
    NO_CLOSED_FORM_MESSAGE,
    create_real_symbols,
    find_antiderivative,
    find_quick_antiderivative,
)
from .definite_forms import average_with_reflection, integrate_beta_form
from .integration import resolve_logarithms
from .pieces import find_breakpoints, has_cases, has_unsupported_cases, split_into_pieces
from .poles import has_interior_pole, has_sign_changing_pole, list_pole_conditions
from .quadrature import are_finite_reals, contradicts_value, is_real_on_range
from .special_cases import select_generic_cases

_DIVERGENCE_MESSAGE = "This integral does not converge"
_CONTINUOUS_TYPES = (Abs, RealRoot, acos, asin, asinh, atan, cos, cosh, erf, exp, sin, sinh)


def evaluate_integral(node: Integral, conditions: list[Rel]) -> Expr:
    """Return the value of `node`, and append to `conditions` the relations that it relies on."""
    has_pole = has_interior_pole(node)
    # A numeric integral across any other pole may be infinite, which is a value.
    if has_pole and (node.free_symbols or has_sign_changing_pole(node)):
        raise NoValueError(_DIVERGENCE_MESSAGE)
    radii = {radius: Dummy(radius.name, positive=True) for radius in _list_radii(node)}
    found: list[Rel] = []
    value = node.function.xreplace(radii)
    for variable, *bounds in (item.xreplace(radii) for item in node.limits):
        if len(bounds) == 2:
            value = _integrate_between_limits(value, variable, bounds[0], bounds[1], found)
        else:
            value = find_antiderivative(value, variable, found)
            value = value.subs(variable, bounds[0]) if bounds else value
    # A finite value is the principal value, in which two infinite areas cancel.
    if has_pole and not value.is_infinite:
        raise NoValueError(_DIVERGENCE_MESSAGE)
    # The lower limit of the integral of `x**n` from 0.
    zero_powers = [power for power in value.atoms(Pow) if power.base == 0]
    found += [Gt(power.exp, 0) for power in zero_powers]
    conditions += [
        *(Gt(radius, 0) for radius in radii),
        *(item for item in list_pole_conditions(node) if item.free_symbols),
        *(item.xreplace(invert_mapping(radii)) for item in found),
    ]
    return value.xreplace(dict.fromkeys(zero_powers, S.Zero)).xreplace(invert_mapping(radii))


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
        value = _apply_continuous_antiderivative(integrand, variable, lower, upper, conditions)
    if value is None:
        value = _integrate_with_sympy(integrand, variable, lower, upper)
    return select_generic_cases(value, integrand, conditions)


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
    if mean is not None and _is_bounded(integrand, variable, *sorted(bounds)):
        value = _apply_antiderivative(mean, variable, *bounds)
    if value is None:
        value = _apply_antiderivative(integrand, variable, *bounds)
    if value is None:
        return None
    _require_convergence(value)
    is_wrong = not value.is_extended_real or contradicts_value(integrand, variable, bounds, value)
    return None if is_wrong else value


def _is_bounded(integrand: Expr, variable: Symbol, start: Expr, end: Expr) -> bool:
    try:
        points = find_breakpoints(integrand, variable, start, end)
    except UnsolvableError:
        return False
    return all(has_value_at(integrand, variable, point) for point in points)


def _apply_antiderivative(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr
) -> Expr | None:
    """Add up the changes of an antiderivative between the points where it may jump."""
    real_variable = Symbol(variable.name, real=True)
    found = find_quick_antiderivative(integrand.xreplace({variable: real_variable}), real_variable)
    if found is None:
        return None
    antiderivative = resolve_logarithms(found.value, S.One)
    start, end = sorted([lower, upper])
    try:
        points = find_breakpoints(antiderivative, real_variable, start, end)
    except UnsolvableError:
        return None
    total = Add(
        *(
            evaluate_from_side(antiderivative, real_variable, right, "-")
            - evaluate_from_side(antiderivative, real_variable, left, "+")
            for left, right in pairwise(points)
        )
    )
    return None if total.has(Limit) else total if lower < upper else -total


def has_value_at(antiderivative: Expr, variable: Symbol, point: Expr) -> bool:
    """Whether substituting `point` gives the limit of `antiderivative` from both sides."""
    if point.is_infinite:
        return False
    inner_values = [
        part.subs(variable, point) for part in find_nodes(antiderivative, variable, Pow, tan, cot)
    ]
    has_jump = any(call.args[0].subs(variable, point) == 0 for call in antiderivative.atoms(acot))
    values = [antiderivative.subs(variable, point), *inner_values]
    return not has_jump and not any(is_undefined(value) or value.is_infinite for value in values)


def evaluate_from_side(antiderivative: Expr, variable: Symbol, point: Expr, side: str) -> Expr:
    if has_value_at(antiderivative, variable, point):
        return antiderivative.subs(variable, point)
    return limit(expand_real_roots(antiderivative), variable, point, side)


def _apply_continuous_antiderivative(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr | None:
    """Substitute symbolic limits into an antiderivative that has no pole or jump to avoid."""
    symbols = create_real_symbols(
        integrand.free_symbols | lower.free_symbols | upper.free_symbols | {variable}
    )
    integrand, variable, lower, upper = (
        item.xreplace(symbols) for item in (integrand, variable, lower, upper)
    )
    if not (lower.is_real and upper.is_real):
        return None
    found = find_quick_antiderivative(integrand, variable)
    if found is None or _may_jump(found.value, variable):
        return None
    value = found.value.subs(variable, upper) - found.value.subs(variable, lower)
    if is_undefined(value):
        return None
    conditions += [item.xreplace(invert_mapping(symbols)) for item in found.conditions]
    return value.xreplace(invert_mapping(symbols))


def _may_jump(antiderivative: Expr, variable: Symbol) -> bool:
    powers = find_nodes(antiderivative, variable, Pow)
    calls = find_nodes(antiderivative, variable, Function)
    return any(power.base.has(variable) and not power.exp.is_positive for power in powers) or any(
        not isinstance(call, _CONTINUOUS_TYPES) for call in calls
    )


def _integrate_with_sympy(integrand: Expr, variable: Symbol, lower: Expr, upper: Expr) -> Expr:
    function = expand_real_roots(integrand)
    symbols: dict[Symbol, Symbol] = {}
    # SymPy orders the limits and the points where a case changes only if all of them are real.
    if has_cases(integrand, variable) and not Tuple(integrand, lower, upper).free_symbols <= {
        variable
    }:
        symbols = create_real_symbols(Tuple(integrand, variable, lower, upper).free_symbols)
        function = function.xreplace(symbols).rewrite([Abs, Max, Min, sign], Piecewise)
    limits = Tuple(variable, lower, upper).xreplace(symbols)
    # The Meijer G-function method can lose a sign when a limit is negative.
    for options in ({}, {"meijerg": False}):
        value = integrate(function, limits, **options).xreplace(invert_mapping(symbols))
        _require_convergence(value)
        if value.has(Integral, meijerg, hyper) and not isinstance(value, Piecewise):
            break
        if integrand.has(DiracDelta) or not contradicts_value(
            integrand, variable, (lower, upper), value
        ):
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
