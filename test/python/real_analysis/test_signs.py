import pytest
from sympy import sympify

from termwise_engine.real_analysis.signs import Sign, get_sign

DISGUISED_ZERO = "(sqrt(3 + 2*sqrt(2)) - 1 - sqrt(2))"


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        (DISGUISED_ZERO, Sign.ZERO),
        (f"sqrt({DISGUISED_ZERO})", Sign.ZERO),
        (f"sign({DISGUISED_ZERO})", Sign.ZERO),
        ("sin(1)**2 + cos(1)**2 - 1", Sign.ZERO),
        ("CRootOf(x**5 - x - 1, 3)**5 - CRootOf(x**5 - x - 1, 3) - 1", Sign.ZERO),
        ("pi - 355/113", Sign.NEGATIVE),
        ("sqrt(10**200 + 1) - 10**100", Sign.POSITIVE),
        ("(1 + exp(-500))**2 - 1", Sign.POSITIVE),
        ("cosh(100) - sinh(100)", Sign.POSITIVE),
        ("log(1 + sech(200))", Sign.POSITIVE),
        ("-oo", Sign.NEGATIVE),
        ("log(-2)", Sign.NONREAL),
        ("asin(2)", Sign.NONREAL),
        ("1/(sin(1)**2 + cos(1)**2 - 1)", Sign.UNDEFINED),
        ("tanh(1000) - 1", None),
        ("zeta(301) - 1", None),
        ("erfc(-20) - 2", Sign.NEGATIVE),
        ("f(1)", None),
        ("x", None),
    ],
)
def test_gives_the_sign_of_an_exact_number(number, expected):
    assert get_sign(sympify(number)) is expected
