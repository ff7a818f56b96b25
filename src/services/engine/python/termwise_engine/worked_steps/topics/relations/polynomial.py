"""Equations that are polynomials in the unknown, or in one function of it."""

from dataclasses import replace
from functools import reduce

from sympy import Expr, Poly, gcd

from ...context import Context
from ...formula.shapes import (
    create_root,
    has_brackets,
    has_plus_minus,
    is_rational,
    read_integer,
)
from ...formula.source import quote_node
from ...formula.tree import (
    ONE,
    ZERO,
    Node,
    create_negation,
    create_power,
    create_quotient,
    is_sum,
    join_statements,
    list_factors,
    list_terms,
    split_power,
    split_sign,
)
from ...rules import Step, Table
from ...strategy import find_next_steps
from ..factoring import FACTOR, FINISH_GROUPING, is_reducible
from ..fractions import is_polynomial
from .linear import divide_sides
from .sides import (
    conclude_no_solution,
    create_equation,
    is_equation,
    is_real_problem,
    is_solved,
    list_kernels,
    move_terms,
    on_equation,
    require_real_root,
)


@on_equation
def split_zero_product(left: Node, right: Node, context: Context) -> Step | None:
    factors = list_factors(split_sign(left)[1])
    powers = [(factor, *split_power(factor)) for factor in factors if context.has_unknown(factor)]
    bases = [
        base if (read_integer(exponent) or 0) > 0 else factor for factor, base, exponent in powers
    ]
    if right != ZERO or len(bases) < 2:
        return None
    return Step(
        join_statements("disjunction", (create_equation(base, ZERO) for base in bases)),
        "Set each factor to 0",
        "A product is 0 only when one of its factors is 0.",
        context.require_nonzero(*(factor for factor in factors if not context.has_unknown(factor))),
    )


@on_equation
def take_root(left: Node, right: Node, context: Context) -> Step | None:
    base, exponent = split_power(left)
    degree = read_integer(exponent) or 0
    if degree < 2 or context.has_unknown(right):
        return None
    name = {2: "square root", 3: "cube root"}.get(degree, f"{degree}th root")
    title = f"Take the {name} of both sides"
    if right == ZERO:
        return Step(create_equation(base, ZERO), title)
    root = create_root(right, degree)
    root = (
        context.write_value(context.compute_value(root))
        if context.compute_value(root).is_Rational
        else root
    )
    if degree % 2:
        return Step(create_equation(base, root), title)
    value = context.compute_value(right)
    if value.is_negative and is_real_problem(context):
        return conclude_no_solution(
            f"{quote_node(left)} is never negative, so it can’t be {quote_node(right)}"
        )
    conditions = require_real_root(right, context)
    result = create_equation(base, create_negation(root, "±"))
    return Step(result, title, "There is a positive root and a negative one.", conditions)


@on_equation
def take_symbolic_root(left: Node, right: Node, context: Context) -> Step | None:
    """`(1 + r)**n = c`, for a positive base."""
    base, exponent = split_power(left)
    if is_rational(exponent) or context.has_unknown(exponent) or context.has_unknown(right):
        return None
    reciprocal = create_quotient(ONE, exponent)
    conditions = (*context.require_positive(right), *context.require_nonzero(exponent))
    title = f"Raise both sides to the power {quote_node(reciprocal)}"
    return Step(
        create_equation(base, create_power(right, reciprocal)), title, conditions=conditions
    )


def move_all_to_left(node: Node, context: Context) -> Step | None:
    if node.kind != "relation" or len(node.children) != 2 or has_plus_minus(node):
        return None
    left, right = node.children
    if right == ZERO or not context.has_unknown(node) or is_solved(node, context):
        return None
    step = move_terms(node, list_terms(right), context, "Get 0 on one side.")
    difference = step.result.children[0]
    title = "Move every term to one side" if is_sum(right) else step.title
    if not any(map(has_brackets, list_terms(difference))) and is_polynomial(difference, context):
        value = context.abstract_node(difference)
        if (
            is_equation(node)
            and _has_negative_lead(value, context)
            and not _has_negative_lead(context.abstract_node(left), context)
        ):
            value, title = -value, "Move every term to one side"
        difference = context.write_value(value)
    return replace(step, result=node._replace(children=(difference, ZERO)), title=title)


def _has_negative_lead(value: Expr, context: Context) -> bool:
    polynomial = value.as_poly(context.abstract_node(context.unknown))
    return (
        polynomial is not None
        and polynomial.degree() > 0
        and polynomial.LC().could_extract_minus_sign()
    )


def divide_by_common_number(node: Node, context: Context) -> Step | None:
    """Divide by the common factor of the coefficients, signed so that the first is positive."""
    if node.kind != "relation" or node.children[1:] != (ZERO,) or not is_sum(node.children[0]):
        return None
    left = node.children[0]
    if (
        any(map(has_brackets, left.children))
        or not is_polynomial(left, context)
        or not context.has_unknown(left)
    ):
        return None
    polynomial = Poly(context.abstract_node(left))
    if not (polynomial.domain.is_ZZ or polynomial.domain.is_QQ):
        return None
    divisor = reduce(gcd, polynomial.coeffs()) * (-1 if polynomial.LC() < 0 else 1)
    if divisor == 1 or (divisor == -1 and len(list_kernels(left, context)) > 1):
        return None
    return divide_sides(
        node, context.write_value(divisor), context, "Make the coefficients simpler."
    )


def _factor_left_side(node: Node, rules: Table, context: Context) -> list[Step] | None:
    if node.kind != "relation" or node.children[1:] != (ZERO,) or has_plus_minus(node):
        return None
    left = node.children[0]
    if not context.has_unknown(left):
        return None
    steps = find_next_steps(left, rules, context)
    return [
        replace(
            step,
            result=node._replace(children=(step.result, ZERO)),
            title="Factor the left side" if step.title == "Factor the trinomial" else step.title,
        )
        for step in steps
    ]


def finish_grouping(node: Node, context: Context) -> list[Step] | None:
    """Finish factoring in pairs. This rule precedes collecting and expanding, which undo it."""
    is_sum_of_terms = node.kind == "relation" and is_sum(node.children[0])
    steps = _factor_left_side(node, FINISH_GROUPING, context) if is_sum_of_terms else None
    if not steps or not is_reducible(context.abstract_node(node.children[0]).expand()):
        return None
    return steps


def factor_left_side(node: Node, context: Context) -> list[Step] | None:
    return _factor_left_side(node, FACTOR, context)
