"""The `listSolutionSteps` operation."""

from typing import Any

from ..builder import build_object
from ..context import RequestContext
from .integrals import solve_integral
from .simplification import simplify_answer
from .step_log import NoStepsError, StepLog


def list_solution_steps(args: dict[str, Any], context: RequestContext) -> dict[str, Any]:
    log = StepLog(context)
    try:
        _log_expression_steps(args, log)
    except NoStepsError:
        return {"steps": None}
    return {"steps": log.steps}


def _log_expression_steps(args: dict[str, Any], log: StepLog) -> None:
    expression = build_object(args["expression"], log.context)
    if args["method"] == "integral":
        solve_integral(expression, args["usedNames"], log)
    else:
        log.add_step("Simplify", log.print_value(simplify_answer(expression)))
