"""The last steps of every method: the constants, the explicit form and the constant solutions."""

from sympy import Eq, Tuple, solve

from ....function_equations.problem import Solution
from ....function_equations.verification import (
    sample_equations,
    sample_relations,
    substitute_into_conditions,
)
from ....real_analysis.model import INTEGER_PARAMETER
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import Node, join_statements
from ...rules import NoStepsError, Step
from .notation import (
    get_answer,
    get_problem,
    has_derivative,
    read_function_solutions,
    write_solutions,
)


def list_answer_conditions(context: Context) -> tuple[Node, ...]:
    answer = get_answer(context)
    return tuple(map(context.write_value, (*answer.problem.facts, *answer.conditions)))


def _quote_all(equations: list[Eq], context: Context) -> str:
    return " and ".join(quote_node(context.write_value(equation)) for equation in equations)


def _is_constant(solution: Solution) -> bool:
    (equation,) = solution.equations
    return equation.lhs.is_Symbol and equation.rhs.free_symbols <= {INTEGER_PARAMETER}


def notice_equilibrium(line: Node, context: Context) -> Step | None:
    answer = get_answer(context)
    if not (has_derivative(line) and answer.problem.conditions and len(answer.solutions) == 1):
        return None
    if answer.solutions[0].equations[0].rhs.has(answer.problem.variable):
        return None
    return Step(
        write_solutions(answer.solutions, context),
        "Notice the constant solution",
        "Put the initial value into the equation. What is the slope there?",
        working="The slope is 0 at the initial value, so the solution stays there.",
    )


def apply_conditions(line: Node, context: Context) -> Step | None:
    answer, solutions = get_answer(context), read_function_solutions(line, context)
    problem = answer.problem
    family = next((item for item in solutions if problem.list_constants(item)), None)
    if not (family and problem.conditions):
        return None
    constants = problem.list_constants(family)
    equations = substitute_into_conditions(problem, family)
    if all((item.lhs - item.rhs).simplify() == 0 for item in equations):
        return None
    assignments = solve([item.lhs - item.rhs for item in equations], constants, dict=True)
    values = [Eq(*item, evaluate=False) for item in next(iter(assignments), {}).items()]
    is_unique = len(assignments) == len(solutions) == 1
    is_implicit = is_unique and not problem.is_explicit(family)
    result = [family.substitute_symbols(assignments[0])] if is_implicit else answer.solutions
    is_plain = all(item.lhs in constants or item.rhs in constants for item in equations)
    working = f"This gives {_quote_all(values if is_plain and values else equations, context)}"
    return Step(
        write_solutions(result, context),
        "Use the conditions" if len(equations) > 1 else "Use the condition",
        "Put each given value into the solution, or into its derivative, to find the constants.",
        working=f"{working}, so {_quote_all(values, context)}."
        if is_unique and not is_plain
        else f"{working}.",
    )


def isolate_function(line: Node, context: Context) -> Step | None:
    answer, solutions = get_answer(context), read_function_solutions(line, context)
    problem = answer.problem
    if all(map(problem.is_explicit, solutions)):
        return None
    results = [item for item in answer.solutions if problem.conditions or not _is_constant(item)]
    if not all(map(problem.is_explicit, results)):
        return None
    has_root = problem.conditions and solutions[0].equations[0].lhs.is_polynomial()
    return Step(
        write_solutions(results, context),
        f"Solve for {quote_node(context.write_value(problem.unknowns[0]))}",
        "Take the root that meets the condition." if has_root else "Undo what is done to it.",
    )


def add_constant_solutions(line: Node, context: Context) -> Step | None:
    solutions = read_function_solutions(line, context)
    if not solutions or any(map(_is_constant, solutions)) or get_problem(context).conditions:
        return None
    constants = list(filter(_is_constant, get_answer(context).solutions))
    if any(Tuple(*item.equations).has(INTEGER_PARAMETER) for item in constants):
        raise NoStepsError("a periodic family of constant solutions has no step")
    return Step(
        join_statements("disjunction", [line, write_solutions(constants, context)]),
        "Add the constant solution",
        "Separating the variables divided by something that can be 0.",
    )


def is_verified_answer(line: Node, context: Context) -> bool:
    """Whether `line` is the answer of Solve, or else holds when it is substituted back."""
    answer, solutions = get_answer(context), read_function_solutions(line, context)
    if line == write_solutions(answer.solutions, context):
        return True
    problem = answer.problem

    def is_solution(solution: Solution) -> bool:
        conditions = substitute_into_conditions(problem, solution)
        meets_conditions = sample_relations(conditions, problem, solution).holds
        return meets_conditions and sample_equations(problem, solution)[1].holds

    return bool(solutions) and all(map(is_solution, solutions))
