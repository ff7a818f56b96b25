"""Solves inequalities with numeric coefficients by a sign chart."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

import sympy
from sympy import Eq, Expr, Ne, Rel, S, Symbol
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..real_analysis.families import (
    find_common_period,
    get_spacing,
    list_function_periods,
    merge_families,
)
from ..real_analysis.model import INTEGER_PARAMETER, UnsolvableError
from ..real_analysis.relations import substitute_sides
from ..real_analysis.sign_chart import Cell, build_sign_chart, find_critical_points
from ..real_analysis.signs import is_true
from ..statement import Chain
from .model import Branch

# Alternatives, each a list of relations that hold together.
Region = Sequence[Sequence[Rel]]


@dataclass(frozen=True)
class _Span:
    lower: Expr
    upper: Expr
    includes_lower: bool
    includes_upper: bool


def solve_region(region: Region, variable: Symbol) -> list[Branch]:
    """Return the intervals and points of `region`, whose relations have no other symbol."""
    critical = find_critical_points(_list_differences(region), variable)
    if not critical.families:
        return _describe_spans(_find_spans(region, variable), variable)

    bounding = [[item for item in part if not item.has(TrigonometricFunction)] for part in region]
    bounds = _find_spans(bounding, variable)
    if not bounds:
        return []
    lower, upper = bounds[0].lower, bounds[-1].upper
    if lower.is_finite and upper.is_finite:
        return _describe_spans(_find_spans(region, variable, lower, upper), variable)
    relations = [relation for part in region for relation in part]
    spacings = [get_spacing(family) for family in critical.families]
    period = find_common_period([*spacings, *list_function_periods(relations, variable)])
    return _solve_periodic_region(region, variable, period)


def _solve_periodic_region(region: Region, variable: Symbol, period: Expr) -> list[Branch]:
    def has_period(candidate: Expr) -> bool:
        return all(_repeats_after(item, variable, candidate) for part in region for item in part)

    if not has_period(period):
        raise UnsolvableError
    period = period / 2 if has_period(period / 2) else period
    # Three periods contain, uncut, every span that starts in the middle one.
    start = -period / 2
    lower, upper = start - period, start + 2 * period
    spans = _find_spans(region, variable, lower, upper)
    if spans == [_Span(lower, upper, includes_lower=True, includes_upper=True)]:
        return _describe_spans([_Span(S.NegativeInfinity, S.Infinity, False, False)], variable)
    if _is_punctured(spans, lower, upper):
        gaps = [span.upper for span in spans if 0 <= span.upper < period]
        families = merge_families(gaps, period)
        return [Branch(tuple(Ne(variable, family, evaluate=False) for family in families))]
    shift = period * INTEGER_PARAMETER
    shifted_spans = [
        _Span(span.lower + shift, span.upper + shift, span.includes_lower, span.includes_upper)
        for span in spans
        if start <= span.lower < start + period
    ]
    return [Branch((_describe_span(span, variable),)) for span in shifted_spans]


def _repeats_after(relation: Rel, variable: Symbol, period: Expr) -> bool:
    difference = sympy.expand(relation.lhs - relation.rhs)
    shifted = sympy.expand(difference.xreplace({variable: variable + period}))
    return shifted == difference or (isinstance(relation, Eq | Ne) and shifted == -difference)


def _list_differences(region: Region) -> list[Expr]:
    return [relation.lhs - relation.rhs for part in region for relation in part]


def _find_spans(
    region: Region, variable: Symbol, lower: Expr = S.NegativeInfinity, upper: Expr = S.Infinity
) -> list[_Span]:
    chart = build_sign_chart(_list_differences(region), variable, lower, upper)
    if not chart.is_complete or chart.is_truncated:
        raise UnsolvableError

    def holds_in(cell: Cell) -> bool:
        values = {variable: cell.test_point}
        return any(all(is_true(substitute_sides(item, values)) for item in part) for part in region)

    runs = [list(run) for holds, run in groupby(chart.cells, holds_in) if holds]
    return [_Span(run[0].lower, run[-1].upper, run[0].is_point, run[-1].is_point) for run in runs]


def _is_punctured(spans: list[_Span], lower: Expr, upper: Expr) -> bool:
    """Whether `spans` cover everything from `lower` to `upper` but for some points."""
    return (
        len(spans) > 1
        and (spans[0].lower, spans[-1].upper) == (lower, upper)
        and all(left.upper == right.lower for left, right in pairwise(spans))
    )


def _describe_spans(spans: list[_Span], variable: Symbol) -> list[Branch]:
    if _is_punctured(spans, S.NegativeInfinity, S.Infinity):
        return [Branch(tuple(Ne(variable, span.upper, evaluate=False) for span in spans[:-1]))]
    return [Branch((_describe_span(span, variable),)) for span in spans]


def _describe_span(span: _Span, variable: Symbol) -> Rel | Chain:
    if span.lower == span.upper:
        return Eq(variable, span.lower, evaluate=False)
    lower_operator = "<=" if span.includes_lower else "<"
    upper_operator = "<=" if span.includes_upper else "<"
    if span.lower.is_infinite and not span.upper.is_infinite:
        return Rel(variable, span.upper, upper_operator, evaluate=False)
    if span.upper.is_infinite and not span.lower.is_infinite:
        return Rel(variable, span.lower, lower_operator.replace("<", ">"), evaluate=False)
    return Chain((span.lower, variable, span.upper), (lower_operator, upper_operator))


def merge_intervals(branches: list[Branch], variable: Symbol) -> list[Branch]:
    """Join the numeric branches that overlap, as those of `x < 1 or x < 2` do."""
    relations = {branch: _split_chains(branch) for branch in branches if not branch.conditions}
    numeric = {
        branch: items
        for branch, items in relations.items()
        if all(item.free_symbols == {variable} for item in items)
    }
    if all(isinstance(item, Eq) for items in numeric.values() for item in items):
        return branches
    others = [branch for branch in branches if branch not in numeric]
    return [*solve_region(list(numeric.values()), variable), *others]


def _split_chains(branch: Branch) -> list[Rel]:
    relations = [item for item in branch.statements if not isinstance(item, Chain)]
    for chain in (item for item in branch.statements if isinstance(item, Chain)):
        relations += [
            Rel(*sides, operator, evaluate=False)
            for sides, operator in zip(pairwise(chain.operands), chain.operators, strict=True)
            if not any(side.is_infinite for side in sides)
        ]
    return relations
