"""Quantities, which the engine holds in SymPy's SI base units."""
