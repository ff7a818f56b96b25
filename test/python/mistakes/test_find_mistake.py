import pytest

from engine_requests import send_request
from mistake_cases import MISTAKE_CASES
from termwise_engine.mistakes.handler import ALGEBRA_RULES, CALCULUS_RULES


def find_mistake(previous, line, symbols=None):
    response = send_request("findMistake", {"previous": previous, "next": line}, symbols)
    assert response["ok"], response
    return response["result"]


@pytest.mark.parametrize(
    ("rule_id", "previous", "line"),
    [(rule_id, *pair) for rule_id, pairs in MISTAKE_CASES.items() for pair in pairs],
)
def test_names_the_rule_that_gives_the_line(rule_id, previous, line):
    assert (find_mistake(previous, line) or {}).get("id") == rule_id


def test_every_rule_has_a_case():
    assert {rule.id for rule in (*ALGEBRA_RULES, *CALCULUS_RULES)} == set(MISTAKE_CASES)


def test_sentence_quotes_the_students_own_numbers():
    assert find_mistake("3*(x - 2)", "3*x - 2") == {
        "id": "partialDistribution",
        "title": "Only one term was multiplied",
        "sentence": "The $3$ multiplies every term in the bracket.",
    }


def test_sentence_writes_a_natural_logarithm_without_a_base():
    mistake = find_mistake("Derivative(sin(log(x)), x)", "cos(log(x))")
    assert mistake["sentence"].endswith("$log(x)$.")


@pytest.mark.parametrize(
    ("previous", "line"),
    [("2*x + 3 = 11", "2*x = 9"), ("7*8", "54"), ("(x + 2)*(x + 3)", "x**2 + 4*x + 6")],
)
def test_arithmetic_slip_has_no_name(previous, line):
    assert find_mistake(previous, line) is None


def test_miscopied_sign_is_not_a_moved_term():
    assert find_mistake("2*x + 3 = 7", "2*x - 3 = 7") is None


def test_answer_several_steps_on_has_no_name():
    assert find_mistake("3*(x - 2) = x + 8", "x = 5") is None


def test_line_that_only_shares_a_solution_with_a_mistake_has_no_name():
    # Moving 6 without changing its sign also leads to x = 6.
    assert find_mistake("3*x + 6 = 12", "x + 3 = 9") is None


def test_line_that_two_rules_give_has_no_name():
    # Subtracting 2 and multiplying by 2 both give -4.
    assert find_mistake("2*x = -2", "x = -4") is None


@pytest.mark.parametrize(
    ("previous", "line"),
    [("x**2*x**2", "x**4"), ("2*x + 4 = 10", "x + 2 = 5"), ("Derivative(sin(x), x)", "cos(x)")],
)
def test_right_line_has_no_name(previous, line):
    assert find_mistake(previous, line) is None


def test_matrix_symbols_have_no_name():
    assert find_mistake("(A + B)**2", "A**2 + B**2", {"A": "matrix", "B": "matrix"}) is None
