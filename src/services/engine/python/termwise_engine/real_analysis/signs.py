"""The truth of relations between numbers."""

from typing import Any

from sympy import S, cacheit
from sympy.core.evalf import PrecisionExhausted

from ..nodes import is_undefined

# The signs of `lhs - rhs` that satisfy each relation operator.
SIGNS_BY_OPERATOR: dict[str, frozenset[int]] = {
    "==": frozenset({0}),
    "!=": frozenset({-1, 1}),
    "<": frozenset({-1}),
    "<=": frozenset({-1, 0}),
    ">": frozenset({1}),
    ">=": frozenset({0, 1}),
}
_DIGIT_COUNT = 50
# A value below this, after cancellation exhausted the working precision, is zero.
_ZERO_THRESHOLD = S(10) ** -40


@cacheit
def approximate_number(number: Any) -> Any:
    """Return `number` as a float whose real and imaginary parts are exactly 0 if they vanish."""
    if number.is_Rational:
        return number
    try:
        value = number.evalf(_DIGIT_COUNT, strict=True)
        # An imaginary part that cancels, as in the cubic formula, leaves a rounding error.
        threshold = abs(value) * _ZERO_THRESHOLD if value.is_finite else 0
    except PrecisionExhausted:
        value, threshold = number.evalf(_DIGIT_COUNT), _ZERO_THRESHOLD
    if not value.is_finite:
        return value
    real, imaginary = (0 if abs(part) < threshold else part for part in value.as_real_imag())
    return real + imaginary * S.ImaginaryUnit


def is_real_number(number: Any) -> bool:
    return bool(approximate_number(number).is_real)


def is_true(relation: Any) -> bool:
    """Decide a relation with no free symbol. It is false where a side is undefined."""
    difference = relation.lhs - relation.rhs
    if is_undefined(difference):
        return False
    value = approximate_number(difference)
    if not value.is_extended_real:
        return relation.rel_op == "!="
    sign = 0 if value.is_zero else 1 if value.is_extended_positive else -1
    return sign in SIGNS_BY_OPERATOR[relation.rel_op]
