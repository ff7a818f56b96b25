"""Integration by parts and by a change of variable."""

from itertools import pairwise

import sympy
from sympy import Eq, Expr, Integral, Limit, Rel, Symbol, Tuple

from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..calculus.pieces import list_switches, split_into_pieces
from ..errors import RefusalError
from ..nodes import find_nodes
from ..printer import print_source
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.signs import is_zero
from ..real_analysis.zeros.finder import find_zeros
from .output import TransformOutput

_JUMP_TYPES = (sympy.Heaviside, sympy.Piecewise, sympy.ceiling, sympy.floor, sympy.sign)


def integrate_by_parts(operand: Expr, part: Expr) -> TransformOutput:
    """Apply ∫u dv = uv − ∫v du with `part` as u."""
    variable, *bounds = _get_only_limit(operand)
    part = _bind_variable(part, variable)
    if not part.has(variable):
        raise RefusalError(f"u must depend on {variable}")
    conditions: list[Rel] = []
    other_part = sympy.cancel(operand.function / part)
    antiderivative = evaluate_generic_case(Integral(other_part, variable), conditions)
    boundary_term = part * antiderivative
    if bounds:
        lower_value, upper_value = _evaluate_at_bounds(boundary_term, variable, *bounds)
        if lower_value.is_infinite or upper_value.is_infinite:
            raise RefusalError("With this u, the boundary term is infinite")
        boundary_term = upper_value - lower_value
    coefficient, integrand = (antiderivative * part.diff(variable)).as_coeff_Mul()
    value = boundary_term - coefficient * Integral(integrand, *operand.limits)
    return TransformOutput(value, conditions)


def change_variable(operand: Expr, inner: Expr, new_variable: Symbol) -> TransformOutput:
    """Substitute `new_variable` for the expression `inner` in an integral."""
    variable, *bounds = _get_only_limit(operand)
    inner = _bind_variable(inner, variable)
    if not inner.has(variable):
        raise RefusalError(f"The formula must depend on {variable}")
    if operand.has(new_variable) or inner.has(new_variable):
        raise RefusalError(f"{new_variable} is already in use; choose another letter")
    integrand = _rewrite_integrand(operand.function, variable, inner, new_variable)
    if not bounds:
        relation = Eq(new_variable, inner, evaluate=False)
        return TransformOutput(Integral(integrand, new_variable), [relation])
    new_bounds = _evaluate_at_bounds(inner, variable, *bounds)
    return TransformOutput(Integral(integrand, (new_variable, *new_bounds)))


def _get_only_limit(operand: Expr) -> Tuple:
    if not isinstance(operand, Integral) or len(operand.limits) != 1:
        raise RefusalError("Select a single integral")
    return operand.limits[0]


def _bind_variable(expression: Expr, variable: Symbol) -> Expr:
    """Replace the declared symbol that has the name of the bound `variable` with that variable."""
    same_name_symbols = [
        symbol for symbol in expression.free_symbols if symbol.name == variable.name
    ]
    return expression.xreplace(dict.fromkeys(same_name_symbols, variable))


def _rewrite_integrand(
    integrand: Expr, variable: Symbol, inner: Expr, new_variable: Symbol
) -> Expr:
    quotient = integrand / inner.diff(variable)
    for form in (quotient, sympy.cancel(quotient), sympy.simplify(quotient)):
        substituted = form.subs(inner, new_variable)
        is_exact = sympy.simplify(substituted.subs(new_variable, inner) - quotient) == 0
        if not substituted.has(variable) and is_exact:
            return substituted
    try:
        inverses = find_zeros(inner - new_variable, variable, SolverLog()).candidates
    except UnsolvableError:
        inverses = []
    if len(inverses) != 1 or inverses[0].value.has(INTEGER_PARAMETER):
        raise RefusalError(
            f"The integrand can’t be written in terms of {print_source(inner)} alone"
        )
    inverse = inverses[0].value
    substituted = integrand.subs(inner, new_variable).subs(variable, inverse)
    return substituted * inverse.diff(new_variable)


def _evaluate_at_bounds(expression: Expr, variable: Symbol, lower: Expr, upper: Expr) -> list[Expr]:
    """Return the limits from inside at both bounds. Refuse a pole or a jump between them."""
    if _may_jump(expression, variable, lower, upper):
        raise RefusalError(
            f"{print_source(expression)} may jump between the limits; split the integral first"
        )
    is_reversed = bool((upper - lower).is_extended_negative)
    if expression.free_symbols == {variable} and lower.is_comparable and upper.is_comparable:
        interior = sympy.Interval.open(*sorted([lower, upper]))
        if sympy.singularities(expression, variable, interior) is not sympy.EmptySet:
            raise RefusalError(f"{print_source(expression)} is undefined between the limits")
    return [
        evaluate_calculus(Limit(expression, variable, bound, side))
        for bound, side in zip((lower, upper), "-+" if is_reversed else "+-", strict=True)
    ]


def _may_jump(expression: Expr, variable: Symbol, lower: Expr, upper: Expr) -> bool:
    """False only if the cases of `expression` are known to agree where they meet."""
    if not _has_jump_function(expression, variable):
        return False
    pieces = split_into_pieces(expression, variable, lower, upper)
    return any(_has_jump_function(piece, variable) for piece, _, _ in pieces) or not all(
        is_zero((before - after).subs(variable, point))
        for (before, _, point), (after, _, _) in pairwise(pieces)
    )


def _has_jump_function(expression: Expr, variable: Symbol) -> bool:
    """Cases that only a parameter chooses between do not count."""
    nodes = find_nodes(expression, variable, *_JUMP_TYPES)
    return any(switch.has(variable) for node in nodes for switch in list_switches(node, variable))
