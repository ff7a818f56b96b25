import math
import subprocess

import pytest
import sympy

from engine_requests import print_python, send_request

# Each formula has its value at x = -2.5.
FORMULAS = [
    ("x**2*sin(2*x)/3 + pi", 6.25 * math.sin(-5) / 3 + math.pi),
    ("cbrt(x) + e**x", -(2.5 ** (1 / 3)) + math.exp(-2.5)),
    ("Mod(x, 3)", 0.5),
    ("factorial(x + 3)", math.gamma(1.5)),
    ("10**30*x + 1/2", -2.5e30),
    ("Piecewise((-x, Lt(x, 0)), (x**2, Lt(x, 3)))", 2.5),
    ("Derivative(x**3, x) + EulerGamma", 18.75 + float(sympy.EulerGamma)),
]


def print_code(source, language, name="f", parameter_names=()):
    args = {
        "expression": print_python(source),
        "name": name,
        "parameterNames": list(parameter_names),
        "language": language,
    }
    response = send_request("printCode", args)
    return response["result"] if response["ok"] else f"refused: {response['error']}"


@pytest.mark.parametrize(("source", "expected"), FORMULAS)
def test_numpy_code_gives_the_value(source, expected):
    namespace = {}
    exec(print_code(source, "numpy"), namespace)
    assert float(namespace["f"](-2.5)) == pytest.approx(expected)


@pytest.mark.parametrize(("source", "expected"), FORMULAS)
def test_c_code_gives_the_value(source, expected, tmp_path):
    main = '#include <stdio.h>\nint main(void) { printf("%.17g", f(-2.5)); }\n'
    executable = tmp_path / "program"
    command = ["cc", "-x", "c", "-", "-lm", "-o", executable]
    subprocess.run(command, input=print_code(source, "c") + main, text=True, check=True)
    assert float(subprocess.check_output([executable])) == pytest.approx(expected)


def test_declared_parameters_come_first():
    assert "def R(v, theta, g):" in print_code("v*theta/g", "numpy", "R", ["v", "theta"])


def test_a_reserved_name_is_renamed():
    assert "function f(end_)" in print_code("2*end", "julia")


def test_a_condition_becomes_a_comment():
    assert print_code("Integral(x**n, x)", "matlab").startswith("% Valid for n != -1\n")


def test_matlab_code_branches_for_cases():
    assert "if (x < 0)" in print_code("2*Piecewise((-x, Lt(x, 0)), (1/x, Lt(x, 3)))", "matlab")


def test_matlab_code_needs_no_toolbox_for_a_step():
    assert "heaviside" not in print_code("x*Heaviside(x)", "matlab")


def test_julia_code_calls_atan_with_two_arguments():
    assert "return atan(y, x)" in print_code("atan2(y, x)", "julia")


def test_numpy_code_with_a_special_function_takes_an_array():
    namespace = {}
    exec(print_code("erf(x)", "numpy"), namespace)
    assert list(namespace["f"]([0.0, 1.0])) == pytest.approx([0, math.erf(1)])


def test_julia_code_imports_special_functions():
    assert print_code("erf(x)", "julia").startswith("using SpecialFunctions\n")


@pytest.mark.parametrize("source", ["besselj(0, x)", "x + i", "[x, 1]"])
def test_a_formula_without_c_code_is_refused(source):
    assert print_code(source, "c").startswith("refused: ")
