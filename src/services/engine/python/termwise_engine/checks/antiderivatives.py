"""Differentiates formulas that hold indefinite integrals, to compare them up to a constant."""

from collections.abc import Iterable, Mapping

from sympy import Abs, Dummy, Expr, Integral, S, Symbol, cancel, log

from ..calculus.evaluation import evaluate_calculus

Substitutions = Mapping[Symbol, Expr]


def has_antiderivative(expression: Expr) -> bool:
    return any(len(limit) == 1 for node in expression.atoms(Integral) for limit in node.limits)


def list_antiderivatives(expressions: Iterable[Expr]) -> list[Integral]:
    """The indefinite integrals that are terms or factors of `expressions`."""
    placeholders: dict[Integral, Dummy] = {}
    for expression in expressions:
        _replace_integrals(expression, placeholders)
    return list(placeholders)


def differentiate_antiderivative(
    expression: Expr, variable: Symbol, substitutions: Substitutions
) -> Expr:
    """The derivative of `expression`, whose integrals have constant coefficients.

    No integral is evaluated. `substitutions` defines other integration variables by `variable`.
    """
    outer, slopes = _split_integrals(expression, variable, substitutions)
    return _differentiate_with_slopes(outer, variable, slopes)


def eliminate_antiderivatives(
    expression: Expr, variable: Symbol, substitutions: Substitutions
) -> Expr:
    """Return what is zero exactly if some constants of integration make `expression` zero.

    Each integral in turn is freed of its coefficient, and differentiated away.
    """
    result, slopes = _split_integrals(expression, variable, substitutions)
    for placeholder in slopes:
        if (coefficient := cancel(result.diff(placeholder))) != 0:
            result = _differentiate_with_slopes(result / coefficient, variable, slopes)
        result = result.xreplace({placeholder: S.Zero})
    return result


def _split_integrals(
    expression: Expr, variable: Symbol, substitutions: Substitutions
) -> tuple[Expr, dict[Dummy, Expr]]:
    """Return `expression` with a symbol for each integral, and the derivatives of those symbols."""
    placeholders: dict[Integral, Dummy] = {}
    outer = _prepare_formula(_replace_integrals(expression, placeholders), substitutions)
    slopes = {
        placeholder: _prepare_formula(integral.function, substitutions)
        * integral.limits[0][0].xreplace(substitutions).diff(variable)
        for integral, placeholder in placeholders.items()
    }
    return remove_logarithm_bars(outer), slopes


def _differentiate_with_slopes(outer: Expr, variable: Symbol, slopes: dict[Dummy, Expr]) -> Expr:
    chain_terms = (outer.diff(placeholder) * slope for placeholder, slope in slopes.items())
    return sum(chain_terms, outer.diff(variable))


def is_linear_in_antiderivatives(expression: Expr) -> bool:
    """Whether `eliminate_antiderivatives` applies: no integral is multiplied by another."""
    placeholders: dict[Integral, Dummy] = {}
    outer = _replace_integrals(expression, placeholders)
    symbols = list(placeholders.values())
    return not has_antiderivative(outer) and not any(
        outer.diff(symbol).has(*symbols) for symbol in symbols
    )


def remove_antiderivatives(expression: Expr) -> Expr:
    """Return the terms of `expression` that are outside its indefinite integrals."""
    return expression.xreplace(dict.fromkeys(list_antiderivatives([expression]), S.Zero))


def remove_logarithm_bars(expression: Expr) -> Expr:
    """Write `log(Abs(f))` as `log(f**2)/2`, whose derivative needs no cases."""
    return expression.replace(
        lambda node: isinstance(node, log) and isinstance(node.args[0], Abs),
        lambda node: log(node.args[0].args[0] ** 2) / 2,
    )


def _prepare_formula(expression: Expr, substitutions: Substitutions) -> Expr:
    return evaluate_calculus(expression).xreplace(substitutions)


def _replace_integrals(expression: Expr, placeholders: dict[Integral, Dummy]) -> Expr:
    limits = expression.limits if isinstance(expression, Integral) else ()
    if [len(limit) for limit in limits] == [1]:
        return placeholders.setdefault(expression, Dummy())
    if expression.is_Add or expression.is_Mul:
        return expression.func(
            *(_replace_integrals(item, placeholders) for item in expression.args)
        )
    return expression
