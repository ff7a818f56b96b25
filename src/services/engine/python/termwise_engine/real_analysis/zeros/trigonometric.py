"""Rewrites of trigonometric equations. `rewrites.py` states their contract."""

import sympy
from sympy import Dummy, Expr, Symbol, cos, sin
from sympy.functions.elementary.trigonometric import TrigonometricFunction
from sympy.simplify.fu import TR9

from ...forms import get_numerator
from ...nodes import find_nodes

_MAX_ANGLE_MULTIPLE = 4


def take_sine(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Remove the inverse functions from a sum of angles: if it is zero, so is its sine."""
    constant, angles = expression.as_independent(variable, as_Add=True)
    terms = [term.as_coeff_Mul() for term in sympy.Add.make_args(angles)]
    if not all(isinstance(call, sympy.asin | sympy.acos | sympy.atan) for _, call in terms):
        return None
    divisor = sympy.gcd_list([coefficient for coefficient, _ in terms])
    if any(abs(coefficient / divisor) > _MAX_ANGLE_MULTIPLE for coefficient, _ in terms):
        return None
    shift, angle = constant / divisor, sympy.expand_mul(angles / divisor, deep=False)
    return [sympy.expand_trig(sin(angle) * cos(shift) + cos(angle) * sin(shift))]


def convert_sum_to_product(expression: Expr, variable: Symbol) -> list[Expr] | None:
    if not expression.is_Add or len(find_nodes(expression, variable, sin, cos)) < 2:
        return None
    angles = [angle for angle in map(_get_sine_angle, expression.args) if angle is not None]
    if len(angles) == len(expression.args) == 2:
        first, second = angles
        return [sin(sympy.expand((first + second) / 2)), cos(sympy.expand((first - second) / 2))]
    product: Expr = TR9(expression)
    return [product] if product.is_Mul else None


def _get_sine_angle(term: Expr) -> Expr | None:
    """Return the angle whose sine is `term`, if `term` is a signed sine or cosine."""
    sign, function = term.as_coeff_Mul()
    if abs(sign) != 1 or not isinstance(function, sin | cos):
        return None
    return sign * (function.args[0] + (sympy.pi / 2 if isinstance(function, cos) else 0))


def eliminate_sine_or_cosine(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Reduce a polynomial in trigonometric functions of multiples of one angle to one function."""
    angles = {node.args[0] for node in find_nodes(expression, variable, TrigonometricFunction)}
    base_angle = _find_base_angle(angles, variable)
    if base_angle is None:
        return None
    angle, sine, cosine = Dummy(real=True), Dummy(), Dummy()
    expanded = expression.rewrite([TrigonometricFunction], "sincos").replace(
        lambda node: isinstance(node, sin | cos) and node.has(variable),
        lambda node: sympy.expand_trig(node.func(_measure_angle(node, base_angle, angle))),
    )
    polynomial = get_numerator(expanded.subs({sin(angle): sine, cos(angle): cosine}))
    if polynomial.has(angle, variable) or not polynomial.is_polynomial(sine, cosine):
        return None

    if sympy.expand(polynomial) == 0:
        return [sympy.S.Zero]

    results: list[Expr] = []
    for factor, _ in sympy.factor_list(polynomial, sine, cosine)[1]:
        is_even_in_cosine = factor.subs(cosine, -cosine) == factor
        eliminated = cosine if is_even_in_cosine else sine
        resultant: Expr = sympy.resultant(factor, sine**2 + cosine**2 - 1, eliminated)
        results.append(resultant.subs({sine: sin(base_angle), cosine: cos(base_angle)}))
    return results


def _find_base_angle(angles: set[Expr], variable: Symbol) -> Expr | None:
    """Return the largest angle of which all `angles` are shifted whole multiples, or None."""
    parts = [angle.as_independent(variable, as_Add=True)[1] for angle in angles]
    ratios = [sympy.cancel(part / parts[0]) for part in parts]
    if not ratios or not all(ratio.is_Rational for ratio in ratios):
        return None
    return parts[0] / sympy.ilcm(1, *(ratio.q for ratio in ratios))


def _measure_angle(function: Expr, base_angle: Expr, symbol: Symbol) -> Expr:
    """Return the argument of `function` with `symbol` standing for `base_angle`."""
    shift, dependent = function.args[0].as_independent(*base_angle.free_symbols, as_Add=True)
    return shift + sympy.cancel(dependent / base_angle) * symbol
