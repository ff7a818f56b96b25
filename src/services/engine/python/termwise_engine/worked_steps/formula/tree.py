"""The immutable tree of a formula. It mirrors `Expression` in TypeScript, without `group`."""

from collections.abc import Callable, Iterable, Iterator
from typing import Literal, NamedTuple

Kind = Literal[
    "number",
    "symbol",
    "constant",
    "string",
    "mixedNumber",
    "sum",
    "product",
    "quotient",
    "power",
    "relation",
    "system",
    "disjunction",
    "call",
    "undefinedCall",
    "keyword",
    "tuple",
    "list",
    "transpose",
    "degrees",
    "percent",
]


class Node(NamedTuple):
    """`-x` is a sum of one term, and a matrix is a call of `Matrix` with a list of lists."""

    kind: Kind
    children: tuple["Node", ...] = ()
    text: str = ""
    """The digits of a number, or the name of a symbol, a constant or a function."""
    operators: tuple[str, ...] = ()
    """The sign before each term of a sum, or the operator between each two sides."""


ZERO = Node("number", text="0")
ONE = Node("number", text="1")
TWO = Node("number", text="2")
EULER = Node("constant", text="e")
NO_SOLUTION = Node("constant", text="EmptySet")


def create_integer(value: int) -> Node:
    magnitude = Node("number", text=str(abs(value)))
    return create_negation(magnitude) if value < 0 else magnitude


def create_symbol(name: str) -> Node:
    return Node("symbol", text=name)


def create_call(name: str, *arguments: Node) -> Node:
    return Node("call", arguments, name)


def create_quotient(numerator: Node, denominator: Node) -> Node:
    return numerator if denominator == ONE else Node("quotient", (numerator, denominator))


def create_fraction(numerator: Node, denominator: Node) -> Node:
    """Return the quotient with the sign of its numerator in front."""
    is_negative, magnitude = split_sign(numerator)
    return apply_sign(is_negative, create_quotient(magnitude, denominator))


def create_power(base: Node, exponent: Node) -> Node:
    return base if exponent == ONE else Node("power", (base, exponent))


def create_relation(left: Node, operator: str, right: Node) -> Node:
    return Node("relation", (left, right), operators=(operator,))


def create_negation(node: Node, sign: str = "-") -> Node:
    """Write `sign` before `node` without simplifying: `-x` gives `-(-x)`."""
    return Node("sum", (node,), operators=(sign,))


def negate_node(node: Node) -> Node:
    """Change the sign of `node`: `-x` gives `x`."""
    is_negative, magnitude = split_sign(node)
    return magnitude if is_negative or node == ZERO else create_negation(node)


def apply_sign(is_negative: bool, node: Node) -> Node:
    return negate_node(node) if is_negative else node


def split_sign(node: Node) -> tuple[bool, Node]:
    """Return whether `node` is a negation, and what is left without that sign."""
    is_negative = node.kind == "sum" and node.operators == ("-",)
    return is_negative, node.children[0] if is_negative else node


def is_sum(node: Node) -> bool:
    """Whether `node` has several terms."""
    return node.kind == "sum" and len(node.children) > 1


def is_call(node: Node, *names: str) -> bool:
    return node.kind == "call" and node.text in names


def list_terms(node: Node) -> list[Node]:
    """Return the terms of `node`, each with its sign."""
    if node.kind != "sum":
        return [node]
    pairs = zip(node.operators, node.children, strict=True)
    return [term if sign == "+" else create_negation(term, sign) for sign, term in pairs]


def list_factors(node: Node) -> list[Node]:
    """Return the factors of `node`, including those of the products among them."""
    if node.kind != "product":
        return [node]
    return [factor for child in node.children for factor in list_factors(child)]


def split_power(node: Node) -> tuple[Node, Node]:
    return (node.children[0], node.children[1]) if node.kind == "power" else (node, ONE)


def split_quotient(node: Node) -> tuple[Node, Node]:
    """Return the numerator, with the sign of `node`, and the denominator."""
    is_negative, magnitude = split_sign(node)
    if magnitude.kind != "quotient":
        return node, ONE
    return apply_sign(is_negative, magnitude.children[0]), magnitude.children[1]


def create_sum(terms: Iterable[Node]) -> Node:
    """Add `terms`. One that is itself a sum loses its brackets, and no terms give 0."""
    signs: list[str] = []
    children: list[Node] = []
    for term in terms:
        signs += term.operators if term.kind == "sum" else "+"
        children += term.children if term.kind == "sum" else [term]
    if not children:
        return ZERO
    return children[0] if signs == ["+"] else Node("sum", tuple(children), operators=tuple(signs))


def create_product(factors: Iterable[Node]) -> Node:
    """Multiply `factors` without the 1s. The sign of the first factor goes before the product."""
    items = list(factors)
    is_negative, first = split_sign(items[0]) if items else (False, ONE)
    flat = [part for item in [first, *items[1:]] for part in list_factors(item) if part != ONE]
    product = Node("product", tuple(flat)) if len(flat) > 1 else (flat or [ONE])[0]
    return create_negation(product) if is_negative else product


def join_statements(kind: Literal["system", "disjunction"], statements: Iterable[Node]) -> Node:
    """Join `statements` without repeated cases, and without those always or never true."""
    parts = [part for item in statements for part in list_parts(kind, item)]
    parts = list(dict.fromkeys(parts)) if kind == "disjunction" else parts
    always = [
        part for part in parts if is_call(part, "Contains") and part.children[1].text == "Reals"
    ]
    never = [part for part in parts if part == NO_SOLUTION]
    decisive, neutral = (never, always) if kind == "system" else (always, never)
    parts = decisive[:1] or [part for part in parts if part not in neutral] or neutral[:1]
    return Node(kind, tuple(parts)) if len(parts) > 1 else next(iter(parts), NO_SOLUTION)


def list_parts(kind: Kind, node: Node) -> tuple[Node, ...]:
    """Return the children of `node` if it is of `kind`, and otherwise `node` alone."""
    return node.children if node.kind == kind else (node,)


def replace_children(node: Node, children: Iterable[Node]) -> Node:
    """Return `node` with new children. A changed child loses brackets that it does not need."""
    new_children = tuple(children)
    if new_children == node.children:
        return node
    if node.kind == "quotient" and new_children[0] != node.children[0]:
        is_negative, numerator = split_sign(new_children[0])
        return apply_sign(is_negative, node._replace(children=(numerator, new_children[1])))
    if node.kind in ("system", "disjunction"):
        return join_statements(node.kind, new_children)
    if node.kind not in ("sum", "product"):
        return node._replace(children=new_children)
    merged: list[Node] = []
    signs: list[str] = []
    for index, child in enumerate(new_children):
        sign = node.operators[index] if node.kind == "sum" else "+"
        is_merged = child.kind == node.kind and child != node.children[index] and sign == "+"
        merged += child.children if is_merged else [child]
        signs += child.operators if is_merged else [sign]
    return node._replace(children=tuple(merged), operators=tuple(signs) if node.operators else ())


def replace_nodes(node: Node, find_replacement: Callable[[Node], Node | None]) -> Node:
    """Replace the outermost nodes for which `find_replacement` returns a node."""
    return find_replacement(node) or replace_children(
        node, [replace_nodes(child, find_replacement) for child in node.children]
    )


def substitute_node(node: Node, old: Node, new: Node) -> Node:
    return replace_nodes(node, {old: new}.get)


def walk_nodes(node: Node) -> Iterator[Node]:
    """Yield `node` and its descendants, parents first and from left to right."""
    stack = [node]
    while stack:
        current = stack.pop()
        yield current
        stack += reversed(current.children)


def contains_node(node: Node, part: Node) -> bool:
    return part in walk_nodes(node)


def has_call(node: Node, *names: str) -> bool:
    return any(is_call(part, *names) for part in walk_nodes(node))


def list_names(node: Node) -> list[str]:
    """Return the names of the symbols in `node`, bound ones included, in reading order."""
    return list(dict.fromkeys(part.text for part in walk_nodes(node) if part.kind == "symbol"))


def count_nodes(node: Node) -> int:
    return sum(1 for _ in walk_nodes(node))
