"""Writes the notations that mean the same in one way, so that a rule needs one pattern for them."""

from ..worked_steps.formula.patterns import fill_template
from ..worked_steps.formula.shapes import read_integer
from ..worked_steps.formula.tree import (
    EULER,
    ONE,
    Node,
    contains_node,
    create_call,
    create_negation,
    create_product,
    create_sum,
    is_call,
    is_sum,
    list_factors,
    list_terms,
    negate_node,
    split_power,
)


def normalize_line(node: Node) -> Node:
    """Give each logarithm its base, make each derivative a first one, and split integrals."""
    node = node._replace(children=tuple(map(normalize_line, node.children)))
    match node:
        case Node("call", (argument,), "log"):
            return create_call("log", argument, EULER)
        case Node("call", (exponent,), "exp"):
            return Node("power", (EULER, exponent))
        case Node("call", (body, Node("symbol") as variable), "Derivative"):
            return create_call("Derivative", _write_powers(body, variable), variable)
        case Node("call", (body, Node("tuple", (variable, order))), "Derivative") if read_integer(
            order
        ) in (1, 2):
            for _ in range(int(order.text)):
                body = create_call("Derivative", _write_powers(body, variable), variable)
            return body
        case Node("call", (body, Node("symbol") as variable), "Integral"):
            return _split_integral(_write_powers(body, variable), variable)
        case _:
            return node


def restore_notation(node: Node) -> Node:
    """Return a part of a normalized line for display: a natural logarithm loses its base."""
    is_natural_logarithm = is_call(node, "log") and node.children[-1] == EULER
    children = node.children[:1] if is_natural_logarithm else node.children
    return node._replace(children=tuple(map(restore_notation, children)))


def _write_powers(node: Node, variable: Node) -> Node:
    """Write roots and reciprocals as powers, which is how the power rules see them."""
    node = node._replace(children=tuple(_write_powers(child, variable) for child in node.children))
    match node:
        case Node("call", (radicand,), "sqrt"):
            return fill_template("a**(1/2)", a=radicand)
        case Node("quotient", (above, below)) if not contains_node(below, variable):
            return Node("product", (Node("quotient", (ONE, below)), *list_factors(above)))
        case Node("quotient", (above, below)) if not contains_node(above, variable):
            base, exponent = split_power(below)
            return create_product([above, Node("power", (base, negate_node(exponent)))])
        case _:
            return node


def _split_integral(body: Node, variable: Node) -> Node:
    """Integrate term by term, with the constant factors in front."""
    if is_sum(body):
        return create_sum(_split_integral(term, variable) for term in list_terms(body))
    if body.kind == "sum":
        return create_negation(_split_integral(body.children[0], variable), body.operators[0])
    factors = list_factors(body)
    constants = [factor for factor in factors if not contains_node(factor, variable)]
    rest = create_product(factor for factor in factors if contains_node(factor, variable))
    if is_sum(rest):
        return Node("product", (*constants, _split_integral(rest, variable)))
    integrand = Node("power", (variable, ONE)) if rest == variable else rest
    return create_product([*constants, create_call("Integral", integrand, variable)])
