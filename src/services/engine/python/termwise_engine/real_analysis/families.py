"""Periodic families of solutions, `offset + period*n`."""

from collections.abc import Sequence
from functools import cmp_to_key

import sympy
from sympy import Expr, Rel, Symbol
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..nodes import find_nodes
from .model import INTEGER_PARAMETER, UnsolvableError
from .signs import Sign, approximate_number, get_sign, is_real_number, is_zero

MAX_MEMBER_COUNT = 200
_MAX_DENOMINATOR = 360


def get_spacing(value: Expr) -> Expr | None:
    """Return the distance between the members of a numeric linear family, or None."""
    if value.free_symbols != {INTEGER_PARAMETER}:
        return None
    slope = value.diff(INTEGER_PARAMETER)
    is_linear = slope.is_number and slope.is_real
    return abs(slope) if is_linear and is_real_number(value.subs(INTEGER_PARAMETER, 0)) else None


def list_function_periods(relations: Sequence[Rel], variable: Symbol) -> list[Expr]:
    """Return a period of each trigonometric function that has a linear argument."""
    frequencies = [
        function.args[0].diff(variable)
        for relation in relations
        for function in find_nodes(relation, variable, TrigonometricFunction)
    ]
    return [2 * sympy.pi / abs(frequency) for frequency in frequencies if frequency.is_number]


def find_common_period(periods: Sequence[Expr]) -> Expr:
    ratios = [sympy.cancel(period / periods[0]) for period in periods]
    if not all(ratio.is_Rational for ratio in ratios):
        raise UnsolvableError
    return periods[0] * sympy.ilcm(1, *(ratio.p for ratio in ratios))


def is_periodic(relation: Rel, variable: Symbol) -> bool:
    """Whether `variable` occurs only in the linear arguments of trigonometric functions."""
    functions = [
        function
        for function in find_nodes(relation, variable, TrigonometricFunction)
        if function.args[0].diff(variable).is_number
    ]
    placeholders = {function: sympy.Dummy() for function in functions}
    return not any(side.xreplace(placeholders).has(variable) for side in relation.args)


def list_members(family: Expr, lower: Expr, upper: Expr) -> list[Expr]:
    """Return the members of a linear `family` in the closed interval from `lower` to `upper`."""
    spacing, offset = abs(family.diff(INTEGER_PARAMETER)), family.subs(INTEGER_PARAMETER, 0)
    first = int(sympy.ceiling((lower - offset) / spacing))
    last = int(sympy.floor((upper - offset) / spacing))
    if last - first > MAX_MEMBER_COUNT:
        raise UnsolvableError
    return [sympy.expand(offset + spacing * index) for index in range(first, last + 1)]


def sort_distinct(numbers: Sequence[Expr]) -> list[Expr]:
    """Sort real numbers, keeping the shortest spelling of those that are equal."""
    distinct: list[Expr] = []
    for number in sorted(numbers, key=cmp_to_key(_compare_numbers)):
        if distinct and is_zero(number - distinct[-1]):
            distinct[-1] = min(distinct[-1], number, key=sympy.count_ops)
        else:
            distinct.append(number)
    return distinct


def _compare_numbers(first: Expr, second: Expr) -> int:
    """Numbers whose approximations agree, such as 1 and `1 + exp(-200)`, may still differ."""
    difference = approximate_number(first) - approximate_number(second)
    sign = get_sign(difference or first - second)
    return {Sign.NEGATIVE: -1, Sign.POSITIVE: 1}.get(sign or Sign.ZERO, 0)


def merge_families(offsets: Sequence[Expr], period: Expr) -> list[Expr]:
    """Return few families that cover the sorted `offsets`, which lie within one `period`."""
    remaining = {offset: float(offset / period) for offset in offsets}
    families: list[tuple[Expr, Expr]] = []
    for member_count in range(len(offsets), 0, -1):
        for offset, phase in list(remaining.items()):
            members = [
                other
                for other, other_phase in remaining.items()
                if abs((steps := (other_phase - phase) * member_count) - round(steps)) < 1e-12
            ]
            if offset in remaining and len(members) == member_count:
                families.append((offset, period / member_count))
                remaining = {key: value for key, value in remaining.items() if key not in members}
    families.sort(key=lambda family: float(family[0]))
    return [_shorten_offset(*family) + family[1] * INTEGER_PARAMETER for family in families]


def _shorten_offset(offset: Expr, spacing: Expr) -> Expr:
    """Prefer `pi/12` to an arccosine of nested roots, and `-acos(1/3)` to `2*pi - acos(1/3)`."""
    angle = sympy.pi * sympy.Rational(float(offset / sympy.pi)).limit_denominator(_MAX_DENOMINATOR)
    if is_zero(offset - angle):
        return angle
    shifted = offset - spacing
    return shifted if offset.is_Add and not shifted.is_Add else offset
