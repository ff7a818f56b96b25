"""Keeps the solutions that are integers or rational numbers, where an unknown is declared so."""

import sympy
from sympy import Eq, Expr, Symbol

from ..real_analysis.families import get_spacing, list_members, merge_families
from ..real_analysis.model import INTEGER_PARAMETER, UnsolvableError
from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import approximate_number, is_zero
from .model import Branch, list_integer_parameters
from .univariate import find_conditions_at


def apply_number_sets(branch: Branch, declared: dict[Symbol, Symbol]) -> list[Branch]:
    """`declared` maps each unknown to the user's symbol, which has the assumptions."""
    branches = [branch]
    for index, statement in enumerate(branch.statements):
        if isinstance(statement, Eq):
            symbol = declared[statement.args[0]]
            branches = [kept for item in branches for kept in _restrict_value(item, index, symbol)]
    return branches


def _restrict_value(branch: Branch, index: int, symbol: Symbol) -> list[Branch]:
    value = branch.statements[index].args[1]
    parameters = list_integer_parameters([Eq(symbol, value, evaluate=False)])
    if not symbol.is_rational:
        return [] if sympy.check_assumptions(value, symbol) is False else [branch]
    if not parameters:
        return [branch] if _can_belong(value, symbol) else []
    family = value.xreplace({parameters[0]: INTEGER_PARAMETER})
    if (spacing := get_spacing(family)) is None:
        raise UnsolvableError
    offset, slope = family.subs(INTEGER_PARAMETER, 0), family.diff(INTEGER_PARAMETER)
    branches: list[Branch] = []
    for member in _list_rational_members(family, spacing, symbol):
        position = sympy.cancel((member - offset) / slope)
        values = {parameters[0]: position.xreplace({INTEGER_PARAMETER: parameters[0]})}
        if (conditions := find_conditions_at(branch.conditions, values)) is not None:
            statements = tuple(substitute_sides(item, values) for item in branch.statements)
            branches.append(Branch(statements, tuple(conditions)))
    return branches


def _can_belong(value: Expr, symbol: Symbol) -> bool:
    if symbol.is_integer and value.is_number and value.is_real:
        return is_zero(value - round(approximate_number(value)))
    return sympy.check_assumptions(value, symbol) is not False


def _list_rational_members(family: Expr, spacing: Expr, symbol: Symbol) -> list[Expr]:
    """Return the numbers, or the smaller families, of `family` that `symbol` can equal."""
    offset = sympy.expand(family.subs(INTEGER_PARAMETER, 0))
    if spacing.is_Rational and offset.is_Rational:
        if not symbol.is_integer:
            return [family]
        period = sympy.Integer(spacing.p)
        members = [item for item in list_members(family, 0, period) if item < period]
        return merge_families([item for item in members if item.is_Integer], period)
    # Any angle whose sine or tangent is algebraic is 0 or irrational, by Lindemann's theorem.
    rational_part, angle = offset.as_coeff_Add()
    is_angle_known = all(call.args[0].is_algebraic for call in angle.atoms(sympy.Function))
    if not (is_angle_known and (spacing / sympy.pi).is_Rational):
        raise UnsolvableError
    is_member = list_members(family, rational_part, rational_part)
    return [rational_part] if is_member and _can_belong(rational_part, symbol) else []
