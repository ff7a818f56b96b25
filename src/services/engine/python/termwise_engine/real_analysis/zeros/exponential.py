"""Rewrites of exponential equations. `rewrites.py` states their contract."""

from itertools import pairwise

import sympy
from sympy import Dummy, Expr, Poly, Rational, Symbol, log
from sympy.functions.elementary.hyperbolic import HyperbolicFunction

from ..model import SolverLog
from ..signs import is_true
from .polynomial_roots import find_polynomial_roots
from .scan import locate_zeros

_MAX_DENOMINATOR = 12


def unify_exponentials(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Write hyperbolic functions with `exp`, and `4**x` as `2**(2*x)`."""

    def reduce_base(power: Expr) -> Expr:
        exponents = sympy.factorrat(power.base)
        return sympy.Mul(*(prime ** (count * power.exp) for prime, count in exponents.items()))

    unified = expression.rewrite([HyperbolicFunction], sympy.exp).replace(
        lambda node: (
            node.is_Pow and node.base.is_Rational and node.base > 0 and node.exp.has(variable)
        ),
        reduce_base,
    )
    return None if unified == expression else [unified]


def take_logarithms(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Rewrite `a - b`, where both are products of powers of positive numbers, with logarithms."""
    terms = sympy.Add.make_args(expression)
    if len(terms) != 2:
        return None
    for left, right in ((terms[0], -terms[1]), (-terms[0], terms[1])):
        if left.is_positive and right.is_positive:
            difference = sympy.expand_log(log(left) - log(right))
            return [difference] if difference.is_polynomial(variable) else None
    return None


def solve_exponential_sum(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Solve a sum of terms `c*b**x` with different rational bases, such as `4**x + 6**x - 9**x`."""
    terms = _list_exponential_terms(expression, variable)
    if terms is None or len(terms) < 3:
        return None
    zeros = _solve_by_common_ratio(terms)
    if zeros is None:
        zeros = _find_rational_zeros(expression, variable, terms)
    return None if zeros is None else [variable - zero for zero in zeros]


def _list_exponential_terms(expression: Expr, variable: Symbol) -> list[tuple[Expr, Expr]] | None:
    """Return the base and the coefficient of each term, by increasing base."""
    coefficients: dict[Expr, Expr] = {}
    for term in sympy.Add.make_args(sympy.expand(expression)):
        coefficient, power = term.as_independent(variable, as_Add=False)
        base: Expr = sympy.S.One
        for factor in sympy.Mul.make_args(power):
            factor_base, exponent = factor.as_base_exp()
            base *= factor_base ** (exponent / variable)
        if not (base.is_Rational and base > 0 and coefficient.is_Rational):
            return None
        coefficients[base] = coefficients.get(base, 0) + coefficient
    return sorted(item for item in coefficients.items() if item[1] != 0)


def _solve_by_common_ratio(terms: list[tuple[Expr, Expr]]) -> list[Expr] | None:
    """Divide by the first term, if that leaves a polynomial in one `ratio**x`."""
    first_base = terms[0][0]
    ratio = terms[1][0] / first_base
    exponents = [round(float(log(base / first_base) / log(ratio))) for base, _ in terms]
    if [first_base * ratio**exponent for exponent in exponents] != [base for base, _ in terms]:
        return None
    coefficients = {(exponent,): term[1] for exponent, term in zip(exponents, terms, strict=True)}
    roots = find_polynomial_roots(Poly.from_dict(coefficients, Dummy()), SolverLog())
    return [
        log(root.value) / log(ratio)
        for root in roots
        if is_true(sympy.Gt(root.value, 0, evaluate=False))
    ]


def _find_rational_zeros(
    expression: Expr, variable: Symbol, terms: list[tuple[Expr, Expr]]
) -> list[Expr] | None:
    """Return simple zeros if they are as many as Descartes' rule of signs allows."""
    sign_change_count = sum(bool(left * right < 0) for (_, left), (_, right) in pairwise(terms))
    estimates = locate_zeros(expression, variable)
    candidates = {Rational(zero).limit_denominator(_MAX_DENOMINATOR) for zero in estimates}
    zeros = [value for value in candidates if expression.subs(variable, value) == 0]
    return zeros if len(zeros) == sign_change_count else None
