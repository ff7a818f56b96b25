"""Number literals."""

import sys
from decimal import Decimal

from mpmath.libmp import prec_to_dps, to_str
from sympy import Expr

from ..errors import TOO_LARGE_MESSAGE, RefusalError

MAX_SOURCE_LENGTH = 50_000

# A longer decimal literal is read back as a Float, which is not exact.
_MAX_EXACT_DIGIT_COUNT = 12

sys.set_int_max_str_digits(MAX_SOURCE_LENGTH)


def print_integer(value: int) -> str:
    try:
        return str(value)
    except ValueError as error:
        raise RefusalError(TOO_LARGE_MESSAGE) from error


def print_float(value: Expr) -> str:
    text = to_str(value._mpf_, prec_to_dps(value._prec), min_fixed=-7, max_fixed=16)
    return text.removesuffix(".0").replace(".0e", "e").replace("e+", "e")


def print_terminating_decimal(value: Expr) -> str | None:
    """Return the rational `value` as an exact decimal literal, or None if it has none."""
    if pow(10, value.q.bit_length(), value.q) != 0:
        return None
    decimal = (Decimal(value.p) / Decimal(value.q)).normalize()
    is_exact = decimal.as_integer_ratio() == (value.p, value.q)
    if not is_exact or len(decimal.as_tuple().digits) > _MAX_EXACT_DIGIT_COUNT:
        return None
    if value.q == 1 and decimal.adjusted() < _MAX_EXACT_DIGIT_COUNT:
        return str(value.p)
    return str(decimal).lower().replace("e+", "e")
