"""The notation of a number with a unit."""

from collections.abc import Sequence
from math import lcm

from sympy import Add, Expr, Mul, Rational

from ..units.definitions import Measurement, Unit, list_exponents
from ..units.display import choose_unit
from .numbers import print_float, print_terminating_decimal

# A longer fraction says less about a measurement than its rounded value does.
_MAX_FRACTION_PART = 10**6
_MAX_EXACT_DIGIT_COUNT = 12
_SHOWN_DIGIT_COUNT = 6


def measure_value(
    value: Expr, unit_powers: Sequence[Expr], written: Sequence[Unit]
) -> tuple[Measurement, int]:
    """Return a measurement, and the index of its root that is `value` times `unit_powers`.

    The index is 1 unless a power is fractional, as in the square root of an acceleration.
    """
    dimension = Add(*(Mul(*power.as_base_exp()) for power in unit_powers))
    index = lcm(*(exponent.q for exponent in list_exponents(dimension).values()))
    unit = choose_unit(value**index, dimension * index, written)
    return Measurement(value**index / unit.scale, unit), index


def print_decimal_magnitude(magnitude: Expr) -> str | None:
    """Return the nonnegative `magnitude` as a decimal, or None if its exact form reads better."""
    if magnitude.is_Rational and (decimal := print_terminating_decimal(magnitude)):
        return decimal
    is_long = any(max(part.p, part.q) > _MAX_FRACTION_PART for part in magnitude.atoms(Rational))
    if not (magnitude.is_Float or (is_long and magnitude.is_comparable)):
        return None
    text = print_float(magnitude if magnitude.is_Float else magnitude.evalf())
    digits = text.split("e")[0].replace(".", "").strip("0")
    is_short = len(digits) <= _MAX_EXACT_DIGIT_COUNT
    return text if is_short else f'Approx("{text}", {_SHOWN_DIGIT_COUNT})'
