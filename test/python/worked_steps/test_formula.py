import pytest

from termwise_engine.worked_steps.formula.parser import UnsupportedSourceError, parse_formula
from termwise_engine.worked_steps.formula.patterns import fill_template, list_matches
from termwise_engine.worked_steps.formula.source import print_formula


@pytest.mark.parametrize(
    "source",
    [
        "(a + b) - (c - d)",
        "-x**2 + (-x)**2 - (-3)",
        "a/b*c/(d*e) + 2*(3*x)",
        "(x**2)**3 + x**2**3 + x**(-1)",
        "x = (-b ± sqrt(d))/(2*a)",
        "1 < x <= 3, y != 2 or x = 0",
        'Limit(Function("y")(x), x, 0, dir="+")',
        'Matrix([[1, Symbol("i")], [lambda, 1e-3]]).T',
        "2*(1 1/2) + sin(30°) + 20%",
    ],
)
def test_printing_restores_the_source(source):
    assert print_formula(parse_formula(source)) == source


def test_unknown_notation_is_refused():
    with pytest.raises(UnsupportedSourceError):
        parse_formula("v[1] + □")


def test_last_wildcard_takes_the_remaining_operands():
    bindings = next(list_matches("a*(b + c)", parse_formula("2*x*(x - y + 1)"))).bindings
    assert {name: print_formula(node) for name, node in bindings.items()} == {
        "a": "2*x",
        "b": "x",
        "c": "-y + 1",
    }


def test_pattern_matches_some_terms_in_any_order():
    node = parse_formula("cos(t)**2 + 3 + sin(t)**2")
    match = next(list_matches("sin(u)**2 + cos(u)**2", node))
    assert print_formula(match.replace_with(parse_formula("1"))) == "1 + 3"


def test_template_keeps_only_the_brackets_that_it_needs():
    total = parse_formula("x + 1")
    assert print_formula(fill_template("a - a*a", a=total)) == "x + 1 - (x + 1)*(x + 1)"
