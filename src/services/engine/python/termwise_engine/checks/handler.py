"""The `checkStep` operation."""

from collections.abc import Sequence
from typing import Any

from sympy import I

from ..context import RequestContext
from .requests import build_statement, build_value
from .solution_sets import compare_statements
from .statements import Alternative, Statement, list_constraints
from .values import Value, compare_values
from .variables import RealContext
from .verdicts import CHECKED, UNDECIDED, Verdict

_STEP_KEYS = ("previous", "next")


def check_step(args: dict[str, Any], context: RequestContext) -> Verdict:
    has_complex_solutions = args["kind"] == "statements" and _has_complex_solutions(args, context)
    if not (has_complex_solutions or args["hasComplexVariables"]):
        context = RealContext(context.symbols)
    conditions = [build_statement(condition, context) for condition in args["conditions"]]
    if args["kind"] == "values":
        previous, following = (
            [build_value(item, context) for item in args[key]] for key in _STEP_KEYS
        )
        return _compare_branches(previous, following, conditions)
    steps = [build_statement(args[key], context) for key in _STEP_KEYS]
    if has_complex_solutions:
        steps = [_drop_real_restrictions(step) for step in steps]
    return compare_statements(steps[0], steps[1], conditions)


def _has_complex_solutions(args: dict[str, Any], context: RequestContext) -> bool:
    """Whether the next step brings in `i`. An inequality always speaks of real numbers."""
    operators = {
        comparison["operator"]
        for key in _STEP_KEYS
        for alternative in args[key]
        for comparison in alternative["comparisons"]
    }
    constraints = list_constraints([build_statement(args["next"], context)])
    return operators <= {"=", "!="} and any(item.expression.has(I) for item in constraints)


def _drop_real_restrictions(statement: Statement) -> Statement:
    return tuple(
        Alternative(
            alternative.comparisons,
            tuple(item for item in alternative.restrictions if not item.is_inequality),
        )
        for alternative in statement
    )


def _compare_branches(
    previous: Sequence[Value], following: Sequence[Value], conditions: Sequence[Statement]
) -> Verdict:
    """The two values of an expression with ± may match in either order."""
    if len(previous) == len(following) == 1:
        return compare_values(previous[0], following[0], conditions)
    orders = [
        [compare_values(previous[index], ordered[index], conditions) for index in (0, -1)]
        for ordered in (following, following[::-1])
    ]
    if [CHECKED, CHECKED] in orders:
        return CHECKED
    # Only a point that rules out both orders is a counterexample.
    shared = (verdict for verdict in orders[0] if verdict in orders[1] and verdict != CHECKED)
    return next(shared, UNDECIDED)
