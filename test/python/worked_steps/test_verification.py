import pytest

from termwise_engine.worked_steps import handler
from termwise_engine.worked_steps.formula.parser import parse_formula
from termwise_engine.worked_steps.rules import Method, RootRule, Step
from worked_solutions import get_answer


def install_method(monkeypatch, answer):
    """Make the only method one that jumps to `answer`."""
    rule = RootRule(lambda _line, _context: Step(parse_formula(answer), "Jump"))
    monkeypatch.setattr(handler, "METHODS", [Method("jump", "Jump", lambda *_: True, [rule])])


@pytest.mark.parametrize(
    ("problem", "answer"),
    [
        ("(x + 1)**2", "x**2 + 1"),
        ("sqrt(x**2)", "x"),
        ("Integral(1/(1 + e**x), x)", "e**x/(u**2 - 1/4)"),
        ("x**2 = 4", "x = 2"),
        ("sqrt(x + 2) = x", "x = -1 or x = 2"),
        ("x**2 = 4000000", "x = 2000"),
        ("(x - 30)**2*(x - 1) = 0", "x = 1"),
        ("x**2 = 4 or x = 7", "x = 2 or x = 7"),
        ("sqrt(x + 2000)**2 < 5", "x < -1995"),
        ("sin(x) = 0, 200 <= x <= 210", "EmptySet"),
        ("(x - 30)*(cos(x) - x) = 0", "x = 30"),
        ("x*y = 2*x, x**2 + y**2 = 25", "x = 0, y = -5 or x = 0, y = 5"),
        ("x**2 <= 4", "-2 < x < 2"),
        ("sin(x) = 1/2", "x = pi/6"),
        ("x + y = 3, x - y = 1", "x = 1, y = 2"),
        ("Matrix([[1, 2], [3, 4]]).T", "Matrix([[1, 3], [4, 2]])"),
    ],
)
def test_wrong_answer_is_not_shown(monkeypatch, problem, answer):
    install_method(monkeypatch, answer)
    assert get_answer(problem) is None


def test_right_answer_is_shown(monkeypatch):
    install_method(monkeypatch, "x = -2 or x = 2")
    assert get_answer("x**2 = 4") == "x = -2 or x = 2"
