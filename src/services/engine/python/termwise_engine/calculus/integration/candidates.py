"""Finds the substitutions that remove the variable from an integrand."""

from functools import lru_cache, reduce

from sympy import (
    Dummy,
    Expr,
    Function,
    Mul,
    Poly,
    Pow,
    Rational,
    Symbol,
    cancel,
    cot,
    count_ops,
    degree,
    exp,
    expand_power_exp,
    factor,
    gcd,
    ilcm,
    log,
    ordered,
    powsimp,
    rem,
    signsimp,
    tan,
)
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ...nodes import find_nodes, find_radicals
from ...printer.ordering import has_minus_sign
from ...real_root import RealRoot, create_root
from ..derivatives import compute_derivative
from .model import Problem, Substitution
from .shapes import (
    extract_common_factors,
    get_slope,
    has_nested_fraction,
    split_constant,
)
from .trigonometry import write_with_sine_and_cosine

_NAMES = ("u", "w", "t", "s", "z", "p", "q", "r")

# A substitution, and the integrand over its variable.
Candidate = tuple[Substitution, Expr]


def invert_root(substitution: Substitution, variable: Symbol) -> Expr | None:
    """Return `variable` in terms of a root of it, whose own differential is a longer formula."""
    root = substitution.definition
    if root not in _list_roots(root, variable):
        return None
    power = substitution.variable ** (1 / root.exp if root.is_Pow else root.args[1])
    inverse = _substitute_inverse(variable, variable, _get_radicand(root), power)
    return None if inverse.has(variable) or not inverse.is_rational_function() else inverse


def list_candidates(problem: Problem) -> list[Candidate]:
    """Return the substitutions that remove the variable, with the simplest result first."""
    name = problem.create_variable(_NAMES).name
    return _find_candidates(problem.integrand, problem.variable, name)


@lru_cache(maxsize=16)
def _find_candidates(integrand: Expr, variable: Symbol, name: str) -> list[Candidate]:
    candidates = [
        *(
            _substitute_part(integrand, variable, part, name)
            for part in _list_inner_functions(integrand, variable)
        ),
        *(
            _substitute_root(integrand, variable, radicand, name)
            for radicand in ordered(
                {_get_radicand(item) for item in _list_roots(integrand, variable)}
            )
        ),
    ]
    return sorted(filter(None, candidates), key=_rank_candidate)


def _rank_candidate(candidate: Candidate) -> tuple[bool, bool, int, bool]:
    substitution, integrand = candidate
    new = substitution.variable
    constant, dependent = split_constant(integrand, new)
    # A substitution that leaves a constant needs the answer to be known already.
    is_constant = not integrand.has(new)
    has_nested_roots = any(root.base != new for root in find_radicals(integrand, new))
    size = count_ops(dependent) + count_ops(substitution.definition)
    return is_constant, has_nested_roots, size, has_minus_sign(constant)


def _list_inner_functions(integrand: Expr, variable: Symbol) -> list[Expr]:
    powers = find_nodes(integrand, variable, Pow)
    calls = find_nodes(integrand, variable, Function)
    parts = {
        *(part for power in powers for part in power.args),
        *(power for power in powers if power.exp.has(variable)),
        *(call for call in calls if not isinstance(call, RealRoot)),
        *(call.args[0] for call in calls),
    }
    # `x**2` is part of the derivative of `x**3`.
    for part in Mul.make_args(integrand):
        base, exponent = part.as_base_exp()
        if base == variable and exponent.is_Integer and exponent > 0:
            parts.add(variable ** (exponent + 1))
    slopes = [get_slope(call.args[0], variable) for call in calls if isinstance(call, exp)]
    if slopes and all(slope is not None and slope.is_Rational for slope in slopes):
        parts.add(exp(reduce(gcd, slopes) * variable))
    return list(ordered(part for part in parts - {variable} if part.has(variable)))


def _substitute_part(integrand: Expr, variable: Symbol, part: Expr, name: str) -> Candidate | None:
    if not _has_matching_degree(integrand, variable, part):
        return None
    value, rate = Dummy(real=True), compute_rate(part, variable)
    result = rate != 0 and _eliminate_variable(
        integrand.xreplace({part: value}), rate, variable, part, value
    )
    if not result:
        return None
    new = _create_variable(name, part)
    return Substitution(new, part), _simplify_integrand(result.xreplace({value: new}), new)


def _has_matching_degree(integrand: Expr, variable: Symbol, part: Expr) -> bool:
    """False if `integrand` is rational, with a degree that no `f(part)*part'` can have."""
    if not (part.is_polynomial(variable) and integrand.is_rational_function(variable)):
        return True
    above, below = (degree(side, variable) for side in integrand.as_numer_denom())
    return (above - below + 1) % max(degree(part, variable), 1) == 0


def _create_variable(name: str, definition: Expr) -> Symbol:
    if definition.is_positive or (definition.is_Pow and definition.exp.is_integer is False):
        return Symbol(name, positive=True)
    return Symbol(name, real=True)


def _list_roots(integrand: Expr, variable: Symbol) -> list[Expr]:
    return [*find_radicals(integrand, variable), *find_nodes(integrand, variable, RealRoot)]


def _get_radicand(root: Expr) -> Expr:
    return root.args[0]


def _substitute_root(
    integrand: Expr, variable: Symbol, radicand: Expr, name: str
) -> Candidate | None:
    """Substitute for the root of `radicand` of which all of its other roots are powers."""
    exponents = {
        root: root.exp if root.is_Pow else 1 / root.args[1]
        for root in _list_roots(integrand, variable)
        if _get_radicand(root) == radicand
    }
    index = Rational(ilcm(1, *(exponent.q for exponent in exponents.values())))
    is_principal = any(root.is_Pow for root in exponents)
    definition = radicand ** (1 / index) if is_principal else create_root(radicand, index)
    new = _create_variable(name, definition)
    powers = {root: new ** (exponent * index) for root, exponent in exponents.items()}
    numerator = integrand.xreplace(powers) * index * new ** (index - 1)
    rate = compute_rate(radicand, variable)
    result = _eliminate_variable(numerator, rate, variable, radicand, new**index)
    return result and (Substitution(new, definition), _simplify_integrand(result, new))


def compute_rate(expression: Expr, variable: Symbol) -> Expr:
    if expression.has(tan, cot):
        return compute_derivative(expression, [(variable, 1)])
    return powsimp(expression.diff(variable), combine="exp")


def _eliminate_variable(
    numerator: Expr, denominator: Expr, variable: Symbol, part: Expr, value: Expr
) -> Expr | None:
    """Write the quotient without `variable`, given that `part` equals `value`. May return None."""
    (new,) = value.free_symbols
    quotient = extract_common_factors(numerator) / extract_common_factors(denominator)
    if quotient.has(variable):
        quotient = signsimp(quotient)
        quotient = powsimp(quotient, combine="exp")
        quotient = expand_power_exp(quotient) if part.is_Pow or part.func is exp else quotient
        quotient = _substitute_inverse(quotient.subs(part, value), variable, part, value)
    constant, dependent = split_constant(quotient, variable)
    if dependent.has(TrigonometricFunction) and not dependent.has(new):
        dependent = cancel(write_with_sine_and_cosine(dependent))
        dependent = _substitute_inverse(dependent, variable, part, value)
    elif part.is_Add and part.is_polynomial(variable) and dependent.is_rational_function(variable):
        above, below = (
            rem(side, part - value, variable) for side in cancel(dependent).as_numer_denom()
        )
        dependent = above / below
    result = constant * dependent
    return None if result.has(variable) else result


def _substitute_inverse(expression: Expr, variable: Symbol, part: Expr, value: Expr) -> Expr:
    """Solve `part = value` for the variable, or for the one function of it, and substitute."""
    if not expression.has(variable):
        return expression
    offset, dependent = part.as_independent(variable, as_Add=True)
    coefficient, kernel = split_constant(dependent, variable)
    kernel_value = (value - offset) / coefficient
    expression = expression.subs(kernel, kernel_value)
    if isinstance(kernel, log):
        return _substitute_inverse(expression, variable, kernel.args[0], exp(kernel_value))
    if expression.has(variable) and part.is_rational_function(variable):
        above, below = part.as_numer_denom()
        equation = Poly(above - value * below, variable)
        if equation.degree() == 1:
            slope, intercept = equation.all_coeffs()
            return expression.xreplace({variable: -intercept / slope})
    return expression


def _simplify_integrand(integrand: Expr, variable: Symbol) -> Expr:
    if has_nested_fraction(integrand) and integrand.is_rational_function(variable):
        return factor(integrand)
    if integrand.is_Add:
        content, primitive = integrand.primitive()
        return primitive if content == 1 else Mul(content, primitive, evaluate=False)
    return powsimp(extract_common_factors(integrand), combine="exp")
