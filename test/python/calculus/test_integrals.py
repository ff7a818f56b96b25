"""The expected values are model-labelled, and were confirmed with mpmath."""

import pytest
from sympy import And, sympify

from engine_requests import describe_transform, run_transform

DIVERGENT = "refused: This integral does not converge"


@pytest.mark.parametrize(
    ("integrand", "expected"),
    [
        ("sin(x)**3*sqrt(cos(x))", "2*cos(x)**(7/2)/7 - 2*cos(x)**(3/2)/3"),
        ("tan(x)**4", "x + tan(x)**3/3 - tan(x)"),
        ("sin(x)**5*cos(x)**5", "sin(x)**10/10 - sin(x)**8/4 + sin(x)**6/6"),
        ("1/(e**x + e**(-x))", "atan(e**x)"),
        ("sin(log(x))", "x*sin(log(x))/2 - x*cos(log(x))/2"),
        ("x*cbrt(x + 1)", "3*cbrt(x + 1)**7/7 - 3*cbrt(x + 1)**4/4"),
        ("sinh(x)**2", "sinh(2*x)/4 - x/2"),
    ],
)
def test_finds_textbook_antiderivative(integrand, expected):
    assert describe_transform("evaluate", f"Integral({integrand}, x)") == expected


@pytest.mark.parametrize(
    ("integrand", "assumption", "expected"),
    [
        ("1/(4 - x**2)", None, "log(Abs(x + 2))/4 - log(Abs(x - 2))/4"),
        ("1/x", None, "log(Abs(x))"),
        ("1/x", "positive", "log(x)"),
        ("1/x", "complex", "log(x)"),
        ("x/(x**2 + 1)", None, "log(x**2 + 1)/2"),
        ("(1 + sqrt(x))/x", None, "2*sqrt(x) + log(x)"),
    ],
)
def test_writes_bars_where_a_real_logarithm_needs_them(integrand, assumption, expected):
    symbols = {"x": assumption} if assumption else None
    assert describe_transform("evaluate", f"Integral({integrand}, x)", symbols) == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Integral(1/(x**2 + a), x)", "atan(x/sqrt(a))/sqrt(a) if a > 0"),
        ("Integral(1/(x**2 + a), (x, 0, 1))", "atan(1/sqrt(a))/sqrt(a) if a > 0"),
        ("Integral(1/(x**2 + a), (x, 0, oo))", "pi/(2*sqrt(a)) if a > 0"),
        ("Integral(a**x, x)", "a**x/log(a) if a != 1"),
        ("Integral(x**n, (x, 0, 1))", "1/(n + 1) if n > -1"),
        (
            "Integral(x**p*(1 - x)**q, (x, 0, 1))",
            "gamma(p + 1)*gamma(q + 1)/gamma(p + q + 2) if p > -1 and q > -1",
        ),
    ],
)
def test_states_the_conditions_on_parameters(source, expected):
    assert describe_transform("evaluate", source) == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Integral(x**(1/3)*sqrt(1 - x), (x, 0, 1))", "sqrt(pi)*gamma(4/3)/(2*gamma(17/6))"),
        ("Integral(sqrt(sin(x)), (x, 0, pi/2))", "sqrt(pi)*gamma(3/4)/(2*gamma(5/4))"),
        ("Integral(1/(e**x + e**(-x)), (x, -oo, oo))", "pi/2"),
        ("Integral(1/(1 + sin(x)**2), (x, 0, pi))", "sqrt(2)*pi/2"),
        ("Integral(1/(2 + cos(x)), (x, 0, 4*pi))", "4*sqrt(3)*pi/3"),
        ("Integral(x*sin(x)/(1 + cos(x)**2), (x, 0, pi))", "pi**2/4"),
        ("Integral(x**3*cos(x)/(1 + x**4), (x, -1, 1))", "0"),
        ("Integral(cbrt(x)**2, (x, -1, 1))", "6/5"),
        ("Integral(Abs(x), (x, 0, a))", "a*Abs(a)/2"),
        ("Integral(Abs(x - a), (x, 0, 1))", "a*Abs(a)/2 - (a - 1)*Abs(a - 1)/2"),
    ],
)
def test_evaluates_definite_integral(source, expected):
    assert describe_transform("evaluate", source) == expected


@pytest.mark.parametrize(
    "source",
    [
        "Integral(x/(1 + x**2), (x, -oo, oo))",
        "Integral(x/(1 - x**2), (x, -1, 1))",
        "Integral(tan(x), (x, -pi/2, pi/2))",
    ],
)
def test_does_not_cancel_infinite_areas_by_symmetry(source):
    assert describe_transform("evaluate", source) == DIVERGENT


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Integral(x**x, (x, 0, 1))", "0.783430510712134"),
        ("Integral(Abs(sin(x**2)), (x, 0, 3))", "1.70241001652403"),
    ],
)
def test_gives_numeric_value_without_a_closed_form(source, expected):
    assert describe_transform("numericValue", source) == expected


def test_gives_the_requested_number_of_digits():
    value = describe_transform("numericValue", "Integral(x**x, (x, 0, 1))", digit_count=25)
    assert value == "0.7834305107121344070592644"


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Integral(1/(exp(x) + a), (x, 0, 1))", "if a >= 0"),
        ("Integral(1/(x**2 - a), (x, 0, 1))", "if a < 0"),
        ("Integral(1/y**2, (x, 0, 1), (y, -1, a))", "if a < 0"),
    ],
)
def test_states_the_condition_that_keeps_a_pole_out_of_the_range(source, expected):
    assert describe_transform("evaluate", source).endswith(expected)


def test_keeps_the_poles_of_a_family_with_a_parameter_out_of_the_range():
    conditions = run_transform("evaluate", "Integral(tan(a*x), (x, 0, 1))")["conditions"]
    inequalities = And(*(sympify(item) for item in conditions if "!=" not in item))
    assert [inequalities.subs("a", value) for value in (-2, -1, 1, 2)] == [False, True, True, False]


def test_keeps_distant_periodic_poles_from_between_two_symbolic_limits():
    conditions = run_transform("evaluate", "Integral(tan(x), (x, a, b))")["conditions"]
    inequalities = And(*map(sympify, conditions))
    limits = [(-1, 1), (1, 2), (4, 5), (-20, -10)]
    assert [inequalities.subs({"a": a, "b": b}) for a, b in limits] == [True, False, False, False]


def test_refuses_a_value_that_quadrature_contradicts_for_a_sample_parameter():
    assert describe_transform("evaluate", "Integral(1/(a + cos(x)), (x, 0, 2*pi))") == (
        "refused: No closed form was found for this integral"
    )


def test_does_not_call_an_integral_divergent_for_one_value_of_its_parameter():
    assert describe_transform("evaluate", "Integral(x**a, (x, -1, 1))") != DIVERGENT
