"""Compares a step with the previous one."""
