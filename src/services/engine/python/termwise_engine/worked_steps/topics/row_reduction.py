"""Gauss-Jordan elimination, one row operation per step."""

from dataclasses import replace

from sympy import Expr, Matrix, simplify

from ..context import Context
from ..formula.shapes import is_matrix
from ..formula.source import quote_node
from ..formula.tree import Node, create_call, is_call
from ..rules import Step

MAX_ROW_COUNT = 8


def reduce_rows(line: Node, context: Context) -> Step | None:
    """A row operation gives another matrix, unless `rref` stays around it."""
    if is_matrix(line):
        step = _find_row_operation(line, context)
        return step and replace(step, is_equivalent=False)
    if not is_call(line, "rref") or not is_matrix(line.children[0]):
        return None
    step = _find_row_operation(line.children[0], context)
    if step is None:
        return Step(line.children[0], "This is the reduced row echelon form")
    return replace(step, result=create_call("rref", step.result))


def _find_row_operation(node: Node, context: Context) -> Step | None:
    matrix = Matrix(context.compute_value(node)).applyfunc(simplify)
    pivots: list[tuple[int, int]] = []
    for column in range(matrix.cols):
        row = len(pivots)
        pivot_row = _find_pivot_row(matrix, row, column)
        if pivot_row is None:
            continue
        if pivot_row != row:
            matrix.row_swap(row, pivot_row)
            return Step(context.write_value(matrix), f"Swap rows {row + 1} and {pivot_row + 1}")
        if matrix[row, column] != 1:
            return _scale_row(matrix, row, column, context)
        for lower_row in range(row + 1, matrix.rows):
            if matrix[lower_row, column] != 0:
                return _clear_entry(matrix, lower_row, (row, column), context)
        pivots.append((row, column))
    for row, column in reversed(pivots):
        for upper_row in reversed(range(row)):
            if matrix[upper_row, column] != 0:
                return _clear_entry(matrix, upper_row, (row, column), context)
    return None


def _find_pivot_row(matrix: Matrix, first_row: int, column: int) -> int | None:
    """Prefer a pivot that needs no condition, and then one that makes no fractions."""
    rows = [row for row in range(first_row, matrix.rows) if matrix[row, column] != 0]

    def get_cost(row: int) -> tuple[bool, bool]:
        pivot = matrix[row, column]
        is_divisor = (pivot - 1).is_zero or all(
            (entry / pivot).is_Integer for entry in matrix[row, :]
        )
        return pivot.is_zero is None, not is_divisor

    return min(rows, key=get_cost, default=None)


def _scale_row(matrix: Matrix, row: int, column: int, context: Context) -> Step:
    pivot: Expr = matrix[row, column]
    matrix[row, :] = (matrix[row, :] / pivot).applyfunc(simplify)
    written = context.write_value(pivot)
    title = f"Divide row {row + 1} by {quote_node(written)}"
    if pivot == -1 or "/" in quote_node(written):
        title = f"Multiply row {row + 1} by {quote_node(context.write_value(1 / pivot))}"
    hint = "Make the first entry of the row that is not 0 a 1."
    return Step(context.write_value(matrix), title, hint, context.require_nonzero(written))


def _clear_entry(matrix: Matrix, row: int, pivot: tuple[int, int], context: Context) -> Step:
    pivot_row, column = pivot
    multiplier = matrix[row, column]
    matrix[row, :] = (matrix[row, :] - multiplier * matrix[pivot_row, :]).applyfunc(simplify)
    is_negative = multiplier.could_extract_minus_sign()
    magnitude = -multiplier if is_negative else multiplier
    operand = f"row {pivot_row + 1}"
    if magnitude != 1:
        quoted = quote_node(context.write_value(magnitude))
        operand = f"({quoted}) × {operand}" if magnitude.is_Add else f"{quoted} × {operand}"
    title = f"Add {operand} to" if is_negative else f"Subtract {operand} from"
    hint = f"Make the entry in column {column + 1} a 0."
    return Step(context.write_value(matrix), f"{title} row {row + 1}", hint)
