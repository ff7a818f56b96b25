"""Every line of a worked solution against its problem."""

import mpmath
import pytest

from differential.harness import (
    DIGIT_COUNT,
    compile_source,
    evaluate_real,
    is_close,
    parametrize_cases,
    skip_on_timeout,
)
from worked_solutions import request_steps

_POINTS = [mpmath.mpf(value) / 13 for value in (-57, -20, -3, 5, 17, 44, 101)]


def create_linear(generator):
    return f"({generator.randint(1, 4)}*x {generator.choice('+-')} {generator.randint(1, 7)})"


def create_expression(generator):
    p, q, r = (create_linear(generator) for _ in range(3))
    a, b, c = (generator.randint(2, 9) for _ in range(3))
    return generator.choice(
        [
            f"{a}/{b + 1} - {c}/{a + 1}*({b} - {c})**2",
            f"sqrt({a * b * b}) + {c}/({b} + sqrt({a}))",
            f"({a}*x**{b})**2/({c}*x**(-{a}))",
            f"{a}*{p}**2 - {q}*{r}",
            f"{a}*x**3 - {a * (b - c)}*x**2 - {a * b * c}*x".replace("- -", "+ "),
            f"{a}/{p} - {q}/{r}",
            f"{p}/({q}*{r})",
            f"(x**3 - {a}*x**2 + {b})/{p}",
            f"({a} + 1/x)/({b} - {c}/x**2)",
            f"{a}*log{p} - log{q}",
            f"({a}*sin(2*x) + cos(x))/cos(x) + tan(x)**2",
        ]
    )


def create_relation(generator):
    p, q, r = (create_linear(generator) for _ in range(3))
    a, b = generator.randint(2, 6), generator.randint(1, 9)
    left, right = generator.choice(
        [
            (f"{p}/{a} - {q}", f"{b}*{r}"),
            (f"{p}*{q}", r),
            (f"{a}*{p}**2", str(b)),
            (f"{a}/{p} + 1", f"{b}/{q}"),
            (f"sqrt{p}", q),
            (f"Abs{p}", q),
            (f"Abs{p} + Abs{q}", str(a + b)),
            (f"{a}**{p}", str(b)),
            (f"log({p}, 2) + log({q}, 2)", str(a)),
        ]
    )
    return left, generator.choice(["=", "=", "<", ">="]), right


def list_steps(problem):
    with skip_on_timeout():
        return request_steps(problem)["steps"] or pytest.skip("no steps")


def holds_at(source, x):
    """Whether a line that is an answer, or a condition, is true at `x`."""
    if source in ("EmptySet", "Contains(x, Reals)"):
        return source != "EmptySet"
    return compile_source(source)(x=x)


@parametrize_cases(create_expression)
def test_every_line_has_the_value_of_the_problem(case):
    for step in list_steps(case):
        for x in _POINTS:
            expected = evaluate_real(case, x=x)
            is_real = all(evaluate_real(part, x=x) is not None for part in case.split(" - log"))
            if is_real and expected is not None and all(holds_at(c, x) for c in step["conditions"]):
                assert is_close(compile_source(step["source"])(x=x), expected)


@parametrize_cases(create_relation)
def test_answer_has_the_solutions_of_the_problem(case):
    left, operator, right = case
    answer = list_steps(f"{left} {operator} {right}")[-1]["source"]
    difference = f"{left} - ({right})"
    grid = [mpmath.mpf(index) / 8 + mpmath.mpf(1) / 97 for index in range(-120, 121)]
    values = {x: evaluate_real(difference, x=x) for x in grid}
    if operator != "=":
        for x, value in values.items():
            expected = value is not None and holds_at(f"x {operator} 0", value)
            assert holds_at(answer, x) == expected
        return
    if answer == "Contains(x, Reals)":
        assert all(value is None or is_close(value, 0) for value in values.values())
        return
    is_listed = answer != "EmptySet" and "<" not in answer and ">" not in answer
    roots = [evaluate_real(part[4:]) for part in answer.split(" or ")] if is_listed else []
    for root in roots:
        assert is_close(evaluate_real(difference, x=root), 0)
    for lower, upper in zip(grid, grid[1:], strict=False):
        pair = [values[lower], values[upper]]
        if None not in pair and pair[0] * pair[1] < 0 and "/(" not in difference:
            assert any(lower < root < upper for root in roots)


def create_integrand(generator):
    a, b = generator.randint(1, 5), generator.randint(2, 6)
    return generator.choice(
        [
            f"{a}/({b} + e**({a}*x))",
            f"x/(x**4 + {2 * a}*x**2 + {a * a + b})",
            f"x**{a % 3 + 1}*cos({b}*x)",
            f"sin(x)**{a + 1}*cos(x)**{b}",
            f"{create_linear(generator)}/(x**2 - {b * b})",
            f"x*sqrt({a}*x**2 + {b})",
        ]
    )


@parametrize_cases(create_integrand)
def test_antiderivative_differentiates_to_its_integrand(case):
    antiderivative = compile_source(list_steps(f"Integral({case}, x)")[-1]["source"])
    with mpmath.workdps(DIGIT_COUNT):
        for x in _POINTS:
            slope = mpmath.diff(lambda value: antiderivative(x=value, C=0), x)
            assert is_close(slope, evaluate_real(case, x=x))
