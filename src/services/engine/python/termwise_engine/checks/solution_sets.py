"""Compares two statements by their solution sets."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sympy import CRootOf, Expr

from ..real_analysis.signs import Sign, approximate_number, get_sign
from ..statement import Alternatives
from .approximate_roots import find_unshared_root
from .candidates import list_candidates
from .implication import prove_equivalence, refute_by_algebra, refute_by_signs
from .points import list_chart_values, list_sample_points, sort_points
from .statements import (
    Point,
    Statement,
    collect_variables,
    evaluate_admissibility,
    evaluate_constraints,
    evaluate_statement,
    list_expressions,
)
from .verdicts import CHECKED, UNDECIDED, Evidence, Verdict, create_differs_verdict

_SAMPLE_COUNT = 25


@dataclass(frozen=True)
class _Problem:
    previous: Statement
    next: Statement
    conditions: Sequence[Statement]

    def list_expressions(self) -> list[Expr]:
        return list_expressions([self.previous, self.next, *self.conditions])

    def is_counterexample(self, point: Point) -> bool | None:
        """Whether exactly one of the steps holds at `point`, or None if that is unknown."""
        is_admissible = evaluate_admissibility(self.conditions, point)
        if is_admissible is False:
            return False
        results = {evaluate_statement(step, point) for step in (self.previous, self.next)}
        return None if None in results else len(results) == 2 and is_admissible

    def create_verdict(self, point: Point) -> Verdict:
        change = "lostSolution" if evaluate_statement(self.previous, point) else "gainedSolution"
        if any(value.has(CRootOf) and value.is_real for value in point.values()):
            decimals = {name: approximate_number(value).evalf() for name, value in point.items()}
            return create_differs_verdict(Evidence(change, decimals))
        before, after = (_substitute_point(step, point) for step in (self.previous, self.next))
        return create_differs_verdict(Evidence(change, point, before, after))


def compare_solution_sets(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Verdict:
    """Every variable counts as an unknown, and none may stand for "some integer"."""
    if prove_equivalence(previous, following, conditions, refute_by_signs):
        return CHECKED
    problem = _Problem(previous, following, conditions)
    variables = collect_variables(problem.list_expressions())
    points: Iterator[Point]
    if len(variables) == 1:
        values, is_decided = list_chart_values(problem.list_expressions(), variables[0])
        samples = [] if is_decided else list_sample_points(variables, [], _SAMPLE_COUNT)
        points = iter(sort_points([*({variables[0]: value} for value in values), *samples]))
    else:
        points, is_decided = list_candidates(previous, following, conditions), not variables
    for point in points:
        is_counterexample = problem.is_counterexample(point)
        if is_counterexample:
            return problem.create_verdict(point)
        is_decided = is_decided and is_counterexample is False
    if is_decided:
        return CHECKED
    if len(variables) == 1:
        if lost := find_unshared_root(previous, following, conditions, variables[0]):
            return create_differs_verdict(Evidence("lostSolution", lost))
        if gained := find_unshared_root(following, previous, conditions, variables[0]):
            return create_differs_verdict(Evidence("gainedSolution", gained))
    return (
        CHECKED
        if prove_equivalence(previous, following, conditions, refute_by_algebra)
        else UNDECIDED
    )


def _substitute_point(statement: Statement, point: Point) -> Alternatives | None:
    """Return the relations between the values of the sides, or None outside the domain."""
    branches = [
        [item.get_relation(point) for item in alternative.comparisons]
        for alternative in statement
        if alternative.comparisons and evaluate_constraints(alternative.restrictions, point)
    ]
    is_defined = all(
        get_sign(side) not in (None, Sign.UNDEFINED)
        for branch in branches
        for relation in branch
        for side in relation.args
    )
    return Alternatives(branches) if branches and is_defined else None
