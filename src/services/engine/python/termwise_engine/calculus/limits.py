"""Limits, which are two-sided unless a side is given."""

from typing import Any

from sympy import (
    AccumBounds,
    Limit,
    Piecewise,
    Pow,
    S,
    ceiling,
    exp,
    floor,
    limit,
    limit_seq,
    simplify,
)

from ..errors import RefusalError
from ..printer import print_source
from ..real_root import expand_real_roots

_NO_CLOSED_FORM_MESSAGE = "No closed form was found for this limit"
_DEPENDENCE_MESSAGE = "This limit depends on the other symbols; declare their signs in Symbols"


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
    if value.has(AccumBounds) and not expression.has(floor, ceiling):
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
        return limit(expression, variable, point, side)
    value = limit_seq(expression, variable)
    return S.NaN if value is None else value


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
