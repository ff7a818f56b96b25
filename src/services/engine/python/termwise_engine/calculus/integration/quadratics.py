"""Completing the square, and trigonometric substitution."""

from collections.abc import Iterator

from sympy import (
    Eq,
    Expr,
    Pow,
    S,
    Symbol,
    acos,
    asin,
    atan,
    cos,
    pi,
    sec,
    sin,
    sqrt,
    tan,
)

from ...nodes import find_nodes
from .model import Move, Problem, Substitution, create_rewrite
from .shapes import Quadratic, extract_common_factors, read_quadratic, write_as_square
from .trigonometry import cancel_ratios

_ANGLE_NAMES = ("theta", "phi", "alpha")


def _list_quadratic_powers(problem: Problem) -> list[tuple[Expr, Quadratic]]:
    """Return the square roots of quadratics, or else the quadratic of a denominator."""
    variable = problem.variable
    powers = [
        (power, quadratic)
        for power in find_nodes(problem.integrand, variable, Pow)
        if power.exp.is_Rational and (power.exp.q == 2 or (power.exp.q == 1 and power.exp < 0))
        if (quadratic := read_quadratic(power.base, variable)) and quadratic.extremum != 0
    ]
    roots = [(power, quadratic) for power, quadratic in powers if power.exp.q == 2]
    powers = roots or powers
    return powers if len({power.base for power, _ in powers}) == 1 else []


def complete_square(problem: Problem) -> Iterator[Move]:
    for power, quadratic in _list_quadratic_powers(problem)[:1]:
        square = (problem.variable + quadratic.shift) ** 2
        completed = quadratic.leading * square + quadratic.extremum
        if quadratic.shift != 0 and not power.base.has(square):
            rewritten = problem.integrand.xreplace({power.base: completed})
            yield create_rewrite("Complete the square", rewritten)


def substitute_angle(problem: Problem) -> Iterator[Move]:
    """Substitute `a*sin`, `a*tan` or `a*sec` to make `±x**2 ± a**2` a square."""
    powers = _list_quadratic_powers(problem)
    if not powers or powers[0][1].shift != 0:
        return
    base, quadratic = powers[0][0].base, powers[0][1]
    leading, constant = write_as_square(quadratic.leading), write_as_square(quadratic.extremum)
    has_root = any(power.exp.q == 2 for power, _ in powers)
    if not (has_root or leading.sign == constant.sign == 1) or leading.sign == constant.sign == -1:
        return
    angle = problem.create_variable(_ANGLE_NAMES, real=True)
    scale = constant.root / leading.root
    ratio, root_ratio = problem.variable / scale, sqrt(base) / constant.root
    if leading.sign < 0:
        function, root_function, derivative = sin(angle), cos(angle), cos(angle)
        substitution = Substitution(angle, asin(ratio), (ratio, root_ratio))
    elif constant.sign > 0:
        function, root_function, derivative = tan(angle), sec(angle), sec(angle) ** 2
        substitution = Substitution(angle, atan(ratio), (ratio / root_ratio, 1 / root_ratio))
    else:
        function, root_function, derivative = sec(angle), tan(angle), sec(angle) * tan(angle)
        # For a negative `ratio`, this angle is in the wrong quadrant by the constant pi.
        branch = Eq(problem.variable, scale * function, evaluate=False)
        sine_and_cosine = (root_ratio / ratio, 1 / ratio)
        substitution = Substitution(angle, atan(root_ratio), sine_and_cosine, branch)
    replacements = {
        **_list_inverse_functions(substitution, ratio),
        **{power: (constant.root * root_function) ** (2 * power.exp) for power, _ in powers},
        base: (constant.root * root_function) ** 2,
        problem.variable: scale * function,
    }
    substituted = extract_common_factors(problem.integrand.xreplace(replacements))
    integrand = cancel_ratios(substituted * scale * derivative, angle)
    variable = problem.quote_value(problem.variable)
    label = (
        f"Substitute {variable} = {problem.quote_value(scale * function)}, "
        f"d{variable} = {problem.quote_differential(scale * derivative, angle)}"
    )
    conditions = leading.conditions + constant.conditions
    yield Move(
        label,
        S.Zero,
        (integrand,),
        substitution,
        conditions,
        "A Pythagorean identity then turns the sum into one square.",
    )


def _list_inverse_functions(substitution: Substitution, ratio: Expr) -> dict[Expr, Expr]:
    angle: Symbol = substitution.variable
    if substitution.branch is not None:
        return {}
    complement = {acos(ratio): pi / 2 - angle} if substitution.definition == asin(ratio) else {}
    return {substitution.definition: angle, **complement}
