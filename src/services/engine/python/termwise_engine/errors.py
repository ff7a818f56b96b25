"""Failures, and the messages that users see for them."""

from sympy import PolynomialError
from sympy.matrices.exceptions import NonInvertibleMatrixError, NonSquareMatrixError, ShapeError

DIVISION_BY_ZERO_MESSAGE = "Division by zero is undefined"
GENERIC_MESSAGE = "This operation can’t be applied to this formula"
SINGULAR_MATRIX_MESSAGE = "This matrix has no inverse because its determinant is 0"
TOO_LARGE_MESSAGE = "The result is too large to show"

# Ordered from subclass to base class: the first match is used.
_MESSAGES: tuple[tuple[type[Exception], str], ...] = (
    (NonInvertibleMatrixError, SINGULAR_MATRIX_MESSAGE),
    (NonSquareMatrixError, "This needs a square matrix"),
    (ShapeError, "The shapes of these matrices don’t match"),
    (ZeroDivisionError, DIVISION_BY_ZERO_MESSAGE),
    (PolynomialError, "This needs a polynomial"),
    (NotImplementedError, "No method is known for this formula"),
    (RecursionError, "This formula is too deeply nested to compute"),
    (MemoryError, TOO_LARGE_MESSAGE),
    (OverflowError, TOO_LARGE_MESSAGE),
    (IndexError, "An index is out of range"),
)


class RefusalError(Exception):
    """A request that has no answer. `user_message` is shown to the user unchanged."""

    def __init__(self, user_message: str) -> None:
        super().__init__(user_message)
        self.user_message = user_message


class NoValueError(RefusalError):
    """A formula that provably has no value, such as a divergent series."""


def describe_error(error: Exception) -> str:
    """Return a message for `error` that contains no Python class name or traceback."""
    if isinstance(error, RefusalError):
        return error.user_message
    for error_type, message in _MESSAGES:
        if isinstance(error, error_type):
            return message
    return GENERIC_MESSAGE
