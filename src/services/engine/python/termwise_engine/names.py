"""The allow-list: the SymPy functions, methods and constants that a request may name."""

from collections.abc import Callable
from typing import Any

import sympy
from sympy import Basic, ImmutableDenseNDimArray, ImmutableMatrix

# Modules that print, plot, parse text, generate code or run tests.
_EXCLUDED_MODULE_PREFIXES = (
    "sympy.conftest",
    "sympy.core.cache",
    "sympy.core.multidimensional",
    "sympy.core.parameters",
    "sympy.core.singleton",
    "sympy.core.sympify",
    "sympy.core.traversal",
    "sympy.interactive",
    "sympy.multipledispatch",
    "sympy.parsing",
    "sympy.plotting",
    "sympy.printing",
    "sympy.testing",
    "sympy.utilities.decorator",
    "sympy.utilities.lambdify",
    "sympy.utilities.misc",
    "sympy.utilities.source",
    "sympy.utilities.timeutils",
)

# Exports that take text or Python callables, or that change global state.
_EXCLUDED_FUNCTION_NAMES = frozenset(
    [
        "Dummy",
        "EPath",
        "Function",
        "FunctionClass",
        "MatrixSymbol",
        "Symbol",
        "Wild",
        "WildFunction",
        "assuming",
        "capture",
        "epath",
        "field",
        "register_handler",
        "remove_handler",
        "ring",
        "sfield",
        "sring",
        "symarray",
        "symbols",
        "var",
        "vfield",
        "vring",
        "xfield",
        "xring",
    ]
)

_EXCLUDED_METHOD_NAMES = frozenset(
    [
        "applyfunc",
        "class_key",
        "compare",
        "copy",
        "fromiter",
        "print_nonzero",
        "rcall",
        "replace",
        "sort_key",
        "table",
        "xreplace",
    ]
)


def _is_mathematical(name: str, value: object) -> bool:
    module_name = getattr(value, "__module__", None) or ""
    return (
        callable(value)
        and not isinstance(value, Basic)
        and not (isinstance(value, type) and issubclass(value, BaseException))
        and module_name.startswith("sympy.")
        and not module_name.startswith(_EXCLUDED_MODULE_PREFIXES)
        and name not in _EXCLUDED_FUNCTION_NAMES
    )


FUNCTIONS: dict[str, Callable[..., Any]] = {
    name: getattr(sympy, name)
    for name in sympy.__all__
    if _is_mathematical(name, getattr(sympy, name))
}

METHOD_NAMES = frozenset(
    name
    for owner in (ImmutableMatrix, ImmutableDenseNDimArray)
    for name in dir(owner)
    if not name.startswith("_") and name not in _EXCLUDED_METHOD_NAMES
)

CONSTANTS: dict[str, Any] = {
    name: getattr(sympy, name)
    for name in [
        "E",
        "I",
        "pi",
        "oo",
        "zoo",
        "nan",
        "EulerGamma",
        "GoldenRatio",
        "TribonacciConstant",
        "Catalan",
        "true",
        "false",
        "EmptySet",
        "UniversalSet",
        "Naturals",
        "Naturals0",
        "Integers",
        "Rationals",
        "Reals",
        "Complexes",
    ]
}
