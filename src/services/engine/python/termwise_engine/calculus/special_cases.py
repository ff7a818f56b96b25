"""Turns the cases of SymPy's answers into the general case and its conditions."""

from sympy import (
    And,
    Basic,
    Eq,
    Expr,
    Gt,
    Integral,
    Mul,
    Ne,
    Not,
    Or,
    Piecewise,
    Pow,
    Rel,
    S,
    Sum,
    Symbol,
    Tuple,
    arg,
    count_ops,
    denom,
    expand,
    factor,
    log,
    ordered,
    solve,
    to_dnf,
    together,
)
from sympy.logic.boolalg import Boolean


def select_generic_cases(value: Expr, operand: Basic, conditions: list[Rel]) -> Expr:
    """Reduce the cases that SymPy added to the `value` of `operand`, and append to `conditions`."""
    if operand.has(Piecewise):
        return value
    return value.replace(Piecewise, lambda *pieces: _select_generic_piece(pieces, conditions))


def require_nonzero_divisors(value: Expr, operand: Basic, *variables: Symbol) -> list[Rel]:
    """Return `d != 0` for each divisor `d` of `value` that is new, and free of `variables`."""
    divisors = _list_divisors(value) - _list_divisors(operand)
    return [
        Ne(divisor.args[0], 1, evaluate=False)
        if isinstance(divisor, log)
        else Ne(divisor, 0, evaluate=False)
        for divisor in ordered(divisors)
        if divisor.free_symbols and not divisor.has(*variables)
    ]


def _list_divisors(expression: Basic) -> set[Expr]:
    return {power.base for power in expression.atoms(Pow) if power.exp.is_negative}


def _select_generic_piece(pieces: tuple[Tuple, ...], conditions: list[Rel]) -> Expr:
    """Return the piece that holds where it converges, or for all but isolated values."""
    first_piece, first_condition = pieces[0]
    if len(pieces) == 2 and pieces[1][0].has(Integral, Sum):
        relations = list(map(_restate_for_reals, And.make_args(first_condition)))
        if all(relation.is_Relational and not relation.has(arg) for relation in relations):
            conditions += relations
            return first_piece
    for index, (piece, condition) in enumerate(pieces):
        truth = condition.replace(lambda node: node.is_Relational, _get_generic_truth)
        if truth is S.true:
            symbols = {symbol for _, case in pieces for symbol in case.free_symbols}
            divisors = [
                part.as_base_exp()[0] for part in Mul.make_args(factor(denom(together(piece))))
            ]
            conditions += [
                Ne(divisor, 0) for divisor in divisors if set() < divisor.free_symbols <= symbols
            ]
            special_cases = Or(*(case for _, case in pieces[:index]), Not(condition))
            _exclude_cases(special_cases, conditions)
            return piece
        if truth is not S.false:
            break
    return Piecewise(*pieces)


def _exclude_cases(special_cases: Boolean, conditions: list[Rel]) -> None:
    """Append a condition for each special case, such as `m = n`, that `conditions` still allow."""
    for case in sorted(ordered(Or.make_args(to_dnf(special_cases))), key=count_ops):
        equations = [item for item in ordered(And.make_args(case)) if isinstance(item, Eq)]
        if not equations:
            continue
        solutions = solve(equations, dict=True)
        if not all(_breaks_condition(solution, conditions) for solution in solutions):
            conditions.append(Ne(*equations[0].args))


def _breaks_condition(values: dict[Expr, Expr], conditions: list[Rel]) -> bool:
    return any(
        isinstance(item, Ne) and expand((item.lhs - item.rhs).xreplace(values)) == 0
        for item in conditions
    )


def _get_generic_truth(relation: Rel) -> Boolean:
    if isinstance(relation, Eq):
        return S.false
    is_finiteness = relation.has(S.Infinity, S.NegativeInfinity)
    return S.true if isinstance(relation, Ne) or is_finiteness else relation


def _restate_for_reals(condition: Boolean) -> Boolean:
    """Replace "`a` lies in a sector around the positive axis" with `a > 0`, which implies it."""
    angles = condition.atoms(arg)
    if len(angles) == 1 and condition.xreplace(dict.fromkeys(angles, S.Zero)) is S.true:
        return Gt(angles.pop().args[0], 0)
    return condition
