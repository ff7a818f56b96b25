"""Decides relations from the assumptions and from other relations, over the reals."""

from collections.abc import Sequence
from typing import Any

from sympy import (
    Abs,
    I,
    Mul,
    Ne,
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
from .rational_functions import is_univariate_rational, list_sign_combinations
from .signs import SIGNS_BY_OPERATOR

_ALL_SIGNS = frozenset({-1, 0, 1})


def is_implied(relation: Any, known: Sequence[Any]) -> bool:
    signs = find_possible_signs(relation.lhs - relation.rhs, known)
    return signs <= SIGNS_BY_OPERATOR[relation.rel_op]


def is_contradicted(relation: Any, known: Sequence[Any]) -> bool:
    signs = find_possible_signs(relation.lhs - relation.rhs, known)
    return signs.isdisjoint(SIGNS_BY_OPERATOR[relation.rel_op])


def find_possible_signs(expression: Any, known: Sequence[Any]) -> frozenset[int]:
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
def split_into_factors(relation: Any) -> tuple[Any, ...]:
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


def _list_factors(expression: Any) -> list[tuple[Any, Any]]:
    try:
        coefficient, factors = factor_list(expression)
    except BasePolynomialError:
        return [factor.as_base_exp() for factor in Mul.make_args(expression)]
    return [(coefficient, S.One), *factors]


@cacheit
def _get_assumed_signs(expression: Any) -> frozenset[int]:
    if not is_declared_complex(expression):
        expression = expression.xreplace(create_real_dummies(expression.free_symbols))
    if isinstance(expression, factorial | gamma) and not expression.is_positive:
        return _ALL_SIGNS - {0}
    if expression.is_number and expression.is_zero is None and expression.equals(0):
        return frozenset({0})
    if not expression.is_extended_real:
        return _ALL_SIGNS - {0} if expression.is_zero is False else _ALL_SIGNS
    facts = {
        -1: expression.is_extended_negative,
        0: expression.is_zero,
        1: expression.is_extended_positive,
    }
    return frozenset(sign for sign, fact in facts.items() if fact is not False)


def _get_stated_signs(expression: Any, relation: Any, known: Sequence[Any]) -> frozenset[int]:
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
    stated_signs = SIGNS_BY_OPERATOR[relation.rel_op]
    return frozenset(sign * ratio_sign for sign in stated_signs for ratio_sign in ratio_signs)


def _get_univariate_signs(expression: Any, known: Sequence[Any]) -> frozenset[int]:
    (symbol,) = expression.free_symbols
    constraints = [(symbol, _get_assumed_signs(symbol))] + [
        (difference, SIGNS_BY_OPERATOR[relation.rel_op])
        for relation in known
        if is_univariate_rational(difference := relation.lhs - relation.rhs)
        and difference.has(symbol)
    ]
    expressions = [expression, *(constrained for constrained, _ in constraints)]
    return frozenset(
        sign
        for sign, *others in list_sign_combinations(expressions, symbol)
        if all(other in allowed for other, (_, allowed) in zip(others, constraints, strict=True))
    )


def _get_composed_signs(expression: Any, known: Sequence[Any]) -> frozenset[int]:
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
