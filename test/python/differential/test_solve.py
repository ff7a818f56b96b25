"""Solve against the truth of its relations, evaluated by mpmath."""

import re
from itertools import pairwise, product

import mpmath

from differential.harness import (
    compile_source,
    evaluate_real,
    parametrize_cases,
    skip_if_refused,
    skip_on_timeout,
)
from solve_requests import run_solve

CALL_NAMES = {"=": "Eq", "!=": "Ne", "<": "Lt", "<=": "Le", ">": "Gt", ">=": "Ge"}
ALGEBRAIC_TOPICS = ["polynomial", "rational", "root", "odd root", "modulus"]
# A cube root keeps a third of the working digits at its zero.
WORKING_DIGIT_COUNT = 80
TOLERANCE = 1e-20
GRID = [mpmath.mpf(index) / 4 + mpmath.mpf(1) / 97 for index in range(-32, 33)]
SPECIAL_POINTS = [mpmath.mpf(index) / 2 for index in range(-16, 17)]


def list_terms(generator, topic):
    """Return functions of `x`, each with the restrictions that the app lists for it."""
    a, b, c = generator.randint(1, 3), generator.randint(-4, 4), generator.randint(-4, 4)
    linear, quadratic = f"({a}*x + {b})", f"(x**2 + {b}*x + {c})"
    angle = generator.choice(["x", "2*x", "x/2", "x + pi/3"])
    return {
        "polynomial": [(linear, []), (quadratic, []), (f"{linear}*{quadratic}", [])],
        "rational": [(f"{part}/{linear}", [f"Ne({linear}, 0)"]) for part in (c, quadratic)],
        "root": [(f"sqrt({part})", [f"Ge({part}, 0)"]) for part in (linear, quadratic)],
        "odd root": [(f"cbrt({linear})", []), (f"cbrt({linear})**2", [])],
        "modulus": [(f"Abs({part})", []) for part in (linear, quadratic)],
        "logarithm": [(f"log({part})", [f"Gt({part}, 0)"]) for part in (linear, quadratic)],
        "exponential": [(f"{base}**({a}*x + {b})", []) for base in ("2", "4", "e")],
        "trigonometric": [
            *((f"{a}*{name}({angle})", []) for name in ("sin", "cos")),
            (f"sin({angle})**2", []),
            (f"tan({angle})", [f"Ne(cos({angle}), 0)"]),
        ],
    }[topic]


def create_relation(generator, operators):
    topic = generator.choice([*ALGEBRAIC_TOPICS, "logarithm", "exponential", "trigonometric"])
    left, left_domain = generator.choice(list_terms(generator, topic))
    right_topic = generator.choice([topic, "polynomial"]) if topic in ALGEBRAIC_TOPICS else topic
    right, right_domain = generator.choice([*list_terms(generator, right_topic), ("0", [])])
    right = f"{generator.choice([1, 1, -1])}*{right} + {generator.choice([0, 0, 1, -1, 2])}"
    return left, generator.choice(operators), right, ", ".join(left_domain + right_domain)


def create_equation(generator):
    return create_relation(generator, ["="])


def create_inequality(generator):
    return create_relation(generator, ["<", "<=", ">", ">=", "!="])


def create_system(generator):
    """Return two polynomials that are both zero at some small integer point."""
    point = {"x": generator.randint(-3, 3), "y": generator.randint(-3, 3)}
    polynomials = []
    for monomials in (["x", "y", "x*y"], ["x", "y", "x*y", "x**2", "y**2"]):
        terms = generator.sample(monomials, 2)
        side = " + ".join(f"{generator.choice([-2, -1, 1, 2, 3])}*{term}" for term in terms)
        polynomials.append(f"{side} - {int(evaluate_real(side, **point))}")
    return polynomials


def compare_sides(left, operator, right, **values):
    """Whether the relation holds. It does not where a side is undefined or not real."""
    first, second = (evaluate_side(side, values) for side in (left, right))
    if first is None or second is None:
        return False
    if abs(first - second) < TOLERANCE:
        return operator in ("=", "<=", ">=")
    return operator == "!=" or ("<" if first < second else ">") in operator


def evaluate_side(source, values):
    if source.lstrip("-") == "oo":
        return mpmath.mpf(source.replace("oo", "inf"))
    try:
        value = compile_source(source)(**values)
    except ZeroDivisionError:
        return None
    # At an irrational pole or end of the domain, rounding leaves a large or an imaginary part.
    is_pole = abs(value) > 1 / TOLERANCE and "**(" not in source
    is_real = mpmath.isfinite(value) and abs(mpmath.im(value)) < TOLERANCE
    return mpmath.re(value) if is_real and not is_pole else None


def split_answer(answer):
    """Return the alternatives, each a list of relations as `(left, operator, right)`."""
    alternatives = []
    for branch in [] if answer == "EmptySet" else answer.split(" or "):
        chains = [
            re.split(r" (!=|[<>]?=|[<>]) ", part) for part in re.split(r", (?![^(]*\))", branch)
        ]
        alternatives.append(
            [chain[index : index + 3] for chain in chains for index in range(0, len(chain) - 1, 2)]
        )
    return alternatives


def is_in_answer(point, answer):
    indexes = range(-11, 12) if re.search(r"\bn\b", answer) else [0]
    quantifier = all if "!=" in answer else any
    return any(
        quantifier(all(compare_sides(*item, x=point, n=n) for item in branch) for n in indexes)
        for branch in split_answer(answer)
    )


def list_answer_points(answer):
    sides = {side for branch in split_answer(answer) for item in branch for side in item[::2]}
    values = (evaluate_real(side, n=n) for side in sides - {"x"} for n in (0, 1))
    return {value for value in values if value is not None}


def list_crossings(left, right):
    """Return the points between `GRID` points where the difference of the sides changes sign."""

    def get_difference(point):
        return evaluate_real(f"{left} - ({right})", x=point) or 0

    crossings = []
    for lower, upper in pairwise(GRID):
        if get_difference(lower) * get_difference(upper) < 0:
            options = {"solver": "bisect", "verify": False, "maxsteps": 270}
            crossings.append(mpmath.findroot(get_difference, (lower, upper), **options))
    return crossings


def replace_polynomial_roots(answer):
    """Write each `CRootOf`, whose index counts the real roots from the left, as a fraction."""

    def find_root(match):
        degree = max(map(int, re.findall(r"\*\*(\d+)", match[1])))
        with mpmath.workdps(2 * WORKING_DIGIT_COUNT):
            coefficients = mpmath.taylor(lambda x: evaluate_real(match[1], x=x), 0, degree)
            roots = mpmath.polyroots(coefficients[::-1], maxsteps=500, extraprec=200)
        root = sorted(root for root in roots if root.imag == 0)[int(match[2])]
        return f"({int(root * 10**WORKING_DIGIT_COUNT)}/10**{WORKING_DIGIT_COUNT})"

    return re.sub(r"CRootOf\(([^,]*), (\d+)\)", find_root, answer)


def assert_same_solutions(case):
    left, operator, right, restrictions = case
    with skip_on_timeout():
        result = skip_if_refused(
            run_solve(f"{CALL_NAMES[operator]}({left}, {right}, evaluate=False)", restrictions)
        )
    with mpmath.workdps(WORKING_DIGIT_COUNT):
        answer = replace_polynomial_roots(result["source"])
        points = [*GRID, *SPECIAL_POINTS, *list_crossings(left, right), *list_answer_points(answer)]
        wrong_points = [
            float(point)
            for point in points
            if is_in_answer(point, answer) != is_solution(point, case)
        ]
    assert wrong_points == [], result["source"]


def is_solution(point, case):
    left, operator, right, restrictions = case
    operators = {name: sign for sign, name in CALL_NAMES.items()}
    return compare_sides(left, operator, right, x=point) and all(
        compare_sides(side, operators[name], "0", x=point)
        for name, side in re.findall(r"([A-Z][a-z])\((.*?), 0\)", restrictions)
    )


@parametrize_cases(create_equation)
def test_equation_has_exactly_the_solutions_of_its_answer(case):
    assert_same_solutions(case)


@parametrize_cases(create_inequality)
def test_inequality_has_exactly_the_solutions_of_its_answer(case):
    assert_same_solutions(case)


@parametrize_cases(create_system)
def test_system_has_exactly_the_solutions_of_its_answer(case):
    polynomials = case
    equations = ", ".join(f"Eq({polynomial}, 0)" for polynomial in polynomials)
    with skip_on_timeout():
        result = skip_if_refused(run_solve(equations, variables="x, y"))
    with mpmath.workdps(WORKING_DIGIT_COUNT):
        branches = split_answer(replace_polynomial_roots(result["source"]))
        points = [{"x": x, "y": y} for x, y in product(range(-4, 5), repeat=2)]
        points += [
            {name: evaluate_real(value, x=7, y=7) for name, _, value in branch}
            for branch in branches
            if [item[:2] for item in branch] == [["x", "="], ["y", "="]]
        ]
        for point in points:
            is_listed = any(
                all(compare_sides(*item, **point) for item in part) for part in branches
            )
            holds = all(compare_sides(side, "=", "0", **point) for side in polynomials)
            assert is_listed == holds, (point, result["source"])
