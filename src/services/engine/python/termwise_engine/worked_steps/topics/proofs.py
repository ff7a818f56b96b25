"""Proving a trigonometric identity."""

from dataclasses import replace

from ..context import Context
from ..formula.tree import (
    ONE,
    Node,
    create_product,
    create_relation,
    create_sum,
    is_sum,
    list_terms,
    split_quotient,
)
from ..rules import Step
from ..strategy import derive_steps
from .identities import UNFOLD, list_paths


def _sort_operands(node: Node) -> Node:
    """Return a tree that is the same for every order of the terms and the factors."""
    inner = node._replace(children=tuple(map(_sort_operands, node.children)))
    if inner.kind == "product":
        return inner._replace(children=tuple(sorted(inner.children)))
    return create_sum(sorted(list_terms(inner))) if is_sum(inner) else inner


def prove_identity(line: Node, context: Context) -> list[Step] | None:
    """Transform the two sides until they are the same, with as few steps as possible."""
    if line.kind != "relation" or is_proved(line, context):
        return None
    left_forms, right_forms = (
        {
            _sort_operands(path[length - 1].result if length else side): path[:length]
            for path in reversed(list_paths(side, context))
            for length in range(len(path), -1, -1)
        }
        for side in line.children
    )
    matching_paths = [
        (steps, right_forms[form]) for form, steps in left_forms.items() if form in right_forms
    ]
    if not matching_paths:
        return _cross_multiply(line, context)
    left_steps, right_steps = min(matching_paths, key=lambda pair: len(pair[0]) + len(pair[1]))
    left, right = line.children
    steps = [replace(step, result=create_relation(step.result, "=", right)) for step in left_steps]
    left = left_steps[-1].result if left_steps else left
    return steps + [
        replace(step, result=create_relation(left, "=", step.result)) for step in right_steps
    ]


def _cross_multiply(line: Node, context: Context) -> list[Step] | None:
    steps: list[Step] = []
    sides = list(line.children)
    for index, side in enumerate(line.children):
        for step in derive_steps(side, UNFOLD, context):
            sides[index] = step.result
            steps.append(replace(step, result=line._replace(children=tuple(sides))))
    (a, b), (c, d) = map(split_quotient, sides)
    if b == d == ONE:
        return None
    result = create_relation(create_product([a, d]), "=", create_product([c, b]))
    conditions = context.require_nonzero(b, d)
    return [*steps, Step(result, "Multiply both sides by the denominators", conditions=conditions)]


def is_proved(line: Node, _context: Context) -> bool:
    return line.kind == "relation" and len(set(map(_sort_operands, line.children))) == 1
