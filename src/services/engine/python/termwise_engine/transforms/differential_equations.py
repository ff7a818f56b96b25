"""Solve, for differential equations and recurrences."""

from collections.abc import Sequence

from sympy import Derivative, Eq, Expr, Rel, Symbol, Tuple
from sympy.core.function import AppliedUndef

from ..errors import RefusalError
from ..function_equations.problem import FunctionProblem, read_problem
from ..function_equations.solver import Answer, solve_problem
from ..function_equations.textbook_form import arrange_equation
from ..real_analysis.model import INTEGER_PARAMETER, UnsolvableError
from ..real_analysis.relations import substitute_sides
from ..statement import Alternatives
from ..symbols import create_unused_name
from ..values import Formula
from .output import TransformOutput


def solve_for_functions(
    operand: list[Rel], functions: Sequence[Symbol], variable: Symbol, is_recurrence: bool
) -> TransformOutput:
    """The answer names each function by its symbol in `functions`: `y = C*exp(x)`."""
    problem = read_problem(operand, [item.name for item in functions], variable, is_recurrence)
    try:
        return _create_output(solve_problem(problem))
    except UnsolvableError as error:
        kind = "recurrence" if is_recurrence else "differential equation"
        raise RefusalError(f"No closed form was found that solves this {kind}") from error


def solve_differential_equation(
    eq: Formula, func: Expr | None = None, **options: Formula
) -> TransformOutput | None:
    """`dsolve`, with SymPy's parameter names. Return None for what Solve does not cover."""
    if not isinstance(eq, Eq | Expr) or options.get("hint", "default") != "default":
        return None
    equation = eq if isinstance(eq, Eq) else Eq(eq, 0, evaluate=False)
    functions = {func} if func else {item.expr for item in equation.atoms(Derivative)}
    if len(functions) != 1:
        return None
    (function,) = functions
    if not isinstance(function, AppliedUndef) or len(function.args) != 1:
        return None
    conditions = [Eq(*item, evaluate=False) for item in dict(options.get("ics") or {}).items()]
    problem = read_problem([equation, *conditions], [function.name], function.args[0], False)
    try:
        answer = solve_problem(problem)
    except UnsolvableError:
        return None
    # The result can be an operand, so it must have the same symbols as the rest of its formula.
    originals = {item.name: item for item in Tuple(equation, *conditions).free_symbols}
    originals[function.name] = function
    integers = _name_integer(answer)
    equations = [substitute_sides(item.equations[0], integers) for item in answer.solutions]
    symbols = {s: originals.get(s.name, Symbol(s.name)) for s in Tuple(*equations).free_symbols}
    equations = [substitute_sides(item, symbols) for item in equations]
    return TransformOutput(
        equations[0] if len(equations) == 1 else equations,
        [*answer.conditions, *(bound for item in answer.solutions for bound in item.bounds)],
        integer_names=[symbol.name for symbol in integers.values()],
    )


def _name_integer(answer: Answer) -> dict[Expr, Expr]:
    """Give an unused name to the integer of a periodic family, such as `y = pi*n`."""
    if not any(Tuple(*item.equations).has(INTEGER_PARAMETER) for item in answer.solutions):
        return {}
    used_names = [item.name for item in (*answer.problem.parameters, answer.problem.variable)]
    name = create_unused_name(("n", "k", "m"), used_names)
    return {INTEGER_PARAMETER: Symbol(name, integer=True)}


def _create_output(answer: Answer) -> TransformOutput:
    problem, integers = answer.problem, _name_integer(answer)
    solutions = [solution.substitute_symbols(integers) for solution in answer.solutions]
    rows = [
        [*(arrange_equation(problem, item, equation) for equation in item.equations), *item.bounds]
        for item in solutions
    ]
    return TransformOutput(
        Alternatives(rows),
        [*problem.facts, *answer.conditions],
        _describe_answer(problem, len(solutions)),
        [symbol.name for symbol in integers.values()],
    )


def _describe_answer(problem: FunctionProblem, solution_count: int) -> str | None:
    if solution_count == 0:
        return "No solution of the equation meets these conditions"
    if solution_count > 1 and len(problem.conditions) >= problem.order:
        return "These conditions don’t determine one solution, and there may be more"
    return None
