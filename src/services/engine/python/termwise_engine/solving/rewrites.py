"""Rewrites of an equation `expression = 0` that lose no real solution but may gain some.

Each returns the left sides of the equations that replace it, or None if it does not apply.
"""

from collections.abc import Callable
from typing import Any

import sympy
from sympy import Abs, Dummy, Piecewise, Pow, Rational, cos, log, sin
from sympy.functions.elementary.hyperbolic import HyperbolicFunction
from sympy.functions.elementary.trigonometric import TrigonometricFunction
from sympy.simplify.fu import TR9

from ..real_root import RealRoot

Rewrite = Callable[[Any, Any], list[Any] | None]


def find_nodes(expression: Any, variable: Any, *types: Any) -> list[Any]:
    """Return the nodes of `types` that contain `variable`, innermost first."""
    nodes = [node for node in expression.atoms(*types) if node.has(variable)]
    return sorted(nodes, key=sympy.default_sort_key if len(types) > 1 else sympy.count_ops)


def _split_cases(expression: Any, variable: Any) -> list[Any] | None:
    for node in find_nodes(expression, variable, Abs, sympy.sign, sympy.Max, sympy.Min, Piecewise):
        match node:
            case Abs():
                cases = [node.args[0], -node.args[0]]
            case sympy.sign():
                cases = [sympy.S.One, sympy.S.NegativeOne, sympy.S.Zero]
            case Piecewise():
                cases = [piece.args[0] for piece in node.args]
            case _:
                cases = node.args
        return [expression.xreplace({node: case}) for case in cases]
    return None


def _clear_radicals(expression: Any, variable: Any) -> list[Any] | None:
    principal = expression.replace(RealRoot, lambda base, degree: Pow(base, Rational(1, degree)))
    radicals = [
        power
        for power in find_nodes(principal, variable, Pow)
        if power.exp.is_Rational and not power.exp.is_Integer
    ]
    if not radicals:
        return None
    # Multiplying over every branch of one radical leaves an expression that is free of it.
    base = radicals[-1].base
    powers = [power for power in radicals if power.base == base]
    degree = sympy.ilcm(1, *(power.exp.q for power in powers))
    root = Dummy()
    substituted = principal.xreplace({power: root ** (power.exp * degree) for power in powers})
    numerator = sympy.numer(sympy.together(substituted))
    if not numerator.is_polynomial(root):
        return None
    return [sympy.resultant(numerator, sympy.numer(sympy.together(root**degree - base)), root)]


def _combine_logarithms(expression: Any, variable: Any) -> list[Any] | None:
    if len(find_nodes(expression, variable, log)) < 2:
        return None
    constant, terms = sympy.expand_mul(expression).as_independent(variable, as_Add=True)
    combined: Any = sympy.logcombine(terms, force=True)
    if len(find_nodes(combined, variable, log)) <= 1:
        return [combined.replace(log, lambda argument: log(sympy.cancel(argument))) + constant]
    # `log(x**2)` is `2*log(Abs(x))`, whose cases are split next.
    expanded = expression.replace(log, lambda argument: _expand_logarithm(argument, expression))
    return None if expanded == expression else [expanded]


def _expand_logarithm(argument: Any, expression: Any) -> Any:
    powers = [factor.as_base_exp() for factor in sympy.Mul.make_args(argument)]
    if len(powers) == 1 and powers[0][1] == 1:
        return log(argument)
    # A base whose own logarithm is in `expression` is positive.
    return sympy.Add(
        *(
            exponent * log(base if expression.has(log(base)) else Abs(base))
            for base, exponent in powers
        )
    )


def _unify_exponentials(expression: Any, variable: Any) -> list[Any] | None:
    """Write hyperbolic functions with `exp`, and `4**x` as `2**(2*x)`."""

    def reduce_base(power: Any) -> Any:
        exponents = sympy.factorrat(power.base)
        return sympy.Mul(*(prime ** (count * power.exp) for prime, count in exponents.items()))

    unified = expression.rewrite([HyperbolicFunction], sympy.exp).replace(
        lambda node: (
            node.is_Pow and node.base.is_Rational and node.base > 0 and node.exp.has(variable)
        ),
        reduce_base,
    )
    return None if unified == expression else [unified]


def _take_logarithms(expression: Any, variable: Any) -> list[Any] | None:
    """Rewrite `a - b`, where both are products of powers of positive numbers, with logarithms."""
    terms = sympy.Add.make_args(expression)
    if len(terms) != 2:
        return None
    for left, right in ((terms[0], -terms[1]), (-terms[0], terms[1])):
        if left.is_positive and right.is_positive:
            difference = sympy.expand_log(log(left) - log(right))
            return [difference] if difference.is_polynomial(variable) else None
    return None


def _convert_sum_to_product(expression: Any, variable: Any) -> list[Any] | None:
    if not expression.is_Add or len(find_nodes(expression, variable, sin, cos)) < 2:
        return None
    angles = [_get_sine_angle(term) for term in expression.args]
    if len(angles) == 2 and None not in angles:
        first, second = angles
        return [sin(sympy.expand((first + second) / 2)), cos(sympy.expand((first - second) / 2))]
    product: Any = TR9(expression)
    return [product] if product.is_Mul else None


def _get_sine_angle(term: Any) -> Any:
    """Return the angle whose sine is `term`, if `term` is a signed sine or cosine."""
    sign, function = term.as_coeff_Mul()
    if abs(sign) != 1 or not isinstance(function, sin | cos):
        return None
    return sign * (function.args[0] + (sympy.pi / 2 if isinstance(function, cos) else 0))


def _eliminate_sine_or_cosine(expression: Any, variable: Any) -> list[Any] | None:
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
    polynomial = sympy.numer(sympy.together(expanded.subs({sin(angle): sine, cos(angle): cosine})))
    if polynomial.has(angle, variable) or not polynomial.is_polynomial(sine, cosine):
        return None

    results: list[Any] = []
    for factor, _ in sympy.factor_list(polynomial, sine, cosine)[1]:
        is_even_in_cosine = factor.subs(cosine, -cosine) == factor
        eliminated = cosine if is_even_in_cosine else sine
        resultant: Any = sympy.resultant(factor, sine**2 + cosine**2 - 1, eliminated)
        results.append(resultant.subs({sine: sin(base_angle), cosine: cos(base_angle)}))
    return results


def _find_base_angle(angles: set[Any], variable: Any) -> Any:
    """Return the largest angle of which all `angles` are shifted whole multiples, or None."""
    parts = [angle.as_independent(variable, as_Add=True)[1] for angle in angles]
    ratios = [sympy.cancel(part / parts[0]) for part in parts]
    if not ratios or not all(ratio.is_Rational for ratio in ratios):
        return None
    return parts[0] / sympy.ilcm(1, *(ratio.q for ratio in ratios))


def _measure_angle(function: Any, base_angle: Any, symbol: Any) -> Any:
    """Return the argument of `function` with `symbol` standing for `base_angle`."""
    shift, dependent = function.args[0].as_independent(*base_angle.free_symbols, as_Add=True)
    return shift + sympy.cancel(dependent / base_angle) * symbol


REWRITES: tuple[Rewrite, ...] = (
    _split_cases,
    _clear_radicals,
    _combine_logarithms,
    _take_logarithms,
    _unify_exponentials,
    _convert_sum_to_product,
    _eliminate_sine_or_cosine,
)
