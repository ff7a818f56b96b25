"""Sums and products against their terms, added or multiplied one by one."""

import mpmath

from differential.harness import (
    compile_source,
    evaluate_real,
    is_close,
    parametrize_cases,
    skip_if_refused,
    skip_on_timeout,
)
from engine_requests import run_transform

OPERATIONS = {"Sum": mpmath.fsum, "Product": mpmath.fprod}


def create_range(generator):
    """Return an operation, its term and its lower limit."""
    a, b = generator.randint(-4, 4), generator.randint(1, 4)
    operation, term = generator.choice(
        [
            ("Sum", f"(k + {a})*(2*k - {b})**{b}"),
            ("Sum", f"k**{b - 1}*({a or 1}/{b + 1})**k"),
            ("Sum", f"1/((k + {a})*(k + {a + b}))"),
            ("Sum", f"1/(k + {a})**2 - 1/(k + {a + 1})**2"),
            ("Sum", f"1/((2*k + {a})*(2*k + {a + 2}))"),
            ("Product", f"(k + {a})/(k + {a + b})"),
            ("Product", f"1 - {b * b}/(k + {a})**2"),
            ("Product", f"{b}*k + {a}"),
        ]
    )
    return operation, term, generator.randint(-5, 6)


def combine_terms(operation, term, lower, upper):
    """Return None if a term is undefined."""
    evaluate_term = compile_source(term)
    try:
        return OPERATIONS[operation](evaluate_term(k=k, n=upper) for k in range(lower, upper + 1))
    except ZeroDivisionError:
        return None


def create_numeric_range(generator):
    return *create_range(generator), generator.choice([7, 30, 150])


@parametrize_cases(create_numeric_range)
def test_numeric_range_equals_its_terms(case):
    with skip_on_timeout():
        result = run_transform("evaluate", "{}({}, (k, {}, {}))".format(*case))
    expected = combine_terms(*case)
    assert ("undefined" in result.get("error", "")) == (expected is None)
    assert is_close(evaluate_real(skip_if_refused(result)["source"]), expected)


def create_symbolic_range(generator):
    factor = f"k**{generator.randint(0, 2)}*({generator.choice([-2, -1, 1, 2])})**k"
    binomial_sum = "Sum", f"{factor}*binomial(n, k)", generator.randint(0, 1)
    return generator.choice([binomial_sum, *(create_range(generator) for _ in range(4))])


@parametrize_cases(create_symbolic_range)
def test_closed_form_equals_the_terms_wherever_its_conditions_hold(case):
    with skip_on_timeout():
        result = skip_if_refused(run_transform("evaluate", "{}({}, (k, {}, n))".format(*case)))
    for upper in range(case[2], case[2] + 15):
        if all(compile_source(condition)(n=upper) for condition in result["conditions"]):
            assert is_close(evaluate_real(result["source"], n=upper), combine_terms(*case, upper))


def create_series(generator):
    a, b = generator.randint(1, 4), generator.randint(1, 4)
    return generator.choice(
        [
            f"k**{a - 1}*({generator.choice([-b, b])}/{b + 2})**k",
            f"1/((k + {a})*(k + {a + b}))",
            f"({-b})**k*k**{a - 1}/factorial(k)",
            f"(-1)**k/({b}*k + {a})",
            f"1/(k + {a})**{b + 1}",
        ]
    )


@parametrize_cases(create_series)
def test_infinite_sum_equals_its_extrapolation(case):
    with skip_on_timeout():
        result = skip_if_refused(run_transform("evaluate", f"Sum({case}, (k, 1, oo))"))
    evaluate_term = compile_source(case)
    expected = mpmath.nsum(lambda k: evaluate_term(k=k), [1, mpmath.inf])
    assert is_close(evaluate_real(result["source"]), expected)
