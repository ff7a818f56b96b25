"""The roots of one polynomial, whose coefficients may be symbolic."""

import sympy
from sympy import Expr, Ge, Ne, Poly

from ...forms import split_square_factors
from ..model import Candidate, SolverLog, UnsolvableError
from ..signs import is_real_number


def find_polynomial_roots(polynomial: Poly, log: SolverLog) -> list[Candidate]:
    """Return every real root, or every complex one if `log.is_complex`."""
    coefficients: list[Expr] = polynomial.all_coeffs()
    log.assumptions.append(Ne(coefficients[0], 0, evaluate=False))
    if len(coefficients) == 2:
        return [Candidate(-coefficients[1] / coefficients[0])]
    if len(coefficients) == 3:
        return _apply_quadratic_formula(*coefficients, is_complex=log.is_complex)

    is_numeric = all(coefficient.is_number for coefficient in coefficients)
    if not is_numeric and not log.is_complex:
        raise UnsolvableError
    # The cubic and quartic formulas write real roots with imaginary numbers: a last resort.
    roots = sympy.roots(polynomial, cubics=False, quartics=False)
    if sum(roots.values()) < polynomial.degree():
        if all(coefficient.is_Rational for coefficient in coefficients):
            exact_roots = polynomial.all_roots() if log.is_complex else polynomial.real_roots()
            return [Candidate(root) for root in exact_roots]
        roots = sympy.roots(polynomial)
    if sum(roots.values()) < polynomial.degree():
        raise UnsolvableError
    return [Candidate(root) for root in roots if log.is_complex or is_real_number(root)]


def _apply_quadratic_formula(a: Expr, b: Expr, c: Expr, is_complex: bool) -> list[Candidate]:
    if b == 0 and not (c / a).is_number:
        center, radicand, denominator = 0, -c / a, 1
    else:
        center, radicand, denominator = -b, sympy.expand(b**2 - 4 * a * c), 2 * a
    outside, inside = split_square_factors(radicand)
    conditions = () if is_complex else (Ge(radicand, 0, evaluate=False),)
    offset = outside * sympy.sqrt(inside)
    return [Candidate((center + sign * offset) / denominator, conditions) for sign in (-1, 1)]
