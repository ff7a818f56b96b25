"""Collects the steps of a solution, shaped as `SolutionStep` in TypeScript."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any, TypedDict

from ..context import RequestContext
from ..printer import print_source


class NoStepsError(Exception):
    """The problem needs a method that has no textbook steps here."""


class SolutionStep(TypedDict):
    label: str
    source: str
    conditions: list[str]


@dataclass
class StepLog:
    context: RequestContext
    steps: list[SolutionStep] = field(default_factory=list)
    conditions: list[str] = field(default_factory=list)

    def print_value(self, value: Any) -> str:
        return print_source(value, self.context.uses_decimals)

    def print_roots(self, unknown: Any, roots: Iterable[Any]) -> str:
        cases = (f"{self.print_value(unknown)} = {self.print_value(root)}" for root in roots)
        return " or ".join(cases) or "EmptySet"

    def quote_value(self, value: Any) -> str:
        """`value` as part of a label."""
        return f"${self.print_value(value)}$"

    def require_nonzero(self, value: Any) -> None:
        """Makes `value != 0` a condition of the following steps, unless it is known."""
        numerator = value.as_numer_denom()[0].as_content_primitive()[1]
        if numerator.is_zero is not False:
            magnitude = -numerator if numerator.could_extract_minus_sign() else numerator
            self.conditions.append(f"{self.print_value(magnitude)} != 0")

    def require_nonnegative(self, value: Any) -> None:
        if not value.is_nonnegative:
            self.conditions.append(f"{self.print_value(value)} >= 0")

    def add_step(self, label: str, source: str, temporary_conditions: Iterable[str] = ()) -> None:
        conditions = list(dict.fromkeys([*self.conditions, *temporary_conditions]))
        self.steps.append({"label": label, "source": source, "conditions": conditions})
