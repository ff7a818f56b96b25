"""Conditions on the symbols of a step: which are needed, and what they imply."""
