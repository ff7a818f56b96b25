"""The rules that give a limit its value, or pass it on to the parts of the function."""

from sympy import Abs, Expr, Mul, Pow, Rel, S, cos, sign, sin

from ....calculus.generic_case import evaluate_generic_case
from ....calculus.limits import evaluate_one_side, select_pieces
from ....errors import RefusalError
from ....nodes import is_undefined
from ...formula.source import quote_node
from ...formula.tree import (
    ZERO,
    Node,
    contains_node,
    create_negation,
    has_call,
    is_call,
    split_quotient,
    split_sign,
    substitute_node,
    walk_nodes,
)
from ...rules import Step
from .limit_forms import LimitProblem, limit_rule

_JUMP_NAMES = ("Heaviside", "Piecewise", "acot", "ceiling", "floor", "sign")


def _evaluate_limit(limit: LimitProblem) -> tuple[Node, tuple[Node, ...]]:
    """Return the value and its conditions. A limit that does not exist is refused here."""
    conditions: list[Rel] = []
    value = evaluate_generic_case(limit.context.compute_value(limit.node), conditions)
    return limit.context.write_value(value), tuple(map(limit.context.write_value, conditions))


@limit_rule
def substitute_point(limit: LimitProblem) -> Step | None:
    _, variable, point, *_ = limit.node.children
    if not contains_node(limit.function, variable):
        return Step(limit.function, "The limit of a constant is that constant")
    if limit.point.is_infinite or has_call(limit.function, *_JUMP_NAMES):
        return None
    result = substitute_node(limit.function, variable, point)
    try:
        is_defined = not is_undefined(limit.context.compute_value(result))
    except RefusalError:
        return None
    # SymPy takes `0**0` to be 1.
    powers = [power for power in limit.value.atoms(Pow) if power.exp.has(limit.variable)]
    if not is_defined or not all(map(limit.follows_from_operands, powers)):
        return None
    title = f"Substitute {quote_node(variable)} = {quote_node(point)}"
    return Step(result, title, "The function is continuous there.")


@limit_rule
def select_case(limit: LimitProblem) -> Step | None:
    """Replace an absolute value or a piecewise function with the case that holds near the point."""
    variable = limit.node.children[1]
    calls = (node for node in walk_nodes(limit.function) if is_call(node, "Abs", "Piecewise"))
    node = next((call for call in calls if contains_node(call, variable)), None)
    if node is None or not limit.point.is_number:
        return None
    _evaluate_limit(limit)
    cases = {_select_case(limit, node, side) for side in limit.sides}
    if len(cases) > 1:
        return _split_sides(limit)
    (case,) = cases
    return case and Step(
        limit.replace_function(substitute_node(limit.function, node, case)),
        f"Use {quote_node(node)} = {quote_node(case)}"
        if node.text == "Abs"
        else "Use the piece that applies",
        f"Decide which case holds as {limit.describe_approach()}.",
    )


def _select_case(limit: LimitProblem, node: Node, side: str) -> Node | None:
    context = limit.context
    if node.text == "Piecewise":
        return context.write_value(
            select_pieces(context.compute_value(node), limit.variable, limit.point, side)
        )
    argument = node.children[0]
    value = evaluate_one_side(
        sign(context.compute_value(argument)), limit.variable, limit.point, side
    )
    return {S.One: argument, S.NegativeOne: create_negation(argument)}.get(value)


def _split_sides(limit: LimitProblem) -> Step:
    value, conditions = _evaluate_limit(limit)
    working = f"The limits from the left and from the right are both {quote_node(value)}"
    hint = "The function has a different formula on each side."
    return Step(value, "Compare the two one-sided limits", hint, conditions, working)


@limit_rule
def read_determinate_form(limit: LimitProblem) -> Step | None:
    numerator, denominator = limit.quotient
    if limit.describe_quotient() or not all(map(limit.is_determinate, (numerator, denominator))):
        return None
    return _read_parts(limit)


@limit_rule
def combine_limits_of_parts(limit: LimitProblem) -> Step | None:
    """A product or a sum with an infinite part, to which the limit laws do not apply."""
    is_compound = limit.function.kind in ("sum", "product") and len(limit.function.children) > 1
    return _read_parts(limit) if is_compound and limit.follows_from_operands(limit.value) else None


def _read_parts(limit: LimitProblem) -> Step:
    denominator = limit.quotient[1]
    value, conditions = _evaluate_limit(limit)
    parts = split_quotient(limit.function) if denominator != 1 else limit.function.children
    variable, context = limit.node.children[1], limit.context
    working = "\n".join(
        f"{quote_node(part)} → "
        + quote_node(context.write_value(limit.find_limit(context.compute_value(part))))
        for part in parts
        if part != variable and contains_node(part, variable) and part.kind != "tuple"
    )
    if denominator != 1 and limit.find_limit(denominator) == 0:
        hint = "The numerator does not tend to 0, so the size of the quotient grows without bound."
        return Step(value, "Find the sign as the denominator tends to 0", hint, conditions, working)
    title = f"Let {limit.describe_approach()}"
    return Step(value, title, "Find what each part tends to.", conditions, working)


@limit_rule
def squeeze_bounded_factor(limit: LimitProblem) -> Step | None:
    sinusoids = [part for part in Mul.make_args(limit.value) if _is_oscillating(limit, part)]
    envelope = limit.value / Mul(*sinusoids)
    if not sinusoids or limit.find_limit(envelope) != 0:
        return None
    bound, sinusoid = (limit.context.write_value(item) for item in (Abs(envelope), Mul(*sinusoids)))
    chain = " ≤ ".join(map(quote_node, (create_negation(bound), limit.function, bound)))
    working = f"{chain}, and both bounds tend to 0"
    hint = f"{quote_node(sinusoid)} stays between −1 and 1."
    return Step(ZERO, "Use the squeeze theorem", hint, working=working)


def _is_oscillating(limit: LimitProblem, factor: Expr) -> bool:
    base, exponent = factor.as_base_exp()
    is_sinusoid = isinstance(base, sin | cos) and exponent.is_positive
    return bool(base == -1 or (is_sinusoid and limit.find_limit(base) is None))


@limit_rule
def apply_limit_laws(limit: LimitProblem) -> Step | None:
    """Take the limit of each operand, if all of those are finite and combine to a value."""
    function, variable = limit.function, limit.node.children[1]
    if function.kind not in ("sum", "product", "quotient", "power", "call") or is_call(
        function, *_JUMP_NAMES
    ):
        return None
    if split_sign(function)[0]:
        return None
    limits = [
        limit.find_limit(limit.context.compute_value(operand)) for operand in function.children
    ]
    if any(value is None or value.has(S.Infinity, S.NegativeInfinity) for value in limits):
        return None
    try:
        combined = limit.context.compute_value(
            function._replace(children=tuple(map(limit.context.write_value, limits)))
        )
    except RefusalError:
        return None
    if is_undefined(combined) or (function.kind == "power" and limits[0] == 0):
        return None
    operands = [
        limit.replace_function(part) if contains_node(part, variable) else part
        for part in function.children
    ]
    title = (
        "Take the limit inside"
        if function.kind in ("call", "power")
        else "Take the limit of each part"
    )
    return Step(
        function._replace(children=tuple(operands)), title, "Each part has a limit of its own."
    )


@limit_rule
def take_out_minus_sign(limit: LimitProblem) -> Step | None:
    is_negative, magnitude = split_sign(limit.function)
    result = create_negation(limit.replace_function(magnitude))
    return Step(result, "Take out the minus sign") if is_negative else None
