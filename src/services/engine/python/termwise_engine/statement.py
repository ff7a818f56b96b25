"""Relations in a fixed order. SymPy's `And` and `Or` sort their arguments and have no chains."""

from collections.abc import Sequence
from dataclasses import dataclass

from sympy import Expr, Rel


@dataclass(frozen=True)
class Chain:
    """`1 < x <= 3`: `operators[index]` follows `operands[index]`."""

    operands: tuple[Expr, ...]
    operators: tuple[str, ...]


@dataclass(frozen=True)
class Alternatives:
    """Branches joined by `or`, each a sequence of relations that hold together."""

    branches: Sequence[Sequence[Rel | Chain]]
