"""Recognizes the shapes that several tables ask about."""

from ..worked_steps.context import Context
from ..worked_steps.formula.shapes import has_brackets, has_plus_minus, read_integer
from ..worked_steps.formula.tree import Node, walk_nodes

_POLYNOMIAL_KINDS = ("number", "symbol", "sum", "product", "quotient", "power")


def has_multiplied_bracket(line: Node) -> bool:
    return any(has_brackets(node) for node in walk_nodes(line) if node.kind in ("product", "power"))


def _is_low_polynomial(node: Node) -> bool:
    """Whether `node` has only arithmetic, and no power that would be slow to expand."""
    return not has_plus_minus(node) and all(
        part.kind in _POLYNOMIAL_KINDS
        and (part.kind != "power" or read_integer(part.children[1]) == 2)
        for part in walk_nodes(node)
    )


def read_quadratic(node: Node, context: Context) -> dict[str, Node] | None:
    """Return the bindings of `a*x**2 + b*x + c`, in which `x` is the unknown."""
    if not _is_low_polynomial(node):
        return None
    polynomial = context.compute_value(node).as_poly(context.compute_value(context.unknown))
    if polynomial is None or polynomial.degree() != 2:
        return None
    a, b, c = map(context.write_value, polynomial.all_coeffs())
    return {"a": a, "b": b, "c": c, "x": context.unknown}
