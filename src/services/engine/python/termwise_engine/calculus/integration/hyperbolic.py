"""Identities that prepare hyperbolic functions."""

from collections.abc import Iterator

from sympy import cosh, coth, csch, exp, sech, sinh, tanh
from sympy.functions.elementary.hyperbolic import HyperbolicFunction

from .model import Move, Problem, create_rewrite


def rewrite_power(problem: Problem) -> Iterator[Move]:
    """Replace the squares in a natural power of one hyperbolic function."""
    base, exponent = problem.integrand.as_base_exp()
    if not (isinstance(base, sinh | cosh | tanh | coth) and exponent.is_Integer and exponent > 1):
        return
    (argument,) = base.args
    sign = 1 if isinstance(base, cosh | coth) else -1
    if isinstance(base, tanh | coth):
        square, count = 1 + sign * (csch if sign > 0 else sech)(argument) ** 2, 1
    elif exponent.is_even:
        square, count = (cosh(2 * argument) + sign) / 2, exponent // 2
    else:
        square, count = base.fdiff() ** 2 + sign, exponent // 2
    label = f"Use {problem.quote_value(base**2)} = {problem.quote_value(square)}"
    yield create_rewrite(label, square**count * base ** (exponent - 2 * count))


def write_with_exponentials(problem: Problem) -> Iterator[Move]:
    if problem.integrand.has(HyperbolicFunction):
        rewritten = problem.integrand.rewrite([HyperbolicFunction], exp)
        yield create_rewrite("Write the hyperbolic functions with exponentials", rewritten)
