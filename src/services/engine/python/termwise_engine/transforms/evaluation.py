"""Evaluate and Numeric value."""

from typing import Any

import sympy
from mpmath.libmp import to_str
from sympy import Float, Integral, Limit, Piecewise, Pow, Product, Sum
from sympy.core.evalf import PrecisionExhausted

from ..algebraic_numbers import find_rational_value
from ..calculus.convergence import is_divergent, is_slowly_oscillating
from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..calculus.poles import has_interior_pole
from ..calculus.quadrature import split_at_peaks
from ..calculus.sums import is_empty_range
from ..errors import RefusalError
from ..real_root import RealRoot
from .output import TransformOutput, apply_to_entries

_SIGNIFICANT_DIGIT_COUNT = 15
_WORKING_DIGIT_COUNT = 20


def evaluate_exactly(operand: Any) -> TransformOutput:
    conditions: list[Any] = []
    return TransformOutput(_evaluate_entries(operand, conditions=conditions), conditions)


@apply_to_entries
def _evaluate_entries(operand: Any, conditions: list[Any]) -> Any:
    return _simplify_number(evaluate_generic_case(operand, conditions))


def _simplify_number(value: Any) -> Any:
    if not isinstance(value, sympy.Expr) or not value.is_number:
        return value
    if value.has(sympy.I) and value.is_algebraic:
        return sympy.expand_complex(value)
    if (rational := find_rational_value(value)) is not None:
        return rational
    candidates = [sympy.expand(value, log=False), value, sympy.simplify(value)]
    return min(candidates, key=sympy.count_ops)


@apply_to_entries
def convert_to_decimals(operand: Any) -> Any:
    """Replace the numbers of `operand` by decimals, keeping integers and exponents exact."""
    if not operand.free_symbols:
        return _convert_number(operand)
    if not operand.args:
        return operand
    if operand.is_Add or (operand.is_Mul and operand.is_commutative):
        number, remainder = operand.as_independent(*operand.free_symbols, as_Add=operand.is_Add)
        parts = operand.func.make_args(remainder)
        return operand.func(convert_to_decimals(number), *map(convert_to_decimals, parts))
    if operand.is_Pow:
        is_exact = operand.exp.is_Rational
        return Pow(
            convert_to_decimals(operand.base),
            operand.exp if is_exact else convert_to_decimals(operand.exp),
        )
    if operand.is_Function and not isinstance(operand, RealRoot | Piecewise):
        return operand.func(*map(convert_to_decimals, operand.args))
    return operand


def _convert_number(number: Any) -> Any:
    if number.is_Integer and abs(number) < 10**_SIGNIFICANT_DIGIT_COUNT:
        return number
    if any(map(is_divergent, number.atoms(Sum, Product))):
        raise RefusalError("This has no numeric value because it does not converge")
    number = number.replace(_needs_exact_value, evaluate_calculus)
    try:
        parts = number.replace(lambda node: isinstance(node, Integral), split_at_peaks)
        value = parts.evalf(_WORKING_DIGIT_COUNT, strict=True)
    except (PrecisionExhausted, TypeError, ZeroDivisionError):
        # Quadrature of a singular or oscillating integrand, or a difference that is exactly zero.
        value = _simplify_number(evaluate_calculus(number)).evalf(_WORKING_DIGIT_COUNT, chop=True)
    if value.has(Integral, Sum, Product, sympy.Derivative, sympy.Determinant):
        value = _simplify_number(evaluate_calculus(number)).evalf(_WORKING_DIGIT_COUNT)
    return value.xreplace({part: _round_in_decimal(part) for part in value.atoms(Float)})


def _needs_exact_value(node: Any) -> bool:
    """Whether SymPy's numeric methods fail on `node`, or give a wrong value."""
    if isinstance(node, Integral):
        return has_interior_pole(node)
    if isinstance(node, Sum | Product):
        return is_empty_range(node) or is_slowly_oscillating(node)
    return isinstance(node, Limit)


def _round_in_decimal(value: Any) -> Any:
    """Round to the displayed digits. Rounding in binary first can change the last one."""
    return Float(to_str(value._mpf_, _SIGNIFICANT_DIGIT_COUNT), _SIGNIFICANT_DIGIT_COUNT)
