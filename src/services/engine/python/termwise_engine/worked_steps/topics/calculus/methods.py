"""The order of the rules of calculus, and the methods that use them."""

from dataclasses import replace

from sympy import S, cos, exp, sin

from ...context import Context
from ...formula.shapes import is_statement, read_integer
from ...formula.tree import (
    Node,
    count_nodes,
    create_call,
    has_call,
    is_call,
    walk_nodes,
)
from ...rules import Method, RootRule, Step, Table
from ...strategy import derive_steps
from . import (
    derivatives,
    implicit,
    integrals,
    limit_growth,
    limit_rewrites,
    limit_theorems,
    limit_values,
)
from .answers import simplify_formula, simplify_results
from .calls import has_pending_call, is_pending

_MAX_ORDER = 6
_MAX_FIRST_PRINCIPLES_NODE_COUNT = 16
_NESTING_TITLES = {
    "Derivative": "Differentiate one order at a time",
    "Integral": "Integrate over one variable at a time",
}


def nest_calls(node: Node, _context: Context) -> Step | None:
    """Write a higher derivative or a multiple integral as one call inside another."""
    if not is_pending(node) or node.text not in _NESTING_TITLES:
        return None
    result, *variables = node.children
    if node.text == "Derivative":
        variables = [item for variable in variables for item in _repeat_variable(variable)]
    if len(variables) == 1 or len(variables) > _MAX_ORDER:
        return None
    for variable in variables:
        result = create_call(node.text, result, variable)
    return Step(result, _NESTING_TITLES[node.text])


def _repeat_variable(variable: Node) -> list[Node]:
    order = read_integer(variable.children[1]) if variable.kind == "tuple" else None
    return [variable.children[0]] * min(order, _MAX_ORDER + 1) if order else [variable]


def evaluate_operand(node: Node, context: Context) -> list[Step] | None:
    """Finish and simplify the calls inside a call, before the rules of the outer one apply."""
    if not is_pending(node) or not has_pending_call(operand := node.children[0]):
        return None
    steps = derive_steps(operand, _CALL_RULES, context)
    if steps and not has_pending_call(result := steps[-1].result):
        simplified = simplify_formula(result, context)
        steps += [Step(simplified, "Simplify")] if simplified != result else []
    return [
        replace(step, result=node._replace(children=(step.result, *node.children[1:])))
        for step in steps
    ]


_LIMIT_RULES: Table = (
    limit_values.substitute_point,
    limit_values.select_case,
    limit_values.read_determinate_form,
    limit_values.squeeze_bounded_factor,
    limit_theorems.use_standard_limit,
    limit_values.apply_limit_laws,
    limit_rewrites.combine_fractions,
    limit_rewrites.expand_numerator,
    limit_rewrites.factor_and_cancel,
    limit_rewrites.multiply_by_conjugate,
    limit_growth.divide_by_dominant_term,
    limit_rewrites.combine_logarithms,
    limit_growth.factor_out_dominant_term,
    limit_theorems.split_difference_quotient,
    limit_rewrites.write_as_exponential,
    limit_theorems.apply_lhopital_rule,
    limit_theorems.write_as_quotient,
    limit_values.take_out_minus_sign,
    limit_values.combine_limits_of_parts,
)

_CALL_RULES: Table = (
    derivatives.apply_fundamental_theorem,
    nest_calls,
    evaluate_operand,
    *derivatives.RULES,
    RootRule(integrals.integrate_first_integral),
    RootRule(integrals.insert_values),
    integrals.evaluate_improper_limit,
    *_LIMIT_RULES,
)


def simplify_unless_antiderivative(line: Node, context: Context) -> Step | None:
    return None if integrals.has_constant(line, context) else simplify_results(line, context)


_RULES: Table = (
    *_CALL_RULES,
    RootRule(integrals.substitute_back),
    RootRule(integrals.add_constant),
    RootRule(implicit.isolate_derivative),
    RootRule(simplify_unless_antiderivative),
)


def _get_first_call_name(problem: Node) -> str | None:
    names = (node.text for node in walk_nodes(problem) if is_pending(node) and node.text != "Subs")
    has_inner_statement = any(
        is_statement(node.children[0]) for node in walk_nodes(problem) if is_pending(node)
    )
    return None if has_call(problem, "Matrix") or has_inner_statement else next(names, None)


def _can_use_first_principles(problem: Node, context: Context) -> bool:
    """Whether `problem` is the derivative of a short formula whose limit needs no derivative."""
    if not is_call(problem, "Derivative") or [child.kind for child in problem.children[1:]] != [
        "symbol"
    ]:
        return False
    operand = problem.children[0]
    is_short = count_nodes(operand) <= _MAX_FIRST_PRINCIPLES_NODE_COUNT
    if not is_short or has_pending_call(operand) or is_statement(operand):
        return False
    value, variable = map(context.compute_value, problem.children)
    function = value.as_independent(variable)[1].as_independent(variable, as_Add=False)[1]
    is_root = function.is_Pow and abs(function.exp) == S.Half
    if is_root or isinstance(function, sin | cos | exp):
        return bool(function.args[0].is_polynomial(variable))
    return bool(value.is_rational_function(variable)) and value.has(variable)


def _is_finished(line: Node, _context: Context) -> bool:
    return not has_pending_call(line)


def _create_method(method_id: str, label: str, call_name: str) -> Method:
    return Method(
        method_id,
        label,
        lambda problem, _context: _get_first_call_name(problem) == call_name,
        _RULES,
        _is_finished,
    )


_WITHOUT_LHOPITAL = (limit_theorems.apply_lhopital_rule, limit_theorems.write_as_quotient)

IMPLICIT_DIFFERENTIATION = Method(
    "implicitDifferentiation",
    "Differentiate implicitly",
    implicit.is_curve,
    (
        RootRule(implicit.differentiate_both_sides),
        *_CALL_RULES,
        RootRule(implicit.isolate_derivative),
    ),
    _is_finished,
)
"""For a plain equation in `x` and `y`, whose default task is to be solved."""

METHODS = (
    replace(IMPLICIT_DIFFERENTIATION, accepts=implicit.asks_for_implicit_derivative),
    _create_method("derivative", "Rules of differentiation", "Derivative"),
    _create_method("integral", "Integrate", "Integral"),
    _create_method("limit", "Find the limit", "Limit"),
    Method(
        "firstPrinciples",
        "First principles",
        _can_use_first_principles,
        (
            limit_theorems.write_as_difference_quotient,
            *(rule for rule in _LIMIT_RULES if rule not in _WITHOUT_LHOPITAL),
            RootRule(simplify_results),
        ),
        _is_finished,
    ),
)
