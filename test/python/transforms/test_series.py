import pytest

from engine_requests import describe_transform


def describe_series(source, symbols=None):
    return describe_transform("series", source, symbols, variable="x", point=0, order=3)


@pytest.mark.parametrize(
    "source",
    [
        "sqrt(x**2)",
        "sqrt(x**2 + x**4)",
        "sqrt(1 - cos(x))",
        "atan(1/x)",
        "acot(x)",
        "Piecewise((-x, Lt(x, 0)), (sin(x), True))",
    ],
)
def test_refuses_a_series_that_holds_on_one_side(source):
    assert describe_series(source) == (
        "refused: This has different series from the left and from the right"
    )


def test_expands_a_function_that_is_real_on_one_side():
    assert describe_series("log(sin(x))") == "log(x) - x**2/6 + Order(x**3)"


def test_expands_on_the_side_that_the_assumptions_allow():
    assert describe_series("sqrt(x**2)", {"x": "positive"}) == "x"
