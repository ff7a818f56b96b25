"""Rewrites of fractions."""

import sympy
from sympy import Add, Expr, Mul, S

from ..algebraic_numbers import invert_algebraic_number
from ..forms import create_fraction, multiply_out
from ..symbols import list_variables
from .output import apply_to_entries, skip_if_unchanged


@skip_if_unchanged
@apply_to_entries
def split_into_partial_fractions(operand: Expr) -> Expr:
    denominator = sympy.denom(sympy.together(operand))
    for variable in list_variables(denominator):
        if operand.is_rational_function(variable):
            return sympy.apart(operand, variable)
    return operand


@apply_to_entries
def combine_fractions(operand: Expr) -> Expr:
    numerator, denominator = sympy.fraction(sympy.together(operand))
    return create_fraction(multiply_out(numerator), denominator)


@apply_to_entries
def reduce_fraction(operand: Expr) -> Expr:
    numerator, denominator = operand.as_numer_denom()
    if operand.is_commutative and sympy.gcd(numerator, denominator) != 1:
        numerator, denominator = sympy.fraction(sympy.cancel(operand).together())
    return create_fraction(numerator, denominator)


@apply_to_entries
def rationalize_denominator(operand: Expr) -> Expr:
    if operand.is_number and operand.has(sympy.I):
        return sympy.expand_complex(operand)
    rationalized = sympy.radsimp(operand)
    numerator, denominator = sympy.fraction(rationalized)
    # `radsimp` removes only square roots.
    if denominator.is_number and denominator.has(Add) and denominator.is_algebraic:
        return numerator * invert_algebraic_number(denominator)
    factors = Mul.make_args(denominator)
    roots = Mul(*(sympy.sqrt(f.base) for f in factors if f.is_Pow and (f.exp - S.Half).is_integer))
    if roots == 1:
        return rationalized
    # Evaluating the product would cancel `sqrt(x)/x` back to `1/sqrt(x)`.
    return Mul(numerator * roots, 1 / (denominator * roots), evaluate=False)
