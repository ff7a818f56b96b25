"""Dividing polynomials, and completing the square."""

from dataclasses import replace

from sympy import Expr, Poly

from ..context import Context
from ..formula.shapes import has_brackets, is_rational
from ..formula.source import quote_node
from ..formula.tree import (
    TWO,
    Node,
    create_fraction,
    create_power,
    create_product,
    create_sum,
    is_sum,
    list_terms,
    negate_node,
    split_sign,
)
from ..rules import Step


def read_polynomial(node: Node, context: Context) -> Poly | None:
    """Return `node` as a polynomial in the unknown."""
    return context.abstract_node(node).as_poly(context.abstract_node(context.unknown))


def read_rational_function(node: Node, context: Context) -> tuple[Poly, Poly] | None:
    """Return the two polynomials of a fraction that has the unknown in its denominator."""
    if node.kind != "quotient" or not context.has_unknown(node.children[1]):
        return None
    numerator, denominator = (read_polynomial(part, context) for part in node.children)
    return None if numerator is None or denominator is None else (numerator, denominator)


def divide_each_term(node: Node, context: Context) -> Step | None:
    if node.kind != "quotient" or not is_sum(node.children[0]) or has_brackets(node.children[1]):
        return None
    numerator, denominator = node.children
    terms = (create_fraction(term, denominator) for term in list_terms(numerator))
    values = (context.write_value(context.abstract_node(term)) for term in terms)
    title = f"Divide each term by {quote_node(denominator)}"
    return Step(create_sum(values), title, conditions=context.require_nonzero(denominator))


def divide_leading_terms(node: Node, context: Context) -> Step | None:
    """One round of long division: a term of the quotient, and the remainder so far."""
    is_negative, fraction = split_sign(node)
    polynomials = read_rational_function(fraction, context)
    if not polynomials or polynomials[0].degree() < polynomials[1].degree():
        return None
    dividend, divisor = (-polynomials[0] if is_negative else polynomials[0]), polynomials[1]
    leading_terms = [item.LC() * item.gen ** item.degree() for item in (dividend, divisor)]
    term = leading_terms[0] / leading_terms[1]
    subtrahend = (term * divisor.as_expr()).expand()
    remainder = (dividend.as_expr() - subtrahend).expand()
    terms = [context.write_value(term)]
    if remainder != 0:
        terms.append(create_fraction(context.write_value(remainder), fraction.children[1]))
    top, bottom, product, rest = (
        quote_node(context.write_value(value)) for value in (*leading_terms, subtrahend, remainder)
    )
    return Step(
        create_sum(terms),
        f"Divide {top} by {bottom}",
        "Multiply the divisor by the result, and subtract that from the numerator.",
        context.require_nonzero(fraction.children[1]) if remainder == 0 else (),
        f"{quote_node(terms[0])} times the divisor is {product}. Subtracting that leaves {rest}.",
    )


def continue_division(node: Node, context: Context) -> Step | None:
    """Divide in the last term of a sum, so that its sign goes into the division."""
    *earlier_terms, last_term = list_terms(node)
    step = divide_leading_terms(last_term, context)
    return step and replace(step, result=create_sum([*earlier_terms, step.result]))


def combine_constants(line: Node, context: Context) -> Step | None:
    """`(x + 3)**2 - 9 + 2` keeps its bracket."""
    constants = [term for term in list_terms(line) if is_rational(term)]
    if len(constants) < 2:
        return None
    others = [term for term in list_terms(line) if not is_rational(term)]
    total = context.write_value(context.compute_value(create_sum(constants)))
    return Step(create_sum([*others, total]), "Combine the numbers")


def complete_square(line: Node, context: Context) -> list[Step] | None:
    polynomial = read_polynomial(line, context)
    if not is_sum(line) or any(map(has_brackets, line.children)) or polynomial is None:
        return None
    if polynomial.degree() != 2 or polynomial.nth(1) == 0:
        return None
    (a, b, c), x = polynomial.all_coeffs(), polynomial.gen
    half = b / (2 * a)
    square = context.write_value(half**2)
    monic_terms = [context.write_value(x**2), context.write_value(2 * half * x)]
    bracket = create_power(create_sum(map(context.write_value, (x, half))), TWO)

    def write_line(terms: list[Node], constant: Expr = c) -> Node:
        scaled = create_product([context.write_value(a), create_sum(terms)])
        return create_sum([scaled, context.write_value(constant)] if constant != 0 else [scaled])

    steps = [
        Step(
            write_line(monic_terms),
            f"Take {quote_node(context.write_value(a))} out of the first two terms",
        ),
        Step(
            write_line([*monic_terms, square, negate_node(square)]),
            f"Add and subtract {quote_node(square)}",
            f"That is the square of half of the coefficient of {quote_node(context.unknown)}.",
        ),
        Step(write_line([bracket, negate_node(square)]), "Write the first three terms as a square"),
        Step(write_line([bracket], c - a * half**2), "Combine the numbers"),
    ]
    return steps[a == 1 : 3 if a == 1 and c == 0 else 4]
