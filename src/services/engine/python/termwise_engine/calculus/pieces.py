"""Splits a definite integral into pieces on which its integrand is smooth.

SymPy's antiderivative can jump where the integrand is undefined, and its cases for `Abs(sin(x))`
cover one period only.
"""

from collections.abc import Iterator
from itertools import combinations, pairwise

from sympy import (
    Abs,
    DiracDelta,
    Dummy,
    Expr,
    Heaviside,
    I,
    Max,
    Min,
    Piecewise,
    Rel,
    S,
    SingularityFunction,
    Symbol,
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
from ..real_analysis.model import UnsolvableError
from ..real_analysis.sign_chart import build_sign_chart
from ..real_analysis.signs import is_zero
from ..symbols import is_declared_complex
from .poles import list_denominators
from .quadrature import are_finite_reals

_CASE_TYPES = (Abs, Heaviside, Max, Min, Piecewise, ceiling, floor, sign)

# An integrand and its lower and upper limit.
Piece = tuple[Expr, Expr, Expr]


def split_into_pieces(integrand: Expr, variable: Symbol, lower: Expr, upper: Expr) -> list[Piece]:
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


def has_unsupported_cases(integrand: Expr, variable: Symbol) -> bool:
    """Whether SymPy would integrate the cases of `integrand` wrongly."""
    if integrand.has(DiracDelta) and find_nodes(
        integrand, variable, Abs, Max, Min, Piecewise, sign
    ):
        return True
    return any(
        find_nodes(switch, variable, TrigonometricFunction)
        for node in find_nodes(integrand, variable, *_CASE_TYPES)
        if not isinstance(node, floor | ceiling)
        for switch in list_switches(node, variable)
    )


def has_cases(integrand: Expr, variable: Symbol) -> bool:
    return bool(find_nodes(integrand, variable, *_CASE_TYPES))


def find_breakpoints(function: Expr, variable: Symbol, start: Expr, end: Expr) -> list[Expr]:
    """Return `start`, the points where `function` may jump, and `end`."""
    return _list_chart_points(list_breakpoint_expressions(function, variable), variable, start, end)


def _find_split_points(integrand: Expr, variable: Symbol, start: Expr, end: Expr) -> list[Expr]:
    """Return `start`, the points where a case changes or a denominator is zero, and `end`."""
    nodes = find_nodes(integrand, variable, *_CASE_TYPES)
    switches = [switch for node in nodes for switch in list_switches(node, variable)]
    if any(switch.has(I) or switch.free_symbols - {variable} for switch in switches):
        raise UnsolvableError
    denominators = [
        item for item in list_denominators(integrand) if item.free_symbols == {variable}
    ]
    return _list_chart_points([*switches, *denominators], variable, start, end)


def _list_chart_points(
    expressions: list[Expr], variable: Symbol, start: Expr, end: Expr
) -> list[Expr]:
    chart = build_sign_chart(expressions, variable, start, end)
    if chart.is_truncated or not chart.is_complete:
        raise UnsolvableError
    return [
        start,
        *(point for point in chart.points if not (is_zero(point - start) or is_zero(point - end))),
        end,
    ]


def list_switches(node: Expr, variable: Symbol) -> list[Expr]:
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


def _select_cases(integrand: Expr, variable: Symbol, point: Expr) -> Expr:
    """Replace each function that has cases with the case that holds around `point`."""

    def select_case(node: Expr) -> Expr:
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


def _is_even_power_of_abs(node: Expr) -> bool:
    """Whether `node` is like `Abs(sin(k*x))**2`, with symbols that are not declared complex."""
    is_even_power = node.is_Pow and node.exp.is_even and isinstance(node.base, Abs)
    if not is_even_power or is_declared_complex(node):
        return False
    argument = node.base.args[0]
    values = {symbol: Dummy(nonzero=True) for symbol in argument.free_symbols}
    return bool(argument.xreplace(values).is_real)


def _remove_square_roots(integrand: Expr, variable: Symbol) -> Expr:
    """Write the root of a perfect square, as in an arc length, as an absolute value."""
    real_variable = Dummy(real=True)
    replacements: dict[Expr, Expr] = {}
    for radical in find_radicals(integrand, variable):
        for form in _list_radicand_forms(radical.base.xreplace({variable: real_variable})):
            outside, inside = split_square_factors(form)
            if radical.exp.q == 2 and inside.is_positive and not inside.has(real_variable):
                root = Abs(outside.xreplace({real_variable: variable}), evaluate=False)
                replacements[radical] = (sqrt(inside) * root) ** radical.exp.p
                break
    return integrand.xreplace(replacements)


def _list_radicand_forms(radicand: Expr) -> Iterator[Expr]:
    yield radicand
    if radicand.has(TrigonometricFunction, HyperbolicFunction):
        simplified = trigsimp(radicand)
        yield simplified
        yield simplified.replace(cos, lambda angle: 1 - 2 * sin(angle / 2) ** 2)
        yield simplified.replace(cos, lambda angle: 2 * cos(angle / 2) ** 2 - 1)
