"""Conditions on the variable of an enclosing integral, sum or limit.

The value of an inner construct can be used only if its conditions hold throughout the outer range.
"""

from collections.abc import Sequence

from sympy import Eq, Expr, Limit, Mul, Ne, Rel, S, Symbol, expand, sign

from ..errors import RefusalError
from ..printer import print_source
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import substitute_sides
from ..real_analysis.sign_chart import build_sign_chart
from ..real_analysis.signs import is_true
from .limits import evaluate_one_side


def require_on_interval(
    conditions: Sequence[Rel], variable: Symbol, lower: Expr, upper: Expr
) -> list[Rel]:
    """Return relations, free of `variable`, under which `conditions` hold between the limits.

    Isolated points, such as the limits themselves, do not change an integral.
    """
    bound, required = _split_conditions(conditions, variable)
    for condition in (item for item in bound if not isinstance(item, Ne)):
        required += _require_on_range(condition, variable, lower, upper)
    return required


def require_for_indexes(
    conditions: Sequence[Rel], index: Symbol, lower: Expr, upper: Expr
) -> list[Rel]:
    """Return relations, free of `index`, under which `conditions` hold for every term."""
    bound, required = _split_conditions(conditions, index)
    # A symbolic upper limit stands for any number of terms.
    last = upper if upper.is_number else S.Infinity
    for condition in bound:
        end = last if condition.free_symbols == {index} and lower.is_number else upper
        required += _require_on_range(condition, index, lower, end)
    return required


def restrict_limit(conditions: Sequence[Rel], node: Limit) -> tuple[Limit, list[Rel]]:
    """Return `node` from the sides where `conditions` hold, and the relations that this needs."""
    expression, variable, point, direction = node.args
    bound, required = _split_conditions(conditions, variable)
    sides = str(direction)
    for condition in (item for item in bound if not isinstance(item, Ne)):
        nearby = {side: _approach_point(condition, variable, point, side) for side in sides}
        sides = "".join(side for side, item in nearby.items() if item.free_symbols or is_true(item))
        if not sides:
            raise _create_refusal(condition)
        required += [nearby[side] for side in sides if nearby[side].free_symbols]
    return Limit(expression, variable, point, sides), required


def _split_conditions(conditions: Sequence[Rel], variable: Symbol) -> tuple[list[Rel], list[Rel]]:
    """Return the conditions that have `variable`, in their simplest form, and the others."""
    bound = [item for item in conditions if item.has(variable)]
    reduced = reduce_conditions(bound)
    if reduced is None:
        raise _create_refusal(bound[0])
    others = [item for item in (*conditions, *reduced) if not item.has(variable)]
    return [item for item in reduced if item.has(variable)], others


def _require_on_range(condition: Rel, variable: Symbol, lower: Expr, upper: Expr) -> list[Rel]:
    """An integer `variable` takes both limits, and any other only the values between them."""
    difference = condition.lhs - condition.rhs
    if difference.free_symbols == {variable} and lower.is_comparable and upper.is_comparable:
        if _holds_on_range(condition, variable, *sorted([lower, upper])):
            return []
    elif not (isinstance(condition, Eq | Ne) or difference.diff(variable).has(variable)):
        # A linear inequality holds between two points at which it holds.
        ends = [expand(difference.subs(variable, end)) for end in (lower, upper)]
        relations = [
            Rel(end, 0, condition.rel_op, evaluate=False)
            for end in ends
            if variable.is_integer or end != 0
        ]
        if all(item.free_symbols or is_true(item) for item in relations):
            return [item for item in relations if item.free_symbols]
    elif difference.free_symbols == {variable} and _holds_on_range(
        condition, variable, S.NegativeInfinity, S.Infinity
    ):
        return []
    raise _create_refusal(condition)


def _holds_on_range(condition: Rel, variable: Symbol, lower: Expr, upper: Expr) -> bool:
    chart = build_sign_chart([condition.lhs - condition.rhs], variable, lower, upper)
    points = [
        cell.test_point
        for cell in chart.cells
        if not cell.is_point or (variable.is_integer and cell.lower.is_integer is not False)
    ]
    return chart.is_complete and all(
        is_true(substitute_sides(condition, {variable: point})) for point in points
    )


def _approach_point(condition: Rel, variable: Symbol, point: Expr, side: str) -> Rel:
    """Return a relation that implies `condition` on one `side` of `point`."""
    difference = condition.lhs - condition.rhs
    value = evaluate_one_side(difference, variable, point, side)
    if value == 0:
        value = evaluate_one_side(sign(difference), variable, point, side)
    if not value.free_symbols:
        return Rel(value, 0, condition.rel_op, evaluate=False)
    if isinstance(condition, Eq):
        raise _create_refusal(condition)
    # `oo*sign(a)` has the sign of `a`.
    factors = [
        item.args[0] if isinstance(item, sign) else sign(item) if item.is_infinite else item
        for item in Mul.make_args(value)
    ]
    return Rel(Mul(*factors), 0, condition.rel_op.rstrip("="), evaluate=False)


def _create_refusal(condition: Rel) -> RefusalError:
    source = print_source(condition).replace("!=", "≠").replace(">=", "≥").replace("<=", "≤")
    return RefusalError(f"The inner part has a closed form only where {source.replace('-', '−')}")
