"""Compares two relations by their solution sets."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sympy import Expr, Symbol, solve

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.signs import NONZERO, ZERO
from ..real_analysis.zeros.finder import find_zeros
from .antiderivatives import is_inexact
from .families import list_family_parameters, remove_parameter
from .implication import prove_equivalence, refute_by_algebra, refute_by_signs
from .points import list_chart_values, list_sample_points, sort_points
from .statements import (
    Alternative,
    Point,
    Statement,
    collect_variables,
    evaluate_admissibility,
    evaluate_statement,
    list_constraints,
    map_statement,
)
from .variables import create_function_renaming
from .verdicts import CHECKED, UNDECIDED, Verdict, create_differs_verdict

_SAMPLE_COUNT = 25
_MAX_SYSTEM_VARIABLE_COUNT = 6
_SAMPLE_COUNT_PER_SOLUTION = 10


@dataclass(frozen=True)
class _Problem:
    previous: Statement
    next: Statement
    conditions: Sequence[Statement]

    def list_expressions(self) -> list[Expr]:
        return _list_expressions([self.previous, self.next, *self.conditions])

    def is_counterexample(self, point: Point) -> bool | None:
        """Whether exactly one of the steps holds at `point`, or None if that is unknown."""
        is_admissible = evaluate_admissibility(self.conditions, point)
        if is_admissible is False:
            return False
        results = {evaluate_statement(step, point) for step in (self.previous, self.next)}
        return None if None in results else len(results) == 2 and is_admissible


def compare_statements(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Verdict:
    is_exact = not any(map(is_inexact, _list_expressions([previous, following])))
    problem = _prepare_problem(previous, following, conditions)
    if not all(expression.is_commutative for expression in problem.list_expressions()):
        return UNDECIDED
    steps = (problem.previous, problem.next, problem.conditions)
    if prove_equivalence(*steps, refute_by_signs):
        return CHECKED
    if list_family_parameters(problem.previous, problem.next):
        # A point would fix the parameter, where the step allows any integer.
        return UNDECIDED

    variables = collect_variables(problem.list_expressions())
    if len(variables) == 1:
        values, is_decided = list_chart_values(problem.list_expressions(), variables[0])
        points: list[Point] = [{variables[0]: value} for value in values]
        if not is_decided:
            points = sort_points([*points, *list_sample_points(variables, [], _SAMPLE_COUNT)])
    else:
        points = sort_points(_list_candidates(problem, variables))
        is_decided = not variables
    for point in points:
        is_counterexample = problem.is_counterexample(point)
        if is_counterexample:
            return create_differs_verdict(point) if is_exact else UNDECIDED
        is_decided = is_decided and is_counterexample is False
    return CHECKED if is_decided or prove_equivalence(*steps, refute_by_algebra) else UNDECIDED


def _list_expressions(statements: Sequence[Statement]) -> list[Expr]:
    return [constraint.expression for constraint in list_constraints(statements)]


def _prepare_problem(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> _Problem:
    statements = [
        map_statement(item, evaluate_calculus) for item in (previous, following, *conditions)
    ]
    rename_functions = create_function_renaming(_list_expressions(statements))
    statements = [map_statement(statement, rename_functions) for statement in statements]
    steps, conditions = statements[:2], statements[2:]
    for parameter in list_family_parameters(*steps):
        rewritten = [remove_parameter(step, parameter) for step in steps]
        if None not in rewritten and parameter not in collect_variables(
            _list_expressions(conditions)
        ):
            steps = [step for step in rewritten if step is not None]
    if len(collect_variables(_list_expressions(steps))) > 1:
        # Rearranging F = m*a as a = F/m takes m != 0 for granted.
        conditions += [
            (Alternative((restriction,)),)
            for step in steps
            for alternative in step
            for restriction in alternative.restrictions
            if restriction.signs == NONZERO
            and all(restriction in other.restrictions for other in step)
        ]
    return _Problem(steps[0], steps[1], conditions)


def _list_candidates(problem: _Problem, variables: Sequence[Symbol]) -> Iterator[Point]:
    """Yields simple points, and simple solutions of each alternative's equations."""
    boundaries = problem.list_expressions()
    yield from list_sample_points(variables, boundaries, _SAMPLE_COUNT)
    for alternative in (*problem.previous, *problem.next):
        equations = [item.expression for item in alternative.comparisons if item.signs == ZERO]
        edges = [[item.expression] for item in alternative.comparisons if item.signs != ZERO]
        for system in [equations] if equations else edges:
            for solution in _solve_system(system):
                free = [variable for variable in variables if variable not in solution]
                for sample in list_sample_points(free, boundaries, _SAMPLE_COUNT_PER_SOLUTION):
                    solved = {name: value.xreplace(sample) for name, value in solution.items()}
                    if all(_is_possible_value(name, value) for name, value in solved.items()):
                        yield {**sample, **solved}


def _solve_system(equations: Sequence[Expr]) -> list[dict[Symbol, Expr]]:
    """Some solutions. They are only candidates, so the list need not be complete or checked."""
    variables = collect_variables(equations)
    if not variables or (len(equations) > 1 and len(variables) > _MAX_SYSTEM_VARIABLE_COUNT):
        return []
    try:
        if len(equations) > 1:
            return solve(equations, dict=True, check=False, simplify=False)
        unknown = min(variables, key=equations[0].count)
        zeros = find_zeros(equations[0], unknown, SolverLog(is_complex=not unknown.is_real))
    except (NotImplementedError, UnsolvableError):
        return []
    return [{unknown: item.value.subs(INTEGER_PARAMETER, 0)} for item in zeros.candidates]


def _is_possible_value(variable: Symbol, value: Expr) -> bool:
    return bool(value.is_number and (value.is_real if variable.is_real else value.is_finite))
