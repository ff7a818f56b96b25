"""Evaluate and Numeric value."""

from functools import partial

import sympy
from mpmath.libmp import to_str
from sympy import CRootOf, Expr, Float, Integral, Limit, Piecewise, Pow, Product, Rel, Sum
from sympy.core.evalf import PrecisionExhausted

from ..algebraic_numbers import find_rational_value
from ..calculus.convergence import is_divergent, is_slowly_oscillating
from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..calculus.poles import has_interior_pole
from ..calculus.quadrature import split_at_peaks
from ..calculus.sums import is_empty_range
from ..calculus.undefined_terms import require_defined_terms
from ..errors import NoValueError
from ..real_root import RealRoot
from ..symbols import create_value_dummies, invert_mapping
from ..values import Value
from .output import TransformOutput, apply_to_entries

_SIGNIFICANT_DIGIT_COUNT = 15
_GUARD_DIGIT_COUNT = 5


def evaluate_exactly(operand: Value) -> TransformOutput:
    conditions: list[Rel] = []
    return TransformOutput(_evaluate_entries(operand, conditions=conditions), conditions)


@apply_to_entries
def _evaluate_entries(operand: Expr, conditions: list[Rel]) -> Expr:
    return _simplify_number(evaluate_generic_case(operand, conditions))


def _simplify_number(value: Expr) -> Expr:
    if not isinstance(value, sympy.Expr) or not value.is_number:
        return value
    if value.has(sympy.I) and value.is_algebraic:
        return sympy.expand_complex(value)
    if (rational := find_rational_value(value)) is not None:
        return rational
    candidates = [sympy.expand(value, log=False), value, sympy.simplify(value)]
    return min(candidates, key=sympy.count_ops)


@apply_to_entries
def convert_to_decimals(operand: Expr, digit_count: int = _SIGNIFICANT_DIGIT_COUNT) -> Expr:
    """Replace the numbers of `operand` by decimals, keeping integers and exponents exact."""
    convert_part = partial(convert_to_decimals, digit_count=digit_count)
    if not operand.free_symbols:
        return _convert_number(operand, int(digit_count))
    if not operand.args:
        return operand
    if operand.is_Add or (operand.is_Mul and operand.is_commutative):
        number, remainder = operand.as_independent(*operand.free_symbols, as_Add=operand.is_Add)
        parts = operand.func.make_args(remainder)
        return operand.func(convert_part(number), *map(convert_part, parts))
    if operand.is_Pow:
        exponent = operand.exp if operand.exp.is_Rational else convert_part(operand.exp)
        return Pow(convert_part(operand.base), exponent)
    if operand.is_Function and not isinstance(operand, RealRoot | Piecewise):
        return operand.func(*map(convert_part, operand.args))
    return operand


def _convert_number(number: Expr, digit_count: int) -> Expr:
    if number.is_Integer and abs(number) < 10 ** max(digit_count, _SIGNIFICANT_DIGIT_COUNT):
        return number
    # SymPy's `evalf` recurses without end on `f'(0)`.
    if dummies := create_value_dummies(number):
        converted = convert_to_decimals(number.xreplace(dummies), digit_count=digit_count)
        return converted.xreplace(invert_mapping(dummies))
    for node in number.atoms(Sum, Product):
        require_defined_terms(node, [])
        if is_divergent(node):
            raise NoValueError("This has no numeric value because it does not converge")
    working_count = digit_count + _GUARD_DIGIT_COUNT
    # `evalf` refines a polynomial's root by bisection, which takes minutes for a complex one.
    roots = {root: root.eval_approx(2 * working_count) for root in number.atoms(CRootOf)}
    number = number.xreplace(roots).replace(_needs_exact_value, evaluate_calculus)
    try:
        parts = number.replace(lambda node: isinstance(node, Integral), split_at_peaks)
        value = parts.evalf(working_count, strict=True)
    except (PrecisionExhausted, TypeError, ZeroDivisionError):
        # Quadrature of a singular or oscillating integrand, or a difference that is exactly zero.
        value = _simplify_number(evaluate_calculus(number)).evalf(working_count, chop=True)
    if value.has(Integral, Sum, Product, sympy.Derivative, sympy.Determinant):
        value = _simplify_number(evaluate_calculus(number)).evalf(working_count)
    return value.xreplace(
        {part: _round_in_decimal(part, digit_count) for part in value.atoms(Float)}
    )


def _needs_exact_value(node: Expr) -> bool:
    """Whether SymPy's numeric methods fail on `node`, or give a wrong value."""
    if isinstance(node, Integral):
        return has_interior_pole(node)
    if isinstance(node, Sum | Product):
        return is_empty_range(node) or is_slowly_oscillating(node)
    return isinstance(node, Limit)


def _round_in_decimal(value: Float, digit_count: int) -> Float:
    """Round to the displayed digits. Rounding in binary first can change the last one."""
    return Float(to_str(value._mpf_, digit_count), digit_count)
