import pytest

from engine_requests import describe_transform

Y = 'Function("y")(x)'


def solve_for_slope(slope, options=""):
    source = f"dsolve(Eq(Derivative({Y}, x), {slope.replace('y', Y)}){options})"
    return describe_transform("evaluate", source).replace(Y, "y")


@pytest.mark.parametrize(
    ("slope", "expected"),
    [
        ("y**2", "[y = 1/(C - x), y = 0]"),
        ("y*(1 - y)", "[y = e**x/(e**x + C), y = 0]"),
        ("y", "y = C*e**x"),
    ],
)
def test_adds_the_constant_solutions_that_the_family_lacks(slope, expected):
    assert solve_for_slope(slope) == expected


def test_finds_the_constant_solution_of_an_initial_value_problem():
    assert solve_for_slope("y**2", ', ics=Dict((Function("y")(0), 0))') == "y = 0"


def test_simplifies_each_trigonometric_term_of_a_solution():
    options = ', ics=Dict((Function("y")(0), 1))'
    assert solve_for_slope("sec(x) - y*tan(x)", options) == "y = sin(x) + cos(x)"
