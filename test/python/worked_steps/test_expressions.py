import pytest

from worked_solutions import get_answer, list_lines, request_steps


def test_fractions_get_a_common_denominator_before_they_are_added():
    assert list_lines("2/3 + 5/8") == [
        "Use the common denominator $24$: 16/24 + 15/24",
        "Add the numerators: 31/24",
    ]


def test_arithmetic_follows_the_order_of_operations():
    assert list_lines("2 + 3*(4 - 1)**2") == [
        "Work out the brackets: 2 + 3*3**2",
        "Work out the power: 2 + 3*9",
        "Multiply: 2 + 27",
        "Add: 29",
    ]


def test_trinomial_is_factored_by_splitting_its_middle_term():
    assert list_lines("6*x**2 - 11*x - 10") == [
        "Split the middle term: 6*x**2 - 15*x + 4*x - 10",
        "Factor in pairs: 3*x*(2*x - 5) + 2*(2*x - 5)",
        "Take out the common factor $2*x - 5$: (2*x - 5)*(3*x + 2)",
    ]


@pytest.mark.parametrize(
    ("problem", "expected"),
    [
        ("1 1/2 + 2 2/3", "25/6"),
        ("15%*80", "12"),
        ("(4*10**3)*(5*10**(-6))", "2*10**(-2)"),
        ("27**(-2/3)", "1/9"),
        ("(2*x**2*y**(-3))**2/(4*x*y)", "x**3/y**7"),
        ("sqrt(50) + sqrt(18)", "8*sqrt(2)"),
        ("sqrt(x**2)", "Abs(x)"),
        ("4/(3 - sqrt(5))", "3 + sqrt(5)"),
        ("(3 + 2*i)/(1 - i)", "(1 + 5*i)/2"),
        ("log(4, 6) + log(9, 6)", "2"),
        ("log(x**2*y)", "2*log(x) + log(y)"),
        ("(2*x - 3)**2 - (x + 1)*(x - 1)", "3*x**2 - 12*x + 10"),
        ("x**3 - 7*x + 6", "(x - 1)*(x - 2)*(x + 3)"),
        ("x**2 + 6*x + 9 - y**2", "(x + 3 - y)*(x + 3 + y)"),
        ("2*x**2 + 8*x + 3", "2*(x + 2)**2 - 5"),
        ("(1 + 1/x)/(1 - 1/x**2)", "x/(x - 1)"),
        ("(x**2 + 3*x + 5)/(x + 1)", "x + 2 + 3/(x + 1)"),
        ("sec(x) - sin(x)*tan(x)", "cos(x)"),
        ("sin(75°)", "(sqrt(6) + sqrt(2))/4"),
        ("det(Matrix([[2, -3, 1], [2, 0, -1], [1, 4, 5]]))", "49"),
        ("Matrix([[2, 1], [5, 3]])**(-1)", "Matrix([[3, -1], [-5, 2]])"),
        ("eigenvals(Matrix([[0, -1], [1, 0]]))", "lambda = -i or lambda = i"),
    ],
)
def test_expression_ends_in_its_usual_form(problem, expected):
    assert get_answer(problem) == expected


def test_problem_in_mixed_numbers_also_gets_its_answer_as_one():
    step = request_steps("1 1/2 + 2 2/3")["steps"][-1]
    assert step["working"] == "As a mixed number, that is $4 1/6$."


def test_cancelling_states_the_excluded_value():
    assert request_steps("(x**2 - 9)/(x + 3)")["steps"][-1]["conditions"] == ["x != -3"]


def test_partial_fractions_show_how_the_constants_are_found():
    (step,) = request_steps("(3*x + 5)/((x + 1)*(x + 2))")["steps"]
    assert step["working"].splitlines() == [
        "Write it as $A/(x + 1) + B/(x + 2)$.",
        "Multiply by the denominator: $3*x + 5 = A*(x + 2) + B*(x + 1)$.",
        "Put $x = -1$: $A = 2$.",
        "Put $x = -2$: $-1 = -B$, so $B = 1$.",
    ]


def test_other_tasks_are_offered_as_methods():
    methods = request_steps("x**2 - 5*x + 6")["methods"]
    assert [method["label"] for method in methods] == ["Factor", "Complete the square"]


def test_call_of_a_task_chooses_its_method():
    assert get_answer("factor((x + 1)**2 - 9)") == "(x - 2)*(x + 4)"


def test_singular_matrix_keeps_its_other_methods():
    methods = request_steps("Matrix([[1, 2], [2, 4]])")["methods"]
    assert [method["id"] for method in methods] == ["rowReduction", "determinant", "eigenvalues"]


def test_finished_expression_has_an_empty_list_of_steps():
    assert request_steps("2*x + 3")["steps"] == []


@pytest.mark.parametrize("problem", ["gcd(12, 18)", "v[1] + v[1]"])
def test_unknown_function_or_notation_has_no_steps(problem):
    assert request_steps(problem)["steps"] is None


def test_matrix_symbols_have_no_steps():
    assert request_steps("(A + B)**2", symbols={"A": "matrix", "B": "matrix"})["steps"] is None
