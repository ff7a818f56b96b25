"""Sign charts of rational functions with rational coefficients, in exact arithmetic."""

from collections.abc import Sequence
from itertools import pairwise
from typing import Any

from sympy import Poly, Rational, S, fraction, sign, together

_ROOT_PRECISION = Rational(1, 10**40)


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
    fractions = [
        [Poly(part, symbol, domain="QQ") for part in fraction(together(expression))]
        for expression in expressions
    ]
    factors = {
        factor.monic()
        for parts in fractions
        for part in parts
        for factor, _ in part.factor_list()[1]
    }
    # Each point is paired with the irreducible factor that vanishes there, if one does.
    roots: list[tuple[Any, Any]] = sorted(
        ((root, factor) for factor in factors for root in _approximate_roots(factor)),
        key=lambda pair: pair[0],
    )
    values = [root for root, _ in roots] or [S.Zero]
    gaps = [values[0] - 1, *((low + high) / 2 for low, high in pairwise(values)), values[-1] + 1]

    combinations: set[tuple[int, ...]] = set()
    for point, factor in [*roots, *((gap, None) for gap in gaps)]:
        signs = [[_get_sign_at(part, point, factor) for part in parts] for parts in fractions]
        if all(denominator for _, denominator in signs):
            combinations.add(tuple(numerator * denominator for numerator, denominator in signs))
    return combinations


def _approximate_roots(factor: Any) -> list[Any]:
    if factor.degree() == 1:
        return [-factor.TC()]
    return [(low + high) / 2 for low, high in factor.intervals(eps=_ROOT_PRECISION, sqf=True)]


def _get_sign_at(polynomial: Any, point: Any, vanishing_factor: Any) -> int:
    if vanishing_factor is not None and polynomial.rem(vanishing_factor).is_zero:
        return 0
    return int(sign(polynomial.eval(point)))
