"""Factorizations whose factors can be compared between expressions."""

from sympy import Expr, Mul, Pow, S, cacheit, factor


@cacheit
def list_factors(expression: Expr) -> list[tuple[Expr, int]]:
    """The irreducible factors of `expression`, each with its integer exponent.

    `a - b` and `b - a` give the same factor, one of them along with -1.
    """
    factors: list[tuple[Expr, int]] = []
    for part in Mul.make_args(factor(expression)):
        is_power = isinstance(part, Pow) and part.exp.is_Integer
        base, exponent = part.as_base_exp() if is_power else (part, 1)
        is_negated = base.is_Add and base.could_extract_minus_sign()
        factors += [
            (item, int(exponent)) for item in ((S.NegativeOne, -base) if is_negated else (base,))
        ]
    return factors
