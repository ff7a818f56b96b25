"""Removes the integer parameter of a periodic family such as `x = pi/6 + 2*pi*n`."""

from collections.abc import Sequence

from sympy import Add, Dummy, Expr, Pow, Symbol, cos, expand, pi, sin

from ..real_analysis.signs import NONZERO, SIGNS_BY_OPERATOR, ZERO, Sign
from ..symbols import INTEGER_NAMES
from .statements import (
    Alternative,
    Constraint,
    Statement,
    collect_variables,
    list_constraints,
    list_expressions,
    map_statement,
)


def list_family_parameters(previous: Statement, following: Statement) -> list[Symbol]:
    """The variables that stand for "some integer": multiples of pi, and integers that are new."""
    expressions = [item.expression for item in list_constraints([previous, following])]
    variables = collect_variables(expressions)
    old_variables = collect_variables(item.expression for item in list_constraints([previous]))
    return [
        variable
        for variable in variables
        if len(variables) > 1
        and is_parameter(variable)
        and (
            variable not in old_variables
            or any(
                _is_period(term.diff(variable))
                for item in expressions
                for term in Add.make_args(item)
            )
        )
    ]


def is_parameter(variable: Symbol) -> bool:
    return bool(variable.is_integer) or variable.name in INTEGER_NAMES


def _is_period(slope: Expr) -> bool:
    return slope.is_number and slope.has(pi) and not (slope / pi).has(pi)


def remove_parameter(statement: Statement, parameter: Symbol) -> Statement | None:
    """An equivalent statement without `parameter`, or None if the family has another form."""
    if parameter.is_nonzero:
        return None  # Its assumptions leave out some of the integers.
    alternatives: list[Alternative] = []
    for alternative in _split_by_parity(statement, parameter):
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


def _split_by_parity(statement: Statement, parameter: Symbol) -> Statement:
    """Write a family with `(-1)**n` as one family for even `n`, and one for odd `n`."""
    powers = (power for item in list_expressions([statement]) for power in item.atoms(Pow))
    if not any(power.base == -1 and power.exp.has(parameter) for power in powers):
        return statement
    half = Dummy(integer=True)

    def select_parity(remainder: int) -> Statement:
        return map_statement(
            statement,
            lambda side: expand(side.xreplace({parameter: 2 * half + remainder})).xreplace(
                {half: parameter}
            ),
        )

    return select_parity(0) + select_parity(1)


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
        # `x != pi*n` excludes every member.
        exclusion = [(Constraint(sin(expand(pi * bounds[0])), NONZERO),)]
        return {ZERO: endpoints, NONZERO: exclusion}.get(members[0].signs)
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
    cosine_excess = cos(expand(pi * (bounds[0] + bounds[1]))) - cos(pi * width)
    return [(Constraint(cosine_excess, SIGNS_BY_OPERATOR[">"]),), *endpoints]
