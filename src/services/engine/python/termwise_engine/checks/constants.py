"""Arbitrary constants, which may absorb others: `2*(x + C)` and `2*x + C` are one family."""

import re
from collections.abc import Sequence
from itertools import combinations, product

from sympy import Expr, Rational, S, Symbol, prime

from ..real_analysis.identities import prove_zero
from ..real_analysis.model import SolverLog, UnsolvableError
from ..real_analysis.signs import is_zero
from ..real_analysis.zeros.finder import find_zeros
from ..symbols import VARIABLE_NAMES
from .antiderivatives import remove_logarithm_bars
from .points import list_chart_values
from .statements import Point, collect_variables

_CONSTANT_PATTERN = re.compile(r"C(_\d+)?")
# Beside an integral, these are constants too. Elsewhere they are more often coefficients.
_INTEGRATION_CONSTANT_PATTERN = re.compile(r"[CcKk](_\d+)?")


def list_constants(expression: Expr) -> list[Symbol]:
    """In a formula with other capital letters, such as `Q = C*V`, `C` is a quantity."""
    variables = collect_variables([expression])
    constants = [item for item in variables if _CONSTANT_PATTERN.fullmatch(item.name)]
    has_quantities = any(item.name[0].isupper() for item in variables if item not in constants)
    return [] if has_quantities else constants


def is_integration_constant(symbol: Symbol) -> bool:
    return bool(_INTEGRATION_CONSTANT_PATTERN.fullmatch(symbol.name))


def is_same_family(first: Expr, second: Expr) -> bool:
    """Whether `first = 0` and `second = 0` give the same curves as their constants vary.

    Solved for its constant, each is a function of the coordinates. Two functions have the same
    level curves if their gradients are parallel.
    """
    variables = collect_variables([first, second])
    coordinates = [item for item in variables if item.name in VARIABLE_NAMES]
    levels = [_list_level_functions(expression) for expression in (first, second)]
    return (
        len(coordinates) > 1
        and all(levels)
        and all(
            prove_zero(left.diff(x) * right.diff(y) - left.diff(y) * right.diff(x))
            for left, right in product(*levels)
            for x, y in combinations(coordinates, 2)
        )
    )


def covers_family(first: Expr, branches: Sequence[Expr]) -> bool:
    """Whether some branch has a curve through each sample point at which `first = 0` has one.

    Families with the same level curves can differ in extent: `y = sqrt(x + C)` is only the upper
    half of `y**2 = x + C`.
    """
    expressions = [first, *branches]
    constants = {constant for item in expressions for constant in list_constants(item)}
    variables = [item for item in collect_variables(expressions) if item not in constants]
    points = (
        {
            variable: sign * Rational(prime(axis + 1) ** 2, 3)
            for axis, (variable, sign) in enumerate(zip(variables, signs, strict=True))
        }
        for signs in product(*(_list_signs(variable) for variable in variables))
    )
    return all(
        any(_has_curve_through(branch, point) for branch in branches)
        for point in points
        if _has_curve_through(first, point)
    )


def _list_signs(variable: Symbol) -> tuple[int, ...]:
    if variable.is_negative:
        return (-1,)
    return (1, -1) if variable.name in VARIABLE_NAMES and not variable.is_positive else (1,)


def _list_subfamilies(expression: Expr) -> list[tuple[Symbol, Expr]]:
    """Return each constant of `expression`, and `expression` with the other constants at 0."""
    constants = list_constants(expression)
    return [
        (constant, expression.xreplace({other: S.Zero for other in constants if other != constant}))
        for constant in constants
    ]


def _has_curve_through(expression: Expr, point: Point) -> bool:
    """Whether a real value of one constant, with the others at 0, makes `expression` zero."""
    for constant, subfamily in _list_subfamilies(expression):
        instance = subfamily.xreplace(point)
        values, _ = list_chart_values([instance], constant)
        if any(is_zero(instance.xreplace({constant: value})) for value in values):
            return True
    return False


def _list_level_functions(expression: Expr) -> list[Expr]:
    """Solve `expression = 0` for each constant, with the others at 0. Empty if that fails."""
    functions: list[Expr] = []
    for constant, subfamily in _list_subfamilies(expression):
        try:
            zeros = find_zeros(subfamily, constant, SolverLog()).candidates
        except UnsolvableError:
            return []
        if not zeros:
            return []
        functions.append(remove_logarithm_bars(zeros[0].value))
    return functions
