"""Limits and series against the values that mpmath gives close to the point."""

import re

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

DIGIT_COUNT = 300
PARAMETER_VALUES = (-2, -1, 0, 1, 2, 3)
SERIES_ORDER = 4


def create_small_function(generator, argument):
    """Return a function that is 0 or has a jump where `argument` is 0."""
    template = generator.choice(
        [
            *("{0}", "{0}**2", "sin({0})", "tan({0})", "(1 - cos({0}))", "(e**{0} - 1)"),
            *("log(1 + {0})", "(sqrt(1 + {0}) - 1)", "(cbrt(8 + {0}) - 2)", "asin({0})"),
            *("Abs({0})", "sqrt({0}**2 + {0}**3)", "sqrt(1 - cos({0}))", "atan(1/{0})"),
            *("({0} - sin({0}))", "sqrt({0})", "cbrt({0})", "acos(1 - {0}**2)"),
        ]
    )
    return template.format(f"({generator.choice([-2, -1, 1, 1, 3])}*{argument})")


def create_limit(generator):
    b, c = generator.randint(-2, 3), generator.randint(1, 3)
    first, second = (create_small_function(generator, f"(x - {b})") for _ in range(2))
    infinity = generator.choice(["oo", "-oo"])
    return generator.choice(
        [
            (f"{first}/{second}", str(b)),
            (f"(1 + {first})**(1/{second})", str(b)),
            (f"1/{first} - 1/{second}", str(b)),
            (f"(x**2 + a*x + {c})/(x - {b})", str(b)),
            (f"({first} + a - {c})/{second}", str(b)),
            (f"((a - {b})*x**{c} + x)/(a*x**2 + {c}*x + 1)", infinity),
            (f"sqrt({c * c}*x**2 + {b}*x) + a*x", infinity),
            (f"x*{create_small_function(generator, '(1/x)')}", infinity),
        ]
    )


def list_nearby_values(source, point, **parameters):
    """Return the real values of `source` on each side of `point`."""
    with mpmath.workdps(DIGIT_COUNT):
        center, distance = compile_source(point)(), mpmath.mpf(10) ** -48
        neighbors = (
            [mpmath.sign(center) / distance]
            if mpmath.isinf(center)
            else [center - distance, center + distance]
        )
        values = [evaluate_real(source, x=neighbor, **parameters) for neighbor in neighbors]
    return [value for value in values if value is not None]


def approaches_limit(value, limit):
    is_large = mpmath.isinf(limit) and value * mpmath.sign(limit) > 1e6
    return is_large or (mpmath.isfinite(limit) and is_close(value, limit, 1e-6))


@parametrize_cases(create_limit)
def test_limit_is_approached_wherever_its_conditions_hold(case):
    with skip_on_timeout():
        result = skip_if_refused(run_transform("evaluate", "Limit({}, x, {})".format(*case)))
    for a in PARAMETER_VALUES:
        if all(compile_source(condition)(a=a) for condition in result["conditions"]):
            limit = compile_source(result["source"])(a=a)
            assert all(
                approaches_limit(value, limit) for value in list_nearby_values(*case, a=a)
            ), a


@parametrize_cases(create_limit)
def test_limit_that_does_not_exist_has_different_sides(case):
    with skip_on_timeout():
        result = run_transform("evaluate", "Limit({}, x, {})".format(*case))
    if "does not exist" in result.get("error", ""):
        for a in PARAMETER_VALUES:
            values = list_nearby_values(*case, a=a)
            assert len(values) != 1, "the function is real on one side only"
            assert not values or not is_close(*values, 1e-6)


def create_series(generator):
    point = generator.choice([0, 0, 1, -2])
    first, second = (create_small_function(generator, f"(x - {point})") for _ in range(2))
    return generator.choice([first, f"{first}*{second}", f"{first}/(2 + {second})"]), point


@parametrize_cases(create_series)
def test_series_has_its_order_on_each_real_side(case):
    source, point = case
    with skip_on_timeout():
        result = skip_if_refused(
            run_transform("series", source, variable="x", point=point, order=SERIES_ORDER)
        )
    polynomial = compile_source(re.sub(r"Order\(.*", "0", result["source"]))
    with mpmath.workdps(DIGIT_COUNT):
        distance = mpmath.mpf(10) ** -6
        for x in (point - distance, point + distance):
            if (expected := evaluate_real(source, x=x)) is not None:
                assert abs(polynomial(x=x) - expected) < 1e4 * distance**SERIES_ORDER
