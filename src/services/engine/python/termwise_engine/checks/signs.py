"""The verified sign of an exact number."""

from enum import Enum, auto

from sympy import Expr, Float, S, cacheit
from sympy.core.evalf import PrecisionExhausted

from ..nodes import is_undefined
from ..real_analysis.identities import prove_zero

_DIGIT_COUNT = 20
_MAX_WORKING_DIGIT_COUNT = 80
_RELATIVE_TOLERANCE = Float("1e-12")


class Sign(Enum):
    NEGATIVE = auto()
    ZERO = auto()
    POSITIVE = auto()
    NONREAL = auto()
    UNDEFINED = auto()


@cacheit
def evaluate_sign(number: Expr) -> Sign | None:
    """Returns None if `number` is neither verifiably nonzero nor provably zero."""
    if is_undefined(number):
        return Sign.UNDEFINED
    if number.free_symbols:
        return None
    return find_nonzero_sign(number) or (Sign.ZERO if prove_zero(number) else None)


@cacheit
def find_nonzero_sign(number: Expr) -> Sign | None:
    """The sign of `number`, if evaluations at two precisions agree on a nonzero value.

    The cache lets a check that reached its deadline resume at the next sample point.
    """
    if number.is_Rational or number in (S.Infinity, S.NegativeInfinity):
        return _get_real_sign(number)
    coarse = _evaluate_strictly(number, _DIGIT_COUNT)
    if coarse is None:
        return None
    fine = _evaluate_strictly(number, 2 * _DIGIT_COUNT)
    if fine is None or abs(fine - coarse) > abs(fine) * _RELATIVE_TOLERANCE:
        return None
    real_part, imaginary_part = fine.as_real_imag()
    is_real = abs(imaginary_part) <= abs(real_part) * _RELATIVE_TOLERANCE
    return _get_real_sign(real_part) if is_real else Sign.NONREAL


def _get_real_sign(number: Expr) -> Sign | None:
    if number.is_zero:
        return None
    return Sign.POSITIVE if number.is_extended_positive else Sign.NEGATIVE


def _evaluate_strictly(number: Expr, digit_count: int) -> Expr | None:
    """A finite value with `digit_count` correct digits, or None if there is none."""
    try:
        value = number.evalf(digit_count, maxn=_MAX_WORKING_DIGIT_COUNT, strict=True)
    except PrecisionExhausted:
        return None
    is_numeric = all(part.is_Number and part.is_finite for part in value.as_real_imag())
    return value if is_numeric else None
