"""Recognizes rational functions with rational coefficients."""

from sympy import Expr


def is_univariate_rational(expression: Expr) -> bool:
    if len(expression.free_symbols) != 1:
        return False
    (symbol,) = expression.free_symbols
    return bool(symbol.is_Symbol and has_only_field_operations(expression))


def has_only_field_operations(expression: Expr) -> bool:
    """Whether `expression` is a rational function with rational coefficients."""
    if expression.is_Pow:
        return expression.exp.is_Integer and has_only_field_operations(expression.base)
    if expression.is_Add or expression.is_Mul:
        return all(map(has_only_field_operations, expression.args))
    return bool(expression.is_Rational or (expression.is_Symbol and expression.is_commutative))
