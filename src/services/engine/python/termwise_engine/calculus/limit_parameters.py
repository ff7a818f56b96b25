"""Limits with other symbols, whose special values can change or create the limit."""

from sympy import Abs, Add, Eq, Expr, Limit, Ne, Rel, S, Symbol, ordered, sign, solve

from ..errors import NoValueError, RefusalError
from ..nodes import find_nodes, is_undefined
from ..printer import print_source
from ..real_analysis.factors import list_factors
from ..real_analysis.identities import prove_zero
from ..real_root import expand_real_roots
from ..symbols import list_variables
from .limits import DEPENDENCE_MESSAGE, evaluate_sides, merge_sides


def evaluate_limit(node: Limit, conditions: list[Rel]) -> Expr:
    """Return the value of `node`, and append to `conditions` the relations that it relies on."""
    expression, variable, point, direction = node.args
    expression = _remove_constant_bars(expand_real_roots(expression), variable, point, conditions)
    node = Limit(expression, variable, point, str(direction))
    sides = evaluate_sides(node)
    try:
        value = merge_sides(sides)
    except NoValueError:
        if not any(side.free_symbols for side in sides) and not _find_special_limits(node, sides):
            raise
        return _select_existing_limit(node, sides, conditions)
    conditions += [
        Ne(factor, 0, evaluate=False)
        for factor in _list_special_factors(node, [value])
        if _changes_limit(node, value, factor)
    ]
    return value


def _remove_constant_bars(
    expression: Expr, variable: Symbol, point: Expr, conditions: list[Rel]
) -> Expr:
    """Write `Abs(x + a)` near 0 as `sign(a)*(x + a)`. SymPy gets such a limit wrong."""
    for bars in find_nodes(expression, variable, Abs):
        center = bars.args[0].subs(variable, point)
        if point.is_finite and center.free_symbols and not is_undefined(center):
            conditions.append(Ne(center, 0, evaluate=False))
            expression = expression.xreplace(
                {bars: sign(center) * bars.args[0], Abs(center): sign(center) * center}
            )
    return expression


def _list_special_factors(node: Limit, values: list[Expr]) -> list[Expr]:
    """Return expressions in the other symbols whose vanishing may change the limit."""
    expression, variable, point, _ = node.args
    parameters = expression.free_symbols - {variable}
    sums = find_nodes(expression, variable, Add) if parameters else []
    candidates = [
        *parameters,
        *(call.args[0] for value in values for call in value.atoms(sign)),
        *(value.as_numer_denom()[1] for value in values),
        *(term.as_independent(variable, as_Add=False)[0] for total in sums for term in total.args),
        *(total.subs(variable, point) for total in sums if point.is_finite),
    ]
    factors = {
        base
        for candidate in candidates
        if candidate.free_symbols and candidate.is_commutative and not is_undefined(candidate)
        for base, _ in list_factors(candidate)
    }
    return [item for item in ordered(factors) if item.free_symbols and item.is_zero is None]


def _solve_for_parameter(equation: Expr) -> list[tuple[Symbol, Expr]]:
    """Return the real values of one symbol that make a polynomial `equation` zero."""
    if not equation.is_polynomial():
        return []
    symbols = list_variables(equation)
    symbol = min(symbols, key=lambda item: equation.as_poly(item).degree())
    values = solve(equation, symbol, cubics=False, quartics=False)
    return [(symbol, value) for value in values if not value.has(S.ImaginaryUnit)]


def _evaluate_special_limit(node: Limit, symbol: Symbol, value: Expr) -> Expr | None:
    """Return the limit for one `value` of `symbol`, or None if it has none."""
    expression, variable, point, direction = (item.subs(symbol, value) for item in node.args)
    if is_undefined(expression):
        return None
    try:
        return merge_sides(evaluate_sides(Limit(expression, variable, point, str(direction))))
    except RefusalError:
        return None


def _changes_limit(node: Limit, limit: Expr, factor: Expr) -> bool:
    for symbol, value in _solve_for_parameter(factor):
        expected = limit.subs(symbol, value)
        special = None if is_undefined(expected) else _evaluate_special_limit(node, symbol, value)
        if special is None or not (special == expected or prove_zero(special - expected)):
            return True
    return False


def _find_special_limits(node: Limit, sides: list[Expr]) -> dict[Rel, Expr]:
    """Return the limit for each value of a symbol at which the two `sides` may agree."""
    factors = _list_special_factors(node, sides)
    if all(
        side.is_finite is not False and not side.has(S.Infinity, S.NegativeInfinity)
        for side in sides
    ):
        factors += [base for base, _ in list_factors(sides[0] - sides[1]) if base.free_symbols]
    values = dict.fromkeys(item for factor in factors for item in _solve_for_parameter(factor))
    limits = {Eq(*item, evaluate=False): _evaluate_special_limit(node, *item) for item in values}
    return {equation: limit for equation, limit in limits.items() if limit is not None}


def _select_existing_limit(node: Limit, sides: list[Expr], conditions: list[Rel]) -> Expr:
    limits = _find_special_limits(node, sides)
    if len(limits) == 1:
        conditions += limits
        return next(iter(limits.values()))
    if not limits:
        raise RefusalError(DEPENDENCE_MESSAGE)
    cases = " or ".join(map(print_source, limits)).replace("-", "−")
    raise RefusalError(f"This limit exists for {cases}; substitute one of these first")
