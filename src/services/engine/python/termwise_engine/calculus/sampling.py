"""Tests an antiderivative at the sample points where its integrand is real."""

import math
from collections.abc import Sequence

from sympy import Expr, Rational, Rel, Symbol

from ..numeric import compile_real_function
from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import is_true
from ..real_root import expand_real_roots
from .derivatives import compute_derivative

_SAMPLE_POINTS = (-137.3, -23.7, -3.7, -1.3, -0.3, 0.2, 0.7, 1.3, 2.4, 3.7, 23.7, 137.3)
_TOLERANCE = 1e-6
_NEGLIGIBLE_SLOPE = 1e-12
_MAX_DIGIT_COUNT = 300


def is_antiderivative(
    candidate: Expr, integrand: Expr, variable: Symbol, conditions: Sequence[Rel] = ()
) -> bool:
    """Whether the slopes agree at every sample point, for parameters that satisfy `conditions`."""
    values = choose_parameter_values(integrand.free_symbols - {variable}, conditions)
    if values is None:
        return False
    return all(compare_derivative(candidate.xreplace(values), integrand.xreplace(values), variable))


def compare_derivative(candidate: Expr, integrand: Expr, variable: Symbol) -> list[bool | None]:
    """Compare with `integrand` at each point. None means that the derivative has no real value."""
    values = choose_parameter_values(integrand.free_symbols - {variable}, ()) or {}
    derivative = compute_derivative(candidate, [(variable, 1)]).xreplace(values)
    estimate_slope = compile_real_function(derivative, variable)
    matches: list[bool | None] = []
    for point, expected in _sample_integrand(integrand.xreplace(values), variable).items():
        slope = estimate_slope(point)
        if not math.isclose(slope, expected, rel_tol=_TOLERANCE):
            slope = _evaluate_precisely(derivative, variable, point)
        matches.append(
            None
            if math.isnan(slope)
            else math.isclose(slope, expected, rel_tol=_TOLERANCE, abs_tol=_NEGLIGIBLE_SLOPE)
        )
    return matches


def _evaluate_precisely(expression: Expr, variable: Symbol, point: float) -> float:
    """Avoid the cancellation that can leave a floating-point value with no correct digit."""
    value = expand_real_roots(expression).evalf(subs={variable: point}, maxn=_MAX_DIGIT_COUNT)
    return float(value) if value.is_Number else math.nan


def choose_parameter_values(
    parameters: set[Symbol], conditions: Sequence[Rel]
) -> dict[Symbol, Expr] | None:
    """Return distinct values that satisfy `conditions`, or None if no tried ones do."""
    ordered = sorted(parameters, key=str)
    for symbols in (ordered, ordered[::-1]):
        for exponent in (1, -1):
            values = {
                symbol: Rational(-size if symbol.is_negative else size) ** exponent
                for size, symbol in enumerate(symbols, start=2)
            }
            if all(is_true(substitute_sides(condition, values)) for condition in conditions):
                return values
    return None


def _sample_integrand(integrand: Expr, variable: Symbol) -> dict[float, float]:
    """Return the real values of `integrand`, by sample point."""
    function = compile_real_function(integrand, variable)
    points = [point for point in _SAMPLE_POINTS if (variable * point).is_negative is not True]
    return {point: value for point in points if math.isfinite(value := function(point))}
