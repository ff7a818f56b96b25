"""Reduces a question about one variable to finitely many points.

Between consecutive zeros and discontinuities an elementary function keeps its sign, so a statement
is decided by its value at each of them and at one point of each interval between them.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import count, pairwise
from typing import Any

import sympy
from sympy import (
    Expr,
    Function,
    Integer,
    Rational,
    S,
    Symbol,
    ceiling,
    floor,
)

from ..real_analysis.breakpoints import get_breakpoint_expression, list_breakpoint_expressions
from ..real_analysis.factors import list_factors
from ..real_analysis.families import find_common_period, get_spacing, list_members
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.signs import approximate_number, is_real_number
from ..real_analysis.zeros.finder import find_zeros
from .points import get_complexity

_MIN_INTERVAL_LENGTH = Rational(1, 10**20)

_ENTIRE_FUNCTIONS = (sympy.exp, sympy.sin, sympy.cos, sympy.sinh, sympy.cosh)
_CONTINUOUS_REAL_FUNCTIONS = (sympy.atan, sympy.tanh, sympy.asinh)


@dataclass(frozen=True)
class SignChart:
    values: list[Expr]
    """Simplest first."""
    is_complete: bool
    """Whether `values` represents every combination of signs that the expressions take."""


@dataclass
class _Zeros:
    """A superset of the zeros of some expressions, if `is_complete`."""

    isolated: set[Expr] = field(default_factory=set)
    families: set[Any] = field(default_factory=set)
    is_complete: bool = True


def build_sign_chart(expressions: Iterable[Any], variable: Symbol) -> SignChart:
    """`variable` must be the only free symbol of `expressions`."""
    zeros = _Zeros()
    if variable.is_positive or variable.is_negative or variable.is_nonzero:
        zeros.isolated.add(S.Zero)
    # The zeros outside the variable's assumptions still separate the intervals.
    unknown = sympy.Dummy(real=True) if variable.is_real else sympy.Dummy()
    boundaries: set[Expr] = set()
    for expression in set(expressions):
        renamed = expression.xreplace({variable: unknown})
        boundaries |= {renamed, *list_breakpoint_expressions(renamed, unknown)}
        if not all(_has_known_breakpoints(call, unknown) for call in renamed.atoms(Function)):
            zeros.is_complete = False
    for base in {base for boundary in boundaries for base, _ in list_factors(boundary)}:
        if base.has(unknown):
            _add_zeros(base, unknown, zeros)

    values = zeros.isolated.union(_list_periodic_zeros(zeros))
    # One cycle of a periodic function does not represent the integers of all its other cycles.
    is_complete = zeros.is_complete and not (zeros.families and variable.is_rational)
    real_values = set(filter(is_real_number, values))
    values = (real_values if variable.is_real else values) | set(_list_values_between(real_values))
    return SignChart(sorted(values, key=get_complexity), is_complete)


def _has_known_breakpoints(function: Any, unknown: Symbol) -> bool:
    return (
        not function.has(unknown)
        or isinstance(function, _ENTIRE_FUNCTIONS)
        or (bool(unknown.is_real) and isinstance(function, _CONTINUOUS_REAL_FUNCTIONS))
        or get_breakpoint_expression(function) is not None
    )


def _add_zeros(expression: Expr, unknown: Symbol, zeros: _Zeros) -> None:
    try:
        found = find_zeros(expression, unknown, SolverLog(is_complex=not unknown.is_real))
    except UnsolvableError:
        zeros.is_complete = False
        return
    # The ends of an interval of zeros are known only if an absolute value causes it.
    if found.has_intervals and not expression.has(sympy.Abs, sympy.sign):
        zeros.is_complete = False
    for value in (candidate.value for candidate in found.candidates):
        # The solver finds the branches of Lambert's function by sampling, which proves nothing.
        if value.has(sympy.LambertW):
            zeros.is_complete = False
        if value.is_number:
            zeros.isolated.add(value)
        elif get_spacing(value) is not None and is_real_number(value.subs(INTEGER_PARAMETER, 0)):
            zeros.families.add(value)
        else:
            zeros.isolated |= {value.subs(INTEGER_PARAMETER, index) for index in (0, 1, -1)}
            zeros.is_complete = False


def _list_periodic_zeros(zeros: _Zeros) -> list[Expr]:
    """The members of the families, up to one full cycle of signs beyond the isolated zeros."""
    if not zeros.families:
        return []
    positions = [
        floor(approximate_number(value)) for value in zeros.isolated if is_real_number(value)
    ]
    try:
        period = find_common_period([get_spacing(family) for family in zeros.families], [], None)
        # A function can change sign at each zero, so its signs repeat after two periods at most.
        margin = 2 * period + 1 if positions else period
        start, end = min([0, *positions]) - margin, max([0, *positions]) + margin
        return [member for family in zeros.families for member in list_members(family, start, end)]
    except UnsolvableError:
        zeros.is_complete = False
        return [family.subs(INTEGER_PARAMETER, 0) for family in zeros.families]


def _list_values_between(values: Iterable[Expr]) -> Iterator[Expr]:
    """Yields the simplest rational number of each open interval that `values` delimit."""
    positions = sorted(
        value if value.is_Rational else Rational(approximate_number(value)) for value in values
    )
    if not positions:
        yield S.Zero
        return
    yield min(S.Zero, ceiling(positions[0]) - 1)
    yield max(S.Zero, floor(positions[-1]) + 1)
    for start, end in pairwise(positions):
        if end - start > _MIN_INTERVAL_LENGTH:
            yield _find_simplest_rational(start, end)


def _find_simplest_rational(start: Expr, end: Expr) -> Expr:
    if start < 0 < end:
        return S.Zero
    if end <= 0:
        return -_find_simplest_rational(-end, -start)
    denominators = (base * 10**exponent for exponent in count() for base in (1, 2, 3, 4, 5))
    candidates = (Integer(floor(start * size) + 1) / size for size in denominators)
    return next(candidate for candidate in candidates if candidate < end)
