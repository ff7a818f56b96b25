import pytest

from engine_requests import run_transform
from solve_requests import run_solve

ALL_REALS = "-oo < x < oo"


@pytest.mark.parametrize(
    ("relations", "restrictions", "expected"),
    [
        ("Eq(sin(2*x), 2*sin(x)*cos(x))", "", ALL_REALS),
        ("Eq(sin(x + pi/3) + sin(x - pi/3), sin(x))", "", ALL_REALS),
        ("Eq(cosh(x)**2 - sinh(x)**2, 1)", "", ALL_REALS),
        ("Eq(4**x, 2**(2*x))", "", ALL_REALS),
        ("Eq(tan(x), sin(x)/cos(x))", "Ne(cos(x), 0)", "x != pi/2 + pi*n"),
        ("Eq(tan(x)*cos(x), sin(x))", "Ne(cos(x), 0)", "x != pi/2 + pi*n"),
        ("Eq(sin(x)*csc(x), 1)", "Ne(sin(x), 0)", "x != pi*n"),
        ("Eq(tan(x)*cot(x), 1)", "Ne(cos(x), 0), Ne(sin(x), 0)", "x != pi*n/2"),
        ("Eq(sin(2*x), 2*sin(x)*cos(x)), Le(0, x), Le(x, pi)", "", "0 <= x <= pi"),
        ("Eq(log(x**2), 2*log(x))", "Gt(x**2, 0), Gt(x, 0)", "x > 0"),
        ("Eq(asin(x) + acos(x), pi/2)", "Ge(x, -1), Le(x, 1)", "-1 <= x <= 1"),
        ("Eq(sqrt(x**2 + 2*x + 1), x + 1)", "", "x >= -1"),
    ],
)
def test_identity_holds_wherever_it_is_defined(relations, restrictions, expected):
    assert run_solve(relations, restrictions)["source"] == expected


@pytest.mark.parametrize(
    ("equation", "assumption", "expected"),
    [
        ("Eq(sin(x), 0)", "integer", "x = 0"),
        ("Eq(sin(x - 2), 0)", "integer", "x = 2"),
        ("Eq(cos(x), 1/3)", "integer", "EmptySet"),
        ("Eq(sin(2*pi*x/3), 0)", "integer", "x = 3*n"),
        ("Eq(cos(pi*x/3), 0)", "integer", "EmptySet"),
        ("Eq(cos(pi*x), 0)", "rational", "x = n + 1/2"),
        ("Eq(tan(2*x - 1), 0)", "rational", "x = 1/2"),
        ("Eq(2**x, 10)", "integer", "EmptySet"),
        ("Eq(sin(x), 0)", "positive", "x = pi*n, n >= 1"),
    ],
)
def test_family_keeps_the_members_that_the_assumption_allows(equation, assumption, expected):
    assert run_solve(equation, symbols={"x": assumption})["source"] == expected


def test_quintic_has_five_complex_roots():
    source = run_solve("Eq(x**5 - x - 1, 0)", is_complex=True)["source"]
    assert source.count("CRootOf") == 5


@pytest.mark.parametrize(
    ("relation", "expected"),
    [
        ("Eq(cbrt(x), -2)", "x = -8"),
        ("Eq(cbrt(x)**2, 4)", "x = -8 or x = 8"),
        ("Eq(cbrt(x)**2 - cbrt(x) - 6, 0)", "x = -8 or x = 27"),
        ("Eq(root(x - 1, 5)**3, -8)", "x = -31"),
        ("Eq(cbrt(x), x)", "x = -1 or x = 0 or x = 1"),
        ("Eq(cbrt(x + 7), cbrt(x) + 1)", "x = -8 or x = 1"),
        ("Lt(cbrt(x), 1)", "x < 1"),
        ("Lt(cbrt(x)**2, 4)", "-8 < x < 8"),
    ],
)
def test_odd_root_is_real_for_a_negative_radicand(relation, expected):
    assert run_solve(relation)["source"] == expected


@pytest.mark.parametrize(
    ("alternatives", "expected"),
    [
        ("Ge(x, 1), Lt(2*x, x + 3) or Lt(x, 1), Gt(x, -2)", "-2 < x < 3"),
        ("Lt(x, 1) or Lt(x, 2)", "x < 2"),
        ("Gt(x, 1) or Eq(x, 1)", "x >= 1"),
        ("Gt(x, 3) or Lt(x, 1)", "x < 1 or x > 3"),
        ("Gt(x, 3), Lt(x, 1)", "EmptySet"),
    ],
)
def test_alternatives_merge_where_they_meet(alternatives, expected):
    assert run_solve(alternatives)["source"] == expected


def solve_numerically(relations):
    return run_transform("solveNumerically", f"[([{relations}], [])]", variables="[x]")


@pytest.mark.parametrize(
    ("relations", "expected"),
    [
        ("Eq(cos(x), x)", "x = 0.739085133215161"),
        ("Eq(sin(x), x/2)", "x = -1.89549426703398 or x = 0 or x = 1.89549426703398"),
        ("Eq(sin(x), x/2), Gt(x, 0)", "x = 1.89549426703398"),
        ("Eq(sin(x), x)", "x = 0"),
    ],
)
def test_numeric_solve_finds_the_roots(relations, expected):
    assert solve_numerically(relations)["source"] == expected


def test_numeric_solutions_say_that_more_exist():
    assert "there are more" in solve_numerically("Eq(tan(x), x)")["note"]


def test_numeric_solve_refuses_a_second_symbol():
    assert "one unknown" in solve_numerically("Eq(cos(x), a*x)")["error"]


def test_power_with_a_variable_exponent_keeps_the_zero_of_its_base():
    assert run_solve("Eq(x**(x + 1), x**3)")["source"] == "x = 0 or x = 1 or x = 2"
