"""The `runFunction` request."""

from collections.abc import Iterator
from itertools import islice
from typing import TypedDict

from sympy import Basic, ConditionSet, GroebnerBasis, PermutationMatrix, Tuple
from sympy.combinatorics import PermutationGroup
from sympy.integrals.transforms import IntegralTransform
from sympy.series.formal import FormalPowerSeries
from sympy.series.fourier import FourierSeries

from ..builder import build_object
from ..context import RequestContext
from ..errors import RefusalError
from ..nodes import is_undefined
from ..transforms.handler import TransformResult, serialize_result
from ..transforms.output import TransformOutput
from ..values import Formula
from .argument_faults import ArgumentFault, classify_error

_SERIES_TERM_COUNT = 6
_ITERATOR_ITEM_COUNT = 12
# Their iterators never end for an irrational number.
_ENDLESS_ITERATOR_NAMES = frozenset(
    {"continued_fraction_convergents", "continued_fraction_iterator"}
)


class FunctionArguments(TypedDict):
    name: str
    calls: list[str]


class FaultResult(TypedDict):
    argumentFault: ArgumentFault


def run_function(args: FunctionArguments, context: RequestContext) -> TransformResult | FaultResult:
    try:
        values = [build_object(call_text, context) for call_text in args["calls"]]
        outputs = [_convert_to_finite_output(args["name"], value) for value in values]
    except Exception as error:  # SymPy rejects arguments with arbitrary exception types.
        return {"argumentFault": classify_error(error)}
    return {"results": [serialize_result(output, context) for output in outputs]}


def _convert_to_finite_output(name: str, result: Formula) -> TransformOutput:
    """Turn `result` into a finite value, with a note if it is less than the whole answer."""
    match result:
        case None:
            raise RefusalError(f"{name} found no answer")
        case FourierSeries():
            return _truncate_fourier_series(result)
        case FormalPowerSeries():
            return TransformOutput(result.truncate(_SERIES_TERM_COUNT))
        case GroebnerBasis():
            return TransformOutput(list(result.exprs))
        case (PermutationMatrix() as permutation, blocks):
            return TransformOutput((permutation.as_explicit(), blocks.as_explicit()))
        case (PermutationGroup() as group, _):
            return TransformOutput(
                [generator.array_form for generator in group.generators],
                note=f"These permutations generate the group, which has {group.order()} elements",
            )
        case _ if name in _ENDLESS_ITERATOR_NAMES:
            return _truncate_iterator(result)
    parts = [part for part in _list_parts(result) if isinstance(part, Basic)]
    if any(is_undefined(part) for part in parts):
        raise RefusalError("The result is undefined")
    # A capitalized name is the constructor of the unevaluated form.
    is_unsolved = name.islower() and any(
        part.has(IntegralTransform, ConditionSet) for part in parts
    )
    return TransformOutput(result, note="No closed form was found" if is_unsolved else None)


def _list_parts(result: Formula) -> list[Formula]:
    if isinstance(result, list | tuple | Tuple):
        return [part for item in result for part in _list_parts(item)]
    return [result]


def _truncate_fourier_series(series: FourierSeries) -> TransformOutput:
    partial_sum = series.truncate(_SERIES_TERM_COUNT)
    is_complete = partial_sum == series.function.expand()
    return TransformOutput(
        partial_sum, note=None if is_complete else "These are only the first terms of the series"
    )


def _truncate_iterator(iterator: Iterator[Formula]) -> TransformOutput:
    items = list(islice(iterator, _ITERATOR_ITEM_COUNT + 1))
    if len(items) <= _ITERATOR_ITEM_COUNT:
        return TransformOutput(items)
    return TransformOutput(items[:-1], note=f"These are only the first {_ITERATOR_ITEM_COUNT}")
