"""Prints SymPy objects as canonical source, the way that a textbook writes them."""

from .source import print_source

__all__ = ["print_source"]
