"""Naming and replacement of symbols."""

from collections.abc import Collection, Sequence
from itertools import chain, count

from sympy import Basic, Dummy, Expr, Integral, Limit, Product, Subs, Sum, Symbol
from sympy.core.function import AppliedUndef

# Letters that are variables by convention, most significant first. Other letters are coefficients.
VARIABLE_NAMES = ("x", "y", "z", "t", "u", "v", "w", "s", "r", "theta", "lambda")

# Letters that stand for any integer in a periodic answer.
INTEGER_NAMES = ("n", "k", "m")


def create_unused_name(preferred_names: Sequence[str], used_names: Collection[str]) -> str:
    """Return the first of `preferred_names` that is unused, or the first with a subscript."""
    subscripted_names = (f"{preferred_names[0]}_{index}" for index in count(1))
    return next(
        name for name in chain(preferred_names, subscripted_names) if name not in used_names
    )


def create_real_dummies(symbols: Collection[Symbol]) -> dict[Expr, Expr]:
    """Map each scalar in `symbols` whose realness is unknown to a real `Dummy` of the same name."""
    return {
        symbol: Dummy(symbol.name, real=True)
        for symbol in symbols
        if symbol.is_Symbol and symbol.is_commutative and symbol.is_real is None
    }


def create_value_dummies(formula: Basic, is_real: bool = True) -> dict[Expr, Expr]:
    """Map each unknown constant of `formula`, such as `f(0)` or `f'(0)`, to a `Dummy`.

    These have no free symbol, so they would be taken for numbers that cannot be evaluated.
    """
    return {
        node: Dummy("value", real=is_real or None)
        for node in formula.atoms(AppliedUndef, Subs, Integral, Limit, Product, Sum)
        if node.has(AppliedUndef) and not node.free_symbols
    }


def invert_mapping(mapping: dict[Expr, Expr]) -> dict[Expr, Expr]:
    return {value: key for key, value in mapping.items()}


def is_declared_complex(expression: Expr) -> bool:
    """Whether `expression` has a symbol that is declared complex without being real."""
    return any(symbol.is_complex and not symbol.is_real for symbol in expression.free_symbols)


def get_name_rank(name: str) -> tuple[int, str]:
    """A sort key that puts the conventional variables first, and other names alphabetically."""
    return VARIABLE_NAMES.index(name) if name in VARIABLE_NAMES else len(VARIABLE_NAMES), name


def list_variables(expression: Expr) -> list[Symbol]:
    """Return the free scalars of `expression`, with the conventional variables first."""
    symbols = [symbol for symbol in expression.free_symbols if symbol.is_Symbol]
    return sorted(symbols, key=lambda symbol: get_name_rank(symbol.name))
