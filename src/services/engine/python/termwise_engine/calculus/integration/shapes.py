"""Recognizes the shapes of integrands."""

from dataclasses import dataclass

from sympy import (
    Add,
    Dummy,
    Expr,
    Function,
    Gt,
    Mul,
    Poly,
    Pow,
    Rational,
    Rel,
    S,
    Symbol,
    expand,
    factor_terms,
    powsimp,
    sqrt,
)

from ...forms import multiply_out, split_square_factors
from ...real_root import RealRoot
from ...symbols import invert_mapping


def split_constant(expression: Expr, variable: Symbol) -> tuple[Expr, Expr]:
    """Return the factors of `expression` that are free of `variable`, and the others."""
    return expression.as_independent(variable, as_Add=False)


def get_slope(expression: Expr, variable: Symbol) -> Expr | None:
    """Return the slope of `expression` if it is linear in `variable`, and otherwise None."""
    constant, dependent = split_constant(expression, variable)
    if dependent == variable:
        return constant
    if not dependent.is_Add:
        return None
    slopes = [get_slope(term, variable) for term in dependent.args if term.has(variable)]
    return None if None in slopes else constant * Add(*slopes)


def list_linear_parts(expression: Expr, variable: Symbol) -> list[Expr]:
    """Return the largest linear expressions through which `expression` depends on `variable`."""
    if not expression.has(variable):
        return []
    if get_slope(expression, variable) is not None:
        return [expression]
    parts = (part for item in expression.args for part in list_linear_parts(item, variable))
    return list(dict.fromkeys(parts))


def is_power_sum(expression: Expr, variable: Symbol) -> bool:
    """Whether every term of `expression` is a multiple of a constant power of `variable`."""
    for term in Add.make_args(expression):
        base, exponent = split_constant(term, variable)[1].as_base_exp()
        radicand = base.args[0] if isinstance(base, RealRoot) else base
        if term.has(variable) and (radicand != variable or exponent.has(variable)):
            return False
    return True


def list_bracket_exponents(expression: Expr, variable: Symbol) -> list[Expr]:
    """Return the exponent of each factor of `expression` that is a power of a sum."""
    powers = (factor.as_base_exp() for factor in Mul.make_args(expression))
    return [exponent for base, exponent in powers if base.is_Add and base.has(variable)]


def distribute_brackets(product: Expr, max_exponent: int) -> Expr:
    """Expand the sums with a natural exponent up to `max_exponent`, and no other factor."""
    brackets, others = [], []
    for part in Mul.make_args(product):
        base, exponent = part.as_base_exp()
        is_expandable = base.is_Add and exponent.is_Integer and 0 < exponent <= max_exponent
        (brackets if is_expandable else others).append(part)
    if not brackets:
        return product
    terms = Add.make_args(multiply_out(Mul(*brackets)))
    return Add(*(powsimp(Mul(term, *others), combine="exp") for term in terms))


def extract_common_factors(product: Expr) -> Expr:
    """Factor each bracket that has a whole exponent, and leave roots and arguments as they are."""
    powers = (part.as_base_exp() for part in Mul.make_args(product))
    return Mul(
        *(
            (_extract_common_factor(base) if base.is_Add and exponent.is_Integer else base)
            ** exponent
            for base, exponent in powers
        )
    )


def _extract_common_factor(total: Expr) -> Expr:
    kernels = [
        node
        for node in total.atoms(Function, Pow)
        if node.has(Add) and not (node.is_Pow and node.exp.is_Integer)
    ]
    placeholders = {kernel: Dummy() for kernel in kernels}
    return factor_terms(total.xreplace(placeholders)).xreplace(invert_mapping(placeholders))


def has_nested_fraction(expression: Expr) -> bool:
    """Whether a power of a sum, such as a denominator, has a variable denominator of its own."""
    sums = [power.base for power in expression.atoms(Pow) if power.base.is_Add]
    return any(total.as_numer_denom()[1].free_symbols for total in sums)


@dataclass(frozen=True)
class Quadratic:
    """`leading*(variable + shift)**2 + extremum`."""

    leading: Expr
    shift: Expr
    extremum: Expr


def read_quadratic(expression: Expr, variable: Symbol) -> Quadratic | None:
    if not (expression.is_Add or expression.is_Mul) or not expression.is_polynomial(variable):
        return None
    coefficients = Poly(expression, variable).all_coeffs()
    if len(coefficients) != 3:
        return None
    leading, linear, constant = coefficients
    extremum = expand(constant - linear**2 / (4 * leading))
    return Quadratic(leading, expand(linear / (2 * leading)), extremum)


@dataclass(frozen=True)
class SignedSquare:
    """A constant as `sign*root**2`, with a `root` that is positive where `conditions` hold."""

    sign: int
    root: Expr
    conditions: tuple[Rel, ...]


def write_as_square(constant: Expr) -> SignedSquare:
    """Write a nonzero `constant`, with the sign that it has for small positive parameters."""
    outside, inside = split_square_factors(constant) if constant.free_symbols else (S.One, constant)
    small_values = {
        symbol: Rational(-1 if symbol.is_negative else 1, 10 + index)
        for index, symbol in enumerate(sorted(inside.free_symbols, key=str))
    }
    sign = -1 if inside.is_negative or inside.xreplace(small_values).is_negative else 1
    outside = -outside if outside.is_negative else outside
    unknown_parts = [part for part in (outside, sign * inside) if not part.is_positive]
    conditions = tuple(Gt(part, 0, evaluate=False) for part in unknown_parts)
    return SignedSquare(sign, outside * sqrt(sign * inside), conditions)
