"""Writes a solution as a textbook does: `exp(-t)*(C_1*cos(2*t) + C_2*sin(2*t))`."""

from dataclasses import replace

from sympy import (
    Add,
    E,
    Eq,
    Expr,
    Mul,
    Pow,
    S,
    Symbol,
    cancel,
    cos,
    count_ops,
    exp,
    expand_mul,
    factor,
    powsimp,
    simplify,
    sin,
    sqrt,
    together,
    trigsimp,
)
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..ordered_sum import OrderedSum
from ..printer import print_source
from ..printer.ordering import has_minus_sign, order_terms
from .problem import FunctionProblem, Solution


def sort_constants(problem: FunctionProblem, family: Solution) -> list[Symbol]:
    """Order the constants by their terms: simplest first, and a cosine before its sine."""
    value = family.equations[0].rhs

    def get_key(constant: Symbol) -> tuple[object, ...]:
        term = value.diff(constant).as_coeff_Mul()[1]
        growth, other = _split_growth(term.replace(sin, cos), problem.variable)
        rate = growth.subs(problem.variable, 1)
        size = count_ops(other) + other.has(problem.variable)
        return (float(rate) if rate.is_comparable else 0, size, str(other), term.has(sin))

    return sorted(problem.list_constants(family), key=get_key)


def _split_growth(term: Expr, variable: Symbol) -> tuple[Expr, Expr]:
    """Return the exponential factor of `term`, and the rest."""
    factors = Mul.make_args(term)
    growth = [item for item in factors if item.as_base_exp()[1].has(variable)]
    return Mul(*growth), Mul(*(item for item in factors if item not in growth))


def simplify_solution(problem: FunctionProblem, solution: Solution) -> Solution:
    if not problem.is_explicit(solution):
        return solution
    simplify_value = _simplify_sum if problem.is_linear() else _simplify_fraction
    constants = problem.list_constants(solution)
    equations = [
        Eq(item.lhs, simplify_value(item.rhs, problem.variable, constants), evaluate=False)
        for item in solution.equations
    ]
    return replace(solution, equations=tuple(equations))


def _simplify_sum(value: Expr, variable: Symbol, constants: list[Symbol]) -> Expr:
    """Return one term for each function of `variable` and each constant."""
    coefficients: dict[Expr, Expr] = {}
    for term in _list_terms(value, variable):
        coefficient, function = term.as_independent(variable, *constants, as_Add=False)
        function = powsimp(function, combine="exp").replace(exp, _shorten_exponential)
        coefficients[function] = coefficients.get(function, S.Zero) + coefficient
    terms = [_attach_coefficient(c, function) for function, c in coefficients.items()]
    forced = Add(*(term for term in terms if not term.has(*constants)))
    if any(_is_trigonometric_product(term) for term in Add.make_args(forced)):
        terms = [term for term in terms if term.has(*constants)]
        # On the whole sum, `trigsimp` also joins `sin(x) + cos(x)` into one shifted sine.
        by_term = Add(*map(trigsimp, Add.make_args(forced)))
        terms.append(min(forced, trigsimp(forced), by_term, key=count_ops))
    return Add(*terms)


def _shorten_exponential(exponent: Expr) -> Expr:
    """Cancel the terms that come together when an integrating factor is divided out."""
    return exp(min(exponent, expand_mul(exponent), key=count_ops))


def _is_trigonometric_product(term: Expr) -> bool:
    has_power = any(power.base.has(TrigonometricFunction) for power in term.atoms(Pow))
    return has_power or len(term.atoms(TrigonometricFunction)) > 1


def _list_terms(value: Expr, variable: Symbol) -> list[Expr]:
    """Multiply out the sums that have `variable`, apart from those in denominators and calls."""
    if value.is_Add:
        return [term for part in value.args for term in _list_terms(part, variable)]
    if not value.is_Mul:
        return [value]
    sums = [item for item in value.args if item.is_Add and item.has(variable)]
    if not sums:
        return [value]
    others = Mul(*(item for item in value.args if item is not sums[0]))
    return [term for part in sums[0].args for term in _list_terms(part * others, variable)]


def _attach_coefficient(coefficient: Expr, function: Expr) -> Expr:
    """`exp(-1)*exp(x)` is `exp(x - 1)`, and `2*2**n` is `2**(n + 1)`."""
    coefficient = min(factor(coefficient), cancel(coefficient), key=count_ops)
    product = coefficient * function
    has_same_base = coefficient.has(exp, E) or function.as_base_exp()[0] == abs(coefficient)
    return powsimp(product, combine="exp") if has_same_base else product


def _simplify_fraction(value: Expr, variable: Symbol, constants: list[Symbol]) -> Expr:
    """Return the shortest form. A lone constant takes the sign that needs fewer minus signs."""
    values = [value, *([value.subs(constants[0], -constants[0])] if len(constants) == 1 else [])]
    forms = [form for item in values for form in (item, together(item), simplify(item))]
    return min(forms + list(map(_flip_signs, forms)), key=_measure_form)


def _flip_signs(value: Expr) -> Expr:
    """Negate the numerator and the denominator of a fraction."""
    divisors = [f for f in Mul.make_args(value) if f.is_Pow and f.exp == -1 and f.base.is_Add]
    return -(value / divisors[0]) / -divisors[0].base if divisors else value


def _measure_form(value: Expr) -> tuple[int, int, int]:
    division_count = sum(1 for power in value.atoms(Pow) if power.exp.is_negative)
    source = print_source(value)
    return division_count, len(source), source.count("-")


def arrange_equation(problem: FunctionProblem, solution: Solution, equation: Eq) -> Eq:
    """Return `equation` with its terms in order. The result is for printing only."""
    equation = Eq(equation.lhs, _join_radicals(equation.rhs, problem), evaluate=False)
    if not (problem.is_explicit(solution) and problem.is_linear()):
        return equation
    variable, constants = problem.variable, problem.list_constants(solution)

    def get_key(term: Expr) -> tuple[int, bool]:
        ranks = [rank for rank, constant in enumerate(constants) if term.has(constant)]
        return min(ranks, default=len(constants)), term.has(sin)

    terms = order_terms(equation.rhs) if equation.rhs.is_Add else [equation.rhs]
    common_factor = _find_common_factor(terms, variable)
    terms = [term / common_factor for term in terms]
    is_antiderivative = any(term in constants for term in terms) and len(constants) == 1
    groups: dict[Expr, list[Expr]] = {}
    for term in terms if is_antiderivative else sorted(terms, key=get_key):
        groups.setdefault(_split_growth(term, variable)[0], []).append(term)
    arranged = [term for growth, group in groups.items() for term in _factor_growth(growth, group)]
    return Eq(equation.lhs, common_factor * _join_terms(arranged), evaluate=False)


def _find_common_factor(terms: list[Expr], variable: Symbol) -> Expr:
    """Return the letters that multiply every term: the `V/R` of `V/R*(1 - exp(-R*t/L))`."""
    factor_sets = [set(Mul.make_args(term)) for term in terms]
    shared = set.intersection(*factor_sets) if len(terms) > 1 else set()
    return Mul(*(item for item in shared if item.free_symbols and not item.has(variable)))


def _join_radicals(value: Expr, problem: FunctionProblem) -> Expr:
    """Write `sqrt(k)/sqrt(m)` as `sqrt(k/m)`. The conditions of the answer make both positive."""
    # SymPy would split the root of a product of positive symbols again.
    plain_symbols = {symbol: Symbol(symbol.name) for symbol in problem.parameters}

    def is_radical(node: Expr) -> bool:
        has_parameters = set() < node.free_symbols <= set(plain_symbols.values())
        return bool(node.is_Pow and abs(node.exp) == S.Half and has_parameters)

    def join_factors(*factors: Expr) -> Expr:
        radicals = [item for item in factors if is_radical(item)]
        if len(radicals) < 2:
            return Mul(*factors)
        others = Mul(*(item for item in factors if item not in radicals))
        return others * sqrt(cancel(Mul(*radicals) ** 2))

    return value.xreplace(plain_symbols).replace(Mul, join_factors)


def _factor_growth(growth: Expr, terms: list[Expr]) -> list[Expr]:
    if growth == 1 or len(terms) == 1:
        return terms
    factors = Mul.make_args(growth)
    inner = [Mul(*(item for item in Mul.make_args(term) if item not in factors)) for term in terms]
    return [growth * _join_terms(inner)]


def _join_terms(terms: list[Expr]) -> Expr:
    if len(terms) == 2 and has_minus_sign(terms[0]) and not has_minus_sign(terms[1]):
        terms = terms[::-1]
    return OrderedSum(*terms) if len(terms) > 1 else terms[0]
