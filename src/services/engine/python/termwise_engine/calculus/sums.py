"""Sums and products over an index."""

from sympy import (
    AccumBounds,
    Add,
    Dummy,
    Expr,
    Ge,
    Mul,
    Piecewise,
    Product,
    Rel,
    RisingFactorial,
    Sum,
    Symbol,
    combsimp,
    count_ops,
    factor,
    factorial,
    gamma,
    oo,
)

from ..errors import NoValueError, RefusalError
from ..nodes import is_undefined
from ..real_analysis.identities import prove_zero
from .bound_conditions import require_for_indexes
from .convergence import is_divergent
from .special_cases import select_generic_cases
from .undefined_terms import get_noun, require_defined_terms

_MAX_WRITTEN_TERM_COUNT = 100
_CHECKED_RANGE_COUNT = 6


def evaluate_sum(node: Sum | Product, conditions: list[Rel]) -> Expr:
    """Return the value of `node`, and append to `conditions` the relations that it relies on."""
    noun = get_noun(node)
    _, lower, upper = node.limits[-1]
    operation = Add if isinstance(node, Sum) else Mul
    if (upper - lower).is_finite and (upper - lower).is_number and not (upper - lower).is_integer:
        raise RefusalError(f"The limits of a {noun} must be whole numbers")
    if is_empty_range(node):
        return operation.identity
    if (inner_sums := _list_inner_sums(node)) is not None:
        return operation(*(evaluate_sum(inner, conditions) for inner in inner_sums))
    require_defined_terms(node, conditions)
    value = _reflect_range(node).doit()
    if value.has(Sum) and upper.is_Symbol and upper.is_real is None:
        value = _evaluate_for_counts(node, upper) or value
    if is_undefined(value):
        raise RefusalError(f"This {noun} is undefined")
    if value.has(AccumBounds) or (value.has(Sum, Product) and not isinstance(value, Piecewise)):
        if is_divergent(node):
            raise NoValueError(f"This {noun} does not converge")
        raise RefusalError(f"No closed form was found for this {noun}")
    value = select_generic_cases(value, node, conditions)
    if value.has(RisingFactorial) and not is_undefined(simplified := combsimp(value)):
        value = min(value, simplified, key=count_ops)
    conditions += _require_enough_terms(node, value)
    upper_symbols = upper.free_symbols
    return factor(value) if upper_symbols and value.is_polynomial(*upper_symbols) else value


def require_ordered_ranges(node: Sum | Product) -> None:
    """Refuse `node` if an inner range is reversed for some index. SymPy negates such a sum."""
    ranges = [limit for inner in node.function.atoms(Sum, Product) for limit in inner.limits]
    ranges += node.limits[:-1] if _list_inner_sums(node) is None else []
    counts = [upper - lower + 1 for _, lower, upper in ranges]
    relations = [Ge(count, 0, evaluate=False) for count in counts if not count.has(oo, -oo)]
    for index, lower, upper in node.limits:
        relations = require_for_indexes(relations, index, lower, upper)


def _reflect_range(node: Sum | Product) -> Sum | Product:
    """Start a range at its finite end. SymPy recurses without end on `1/k` from −∞ to −1."""
    (index, lower, upper), *outer_limits = node.limits
    if lower != -oo or upper.is_infinite:
        return node
    return node.func(node.function.xreplace({index: -index}), (index, -upper, oo), *outer_limits)


def _require_enough_terms(node: Sum | Product, value: Expr) -> list[Rel]:
    """Return `n >= 1` if the closed form `value` fails for the shortest ranges, as a few do."""
    index, lower, upper = node.limits[0]
    count = next(iter(upper.free_symbols), None)
    is_simple_range = count is not None and lower.is_Integer and (upper - count).is_Integer
    if not is_simple_range or len(node.limits) > 1 or not node.function.has(count):
        return []
    failures = []
    for last_index in range(lower, lower + _CHECKED_RANGE_COUNT):
        values = {count: last_index - (upper - count)}
        difference = node.xreplace(values).doit() - value.xreplace(values)
        if is_undefined(difference) or not prove_zero(difference):
            failures.append(values[count])
    if len(failures) == _CHECKED_RANGE_COUNT:
        raise RefusalError(f"No closed form was found for this {get_noun(node)}")
    return [Ge(count, failures[-1] + 1, evaluate=False)] if failures else []


def is_empty_range(node: Expr) -> bool:
    """Whether `node` is a sum or product with reversed limits, which SymPy negates or inverts."""
    if not isinstance(node, Sum | Product):
        return False
    _, lower, upper = node.limits[-1]
    return bool((upper - lower).is_negative)


def _list_inner_sums(node: Sum | Product) -> list[Sum | Product] | None:
    """Write out the outer sum if it is short: an inner range may be empty, or a term undefined."""
    *inner_limits, (index, lower, upper) = node.limits
    is_short = (upper - lower).is_Integer and upper - lower < _MAX_WRITTEN_TERM_COUNT
    if not (is_short and inner_limits):
        return None
    inner = node.func(node.function, *inner_limits)
    return [inner.xreplace({index: lower + offset}) for offset in range(upper - lower + 1)]


def _is_convergence_case(node: Expr) -> bool:
    return isinstance(node, Piecewise) and node.args[-1].has(Sum)


def _evaluate_for_counts(node: Sum | Product, upper: Symbol) -> Expr | None:
    """Take `upper` to count terms, where SymPy answers for every complex value. May return None."""
    for minimum, assumption in ((0, "nonnegative"), (1, "positive")):
        count = Dummy(integer=True, **{assumption: True})
        closed_form = node.xreplace({upper: count}).doit()
        # SymPy states where an infinite series converges, which a finite sum does not need.
        closed_form = closed_form.replace(_is_convergence_case, lambda cases: cases.args[0].expr)
        if not closed_form.has(Sum):
            simplified = combsimp(closed_form) if closed_form.has(gamma, factorial) else closed_form
            return Piecewise((simplified.xreplace({count: upper}), upper >= minimum), (node, True))
    return None
