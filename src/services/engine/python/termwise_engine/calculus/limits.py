"""Limits, which are two-sided unless a side is given."""

from sympy import (
    AccumBounds,
    Dummy,
    Expr,
    Limit,
    Piecewise,
    Pow,
    Rational,
    S,
    Symbol,
    cacheit,
    cancel,
    ceiling,
    exp,
    factor_terms,
    floor,
    limit,
    limit_seq,
    log,
    pi,
    simplify,
    trigsimp,
)
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..errors import NoValueError, RefusalError
from ..nodes import find_nodes, is_undefined
from ..printer import print_source
from ..real_analysis.breakpoints import list_breakpoint_expressions
from ..real_analysis.sign_chart import build_sign_chart
from ..real_analysis.signs import Sign, get_sign

_NO_CLOSED_FORM_MESSAGE = "No closed form was found for this limit"
DEPENDENCE_MESSAGE = "This limit depends on the other symbols; declare their signs in Symbols"
_NEIGHBOR_DISTANCE = Rational(1, 10**6)
_PHASES = (S.Zero, pi / 4, pi / 2, pi, 3 * pi / 2)


def evaluate_sides(node: Limit) -> list[Expr]:
    """Return the limits from the left and from the right, or only the one that `node` asks for."""
    expression, variable, point, direction = node.args
    is_two_sided = str(direction) == "+-" and not point.is_infinite
    sides = list_real_sides(expression, variable, point) if is_two_sided else str(direction)
    return [evaluate_one_side(expression, variable, point, side) for side in sides]


def list_real_sides(function: Expr, variable: Symbol, point: Expr) -> str:
    """Return "-+", without a side that the assumptions or a nonreal value there rule out."""
    sides = [
        side
        for side, direction in (("-", -1), ("+", 1))
        if not (point.is_zero and (variable * direction).is_negative)
        if not _is_nonreal_beside(function, variable, point, direction)
    ]
    return "".join(sides) or "-+"


def _is_nonreal_beside(function: Expr, variable: Symbol, point: Expr, direction: int) -> bool:
    def is_nonreal_at(position: Expr) -> bool:
        return get_sign(function.xreplace({variable: position.evalf(30)})) is Sign.NONREAL

    neighbor = point + direction * _NEIGHBOR_DISTANCE
    if not (point.is_comparable and is_nonreal_at(neighbor)):
        return False
    # The function can become real at a breakpoint between `neighbor` and `point`.
    breakpoints = list_breakpoint_expressions(function, variable)
    chart = build_sign_chart(breakpoints, variable, *sorted((point, neighbor)))
    return is_nonreal_at(chart.cells[1 if direction > 0 else -2].test_point)


def merge_sides(sides: list[Expr]) -> Expr:
    left, right = sides[0], sides[-1]
    if left == right or (left.is_finite is not False and simplify(left - right) == 0):
        return right
    raise NoValueError(
        f"The limit does not exist: {_describe_value(left)} from the left, "
        f"{_describe_value(right)} from the right"
    )


def select_pieces(expression: Expr, variable: Symbol, point: Expr, side: str) -> Expr:
    """Replace each `Piecewise` with its piece beside `point`. SymPy takes the one at it."""
    return expression.replace(
        lambda node: isinstance(node, Piecewise) and node.has(variable),
        lambda node: _select_piece(node, variable, point, side),
    )


@cacheit
def evaluate_one_side(expression: Expr, variable: Symbol, point: Expr, side: str) -> Expr:
    expression = select_pieces(expression, variable, point, side)
    try:
        value = _compute_limit(expression, variable, point, side)
    except NotImplementedError as error:
        has_parameters = bool(expression.free_symbols - {variable})
        raise RefusalError(
            DEPENDENCE_MESSAGE if has_parameters else _NO_CLOSED_FORM_MESSAGE
        ) from error
    if any(power.has(S.Infinity, S.NegativeInfinity) for power in value.atoms(Pow, exp)):
        raise RefusalError(DEPENDENCE_MESSAGE)
    if value.has(AccumBounds) and _is_oscillating(expression, variable, point, side):
        raise NoValueError("The limit does not exist: the values oscillate")
    if value.has(Limit, AccumBounds, S.NaN, S.ComplexInfinity):
        raise RefusalError(_NO_CLOSED_FORM_MESSAGE)
    return value


def _compute_limit(expression: Expr, variable: Symbol, point: Expr, side: str) -> Expr:
    """Take a limit with `(-1)**n` as that of a sequence, since only integers make it real."""
    alternates = any(
        power.base.is_negative and power.exp.has(variable) for power in expression.atoms(Pow)
    )
    if not (alternates and point is S.Infinity):
        # SymPy's shortcut for the form `1**oo` forgets the side, and so does its `sqrt(x**2)`.
        expression = expression.replace(
            lambda node: node.is_Pow and all(part.has(variable) for part in node.args),
            lambda power: exp(power.exp * log(power.base), evaluate=False),
        )
        if point.is_finite is not False:
            distance = Dummy(positive=True)
            nearby = point + distance if side == "+" else point - distance
            expression, variable, point, side = (
                expression.subs(variable, nearby),
                distance,
                S.Zero,
                "+",
            )
        value = limit(expression, variable, point, side)
        # SymPy bounds each sine by itself, so it misses that `sin(x)**2 + cos(x)**2` is constant.
        if value.has(AccumBounds):
            value = limit(factor_terms(trigsimp(expression)), variable, point, side)
        return value
    value = limit_seq(expression, variable)
    return S.NaN if value is None else value


def _is_oscillating(expression: Expr, variable: Symbol, point: Expr, side: str) -> bool:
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
    limits: set[Expr] = set()
    for phase in _PHASES:
        values = {call: call.func(ratio * phase) for call, ratio in zip(calls, ratios, strict=True)}
        if not is_undefined(instance := expression.xreplace(values)):
            limits.add(simplify(limit(instance, variable, point, side)))
    return len(limits) > 1


def _select_piece(piecewise: Piecewise, variable: Symbol, point: Expr, side: str) -> Expr:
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


def _describe_value(value: Expr) -> str:
    text = print_source(value).replace("-", "−")
    return text.replace("oo", "∞") if value.is_infinite else text
