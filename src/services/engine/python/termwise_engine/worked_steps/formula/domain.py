"""Where a formula, as written, has a real value, and whether a statement holds at a point."""

from collections.abc import Iterator, Mapping
from itertools import pairwise

from sympy import Expr, Rel, Symbol

from ...real_analysis.signs import is_true
from .tree import (
    NO_SOLUTION,
    ONE,
    ZERO,
    Node,
    create_call,
    create_relation,
    has_call,
    is_call,
    negate_node,
    replace_children,
    split_quotient,
    split_sign,
    walk_nodes,
)
from .values import Calculator

Point = Mapping[Symbol, Expr]

CALCULUS_NAMES = ("Derivative", "Integral", "Limit", "Subs", "Sum", "Product")

_POLE_FUNCTIONS = {"tan": "cos", "sec": "cos", "cot": "sin", "csc": "sin"}


def list_restrictions(node: Node) -> Iterator[Node]:
    """Yield the relations that must hold for `node` to be real, innermost first."""
    if is_call(node, *CALCULUS_NAMES):
        return
    for child in node.children:
        yield from list_restrictions(child)
    match node:
        case Node("quotient", (_, denominator)):
            yield create_relation(denominator, "!=", ZERO)
        case Node("power", (base, exponent)) if not has_call(base, "Matrix"):
            is_negative, magnitude = split_sign(exponent)
            if is_negative and magnitude.kind != "symbol":
                yield create_relation(base, "!=", ZERO)
            if split_quotient(magnitude)[1] != ONE or "." in magnitude.text:
                yield create_relation(base, ">=", ZERO)
        case Node("call", (radicand,), "sqrt"):
            yield create_relation(radicand, ">=", ZERO)
        case Node("call", (radicand, Node("number", _, degree)), "root") if degree[-1] in "02468":
            yield create_relation(radicand, ">=", ZERO)
        case Node("call", (argument, *bases), "log"):
            yield from (create_relation(operand, ">", ZERO) for operand in (argument, *bases))
            yield from (create_relation(base, "!=", ONE) for base in bases)
        case Node("call", (angle,), name) if name in _POLE_FUNCTIONS:
            yield create_relation(create_call(_POLE_FUNCTIONS[name], angle), "!=", ZERO)
        case Node("call", (ratio,), "asin" | "acos"):
            yield create_relation(ratio, ">=", negate_node(ONE))
            yield create_relation(ratio, "<=", ONE)


def list_differences(statement: Node, calculator: Calculator) -> list[Expr]:
    """Return the differences of sides whose signs decide whether `statement` holds."""
    return [
        calculator.compute_value(left) - calculator.compute_value(right)
        for branch in list_branches(statement)
        for relation in (*walk_nodes(branch), *list_restrictions(branch))
        if relation.kind == "relation"
        for left, right in pairwise(relation.children)
    ]


def list_branches(node: Node) -> list[Node]:
    """Return `node` with its upper signs and with its lower signs, or alone if it has no ±."""

    def choose_signs(part: Node, signs: Mapping[str, str]) -> Node:
        part = replace_children(part, [choose_signs(child, signs) for child in part.children])
        operators = tuple(signs.get(operator, operator) for operator in part.operators)
        return part.children[0] if operators == ("+",) else part._replace(operators=operators)

    choices = ({"±": "+", "∓": "-"}, {"±": "-", "∓": "+"})
    return list(dict.fromkeys(choose_signs(node, signs) for signs in choices))


def is_defined_at(node: Node, point: Point, calculator: Calculator) -> bool:
    return all(_compare_sides(item, point, calculator) for item in list_restrictions(node))


def holds_at(statement: Node, point: Point, calculator: Calculator) -> bool:
    """Whether `statement` is true at `point`, which gives every symbol a value."""
    match statement:
        case Node("disjunction", parts):
            return any(holds_at(part, point, calculator) for part in parts)
        case Node("system", parts):
            return all(holds_at(part, point, calculator) for part in parts)
        case Node("relation"):
            return any(
                is_defined_at(branch, point, calculator)
                and _compare_sides(branch, point, calculator)
                for branch in list_branches(statement)
            )
        case Node("call", (element, members), "Contains"):
            value = calculator.compute_value(element).xreplace(point)
            return value in calculator.compute_value(members)
        case _:
            return statement != NO_SOLUTION


def _compare_sides(relation: Node, point: Point, calculator: Calculator) -> bool:
    sides = [calculator.compute_value(side).xreplace(point) for side in relation.children]
    return all(
        is_true(Rel(left - right, 0, "==" if operator == "=" else operator, evaluate=False))
        for (left, right), operator in zip(pairwise(sides), relation.operators, strict=True)
    )
