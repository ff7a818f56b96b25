"""The `listWorkedSteps` operation. Its shapes are those of `workedStepsProtocol.ts`."""

from typing import TypedDict

from ..context import RequestContext
from ..errors import RefusalError
from ..symbols import VARIABLE_NAMES
from .context import Context
from .formula.parser import UnsupportedSourceError, parse_formula
from .formula.source import print_formula
from .formula.tree import Node, create_symbol, list_names
from .formula.values import Calculator
from .methods import METHODS
from .rules import Method, NoStepsError, Step
from .strategy import derive
from .verification import is_correct_solution


class StepsArguments(TypedDict):
    line: str
    problem: str
    conditions: list[str]
    usedNames: list[str]
    unknown: str | None
    methodId: str | None


class StepJson(TypedDict):
    source: str
    title: str
    hint: str
    working: str
    conditions: list[str]
    isEquivalent: bool


class MethodJson(TypedDict):
    id: str
    label: str


class StepsResult(TypedDict):
    steps: list[StepJson] | None
    methods: list[MethodJson]
    methodId: str | None
    unknown: str | None


def list_worked_steps(args: StepsArguments, request: RequestContext) -> StepsResult:
    try:
        line, problem = parse_formula(args["line"]), parse_formula(args["problem"])
        conditions = tuple(map(parse_formula, args["conditions"]))
    except UnsupportedSourceError:
        return {"steps": None, "methods": [], "methodId": None, "unknown": None}
    unknown = args["unknown"] or _choose_unknown(problem)
    context = Context(
        Calculator(request, problem),
        problem,
        create_symbol(unknown or VARIABLE_NAMES[0]),
        conditions,
        tuple(args["usedNames"]),
    )
    solutions = _list_solutions(problem, context)
    methods = sorted(solutions, key=lambda method: method.id != args["methodId"])
    for method in methods:
        steps = solutions[method] if line == problem else _try_method(method, line, context)
        if steps is not None and _is_verified(line, steps, context):
            return {
                "steps": list(map(_print_step, steps)),
                "methods": [{"id": item.id, "label": item.label} for item in solutions],
                "methodId": method.id,
                "unknown": unknown,
            }
    return {"steps": None, "methods": [], "methodId": None, "unknown": unknown}


def _choose_unknown(problem: Node) -> str | None:
    names = list_names(problem)
    return next((name for name in (*VARIABLE_NAMES, *names) if name in names), None)


def _list_solutions(problem: Node, context: Context) -> dict[Method, list[Step]]:
    """Return the steps of each method that has its own. With none, `problem` may be finished."""
    solutions: dict[Method, list[Step]] = {}
    for method in METHODS:
        steps = _try_method(method, problem, context) if method.accepts(problem, context) else None
        if steps is not None and steps not in solutions.values():
            solutions[method] = steps
    return {method: steps for method, steps in solutions.items() if steps} or solutions


def _try_method(method: Method, line: Node, context: Context) -> list[Step] | None:
    try:
        steps = derive(line, method.rules, context)
    except (NoStepsError, UnsupportedSourceError):
        return None
    return steps if method.is_finished(steps[-1].result if steps else line, context) else None


def _is_verified(line: Node, steps: list[Step], context: Context) -> bool:
    try:
        return not steps or is_correct_solution(line, steps, context)
    except (RefusalError, UnsupportedSourceError):
        return False


def _print_step(step: Step) -> StepJson:
    return {
        "source": print_formula(step.result),
        "title": step.title,
        "hint": step.hint,
        "working": step.working,
        "conditions": list(map(print_formula, step.conditions)),
        "isEquivalent": step.is_equivalent,
    }
