"""Differential equations and recurrences: equations whose unknowns are functions."""
