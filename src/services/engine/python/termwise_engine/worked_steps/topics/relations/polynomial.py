"""Equations that are polynomials in the unknown, or in one function of it."""

from dataclasses import replace
from functools import reduce

from sympy import Expr, Poly, gcd

from ...context import Context
from ...formula.domain import list_branches
from ...formula.patterns import fill
from ...formula.shapes import (
    create_root,
    has_brackets,
    has_plus_minus,
    is_rational,
    is_statement,
    read_integer,
    read_root,
)
from ...formula.source import quote
from ...formula.tree import (
    ONE,
    TWO,
    ZERO,
    Node,
    create_negation,
    create_power,
    create_quotient,
    create_relation,
    create_sum,
    is_sum,
    join_statements,
    list_factors,
    list_terms,
    split_power,
    split_sign,
    walk,
)
from ...rules import Step, Table
from ...strategy import derive_result, find_next_steps
from .. import numbers, powers
from ..factoring import FACTOR, FINISH_GROUPING, is_reducible
from ..fractions import is_polynomial
from .linear import divide_sides, has_unknown_in_brackets
from .sides import (
    get_difference,
    is_equation,
    list_kernels,
    list_unknown_terms,
    move_terms,
    on_equation,
    refute,
)

_DISCRIMINANT_RULES: Table = (
    powers.evaluate_power,
    numbers.multiply_numbers,
    numbers.simplify_signs,
    numbers.add_numbers,
    *numbers.NEUTRAL_NUMBER_RULES,
)


def _equate(left: Node, right: Node) -> Node:
    return create_relation(left, "=", right)


def _is_real_problem(context: Context) -> bool:
    """False if the problem has `i` or a complex unknown, or asks for eigenvalues."""
    if not is_statement(context.problem):
        return False
    return bool(context.compute(context.unknown).is_real) and fill("i") not in walk(context.problem)


def read_quadratic(left: Node, right: Node, context: Context) -> Poly | None:
    """Return `left - right` if it is a quadratic in one kernel, or in a power of one."""
    kernels = list_kernels(_equate(left, right), context)
    if len(kernels) != 1:
        return None
    polynomial = get_difference(left, right, context).as_poly(context.abstract(kernels[0]))
    return (
        polynomial
        if polynomial is not None
        and polynomial.deflate()[1].degree() == 2
        or polynomial is not None
        and polynomial.degree() == 2
        else None
    )


@on_equation
def split_zero_product(left: Node, right: Node, context: Context) -> Step | None:
    factors = list_factors(split_sign(left)[1])
    bases = [
        base if (read_integer(exponent) or 0) > 0 else factor
        for factor in filter(context.has_unknown, factors)
        for base, exponent in [split_power(factor)]
    ]
    if right != ZERO or len(bases) < 2:
        return None
    return Step(
        join_statements("disjunction", (_equate(base, ZERO) for base in bases)),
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
        return Step(_equate(base, ZERO), title)
    root = create_root(right, degree)
    root = context.write(context.compute(root)) if context.compute(root).is_Rational else root
    if degree % 2:
        return Step(_equate(base, root), title)
    value = context.compute(right)
    if value.is_negative and _is_real_problem(context):
        return refute(f"{quote(left)} is never negative, so it can’t be {quote(right)}")
    conditions = (
        () if value.is_number or value.is_nonnegative else (create_relation(right, ">=", ZERO),)
    )
    result = _equate(base, create_negation(root, "±"))
    return Step(result, title, "There is a positive root and a negative one.", conditions)


@on_equation
def take_symbolic_root(left: Node, right: Node, context: Context) -> Step | None:
    """`(1 + r)**n = c`, for a positive base."""
    base, exponent = split_power(left)
    if is_rational(exponent) or context.has_unknown(exponent) or context.has_unknown(right):
        return None
    reciprocal = create_quotient(ONE, exponent)
    conditions = (*context.require_positive(right), *context.require_nonzero(exponent))
    title = f"Raise both sides to the power {quote(reciprocal)}"
    return Step(_equate(base, create_power(right, reciprocal)), title, conditions=conditions)


def split_plus_minus(node: Node, _context: Context) -> Step | None:
    if node.kind != "relation" or not has_plus_minus(node):
        return None
    return Step(join_statements("disjunction", list_branches(node)[::-1]), "Write ± as two cases")


def reject_negative_discriminant(node: Node, context: Context) -> Step | None:
    if node.kind != "relation" or not has_plus_minus(node) or not _is_real_problem(context):
        return None
    radicands = [root[0] for part in walk(node) if (root := read_root(part))]
    if not any(
        (read_integer(radicand) or 0) < 0
        or split_sign(radicand)[0]
        and split_sign(radicand)[1].kind in ("number", "quotient")
        for radicand in radicands
    ):
        return None
    return refute("A negative number has no real square root, so there is no real solution")


def move_all_to_left(node: Node, context: Context) -> Step | None:
    if node.kind != "relation" or len(node.children) != 2 or has_plus_minus(node):
        return None
    left, right = node.children
    if (
        right == ZERO
        or not context.has_unknown(node)
        or left == context.unknown
        and not context.has_unknown(right)
    ):
        return None
    step = move_terms(node, list_terms(right), context, "Get 0 on one side.")
    difference = step.result.children[0]
    title = "Move every term to one side" if is_sum(right) else step.title
    if not any(map(has_brackets, list_terms(difference))) and is_polynomial(difference, context):
        value = context.abstract(difference)
        if (
            is_equation(node)
            and _has_negative_lead(value, context)
            and not _has_negative_lead(context.abstract(left), context)
        ):
            value, title = -value, "Move every term to one side"
        difference = context.write(value)
    return replace(step, result=node._replace(children=(difference, ZERO)), title=title)


def _has_negative_lead(value: Expr, context: Context) -> bool:
    polynomial = value.as_poly(context.abstract(context.unknown))
    return (
        polynomial is not None
        and polynomial.degree() > 0
        and polynomial.LC().could_extract_minus_sign()
    )


def divide_by_common_number(node: Node, context: Context) -> Step | None:
    """Also make the leading coefficient positive."""
    if node.kind != "relation" or node.children[1:] != (ZERO,) or not is_sum(node.children[0]):
        return None
    left = node.children[0]
    if (
        any(map(has_brackets, left.children))
        or not is_polynomial(left, context)
        or not context.has_unknown(left)
    ):
        return None
    polynomial = Poly(context.abstract(left))
    if not (polynomial.domain.is_ZZ or polynomial.domain.is_QQ):
        return None
    divisor = reduce(gcd, polynomial.coeffs()) * (-1 if polynomial.LC() < 0 else 1)
    if divisor == 1 or (divisor == -1 and len(list_kernels(left, context)) > 1):
        return None
    return divide_sides(node, context.write(divisor), context, "Make the coefficients simpler.")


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
    """It comes before collecting and expanding, which would undo the grouping."""
    is_sum_of_terms = node.kind == "relation" and is_sum(node.children[0])
    steps = _factor_left_side(node, FINISH_GROUPING, context) if is_sum_of_terms else None
    if not steps or not is_reducible(context.abstract(node.children[0]).expand()):
        return None
    return steps


def factor_left_side(node: Node, context: Context) -> list[Step] | None:
    return _factor_left_side(node, FACTOR, context)


@on_equation
def apply_quadratic_formula(left: Node, right: Node, context: Context) -> list[Step] | None:
    polynomial = read_quadratic(left, right, context) if right == ZERO else None
    if polynomial is None or has_unknown_in_brackets(left, context):
        return None
    half_degree = polynomial.degree() // 2
    a, b, c = (context.write(polynomial.nth(half_degree * index)) for index in (2, 1, 0))
    subject = context.write(polynomial.gen**half_degree)
    formula = "(-b ± sqrt(b**2 - 4*a*c))/(2*a)"
    roots = fill(formula, a=a, b=b, c=c)
    values = ", ".join(
        quote(_equate(fill(name), value)) for name, value in zip("abc", (a, b, c), strict=True)
    )
    is_named = not {"a", "b", "c"} & {part.text for part in walk(left)}
    steps = [
        Step(
            _equate(subject, roots),
            "Use the quadratic formula",
            f"The solutions of $a*x**2 + b*x + c = 0$ are $x = {formula}$.",
            context.require_nonzero(a),
            f"Here {values}." if is_named else "",
        )
    ]
    simplified = derive_result(roots, _DISCRIMINANT_RULES, context)
    discriminant = polynomial.nth(half_degree) ** 2 - 4 * polynomial.LC() * polynomial.nth(0)
    if (
        not context.compute(context.write(discriminant)).is_number
        and not context.compute(context.write(discriminant)).is_nonnegative
    ):
        steps[0] = replace(
            steps[0],
            conditions=(
                *steps[0].conditions,
                create_relation(context.write(discriminant), ">=", ZERO),
            ),
        )
    if simplified != roots:
        steps.append(Step(_equate(subject, simplified), "Work out the numbers"))
    return steps


@on_equation
def complete_square(left: Node, right: Node, context: Context) -> Step | None:
    equation = _equate(left, right)
    polynomial = read_quadratic(left, right, context)
    if polynomial is None or polynomial.degree() != 2 or polynomial.nth(1) == 0:
        return None
    if has_unknown_in_brackets(equation, context) or not context.has_unknown(left):
        return None
    if strays := list_unknown_terms(right, context):
        return move_terms(equation, strays, context)
    leading, middle, _ = polynomial.all_coeffs()
    if leading != 1:
        hint = f"Make the coefficient of {quote(context.write(polynomial.gen**2))} a 1."
        return divide_sides(equation, context.write(leading), context, hint, is_termwise=True)
    constants = [term for term in list_terms(left) if not context.has_unknown(term)]
    square = middle**2 / 4
    if context.abstract(create_sum(constants)) == square:
        bracket = create_sum(map(context.write, (polynomial.gen, middle / 2)))
        return Step(_equate(create_power(bracket, TWO), right), "Write the left side as a square")
    if constants:
        return move_terms(equation, constants, context, "Leave room to complete the square.")
    step = move_terms(equation, [context.write(-square)], context)
    return replace(step, hint="That is the square of half of the middle coefficient.")
