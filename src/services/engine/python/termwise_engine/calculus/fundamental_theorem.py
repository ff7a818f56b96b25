"""Definite integrals from an antiderivative, which may jump where its formula is undefined."""

from itertools import pairwise

from sympy import (
    Abs,
    Add,
    Expr,
    Function,
    Limit,
    Pow,
    Rel,
    S,
    Symbol,
    acos,
    acot,
    asin,
    asinh,
    atan,
    cos,
    cosh,
    cot,
    erf,
    exp,
    limit,
    sin,
    sinh,
    tan,
)

from ..nodes import find_nodes, is_undefined
from ..real_analysis.model import UnsolvableError
from ..real_root import RealRoot, expand_real_roots
from ..symbols import invert_mapping
from .antiderivatives import (
    create_real_symbols,
    find_quick_antiderivative,
)
from .integration import resolve_logarithms
from .pieces import find_breakpoints

_CONTINUOUS_TYPES = (Abs, RealRoot, acos, asin, asinh, atan, cos, cosh, erf, exp, sin, sinh)


def is_bounded(integrand: Expr, variable: Symbol, start: Expr, end: Expr) -> bool:
    try:
        points = find_breakpoints(integrand, variable, start, end)
    except UnsolvableError:
        return False
    return all(has_value_at(integrand, variable, point) for point in points)


def apply_antiderivative(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr
) -> Expr | None:
    """Add up the changes of an antiderivative between the points where it may jump."""
    real_variable = Symbol(variable.name, real=True)
    found = find_quick_antiderivative(integrand.xreplace({variable: real_variable}), real_variable)
    if found is None:
        return None
    antiderivative = resolve_logarithms(found.value, S.One)
    start, end = sorted([lower, upper])
    try:
        points = find_breakpoints(antiderivative, real_variable, start, end)
    except UnsolvableError:
        return None
    total = Add(
        *(
            evaluate_from_side(antiderivative, real_variable, right, "-")
            - evaluate_from_side(antiderivative, real_variable, left, "+")
            for left, right in pairwise(points)
        )
    )
    if total.has(Limit):
        return None
    return total if lower < upper else -total


def has_value_at(antiderivative: Expr, variable: Symbol, point: Expr) -> bool:
    """Whether substituting `point` gives the limit of `antiderivative` from both sides."""
    if point.is_infinite:
        return False
    inner_values = [
        part.subs(variable, point) for part in find_nodes(antiderivative, variable, Pow, tan, cot)
    ]
    has_jump = any(call.args[0].subs(variable, point) == 0 for call in antiderivative.atoms(acot))
    values = [antiderivative.subs(variable, point), *inner_values]
    return not has_jump and not any(is_undefined(value) or value.is_infinite for value in values)


def evaluate_from_side(antiderivative: Expr, variable: Symbol, point: Expr, side: str) -> Expr:
    if has_value_at(antiderivative, variable, point):
        return antiderivative.subs(variable, point)
    return limit(expand_real_roots(antiderivative), variable, point, side)


def apply_continuous_antiderivative(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr | None:
    """Substitute symbolic limits into an antiderivative that has no pole or jump to avoid."""
    symbols = create_real_symbols(
        integrand.free_symbols | lower.free_symbols | upper.free_symbols | {variable}
    )
    integrand, variable, lower, upper = (
        item.xreplace(symbols) for item in (integrand, variable, lower, upper)
    )
    if not (lower.is_real and upper.is_real):
        return None
    found = find_quick_antiderivative(integrand, variable)
    if found is None or _may_jump(found.value, variable):
        return None
    value = found.value.subs(variable, upper) - found.value.subs(variable, lower)
    if is_undefined(value):
        return None
    conditions += [item.xreplace(invert_mapping(symbols)) for item in found.conditions]
    return value.xreplace(invert_mapping(symbols))


def _may_jump(antiderivative: Expr, variable: Symbol) -> bool:
    powers = find_nodes(antiderivative, variable, Pow)
    calls = find_nodes(antiderivative, variable, Function)
    return any(power.base.has(variable) and not power.exp.is_positive for power in powers) or any(
        not isinstance(call, _CONTINUOUS_TYPES) for call in calls
    )
