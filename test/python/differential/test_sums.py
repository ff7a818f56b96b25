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


def create_term(generator):
    a, b = generator.randint(1, 4), generator.randint(1, 5)
    return generator.choice(
        [
            f"k**{a} - {b}*k",
            f"(k + {a})*(2*k - {b})",
            f"({a}/{b + 1})**k",
            f"k*({-a}/{b + 4})**k",
            f"1/((k + {a})*(k + {a + b}))",
        ]
    )


def create_finite_sum(generator):
    return create_term(generator), generator.randint(0, 3), generator.randint(4, 150)


@parametrize_cases(create_finite_sum)
def test_finite_sum_equals_its_terms(case):
    term, lower, upper = case
    with skip_on_timeout():
        result = skip_if_refused(run_transform("evaluate", f"Sum({term}, (k, {lower}, {upper}))"))
    evaluate_term = compile_source(term)
    expected = mpmath.fsum(evaluate_term(k=index) for index in range(lower, upper + 1))
    assert is_close(evaluate_real(result["source"]), expected)
