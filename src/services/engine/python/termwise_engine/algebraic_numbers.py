"""Simplifies numbers that are written with roots."""

import sympy
from sympy import Add, Dummy, Expr, Pow, Rational

_DIGIT_COUNT = 30
_MAX_DENOMINATOR = 1000
_TOLERANCE = Rational(1, 10**25)


def find_rational_value(number: Expr) -> Expr | None:
    """Return the fraction that a sum of roots provably equals, or None."""
    if not (number.is_Add and number.has(Pow) and number.is_algebraic):
        return None
    estimate = number.evalf(_DIGIT_COUNT, chop=True)
    if not estimate.is_Number:
        return None
    candidate = Rational(estimate).limit_denominator(_MAX_DENOMINATOR)
    if abs(estimate - candidate) > _TOLERANCE:
        return None
    # Rationalizing each term is enough for a telescoping sum, whose minimal polynomial is too slow.
    if sympy.expand(Add(*map(sympy.radsimp, number.args))) == candidate:
        return candidate
    variable = Dummy()
    return candidate if sympy.minimal_polynomial(number - candidate, variable) == variable else None


def invert_algebraic_number(number: Expr) -> Expr:
    """Return `1/number` as a polynomial in `number`, which has no root in a denominator."""
    variable = Dummy()
    minimal = sympy.minimal_polynomial(number, variable)
    inverse: Expr = sympy.invert(variable, minimal, variable, domain=sympy.QQ)
    return sympy.expand(inverse.subs(variable, number))
