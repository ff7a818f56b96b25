"""Sign charts of rational functions with rational coefficients, in exact arithmetic."""

from collections.abc import Sequence
from fractions import Fraction
from itertools import pairwise
from math import prod
from typing import Any

from sympy import Dummy, Poly, Rational, cacheit, sign

_ROOT_PRECISION = Rational(1, 10**40)

# A primitive polynomial, from the highest power down. The leading coefficient is positive.
Coefficients = tuple[int, ...]
# The sign of a polynomial's constant factor, and its irreducible factors with their exponents.
Factorization = tuple[int, tuple[tuple[Coefficients, int], ...]]


def is_univariate_rational(expression: Any) -> bool:
    if len(expression.free_symbols) != 1:
        return False
    (symbol,) = expression.free_symbols
    return bool(symbol.is_Symbol and has_only_field_operations(expression))


def has_only_field_operations(expression: Any) -> bool:
    """Whether `expression` is a rational function with rational coefficients."""
    if expression.is_Pow:
        return expression.exp.is_Integer and has_only_field_operations(expression.base)
    if expression.is_Add or expression.is_Mul:
        return all(map(has_only_field_operations, expression.args))
    return bool(expression.is_Rational or (expression.is_Symbol and expression.is_commutative))


def list_sign_combinations(expressions: Sequence[Any], symbol: Any) -> set[tuple[int, ...]]:
    """Return the signs that `expressions` take together at the reals where all are defined."""
    fractions = [_factor_fraction(expression, symbol) for expression in expressions]
    factors = {factor for parts in fractions for _, powers in parts for factor, _ in powers}
    # Each root is paired with the irreducible factor that vanishes there.
    roots = sorted((root, factor) for factor in factors for root in _approximate_roots(factor))
    values = [root for root, _ in roots] or [Fraction(0)]
    gaps = [values[0] - 1, *((low + high) / 2 for low, high in pairwise(values)), values[-1] + 1]

    combinations: set[tuple[int, ...]] = set()
    for point, vanishing_factor in [*roots, *((gap, None) for gap in gaps)]:
        factor_signs = {
            factor: 0 if factor == vanishing_factor else _get_sign_at(factor, point)
            for factor in factors
        }
        signs = [[_get_product_sign(part, factor_signs) for part in parts] for parts in fractions]
        if all(denominator for _, denominator in signs):
            combinations.add(tuple(numerator * denominator for numerator, denominator in signs))
    return combinations


@cacheit
def _factor_fraction(expression: Any, symbol: Any) -> tuple[Factorization, ...]:
    """Factor the numerator and the denominator of `expression`."""
    return tuple(
        _factor_polynomial(Poly(part, symbol, domain="QQ")) for part in expression.as_numer_denom()
    )


def _factor_polynomial(polynomial: Any) -> Factorization:
    constant, powers = polynomial.factor_list()
    return int(sign(constant)), tuple(
        (tuple(map(int, factor.all_coeffs())), exponent) for factor, exponent in powers
    )


@cacheit
def _approximate_roots(factor: Coefficients) -> tuple[Fraction, ...]:
    if len(factor) == 2:
        return (Fraction(-factor[1], factor[0]),)
    intervals: Any = Poly(factor, Dummy()).intervals(eps=_ROOT_PRECISION, sqf=True)
    midpoints = ((low + high) / 2 for low, high in intervals)
    return tuple(Fraction(midpoint.p, midpoint.q) for midpoint in midpoints)


def _get_sign_at(factor: Coefficients, point: Fraction) -> int:
    value = Fraction(0)
    for coefficient in factor:
        value = value * point + coefficient
    return (value > 0) - (value < 0)


def _get_product_sign(factorization: Factorization, factor_signs: dict[Coefficients, int]) -> int:
    constant_sign, powers = factorization
    return constant_sign * prod(factor_signs[factor] ** exponent for factor, exponent in powers)
