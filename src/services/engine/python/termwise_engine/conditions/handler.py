"""The `findConditions` and `findSigns` requests."""

from typing import TypedDict

from sympy import Rel

from ..builder import build_object, has_quantity
from ..context import RequestContext
from ..printer import print_source
from ..real_analysis.implication import find_possible_signs
from ..real_analysis.reduction import list_facts, reduce_conditions
from ..real_analysis.relations import list_relations
from ..units.dimensions import Dimensions

_SIGN_NAMES: dict[frozenset[int], str] = {
    frozenset({1}): "positive",
    frozenset({-1}): "negative",
    frozenset({0}): "zero",
    frozenset({0, 1}): "nonnegative",
    frozenset({-1, 0}): "nonpositive",
}


class ConditionArguments(TypedDict):
    required: list[str]
    known: list[str]


class SignArguments(TypedDict):
    operands: list[str]
    known: list[str]


def find_conditions(args: ConditionArguments, context: RequestContext) -> dict[str, object]:
    texts = [*args["required"], *args["known"]]
    dimensions = Dimensions() if any(map(has_quantity, texts)) else None
    if dimensions:
        dimensions.read([build_object(text, context) for text in texts])
    context.omits_units = True
    conditions = reduce_conditions(
        _build_relations(args["required"], context), _build_relations(args["known"], context)
    )
    sources = [
        print_source(
            dimensions.attach_statement_units(condition) if dimensions else condition,
            context.uses_decimals,
            context.written_units,
        )
        for condition in conditions or []
    ]
    return {"conditions": sources, "isSatisfiable": conditions is not None}


def find_signs(args: SignArguments, context: RequestContext) -> dict[str, list[str]]:
    context.omits_units = True
    facts = list_facts(_build_relations(args["known"], context))
    operands = [build_object(text, context) for text in args["operands"]]
    signs = [find_possible_signs(operand, facts) for operand in operands]
    return {"signs": [_SIGN_NAMES.get(operand_signs, "unknown") for operand_signs in signs]}


def _build_relations(texts: list[str], context: RequestContext) -> list[Rel]:
    return [relation for text in texts for relation in list_relations(build_object(text, context))]
