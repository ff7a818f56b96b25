"""Prints a tree as canonical source."""

from ...names import SOURCE_CONSTANTS
from .tree import Node

_PRECEDENCES = {
    "disjunction": 0,
    "system": 1,
    "relation": 2,
    "sum": 3,
    "product": 4,
    "quotient": 4,
    "mixedNumber": 4,
    "power": 5,
}
_ATOM_PRECEDENCE = 6
_SUFFIXES = {"degrees": "°", "percent": "%", "transpose": ".T"}


def print_formula(node: Node) -> str:
    """Return the source of a whole line, the only position where a comma joins relations."""
    if node.kind == "disjunction":
        return " or ".join(map(print_formula, node.children))
    if node.kind == "system":
        return ", ".join(_print_operand(child, "relation") for child in node.children)
    return _print_node(node)


def quote_node(node: Node | int) -> str:
    """Return `node` as typeset mathematics within a sentence."""
    return f"${print_formula(node) if isinstance(node, Node) else node}$"


def _print_operand(node: Node, weakest_kind: str) -> str:
    """Bracket `node` if it binds more loosely than a node of `weakest_kind`."""
    precedence, minimum = (
        _PRECEDENCES.get(kind, _ATOM_PRECEDENCE) for kind in (node.kind, weakest_kind)
    )
    return f"({_print_node(node)})" if precedence < minimum else _print_node(node)


def _print_node(node: Node) -> str:
    kind, children, text, operators = node
    match kind:
        case "number" | "constant" | "mixedNumber":
            return text
        case "symbol":
            return f'Symbol("{text}")' if text in SOURCE_CONSTANTS else text
        case "string":
            return f'"{text}"'
        case "sum":
            terms = [_print_operand(term, "product") for term in children]
            tail = (f" {sign} {term}" for sign, term in zip(operators[1:], terms[1:], strict=True))
            return operators[0].strip("+") + terms[0] + "".join(tail)
        case "product":
            first = _print_operand(
                children[0], "product" if children[0].kind == "quotient" else "power"
            )
            return "*".join([first, *(_print_operand(factor, "power") for factor in children[1:])])
        case "quotient":
            weakest_kind = "power" if children[0].kind == "mixedNumber" else "product"
            numerator = _print_operand(children[0], weakest_kind)
            return f"{numerator}/{_print_operand(children[1], 'power')}"
        case "power":
            return f"{_print_operand(children[0], 'call')}**{_print_operand(children[1], 'power')}"
        case "relation":
            links = zip(operators, map(_print_node, children[1:]), strict=True)
            return _print_node(children[0]) + "".join(f" {sign} {side}" for sign, side in links)
        case "system":
            return " and ".join(_print_operand(child, "relation") for child in children)
        case "disjunction":
            return " or ".join(map(_print_node, children))
        case "call" | "tuple":
            return f"{text}({', '.join(map(_print_node, children))})"
        case "undefinedCall":
            return f'Function("{text}")({", ".join(map(_print_node, children))})'
        case "keyword":
            return f"{text}={_print_node(children[0])}"
        case "list":
            return f"[{', '.join(map(_print_node, children))}]"
        case "degrees" | "percent" | "transpose":
            return _print_operand(children[0], "call") + _SUFFIXES[kind]
