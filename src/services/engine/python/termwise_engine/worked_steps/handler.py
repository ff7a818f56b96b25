"""The `listWorkedSteps` operation. Its shapes are those of `workedStepsProtocol.ts`."""

from dataclasses import replace
from typing import TypedDict

from ..context import RequestContext
from ..errors import RefusalError
from ..real_analysis.model import UnsolvableError
from ..symbols import VARIABLE_NAMES, create_unused_name
from .context import Context
from .formula.parser import UnsupportedSourceError, parse_formula
from .formula.source import print_formula
from .formula.tree import Node, count_nodes, create_symbol, is_call, list_names, walk_nodes
from .formula.values import Calculator
from .methods import METHODS
from .rules import Method, NoStepsError, Step
from .strategy import derive_steps
from .topics.relations.systems import is_definition
from .topics.relations.trigonometric import declare_integers
from .verification.equivalence import is_correct_solution


class StepsArguments(TypedDict):
    line: str
    problem: str
    conditions: list[str]
    usedNames: list[str]
    unknown: str | None
    methodId: str | None
    angleUnit: str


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


# A call that names a task, and the method that it asks for.
_INSTRUCTIONS = {
    "apart": "partialFractions",
    "cancel": "simplify",
    "expand": "simplify",
    "expand_log": "expandLogarithms",
    "expand_trig": "expandAngles",
    "factor": "factor",
    "logcombine": "simplify",
    "radsimp": "simplify",
    "simplify": "simplify",
    "together": "simplify",
    "trigsimp": "trigonometry",
}
_MAX_NODE_COUNT = 400
_NO_STEPS: StepsResult = {"steps": None, "methods": [], "methodId": None, "unknown": None}


def list_worked_steps(args: StepsArguments, request: RequestContext) -> StepsResult:
    try:
        line, problem = parse_formula(args["line"]), parse_formula(args["problem"])
        conditions = tuple(map(parse_formula, args["conditions"]))
    except UnsupportedSourceError:
        return _NO_STEPS
    method_id = args["methodId"] or _INSTRUCTIONS.get(problem.text)
    line, problem = map(_remove_instruction, (line, problem))
    # The rules reorder factors, which matrix symbols do not allow.
    is_commutative = all(request.create_symbol(name).is_commutative for name in list_names(line))
    if not is_commutative or count_nodes(line) > _MAX_NODE_COUNT:
        return _NO_STEPS
    unknown = args["unknown"] or _choose_unknown(problem)
    context = Context(
        Calculator(request, problem),
        problem,
        create_symbol(unknown),
        conditions,
        tuple(args["usedNames"]),
        args["angleUnit"] == "degrees"
        or any(part.kind == "degrees" for part in walk_nodes(problem)),
    )
    solutions = _list_solutions(problem, context)
    labels = {method.id: method.label for method in solutions}
    context = replace(context, conditions=(*conditions, *declare_integers(line, context)))
    for method in sorted(solutions, key=lambda method: method.id != method_id):
        steps = solutions[method] if line == problem else _try_method(method, line, context)
        # A later line may have false roots that only the problem rules out.
        if steps is not None and (
            method.is_self_verifying
            or any(_is_verified(item, steps, context) for item in dict.fromkeys((problem, line)))
        ):
            return {
                "steps": list(map(_print_step, steps)),
                "methods": [{"id": key, "label": label} for key, label in labels.items()],
                "methodId": method.id,
                "unknown": unknown,
            }
    if line != problem:
        # The student may have taken a way that no method of the problem can go on from.
        return list_worked_steps({**args, "problem": args["line"]}, request)
    return {**_NO_STEPS, "unknown": unknown}


def _remove_instruction(line: Node) -> Node:
    return line.children[0] if is_call(line, *_INSTRUCTIONS) else line


def _choose_unknown(problem: Node) -> str:
    """The customary letter: `y` in `2*x + y = 1`, but `x` in `y = 2*x + 1`, which gives `y`."""
    names = list_names(problem)
    if is_call(problem, "Matrix", "eigenvals"):
        return create_unused_name(("lambda", "mu"), names)
    given = problem.children[0].text if is_definition(problem) and len(names) > 1 else None
    if sorted(names) == ["x", "y"] and problem.kind == "relation" and not given:
        return "y"
    candidates = [name for name in (*VARIABLE_NAMES, *names) if name in names and name != given]
    return next(iter(candidates), VARIABLE_NAMES[0])


def _list_solutions(problem: Node, context: Context) -> dict[Method, list[Step]]:
    """Return the steps of each method that has its own. With none, `problem` may be finished."""
    solutions: dict[Method, list[Step]] = {}
    refusal: RefusalError | None = None
    for method in METHODS:
        try:
            steps = (
                _try_method(method, problem, context) if method.accepts(problem, context) else None
            )
        except RefusalError as error:
            # A singular matrix has no inverse, but it has a determinant.
            refusal, steps = refusal or error, None
        if steps is not None and steps not in solutions.values():
            solutions[method] = steps
    if refusal and not any(solutions.values()):
        raise refusal
    return {method: steps for method, steps in solutions.items() if steps} or solutions


def _try_method(method: Method, line: Node, context: Context) -> list[Step] | None:
    try:
        steps = derive_steps(line, method.rules, context)
    except (NoStepsError, UnsolvableError, UnsupportedSourceError):
        return None
    if not method.is_finished(steps[-1].result if steps else line, context):
        return None
    if steps:
        answer = steps.pop()
        remark = method.describe_answer(
            answer.result, replace(context, conditions=answer.conditions)
        )
        steps.append(replace(answer, working=f"{answer.working}\n{remark}".strip()))
    return steps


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
