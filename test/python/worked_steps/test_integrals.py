import pytest

from worked_solutions import get_answer, list_lines, request_steps


def test_substitutes_and_substitutes_back():
    assert list_lines("Integral(2*x*cos(x**2), x)") == [
        "Substitute u = $x**2$, du = $2*x$ d$x$: Integral(cos(u), u)",
        "The integral of $cos(u)$ is $sin(u)$: sin(u)",
        "Substitute back $u = x**2$: sin(x**2)",
        "Add the constant of integration: sin(x**2) + C",
    ]


def test_changes_the_limits_with_the_variable():
    assert list_lines("Integral(x*e**x**2, (x, 0, 2))")[0].endswith(
        "and change the limits: 1/2*Integral(e**u, (u, 0, 4))"
    )


def test_solves_for_an_integral_that_reappears():
    assert list_lines("Integral(e**x*sin(x), x)")[1:3] == [
        "Integrate by parts with u = $cos(x)$, dv = $e**x$ d$x$: "
        "e**x*sin(x) - e**x*cos(x) - Integral(e**x*sin(x), x)",
        "Solve for $Integral(e**x*sin(x), x)$, which has reappeared: e**x*sin(x)/2 - e**x*cos(x)/2",
    ]


def test_shows_how_the_constants_of_partial_fractions_are_found():
    step = request_steps("Integral(1/(x**2 - 1), x)")["steps"][0]
    assert step["working"].startswith("Write it as $A/(x - 1) + B/(x + 1)$")


@pytest.mark.parametrize(
    ("integrand", "expected"),
    [
        ("1/(4 - x**2)", "log(Abs(x + 2))/4 - log(Abs(x - 2))/4 + C"),
        ("1/(1 + e**x)", "x - log(e**x + 1) + C"),
        ("x/(x**4 + 2*x**2 + 5)", "atan((x**2 + 1)/2)/4 + C"),
        ("tan(x)**4", "tan(x)**3/3 - tan(x) + x + C"),
        ("sin(2*x)**6", "5*x/16 + sin(4*x)**3/96 - sin(4*x)/8 + 3*sin(8*x)/128 + C"),
        ("C*x", "C*x**2/2 + K"),
    ],
)
def test_ends_with_a_real_antiderivative_and_its_constant(integrand, expected):
    assert get_answer(f"Integral({integrand}, x)") == expected


def test_continues_from_a_line_under_the_users_substitution():
    lines = list_lines("Integral(2*x*cos(x**2), x)", line="sin(t)", conditions=["t = x**2"])
    assert lines[0] == "Substitute back $t = x**2$: sin(x**2)"


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Integral(Abs(x), (x, -1, 2))", "Split the integral at $0$"),
        ("Integral(1/(1 + sin(x)**2), (x, 0, pi))", "Split the integral at $pi/2$"),
    ],
)
def test_splits_the_range_at_a_break(source, expected):
    assert request_steps(source)["steps"][0]["title"] == expected


def test_states_the_condition_of_the_power_rule():
    assert request_steps("Integral(x**n, x)")["steps"][-1]["conditions"] == ["n != -1"]
