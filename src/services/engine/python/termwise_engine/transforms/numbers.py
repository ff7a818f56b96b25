"""Exact and numeric evaluation, and the operations on single numbers."""

from typing import Any

import sympy
from mpmath.libmp import to_str
from sympy import Float, Integral, Limit, Mul, Piecewise, Pow, Product, Sum
from sympy.core.evalf import PrecisionExhausted

from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..calculus.sums import is_divergent
from ..errors import RefusalError
from ..real_root import RealRoot
from .output import TransformOutput, apply_to_entries

SIGNIFICANT_DIGIT_COUNT = 15
_WORKING_DIGIT_COUNT = 20


def evaluate(operand: Any) -> TransformOutput:
    conditions: list[Any] = []
    return TransformOutput(_evaluate_entries(operand, conditions=conditions), conditions)


@apply_to_entries
def _evaluate_entries(operand: Any, conditions: list[Any]) -> Any:
    return _simplify_number(evaluate_generic_case(operand, conditions))


def _simplify_number(value: Any) -> Any:
    if not isinstance(value, sympy.Expr) or not value.is_number:
        return value
    candidates = [sympy.expand(value, log=False), value, sympy.simplify(value)]
    if value.has(sympy.I):
        candidates = [sympy.expand_complex(value)] if value.is_algebraic else candidates
    return min(candidates, key=sympy.count_ops)


@apply_to_entries
def approximate(operand: Any) -> Any:
    """Replace the numbers of `operand` by decimals, keeping integers and exponents exact."""
    if not operand.free_symbols:
        return _approximate_number(operand)
    if not operand.args:
        return operand
    if operand.is_Add or (operand.is_Mul and operand.is_commutative):
        number, remainder = operand.as_independent(*operand.free_symbols, as_Add=operand.is_Add)
        parts = operand.func.make_args(remainder)
        return operand.func(approximate(number), *map(approximate, parts))
    if operand.is_Pow:
        is_exact = operand.exp.is_Rational
        return Pow(approximate(operand.base), operand.exp if is_exact else approximate(operand.exp))
    if operand.is_Function and not isinstance(operand, RealRoot | Piecewise):
        return operand.func(*map(approximate, operand.args))
    return operand


def _approximate_number(number: Any) -> Any:
    if number.is_Integer and abs(number) < 10**SIGNIFICANT_DIGIT_COUNT:
        return number
    number = number.replace(lambda node: isinstance(node, Limit), evaluate_calculus)
    if any(map(is_divergent, number.atoms(Sum, Product))):
        raise RefusalError("This has no numeric value because it does not converge")
    try:
        value = number.evalf(_WORKING_DIGIT_COUNT, strict=True)
    except (PrecisionExhausted, TypeError, ZeroDivisionError):
        # Quadrature of a singular or oscillating integrand, or a difference that is exactly zero.
        value = _simplify_number(evaluate_calculus(number)).evalf(_WORKING_DIGIT_COUNT, chop=True)
    if value.has(Integral, Sum, Product, sympy.Derivative, sympy.Determinant):
        value = _simplify_number(evaluate_calculus(number)).evalf(_WORKING_DIGIT_COUNT)
    return value.xreplace({part: _round_in_decimal(part) for part in value.atoms(Float)})


def _round_in_decimal(value: Any) -> Any:
    """Round to the displayed digits. Rounding in binary first can change the last one."""
    return Float(to_str(value._mpf_, SIGNIFICANT_DIGIT_COUNT), SIGNIFICANT_DIGIT_COUNT)


def factor_into_primes(operand: Any) -> TransformOutput:
    if abs(operand) <= 1 and operand.is_Integer:
        return TransformOutput(None, note=f"{operand} has no prime factors")
    if sympy.isprime(abs(operand)):
        return TransformOutput(None, note=f"{abs(operand)} is a prime number")
    exponents = sympy.factorrat(abs(operand))
    powers = [sympy.UnevaluatedExpr(prime) ** exponent for prime, exponent in exponents.items()]
    return TransformOutput(sympy.sign(operand) * Mul(*powers))


def convert_to_fraction(operand: Any) -> TransformOutput:
    value = sympy.nsimplify(operand, rational=True) if operand.has(Float) else operand
    return TransformOutput(value, keeps_decimals=False)
