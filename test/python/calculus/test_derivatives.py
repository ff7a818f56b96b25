import pytest

from engine_requests import describe_transform, run_transform


@pytest.mark.parametrize(
    ("function", "expected"),
    [
        ("Piecewise((x, Lt(x, 0)), (2*x + 1, True))", ["x != 0"]),
        ("Piecewise((x, Lt(x, 0)), (x + 1, True))", ["x != 0"]),
        ("Piecewise((x**2, Lt(x, 1)), (2*x - 1, True))", []),
        ("Abs(x**2 - 1)", ["x != -1", "x != 1"]),
        ("Abs(sin(x))", ["sin(x) != 0"]),
        ("x*Abs(x)", []),
    ],
)
def test_excludes_only_the_points_without_a_derivative(function, expected):
    assert run_transform("evaluate", f"Derivative({function}, x)")["conditions"] == expected


def test_refuses_the_derivative_at_a_corner():
    assert describe_transform("evaluate", "Subs(Derivative(Abs(x), x), x, 0)") == (
        "refused: This is undefined at that point"
    )
