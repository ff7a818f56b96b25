"""Proofs of identities that hold on part of the variables' range."""

from collections.abc import Sequence

from sympy import Abs, Dummy, Expr, trigsimp
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..real_analysis.identities import list_sign_cases, prove_zero
from ..real_analysis.signs import SIGNS_BY_OPERATOR, Sign
from ..symbols import invert_mapping
from .implication import refute_by_sign_chart, refute_by_signs
from .statements import Constraint, collect_variables, substitute_constraints

_MAX_SPLIT_VARIABLE_COUNT = 2


def prove_zero_on_domain(expression: Expr, constraints: Sequence[Constraint]) -> bool:
    """True only if `expression` is zero wherever it is defined and all `constraints` hold."""
    expression = _resolve_absolute_values(expression, constraints)
    expression = _split_radicals(expression, constraints)
    return prove_zero(_narrow_variables(expression, constraints)) or _prove_by_signs(
        expression, constraints
    )


def _resolve_absolute_values(expression: Expr, constraints: Sequence[Constraint]) -> Expr:
    """Remove the bars from each function of one variable whose sign the `constraints` fix."""

    def simplify_radicand(radical: Expr) -> Expr:
        return trigsimp(radical.base) ** radical.exp

    def resolve_call(argument: Expr) -> Expr:
        own = [
            item for item in constraints if item.expression.free_symbols == argument.free_symbols
        ]
        variables = collect_variables([argument])
        if not own or len(variables) != 1 or not variables[0].is_real:
            return Abs(argument)
        for operator, value in (("<", argument), (">", -argument)):
            opposite = Constraint(argument, SIGNS_BY_OPERATOR[operator])
            if refute_by_sign_chart([*own, opposite], variables[0]):
                return value
        return Abs(argument)

    # After a trigonometric substitution, `sqrt(1 - sin(t)**2)` is `Abs(cos(t))`.
    return expression.replace(_is_trigonometric_radical, simplify_radicand).replace(
        Abs, resolve_call
    )


def _split_radicals(expression: Expr, constraints: Sequence[Constraint]) -> Expr:
    """Write `sqrt(cos(x)**3)` as `cos(x)**(3/2)` if a constraint keeps `cos(x)` nonnegative."""
    dummies = {
        item.expression: Dummy(nonnegative=True)
        for item in constraints
        if item.expression.is_Function and item.signs <= SIGNS_BY_OPERATOR[">="]
    }
    return expression.xreplace(dummies).xreplace(invert_mapping(dummies))


def _is_trigonometric_radical(node: Expr) -> bool:
    is_radical = node.is_Pow and node.exp.is_Rational and node.exp.q == 2
    return bool(is_radical and node.base.is_Add and node.base.has(TrigonometricFunction))


def _prove_by_signs(expression: Expr, constraints: Sequence[Constraint]) -> bool:
    """Prove each combination of signs that a constraint such as `x/y > 0` allows."""
    variables = collect_variables(item.expression for item in constraints if item.is_inequality)
    if not 0 < len(variables) <= _MAX_SPLIT_VARIABLE_COUNT or not all(
        item.is_real for item in variables
    ):
        return False
    return all(
        refute_by_signs(substitute_constraints(constraints, case))
        or prove_zero(expression.xreplace(case))
        for case in list_sign_cases(variables)
    )


def _narrow_variables(expression: Expr, constraints: Sequence[Constraint]) -> Expr:
    """Turn each bound such as `x > 3` into an assumption, by substituting x = 3 + p with p > 0."""
    bounds = [item for item in constraints if item.is_inequality]
    while bounds:
        bound = bounds.pop()
        variables = collect_variables([bound.expression])
        if len(variables) != 1 or not (slope := bound.expression.diff(variables[0])).is_Rational:
            continue
        direction = 1 if Sign.POSITIVE in bound.signs else -1
        if (direction * bound.expression).is_positive:
            continue
        distance = Dummy(nonnegative=True) if Sign.ZERO in bound.signs else Dummy(positive=True)
        offset = bound.expression.subs(variables[0], 0)
        shift = {variables[0]: (direction * distance - offset) / slope}
        expression = expression.xreplace(shift)
        bounds = substitute_constraints(bounds, shift)
    return expression
