"""Builds SymPy objects from `printPython` text by walking its syntax tree. Nothing is evaluated
as Python, and the only strings that reach SymPy are names, numbers and option words."""

import ast
import re
from collections.abc import Callable, Mapping

from sympy import Float, Function, Integer, Rational, Symbol, false, true
from sympy.core.relational import Relational
from sympy.logic.boolalg import Boolean

from . import arithmetic
from .calls import call_function
from .context import RequestContext
from .errors import RefusalError
from .names import CONSTANTS
from .units.definitions import Unit, create_base_units, read_unit
from .units.dimensions import Dimensions
from .units.temperatures import require_clear_temperatures
from .values import Formula, Operand, Value

NOT_MATHEMATICS_MESSAGE = "This isn’t mathematics that Termwise can compute"

_OPERATORS: dict[type[ast.operator], Callable[[Operand, Operand], Operand]] = {
    ast.Mult: arithmetic.multiply_values,
    ast.Div: arithmetic.divide_values,
    ast.Pow: arithmetic.raise_to_power,
}

# The assumptions that each binder gives its variable, in place of the declared ones.
_BINDER_ASSUMPTIONS: dict[str, dict[str, bool]] = {
    **dict.fromkeys(("Integral", "integrate"), {}),
    **dict.fromkeys(("Sum", "summation", "Product", "product"), {"integer": True}),
}

_DIRECTIONS = frozenset({"+", "-", "+-"})
OPTION_KEYWORDS = frozenset({"domain", "hint", "method", "ord", "order"})
_OPTION_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9_-]*")
_DECIMAL_PATTERN = re.compile(r"(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,5})?")

Scope = Mapping[str, Symbol]


def build_object(python_text: str, context: RequestContext) -> Formula:
    """Return the object that `python_text` denotes, or raise `RefusalError`."""
    root = ast.parse(python_text, mode="eval").body
    if not has_quantity(python_text):
        return _Builder(context).build_node(root, {})
    require_clear_temperatures(root)
    formula = _Builder(context).build_node(root, {})
    if not context.omits_units:
        Dimensions().read(formula)
    return formula


def has_quantity(python_text: str) -> bool:
    return "Quantity(" in python_text


def _get_symbol_name(node: ast.expr) -> str | None:
    match node:
        case ast.Call(func=ast.Name(id="Symbol"), args=[ast.Constant(value=str(name))]):
            return name
        case _:
            return None


def _decide_condition(condition: Formula) -> Formula:
    """Replace each comparison of two numbers by its truth value."""
    if isinstance(condition, bool):
        return true if condition else false
    if not isinstance(condition, Boolean):
        return condition
    comparisons = [item for item in condition.atoms(Relational) if not item.free_symbols]
    return condition.xreplace({item: item.func(*item.args) for item in comparisons})


class _Builder:
    def __init__(self, context: RequestContext) -> None:
        self._context = context

    def build_node(self, node: ast.expr, scope: Scope) -> Formula:
        """Build `node`. `scope` maps the names of the enclosing bound variables to symbols."""
        match node:
            case ast.Constant(value=bool() | None as value):
                return value
            case ast.Constant(value=int(value)):
                return Integer(value)
            case ast.Constant(value=str(text)) if text in _DIRECTIONS:
                return text
            case ast.Name(id=name) if name in CONSTANTS:
                return CONSTANTS[name]
            case ast.UnaryOp(op=ast.USub(), operand=operand):
                return -self._build_operand(operand, scope)
            case ast.UnaryOp(op=ast.UAdd(), operand=operand):
                return self._build_operand(operand, scope)
            case ast.BinOp():
                return self._build_operation(node, scope)
            case ast.Tuple(elts=elements):
                return tuple(self.build_node(element, scope) for element in elements)
            case ast.List(elts=elements):
                return [self.build_node(element, scope) for element in elements]
            case ast.Attribute(value=operand, attr="T"):
                return call_function(
                    "transpose", [self.build_node(operand, scope)], {}, self._context
                )
            case ast.Subscript(value=operand, slice=index):
                return self._build_entry(
                    self.build_node(operand, scope), self.build_node(index, scope)
                )
            case ast.Call():
                return self._build_call(node, scope)
            case _:
                raise RefusalError(NOT_MATHEMATICS_MESSAGE)

    def _build_operand(self, node: ast.expr, scope: Scope) -> Operand:
        return arithmetic.convert_to_operand(self.build_node(node, scope))

    def _build_operation(self, node: ast.expr, scope: Scope) -> Operand:
        # A sum of n terms is a left-nested tree of depth n, which recursion would not survive.
        operations: list[ast.BinOp] = []
        while isinstance(node, ast.BinOp):
            operations.append(node)
            node = node.left
        terms = [self._build_operand(node, scope)]
        for operation in reversed(operations):
            operand = self._build_operand(operation.right, scope)
            if isinstance(operation.op, ast.Add | ast.Sub):
                terms.append(operand if isinstance(operation.op, ast.Add) else -operand)
            elif (operator := _OPERATORS.get(type(operation.op))) is not None:
                terms = [operator(arithmetic.add_terms(terms), operand)]
            else:
                raise RefusalError(NOT_MATHEMATICS_MESSAGE)
        return arithmetic.add_terms(terms)

    def _build_entry(self, operand: Formula, index: Formula) -> Value:
        if isinstance(operand, Symbol):
            return call_function("IndexedBase", [operand], {}, self._context)[index]
        return operand[index]

    def _build_call(self, node: ast.Call, scope: Scope) -> Value:
        if (symbol_name := _get_symbol_name(node)) is not None:
            if symbol_name in scope:
                return scope[symbol_name]
            return self._context.create_symbol(symbol_name)
        match node.func, node.args:
            case ast.Name(id="Rational" | "Float" as name), [ast.Constant(value=str(text)), *_]:
                return self._build_decimal(name, text)
            case ast.Name(id="Quantity"), [magnitude, definition]:
                unit = read_unit(ast.literal_eval(definition))
                return self._build_quantity(self._build_operand(magnitude, scope), unit)
            case ast.Call(func=ast.Name(id="Function"), args=[ast.Constant(value=str(name))]), _:
                function = Function(name)
                return function(*(self._build_operand(item, scope) for item in node.args))
            case ast.Name(id="Piecewise"), _:
                cases = self._build_cases(node.args, scope)
                return call_function("Piecewise", cases, {}, self._context)
            case ast.Name(id=name), _:
                arguments = self._build_arguments(name, node.args, scope)
                keywords = dict(self._build_keyword(keyword, scope) for keyword in node.keywords)
                return call_function(name, arguments, keywords, self._context)
            case _:
                raise RefusalError(NOT_MATHEMATICS_MESSAGE)

    def _build_quantity(self, magnitude: Operand, unit: Unit) -> Operand:
        self._context.written_units.append(unit)
        self._context.uses_decimals = True
        value = arithmetic.add_terms([magnitude, unit.offset]) * unit.scale
        return value if self._context.omits_units else value * create_base_units(unit.dimension)

    def _build_cases(self, nodes: list[ast.expr], scope: Scope) -> list[Value]:
        """Build the `(value, condition)` pairs that can apply. The value of any other pair may be
        undefined, as `sin(x)/x` is once `x` has been replaced by 0."""
        cases: list[Value] = []
        for node in nodes:
            match node:
                case ast.Tuple(elts=[value, written_condition]):
                    condition = _decide_condition(self.build_node(written_condition, scope))
                case _:
                    raise RefusalError(NOT_MATHEMATICS_MESSAGE)
            if condition is not false:
                cases.append((self.build_node(value, scope), condition))
            if condition is true:
                break
        if not cases:
            raise RefusalError("None of the cases applies here")
        return cases

    def _build_decimal(self, constructor_name: str, text: str) -> Operand:
        if not _DECIMAL_PATTERN.fullmatch(text):
            raise RefusalError(f"The number {text} is out of range")
        self._context.uses_decimals = True
        return Rational(text) if constructor_name == "Rational" else Float(text)

    def _build_keyword(self, keyword: ast.keyword, scope: Scope) -> tuple[str, Value]:
        match keyword.arg, keyword.value:
            case None, _:
                raise RefusalError(NOT_MATHEMATICS_MESSAGE)
            case str(name), ast.Constant(value=str(text)) if (
                name in OPTION_KEYWORDS and _OPTION_PATTERN.fullmatch(text)
            ):
                return name, text
            case str(name), value:
                return name, self.build_node(value, scope)

    def _build_arguments(self, name: str, nodes: list[ast.expr], scope: Scope) -> list[Value]:
        """Build a call's arguments. A variable that ranges between limits ignores its declared
        assumptions: a positive `x` must not make `Abs(x)` equal `x` between -1 and 1."""
        if name not in _BINDER_ASSUMPTIONS or not nodes:
            return [self.build_node(node, scope) for node in nodes]
        limits: list[Value] = []
        for node in reversed(nodes[1:]):
            match node:
                case ast.Tuple(elts=[variable, lower, upper]) if variable_name := _get_symbol_name(
                    variable
                ):
                    symbol = Symbol(variable_name, **_BINDER_ASSUMPTIONS[name])
                    limits.append(
                        (symbol, self.build_node(lower, scope), self.build_node(upper, scope))
                    )
                    scope = {**scope, variable_name: symbol}
                case _:
                    limits.append(self.build_node(node, scope))
        return [self.build_node(nodes[0], scope), *reversed(limits)]
