"""Treats scalars, matrices and arrays alike, as a shape and a flat list of scalars."""

from dataclasses import dataclass

from sympy import (
    Basic,
    Expr,
    ImmutableDenseNDimArray,
    MatrixBase,
    MatrixExpr,
    MatrixSymbol,
    NDimArray,
    cacheit,
    flatten,
)

from ..calculus.evaluation import evaluate_calculus
from ..values import Formula
from .variables import expand_matrix_symbols


@dataclass(frozen=True)
class Entries:
    shape: tuple[int, ...]
    """Empty for a scalar."""
    values: list[Expr]


@cacheit
def list_entries(formula: Formula) -> Entries | None:
    """Return None if `formula` has no scalar entries: a set, or a large matrix symbol."""
    if not isinstance(formula, Basic | MatrixBase | NDimArray):
        return None
    formula = expand_matrix_symbols(formula)
    if formula.has(MatrixSymbol):
        return None
    if isinstance(formula, MatrixBase | NDimArray) or formula.has(
        MatrixExpr, ImmutableDenseNDimArray
    ):
        formula = evaluate_calculus(formula).doit()
    if isinstance(formula, MatrixExpr):
        formula = formula.as_explicit()
    if isinstance(formula, MatrixBase | NDimArray):
        return Entries(tuple(formula.shape), flatten(formula.tolist()))
    if isinstance(formula, Expr) and not formula.has(MatrixExpr):
        return Entries((), [formula])
    return None
