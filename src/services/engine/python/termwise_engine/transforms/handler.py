"""The `applyTransform` request."""

from typing import TypedDict

from sympy import Basic

from ..builder import build_object
from ..context import RequestContext
from ..errors import RefusalError
from ..nodes import is_undefined
from ..printer import print_source
from .output import Result, TransformOutput
from .registry import TRANSFORMS


class TransformArguments(TypedDict):
    transform: str
    operands: list[str]
    parameters: dict[str, str]


class OperandResult(TypedDict):
    source: str | None
    conditions: list[str]
    note: str | None
    integerNames: list[str]
    hasComplexSolutions: bool


class TransformResult(TypedDict):
    results: list[OperandResult]


def apply_transform(args: TransformArguments, context: RequestContext) -> TransformResult:
    transform = TRANSFORMS[args["transform"]]
    parameters = {name: build_object(text, context) for name, text in args["parameters"].items()}
    operands = [build_object(text, context) for text in args["operands"]]
    results = [transform(operand, **parameters) for operand in operands]
    return {"results": [serialize_result(result, context) for result in results]}


def serialize_result(result: Result, context: RequestContext) -> OperandResult:
    """Return a bare value or a `TransformOutput` as the protocol's `OperandResult`."""
    output = result if isinstance(result, TransformOutput) else TransformOutput(result)
    if isinstance(output.value, Basic) and is_undefined(output.value):
        raise RefusalError("The result is undefined")
    conditions = [*context.conditions, *output.conditions]
    uses_decimals = context.uses_decimals and output.keeps_decimals
    return {
        "source": None if output.value is None else print_source(output.value, uses_decimals),
        "conditions": [print_source(relation, uses_decimals) for relation in conditions],
        "note": output.note or context.note,
        "integerNames": [*context.integer_names, *output.integer_names],
        "hasComplexSolutions": output.has_complex_solutions,
    }
