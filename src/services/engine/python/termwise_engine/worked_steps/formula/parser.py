"""Reads canonical source, which is how the app, the printer and the rules all write formulas."""

import re
from collections.abc import Callable
from functools import lru_cache

from ...names import SOURCE_CONSTANTS
from .tree import Kind, Node, create_negation, create_symbol

_TOKEN_PATTERN = re.compile(
    r'\d+ \d+/\d+|(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?|\w+(?:=(?!=))?|"[^"]*"|\*\*|[<>!]=|\.T|\S'
)
_SIGNS = ("+", "-", "±", "∓")
_OPERATORS = ("=", "!=", "<", "<=", ">", ">=")
_SUFFIXES: dict[str, Kind] = {"°": "degrees", "%": "percent", ".T": "transpose"}
_UNDEFINED_FUNCTION_NAMES = ("f", "g", "h")


class UnsupportedSourceError(ValueError):
    """The source has a notation that no rule knows, such as an index."""


@lru_cache(maxsize=1024)
def parse_formula(source: str) -> Node:
    """Return the tree of `source`. Brackets that the structure does not require are dropped."""
    parser = _Parser(_TOKEN_PATTERN.findall(source))
    formula = parser.parse_joined(
        "disjunction", "or", lambda: parser.parse_joined("system", ",", parser.parse_relation)
    )
    parser.expect("")
    return formula


class _Parser:
    def __init__(self, tokens: list[str]) -> None:
        self._tokens = ["", *reversed(tokens)]

    def accept(self, *expected: str) -> str | None:
        return self._tokens.pop() if self._tokens[-1] in expected else None

    def expect(self, expected: str) -> None:
        if self.accept(expected) is None:
            raise UnsupportedSourceError(f"expected {expected!r}, got {self._tokens[-1]!r}")

    def parse_joined(self, kind: Kind, separator: str, parse_part: Callable[[], Node]) -> Node:
        parts = [parse_part()]
        while self.accept(separator):
            parts.append(parse_part())
        return parts[0] if len(parts) == 1 else Node(kind, tuple(parts))

    def parse_relation(self) -> Node:
        sides = [self._parse_sum()]
        operators: list[str] = []
        while operator := self.accept(*_OPERATORS):
            operators.append(operator)
            sides.append(self._parse_sum())
        return Node("relation", tuple(sides), operators=tuple(operators)) if operators else sides[0]

    def _parse_element(self) -> Node:
        if re.fullmatch(r"\w+=", self._tokens[-1]):
            name = self._tokens.pop()[:-1]
            return Node("keyword", (self._parse_element(),), name)
        return self.parse_joined(
            "disjunction", "or", lambda: self.parse_joined("system", "and", self.parse_relation)
        )

    def _parse_sum(self) -> Node:
        signs = [self.accept(*_SIGNS) or "+"]
        terms = [self._parse_term()]
        while sign := self.accept(*_SIGNS):
            signs.append(sign)
            terms.append(self._parse_term())
        return terms[0] if signs == ["+"] else Node("sum", tuple(terms), operators=tuple(signs))

    def _parse_term(self) -> Node:
        factors = [self._parse_factor()]
        while operator := self.accept("*", "/"):
            operand = self._parse_factor()
            if operator == "*":
                factors.append(operand)
            else:
                factors = [Node("quotient", (_join_factors(factors), operand))]
        return _join_factors(factors)

    def _parse_factor(self) -> Node:
        if sign := self.accept(*_SIGNS):
            return create_negation(self._parse_factor(), sign)
        base = self._parse_primary()
        while suffix := self.accept(*_SUFFIXES):
            base = Node(_SUFFIXES[suffix], (base,))
        return Node("power", (base, self._parse_factor())) if self.accept("**") else base

    def _parse_primary(self) -> Node:
        if self.accept("["):
            return Node("list", self._parse_list("]"))
        if self.accept("("):
            items = self._parse_list(")")
            return items[0] if len(items) == 1 else Node("tuple", items)
        token = self._tokens.pop()
        if re.match(r"\.?\d", token):
            return Node("mixedNumber" if " " in token else "number", text=token)
        if token.startswith('"'):
            return Node("string", text=token[1:-1])
        if not token.isidentifier():
            raise UnsupportedSourceError(f"expected an operand, got {token!r}")
        if self.accept("("):
            return self._parse_call(token)
        return Node("constant", text=token) if token in SOURCE_CONSTANTS else create_symbol(token)

    def _parse_call(self, name: str) -> Node:
        arguments = self._parse_list(")")
        if name == "Symbol":
            return create_symbol(arguments[0].text)
        if name == "Function":
            self.expect("(")
            return Node("undefinedCall", self._parse_list(")"), arguments[0].text)
        is_undefined = name in _UNDEFINED_FUNCTION_NAMES
        return Node("undefinedCall" if is_undefined else "call", arguments, name)

    def _parse_list(self, closing: str) -> tuple[Node, ...]:
        items: list[Node] = []
        while self._tokens[-1] != closing:
            items.append(self._parse_element())
            if not self.accept(","):
                break
        self.expect(closing)
        return tuple(items)


def _join_factors(factors: list[Node]) -> Node:
    return factors[0] if len(factors) == 1 else Node("product", tuple(factors))
