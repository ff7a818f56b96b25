"""Eigenvalues, eigenvectors and the characteristic polynomial."""

from dataclasses import replace

import sympy
from sympy import Expr, MatrixBase, Poly, Symbol

from ..arithmetic import require_square
from ..errors import RefusalError
from ..real_analysis.model import Candidate, SolverLog, UnsolvableError
from ..real_analysis.pivots import is_zero_entry, list_nonzero_conditions
from ..real_analysis.relations import get_exact_values
from ..real_analysis.zeros.polynomial_roots import find_polynomial_roots
from ..values import Operand
from .evaluation import convert_to_decimals
from .matrices import find_rank_minor, show_entries
from .output import TransformOutput


def compute_eigenvalues(operand: Operand) -> TransformOutput:
    matrix = show_entries(operand)
    require_square(matrix, "An eigenvalue")
    eigenvalues = sorted(_list_eigenvalues(matrix), key=_get_eigenvalue_key)
    is_repeated = len(set(eigenvalues)) < len(eigenvalues)
    note = "Each eigenvalue is repeated as often as its multiplicity" if is_repeated else None
    return TransformOutput(eigenvalues, note=note)


def compute_eigenvectors(operand: Operand) -> TransformOutput:
    matrix = show_entries(operand)
    require_square(matrix, "An eigenvector")
    if exact_values := get_exact_values(matrix):
        output = compute_eigenvectors(matrix.xreplace(exact_values))
        return replace(output, value=convert_to_decimals(output.value))
    eigenvalues = sorted(set(_list_eigenvalues(matrix)), key=_get_eigenvalue_key)
    pairs = [
        (value, vector) for value in eigenvalues for vector in _list_eigenvectors(matrix, value)
    ]
    denominators = [sympy.denom(entry) for _, vector in pairs for entry in vector]
    # An eigenvalue has more eigenvectors wherever the rank of its matrix drops.
    shifted = [
        matrix - value * sympy.eye(matrix.rows) for value in eigenvalues if matrix.free_symbols
    ]
    minors = [find_rank_minor(item) for item in shifted]
    note = "Each pair is an eigenvalue and an eigenvector"
    return TransformOutput(pairs, list_nonzero_conditions(denominators + minors), note)


def compute_characteristic_polynomial(operand: Operand, variable: Symbol) -> Expr:
    matrix = show_entries(operand)
    require_square(matrix, "A characteristic polynomial")
    coefficients = reversed(matrix.charpoly().all_coeffs())
    return sympy.Add(*(value * variable**power for power, value in enumerate(coefficients)))


def _list_eigenvalues(matrix: MatrixBase) -> list[Expr]:
    """Return the eigenvalues, with `CRootOf` where the cubic or quartic formula would be needed."""
    # `factor_list` leaves a polynomial with irrational coefficients whole, repeated roots included.
    return [
        root.value
        for factor, factor_count in matrix.charpoly().factor_list()[1]
        for part, part_count in factor.sqf_list()[1]
        for root in _find_roots(part) * (factor_count * part_count)
    ]


def _find_roots(factor: Poly) -> list[Candidate]:
    try:
        return find_polynomial_roots(factor, SolverLog(is_complex=True))
    except UnsolvableError as error:
        raise RefusalError("No closed form was found for the eigenvalues") from error


def _list_eigenvectors(matrix: MatrixBase, eigenvalue: Expr) -> list[MatrixBase]:
    identity = sympy.eye(matrix.rows)
    if isinstance(eigenvalue, sympy.CRootOf):
        # For a simple eigenvalue, every nonzero column of this adjugate is an eigenvector.
        minimal = eigenvalue.poly
        adjugate = (minimal.gen * identity - matrix).adjugate()
        reduced = adjugate.applyfunc(lambda entry: sympy.rem(entry, minimal.as_expr(), minimal.gen))
        for column in map(reduced.col, range(reduced.cols)):
            if not column.is_zero_matrix:
                return [column.subs(minimal.gen, eigenvalue)]
    vectors = (matrix - eigenvalue * identity).nullspace(simplify=True, iszerofunc=is_zero_entry)
    return [
        vector.applyfunc(lambda entry: sympy.radsimp(sympy.simplify(entry))) for vector in vectors
    ]


def _get_eigenvalue_key(value: Expr) -> tuple[int, object]:
    if value.is_number:
        return 0, value.evalf(chop=True).as_real_imag()
    return 1, sympy.default_sort_key(value)
