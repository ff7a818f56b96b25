"""Linear and separable equations, by the methods and in the real forms of a textbook."""

from dataclasses import dataclass

from sympy import (
    Abs,
    Add,
    Dummy,
    Eq,
    Expr,
    Integral,
    Mul,
    Pow,
    Rel,
    S,
    Symbol,
    exp,
    expand,
    expand_log,
    factor_terms,
    log,
    powsimp,
    separatevars,
    simplify,
    solve,
    together,
)
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..calculus.antiderivatives import find_antiderivative
from ..errors import RefusalError
from ..forms import expand_numerator, multiply_out
from ..real_analysis.model import UnsolvableError
from ..real_root import RealRoot
from .problem import FunctionProblem


@dataclass(frozen=True)
class LinearForm:
    """`y' + coefficient*y = forcing`."""

    coefficient: Expr
    forcing: Expr


@dataclass(frozen=True)
class SeparatedForm:
    """`unknown_side*y' = variable_side`."""

    unknown_side: Expr
    variable_side: Expr


def find_slope(problem: FunctionProblem) -> Expr | None:
    """Return the `f(x, y)` of `y' = f(x, y)`, if one equation of first order has that form."""
    parts = _split_equation(problem)
    return None if parts is None else -parts[0] / parts[1]


def _split_equation(problem: FunctionProblem) -> tuple[Expr, Expr] | None:
    """Return the `M` and `N` of `M + N*y' = 0`."""
    if problem.is_recurrence or problem.order != 1 or len(problem.equations) != 1:
        return None
    (function,), slope = problem.functions, Dummy()
    replacements = {function.diff(problem.variable): slope, function: problem.unknowns[0]}
    difference = problem.differences[0].xreplace(replacements)
    coefficient = difference.diff(slope)
    return None if coefficient.has(slope) else (difference.subs(slope, 0), coefficient)


def find_linear_form(problem: FunctionProblem) -> LinearForm | None:
    slope, unknown = find_slope(problem), problem.unknowns[0]
    if slope is None or slope.diff(unknown).has(unknown):
        return None
    return LinearForm(-slope.diff(unknown), slope.subs(unknown, 0))


def find_separated_form(problem: FunctionProblem) -> SeparatedForm | None:
    slope, unknown = find_slope(problem), problem.unknowns[0]
    parts = None if slope is None else separatevars(slope, [problem.variable, unknown], dict=True)
    if not parts:
        return None
    if parts["coeff"].could_extract_minus_sign() and parts[unknown].is_Mul:
        parts = _move_sign(parts, unknown)
    return SeparatedForm(1 / parts[unknown], parts["coeff"] * parts[problem.variable])


def _move_sign(parts: dict[object, Expr], unknown: Symbol) -> dict[object, Expr]:
    """Write `-y*(y - 2)` as `y*(2 - y)`."""
    sums = [item for item in parts[unknown].args if item.is_Add]
    if not sums:
        return parts
    others = parts[unknown] / sums[0]
    return {**parts, "coeff": -parts["coeff"], unknown: others * -sums[0]}


def integrate_term(integrand: Expr, variable: Symbol, conditions: list[Rel]) -> Expr:
    try:
        antiderivative = find_antiderivative(integrand, variable, conditions)
    except RefusalError as error:
        raise UnsolvableError from error
    if antiderivative.has(Integral):
        raise UnsolvableError
    return antiderivative


def build_exponential(exponent: Expr) -> Expr:
    """Return `exp(exponent)` up to its sign, which a constant factor absorbs."""
    terms = Add.make_args(expand(exponent.replace(log, _remove_bars), log=False))
    return powsimp(Mul(*map(_exponentiate_term, terms)), combine="exp")


def _remove_bars(argument: Expr) -> Expr:
    return log(argument.replace(Abs, lambda inner: inner))


def _exponentiate_term(term: Expr) -> Expr:
    power, logarithm = term.as_independent(log, as_Add=False)
    is_power = isinstance(logarithm, log) and not power.has(*logarithm.free_symbols)
    return logarithm.args[0] ** power if is_power else exp(term)


def solve_linear(
    form: LinearForm, variable: Symbol, constant: Symbol, conditions: list[Rel]
) -> Expr:
    integrating_factor = build_exponential(integrate_term(form.coefficient, variable, conditions))
    integral = integrate_term(powsimp(integrating_factor * form.forcing), variable, conditions)
    return (integral + constant) / integrating_factor


def solve_separated(
    form: SeparatedForm, problem: FunctionProblem, constant: Symbol, conditions: list[Rel]
) -> Eq:
    """Return the implicit solution, with the unknown on the left only."""
    left = integrate_term(form.unknown_side, problem.unknowns[0], conditions)
    right = integrate_term(form.variable_side, problem.variable, conditions)
    return clear_coefficients(left, right, problem.unknowns[0], constant)


def find_potential(problem: FunctionProblem, conditions: list[Rel]) -> Expr | None:
    """If the equation is exact, return the function that is constant along its solutions."""
    slope, variable, unknown = find_slope(problem), problem.variable, problem.unknowns[0]
    if slope is None:
        return None
    for first, second in filter(
        None, [_split_equation(problem), together(-slope).as_numer_denom()]
    ):
        if expand_numerator(first.diff(unknown) - second.diff(variable)) == 0:
            potential = integrate_term(first, variable, conditions)
            remainder = simplify(second - potential.diff(unknown))
            return multiply_out(potential + integrate_term(remainder, unknown, conditions))
    return None


def clear_coefficients(left: Expr, right: Expr, unknown: Symbol, constant: Symbol) -> Eq:
    """Simplify `left = right + constant`, in which the constant absorbs factors and logarithms."""
    terms = [
        t.as_independent(unknown, as_Add=False) for t in Add.make_args(expand(left, log=False))
    ]
    if all(isinstance(function, log) for _, function in terms):
        scale, _ = max(terms, key=lambda term: (term[1].count_ops(), str(term[1])))
        powers = [(function, simplify(weight / scale)) for weight, function in terms]
        if all(power.is_Integer for _, power in powers):
            product = build_exponential(Add(*(power * function for function, power in powers)))
            return Eq(product, constant * build_exponential(right / scale), evaluate=False)
    scale, function = factor_terms(left).as_independent(unknown, as_Add=False)
    return Eq(multiply_out(function), multiply_out(right / scale) + constant, evaluate=False)


def _clear_square_root(difference: Expr, unknown: Symbol) -> Expr:
    """Return the numerator of `difference`, times its conjugate if it has one square root."""
    numerator = expand_numerator(difference)
    radicals = [item for item in numerator.atoms(Pow) if item.exp == S.Half and item.has(unknown)]
    if len(radicals) != 1:
        return numerator
    return expand(numerator * numerator.xreplace({radicals[0]: -radicals[0]}))


def isolate_unknown(equation: Eq, problem: FunctionProblem) -> list[Expr]:
    """Return candidates for the unknown, or none if a textbook would leave `equation` implicit."""
    (left, right), (unknown,) = equation.args, problem.unknowns
    if right.has(unknown):
        left, right = left - right, S.Zero
    if left.is_Pow and left.base == unknown and left.exp.is_odd and abs(left.exp) > 1:
        return [RealRoot(right ** (left.exp // abs(left.exp)), abs(left.exp))]
    value = Dummy(real=True)
    polynomial = _clear_square_root(left - value, unknown).as_poly(unknown)
    is_periodic = any(call.has(unknown) for call in left.atoms(TrigonometricFunction))
    is_quadratic = polynomial is not None and polynomial.degree() <= 2
    # Only an initial condition chooses among the many branches of an inverse sine.
    if not is_quadratic and (left.count(unknown) > 1 or (is_periodic and not problem.conditions)):
        return []
    roots = [
        root for root in solve(left - value, unknown, check=False) if not root.has(S.ImaginaryUnit)
    ]
    return [expand_log(root, force=True).subs(value, right) for root in roots]
