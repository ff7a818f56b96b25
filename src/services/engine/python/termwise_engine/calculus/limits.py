"""Limits, which are two-sided unless a side is given."""

from typing import Any

from sympy import (
    AccumBounds,
    Limit,
    Piecewise,
    Pow,
    S,
    cancel,
    ceiling,
    exp,
    factor_terms,
    floor,
    limit,
    limit_seq,
    pi,
    simplify,
    trigsimp,
)
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..errors import RefusalError
from ..nodes import find_nodes, is_undefined
from ..printer import print_source
from ..real_root import expand_real_roots

_NO_CLOSED_FORM_MESSAGE = "No closed form was found for this limit"
_DEPENDENCE_MESSAGE = "This limit depends on the other symbols; declare their signs in Symbols"
_PHASES = (S.Zero, pi / 4, pi / 2, pi, 3 * pi / 2)


def evaluate_limit(node: Any) -> Any:
    expression, variable, point, direction = node.args
    expression = expand_real_roots(expression)
    if str(direction) != "+-" or point.is_infinite:
        return _evaluate_one_side(expression, variable, point, str(direction))
    left, right = (_evaluate_one_side(expression, variable, point, side) for side in "-+")
    if left == right or (left.is_finite and simplify(left - right) == 0):
        return right
    raise RefusalError(
        f"The limit does not exist: {_describe_value(left)} from the left, "
        f"{_describe_value(right)} from the right"
    )


def _evaluate_one_side(expression: Any, variable: Any, point: Any, side: str) -> Any:
    expression = expression.replace(
        lambda node: isinstance(node, Piecewise),
        lambda node: _select_piece(node, variable, point, side),
    )
    try:
        value = _compute_limit(expression, variable, point, side)
    except NotImplementedError as error:
        has_parameters = bool(expression.free_symbols - {variable})
        raise RefusalError(
            _DEPENDENCE_MESSAGE if has_parameters else _NO_CLOSED_FORM_MESSAGE
        ) from error
    if any(power.has(S.Infinity, S.NegativeInfinity) for power in value.atoms(Pow, exp)):
        raise RefusalError(_DEPENDENCE_MESSAGE)
    if value.has(AccumBounds) and _is_oscillating(expression, variable, point, side):
        raise RefusalError("The limit does not exist: the values oscillate")
    if value.has(Limit, AccumBounds, S.NaN, S.ComplexInfinity):
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
    return value


def _compute_limit(expression: Any, variable: Any, point: Any, side: str) -> Any:
    """Take a limit with `(-1)**n` as that of a sequence, since only integers make it real."""
    alternates = any(
        power.base.is_negative and power.exp.has(variable) for power in expression.atoms(Pow)
    )
    if not (alternates and point is S.Infinity):
        value: Any = limit(expression, variable, point, side)
        # SymPy bounds each sine by itself, so it misses that `sin(x)**2 + cos(x)**2` is constant.
        if value.has(AccumBounds):
            value = limit(factor_terms(trigsimp(expression)), variable, point, side)
        return value
    value = limit_seq(expression, variable)
    return S.NaN if value is None else value


def _is_oscillating(expression: Any, variable: Any, point: Any, side: str) -> bool:
    """Whether fixing the phase of the periodic parts in different ways gives different limits."""
    calls = [
        call
        for call in find_nodes(expression, variable, TrigonometricFunction)
        if limit(call.args[0], variable, point, side).is_infinite
    ]
    if not calls:
        return not expression.has(floor, ceiling)
    ratios = [cancel(call.args[0] / calls[0].args[0]) for call in calls]
    if not all(ratio.is_Rational for ratio in ratios):
        return False
    limits: set[Any] = set()
    for phase in _PHASES:
        values = {call: call.func(ratio * phase) for call, ratio in zip(calls, ratios, strict=True)}
        if not is_undefined(instance := expression.xreplace(values)):
            limits.add(simplify(limit(instance, variable, point, side)))
    return len(limits) > 1


def _select_piece(piecewise: Any, variable: Any, point: Any, side: str) -> Any:
    """Return the piece that applies beside `point`. SymPy takes the one that applies at it."""
    for piece, condition in piecewise.args:
        if condition.free_symbols - {variable} or not point.is_number:
            break
        region = condition.as_set()
        if point.is_infinite:
            is_approached = point in (region.inf, region.sup) if region else False
        else:
            distances = [abs(bound - point) for bound in region.boundary if bound != point]
            offset = min(distances, default=S.One) / 2
            is_approached = (point + offset if side == "+" else point - offset) in region
        if is_approached:
            return piece
    raise RefusalError(_NO_CLOSED_FORM_MESSAGE)


def _describe_value(value: Any) -> str:
    text = print_source(value).replace("-", "−")
    return text.replace("oo", "∞") if value.is_infinite else text
