"""Finds out why SymPy rejected a call: `ArgumentFault` in src/lib/functions."""

from typing import Literal

from sympy.matrices.exceptions import NonSquareMatrixError, ShapeError
from sympy.polys.polyerrors import UnsolvableFactorError

from ..errors import GENERIC_MESSAGE, RefusalError, describe_error

ArgumentFault = Literal["integer", "index", "shape", "convergence", "type"]

# SymPy has no exception types for these causes, so they are recognized by their wording.
_FAULTS_BY_PHRASE: dict[str, ArgumentFault] = {
    "integer": "integer",
    "could not find root": "convergence",
    "numerically singular": "convergence",
    "out of range": "index",
    "out of bounds": "index",
    "must satisfy 0 <=": "index",
}
_MESSAGES_BY_PHRASE = {
    "not diagonalizable": "This matrix has too few eigenvectors to be diagonalized",
    "positive-definite": "This needs a positive definite matrix",
    "must be hermitian": "This needs a symmetric or Hermitian matrix",
    "system has no solution": "This system has no solution",
    "system is inconsistent": "This system has no solution",
    "nonlinear": "This needs linear equations",
}


def classify_error(error: Exception) -> ArgumentFault:
    """Raise instead if the cause has a message of its own."""
    if isinstance(error, UnsolvableFactorError):
        raise RefusalError("Some roots have no formula; try all_roots or nroots") from error
    if isinstance(error, IndexError):
        return "index"
    if isinstance(error, ShapeError) and not isinstance(error, NonSquareMatrixError):
        return "shape"
    if describe_error(error) != GENERIC_MESSAGE:
        raise error
    text = str(error).lower()
    for phrase, message in _MESSAGES_BY_PHRASE.items():
        if phrase in text:
            raise RefusalError(message) from error
    for phrase, fault in _FAULTS_BY_PHRASE.items():
        if phrase in text:
            return fault
    return "type"
