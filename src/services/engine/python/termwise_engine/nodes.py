"""Searches the tree of a SymPy expression."""

from typing import Any

from sympy import Pow, S, count_ops, default_sort_key


def find_nodes(expression: Any, variable: Any, *types: Any) -> list[Any]:
    """Return the nodes of `types` that contain `variable`, innermost first."""
    nodes = [node for node in expression.atoms(*types) if node.has(variable)]
    return sorted(nodes, key=default_sort_key if len(types) > 1 else count_ops)


def find_radicals(expression: Any, variable: Any) -> list[Any]:
    """Return the fractional powers that contain `variable`, innermost first."""
    powers = find_nodes(expression, variable, Pow)
    return [power for power in powers if power.exp.is_Rational and not power.exp.is_Integer]


def is_undefined(expression: Any) -> bool:
    return expression.has(S.ComplexInfinity, S.NaN)
