"""The values that the methods of integration and the search exchange."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

from sympy import Eq, Expr, Rel, S, Symbol, cos, cot, csc, expand_trig, sec, sin, tan

from ...printer import print_source
from ...symbols import create_unused_name
from .logarithms import resolve_logarithms


@dataclass(frozen=True)
class Substitution:
    """`variable` stands for `definition`, a function of the previous variable."""

    variable: Symbol
    definition: Expr
    # If `variable` is an angle: its sine and cosine, as functions of the previous variable.
    sine_and_cosine: tuple[Expr, Expr] | None = None
    # If `definition` inverts only one branch: the equation that selects that branch.
    branch: Eq | None = None

    def substitute_back(self, expression: Expr) -> Expr:
        if self.sine_and_cosine is None:
            return expression.xreplace({self.variable: self.definition})
        angle, (sine, cosine) = self.variable, self.sine_and_cosine
        ratios = {
            sin(angle): sine,
            cos(angle): cosine,
            tan(angle): sine / cosine,
            cot(angle): cosine / sine,
            sec(angle): 1 / cosine,
            csc(angle): 1 / sine,
            tan(angle / 2): sine / (1 + cosine),
        }
        return expand_trig(expression).xreplace({**ratios, angle: self.definition})


@dataclass(frozen=True)
class Move:
    """One step: the integral equals `finished` plus the integral of each of `remainders`."""

    # In the user's words, with source between dollar signs.
    label: str
    finished: Expr = S.Zero
    remainders: tuple[Expr, ...] = ()
    # If set, `remainders` are integrated over its variable.
    substitution: Substitution | None = None
    # Relations on the other symbols, such as `a > 0`.
    conditions: tuple[Rel, ...] = ()
    # A sentence that helps to take the step.
    hint: str = ""


@dataclass(frozen=True)
class Plan:
    """The moves that integrate `integrand`."""

    integrand: Expr
    variable: Symbol
    # None if this integral is one that an enclosing plan is working out.
    move: Move | None
    # For each of the move's remainders: its constant factor, and the plan for its other factors.
    parts: tuple[tuple[Expr, "Plan"], ...]
    antiderivative: Expr
    # Whether this integral reappears among the parts, so that an equation gives it.
    reappears: bool = False

    def list_plans(self) -> list["Plan"]:
        return [self, *(plan for _, part in self.parts for plan in part.list_plans())]

    def list_conditions(self) -> list[Rel]:
        return [item for plan in self.list_plans() if plan.move for item in plan.move.conditions]


@dataclass(frozen=True)
class Problem:
    integrand: Expr
    variable: Symbol
    used_names: frozenset[str]
    # False for the integral that the user asked for, and for a constant multiple of it.
    is_nested: bool
    # Plans another integral over `variable`, such as the `dv` of integration by parts.
    find_plan: Callable[[Expr], Plan | None]

    def create_variable(self, names: Sequence[str], **assumptions: bool) -> Symbol:
        return Symbol(create_unused_name(names, self.used_names), **assumptions)

    def quote_value(self, value: Expr) -> str:
        """Return `value` as part of a label."""
        return f"${print_source(resolve_logarithms(value, self.integrand))}$"

    def quote_differential(self, rate: Expr, variable: Symbol) -> str:
        """Return `rate` times the differential of `variable`, as part of a label."""
        quoted = self.quote_value(rate)
        factor = {1: "", -1: "−"}.get(rate, f"({quoted}) " if rate.is_Add else f"{quoted} ")
        return f"{factor}d{self.quote_value(variable)}"


# Yields the moves that apply to a problem, the most promising first.
Method = Callable[[Problem], Iterator[Move]]


def create_rewrite(label: str, integrand: Expr) -> Move:
    return Move(label, remainders=(integrand,))
