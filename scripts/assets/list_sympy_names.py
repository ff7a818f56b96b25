"""Usage: list_sympy_names.py OUTPUT_FILE.

Writes the names that the parser reads as SymPy calls, as a sorted JSON array.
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


def list_names() -> list[str]:
    return sorted(
        {*FUNCTIONS, *CONSTRUCTOR_NAMES, *filter(is_matrix_or_array_method, METHOD_NAMES)}
    )


if __name__ == "__main__":
    output_file = Path(sys.argv[1])
    temporary_file = output_file.with_suffix(".tmp")
    temporary_file.write_text(json.dumps(list_names()))
    temporary_file.replace(output_file)
