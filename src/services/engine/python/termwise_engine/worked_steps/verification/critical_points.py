"""Looks for lost and false solutions wherever the truth of the problem can change."""

from collections.abc import Sequence

from sympy import Eq, Expr, Integer, Rational, Symbol

from ...calculus.evaluation import evaluate_calculus
from ...real_analysis.model import SolverLog, UnsolvableError
from ...real_analysis.sign_chart import build_sign_chart
from ...real_analysis.signs import approximate_number, is_real_number
from ...real_analysis.zeros.scan import locate_zeros
from ...solving.model import list_integer_parameters
from ...solving.systems import solve_system
from ..context import Context
from ..formula.domain import Point, holds_at, is_defined_at, list_branches, list_differences
from ..formula.shapes import list_integer_names
from ..formula.tree import Node, create_symbol, is_call, list_names, walk_nodes
from ..topics.proofs import is_proved
from ..topics.relations.sides import is_solved
from ..topics.relations.systems import is_system_solved, list_equations, list_unknown_names
from .points import meets_conditions

# A scanned root is rounded to a fraction, so that the hole of `(x**2 - 4)/(x - 2)` is hit.
_MAX_DENOMINATOR = 10**5
_ROOT_TOLERANCE = 1e-4
# The members of a family that is not linear in its integer are looked for at these indexes.
_NONLINEAR_INDEXES = range(-30, 31)


def agree_at_critical_points(
    problem: Node, answer: Node, conditions: Sequence[Node], base: Point, context: Context
) -> bool:
    """Whether `answer` holds exactly where `problem` does, with the parameters of `base`.

    The conditions that the steps put on an unknown are ignored, since they may hide a solution.
    """
    integers = [context.compute_value(name) for name in list_integer_names(conditions)]
    if _is_system(problem) and is_system_solved(answer, context):
        points, is_complete = _list_system_solutions(problem, base, context), True
    elif is_solved(answer, context):
        points, is_complete = _list_chart_points(problem, base, context)
    else:
        points, is_complete = [], False
    return all(
        holds_at(problem, point, context.calculator)
        == _is_in_answer(answer, point, integers, context)
        for point in points
        if meets_conditions(context.conditions, point, context)
    ) and (is_complete or not _has_lost_root(problem, answer, base, integers, context))


def _is_system(problem: Node) -> bool:
    return bool(list_equations(problem)) and len(list_names(problem)) > 1


def _list_system_solutions(system: Node, base: Point, context: Context) -> list[Point]:
    """Return a point for each solution that Solve finds, or none if it has no method."""
    unknowns = [context.compute_value(create_symbol(name)) for name in list_unknown_names(system)]
    parameters = {symbol: value for symbol, value in base.items() if symbol not in unknowns}
    equations = [
        Eq(
            *(context.compute_value(side).xreplace(parameters) for side in item.children),
            evaluate=False,
        )
        for item in system.children
    ]
    try:
        branches = solve_system(equations, [], unknowns, SolverLog())
    except UnsolvableError:
        return []
    points: list[Point] = []
    for branch in branches:
        free = {**base, **dict.fromkeys(list_integer_parameters(branch.statements), Integer(0))}
        points.append({**base, **{item.lhs: item.rhs.xreplace(free) for item in branch.statements}})
    return points


def _list_chart_points(problem: Node, base: Point, context: Context) -> tuple[list[Point], bool]:
    """Return a point of each cell of a sign chart, and whether that chart is complete."""
    unknown = context.compute_value(context.unknown)
    parameters = {symbol: value for symbol, value in base.items() if symbol != unknown}
    differences = [
        evaluate_calculus(difference).xreplace(parameters)
        for statement in (problem, *context.conditions)
        for difference in list_differences(statement, context.calculator)
    ]
    chart = build_sign_chart(differences, unknown)
    return [{**base, unknown: cell.test_point} for cell in chart.cells], chart.is_complete


def _is_in_answer(answer: Node, point: Point, integers: Sequence[Symbol], context: Context) -> bool:
    """Whether `answer` holds at `point` for some value of its `integers`."""
    indexes = {
        index
        for relation in walk_nodes(answer)
        if relation.operators == ("=",)
        for name, family in [map(context.compute_value, relation.children)]
        for index in _list_indexes(family, name.xreplace(point), point, integers)
    }
    return any(
        holds_at(answer, {**point, **dict.fromkeys(integers, Integer(index))}, context.calculator)
        for index in indexes or {0}
    )


def _list_indexes(
    family: Expr, value: Expr, point: Point, integers: Sequence[Symbol]
) -> Sequence[int]:
    """Return the indexes at which `family` may equal `value`, or none if it has no integer."""
    if not family.has(*integers):
        return []
    integer = integers[0]
    position = (value - family.subs(integer, 0)) / family.diff(integer)
    if position.has(*integers) or not is_real_number(position.xreplace(point)):
        return _NONLINEAR_INDEXES
    return [int(round(approximate_number(position.xreplace(point))))]


def _has_lost_root(
    problem: Node, answer: Node, base: Point, integers: Sequence[Symbol], context: Context
) -> bool:
    """Whether a numeric scan finds a root of one relation that `answer` does not mention."""
    is_identity = is_call(answer, "Contains") or is_proved(answer, context)
    if problem.kind != "relation" or len(problem.children) != 2 or is_identity:
        return False
    unknown = context.compute_value(context.unknown)
    parameters = {symbol: value for symbol, value in base.items() if symbol != unknown}
    bounds = [
        context.compute_value(side)
        for relation in walk_nodes(answer)
        if relation.kind == "relation"
        for side in relation.children
        if not context.has_unknown(side)
    ]

    def is_mentioned(root: Rational) -> bool:
        members = (
            bound.xreplace(parameters | dict.fromkeys(integers, Integer(index)))
            for bound in bounds
            for index in _list_indexes(bound, root, base, integers) or [0]
        )
        return any(abs(complex(member - root)) < _ROOT_TOLERANCE for member in members)

    for branch in list_branches(problem):
        left, right = (evaluate_calculus(context.compute_value(side)) for side in branch.children)
        for zero in locate_zeros((left - right).xreplace(parameters), unknown):
            root = Rational(zero).limit_denominator(_MAX_DENOMINATOR)
            point = {**base, unknown: root}
            if (
                not is_mentioned(root)
                and meets_conditions(context.conditions, point, context)
                and is_defined_at(branch, point, context.calculator)
            ):
                return True
    return False
