"""The problem and the answer of Solve."""

from dataclasses import dataclass
from typing import Any

# Relations that hold together, and the restrictions on their symbols.
Problem = tuple[list[Any], list[Any]]


@dataclass(frozen=True)
class Branch:
    """One alternative of an answer: `statements` describe it, where `conditions` hold."""

    # Relations and chains, each with a variable on its own.
    statements: tuple[Any, ...]
    conditions: tuple[Any, ...] = ()
