import pytest
from sympy import Symbol, sign

from termwise_engine.real_analysis.zeros.scan import locate_zeros

x = Symbol("x", real=True)


def test_locates_a_zero_between_very_large_values():
    assert locate_zeros(x**10 - 2**x - x, x)[-1] == pytest.approx(58.7701059)


@pytest.mark.parametrize("expression", [1 / (x - 1), 10**12 / (x - 1), 2 * sign(x) + x + 1])
def test_change_of_sign_at_a_pole_or_a_jump_is_no_zero(expression):
    assert locate_zeros(expression, x) == []
