"""The tasks that an expression can stand for."""

from ..context import Context
from ..formula.domain import CALCULUS_NAMES
from ..formula.shapes import is_statement
from ..formula.tree import Node, has_call
from ..rules import Method
from .simplifying import SIMPLIFY


def is_scalar_expression(problem: Node, _context: Context) -> bool:
    return not is_statement(problem) and not has_call(problem, "Matrix", *CALCULUS_NAMES)


METHODS = (Method("simplify", "Simplify", is_scalar_expression, SIMPLIFY),)
