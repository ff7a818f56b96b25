"""Odd roots that are real for negative arguments, as in school mathematics."""

from sympy import Abs, Expr, Function, Rational, root, sign


class RealRoot(Function):
    """`RealRoot(radicand, degree)` for an odd `degree` and a radicand of unknown sign.

    SymPy's `real_root` returns a `Piecewise` for such a radicand, which no longer reads as a root.
    """

    @classmethod
    def eval(cls, *args: Expr) -> Expr | None:
        radicand, degree = args
        if radicand.is_extended_negative:
            return -root(-radicand, degree)
        if radicand.is_extended_nonnegative or radicand.is_extended_real is False:
            return root(radicand, degree)
        coefficient, remainder = radicand.as_coeff_Mul()
        if coefficient != 1:
            return cls(coefficient, degree) * cls(remainder, degree)
        base, exponent = radicand.as_base_exp()
        if base.is_extended_real and exponent.is_Integer and exponent % degree == 0:
            return base ** (exponent / degree)
        return None

    def fdiff(self, argindex: int = 1) -> Expr:
        degree = self.args[1]
        return self ** (1 - degree) / degree

    def _eval_power(self, expt: Expr) -> Expr | None:
        radicand, degree = self.args
        return radicand ** (expt / degree) if (expt / degree).is_integer else None

    def _eval_is_extended_real(self) -> bool | None:
        return self.args[0].is_extended_real or None

    def _eval_evalf(self, prec: int) -> Expr | None:
        return expand_real_roots(self)._eval_evalf(prec) if self.is_number else None


def create_root(radicand: Expr, degree: Expr, branch: Expr = 0) -> Expr:
    """Return the real root for an odd integer `degree`, and SymPy's `root` otherwise."""
    if branch == 0 and degree.is_Integer and degree.is_odd and degree > 1:
        return RealRoot(radicand, degree)
    return root(radicand, degree, branch)


def expand_real_roots(expression: Expr) -> Expr:
    """Rewrite every `RealRoot` with functions that SymPy's algorithms know."""
    return expression.replace(
        RealRoot, lambda radicand, degree: sign(radicand) * Abs(radicand) ** Rational(1, degree)
    )
