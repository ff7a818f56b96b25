"""Integration by parts."""

from collections.abc import Iterator

from sympy import Abs, Expr, Mul, Symbol, cos, cosh, factor, factor_terms, log, powsimp, sin, sinh
from sympy.functions.elementary.hyperbolic import InverseHyperbolicFunction
from sympy.functions.elementary.trigonometric import InverseTrigonometricFunction

from ...nodes import find_nodes
from ..derivatives import compute_derivative
from .answers import simplify_antiderivative
from .model import Move, Problem
from .shapes import get_slope, list_bracket_exponents

_INVERSE_TYPES = (log, InverseTrigonometricFunction, InverseHyperbolicFunction)


def integrate_routine_product(problem: Problem) -> Iterator[Move]:
    """Integrate by parts, in preference to a substitution, if every inner function is linear."""
    variable = problem.variable
    arguments = [_get_argument(part, variable) for part in Mul.make_args(problem.integrand)]
    if all(get_slope(argument, variable) is not None for argument in arguments):
        yield from integrate_by_parts(problem)


def _get_argument(part: Expr, variable: Symbol) -> Expr:
    base, exponent = part.as_base_exp()
    if part.is_polynomial(variable):
        return variable
    if exponent.has(variable):
        return exponent
    return base.args[0] if base.is_Function else base


def integrate_by_parts(problem: Problem) -> Iterator[Move]:
    variable = problem.variable
    first = _choose_first_factor(problem.integrand, variable)
    if first is None or (plan := problem.find_plan(problem.integrand / first)) is None:
        return
    antiderivative = simplify_antiderivative(plan.antiderivative, variable)
    remainder = antiderivative * compute_derivative(first, [(variable, 1)])
    yield Move(
        _describe_parts(problem, first, problem.integrand / first),
        first * antiderivative,
        (-_simplify_remainder(remainder, variable),),
        conditions=tuple(plan.list_conditions()),
        hint="Use $Integral(u, v) = u*v - Integral(v, u)$.",
    )


def _choose_first_factor(integrand: Expr, variable: Symbol) -> Expr | None:
    """Return the factor to differentiate: a logarithm or inverse, a polynomial, or a sinusoid."""
    factors = Mul.make_args(integrand)
    inverses = [part for part in factors if _is_natural_power(part, *_INVERSE_TYPES)]
    if inverses:
        return inverses[0]
    if not find_nodes(integrand, variable, *_INVERSE_TYPES) and _is_algebraic(integrand, variable):
        return None
    denominators = [part for part in factors if _is_repeated_linear_divisor(part, variable)]
    if denominators:
        return integrand / denominators[0]
    polynomial = Mul(*(part for part in factors if part.is_polynomial(variable)))
    # The derivative of the exponent of `exp(-x**2)` needs one factor `x`.
    exponent = (integrand / polynomial).as_base_exp()[1]
    if exponent.has(variable**2) and polynomial.is_Pow and polynomial.base == variable:
        return polynomial / variable
    if polynomial != 1:
        return polynomial
    sinusoids = [
        part for types in (sin | cos, sinh | cosh) for part in factors if isinstance(part, types)
    ]
    others = [part for part in factors if part not in sinusoids[:1]]
    is_exponential = all(not part.as_base_exp()[0].has(variable) for part in others)
    return (
        sinusoids[0] if sinusoids and (is_exponential or others[0].func in (sinh, cosh)) else None
    )


def _is_natural_power(part: Expr, *types: type) -> bool:
    base, exponent = part.as_base_exp()
    return bool(isinstance(base, types) and exponent.is_Integer and exponent > 0)


def _is_algebraic(expression: Expr, variable: Symbol) -> bool:
    return bool(expression.replace(Abs, lambda argument: argument).is_algebraic_expr(variable))


def _is_repeated_linear_divisor(part: Expr, variable: Symbol) -> bool:
    base, exponent = part.as_base_exp()
    return bool(exponent.is_Integer and exponent < -1 and get_slope(base, variable) is not None)


def _simplify_remainder(remainder: Expr, variable: Symbol) -> Expr:
    has_denominator = any(item.is_negative for item in list_bracket_exponents(remainder, variable))
    if has_denominator and len(list_bracket_exponents(remainder, variable)) > 1:
        return factor(remainder)
    return powsimp(factor_terms(remainder), combine="exp")


def _describe_parts(problem: Problem, first: Expr, second: Expr) -> str:
    quoted = problem.quote_value(first)
    if {"u", "v"} & problem.used_names:
        return (
            f"Integrate by parts: differentiate {quoted}, integrate {problem.quote_value(second)}"
        )
    differential = problem.quote_differential(second, problem.variable)
    return f"Integrate by parts with u = {quoted}, dv = {differential}"
