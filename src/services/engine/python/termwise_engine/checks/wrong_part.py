"""Finds the smallest part of a wrong line whose replacement makes the line right.

A correction multiplies the part by a number, or adds one to it. That number is estimated in
floating point, so that only a likely correction costs an exact comparison.
"""

import math
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby

from sympy import Dummy, Expr, Float, Rational, S, Symbol

from ..numeric import RealFunction, compile_real_function
from .statements import Point, collect_variables

_POINT_COUNT = 3
_TOLERANCE = 1e-9
_MAX_DENOMINATOR = 1000
# These are tried where the line is not linear in the number, as in an exponent.
_SMALL_INTEGERS = [*range(13), *range(-1, -13, -1)]
_NUMBER = Dummy(real=True)


@dataclass(frozen=True)
class Part:
    path: str
    # The number of nodes in the part.
    size: int
    # Whether the previous line has the same part.
    is_copied: bool
    # Whether the previous line has the whole side that the part is in.
    is_side_copied: bool
    original: Expr
    # The value, or the difference of the sides of a relation, with `hole` in place of the part.
    template: Expr
    hole: Symbol


@dataclass(frozen=True)
class _Variation:
    """A part's `correction` in terms of `_NUMBER`, and the line that results at some `points`."""

    part: Part
    correction: Expr
    points: Sequence[Point]

    @cached_property
    def functions(self) -> list[RealFunction]:
        line = self.part.template.xreplace({self.part.hole: self.correction})
        return [compile_real_function(line.xreplace(point), _NUMBER) for point in self.points]


def find_wrong_part(
    parts: Sequence[Part],
    references: Sequence[Expr],
    origin: Point,
    is_relation: bool,
    is_right: Callable[[Part, Expr], bool],
) -> tuple[str, Expr] | None:
    """Return the path and the correction of the smallest part that alone can be blamed.

    A correction makes the part's template equal one of `references` near `origin`, or a multiple
    of it if `is_relation`, and must then pass `is_right`.
    """
    # A variable that no reference has is a constant of integration.
    zeros = dict.fromkeys(collect_variables(part.original for part in parts), S.Zero)
    points = [
        {**zeros, **item} for item in _list_nearby_points(collect_variables(references), origin)
    ]
    targets = [
        [compile_real_function(reference.xreplace(point), _NUMBER)(0) for point in points]
        for reference in references
    ]
    negations = [[-value for value in target] for target in targets] if is_relation else []
    variations = [
        _Variation(part, correction, points)
        for part in sorted(parts, key=_get_rank)
        for correction in _list_correction_forms(part.original)
    ]
    # A step that only moves terms is likelier than one that also multiplies both sides.
    for allows_scale in (False, True) if is_relation else (False,):
        for _, group in groupby(variations, lambda variation: _get_rank(variation.part)):
            candidates = {
                (variation.part, correction): None
                for variation in group
                for target in (targets if allows_scale else targets + negations)
                for correction in _list_corrections(variation, target, allows_scale)
            }
            found = {part: item for part, item in candidates if is_right(part, item)}
            sign_errors = {part: item for part, item in found.items() if item == -part.original}
            if len(likeliest := sign_errors or found) == 1:
                part, correction = likeliest.popitem()
                return part.path, correction
    return None


def _get_rank(part: Part) -> tuple[bool, int, bool, bool]:
    """A new side or part is likelier to be wrong than a copied one, and a number than a name."""
    return part.is_side_copied, part.size, not part.original.is_number, part.is_copied


def _list_nearby_points(variables: Sequence[Symbol], origin: Point) -> list[Point]:
    """The offsets are irrational, so that the points are on no special line."""
    return [
        {
            variable: origin.get(variable, 1)
            + Float(math.sqrt(axis + 2 + 7 * index) % 1 / 2 + 0.01)
            for axis, variable in enumerate(variables)
        }
        for index in range(_POINT_COUNT)
    ]


def _list_correction_forms(original: Expr) -> list[Expr]:
    if original.is_Rational:
        return [_NUMBER]
    return [_NUMBER * original, original + _NUMBER] if original.is_Add else [_NUMBER * original]


def _list_corrections(
    variation: _Variation, target: Sequence[float], allows_scale: bool
) -> Iterator[Expr]:
    def list_errors(number: float) -> list[float]:
        values = [function(number) for function in variation.functions]
        if not allows_scale:
            return [value - expected for value, expected in zip(values, target, strict=True)]
        return [values[0] * target[index] - values[index] * target[0] for index in (1, 2)]

    at_one, at_two = list_errors(1)[0], list_errors(2)[0]
    # The error is linear in the number, or in its reciprocal if the part is a denominator.
    step = at_one / (at_one - at_two) if at_one != at_two else math.nan
    estimates = [1 + step, 2 / (2 - step) if step != 2 else math.nan]
    tolerance = _TOLERANCE * max(1, *map(abs, target)) ** (2 if allows_scale else 1)
    for number in [*estimates, *_SMALL_INTEGERS]:
        if math.isfinite(number) and all(abs(error) < tolerance for error in list_errors(number)):
            exact = Rational(number).limit_denominator(_MAX_DENOMINATOR)
            if _is_plausible(exact, variation.part.original):
                yield variation.correction.xreplace({_NUMBER: exact})
            return


def _is_plausible(number: Rational, original: Expr) -> bool:
    """Some fraction corrects any integer, and some multiple any variable, by coincidence."""
    if original.is_Symbol:
        return number == -1
    return bool(number.is_Integer or not original.is_Integer)
