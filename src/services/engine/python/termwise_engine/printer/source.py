"""The printer's entry point and the notation of everything but arithmetic."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import islice

import sympy
from sympy import Basic, Dummy, Expr, Indexed, Poly, Symbol, default_sort_key
from sympy.core.function import AppliedUndef
from sympy.matrices.expressions.matexpr import MatrixElement
from sympy.polys.rootoftools import ComplexRootOf

from ..errors import TOO_LARGE_MESSAGE, RefusalError
from ..names import FUNCTIONS, SOURCE_CONSTANTS
from ..real_root import RealRoot
from ..statement import Alternatives, Chain
from ..symbols import create_unused_name
from ..units.definitions import Measurement, Unit
from ..values import Formula, Value
from .arithmetic import ATOM, ArithmeticPrinter
from .numbers import MAX_SOURCE_LENGTH, print_integer

_MAX_ITEM_COUNT = 10_000
_UNPRINTABLE_MESSAGE = "The result can’t be written as a formula"

_CONSTANT_NAMES = {value: name for name, value in SOURCE_CONSTANTS.items()}

# A variable with one of these names must be spelled `Symbol("i")`.
_RESERVED_NAMES = frozenset({*SOURCE_CONSTANTS, "None", "and", "or"})
_CLASS_NAMES = {value: name for name, value in FUNCTIONS.items() if isinstance(value, type)}


def print_source(
    value: Value | Chain | Alternatives | Measurement,
    uses_decimals: bool = False,
    written_units: Sequence[Unit] = (),
) -> str:
    """Return `value` as source that `parseSource` reads, or raise `RefusalError`.

    With `uses_decimals`, a rational coefficient that terminates prints as a decimal. A quantity
    prints in one of `written_units` where one fits.
    """
    source = _SourcePrinter(uses_decimals, written_units).print_statement(_rename_dummies(value))
    if len(source) > MAX_SOURCE_LENGTH:
        raise RefusalError(TOO_LARGE_MESSAGE)
    return source


def _rename_dummies(value: Formula) -> Formula:
    """Give each `Dummy` a name that differs from every other symbol's."""
    if not isinstance(value, Basic) or not value.has(Dummy):
        return value
    symbols = sorted(value.atoms(Symbol), key=default_sort_key)
    used_names = {symbol.name for symbol in symbols if not symbol.is_Dummy}
    replacements: dict[Expr, Expr] = {}
    for dummy in (symbol for symbol in symbols if symbol.is_Dummy):
        stem = re.sub(r"^Dummy.*|[^A-Za-z]", "", dummy.name) or "t"
        name = create_unused_name([stem], used_names)
        used_names.add(name)
        replacements[dummy] = Symbol(name, **dummy.assumptions0)
    return value.xreplace(replacements)


class _SourcePrinter(ArithmeticPrinter):
    def print_statement(self, value: Formula) -> str:
        """Print the whole formula, the only position where `or` and commas join relations."""
        if isinstance(value, Alternatives):
            return " or ".join(map(self._join_values, value.branches)) or self.print_value(
                sympy.EmptySet
            )
        if isinstance(value, sympy.Or) and all(map(_is_conjunction, value.args)):
            return " or ".join(map(self.print_statement, value.args))
        if isinstance(value, sympy.And) and _is_conjunction(value):
            return self._join_values(value.args)
        return self.print_value(value)

    def print_other(self, value: Formula) -> str:
        match value:
            case bool() | None:
                return str(value)
            case int():
                return print_integer(value)
            case float():
                return self.print_value(sympy.Float(value))
            case str() if re.fullmatch(r"[\w +-]*", value):
                return f'"{value}"'
            case sympy.MatrixBase() if 0 not in value.shape:
                return f"Matrix({self._print_nested_list(value.tolist())})"
            case sympy.MatrixBase():
                return self._print_call("zeros", value.shape)
            case sympy.NDimArray() if value.shape:
                return f"Array({self._print_nested_list(value.tolist())})"
            case sympy.NDimArray():
                return self.print_value(value[()])
            case Measurement():
                return self.print_measurement(value)
            case Chain(operands=(first, *remaining), operators=operators):
                links = zip(operators, map(self.print_value, remaining), strict=True)
                return self.print_value(first) + "".join(f" {sign} {side}" for sign, side in links)
            case tuple() | sympy.Tuple():
                items = list(value)
                return f"({self._join_values(items)}{',' if len(items) == 1 else ''})"
            case Mapping() | sympy.Dict():
                return self._print_call("Dict", sorted(value.items(), key=default_sort_key))
            case set() | frozenset():
                return self.print_value(sympy.FiniteSet(*value))
            case Basic():
                return self._print_basic(value)
            case list() | range() | Iterator():
                # A list of lists would be read as a matrix.
                items = (tuple(item) if isinstance(item, list) else item for item in value)
                return f"[{self._join_values(items)}]"
            case _ if hasattr(value, "_sympy_"):
                return self.print_value(value._sympy_())
            case _:
                raise RefusalError(_UNPRINTABLE_MESSAGE)

    def _print_basic(self, value: Basic) -> str:
        match value:
            case Symbol() | sympy.MatrixSymbol():
                name = str(value.name).lstrip("_")
                return f'Symbol("{name}")' if name in _RESERVED_NAMES else name
            case _ if value in _CONSTANT_NAMES:
                return _CONSTANT_NAMES[value]
            case sympy.Rel():
                operator = "=" if value.rel_op == "==" else value.rel_op
                return f"{self.print_value(value.lhs)} {operator} {self.print_value(value.rhs)}"
            case AppliedUndef():
                return self._print_call(f'Function("{value.func.__name__}")', value.args)
            case sympy.Heaviside(args=(argument, sympy.S.Half)):
                return self._print_call("Heaviside", [argument])
            case RealRoot(args=(radicand, 3)):
                return self._print_call("cbrt", [radicand])
            case RealRoot():
                return self._print_call("root", value.args)
            case sympy.Transpose():
                return f"{self.print_operand(value.arg, ATOM)}.T"
            case MatrixElement() | Indexed():
                base, *indexes = value.args
                return f"{self.print_operand(base, ATOM)}[{self._join_values(indexes)}]"
            case sympy.IndexedBase():
                return self.print_value(value.label)
            case sympy.Poly():
                arguments = self._join_values([value.as_expr(), *value.gens])
                return f"Poly({arguments}{_print_domain_option(value)})"
            case sympy.Limit(args=(expression, variable, point, direction)):
                is_default = str(direction) == "+-" or point.is_infinite
                option = "" if is_default else f', dir="{direction}"'
                return f"Limit({self._join_values([expression, variable, point])}{option})"
            case _:
                return self._print_call(_get_class_name(value), _list_arguments(value))

    def _print_nested_list(self, value: Formula) -> str:
        if not isinstance(value, list):
            return self.print_value(value)
        return f"[{', '.join(map(self._print_nested_list, value))}]"

    def _print_call(self, name: str, arguments: Iterable[Formula]) -> str:
        return f"{name}({self._join_values(arguments)})"

    def _join_values(self, values: Iterable[Formula]) -> str:
        items = list(islice(values, _MAX_ITEM_COUNT + 1))
        if len(items) > _MAX_ITEM_COUNT:
            raise RefusalError(TOO_LARGE_MESSAGE)
        return ", ".join(map(self.print_value, items))


def _is_conjunction(value: Basic) -> bool:
    relations = value.args if isinstance(value, sympy.And) else [value]
    return all(relation.is_Relational for relation in relations)


def _print_domain_option(polynomial: Poly) -> str:
    """Return the option that restores the domain, unless the coefficients imply it."""
    domain = polynomial.domain
    if domain.is_FiniteField:
        return f", modulus={domain.mod}"
    is_implied = domain == sympy.Poly(polynomial.as_expr(), *polynomial.gens).domain
    return "" if is_implied or not str(domain).isidentifier() else f', domain="{domain}"'


def _get_class_name(value: Basic) -> str:
    if isinstance(value, ComplexRootOf):
        return "CRootOf"
    value_type = type(value)
    name = value_type.__name__ if value_type.__name__ in FUNCTIONS else _CLASS_NAMES.get(value_type)
    if name is None:
        raise RefusalError(_UNPRINTABLE_MESSAGE)
    return name


def _list_arguments(value: Basic) -> Iterable[Formula]:
    """Return the shortest arguments from which the class of `value` rebuilds it."""
    match value:
        case sympy.Integral() | sympy.Sum() | sympy.Product():
            return [value.function, *(limit if limit[1:] else limit[0] for limit in value.limits)]
        case sympy.Derivative():
            variables = [pair[0] if pair[1] == 1 else pair for pair in value.variable_count]
            return [value.expr, *variables]
        case ComplexRootOf():
            return [value.expr.xreplace({value.poly.gen: Symbol("x")}), value.index]
        case sympy.RootSum():
            return [value.expr, value.fun]
        case sympy.Order() if value.expr.free_symbols == set(value.variables) and not any(
            value.point
        ):
            return [value.expr]
        case sympy.Interval() if not value.left_open and not value.right_open:
            return value.args[:2]
        case sympy.Lambda() if len(value.signature) == 1:
            return [value.signature[0], value.expr]
        case sympy.FiniteSet():
            return list(value)
        case _:
            return value.args
