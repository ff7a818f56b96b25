"""A sum that the printer does not sort."""

from sympy import Expr


class OrderedSum(Expr):
    """Its `args` are the terms, in the order in which they are printed. It is not for computing."""

    is_commutative = True
