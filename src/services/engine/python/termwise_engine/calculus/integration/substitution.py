"""Substitution of a new variable for a part of the integrand."""

from collections.abc import Iterator

from sympy import (
    Add,
    Expr,
    Symbol,
    factor,
    log,
)

from ...forms import multiply_out
from ...nodes import find_nodes
from .candidates import compute_rate, invert_root, list_candidates
from .model import Move, Problem, Substitution
from .shapes import (
    get_slope,
    is_power_sum,
    list_bracket_exponents,
    list_linear_parts,
    split_constant,
)
from .table import find_entry

_MAX_EXPANDED_EXPONENT = 6


def substitute_to_standard_form(problem: Problem) -> Iterator[Move]:
    """Substitute if that leaves a standard integral or a sum of powers."""
    constant, dependent = split_constant(problem.integrand, problem.variable)
    is_plain = list_linear_parts(dependent, problem.variable) == [problem.variable]
    if constant != 1 and (
        dependent.is_Add or (is_plain and find_entry(dependent, problem.variable))
    ):
        return
    # Division is the usual method for a polynomial over a linear denominator.
    if problem.integrand.is_rational_function(problem.variable):
        numerator, denominator = problem.integrand.as_numer_denom()
        if numerator.has(problem.variable) and get_slope(denominator, problem.variable):
            return
    for substitution, integrand in list_candidates(problem):
        if _is_standard(integrand, substitution.variable):
            yield _create_move(problem, substitution, integrand)
            return


def substitute_nonlinear_part(problem: Problem) -> Iterator[Move]:
    for substitution, integrand in list_candidates(problem):
        is_linear = get_slope(substitution.definition, problem.variable) is not None
        if not is_linear and not isinstance(substitution.definition, log):
            yield _create_move(problem, substitution, integrand)


def substitute_linear_part(problem: Problem) -> Iterator[Move]:
    """Substitute for the base of a completed square, or for the only shifted linear function."""
    integrand, variable = problem.integrand, problem.variable
    shifted_parts = {part for part in list_linear_parts(integrand, variable) if part.is_Add}
    sums = find_nodes(integrand, variable, Add)
    squared_parts = {part for part in shifted_parts if any(total.has(part**2) for total in sums)}
    for substitution, result in list_candidates(problem):
        if {substitution.definition} == (squared_parts or shifted_parts):
            yield _create_move(problem, substitution, result)


def substitute_remaining_part(problem: Problem) -> Iterator[Move]:
    """Substitute for a logarithm, or for a linear function beside others."""
    for substitution, integrand in list_candidates(problem):
        definition = substitution.definition
        is_shift = definition.is_Add and get_slope(definition, problem.variable) is not None
        if is_shift or isinstance(definition, log):
            yield _create_move(problem, substitution, integrand)


def _is_standard(integrand: Expr, variable: Symbol) -> bool:
    dependent = split_constant(integrand, variable)[1]
    exponents = list_bracket_exponents(dependent, variable)
    if exponents and all(
        item.is_Integer and 0 < item <= _MAX_EXPANDED_EXPONENT for item in exponents
    ):
        return is_power_sum(multiply_out(dependent), variable)
    is_plain = all(not part.is_Add for part in list_linear_parts(dependent, variable))
    return is_plain and find_entry(dependent, variable) is not None


def _create_move(problem: Problem, substitution: Substitution, integrand: Expr) -> Move:
    new, definition = substitution.variable, substitution.definition
    variable, name = problem.variable, problem.quote_value(problem.variable)
    if (inverse := invert_root(substitution, variable)) is None:
        rate = compute_rate(definition, variable)
        differentials = f"d{new} = {problem.quote_differential(rate, variable)}"
    else:
        differential = problem.quote_differential(factor(inverse.diff(new)), new)
        differentials = f"so {name} = {problem.quote_value(inverse)}, d{name} = {differential}"
    label = f"Substitute {new} = {problem.quote_value(definition)}, {differentials}"
    hint = "Write the whole integrand, and the differential, with the new variable."
    return Move(label, remainders=(integrand,), substitution=substitution, hint=hint)
