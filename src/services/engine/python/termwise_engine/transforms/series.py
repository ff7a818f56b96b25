"""Taylor, Laurent and asymptotic series."""

import sympy
from sympy import Expr, Function, Pow, Rel, Symbol, cos, cosh, exp, sin, sinh

from ..calculus.generic_case import evaluate_generic_case
from ..calculus.limits import list_real_sides, select_pieces
from ..errors import RefusalError
from ..nodes import find_nodes
from ..real_analysis.identities import prove_zero
from ..real_root import expand_real_roots
from ..values import Value
from .output import TransformOutput, apply_to_entries

_NO_SERIES_MESSAGE = "This has no series at that point"
_ENTIRE_TYPES = (cos, cosh, exp, sin, sinh)


def expand_series(operand: Value, variable: Symbol, point: Expr, order: int) -> TransformOutput:
    conditions: list[Rel] = []

    @apply_to_entries
    def expand_entries(entry: Expr) -> Expr:
        function = expand_real_roots(evaluate_generic_case(entry, conditions))
        return _expand_function(function, variable, point, int(order))

    return TransformOutput(expand_entries(operand), conditions)


def _expand_function(function: Expr, variable: Symbol, point: Expr, order: int) -> Expr:
    if point.is_infinite or _is_meromorphic(function, variable):
        series = _expand_from_side(function, variable, point, order, "+")
    else:
        series = _expand_from_both_sides(function, variable, point, order)
    remainder = series.getO()
    if point == 0 or point.is_infinite or remainder is None:
        return series
    # Keeps the linear term a multiple of `x - 1`, which SymPy would merge with the constant.
    offset = sympy.Dummy()
    shifted = sympy.expand_mul(series.removeO().subs(variable, offset + point))
    powers = shifted.xreplace({offset: sympy.UnevaluatedExpr(variable - point)})
    return sympy.Add(*sympy.Add.make_args(powers), remainder, evaluate=False)


def _is_meromorphic(function: Expr, variable: Symbol) -> bool:
    """Whether `function` is made of quotients and entire functions, which have no sides."""
    calls, powers = (find_nodes(function, variable, kind) for kind in (Function, Pow))
    return (
        not function.has(sympy.Max, sympy.Min)
        and all(power.exp.is_Integer for power in powers)
        and all(isinstance(call, _ENTIRE_TYPES) for call in calls)
        and all(call.args[0].is_polynomial(variable) for call in calls)
    )


def _expand_from_side(function: Expr, variable: Symbol, point: Expr, order: int, side: str) -> Expr:
    try:
        series = function.series(variable, point, order, dir=side)
    except sympy.PoleError as error:
        raise RefusalError(_NO_SERIES_MESSAGE) from error
    if series == function and not function.is_rational_function(variable):
        raise RefusalError(_NO_SERIES_MESSAGE)
    return series


def _expand_from_both_sides(function: Expr, variable: Symbol, point: Expr, order: int) -> Expr:
    """Return the series that holds on each side of `point` where `function` is real."""
    sides = list_real_sides(function, variable, point)[::-1]
    first, *others = (
        _expand_from_side(
            select_pieces(function, variable, point, side), variable, point, order, side
        )
        for side in sides
    )
    distance = sympy.Dummy(positive=True)
    for other in others:
        difference = (other.removeO() - first.removeO()).subs(variable, point - distance)
        if not prove_zero(sympy.expand(difference)):
            raise RefusalError("This has different series from the left and from the right")
    return first
