"""Products and quotients of numbers in scientific notation."""

from sympy import floor, log

from ...printer.numbers import print_terminating_decimal
from ..context import Context
from ..formula.shapes import is_literal, list_fraction_factors
from ..formula.tree import (
    Node,
    create_integer,
    create_negation,
    create_product,
    create_quotient,
    create_sum,
    split_power,
)
from ..rules import Step

_TEN = create_integer(10)


def _is_power_of_ten(factor: Node) -> bool:
    return factor.kind == "power" and factor.children[0] == _TEN and is_literal(factor.children[1])


def _write_scientific_notation(mantissa: Node, exponent: Node) -> Node:
    return Node("product", (mantissa, Node("power", (_TEN, exponent))))


def compute_in_scientific_notation(line: Node, context: Context) -> list[Step] | None:
    above, below = list_fraction_factors(line)
    numbers = [[factor for factor in part if factor.kind == "number"] for part in (above, below)]
    upper, lower = (
        [split_power(item)[1] for item in part if _is_power_of_ten(item)] for part in (above, below)
    )
    number_count, power_count = sum(map(len, numbers)), len(upper + lower)
    if number_count < 2 or power_count < 2 or number_count + power_count < len(above + below):
        return None
    mantissa = create_quotient(create_product(numbers[0]), create_product(numbers[1]))
    exponent = create_sum([*upper, *map(create_negation, lower)])
    value, order = context.compute_value(mantissa), context.compute_value(exponent)
    shift = floor(log(value, 10)) if value > 0 else 0
    texts = [print_terminating_decimal(item) for item in (value, value / 10**shift)]
    if not texts[0] or not texts[1]:
        return None
    hint = "Multiplying powers of 10 adds their exponents, and dividing subtracts them."
    steps = [
        Step(
            _write_scientific_notation(mantissa, exponent),
            "Group the numbers, and the powers of 10",
            hint,
        ),
        Step(
            _write_scientific_notation(Node("number", text=texts[0]), context.write_value(order)),
            "Work out each part",
        ),
        Step(
            _write_scientific_notation(
                Node("number", text=texts[1]), context.write_value(order + shift)
            ),
            "Move the decimal point",
            "The number in front must be at least 1, and less than 10.",
        ),
    ]
    return steps if shift else steps[:2]
