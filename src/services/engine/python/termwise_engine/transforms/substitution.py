"""The computed forms of Substitute. The catalog replaces a symbol in the syntax tree itself."""

from sympy import Dummy, Expr, Subs

from ..calculus.evaluation import evaluate_calculus
from ..values import Formula
from .output import apply_to_entries


@apply_to_entries
def combine_terms(operand: Expr) -> Expr:
    """Return `operand` as SymPy built it, with derivatives at a point worked out."""
    return operand.replace(lambda node: isinstance(node, Subs), evaluate_calculus)


def substitute_part(operand: Formula, original: Expr, replacement: Expr) -> Formula | None:
    """Replace the compound `original` wherever it occurs, as `x**2` does in `x**4`."""
    has_original = operand.subs(original, Dummy()) != operand
    return operand.subs(original, replacement) if has_original else None
