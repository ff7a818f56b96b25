"""Changes of the unknown that lead to a simpler equation."""

from dataclasses import dataclass, replace

from sympy import (
    Add,
    Derivative,
    Dummy,
    Eq,
    Expr,
    Rel,
    S,
    Subs,
    Symbol,
    Tuple,
    cancel,
    expand_mul,
    simplify,
)

from .first_order import LinearForm, SeparatedForm, find_slope, solve_linear, solve_separated
from .problem import FunctionProblem


@dataclass(frozen=True)
class Substitution:
    """A new unknown `u` whose equation is separable. Both unknowns are written as `y`."""

    # `u` in terms of `y`, and `y` in terms of `u`.
    new_unknown: Expr
    old_unknown: Expr
    # The equation is `u' = rate*variable_factor`, where `rate` has `u` only.
    rate: Expr
    variable_factor: Expr


def find_substitution(problem: FunctionProblem) -> Substitution | None:
    """Recognize `y' = f(a*x + b*y)` and `y' = f(y/x)`."""
    slope, variable, unknown = find_slope(problem), problem.variable, problem.unknowns[0]
    if slope is None or not (slope.has(variable) and slope.has(unknown)):
        return None
    ratio_slope = cancel(slope.subs(unknown, unknown * variable))
    if not ratio_slope.has(variable):
        rate = cancel(ratio_slope - unknown)
        return Substitution(unknown / variable, unknown * variable, rate, 1 / variable)
    weight = simplify(slope.diff(variable) / slope.diff(unknown))
    if weight.has(variable, unknown):
        return None
    shift = weight * variable
    return Substitution(unknown + shift, unknown - shift, weight + slope.subs(variable, 0), S.One)


def solve_substituted(
    substitution: Substitution, problem: FunctionProblem, constant: Symbol, conditions: list[Rel]
) -> Eq:
    """Return the implicit solution."""
    form = SeparatedForm(1 / substitution.rate, substitution.variable_factor)
    left, right = solve_separated(form, problem, constant, conditions).args
    left = left.subs(problem.unknowns[0], substitution.new_unknown)
    shared = Add(*set(Add.make_args(left)) & set(Add.make_args(right)))
    return Eq(left - shared, right - shared, evaluate=False)


def solve_bernoulli(problem: FunctionProblem, constant: Symbol, conditions: list[Rel]) -> Eq | None:
    """Return `y**(1 - n)` in terms of the variable, if the equation is `y' = p*y + q*y**n`."""
    slope, (unknown, *_) = find_slope(problem), problem.unknowns
    parts = {} if slope is None else expand_mul(slope).as_coefficients_dict(unknown)
    powers = [power.as_base_exp() for power in parts if power != unknown]
    if len(parts) != 2 or len(powers) != 1:
        return None
    ((base, exponent),) = powers
    if base != unknown or not exponent.is_Rational:
        return None
    scale = 1 - exponent
    form = LinearForm(-scale * parts[unknown], scale * parts[unknown**exponent])
    value = solve_linear(form, problem.variable, constant, conditions)
    return Eq(unknown**scale, expand_mul(value), evaluate=False)


def reduce_order(problem: FunctionProblem) -> FunctionProblem | None:
    """Return the problem for `y'`, named `y`, if `y'' = f(x, y')` has an initial slope."""
    if problem.is_recurrence or problem.order != 2 or len(problem.functions) != 1:
        return None
    (function,), variable = problem.functions, problem.variable
    derivatives = {item: Dummy() for item in Tuple(*problem.equations).atoms(Derivative)}
    slopes = [item for item in problem.conditions if isinstance(item.lhs, Subs)]
    if problem.differences[0].xreplace(derivatives).has(function) or len(slopes) != 1:
        return None
    lowered = {item: function.diff(variable, item.derivative_count - 1) for item in derivatives}
    equation = Eq(problem.differences[0].xreplace(lowered), 0, evaluate=False)
    condition = Eq(function.func(*slopes[0].lhs.point), slopes[0].rhs, evaluate=False)
    return replace(problem, equations=(equation,), conditions=(condition,))
