"""The results of a check, shaped as `StepVerdict` in TypeScript."""

from ..printer import print_source
from .statements import Point
from .variables import print_variable

Verdict = dict[str, str | None]

CHECKED: Verdict = {"status": "checked"}
UNDECIDED: Verdict = {"status": "undecided"}
UNRELATED: Verdict = {"status": "unrelated"}


def create_differs_verdict(point: Point) -> Verdict:
    assignments = sorted(
        f"{print_variable(name)} = {print_source(value)}" for name, value in point.items()
    )
    return {"status": "differs", "counterexample": ", ".join(assignments) or None}
