"""What a transform returns."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import wraps
from typing import Generic, TypeVar

from sympy import Expr, MatrixBase, NDimArray, Rel

from ..statement import Alternatives
from ..units.definitions import Measurement
from ..values import Formula, Value

OutputValue = TypeVar("OutputValue", bound=Value | Alternatives | Measurement)


@dataclass(frozen=True)
class TransformOutput(Generic[OutputValue]):
    """A result with remarks. A transform that has none returns the bare value instead."""

    # None if the transform does not apply to the operand.
    value: OutputValue
    conditions: Sequence[Rel] = ()
    note: str | None = None
    integer_names: Sequence[str] = ()
    has_complex_solutions: bool = False
    # Whether a result computed from decimals is printed with decimals.
    keeps_decimals: bool = True


Result = TransformOutput | Value
Transform = Callable[..., Result]
Rewrite = Callable[..., Formula]


def skip_if_unchanged(transform: Rewrite) -> Rewrite:
    """Make `transform` return None, not what SymPy simplified while building the operand."""

    @wraps(transform)
    def wrapped_transform(operand: Formula, **parameters: object) -> Formula:
        result = transform(operand, **parameters)
        return None if result == operand else result

    return wrapped_transform


def apply_to_entries(transform: Rewrite) -> Rewrite:
    """Extend a scalar `transform` to the entries of matrices and arrays and the items of lists."""

    @wraps(transform)
    def wrapped_transform(operand: Formula, **parameters: object) -> Formula:
        if isinstance(operand, list | tuple):
            return type(operand)(wrapped_transform(item, **parameters) for item in operand)
        if isinstance(operand, MatrixBase | NDimArray):
            return operand.applyfunc(lambda entry: transform(entry, **parameters))
        return transform(operand, **parameters) if isinstance(operand, Expr) else operand

    return wrapped_transform
