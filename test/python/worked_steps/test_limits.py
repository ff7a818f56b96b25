import pytest

from worked_solutions import get_answer, list_lines, request_steps


def test_factors_and_cancels():
    assert list_lines("Limit((x**2 - 4)/(x - 2), x, 2)") == [
        "Factor the numerator: Limit((x - 2)*(x + 2)/(x - 2), x, 2)",
        "Cancel the common factor $x - 2$: Limit(x + 2, x, 2)",
        "Substitute $x$ = $2$: 2 + 2",
        "Simplify: 4",
    ]


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (
            "(sqrt(x + 1) - 1)/x, x, 0",
            "Multiply above and below by the conjugate $sqrt(x + 1) + 1$",
        ),
        ("(3*x**2 + x)/(2*x**2 - 5), x, oo", "Divide above and below by $x**2$"),
        ("x**3 - x, x, oo", "Factor out $x**3$"),
        ("(1 - cos(x))/x**2, x, 0", "Use l’Hôpital’s rule for 0/0"),
        ('x*log(x), x, 0, dir="+"', "Write it as a quotient"),
        ("(1 + 2/x)**x, x, oo", "Write it as a power of $e$"),
        ("x**2*sin(1/x), x, 0", "Use the squeeze theorem"),
        ("sin(x)/x, x, 0", "Use the standard limit $Limit(sin(u)/u, u, 0)$ = $1$"),
    ],
)
def test_chooses_the_textbook_method(arguments, expected):
    assert request_steps(f"Limit({arguments})")["steps"][0]["title"] == expected


def test_keeps_the_sign_of_a_root_towards_minus_infinity():
    assert list_lines("Limit(sqrt(4*x**2 + 1)/(x + 3), x, -oo)")[0] == (
        "Divide above and below by $x$: Limit(-sqrt(4 + 1/x**2)/(1 + 3/x), x, -oo)"
    )


def test_compares_the_sides_of_a_piecewise_function():
    assert get_answer("Limit(Piecewise((x + 1, x < 1), (2*x, True)), x, 1)") == "2"
