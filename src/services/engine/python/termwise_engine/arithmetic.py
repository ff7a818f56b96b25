"""Arithmetic operators that refuse undefined and oversized results."""

import math
from functools import reduce

from sympy import Add, Basic, Expr, MatrixBase, NDimArray, Poly, Rational, S

from .errors import DIVISION_BY_ZERO_MESSAGE, TOO_LARGE_MESSAGE, NoValueError, RefusalError
from .values import AnyMatrix, Formula, Operand, Value

# Intermediate values may exceed what a formula can hold, as in `2**100000/2**99999`.
MAX_DIGIT_COUNT = 200_000
_INDETERMINATE_MESSAGE = "This is undefined: it has an indeterminate form"


def is_matrix(value: Value) -> bool:
    return bool(getattr(value, "is_Matrix", False))


def describe_shape(matrix: AnyMatrix) -> str:
    return f"{matrix.rows}×{matrix.cols}"


def require_square(matrix: AnyMatrix, subject: str) -> None:
    """Refuse a non-square `matrix`. `subject` starts the message: "A determinant"."""
    if matrix.rows != matrix.cols:
        raise RefusalError(
            f"{subject} needs a square matrix, and this one is {describe_shape(matrix)}"
        )


def convert_to_operand(value: Formula) -> Operand:
    """Return `value` as an operand of arithmetic. Lists and tuples would repeat or concatenate."""
    if isinstance(value, Poly):
        return value.as_expr()
    if not isinstance(value, Basic | MatrixBase | NDimArray):
        raise RefusalError("A list can’t be used in arithmetic; use a matrix")
    return value


def add_terms(terms: list[Operand]) -> Operand:
    """Add all `terms` at once, since adding scalars in pairs takes quadratic time."""
    are_scalars = all(isinstance(term, Expr) and not is_matrix(term) for term in terms)
    total = Add(*terms) if are_scalars and len(terms) > 1 else reduce(_add_values, terms)
    if total is S.NaN:
        raise NoValueError(_INDETERMINATE_MESSAGE)
    return total


def _add_values(left: Operand, right: Operand) -> Operand:
    if is_matrix(left) != is_matrix(right):
        matrix, scalar = (left, right) if is_matrix(left) else (right, left)
        if scalar == 0:
            return matrix
        raise RefusalError("A matrix and a number can’t be added")
    if is_matrix(left) and left.shape != right.shape:
        raise RefusalError(
            f"A {describe_shape(left)} matrix can’t be added to a {describe_shape(right)} matrix"
        )
    return left + right


def multiply_values(left: Operand, right: Operand) -> Operand:
    if is_matrix(left) and is_matrix(right) and left.cols != right.rows:
        raise RefusalError(
            f"A {describe_shape(left)} matrix can’t be multiplied by "
            f"a {describe_shape(right)} matrix"
        )
    return left * right


def divide_values(numerator: Operand, denominator: Operand) -> Operand:
    if is_matrix(denominator):
        raise RefusalError("Nothing can be divided by a matrix; multiply by its inverse")
    if denominator.is_zero or (denominator.is_Add and denominator.expand(deep=False) == 0):
        raise NoValueError(DIVISION_BY_ZERO_MESSAGE)
    return numerator / denominator


def raise_to_power(base: Operand, exponent: Operand) -> Operand:
    if is_matrix(base):
        require_square(base, "A power")
    elif base is S.Exp1 and is_matrix(exponent):
        return exponent.as_explicit().exp()
    elif base.is_zero and exponent.is_negative:
        raise NoValueError(DIVISION_BY_ZERO_MESSAGE)
    elif exponent is S.Zero and base.is_infinite:
        raise NoValueError(_INDETERMINATE_MESSAGE)
    elif exponent.is_Rational and base.is_number:
        magnitudes = [max(abs(number.p), number.q) for number in base.atoms(Rational)]
        digits_per_factor = math.log10(max(magnitudes, default=1))
        if not base.is_Add and abs(exponent) * digits_per_factor > MAX_DIGIT_COUNT:
            raise RefusalError(TOO_LARGE_MESSAGE)
    return base**exponent
