"""The problem and the answer of Solve."""

from collections.abc import Sequence
from dataclasses import dataclass

from sympy import Expr, Rel, Symbol

from ..statement import Chain

# Relations that hold together, and the restrictions on their symbols.
Problem = tuple[list[Rel], list[Rel]]


@dataclass(frozen=True)
class Branch:
    """One alternative of an answer: `statements` describe it, where `conditions` hold."""

    # Relations and chains, each with a variable on its own.
    statements: tuple[Rel, ...]
    conditions: tuple[Rel, ...] = ()


def list_operands(statement: Rel | Chain) -> Sequence[Expr]:
    return statement.operands if isinstance(statement, Chain) else statement.args


def list_integer_parameters(statements: Sequence[Rel | Chain]) -> list[Symbol]:
    parameters = {
        symbol
        for statement in statements
        for operand in list_operands(statement)
        for symbol in operand.free_symbols
        if symbol.is_Dummy and symbol.is_integer
    }
    return sorted(parameters, key=lambda symbol: symbol.dummy_index)
