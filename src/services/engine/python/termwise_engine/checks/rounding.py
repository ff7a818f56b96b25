"""Finds the exact numbers that the decimals of a line may be rounded from."""

from collections.abc import Iterator, Sequence
from itertools import islice, product
from typing import TypedDict

from sympy import Add, Expr, Integer, Mul, Rational, Symbol, floor, log, pi, preorder_traversal

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.signs import approximate_number, is_real_number

_MAX_COMBINATION_COUNT = 6
# A decimal may also be an angle in degrees, or a percentage.
_SCALES = (Integer(1), 180 / pi, Integer(100))


class PrecisionJson(TypedDict):
    kind: str
    count: int


class DecimalJson(TypedDict):
    """A decimal of the next line, which stands there as the symbol `name`."""

    name: str
    text: str
    precision: PrecisionJson


def list_exact_values(
    decimals: Sequence[DecimalJson], numbers: Sequence[Expr]
) -> Iterator[dict[str, Expr]]:
    """Yield the ways to replace some of `decimals` with those of `numbers` that round to them."""
    sizes = [
        abs(number) * scale for scale in _SCALES for number in numbers if is_real_number(number)
    ]
    choices = [
        dict.fromkeys([*(size for size in sizes if rounds_to(size, item)), Rational(item["text"])])
        for item in decimals
    ]
    written = tuple(Rational(item["text"]) for item in decimals)
    for values in islice(product(*choices), _MAX_COMBINATION_COUNT):
        if values != written:
            yield {item["name"]: value for item, value in zip(decimals, values, strict=True)}


def rounds_to(number: Expr, decimal: DecimalJson) -> bool:
    value, precision = Rational(decimal["text"]), decimal["precision"]
    exponent = -precision["count"]
    if precision["kind"] == "significantFigures" and value != 0:
        exponent += floor(log(value, 10)) + 1
    return bool(abs(approximate_number(number) - value) <= Integer(10) ** exponent / 2)


def list_numbers(expressions: Sequence[Expr]) -> list[Expr]:
    """Return the parts of `expressions` that have no variable, the largest first."""
    numbers: list[Expr] = []
    for expression in map(evaluate_calculus, expressions):
        for node in preorder_traversal(expression):
            if isinstance(node, Add | Mul) and node.free_symbols:
                numbers.append(node.as_independent(*node.atoms(Symbol), as_Add=node.is_Add)[0])
            elif isinstance(node, Expr) and node.is_number:
                numbers.append(node)
    return list(dict.fromkeys(numbers))
