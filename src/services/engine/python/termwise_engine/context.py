"""The state that belongs to one request."""

from dataclasses import dataclass, field
from typing import Any, TypedDict

from sympy import MatrixSymbol, Symbol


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

    def create_symbol(self, name: str) -> Any:
        """Return the `Symbol` or `MatrixSymbol` that the request's definitions give `name`."""
        definition = next((entry for entry in self.symbols if entry["name"] == name), None)
        if definition is None:
            return Symbol(name)
        if definition["kind"] == "matrix":
            return MatrixSymbol(name, definition["rows"], definition["cols"])
        assumptions = dict.fromkeys(definition["assumptions"], True)
        return Symbol(name, **{"commutative": False, **assumptions})
