"""Chooses the form in which a textbook gives a final answer."""

from typing import Any

from sympy import (
    expand_trig,
    factor,
    factor_terms,
    fraction,
    pi,
    powdenest,
    simplify,
    together,
)
from sympy.functions.elementary.trigonometric import (
    InverseTrigonometricFunction,
    TrigonometricFunction,
)

from ..forms import multiply_out
from ..printer import print_source

# A factored or rewritten form replaces a plain one only if it is much shorter.
_REWRITE_PENALTY = 1.3


def simplify_answer(expression: Any) -> Any:
    if any(
        call.has(InverseTrigonometricFunction) for call in expression.atoms(TrigonometricFunction)
    ):
        expression = expand_trig(expression)
    numerator, denominator = fraction(together(expression))
    quotient = multiply_out(numerator) / factor(denominator)
    if denominator.is_number:
        plain_forms = [multiply_out(expression), expression]
    elif expression.is_Add:
        plain_forms = [multiply_out(expression), expression, quotient]
    else:
        plain_forms = [quotient, expression]
    rewritten_forms = [
        factor_terms(expression),
        factor(expression),
        powdenest(expression),
        simplify(expression),
        multiply_out(expand_trig(expression)),
    ]
    candidates = [(len(print_source(form)), form) for form in plain_forms] + [
        (len(print_source(form)) * _REWRITE_PENALTY, form)
        for form in rewritten_forms
        # SymPy merges sin(x) + cos(x) into one sine with a phase, which is short but unfamiliar.
        if expression.has(pi) or not form.has(pi)
    ]
    return min(candidates, key=lambda candidate: candidate[0])[1]
