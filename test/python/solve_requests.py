"""Sends Solve its problems as the app does."""

from engine_requests import run_transform


def run_solve(alternatives, restrictions="", variables="x", symbols=None, is_complex=False):
    """`alternatives` is relations such as "Eq(x, 1), Gt(x, 0)", joined by " or "."""
    problems = ", ".join(f"([{part}], [{restrictions}])" for part in alternatives.split(" or "))
    return run_transform(
        "solve",
        f"[{problems}]",
        symbols,
        variables=f"[{variables}]",
        integer_symbols="[n, k, m]",
        is_complex=is_complex,
    )
