"""The `applyTransform` request."""

from dataclasses import replace
from functools import partial
from typing import TypedDict

from sympy import Basic

from ..builder import build_object, has_quantity
from ..context import RequestContext
from ..errors import RefusalError
from ..nodes import is_undefined
from ..printer import print_source
from .output import Result, TransformOutput
from .quantities import convert_quantity, transform_magnitudes, works_on_magnitudes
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
    if args["transform"] == "convertUnit" or any(map(has_quantity, args["operands"])):
        results = [_transform_quantities(args, text, context) for text in args["operands"]]
        return {"results": [serialize_result(result, context) for result in results]}
    transform = TRANSFORMS[args["transform"]]
    parameters = {name: build_object(text, context) for name, text in args["parameters"].items()}
    operands = [build_object(text, context) for text in args["operands"]]
    results = [transform(operand, **parameters) for operand in operands]
    return {"results": [serialize_result(result, context) for result in results]}


def _transform_quantities(args: TransformArguments, text: str, context: RequestContext) -> Result:
    name = args["transform"]
    parameters = {key: build_object(item, context) for key, item in args["parameters"].items()}
    target_units = list(context.written_units)
    operand = build_object(text, context)
    if name != "convertUnit" and not works_on_magnitudes(name, operand):
        return TRANSFORMS[name](operand, **parameters)
    magnitudes = build_object(text, replace(context, omits_units=True, conditions=[]))
    if name == "convertUnit":
        return TransformOutput(convert_quantity(operand, magnitudes, target_units[0]))
    return transform_magnitudes(TRANSFORMS[name], operand, magnitudes, parameters)


def serialize_result(result: Result, context: RequestContext) -> OperandResult:
    """Return a bare value or a `TransformOutput` as the protocol's `OperandResult`."""
    output = result if isinstance(result, TransformOutput) else TransformOutput(result)
    if isinstance(output.value, Basic) and is_undefined(output.value):
        raise RefusalError("The result is undefined")
    conditions = [*context.conditions, *output.conditions]
    uses_decimals = context.uses_decimals and output.keeps_decimals
    print_value = partial(
        print_source, uses_decimals=uses_decimals, written_units=context.written_units
    )
    return {
        "source": None if output.value is None else print_value(output.value),
        "conditions": [print_value(relation) for relation in conditions],
        "note": output.note or context.note,
        "integerNames": [*context.integer_names, *output.integer_names],
        "hasComplexSolutions": output.has_complex_solutions,
    }
