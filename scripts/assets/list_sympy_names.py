"""Usage: list_sympy_names.py NAMES_FILE METHOD_NAMES_FILE.

Writes the names that the parser reads as SymPy calls, and those of them that exist only as methods.
"""

import inspect
import json
import sys
from pathlib import Path

import sympy

from termwise_engine.names import FUNCTIONS, METHOD_NAMES

# The engine builds these itself, so its allow-list omits them.
CONSTRUCTOR_NAMES = frozenset({"Function", "Symbol"})


def is_matrix_or_array_method(name: str) -> bool:
    """Excludes what any expression has, such as `n`, which would make n(n + 1) a call."""
    owners = (sympy.ImmutableMatrix, sympy.ImmutableDenseNDimArray)
    is_method = any(inspect.isroutine(getattr(owner, name, None)) for owner in owners)
    return is_method and not hasattr(sympy.Expr, name)


def write_names(output_file: Path, names: set[str]) -> None:
    temporary_file = output_file.with_suffix(".tmp")
    temporary_file.write_text(json.dumps(sorted(names)))
    temporary_file.replace(output_file)


if __name__ == "__main__":
    names_file, method_names_file = map(Path, sys.argv[1:])
    method_names = set(filter(is_matrix_or_array_method, METHOD_NAMES)).difference(FUNCTIONS)
    write_names(names_file, method_names.union(FUNCTIONS, CONSTRUCTOR_NAMES))
    write_names(method_names_file, method_names)
