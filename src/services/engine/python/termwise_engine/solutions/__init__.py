"""Derivations that apply one textbook rule per step."""
