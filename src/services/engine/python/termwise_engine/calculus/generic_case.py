"""Evaluation that answers for the general case and states its conditions, as a textbook does."""

from typing import Any

from sympy import (
    And,
    Dummy,
    Eq,
    Gt,
    Integral,
    Mul,
    Ne,
    Not,
    Or,
    Piecewise,
    Pow,
    S,
    Sum,
    arg,
    count_ops,
    denom,
    expand,
    factor,
    ordered,
    solve,
    to_dnf,
    together,
)

from ..symbols import invert_mapping
from .evaluation import evaluate_calculus
from .poles import list_pole_conditions


def evaluate_generic_case(operand: Any, conditions: list[Any]) -> Any:
    """Evaluate `operand`, and append to `conditions` the relations that the value relies on."""
    if not operand.has(Integral, Sum):
        return evaluate_calculus(operand)
    integrals = operand.atoms(Integral)
    radii = {symbol for node in integrals for symbol in _list_radii(node)} & operand.free_symbols
    dummies = {radius: Dummy(radius.name, positive=True) for radius in radii}
    value = evaluate_calculus(operand.xreplace(dummies)).xreplace(invert_mapping(dummies))
    found = [Gt(radius, 0) for radius in sorted(radii, key=str)]
    found += [
        item for node in integrals for item in list_pole_conditions(node) if item.free_symbols
    ]
    if not operand.has(Piecewise):
        value = value.replace(Piecewise, lambda *pieces: _select_generic_piece(pieces, found))
    if integrals:
        # The lower limit of the integral of `x**n` from 0.
        zero_powers = [power for power in value.atoms(Pow) if power.base == 0]
        found += [Gt(power.exp, 0) for power in zero_powers]
        value = value.xreplace(dict.fromkeys(zero_powers, S.Zero))
    conditions += [item for item in found if item.free_symbols <= operand.free_symbols]
    return value


def _list_radii(integral: Any) -> list[Any]:
    """Return each `a` of unknown sign in a root or denominator such as `x**2 + a**2`."""
    sums = [
        power.base
        for power in integral.function.atoms(Pow)
        if power.base.is_Add and power.base.has(*integral.variables)
        if power.exp.is_Rational and not (power.exp.is_Integer and power.exp > 0)
    ]
    squares = [square for part in sums for square in part.atoms(Pow) if square.exp == 2]
    return [
        square.base
        for square in squares
        if square.base in integral.free_symbols - {*integral.variables}
        if square.base.is_positive is None
    ]


def _select_generic_piece(pieces: tuple[Any, ...], conditions: list[Any]) -> Any:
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


def _exclude_cases(special_cases: Any, conditions: list[Any]) -> None:
    """Append a condition for each special case, such as `m = n`, that `conditions` still allow."""
    for case in sorted(ordered(Or.make_args(to_dnf(special_cases))), key=count_ops):
        equations = [item for item in ordered(And.make_args(case)) if isinstance(item, Eq)]
        if not equations:
            continue
        solutions: Any = solve(equations, dict=True)
        if not all(_breaks_condition(solution, conditions) for solution in solutions):
            conditions.append(Ne(*equations[0].args))


def _breaks_condition(values: dict[Any, Any], conditions: list[Any]) -> bool:
    return any(
        isinstance(item, Ne) and expand((item.lhs - item.rhs).xreplace(values)) == 0
        for item in conditions
    )


def _get_generic_truth(relation: Any) -> Any:
    if isinstance(relation, Eq):
        return S.false
    is_finiteness = relation.has(S.Infinity, S.NegativeInfinity)
    return S.true if isinstance(relation, Ne) or is_finiteness else relation


def _restate_for_reals(condition: Any) -> Any:
    """Replace "`a` lies in a sector around the positive axis" with `a > 0`, which implies it."""
    angles = condition.atoms(arg)
    if len(angles) == 1 and condition.xreplace(dict.fromkeys(angles, S.Zero)) is S.true:
        return Gt(angles.pop().args[0], 0)
    return condition
