"""Separable, first-order linear and constant-coefficient second-order equations."""
