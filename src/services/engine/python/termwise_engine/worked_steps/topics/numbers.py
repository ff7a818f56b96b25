"""Signs, and the four operations on whole numbers, decimals and percentages."""

from sympy import Mul

from ..context import Context
from ..formula.shapes import is_constant, is_literal, is_rational
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    ZERO,
    Node,
    apply_sign,
    create_fraction,
    create_integer,
    create_product,
    create_quotient,
    create_sum,
    is_call,
    is_sum,
    list_factors,
    list_terms,
    negate_node,
    split_quotient,
    split_sign,
)
from ..rules import Step, create_pattern_rule

_MAX_WRITTEN_FACTOR_COUNT = 10

NEUTRAL_NUMBER_RULES = (
    create_pattern_rule("a**1", "a", "A power of 1 changes nothing"),
    create_pattern_rule("a/1", "a", "Dividing by 1 changes nothing"),
    create_pattern_rule("0/a", "0", "0 divided by a number is 0", where=lambda _, a: a != ZERO),
)


def convert_percentage(node: Node, context: Context) -> Step | None:
    if node.kind != "percent":
        return None
    hint = "Per cent means out of 100."
    if is_literal(node.children[0]):
        return Step(
            context.write_value(context.compute_value(node)),
            "Write the percentage as a decimal",
            hint,
        )
    fraction = create_quotient(node.children[0], create_integer(100))
    return Step(fraction, "Write the percentage as a fraction", hint)


def simplify_signs(node: Node, _context: Context) -> Step | None:
    """`a - (-b)` is `a + b`, and `a + (-b)` is `a - b`."""
    if node.kind != "sum" or not any(split_sign(term)[0] for term in node.children):
        return None
    terms: list[Node] = []
    for sign, term in zip(node.operators, node.children, strict=True):
        is_negative, magnitude = split_sign(term)
        new_sign = {"+": "-", "-": "+"}.get(sign, sign) if is_negative else sign
        terms.append(Node("sum", (magnitude,), operators=(new_sign,)))
    hint = "Subtracting a negative is adding, and adding a negative is subtracting."
    return Step(create_sum(terms), "Simplify the signs", hint)


def drop_zero_terms(node: Node, _context: Context) -> Step | None:
    if node.kind != "sum" or ZERO not in node.children:
        return None
    pairs = zip(list_terms(node), node.children, strict=True)
    return Step(create_sum(term for term, child in pairs if child != ZERO), "Leave out the 0")


def add_numbers(node: Node, context: Context) -> Step | None:
    if not _is_sum_of_literals(node):
        return None
    signs = set(node.operators[1:])
    title = "Add and subtract" if len(signs) > 1 else "Add" if signs == {"+"} else "Subtract"
    hint = "Work from left to right." if len(node.children) > 2 else ""
    return Step(context.write_value(context.compute_value(node)), title, hint)


def add_within_brackets(node: Node, context: Context) -> Step | None:
    """Brackets come first in the order of operations."""
    operands = node.children[:1] if node.kind == "power" else node.children
    if node.kind not in ("sum", "product", "power") or not any(map(_is_sum_of_literals, operands)):
        return None
    children = [
        context.write_value(context.compute_value(child)) if _is_sum_of_literals(child) else child
        for child in node.children
    ]
    hint = "Brackets come before powers, multiplication and division."
    return Step(node._replace(children=tuple(children)), "Work out the brackets", hint)


def _is_sum_of_literals(node: Node) -> bool:
    return is_sum(node) and all(map(is_literal, list_terms(node)))


def multiply_numbers(node: Node, context: Context) -> Step | None:
    """Gather the numbers and the signs of a product in front of its other factors."""
    if node.kind != "product":
        return None
    signs: list[bool] = []
    factors: list[Node] = []
    for is_negative, magnitude in map(split_sign, list_factors(node)):
        signs.append(is_negative)
        factors += list_factors(magnitude)
    numbers = [factor for factor in factors if is_rational(factor)]
    others = [factor for factor in factors if not is_rational(factor)]
    is_normalized = (
        numbers in ([], factors[:1]) and not any(signs) and numbers not in ([ONE], [ZERO])
    )
    if is_normalized:
        return None
    coefficient = context.write_value(
        (-1) ** sum(signs) * Mul(*map(context.compute_value, numbers))
    )
    result = ZERO if coefficient == ZERO else scale_term(coefficient, others)
    hint = "Two minus signs make a plus." if sum(signs) > 1 else ""
    return Step(result, "Multiply the numbers" if others and numbers else "Multiply", hint)


def scale_term(coefficient: Node, factors: list[Node]) -> Node:
    """Return `2*x/3` for the coefficient `2/3` and the factor `x`."""
    numerator, denominator = split_quotient(coefficient)
    return create_fraction(create_product([numerator, *factors]), denominator)


def divide_numbers(node: Node, context: Context) -> Step | None:
    """Divide where the result is a whole number, or a decimal in a problem that has decimals."""
    if node.kind != "quotient" or not all(map(is_literal, node.children)):
        return None
    quotient = context.write_value(context.compute_value(node))
    return Step(quotient, "Divide") if is_literal(quotient) else None


def simplify_fraction_signs(node: Node, _context: Context) -> Step | None:
    if node.kind != "quotient":
        return None
    (is_top_negative, top), (is_bottom_negative, bottom) = map(split_sign, node.children)
    if not is_top_negative and not is_bottom_negative:
        return None
    result = apply_sign(is_top_negative != is_bottom_negative, create_quotient(top, bottom))
    return Step(result, "Simplify the signs", "Equal signs give a plus, and unequal signs a minus.")


def evaluate_absolute_value(node: Node, context: Context) -> Step | None:
    if not is_call(node, "Abs") or not is_constant(node):
        return None
    (operand,) = node.children
    value = context.compute_value(operand)
    if not value.is_comparable:
        return None
    result = create_sum(map(negate_node, list_terms(operand))) if value < 0 else operand
    return Step(result, "Take the absolute value", "It is the distance from 0, so never negative.")


def expand_factorial(node: Node, context: Context) -> Step | None:
    if not is_call(node, "factorial", "binomial") or not all(map(is_literal, node.children)):
        return None
    count, *chosen = map(context.compute_value, node.children)
    if not all(value.is_Integer and 0 <= value <= count for value in (count, *chosen)):
        return None
    length = min(chosen[0], count - chosen[0]) if chosen else count
    if not 1 < length <= _MAX_WRITTEN_FACTOR_COUNT:
        return Step(
            context.write_value(context.compute_value(node)), f"Work out {quote_node(node)}"
        )
    above, below = (
        Node("product", tuple(create_integer(start - index) for index in range(length)))
        for start in (count, length)
    )
    return Step(create_quotient(above, below) if chosen else above, "Write out the factors")
