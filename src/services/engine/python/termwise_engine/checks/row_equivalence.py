"""Compares two matrices as lines of a row reduction."""

from collections.abc import Sequence

from sympy import Expr, Matrix, cancel

from ..real_analysis.pivots import is_zero_entry, list_nonzero_conditions
from .entries import list_entries
from .lines import LinePair, ValuePair
from .statements import Statement, list_certain_constraints
from .values import Value
from .verdicts import UNDECIDED, Evidence, Verdict, create_differs_verdict

_LOST_ROW_MESSAGE = "A row of the line above can no longer be made from these rows."


def compare_rows(pair: LinePair, conditions: Sequence[Statement]) -> Verdict | None:
    """Each row of either matrix must be a combination of the other's rows.

    Return None unless both lines are matrices with the same number of columns.
    """
    if not isinstance(pair, ValuePair):
        return None
    previous, following = _find_matrix(pair.previous), _find_matrix(pair.next)
    if previous is None or following is None or previous.cols != following.cols:
        return None
    constraints = list_certain_constraints(conditions)
    forward, backward = _list_weights(following, previous), _list_weights(previous, following)
    if None in forward or None in backward:
        # The ranks are generic, and an equation among the conditions can lower them.
        if any(item.get_relation().rel_op == "==" for item in constraints):
            return UNDECIDED
        message = (
            f"Row {forward.index(None) + 1} is no combination of the rows above."
            if None in forward
            else _LOST_ROW_MESSAGE
        )
        return create_differs_verdict(Evidence("rows", message=message))
    weights = [weight for row in (*forward, *backward) for weight in row or []]
    required = list_nonzero_conditions([item.as_numer_denom()[1] for item in weights])
    known = list_nonzero_conditions(
        [item.expression for item in constraints if item.get_relation().rel_op == "!="]
    )
    return Verdict("checked", [relation for relation in required if relation not in known])


def _find_matrix(values: Sequence[Value]) -> Matrix | None:
    entries = list_entries(values[0].formula) if len(values) == 1 else None
    return Matrix(*entries.shape, entries.values) if entries and len(entries.shape) == 2 else None


def _list_weights(matrix: Matrix, basis: Matrix) -> list[list[Expr] | None]:
    """For each row of `matrix`, the multiples of rows of `basis` that give it, if any do."""
    results: list[list[Expr] | None] = []
    for index in range(matrix.rows):
        system = Matrix.hstack(basis.T, matrix.row(index).T)
        reduced, pivot_columns = system.rref(iszerofunc=is_zero_entry, simplify=True)
        weights = [cancel(weight) for weight in reduced.col(basis.rows)]
        results.append(None if basis.rows in pivot_columns else weights)
    return results
