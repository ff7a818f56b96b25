"""Patterns and templates, both written as source in which every symbol is a wildcard.

Terms and factors match in any order. A wildcard that ends a sum or a product takes all that are
left, so `a*(b + c)` matches `2*x*(x - y + 1)`. The outermost sum or product of a pattern may
also match some of the terms or factors only.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from .parser import parse_formula
from .tree import (
    Node,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    replace_nodes,
)

Bindings = dict[str, Node]


@dataclass(frozen=True)
class Match:
    bindings: Bindings
    node: Node
    matched_indexes: tuple[int, ...] = ()
    """The terms or factors of `node` that the pattern covers, if it is a sum or a product."""

    def replace_with(self, replacement: Node) -> Node:
        """Return `node` with `replacement` in place of the matched part."""
        if not self.matched_indexes:
            return replacement
        first_index = min(self.matched_indexes)
        operands = [
            replacement if index == first_index else operand
            for index, operand in enumerate(_list_operands(self.node))
            if index == first_index or index not in self.matched_indexes
        ]
        return _join_operands(self.node, operands)


def fill_template(template: str, **bindings: Node) -> Node:
    """Return `template` with the bound symbols replaced: `fill_template("u**2 + 1", u=node)`."""
    return replace_nodes(
        parse_formula(template),
        lambda node: bindings.get(node.text) if _is_wildcard(node) else None,
    )


def list_matches(pattern: str, node: Node) -> Iterator[Match]:
    tree = parse_formula(pattern)
    if tree.kind != node.kind and not _is_wildcard(tree):
        return
    if not _is_unordered(tree):
        yield from (Match(bindings, node) for bindings in _match_node(tree, node, {}))
        return
    operands = dict(enumerate(_list_operands(node)))
    for bindings, rest in _match_operands(_list_operands(tree), operands, {}, node):
        yield Match(bindings, node, tuple(index for index in operands if index not in rest))


def find_match(pattern: str, node: Node) -> Bindings | None:
    """Return the bindings of the first way in which all of `node` matches `pattern`."""
    return next(_match_node(parse_formula(pattern), node, {}), None)


def _is_wildcard(pattern: Node) -> bool:
    return pattern.kind == "symbol"


def _is_unordered(node: Node) -> bool:
    return node.kind == "product" or is_sum(node)


def _list_operands(node: Node) -> list[Node]:
    return list_terms(node) if node.kind == "sum" else list_factors(node)


def _join_operands(parent: Node, operands: Sequence[Node]) -> Node:
    return create_sum(operands) if parent.kind == "sum" else create_product(operands)


def _match_node(pattern: Node, node: Node, bindings: Bindings) -> Iterator[Bindings]:
    if _is_wildcard(pattern):
        if bindings.get(pattern.text, node) == node:
            yield {**bindings, pattern.text: node}
    elif pattern.kind != node.kind or pattern.text != node.text:
        return
    elif _is_unordered(pattern):
        operands = dict(enumerate(_list_operands(node)))
        matches = _match_operands(_list_operands(pattern), operands, bindings, node)
        yield from (result for result, rest in matches if not rest)
    elif pattern.operators == node.operators and len(pattern.children) == len(node.children):
        yield from _match_children(pattern.children, node.children, bindings)


def _match_children(
    patterns: Sequence[Node], nodes: Sequence[Node], bindings: Bindings
) -> Iterator[Bindings]:
    if not patterns:
        yield bindings
        return
    for result in _match_node(patterns[0], nodes[0], bindings):
        yield from _match_children(patterns[1:], nodes[1:], result)


def _match_operands(
    patterns: Sequence[Node], operands: dict[int, Node], bindings: Bindings, parent: Node
) -> Iterator[tuple[Bindings, dict[int, Node]]]:
    """Yield each way to give every pattern an operand, with the operands that are left."""
    if not patterns:
        yield bindings, operands
        return
    pattern, *later_patterns = sorted(patterns, key=_is_wildcard)
    if _is_wildcard(pattern) and not later_patterns and len(operands) > 1:
        rest = _join_operands(parent, list(operands.values()))
        yield from ((result, {}) for result in _match_node(pattern, rest, bindings))
    for index, operand in operands.items():
        for result in _match_node(pattern, operand, bindings):
            others = {key: value for key, value in operands.items() if key != index}
            yield from _match_operands(later_patterns, others, result, parent)
