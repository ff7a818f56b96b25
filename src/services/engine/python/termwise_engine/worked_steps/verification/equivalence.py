"""Chooses the comparison that suits a problem and its answer."""

from collections.abc import Sequence

from ...calculus.evaluation import evaluate_calculus
from ..context import Context
from ..formula.domain import CALCULUS_NAMES
from ..formula.shapes import is_statement
from ..formula.tree import (
    Node,
    has_call,
    is_call,
)
from ..rules import Step
from ..topics.relations.sides import is_solved
from .solutions import have_equal_solutions
from .values import have_equal_values


def is_correct_solution(line: Node, steps: Sequence[Step], context: Context) -> bool:
    """Whether the last of `steps` is equivalent to `line`.

    A step that makes something new takes the place of `line`.
    """
    # A later line of an integral lacks its constant, and may be in terms of a substitution.
    has_same_shape = is_statement(line) == is_statement(context.problem)
    start = context.problem if has_call(context.problem, "Integral") and has_same_shape else line
    problem = next((step.result for step in reversed(steps) if not step.is_equivalent), start)
    answer, conditions = steps[-1].result, steps[-1].conditions
    return problem == answer or _are_equivalent(problem, answer, conditions, context)


def _are_equivalent(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    if not is_statement(problem):
        return have_equal_values(problem, answer, conditions, context)
    has_same_shape = answer.kind == "relation" and problem.operators == answer.operators
    # Equal sides would not show a solution that a condition or a wider domain has changed.
    is_newly_solved = is_solved(answer, context) and not is_solved(problem, context)
    if is_newly_solved and not has_call(problem, *CALCULUS_NAMES):
        return have_equal_solutions(problem, answer, conditions, context)
    if has_same_shape and all(
        first == second or have_equal_values(first, second, conditions, context)
        for first, second in zip(problem.children, answer.children, strict=True)
    ):
        return True
    if has_same_shape and is_call(answer.children[0], "Derivative"):
        return _is_implicit_derivative(problem, answer, context)
    return have_equal_solutions(problem, answer, conditions, context)


def _is_implicit_derivative(problem: Node, answer: Node, context: Context) -> bool:
    """Whether the value that `answer` gives a derivative makes the sides of `problem` equal."""
    derivative, slope = map(context.compute_value, answer.children)
    left, right = (
        context.write_value(
            evaluate_calculus(context.compute_value(side)).xreplace({derivative: slope})
        )
        for side in problem.children
    )
    return have_equal_values(left, right, (), context)
