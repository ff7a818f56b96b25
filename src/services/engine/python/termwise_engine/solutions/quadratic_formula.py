"""The quadratic formula, with its arithmetic written out."""

from typing import Any

from sympy import Poly, expand, gcd_list, sqrt

from .linear import create_quotient
from .step_log import StepLog


def apply_quadratic_formula(polynomial: Poly, log: StepLog) -> list[Any]:
    a, b, c = polynomial.all_coeffs()
    name = log.print_value(polynomial.gen)
    discriminant = expand(b**2 - 4 * a * c)
    log.require_nonzero(a)
    if not discriminant.is_negative:
        log.require_nonnegative(discriminant)
    is_numeric = all(value.is_number for value in (a, b, c))
    values = f"a = {log.quote_value(a)}, b = {log.quote_value(b)}, c = {log.quote_value(c)}"
    a_text, b_text, c_text = (f"({log.print_value(value)})" for value in (a, b, c))
    log.add_step(
        f"Use the quadratic formula with {values}" if is_numeric else "Use the quadratic formula",
        f"{name} = (-{b_text} ± sqrt({b_text}**2 - 4*{a_text}*{c_text}))/(2*{a_text})",
    )

    def add_fraction(label: str, offset: Any, radical: str, denominator: Any) -> None:
        numerator = f"{log.print_value(offset)} ± ({radical})"
        source = (
            numerator if denominator == 1 else f"({numerator})/({log.print_value(denominator)})"
        )
        log.add_step(label, f"{name} = {source}")

    add_fraction("Work out the numbers", -b, f"sqrt({log.print_value(discriminant)})", 2 * a)
    if discriminant.is_negative:
        log.add_step("The discriminant is negative, so there is no real solution", "EmptySet")
        return []
    if discriminant == 0:
        roots = [create_quotient(-b, 2 * a)]
        label = "The discriminant is 0, so there is one solution"
        log.add_step(label, log.print_roots(polynomial.gen, roots))
        return roots
    root = sqrt(discriminant)
    add_fraction("Simplify the square root", -b, log.print_value(root), 2 * a)
    common = gcd_list([value.as_coeff_Mul(rational=True)[0] for value in (b, root, 2 * a)])
    if common != 1:
        label = f"Cancel the common factor {log.quote_value(common)}"
        add_fraction(label, -b / common, log.print_value(root / common), 2 * a / common)
    roots = [create_quotient(-b + sign * root, 2 * a) for sign in (-1, 1)]
    log.add_step("Write ± as two cases", log.print_roots(polynomial.gen, roots))
    return roots
