"""Tests a formula at the sample points where an integrand is real."""

import math
from typing import Any

from sympy import Integer

from ..numeric import compile_real_function
from ..real_root import expand_real_roots
from .derivatives import compute_derivative

_SAMPLE_POINTS = (-137.3, -23.7, -3.7, -1.3, -0.3, 0.2, 0.7, 1.3, 3.7, 23.7, 137.3)
_TOLERANCE = 1e-6
_MAX_DIGIT_COUNT = 300


def is_antiderivative(candidate: Any, integrand: Any, variable: Any) -> bool:
    matches = compare_derivative(candidate, integrand, variable)
    return bool(matches) and all(matches)


def compare_derivative(candidate: Any, integrand: Any, variable: Any) -> list[bool | None]:
    """Compare with `integrand` at each point. None means that the derivative has no real value."""
    values = _choose_parameter_values(integrand, variable)
    derivative = compute_derivative(candidate, [(variable, 1)]).xreplace(values)
    estimate_slope = compile_real_function(derivative, variable)
    matches: list[bool | None] = []
    for point, expected in _sample_integrand(integrand.xreplace(values), variable).items():
        slope = estimate_slope(point)
        if not math.isclose(slope, expected, rel_tol=_TOLERANCE):
            slope = _evaluate_precisely(derivative, variable, point)
        matches.append(
            None if math.isnan(slope) else math.isclose(slope, expected, rel_tol=_TOLERANCE)
        )
    return matches


def _evaluate_precisely(expression: Any, variable: Any, point: float) -> float:
    """Avoid the cancellation that can leave a floating-point value with no correct digit."""
    value = expand_real_roots(expression).evalf(subs={variable: point}, maxn=_MAX_DIGIT_COUNT)
    return float(value) if value.is_Number else math.nan


def is_negative_on_domain(expression: Any, integrand: Any, variable: Any) -> bool:
    # The zero of a polynomial may lie beyond the sample points.
    if expression.is_polynomial(variable):
        return False
    values = _choose_parameter_values(integrand, variable)
    function = compile_real_function(expression.xreplace(values), variable)
    samples = list(map(function, _sample_integrand(integrand.xreplace(values), variable)))
    return any(sample < 0 for sample in samples) and all(sample <= 0 for sample in samples)


def _choose_parameter_values(integrand: Any, variable: Any) -> dict[Any, Any]:
    parameters = sorted(integrand.free_symbols - {variable}, key=str)
    return {
        symbol: Integer(-size if symbol.is_negative else size)
        for size, symbol in enumerate(parameters, start=2)
    }


def _sample_integrand(integrand: Any, variable: Any) -> dict[float, float]:
    """Return the real values of `integrand`, by sample point."""
    function = compile_real_function(integrand, variable)
    points = [point for point in _SAMPLE_POINTS if (variable * point).is_negative is not True]
    return {point: value for point in points if not math.isnan(value := function(point))}
