"""Reads the calls that stand for derivatives, integrals and limits."""

from collections.abc import Callable

from ...context import Context
from ...formula.tree import Node, create_call, is_call, walk_nodes
from ...rules import Rule, Step

CALL_NAMES = ("Derivative", "Integral", "Limit", "Subs")


def is_pending(node: Node) -> bool:
    """Whether `node` is a call that is still to be worked out, which `dy/dx` is not."""
    return is_call(node, *CALL_NAMES) and not is_function_of_variables(node)


def is_function_of_variables(node: Node) -> bool:
    """Whether `node` is an undefined function of plain variables, or a derivative of one."""
    if is_call(node, "Derivative", "Subs"):
        return is_function_of_variables(node.children[0])
    return node.kind == "undefinedCall" and all(child.kind == "symbol" for child in node.children)


def has_pending_call(node: Node) -> bool:
    return any(map(is_pending, walk_nodes(node)))


def list_sides(line: Node) -> tuple[Node, ...]:
    return line.children if line.kind == "relation" else (line,)


def create_derivative(operand: Node, variable: Node) -> Node:
    return create_call("Derivative", operand, variable)


def derivative_rule(rule: Callable[[Node, Node, Context], Step | None]) -> Rule:
    """Make a rule of `rule(operand, variable, context)`, for an innermost first derivative."""

    def apply_rule(node: Node, context: Context) -> Step | None:
        match node:
            case Node("call", (operand, Node("symbol") as variable), "Derivative"):
                is_innermost = is_pending(node) and not has_pending_call(operand)
                return rule(operand, variable, context) if is_innermost else None
        return None

    return apply_rule
