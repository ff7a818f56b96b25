import pytest

from worked_solutions import get_answer, list_lines, request_steps


def test_linear_equation_takes_one_move_a_step():
    assert list_lines("3*(x - 2) = x + 8") == [
        "Expand the brackets: 3*x - 6 = x + 8",
        "Subtract $x$ from both sides: 2*x - 6 = 8",
        "Add $6$ to both sides: 2*x = 14",
        "Divide both sides by $2$: x = 7",
    ]


def test_square_leads_to_plus_or_minus():
    assert list_lines("2*(x - 2)**2 = 5")[:2] == [
        "Divide both sides by $2$: (x - 2)**2 = 5/2",
        "Take the square root of both sides: x - 2 = ±sqrt(5/2)",
    ]


@pytest.mark.parametrize(
    ("method_id", "first_title"),
    [
        ("factoring", "Factor the left side"),
        ("quadraticFormula", "Use the quadratic formula"),
        ("completingSquare", "Add $2$ to both sides"),
    ],
)
def test_quadratic_has_three_methods(method_id, first_title):
    steps = request_steps("x**2 - x - 2 = 0", method_id=method_id)["steps"]
    assert (steps[0]["title"], steps[-1]["source"]) == (first_title, "x = -1 or x = 2")


@pytest.mark.parametrize(
    ("problem", "expected"),
    [
        ("F = 9*C/5 + 32", "C = (5*F - 160)/9"),
        ("2*x + 3*y = 12", "y = (12 - 2*x)/3"),
        ("3*(x + 2) = 3*x + 5", "EmptySet"),
        ("2*(x - 1) = 2*x - 2", "Contains(x, Reals)"),
        ("x**2 + 2*x + 5 = 0", "EmptySet"),
        ("(x**2 - 4)/(x - 2) = 4", "EmptySet"),
        ("sqrt(x + 7) - sqrt(x) = 1", "x = 9"),
        ("Abs(x - 3) = 2*x", "x = 1"),
        ("Abs(x) + Abs(x - 2) = 4", "x = -1 or x = 3"),
        ("9**x - 4*3**x + 3 = 0", "x = 0 or x = 1"),
        ("2*log(x) = log(x + 6)", "x = 3"),
        ("sin(x)*cos(x) = sin(x)", "x = pi*n"),
        ("tan(x) = 1, 0° <= x < 360°", "x = 45° or x = 225°"),
        ("-3 < 1 - 2*x <= 5", "-2 <= x < 2"),
        ("Abs(2*x + 1) >= 7", "x <= -4 or x >= 3"),
        ("(x + 1)/(x - 2) <= 2", "x < 2 or x >= 5"),
        ("log(x, 2) + log(x - 2, 2) < 3", "2 < x < 4"),
        ("log(x - 1, 2) < 3", "1 < x < 9"),
        ("3*x + 2*y = 16, 5*x - 3*y = -5", "x = 2, y = 5"),
        ("x + 2*y = 4, 2*x + 4*y = 8", "x = 4 - 2*y"),
        ("x + y = 3, y + z = 5, x + z = 4", "x = 1, y = 2, z = 3"),
        ("x**2 + y**2 = 25, y = x + 1", "x = 3, y = 4 or x = -4, y = -3"),
        ("sin(x)/(1 + cos(x)) = (1 - cos(x))/sin(x)", "sin(x)**2 = sin(x)**2"),
        ("sin(2*x)/(1 + cos(2*x)) = tan(x)", "tan(x) = tan(x)"),
    ],
)
def test_relation_ends_with_its_solutions(problem, expected):
    assert get_answer(problem) == expected


@pytest.mark.parametrize(
    ("problem", "expected"),
    [
        ("sqrt(4*x**2) = 100", "x = 50 or x = -50"),
        ("sqrt(4*x**2) > 100", "x < -50 or x > 50"),
        ("(x**2)**(1/2) = 20", "x = 20 or x = -20"),
        ("(4*x)**(1/2) = 0", "x = 0"),
    ],
)
def test_law_of_roots_loses_no_solution(problem, expected):
    assert get_answer(problem) == expected


@pytest.mark.parametrize(
    ("problem", "expected"),
    [
        ("sqrt(x)**2 < 5", "0 <= x < 5"),
        ("x + log(50 - x) > log(50 - x)", "0 < x < 50"),
        ("sqrt(x + 20)**2 = x + 20", "x >= -20"),
        ("asin(x) + x = asin(x) + 3", "EmptySet"),
    ],
)
def test_answer_stays_within_the_domain_of_the_problem(problem, expected):
    assert get_answer(problem) == expected


def test_interval_beyond_the_listed_members_of_a_family_has_no_steps():
    assert get_answer("sin(x) = 0, 2000 <= x <= 2010") is None


def test_literal_equation_is_solved_for_the_chosen_unknown():
    assert get_answer("v = u + a*t", unknown="a") == "a = (v - u)/t"


def test_false_root_is_named_when_it_is_dropped():
    step = request_steps("sqrt(x + 2) = x")["steps"][-1]
    assert step["working"].startswith("$x = -1$ gives $1 = -1$, which is false.")


def test_root_that_contradicts_an_assumption_is_dropped():
    assert get_answer("x**2 + x - 6 = 0", symbols={"x": "positive"}) == "x = 2"


def test_sign_table_has_a_row_for_each_interval_and_point():
    (step,) = request_steps("(x - 3)/(x + 1) >= 0")["steps"]
    assert step["working"].splitlines() == [
        "$x < -1$: (−)/(−) is positive",
        "$x = -1$: undefined",
        "$-1 < x < 3$: (−)/(+) is negative",
        "$x = 3$: zero",
        "$x > 3$: (+)/(+) is positive",
    ]


def test_hint_helps_without_giving_the_result():
    hint = request_steps("sqrt(x + 2) = x", line="x**2 - x - 2 = 0")["steps"][0]
    assert (hint["title"], hint["hint"]) == (
        "Factor the left side",
        "Find two numbers whose product is $-2$ and whose sum is $-1$.",
    )


@pytest.mark.parametrize(
    "problem",
    [
        "2*x**2 + 5*x - 3 = 0",
        "x**2 - 4*x + 1 = 0",
        "log(x + 6, 3) + log(x, 3) = 3",
        "2**(x + 1) = 3**x",
        "2*sin(x) = sqrt(3), 0 <= x < 2*pi",
        "2*x + 3*y = 12, x - y = 1",
    ],
)
def test_steps_go_on_from_every_later_line(problem):
    *lines, answer = (step["source"] for step in request_steps(problem)["steps"])
    assert [get_answer(problem, line=line) for line in lines] == [answer] * len(lines)
