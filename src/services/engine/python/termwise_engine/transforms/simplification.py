"""Simplify, which returns the shortest of several equal forms."""

import sympy
from sympy import Add, Expr, Pow, S, log

from ..forms import create_fraction, split_square_factors
from ..real_analysis.rational_functions import has_only_field_operations
from ..real_root import RealRoot
from ..symbols import create_real_dummies, invert_mapping, is_declared_complex
from .output import apply_to_entries

_MAX_EXPANDED_EXPONENT = 12


@apply_to_entries
def simplify_expression(operand: Expr) -> Expr:
    # `sympy.simplify` tries every kind of rewrite, most of which a rational function cannot need.
    if not has_only_field_operations(operand):
        cancelled = operand.replace(lambda node: isinstance(node, log | RealRoot), _cancel_inverse)
        simplified = sympy.simplify(cancelled, doit=False)
        candidates = [simplified, simplified.replace(Pow, _factor_radicand)]
        candidates += _list_radical_forms(simplified)
    elif operand.is_polynomial():
        candidates = [_share_denominator(sympy.expand(operand))] if _is_small(operand) else []
    else:
        candidates = [sympy.cancel(operand)] if _is_small(operand) else []
        candidates.append(sympy.together(operand))
    return min([*candidates, operand], key=sympy.count_ops)


def _list_radical_forms(expression: Expr) -> list[Expr]:
    """Return `expression` with nested roots removed, or with a root cancelled from a fraction."""
    if expression.is_number:
        return [sympy.sqrtdenest(expression)] if expression.has(Pow) else []
    # `x - 4` is a difference of squares in `sqrt(x)`.
    symbols = {power.base for power in expression.atoms(Pow) if power.exp is S.Half}
    squares = {symbol: sympy.Dummy(positive=True) ** 2 for symbol in symbols if symbol.is_Symbol}
    rational = expression.xreplace(squares)
    if not (squares and has_only_field_operations(rational) and _is_small(rational)):
        return []
    roots = {square.base: sympy.sqrt(symbol) for symbol, square in squares.items()}
    return [sympy.cancel(rational).xreplace(roots)]


def _cancel_inverse(node: Expr) -> Expr:
    """Reduce `log(exp(x))` and `cbrt(x**3)` to `x`, unless `x` is declared complex."""
    if is_declared_complex(node):
        return node
    dummies = create_real_dummies(node.free_symbols)
    real_form = node.xreplace(dummies)
    return node if real_form.has(sympy.Abs) else real_form.xreplace(invert_mapping(dummies))


def _is_small(expression: Expr) -> bool:
    """Whether multiplying out is quick. It is not for `(x + y + z)**100`."""
    sums = [power for power in expression.atoms(Pow) if power.base.is_Add]
    return all(abs(power.exp) <= _MAX_EXPANDED_EXPONENT for power in sums)


def _share_denominator(polynomial: Expr) -> Expr:
    """Write `x/2 + 1/2`, which SymPy makes of `(x + 1)/2`, as one fraction again."""
    denominators = {sympy.denom(term) for term in Add.make_args(polynomial)}
    if len(denominators) > 1:
        return polynomial
    return create_fraction(*polynomial.as_numer_denom())


def _factor_radicand(base: Expr, exponent: Expr) -> Expr:
    is_radical = exponent.is_Rational and not exponent.is_Integer and base.is_Add
    return Pow(sympy.factor(base) if is_radical else base, exponent)


@apply_to_entries
def simplify_signed_root(operand: Expr) -> Expr | None:
    """Take square factors out of a square root that follows ±, which absorbs their sign."""
    coefficient, root = operand.as_coeff_Mul()
    outside, inside = split_square_factors(root**2)
    if outside == 1 and coefficient == 1:
        return None
    return coefficient * outside * sympy.sqrt(inside)
