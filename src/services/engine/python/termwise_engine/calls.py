"""Calls an allow-listed SymPy function or method by name."""

from collections.abc import Callable
from functools import partial

from sympy import (
    Basic,
    Derivative,
    Determinant,
    Expr,
    ImmutableMatrix,
    Integer,
    Integral,
    Limit,
    MatrixBase,
    MatrixExpr,
    NDimArray,
    Product,
    S,
    Sum,
    Symbol,
    ZeroMatrix,
    log,
)

from .arithmetic import is_matrix
from .context import RequestContext
from .errors import TOO_LARGE_MESSAGE, NoValueError, RefusalError
from .names import FUNCTIONS, MATRIX_CONSTRUCTORS, METHOD_NAMES
from .printer import print_source
from .real_root import create_root
from .values import Formula, Value

MAX_FACTORIAL_ARGUMENT = 50_000
_FACTORIAL_NAMES = frozenset({"factorial", "factorial2", "gamma", "subfactorial"})
# These refuse SymPy's own integers.
_PYTHON_INTEGER_NAMES = frozenset({"POSform", "SOPform", "rot_givens", "subsets", "variations"})
_MATRIX_FUNCTION_NAMES = frozenset({"adjoint", "det", "trace", "transpose"})
_REWRITE_NAMES = frozenset({"apart", "cancel", "factor", "together"})
_VECTOR_FUNCTION_NAMES = frozenset({"cross", "dot", "norm"})
_UNDEFINED_VALUES = (S.NaN, S.ComplexInfinity)


def create_limit(expression: Expr, variable: Symbol, point: Expr, dir: str = "+-") -> Limit:
    """Return a `Limit` that, unlike SymPy's, is two-sided by default."""
    return Limit(expression, variable, point, dir)


def create_logarithm(argument: Expr, *base: Expr, **keywords: Value) -> Expr:
    """Return `log`, which SymPy takes to be 0 for the base 0."""
    return S.NaN if base == (S.Zero,) else log(argument, *base, **keywords)


# Functions whose meaning in a formula differs from SymPy's default.
_OVERRIDES: dict[str, Callable[..., Value]] = {
    **MATRIX_CONSTRUCTORS,
    "Limit": create_limit,
    "Matrix": ImmutableMatrix,
    "cbrt": lambda radicand: create_root(radicand, Integer(3)),
    "log": create_logarithm,
    "real_root": create_root,
    "root": create_root,
    # By default, SymPy silently leaves out the roots that it can’t write in radicals.
    "roots": partial(FUNCTIONS["roots"], strict=True),
}

# Functions that compute, and the constructors of their unevaluated forms.
UNEVALUATED_FORMS: dict[str, Callable[..., Value]] = {
    "det": Determinant,
    "diff": Derivative,
    "integrate": Integral,
    "limit": create_limit,
    "product": Product,
    "summation": Sum,
}


def call_function(
    name: str, arguments: list[Formula], keywords: dict[str, Value], context: RequestContext
) -> Formula:
    """Call the function `name`, or the method `name` of a matrix or array in `arguments[0]`."""
    if name in _FACTORIAL_NAMES and any(
        isinstance(argument, Integer) and argument > MAX_FACTORIAL_ARGUMENT
        for argument in arguments
    ):
        raise RefusalError(TOO_LARGE_MESSAGE)

    if name in ("Eq", "Ne"):
        arguments = _widen_zero_to_matrix(arguments)
    if name in _MATRIX_FUNCTION_NAMES and arguments:
        _require_declared_matrices(arguments[0])
    result = (
        context.call_menu_operation(name, arguments, keywords, context)
        if context.evaluate
        else None
    )
    if result is not None:
        return _convert_result(result)
    if name in UNEVALUATED_FORMS and not (keywords and name != "limit"):
        return UNEVALUATED_FORMS[name](*arguments, **keywords)
    if _is_method_call(name, arguments):
        return _call_method(name, arguments, keywords)

    function = _OVERRIDES.get(name) or FUNCTIONS.get(name)
    if function is None and name in _VECTOR_FUNCTION_NAMES:
        raise RefusalError("Define the components of each vector first, such as u := [1; 2; 3]")
    if function is None:
        raise RefusalError(
            f"{name} needs a matrix or an array"
            if name in METHOD_NAMES
            else f"{name} isn’t a mathematical function"
        )
    if context.written_units and _reads_units_as_variables(name, function):
        raise RefusalError(f"{name} works on numbers without units")
    if name in _PYTHON_INTEGER_NAMES:
        arguments = _convert_integers(arguments)
        keywords = {key: _convert_integers(value) for key, value in keywords.items()}
    result = _convert_result(function(*arguments, **keywords))
    if any(result is value for value in _UNDEFINED_VALUES):
        raise NoValueError(f"{name}({', '.join(map(print_source, arguments))}) is undefined")
    return result


def _reads_units_as_variables(name: str, function: Callable[..., Value]) -> bool:
    module = getattr(getattr(function, "func", function), "__module__", "")
    return module.startswith(("sympy.polys", "sympy.ntheory")) and name not in _REWRITE_NAMES


def _require_declared_matrices(operand: Formula) -> None:
    """Refuse undeclared symbols, for which SymPy takes the transpose of `A*B` to be `A*B`."""
    if not isinstance(operand, Expr) or is_matrix(operand):
        return
    names = sorted(
        symbol.name
        for symbol in operand.free_symbols
        if symbol.is_commutative and symbol.is_complex is None
    )
    if names:
        noun = "a matrix" if len(names) == 1 else "matrices"
        raise RefusalError(f"Declare {' and '.join(names)} as {noun} in Symbols first")


def _widen_zero_to_matrix(sides: list[Formula]) -> list[Formula]:
    """Read the 0 of `A - B = 0` as the zero matrix."""
    matrix = next(filter(is_matrix, sides), None)
    return [
        ZeroMatrix(*matrix.shape) if matrix is not None and side is S.Zero else side
        for side in sides
    ]


def _is_method_call(name: str, arguments: list[Formula]) -> bool:
    if name not in METHOD_NAMES or name in FUNCTIONS or name in _OVERRIDES or not arguments:
        return False
    return is_matrix(arguments[0]) or isinstance(arguments[0], NDimArray)


def _call_method(name: str, arguments: list[Formula], keywords: dict[str, Value]) -> Value:
    receiver, *remaining = arguments
    if isinstance(receiver, MatrixExpr) and not hasattr(receiver, name):
        receiver = receiver.as_explicit()
    if name == "rref":
        keywords = {"pivots": False, **keywords}
    member = getattr(receiver, name)
    is_property = isinstance(member, Basic) or not callable(member)
    return _convert_result(member if is_property else member(*remaining, **keywords))


def _convert_integers(value: Formula) -> Formula:
    if isinstance(value, list | tuple):
        return [_convert_integers(item) for item in value]
    return int(value) if isinstance(value, Integer) else value


def _convert_result(result: Formula) -> Value:
    """Keep integer division exact and matrices hashable in the enclosing expression."""
    if type(result) is int:
        return Integer(result)
    return result.as_immutable() if isinstance(result, MatrixBase | NDimArray) else result
