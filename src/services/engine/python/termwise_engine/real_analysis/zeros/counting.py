"""Equations with factorials and binomial coefficients."""

from itertools import count, takewhile

from sympy import Expr, Integer, RisingFactorial, Symbol, binomial, factorial

from ...nodes import find_nodes
from ..model import Candidate, SolverLog, UnsolvableError


def invert_counting_function(
    call: Expr, target: Expr, log: SolverLog
) -> tuple[Expr, list[Candidate]]:
    """Return the last argument of `call`, and the whole values of it that give `target`."""
    *fixed_arguments, operand = call.args
    if isinstance(call, factorial) and target.is_zero:
        return operand, []
    if not (target.is_Rational and target.is_nonzero):
        raise UnsolvableError
    if isinstance(call, factorial):
        indexes = takewhile(lambda index: factorial(index) <= target, count())
    elif fixed_arguments[0].is_Integer and fixed_arguments[0].is_nonnegative:
        indexes = _list_binomial_indexes(fixed_arguments[0], target)
    else:
        raise UnsolvableError
    log.has_whole_arguments = True
    values = [index for index in indexes if call.func(*fixed_arguments, index) == target]
    return operand, [Candidate(Integer(value)) for value in values]


def _list_binomial_indexes(total: Expr, maximum: Expr) -> list[int]:
    """Return each `k` for which `binomial(total, k)` is positive and at most `maximum`."""
    lower = list(takewhile(lambda index: binomial(total, index) <= maximum, range(total // 2 + 1)))
    return sorted({*lower, *(total - index for index in lower)})


def unify_factorials(expression: Expr, variable: Symbol) -> list[Expr] | None:
    """Write `n!` as `n*(n - 1)*(n - 2)!` if `(n - 2)!` also occurs, so that it factors out."""
    calls = find_nodes(expression, variable, factorial)
    offsets = {call: call.args[0] - calls[0].args[0] for call in calls}
    if len(calls) < 2 or not all(offset.is_Integer for offset in offsets.values()):
        return None
    smallest = min(calls, key=lambda call: offsets[call])
    products = {
        call: smallest * RisingFactorial(smallest.args[0] + 1, offset - offsets[smallest])
        for call, offset in offsets.items()
    }
    return [expression.xreplace(products)]
