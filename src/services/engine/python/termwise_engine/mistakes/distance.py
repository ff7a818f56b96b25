"""Measures how much correct work separates two lines."""

import math
from collections.abc import Iterable, Iterator
from enum import IntEnum
from itertools import pairwise
from typing import NamedTuple

from ..worked_steps.formula.domain import list_branches
from ..worked_steps.formula.shapes import has_plus_minus, is_statement
from ..worked_steps.formula.tree import Node
from .sampling import POSITIVE_SAMPLE_COUNT, evaluate_sample

_TOLERANCE = 1e-7
_ABSOLUTE_TOLERANCE = 1e-10
_MIN_MATCH_COUNT = 2
_MIRRORED_OPERATORS = {">": "<", ">=": "<="}


class Distance(IntEnum):
    SIMPLIFIED = 0
    """The lines have the same value, or each of their sides has."""
    TERMS_MOVED = 1
    SCALED = 2
    """Both sides were also multiplied by a number."""
    UNRELATED = 3


class _Comparison(NamedTuple):
    left: Node
    operator: str
    right: Node


def measure_distance(
    first: Node, second: Node, sample_count: int = POSITIVE_SAMPLE_COUNT
) -> Distance:
    """By default the variables are positive, as a student who writes x for √x² takes them to be."""
    if not (is_statement(first) and is_statement(second)):
        is_equal = have_equal_values(first, second, sample_count)
        return Distance.SIMPLIFIED if is_equal else Distance.UNRELATED
    first_parts, second_parts = list(_list_comparisons(first)), list(_list_comparisons(second))
    if not (first_parts and second_parts):
        return Distance.UNRELATED
    rows = [
        [_measure_comparison_distance(part, other, sample_count) for other in second_parts]
        for part in first_parts
    ]
    return max(map(min, [*rows, *zip(*rows, strict=True)]))


def have_equal_values(first: Node, second: Node, sample_count: int = POSITIVE_SAMPLE_COUNT) -> bool:
    return _are_equal_pairs(
        (evaluate_sample(first, index), evaluate_sample(second, index))
        for index in range(sample_count)
    )


def _are_equal_pairs(pairs: Iterable[tuple[float, float]]) -> bool:
    """Pairs in which a value is undefined do not count."""
    match_count = 0
    for first, second in pairs:
        if math.isfinite(first) and math.isfinite(second):
            if not math.isclose(first, second, rel_tol=_TOLERANCE, abs_tol=_ABSOLUTE_TOLERANCE):
                return False
            match_count += 1
    return match_count >= _MIN_MATCH_COUNT


def _list_comparisons(statement: Node) -> Iterator[_Comparison]:
    """Yield each comparison of two sides, with `>` turned into `<`."""
    if statement.kind in ("system", "disjunction"):
        for part in statement.children:
            yield from _list_comparisons(part)
    elif statement.kind == "relation":
        for branch in list_branches(statement) if has_plus_minus(statement) else [statement]:
            for (left, right), sign in zip(
                pairwise(branch.children), branch.operators, strict=True
            ):
                mirrored = _MIRRORED_OPERATORS.get(sign)
                yield (
                    _Comparison(right, mirrored, left)
                    if mirrored
                    else _Comparison(left, sign, right)
                )


def _measure_comparison_distance(
    first: _Comparison, second: _Comparison, sample_count: int
) -> Distance:
    if first.operator != second.operator:
        return Distance.UNRELATED
    distance = _compare_in_order(first, second, sample_count)
    if first.operator.startswith("<"):
        return distance
    swapped = _Comparison(second.right, second.operator, second.left)
    return min(distance, _compare_in_order(first, swapped, sample_count))


def _compare_in_order(first: _Comparison, second: _Comparison, sample_count: int) -> Distance:
    side_pairs = ((first.left, second.left), (first.right, second.right))
    if all(have_equal_values(*pair, sample_count) for pair in side_pairs):
        return Distance.SIMPLIFIED
    differences = [
        (_subtract_sides(first, index), _subtract_sides(second, index))
        for index in range(sample_count)
    ]
    if _are_equal_pairs(differences):
        return Distance.TERMS_MOVED
    defined = [pair for pair in differences if math.isfinite(sum(pair)) and all(pair)]
    ratios = [value / other for value, other in defined]
    # Any two comparisons between numbers would be multiples of each other.
    is_variable = not _are_equal_pairs(pairwise(value for value, _ in defined))
    is_scaled = is_variable and _are_equal_pairs(pairwise(ratios)) and ratios[0] > 0
    return Distance.SCALED if is_scaled else Distance.UNRELATED


def _subtract_sides(comparison: _Comparison, sample_index: int) -> float:
    left, _, right = comparison
    return evaluate_sample(left, sample_index) - evaluate_sample(right, sample_index)
