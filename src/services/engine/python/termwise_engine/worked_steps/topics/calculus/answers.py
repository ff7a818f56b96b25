"""The form in which a textbook gives the result of a derivative, an integral or a limit."""

from sympy import (
    Add,
    Expr,
    expand_trig,
    factor,
    factor_terms,
    fraction,
    pi,
    powdenest,
    simplify,
    together,
)

from ....forms import multiply_out
from ....printer import print_source
from ...context import Context
from ...formula.source import print_formula
from ...formula.tree import Node, replace_children
from ...rules import Step
from .calls import has_pending_call, list_sides

# A factored or rewritten form replaces a plain one only if it is much shorter.
_REWRITE_PENALTY = 1.3


def simplify_results(line: Node, context: Context) -> Step | None:
    """Simplify each side that held calculus in the problem, and leave the others as written."""
    sides, problem_sides = list_sides(line), list_sides(context.problem)
    if has_pending_call(line):
        return None
    if len(sides) != len(problem_sides):
        # A line that continues one side of the problem.
        problem_sides = (context.problem,) * len(sides)
    results = [
        simplify_formula(side, context) if has_pending_call(problem_side) else side
        for side, problem_side in zip(sides, problem_sides, strict=True)
    ]
    return Step(replace_children(line, results) if len(sides) > 1 else results[0], "Simplify")


def simplify_formula(node: Node, context: Context) -> Node:
    simplified = context.write_value(_choose_form(context.compute_value(node)))
    return node if is_reordering(node, simplified) else simplified


def is_reordering(before: Node, after: Node) -> bool:
    """SymPy has its own order of terms, and a step that only adopts it teaches nothing."""
    first, second = (
        sorted(filter(_is_significant, print_formula(node))) for node in (before, after)
    )
    return first == second


def _is_significant(character: str) -> bool:
    return character not in " +"


def _choose_form(value: Expr) -> Expr:
    if value.is_Atom or not value.is_commutative:
        return value
    numerator, denominator = fraction(together(value))
    quotient = multiply_out(numerator) / factor(denominator)
    if denominator.is_number:
        plain_forms = [multiply_out(value), value]
    elif value.is_Add:
        plain_forms = [multiply_out(value), value, quotient]
    else:
        plain_forms = [quotient, value]
    rewritten_forms = [factor_terms(value), factor(value), powdenest(value)]
    if value.has(Add) and (value.is_number or not value.is_rational_function()):
        rewritten_forms += [simplify(value, doit=False), multiply_out(expand_trig(value))]
    candidates = [(len(print_source(form)), form) for form in plain_forms] + [
        (len(print_source(form)) * _REWRITE_PENALTY, form)
        for form in rewritten_forms
        # SymPy merges sin(x) + cos(x) into one sine with a phase, which is short but unfamiliar.
        if value.has(pi) or not form.has(pi)
    ]
    return min(candidates, key=lambda candidate: candidate[0])[1]
