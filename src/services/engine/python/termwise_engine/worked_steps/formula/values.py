"""Converts between trees and SymPy, which does all of the computing."""

from collections.abc import Callable
from functools import reduce

from sympy import Basic, Determinant, Expr, Function, Integer, Rational, Rel, S, Symbol, pi

from ... import arithmetic
from ...calls import call_function
from ...context import RequestContext
from ...names import SOURCE_CONSTANTS
from ...printer import print_source
from .parser import UnsupportedSourceError, parse_formula
from .tree import (
    ONE,
    Node,
    create_product,
    create_symbol,
    is_call,
    list_names,
    replace_nodes,
    split_sign,
    walk_nodes,
)

_ATOM_PREFIX = "atom"
_DEGREE = Symbol("Degree", positive=True)


class Calculator:
    """The values of the nodes of one request. A variable is real unless declared otherwise."""

    def __init__(self, request: RequestContext, problem: Node) -> None:
        self._request = request
        self._values: dict[Node, Basic] = {}
        self._algebraic_values: dict[Node, Expr] = {}
        self._atoms: list[Node] = []
        self.uses_decimals = any(
            node.kind == "percent" or (node.kind == "number" and not node.text.isdigit())
            for node in walk_nodes(problem)
        )

    def compute_value(self, node: Node) -> Expr:
        """Return the value of `node`, with its calculus unevaluated. A statement has no value."""
        if node not in self._values:
            self._values[node] = self._build_value(node, self.compute_value)
        return self._values[node]

    def abstract_node(self, node: Node) -> Expr:
        """Return the value of `node` with each function, root or exponential as an opaque atom.

        SymPy can then expand and factor, and `write_value` gives `log(x, 2)` back unchanged.
        """
        if node not in self._algebraic_values:
            if node.kind == "degrees":
                value = self.abstract_node(node.children[0]) * _DEGREE
            elif _is_atom(node):
                value = self._create_atom(node)
            else:
                value = self._build_value(node, self.abstract_node)
            self._algebraic_values[node] = value
        return self._algebraic_values[node]

    def write_value(self, value: Basic | int) -> Node:
        """Return `value` as a textbook writes it."""
        node = parse_formula(print_source(value, self.uses_decimals))
        return replace_nodes(node, self._restore_node)

    def _restore_node(self, node: Node) -> Node | None:
        if node.kind == "undefinedCall" and node.text.startswith(_ATOM_PREFIX):
            return self._atoms[int(node.text.removeprefix(_ATOM_PREFIX))]
        degree = create_symbol(_DEGREE.name)
        if node == degree:
            return Node("degrees", (ONE,))
        if node.kind != "product" or degree not in node.children:
            return None
        factors = [replace_nodes(f, self._restore_node) for f in node.children if f != degree]
        if factors[0].kind != "number":
            return Node("degrees", (create_product(factors),))
        return create_product([Node("degrees", (factors[0],)), *factors[1:]])

    def _create_atom(self, node: Node) -> Expr:
        self._atoms.append(node)
        symbols = [self._create_symbol(name) for name in list_names(node)]
        return Function(f"{_ATOM_PREFIX}{len(self._atoms) - 1}")(*(symbols or [S.Zero]))

    def _create_symbol(self, name: str) -> Symbol:
        symbol = self._request.create_symbol(name)
        is_unrestricted = symbol.is_Symbol and symbol.is_commutative and symbol.is_complex is None
        return Symbol(name, **{**symbol.assumptions0, "real": True}) if is_unrestricted else symbol

    def _build_value(self, node: Node, build: Callable[[Node], Expr]) -> Basic:
        kind, children, text, operators = node
        match kind:
            case "number":
                return Integer(text) if text.isdigit() else Rational(text)
            case "mixedNumber":
                return sum(map(Rational, text.split()))
            case "symbol":
                return self._create_symbol(text)
            case "constant":
                return SOURCE_CONSTANTS[text]
            case "string":
                return text
            case "sum" if set(operators) <= {"+", "-"}:
                terms = zip(operators, map(build, children), strict=True)
                return arithmetic.add_terms([t if sign == "+" else -t for sign, t in terms])
            case "product":
                return reduce(arithmetic.multiply_values, map(build, children))
            case "quotient":
                return arithmetic.divide_values(*map(build, children))
            case "power":
                return arithmetic.raise_to_power(*map(build, children))
            case "degrees":
                return build(children[0]) * pi / 180
            case "percent":
                return build(children[0]) / 100
            case "transpose":
                return build(children[0]).T
            case "relation" if len(operators) == 1:
                return Rel(*map(build, children), "==" if operators == ("=",) else operators[0])
            case "tuple":
                return tuple(map(build, children))
            case "list":
                return list(map(build, children))
            case "undefinedCall":
                return Function(text, real=True)(*map(build, children))
            case "call":
                arguments = [build(child) for child in children if child.kind != "keyword"]
                keywords = {c.text: build(c.children[0]) for c in children if c.kind == "keyword"}
                value = call_function(text, arguments, keywords, self._request)
                return value.doit() if isinstance(value, Determinant) else value
            case _:
                raise UnsupportedSourceError(f"a {kind} with operators {operators} has no value")


def _is_atom(node: Node) -> bool:
    if node.kind == "power":
        exponent = split_sign(node.children[1])[1]
        return not (exponent.kind == "number" and exponent.text.isdigit())
    if is_call(node, "sqrt"):
        return node.children[0].kind != "number"
    return node.kind in ("call", "undefinedCall")
