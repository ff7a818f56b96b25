"""Removes the integer parameter of a periodic family such as `x = pi/6 + 2*pi*n`."""

from collections.abc import Sequence

from sympy import Expr, Symbol, cos, expand, pi, sin

from ..real_analysis.signs import SIGNS_BY_OPERATOR, ZERO, Sign
from .statements import Alternative, Constraint, Statement, collect_variables, list_constraints

_CUSTOMARY_PARAMETER_NAMES = ("n", "k", "m")


def list_family_parameters(previous: Statement, following: Statement) -> list[Symbol]:
    """The variables that stand for "some integer": multiples of pi, and integers that are new."""
    expressions = [item.expression for item in list_constraints([previous, following])]
    variables = collect_variables(expressions)
    old_variables = collect_variables(item.expression for item in list_constraints([previous]))
    return [
        variable
        for variable in variables
        if len(variables) > 1
        and (variable.is_integer or variable.name in _CUSTOMARY_PARAMETER_NAMES)
        and (
            variable not in old_variables
            or any(_is_period(item.diff(variable)) for item in expressions)
        )
    ]


def _is_period(slope: Expr) -> bool:
    return slope.is_number and slope.has(pi) and not (slope / pi).has(pi)


def remove_parameter(statement: Statement, parameter: Symbol) -> Statement | None:
    """An equivalent statement without `parameter`, or None if the family has another form."""
    alternatives: list[Alternative] = []
    for alternative in statement:
        members = [item for item in alternative.comparisons if item.expression.has(parameter)]
        others = tuple(item for item in alternative.comparisons if item not in members)
        replacements = _describe_family(members, parameter)
        if replacements is None or any(
            item.expression.has(parameter) for item in alternative.restrictions
        ):
            return None
        alternatives += [
            Alternative(others + items, alternative.restrictions) for items in replacements
        ]
    return tuple(alternatives)


def _describe_family(
    members: Sequence[Constraint], parameter: Symbol
) -> list[tuple[Constraint, ...]] | None:
    """Alternatives that hold exactly where some integer `parameter` satisfies all `members`."""
    slopes = [item.expression.diff(parameter) for item in members]
    if not all(slope.is_number for slope in slopes):
        return None
    # Each member bounds the parameter, or fixes it, at this value.
    bounds = [
        expand(-item.expression.subs(parameter, 0) / slope)
        for item, slope in zip(members, slopes, strict=True)
    ]
    endpoints = [
        (Constraint(sin(expand(pi * bound)), ZERO),)
        for item, bound in zip(members, bounds, strict=True)
        if Sign.ZERO in item.signs
    ]
    if not members:
        return [()]
    if len(members) == 1:
        return endpoints if members[0].signs == ZERO else None
    if len(members) > 2 or not all(item.is_inequality for item in members):
        return None
    first_is_lower, second_is_lower = (
        (Sign.POSITIVE in item.signs) == slope.is_positive
        for item, slope in zip(members, slopes, strict=True)
    )
    width = bounds[1] - bounds[0] if first_is_lower else bounds[0] - bounds[1]
    if first_is_lower == second_is_lower or not (width.is_positive and (1 - width).is_nonnegative):
        return None
    # An integer lies between the bounds if their midpoint is within half the width of one.
    nearness = cos(expand(pi * (bounds[0] + bounds[1]))) - cos(pi * width)
    return [(Constraint(nearness, SIGNS_BY_OPERATOR[">"]),), *endpoints]
