"""Describes SymPy's functions for Search."""
