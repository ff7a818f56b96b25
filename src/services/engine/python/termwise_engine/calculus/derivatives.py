"""Derivatives."""

from collections.abc import Sequence

from sympy import (
    Abs,
    Add,
    Expr,
    Function,
    I,
    Mul,
    Symbol,
    cot,
    csc,
    denom,
    diff,
    expand,
    factor,
    fraction,
    im,
    powsimp,
    re,
    sec,
    sign,
    tan,
)

from ..symbols import create_real_dummies, invert_mapping, is_declared_complex


class _Tangent(Function):
    """`tan` with the derivative `sec(x)**2`. SymPy's is `tan(x)**2 + 1`."""

    def fdiff(self, argindex: int = 1) -> Expr:
        return sec(self.args[0]) ** 2


class _Cotangent(Function):
    def fdiff(self, argindex: int = 1) -> Expr:
        return -(csc(self.args[0]) ** 2)


class _RealAbs(Function):
    """`Abs` of a real argument. SymPy does not know that `tan(x)` or `log(x)` is real."""

    def fdiff(self, argindex: int = 1) -> Expr:
        return sign(self.args[0])


def compute_derivative(expression: Expr, variable_counts: Sequence[tuple[Symbol, int]]) -> Expr:
    """Differentiate along the real line, by each `(variable, order)` of `variable_counts`."""
    renamed = expression.replace(tan, _Tangent).replace(cot, _Cotangent)
    derivative = _differentiate_on_reals(renamed, variable_counts)
    derivative = derivative.replace(_Tangent, tan).replace(_Cotangent, cot)
    if not expression.is_commutative or not isinstance(expression, Expr):
        return derivative
    if expression.is_Mul and denom(expression).has(Add) and expression.is_rational_function():
        numerator, denominator = fraction(factor(derivative))
        return expand(numerator) / denominator
    # SymPy's power rule gives `n*x**n/x`.
    return powsimp(derivative, combine="exp")


def _differentiate_on_reals(
    expression: Expr, variable_counts: Sequence[tuple[Symbol, int]]
) -> Expr:
    if not expression.has(Abs, sign, re, im):
        return diff(expression, *variable_counts)
    # Over the complex plane, the derivative of `Abs` is a formula in `re` and `im`.
    dummies = create_real_dummies(expression.free_symbols)
    real_counts = [(dummies.get(variable, variable), order) for variable, order in variable_counts]
    renamed = expression.replace(_is_real_abs, lambda node: _RealAbs(*node.args))
    derivative = diff(renamed.xreplace(dummies), *real_counts).replace(_RealAbs, Abs)
    return derivative.replace(Mul, _cancel_sign_over_abs).xreplace(invert_mapping(dummies))


def _is_real_abs(node: Expr) -> bool:
    return isinstance(node, Abs) and not node.has(I) and not is_declared_complex(node)


def _cancel_sign_over_abs(*factors: Expr) -> Expr:
    """Rewrite `sign(u)/Abs(u)`, the derivative of `log(Abs(u))`, as `1/u`."""
    product = Mul(*factors)
    for part in factors:
        if isinstance(part, sign) and 1 / Abs(part.args[0]) in factors:
            product *= Abs(part.args[0]) / part / part.args[0]
    return product
