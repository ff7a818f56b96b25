"""The values that the solvers exchange."""

from dataclasses import dataclass, field
from typing import Any

from sympy import Dummy

# The parameter of a periodic family of solutions, until the final answer names it.
INTEGER_PARAMETER: Any = Dummy("n", integer=True)


class UnsolvableError(Exception):
    """No method is certain to find every solution."""


@dataclass(frozen=True)
class Candidate:
    """A value of the variable, which exists only where `conditions` hold."""

    value: Any
    conditions: tuple[Any, ...] = ()


@dataclass
class SolverLog:
    """What the solvers learn beside the solutions."""

    is_complex: bool = False
    # Relations on the other symbols that the answer relies on, such as `a != 0`.
    assumptions: list[Any] = field(default_factory=list)
    # Equations `x = 5` for the candidates that a restriction excluded.
    exclusions: list[Any] = field(default_factory=list)
    # True if the argument of a factorial or binomial coefficient was taken to be a whole number.
    has_whole_arguments: bool = False
