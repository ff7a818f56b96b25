"""Implicit differentiation."""

from sympy import Add, Dummy, Expr, expand_mul, factor

from ....forms import create_fraction, multiply_out
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import (
    ZERO,
    Node,
    contains_node,
    create_product,
    create_relation,
    create_sum,
    create_symbol,
    has_call,
    is_call,
    substitute_node,
    walk_nodes,
)
from ...rules import Step
from .calls import CALL_NAMES, create_derivative, has_pending_call

_X, _Y = create_symbol("x"), create_symbol("y")
_Y_OF_X = Node("undefinedCall", (_X,), "y")


def _read_curve(problem: Node) -> Node | None:
    """Return the equation in `x` and `y` that `problem` is, or asks to differentiate."""
    match problem:
        case Node("call", (curve, variable), "Derivative") if variable == _X:
            return curve if curve.operators == ("=",) else None
        case Node("call", (curve, dependent, variable), "idiff") if (dependent, variable) == (
            _Y,
            _X,
        ):
            return curve if curve.operators == ("=",) else create_relation(curve, "=", ZERO)
        case Node("relation", _, _, ("=",)) if not has_call(problem, "Matrix", *CALL_NAMES):
            has_both = contains_node(problem, _X) and (
                contains_node(problem, _Y) or contains_node(problem, _Y_OF_X)
            )
            return problem if has_both and _Y not in problem.children else None
        case Node("relation", sides, _, ("=",)) if contains_node(problem, _Y):
            operands = [
                side.children[0]
                if side.children[1:] == (_X,) and is_call(side, "Derivative")
                else side
                for side in sides
            ]
            is_differentiated = all(
                side == ZERO or side != operand
                for side, operand in zip(sides, operands, strict=True)
            )
            return problem._replace(children=tuple(operands)) if is_differentiated else None
    return None


def is_curve(problem: Node, _context: Context) -> bool:
    return _read_curve(problem) == problem


def asks_for_implicit_derivative(problem: Node, _context: Context) -> bool:
    return _read_curve(problem) not in (None, problem)


def differentiate_both_sides(line: Node, _context: Context) -> Step | None:
    if (curve := _read_curve(line)) is None:
        return None
    left, right = (
        create_derivative(substitute_node(side, _Y, _Y_OF_X), _X) for side in curve.children
    )
    return Step(
        create_relation(left, "=", right),
        "Differentiate both sides, with $y$ as a function of $x$",
        "Every term with $y$ needs the chain rule.",
        is_equivalent=False,
    )


def isolate_derivative(line: Node, context: Context) -> list[Step] | None:
    """Solve an equation that is linear in the one derivative that it holds."""
    derivatives = {node for node in walk_nodes(line) if is_call(node, "Derivative")}
    if line.operators != ("=",) or len(derivatives) != 1 or has_pending_call(line):
        return None
    (derivative,) = derivatives
    if line.children[0] == derivative and not contains_node(line.children[1], derivative):
        return None
    slope = Dummy()
    left, right = (
        context.compute_value(side).xreplace({context.compute_value(derivative): slope})
        for side in line.children
    )
    terms = Add.make_args(_distribute_terms(left) - _distribute_terms(right))
    coefficients = [term / slope for term in terms if term.has(slope)]
    coefficient, constant = Add(*coefficients), -Add(*(t for t in terms if not t.has(slope)))
    if coefficient == 0 or coefficient.has(slope):
        return None

    def create_equation(factors: list[Expr]) -> Node:
        products = [create_product([context.write_value(item), derivative]) for item in factors]
        return create_relation(create_sum(products), "=", context.write_value(constant))

    name = quote_node(derivative)
    answer = context.write_value(_reduce_quotient(constant, coefficient))
    steps = [
        Step(create_equation(coefficients), f"Collect the terms with {name} on the left"),
        Step(create_equation([coefficient]), f"Factor out {name}"),
        Step(
            create_relation(derivative, "=", answer),
            f"Divide both sides by {quote_node(context.write_value(coefficient))}",
            conditions=(create_relation(context.write_value(coefficient), "!=", ZERO),)
            if coefficient.is_zero is None
            else (),
        ),
    ]
    previous_lines = [line, *(step.result for step in steps)]
    return [
        step
        for step, previous in zip(steps, previous_lines, strict=False)
        if step.result != previous
    ]


def _distribute_terms(side: Expr) -> Expr:
    return Add(
        *(
            part
            for term in Add.make_args(side)
            for part in Add.make_args(expand_mul(term, deep=False))
        )
    )


def _reduce_quotient(numerator: Expr, denominator: Expr) -> Expr:
    above, below = factor(numerator / denominator).as_numer_denom()
    return create_fraction(multiply_out(above), multiply_out(below))
