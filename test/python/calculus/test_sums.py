import pytest

from engine_requests import describe_transform


@pytest.mark.parametrize("transform", ["evaluate", "numericValue"])
@pytest.mark.parametrize("upper", ["100", "500", "oo"])
def test_refuses_a_sum_through_an_undefined_term(transform, upper):
    assert describe_transform(transform, f"Sum(1/(k*(k + 1)), (k, -5, {upper}))") == (
        "refused: This sum is undefined: it has no term for k = −1"
    )


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Sum(1/((k - 2)*(k - 1)), (k, 0, n))", "sum is undefined: it has no term for k = 1"),
        ("Sum(1/(n - k), (k, 0, n))", "sum is undefined: it has no term for k = n"),
        ("Product(k/(k - 30), (k, 1, n))", "product is undefined: it has no term for k = 30"),
    ],
)
def test_refuses_an_undefined_term_before_a_symbolic_limit(source, expected):
    assert describe_transform("evaluate", source) == f"refused: This {expected}"


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Sum(1/(k*(k + 1)), (k, 1, n))", "1 - 1/(n + 1)"),
        ("Sum(1/(k*(k + 1)), (k, m, n))", "1/m - 1/(n + 1) if m > 0"),
        ("Sum(1/((k + a)*(k + a + 1)), (k, 1, n))", "1/(a + 1) - 1/(a + n + 1) if a > -1"),
    ],
)
def test_states_the_condition_that_keeps_every_term_defined(source, expected):
    assert describe_transform("evaluate", source) == expected


@pytest.mark.parametrize(
    ("term", "expected"),
    [
        ("(-1)**k*binomial(n, k)", "0 if n >= 1"),
        ("(-1)**k*k**2*binomial(n, k)", "0 if n >= 3"),
        ("binomial(n, k)*x**k", "(x + 1)**n if n >= 0"),
        ("k**2*binomial(n, k)", "n*(n + 1)*2**(n - 1)/2 if n >= 0"),
    ],
)
def test_states_how_many_terms_a_binomial_sum_needs(term, expected):
    assert describe_transform("evaluate", f"Sum({term}, (k, 0, n))") == expected


@pytest.mark.parametrize(
    "source", ["Sum(k*Sum(j, (j, 5, k)), (k, 1, 3))", "Sum(j, (j, 5, k), (k, 1, 200))"]
)
def test_refuses_an_inner_range_that_is_reversed_for_some_index(source):
    assert describe_transform("evaluate", source) == (
        "refused: The inner part has a closed form only where k ≥ 4"
    )


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("Sum(j, (j, 5, k), (k, 1, 6))", "16"),
        ("Sum(1, (j, k + 1, n), (k, 1, n))", "n*(n - 1)/2"),
        ("Sum(1, (i_1, 1, j), (j, 1, k), (k, 1, n))", "n*(n + 1)*(n + 2)/6"),
    ],
)
def test_evaluates_a_nested_sum(source, expected):
    assert describe_transform("evaluate", source) == expected


@pytest.mark.parametrize(("term", "expected"), [("1/k", "-oo"), ("2**k", "1")])
def test_evaluates_a_sum_from_minus_infinity(term, expected):
    assert describe_transform("evaluate", f"Sum({term}, (k, -oo, -1))") == expected


def test_does_not_call_a_series_divergent_for_its_values_between_the_integers():
    source = "Sum(sin(pi*k/2)*cos(pi*k/2), (k, 1, oo))"
    assert describe_transform("evaluate", source) == (
        "refused: No closed form was found for this sum"
    )


@pytest.mark.parametrize("term", ["sin(k)", "k*cos(pi*k/3)"])
def test_says_that_a_series_with_oscillating_terms_diverges(term):
    assert describe_transform("evaluate", f"Sum({term}, (k, 1, oo))") == (
        "refused: This sum does not converge"
    )
