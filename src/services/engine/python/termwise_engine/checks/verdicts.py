"""The result of a comparison, and its JSON form, `LineComparison` in TypeScript."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

from sympy import Expr, Float, Rel, pi

from ..printer import print_source
from ..statement import Alternatives
from .statements import Point
from .variables import print_variable

Json = dict[str, object]
Change = Literal[
    "value",
    "dimension",
    "rows",
    "derivative",
    "noValue",
    "lostSolution",
    "gainedSolution",
    "equation",
    "notSolution",
    "unmetCondition",
]
Reminder = Literal[
    "constantOfIntegration",
    "checkSolutions",
    "keepEquations",
    "applyConditions",
    "particularSolution",
]


@dataclass(frozen=True)
class Evidence:
    change: Change
    point: Point = field(default_factory=dict)
    # Each line at `point`, or None where it has no value.
    previous_value: Expr | Alternatives | None = None
    next_value: Expr | Alternatives | None = None
    # The path of the wrong part of the next line, and its correction.
    wrong_part: tuple[str, Expr] | None = None
    # For users: which dimensions or rows differ.
    message: str | None = None


@dataclass(frozen=True)
class Verdict:
    status: Literal["checked", "implied", "differs", "undecided", "none"]
    conditions: Sequence[Rel] = ()
    # The provisos that are not conditions, as the request gave them.
    provisos: Sequence[Json] = ()
    reminder: Reminder | None = None
    # For an implied line, this is a false root.
    evidence: Evidence | None = None

    @property
    def is_right(self) -> bool:
        return self.status in ("checked", "implied")


CHECKED = Verdict("checked")
UNDECIDED = Verdict("undecided")
UNRELATED = Verdict("none")


def create_differs_verdict(evidence: Evidence) -> Verdict:
    return Verdict("differs", evidence=evidence)


def serialize_verdict(verdict: Verdict, uses_degrees: bool) -> Json:
    evidence = verdict.evidence
    point = _print_point(evidence.point, uses_degrees) if evidence else None
    if verdict.is_right:
        conditions = [{"kind": "condition", "source": print_source(c)} for c in verdict.conditions]
        return {
            "status": verdict.status,
            "provisos": [*conditions, *verdict.provisos],
            "reminder": verdict.reminder,
            **({"falseRoot": point} if verdict.status == "implied" else {}),
        }
    if evidence is None:
        return {"status": verdict.status}
    part = evidence.wrong_part
    return {
        "status": verdict.status,
        "evidence": {
            "change": evidence.change,
            "point": point,
            "previousValue": _print_value(evidence.previous_value),
            "nextValue": _print_value(evidence.next_value),
            **({"message": evidence.message} if evidence.message else {}),
            "wrongPart": part and {"path": part[0], "correction": print_source(part[1])},
        },
    }


def _print_value(value: Expr | Alternatives | None) -> str | None:
    return None if value is None else print_source(value)


def _print_point(point: Point, uses_degrees: bool) -> str | None:
    def print_coordinate(value: Expr) -> str:
        sign, size = ("-", -value) if value.is_negative else ("", value)
        if isinstance(value, Float):
            return f'{sign}Approx("{print_source(size)}", 6)'
        is_angle = uses_degrees and value.has(pi) and (180 * value / pi).is_Integer
        return f"{sign}{180 * size / pi}°" if is_angle else print_source(value)

    assignments = (f"{print_variable(name)} = {print_coordinate(point[name])}" for name in point)
    return ", ".join(sorted(assignments)) or None
