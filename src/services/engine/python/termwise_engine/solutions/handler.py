"""The `listSolutionSteps` operation."""

from typing import Any

from sympy import Poly

from ..builder import build_object
from ..checks.requests import build_statement
from ..checks.statements import evaluate_admissibility
from ..context import RequestContext
from .equation import Equation
from .integrals import solve_integral
from .linear import solve_linear
from .quadratic import solve_quadratic
from .row_reduction import log_row_reduction
from .simplification import simplify_answer
from .step_log import NoStepsError, StepLog
from .terms import build_terms


def list_solution_steps(args: dict[str, Any], context: RequestContext) -> dict[str, Any]:
    log = StepLog(context)
    try:
        if args["method"] == "equation":
            _log_equation_steps(args, log)
        else:
            _log_expression_steps(args, log)
    except NoStepsError:
        return {"steps": None}
    return {"steps": log.steps}


def _log_expression_steps(args: dict[str, Any], log: StepLog) -> None:
    expression = build_object(args["expression"], log.context)
    if args["method"] == "integral":
        solve_integral(expression, args["usedNames"], log)
    elif args["method"] == "rowReduction":
        log_row_reduction(expression, log)
    else:
        log.add_step("Simplify", log.print_value(simplify_answer(expression)))


def _log_equation_steps(args: dict[str, Any], log: StepLog) -> None:
    context = log.context
    unknown = context.create_symbol(args["unknown"])
    left, right = (build_terms(args[side], context) for side in ("left", "right"))
    equation = Equation(left, args["operator"], right, unknown, log)
    if not equation.difference.is_commutative:
        raise NoStepsError(f"{equation.difference} is not a scalar polynomial")
    if Poly(equation.difference, unknown).degree() < 2:
        roots = solve_linear(equation)
    elif equation.operator == "=":
        roots = solve_quadratic(equation)
    else:
        raise NoStepsError(f"operator {equation.operator} needs a linear inequality")

    conditions = [build_statement(condition, context) for condition in args["conditions"]]
    allowed = [
        root for root in roots if evaluate_admissibility(conditions, {unknown: root}) is not False
    ]
    if allowed != roots:
        label = f"Keep only the solutions that are allowed for {log.quote_value(unknown)}"
        log.add_step(label, log.print_roots(unknown, allowed))
