"""Compares the solutions of two statements."""

from collections.abc import Iterator, Sequence

from sympy import Rational

from ..context import Context
from ..formula.domain import Point, holds_at
from ..formula.shapes import list_integer_names
from ..formula.tree import (
    Node,
    list_parts,
)
from .critical_points import agree_at_critical_points
from .points import POINT_COUNT, SAMPLE_VALUES, list_sample_points, meets_conditions


def have_equal_solutions(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    """The answer's values must solve the problem, and the two must agree at other points."""
    calculator = context.calculator
    unknown = context.compute_value(context.unknown)
    integers = [context.compute_value(name) for name in list_integer_names(conditions)]
    # A step's condition on the unknown must hide neither a lost solution nor a false one.
    given = [
        item for item in conditions if item in context.conditions or not context.has_unknown(item)
    ]
    checked_count = 0
    for sample in list_sample_points([problem, answer, *conditions], context):
        if not meets_conditions(given, sample, context):
            continue
        base = sample | dict.fromkeys(integers, Rational(checked_count - 1))
        points = [base, *_list_boundary_points(answer, base, context)]
        if checked_count == 0:
            points += [base | {unknown: value} for value in SAMPLE_VALUES]
        for point in points:
            if not meets_conditions(given, point, context):
                continue
            if holds_at(answer, point, calculator) != holds_at(problem, point, calculator):
                return False
        if checked_count == 0 and not agree_at_critical_points(
            problem, answer, conditions, base, context
        ):
            return False
        checked_count += 1
        if checked_count == POINT_COUNT or len(sample) == 1:
            break
    return checked_count > 0


def _list_boundary_points(answer: Node, base: Point, context: Context) -> Iterator[Point]:
    """Yield the point that each case of `answer` names, and those at and beside each bound."""
    for case in list_parts("disjunction", answer):
        relations = [part for part in list_parts("system", case) if part.kind == "relation"]
        if relations and all(relation.operators == ("=",) for relation in relations):
            sides = [tuple(map(context.compute_value, relation.children)) for relation in relations]
            yield {
                **base,
                **{name: value.xreplace(base) for name, value in sides if name.is_Symbol},
            }
            continue
        bounds = [side for item in relations for side in item.children if side != context.unknown]
        for bound in bounds:
            for offset in (0, Rational(-1, 1000), Rational(1, 1000)):
                value = context.compute_value(bound).xreplace(base) + offset
                yield {**base, context.compute_value(context.unknown): value}
