"""Undoes a strictly increasing function that was applied to both sides of a relation."""

import sympy
from sympy import Add, Expr, Pow, S

from ..real_root import RealRoot
from .statements import Constraint

_INCREASING_FUNCTIONS = (sympy.exp, sympy.log, sympy.atan, sympy.asin, RealRoot)


def remove_increasing_function(constraint: Constraint) -> Constraint:
    """`f(a) - f(b)` has the sign of `a - b`, wherever both terms are real."""
    terms = Add.make_args(constraint.expression)
    if len(terms) != 2 or not all(symbol.is_real for symbol in constraint.expression.free_symbols):
        return constraint
    for first, second in (terms, terms[::-1]):
        left, right = _split_increasing_function(first), _split_increasing_function(-second)
        if left and right and left[0] == right[0]:
            return Constraint(left[1] - right[1], constraint.signs)
    return constraint


def _split_increasing_function(term: Expr) -> tuple[Expr, Expr] | None:
    """A key that identifies the outermost function of `term`, and its argument."""
    if term.has(S.ImaginaryUnit):
        return None
    if isinstance(term, _INCREASING_FUNCTIONS):
        return (term.func, term.args[1:]), term.args[0]
    if isinstance(term, Pow) and term.exp is S.Half:
        return sympy.sqrt, term.base
    if isinstance(term, Pow) and (term.base - 1).is_positive and term.base.is_number:
        return (Pow, term.base), term.exp
    return None
