"""Rewrites of polynomials and fractions."""

from typing import Any

import sympy
from sympy import Add, Expr, Poly, Pow
from sympy.polys.polyerrors import BasePolynomialError

from ..forms import create_fraction, split_square_factors
from ..symbols import list_variables
from .output import apply_to_entries, skip_if_unchanged


@apply_to_entries
def simplify(operand: Any) -> Any:
    simplified: Any = sympy.simplify(operand, doit=False)
    candidates = [simplified, simplified.replace(Pow, _factor_radicand)]
    if isinstance(simplified, Expr) and simplified.is_polynomial() and operand.is_Add:
        # Simplifying a sum collects its terms; taking out a common factor is Factor's job.
        expanded = sympy.expand(simplified)
        if sympy.count_ops(expanded) <= sympy.count_ops(operand):
            return expanded
    return min(candidates, key=sympy.count_ops)


def _factor_radicand(base: Any, exponent: Any) -> Any:
    is_radical = exponent.is_Rational and not exponent.is_Integer and base.is_Add
    return Pow(sympy.factor(base) if is_radical else base, exponent)


@apply_to_entries
def expand(operand: Any) -> Any:
    """Multiply out. Denominators, exponentials and logarithms keep their form."""
    denominators = {
        power: sympy.Dummy()
        for power in operand.atoms(Pow)
        if power.exp.is_negative and power.base.is_Add and power.free_symbols
    }
    if operand.is_Matrix or operand.has(sympy.Derivative, sympy.Integral, sympy.Sum):
        denominators = {}
    expanded = sympy.expand(operand.xreplace(denominators), power_exp=False, log=False)
    return expanded.xreplace({dummy: power for power, dummy in denominators.items()})


@apply_to_entries
def factor(operand: Any) -> Any:
    if not isinstance(operand, Expr) or operand.is_Matrix:
        return operand
    if operand.is_number:
        return sympy.factor_terms(operand)
    return sympy.factor(operand, deep=not operand.is_Add)


@skip_if_unchanged
@apply_to_entries
def split_into_partial_fractions(operand: Any) -> Any:
    denominator = sympy.denom(sympy.together(operand))
    for variable in list_variables(denominator):
        if operand.is_rational_function(variable):
            return sympy.apart(operand, variable)
    return operand


@apply_to_entries
def combine_fractions(operand: Any) -> Any:
    numerator, denominator = sympy.fraction(sympy.together(operand))
    return create_fraction(sympy.expand(numerator, power_exp=False, log=False), denominator)


@apply_to_entries
def reduce_fraction(operand: Any) -> Any:
    """Cancel the common factors of each term's numerator and denominator."""
    return Add(*map(_reduce_term, Add.make_args(operand)))


def _reduce_term(term: Any) -> Any:
    numerator, denominator = term.as_numer_denom()
    if denominator == 1 or not term.is_commutative or sympy.gcd(numerator, denominator) == 1:
        return term
    return create_fraction(*sympy.fraction(sympy.cancel(term)))


@skip_if_unchanged
@apply_to_entries
def rationalize_denominator(operand: Any) -> Any:
    return sympy.radsimp(operand)


@skip_if_unchanged
@apply_to_entries
def collect_powers(operand: Any, variable: Any) -> Any:
    return sympy.collect(sympy.expand(operand), variable)


@skip_if_unchanged
@apply_to_entries
def nest_polynomial(operand: Any) -> Any:
    for variable in list_variables(operand):
        polynomial = _to_polynomial(operand, variable)
        if polynomial is not None and polynomial.degree() >= 2 and operand.is_Add:
            return sympy.horner(polynomial)
    return operand


@skip_if_unchanged
@apply_to_entries
def complete_square(operand: Any) -> Any:
    """Complete the square of every quadratic sum, in each of its variables."""
    if not operand.args or not isinstance(operand, Expr):
        return operand
    if operand.is_Add:
        completed = _complete_sum(operand)
        if completed != operand:
            return completed
    if operand.is_Add or operand.is_Mul or operand.is_Pow or operand.is_Function:
        return operand.func(*(complete_square(part) or part for part in operand.args))
    return operand


def _complete_sum(expression: Any) -> Any:
    for variable in list_variables(expression):
        polynomial = _to_polynomial(expression, variable)
        if polynomial is None or polynomial.degree() != 2:
            continue
        quadratic, linear, constant = polynomial.all_coeffs()
        if linear != 0:
            square = quadratic * (variable + sympy.expand(linear / (2 * quadratic))) ** 2
            remainder = sympy.expand(constant - linear**2 / (4 * quadratic))
            return square + _complete_sum(remainder)
    return expression


def _to_polynomial(expression: Any, variable: Any) -> Any:
    try:
        return Poly(expression, variable)
    except BasePolynomialError:
        return None


@apply_to_entries
def simplify_signed_root(operand: Any) -> Any:
    """Take square factors out of a square root that follows ±, which absorbs their sign."""
    coefficient, root = operand.as_coeff_Mul()
    outside, inside = split_square_factors(root**2)
    if outside == 1 and coefficient == 1:
        return None
    return coefficient * outside * sympy.sqrt(inside)
