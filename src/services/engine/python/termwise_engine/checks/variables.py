"""Turns everything that a counterexample can assign into a scalar symbol."""

from collections import Counter
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field

from sympy import Derivative, Expr, ImmutableMatrix, Limit, MatrixSymbol, Symbol
from sympy.concrete.expr_with_limits import ExprWithLimits
from sympy.core.function import AppliedUndef

from ..context import RequestContext
from ..printer import print_source

_MAX_MATRIX_ENTRY_COUNT = 16


@dataclass
class CheckContext(RequestContext):
    # Whether a variable is real, unless it is declared complex or noncommutative.
    is_real: bool = True
    # The names that stand for a decimal or a part of the line, and what is put in their place.
    values: Mapping[str, Expr] = field(default_factory=dict)

    @classmethod
    def create(
        cls, base: RequestContext, is_real: bool, values: Mapping[str, Expr]
    ) -> "CheckContext":
        return cls(**{**vars(base), "is_real": is_real, "values": values})

    def create_symbol(self, name: str) -> Expr:
        if name in self.values:
            return self.values[name]
        symbol = super().create_symbol(name)
        is_open = isinstance(symbol, Symbol) and symbol.is_commutative and not symbol.is_complex
        return Symbol(name, real=True) if is_open and self.is_real else symbol


class _NamedValue(Symbol):
    """Stands for a function value or a matrix entry. Its name is the source of that."""


def has_named_value(expression: Expr) -> bool:
    return expression.has(_NamedValue)


def print_variable(variable: Symbol) -> str:
    return variable.name if isinstance(variable, _NamedValue) else print_source(variable)


def expand_matrix_symbols(formula: Expr) -> Expr:
    """Replace each small matrix symbol with a matrix of real variables."""

    def create_entries(symbol: Symbol) -> Expr:
        return ImmutableMatrix(
            *symbol.shape,
            lambda row, column: _NamedValue(print_source(symbol[row, column]), real=True),
        )

    return formula.xreplace(
        {
            symbol: create_entries(symbol)
            for symbol in formula.atoms(MatrixSymbol)
            if symbol.rows * symbol.cols <= _MAX_MATRIX_ENTRY_COUNT
        }
    )


def create_function_renaming(expressions: Sequence[Expr]) -> Callable[[Expr], Expr]:
    """Replace `f(x)` and its derivatives with variables: at one point, their values are free.

    A function that is applied to two different arguments is kept, because its values depend on
    each other where the arguments coincide.
    """
    calls = {call for expression in expressions for call in expression.atoms(AppliedUndef)}
    call_counts = Counter(call.func for call in calls)
    # Inside an integral or a sum, a function takes more than one value.
    ranges = {
        node for expression in expressions for node in expression.atoms(ExprWithLimits, Limit)
    }
    free_calls = {
        call
        for call in calls
        if call_counts[call.func] == 1 and not any(node.has(call) for node in ranges)
    }
    derivatives = {
        derivative
        for expression in expressions
        for derivative in expression.atoms(Derivative)
        if derivative.expr in free_calls
    }
    replacements = {
        node: _NamedValue(print_source(node), real=True) for node in free_calls | derivatives
    }
    return lambda expression: expression.xreplace(replacements)
