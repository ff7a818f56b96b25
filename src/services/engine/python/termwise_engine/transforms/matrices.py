"""The matrix menu."""

from typing import Any

import sympy
from sympy import MatrixBase, Ne

from ..arithmetic import is_matrix, require_square
from ..errors import SINGULAR_MATRIX_MESSAGE, RefusalError
from ..real_analysis.reduction import reduce_conditions
from .output import TransformOutput

MAX_EXPLICIT_ENTRY_COUNT = 400


def compute_determinant(operand: Any) -> Any:
    require_square(_require_matrix(operand), "A determinant")
    determinant = sympy.det(operand)
    return sympy.simplify(determinant) if determinant.has(sympy.Function) else determinant


def compute_inverse(operand: Any) -> TransformOutput:
    require_square(_require_matrix(operand), "An inverse")
    if not isinstance(operand, MatrixBase):
        return TransformOutput(operand.inverse())
    determinant = compute_determinant(operand)
    if is_zero_entry(determinant):
        raise RefusalError(SINGULAR_MATRIX_MESSAGE)
    inverse: Any = operand.inv()
    return TransformOutput(
        inverse.applyfunc(sympy.simplify), list_nonzero_conditions([determinant])
    )


def compute_transpose(operand: Any) -> Any:
    return _require_matrix(operand).T


def compute_trace(operand: Any) -> Any:
    require_square(_require_matrix(operand), "A trace")
    return sympy.trace(operand)


def compute_rank(operand: Any) -> TransformOutput:
    _, pivot_columns, conditions = _compute_echelon_form(operand)
    return TransformOutput(len(pivot_columns), conditions)


def reduce_rows(operand: Any) -> TransformOutput:
    reduced, _, conditions = _compute_echelon_form(operand)
    return TransformOutput(reduced, conditions)


def compute_null_space(operand: Any) -> TransformOutput:
    reduced, _, conditions = _compute_echelon_form(operand)
    basis = reduced.nullspace()
    if not basis:
        zero_vector = sympy.ImmutableMatrix.zeros(reduced.cols, 1)
        note = "The null space contains only the zero vector"
        return TransformOutput(sympy.FiniteSet(zero_vector), conditions, note)
    return TransformOutput(basis, conditions, "These vectors are a basis of the null space")


def show_entries(operand: Any) -> Any:
    if isinstance(_require_matrix(operand), MatrixBase):
        return operand
    if operand.rows * operand.cols > MAX_EXPLICIT_ENTRY_COUNT:
        raise RefusalError(f"This matrix has more than {MAX_EXPLICIT_ENTRY_COUNT} entries")
    explicit = operand.replace(
        lambda node: isinstance(node, sympy.MatrixSymbol), lambda node: node.as_explicit()
    )
    return explicit.doit().as_explicit()


def _require_matrix(operand: Any) -> Any:
    if not is_matrix(operand):
        raise RefusalError("This needs a matrix")
    return operand


def is_zero_entry(value: Any) -> bool:
    return value.is_zero or (value.is_zero is None and sympy.simplify(value) == 0)


def list_nonzero_conditions(values: list[Any]) -> list[Any]:
    relations = [Ne(value, 0, evaluate=False) for value in values if value.free_symbols]
    return reduce_conditions(relations) or []


def _compute_echelon_form(operand: Any) -> tuple[Any, Any, list[Any]]:
    """Return the reduced form, its pivot columns, and conditions under which both are valid."""
    matrix = show_entries(operand)
    reduced, pivot_columns = matrix.rref(iszerofunc=is_zero_entry, simplify=True)
    if not matrix.free_symbols or not pivot_columns:
        return reduced, pivot_columns, []
    # The result holds wherever one maximal minor of the pivot columns is nonzero.
    columns = matrix[:, list(pivot_columns)]
    pivot_rows = columns.T.rref(iszerofunc=is_zero_entry, simplify=True)[1]
    minor = compute_determinant(columns[list(pivot_rows), :])
    return reduced.applyfunc(sympy.simplify), pivot_columns, list_nonzero_conditions([minor])
