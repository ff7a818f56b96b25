"""Gauss-Jordan elimination, one row operation per step."""

from typing import Any

from sympy import Matrix, simplify

from .step_log import StepLog


def log_row_reduction(original: Any, log: StepLog) -> None:
    matrix = Matrix(original).applyfunc(simplify)
    pivots: list[tuple[int, int]] = []
    for column in range(matrix.cols):
        row = len(pivots)
        pivot_row = _find_pivot_row(matrix, row, column)
        if pivot_row is None:
            continue
        if pivot_row != row:
            matrix.row_swap(row, pivot_row)
            log.add_step(f"Swap rows {row + 1} and {pivot_row + 1}", log.print_value(matrix))
        _scale_row(matrix, row, column, log)
        for lower_row in range(row + 1, matrix.rows):
            _clear_entry(matrix, lower_row, (row, column), log)
        pivots.append((row, column))
    for row, column in reversed(pivots):
        for upper_row in reversed(range(row)):
            _clear_entry(matrix, upper_row, (row, column), log)


def _find_pivot_row(matrix: Any, first_row: int, column: int) -> int | None:
    """Prefers a pivot that needs no condition, and then one that makes no fractions."""
    rows = [row for row in range(first_row, matrix.rows) if matrix[row, column] != 0]

    def get_cost(row: int) -> tuple[bool, bool]:
        pivot = matrix[row, column]
        return (
            pivot.is_zero is None,
            not all((entry / pivot).is_Integer for entry in matrix[row, :]),
        )

    return min(rows, key=get_cost, default=None)


def _scale_row(matrix: Any, row: int, column: int, log: StepLog) -> None:
    pivot = matrix[row, column]
    if pivot == 1:
        return
    log.require_nonzero(pivot)
    matrix[row, :] = (matrix[row, :] / pivot).applyfunc(simplify)
    if pivot == -1 or pivot.as_numer_denom()[1] != 1 and not log.context.uses_decimals:
        label = f"Multiply row {row + 1} by {log.quote_value(1 / pivot)}"
    else:
        label = f"Divide row {row + 1} by {log.quote_value(pivot)}"
    log.add_step(label, log.print_value(matrix))


def _clear_entry(matrix: Any, row: int, pivot: tuple[int, int], log: StepLog) -> None:
    pivot_row, column = pivot
    multiplier = matrix[row, column]
    if multiplier == 0:
        return
    matrix[row, :] = (matrix[row, :] - multiplier * matrix[pivot_row, :]).applyfunc(simplify)
    is_negative = multiplier.could_extract_minus_sign()
    magnitude = -multiplier if is_negative else multiplier
    operand = f"row {pivot_row + 1}"
    if magnitude != 1:
        quoted = log.quote_value(magnitude)
        operand = f"({quoted}) × {operand}" if magnitude.is_Add else f"{quoted} × {operand}"
    label = f"Add {operand} to" if is_negative else f"Subtract {operand} from"
    log.add_step(f"{label} row {row + 1}", log.print_value(matrix))
