"""Particular solutions, by undetermined coefficients and by variation of parameters."""

from sympy import (
    Abs,
    Add,
    DiracDelta,
    Dummy,
    Expr,
    Heaviside,
    Piecewise,
    Rel,
    Symbol,
    cos,
    count_ops,
    expand,
    simplify,
    sin,
    solve,
)
from sympy.simplify.fu import TR8

from .constant_coefficients import ConstantCoefficientForm, solve_homogeneous
from .first_order import integrate_term

_MAX_TRIAL_TERM_COUNT = 6


def _list_functions(value: Expr, variable: Symbol) -> list[Expr]:
    terms = [term for term in Add.make_args(expand(value)) if term != 0]
    return [term.as_independent(variable, as_Add=False)[1] for term in terms]


def list_trial_terms(form: ConstantCoefficientForm, variable: Symbol) -> list[Expr] | None:
    """Each forcing term and its derivatives, times `variable` until none is homogeneous.

    Return None if the derivatives do not repeat within `_MAX_TRIAL_TERM_COUNT` terms.
    """
    trial_terms: list[Expr] = []
    for function in _list_functions(TR8(form.forcing), variable):
        group = [function]
        for member in group:
            group += [f for f in _list_functions(member.diff(variable), variable) if f not in group]
            if len(group) > _MAX_TRIAL_TERM_COUNT:
                return None
        while any(form.apply_to(member, variable) == 0 for member in group):
            group = [variable * member for member in group]
        trial_terms += [member for member in group if member not in trial_terms]
    if len(trial_terms) > _MAX_TRIAL_TERM_COUNT:
        return None
    return sorted(
        trial_terms,
        key=lambda term: (-count_ops(term.replace(sin, cos)), term.is_number, term.has(sin)),
    )


def fit_trial_solution(
    form: ConstantCoefficientForm, variable: Symbol, trial: Expr, symbols: list[Symbol]
) -> dict[Symbol, Expr] | None:
    """Return the values of `symbols` that make `trial` a solution, or None if there are none."""
    residual = form.apply_to(trial, variable) - expand(TR8(form.forcing))
    coefficients = residual.as_coefficients_dict(variable).values()
    return next(iter(solve(list(coefficients), symbols, dict=True)), None)


def _vary_parameters(
    form: ConstantCoefficientForm, variable: Symbol, conditions: list[Rel]
) -> Expr:
    """Raise `UnsolvableError` if an integral has no closed form."""
    constants = [Dummy(), Dummy()]
    first, second = map(solve_homogeneous(form, variable, constants).diff, constants)
    wronskian = simplify(first * second.diff(variable) - second * first.diff(variable))
    weight = form.forcing / (form.coefficients[0] * wronskian)
    value = second * integrate_term(first * weight, variable, conditions)
    value -= first * integrate_term(second * weight, variable, conditions)
    terms = Add.make_args(expand(value, log=False))
    return Add(*(term for term in terms if form.apply_to(term, variable) != 0))


def find_particular_solution(
    form: ConstantCoefficientForm, variable: Symbol, conditions: list[Rel]
) -> Expr | None:
    """Return None for a forcing term with a jump or a corner, which is left to `dsolve`."""
    if form.forcing == 0:
        return form.forcing
    if form.forcing.has(Abs, DiracDelta, Heaviside, Piecewise):
        return None
    terms = list_trial_terms(form, variable)
    if terms is None:
        return _vary_parameters(form, variable, conditions)
    symbols = [Dummy() for _ in terms]
    trial = Add(*(symbol * term for symbol, term in zip(symbols, terms, strict=True)))
    values = fit_trial_solution(form, variable, trial, symbols)
    # The trial terms of sinh(x) can depend on each other, which leaves a coefficient free.
    return None if values is None else trial.subs(values).subs(dict.fromkeys(symbols, 0))
