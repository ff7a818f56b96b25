import pytest
from sympy import Rational, S, Symbol, cos, exp, floor, log, pi, sin, tan

from termwise_engine.real_analysis.sign_chart import build_sign_chart

x = Symbol("x")


def test_points_are_the_zeros_and_the_breakpoints():
    assert build_sign_chart([(x - 3) / (x + 2), log(x)], x).points == [-2, 0, 1, 3]


def test_each_cell_is_tested_at_its_simplest_number():
    cells = build_sign_chart([x * (x - 1)], x).cells
    assert [cell.test_point for cell in cells] == [-1, 0, Rational(1, 2), 1, 2]


@pytest.mark.parametrize("offset", [exp(-200), -exp(-200)])
def test_points_that_agree_to_many_digits_have_an_interval_between_them(offset):
    cells = build_sign_chart([x - 1 - offset, x - 1], x).cells
    points = [cell.test_point.expand() for cell in cells[1:4]]
    assert points == sorted([1, 1 + offset / 2, 1 + offset])


def test_bounded_chart_lists_the_members_of_a_family():
    assert build_sign_chart([tan(x)], x, S.Zero, pi).points == [0, pi / 2, pi]


def test_unbounded_chart_of_a_periodic_function_is_truncated():
    assert build_sign_chart([sin(x)], x).is_truncated


def test_chart_is_incomplete_without_a_closed_form_for_a_zero():
    assert not build_sign_chart([cos(x) - x], x).is_complete


def test_chart_is_incomplete_for_a_function_with_unknown_jumps():
    assert not build_sign_chart([floor(x) - x / 2], x).is_complete
