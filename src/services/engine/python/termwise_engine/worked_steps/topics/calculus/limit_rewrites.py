"""The algebra that resolves an indeterminate form."""

from dataclasses import replace

from sympy import Expr, Mul, S, gcd, together

from ....forms import multiply_out
from ....printer.ordering import order_terms
from ...formula.patterns import fill_template
from ...formula.shapes import has_brackets
from ...formula.source import quote_node
from ...formula.tree import (
    EULER,
    apply_sign,
    contains_node,
    create_fraction,
    create_power,
    create_product,
    is_sum,
    list_factors,
    list_terms,
    split_quotient,
    split_sign,
)
from ...rules import Step
from .. import fractions, logarithms
from .limit_forms import LimitProblem, limit_rule


@limit_rule
def combine_fractions(limit: LimitProblem) -> Step | None:
    """Write a difference of fractions, or a fraction of fractions, as one fraction."""
    variable, context = limit.node.children[1], limit.context
    parts = split_quotient(limit.function)
    terms = [term for part in parts for term in list_terms(part)]
    if not any(contains_node(split_quotient(term)[1], variable) for term in terms):
        return None
    if limit.point.is_infinite and not limit.value.is_rational_function(limit.variable):
        return None
    (top, top_divisor), (bottom, bottom_divisor) = (
        together(context.abstract_node(part)).as_numer_denom() for part in parts
    )
    result = limit.replace_with_quotient(top * bottom_divisor, bottom * top_divisor)
    return Step(result, "Write it as one fraction", "Use a common denominator.")


@limit_rule
def expand_numerator(limit: LimitProblem) -> Step | None:
    numerator, denominator = split_quotient(limit.function)
    if not is_sum(numerator) or limit.describe_quotient() is None:
        return None
    value = limit.context.abstract_node(numerator)
    expanded = limit.context.write_value(multiply_out(value))
    if not any(map(has_brackets, numerator.children)) and len(list_terms(expanded)) == len(
        numerator.children
    ):
        return None
    result = limit.replace_function(create_fraction(expanded, denominator))
    return Step(result, "Simplify the numerator", "Expand it, and collect like terms.")


@limit_rule
def factor_and_cancel(limit: LimitProblem) -> Step | None:
    if limit.describe_quotient() is None:
        return None
    is_negative, quotient = split_sign(limit.function)
    context = limit.context
    step = fractions.cancel_equal_factors(quotient, context)
    if step is None and limit.point.is_finite is not False:
        shared = gcd(*map(context.abstract_node, split_quotient(quotient)))
        step = fractions.factor_to_cancel(quotient, context) if shared.has(limit.variable) else None
    # The variable never equals the point, so cancelling needs no condition.
    return step and replace(
        step, result=limit.replace_function(apply_sign(is_negative, step.result)), conditions=()
    )


@limit_rule
def multiply_by_conjugate(limit: LimitProblem) -> list[Step] | None:
    """Remove the square roots from a difference that is 0, or ∞ − ∞, at the point."""
    context = limit.context
    numerator, denominator = split_quotient(limit.function)
    is_negative, numerator = split_sign(numerator)
    sides = [list_factors(numerator), list_factors(denominator)]
    for index, factors in enumerate(sides):
        for position, difference in enumerate(factors):
            if (terms := _split_difference(limit, context.compute_value(difference))) is None:
                continue
            first, second = terms
            conjugate = context.write_value(first - second)
            multiplied = [[*side, conjugate] for side in sides]
            simplified = [list(side) for side in multiplied]
            simplified[index] = [
                *factors[:position],
                context.write_value(multiply_out(first**2 - second**2)),
                *factors[position + 1 :],
            ]
            before, after = (
                limit.replace_function(
                    apply_sign(is_negative, create_fraction(*map(create_product, form)))
                )
                for form in (multiplied, simplified)
            )
            title = f"Multiply above and below by the conjugate {quote_node(conjugate)}"
            return [
                Step(
                    before,
                    title,
                    "That turns the difference of roots into a difference of squares.",
                ),
                Step(after, "Use $(a - b)*(a + b) = a**2 - b**2$"),
            ]
    return None


def _split_difference(limit: LimitProblem, total: Expr) -> tuple[Expr, Expr] | None:
    """Return a square root term of the sum `total` and the other terms, if the two cancel."""
    terms = order_terms(total) if total.is_Add else []
    roots = [
        term for term in terms if any(_is_square_root(limit, part) for part in Mul.make_args(term))
    ]
    if not roots:
        return None
    is_cancelling = limit.find_limit(total) == 0 or not limit.follows_from_operands(total)
    pair = (roots[0], total - roots[0])
    if not is_cancelling or limit.find_limit(pair[0] / pair[1]) != -1:
        return None
    return pair[::-1] if pair[0].could_extract_minus_sign() else pair


def _is_square_root(limit: LimitProblem, part: Expr) -> bool:
    return bool(part.is_Pow and part.exp == S.Half and part.has(limit.variable))


@limit_rule
def combine_logarithms(limit: LimitProblem) -> Step | None:
    step = logarithms.combine_logarithms(limit.function, limit.context)
    return step and replace(step, result=limit.replace_function(step.result))


@limit_rule
def write_as_exponential(limit: LimitProblem) -> Step | None:
    function = limit.function
    if function.kind != "power" or not all(
        contains_node(part, limit.node.children[1]) for part in function.children
    ):
        return None
    base, exponent = function.children
    numerator, denominator = split_quotient(exponent)
    product = create_fraction(
        create_product([numerator, fill_template("log(u)", u=base)]), denominator
    )
    hint = "The variable is in both the base and the exponent. Use $u**v = e**(v*log(u))$."
    return Step(
        create_power(EULER, limit.replace_function(product)), "Write it as a power of $e$", hint
    )
