"""The order of the rules for differential equations, and the methods that use them."""

from collections.abc import Callable

from ....function_equations.constant_coefficients import find_second_order_form
from ....function_equations.first_order import find_linear_form, find_separated_form
from ....function_equations.problem import FunctionProblem
from ...context import Context
from ...formula.tree import Node
from ...rules import Method, RootRule, Rule
from . import answers, first_order, second_order
from .notation import find_problem


def _needs_integrating_factor(problem: FunctionProblem) -> bool:
    form = find_linear_form(problem)
    return form is not None and form.coefficient != 0 and form.forcing != 0


def _create_method(
    method_id: str, label: str, suits: Callable[[FunctionProblem], object], *rules: Rule
) -> Method:
    def accepts_problem(_line: Node, context: Context) -> bool:
        problem = find_problem(context)
        return problem is not None and bool(suits(problem))

    table = tuple(map(RootRule, rules))
    return Method(
        method_id, label, accepts_problem, table, answers.is_verified_answer, is_self_verifying=True
    )


METHODS = (
    _create_method(
        "integratingFactor",
        "Integrating factor",
        _needs_integrating_factor,
        first_order.use_integrating_factor,
        first_order.evaluate_integrals,
        first_order.divide_by_integrating_factor,
        answers.apply_conditions,
    ),
    _create_method(
        "separateVariables",
        "Separate the variables",
        find_separated_form,
        answers.notice_equilibrium,
        first_order.separate_variables,
        first_order.evaluate_integrals,
        first_order.absorb_into_constant,
        answers.apply_conditions,
        answers.isolate_function,
        answers.add_constant_solutions,
    ),
    _create_method(
        "characteristicEquation",
        "Characteristic equation",
        find_second_order_form,
        second_order.write_characteristic_equation,
        second_order.solve_characteristic_equation,
        second_order.write_homogeneous_solution,
        second_order.try_particular_solution,
        second_order.finish_particular_solution,
        answers.apply_conditions,
    ),
)
