"""The sample points at which a problem and its answer are compared."""

from collections.abc import Iterator, Sequence

from sympy import Expr, Rational, Symbol, check_assumptions

from ..context import Context
from ..formula.domain import Point, holds_at
from ..formula.tree import (
    Node,
    create_symbol,
    is_call,
    list_names,
)

# Irregular values, so that no pole or coincidence of a textbook problem falls on them.
SAMPLE_VALUES = [Rational(value, 97) for value in (41, 233, -67, 139, 713, -311, 17, 1301, -829)]
POINT_COUNT = 3


def list_sample_points(nodes: Sequence[Node], context: Context) -> Iterator[dict[Symbol, Expr]]:
    """Yield values for all symbols: first in one mix of signs after another, then positive."""
    names = dict.fromkeys(name for node in nodes for name in list_names(node))
    symbols = [context.compute_value(create_symbol(name)) for name in names]
    for samples in (SAMPLE_VALUES, [abs(sample) for sample in SAMPLE_VALUES]):
        for offset in range(len(samples) if symbols else 1):
            values = (samples[(offset + 2 * index) % len(samples)] for index in range(len(symbols)))
            yield {
                symbol: _fit_assumptions(value, symbol)
                for symbol, value in zip(symbols, values, strict=True)
            }


def _fit_assumptions(value: Expr, symbol: Symbol) -> Expr:
    magnitude = abs(value).ceiling() if symbol.is_integer else abs(value)
    is_negative = symbol.is_negative or (value < 0 and not symbol.is_nonnegative)
    return -magnitude if is_negative else magnitude


def meets_conditions(conditions: Sequence[Node], point: Point, context: Context) -> bool:
    relations = [item for item in conditions if not is_call(item, "Contains")]
    is_allowed = all(
        check_assumptions(value, symbol) is not False
        for symbol, value in point.items()
        if value.is_real
    )
    return is_allowed and all(holds_at(item, point, context.calculator) for item in relations)
