"""Rewrites of polynomials and fractions."""

from typing import Any

import sympy
from sympy import Add, Mul, Poly, Pow, S, log
from sympy.polys.polyerrors import BasePolynomialError

from ..conditions.sign_chart import has_only_field_operations
from ..forms import create_fraction, split_square_factors
from ..printer.ordering import has_minus_sign, order_terms
from ..real_root import RealRoot
from ..symbols import create_real_dummies, invert_mapping, is_declared_complex, list_variables
from .output import apply_to_entries, skip_if_unchanged

_MAX_EXPANDED_EXPONENT = 12


@apply_to_entries
def simplify(operand: Any) -> Any:
    # `sympy.simplify` tries every kind of rewrite, most of which a rational function cannot need.
    if not has_only_field_operations(operand):
        cancelled = operand.replace(lambda node: isinstance(node, log | RealRoot), _cancel_inverse)
        simplified: Any = sympy.simplify(cancelled, doit=False)
        candidates = [simplified, simplified.replace(Pow, _factor_radicand)]
    elif operand.is_polynomial():
        candidates = [_share_denominator(sympy.expand(operand))] if _is_small(operand) else []
    else:
        candidates = [sympy.cancel(operand)] if _is_small(operand) else []
        candidates.append(sympy.together(operand))
    return min([*candidates, operand], key=sympy.count_ops)


def _cancel_inverse(node: Any) -> Any:
    """Reduce `log(exp(x))` and `cbrt(x**3)` to `x`, unless `x` is declared complex."""
    if is_declared_complex(node):
        return node
    dummies = create_real_dummies(node.free_symbols)
    real_form = node.xreplace(dummies)
    return node if real_form.has(sympy.Abs) else real_form.xreplace(invert_mapping(dummies))


def _is_small(expression: Any) -> bool:
    """Whether multiplying out is quick. It is not for `(x + y + z)**100`."""
    sums = [power for power in expression.atoms(Pow) if power.base.is_Add]
    return all(abs(power.exp) <= _MAX_EXPANDED_EXPONENT for power in sums)


def _share_denominator(polynomial: Any) -> Any:
    """Write `x/2 + 1/2`, which SymPy makes of `(x + 1)/2`, as one fraction again."""
    denominators = {sympy.denom(term) for term in Add.make_args(polynomial)}
    if len(denominators) > 1:
        return polynomial
    return create_fraction(*polynomial.as_numer_denom())


def _factor_radicand(base: Any, exponent: Any) -> Any:
    is_radical = exponent.is_Rational and not exponent.is_Integer and base.is_Add
    return Pow(sympy.factor(base) if is_radical else base, exponent)


@apply_to_entries
def expand(operand: Any) -> Any:
    if operand.is_Matrix:
        return operand.replace(_is_power_of_matrix_sum, _repeat_factor).expand()
    return Add(*map(_expand_term, Add.make_args(operand)))


def _expand_term(term: Any) -> Any:
    """Multiply out `term`. A fraction whose denominator has a sum stays one fraction."""
    numerator, denominator = sympy.fraction(term)
    if denominator.has(Add) and denominator.free_symbols:
        return _multiply_out(numerator) / _multiply_out(denominator)
    return _multiply_out(term)


def _multiply_out(expression: Any) -> Any:
    return sympy.expand(expression, power_exp=False, log=False)


def _is_power_of_matrix_sum(node: Any) -> bool:
    is_natural_power = isinstance(node, sympy.MatPow) and node.exp.is_Integer and node.exp > 1
    return bool(is_natural_power and node.base.is_MatAdd)


def _repeat_factor(power: Any) -> Any:
    product = power.base
    for _ in range(power.exp - 1):
        product = sympy.MatAdd(
            *(left * right for left in product.args for right in power.base.args)
        )
    return product.doit()


@apply_to_entries
def factor(operand: Any) -> Any:
    if operand.is_Matrix:
        return operand
    if operand.is_number:
        return sympy.factor_terms(operand)
    product = sympy.factor(operand, deep=not operand.is_Add)
    starts_with_plus = operand.is_Add and not has_minus_sign(order_terms(operand)[0])
    return _absorb_minus_sign(product) if starts_with_plus and has_minus_sign(product) else product


def _absorb_minus_sign(product: Any) -> Any:
    """Write `-(x - 2)*(x + 2)` as `(2 - x)*(x + 2)`."""
    coefficient, *factors = product.args
    # A lone bracket keeps the sign outside, as factoring by grouping needs.
    if len(factors) == 1:
        return product
    for index, part in enumerate(factors):
        if part.is_Add and len(part.args) == 2 and any(map(has_minus_sign, part.args)):
            return Mul(-coefficient, *factors[:index], -part, *factors[index + 1 :], evaluate=False)
    return product


@skip_if_unchanged
@apply_to_entries
def split_into_partial_fractions(operand: Any) -> Any:
    denominator = sympy.denom(sympy.together(operand))
    for variable in list_variables(denominator):
        if operand.is_rational_function(variable):
            return sympy.apart(operand, variable)
    return operand


@apply_to_entries
def combine_fractions(operand: Any) -> Any:
    numerator, denominator = sympy.fraction(sympy.together(operand))
    return create_fraction(_multiply_out(numerator), denominator)


@apply_to_entries
def reduce_fraction(operand: Any) -> Any:
    numerator, denominator = operand.as_numer_denom()
    if operand.is_commutative and sympy.gcd(numerator, denominator) != 1:
        numerator, denominator = sympy.fraction(sympy.cancel(operand).together())
    return create_fraction(numerator, denominator)


@apply_to_entries
def rationalize_denominator(operand: Any) -> Any:
    if operand.is_number and operand.has(sympy.I):
        return sympy.expand_complex(operand)
    rationalized = sympy.radsimp(operand)
    numerator, denominator = sympy.fraction(rationalized)
    factors = Mul.make_args(denominator)
    roots = Mul(*(sympy.sqrt(f.base) for f in factors if f.is_Pow and (f.exp - S.Half).is_integer))
    if roots == 1:
        return rationalized
    # Evaluating the product would cancel `sqrt(x)/x` back to `1/sqrt(x)`.
    return Mul(numerator * roots, 1 / (denominator * roots), evaluate=False)


@skip_if_unchanged
@apply_to_entries
def collect_powers(operand: Any, variable: Any) -> Any:
    return sympy.collect(sympy.expand(operand), variable)


@skip_if_unchanged
@apply_to_entries
def nest_polynomial(operand: Any) -> Any:
    for variable in list_variables(operand):
        polynomial = _to_polynomial(operand, variable)
        if polynomial is not None and polynomial.degree() >= 2 and operand.is_Add:
            return sympy.horner(polynomial)
    return operand


@skip_if_unchanged
@apply_to_entries
def complete_square(operand: Any) -> Any:
    """Complete the square of every quadratic sum, in each of its variables."""
    if not operand.args:
        return operand
    if operand.is_Add:
        completed = _complete_sum(operand)
        if completed != operand:
            return completed
    if operand.is_Add or operand.is_Mul or operand.is_Pow or operand.is_Function:
        return operand.func(*(complete_square(part) or part for part in operand.args))
    return operand


def _complete_sum(expression: Any) -> Any:
    for variable in list_variables(expression):
        polynomial = _to_polynomial(expression, variable)
        if polynomial is None or polynomial.degree() != 2:
            continue
        quadratic, linear, constant = polynomial.all_coeffs()
        if linear != 0:
            square = quadratic * (variable + sympy.expand(linear / (2 * quadratic))) ** 2
            remainder = sympy.expand(constant - linear**2 / (4 * quadratic))
            return square + _complete_sum(remainder)
    return expression


def _to_polynomial(expression: Any, variable: Any) -> Any:
    try:
        return Poly(expression, variable)
    except BasePolynomialError:
        return None


@apply_to_entries
def simplify_signed_root(operand: Any) -> Any:
    """Take square factors out of a square root that follows ±, which absorbs their sign."""
    coefficient, root = operand.as_coeff_Mul()
    outside, inside = split_square_factors(root**2)
    if outside == 1 and coefficient == 1:
        return None
    return coefficient * outside * sympy.sqrt(inside)
