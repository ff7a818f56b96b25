"""The computed forms of Substitute and of elimination. The catalog writes their operands."""

from sympy import Dummy, Expr, Subs, cancel, count_ops, expand_mul

from ..calculus.evaluation import evaluate_calculus
from ..values import Formula
from .output import apply_to_entries


@apply_to_entries
def combine_terms(operand: Expr) -> Expr:
    """Return `operand` as SymPy built it, with derivatives at a point worked out."""
    return operand.replace(lambda node: isinstance(node, Subs), evaluate_calculus)


@apply_to_entries
def collect_like_terms(operand: Expr) -> Expr:
    """Multiply out a combination of equations or rows, or reduce it if that is shorter."""
    expanded = expand_mul(operand)
    has_denominator = bool(operand.as_numer_denom()[1].free_symbols)
    return min(expanded, cancel(operand), key=count_ops) if has_denominator else expanded


@apply_to_entries
def expand_derivatives(operand: Expr) -> Expr:
    """Differentiate, and multiply out so that the terms of an equation of motion cancel."""
    return collect_like_terms(operand.doit())


def substitute_part(operand: Formula, original: Expr, replacement: Expr) -> Formula | None:
    """Replace the compound `original` wherever it occurs, as `x**2` does in `x**4`."""
    has_original = operand.subs(original, Dummy()) != operand
    return operand.subs(original, replacement) if has_original else None
