"""Locates zeros approximately, by sampling and bisection."""

import math
from itertools import pairwise

from sympy import Expr, Symbol

from ...numeric import RealFunction, compile_real_function

SCAN_LIMIT = 1400
# From beyond -SCAN_LIMIT to beyond SCAN_LIMIT, densest near 0.
_SAMPLE_POINTS = [math.sinh(index / 100 + 0.001) for index in range(-800, 801)]
_BISECTION_COUNT = 60
SCAN_TOLERANCE = 1e-6
_RELATIVE_TOLERANCE = 1e-9


def locate_zeros(expression: Expr, variable: Symbol) -> list[float]:
    """Return approximate zeros of `expression`, including those where it only touches zero."""
    function = compile_real_function(expression, variable)
    extrema = _locate_extrema(function)
    double_zeros = [point for point in extrema if abs(function(point)) < SCAN_TOLERANCE**2]
    # An extremum separates two zeros that lie between the same sample points.
    points = sorted({*_SAMPLE_POINTS, *extrema} - {*double_zeros})
    return sorted([*double_zeros, *_locate_sign_changes(function, points)])


def _locate_extrema(function: RealFunction) -> list[float]:
    """Return the points where `function` turns away from zero."""

    def estimate_slope(point: float) -> float:
        return function(point + SCAN_TOLERANCE) - function(point - SCAN_TOLERANCE)

    values = [function(point) for point in _SAMPLE_POINTS]
    return [
        _bisect_interval(estimate_slope, _SAMPLE_POINTS[index], _SAMPLE_POINTS[index + 2])
        for index, (left, middle, right) in enumerate(
            zip(values, values[1:], values[2:], strict=False)
        )
        if left * right > 0 and abs(left) > abs(middle) < abs(right)
    ]


def _locate_sign_changes(function: RealFunction, sample_points: list[float]) -> list[float]:
    samples = [(point, function(point)) for point in sample_points]
    zeros: list[float] = []
    for (lower, lower_value), (upper, upper_value) in pairwise(samples):
        if lower_value * upper_value < 0:
            point = _bisect_interval(function, lower, upper)
            # The sign also changes at a pole or a jump, where the value does not shrink.
            scale = max(abs(lower_value), abs(upper_value))
            if abs(function(point)) < max(SCAN_TOLERANCE, _RELATIVE_TOLERANCE * scale):
                zeros.append(point)
    return zeros


def _bisect_interval(function: RealFunction, lower: float, upper: float) -> float:
    is_lower_negative = function(lower) < 0
    for _ in range(_BISECTION_COUNT):
        middle = (lower + upper) / 2
        if (function(middle) < 0) == is_lower_negative:
            lower = middle
        else:
            upper = middle
    return lower
