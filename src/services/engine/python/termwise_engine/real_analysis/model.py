"""The values that the solvers exchange."""

from dataclasses import dataclass, field

from sympy import Dummy, Expr, Rel

# The parameter of a periodic family of solutions, until the final answer names it.
INTEGER_PARAMETER: Expr = Dummy("n", integer=True)


class UnsolvableError(Exception):
    """No method is certain to find every solution."""


@dataclass(frozen=True)
class Candidate:
    """A value of the variable, which exists only where `conditions` hold."""

    value: Expr
    conditions: tuple[Rel, ...] = ()


@dataclass
class SolverLog:
    """What the solvers learn beside the solutions."""

    is_complex: bool = False
    # Relations on the other symbols that the answer relies on, such as `a != 0`.
    assumptions: list[Rel] = field(default_factory=list)
    # Equations `x = 5` for the candidates that a restriction excluded.
    exclusions: list[Rel] = field(default_factory=list)
    # True if the argument of a factorial or binomial coefficient was taken to be a whole number.
    has_whole_arguments: bool = False
