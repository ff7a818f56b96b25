"""Reduces a question about one variable to finitely many cells.

Between consecutive zeros and breakpoints an elementary function keeps its sign, so a relation is
decided by its truth at each of them, and at one point of each interval between them.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import count, pairwise

import sympy
from sympy import Dummy, Expr, Integer, Rational, S, Symbol, cacheit, ceiling, floor

from .breakpoints import has_known_breakpoints, list_breakpoint_expressions
from .factors import list_factors
from .families import find_common_period, get_spacing, list_members, sort_distinct
from .model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from .signs import approximate_number, is_real_number
from .zeros.finder import find_zeros

_REAL_UNKNOWN = Dummy("x", real=True)
_COMPLEX_UNKNOWN = Dummy("z")
_MIN_RELATIVE_WIDTH = Rational(1, 10**40)


@dataclass(frozen=True)
class Cell:
    """An open interval, or one point if `lower` equals `upper`."""

    lower: Expr
    upper: Expr

    @property
    def is_point(self) -> bool:
        return self.lower == self.upper

    @property
    def test_point(self) -> Expr:
        """The point itself, or the simplest rational number of the interval.

        An interval too narrow for the approximations of its ends is tested at its midpoint.
        """
        if self.is_point:
            return self.lower
        start, end = map(_approximate_bound, (self.lower, self.upper))
        if start.is_finite and end.is_finite and end - start <= _MIN_RELATIVE_WIDTH * abs(start):
            return (self.lower + self.upper) / 2
        return _find_simplest_rational(start, end)


@dataclass(frozen=True)
class CriticalPoints:
    """A superset of the zeros and breakpoints of some expressions, if `is_complete`."""

    isolated: frozenset[Expr]
    # Each is `offset + spacing*INTEGER_PARAMETER`.
    families: frozenset[Expr]
    is_complete: bool


@dataclass(frozen=True)
class SignChart:
    # In increasing order.
    points: list[Expr]
    cells: list[Cell]
    # Whether the expressions take no combination of signs but those at the cells' test points.
    is_complete: bool
    # True if the points are infinitely many, and the chart stops once their signs repeat.
    is_truncated: bool


def build_sign_chart(
    expressions: Iterable[Expr],
    variable: Symbol,
    lower: Expr = S.NegativeInfinity,
    upper: Expr = S.Infinity,
) -> SignChart:
    """Chart the closed interval from `lower` to `upper`, whose finite ends are among the points.

    `variable` counts as real, whatever its assumptions. With any other symbol in `expressions`,
    the chart is incomplete.
    """
    critical = find_critical_points(expressions, variable)
    points = [point for point in critical.isolated if is_real_number(point)]
    is_complete = critical.is_complete
    is_truncated = bool(critical.families) and not (lower.is_finite and upper.is_finite)
    try:
        if is_truncated:
            start, end = _find_repeating_range(critical.families, [*points, lower, upper])
            lower, upper = (
                (lower if lower.is_finite else start),
                (upper if upper.is_finite else end),
            )
        points += [item for each in critical.families for item in list_members(each, lower, upper)]
    except UnsolvableError:
        is_complete = False
        points += [family.subs(INTEGER_PARAMETER, 0) for family in critical.families]
    start, end = approximate_number(lower), approximate_number(upper)
    points = [point for point in points if start <= approximate_number(point) <= end]
    points = sort_distinct([*points, *(bound for bound in (lower, upper) if bound.is_finite)])
    return SignChart(points, _list_cells(points, lower, upper), is_complete, is_truncated)


def find_critical_points(
    expressions: Iterable[Expr], variable: Symbol, is_complex: bool = False
) -> CriticalPoints:
    unknown = _COMPLEX_UNKNOWN if is_complex else _REAL_UNKNOWN
    found = [
        _find_expression_points(expression.xreplace({variable: unknown}), unknown)
        for expression in set(expressions)
    ]
    return _merge_points(found, is_complete=True)


def _merge_points(parts: list[CriticalPoints], is_complete: bool) -> CriticalPoints:
    return CriticalPoints(
        frozenset(point for part in parts for point in part.isolated),
        frozenset(family for part in parts for family in part.families),
        is_complete and all(part.is_complete for part in parts),
    )


@cacheit
def _find_expression_points(expression: Expr, unknown: Symbol) -> CriticalPoints:
    boundaries = [expression, *list_breakpoint_expressions(expression, unknown)]
    bases = {base for boundary in boundaries for base in _list_bases(boundary, unknown)}
    found = [_find_factor_zeros(base, unknown) for base in bases if base.has(unknown)]
    is_complete = expression.free_symbols <= {unknown} and has_known_breakpoints(
        expression, unknown
    )
    return _merge_points(found, is_complete)


def _list_bases(expression: Expr, unknown: Symbol) -> list[Expr]:
    """One real occurrence of `unknown` is inverted, since `(x + 1)**360 - 2` is slow to factor."""
    if unknown.is_real and expression.count(unknown) == 1:
        return [expression]
    return [base for base, _ in list_factors(expression)]


@cacheit
def _find_factor_zeros(factor: Expr, unknown: Symbol) -> CriticalPoints:
    """Where `factor` is zero on a whole interval, the ends of that are among its breakpoints."""
    try:
        zeros = find_zeros(factor, unknown, SolverLog(is_complex=not unknown.is_real))
    except UnsolvableError:
        return CriticalPoints(frozenset(), frozenset(), is_complete=False)
    values = {candidate.value for candidate in zeros.candidates}
    families = {value for value in values if get_spacing(value) is not None}
    others = {value for value in values - families if not value.is_number}
    samples = {value.subs(INTEGER_PARAMETER, index) for value in others for index in (0, 1, -1)}
    isolated = frozenset(value for value in values | samples if value.is_number)
    return CriticalPoints(isolated, frozenset(families), is_complete=not others)


def _find_repeating_range(families: Iterable[Expr], points: list[Expr]) -> tuple[Expr, Expr]:
    """Return a range that extends one full cycle of signs beyond the finite ones of `points`."""
    positions = [floor(approximate_number(point)) for point in points if point.is_finite]
    period = find_common_period([get_spacing(family) for family in families])
    # A function can change sign at each zero, so its signs repeat after two periods at most.
    margin = 2 * period + 1 if positions else period
    return floor(min([0, *positions]) - margin), ceiling(max([0, *positions]) + margin)


def _list_cells(points: list[Expr], lower: Expr, upper: Expr) -> list[Cell]:
    bounds = [bound for point in points for bound in (point, point)]
    bounds = bounds if lower.is_finite else [lower, *bounds]
    bounds = bounds if upper.is_finite else [*bounds, upper]
    return [Cell(start, end) for start, end in pairwise(bounds)]


def _approximate_bound(bound: Expr) -> Expr:
    value = approximate_number(bound)
    return Rational(value) if value.is_Float else value


def _find_simplest_rational(start: Expr, end: Expr) -> Expr:
    if start < 0 < end:
        return S.Zero
    if end <= 0:
        return -_find_simplest_rational(-end, -start)
    denominators = (base * 10**exponent for exponent in count() for base in (1, 2, 3, 4, 5))
    candidates = (Integer(sympy.floor(start * size) + 1) / size for size in denominators)
    return next(candidate for candidate in candidates if candidate < end)
