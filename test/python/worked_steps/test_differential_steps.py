from worked_solutions import get_answer, request_steps

Y = 'Function("y")(x)'
SLOPE = f"Derivative({Y}, x)"
CURVATURE = f"Derivative({Y}, (x, 2))"


def list_titles(problem, **options):
    return [step["title"] for step in request_steps(problem, **options)["steps"]]


def test_separates_the_variables_and_takes_the_root_that_fits():
    problem = f'{SLOPE} = 2/{Y}, Function("y")(0) = -3'
    assert get_answer(problem) == f"{Y} = -sqrt(4*x + 9)"


def test_adds_the_constant_solution_that_separating_loses():
    assert get_answer(f"{SLOPE} = {Y}**2") == f"{Y} = 1/(C - x) or {Y} = 0"


def test_uses_an_integrating_factor():
    assert list_titles(f"x*{SLOPE} + 2*{Y} = 4*x**2") == [
        "Write it in standard form",
        "Multiply by the integrating factor",
        "Recognize the derivative of a product",
        "Integrate both sides",
        "Work out the integral",
        "Divide by the integrating factor",
    ]


def test_multiplies_a_resonant_trial_solution_by_the_variable():
    steps = request_steps(f"{CURVATURE} + {Y} = cos(x)")["steps"]
    assert "y_p = A*x*cos(x) + B*x*sin(x)" in [step["source"] for step in steps]


def test_goes_on_from_a_characteristic_equation_in_another_letter():
    assert list_titles(f"{CURVATURE} - 4*{Y} = 0", line="m**2 = 4") == [
        "Find its roots",
        "Write the general solution",
    ]


def test_goes_on_from_a_general_solution_with_other_constants():
    problem = f'{SLOPE} = 2*{Y}, Function("y")(0) = 3'
    assert get_answer(problem, line="y = A*e**(2*x)") == f"{Y} = 3*e**(2*x)"


def test_has_no_steps_for_an_equation_of_another_kind():
    assert get_answer(f"{SLOPE} = x**2 + {Y}**2") is None
