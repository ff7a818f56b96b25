"""Splits a definite integral into pieces on which its integrand is smooth.

SymPy's antiderivative can jump where the integrand is undefined, and its cases for `Abs(sin(x))`
cover one period only.
"""

from collections.abc import Iterator
from itertools import combinations, pairwise
from typing import Any

from sympy import (
    Abs,
    DiracDelta,
    Dummy,
    Heaviside,
    I,
    Max,
    Min,
    Piecewise,
    Rel,
    S,
    SingularityFunction,
    ceiling,
    cos,
    floor,
    im,
    pi,
    re,
    sign,
    sin,
    sqrt,
    trigsimp,
)
from sympy.functions.elementary.hyperbolic import HyperbolicFunction
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..forms import split_square_factors
from ..nodes import find_nodes, find_radicals
from ..real_analysis.breakpoints import list_breakpoint_expressions
from ..real_analysis.families import get_spacing, list_members, sort_distinct
from ..real_analysis.model import SolverLog, UnsolvableError
from ..real_analysis.signs import is_real_number
from ..real_analysis.zeros.finder import find_zeros
from ..symbols import is_declared_complex
from .poles import list_denominators
from .quadrature import are_finite_reals

_CASE_TYPES = (Abs, Heaviside, Max, Min, Piecewise, ceiling, floor, sign)

# An integrand and its lower and upper limit.
Piece = tuple[Any, Any, Any]


def split_into_pieces(integrand: Any, variable: Any, lower: Any, upper: Any) -> list[Piece]:
    """Return pieces whose integrals add up to the whole. There is one if no split is found."""
    integrand = integrand.replace(_is_even_power_of_abs, lambda node: node.base.args[0] ** node.exp)
    if not (lower.is_extended_real and upper.is_extended_real):
        return [(integrand, lower, upper)]
    integrand = integrand.xreplace({re(variable): variable, im(variable): S.Zero})
    integrand = _remove_square_roots(integrand, variable)
    # An impulse at a split point would belong to neither piece.
    if not are_finite_reals(lower, upper) or integrand.has(DiracDelta, SingularityFunction):
        return [(integrand, lower, upper)]
    try:
        points = _find_split_points(integrand, variable, *sorted([lower, upper]))
    except UnsolvableError:
        return [(integrand, lower, upper)]
    return [
        (_select_cases(integrand, variable, (start + end) / 2), start, end)
        for start, end in pairwise(points if lower < upper else points[::-1])
    ]


def has_unsupported_cases(integrand: Any, variable: Any) -> bool:
    """Whether SymPy would integrate the cases of `integrand` wrongly."""
    if integrand.has(DiracDelta) and find_nodes(
        integrand, variable, Abs, Max, Min, Piecewise, sign
    ):
        return True
    return any(
        find_nodes(switch, variable, TrigonometricFunction)
        for node in find_nodes(integrand, variable, *_CASE_TYPES)
        if not isinstance(node, floor | ceiling)
        for switch in _list_switches(node, variable)
    )


def _find_split_points(integrand: Any, variable: Any, start: Any, end: Any) -> list[Any]:
    """Return `start`, the points where a case changes or a denominator is zero, and `end`."""
    nodes = find_nodes(integrand, variable, *_CASE_TYPES)
    switches = [switch for node in nodes for switch in _list_switches(node, variable)]
    if any(switch.has(I) or switch.free_symbols - {variable} for switch in switches):
        raise UnsolvableError
    expressions = {
        *switches,
        *(item for switch in switches for item in list_breakpoint_expressions(switch, variable)),
        *list_denominators(integrand),
    }
    unknown = Dummy(real=True)
    zeros: list[Any] = []
    for expression in (item for item in expressions if item.free_symbols == {variable}):
        found = find_zeros(expression.xreplace({variable: unknown}), unknown, SolverLog())
        for value in (candidate.value for candidate in found.candidates):
            if get_spacing(value) is not None:
                zeros += list_members(value, start, end)
            elif not value.is_number:
                raise UnsolvableError
            elif is_real_number(value) and start < value < end:
                zeros.append(value)
    return sort_distinct([start, *zeros, end])


def _list_switches(node: Any, variable: Any) -> list[Any]:
    """Return expressions that are zero or undefined wherever `node` changes its case."""
    match node:
        case Max() | Min():
            return [first - second for first, second in combinations(node.args, 2)]
        case Piecewise():
            return [relation.lhs - relation.rhs for relation in node.atoms(Rel)]
        case floor() | ceiling():
            return [sin(pi * node.args[0])]
        case _:
            return [node.args[0].as_independent(variable, as_Add=False)[1]]


def _select_cases(integrand: Any, variable: Any, point: Any) -> Any:
    """Replace each function that has cases with the case that holds around `point`."""

    def select_case(node: Any) -> Any:
        value = node.subs(variable, point)
        match node:
            case Abs(args=(argument,)):
                constant, dependent = argument.as_independent(variable, as_Add=False)
                factor = sign(dependent.subs(variable, point))
                return Abs(constant) * factor * dependent if factor.is_Integer else node
            case Max() | Min():
                return next(
                    (item for item in node.args if item.subs(variable, point) == value), node
                )
            case Piecewise():
                return Piecewise(*((item, case.subs(variable, point)) for item, case in node.args))
            case _:
                return value if value.is_Integer else node

    return integrand.replace(
        lambda node: isinstance(node, _CASE_TYPES) and node.has(variable), select_case
    )


def _is_even_power_of_abs(node: Any) -> bool:
    """Whether `node` is like `Abs(sin(k*x))**2`, with symbols that are not declared complex."""
    is_even_power = node.is_Pow and node.exp.is_even and isinstance(node.base, Abs)
    if not is_even_power or is_declared_complex(node):
        return False
    argument = node.base.args[0]
    values = {symbol: Dummy(nonzero=True) for symbol in argument.free_symbols}
    return bool(argument.xreplace(values).is_real)


def _remove_square_roots(integrand: Any, variable: Any) -> Any:
    """Write the root of a perfect square, as in an arc length, as an absolute value."""
    real_variable = Dummy(real=True)
    replacements: dict[Any, Any] = {}
    for radical in find_radicals(integrand, variable):
        for form in _list_radicand_forms(radical.base.xreplace({variable: real_variable})):
            outside, inside = split_square_factors(form)
            if radical.exp.q == 2 and inside.is_positive and not inside.has(real_variable):
                root = Abs(outside.xreplace({real_variable: variable}), evaluate=False)
                replacements[radical] = (sqrt(inside) * root) ** radical.exp.p
                break
    return integrand.xreplace(replacements)


def _list_radicand_forms(radicand: Any) -> Iterator[Any]:
    yield radicand
    if radicand.has(TrigonometricFunction, HyperbolicFunction):
        simplified: Any = trigsimp(radicand)
        yield simplified
        yield simplified.replace(cos, lambda angle: 1 - 2 * sin(angle / 2) ** 2)
        yield simplified.replace(cos, lambda angle: 2 * cos(angle / 2) ** 2 - 1)
