"""Integrals, with the definite ones checked for convergence."""

import math
from typing import Any

from sympy import (
    Abs,
    AccumBounds,
    Add,
    DiracDelta,
    Integral,
    Piecewise,
    S,
    hyper,
    integrate,
    log,
    meijerg,
)

from ..errors import RefusalError
from ..nodes import is_undefined
from ..real_root import expand_real_roots
from .antiderivatives import (
    NO_CLOSED_FORM_MESSAGE,
    find_algebraic_antiderivative,
    find_antiderivative,
)
from .pieces import has_unsupported_cases, split_into_pieces
from .poles import has_interior_pole, has_sign_changing_pole
from .quadrature import are_finite_reals, estimate_integral, get_tolerance

_DIVERGENCE_MESSAGE = "This integral does not converge"


def evaluate_integral(node: Any) -> Any:
    has_pole = has_interior_pole(node)
    # A numeric integral across any other pole may be infinite, which is a value.
    if has_pole and (node.free_symbols or has_sign_changing_pole(node)):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    value = node.function
    for limit in node.limits:
        if len(limit) == 3:
            value = _integrate_between_limits(value, *limit)
        else:
            value = find_antiderivative(value, limit[0]).subs(limit[0], limit[-1])
    # A finite value is the principal value, in which two infinite areas cancel.
    if has_pole and not value.is_infinite:
        raise RefusalError(_DIVERGENCE_MESSAGE)
    return value


def _integrate_between_limits(integrand: Any, variable: Any, lower: Any, upper: Any) -> Any:
    pieces = split_into_pieces(integrand, variable, lower, upper)
    total = Add(*(_integrate_piece(function, variable, *ends) for function, *ends in pieces))
    if is_undefined(total):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    return total


def _integrate_piece(integrand: Any, variable: Any, lower: Any, upper: Any) -> Any:
    if has_unsupported_cases(integrand, variable):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    value: Any = _apply_algebraic_antiderivative(integrand, variable, lower, upper)
    if value is not None:
        return value
    # The Meijer G-function method can lose a sign when a limit is negative.
    for options in ({}, {"meijerg": False}):
        value = integrate(expand_real_roots(integrand), (variable, lower, upper), **options)
        _require_closed_form(value)
        if not _contradicts_quadrature(integrand, variable, (lower, upper), value):
            return value
    raise RefusalError(NO_CLOSED_FORM_MESSAGE)


def _require_closed_form(value: Any) -> None:
    if is_undefined(value) or value.has(AccumBounds):
        raise RefusalError(_DIVERGENCE_MESSAGE)
    if value.has(Integral, meijerg, hyper) and not isinstance(value, Piecewise):
        raise RefusalError(NO_CLOSED_FORM_MESSAGE)
    if value.has(S.Infinity, S.NegativeInfinity) and isinstance(value, Add):
        raise RefusalError(_DIVERGENCE_MESSAGE)


def _apply_algebraic_antiderivative(integrand: Any, variable: Any, lower: Any, upper: Any) -> Any:
    """Return the difference of an antiderivative's values if quadrature confirms it, or None."""
    if integrand.free_symbols != {variable} or not are_finite_reals(lower, upper):
        return None
    antiderivative = find_algebraic_antiderivative(integrand, variable)
    if antiderivative is None:
        return None
    real_form = antiderivative.replace(log, lambda argument: log(Abs(argument, evaluate=False)))
    value = real_form.subs(variable, upper) - real_form.subs(variable, lower)
    if not value.is_real:
        return None
    estimate, _ = estimate_integral(integrand, variable, (lower, upper))
    return value if abs(float(value) - estimate) < get_tolerance(estimate) else None


def _contradicts_quadrature(
    integrand: Any, variable: Any, bounds: tuple[Any, Any], value: Any
) -> bool:
    """Whether `value` is wrong, as when an antiderivative has a jump."""
    if integrand.has(DiracDelta) or not all(item.is_number for item in (value, *bounds)):
        return False
    exact = value.evalf()
    if not (exact.is_finite and all(bound.is_extended_real for bound in bounds)):
        return False
    estimate, error = estimate_integral(integrand, variable, bounds)
    if math.isnan(estimate):
        return False
    tolerance = get_tolerance(estimate)
    # A zero estimate comes from a narrow peak that the nodes missed, as they may on a half-line.
    is_reliable = (
        error < tolerance / 1000 and abs(estimate) > tolerance and are_finite_reals(*bounds)
    )
    difference = complex(exact) - estimate
    return abs(difference if is_reliable else difference.imag) > tolerance
