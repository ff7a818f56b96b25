"""Finds the zeros of an expression in one variable. `finder.py` is the entry point."""
