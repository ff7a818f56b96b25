"""Decides relations from the assumptions and from other relations, over the reals."""

from collections.abc import Sequence
from typing import Any

from sympy import (
    And,
    Dummy,
    I,
    Mul,
    Ne,
    Rel,
    S,
    cos,
    factor_list,
    fraction,
    reduce_inequalities,
    sin,
    together,
)
from sympy.polys.polyerrors import BasePolynomialError

from ..symbols import create_real_dummies, is_declared_complex

# The signs of `lhs - rhs` that satisfy each relation operator.
SIGNS_BY_OPERATOR: dict[str, frozenset[int]] = {
    "==": frozenset({0}),
    "!=": frozenset({-1, 1}),
    "<": frozenset({-1}),
    "<=": frozenset({-1, 0}),
    ">": frozenset({1}),
    ">=": frozenset({0, 1}),
}
_ALL_SIGNS = frozenset({-1, 0, 1})


def list_relations(statement: Any) -> list[Any]:
    """Return the relations of a conjunction. A statement of another form asserts none."""
    parts = statement.args if isinstance(statement, And) else [statement]
    return [part for part in parts if getattr(part, "is_Relational", False)]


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
    for relation in known:
        signs &= _get_stated_signs(expression, relation)
    if len(signs) > 1:
        signs &= _get_univariate_signs(expression, known)
    if len(signs) > 1 and not expression.has(I) and not is_declared_complex(expression):
        signs &= _get_composed_signs(expression, known)
    return signs


def split_into_factors(relation: Any) -> list[Any]:
    """Split `a*b**2 != 0` into `a != 0` and `b != 0`. Other relations stay whole."""
    if not isinstance(relation, Ne) or not relation.free_symbols:
        return [relation]
    # A tangent is zero where the sine is.
    difference = (relation.lhs - relation.rhs).replace(
        lambda node: type(node).__name__ == "tan", lambda node: sin(*node.args) / cos(*node.args)
    )
    factors = _list_factors(fraction(together(difference))[0])
    bases = [base for base, _ in factors if base.free_symbols or base.is_zero]
    return [Ne(base, 0, evaluate=False) for base in bases]


def _list_factors(expression: Any) -> list[tuple[Any, Any]]:
    try:
        coefficient, factors = factor_list(expression)
    except BasePolynomialError:
        return [factor.as_base_exp() for factor in Mul.make_args(expression)]
    return [(coefficient, S.One), *factors]


def _get_assumed_signs(expression: Any) -> frozenset[int]:
    if not is_declared_complex(expression):
        expression = expression.xreplace(create_real_dummies(expression.free_symbols))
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


def _get_stated_signs(expression: Any, relation: Any) -> frozenset[int]:
    """Return the signs that `relation` allows if it compares a multiple of `expression` to 0."""
    difference = relation.lhs - relation.rhs
    if difference.free_symbols != expression.free_symbols:
        return _ALL_SIGNS
    ratio = together(expression) / together(difference)
    if not ratio.is_number and ratio.is_rational_function():
        ratio = ratio.cancel()
    if not (ratio.is_number and ratio.is_nonzero):
        return _ALL_SIGNS
    ratio_sign = 1 if ratio.is_positive else -1
    return frozenset(sign * ratio_sign for sign in SIGNS_BY_OPERATOR[relation.rel_op])


def _get_univariate_signs(expression: Any, known: Sequence[Any]) -> frozenset[int]:
    if not _is_univariate_rational(expression) or is_declared_complex(expression):
        return _ALL_SIGNS
    (symbol,) = expression.free_symbols
    real_symbol = Dummy(real=True)

    def find_region(difference: Any, operator: str) -> Any:
        relation = Rel(difference.xreplace({symbol: real_symbol}), 0, operator)
        solution: Any = reduce_inequalities(relation, real_symbol)
        return solution.as_set() & S.Reals

    region: Any = S.Reals
    for operator, signs in SIGNS_BY_OPERATOR.items():
        if _get_assumed_signs(symbol) == signs:
            region = find_region(symbol, operator)
    for relation in known:
        difference = relation.lhs - relation.rhs
        if difference.free_symbols == {symbol} and _is_univariate_rational(difference):
            region &= find_region(difference, relation.rel_op)
    if region == S.Reals and expression.is_polynomial() and expression.as_poly().degree() == 1:
        return _ALL_SIGNS
    operators = {-1: "<", 0: "==", 1: ">"}
    return frozenset(
        sign
        for sign, operator in operators.items()
        if not (region & find_region(expression, operator)).is_empty
    )


def _is_univariate_rational(expression: Any) -> bool:
    return (
        len(expression.free_symbols) == 1
        and bool(expression.is_rational_function())
        and all(atom.is_Symbol or atom.is_Rational for atom in expression.atoms())
        and all(power.exp.is_Integer for power in expression.find(lambda node: node.is_Pow))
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
