import pytest

from engine_requests import describe_transform


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Limit((x**2 - a)/(x - 1), x, 1)", "2 if a = 1"),
        ("Limit((x - a)/(x - 1), x, 1)", "1 if a = 1"),
        ("Limit((x**2 + a*x - 2)/(x - 1), x, 1)", "3 if a = 1"),
        ("Limit((x**2 + a*x + b)/(x - 1), x, 1)", "1 - b if a = -b - 1"),
        ("Limit(Piecewise((a*x, Lt(x, 1)), (x + 2, True)), x, 1)", "3 if a = 3"),
        (
            "Limit((x**2 - a**2)/(x - 1), x, 1)",
            "refused: This limit exists for a = 1 or a = −1; substitute one of these first",
        ),
    ],
)
def test_finds_the_parameter_values_for_which_a_limit_exists(source, expected):
    assert describe_transform("evaluate", source) == expected


def test_keeps_a_side_that_is_real_only_very_close_to_the_point():
    assert describe_transform("evaluate", "Limit(Abs(x)/x*sqrt(1 - 10**7*x), x, 0)") == (
        "refused: The limit does not exist: −1 from the left, 1 from the right"
    )


def test_says_that_a_limit_exists_for_no_parameter_value():
    assert describe_transform("evaluate", "Limit(1/x + a, x, 0)") == (
        "refused: The limit does not exist: −∞ from the left, ∞ from the right"
    )


@pytest.mark.parametrize("symbols", [None, {"a": "real"}])
def test_differentiates_an_absolute_value_by_its_definition(symbols):
    source = "Limit((Abs(a + h) - Abs(a))/h, h, 0)"
    assert describe_transform("evaluate", source, symbols) == "sign(a) if a != 0"


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Limit((a*x**2 + x)/(x + 1), x, oo)", "oo*sign(a) if a != 0"),
        ("Limit(x/((a - 1)*x**2 + x), x, oo)", "0 if a != 1"),
        ("Limit(x/(x + a), x, 0)", "0 if a != 0"),
        ("Limit(((x + h)**3 - x**3)/h, h, 0)", "3*x**2"),
    ],
)
def test_excludes_only_the_parameter_values_that_change_a_limit(source, expected):
    assert describe_transform("evaluate", source) == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Limit((1 + sqrt(1 - cos(x)))**(1/Abs(x)), x, 0)", "e**(sqrt(2)/2)"),
        (
            "Limit((1 + sin(x))**(1/x**2), x, 0)",
            "refused: The limit does not exist: 0 from the left, ∞ from the right",
        ),
    ],
)
def test_takes_the_limit_of_a_power_from_each_side(source, expected):
    assert describe_transform("evaluate", source) == expected


def test_ignores_the_side_where_the_function_is_not_real():
    assert describe_transform("evaluate", "Limit(sqrt(x - 2)/(x - 2), x, 2)") == "oo"
