"""The logarithm of an absolute value, which is the real antiderivative of a reciprocal."""

from sympy import Abs, Dummy, Expr, Function, Ge, Gt, I, Pow, cos, exp, log, sin

from ...real_analysis.implication import find_possible_signs
from ...symbols import is_declared_complex


class LogAbs(Function):
    """`log(Abs(u))` as one function, since SymPy's `Abs` is slow and rewrites its argument."""

    @classmethod
    def eval(cls, argument: Expr) -> Expr | None:
        if isinstance(argument, Pow | exp):
            return argument.exp * cls(argument.base)
        if argument.is_positive or argument.has(I) or is_declared_complex(argument):
            return log(argument)
        return log(abs(argument)) if argument.is_number else None

    def fdiff(self, argindex: int = 1) -> Expr:
        return 1 / self.args[0]


def resolve_logarithms(expression: Expr, integrand: Expr) -> Expr:
    """Write each `LogAbs` with bars, unless its argument is never negative on the domain."""

    def resolve_logarithm(argument: Expr) -> Expr:
        if not _can_be_negative(argument, integrand):
            return log(argument, evaluate=False)
        is_reversed = argument.is_polynomial() and argument.could_extract_minus_sign()
        return log(Abs(-argument if is_reversed else argument, evaluate=False), evaluate=False)

    return expression.replace(LogAbs, resolve_logarithm)


def _can_be_negative(argument: Expr, integrand: Expr) -> bool:
    roots = [power for power in argument.atoms(Pow) if power.exp.is_integer is False]
    lower_bounded = {
        **{root: Dummy(nonnegative=True) for root in roots},
        **{call: Dummy(nonnegative=True) - 1 for call in argument.atoms(sin, cos)},
    }
    if argument.xreplace(lower_bounded).is_nonnegative:
        return False
    domain = [
        *(Gt(call.args[0], 0, evaluate=False) for call in integrand.atoms(log)),
        *(
            Ge(power.base, 0, evaluate=False)
            for power in integrand.atoms(Pow)
            if power.exp.is_integer is False and power.base.free_symbols
        ),
    ]
    return -1 in find_possible_signs(argument, domain)
