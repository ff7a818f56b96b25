"""The points where a function with cases has no derivative. SymPy differentiates each case."""

from sympy import Abs, Derivative, Expr, Max, Min, Ne, Piecewise, Rel, S, Symbol, simplify

from ..errors import RefusalError
from ..nodes import find_nodes, is_undefined
from ..real_analysis.sign_chart import find_critical_points
from ..real_analysis.signs import is_real_number, is_zero
from .derivatives import compute_derivative
from .limits import evaluate_one_side
from .pieces import list_switches


def list_corner_conditions(derivative: Derivative) -> list[Rel]:
    """Return relations that exclude the points where `derivative` may not exist."""
    function, conditions = derivative.expr, []
    if not (isinstance(function, Expr) and function.has(Abs, Max, Min, Piecewise)):
        return []
    for variable, order in derivative.variable_count:
        for node in find_nodes(function, variable, Abs, Max, Min, Piecewise):
            # `log(Abs(x))` itself is undefined where its case changes.
            if isinstance(node, Abs) and is_undefined(function.xreplace({node: S.Zero})):
                continue
            for switch in list_switches(node, variable):
                conditions += _exclude_corners(function, switch, variable, order)
    return conditions


def _exclude_corners(function: Expr, switch: Expr, variable: Symbol, order: Expr) -> list[Rel]:
    if not switch.has(variable):
        return []
    critical = find_critical_points([switch], variable)
    if critical.families or not critical.is_complete or not order.is_Integer:
        return [Ne(switch, 0, evaluate=False)]
    derivatives = [compute_derivative(function, [(variable, count)]) for count in range(order + 1)]
    return [
        Ne(variable, point, evaluate=False)
        for point in sorted(filter(is_real_number, critical.isolated))
        if is_zero(switch.subs(variable, point))
        if not all(_is_continuous(item, variable, point) for item in derivatives)
    ]


def _is_continuous(function: Expr, variable: Symbol, point: Expr) -> bool:
    value = function.subs(variable, point)
    try:
        limits = [evaluate_one_side(function, variable, point, side) for side in "-+"]
    except RefusalError:
        return False
    return all(simplify(limit - value) == 0 for limit in limits)
