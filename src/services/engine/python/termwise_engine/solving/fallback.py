"""SymPy's general solvers, for the equations that no elementary method solves."""

import math
from itertools import pairwise
from typing import Any

import sympy
from sympy import FiniteSet, ImageSet, LambertW, S, Union
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..numeric import RealFunction, compile_real_function
from ..real_root import RealRoot
from .model import INTEGER_PARAMETER, Candidate, UnsolvableError
from .truth import is_real_number

# From about -1500 to 1500, densest near 0.
_SAMPLE_POINTS = [math.sinh(index / 100 + 0.001) for index in range(-800, 801)]
_BISECTION_COUNT = 60
_TOLERANCE = 1e-6


def find_complex_zeros(expression: Any, variable: Any) -> list[Candidate]:
    if expression.has(sympy.Abs, sympy.sign, RealRoot):
        raise UnsolvableError
    return _list_members(sympy.solveset(expression, variable, S.Complexes))


def find_lambert_zeros(expression: Any, variable: Any) -> list[Candidate]:
    """Solve a numeric equation such as `x*exp(x) = 1`, and confirm that no zero is missing."""
    if expression.free_symbols != {variable} or expression.has(TrigonometricFunction):
        raise UnsolvableError
    if expression.has(sympy.Sum, sympy.Integral, sympy.Product, sympy.factorial, sympy.gamma):
        raise UnsolvableError
    exponentials = [power for power in expression.atoms(sympy.Pow) if power.exp.has(variable)]
    # SymPy searches without end when the bases differ, as in `2**x + 3**x = 5`.
    if len({power.base for power in exponentials}) > 1:
        raise UnsolvableError
    try:
        solutions: Any = sympy.solve(expression, variable)
    except NotImplementedError as error:
        raise UnsolvableError from error
    if not solutions:
        raise UnsolvableError
    other_branches = [
        solution.replace(LambertW, lambda argument, *_: LambertW(argument, -1))
        for solution in solutions
    ]
    values = [
        value
        for value in {*solutions, *other_branches}
        if is_real_number(value) and not _is_zero_to_the_zero(exponentials, variable, value)
    ]
    for zero in locate_zeros(expression, variable):
        if not any(math.isclose(zero, value, abs_tol=_TOLERANCE) for value in values):
            raise UnsolvableError
    return [Candidate(value) for value in values]


def _is_zero_to_the_zero(powers: list[Any], variable: Any, value: Any) -> bool:
    return any(all(part.subs(variable, value) == 0 for part in power.args) for power in powers)


def locate_zeros(expression: Any, variable: Any) -> list[float]:
    """Return approximate zeros of `expression`, including those where it only touches zero."""
    function = compile_real_function(expression, variable)
    extrema = _locate_extrema(function)
    double_zeros = [point for point in extrema if abs(function(point)) < _TOLERANCE**2]
    # An extremum separates two zeros that lie between the same sample points.
    points = sorted({*_SAMPLE_POINTS, *extrema} - {*double_zeros})
    return sorted([*double_zeros, *_locate_sign_changes(function, points)])


def _locate_extrema(function: RealFunction) -> list[float]:
    """Return the points where `function` turns away from zero."""

    def estimate_slope(point: float) -> float:
        return function(point + _TOLERANCE) - function(point - _TOLERANCE)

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
    points = [
        _bisect_interval(function, lower, upper)
        for (lower, lower_value), (upper, upper_value) in pairwise(samples)
        if lower_value * upper_value < 0
    ]
    # The sign also changes at a pole.
    return [point for point in points if abs(function(point)) < _TOLERANCE]


def _bisect_interval(function: RealFunction, lower: float, upper: float) -> float:
    is_lower_negative = function(lower) < 0
    for _ in range(_BISECTION_COUNT):
        middle = (lower + upper) / 2
        if (function(middle) < 0) == is_lower_negative:
            lower = middle
        else:
            upper = middle
    return lower


def _list_members(solutions: Any) -> list[Candidate]:
    if solutions is S.EmptySet or isinstance(solutions, FiniteSet):
        return [Candidate(value) for value in solutions]
    if isinstance(solutions, Union):
        return [candidate for part in solutions.args for candidate in _list_members(part)]
    if isinstance(solutions, ImageSet) and solutions.base_sets == (S.Integers,):
        family: Any = solutions.lamda
        return [Candidate(family(INTEGER_PARAMETER))]
    raise UnsolvableError
