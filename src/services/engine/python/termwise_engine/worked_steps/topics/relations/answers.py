"""Checking the values that solving has found against the problem."""

from sympy import Expr, Integer, check_assumptions

from ....real_analysis.sign_chart import build_sign_chart
from ....real_analysis.signs import Sign, approximate_number, get_sign
from ...context import Context
from ...formula.domain import Point, holds_at, is_defined_at, list_differences, list_restrictions
from ...formula.shapes import has_plus_minus, is_constant, list_integer_names
from ...formula.source import quote_node
from ...formula.tree import (
    Node,
    create_relation,
    create_sum,
    has_call,
    join_statements,
    list_names,
    list_parts,
    substitute_node,
    walk_nodes,
)
from ...rules import Step
from ...strategy import derive_result
from ..simplifying import COLLECT
from .sides import is_equation, is_inequality, is_solved, list_bounds

_FAMILY_INDEXES = range(-24, 25)
_SAMPLE_INDEXES = range(4)


def _list_cases(line: Node, context: Context) -> tuple[Node, ...]:
    """Return the cases of a line that gives values for the unknown, or else none."""
    cases = list_parts("disjunction", line)
    is_answer = all(is_equation(case) and is_solved(case, context) for case in cases)
    return cases if is_answer and not has_plus_minus(line) else ()


def _list_members(case: Node, indexes: range, context: Context) -> list[Node]:
    """Return the value of `case`, some values of a periodic one, or none if it has a parameter."""
    value = case.children[1]
    integers = list_integer_names(context.conditions)
    if not integers or integers[0] not in walk_nodes(value):
        return [value] if is_constant(value) else []
    integer = context.abstract_node(integers[0])
    members = [
        context.write_value(context.abstract_node(value).xreplace({integer: Integer(index)}))
        for index in indexes
    ]
    return members if all(map(is_constant, members)) else []


def _create_point(value: Node, context: Context) -> Point:
    return {context.compute_value(context.unknown): context.compute_value(value)}


def _find_rejection_reason(value: Node, context: Context) -> str | None:
    """Return why `value` is not a solution of the problem, or None if it is one."""
    point, problem = _create_point(value, context), context.problem
    is_testable = list_names(problem) == [context.unknown.text] and not has_call(problem, "Matrix")
    if is_testable and context.compute_value(value).is_real is not False:
        if not is_defined_at(problem, point, context.calculator):
            return "makes the original equation undefined"
        if not holds_at(problem, point, context.calculator):
            return (
                f"gives {_quote_sides(value, context)}, which is false"
                if is_equation(problem)
                else "does not fit"
            )
    for bound in list_bounds(context):
        if not holds_at(bound, point, context.calculator):
            return f"does not meet {quote_node(bound)}"
    is_allowed = check_assumptions(
        context.compute_value(value), context.compute_value(context.unknown)
    )
    if is_allowed is False and context.compute_value(value).is_real:
        return f"is not allowed for {quote_node(context.unknown)}"
    return None


def _quote_sides(value: Node, context: Context) -> str:
    sides = [
        derive_result(substitute_node(side, context.unknown, value), COLLECT, context)
        for side in context.problem.children
    ]
    return quote_node(context.problem._replace(children=tuple(sides)))


def drop_false_roots(line: Node, context: Context) -> Step | None:
    kept: list[Node] = []
    rejections: list[str] = []
    for case in _list_cases(line, context):
        reasons = [
            _find_rejection_reason(value, context)
            for value in _list_members(case, _SAMPLE_INDEXES, context)
        ]
        if reasons and all(reasons):
            rejections.append(f"{quote_node(case)} {reasons[0]}.")
        else:
            kept.append(case)
    if not rejections:
        return None
    return Step(
        join_statements("disjunction", kept),
        "Check each solution",
        "Put each value into the original equation.",
        working="\n".join(rejections),
    )


def describe_check(answer: Node, context: Context) -> str:
    """Say that the values fit, for a kind of equation whose method can add false ones."""
    problem = context.problem
    may_gain_roots = any(map(context.has_unknown, list_restrictions(problem))) or has_call(
        problem, "Abs"
    )
    if (
        not may_gain_roots
        or not is_equation(problem)
        or list_names(problem) != [context.unknown.text]
    ):
        return ""
    cases = [case for case in _list_cases(answer, context) if is_constant(case.children[1])]
    if not cases:
        return ""
    *others, last = map(quote_node, cases)
    subject = f"{', '.join(others)} and {last} satisfy" if others else f"{last} satisfies"
    return f"Check: {subject} the original equation."


def _includes_family(outer: tuple[Expr, Expr], inner: tuple[Expr, Expr]) -> bool:
    """Each family is an offset and a period."""
    return (inner[1] / outer[1]).is_Integer and ((inner[0] - outer[0]) / outer[1]).is_Integer


def normalize_families(line: Node, context: Context) -> Step | None:
    """Start each family within its first period, and drop one that another includes."""
    integers = [context.abstract_node(name) for name in list_integer_names(context.conditions)]
    cases = _list_cases(line, context) if integers else ()
    values = [context.abstract_node(case.children[1]).expand() for case in cases]
    families = [(value.subs(integers[0], 0), value.coeff(integers[0])) for value in values]
    if not all(period != 0 and (offset / period).is_Rational for offset, period in families):
        return None
    reduced = dict.fromkeys(
        (offset if -1 < offset / period < 1 else offset / period % 1 * period, period)
        for offset, period in families
    )
    kept = [
        family
        for family in reduced
        if not any(
            _includes_family(other, family) and not _includes_family(family, other)
            for other in reduced
        )
    ]
    if kept == families:
        return None
    sums = (
        create_sum(
            context.write_value(term) for term in (offset, period * integers[0]) if term != 0
        )
        for offset, period in kept
    )
    answer = join_statements(
        "disjunction", (create_relation(context.unknown, "=", item) for item in sums)
    )
    return Step(
        answer,
        "Write each solution only once"
        if len(kept) < len(families)
        else "Start from the first turn",
    )


def _has_unreached_end(members: list[Node], bounds: list[Node], context: Context) -> bool:
    """Whether an end of the interval that `bounds` give lies beyond the first or last member."""
    differences = list_differences(Node("system", tuple(bounds)), context.calculator)
    ends = build_sign_chart(differences, context.compute_value(context.unknown)).points
    values = [context.compute_value(member) for member in members]
    return any(
        get_sign((end - outer) / (outer - inner)) is Sign.POSITIVE
        for outer, inner in ((values[0], values[1]), (values[-1], values[-2]))
        for end in ends
    )


def list_angles_in_range(line: Node, context: Context) -> Step | None:
    """Replace periodic solutions with their members between the bounds that the problem gives."""
    parts = list_parts("system", line)
    bounds = [*filter(is_inequality, parts), *list_bounds(context)]
    others = [part for part in parts if not is_inequality(part)]
    cases = _list_cases(others[0], context) if len(others) == 1 and bounds else ()
    if all(is_constant(case.children[1]) for case in cases):
        return None
    values: dict[Expr, Node] = {}
    for case in cases:
        members = _list_members(case, _FAMILY_INDEXES, context)
        fits = [
            all(
                holds_at(bound, _create_point(member, context), context.calculator)
                for bound in bounds
            )
            for member in members
        ]
        if not members:
            return None
        if len(members) > 1 and (
            fits[0] or fits[-1] or _has_unreached_end(members, bounds, context)
        ):
            return None
        values |= {
            approximate_number(context.compute_value(member)).round(12): member
            for member, is_inside in zip(members, fits, strict=True)
            if is_inside
        }
    answer = (create_relation(context.unknown, "=", values[key]) for key in sorted(values))
    hint = "Try the whole numbers 0, 1, 2 and so on, and the negative ones, in each case."
    return Step(join_statements("disjunction", answer), "List the solutions in the interval", hint)
