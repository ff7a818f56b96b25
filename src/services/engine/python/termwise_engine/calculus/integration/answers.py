"""The form in which a textbook gives an antiderivative."""

from sympy import (
    Add,
    Expr,
    Pow,
    Symbol,
    asin,
    atan,
    count_ops,
    expand,
    factor,
    factor_terms,
    log,
    powsimp,
    tan,
    together,
)

from ...forms import multiply_out
from ...printer.ordering import order_terms
from .logarithms import LogAbs
from .shapes import distribute_brackets, extract_common_factors, has_nested_fraction, split_constant

_MAX_EXPANDED_EXPONENT = 3


def simplify_antiderivative(antiderivative: Expr, variable: Symbol) -> Expr:
    """Return a sum of simple terms that differs from `antiderivative` by a local constant."""
    simplified = antiderivative.replace(
        lambda node: _has_compound_argument(node, variable), _simplify_argument
    )
    terms = [_simplify_term(term, variable) for term in list_terms(simplified, variable)]
    expanded_terms = [distribute_brackets(term, _MAX_EXPANDED_EXPONENT) for term in terms]
    forms = (
        Add(*items).as_independent(variable, as_Add=True)[1] for items in (terms, expanded_terms)
    )
    return min(forms, key=count_ops)


def _has_compound_argument(node: Expr, variable: Symbol) -> bool:
    is_root_or_divisor = node.is_Pow and not (node.exp.is_Integer and node.exp > 0)
    has_argument = is_root_or_divisor or isinstance(node, LogAbs | log | atan | asin)
    return bool(has_argument and node.args[0].has(variable) and node.args[0].has(Add))


def _simplify_argument(node: Expr) -> Expr:
    """Undo a completed square, or write a fraction of fractions as one fraction."""
    argument, *others = node.args
    if isinstance(node, atan | asin):
        is_sum = argument.is_Add or any(part.is_Add for part in argument.args)
        return node.func(factor_terms(together(multiply_out(argument)))) if is_sum else node
    if has_nested_fraction(node) and argument.is_rational_function():
        return node.func(factor(argument), *others)
    is_completed_square = argument.is_Add and any(
        power.exp == 2 and power.base.is_Add for power in argument.atoms(Pow)
    )
    if is_completed_square and argument.is_polynomial():
        return node.func(expand(argument), *others)
    return node


def list_terms(expression: Expr, variable: Symbol) -> list[Expr]:
    """Distribute constant factors over sums, at every level."""
    if expression.is_Add:
        return [term for part in order_terms(expression) for term in list_terms(part, variable)]
    constant, dependent = split_constant(expression, variable)
    if dependent.is_Add:
        return [constant * term for term in list_terms(dependent, variable)]
    return [expression]


def _simplify_term(term: Expr, variable: Symbol) -> Expr:
    constant, dependent = split_constant(term, variable)
    constant = factor(constant) if constant.free_symbols else constant
    match dependent:
        case log(args=(Pow(base=base, exp=exponent),)) if base.is_positive:
            return constant * exponent * log(base)
        case LogAbs(args=(argument,)) | log(args=(argument,)):
            return constant * dependent.func(_remove_positive_factor(argument, variable))
        case atan(args=(tan(args=(angle,)),)):
            return constant * angle
        case _:
            return constant * powsimp(extract_common_factors(dependent), combine="exp")


def _remove_positive_factor(argument: Expr, variable: Symbol) -> Expr:
    """Write `x/3 + 1/3` as `x + 1`, which adds a constant to its logarithm."""
    terms = Add.make_args(argument)
    divisors = [abs(split_constant(term, variable)[0]) for term in terms if term.has(variable)]
    quotients = [
        Add(*(term / divisor for term in terms)) for divisor in divisors if divisor.is_number
    ]
    return min([argument, *quotients], key=count_ops)
