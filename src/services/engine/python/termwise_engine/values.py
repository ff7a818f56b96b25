"""Names for the unions of types that the engine passes around."""

from typing import TypeAlias

from sympy import Basic, Expr, MatrixBase, MatrixExpr, NDimArray

AnyMatrix: TypeAlias = MatrixBase | MatrixExpr
"""A matrix of entries, or an expression in matrix symbols."""

Operand: TypeAlias = Expr | MatrixBase | NDimArray
"""What arithmetic accepts: a scalar, a matrix or an array."""

Formula: TypeAlias = Basic | MatrixBase | NDimArray
"""Any SymPy object: an operand, a relation or a set."""

Value: TypeAlias = Formula | list["Value"] | tuple["Value", ...] | bool | str | None
"""Whatever a request can denote, including the lists and options that functions take."""
