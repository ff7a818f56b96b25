"""Differentiates formulas that hold indefinite integrals, to compare them up to a constant."""

from collections.abc import Iterable, Mapping

from sympy import Abs, Dummy, Expr, Float, Integral, Symbol, log

from ..calculus.evaluation import evaluate_calculus


def is_inexact(expression: Expr) -> bool:
    """A Float is rounded and an antiderivative has no single value: neither shows a difference."""
    return expression.has(Float) or _has_antiderivative(expression)


def _has_antiderivative(expression: Expr) -> bool:
    return any(len(limit) == 1 for node in expression.atoms(Integral) for limit in node.limits)


def list_integration_variables(expressions: Iterable[Expr]) -> set[Symbol]:
    """The variables of the indefinite integrals that are terms or factors of `expressions`."""
    placeholders: dict[Expr, Dummy] = {}
    for expression in expressions:
        _replace_integrals(expression, placeholders)
    return {integral.limits[0][0] for integral in placeholders}


def differentiate_antiderivative(
    expression: Expr, variable: Symbol, substitutions: Mapping[Symbol, Expr]
) -> Expr:
    """The derivative of `expression`, found without evaluating its indefinite integrals.

    `substitutions` defines other integration variables in terms of `variable`.
    """
    placeholders: dict[Expr, Dummy] = {}
    outer = evaluate_definite(_replace_integrals(expression, placeholders)).xreplace(substitutions)
    # log(Abs(f)) and log(f) have the same derivative, and the second needs no cases.
    outer = outer.replace(
        lambda node: isinstance(node, log) and isinstance(node.args[0], Abs),
        lambda node: log(node.args[0].args[0]),
    )
    derivative = outer.diff(variable)
    for integral, placeholder in placeholders.items():
        inner_variable = integral.limits[0][0]
        rate = substitutions.get(inner_variable, inner_variable).diff(variable)
        integrand = evaluate_definite(integral.function).xreplace(substitutions)
        derivative += outer.diff(placeholder) * integrand * rate
    return derivative.xreplace({symbol: integral for integral, symbol in placeholders.items()})


def evaluate_definite(expression: Expr) -> Expr:
    """Evaluates `expression`, unless that would choose a constant of integration."""
    return expression if _has_antiderivative(expression) else evaluate_calculus(expression)


def _replace_integrals(expression: Expr, placeholders: dict[Expr, Dummy]) -> Expr:
    limits: Expr = expression.limits if isinstance(expression, Integral) else ()
    if [len(limit) for limit in limits] == [1]:
        return placeholders.setdefault(expression, Dummy())
    if expression.is_Add or expression.is_Mul:
        return expression.func(
            *(_replace_integrals(item, placeholders) for item in expression.args)
        )
    return expression
