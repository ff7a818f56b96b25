"""The order in which a teacher simplifies an expression."""

from ..context import Context
from ..formula.shapes import TRIGONOMETRIC_NAMES, is_constant
from ..formula.source import quote_node
from ..formula.tree import Node, has_call, is_call, is_sum, walk_nodes
from ..rules import Step, Table, restrict_rule
from ..strategy import condense_rules
from . import expanding, fractions, logarithms, numbers, powers, roots

_INVERSE_NAMES = ("asin", "acos", "atan")


def evaluate_special_angle(node: Node, context: Context) -> Step | None:
    names = TRIGONOMETRIC_NAMES + _INVERSE_NAMES
    if not is_call(node, *names) or not is_constant(node):
        return None
    write = context.write_angle if node.text in _INVERSE_NAMES else context.write_value
    value = write(context.compute_value(node))
    if has_call(value, *names) or any(map(is_sum, walk_nodes(value))):
        return None
    return Step(value, "Use the exact values", f"Find {quote_node(node)} on the unit circle.")


ARITHMETIC: Table = (
    numbers.convert_percentage,
    fractions.convert_mixed_number,
    *logarithms.INVERSE_RULES,
    roots.extract_perfect_powers,
    powers.evaluate_exponent,
    numbers.add_within_brackets,
    *numbers.NEUTRAL_NUMBER_RULES,
    powers.apply_zero_exponent,
    roots.evaluate_root,
    roots.raise_root,
    evaluate_special_angle,
    numbers.expand_factorial,
    powers.multiply_exponents,
    powers.raise_each_factor,
    restrict_rule(powers.add_exponents, is_constant),
    restrict_rule(powers.subtract_exponents, is_constant),
    powers.invert_fraction_base,
    powers.write_power_as_root,
    powers.evaluate_power,
    fractions.add_like_fractions,
    numbers.divide_numbers,
    fractions.add_unlike_fractions,
    fractions.divide_by_fraction,
    fractions.multiply_fractions,
    numbers.multiply_numbers,
    powers.add_exponents,
    numbers.simplify_signs,
    numbers.add_numbers,
    numbers.drop_zero_terms,
    fractions.cancel_numbers,
    powers.subtract_exponents,
    numbers.simplify_fraction_signs,
    powers.remove_negative_exponents,
    numbers.evaluate_absolute_value,
    logarithms.write_argument_as_power,
    logarithms.change_base,
    roots.multiply_roots,
    roots.divide_roots,
    roots.split_radicand,
    roots.split_root_of_fraction,
)
"""Evaluates numbers and simplifies single terms. Brackets and like terms are unchanged."""

COLLECT: Table = (*ARITHMETIC, expanding.collect_like_terms, fractions.cancel_number_from_terms)

EXPAND: Table = (*COLLECT, *expanding.EXPAND_BRACKETS)

ALGEBRA: Table = (
    restrict_rule(expanding.multiply_conjugates, is_constant),
    fractions.cancel_equal_factors,
    powers.write_roots_as_powers,
    fractions.find_common_denominator,
    expanding.collect_like_terms,
    *expanding.EXPAND_BRACKETS,
    fractions.cancel_number_from_terms,
    fractions.factor_to_cancel,
    roots.rationalize_denominator,
    logarithms.combine_logarithms,
)

SIMPLIFY: Table = (*ARITHMETIC, *ALGEBRA)

simplify_in_one_step = condense_rules("Simplify", COLLECT)
"""For a longer solution, in which arithmetic and like terms are routine."""
