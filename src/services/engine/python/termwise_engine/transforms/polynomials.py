"""Rewrites of polynomials."""

import sympy
from sympy import Add, Expr, Mul, Poly, Pow, S, Symbol
from sympy.polys.polyerrors import BasePolynomialError

from ..forms import multiply_out
from ..printer.ordering import has_minus_sign, order_terms
from ..symbols import list_variables
from .output import apply_to_entries, skip_if_unchanged


@apply_to_entries
def expand_products(operand: Expr) -> Expr:
    if operand.is_Matrix:
        return operand.replace(_is_power_of_matrix_sum, _repeat_factor).expand()
    return Add(*map(_expand_term, Add.make_args(operand)))


def _expand_term(term: Expr) -> Expr:
    """Multiply out `term`. A fraction whose denominator has a sum stays one fraction."""
    numerator, denominator = sympy.fraction(term)
    if denominator.has(Add) and denominator.free_symbols:
        return multiply_out(numerator) / multiply_out(denominator)
    return multiply_out(term)


def _is_power_of_matrix_sum(node: Expr) -> bool:
    is_natural_power = isinstance(node, sympy.MatPow) and node.exp.is_Integer and node.exp > 1
    return bool(is_natural_power and node.base.is_MatAdd)


def _repeat_factor(power: Expr) -> Expr:
    product = power.base
    for _ in range(power.exp - 1):
        product = sympy.MatAdd(
            *(left * right for left in product.args for right in power.base.args)
        )
    return product.doit()


@apply_to_entries
def factor_expression(operand: Expr) -> Expr:
    if operand.is_Matrix:
        return operand
    if operand.is_number:
        return sympy.factor_terms(operand)
    product = sympy.factor(operand, deep=not operand.is_Add)
    if product == operand and _has_root_coefficients(operand):
        product = sympy.factor(operand, extension=True)
    starts_with_plus = operand.is_Add and not has_minus_sign(order_terms(operand)[0])
    return _absorb_minus_sign(product) if starts_with_plus and has_minus_sign(product) else product


def _has_root_coefficients(expression: Expr) -> bool:
    """Whether `expression` is a polynomial such as `x**2 + 2*sqrt(2)*x + 2`."""
    roots = {power for power in expression.atoms(Pow) if power.is_number}
    is_univariate = len(expression.free_symbols) == 1 and expression.is_polynomial()
    return is_univariate and len(roots) == 1 and all(root.exp is S.Half for root in roots)


def _absorb_minus_sign(product: Expr) -> Expr:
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
def collect_powers(operand: Expr, variable: Symbol) -> Expr:
    return sympy.collect(sympy.expand(operand), variable)


@skip_if_unchanged
@apply_to_entries
def nest_polynomial(operand: Expr) -> Expr:
    for variable in list_variables(operand):
        polynomial = _convert_to_polynomial(operand, variable)
        if polynomial is not None and polynomial.degree() >= 2 and operand.is_Add:
            return sympy.horner(polynomial)
    return operand


@skip_if_unchanged
@apply_to_entries
def complete_square(operand: Expr) -> Expr:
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


def _complete_sum(expression: Expr) -> Expr:
    for variable in list_variables(expression):
        polynomial = _convert_to_polynomial(expression, variable)
        if polynomial is None or polynomial.degree() != 2:
            continue
        quadratic, linear, constant = polynomial.all_coeffs()
        if linear != 0:
            square = quadratic * (variable + sympy.expand(linear / (2 * quadratic))) ** 2
            remainder = sympy.expand(constant - linear**2 / (4 * quadratic))
            return square + _complete_sum(remainder)
    return expression


def _convert_to_polynomial(expression: Expr, variable: Symbol) -> Poly | None:
    try:
        return Poly(expression, variable)
    except BasePolynomialError:
        return None
