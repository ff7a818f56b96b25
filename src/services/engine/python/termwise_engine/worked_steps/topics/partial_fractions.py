"""Partial fractions, with the work that finds each constant."""

from itertools import product

from sympy import Expr, Poly, Symbol, linsolve

from ...calculus.integration import PARTIAL_FRACTIONS_LABEL
from ..context import Context
from ..formula.source import quote_node
from ..formula.tree import (
    Node,
    create_fraction,
    create_integer,
    create_power,
    create_product,
    create_relation,
    create_sum,
    create_symbol,
    is_sum,
    list_factors,
    list_names,
    split_power,
    split_sign,
)
from ..rules import Step
from .division import read_rational_function
from .fractions import multiply_numerator, write_factored

_CONSTANT_NAMES = "ABCDEFGHJKLMN"

Fraction = tuple[Expr, Node]
"""A numerator, which may have unknown constants, and its denominator."""


def split_into_partial_fractions(node: Node, context: Context) -> Step | None:
    polynomials = read_rational_function(node, context)
    if not polynomials or polynomials[0].degree() >= polynomials[1].degree():
        return None
    numerator, denominator = polynomials
    factors = denominator.factor_list()[1]
    is_simple = len(factors) == 1 and numerator.degree() < factors[0][0].degree()
    if is_simple or denominator.degree() > len(_CONSTANT_NAMES) // 2:
        return None
    if is_sum(node.children[1]):
        is_negative, factored = split_sign(write_factored(denominator.as_expr(), context))
        top = context.write_value(-numerator.as_expr()) if is_negative else node.children[0]
        return Step(create_fraction(top, factored), "Factor the denominator")
    fractions, constants = _create_fractions(node.children[1], factors, context)
    identity = _write_identity(node, fractions, context)
    left, right = map(context.abstract_node, identity.children)
    values, lines = _substitute_roots(left, right, constants, factors, context)
    if remaining := [constant for constant in constants if constant not in values]:
        found, comparisons = _compare_coefficients(left, right.xreplace(values), remaining, context)
        values, lines = values | found, lines + comparisons
    setup = [
        f"Write it as {quote_node(_write_fractions(fractions, context))}.",
        f"Multiply by the denominator: {quote_node(identity)}.",
    ]
    return Step(
        _write_fractions([(top.xreplace(values), bottom) for top, bottom in fractions], context),
        PARTIAL_FRACTIONS_LABEL,
        "Write a fraction with an unknown numerator for each factor, and clear the denominators.",
        working="\n".join(setup + lines),
    )


def _create_fractions(
    written: Node, factors: list[tuple[Poly, int]], context: Context
) -> tuple[list[Fraction], list[Symbol]]:
    used_names = {*context.used_names, *list_names(context.problem)}
    names = (name for name in _CONSTANT_NAMES if name not in used_names)
    fractions: list[Fraction] = []
    constants: list[Symbol] = []
    bases = [context.abstract_node(split_power(factor)[0]) for factor in list_factors(written)]
    positions = {base: position for position, base in enumerate(bases)}
    ordered = sorted(factors, key=lambda pair: positions.get(pair[0].as_expr(), len(bases)))
    for factor, count in ordered:
        for exponent in range(1, count + 1):
            new = [
                context.abstract_node(create_symbol(next(names))) for _ in range(factor.degree())
            ]
            bottom = create_power(context.write_value(factor.as_expr()), create_integer(exponent))
            fractions.append((Poly(new, factor.gen).as_expr(), bottom))
            constants += new
    return fractions, constants


def _write_fractions(fractions: list[Fraction], context: Context) -> Node:
    terms: list[Node] = []
    for value, bottom in fractions:
        top, divisor = value.together().as_numer_denom()
        if top != 0:
            terms.append(
                create_fraction(
                    context.write_value(top), create_product([context.write_value(divisor), bottom])
                )
            )
    return create_sum(terms)


def _write_identity(node: Node, fractions: list[Fraction], context: Context) -> Node:
    numerator, denominator = node.children
    terms = (
        multiply_numerator(context.write_value(top), bottom, denominator, context)
        for top, bottom in fractions
    )
    return create_relation(numerator, "=", create_sum(terms))


def _quote_equation(left: Expr, right: Expr, context: Context) -> str:
    return quote_node(create_relation(context.write_value(left), "=", context.write_value(right)))


def _substitute_roots(
    left: Expr,
    right: Expr,
    constants: list[Symbol],
    factors: list[tuple[Poly, int]],
    context: Context,
) -> tuple[dict[Symbol, Expr], list[str]]:
    """Return the constant that each root of the denominator gives, and the working."""
    variable = context.abstract_node(context.unknown)
    roots = [-factor.nth(0) / factor.nth(1) for factor, _ in factors if factor.degree() == 1]
    values: dict[Symbol, Expr] = {}
    lines: list[str] = []
    for constant, root in product(constants, roots):
        value, multiple = (side.subs(variable, root) for side in (left, right))
        if multiple.has(constant):
            values[constant] = (value * constant / multiple).cancel()
            pairs = [(variable, root), (value, multiple), (constant, values[constant])]
            point, equation, solution = (_quote_equation(a, b, context) for a, b in pairs)
            working = solution if multiple == constant else f"{equation}, so {solution}"
            lines.append(f"Put {point}: {working}.")
    return values, lines


def _compare_coefficients(
    left: Expr, right: Expr, constants: list[Symbol], context: Context
) -> tuple[dict[Symbol, Expr], list[str]]:
    variable = context.abstract_node(context.unknown)
    expected, actual = (Poly(side, variable) for side in (left, right))
    lines: list[str] = []
    for degree in range(actual.degree(), -1, -1):
        if actual.nth(degree).has(*constants):
            name = (
                f"terms in {quote_node(context.write_value(variable**degree))}"
                if degree
                else "constants"
            )
            equation = _quote_equation(actual.nth(degree), expected.nth(degree), context)
            lines.append(f"Compare the {name}: {equation}.")
    (solution,) = linsolve((actual - expected).coeffs(), constants)
    values = dict(zip(constants, solution, strict=True))
    solutions = ", ".join(_quote_equation(name, value, context) for name, value in values.items())
    return values, [*lines, f"So {solutions}."]
