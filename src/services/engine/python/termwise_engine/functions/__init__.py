"""Runs the function that the user chose in Search."""
