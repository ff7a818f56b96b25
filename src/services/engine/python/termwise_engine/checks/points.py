"""Candidates for a counterexample, simplest first."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice, product

from sympy import Expr, Integer, LambertW, Rational, S, Symbol, count_ops, floor, prime

from ..real_analysis.model import INTEGER_PARAMETER
from ..real_analysis.sign_chart import build_sign_chart, find_critical_points
from .statements import Point

_SIMPLE_VALUES = tuple(
    Rational(text)
    for text in ("0", "1", "-1", "2", "-2", "3", "-3", "4", "1/2", "-1/2", "3/2", "10")
)


def get_complexity(number: Expr) -> tuple[int, int, bool]:
    """A sort key: small integers come first, then fractions, then other numbers."""
    if isinstance(number, Rational):
        return (0 if number.q == 1 else 1, abs(number.p) + number.q, number.p < 0)
    size = count_ops(abs(number) if number.is_real else number)
    size += sum(abs(part.p) + part.q for part in number.atoms(Rational) if part != -1)
    return (2, size, bool(number.is_negative))


def sort_points(points: Iterable[Point]) -> list[Point]:
    def get_key(point: Point) -> list[int]:
        return [sum(column) for column in zip(*map(get_complexity, point.values()), strict=True)]

    return sorted(points, key=get_key)


def list_chart_values(expressions: Iterable[Expr], variable: Symbol) -> tuple[list[Expr], bool]:
    """Return values of the only `variable`, and whether they show every combination of signs."""
    expressions = [*expressions, *([variable] if variable.is_nonzero else [])]
    if not variable.is_real:
        critical = find_critical_points(expressions, variable, is_complex=True)
        members = (family.subs(INTEGER_PARAMETER, 0) for family in critical.families)
        # An arbitrary constant stands for the values that are not critical.
        values = [*critical.isolated, *members, S.Zero, S.EulerGamma]
        return sorted(values, key=get_complexity), critical.is_complete and not critical.families
    chart = build_sign_chart(expressions, variable)
    is_complete = (
        chart.is_complete
        # One cycle of a periodic function does not represent the integers of all its other cycles.
        and not (chart.is_truncated and variable.is_rational)
        # The branches of Lambert's function are found by sampling, which proves nothing.
        and not any(point.has(LambertW) for point in chart.points)
    )
    return sorted((cell.test_point for cell in chart.cells), key=get_complexity), is_complete


def list_sample_points(
    variables: Sequence[Symbol], boundaries: Iterable[Expr], max_count: int
) -> list[Point]:
    """Simple points, with values on both sides of the zero of each linear boundary."""
    boundaries = list(boundaries)
    values = [_list_values(variable, boundaries) for variable in variables]
    lengths = [len(column) for column in values]
    index_tuples = (
        indexes for total in range(sum(lengths) + 1) for indexes in _list_indexes(lengths, total)
    )
    points: list[Point] = [
        {variable: values[axis][indexes[axis]] for axis, variable in enumerate(variables)}
        for indexes in islice(index_tuples, max_count)
    ]
    if len(variables) > 2:
        # With many variables, each of the simplest points has a zero coordinate.
        points.append(dict.fromkeys(variables, Integer(1)))
        # A factor of 1 hides a misplaced division, so the last point has none.
        points += [
            {variable: Integer(axis + start) for axis, variable in enumerate(variables)}
            for start in (1, 2)
        ]
    if len(variables) > 1:
        # These have coordinates of both signs, with no arithmetic relation between them.
        points += [
            {
                variable: sign**axis * first * Integer(prime(axis + 1))
                for axis, variable in enumerate(variables)
            }
            for sign, first in product((1, -1), repeat=2)
        ]
    return points


def _list_values(variable: Symbol, boundaries: Iterable[Expr]) -> list[Expr]:
    values: set[Expr] = set(_SIMPLE_VALUES)
    for boundary in boundaries:
        if boundary.free_symbols == {variable} and boundary.is_rational_function(variable):
            for cell in build_sign_chart([boundary], variable).cells:
                # Two expressions can agree one unit from a boundary, where every power of it is 1.
                values |= {floor(cell.test_point) + offset for offset in (-2, -1, 1, 2)}
                values |= set() if cell.is_point else {cell.test_point}
    if not variable.is_real:
        values |= {Integer(-1) ** Rational(1, 2)}
    return sorted((value for value in values if _has_sign_of(value, variable)), key=get_complexity)


def _has_sign_of(value: Expr, variable: Symbol) -> bool:
    if variable.is_positive:
        return bool(value.is_positive)
    if variable.is_negative:
        return bool(value.is_negative)
    return not (variable.is_nonzero and value.is_zero)


def _list_indexes(lengths: Sequence[int], total: int) -> Iterator[tuple[int, ...]]:
    """Yield every tuple of indexes below `lengths` whose sum is `total`."""
    if not lengths:
        if total == 0:
            yield ()
        return
    for index in reversed(range(min(total + 1, lengths[0]))):
        for rest in _list_indexes(lengths[1:], total - index):
            yield (index, *rest)
