"""Worked solutions: small rules that rewrite a formula as written, and tables that order them."""
