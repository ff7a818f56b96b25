"""The state that belongs to one request."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import TypedDict

from sympy import MatrixSymbol, Rel, Symbol

from .units.definitions import Unit
from .values import Value

MenuCaller = Callable[[str, list[Value], Mapping[str, Value], "RequestContext"], Value]
"""Runs the menu entry that stands for a call by name, or returns None if there is none."""


class SymbolDefinition(TypedDict):
    name: str
    kind: str
    assumptions: list[str]
    rows: int | None
    cols: int | None


@dataclass
class RequestContext:
    symbols: list[SymbolDefinition] = field(default_factory=list)
    # False while the Unevaluated toggle is on.
    evaluate: bool = True
    # Set by the builder when it reads a decimal literal; results then print decimals.
    uses_decimals: bool = False
    call_menu_operation: MenuCaller = lambda *_: None
    # The remarks of the menu entries that the request's formulas called by name.
    conditions: list[Rel] = field(default_factory=list)
    integer_names: list[str] = field(default_factory=list)
    note: str | None = None
    # The units that the builder has read, in order. Results are shown in these where they fit.
    written_units: list[Unit] = field(default_factory=list)
    # Whether the builder gives a quantity's magnitude in SI base units, without those units.
    omits_units: bool = False

    def create_symbol(self, name: str) -> Symbol | MatrixSymbol:
        """Return the `Symbol` or `MatrixSymbol` that the request's definitions give `name`."""
        definition = next((entry for entry in self.symbols if entry["name"] == name), None)
        if definition is None:
            return Symbol(name)
        if definition["kind"] == "matrix":
            return MatrixSymbol(name, definition["rows"], definition["cols"])
        assumptions = dict.fromkeys(definition["assumptions"], True)
        return Symbol(name, **{"commutative": False, **assumptions})
