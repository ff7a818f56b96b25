"""Recognizes the shapes that many rules ask about."""

from collections.abc import Iterable

from .tree import (
    EULER,
    NO_SOLUTION,
    ONE,
    TWO,
    Node,
    create_call,
    create_integer,
    is_call,
    is_sum,
    list_factors,
    list_names,
    split_power,
    split_quotient,
    split_sign,
    walk_nodes,
)

TRIGONOMETRIC_NAMES = ("sin", "cos", "tan", "cot", "sec", "csc")
IMAGINARY_UNIT = Node("constant", text="i")


def is_literal(node: Node) -> bool:
    """Whether `node` is an integer or a decimal, with or without a minus sign."""
    return split_sign(node)[1].kind == "number"


def read_integer(node: Node) -> int | None:
    is_negative, magnitude = split_sign(node)
    if magnitude.kind != "number" or not magnitude.text.isdigit():
        return None
    return -int(magnitude.text) if is_negative else int(magnitude.text)


def is_rational(node: Node) -> bool:
    """Whether `node` is a literal, or a fraction of two literals."""
    return all(map(is_literal, split_quotient(node)))


def is_constant(node: Node) -> bool:
    return not list_names(node)


def is_statement(node: Node) -> bool:
    return node.kind in ("relation", "system", "disjunction") or (
        node == NO_SOLUTION or is_call(node, "Contains")
    )


def list_integer_names(conditions: Iterable[Node]) -> list[Node]:
    """Return the `n` of each condition `Contains(n, Integers)`."""
    return [item.children[0] for item in conditions if is_call(item, "Contains")]


def is_matrix(node: Node) -> bool:
    return is_call(node, "Matrix")


def has_brackets(term: Node) -> bool:
    """Whether a factor of `term` is a sum, or a whole power of one."""
    powers = map(split_power, list_factors(split_sign(term)[1]))
    return any(is_sum(base) and (read_integer(exponent) or 0) > 0 for base, exponent in powers)


def has_plus_minus(node: Node) -> bool:
    return any(sign in "±∓" for part in walk_nodes(node) for sign in part.operators)


def read_root(node: Node) -> tuple[Node, int] | None:
    """Return the radicand and the degree of a root."""
    match node:
        case Node("call", (radicand,), "sqrt" | "cbrt" as name):
            return radicand, 2 if name == "sqrt" else 3
        case Node("call", (radicand, degree), "root") if (read_integer(degree) or 0) > 1:
            return radicand, int(degree.text)
    return None


def create_root(radicand: Node, degree: int) -> Node:
    if degree in (2, 3):
        return create_call("sqrt" if degree == 2 else "cbrt", radicand)
    return create_call("root", radicand, create_integer(degree))


def read_logarithm(node: Node) -> tuple[Node, Node] | None:
    """Return the argument and the base of a logarithm."""
    return (node.children[0], (*node.children, EULER)[1]) if is_call(node, "log") else None


def create_logarithm(argument: Node, base: Node) -> Node:
    return create_call("log", argument) if base == EULER else create_call("log", argument, base)


def read_square(node: Node) -> Node | None:
    base, exponent = split_power(node)
    return base if exponent == TWO else None


def list_fraction_factors(node: Node) -> tuple[list[Node], list[Node]]:
    """Return the factors above and below the bar. A node that has no bar has none below."""
    above, below = node.children if node.kind == "quotient" else (node, ONE)
    return (
        [factor for factor in list_factors(above) if factor != ONE],
        [factor for factor in list_factors(below) if factor != ONE],
    )
