"""Dimensional analysis. A variable has whatever dimension makes its formulas consistent."""

from collections import defaultdict
from collections.abc import Iterable

import sympy
from sympy import Add, Basic, Dummy, Expr, MatrixBase, Mul, S
from sympy.core.function import AppliedUndef
from sympy.physics.units import Quantity

from ..errors import RefusalError
from ..ordered_sum import OrderedSum
from ..real_root import RealRoot
from ..statement import Alternatives, Chain
from ..values import Formula
from .definitions import Dimension, create_base_units
from .display import describe_dimension

# Their arguments and their value all have one dimension.
_HOMOGENEOUS_FUNCTIONS = (
    *(sympy.Abs, sympy.Max, sympy.Min, sympy.Mod),
    *(sympy.re, sympy.im, sympy.conjugate),
)
# Their arguments have one dimension, and their value has none.
_RATIO_FUNCTIONS = (sympy.atan2, sympy.sign, sympy.arg)
_FUNCTION_WORDS = {"exp": "An exponent", "log": "The argument of a logarithm"}

_ADDITION_MESSAGE = "{} and {} can’t be added or subtracted"
_COMPARISON_MESSAGE = "{} can’t be compared with {}"


class DimensionError(RefusalError):
    """Two dimensions that must be equal are not."""


class Dimensions:
    """What the formulas that have been read so far imply about their variables' dimensions."""

    def __init__(self) -> None:
        self._unknowns: defaultdict[object, Dummy] = defaultdict(Dummy)
        self._solutions: dict[Expr, Dimension] = {}

    def read(self, value: Formula) -> Dimension | None:
        """Return the dimension of a scalar, or None for zero and for any other value.

        Raise `DimensionError` if `value` contradicts itself or an earlier formula.
        """
        if isinstance(value, list | tuple | MatrixBase):
            for item in value:
                self.read(item)
        elif isinstance(value, sympy.Rel):
            self.equate(value.args)
        elif isinstance(value, Expr) and not value.is_Matrix:
            return None if value.is_Atom and _fits_any_unit(value) else self._read_scalar(value)
        elif isinstance(value, Basic):
            self.read(value.args)
        return None

    def equate(
        self, values: Iterable[Formula], message: str = _COMPARISON_MESSAGE
    ) -> Dimension | None:
        """Read `values`, which must have one dimension, and return that."""
        dimensions = [item for value in values if (item := self.read(value)) is not None]
        for dimension in dimensions[1:]:
            self._unify(dimensions[0], dimension, message)
        return dimensions[0] if dimensions else None

    def resolve(self, dimension: Dimension | None) -> Dimension:
        """Return `dimension` in base units. A variable that is still open is a plain number."""
        known = S.Zero if dimension is None else dimension.xreplace(self._solutions)
        return known.xreplace(dict.fromkeys(known.free_symbols, S.Zero))

    def attach_units(self, value: Expr, dimension: Dimension) -> Expr:
        """Give units to `value`, which was computed from the magnitudes in base units alone."""
        if value.is_Add and value.free_symbols:
            return Add(*(self.attach_units(term, dimension) for term in value.args))
        if value.is_infinite:
            return value
        expression, own_dimension = self._attach_inner_units(value)
        return expression * create_base_units(dimension - own_dimension)

    def attach_statement_units(self, statement: Formula) -> Formula:
        """Like `attach_units`, for relations. The first side with a variable sets the dimension."""
        if isinstance(statement, Alternatives):
            rows = [list(map(self.attach_statement_units, row)) for row in statement.branches]
            return Alternatives(rows)
        if not isinstance(statement, Chain | sympy.Rel):
            return self._attach_logic_units(statement)
        sides = statement.operands if isinstance(statement, Chain) else statement.args
        sides = tuple(side.replace(OrderedSum, Add) for side in sides)
        subject = next((side for side in sides if side.free_symbols), sides[0])
        dimension = self._attach_inner_units(subject)[1]
        sides = tuple(self.attach_units(side, dimension) for side in sides)
        if isinstance(statement, Chain):
            return Chain(sides, statement.operators)
        return statement.func(*sides, evaluate=False)

    def _attach_logic_units(self, statement: Basic) -> Basic:
        if isinstance(statement, sympy.And | sympy.Or):
            return statement.func(*map(self.attach_statement_units, statement.args))
        if statement.is_Atom:
            return statement
        raise RefusalError("The result can’t be written with units")

    def _attach_inner_units(self, value: Expr) -> tuple[Expr, Dimension]:
        """Make each sum and argument inside `value` consistent, and return its dimension then."""
        if not value.free_symbols:
            return value, S.Zero
        if value.is_Symbol or isinstance(value, AppliedUndef):
            return value, self.resolve(self._get_unknown(value))
        if value.is_Mul:
            factors, dimensions = zip(*map(self._attach_inner_units, value.args), strict=True)
            return Mul(*factors), Add(*dimensions)
        if (exponent := _find_rational_exponent(value)) is not None:
            base, dimension = self._attach_inner_units(value.args[0])
            return value.func(base, value.args[1]), dimension * exponent
        if value.is_Add or isinstance(value, _HOMOGENEOUS_FUNCTIONS + _RATIO_FUNCTIONS):
            subject = next(item for item in value.args if item.free_symbols)
            dimension = self._attach_inner_units(subject)[1]
            result = value.func(*(self.attach_units(item, dimension) for item in value.args))
            return result, S.Zero if isinstance(value, _RATIO_FUNCTIONS) else dimension
        if (value.is_Pow or value.is_Function) and not isinstance(value, sympy.Piecewise):
            return value.func(*(self.attach_units(item, S.Zero) for item in value.args)), S.Zero
        raise RefusalError("The result can’t be written with units")

    def _get_unknown(self, value: Expr) -> Dummy:
        """A name has one dimension, whether it is written `y` or `y(t)`."""
        is_named = isinstance(value, sympy.Symbol | AppliedUndef) and not value.is_Dummy
        return self._unknowns[value.name if is_named else value]

    def _read_scalar(self, value: Expr) -> Dimension | None:
        if isinstance(value, Quantity):
            return value
        if value.is_Symbol or isinstance(value, AppliedUndef | sympy.Indexed):
            self._read_arguments(value)
            return self._get_unknown(value)
        if value.is_Atom:
            return S.Zero
        if value.is_Add:
            return self.equate(value.args, _ADDITION_MESSAGE)
        if value.is_Mul:
            return Add(*map(self._read_factor, value.args))
        if (exponent := _find_rational_exponent(value)) is not None:
            return self._read_factor(value.args[0]) * exponent
        if isinstance(value, _HOMOGENEOUS_FUNCTIONS + _RATIO_FUNCTIONS):
            dimension = self.equate(value.args)
            return S.Zero if isinstance(value, _RATIO_FUNCTIONS) else dimension
        return self._read_construct(value)

    def _read_arguments(self, call: Expr) -> None:
        """An argument has one dimension in all calls: beside `y(2 s)`, `t` is a time."""
        for index, argument in enumerate(call.args):
            if (dimension := self.read(argument)) is not None and isinstance(call, AppliedUndef):
                self._unify(self._unknowns[call.func, index], dimension, _COMPARISON_MESSAGE)

    def _read_factor(self, value: Expr) -> Dimension:
        dimension = self.read(value)
        return S.Zero if dimension is None else dimension

    def _read_construct(self, value: Expr) -> Dimension | None:
        match value:
            case sympy.Integral():
                ranges = [self.equate(limit) for limit in value.limits]
                return self._read_factor(value.function) + Add(*ranges)
            case sympy.Derivative():
                orders = [self._read_factor(name) * order for name, order in value.variable_count]
                return self._read_factor(value.expr) - Add(*orders)
            case sympy.Sum():
                self._require_numbers([item for limit in value.limits for item in limit], "A count")
                return self.read(value.function)
            case sympy.Limit(args=(expression, variable, point, _)):
                self.equate([variable, point])
                return self.read(expression)
            case sympy.Subs():
                for pair in zip(value.variables, value.point, strict=True):
                    self.equate(pair)
                return self.read(value.expr)
            case sympy.Piecewise():
                self.read([piece.cond for piece in value.args])
                return self.equate(piece.expr for piece in value.args)
            case sympy.Pow():
                self._require_numbers([value.exp], "An exponent")
                self._require_numbers([value.base], "The base of this power")
            case _ if value.is_Function or isinstance(value, sympy.Product):
                name = type(value).__name__
                subject = _FUNCTION_WORDS.get(name, f"The argument of {name}")
                self._require_numbers(value.args, subject)
            case _:
                self.read(value.args)
                if value.has(Quantity):
                    return self._get_unknown(value)
        return S.Zero

    def _require_numbers(self, values: Iterable[Formula], subject: str) -> None:
        for value in values:
            self._unify(self._read_factor(value), S.Zero, subject + " can’t be {}")

    def _unify(self, first: Dimension, second: Dimension, message: str) -> None:
        difference = (first - second).xreplace(self._solutions)
        if difference == 0:
            return
        if not difference.free_symbols:
            text = message.format(*(describe_dimension(self.resolve(d)) for d in (first, second)))
            raise DimensionError(text[0].upper() + text[1:])
        unknown = max(difference.free_symbols, key=lambda dummy: dummy.dummy_index)
        solution = {unknown: unknown - difference / difference.coeff(unknown)}
        self._solutions = {key: item.xreplace(solution) for key, item in self._solutions.items()}
        self._solutions |= solution


def _fits_any_unit(value: Expr) -> bool:
    return bool(value.is_zero or value.is_infinite)


def _find_rational_exponent(value: Expr) -> Expr | None:
    if isinstance(value, RealRoot) and value.args[1].is_Rational:
        return 1 / value.args[1]
    return value.exp if value.is_Pow and value.exp.is_Rational else None
