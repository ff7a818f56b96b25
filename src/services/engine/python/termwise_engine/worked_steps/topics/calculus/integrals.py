"""The rules around an integral. `calculus.integration` chooses its method."""

from dataclasses import replace
from itertools import pairwise

from sympy import Abs, Add, Expr, Integral, Rel, Symbol, cot, log, tan

from ....calculus.antiderivatives import find_verified_plan
from ....calculus.generic_case import evaluate_generic_case
from ....calculus.integration import LogAbs, Plan, resolve_logarithms, simplify_antiderivative
from ....calculus.pieces import Piece, find_breakpoints, split_into_pieces
from ....calculus.quadrature import are_finite_reals
from ....real_analysis.model import UnsolvableError
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import (
    Node,
    contains_node,
    create_sum,
    has_call,
    is_call,
    list_factors,
    list_names,
    list_terms,
    replace_children,
    replace_nodes,
    split_quotient,
    split_sign,
    substitute_node,
    walk_nodes,
)
from ...rules import NoStepsError, Step
from .answers import is_reordering, simplify_formula
from .calls import has_pending_call, is_pending, list_sides
from .integral_plans import write_plan

_CONSTANT_NAMES = ("C", "K")
_CONSTANT_HINT = "A constant has the derivative 0, so any constant can be added."


def integrate_first_integral(line: Node, context: Context) -> list[Step] | None:
    """Work out the leftmost integral that contains no other call."""
    node = next(filter(_is_innermost_integral, walk_nodes(line)), None)
    if node is None:
        return None
    integral = context.compute_value(node)
    steps = _split_range(integral, context) or _follow_plan(integral, line, context)
    return [replace(step, result=substitute_node(line, node, step.result)) for step in steps]


def _is_innermost_integral(node: Node) -> bool:
    return (
        is_call(node, "Integral")
        and len(node.children) == 2
        and not has_pending_call(node.children[0])
    )


def _split_range(integral: Integral, context: Context) -> list[Step]:
    """Split a definite integral where its integrand changes its case or is undefined."""
    variable, *limits = integral.limits[0]
    pieces = split_into_pieces(integral.function, variable, *limits) if len(limits) == 2 else []
    if not pieces or pieces[0] == (integral.function, *limits):
        return []
    # A divergent integral is refused here, with its reason.
    evaluate_generic_case(integral, [])
    return [_write_pieces(pieces, variable, context)]


def _write_pieces(pieces: list[Piece], variable: Symbol, context: Context) -> Step:
    terms = [
        context.write_value(Integral(function, (variable, *ends))) for function, *ends in pieces
    ]
    if len(pieces) == 1:
        return Step(terms[0], "Use the form that the integrand has between the limits")
    points = " and ".join(quote_node(context.write_value(start)) for _, start, _ in pieces[1:])
    hint = "Find where the integrand, or the substitution that it needs, has a break."
    return Step(create_sum(terms), f"Split the integral at {points}", hint)


def _list_continuous_pieces(plan: Plan, lower: Expr, upper: Expr) -> list[Piece]:
    """Split at the poles of a substitution such as `u = tan(x)`."""
    if not (plan.antiderivative.has(tan, cot) and are_finite_reals(lower, upper) and lower < upper):
        return []
    try:
        points = find_breakpoints(
            Add(*plan.antiderivative.atoms(tan, cot)), plan.variable, lower, upper
        )
    except UnsolvableError:
        return []
    return [(plan.integrand, start, end) for start, end in pairwise(points)]


def _follow_plan(integral: Integral, line: Node, context: Context) -> list[Step]:
    variable, *limits = integral.limits[0]
    names = [
        name for node in (line, context.problem, *context.conditions) for name in list_names(node)
    ]
    plan = find_verified_plan(integral.function, variable, [*names, *context.used_names])
    if plan is None or len(limits) == 1:
        raise NoStepsError(f"no method integrates {integral.function}")
    if not limits:
        return write_plan(plan, None, context)
    conditions: list[Rel] = []
    evaluate_generic_case(integral, conditions)
    if len(pieces := _list_continuous_pieces(plan, *limits)) > 1:
        return [_write_pieces(pieces, variable, context)]
    first, *later = write_plan(plan, (limits[0], limits[1]), context)
    return [
        replace(first, conditions=(*map(context.write_value, conditions), *first.conditions)),
        *later,
    ]


def substitute_back(line: Node, context: Context) -> Step | None:
    """Undo the last substitution that a line of the user's has left in place."""
    for condition in reversed(context.conditions):
        new, definition = condition.children[0], condition.children[-1]
        is_definition = condition.operators == ("=",) and new.kind == "symbol"
        if is_definition and contains_node(line, new) and not contains_node(context.problem, new):
            return Step(
                substitute_node(line, new, definition), f"Substitute back {quote_node(condition)}"
            )
    return None


def insert_values(line: Node, context: Context) -> Step | None:
    def insert_value(node: Node) -> Node | None:
        is_ready = (
            is_call(node, "Subs")
            and is_pending(node)
            and not has_call(node.children[0], "Derivative", "Integral", "Limit")
        )
        return substitute_node(*node.children) if is_ready else None

    result = replace_nodes(line, insert_value)
    if has_call(context.problem, "Integral"):
        hint = "Subtract the value at the lower limit from the value at the upper limit."
        return Step(result, "Put in the upper and lower limits", hint)
    return Step(result, "Put in the value")


def evaluate_improper_limit(node: Node, context: Context) -> Step | None:
    if not is_call(node, "Limit") or has_call(context.problem, "Limit"):
        return None
    conditions: list[Rel] = []
    value = evaluate_generic_case(context.compute_value(node), conditions)
    hint = "The integral is improper, so its antiderivative’s value at this end is a limit."
    return Step(
        context.write_value(value),
        "Find the limit",
        hint,
        tuple(map(context.write_value, conditions)),
    )


def add_constant(line: Node, context: Context) -> Step | None:
    """End an antiderivative with its constant, which also takes in the constant terms."""
    sides, problem_sides = list(list_sides(line)), list_sides(context.problem)
    indexes = [index for index, side in enumerate(problem_sides) if _needs_constant(side)]
    if not indexes or has_pending_call(line) or has_constant(line, context):
        return None
    index = indexes[-1] if len(sides) == len(problem_sides) else -1
    original = sides[index]
    simplified = _simplify_side(original, problem_sides[indexes[-1]], context)
    is_simplified = not is_reordering(original, simplified)
    sides[index] = create_sum(
        [simplified if is_simplified else original, context.create_variable(_CONSTANT_NAMES)]
    )
    title = f"{'Simplify, and add' if is_simplified else 'Add'} the constant of integration"
    return Step(
        replace_children(line, sides) if len(sides) > 1 else sides[0], title, _CONSTANT_HINT
    )


def has_constant(line: Node, context: Context) -> bool:
    return not set(list_names(line)) <= set(list_names(context.problem))


def _needs_constant(side: Node) -> bool:
    """Whether a term of `side` is a constant multiple of an indefinite integral."""
    for term in list_terms(side):
        numerator, denominator = split_quotient(split_sign(term)[1])
        *others, integral = sorted(
            list_factors(numerator), key=lambda part: is_call(part, "Integral")
        )
        if (
            not is_call(integral, "Integral")
            or (variable := integral.children[-1]).kind != "symbol"
        ):
            continue
        if not any(contains_node(part, variable) for part in (*others, denominator)):
            return True
    return False


def _simplify_side(side: Node, problem_side: Node, context: Context) -> Node:
    if not is_call(problem_side, "Integral") or len(problem_side.children) > 2:
        return simplify_formula(side, context)
    integral = context.compute_value(problem_side)
    value = simplify_antiderivative(_read_logarithms(side, context), integral.variables[-1])
    return context.write_value(resolve_logarithms(value, integral.function))


def _read_logarithms(node: Node, context: Context) -> Expr:
    return context.compute_value(node).replace(
        lambda part: isinstance(part, log) and isinstance(part.args[0], Abs),
        lambda part: LogAbs(part.args[0].args[0]),
    )
