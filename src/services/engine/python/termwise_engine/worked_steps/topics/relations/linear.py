"""Clearing fractions, and isolating the one part of a relation that has the unknown."""

from sympy import Add, Expr

from ...context import Context
from ...formula.domain import holds_at
from ...formula.patterns import fill_template
from ...formula.shapes import (
    has_brackets,
    has_plus_minus,
    is_constant,
    is_rational,
    list_integer_names,
)
from ...formula.source import quote_node
from ...formula.tree import (
    ONE,
    ZERO,
    Node,
    apply_sign,
    create_fraction,
    create_negation,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    split_quotient,
    split_sign,
)
from ...rules import Step
from ..fractions import factor_denominators, find_common_multiple, is_polynomial, multiply_numerator
from .sides import (
    conclude_no_solution,
    flip_operators,
    get_subject_index,
    is_equation,
    is_solved,
    list_unknown_terms,
    move_terms,
    name_sides,
    reverse_relation,
    split_term,
)


def decide_relation(node: Node, context: Context) -> Step | None:
    """Conclude from a relation out of which the unknown has cancelled."""
    if node.kind != "relation" or context.has_unknown(node):
        return None
    is_repeated = len(set(node.children)) == 1
    if not is_constant(node) and not is_repeated:
        return None
    sample = node._replace(children=(ZERO,) * len(node.children)) if is_repeated else node
    if not holds_at(sample, {}, context.calculator):
        return conclude_no_solution("This is never true, so it has no solution")
    title = f"This is always true, so every {quote_node(context.unknown)} is a solution"
    return Step(fill_template("Contains(x, Reals)", x=context.unknown), title)


def _split_fraction(term: Node) -> tuple[Node, Node]:
    """Return the numerator and the denominator, also of `2/3*(x + 1)`."""
    is_negative, magnitude = split_sign(term)
    tops, bottoms = zip(*map(split_quotient, list_factors(magnitude)), strict=True)
    numerator = create_product(tops)
    return create_negation(numerator) if is_negative else numerator, create_product(bottoms)


def clear_fractions(node: Node, context: Context) -> Step | None:
    if node.kind != "relation" or has_plus_minus(node) or is_solved(node, context):
        return None
    fractions = [list(map(_split_fraction, list_terms(side))) for side in node.children]
    if all(_split_fraction(term)[1] == ONE for term in list_unknown_terms(node, context)):
        return None
    parts = [part for side in fractions for fraction in side for part in fraction]
    if not all(is_polynomial(part, context) for part in parts):
        return None
    denominators = [bottom for side in fractions for _, bottom in side if bottom != ONE]
    multiple = find_common_multiple(denominators, context)
    if not is_equation(node) and not context.compute_value(multiple).is_positive:
        return None
    factored = tuple(factor_denominators(side, context) for side in node.children)
    if len(set(denominators)) > 1 and factored != tuple(
        create_sum(list_terms(side)) for side in node.children
    ):
        hint = "That shows which factors they share."
        return Step(node._replace(children=factored), "Factor the denominators", hint)
    sides = tuple(
        create_sum(multiply_numerator(top, bottom, multiple, context) for top, bottom in side)
        for side in fractions
    )
    return Step(
        node._replace(children=sides),
        f"Multiply {name_sides(node)} by {quote_node(multiple)}",
        "That clears the fractions. Multiply every term.",
        context.require_nonzero(*denominators),
    )


def find_single_part(node: Node, context: Context) -> Node | None:
    """Return the one factor, such as `x` or `(x - 2)**2`, through which the unknown occurs."""
    if node.kind != "relation":
        return None
    terms = list_unknown_terms(node, context)
    if any(map(has_plus_minus, terms)):
        return None
    parts = {split_term(term, context)[1] for term in terms}
    part = parts.pop() if len(parts) == 1 else None
    return part if part and part.kind not in ("sum", "product", "quotient") else None


def swap_sides(node: Node, context: Context) -> Step | None:
    if node.kind != "relation" or len(node.children) != 2:
        return None
    left, right = node.children
    if context.has_unknown(left) or not context.has_unknown(right):
        return None
    hint = "" if is_equation(node) else "The sign turns round with them."
    return Step(reverse_relation(node), "Swap the sides", hint)


def gather_terms(node: Node, context: Context) -> Step | None:
    """Move the terms with the unknown to the left, and then the others to the right."""
    if not find_single_part(node, context):
        return None
    sides = list(node.children)
    subject = sides.pop(get_subject_index(node))
    name = quote_node(context.unknown)
    if terms_to_move := [term for side in sides for term in list_unknown_terms(side, context)]:
        hint = f"Get all the terms with {name} on one side."
        return move_terms(node, terms_to_move, context, hint) if len(sides) == 1 else None
    constants = [term for term in list_terms(subject) if not context.has_unknown(term)]
    if not constants or not context.has_unknown(subject):
        return None
    return move_terms(node, constants, context, f"Leave the term with {name} by itself.")


def factor_out_unknown(node: Node, context: Context) -> Step | None:
    """`a*x + b*x` is `x*(a + b)`."""
    part = find_single_part(node, context)
    if not part or len(node.children) != 2 or not is_sum(node.children[0]):
        return None
    coefficients = create_sum(split_term(term, context)[0] for term in list_terms(node.children[0]))
    result = node._replace(children=(create_product([part, coefficients]), node.children[1]))
    return Step(result, f"Take out the common factor {quote_node(part)}")


def divide_side(side: Node, divisor: Expr, is_termwise: bool, context: Context) -> Node:
    """Divide term by term if that makes no new fraction, and otherwise write one fraction."""
    if has_plus_minus(side):
        is_negative, magnitude = split_sign(context.write_value(divisor))
        top, bottom = split_quotient(magnitude)
        return apply_sign(is_negative, create_fraction(create_product([bottom, side]), top))
    values = [context.abstract_node(term) / divisor for term in list_terms(side)]
    terms = [context.write_value(value) for value in values]
    if is_termwise:
        return create_sum(terms)
    if all(split_quotient(term)[1] == ONE for term in terms):
        return context.write_value(Add(*values))
    numerator, denominator = Add(*values).cancel().as_numer_denom()
    if denominator.is_Number and numerator.is_Number:
        return context.write_value(numerator / denominator)
    is_negative = context.compute_value(context.write_value(denominator)).is_negative
    if is_negative or (
        numerator.could_extract_minus_sign() and denominator.could_extract_minus_sign()
    ):
        numerator, denominator = -numerator, -denominator
    return create_fraction(context.write_value(numerator), context.write_value(denominator))


def divide_sides(
    node: Node, divisor: Node, context: Context, hint: str, is_termwise: bool = False
) -> Step | None:
    """Divide every side by `divisor`. An inequality needs a divisor whose sign is known."""
    value = context.compute_value(divisor)
    has_direction = not set(node.operators) <= {"=", "!="}
    if has_direction and not (value.is_positive or value.is_negative):
        return None
    sides = tuple(
        divide_side(side, context.abstract_node(divisor), is_termwise, context)
        for side in node.children
    )
    result = node._replace(children=sides)
    title = f"Divide {name_sides(node)} by {quote_node(divisor)}"
    if divisor == create_negation(ONE) or (
        is_rational(divisor) and split_quotient(divisor)[1] != ONE
    ):
        title = f"Multiply {name_sides(node)} by {quote_node(context.write_value(1 / value))}"
    if has_direction and value.is_negative:
        result, title = flip_operators(result), f"{title}, and reverse the sign"
        hint = "Multiplying or dividing by a negative number turns an inequality round."
    return Step(result, title, hint, context.require_nonzero(divisor))


def divide_by_coefficient(node: Node, context: Context) -> Step | None:
    part = find_single_part(node, context)
    if not part or len(list_unknown_terms(node, context)) > 1:
        return None
    index = get_subject_index(node)
    subject = node.children[index]
    if is_sum(subject) or subject == part or not context.has_unknown(subject):
        return None
    coefficient = split_term(subject, context)[0]
    if coefficient == ZERO:
        return None
    is_periodic = bool(list_integer_names(context.conditions))
    hint = f"Undo the multiplication of {quote_node(part)}."
    step = divide_sides(node, coefficient, context, hint, is_termwise=is_periodic)
    if step is None:
        return None
    sides = (*step.result.children[:index], part, *step.result.children[index + 1 :])
    return Step(step.result._replace(children=sides), step.title, step.hint, step.conditions)


def has_unknown_in_brackets(node: Node, context: Context) -> bool:
    return any(map(has_brackets, list_unknown_terms(node, context)))


ISOLATE = (swap_sides, gather_terms, factor_out_unknown, divide_by_coefficient)
