"""Imports SymPy, and the modules that it would otherwise import during a common computation."""

import importlib
import sys
import zipfile
from pathlib import Path

MODULE_NAMES = (
    "sympy",
    "sympy.assumptions.satask",
    "sympy.assumptions.wrapper",
    "sympy.integrals.heurisch",
    "sympy.integrals.manualintegrate",
    "sympy.integrals.prde",
    "sympy.integrals.rde",
    "sympy.integrals.risch",
    "sympy.physics.units",
    "sympy.sets.handlers.add",
    "sympy.sets.handlers.comparison",
    "sympy.sets.handlers.functions",
    "sympy.sets.handlers.intersection",
    "sympy.sets.handlers.issubset",
    "sympy.sets.handlers.mul",
    "sympy.sets.handlers.power",
    "sympy.sets.handlers.union",
    "sympy.sets.setexpr",
    "sympy.tensor.array.array_derivatives",
    "sympy.tensor.tensor",
)


def remove_imported_modules(archive_path: str) -> None:
    """Rewrites the archive without the modules that the snapshot holds."""
    imported_files = {getattr(module, "__file__", None) for module in sys.modules.values()}
    temporary_file = Path(archive_path).with_suffix(".tmp")
    with zipfile.ZipFile(archive_path) as source, zipfile.ZipFile(temporary_file, "w") as target:
        for entry in source.infolist():
            if f"{archive_path}/{entry.filename}" not in imported_files:
                target.writestr(entry, source.read(entry))
    temporary_file.replace(archive_path)
    importlib.invalidate_caches()


def preload_libraries(archive_path: str) -> None:
    sys.path.append(archive_path)
    for module_name in MODULE_NAMES:
        importlib.import_module(module_name)
    remove_imported_modules(archive_path)
