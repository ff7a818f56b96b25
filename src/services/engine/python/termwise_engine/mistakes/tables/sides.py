"""Mistakes in doing the same to both sides of an equation or an inequality."""

import math
from collections.abc import Callable, Iterator, Sequence
from itertools import combinations

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template
from ...worked_steps.formula.shapes import read_integer
from ...worked_steps.formula.tree import (
    ONE,
    ZERO,
    Node,
    apply_sign,
    create_integer,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    negate_node,
    split_quotient,
    split_sign,
)
from ..distance import Distance
from ..rules import FaultyRule, Rewrite, Variant, create_rewrite, join_rewrites

Sides = Sequence[Sequence[Node]]
"""The terms of each side."""
Position = tuple[int, int]
"""The index of a side, and that of a term in it."""
Scaling = tuple[Node, str]
"""A factor `a`, and the template that applies it to a term `t`."""


def _list_sides(node: Node) -> Sides:
    return [list_terms(side) for side in node.children] if node.kind == "relation" else []


def _list_positions(sides: Sides) -> list[Position]:
    return [(side, index) for side, terms in enumerate(sides) for index in range(len(terms))]


def _join_sides(relation: Node, sides: Sides) -> Node:
    return relation._replace(children=tuple(map(create_sum, sides)))


def _split_coefficient(term: Node, context: Context) -> tuple[Node, Node]:
    """Return the signed factors of `term` that are free of the unknown, and the others."""
    is_negative, magnitude = split_sign(term)
    factors = list_factors(magnitude)
    coefficient = create_product(item for item in factors if not context.has_unknown(item))
    rest = create_product(filter(context.has_unknown, factors))
    return apply_sign(is_negative, coefficient), rest


def _move_unchanged(node: Node, positions: Sequence[Position]) -> Variant:
    old_sides = _list_sides(node)
    moved = [(side, old_sides[side][index]) for side, index in positions]
    sides = [
        [term for index, term in enumerate(terms) if (side, index) not in positions]
        + [term for origin, term in moved if origin != side]
        for side, terms in enumerate(old_sides)
    ]
    term = moved[0][1]
    return Variant(_join_sides(node, sides), {"a": term, "b": negate_node(term)})


def _move_terms(node: Node, context: Context) -> Iterator[Variant]:
    """Move one term of a sum, or a term with the unknown one way and one without it the other."""
    sides = _list_sides(node)
    positions = [position for position in _list_positions(sides) if len(sides[position[0]]) > 1]
    yield from (_move_unchanged(node, [position]) for position in positions)
    for pair in combinations(positions, 2):
        first, second = (context.has_unknown(sides[side][index]) for side, index in pair)
        if first != second and pair[0][0] != pair[1][0]:
            yield _move_unchanged(node, pair)


def _move_side(node: Node, _context: Context) -> Iterator[Variant]:
    for side, terms in enumerate(_list_sides(node)):
        yield _move_unchanged(node, [(side, index) for index in range(len(terms))])


def _remove_term(node: Node, _context: Context) -> Iterator[Variant]:
    """Subtract a term from its own side, and in a double inequality from one other side."""
    sides = _list_sides(node)
    for side, index in _list_positions(sides):
        term = sides[side][index]
        for skipped in range(len(sides)) if len(sides[side]) > 1 else ():
            if skipped != side:
                changed = [
                    terms if other == skipped else [*terms, negate_node(term)]
                    for other, terms in enumerate(sides)
                ]
                yield Variant(_join_sides(node, changed), {"a": term})


def _list_divisions(sides: Sides, context: Context) -> list[Scaling]:
    parts = [_split_coefficient(term, context) for terms in sides for term in terms]
    common = create_integer(math.gcd(*(read_integer(number) or 0 for number, _ in parts)))
    divisors = [*(number for number, rest in parts if rest != ONE), common]
    return [(item, "t/a") for item in dict.fromkeys(divisors) if item not in (ZERO, ONE)]


def _list_multiplications(sides: Sides, _context: Context) -> list[Scaling]:
    below = dict.fromkeys(split_quotient(term)[1] for terms in sides for term in terms)
    numbers = [read_integer(item) or 0 for item in below]
    common = create_integer(math.lcm(*numbers)) if all(numbers) else create_product(below)
    return [(item, "t*a") for item in dict.fromkeys([common, *below]) if item != ONE]


def _list_skipped_sides(sides: Sides) -> list[list[Position]]:
    """A side that is 0 stays so in any case."""
    return [
        [(side, index) for index in range(len(terms))]
        for side, terms in enumerate(sides)
        if terms != [ZERO]
    ]


def _list_skipped_terms(sides: Sides) -> list[list[Position]]:
    """One term of a sum, all terms of a sum but one, or all terms of the line but one."""
    positions = _list_positions(sides)
    return [
        skipped
        for position in positions
        if len(sides[position[0]]) > 1
        for skipped in (
            [position],
            [other for other in positions if other != position and other[0] == position[0]],
            [other for other in positions if other != position],
        )
    ]


def _scale_partly(
    list_scalings: Callable[[Sides, Context], list[Scaling]],
    list_skipped: Callable[[Sides], list[list[Position]]],
) -> Rewrite:
    def scale_terms(node: Node, context: Context) -> Iterator[Variant]:
        sides = _list_sides(node)
        for factor, template in list_scalings(sides, context) if sides else ():
            for skipped in list_skipped(sides):
                changed = [
                    [
                        term
                        if (side, index) in skipped
                        else fill_template(template, t=term, a=factor)
                        for index, term in enumerate(terms)
                    ]
                    for side, terms in enumerate(sides)
                ]
                yield Variant(_join_sides(node, changed), {"a": factor})

    return scale_terms


def _remove_coefficient(template: str) -> Rewrite:
    """Return the rewrite of `a*u = c` as `u = template`, for any relation and any sign of `a`."""

    def isolate_unknown(node: Node, context: Context) -> Iterator[Variant]:
        for side in node.children if node.kind == "relation" else ():
            coefficient, rest = _split_coefficient(side, context)
            if not is_sum(side) and ONE not in (coefficient, rest):
                sides = (
                    rest if other is side else fill_template(template, a=coefficient, c=other)
                    for other in node.children
                )
                yield Variant(node._replace(children=tuple(sides)), {"a": coefficient})

    return isolate_unknown


SIDE_RULES = (
    FaultyRule(
        "movedWithoutSignChange",
        "A term moved without changing its sign",
        "Moving a term means taking it from both sides, so {a} becomes {b} on the other side.",
        _move_terms,
    ),
    FaultyRule(
        "movedWithoutSignChange",
        "A side moved without changing its signs",
        "Moving a side means subtracting it from both sides, so each of its terms changes sign.",
        _move_side,
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "termRemovedFromOneSide",
        "Only one side was changed",
        "To remove {a}, do the same to every side.",
        _remove_term,
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "oneSideDivided",
        "A side was not divided",
        "When one side is divided by {a}, the other must be too.",
        _scale_partly(_list_divisions, _list_skipped_sides),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "oneSideMultiplied",
        "A side was not multiplied",
        "When one side is multiplied by {a}, the other must be too.",
        _scale_partly(_list_multiplications, _list_skipped_sides),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "termNotDivided",
        "Not every term was divided",
        "Dividing by {a} divides every term on both sides.",
        _scale_partly(_list_divisions, _list_skipped_terms),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "termNotCleared",
        "Not every term was multiplied",
        "Multiplying by {a} multiplies every term on both sides, not only the fractions.",
        _scale_partly(_list_multiplications, _list_skipped_terms),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "oneSideUndone",
        "Only one side was changed",
        "Whatever undoes the power, root or logarithm must be done to the other side too.",
        create_rewrite(
            "sqrt(u) = c -> u = c",
            "u**k = c -> u = c",
            "u**k = c -> u = ±c",
            "log(u, g) = c -> u = c",
            "n**u = c -> u = c",
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "coefficientSubtracted",
        "A factor was subtracted",
        "The {a} multiplies the unknown, so divide both sides by it.",
        _remove_coefficient("c - a"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "multipliedForDivided",
        "It was multiplied, not divided",
        "The {a} multiplies the unknown, so divide both sides by it.",
        _remove_coefficient("c*a"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "dividedForMultiplied",
        "It was divided, not multiplied",
        "{u} is divided by {n}, so multiply both sides by {n}.",
        create_rewrite("u/n = c -> u = c/n"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "divisionUpsideDown",
        "The division is upside down",
        "Both sides are divided by {a}, so {a} is the denominator.",
        join_rewrites(_remove_coefficient("a/c"), create_rewrite("n/u = a -> u = a/n")),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "coefficientSignLost",
        "A minus sign was lost",
        "Divide both sides by {a}, with its sign.",
        _remove_coefficient("c/Abs(a)"),
        Distance.SIMPLIFIED,
    ),
)
