"""Lines with units. Once their dimensions agree, they are compared by their SI magnitudes."""

from collections.abc import Sequence
from dataclasses import replace

from sympy import Expr, Integer, floor, log

from ..builder import build_object
from ..context import RequestContext
from ..real_analysis.signs import is_real_number
from ..units.definitions import Dimension, Unit
from ..units.dimensions import DimensionError, Dimensions
from ..values import Value
from .requests import AlternativeJson, PairJson, ValueJson
from .verdicts import Evidence, Verdict


class LineDimensions:
    """The dimensions of two lines. The constructor refuses an inconsistent previous line."""

    def __init__(self, pair: PairJson, context: RequestContext) -> None:
        self._pair = pair
        self._context = context
        self._dimensions = Dimensions()
        self._dimension: Dimension | None = None
        if pair["kind"] == "values":
            self._dimension = self._read_values(pair["previous"])
        else:
            self._read_statement(pair["previous"])

    def find_mismatch(self) -> Evidence | None:
        """Read the next line, and say how its dimensions differ if they do."""
        try:
            if self._pair["kind"] == "values":
                self._read_values([*self._pair["previous"], *self._pair["next"]])
            else:
                self._read_statement(self._pair["next"])
        except DimensionError as error:
            return Evidence("dimension", message=f"{error.user_message}.")
        return None

    def attach_units(self, verdict: Verdict) -> Verdict:
        """Give units to the numbers that `verdict` shows."""
        dimensions, evidence = self._dimensions, verdict.evidence
        conditions = [dimensions.attach_statement_units(item) for item in verdict.conditions]
        if evidence is None:
            return replace(verdict, conditions=conditions)
        point = {
            name: dimensions.attach_units(value, dimensions.resolve(dimensions.read(name)))
            for name, value in evidence.point.items()
        }
        values = [
            dimensions.attach_units(value, dimensions.resolve(self._dimension))
            if evidence.change == "value" and isinstance(value, Expr)
            else None
            for value in (evidence.previous_value, evidence.next_value)
        ]
        return replace(
            verdict, conditions=conditions, evidence=Evidence(evidence.change, point, *values)
        )

    def _build_formula(self, text: str) -> Value:
        return build_object(text, self._context)

    def _read_statement(self, alternatives: Sequence[AlternativeJson]) -> None:
        for comparison in (item for part in alternatives for item in part["comparisons"]):
            self._dimensions.equate(
                map(self._build_formula, (comparison["left"], comparison["right"]))
            )

    def _read_values(self, values: Sequence[ValueJson]) -> Dimension | None:
        formulas = [self._build_formula(item["expression"]) for item in values]
        return self._dimensions.equate(formulas, "The line above is {}, and this line is {}")


def list_magnitudes(numbers: Sequence[Expr], units: Sequence[Unit]) -> list[Expr]:
    """Return how `numbers` may be written: in each of `units`, and before a power of ten."""
    magnitudes = [
        abs(abs(number) / unit.scale - unit.offset)
        for unit in dict.fromkeys(reversed(units))
        for number in numbers
        if is_real_number(number)
    ]
    mantissas = [
        item / Integer(10) ** floor(log(item.evalf(), 10).evalf())
        for item in magnitudes
        if item.is_positive
    ]
    return list(dict.fromkeys([*magnitudes, *mantissas]))
