"""Solves equations, inequalities and systems.

SymPy's `solve` omits periodic solutions and its `solveset` keeps extraneous ones. This package
finds a superset of the real solutions, then tests each against the original relations.
"""
