"""The real inverses of the elementary functions."""

import sympy
from sympy import Expr, FunctionClass, Ge, Gt, Le, Lt, Ne, Rel, S, Symbol, pi

from ...real_root import RealRoot, create_root
from ..model import INTEGER_PARAMETER, Candidate, SolverLog, UnsolvableError
from .counting import invert_counting_function

_RECIPROCALS = {sympy.sec: sympy.cos, sympy.csc: sympy.sin}


def invert_outermost(
    expression: Expr, target: Expr, variable: Symbol, log: SolverLog
) -> tuple[Expr, list[Candidate]]:
    """Undo the outermost operation of `expression = target`.

    Return the operand that contains `variable`, and every value that this operand can take.
    """
    if expression.is_Add:
        constant, operand = expression.as_independent(variable, as_Add=True)
        return _require_progress(expression, operand), [Candidate(target - constant)]
    if expression.is_Mul:
        constant, operand = expression.as_independent(variable, as_Add=False)
        log.assumptions.append(_create_relation(Ne, constant, 0))
        return _require_progress(expression, operand), [Candidate(target / constant)]
    if expression.is_Pow and not expression.exp.has(variable):
        if not expression.exp.is_number:
            # Whether a negative base is a solution depends on the parity of the exponent.
            log.assumptions += [
                _create_relation(Gt, expression.base, 0),
                _create_relation(Ne, expression.exp, 0),
            ]
            root = target ** (1 / expression.exp)
            return expression.base, [Candidate(root, (_create_relation(Gt, target, 0),))]
        return expression.base, _invert_power(expression.exp, target)
    if expression.is_Pow and not expression.base.has(variable):
        if expression.base.is_nonpositive:
            raise UnsolvableError
        log.assumptions += [
            _create_relation(Gt, expression.base, 0),
            _create_relation(Ne, expression.base, 1),
        ]
        exponent = sympy.log(target) / sympy.log(expression.base)
        return expression.exp, [Candidate(exponent, (_create_relation(Gt, target, 0),))]
    if isinstance(expression, RealRoot):
        return expression.args[0], [Candidate(target ** expression.args[1])]
    if isinstance(expression, sympy.factorial | sympy.binomial):
        return invert_counting_function(expression, target, log)
    if len(expression.args) != 1:
        raise UnsolvableError
    return expression.args[0], _invert_function(expression.func, target)


def _require_progress(expression: Expr, operand: Expr) -> Expr:
    if operand == expression:
        raise UnsolvableError
    return operand


def _create_relation(relation_type: type[Rel], left: Expr, right: Expr) -> Rel:
    return relation_type(left, right, evaluate=False)


def _invert_power(exponent: Expr, target: Expr) -> list[Candidate]:
    if exponent.is_negative:
        if target.is_zero:
            return []
        return [
            Candidate(candidate.value, (*candidate.conditions, _create_relation(Ne, target, 0)))
            for candidate in _invert_power(-exponent, 1 / target)
        ]
    if exponent.is_Integer and exponent.is_odd:
        return [Candidate(create_root(target, exponent))]
    conditions = (_create_relation(Ge, target, 0),)
    root = target ** (1 / exponent)
    if exponent.is_Integer:
        return [Candidate(-root, conditions), Candidate(root, conditions)]
    return [Candidate(root, conditions)]


def _invert_function(function: FunctionClass, target: Expr) -> list[Candidate]:
    if function in _RECIPROCALS:
        return [] if target.is_zero else _invert_function(_RECIPROCALS[function], 1 / target)
    if function in (sympy.sin, sympy.cos, sympy.tan, sympy.cot):
        return _invert_periodic_function(function, target)

    def create_bounds(lower: Expr, upper: Expr, relation_type: type[Rel] = Le) -> tuple[Rel, ...]:
        return _create_relation(relation_type, lower, target), _create_relation(
            relation_type, target, upper
        )

    match function:
        case sympy.Abs:
            values, conditions = [-target, target], (_create_relation(Ge, target, 0),)
        case sympy.exp:
            values, conditions = [sympy.log(target)], (_create_relation(Gt, target, 0),)
        case sympy.log:
            values, conditions = [_compute_exponential(target)], ()
        case sympy.asin:
            values, conditions = [sympy.sin(target)], create_bounds(-pi / 2, pi / 2)
        case sympy.acos:
            values, conditions = [sympy.cos(target)], create_bounds(0, pi)
        case sympy.atan:
            values, conditions = [sympy.tan(target)], create_bounds(-pi / 2, pi / 2, Lt)
        case sympy.sinh:
            values, conditions = [sympy.asinh(target)], ()
        case sympy.cosh:
            angle = sympy.acosh(target)
            values, conditions = [-angle, angle], (_create_relation(Ge, target, 1),)
        case sympy.tanh:
            values, conditions = [sympy.atanh(target)], create_bounds(-1, 1, Lt)
        case sympy.asinh:
            values, conditions = [sympy.sinh(target)], ()
        case sympy.acosh:
            values, conditions = [sympy.cosh(target)], (_create_relation(Ge, target, 0),)
        case sympy.atanh:
            values, conditions = [sympy.tanh(target)], ()
        case sympy.erf:
            values, conditions = [sympy.erfinv(target)], create_bounds(-1, 1, Lt)
        case _:
            raise UnsolvableError
    return [Candidate(value, conditions) for value in values]


def _compute_exponential(exponent: Expr) -> Expr:
    """Return `exp(exponent)`, as `10**y` for the `y*log(10)` that a base-10 logarithm leaves."""
    for factor in sympy.Mul.make_args(exponent):
        if isinstance(factor, sympy.log) and factor.args[0].is_Rational:
            return factor.args[0] ** (exponent / factor)
    return sympy.exp(exponent)


def _invert_periodic_function(function: FunctionClass, target: Expr) -> list[Candidate]:
    if target.has(INTEGER_PARAMETER):
        raise UnsolvableError
    half_turns = pi * INTEGER_PARAMETER
    if function is sympy.tan:
        return [Candidate(sympy.atan(target) + half_turns)]
    if function is sympy.cot:
        return [Candidate(sympy.acot(target) + half_turns)]
    if function is sympy.sin:
        angles = [sympy.asin(target), pi - sympy.asin(target)]
    else:
        angles = [sympy.acos(target), -sympy.acos(target)]
    if target.is_zero:
        return [Candidate(angles[0] + half_turns)]
    if target in (S.One, S.NegativeOne):
        angles = angles[:1]
    conditions = (_create_relation(Ge, target, -1), _create_relation(Le, target, 1))
    return [Candidate(angle + 2 * half_turns, conditions) for angle in angles]
