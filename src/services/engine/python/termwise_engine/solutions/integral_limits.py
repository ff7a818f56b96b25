"""The fundamental theorem of calculus: an antiderivative between two limits."""

import re
from typing import Any

from sympy import Symbol, limit

from ..nodes import is_undefined
from .rewrites import Part, Rewrite
from .step_log import StepLog

Limits = tuple[Any, Any]

# Every antiderivative is found before the limits are put in, and only then is anything computed.
_INSERTION_PRIORITY = -1
_EVALUATION_PRIORITY = -2


def evaluate_at_limit(expression: Any, variable: Symbol, limits: Limits, index: int) -> Any:
    """The value at `limits[index]`, approached from inside the interval if it has none there."""
    if _has_value_at(expression, variable, limits[index]):
        return expression.subs(variable, limits[index])
    return limit(expression, variable, limits[index], _get_direction(limits, index))


def create_limits_part(antiderivative: Any, variable: Symbol, limits: Limits, log: StepLog) -> Part:
    """`antiderivative` at the upper limit minus at the lower one, and the steps to evaluate it."""
    upper, lower = (
        _create_end_part(antiderivative, variable, limits, index, log) for index in (1, 0)
    )
    return Part("{} - {}", upper.value - lower.value, [upper, lower])


def _create_end_part(
    antiderivative: Any, variable: Symbol, limits: Limits, index: int, log: StepLog
) -> Part:
    end = limits[index]
    value = evaluate_at_limit(antiderivative, variable, limits, index)
    result = Part(log.print_value(value), value)
    arguments = (
        f"{log.print_value(antiderivative)}, {log.print_value(variable)}, {log.print_value(end)}"
    )
    if _has_value_at(antiderivative, variable, end):
        name = re.escape(log.print_value(variable))
        filled = re.sub(
            rf'(?<![\w"]){name}(?![\w"])',
            f"({log.print_value(end)})",
            log.print_value(antiderivative),
        )
        evaluation = Rewrite("Work out each value", result, priority=_EVALUATION_PRIORITY)
        rewrite = Rewrite(
            "Put in the upper and lower limits",
            Part(filled, value, rewrite=evaluation),
            priority=_INSERTION_PRIORITY,
        )
        return Part(f"Subs({arguments})", value, rewrite=rewrite)
    direction = "" if end.is_infinite else f', dir="{_get_direction(limits, index)}"'
    rewrite = Rewrite("Find the limit", result, priority=_EVALUATION_PRIORITY)
    return Part(f"Limit({arguments}{direction})", value, rewrite=rewrite)


def _has_value_at(expression: Any, variable: Symbol, point: Any) -> bool:
    return not point.is_infinite and not is_undefined(expression.subs(variable, point))


def _get_direction(limits: Limits, index: int) -> str:
    return "-" if (limits[index] - limits[1 - index]).is_extended_positive else "+"
