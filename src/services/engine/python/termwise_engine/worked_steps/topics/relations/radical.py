"""Equations with the unknown under a root, or between absolute value bars."""

from collections.abc import Callable

from ...context import Context
from ...formula.shapes import create_root, is_rational, read_root
from ...formula.source import quote_node
from ...formula.tree import (
    ZERO,
    Node,
    create_integer,
    create_power,
    create_product,
    create_relation,
    is_call,
    is_sum,
    join_statements,
    negate_node,
    split_sign,
)
from ...rules import Step
from .sides import (
    conclude_no_solution,
    get_difference,
    is_equation,
    list_kernels,
    list_unknown_terms,
    on_equation,
    split_term,
)


def write_power_as_root(node: Node, context: Context) -> Step | None:
    if node.kind != "power" or not context.has_unknown(node) or not is_rational(node.children[1]):
        return None
    exponent = context.compute_value(node.children[1])
    if exponent.is_Integer or exponent < 0:
        return None
    result = create_power(create_root(node.children[0], exponent.q), create_integer(exponent.p))
    return Step(result, "Write the power as a root")


def _read_multiple(
    side: Node, is_kernel: Callable[[Node], object], context: Context
) -> tuple[Node, Node] | None:
    """Return the coefficient and the kernel, if `side` is a multiple of one such kernel."""
    if is_sum(side) or not context.has_unknown(side):
        return None
    coefficient, part = split_term(side, context)
    return (coefficient, part) if is_kernel(part) else None


def _raise_side(side: Node, degree: int, context: Context) -> Node:
    multiple = _read_multiple(side, read_root, context)
    root = read_root(multiple[1]) if multiple else None
    if not multiple or not root or root[1] != degree:
        power = create_power(side, create_integer(degree))
        return context.write_value(context.compute_value(power)) if is_rational(side) else power
    return create_product(
        [context.write_value(context.abstract_node(multiple[0]) ** degree), root[0]]
    )


@on_equation
def raise_both_sides(left: Node, right: Node, context: Context) -> Step | None:
    roots = [
        read_root(multiple[1])
        for side in (left, right)
        if (multiple := _read_multiple(side, read_root, context))
    ]
    if not roots or not roots[0]:
        return None
    degree = roots[0][1]
    is_even_root = degree % 2 == 0 and read_root(left) and not context.has_unknown(right)
    if is_even_root and context.compute_value(right).is_negative:
        return conclude_no_solution(
            f"{quote_node(left)} is never negative, so it can’t be {quote_node(right)}"
        )
    needs_sign = is_even_root and not context.compute_value(right).is_nonnegative
    title = {2: "Square both sides", 3: "Cube both sides"}.get(
        degree, f"Raise both sides to the power {degree}"
    )
    return Step(
        create_relation(
            _raise_side(left, degree, context), "=", _raise_side(right, degree, context)
        ),
        title,
        "That undoes the root."
        + (" It can add false solutions, so check at the end." if degree % 2 == 0 else ""),
        (create_relation(right, ">=", ZERO),) if needs_sign else (),
    )


def _isolate_kernel(
    node: Node, is_kernel: Callable[[Node], object], title: str, context: Context
) -> Step | None:
    left, right = node.children
    kernels = [
        part
        for term in list_unknown_terms(node, context)
        if is_kernel(part := split_term(term, context)[1])
    ]
    if not kernels:
        return None
    difference = get_difference(left, right, context)
    term = difference.coeff(context.abstract_node(kernels[0])) * context.abstract_node(kernels[0])
    sign = -1 if term.could_extract_minus_sign() else 1
    sides = (context.write_value(sign * term), context.write_value(sign * (term - difference)))
    return Step(node._replace(children=sides), title, "Move every other term to the other side.")


@on_equation
def isolate_root(left: Node, right: Node, context: Context) -> Step | None:
    return _isolate_kernel(
        create_relation(left, "=", right), read_root, "Get the root by itself", context
    )


def _is_absolute_value(node: Node) -> bool:
    return is_call(node, "Abs")


@on_equation
def split_absolute_value(left: Node, right: Node, context: Context) -> Step | None:
    multiples = [_read_multiple(side, _is_absolute_value, context) for side in (left, right)]
    conditions: tuple[Node, ...] = ()
    if (
        multiples[0]
        and multiples[1]
        and not any(split_sign(item[0])[0] for item in multiples if item)
    ):
        left, right = (create_product([item[0], item[1].children[0]]) for item in multiples if item)
    elif _is_absolute_value(left) and not any(
        map(_is_absolute_value, list_kernels(right, context))
    ):
        value = context.compute_value(right)
        if value.is_negative:
            return conclude_no_solution(
                f"An absolute value is never negative, so it can’t be {quote_node(right)}"
            )
        conditions = () if value.is_nonnegative else (create_relation(right, ">=", ZERO),)
        left = left.children[0]
    else:
        return None
    cases = (create_relation(left, "=", side) for side in (right, negate_node(right)))
    hint = "What is between the bars is either the other side or its negative."
    return Step(
        join_statements("disjunction", cases),
        "Split it into two cases" if right != ZERO else "Only 0 has the absolute value 0",
        hint,
        conditions,
    )


def isolate_absolute_value(node: Node, context: Context) -> Step | None:
    if not is_equation(node):
        return None
    if len(list(filter(_is_absolute_value, list_kernels(node, context)))) != 1:
        return None
    step = _isolate_kernel(node, _is_absolute_value, "Get the absolute value by itself", context)
    return step if step and _is_absolute_value(step.result.children[0]) else None
