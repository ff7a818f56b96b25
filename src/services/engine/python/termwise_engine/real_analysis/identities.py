"""Symbolic proofs that an expression is identically zero. Nothing here samples numbers."""

from collections.abc import Iterator, Sequence
from itertools import product

from sympy import (
    Abs,
    Dummy,
    Expr,
    Pow,
    S,
    Symbol,
    cacheit,
    cancel,
    exp,
    expand,
    expand_log,
    factor,
    log,
    logcombine,
    minimal_polynomial,
    sign,
    simplify,
)
from sympy.functions.elementary.hyperbolic import HyperbolicFunction
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..forms import expand_numerator
from ..nodes import is_undefined

_MAX_SPLIT_VARIABLE_COUNT = 3


def prove_zero_by_expansion(expression: Expr) -> bool:
    """The fast part of `prove_zero`. It decides every identity of rational functions."""
    return expression == 0 or expand_numerator(expression) == 0


@cacheit
def prove_zero(expression: Expr) -> bool:
    """True only if `expression` is zero wherever it is defined. False means no proof was found."""
    if prove_zero_by_expansion(expression):
        return True
    if expression.is_rational_function() and not expression.is_number:
        return simplify(expression) == 0
    return any(form == 0 for form in _list_forms(expression)) or _prove_zero_by_cases(expression)


def _list_forms(expression: Expr) -> Iterator[Expr]:
    """Yield expressions that are zero exactly if `expression` is, cheapest first."""
    if expression.has(TrigonometricFunction, HyperbolicFunction):
        exponential_form = expression.rewrite([TrigonometricFunction, HyperbolicFunction], exp)
        yield expand_numerator(expand(exponential_form))
    if any(power.exp.free_symbols for power in expression.atoms(Pow)):
        yield expand_numerator(expand(expression.rewrite(Pow, exp)))
    yield expand(expand_log(factor(expression, deep=True), factor=True))
    if expression.has(log):
        yield logcombine(expression).replace(log, lambda argument: log(cancel(argument)))
    yield simplify(expression)
    if expression.is_number and expression.is_algebraic:
        variable = Dummy()
        yield minimal_polynomial(expression, variable) - variable


def _prove_zero_by_cases(expression: Expr) -> bool:
    """Remove absolute values by proving the identity for each sign of their variables."""
    variables = {
        symbol
        for call in expression.atoms(Abs, sign)
        for symbol in call.free_symbols
        if symbol.is_real and not symbol.is_positive
    }
    return 0 < len(variables) <= _MAX_SPLIT_VARIABLE_COUNT and all(
        is_undefined(instance) or prove_zero(instance)
        for instance in map(expression.xreplace, list_sign_cases(list(variables)))
    )


def list_sign_cases(variables: Sequence[Symbol]) -> Iterator[dict[Symbol, Expr]]:
    """Yield substitutions that make each of the real `variables` positive, negative or zero."""
    choices = [(Dummy(positive=True), -Dummy(positive=True), S.Zero) for _ in variables]
    return (dict(zip(variables, values, strict=True)) for values in product(*choices))
