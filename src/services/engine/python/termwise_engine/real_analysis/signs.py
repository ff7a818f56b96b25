"""The sign of an exact number. This is the engine's only test of whether a number is zero."""

import math
from enum import Enum

import sympy
from sympy import CRootOf, Expr, Pow, Rational, Rel, S, cacheit

from ..nodes import is_undefined

_DIGIT_COUNT = 25
_MAX_SCALE_DIGIT_COUNT = 1000
_RELATIVE_TOLERANCE = sympy.Float("1e-12")
# Each tends to a nonzero constant, and stays at least about `exp(-argument**2)` away from it.
_SATURATING_FUNCTIONS = (
    *(sympy.tanh, sympy.coth, sympy.erf, sympy.erfc),
    *(sympy.zeta, sympy.dirichlet_eta),
)


class Sign(Enum):
    NEGATIVE = -1
    ZERO = 0
    POSITIVE = 1
    NONREAL = "nonreal"
    UNDEFINED = "undefined"


ZERO = frozenset({Sign.ZERO})
NONZERO = frozenset({Sign.NEGATIVE, Sign.POSITIVE, Sign.NONREAL})

# The signs of `lhs - rhs` that satisfy each relation operator.
SIGNS_BY_OPERATOR = {
    "==": ZERO,
    "!=": NONZERO,
    "<": frozenset({Sign.NEGATIVE}),
    "<=": frozenset({Sign.NEGATIVE, Sign.ZERO}),
    ">": frozenset({Sign.POSITIVE}),
    ">=": frozenset({Sign.POSITIVE, Sign.ZERO}),
}


def get_sign(number: Expr) -> Sign | None:
    """Return None if `number` has a free symbol, or cannot be evaluated."""
    if is_undefined(number):
        return Sign.UNDEFINED
    if not number.is_number:
        return None
    value = approximate_number(number)
    if is_undefined(value):
        return Sign.UNDEFINED
    if not value.is_Number:
        return Sign.NONREAL if _is_numeric(value) else None
    return Sign(int(sympy.sign(value)))


def is_zero(number: Expr) -> bool:
    return get_sign(number) is Sign.ZERO


def is_real_number(number: Expr) -> bool:
    return bool(approximate_number(number).is_real)


def is_true(relation: Rel) -> bool:
    """Decide a relation with no free symbol. It is false where a side is undefined.

    If the sign of the difference cannot be established, only `!=` counts as true.
    """
    sign = get_sign(relation.lhs - relation.rhs)
    return relation.rel_op == "!=" if sign is None else sign in SIGNS_BY_OPERATOR[relation.rel_op]


@cacheit
def approximate_number(number: Expr) -> Expr:
    """Return `number` as a float whose real and imaginary parts are exactly 0 if they vanish.

    It is evaluated at two precisions. A part on which they disagree is rounding error, which
    shrinks with the precision for a zero, and grows for a division by zero.
    """
    if number.is_Rational:
        return number
    number = number.replace(sympy.sign, lambda argument: sympy.sign(approximate_number(argument)))
    coarse, fine = (_evaluate_number(number, count) for count in (_DIGIT_COUNT, 2 * _DIGIT_COUNT))
    if not (_is_numeric(coarse) and _is_numeric(fine)):
        return fine
    value = _keep_stable_parts(coarse, fine)
    if value != 0 and not is_undefined(value):
        return value
    # Terms of very different sizes can cancel beyond both precisions: sqrt(10**200 + 1) - 10**100.
    scale = _count_scale_digits(number)
    if scale < _DIGIT_COUNT // 2:
        return value
    if scale > _MAX_SCALE_DIGIT_COUNT:
        return sympy.Dummy()
    count = _DIGIT_COUNT + 2 * int(scale)
    return _keep_stable_parts(_evaluate_number(number, count), _evaluate_number(number, 2 * count))


def _evaluate_number(number: Expr, digit_count: int) -> Expr:
    # `evalf` refines a polynomial's root by bisection, which takes minutes for a complex one.
    roots = {root: root.eval_approx(digit_count) for root in number.atoms(CRootOf)}
    return number.xreplace(roots).evalf(digit_count, maxn=2 * digit_count)


def _is_numeric(value: Expr) -> bool:
    return all(part.is_Number and part.is_finite for part in _split_complex(value))


def _split_complex(value: Expr) -> tuple[Expr, Expr]:
    real, imaginary = value.as_coeff_Add()
    return real, imaginary / S.ImaginaryUnit


def _keep_stable_parts(coarse: Expr, fine: Expr) -> Expr:
    parts: list[Expr] = []
    for coarse_part, fine_part in zip(_split_complex(coarse), _split_complex(fine), strict=True):
        if abs(fine_part - coarse_part) < abs(fine_part) * _RELATIVE_TOLERANCE:
            parts.append(fine_part)
        elif abs(fine_part) > max(abs(coarse_part), 1):
            return S.ComplexInfinity
        else:
            parts.append(S.Zero)
    return parts[0] + parts[1] * S.ImaginaryUnit


def _count_scale_digits(number: Expr) -> float:
    """Return how many orders of magnitude the smallest or largest part of `number` is from 1."""
    scales = [math.log10(max(abs(part.p), part.q)) for part in number.atoms(Rational)]
    magnitudes = [abs(_evaluate_number(part, 5)) for part in number.atoms(Pow, sympy.Function)]
    scales += [abs(float(sympy.log(item))) / math.log(10) for item in magnitudes if item.is_Float]
    arguments = [call.args[0] for call in number.atoms(*_SATURATING_FUNCTIONS)]
    scales += [float(abs(_evaluate_number(argument, 5))) ** 2 for argument in arguments]
    return max(scales, default=0)
