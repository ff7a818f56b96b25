"""The `checkSolution` operation: an answer under its differential equation or recurrence."""

from dataclasses import replace
from typing import TypedDict

from sympy import Eq, Integral, Rel, Tuple

from ..builder import build_object
from ..context import RequestContext
from ..function_equations.first_order import isolate_unknown
from ..function_equations.problem import FunctionProblem, Solution, read_problem, read_solution
from ..function_equations.solver import solve_problem
from ..function_equations.verification import (
    Mismatch,
    count_independent_constants,
    resolve_bars,
    sample_equations,
    sample_relations,
    substitute_into_conditions,
    substitute_solution,
)
from ..real_analysis.identities import prove_zero
from ..real_analysis.model import UnsolvableError
from ..real_analysis.reduction import reduce_conditions
from .verdicts import (
    CHECKED,
    UNDECIDED,
    Change,
    Evidence,
    Json,
    Verdict,
    create_differs_verdict,
    serialize_verdict,
)

# The relative difference that rounding the coefficients of an answer to three digits can make.
_ROUNDING_TOLERANCE = 0.005


class SolutionArguments(TypedDict):
    problem: str
    functions: list[str]
    variable: str
    isRecurrence: bool
    alternatives: list[str]


def check_solution(args: SolutionArguments, context: RequestContext) -> Json:
    problem = read_problem(
        build_object(args["problem"], context),
        args["functions"],
        context.create_symbol(args["variable"]),
        args["isRecurrence"],
    )
    solutions = [read_solution(build_object(t, context), problem) for t in args["alternatives"]]
    try:
        verdict = _judge_answer(problem, solutions)
    except UnsolvableError:
        verdict = UNDECIDED
    if verdict.status == "differs" and _is_rounding_error(verdict.evidence, context):
        verdict = UNDECIDED
    return serialize_verdict(verdict, uses_degrees=False)


def _judge_answer(problem: FunctionProblem, solutions: list[Solution]) -> Verdict:
    if not solutions:
        is_solvable = bool(solve_problem(problem).solutions)
        return create_differs_verdict(Evidence("lostSolution")) if is_solvable else CHECKED
    verdicts = [_judge_solution(problem, solution) for solution in solutions]
    for status in ("differs", "undecided", "implied"):
        if verdict := next((item for item in verdicts if item.status == status), None):
            return verdict
    constant_count = max(_count_constants(problem, solution) for solution in solutions)
    is_particular = constant_count < _count_expected_constants(problem)
    return Verdict(
        "checked",
        verdicts[0].conditions if len(verdicts) == 1 else (),
        reminder="particularSolution" if is_particular else None,
    )


def _count_constants(problem: FunctionProblem, solution: Solution) -> int:
    """Count the independent constants of `solution`. An indefinite integral counts as one."""
    has_integral = Tuple(*solution.equations).has(Integral)
    return max(count_independent_constants(problem, solution), int(has_integral))


def _count_expected_constants(problem: FunctionProblem) -> int:
    """Conditions at two points can leave a constant free, as `y(0) = y(pi) = 0` does."""
    if len(problem.points) > 1 and not problem.is_recurrence and problem.is_linear():
        answer = solve_problem(problem)
        return max(map(len, map(answer.problem.list_constants, answer.solutions)), default=0)
    return problem.order - len(problem.conditions)


def _judge_solution(problem: FunctionProblem, solution: Solution) -> Verdict:
    if Tuple(*solution.equations).has(*(function.func for function in problem.functions)):
        return UNDECIDED
    if problem.is_explicit(solution):
        return _judge_by_substitution(problem, solution)
    if problem.is_recurrence or problem.order != 1 or len(solution.equations) != 1:
        return UNDECIDED
    verdict = _judge_by_substitution(problem, solution)
    if verdict.is_right or _count_constants(problem, solution) > 0:
        return verdict
    # The slope of a single curve has to be right on that curve only.
    values = isolate_unknown(solution.equations[0], problem)
    branches = [_judge_by_substitution(problem, problem.create_solution(v)) for v in values]
    ranking = ("checked", "implied", "undecided", "differs")
    return min(branches, key=lambda item: ranking.index(item.status), default=UNDECIDED)


def _judge_by_substitution(problem: FunctionProblem, solution: Solution) -> Verdict:
    bounded, result = sample_equations(problem, solution)
    if result.mismatch:
        return _describe_mismatch("notSolution", result.mismatch)
    equations = [substitute_solution(item, problem, solution) for item in problem.equations]
    if not (result.holds and _prove_equations(equations, bounded.bounds)):
        return UNDECIDED
    provisos = reduce_conditions(bounded.bounds, solution.bounds) or ()
    general_verdict = Verdict("implied", provisos, reminder="applyConditions")
    if problem.conditions and Tuple(*solution.equations).has(Integral):
        return general_verdict
    conditions = substitute_into_conditions(problem, solution) if problem.conditions else []
    mismatch = sample_relations(conditions, problem, bounded).mismatch
    if mismatch is None and _prove_equations(conditions, ()):
        return replace(CHECKED, conditions=provisos)
    if _count_constants(problem, solution) > 0:
        return general_verdict
    return _describe_mismatch("unmetCondition", mismatch) if mismatch else UNDECIDED


def _prove_equations(equations: list[Eq], bounds: tuple[Rel, ...]) -> bool:
    return all(prove_zero(resolve_bars(item.lhs - item.rhs, bounds)) for item in equations)


def _describe_mismatch(change: Change, mismatch: Mismatch) -> Verdict:
    return create_differs_verdict(Evidence(change, mismatch.point, mismatch.equation))


def _is_rounding_error(evidence: Evidence | None, context: RequestContext) -> bool:
    match evidence:
        case Evidence(previous_value=Eq(args=(left, right))) if context.uses_decimals:
            scale = max(abs(left), abs(right), 1)
            return bool(abs(left - right) < _ROUNDING_TOLERANCE * scale)
    return False
