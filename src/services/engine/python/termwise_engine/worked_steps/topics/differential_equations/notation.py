"""Reads lines as the problems and solutions of `function_equations`, and writes those back."""

from collections.abc import Iterable
from functools import lru_cache

from sympy import Eq, Expr, Rel, Tuple

from ....errors import RefusalError
from ....function_equations.problem import FunctionProblem, Solution, read_problem, read_solution
from ....function_equations.solver import Answer, solve_problem
from ....function_equations.textbook_form import arrange_equation
from ....real_analysis.model import UnsolvableError
from ....real_analysis.relations import substitute_sides
from ...context import Context
from ...formula.domain import list_branches
from ...formula.parser import UnsupportedSourceError
from ...formula.tree import (
    ZERO,
    Node,
    create_product,
    create_relation,
    create_sum,
    has_call,
    is_call,
    join_statements,
    list_parts,
    walk_nodes,
)
from ...formula.values import Calculator
from ...rules import NoStepsError
from ..calculus.calls import is_function_of_variables


def find_problem(context: Context) -> FunctionProblem | None:
    """Return the first line as one equation for one function, with its conditions."""
    return _read_problem(context.problem, context.calculator)


@lru_cache(maxsize=1)
def _read_problem(line: Node, calculator: Calculator) -> FunctionProblem | None:
    derivatives = [node for node in walk_nodes(line) if is_call(node, "Derivative")]
    parts = list_parts("system", line)
    is_plain = all(map(is_function_of_variables, derivatives))
    if not (derivatives and is_plain and all(part.kind == "relation" for part in parts)):
        return None
    function = derivatives[0].children[0]
    if function.kind != "undefinedCall" or len(function.children) != 1:
        return None
    variable = calculator.compute_value(function.children[0])
    try:
        relations = _compute_relations(line, calculator)
        problem = read_problem(relations, [function.text], variable, is_recurrence=False)
    except (RefusalError, UnsupportedSourceError):
        return None
    has_other_function = any(item.children[0].text != function.text for item in derivatives)
    return problem if len(problem.equations) == 1 and not has_other_function else None


def _compute_relations(line: Node, calculator: Calculator) -> list[Rel]:
    return [
        Rel(
            calculator.compute_value(left),
            calculator.compute_value(right),
            "==" if operator == "=" else operator,
            evaluate=False,
        )
        for part in list_parts("system", line)
        for operator, left, right in zip(
            part.operators, part.children, part.children[1:], strict=False
        )
    ]


def get_answer(context: Context) -> Answer:
    """Return what Solve gives. Its problem has the assumptions that every step relies on."""
    return _solve_problem(context.problem, context.calculator)


@lru_cache(maxsize=1)
def _solve_problem(line: Node, calculator: Calculator) -> Answer:
    problem = _read_problem(line, calculator)
    if problem is None:
        raise NoStepsError(f"{line} is not one differential equation")
    try:
        return solve_problem(problem)
    except UnsolvableError as error:
        raise NoStepsError(f"{line} has no solution in closed form") from error


def get_problem(context: Context) -> FunctionProblem:
    return get_answer(context).problem


def has_derivative(line: Node) -> bool:
    return has_call(line, "Derivative")


def read_solutions(line: Node, context: Context) -> list[Solution]:
    """Return each alternative of a line that has no derivative, or nothing for any other line."""
    cases = [case for item in list_branches(line) for case in list_parts("disjunction", item)]
    parts = [part for case in cases for part in list_parts("system", case)]
    if has_derivative(line) or any(part.kind != "relation" for part in parts):
        return []
    problem = get_problem(context)
    solutions = [read_solution(_compute_relations(c, context.calculator), problem) for c in cases]
    return solutions if all(len(item.equations) == 1 for item in solutions) else []


def read_function_solutions(line: Node, context: Context) -> list[Solution]:
    """Like `read_solutions`, for a line about the unknown function that has no integral."""
    solutions = [] if has_call(line, "Integral") else read_solutions(line, context)
    unknowns = get_problem(context).unknowns
    return solutions if all(Tuple(*item.equations).has(*unknowns) for item in solutions) else []


def write_equation(left: Expr, right: Expr, context: Context) -> Node:
    return create_relation(context.write_value(left), "=", context.write_value(right))


def write_combination(terms: Iterable[tuple[Expr, Expr]], context: Context) -> Node:
    """Write the sum of each coefficient times its factor, in the order given."""
    products = [
        create_product([context.write_value(coefficient), context.write_value(factor)])
        for coefficient, factor in terms
        if coefficient != 0
    ]
    return create_sum(products) if products else ZERO


def write_solutions(solutions: Iterable[Solution], context: Context) -> Node:
    problem = get_problem(context)
    notation = dict(zip(problem.unknowns, problem.functions, strict=True))

    def write_solution(solution: Solution) -> Node:
        equation: Eq = arrange_equation(problem, solution, solution.equations[0])
        written = substitute_sides(equation, notation if problem.is_explicit(solution) else {})
        return join_statements("system", map(context.write_value, (written, *solution.bounds)))

    return join_statements("disjunction", map(write_solution, solutions))
