"""The order in which a textbook writes terms and factors."""

from sympy import Expr, I, MatPow, Mul, Order, S, Symbol, UnevaluatedExpr, default_sort_key, exp, pi

from ..ordered_sum import OrderedSum
from ..symbols import INTEGER_NAMES, VARIABLE_NAMES, list_variables

# Sorts `sin(x)` after `x` and before a constant.
_FUNCTION_DEGREE = 0.25


def has_minus_sign(term: Expr) -> bool:
    coefficient = term.args[0] if term.is_Mul else term
    return bool(coefficient.is_Number and coefficient.is_extended_negative)


def order_terms(expression: Expr) -> list[Expr]:
    """Return the terms of a sum in descending powers, or in ascending powers for a series."""
    if isinstance(expression, OrderedSum):
        return list(expression.args)
    if expression.is_Matrix:
        terms = sorted(expression.args, key=_get_matrix_term_key)
    elif (remainder := expression.getO()) is not None:
        return _order_series_terms(expression, remainder)
    else:
        symbols = list_variables(expression)
        variables = [symbol for symbol in symbols if symbol.name in VARIABLE_NAMES]
        coefficients = [symbol for symbol in symbols if symbol not in variables]
        terms = sorted(
            sorted(expression.args, key=default_sort_key),
            key=lambda term: _get_term_key(term, variables, coefficients),
        )
    if len(terms) == 2 and has_minus_sign(terms[0]) and _can_lead(terms[1], terms[0]):
        terms.reverse()
    return terms


def order_factors(factors: list[Expr]) -> list[Expr]:
    """Return constants, then symbols, sums and functions. Noncommutative factors keep order."""
    commutative = [factor for factor in factors if factor.is_commutative]
    commutative.sort(key=lambda factor: (_get_factor_rank(factor), _get_base_key(factor)))
    return commutative + [factor for factor in factors if not factor.is_commutative]


def _get_matrix_term_key(term: Expr) -> tuple[bool, str]:
    """Sort `A**2`, `A*B`, `B**2` like AA, AB, BB, with a multiple of the identity last."""
    factors: list[Expr] = term.as_coeff_mmul()[1].args
    words = [
        str(factor.base) * 2 if isinstance(factor, MatPow) and factor.exp == 2 else str(factor)
        for factor in factors
    ]
    return all(factor.is_Identity for factor in factors), "".join(words)


def _order_series_terms(series: Expr, remainder: Expr) -> list[Expr]:
    terms = [term for term in series.args if not isinstance(term, Order)]
    direction = -1 if any(point.is_infinite for point in remainder.point) else 1
    variables = list(remainder.variables)
    return [*sorted(terms, key=lambda term: direction * _get_degree(term, variables)), remainder]


def _is_period_term(term: Expr) -> bool:
    """Whether `term` is the `2*pi*n` that ends a periodic solution."""
    factors = Mul.make_args(term)
    return pi in factors and any(
        factor.is_Symbol and factor.name in INTEGER_NAMES for factor in factors
    )


def _can_lead(term: Expr, negative_term: Expr) -> bool:
    """Whether `term` moves ahead of a negative term: `1 - x`, but `-b + sqrt(d)`."""
    return not (
        has_minus_sign(term)
        or _is_imaginary_term(term)
        or (_is_radical_term(term) and not _is_radical_term(negative_term))
        or _is_period_term(term)
    )


def _is_imaginary_term(term: Expr) -> bool:
    return I in Mul.make_args(term)


def _is_radical_term(term: Expr) -> bool:
    return any(
        factor.is_Pow and factor.exp is S.Half and (term.is_number or not factor.is_number)
        for factor in Mul.make_args(term)
    )


def _get_term_key(
    term: Expr, variables: list[Symbol], coefficients: list[Symbol]
) -> tuple[bool | list[float], ...]:
    return (
        _is_period_term(term),
        _get_degree_key(term, variables),
        _is_imaginary_term(term),
        _is_radical_term(term),
        _get_degree_key(term, coefficients),
        not term.is_Number if _is_radical_term(term) else bool(term.is_Number),
        any(has_minus_sign(power.exp) for power in term.atoms(exp)),
    )


def _get_degree_key(term: Expr, symbols: list[Symbol]) -> list[float]:
    return [-_get_degree(term, group) for group in (symbols, *([symbol] for symbol in symbols))]


def _get_degree(expression: Expr, symbols: list[Symbol]) -> float:
    if expression.is_Atom:
        return 1 if expression in symbols else 0
    if expression.is_Add or isinstance(expression, UnevaluatedExpr):
        return max(_get_degree(term, symbols) for term in expression.args)
    if expression.is_Mul:
        return sum(_get_degree(factor, symbols) for factor in expression.args)
    if expression.is_Pow and expression.exp.is_Rational:
        return _get_degree(expression.base, symbols) * float(expression.exp)
    return 0 if expression.free_symbols.isdisjoint(symbols) else _FUNCTION_DEGREE


def _get_factor_rank(factor: Expr) -> int:
    base, exponent = factor.as_base_exp()
    if factor is I:
        return 1
    if factor.is_number and base.is_Atom:
        return 0
    has_variable = any(str(symbol) in VARIABLE_NAMES for symbol in base.free_symbols)
    if base.is_Symbol and exponent is not S.Half:
        return 4 if has_variable else 2
    if base.is_Add and exponent.is_Integer:
        return 5 if has_variable else 3
    return 6 if base.is_Atom or base.is_Add else 7


def _get_base_key(factor: Expr) -> Expr:
    return default_sort_key(factor.as_base_exp()[0])
