"""Forms of sums, fractions and roots that SymPy's constructors do not give."""

import sympy
from sympy import Expr, Mul, S

from .printer.ordering import has_minus_sign, order_terms


def create_fraction(numerator: Expr, denominator: Expr) -> Expr:
    """Divide without distributing a numeric denominator over the numerator's terms."""
    if denominator.is_Add and has_minus_sign(order_terms(denominator)[0]):
        numerator, denominator = -numerator, -denominator
    if denominator.is_Number and denominator is not S.One and numerator.is_Add:
        return Mul(1 / denominator, numerator, evaluate=False)
    return numerator / denominator


def split_square_factors(radicand: Expr) -> tuple[Expr, Expr]:
    """Return `(outside, inside)` such that `radicand` equals `outside**2 * inside`."""
    outside: Expr = S.One
    inside: Expr = S.One
    for term in Mul.make_args(sympy.factor(radicand)):
        base, exponent = term.as_base_exp()
        if term.is_Rational:
            square_root, remainder = sympy.sqrt(abs(term)).as_coeff_Mul()
            outside *= square_root
            inside *= sympy.sign(term) * remainder**2
        elif exponent.is_Integer:
            half = int(exponent / 2)
            outside *= base**half
            inside *= base ** (exponent - 2 * half)
        else:
            inside *= term
    return outside, sympy.expand(inside) if sympy.denom(inside) == 1 else inside


def multiply_out(expression: Expr) -> Expr:
    """Expand products and powers of sums, keeping exponentials and logarithms whole."""
    return sympy.expand(expression, power_exp=False, log=False)


def get_numerator(expression: Expr) -> Expr:
    """Return the numerator of `expression` over a common denominator."""
    return sympy.numer(sympy.together(expression))


def expand_numerator(expression: Expr) -> Expr:
    return sympy.expand(get_numerator(expression))
