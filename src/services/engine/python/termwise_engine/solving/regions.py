"""Solves inequalities with numeric coefficients by a sign chart.

Between consecutive zeros and breakpoints, every relation is true throughout or false throughout,
so one test point decides each gap.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise
from typing import Any

import sympy
from sympy import Eq, Ne, Rational, Rel, S
from sympy.functions.elementary.hyperbolic import HyperbolicFunction
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..nodes import find_nodes
from ..real_analysis.breakpoints import list_breakpoint_expressions
from ..real_analysis.families import find_common_period, get_spacing, list_members, sort_distinct
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import is_true
from ..real_analysis.zeros.finder import find_zeros
from ..real_root import RealRoot
from ..statement import Chain
from .model import Branch

# Functions that are continuous away from the breakpoints that `_list_boundaries` reports.
_SUPPORTED_FUNCTIONS = (
    *(TrigonometricFunction, HyperbolicFunction, RealRoot, sympy.exp, sympy.log),
    *(sympy.asin, sympy.acos, sympy.atan, sympy.asinh, sympy.acosh, sympy.atanh),
    *(sympy.Abs, sympy.sign, sympy.Piecewise),
)


@dataclass(frozen=True)
class _Span:
    lower: Any
    upper: Any
    includes_lower: bool
    includes_upper: bool


def solve_region(relations: Sequence[Any], variable: Any) -> list[Branch]:
    """Return the intervals and points where all `relations`, in `variable` alone, hold."""
    points = _list_critical_points(relations, variable)
    families = [point for point in points if point.has(INTEGER_PARAMETER)]
    if any(get_spacing(family) is None for family in families):
        raise UnsolvableError
    points = [point for point in points if point not in families]
    if not families:
        return _describe_spans(_find_spans(relations, variable, points), variable)

    bounding = [relation for relation in relations if not relation.has(TrigonometricFunction)]
    bounds = _find_spans(bounding, variable, _list_critical_points(bounding, variable))
    if not bounds:
        return []
    lower, upper = bounds[0].lower, bounds[-1].upper
    if lower.is_finite and upper.is_finite:
        points += [member for family in families for member in list_members(family, lower, upper)]
        return _describe_spans(_find_spans(relations, variable, points), variable)
    period = find_common_period(list(map(get_spacing, families)), relations, variable)
    return _solve_periodic_region(relations, variable, families, period)


def _solve_periodic_region(
    relations: Sequence[Any], variable: Any, families: list[Any], period: Any
) -> list[Branch]:
    def has_period(candidate: Any) -> bool:
        return all(_repeats_after(relation, variable, candidate) for relation in relations)

    if not has_period(period):
        raise UnsolvableError
    period = period / 2 if has_period(period / 2) else period
    # Three periods contain, uncut, every span that starts in the middle one.
    start = -period / 2
    points = [
        member
        for family in families
        for member in list_members(family, start - period, start + 2 * period)
    ]
    spans = _find_spans(relations, variable, points)
    if len(spans) == 1:
        return _describe_spans(spans, variable)
    shift = period * INTEGER_PARAMETER
    shifted_spans = [
        _Span(span.lower + shift, span.upper + shift, span.includes_lower, span.includes_upper)
        for span in spans
        if span.lower.is_finite and start <= span.lower < start + period
    ]
    return [Branch((_describe_span(span, variable),)) for span in shifted_spans]


def _repeats_after(relation: Any, variable: Any, period: Any) -> bool:
    difference = sympy.expand(relation.lhs - relation.rhs)
    shifted = sympy.expand(difference.xreplace({variable: variable + period}))
    return shifted == difference or (isinstance(relation, Eq | Ne) and shifted == -difference)


def _list_critical_points(relations: Sequence[Any], variable: Any) -> list[Any]:
    boundaries = {
        boundary for relation in relations for boundary in _list_boundaries(relation, variable)
    }
    return [
        candidate.value
        for boundary in boundaries
        for candidate in find_zeros(boundary, variable, SolverLog()).candidates
    ]


def _list_boundaries(relation: Any, variable: Any) -> list[Any]:
    """Return expressions whose zeros include every point where `relation` can change truth."""
    functions = find_nodes(relation, variable, sympy.Function)
    if not all(isinstance(function, _SUPPORTED_FUNCTIONS) for function in functions):
        raise UnsolvableError
    differences = [inner.lhs - inner.rhs for inner in find_nodes(relation, variable, Rel)]
    return differences + list_breakpoint_expressions(relation, variable)


def _find_spans(relations: Sequence[Any], variable: Any, points: Sequence[Any]) -> list[_Span]:
    cells: list[_Span] = []
    for lower, upper in pairwise([S.NegativeInfinity, *sort_distinct(points), S.Infinity]):
        cells.append(_Span(lower, upper, includes_lower=False, includes_upper=False))
        if upper.is_finite:
            cells.append(_Span(upper, upper, includes_lower=True, includes_upper=True))

    def holds_in(cell: _Span) -> bool:
        values = {variable: _choose_test_point(cell)}
        return all(is_true(substitute_sides(relation, values)) for relation in relations)

    runs = [list(run) for holds, run in groupby(cells, holds_in) if holds]
    return [
        _Span(run[0].lower, run[-1].upper, run[0].includes_lower, run[-1].includes_upper)
        for run in runs
    ]


def _choose_test_point(cell: _Span) -> Any:
    if cell.includes_lower:
        return cell.lower
    # An arbitrary fraction avoids the special values of the functions involved.
    fraction = Rational(37, 101)
    if cell.lower.is_infinite:
        return -fraction if cell.upper.is_infinite else cell.upper - fraction
    if cell.upper.is_infinite:
        return cell.lower + fraction
    return cell.lower + fraction * (cell.upper - cell.lower)


def _describe_spans(spans: list[_Span], variable: Any) -> list[Branch]:
    is_punctured_line = (
        len(spans) > 1
        and spans[0].lower.is_infinite
        and spans[-1].upper.is_infinite
        and all(left.upper == right.lower for left, right in pairwise(spans))
    )
    if is_punctured_line:
        return [Branch(tuple(Ne(variable, span.upper, evaluate=False) for span in spans[:-1]))]
    return [Branch((_describe_span(span, variable),)) for span in spans]


def _describe_span(span: _Span, variable: Any) -> Any:
    if span.lower == span.upper:
        return Eq(variable, span.lower, evaluate=False)
    lower_operator = "<=" if span.includes_lower else "<"
    upper_operator = "<=" if span.includes_upper else "<"
    if span.lower.is_infinite and not span.upper.is_infinite:
        return Rel(variable, span.upper, upper_operator, evaluate=False)
    if span.upper.is_infinite and not span.lower.is_infinite:
        return Rel(variable, span.lower, lower_operator.replace("<", ">"), evaluate=False)
    return Chain((span.lower, variable, span.upper), (lower_operator, upper_operator))
