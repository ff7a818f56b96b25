"""Linearity, and the algebra that turns an integrand into a sum."""

from collections.abc import Iterator

from sympy import (
    Add,
    Expr,
    Mul,
    Poly,
    Pow,
    Rational,
    Symbol,
    apart,
    expand_log,
    expand_power_exp,
    factor,
    factor_terms,
    powsimp,
    real_root,
    roots,
    sqrt,
)
from sympy.integrals.rationaltools import ratint_ratpart

from ...forms import multiply_out
from ...printer.ordering import order_terms
from .model import Move, Problem, create_rewrite
from .shapes import distribute_brackets, is_power_sum, list_bracket_exponents, split_constant

_MAX_EXPANDED_EXPONENT = 12
PARTIAL_FRACTIONS_LABEL = "Split it into partial fractions"
_EXPANSION_LABEL = "Expand the brackets"


def split_sum(problem: Problem) -> Iterator[Move]:
    if problem.integrand.is_Add:
        yield Move(
            "Sum rule",
            remainders=tuple(order_terms(problem.integrand)),
            hint="Integrate each term by itself.",
        )


def extract_constant(problem: Problem) -> Iterator[Move]:
    if split_constant(problem.integrand, problem.variable)[0] != 1:
        yield create_rewrite("Constant multiple rule", problem.integrand)


def write_as_powers(problem: Problem) -> Iterator[Move]:
    """Expand a short product such as `(x + 1)**2/sqrt(x)`, in preference to a substitution."""
    integrand, variable = problem.integrand, problem.variable
    exponents = list_bracket_exponents(integrand, variable)
    is_short = exponents and all(exponent in (1, 2) for exponent in exponents)
    if is_short and is_power_sum(expanded := multiply_out(integrand), variable):
        is_polynomial = integrand.is_polynomial(variable)
        label = _EXPANSION_LABEL if is_polynomial else "Write it as a sum of powers"
        yield create_rewrite(label, expanded)


def expand_brackets(problem: Problem) -> Iterator[Move]:
    """Expand a product whose brackets all have natural exponents."""
    exponents = list_bracket_exponents(problem.integrand, problem.variable)
    if exponents and all(exponent.is_Integer and exponent > 0 for exponent in exponents):
        yield from split_numerator(problem)


def split_numerator(problem: Problem) -> Iterator[Move]:
    integrand = problem.integrand
    if (total := distribute_brackets(integrand, _MAX_EXPANDED_EXPONENT)) != integrand:
        is_fraction = integrand.as_numer_denom()[1].has(problem.variable)
        yield create_rewrite("Split the fraction" if is_fraction else _EXPANSION_LABEL, total)


def split_rational_function(problem: Problem) -> Iterator[Move]:
    integrand, variable = problem.integrand, problem.variable
    if not integrand.is_rational_function(variable) or integrand.is_polynomial(variable):
        return
    numerator, denominator = (Poly(part, variable) for part in integrand.as_numer_denom())
    if numerator.gcd(denominator).degree() > 0:
        yield create_rewrite("Cancel the common factor", factor(integrand))
    elif numerator.degree() >= denominator.degree():
        quotient, remainder = (part.as_expr() for part in numerator.div(denominator))
        fraction = factor_terms(remainder) / integrand.as_numer_denom()[1]
        yield create_rewrite("Divide the polynomials", quotient + fraction)
    elif (fractions := _find_partial_fractions(integrand, denominator)).is_Add:
        yield create_rewrite(PARTIAL_FRACTIONS_LABEL, fractions)
    elif fractions != integrand and split_constant(fractions, variable)[1].is_Pow:
        yield create_rewrite("Factor the denominator", fractions)


def _find_partial_fractions(function: Expr, denominator: Poly) -> Expr:
    """Split over the rationals, or else over the root that factors a cubic or a quartic."""
    fractions = apart(function, denominator.gen)
    if fractions.is_Add or not (denominator.domain.is_ZZ or denominator.domain.is_QQ):
        return fractions
    extension = _find_factoring_root(denominator.sqf_part().monic())
    return apart(function, denominator.gen, extension=extension) if extension else fractions


def _find_factoring_root(polynomial: Poly) -> Expr | None:
    """Return a real root of a rational over which the irreducible, monic `polynomial` factors."""
    if polynomial.degree() not in (3, 4):
        return None
    center = -polynomial.all_coeffs()[1] / polynomial.degree()
    match polynomial.shift(center).all_coeffs():
        case [_, _, 0, constant]:
            return real_root(abs(constant), 3)
        case [_, _, p, q, r]:
            # Descartes: the factors are `y**2 ± s*y + ...`, where `s**2` is a root of this cubic.
            resolvent = Poly([1, 2 * p, p**2 - 4 * r, -(q**2)], polynomial.gen)
            squares = [*roots(resolvent, filter="Q"), *([p**2 - 4 * r] if q == 0 else [])]
            return next((sqrt(Rational(square)) for square in squares if square > 0), None)
        case _:
            return None


def separate_rational_part(problem: Problem) -> Iterator[Move]:
    """Ostrogradsky's method, for a repeated factor of the denominator that has irrational roots."""
    integrand, variable = problem.integrand, problem.variable
    if not integrand.is_rational_function(variable):
        return
    numerator, denominator = (Poly(part, variable) for part in integrand.as_numer_denom())
    factors = denominator.factor_list()[1]
    is_needed = any(count > 1 and _has_irrational_roots(base) for base, count in factors)
    if is_needed and numerator.degree() < denominator.degree():
        rational, remainder = ratint_ratpart(numerator, denominator, variable)
        label = f"Separate the derivative of {problem.quote_value(rational)}"
        yield Move(label, rational, (factor(remainder),) if remainder != 0 else ())


def _has_irrational_roots(polynomial: Poly) -> bool:
    """Whether the irreducible `polynomial` is neither linear nor a quadratic without real roots."""
    return polynomial.degree() > 2 or (
        polynomial.degree() == 2 and bool(polynomial.discriminant().is_positive)
    )


def split_rational_factor(problem: Problem) -> Iterator[Move]:
    """Split the rational factor of a product such as `exp(x)/(x**2 - 1)`."""
    variable = problem.variable
    rational, other = _split_rational_factors(problem.integrand, variable)
    if not other.is_algebraic_expr(variable) and not rational.is_polynomial(variable):
        fractions = Add.make_args(apart(rational, variable))
        if len(fractions) > 1:
            terms = (fraction * other for fraction in fractions)
            yield create_rewrite(PARTIAL_FRACTIONS_LABEL, Add(*terms))


def _split_rational_factors(product: Expr, variable: Symbol) -> tuple[Expr, Expr]:
    factors = Mul.make_args(product)
    rational = Mul(*(part for part in factors if part.is_rational_function(variable)))
    return rational, product / rational


def apply_laws_of_powers(problem: Problem) -> Iterator[Move]:
    integrand, variable = problem.integrand, problem.variable
    denested = integrand.replace(_is_root_of_odd_power, _multiply_exponents)
    if (combined := powsimp(denested, combine="exp")) != integrand:
        yield create_rewrite("Combine the powers", combined)
    if split_constant(split := expand_power_exp(integrand), variable)[0] != 1:
        yield create_rewrite("Take the constant factor out of the power", split)
    if (expanded := expand_log(integrand)) != integrand:
        yield create_rewrite("Use the laws of logarithms", expanded)


def _is_root_of_odd_power(node: Expr) -> bool:
    """Whether `node` is like `sqrt(x**3)`, which is real only for a positive `x`."""
    return bool(node.is_Pow and node.base.is_Pow and node.base.exp.is_odd)


def _multiply_exponents(power: Expr) -> Expr:
    return power.base.base ** (power.base.exp * power.exp)


def rationalize_denominator(problem: Problem) -> Iterator[Move]:
    numerator, denominator = problem.integrand.as_numer_denom()
    has_roots = any(power.exp == Rational(1, 2) for power in denominator.atoms(Pow))
    if denominator.is_Add and len(denominator.args) == 2 and has_roots:
        first, second = order_terms(denominator)
        quotient = numerator * (first - second) / multiply_out(first**2 - second**2)
        label = f"Multiply above and below by {problem.quote_value(first - second)}"
        yield create_rewrite(label, quotient)
