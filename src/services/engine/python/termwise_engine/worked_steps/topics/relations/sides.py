"""What the rules for relations ask about their sides."""

from collections.abc import Callable, Iterator

from sympy import Expr

from ...context import Context
from ...formula.shapes import IMAGINARY_UNIT, has_plus_minus, is_statement, read_integer
from ...formula.source import quote_node
from ...formula.tree import (
    NO_SOLUTION,
    ONE,
    ZERO,
    Node,
    apply_sign,
    contains_node,
    create_product,
    create_relation,
    create_sum,
    is_call,
    list_factors,
    list_names,
    list_terms,
    negate_node,
    split_quotient,
    split_sign,
)
from ...rules import Rule, Step

REVERSED_OPERATORS = {"=": "=", "!=": "!=", "<": ">", "<=": ">=", ">": "<", ">=": "<="}

SidesRule = Callable[[Node, Node, Context], Step | list[Step] | None]


def is_equation(node: Node) -> bool:
    return node.kind == "relation" and node.operators == ("=",)


def create_equation(left: Node, right: Node) -> Node:
    return create_relation(left, "=", right)


def is_inequality(node: Node) -> bool:
    return node.kind == "relation" and "=" not in node.operators


def on_equation(rule: SidesRule) -> Rule:
    """Decorate a rule that takes the two sides of an equation in the unknown."""

    def apply_rule(node: Node, context: Context) -> Step | list[Step] | None:
        is_candidate = is_equation(node) and context.has_unknown(node) and not has_plus_minus(node)
        return rule(node.children[0], node.children[1], context) if is_candidate else None

    return apply_rule


def get_subject_index(relation: Node) -> int:
    """The side on which the unknown ends up: the left one, or the middle of `a < x < b`."""
    return len(relation.children) - 2


def is_solved(line: Node, context: Context) -> bool:
    if line.kind == "disjunction":
        return all(is_solved(case, context) for case in line.children)
    if line.kind != "relation":
        return line == NO_SOLUTION or is_call(line, "Contains")
    others = list(line.children)
    subject = others.pop(get_subject_index(line))
    return subject == context.unknown and not any(map(context.has_unknown, others))


def list_kernels(node: Node, context: Context) -> list[Node]:
    """Return the parts in which `node` is a rational function: `x`, `sin(x)`, `2**x`."""

    def walk_arithmetic(part: Node) -> Iterator[Node]:
        if part.kind == "power" and read_integer(part.children[1]) is not None:
            yield from walk_arithmetic(part.children[0])
        elif part.kind in ("relation", "sum", "product", "quotient"):
            yield from (kernel for child in part.children for kernel in walk_arithmetic(child))
        elif context.has_unknown(part):
            yield part

    return list(dict.fromkeys(walk_arithmetic(node)))


def split_term(term: Node, context: Context) -> tuple[Node, Node]:
    """Return the coefficient of `term`, with its sign, and the factors that have the unknown."""
    is_negative, magnitude = split_sign(term)
    numerator, denominator = split_quotient(magnitude)
    if context.has_unknown(denominator):
        return apply_sign(is_negative, ONE), magnitude
    factors = list_factors(numerator)
    constant = context.abstract_node(
        create_product(f for f in factors if not context.has_unknown(f))
    )
    coefficient = (-1 if is_negative else 1) * constant / context.abstract_node(denominator)
    return context.write_value(coefficient), create_product(filter(context.has_unknown, factors))


def list_unknown_terms(node: Node, context: Context) -> list[Node]:
    sides = node.children if node.kind == "relation" else [node]
    return [term for side in sides for term in list_terms(side) if context.has_unknown(term)]


def get_difference(left: Node, right: Node, context: Context) -> Expr:
    return context.abstract_node(left) - context.abstract_node(right)


def _get_like_part(term: Node, context: Context) -> Expr | None:
    """Return `term` without its number. A term with ± is like no other."""
    return None if has_plus_minus(term) else context.abstract_node(term).as_coeff_Mul()[1]


def _subtract_terms(side: Node, terms: list[Node], context: Context) -> Node:
    """Return `side` minus `terms`, with like terms combined and all others as written."""
    remaining = [term for term in list_terms(side) if term != ZERO]
    for term in terms:
        like_parts = [_get_like_part(other, context) for other in remaining]
        if _get_like_part(term, context) not in like_parts:
            remaining.insert(0 if has_plus_minus(side) else len(remaining), negate_node(term))
            continue
        index = (
            remaining.index(term)
            if term in remaining
            else like_parts.index(_get_like_part(term, context))
        )
        difference = context.abstract_node(remaining[index]) - context.abstract_node(term)
        remaining[index : index + 1] = [context.write_value(difference)] if difference != 0 else []
    return create_sum(remaining)


def move_terms(relation: Node, terms: list[Node], context: Context, hint: str = "") -> Step:
    """Subtract `terms` from every side."""
    sides = tuple(_subtract_terms(side, terms, context) for side in relation.children)
    target = name_sides(relation)
    if split_sign(terms[0])[0]:
        title = f"Add {quote_node(create_sum(map(negate_node, terms)))} to {target}"
    else:
        title = f"Subtract {quote_node(create_sum(terms))} from {target}"
    return Step(relation._replace(children=sides), title, hint)


def name_sides(relation: Node) -> str:
    return "both sides" if len(relation.children) == 2 else "all three parts"


def reverse_relation(relation: Node) -> Node:
    """The same relation, read from right to left."""
    operators = tuple(REVERSED_OPERATORS[operator] for operator in reversed(relation.operators))
    return Node("relation", relation.children[::-1], operators=operators)


def flip_operators(relation: Node) -> Node:
    """Reverse the signs, as multiplying by a negative does. A chain stays in increasing order."""
    flipped = relation._replace(
        operators=tuple(REVERSED_OPERATORS[item] for item in relation.operators)
    )
    return reverse_relation(flipped) if len(relation.children) > 2 else flipped


def list_bounds(context: Context) -> list[Node]:
    """Return the conditions that are about the unknown alone."""
    relations = (item for item in context.conditions if item.kind == "relation")
    return [item for item in relations if list_names(item) == [context.unknown.text]]


def is_real_problem(context: Context) -> bool:
    """False if the problem has `i` or a complex unknown, or asks for eigenvalues."""
    is_real_statement = is_statement(context.problem) and not contains_node(
        context.problem, IMAGINARY_UNIT
    )
    return is_real_statement and bool(context.compute_value(context.unknown).is_real)


def require_real_root(radicand: Node, context: Context) -> tuple[Node, ...]:
    """Return the condition `radicand >= 0`, if it depends on a parameter."""
    value = context.compute_value(radicand)
    return (
        () if value.is_number or value.is_nonnegative else (create_relation(radicand, ">=", ZERO),)
    )


def conclude_no_solution(reason: str) -> Step:
    return Step(NO_SOLUTION, reason)
