"""The matrix menu."""

import sympy
from sympy import Expr, MatrixBase, Rel

from ..arithmetic import is_matrix, require_square
from ..errors import SINGULAR_MATRIX_MESSAGE, RefusalError
from ..real_analysis.pivots import is_zero_entry, list_nonzero_conditions
from ..values import AnyMatrix, Operand
from .output import TransformOutput

MAX_EXPLICIT_ENTRY_COUNT = 400


def compute_determinant(operand: Operand) -> Expr:
    require_square(_require_matrix(operand), "A determinant")
    determinant = sympy.det(operand)
    return sympy.simplify(determinant) if determinant.has(sympy.Function) else determinant


def compute_inverse(operand: Operand) -> TransformOutput:
    require_square(_require_matrix(operand), "An inverse")
    if not isinstance(operand, MatrixBase):
        return TransformOutput(operand.inverse())
    determinant = compute_determinant(operand)
    if is_zero_entry(determinant):
        raise RefusalError(SINGULAR_MATRIX_MESSAGE)
    inverse = operand.inv()
    return TransformOutput(
        inverse.applyfunc(sympy.simplify), list_nonzero_conditions([determinant])
    )


def compute_transpose(operand: Operand) -> AnyMatrix:
    return _require_matrix(operand).T


def compute_trace(operand: Operand) -> Expr:
    require_square(_require_matrix(operand), "A trace")
    return sympy.trace(operand)


def compute_rank(operand: Operand) -> TransformOutput:
    _, pivot_columns, conditions = _compute_echelon_form(operand)
    return TransformOutput(sympy.Integer(len(pivot_columns)), conditions)


def reduce_rows(operand: Operand) -> TransformOutput:
    reduced, _, conditions = _compute_echelon_form(operand)
    return TransformOutput(reduced, conditions)


def compute_null_space(operand: Operand) -> TransformOutput:
    reduced, _, conditions = _compute_echelon_form(operand)
    basis = reduced.nullspace()
    if not basis:
        zero_vector = sympy.ImmutableMatrix.zeros(reduced.cols, 1)
        note = "The null space contains only the zero vector"
        return TransformOutput(sympy.FiniteSet(zero_vector), conditions, note)
    return TransformOutput(basis, conditions, "These vectors are a basis of the null space")


def show_entries(operand: Operand) -> MatrixBase:
    if isinstance(_require_matrix(operand), MatrixBase):
        return operand
    if operand.rows * operand.cols > MAX_EXPLICIT_ENTRY_COUNT:
        raise RefusalError(f"This matrix has more than {MAX_EXPLICIT_ENTRY_COUNT} entries")
    explicit = operand.replace(
        lambda node: isinstance(node, sympy.MatrixSymbol), lambda node: node.as_explicit()
    )
    return explicit.doit().as_explicit()


def _require_matrix(operand: Operand) -> AnyMatrix:
    if not is_matrix(operand):
        raise RefusalError("This needs a matrix")
    return operand


def _compute_echelon_form(operand: Operand) -> tuple[MatrixBase, tuple[int, ...], list[Rel]]:
    """Return the reduced form, its pivot columns, and conditions under which both are valid."""
    matrix = show_entries(operand)
    reduced, pivot_columns = matrix.rref(iszerofunc=is_zero_entry, simplify=True)
    if not matrix.free_symbols:
        return reduced, pivot_columns, []
    conditions = list_nonzero_conditions([find_rank_minor(matrix)])
    return reduced.applyfunc(sympy.simplify), pivot_columns, conditions


def find_rank_minor(matrix: MatrixBase) -> Expr:
    """Return a minor of `matrix` such that its reduced form holds wherever that is nonzero."""
    columns = matrix[:, list(matrix.rref(iszerofunc=is_zero_entry, simplify=True)[1])]
    rows = columns.T.rref(iszerofunc=is_zero_entry, simplify=True)[1]
    return compute_determinant(columns[list(rows), :]) if rows else sympy.S.One
