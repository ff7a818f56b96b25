"""Transforms of formulas with units.

The solver and the numeric methods need plain numbers. A formula whose dimensions agree holds in
any system of units, so they work on its magnitudes in SI base units, and the units are put back.
"""

import re
from collections.abc import Mapping
from dataclasses import replace

from sympy import Expr, Float

from ..errors import RefusalError
from ..printer.numbers import print_terminating_decimal
from ..units.definitions import Measurement, Unit
from ..units.dimensions import Dimensions
from ..units.display import describe_dimension
from ..values import Formula, Value
from .evaluation import convert_to_decimals, evaluate_exactly
from .output import Result, Transform, TransformOutput

_SOLVER_NAMES = frozenset({"solve", "solveNumerically", "solveForFunctions"})
_EVALUATION_NAMES = frozenset({"evaluate", "numericValue"})


def check_dimensions(operand: Formula) -> None:
    """Refuse `operand` if its units do not match."""
    Dimensions().read(operand)


def works_on_magnitudes(transform_name: str, operand: Formula) -> bool:
    is_scalar = isinstance(operand, Expr) and not operand.is_Matrix
    return transform_name in _SOLVER_NAMES or (is_scalar and transform_name in _EVALUATION_NAMES)


def transform_magnitudes(
    transform: Transform, operand: Formula, magnitudes: Formula, parameters: Mapping[str, Value]
) -> Result:
    """Apply `transform` to `magnitudes`, which is `operand` without its units."""
    dimensions = Dimensions()
    dimension = dimensions.resolve(dimensions.read(operand))
    result = transform(magnitudes, **parameters)
    output = result if isinstance(result, TransformOutput) else TransformOutput(result)
    value: Formula = output.value
    if transform is convert_to_decimals and value.is_Integer and value != 0 and dimension != 0:
        # A whole number of seconds need not be a whole number of hours.
        value = Float(value)
    has_magnitudes = output.note is not None and re.search(r"\b\d", output.note)
    return replace(
        output,
        value=dimensions.attach_units(value, dimension)
        if isinstance(value, Expr)
        else dimensions.attach_statement_units(value),
        conditions=[dimensions.attach_statement_units(item) for item in output.conditions],
        note=f"{output.note} (numbers in SI units)" if has_magnitudes else output.note,
    )


def convert_quantity(operand: Formula, magnitudes: Formula, unit: Unit) -> Measurement:
    """Return `operand` in `unit`: exactly if that is a short decimal, and rounded otherwise."""
    if not isinstance(operand, Expr) or operand.is_Matrix or operand.free_symbols:
        raise RefusalError("Only a value can be converted. Select a number with its unit")
    dimensions = Dimensions()
    dimension = dimensions.read(operand)
    if dimension is not None and (dimension := dimensions.resolve(dimension)) != unit.dimension:
        source, target = describe_dimension(dimension), describe_dimension(unit.dimension)
        raise RefusalError(f"This is {source}, so it can’t be converted to {target}")
    magnitude = evaluate_exactly(magnitudes / unit.scale - unit.offset).value
    if not (magnitude.is_Rational and print_terminating_decimal(magnitude)):
        magnitude = convert_to_decimals(magnitude)
    return Measurement(magnitude, unit)
