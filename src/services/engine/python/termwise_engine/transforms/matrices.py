"""The matrix menu."""

from dataclasses import replace
from typing import Any

import sympy
from sympy import MatrixBase, Ne, Symbol

from ..arithmetic import is_matrix, require_square
from ..conditions.reduction import reduce_conditions
from ..errors import SINGULAR_MATRIX_MESSAGE, RefusalError
from ..solving.model import Candidate, SolverLog, UnsolvableError
from ..solving.polynomial_roots import find_polynomial_roots
from ..solving.truth import get_exact_values
from .numbers import approximate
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
    if _is_zero(determinant):
        raise RefusalError(SINGULAR_MATRIX_MESSAGE)
    inverse: Any = operand.inv()
    return TransformOutput(inverse.applyfunc(sympy.simplify), _require_nonzero([determinant]))


def compute_transpose(operand: Any) -> Any:
    return _require_matrix(operand).T


def compute_trace(operand: Any) -> Any:
    require_square(_require_matrix(operand), "A trace")
    return sympy.trace(operand)


def compute_rank(operand: Any) -> TransformOutput:
    _, pivot_columns, conditions = _reduce_rows(operand)
    return TransformOutput(len(pivot_columns), conditions)


def reduce_rows(operand: Any) -> TransformOutput:
    reduced, _, conditions = _reduce_rows(operand)
    return TransformOutput(reduced, conditions)


def compute_null_space(operand: Any) -> TransformOutput:
    reduced, _, conditions = _reduce_rows(operand)
    basis = reduced.nullspace()
    if not basis:
        zero_vector = sympy.ImmutableMatrix.zeros(reduced.cols, 1)
        note = "The null space contains only the zero vector"
        return TransformOutput(sympy.FiniteSet(zero_vector), conditions, note)
    return TransformOutput(basis, conditions, "These vectors are a basis of the null space")


def compute_eigenvalues(operand: Any) -> TransformOutput:
    matrix = show_entries(operand)
    require_square(matrix, "An eigenvalue")
    eigenvalues = sorted(_list_eigenvalues(matrix), key=_get_eigenvalue_key)
    is_repeated = len(set(eigenvalues)) < len(eigenvalues)
    note = "Each eigenvalue is repeated as often as its multiplicity" if is_repeated else None
    return TransformOutput(eigenvalues, note=note)


def compute_eigenvectors(operand: Any) -> TransformOutput:
    matrix = show_entries(operand)
    require_square(matrix, "An eigenvector")
    if exact_values := get_exact_values(matrix):
        output = compute_eigenvectors(matrix.xreplace(exact_values))
        return replace(output, value=approximate(output.value))
    eigenvalues = sorted(set(_list_eigenvalues(matrix)), key=_get_eigenvalue_key)
    pairs = [
        (value, vector) for value in eigenvalues for vector in _list_eigenvectors(matrix, value)
    ]
    denominators = [sympy.denom(entry) for _, vector in pairs for entry in vector]
    note = "Each pair is an eigenvalue and an eigenvector"
    return TransformOutput(pairs, _require_nonzero(denominators), note)


def compute_characteristic_polynomial(operand: Any, variable: Symbol) -> Any:
    matrix = show_entries(operand)
    require_square(matrix, "A characteristic polynomial")
    coefficients = reversed(matrix.charpoly().all_coeffs())
    return sympy.Add(*(value * variable**power for power, value in enumerate(coefficients)))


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


def _is_zero(value: Any) -> bool:
    return value.is_zero or (value.is_zero is None and sympy.simplify(value) == 0)


def _require_nonzero(values: list[Any]) -> list[Any]:
    relations = [Ne(value, 0, evaluate=False) for value in values if value.free_symbols]
    return reduce_conditions(relations) or []


def _reduce_rows(operand: Any) -> tuple[Any, Any, list[Any]]:
    """Return the reduced form, its pivot columns, and conditions under which both are valid."""
    matrix = show_entries(operand)
    reduced, pivot_columns = matrix.rref(iszerofunc=_is_zero, simplify=True)
    if not matrix.free_symbols or not pivot_columns:
        return reduced, pivot_columns, []
    # The result holds wherever one maximal minor of the pivot columns is nonzero.
    columns = matrix[:, list(pivot_columns)]
    pivot_rows = columns.T.rref(iszerofunc=_is_zero, simplify=True)[1]
    minor = compute_determinant(columns[list(pivot_rows), :])
    return reduced.applyfunc(sympy.simplify), pivot_columns, _require_nonzero([minor])


def _list_eigenvalues(matrix: Any) -> list[Any]:
    """Return the eigenvalues, with `CRootOf` where the cubic or quartic formula would be needed."""
    return [
        root.value
        for factor, multiplicity in matrix.charpoly().factor_list()[1]
        for root in _find_roots(factor) * multiplicity
    ]


def _find_roots(factor: Any) -> list[Candidate]:
    try:
        return find_polynomial_roots(factor, SolverLog(is_complex=True))
    except UnsolvableError as error:
        raise RefusalError("No closed form was found for the eigenvalues") from error


def _list_eigenvectors(matrix: Any, eigenvalue: Any) -> list[Any]:
    identity = sympy.eye(matrix.rows)
    if isinstance(eigenvalue, sympy.CRootOf):
        # For a simple eigenvalue, every nonzero column of this adjugate is an eigenvector.
        minimal: Any = eigenvalue.poly
        adjugate = (minimal.gen * identity - matrix).adjugate()
        reduced = adjugate.applyfunc(lambda entry: sympy.rem(entry, minimal.as_expr(), minimal.gen))
        for column in map(reduced.col, range(reduced.cols)):
            if not column.is_zero_matrix:
                return [column.subs(minimal.gen, eigenvalue)]
    vectors = (matrix - eigenvalue * identity).nullspace(simplify=True, iszerofunc=_is_zero)
    return [
        vector.applyfunc(lambda entry: sympy.radsimp(sympy.simplify(entry))) for vector in vectors
    ]


def _get_eigenvalue_key(value: Any) -> Any:
    if value.is_number:
        return 0, value.evalf(chop=True).as_real_imag()
    return 1, sympy.default_sort_key(value)
