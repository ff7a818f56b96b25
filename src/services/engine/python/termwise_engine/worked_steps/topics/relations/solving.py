"""The order in which a teacher solves a relation in one unknown."""

from ...context import Context
from ...formula.shapes import has_plus_minus
from ...formula.tree import Node, is_sum, join_statements, split_power
from ...rules import RootRule, Rule, Step, Table
from ...strategy import derive_result, derive_steps, find_next_steps
from .. import identities, roots
from ..expanding import EXPAND_BRACKETS
from ..fractions import cancel_equal_factors, find_common_denominator
from ..logarithms import expand_logarithm
from ..matrices import DETERMINANT_RULES
from ..simplifying import EXPAND, simplify_in_one_step
from . import (
    answers,
    exponential,
    inequalities,
    linear,
    polynomial,
    quadratic,
    radical,
    trigonometric,
)
from .sides import is_equation, is_inequality, is_solved, list_kernels


def _expand_unknown_brackets(node: Node, context: Context) -> list[Step] | None:
    if node.kind != "relation" or has_plus_minus(node) or not context.has_unknown(node):
        return None
    if is_solved(node, context) and not is_sum(node.children[1]):
        return None
    return find_next_steps(node, EXPAND_BRACKETS, context)


def _is_invertible(node: Node, context: Context) -> bool:
    """An inequality in `x**2` goes to a sign table, so its power is not isolated."""
    part = linear.find_single_part(node, context)
    return not (
        part
        and is_inequality(node)
        and part.kind == "power"
        and context.has_unknown(split_power(part)[0])
    )


def _isolate_unknown(node: Node, context: Context) -> Step | list[Step] | None:
    if node.kind != "relation" or not _is_invertible(node, context):
        return None
    return find_next_steps(node, tuple(map(RootRule, linear.ISOLATE)), context)


def _solve_simple_cases(node: Node, context: Context) -> Step | None:
    """After `x - 2 = 0 or 2*x + 1 = 0`, solving both is one step."""
    if (
        node == context.problem
        or node.kind != "disjunction"
        or not all(case.kind == "relation" for case in node.children)
    ):
        return None
    solutions = [
        derive_steps(case, (_isolate_unknown, simplify_in_one_step), context)
        for case in node.children
    ]
    if (
        sum(map(bool, solutions)) < 2
        or len({tuple(step.title for step in steps) for steps in solutions}) == 1
    ):
        return None
    cases = (
        steps[-1].result if steps else case
        for case, steps in zip(node.children, solutions, strict=True)
    )
    conditions = tuple(item for steps in solutions for step in steps for item in step.conditions)
    return Step(join_statements("disjunction", cases), "Solve each case", conditions=conditions)


def _use_sign_table(node: Node, context: Context) -> Step | list[Step] | None:
    if not inequalities.is_factored_inequality(node, context):
        return None
    return polynomial.factor_left_side(node, context) or inequalities.make_sign_table(node, context)


def _only_with_several_kernels(rule: Rule) -> Rule:
    def apply_rule(node: Node, context: Context) -> Step | list[Step] | None:
        is_candidate = is_equation(node) and len(list_kernels(node, context)) > 1
        return find_next_steps(node, (rule,), context) if is_candidate else None

    return apply_rule


def _simplify_compound_fractions(node: Node, context: Context) -> list[Step] | None:
    """Clearing fractions needs numerators and denominators that have none of their own."""
    if node.kind != "quotient":
        return None
    return find_next_steps(node, (find_common_denominator, cancel_equal_factors), context)


def _rationalize_answer(node: Node, context: Context) -> Step | None:
    if not is_solved(node, context) or not find_next_steps(
        node, (roots.rationalize_denominator,), context
    ):
        return None
    result = derive_result(node, (roots.rationalize_denominator, *EXPAND), context)
    return Step(result, "Rationalize the denominator")


def create_solving_table(early_rules: Table = (), late_rules: Table = ()) -> Table:
    """A method puts its own rules before the sides are simplified, or just after."""
    return (
        # These come before simplifying, which would undo the step that led to them.
        *DETERMINANT_RULES,
        exponential.compare_exponents,
        polynomial.finish_grouping,
        quadratic.evaluate_discriminant,
        quadratic.reject_negative_discriminant,
        quadratic.simplify_root,
        *early_rules,
        linear.clear_fractions,
        simplify_in_one_step,
        linear.decide_relation,
        *late_rules,
        polynomial.split_zero_product,
        _use_sign_table,
        radical.write_power_as_root,
        *identities.SYMMETRY_RULES,
        exponential.change_to_one_base,
        exponential.bring_exponents_down,
        exponential.join_logarithms,
        _solve_simple_cases,
        _isolate_unknown,
        quadratic.split_plus_minus,
        # The part that has the unknown now stands alone.
        polynomial.take_root,
        polynomial.take_symbolic_root,
        radical.raise_both_sides,
        radical.split_absolute_value,
        exponential.write_with_one_base,
        exponential.take_logarithm,
        exponential.remove_logarithm,
        trigonometric.invert_trigonometric_function,
        trigonometric.take_reciprocals,
        trigonometric.undo_inverse_function,
        inequalities.remove_absolute_value,
        inequalities.square_inequality,
        # The unknown is in several parts.
        _expand_unknown_brackets,
        _simplify_compound_fractions,
        inequalities.split_chain,
        exponential.take_logarithms_of_products,
        exponential.write_with_one_exponential,
        _only_with_several_kernels(radical.isolate_root),
        radical.isolate_absolute_value,
        inequalities.split_by_sign,
        _only_with_several_kernels(expand_logarithm),
        trigonometric.write_with_one_function,
        trigonometric.join_sine_and_cosine,
        trigonometric.equate_angles,
        _only_with_several_kernels(RootRule(identities.expand_multiple_angle)),
        polynomial.move_all_to_left,
        polynomial.divide_by_common_number,
        inequalities.join_fractions,
        polynomial.factor_left_side,
        quadratic.apply_formula,
        inequalities.make_sign_table,
        _only_with_several_kernels(identities.write_with_sine_and_cosine),
        # Every case is solved.
        _rationalize_answer,
        RootRule(answers.list_angles_in_range),
        RootRule(answers.normalize_families),
        RootRule(inequalities.join_intervals),
        RootRule(inequalities.apply_bounds),
        RootRule(inequalities.apply_domain),
        RootRule(answers.drop_false_roots),
    )


SOLVE = create_solving_table()
