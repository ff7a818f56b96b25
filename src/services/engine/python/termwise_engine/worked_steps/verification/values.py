"""Compares two expressions at sample points."""

from collections.abc import Sequence

from sympy import Expr, Integral, Rational, exp, flatten
from sympy.core.function import AppliedUndef

from ...arithmetic import is_matrix
from ...calculus.derivatives import compute_derivative
from ...calculus.generic_case import evaluate_generic_case
from ...real_analysis.signs import approximate_number
from ..context import Context
from ..formula.domain import CALCULUS_NAMES, is_defined_at, list_branches
from ..formula.shapes import is_statement
from ..formula.tree import (
    Node,
    has_call,
)
from .points import POINT_COUNT, list_sample_points, meets_conditions

_TOLERANCE = 1e-9


def have_equal_values(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    if is_statement(answer) or len(list_branches(problem)) != len(list_branches(answer)):
        return False
    pairs = [
        pair
        for branches in zip(list_branches(problem), list_branches(answer), strict=True)
        for pair in _pair_entries(*map(context.compute_value, branches))
    ]
    points = [
        point
        for point in list_sample_points([problem, answer, *conditions], context)
        if meets_conditions(conditions, point, context)
    ]
    # A problem that is real nowhere, such as `sqrt(-4)`, is compared as a complex number.
    real_points = [point for point in points if is_defined_at(problem, point, context.calculator)]
    match_count = 0
    for point in real_points or points:
        values = [[approximate_number(value.xreplace(point)) for value in pair] for pair in pairs]
        if has_call(problem, *CALCULUS_NAMES) and not all(v.is_extended_real for v, _ in values):
            continue
        if not all(_is_close(expected, actual) for expected, actual in values):
            return False
        match_count += 1
        if match_count == POINT_COUNT:
            break
    return match_count > 0


def _pair_entries(problem: Expr, answer: Expr) -> list[tuple[Expr, Expr]]:
    """Evaluate both values. An indefinite integral is compared by its derivative."""
    values = [_choose_functions(value) for value in (problem, answer)]
    while indefinite := [item for item in values[0].atoms(Integral) if len(item.limits[-1]) == 1]:
        variable = max(indefinite, key=lambda integral: integral.count_ops()).limits[-1][0]
        if any(not item.free_symbols >= {variable} for item in indefinite):
            break
        derivatives = [compute_derivative(value, [(variable, 1)]) for value in values]
        if derivatives[0].has(*indefinite):
            break
        values = derivatives
    expected, actual = (evaluate_generic_case(value, []) for value in values)
    if is_matrix(expected):
        return list(zip(flatten(expected), flatten(actual), strict=True))
    return [(expected, actual)]


def _choose_functions(value: Expr) -> Expr:
    """Replace each undefined function with a smooth one that depends on its name."""
    return value.replace(
        lambda node: isinstance(node, AppliedUndef),
        lambda call: exp(sum(call.args) / 5) + Rational(sum(map(ord, call.name)), 100),
    )


def _is_close(expected: Expr, actual: Expr) -> bool:
    if not (expected.is_finite and actual.is_finite):
        return expected == actual and bool(expected.is_extended_real)
    return bool(abs(expected - actual) <= _TOLERANCE * abs(expected))
