"""A particular solution of a linear equation with constant coefficients, by a trial solution."""

from sympy import Add, Dummy, Expr, Symbol, cos, count_ops, expand, sin, solve
from sympy.simplify.fu import TR8

from .constant_coefficients import ConstantCoefficientForm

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


def find_particular_solution(form: ConstantCoefficientForm, variable: Symbol) -> Expr | None:
    """Return None if the method does not apply. It is several times faster than `dsolve`."""
    if form.forcing == 0:
        return form.forcing
    terms = list_trial_terms(form, variable)
    if terms is None:
        return None
    symbols = [Dummy() for _ in terms]
    trial = Add(*(symbol * term for symbol, term in zip(symbols, terms, strict=True)))
    values = fit_trial_solution(form, variable, trial, symbols)
    # The trial terms of sinh(x) can depend on each other, which leaves a coefficient free.
    return None if values is None else trial.subs(values).subs(dict.fromkeys(symbols, 0))
