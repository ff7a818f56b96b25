"""Imports SymPy, and the modules that it would otherwise import during a common computation."""

import importlib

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
    "sympy.vector",
)

for module_name in MODULE_NAMES:
    importlib.import_module(module_name)
