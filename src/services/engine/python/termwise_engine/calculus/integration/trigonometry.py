"""Identities that prepare products and quotients of trigonometric functions."""

from collections.abc import Iterator
from dataclasses import dataclass

from sympy import (
    Add,
    Dummy,
    Expr,
    Mul,
    S,
    Symbol,
    cos,
    cot,
    csc,
    expand_trig,
    factor,
    factor_terms,
    sec,
    sin,
    tan,
)
from sympy.core.function import FunctionClass
from sympy.functions.elementary.trigonometric import TrigonometricFunction
from sympy.simplify.fu import TR8

from ...forms import multiply_out
from ...nodes import find_nodes
from .model import Move, Problem, Substitution, create_rewrite
from .shapes import get_slope

# Each function as `sin**m * cos**n`.
_EXPONENTS = {sin: (1, 0), cos: (0, 1), tan: (1, -1), cot: (-1, 1), sec: (0, -1), csc: (-1, 0)}

_U, _W = Dummy("u", real=True), Dummy("w", real=True)


@dataclass(frozen=True)
class _Identity:
    """A Pythagorean identity between a function `_U` and its `partner` `_W`."""

    partner: FunctionClass
    partner_square: Expr
    sine: Expr
    cosine: Expr
    # The derivative of `_U`, apart from its sign.
    derivative: Expr


_IDENTITIES = {
    cos: _Identity(sin, 1 - _U**2, _W, _U, _W),
    sin: _Identity(cos, 1 - _U**2, _U, _W, _W),
    tan: _Identity(sec, 1 + _U**2, _U / _W, 1 / _W, _W**2),
    cot: _Identity(csc, 1 + _U**2, 1 / _W, _U / _W, _W**2),
    sec: _Identity(tan, _U**2 - 1, _W / _U, 1 / _U, _U * _W),
    csc: _Identity(cot, _U**2 - 1, 1 / _U, _W / _U, _U * _W),
}


def write_with_sine_and_cosine(expression: Expr) -> Expr:
    """Write each ratio with sines and cosines, and expand multiples and sums of angles."""
    return expand_trig(
        expression.replace(
            lambda node: node.func in _EXPONENTS,
            lambda call: _create_product(call.args[0], *_EXPONENTS[call.func]),
        )
    )


def _create_product(angle: Expr, sine_exponent: int, cosine_exponent: int) -> Expr:
    return sin(angle) ** sine_exponent * cos(angle) ** cosine_exponent


def _list_angles(expression: Expr, variable: Symbol) -> list[Expr]:
    calls = find_nodes(expression, variable, TrigonometricFunction)
    return list(dict.fromkeys(call.args[0] for call in calls))


def _get_only_angle(problem: Problem) -> Expr | None:
    angles = _list_angles(problem.integrand, problem.variable)
    is_single = len(angles) == 1 and get_slope(angles[0], problem.variable) is not None
    return angles[0] if is_single else None


def _write_in_ratios(expression: Expr, angle: Expr, sine: Expr, cosine: Expr) -> Expr:
    ratios = {function(angle): sine**m * cosine**n for function, (m, n) in _EXPONENTS.items()}
    return expression.xreplace(ratios)


def _read_exponents(product: Expr, angle: Expr) -> tuple[int, int] | None:
    """Return `(m, n)` if `product` is `sin(angle)**m * cos(angle)**n` for integers."""
    powers = _write_in_ratios(product, angle, _U, _W).as_powers_dict()
    if set(powers) - {_U, _W, S.One} or not all(S(power).is_Integer for power in powers.values()):
        return None
    return int(powers[_U]), int(powers[_W])


def rewrite_product_of_powers(problem: Problem) -> Iterator[Move]:
    """Choose the identity for `sin(x)**m * cos(x)**n`, however it is written."""
    angle = _get_only_angle(problem)
    exponents = None if angle is None else _read_exponents(problem.integrand, angle)
    if angle is None or exponents is None:
        return
    m, n = exponents
    # With the two exponents exchanged, the same methods work on the cofunctions.
    sine, cosine, tangent, secant = (sin, cos, tan, sec) if m >= n else (cos, sin, cot, csc)
    high, low = max(m, n), min(m, n)
    named_form = _name_product(angle, m, n)
    if abs(m) + abs(n) <= 1 or (high, low) in ((1, -1), (0, -2), (1, -2)):
        yield create_rewrite("Use a trigonometric identity", named_form)
    elif high + low == 0:
        square = secant(angle) ** 2 - 1
        label = _describe_identity(problem, tangent(angle) ** 2, square)
        yield create_rewrite(label, tangent(angle) ** (high - 2) * square)
    elif low < 0 and high + low < 0 and (high + low) % 2 == 0:
        yield from _factor_out_derivative(problem, angle, tangent)
    elif low > 0 and low % 2 == 1:
        yield from _factor_out_derivative(problem, angle, sine)
    elif high > 0 and high % 2 == 1:
        yield from _factor_out_derivative(problem, angle, secant if high + low < 0 else cosine)
    elif low >= 0:
        yield _halve_angles(problem, angle, m, n)
    elif high == 0:
        yield _reduce_odd_power(problem, angle, secant, -low)
    elif high < 0:
        label = f"Multiply by {problem.quote_value(sin(angle) ** 2 + cos(angle) ** 2)} = 1"
        yield create_rewrite(label, _name_product(angle, m + 2, n) + _name_product(angle, m, n + 2))
    else:
        function, other, exponent = (
            (tangent, secant, -high - low) if high + low < 0 else (sine, cosine, low)
        )
        square = _IDENTITIES[other].partner_square.xreplace({_U: other(angle)})
        label = _describe_identity(problem, function(angle) ** 2, square)
        yield create_rewrite(label, square ** (high // 2) * other(angle) ** exponent)


def cancel_ratios(product: Expr, angle: Expr) -> Expr:
    """Merge the factors of `product` that are powers of the ratios of `angle`."""
    ratios = Mul(*(part for part in Mul.make_args(product) if _read_exponents(part, angle)))
    return product / ratios * _name_product(angle, *(_read_exponents(ratios, angle) or (0, 0)))


def _name_product(angle: Expr, m: int, n: int) -> Expr:
    """Write `sin**m * cos**n` without a denominator."""
    if m < 0 and n < 0:
        return csc(angle) ** -m * sec(angle) ** -n
    if n < 0 and m + n <= 0:
        return tan(angle) ** m * sec(angle) ** -(m + n)
    if m < 0 and m + n <= 0:
        return cot(angle) ** n * csc(angle) ** -(m + n)
    return _create_product(angle, m, n)


def _describe_identity(problem: Problem, left: Expr, right: Expr) -> str:
    return f"Use {problem.quote_value(left)} = {problem.quote_value(right)}"


def _halve_angles(problem: Problem, angle: Expr, m: int, n: int) -> Move:
    if m == n:
        half_sine = sin(2 * angle) / 2
        label = _describe_identity(problem, sin(angle) * cos(angle), half_sine)
        return create_rewrite(label, half_sine**m)
    product = (1 - cos(2 * angle)) ** (m // 2) * (1 + cos(2 * angle)) ** (n // 2)
    halved = Mul(S.Half ** ((m + n) // 2), *Mul.make_args(product), evaluate=False)
    return create_rewrite(f"Use the half-angle {'identities' if m and n else 'identity'}", halved)


def _reduce_odd_power(problem: Problem, angle: Expr, function: FunctionClass, n: int) -> Move:
    partner = tan(angle) if function is sec else -cot(angle)
    lower_power = function(angle) ** (n - 2)
    finished = lower_power * partner / (angle.diff(problem.variable) * (n - 1))
    label = f"Use the reduction formula for {problem.quote_value(function(angle) ** n)}"
    return Move(label, finished, (S(n - 2) / (n - 1) * lower_power,))


def _factor_out_derivative(
    problem: Problem, angle: Expr, function: FunctionClass
) -> Iterator[Move]:
    """Write the integrand as a function of `function(angle)`, times the derivative of that."""
    identity = _IDENTITIES[function]
    in_ratios = _write_in_ratios(problem.integrand, angle, identity.sine, identity.cosine)
    outer = factor_terms(in_ratios.together(deep=True)) / identity.derivative
    outer = outer.replace(
        lambda node: node.is_Pow and node.base == _W and node.exp.is_even,
        lambda power: identity.partner_square ** (power.exp / 2),
    )
    if outer.has(_W, problem.variable):
        return
    if outer.as_numer_denom()[1].has(Add) and outer.is_rational_function(_U):
        outer = factor(outer)
    functions = {_U: function(angle), _W: identity.partner(angle)}
    saved = identity.derivative.xreplace(functions)
    label = (
        f"Keep a factor {problem.quote_value(saved)}, "
        f"and write the rest with {problem.quote_value(function(angle))}"
    )
    yield create_rewrite(label, outer.xreplace(functions) * saved)


def prepare_substitution(problem: Problem) -> Iterator[Move]:
    """Use the symmetry of any function of one angle's ratios, as Bioche's rules do."""
    if (angle := _get_only_angle(problem)) is not None:
        for function in (cos, sin, tan):
            yield from _factor_out_derivative(problem, angle, function)


def write_product_as_sum(problem: Problem) -> Iterator[Move]:
    """Linearize sines and cosines that have different angles, or another factor beside them."""
    variable = problem.variable
    sinusoids = [
        part for part in Mul.make_args(problem.integrand) if _is_power_of_sinusoid(part, variable)
    ]
    product = Mul(*sinusoids)
    other = problem.integrand / product
    is_linear = sum(sinusoid.as_base_exp()[1] for sinusoid in sinusoids) < 2
    is_plain = other is S.One and len(_list_angles(product, variable)) == 1
    if is_linear or is_plain or other.has(TrigonometricFunction):
        return
    total = product
    while (linearized := multiply_out(TR8(total))) != total:
        total = linearized
    is_power = len(sinusoids) == 1
    label = "Use a power-reducing identity" if is_power else "Use a product-to-sum identity"
    yield create_rewrite(label, Add(*(term * other for term in Add.make_args(total))))


def _is_power_of_sinusoid(power: Expr, variable: Symbol) -> bool:
    base, exponent = power.as_base_exp()
    is_sinusoid = isinstance(base, sin | cos) and get_slope(base.args[0], variable) is not None
    return bool(is_sinusoid and exponent.is_Integer and exponent > 0)


def write_with_one_angle(problem: Problem) -> Iterator[Move]:
    angles = _list_angles(problem.integrand, problem.variable)
    if len(angles) < 2:
        return
    divisors = [first for first in angles if all((other / first).is_Integer for other in angles)]
    if divisors:
        smallest, unit = divisors[0], Dummy(real=True)
        multiples = {angle: angle / smallest * unit for angle in angles}
        integrand = problem.integrand.replace(
            lambda node: node.func in _EXPONENTS and node.args[0] in multiples,
            lambda call: call.func(multiples[call.args[0]]),
        )
        rewritten = write_with_sine_and_cosine(integrand).xreplace({unit: smallest})
    else:
        rewritten = write_with_sine_and_cosine(problem.integrand)
    if len(_list_angles(rewritten, problem.variable)) == 1:
        yield create_rewrite("Write every function with the same angle", rewritten)


def multiply_by_conjugate(problem: Problem) -> Iterator[Move]:
    """Turn a denominator such as `1 ± sin(x)` or `1 ± sec(x)` into one square."""
    numerator, denominator = problem.integrand.as_numer_denom()
    constant, dependent = denominator.as_independent(problem.variable, as_Add=True)
    coefficient, function = dependent.as_coeff_Mul()
    if isinstance(function, sin | cos | sec | csc) and abs(constant) == abs(coefficient):
        conjugate = 1 - dependent / constant
        sign = 1 if isinstance(function, sin | cos) else -1
        square = sign * _IDENTITIES[function.func].partner(function.args[0]) ** 2
        label = f"Multiply above and below by {problem.quote_value(conjugate)}"
        yield create_rewrite(label, numerator * conjugate / (constant * square))


def substitute_half_angle(problem: Problem) -> Iterator[Move]:
    """Weierstrass's substitution, which makes any rational function of the ratios rational."""
    if (angle := _get_only_angle(problem)) is None:
        return
    new = problem.create_variable(("t", "u", "w", "z"), real=True)
    divisor = 1 + new**2
    in_ratios = _write_in_ratios(
        problem.integrand, angle, 2 * new / divisor, (1 - new**2) / divisor
    )
    if not in_ratios.has(problem.variable) and in_ratios.is_rational_function(new):
        rate = 2 / (angle.diff(problem.variable) * divisor)
        label = (
            f"Substitute {new} = {problem.quote_value(tan(angle / 2))}, "
            f"d{problem.quote_value(problem.variable)} = {problem.quote_differential(rate, new)}"
        )
        substitution = Substitution(new, tan(angle / 2))
        yield Move(label, remainders=(factor(in_ratios * rate),), substitution=substitution)
