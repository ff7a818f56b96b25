"""What row reduction needs to know about an entry: whether it is zero, and when it is not."""

from sympy import Expr, Ne, Rel, simplify

from .reduction import reduce_conditions


def is_zero_entry(value: Expr) -> bool:
    return value.is_zero or (value.is_zero is None and simplify(value) == 0)


def list_nonzero_conditions(values: list[Expr]) -> list[Rel]:
    relations = [Ne(value, 0, evaluate=False) for value in values if value.free_symbols]
    return reduce_conditions(relations) or []
