import pytest

from worked_solutions import get_answer, list_lines

Y = 'Function("y")(x)'


def list_short_lines(problem, **options):
    return [
        line.replace(Y, "y").replace("Derivative", "D") for line in list_lines(problem, **options)
    ]


@pytest.mark.parametrize(
    ("operand", "expected"),
    [
        ("7 - x**2", "Sum rule: D(7, x) - D(x**2, x)"),
        ("3*x**2", "Constant multiple rule: 3*D(x**2, x)"),
        ("x**(1/2)", "Power rule: 1/2*x**(-1/2)"),
        ("x**n", "Power rule: n*x**(n - 1)"),
        ("x*sin(x)", "Product rule: D(x, x)*sin(x) + x*D(sin(x), x)"),
        ("sin(x)/x", "Quotient rule: (D(sin(x), x)*x - sin(x)*D(x, x))/x**2"),
        ("cos(2*x)", "Chain rule with the inner function $2*x$: -sin(2*x)*D(2*x, x)"),
        ("4/x**2", "Write the fraction with a negative power: D(4*x**(-2), x)"),
        ("y**2", "The derivative of a constant is 0: 0"),
    ],
)
def test_starts_with_one_rule(operand, expected):
    assert list_short_lines(f"Derivative({operand}, x)")[0] == expected


def test_applies_one_rule_to_every_term_that_needs_it():
    assert list_lines("Derivative(x**3 + x**2, x)")[1] == "Power rule: 3*x**2 + 2*x"


def test_keeps_the_derivative_of_an_undefined_function():
    assert list_short_lines(f"Derivative(2*{Y}, x)") == ["Constant multiple rule: 2*D(y, x)"]


def test_has_no_steps_if_a_part_has_no_rule():
    assert get_answer("Derivative(x + gamma(x), x)") is None


def test_works_from_first_principles():
    assert list_lines("Derivative(x**2, x)", method_id="firstPrinciples") == [
        "Use the definition of the derivative: Limit(((x + h)**2 - x**2)/h, h, 0)",
        "Simplify the numerator: Limit((2*h*x + h**2)/h, h, 0)",
        "Factor the numerator: Limit(h*(2*x + h)/h, h, 0)",
        "Cancel the common factor $h$: Limit(2*x + h, h, 0)",
        "Substitute $h$ = $0$: 2*x + 0",
        "Simplify: 2*x",
    ]


@pytest.mark.parametrize(
    "problem",
    [
        "x**2 + y**2 = 25",
        "Derivative(x**2 + y**2 = 25, x)",
        "Derivative(x**2 + y**2, x) = Derivative(25, x)",
        "idiff(x**2 + y**2 - 25, y, x)",
    ],
)
def test_differentiates_implicitly(problem):
    lines = list_short_lines(problem, method_id="implicitDifferentiation")
    assert lines[-1] == "Divide both sides by $2*y$: D(y, x) = -x/y"
