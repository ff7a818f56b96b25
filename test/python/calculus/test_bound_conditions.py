import pytest

from engine_requests import describe_transform


@pytest.mark.parametrize(
    ("source", "condition"),
    [
        ("Limit(Sum(x**k, (k, 0, oo)), x, 2)", "Abs(x) < 1"),
        ("Limit(Integral(1/x**2, (x, -1, b)), b, oo)", "b < 0"),
        ("Integral(Sum(x**k, (k, 0, oo)), (x, 2, 3))", "Abs(x) < 1"),
        ("Integral(exp(-x*y), (x, 0, oo), (y, -2, -1))", "y > 0"),
        ("Sum(Integral(cos(k*x), (x, 0, pi)), (k, 0, 3))", "k ≠ 0"),
        ("Sum(Integral(x**k, (x, 0, 1)), (k, -4, -2))", "k > −1"),
    ],
)
def test_refuses_an_inner_value_whose_condition_fails_in_the_outer_range(source, condition):
    assert describe_transform("evaluate", source) == (
        f"refused: The inner part has a closed form only where {condition}"
    )


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Limit(Integral(1/x**2, (x, 1, b)), b, oo)", "1"),
        ("Integral(Sum(x**k, (k, 0, oo)), (x, 0, 1/2))", "log(2)"),
        ("Integral(x**y, (x, 0, 1), (y, 1, 2))", "log(3/2)"),
        ("Sum(Integral(x**k, (x, 0, 1)), (k, 0, 3))", "25/12"),
    ],
)
def test_drops_a_condition_that_holds_throughout_the_outer_range(source, expected):
    assert describe_transform("evaluate", source) == expected


def test_turns_a_condition_into_one_on_the_other_symbols():
    assert describe_transform("evaluate", "Limit(Integral(1/x**2, (x, a, b)), b, oo)") == (
        "1/a if a > 0"
    )


def test_takes_a_limit_from_the_side_where_the_condition_holds():
    assert describe_transform("evaluate", "Limit(Sum(x**k, (k, 0, oo)), x, 1)") == "oo"
