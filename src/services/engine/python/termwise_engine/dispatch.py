"""The entry point that the worker calls."""

import json
from collections.abc import Callable
from typing import Any

from .checks.function_solutions import check_solution
from .checks.handler import check_step
from .code_printing import print_code
from .conditions.handler import find_conditions, find_signs
from .context import RequestContext
from .errors import describe_error
from .functions.handler import run_function
from .mistakes.handler import find_mistake
from .transforms.handler import apply_transform
from .transforms.named_calls import call_menu_operation
from .worked_steps.handler import list_worked_steps

Handler = Callable[[Any, RequestContext], object]

HANDLERS: dict[str, Handler] = {
    "applyTransform": apply_transform,
    "checkSolution": check_solution,
    "checkStep": check_step,
    "findConditions": find_conditions,
    "findMistake": find_mistake,
    "findSigns": find_signs,
    "listWorkedSteps": list_worked_steps,
    "printCode": print_code,
    "runFunction": run_function,
}


def handle_request(request_json: str) -> str:
    """Answer one request. `KeyboardInterrupt`, which signals a deadline, propagates."""
    request = json.loads(request_json)
    handler = HANDLERS[request["op"]]
    context = RequestContext(
        request["symbols"], request["evaluate"], call_menu_operation=call_menu_operation
    )
    try:
        return json.dumps({"ok": True, "result": handler(request["args"], context)})
    except Exception as error:  # SymPy reports unsupported input with arbitrary exception types.
        return json.dumps({"ok": False, "error": describe_error(error)})
