"""Counterexamples that have no closed form, such as the root of `cos(x) = x`."""

from collections.abc import Sequence

from sympy import Expr, Float, Rational, Symbol

from ..real_analysis.signs import Sign, approximate_number, get_sign
from ..real_analysis.zeros.scan import locate_zeros
from .statements import (
    Point,
    Statement,
    evaluate_admissibility,
    evaluate_constraints,
    evaluate_statement,
    get_only_equation,
    list_constraints,
)

_BRACKET_RADIUS = Rational(1, 10**9)
_MIN_SIZE_TO_VARIATION_RATIO = 1000


def find_unshared_root(
    statement: Statement, other: Statement, conditions: Sequence[Statement], variable: Symbol
) -> Point | None:
    """Return a Float near which the equation `statement` changes sign, and `other` is false."""
    equation = get_only_equation(statement)
    if equation is None or not variable.is_real or variable.is_rational:
        return None
    restrictions = statement[0].restrictions
    constraints = [*restrictions, *list_constraints([other, *conditions])]
    for zero in sorted(locate_zeros(equation.expression, variable), key=abs):
        left, middle, right = (
            {variable: Rational(zero) + side * _BRACKET_RADIUS} for side in (-1, 0, 1)
        )
        signs = {get_sign(equation.expression.xreplace(end)) for end in (left, right)}
        if (
            signs == {Sign.NEGATIVE, Sign.POSITIVE}
            and all(_is_far_from_zero(item.expression, left, middle, right) for item in constraints)
            and evaluate_admissibility(conditions, middle)
            and evaluate_constraints(restrictions, middle)
            and evaluate_statement(other, middle) is False
        ):
            return {variable: Float(zero)}
    return None


def _is_far_from_zero(expression: Expr, *points: Point) -> bool:
    """Whether `expression` is far larger than its variation over three neighbouring `points`."""
    left, middle, right = (approximate_number(expression.xreplace(point)) for point in points)
    variation = abs(left - middle) + abs(right - middle)
    return get_sign(abs(middle) - _MIN_SIZE_TO_VARIATION_RATIO * variation) is Sign.POSITIVE
