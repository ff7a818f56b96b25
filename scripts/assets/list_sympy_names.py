"""Usage: list_sympy_names.py OUTPUT_FILE.

Writes the names that the parser reads as SymPy calls, as a sorted JSON array.
"""

import inspect
import json
import sys
from pathlib import Path

import sympy

NON_MATHEMATICAL_MODULES = (
    "sympy.core.cache",
    "sympy.core.parameters",
    "sympy.core.sympify",
    "sympy.core.traversal",
    "sympy.interactive",
    "sympy.parsing",
    "sympy.plotting",
    "sympy.printing",
    "sympy.testing",
    "sympy.utilities",
)

# Namespace manipulation, text output and Python container plumbing. The method `n` is an alias of
# `evalf` that would turn the product n(n + 1) into a call.
EXCLUDED_NAMES = frozenset(
    {
        "as_immutable",
        "as_mutable",
        "assuming",
        "class_key",
        "compare",
        "copy",
        "doctest",
        "fromiter",
        "n",
        "print_nonzero",
        "register_handler",
        "remove_handler",
        "sort_key",
        "symbols",
        "table",
        "test",
        "var",
    }
)

METHOD_OWNERS = (sympy.ImmutableDenseMatrix, sympy.ImmutableDenseNDimArray, sympy.MatrixExpr)


def is_mathematical_callable(value: object) -> bool:
    if inspect.isclass(value) and issubclass(value, BaseException):
        return False
    is_definition = inspect.isclass(value) or inspect.isroutine(value) or value is sympy.S
    return is_definition and not value.__module__.startswith(NON_MATHEMATICAL_MODULES)


def list_method_names(owner: type) -> set[str]:
    """Returns the public methods of `owner`, except those that every scalar expression has."""
    names = {name for name, _ in inspect.getmembers(owner, inspect.isroutine)}
    return {name for name in names - set(dir(sympy.Expr)) if not name.startswith("_")}


def list_names() -> list[str]:
    exports = {name for name in sympy.__all__ if is_mathematical_callable(getattr(sympy, name))}
    return sorted(exports.union(*map(list_method_names, METHOD_OWNERS)) - EXCLUDED_NAMES)


if __name__ == "__main__":
    output_file = Path(sys.argv[1])
    temporary_file = output_file.with_suffix(".tmp")
    temporary_file.write_text(json.dumps(list_names()))
    temporary_file.replace(output_file)
