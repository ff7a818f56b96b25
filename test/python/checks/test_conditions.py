import pytest

from engine_requests import print_python, send_request


def create_statement(relation):
    """`relation` has spaces around its operator only: "2*x = 10"."""
    left, operator, right = relation.split()
    comparison = {"left": print_python(left), "operator": operator, "right": print_python(right)}
    return [{"comparisons": [comparison], "restrictions": []}]


def get_status(previous, following, conditions):
    reading = {
        "kind": "statements",
        "previous": create_statement(previous),
        "next": create_statement(following),
        "proviso": None,
    }
    args = {
        "readings": [reading],
        "conditions": [create_statement(condition) for condition in conditions],
        "decimals": [],
        "parts": [],
        "holeName": "",
        "hasComplexVariables": False,
        "usesDegrees": False,
        "comparesRows": False,
    }
    return send_request("checkStep", args)["result"]["status"]


@pytest.mark.parametrize("conditions", [["x < 0", "x > 0"], ["x**2 < 0"], ["1 = 0"], ["y != y"]])
def test_contradictory_conditions_prove_no_line(conditions):
    assert get_status("2*x = 10", "x = 6", conditions) == "undecided"


@pytest.mark.parametrize("conditions", [[], ["x > 0"], ["x > 0", "u = x**2", "sin(y) != 0"]])
def test_right_line_is_checked_under_satisfiable_conditions(conditions):
    assert get_status("2*x = 10", "x = 5", conditions) == "checked"
