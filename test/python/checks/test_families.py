import pytest
from sympy import S, Symbol, exp, log, pi, sin, sqrt, symbols

from termwise_engine.checks.relations import compare_statements
from termwise_engine.checks.statements import Alternative, create_constraint

x, y, C = symbols("x y C", real=True)


def create_statement(left, *values):
    """Return the statement that `left` equals one of `values`."""
    return tuple(Alternative((create_constraint(left, value, "=="),)) for value in values)


def get_status(previous, following):
    return compare_statements(create_statement(*previous), create_statement(*following), []).status


@pytest.mark.parametrize(
    ("previous", "following"),
    [
        ((y**2, x + C), (y, sqrt(x + C))),
        ((y, sqrt(x + C)), (y, -sqrt(x + C))),
        ((y, x + C), (y, x + sin(C))),
        ((y, C * exp(x)), (y, exp(x + C))),
    ],
)
def test_line_that_keeps_part_of_a_family_of_curves_differs(previous, following):
    assert get_status(previous, following) == "differs"


@pytest.mark.parametrize(
    ("previous", "following"),
    [
        ((y**2 / 2, x + C), (y, sqrt(2 * x + C), -sqrt(2 * x + C))),
        ((log(abs(y)), x + C), (y, C * exp(x))),
    ],
)
def test_constant_absorbs_another_where_every_curve_is_kept(previous, following):
    assert get_status(previous, following) == "checked"


def test_positive_parameter_does_not_stand_for_every_integer():
    assert get_status((sin(x), S.Zero), (x, pi * Symbol("n", positive=True))) == "undecided"
