"""Compares the solutions of two statements."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from sympy import Expr, Rational, Symbol

from ...calculus.evaluation import evaluate_calculus
from ...numeric import compile_real_function
from ..context import Context
from ..formula.domain import Point, holds_at, is_defined_at, list_branches
from ..formula.tree import (
    Node,
    is_call,
    list_parts,
    walk,
)
from .points import POINT_COUNT, SAMPLE_VALUES, list_sample_points, meets_conditions

_TOLERANCE = 1e-9
_SCAN_GRID = [index / 8 + 0.0137 for index in range(-100, 101)]
_BISECTION_COUNT = 45
# A crossing is rounded to a fraction, so that a hole such as that of `(x**2 - 4)/(x - 2)` is hit.
_MAX_DENOMINATOR = 10**5
_PERIOD_INDEXES = range(-30, 31)


def have_equal_solutions(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    """The answer's values must solve the problem, and the two must agree at other points."""
    calculator = context.calculator
    unknown = context.compute(context.unknown)
    integers = [
        context.compute(item.children[0]) for item in conditions if is_call(item, "Contains")
    ]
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
        if checked_count == 0 and _has_lost_root(problem, answer, base, integers, context):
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
            sides = [tuple(map(context.compute, relation.children)) for relation in relations]
            yield {
                **base,
                **{name: value.xreplace(base) for name, value in sides if name.is_Symbol},
            }
            continue
        bounds = [side for item in relations for side in item.children if side != context.unknown]
        for bound in bounds:
            for offset in (0, Rational(-1, 1000), Rational(1, 1000)):
                value = context.compute(bound).xreplace(base) + offset
                yield {**base, context.compute(context.unknown): value}


def _has_lost_root(
    problem: Node, answer: Node, base: Point, integers: Sequence[Symbol], context: Context
) -> bool:
    """Whether the sides of a single relation cross at a value that `answer` does not mention."""
    if problem.kind != "relation" or len(problem.children) != 2 or is_call(answer, "Contains"):
        return False
    unknown = context.compute(context.unknown)
    parameters = {symbol: value for symbol, value in base.items() if symbol != unknown}
    bounds = [
        context.compute(side)
        for relation in walk(answer)
        if relation.kind == "relation"
        for side in relation.children
        if not context.has_unknown(side)
    ]
    known_roots = [
        complex(bound.xreplace(parameters | dict.fromkeys(integers, Rational(index))))
        for bound in bounds
        for index in (_PERIOD_INDEXES if bound.has(*integers) else [0])
    ]
    for branch in list_branches(problem):
        left, right = (evaluate_calculus(context.compute(side)) for side in branch.children)
        for root in _list_crossings((left - right).xreplace(parameters), unknown):
            point = {**base, unknown: Rational(root).limit_denominator(_MAX_DENOMINATOR)}
            is_known = any(abs(root - known) < 1e-4 for known in known_roots)
            is_allowed = meets_conditions(context.conditions, point, context)
            if not is_known and is_allowed and is_defined_at(branch, point, context.calculator):
                return True
    return False


def _list_crossings(expression: Expr, variable: Symbol) -> Iterator[float]:
    """Yield the values near 0 at which `expression` passes through 0."""
    function = compile_real_function(expression, variable)
    for (lower, lower_value), (upper, upper_value) in pairwise(
        (x, function(x)) for x in _SCAN_GRID
    ):
        if not lower_value * upper_value < -_TOLERANCE:
            continue
        for _ in range(_BISECTION_COUNT):
            middle = (lower + upper) / 2
            lower, upper = (
                (middle, upper) if function(middle) * lower_value > 0 else (lower, middle)
            )
        if abs(function(lower)) < _TOLERANCE:
            yield lower
