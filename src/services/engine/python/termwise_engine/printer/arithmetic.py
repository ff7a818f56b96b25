"""The notation of numbers, sums, products and powers, with the fewest brackets."""

from abc import ABC, abstractmethod
from collections.abc import Sequence

from sympy import Expr, Integer, MatPow, Mul, Pow, Rational, S, UnevaluatedExpr, exp, log

from ..ordered_sum import OrderedSum
from ..units.definitions import Measurement, Unit, is_unit_power
from ..values import Formula
from .numbers import print_float, print_integer, print_terminating_decimal
from .ordering import has_minus_sign, order_factors, order_terms
from .quantities import measure_value, print_decimal_magnitude

SUM, PRODUCT, QUANTITY, POWER, ATOM = range(5)

# Source, and the precedence of its outermost operator.
Printed = tuple[str, int]


class ArithmeticPrinter(ABC):
    def __init__(self, uses_decimals: bool, written_units: Sequence[Unit]) -> None:
        self._uses_decimals = uses_decimals
        self._written_units = written_units

    @abstractmethod
    def print_other(self, value: Formula) -> str:
        """Print a value that has no arithmetic operator at its top."""

    def print_value(self, value: Formula) -> str:
        return self._print_with_precedence(value)[0]

    def print_operand(self, value: Expr, precedence: int) -> str:
        """Print `value`, in brackets if it binds looser than `precedence`."""
        return _add_brackets(self._print_with_precedence(value), precedence)

    def print_measurement(self, measurement: Measurement) -> str:
        magnitude, unit = measurement.magnitude, measurement.unit
        is_negative = has_minus_sign(magnitude)
        size = -magnitude if is_negative else magnitude
        text = print_decimal_magnitude(size) or self.print_operand(size, POWER)
        if not is_negative:
            return f"{text}⟦{unit.text}⟧"
        # −5 °C is not the negative of the temperature 5 °C.
        return f"(-{text})⟦{unit.text}⟧" if unit.offset else f"-{text}⟦{unit.text}⟧"

    def _print_with_precedence(self, value: Formula) -> Printed:
        if not isinstance(value, Expr):
            return self.print_other(value), ATOM
        if isinstance(value, UnevaluatedExpr):
            return self._print_with_precedence(value.args[0])
        if value.is_Add or isinstance(value, OrderedSum) or getattr(value, "is_MatAdd", False):
            return self._print_sum(value), SUM
        if has_minus_sign(value):
            return f"-{self._print_magnitude(value)}", SUM
        if value.is_Float:
            return print_float(value), ATOM
        if value.is_Rational or value.is_Mul or _is_reciprocal(value) or is_unit_power(value):
            return self._print_product(*_split_coefficient(value))
        if isinstance(value, Pow | MatPow | exp):
            return self._print_power(value.base, value.exp)
        return self.print_other(value), ATOM

    def _print_sum(self, value: Expr) -> str:
        first, *remaining = order_terms(value)
        return self.print_value(first) + "".join(
            f" - {self._print_magnitude(term)}"
            if has_minus_sign(term)
            else f" + {self.print_operand(term, PRODUCT)}"
            for term in remaining
        )

    def _print_magnitude(self, term: Expr) -> str:
        coefficient, factors = _split_coefficient(term)
        return _add_brackets(self._print_product(-coefficient, factors), PRODUCT)

    def _print_product(self, coefficient: Expr, factors: list[Expr]) -> Printed:
        unit_powers = list(filter(is_unit_power, factors))
        factors = [factor for factor in factors if factor not in unit_powers]
        # In a product that SymPy has not evaluated, the units can still cancel.
        if unit_powers and Mul(*unit_powers) != 1:
            magnitude = Mul(coefficient, *(factor for factor in factors if factor.is_number))
            numerator, denominator = [self._print_quantity(magnitude, unit_powers)], []
            factors = [factor for factor in factors if not factor.is_number]
        else:
            numerator, denominator = self._split_number(coefficient)
        for factor in order_factors(_restore_logarithm_base(factors)):
            if _is_reciprocal(factor):
                denominator.append(self._print_power(factor.base, -factor.exp))
            else:
                numerator.append(self._print_with_precedence(factor))
        if not denominator:
            return _join_factors(numerator)
        dividend = _add_brackets(_join_factors(numerator), PRODUCT)
        return f"{dividend}/{_add_brackets(_join_factors(denominator), POWER)}", PRODUCT

    def _print_quantity(self, magnitude: Expr, unit_powers: list[Expr]) -> Printed:
        measurement, index = measure_value(magnitude, unit_powers, self._written_units)
        source = self.print_measurement(measurement)
        if index == 1:
            return source, QUANTITY
        # A root of a power would lose the sign or the phase of any other magnitude.
        if not magnitude.is_positive:
            root = self._print_quantity(S.One, unit_powers)[0]
            return f"{self.print_operand(magnitude, QUANTITY)}*{root}", PRODUCT
        return f"sqrt({source})" if index == 2 else f"root({source}, {index})", ATOM

    def _split_number(self, coefficient: Expr) -> tuple[list[Printed], list[Printed]]:
        """Return the factors that a positive `coefficient` adds above and below the bar."""
        if not coefficient.is_Rational:
            numerator, denominator = self.print_value(coefficient), "1"
        elif self._uses_decimals and (decimal := print_terminating_decimal(coefficient)):
            numerator, denominator = decimal, "1"
        else:
            numerator, denominator = print_integer(coefficient.p), print_integer(coefficient.q)
        return (
            [] if numerator == "1" else [(numerator, ATOM)],
            [] if denominator == "1" else [(denominator, ATOM)],
        )

    def _print_power(self, base: Expr, exponent: Expr) -> Printed:
        if exponent == 1:
            return self._print_with_precedence(base)
        if exponent is S.Half:
            return f"sqrt({self.print_value(base)})", ATOM
        # `cbrt` and `root` denote the real root, which is the principal one only for these bases.
        if exponent.is_Rational and exponent.p == 1 and base.is_nonnegative:
            if exponent.q == 3:
                return f"cbrt({self.print_value(base)})", ATOM
            return f"root({self.print_value(base)}, {exponent.q})", ATOM
        return f"{self.print_operand(base, ATOM)}**{self._print_exponent(exponent)}", POWER

    def _print_exponent(self, exponent: Expr) -> str:
        if isinstance(exponent, Rational) and exponent.q != 1:
            return f"({exponent.p}/{exponent.q})"
        return self.print_operand(exponent, POWER)


def _add_brackets(printed: Printed, precedence: int) -> str:
    source, own_precedence = printed
    return source if own_precedence >= precedence else f"({source})"


def _join_factors(factors: list[Printed]) -> Printed:
    if len(factors) <= 1:
        return factors[0] if factors else ("1", ATOM)
    return "*".join(_add_brackets(factor, QUANTITY) for factor in factors), PRODUCT


def _restore_logarithm_base(factors: list[Expr]) -> list[Expr]:
    """Write `log(x)/log(2)`, which SymPy makes of `log(x, 2)`, as one factor again."""
    logarithms = [factor for factor in factors if isinstance(factor, log)]
    divisors = [f for f in factors if f.is_Pow and f.exp == -1 and isinstance(f.base, log)]
    if len(logarithms) != 1 or len(divisors) != 1 or not divisors[0].base.args[0].is_Integer:
        return factors
    others = [factor for factor in factors if factor not in logarithms + divisors]
    return [*others, log(*logarithms[0].args, *divisors[0].base.args, evaluate=False)]


def _is_reciprocal(value: Expr) -> bool:
    return bool(value.is_Pow and value.is_commutative and value.exp.is_Rational and value.exp < 0)


def _split_coefficient(value: Expr) -> tuple[Expr, list[Expr]]:
    """Return the numeric coefficient and the other factors, without distributing over a sum."""
    if value.is_Number:
        return value, []
    if not isinstance(value, Mul):
        return Integer(1), [value]
    coefficient: Expr = Integer(1)
    factors: list[Expr] = []
    for argument in value.args:
        argument_coefficient, argument_factors = _split_coefficient(argument)
        coefficient *= argument_coefficient
        factors += argument_factors
    return coefficient, factors
