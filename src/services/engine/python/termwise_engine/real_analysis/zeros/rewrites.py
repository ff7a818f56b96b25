"""Rewrites of an equation `expression = 0` that lose no real solution but may gain some.

Each returns the left sides of the equations that replace it, or None if it does not apply.
"""

from collections.abc import Callable

import sympy
from sympy import Abs, Dummy, Expr, Piecewise, Symbol, log

from ...forms import get_numerator
from ...nodes import find_nodes, find_radicals
from ...real_root import RealRoot
from .counting import unify_factorials
from .exponential import solve_exponential_sum, take_logarithms, unify_exponentials
from .trigonometric import convert_sum_to_product, eliminate_sine_or_cosine, take_sine

Rewrite = Callable[[Expr, Symbol], list[Expr] | None]


def _split_cases(expression: Expr, variable: Symbol) -> list[Expr] | None:
    for node in find_nodes(expression, variable, Abs, sympy.sign, sympy.Max, sympy.Min, Piecewise):
        match node:
            case Abs():
                cases = [node.args[0], -node.args[0]]
            case sympy.sign():
                cases = [sympy.S.One, sympy.S.NegativeOne, sympy.S.Zero]
            case Piecewise():
                cases = [piece.args[0] for piece in node.args]
            case _:
                cases = node.args
        return [expression.xreplace({node: case}) for case in cases]
    return None


def _factor_radicands(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Write `sqrt(x**2 + 2*x + 1)` as `Abs(x + 1)`, whose cases squaring would not tell apart."""
    roots = {
        radical: root
        for radical in find_radicals(expression, variable)
        if (root := sympy.factor(radical.base) ** radical.exp).count(Abs) > radical.count(Abs)
    }
    return [expression.xreplace(roots)] if roots else None


def _clear_radicals(expression: Expr, variable: Symbol) -> list[Expr] | None:
    # The other real roots stay real: as powers, they would lose their negative values.
    radicals = {
        **{power: (power.base, power.exp) for power in find_radicals(expression, variable)},
        **{
            call: (call.args[0], 1 / call.args[1])
            for call in find_nodes(expression, variable, RealRoot)
        },
    }
    if not radicals:
        return None
    # Multiplying over every branch of one radical leaves an expression that is free of it.
    base = max((radicand for radicand, _ in radicals.values()), key=sympy.count_ops)
    exponents = {
        node: exponent for node, (radicand, exponent) in radicals.items() if radicand == base
    }
    degree = sympy.ilcm(1, *(exponent.q for exponent in exponents.values()))
    root = Dummy()
    substituted = expression.xreplace(
        {node: root ** (exponent * degree) for node, exponent in exponents.items()}
    )
    numerator = get_numerator(substituted)
    if not numerator.is_polynomial(root):
        return None
    return [sympy.resultant(numerator, get_numerator(root**degree - base), root)]


def _combine_logarithms(expression: Expr, variable: Symbol) -> list[Expr] | None:
    if len(find_nodes(expression, variable, log)) < 2:
        return None
    constant, terms = sympy.expand_mul(expression).as_independent(variable, as_Add=True)
    combined: Expr = sympy.logcombine(terms, force=True)
    if len(find_nodes(combined, variable, log)) <= 1:
        return [combined.replace(log, lambda argument: log(sympy.cancel(argument))) + constant]
    # `log(x**2)` is `2*log(Abs(x))`, whose cases are split next.
    expanded = expression.replace(log, lambda argument: _split_logarithm(argument, expression))
    return None if expanded == expression else [expanded]


def _split_logarithm(argument: Expr, expression: Expr) -> Expr:
    powers = [factor.as_base_exp() for factor in sympy.Mul.make_args(argument)]
    if len(powers) == 1 and powers[0][1] == 1:
        return log(argument)
    # A base whose own logarithm is in `expression` is positive.
    return sympy.Add(
        *(
            exponent * log(base if expression.has(log(base)) else Abs(base))
            for base, exponent in powers
        )
    )


REWRITES: tuple[Rewrite, ...] = (
    _split_cases,
    _factor_radicands,
    _clear_radicals,
    _combine_logarithms,
    take_logarithms,
    unify_exponentials,
    solve_exponential_sum,
    convert_sum_to_product,
    eliminate_sine_or_cosine,
    take_sine,
    unify_factorials,
)
