"""The standard integrals."""

from collections.abc import Iterator
from functools import cache

from sympy import (
    Abs,
    Add,
    Chi,
    Ci,
    Dummy,
    Ei,
    Expr,
    Mul,
    Rel,
    S,
    Shi,
    Si,
    Symbol,
    asin,
    atan,
    cos,
    cosh,
    cot,
    coth,
    csc,
    csch,
    erf,
    erfi,
    exp,
    li,
    log,
    pi,
    sec,
    sech,
    sin,
    sinh,
    sqrt,
    tan,
    tanh,
)

from ...real_root import RealRoot
from .logarithms import LogAbs
from .model import Move, Problem
from .shapes import (
    Quadratic,
    get_slope,
    list_linear_parts,
    read_quadratic,
    split_constant,
    write_as_square,
)

_T = Dummy("t", real=True)
_MAX_QUOTED_LENGTH = 36
_POWER_LABEL = "Power rule"

# An antiderivative, and the relations on the other symbols that it needs.
Entry = tuple[Expr, tuple[Rel, ...]]


@cache
def _get_fixed_entries() -> dict[Expr, Expr]:
    return {
        sin(_T): -cos(_T),
        cos(_T): sin(_T),
        tan(_T): -LogAbs(cos(_T)),
        cot(_T): LogAbs(sin(_T)),
        sec(_T): LogAbs(sec(_T) + tan(_T)),
        1 / cos(_T): LogAbs(sec(_T) + tan(_T)),
        csc(_T): LogAbs(csc(_T) - cot(_T)),
        1 / sin(_T): LogAbs(csc(_T) - cot(_T)),
        sec(_T) ** 2: tan(_T),
        cos(_T) ** -2: tan(_T),
        csc(_T) ** 2: -cot(_T),
        sin(_T) ** -2: -cot(_T),
        sec(_T) * tan(_T): sec(_T),
        csc(_T) * cot(_T): -csc(_T),
        sinh(_T): cosh(_T),
        cosh(_T): sinh(_T),
        tanh(_T): log(cosh(_T)),
        coth(_T): LogAbs(sinh(_T)),
        sech(_T) ** 2: tanh(_T),
        cosh(_T) ** -2: tanh(_T),
        csch(_T) ** 2: -coth(_T),
        sinh(_T) ** -2: -coth(_T),
        sech(_T) * tanh(_T): -sech(_T),
        csch(_T) * coth(_T): -csch(_T),
        1 / log(_T): li(_T),
    }


def use_standard_integral(problem: Problem) -> Iterator[Move]:
    integrand, variable = problem.integrand, problem.variable
    # Only within a longer solution does a linear inner function need no substitution.
    is_plain = list_linear_parts(integrand, variable) in ([], [variable])
    if (is_plain or problem.is_nested) and (entry := find_entry(integrand, variable)):
        label = _describe_entry(problem, entry[0])
        hint = (
            "Raise the exponent by 1, and divide by the new exponent."
            if label == _POWER_LABEL
            else ""
        )
        yield Move(label, entry[0], conditions=entry[1], hint=hint)


def _describe_entry(problem: Problem, antiderivative: Expr) -> str:
    base, exponent = problem.integrand.as_base_exp()
    if base == problem.variable and exponent != -1:
        return _POWER_LABEL
    quoted = problem.quote_value(problem.integrand), problem.quote_value(antiderivative)
    if max(map(len, quoted)) > _MAX_QUOTED_LENGTH:
        return "Use a standard integral"
    return "The integral of {} is {}".format(*quoted)


def find_entry(integrand: Expr, variable: Symbol) -> Entry | None:
    """Look up `integrand`, which may have a linear inner function."""
    if not integrand.has(variable):
        return integrand * variable, ()
    inner_functions = list_linear_parts(integrand, variable)
    if len(inner_functions) > 1:
        antiderivative = _integrate_exponentials(integrand, variable) or _integrate_over_variable(
            integrand, variable
        )
        return antiderivative and (antiderivative, ())
    (inner,) = inner_functions
    outer = integrand.xreplace({inner: _T})
    antiderivative = (
        _get_fixed_entries().get(outer)
        or _integrate_power(outer)
        or _integrate_exponentials(outer, _T)
        or _integrate_over_variable(outer, _T)
    )
    entry = (antiderivative, ()) if antiderivative else _integrate_quadratic_form(outer)
    return entry and (entry[0].xreplace({_T: inner}) / get_slope(inner, variable), entry[1])


def _integrate_power(power: Expr) -> Expr | None:
    base, exponent = power.as_base_exp()
    if base == _T and not exponent.has(_T):
        return LogAbs(_T) if exponent == -1 else _T ** (exponent + 1) / (exponent + 1)
    if isinstance(base, RealRoot) and base.args[0] == _T and not exponent.has(_T):
        degree = base.args[1]
        return base ** (exponent + degree) * degree / (exponent + degree)
    exponents = power.as_powers_dict()
    total = Add(*exponents.values())
    has_bars = {Abs(_T)} <= set(exponents) <= {_T, Abs(_T)} and total.is_positive
    return _T * power / (total + 1) if has_bars and not total.has(_T) else None


def _integrate_exponentials(product: Expr, variable: Symbol) -> Expr | None:
    """Integrate a product such as `2**x*exp(3*x)`."""
    rate = S.Zero
    for factor in Mul.make_args(product):
        base, exponent = factor.as_base_exp()
        slope = get_slope(exponent, variable)
        if base.has(variable) or base.is_negative or slope is None:
            return None
        rate += slope * log(base)
    return product / rate if rate != 0 else None


def _integrate_over_variable(quotient: Expr, variable: Symbol) -> Expr | None:
    """Integrate a quotient such as `sin(2*x)/x`, which defines a special function."""
    numerator = quotient * variable
    function = {exp: Ei, sin: Si, cos: Ci, sinh: Shi, cosh: Chi}.get(numerator.func)
    if function is None or split_constant(numerator.args[0], variable)[1] != variable:
        return None
    return function(numerator.args[0])


def _integrate_quadratic_form(power: Expr) -> Entry | None:
    """Integrate `1/(p*t**2 + q)`, `1/sqrt(p*t**2 + q)` and `exp(p*t**2)`."""
    base, exponent = power.as_base_exp()
    if base is S.Exp1 and (parts := split_constant(exponent, _T))[1] == _T**2:
        rate = write_as_square(parts[0])
        function = erfi if rate.sign > 0 else erf
        return sqrt(pi) * function(rate.root * _T) / (2 * rate.root), rate.conditions
    quadratic = read_quadratic(base, _T) if exponent in (-1, -S.Half) else None
    if quadratic is None or quadratic.shift != 0 or quadratic.extremum == 0:
        return None
    if exponent == -1:
        return _integrate_reciprocal(quadratic)
    leading, constant = write_as_square(quadratic.leading), write_as_square(quadratic.extremum)
    scaled, conditions = leading.root * _T, leading.conditions + constant.conditions
    if leading.sign > 0:
        logarithm = log if constant.sign > 0 else LogAbs
        return logarithm(scaled + sqrt(base)) / leading.root, conditions
    return (asin(scaled / constant.root) / leading.root, conditions) if constant.sign > 0 else None


def _integrate_reciprocal(quadratic: Quadratic) -> Entry | None:
    square = write_as_square(quadratic.extremum / quadratic.leading)
    radius = square.root
    divisor = quadratic.leading * radius
    if square.sign > 0:
        return atan(_T / radius) / divisor, square.conditions
    # A difference of two rational squares is an exercise in partial fractions.
    if all(factor.as_base_exp()[1].is_Integer for factor in Mul.make_args(radius)):
        return None
    return LogAbs((_T - radius) / (_T + radius)) / (2 * divisor), square.conditions
