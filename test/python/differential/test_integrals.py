"""Antiderivatives against mpmath's derivatives, and definite integrals against its quadrature."""

import mpmath
import pytest

from differential.harness import (
    DIGIT_COUNT,
    compile_source,
    evaluate_real,
    is_close,
    parametrize_cases,
    skip_if_refused,
    skip_on_timeout,
)
from engine_requests import run_transform

POINTS = ("-7.3", "-2.6", "-0.45", "0.35", "0.85", "1.7", "4.3", "9.1")
BOUNDS = ("-oo", "-2*pi", "-3", "-1", "0", "1/2", "1", "pi/2", "2", "pi", "5", "3*pi", "oo")


def create_integrand(generator):
    a, b, c = (generator.choice([-3, -2, -1, 1, 2, 3, 4]) for _ in range(3))
    m, n = generator.randint(0, 3), generator.randint(-3, 4)
    wave, ratio = generator.choice(["sin", "cos"]), generator.choice(["tan", "sec", "cot", "csc"])
    linear, quadratic = f"({a}*x + {b})", f"({a}*x**2 + {generator.choice([0, 0, 2 * b])}*x + {c})"
    return generator.choice(
        [
            f"x**{m}*{linear}**({n}/{generator.choice([1, 2, 3])})",
            f"x**{m}*cbrt{linear}**{n}",
            f"x**{m}/({linear}*{quadratic})",
            f"x**{n}*{quadratic}**({generator.choice([-3, -1, 1])}/2)",
            f"sqrt({linear}/(x + {c}))",
            f"sin({a}*x)**{m}*cos({a}*x)**{n}",
            f"{wave}(x)**{n}*{ratio}(x)**{m}",
            f"{wave}(x)**{m % 2}/({c} + {b}*{wave}(x)**{1 + m // 2})",
            f"x**{m}*{wave}{linear}*e**({c % 2 * c}*x)",
            f"e**({m}*x)/({b} + e**({a}*x))",
            f"x**{n}*{generator.choice(['log', 'atan', 'asin', 'acot'])}({a}*x)",
            f"x**{m}*Abs({generator.choice([linear, quadratic])})",
            f"x**{m}*e**({-abs(a)}*x**2)",
        ]
    )


def create_definite_integral(generator):
    lower, upper = sorted(generator.sample(range(len(BOUNDS)), 2))
    upper = min(upper, lower + 4)
    return create_integrand(generator), BOUNDS[lower], BOUNDS[upper]


def compile_result(result):
    if "RootSum" in result["source"]:
        pytest.skip("mpmath has no sum over roots")
    return compile_source(result["source"])


@parametrize_cases(create_integrand)
def test_antiderivative_has_the_integrand_as_its_slope(case):
    with skip_on_timeout():
        result = skip_if_refused(run_transform("evaluate", f"Integral({case}, x)"))
    antiderivative = compile_result(result)
    with mpmath.workdps(DIGIT_COUNT):
        for point in map(mpmath.mpf, POINTS):
            if (expected := evaluate_real(case, x=point)) is not None:
                assert is_close(mpmath.diff(lambda x: antiderivative(x=x), point), expected)


def estimate_integral(integrand, lower, upper):
    """Return the quadrature over many short intervals, or None where it does not converge."""
    function = compile_source(integrand)
    lower, upper = (compile_source(bound)() for bound in (lower, upper))
    grid = [mpmath.mpf(index) / 6 for index in range(-24, 25)]
    grid += [mpmath.pi * index / 2 for index in range(-6, 7) if index]
    points = [lower, *sorted(point for point in grid if lower < point < upper), upper]
    try:
        value, error = mpmath.quad(lambda x: function(x=x), points, error=True, maxdegree=4)
    except ZeroDivisionError:
        return None
    return value if error < 1e-8 and abs(value) < 1e6 and mpmath.im(value) == 0 else None


@parametrize_cases(create_definite_integral)
def test_definite_integral_equals_its_quadrature(case):
    expected = estimate_integral(*case)
    if expected is None:
        pytest.skip("quadrature did not converge to a real value")
    with skip_on_timeout():
        result = run_transform("evaluate", "Integral({}, (x, {}, {}))".format(*case))
    assert "converge" not in result.get("error", "")
    assert is_close(compile_result(skip_if_refused(result))(), expected, 1e-6)
