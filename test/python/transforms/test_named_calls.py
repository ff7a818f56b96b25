import pytest

from engine_requests import describe_transform, run_transform

MATRIX = "Matrix([[a, 1], [1, a]])"


@pytest.mark.parametrize(
    ("name", "transform"),
    [
        ("det", "determinant"),
        ("eigenvals", "eigenvalues"),
        ("eigenvects", "eigenvectors"),
        ("inv", "inverse"),
        ("nullspace", "nullSpace"),
        ("rank", "rank"),
        ("rref", "rowReduce"),
    ],
)
def test_matrix_function_gives_what_its_menu_entry_gives(name, transform):
    assert run_transform("evaluate", f"{name}({MATRIX})") == run_transform(transform, MATRIX)


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        (f"rank({MATRIX})", "2 if a != 1 and a != -1"),
        ("integrate(x**n, x)", "x**(n + 1)/(n + 1) if n != -1"),
        ("solve(sin(x), x)", "x = pi*n"),
        ("series(sin(x), x, n=4)", "x - x**3/6 + Order(x**4)"),
    ],
)
def test_call_by_name_gives_the_whole_answer(source, expected):
    assert describe_transform("evaluate", source) == expected
