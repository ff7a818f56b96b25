"""Finds the smallest part of a wrong line whose replacement makes the line right."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby

import sympy
from sympy import Expr, Integer, S, Symbol, count_ops

from ..forms import expand_numerator
from ..real_analysis.signs import is_zero
from .statements import collect_variables

# The replacements that are tried for a number that is an exponent, or is inside a function.
_SMALL_INTEGERS = [Integer(value) for value in range(-12, 13)]


@dataclass(frozen=True)
class Part:
    path: str
    # The number of nodes in the part.
    size: int
    original: Expr
    # The value, or the difference of the sides of a relation, with `hole` in place of the part.
    template: Expr
    hole: Symbol


def find_wrong_part(
    parts: Sequence[Part],
    references: Sequence[Expr],
    is_scalable: bool,
    is_right: Callable[[Part, Expr], bool],
) -> tuple[str, Expr] | None:
    """Return the path and the correction of the smallest part that alone can be blamed.

    A correction makes the part's template equal one of `references`, or a multiple of it if
    `is_scalable`, and must then pass `is_right`.
    """
    for allows_scale in (False, True) if is_scalable else (False,):
        for _, group in groupby(sorted(parts, key=_get_rank), _get_rank):
            found = {
                part.path: correction
                for part in group
                for target in _list_targets(part, references, is_scalable, allows_scale)
                for correction in _list_corrections(part, target)
                if is_right(part, correction)
            }
            if len(found) == 1:
                return found.popitem()
    return None


def _get_rank(part: Part) -> tuple[int, bool]:
    """A number is likelier to be wrong than a variable."""
    return part.size, not part.original.is_number


def _list_targets(
    part: Part, references: Sequence[Expr], is_scalable: bool, allows_scale: bool
) -> list[Expr]:
    if not allows_scale:
        return [*references, *(-item for item in references if is_scalable)]
    coefficients = sympy.expand(part.template).as_coefficients_dict()
    return [
        reference * coefficients[term] / coefficient
        for reference in references
        for term, coefficient in sympy.expand(reference).as_coefficients_dict().items()
        if term.free_symbols and coefficients.get(term)
    ]


def _list_corrections(part: Part, target: Expr) -> Iterator[Expr]:
    difference = part.template - target
    residual = expand_numerator(difference)
    slope = residual.diff(part.hole)
    if slope != 0 and not slope.has(part.hole):
        correction = sympy.cancel(-residual.subs(part.hole, 0) / slope)
        if _is_similar(correction, part.original):
            yield correction
    elif part.original.is_Integer:
        point = {
            name: S(index + 7) / 5 for index, name in enumerate(collect_variables([difference]))
        }
        for value in _SMALL_INTEGERS:
            if is_zero(difference.xreplace({**point, part.hole: value})):
                yield value


def _is_similar(correction: Expr, original: Expr) -> bool:
    """Any term can be corrected by adding the whole error to it, which explains nothing."""
    if original.is_number:
        return bool(correction.is_Integer if original.is_Integer else correction.is_number)
    return count_ops(correction) <= count_ops(original) + 1
