"""Evaluation of limits, integrals, sums and derivatives."""
