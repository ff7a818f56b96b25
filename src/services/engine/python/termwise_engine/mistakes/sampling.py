"""Evaluates a tree in floating point. Building each variant in SymPy would miss the deadline."""

import math
from collections.abc import Callable, Mapping
from functools import lru_cache
from typing import NamedTuple

from mpmath import fp

from ..numeric import FLOAT_FUNCTIONS
from ..worked_steps.formula.tree import Node

SLOPE = "Slope"
"""Within a first derivative, `Slope(a, b)` has the value of `a` and the derivative `b`."""

# Irregular values, so that no pole or coincidence of a textbook problem falls on them.
_SAMPLES = (0.4137, 1.3719, 2.2903, 0.7331, 5.6173, 12.8311, -0.6127, -3.4519)
SAMPLE_COUNT = len(_SAMPLES)
POSITIVE_SAMPLE_COUNT = sum(sample > 0 for sample in _SAMPLES)

_CONSTANTS = {"e": math.e, "pi": math.pi}
_SIGNS = {"+": 1, "-": -1}
_FUNCTIONS: dict[str, Callable[..., float]] = {
    **FLOAT_FUNCTIONS,
    "cbrt": lambda value: math.copysign(abs(value) ** (1 / 3), value),
    "root": lambda value, degree: math.pow(value, 1 / degree),
    "sqrt": math.sqrt,
}
_STEP = 1e-3
# The offsets and weights of the five-point central difference.
_STENCIL = ((-2, 1 / 12), (-1, -8 / 12), (1, 8 / 12), (2, -1 / 12))
_QUADRATURE_DEGREE = 3


class _Point(NamedTuple):
    sample: float
    bound_values: Mapping[str, float] = {}
    origin: "_Point | None" = None
    """The point at which the enclosing first derivative is taken, `offset` away from this one."""
    offset: float = 0

    def get_value(self, name: str) -> float:
        return self.bound_values.get(name, self.sample * _get_scale(name, self.sample))

    def bind_value(self, name: str, value: float) -> "_Point":
        return _Point(self.sample, {**self.bound_values, name: value})


@lru_cache(maxsize=4096)
def evaluate_sample(node: Node, sample_index: int) -> float:
    """Return the value of `node` at one of the fixed points, or NaN if it has no real value."""
    try:
        return _evaluate_node(node, _Point(_SAMPLES[sample_index]))
    except (ArithmeticError, LookupError, TypeError, ValueError):
        return math.nan


@lru_cache(maxsize=256)
def _get_scale(name: str, sample: float) -> float:
    """A factor near 1 that varies with both arguments, so that variables are independent."""
    return 1 + math.sin(int.from_bytes(name.encode(), "big") * sample) / 3


def _evaluate_node(node: Node, point: _Point) -> float:
    kind, children, text, operators = node
    match node:
        case Node("number"):
            return float(text)
        case Node("symbol"):
            return point.get_value(text)
        case Node("constant"):
            return _CONSTANTS[text]
        case Node("call", (body, Node("symbol", _, name)), "Derivative"):
            return _estimate_derivative(body, name, point)
        case Node("call", (body, Node("tuple", (Node("symbol", _, name), *limits))), "Integral"):
            return fp.quad(
                lambda value: _evaluate_node(body, point.bind_value(name, value)),
                [_evaluate_node(limit, point) for limit in limits],
                maxdegree=_QUADRATURE_DEGREE,
            )
        case Node("call", (body, _), "Integral") if point.origin:
            return _evaluate_node(body, point.origin) * point.offset
        case Node("call", (body, slope)) if text == SLOPE and point.origin:
            value = _evaluate_node(body, point.origin)
            return value + _evaluate_node(slope, point.origin) * point.offset
    values = [_evaluate_node(child, point) for child in children]
    match kind:
        case "sum":
            return sum(_SIGNS[sign] * value for sign, value in zip(operators, values, strict=True))
        case "product":
            return math.prod(values)
        case "quotient":
            return values[0] / values[1]
        case "power":
            return math.pow(*values)
        case "undefinedCall":
            # Any smooth function can stand for an unknown one.
            return 2 + math.sin(_get_scale(text, 1) * sum(values))
        case _:
            return _FUNCTIONS[text](*values)


def _estimate_derivative(body: Node, name: str, point: _Point) -> float:
    # `Slope` has no curvature, so it has no value within a second derivative.
    origin = None if point.origin else point
    total = 0.0
    for step_count, weight in _STENCIL:
        offset = step_count * _STEP
        neighbor = point.bind_value(name, point.get_value(name) + offset)
        total += weight * _evaluate_node(body, neighbor._replace(origin=origin, offset=offset))
    return total / _STEP
