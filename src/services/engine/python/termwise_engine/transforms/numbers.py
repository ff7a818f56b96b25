"""The operations on single numbers."""

import sympy
from sympy import Expr, Float, Mul

from .output import TransformOutput


def factor_into_primes(operand: Expr) -> TransformOutput:
    if abs(operand) <= 1 and operand.is_Integer:
        return TransformOutput(None, note=f"{operand} has no prime factors")
    if sympy.isprime(abs(operand)):
        return TransformOutput(None, note=f"{abs(operand)} is a prime number")
    exponents = sympy.factorrat(abs(operand))
    powers = [sympy.UnevaluatedExpr(prime) ** exponent for prime, exponent in exponents.items()]
    return TransformOutput(sympy.sign(operand) * Mul(*powers))


def convert_to_fraction(operand: Expr) -> TransformOutput:
    value = sympy.nsimplify(operand, rational=True) if operand.has(Float) else operand
    return TransformOutput(value, keeps_decimals=False)
