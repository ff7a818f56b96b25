"""Decides relations from the assumptions and from other relations, over the reals."""

from collections.abc import Sequence

from sympy import (
    Abs,
    Expr,
    I,
    Mul,
    Ne,
    Rel,
    S,
    cacheit,
    cos,
    factor_list,
    factorial,
    gamma,
    sin,
    tan,
    together,
)
from sympy.polys.polyerrors import BasePolynomialError

from ..forms import get_numerator
from ..symbols import create_real_dummies, is_declared_complex
from .rational_functions import is_univariate_rational
from .sign_chart import build_sign_chart
from .signs import SIGNS_BY_OPERATOR, Sign, get_sign, is_zero

_ALL_SIGNS = frozenset({-1, 0, 1})


def _get_allowed_signs(relation: Rel) -> frozenset[int]:
    return frozenset(
        sign for sign in _ALL_SIGNS if Sign(sign) in SIGNS_BY_OPERATOR[relation.rel_op]
    )


def is_implied(relation: Rel, known: Sequence[Rel]) -> bool:
    signs = find_possible_signs(relation.lhs - relation.rhs, known)
    return signs <= _get_allowed_signs(relation)


def is_contradicted(relation: Rel, known: Sequence[Rel]) -> bool:
    signs = find_possible_signs(relation.lhs - relation.rhs, known)
    return signs.isdisjoint(_get_allowed_signs(relation))


def find_possible_signs(expression: Expr, known: Sequence[Rel]) -> frozenset[int]:
    """Return a superset of the signs that `expression` takes where every `known` relation holds.

    A value that may not be real counts as both negative and positive.
    """
    signs = _get_assumed_signs(expression)
    if len(signs) == 1 or not expression.free_symbols:
        return signs
    if is_univariate_rational(expression) and not is_declared_complex(expression):
        return signs & _get_univariate_signs(expression, known)
    for relation in known:
        signs &= _get_stated_signs(expression, relation, known)
    if len(signs) > 1 and not expression.has(I) and not is_declared_complex(expression):
        signs &= _get_composed_signs(expression, known)
    return signs


@cacheit
def split_into_factors(relation: Rel) -> tuple[Rel, ...]:
    """Split `a*b**2 != 0` into `a != 0` and `b != 0`, and write `a**2 > 0` as `a != 0`."""
    difference = relation.lhs - relation.rhs
    is_inequation = isinstance(relation, Ne) or (
        relation.rel_op == ">" and _get_assumed_signs(difference) == {0, 1}
    )
    if not is_inequation or not relation.free_symbols:
        return (relation,)
    # A tangent is zero where the sine is.
    difference = difference.replace(tan, lambda angle: sin(angle) / cos(angle))
    factors = _list_factors(get_numerator(difference))
    bases = [base for base, _ in factors if base.free_symbols or base.is_zero]
    return tuple(
        Ne(base.args[0] if isinstance(base, Abs) else base, 0, evaluate=False) for base in bases
    )


def _list_factors(expression: Expr) -> list[tuple[Expr, Expr]]:
    try:
        coefficient, factors = factor_list(expression)
    except BasePolynomialError:
        return [factor.as_base_exp() for factor in Mul.make_args(expression)]
    return [(coefficient, S.One), *factors]


@cacheit
def _get_assumed_signs(expression: Expr) -> frozenset[int]:
    if not is_declared_complex(expression):
        expression = expression.xreplace(create_real_dummies(expression.free_symbols))
    if isinstance(expression, factorial | gamma) and not expression.is_positive:
        return _ALL_SIGNS - {0}
    if expression.is_number and is_zero(expression):
        return frozenset({0})
    if not expression.is_extended_real:
        return _ALL_SIGNS - {0} if expression.is_zero is False else _ALL_SIGNS
    facts = {
        -1: expression.is_extended_negative,
        0: expression.is_zero,
        1: expression.is_extended_positive,
    }
    return frozenset(sign for sign, fact in facts.items() if fact is not False)


def _get_stated_signs(expression: Expr, relation: Rel, known: Sequence[Rel]) -> frozenset[int]:
    """Return the signs that `relation` allows if it compares a multiple of `expression` to 0."""
    difference = relation.lhs - relation.rhs
    if difference.free_symbols != expression.free_symbols:
        return _ALL_SIGNS
    ratio = together(expression) / together(difference)
    if not ratio.is_number and ratio.is_rational_function():
        ratio = ratio.cancel()
    if not (ratio.free_symbols < expression.free_symbols and ratio.is_real is not False):
        return _ALL_SIGNS
    ratio_signs = find_possible_signs(ratio, known)
    stated_signs = _get_allowed_signs(relation)
    return frozenset(sign * ratio_sign for sign in stated_signs for ratio_sign in ratio_signs)


def _get_univariate_signs(expression: Expr, known: Sequence[Rel]) -> frozenset[int]:
    (symbol,) = expression.free_symbols
    constraints = [(symbol, _get_assumed_signs(symbol))] + [
        (difference, _get_allowed_signs(relation))
        for relation in known
        if is_univariate_rational(difference := relation.lhs - relation.rhs)
        and difference.has(symbol)
    ]
    chart = build_sign_chart([expression, *(item for item, _ in constraints)], symbol)
    if not chart.is_complete:
        return _ALL_SIGNS

    def list_signs_at(item: Expr, point: Expr) -> set[int]:
        sign = get_sign(item.xreplace({symbol: point}))
        return {value for value in _ALL_SIGNS if Sign(value) is sign}

    return frozenset(
        sign
        for point in (cell.test_point for cell in chart.cells)
        if all(list_signs_at(item, point) & allowed for item, allowed in constraints)
        for sign in list_signs_at(expression, point)
    )


def _get_composed_signs(expression: Expr, known: Sequence[Rel]) -> frozenset[int]:
    """Return the signs of a product, power or sum from the signs of its operands."""
    if expression.is_Pow and expression.exp.is_Integer:
        base_signs = find_possible_signs(expression.base, known)
        is_inverted = expression.exp.is_negative
        return frozenset(
            sign ** abs(int(expression.exp)) for sign in base_signs if sign or not is_inverted
        )
    if expression.is_Pow:
        base_signs = find_possible_signs(expression.base, known)
        return _ALL_SIGNS - {0} if base_signs == {-1, 1} else _keep_if_nonnegative(base_signs)
    if not (expression.is_Mul or expression.is_Add):
        return _ALL_SIGNS
    operand_signs = [find_possible_signs(operand, known) for operand in expression.args]
    signs = operand_signs[0]
    for others in operand_signs[1:]:
        if expression.is_Mul:
            signs = frozenset(sign * other for sign in signs for other in others)
        elif any(sign * other < 0 for sign in signs for other in others):
            return _ALL_SIGNS
        else:
            signs = frozenset(sign or other for sign in signs for other in others)
    return signs


def _keep_if_nonnegative(signs: frozenset[int]) -> frozenset[int]:
    return _ALL_SIGNS if -1 in signs else signs
