"""Searches the tree of a SymPy expression."""

from sympy import Basic, Expr, Pow, S, Symbol, count_ops, default_sort_key


def find_nodes(expression: Basic, variable: Symbol, *types: type[Basic]) -> list[Expr]:
    """Return the nodes of `types` that contain `variable`, innermost first."""
    nodes = [node for node in expression.atoms(*types) if node.has(variable)]
    return sorted(nodes, key=default_sort_key if len(types) > 1 else count_ops)


def find_radicals(expression: Basic, variable: Symbol) -> list[Expr]:
    """Return the fractional powers that contain `variable`, innermost first."""
    powers = find_nodes(expression, variable, Pow)
    return [power for power in powers if power.exp.is_Rational and not power.exp.is_Integer]


def is_undefined(expression: Basic) -> bool:
    return expression.has(S.ComplexInfinity, S.NaN)
