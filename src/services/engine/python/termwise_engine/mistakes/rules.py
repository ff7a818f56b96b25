"""The form of a faulty rule, and the ways to write and apply one.

A form is "pattern -> template", as in `worked_steps.formula.patterns`. The letter of a wildcard
restricts it: `x` is the unknown, `u` and `v` contain it, `m` and `n` do not, and `j` and `k` are
numbers. An equation matches with its sides in either order.
"""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from typing import NamedTuple

from ..worked_steps.context import Context
from ..worked_steps.formula.patterns import fill_template, list_matches
from ..worked_steps.formula.shapes import is_literal
from ..worked_steps.formula.tree import Node, create_sum, is_sum, list_terms
from ..worked_steps.topics.relations.sides import is_equation
from .distance import Distance


class Variant(NamedTuple):
    result: Node
    bindings: Mapping[str, Node] = {}
    """The values of the names in the rule's sentence."""


Rewrite = Callable[[Node, Context], Iterable[Variant]]
"""Yields every result that a mistake can give for one node, the most typical first."""


@dataclass(frozen=True)
class FaultyRule:
    id: str
    title: str
    sentence: str
    """What is true instead. It may name a binding: "The {a} multiplies every term"."""
    rewrite: Rewrite
    max_distance: Distance = Distance.SCALED
    """How much correct work may follow the mistake within the same line."""
    accepts_line: Callable[[Node], bool] = lambda _line: True
    """Whether the student's line has the shape that this mistake leaves."""
    is_general: bool = False
    """True if the rule gives way to any other that fits as closely."""


def create_rewrite(*forms: str, where: Callable[..., object] | None = None) -> Rewrite:
    """Return the rewrite that has `forms`. `where` gets the wildcards as keywords."""
    pairs = [form.split(" -> ") for form in forms]

    def apply_forms(node: Node, context: Context) -> Iterator[Variant]:
        swapped = [node._replace(children=node.children[::-1])] if is_equation(node) else []
        subjects = [node, *swapped]
        for pattern, template in pairs:
            for match in (item for subject in subjects for item in list_matches(pattern, subject)):
                bindings = match.bindings
                if all(
                    _fits_wildcard(name, value, context) for name, value in bindings.items()
                ) and (not where or where(**bindings)):
                    result = fill_template(template, **{"x": context.unknown, **bindings})
                    yield Variant(match.replace_with(result), bindings)

    return apply_forms


def join_rewrites(*rewrites: Rewrite) -> Rewrite:
    return lambda node, context: (item for rewrite in rewrites for item in rewrite(node, context))


def list_variants(line: Node, rewrite: Rewrite, context: Context) -> list[Variant]:
    """Return `line` with `rewrite` applied at each single part, and then at all parts at once."""
    variants = list(_apply_once(line, rewrite, context))
    if len(variants) > 1:
        variants.append(Variant(_apply_everywhere(line, rewrite, context), variants[0].bindings))
    return variants


def _fits_wildcard(name: str, value: Node, context: Context) -> bool:
    match name:
        case "x":
            return value == context.unknown
        case "u" | "v":
            return context.has_unknown(value)
        case "m" | "n":
            return not context.has_unknown(value)
        case "j" | "k":
            return is_literal(value)
        case _:
            return True


def _list_operands(node: Node) -> list[Node]:
    """A term keeps its sign, so that `-(a + b)` matches within `x - (y + 1)`."""
    return list_terms(node) if is_sum(node) else list(node.children)


def _replace_operands(node: Node, operands: list[Node]) -> Node:
    return create_sum(operands) if is_sum(node) else node._replace(children=tuple(operands))


def _apply_once(node: Node, rewrite: Rewrite, context: Context) -> Iterator[Variant]:
    yield from rewrite(node, context)
    operands = _list_operands(node)
    for index, operand in enumerate(operands):
        for result, bindings in _apply_once(operand, rewrite, context):
            changed = [*operands[:index], result, *operands[index + 1 :]]
            yield Variant(_replace_operands(node, changed), bindings)


def _apply_everywhere(node: Node, rewrite: Rewrite, context: Context) -> Node:
    if variant := next(iter(rewrite(node, context)), None):
        return variant.result
    operands = [_apply_everywhere(operand, rewrite, context) for operand in _list_operands(node)]
    return _replace_operands(node, operands)
