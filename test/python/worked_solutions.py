"""Asks the engine for worked steps, from formulas written as canonical source."""

from engine_requests import send_request


def request_steps(problem, line=None, method_id=None, unknown=None, conditions=(), symbols=None):
    args = {
        "line": line or problem,
        "problem": problem,
        "conditions": list(conditions),
        "usedNames": [],
        "angleUnit": "radians",
        "unknown": unknown,
        "methodId": method_id,
    }
    response = send_request("listWorkedSteps", args, symbols)
    assert response["ok"], response
    return response["result"]


def list_lines(problem, **options):
    """Return "TITLE: SOURCE" for each step."""
    steps = request_steps(problem, **options)["steps"]
    return [f"{step['title']}: {step['source']}" for step in steps]


def get_answer(problem, **options):
    """Return the source of the last step, or None if there are no steps."""
    steps = request_steps(problem, **options)["steps"]
    return steps[-1]["source"] if steps else None
