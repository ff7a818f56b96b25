"""Recognizes the operations that keep every solution of a statement but can add others."""

from collections.abc import Iterator, Sequence
from math import prod

import sympy
from sympy import Abs, Add, Expr, Mul, Pow, log
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..forms import expand_numerator, get_numerator
from ..real_analysis.signs import ZERO
from .implication import prove_equivalence, prove_implication, refute_by_algebra
from .solution_sets import compare_solution_sets
from .statements import (
    Alternative,
    Constraint,
    Statement,
    count_equations,
    list_expressions,
)
from .verdicts import Evidence, Reminder, Verdict


def recognize_consequence(
    previous: Statement,
    following: Statement,
    conditions: Sequence[Statement],
    evidence: Evidence | None,
) -> Verdict | None:
    """Return an `implied` verdict, or None. `evidence` is a point where the two differ, if any."""
    has_only_equations = all(
        item.signs == ZERO for alternative in following for item in alternative.comparisons
    )
    if not has_only_equations or (evidence and evidence.change != "gainedSolution"):
        return None
    reminder = _recognize_operation(previous, following, conditions)
    if reminder is None:
        return None
    is_partial = count_equations(following) < count_equations(previous)
    false_root = evidence if _is_answer(following) and not is_partial else None
    return Verdict("implied", reminder=reminder, evidence=false_root)


def _recognize_operation(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Reminder | None:
    if 0 < count_equations(following) < count_equations(previous):
        is_rational = all(
            item.is_rational_function() for item in list_expressions([previous, following])
        )
        is_combination = (
            (not is_rational or _get_degree(following) <= _get_degree(previous))
            and prove_implication([previous, *conditions], following, refute_by_algebra)
            and not prove_equivalence(previous, (), conditions, refute_by_algebra)
        )
        return "keepEquations" if is_combination else None
    if count_equations(previous) != 1 or len(previous) != 1:
        return None
    (equation,) = (item for item in previous[0].comparisons if item.signs == ZERO)

    def is_result(expression: Expr) -> bool:
        statement = (Alternative((Constraint(expression, ZERO),)),)
        return compare_solution_sets(statement, following, conditions).is_right

    if len(previous[0].comparisons) > 1:
        unbounded = (Alternative((equation,), previous[0].restrictions),)
        if compare_solution_sets(unbounded, following, conditions).is_right:
            return "keepEquations"
    is_recognized = _is_square(equation, following) or any(
        map(is_result, dict.fromkeys(_list_results(equation, previous[0], following)))
    )
    keeps_solutions = is_recognized and (
        compare_solution_sets((*previous, *following), following, conditions).is_right
    )
    return "checkSolutions" if keeps_solutions else None


def _get_degree(statement: Statement) -> int:
    """Bézout's bound on the number of solutions, which combining equations does not raise."""
    return sum(
        prod(
            sympy.total_degree(expand_numerator(item.expression)) or 1
            for item in alternative.comparisons
            if item.signs == ZERO
        )
        for alternative in statement
    )


def _is_answer(statement: Statement) -> bool:
    return all(
        any(side.is_Symbol for side in item.get_sides())
        and any(side.is_number for side in item.get_sides())
        for alternative in statement
        for item in alternative.comparisons
    )


def _is_square(equation: Constraint, following: Statement) -> bool:
    """Whether `following` is one equation, which squares both sides of `equation` as written."""
    if [len(alternative.comparisons) for alternative in following] != [1]:
        return False
    left, right = equation.get_sides()
    expression = expand_numerator(following[0].comparisons[0].expression)
    ratio = sympy.cancel(expand_numerator(left**2 - right**2) / expression)
    return bool(ratio.is_number and ratio.is_nonzero)


def _list_results(
    equation: Constraint, previous: Alternative, following: Statement
) -> Iterator[Expr]:
    """Yield what clearing denominators, removing logarithms or squaring makes of `equation`."""
    expression = equation.expression
    if previous.restrictions:
        yield from _clear_denominators(expression)
        if (product := _remove_logarithms(expression)) is not None:
            yield from _clear_denominators(product)
    # An answer with too many angles is a mistake, even if squaring would give the same ones.
    squares_sines = not any(item.has(sympy.pi) for item in list_expressions([following]))
    left, right = equation.get_sides()
    terms = [term for term in Add.make_args(expression) if _needs_squaring(term, squares_sines)]
    splits = [(left, right), *((term, term - expression) for term in terms)] if terms else []
    for first, second in splits:
        yield sympy.expand(first**2 - second**2)


def _needs_squaring(term: Expr, squares_sines: bool) -> bool:
    has_root = any(
        power.exp.is_Rational and power.exp.q == 2 and power.free_symbols
        for power in term.atoms(Pow)
    )
    return has_root or term.has(Abs) or (squares_sines and term.has(TrigonometricFunction))


def _clear_denominators(expression: Expr) -> list[Expr]:
    """Multiply by the least common denominator, or by the product of the denominators."""
    fractions = [term.as_numer_denom() for term in Add.make_args(expression)]
    multiple = sympy.lcm_list([denominator for _, denominator in fractions])
    cleared = Add(*(top * sympy.cancel(multiple / bottom) for top, bottom in fractions))
    return [cleared, get_numerator(expression), expression.as_numer_denom()[0]]


def _remove_logarithms(expression: Expr) -> Expr | None:
    """Write `2*log(a) - log(b) - c` as `a**2/b - exp(c)`."""
    constant, terms = sympy.expand_mul(expression, deep=False).as_independent(
        *expression.free_symbols, as_Add=True
    )
    pairs = [term.as_independent(*expression.free_symbols) for term in Add.make_args(terms)]
    if not all(isinstance(call, log) for _, call in pairs):
        return None
    unit = min(abs(coefficient) for coefficient, _ in pairs)
    product = Mul(*(call.args[0] ** (coefficient / unit) for coefficient, call in pairs))
    return product - sympy.simplify(sympy.exp(-constant / unit))
