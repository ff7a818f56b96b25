"""Mistakes in factoring and in completing the square."""

from collections.abc import Iterator

from sympy import gcd_list

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template
from ...worked_steps.formula.shapes import read_square
from ...worked_steps.formula.tree import (
    ONE,
    ZERO,
    Node,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    walk_nodes,
)
from ..distance import Distance
from ..rules import FaultyRule, Rewrite, Variant
from ..shapes import has_multiplied_bracket, read_quadratic


def _has_squared_bracket(line: Node) -> bool:
    return any(is_sum(read_square(node) or ONE) for node in walk_nodes(line))


def _is_product_of_brackets(node: Node) -> bool:
    return sum(map(is_sum, list_factors(node))) > 1 or is_sum(read_square(node) or ONE)


def _is_factored(line: Node) -> bool:
    sides = line.children if line.kind == "relation" else [line]
    return any(map(_is_product_of_brackets, sides))


def _is_expanded_sum(node: Node, context: Context) -> bool:
    return is_sum(node) and not has_multiplied_bracket(context.problem)


def _rewrite_quadratic(*templates: str, has_linear_term: bool) -> Rewrite:
    """Return the rewrite of `a*x**2 + b*x + c`, where `has_linear_term` says whether `b != 0`."""

    def apply_templates(node: Node, context: Context) -> Iterator[Variant]:
        bindings = read_quadratic(node, context) if _is_expanded_sum(node, context) else None
        if bindings and (bindings["b"] != ZERO) == has_linear_term:
            yield from (Variant(fill_template(template, **bindings)) for template in templates)

    return apply_templates


def _factor_some_terms(node: Node, context: Context) -> Iterator[Variant]:
    if not _is_expanded_sum(node, context):
        return
    terms = list_terms(node)
    factor = context.write_value(gcd_list([context.abstract_node(term) for term in terms]))
    for index, term in enumerate(terms):
        others = [*terms[:index], *terms[index + 1 :]]
        for part in dict.fromkeys([factor, *list_factors(factor)]):
            yield Variant(create_sum([*others, create_product([term, part])]), {"a": factor})


FACTORING_RULES = (
    FaultyRule(
        "factorSigns",
        "The signs in the brackets are wrong",
        "Multiply the brackets out again: both the middle term and the last term must come back "
        "with their signs.",
        _rewrite_quadratic(
            "a*x**2 - b*x + c", "a*x**2 + b*x - c", "a*x**2 - b*x - c", has_linear_term=True
        ),
        Distance.SIMPLIFIED,
        _is_factored,
    ),
    FaultyRule(
        "differenceOfSquares",
        "This is not a perfect square",
        "A difference of squares has one bracket with each sign: $a**2 - b**2 = (a - b)*(a + b)$.",
        _rewrite_quadratic(
            "(sqrt(a)*x - sqrt(-c))**2", "(sqrt(a)*x + sqrt(-c))**2", has_linear_term=False
        ),
        Distance.SIMPLIFIED,
        _is_factored,
    ),
    FaultyRule(
        "sumOfSquares",
        "A sum of squares was factored",
        "$a**2 + b**2$ has no real factors. Multiply the brackets out to see the difference.",
        _rewrite_quadratic(
            "(sqrt(a)*x + sqrt(c))**2", "a*x**2 - sqrt(c)**2", has_linear_term=False
        ),
        Distance.SIMPLIFIED,
        _is_factored,
    ),
    FaultyRule(
        "partialCommonFactor",
        "The factor was not taken out of every term",
        "With {a} outside the bracket, every term inside is divided by {a}.",
        _factor_some_terms,
        Distance.SIMPLIFIED,
        has_multiplied_bracket,
    ),
    FaultyRule(
        "completingSquare",
        "The extra square was not taken away",
        "Squaring the bracket adds a number that was not there. Subtract it again, or add it to "
        "the other side too.",
        _rewrite_quadratic(
            "a*x**2 + b*x + c + b**2/(4*a)", "a*x**2 + b*x + c + b**2/(2*a)", has_linear_term=True
        ),
        Distance.SIMPLIFIED,
        _has_squared_bracket,
    ),
)
