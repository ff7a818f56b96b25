"""The quadratic formula, completing the square, and the ± that both lead to."""

from dataclasses import replace

from sympy import Poly

from ...context import Context
from ...formula.domain import list_branches
from ...formula.patterns import fill_template
from ...formula.shapes import (
    has_plus_minus,
    is_rational,
    read_root,
)
from ...formula.source import quote_node
from ...formula.tree import (
    TWO,
    ZERO,
    Node,
    create_power,
    create_sum,
    is_sum,
    join_statements,
    list_terms,
    replace_nodes,
    split_sign,
    walk_nodes,
)
from ...rules import Step, Table
from ...strategy import derive_result
from .. import numbers, powers, roots
from ..simplifying import COLLECT
from .linear import divide_sides, has_unknown_in_brackets
from .sides import (
    conclude_no_solution,
    create_equation,
    get_difference,
    is_real_problem,
    list_kernels,
    list_unknown_terms,
    move_terms,
    on_equation,
    require_real_root,
)

_FORMULA = "(-b ± sqrt(b**2 - 4*a*c))/(2*a)"

_DISCRIMINANT_RULES: Table = (
    powers.raise_each_factor,
    powers.evaluate_power,
    roots.raise_root,
    numbers.multiply_numbers,
    numbers.simplify_signs,
    numbers.add_numbers,
    *numbers.NEUTRAL_NUMBER_RULES,
)


def read_quadratic(left: Node, right: Node, context: Context) -> Poly | None:
    """Return `left - right` if it is a quadratic in one kernel, or in a power of one."""
    kernels = list_kernels(create_equation(left, right), context)
    if len(kernels) != 1:
        return None
    polynomial = get_difference(left, right, context).as_poly(context.abstract_node(kernels[0]))
    if polynomial is None:
        return None
    return polynomial if 2 in (polynomial.degree(), polynomial.deflate()[1].degree()) else None


@on_equation
def apply_formula(left: Node, right: Node, context: Context) -> Step | None:
    polynomial = read_quadratic(left, right, context) if right == ZERO else None
    if polynomial is None or has_unknown_in_brackets(left, context):
        return None
    half_degree = polynomial.degree() // 2
    a, b, c = (polynomial.nth(half_degree * index) for index in (2, 1, 0))
    coefficients = {
        "a": context.write_value(a),
        "b": context.write_value(b),
        "c": context.write_value(c),
    }
    values = ", ".join(
        quote_node(create_equation(fill_template(name), value))
        for name, value in coefficients.items()
    )
    uses_same_names = any(part.text in coefficients for part in walk_nodes(left))
    discriminant = context.write_value(b**2 - 4 * a * c)
    return Step(
        create_equation(
            context.write_value(polynomial.gen**half_degree),
            fill_template(_FORMULA, **coefficients),
        ),
        "Use the quadratic formula",
        f"The solutions of $a*x**2 + b*x + c = 0$ are $x = {_FORMULA}$.",
        (*context.require_nonzero(coefficients["a"]), *require_real_root(discriminant, context)),
        "" if uses_same_names else f"Here {values}.",
    )


def _list_radicands(node: Node) -> list[Node]:
    """Return what is under the roots of a relation that has a ±."""
    is_candidate = node.kind == "relation" and has_plus_minus(node)
    return [root[0] for part in walk_nodes(node) if is_candidate and (root := read_root(part))]


def evaluate_discriminant(node: Node, context: Context) -> Step | None:
    if not any(map(is_sum, _list_radicands(node))):
        return None
    return Step(derive_result(node, _DISCRIMINANT_RULES, context), "Work out the numbers")


def reject_negative_discriminant(node: Node, context: Context) -> Step | None:
    radicands = filter(is_rational, _list_radicands(node))
    if not any(split_sign(radicand)[0] for radicand in radicands) or not is_real_problem(context):
        return None
    return conclude_no_solution(
        "A negative number has no real square root, so this has no real solution"
    )


def simplify_root(node: Node, context: Context) -> Step | None:
    def rewrite_root(part: Node) -> Node | None:
        root = read_root(part)
        rules = (*COLLECT, roots.rationalize_denominator)
        return derive_result(part, rules, context) if root and is_rational(root[0]) else None

    return (
        Step(replace_nodes(node, rewrite_root), "Simplify the root")
        if _list_radicands(node)
        else None
    )


def split_plus_minus(node: Node, _context: Context) -> Step | None:
    if node.kind != "relation" or not has_plus_minus(node):
        return None
    return Step(join_statements("disjunction", list_branches(node)[::-1]), "Write ± as two cases")


@on_equation
def complete_square(left: Node, right: Node, context: Context) -> Step | None:
    equation = create_equation(left, right)
    polynomial = read_quadratic(left, right, context)
    if polynomial is None or polynomial.degree() != 2 or polynomial.nth(1) == 0:
        return None
    if has_unknown_in_brackets(equation, context) or not context.has_unknown(left):
        return None
    if terms_to_move := list_unknown_terms(right, context):
        return move_terms(equation, terms_to_move, context)
    leading, middle, _ = polynomial.all_coeffs()
    if leading != 1:
        hint = f"Make the coefficient of {quote_node(context.write_value(polynomial.gen**2))} a 1."
        return divide_sides(equation, context.write_value(leading), context, hint, is_termwise=True)
    constants = [term for term in list_terms(left) if not context.has_unknown(term)]
    square = middle**2 / 4
    if context.abstract_node(create_sum(constants)) == square:
        bracket = create_sum(map(context.write_value, (polynomial.gen, middle / 2)))
        return Step(
            create_equation(create_power(bracket, TWO), right), "Write the left side as a square"
        )
    if constants:
        return move_terms(equation, constants, context, "Leave room to complete the square.")
    step = move_terms(equation, [context.write_value(-square)], context)
    return replace(step, hint="That is the square of half of the middle coefficient.")
