"""Writes the branches of a solution the way that a textbook does."""

from collections.abc import Callable, Sequence

import sympy
from sympy import Eq, Expr, Rel

from ..forms import create_fraction
from ..real_analysis.signs import approximate_number, is_zero
from ..statement import Chain
from .model import Branch, list_operands


def sort_branches(branches: Sequence[Branch]) -> list[Branch]:
    """Remove repeated branches, and sort them if all are numeric points."""
    distinct: list[Branch] = []
    for branch in branches:
        if not any(_are_equal(branch, other) for other in distinct):
            distinct.append(branch)
    if all(map(_is_numeric_point, distinct)):
        distinct.sort(key=_get_coordinates)
    return distinct


def rewrite_statement(statement: Rel | Chain, names: dict[Expr, Expr]) -> Rel | Chain:
    """Restore the user's symbols with `names`, and put each value in its simplest form."""
    return map_operands(statement, lambda operand: _rewrite_value(operand, names))


def map_operands(statement: Rel | Chain, function: Callable[[Expr], Expr]) -> Rel | Chain:
    operands = tuple(map(function, list_operands(statement)))
    if isinstance(statement, Chain):
        return Chain(operands, statement.operators)
    return statement.func(*operands, evaluate=False)


def _is_numeric_point(branch: Branch) -> bool:
    return all(isinstance(item, Eq) and item.args[1].is_number for item in branch.statements)


def _get_coordinates(branch: Branch) -> list[tuple[Expr, ...]]:
    """Sort real values first, then complex ones by their real and imaginary parts."""
    parts = [approximate_number(item.rhs).evalf(15).as_real_imag() for item in branch.statements]
    return [(imaginary != 0, real, imaginary) for real, imaginary in parts]


def _are_equal(first: Branch, second: Branch) -> bool:
    if not (_is_numeric_point(first) and _is_numeric_point(second)):
        return first == second
    return (
        first.conditions == second.conditions
        and [item.lhs for item in first.statements] == [item.lhs for item in second.statements]
        and all(
            is_zero(left.rhs - right.rhs)
            for left, right in zip(first.statements, second.statements, strict=True)
        )
    )


def _rewrite_value(value: Expr, names: dict[Expr, Expr]) -> Expr:
    has_integer_parameter = any(
        symbol.is_integer and symbol.is_Dummy for symbol in value.free_symbols
    )
    value = value.xreplace(names)
    if value.is_Atom or value.has(sympy.CRootOf):
        return value
    if value.is_number and value.has(sympy.I) and value.is_algebraic:
        return sympy.expand_complex(value)
    if has_integer_parameter or value.has(sympy.I):
        return sympy.expand(value, power_exp=False)
    if value.is_number and value.has(sympy.log):
        # Any other result of `simplify` may have moved a coefficient into an exponent.
        simplified = sympy.simplify(value)
        value = simplified if simplified.is_Rational else value
    elif value.is_number:
        value = min(sympy.radsimp(sympy.simplify(value)), value, key=sympy.count_ops)
    numerator, denominator = sympy.fraction(sympy.together(value))
    if denominator == 1:
        return min(sympy.expand_mul(value), value, key=sympy.count_ops)
    fraction = create_fraction(sympy.expand_mul(numerator, deep=False), denominator)
    has_root = any(not power.exp.is_integer for power in numerator.atoms(sympy.Pow))
    if has_root:
        return fraction
    return min(fraction, sympy.factor(value), value, key=sympy.count_ops)
