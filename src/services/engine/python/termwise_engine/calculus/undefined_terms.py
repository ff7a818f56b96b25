"""The undefined terms of a sum or a product. SymPy's closed forms pass through them."""

from sympy import Expr, Gt, I, Integer, Product, Rel, Sum, Symbol, factorial, gamma

from ..errors import NoValueError
from ..nodes import find_nodes, is_undefined
from ..printer import print_source
from ..real_analysis.breakpoints import list_breakpoint_expressions
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.zeros.finder import find_zeros

# A periodic pole, or one that the zero finder misses, is looked for among this many first terms.
_FIRST_TERM_COUNT = 12
# A symbolic upper limit stands for every large number of terms.
_LARGE_COUNT = Integer(10**9)


def get_noun(node: Sum | Product) -> str:
    return "sum" if isinstance(node, Sum) else "product"


def require_defined_terms(node: Sum | Product, conditions: list[Rel]) -> None:
    """Refuse `node` if a term is undefined. If that depends on a symbol, append a condition."""
    first_indexes = {}
    for index, lower, _ in reversed(node.limits):
        first_indexes[index] = lower.xreplace(first_indexes)
    for index, *bounds in node.limits:
        others = {other: first for other, first in first_indexes.items() if other != index}
        term, lower, upper = (item.xreplace(others) for item in (node.function, *bounds))
        large_counts = dict.fromkeys(upper.free_symbols - lower.free_symbols, _LARGE_COUNT)
        for position in _list_undefined_indexes(term, index, lower, upper):
            margins = [item.xreplace(large_counts) for item in (position - lower, upper - position)]
            if all(margin.is_extended_nonnegative for margin in margins):
                assignment = f"{index} = {print_source(position)}".replace("-", "−")
                raise NoValueError(
                    f"This {get_noun(node)} is undefined: it has no term for {assignment}"
                )
            if not any(margin.is_extended_negative for margin in margins):
                conditions.append(Gt(lower, position, evaluate=False))


def _list_undefined_indexes(term: Expr, index: Symbol, lower: Expr, upper: Expr) -> list[Expr]:
    boundaries = [
        *list_breakpoint_expressions(term, index),
        *(call.args[0] for call in find_nodes(term, index, gamma)),
        *(call.args[0] + 1 for call in find_nodes(term, index, factorial)),
    ]
    if not boundaries:
        return []
    origin = next(
        (bound for bound in (lower, upper - _FIRST_TERM_COUNT + 1) if bound.is_Integer), None
    )
    candidates = [] if origin is None else [origin + offset for offset in range(_FIRST_TERM_COUNT)]
    candidates += [zero for item in boundaries for zero in _list_zeros(item, index)]
    return [
        candidate
        for candidate in dict.fromkeys(candidates)
        if is_undefined(term.xreplace({index: candidate}).expand(deep=not candidate.is_number))
    ]


def _list_zeros(expression: Expr, index: Symbol) -> list[Expr]:
    """Return the zeros that may be whole numbers, and for which the range can be decided."""
    if not expression.has(index):
        return []
    try:
        zeros = [item.value for item in find_zeros(expression, index, SolverLog()).candidates]
    except UnsolvableError:
        return []
    return [
        zero
        for zero in zeros
        if zero.is_Integer
        or (zero.free_symbols and zero.is_polynomial() and not zero.has(INTEGER_PARAMETER, I))
    ]
