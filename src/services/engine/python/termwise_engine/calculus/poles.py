"""The poles that a definite integral with symbols must avoid. SymPy ignores them."""

from typing import Any

from sympy import Gt, Pow, S, cot, csc, limit, sec, sign, tan, together

from ..solving.breakpoints import get_breakpoint_expression
from ..solving.families import get_spacing, list_members
from ..solving.model import SolverLog, UnsolvableError
from ..solving.zeros import find_zeros
from ..symbols import create_real_dummies, invert_mapping


def list_pole_conditions(integral: Any) -> list[Any]:
    """Return relations that keep every pole outside the limits. One that cannot hold is false."""
    variable, *bounds = integral.limits[0]
    if len(bounds) != 2 or not integral.free_symbols:
        return []
    dummies = create_real_dummies({variable, *integral.free_symbols})
    integrand, variable, *bounds = (
        part.xreplace(dummies) for part in (integral.function, variable, *bounds)
    )
    conditions: list[Any] = []
    for pole in _list_poles(integrand, variable, bounds):
        lower, upper = (sign(bound) if bound.is_infinite else bound - pole for bound in bounds)
        # A pole at a limit makes the integral improper, which SymPy handles.
        if lower != 0 and upper != 0 and limit(integrand * (variable - pole), variable, pole) != 0:
            conditions.append(Gt(lower * upper, 0).xreplace(invert_mapping(dummies)))
    return [condition for condition in conditions if condition is not S.true]


def _list_poles(integrand: Any, variable: Any, bounds: list[Any]) -> list[Any]:
    """Return the real zeros of the denominators, and of a periodic family those beside a limit."""
    powers = together(integrand).atoms(Pow)
    denominators = [
        *(power.base for power in powers if (power.exp + 1).is_nonpositive),
        *map(get_breakpoint_expression, integrand.atoms(tan, sec, cot, csc)),
    ]
    origin = next((bound for bound in bounds if bound.is_number and bound.is_finite), S.Zero)
    poles: list[Any] = []
    for denominator in denominators:
        for zero in _list_zeros(denominator, variable):
            if (spacing := get_spacing(zero)) is not None:
                poles += list_members(zero, origin - spacing, origin + spacing)
            elif zero.free_symbols <= integrand.free_symbols:
                poles.append(zero)
    return list(dict.fromkeys(poles))


def _list_zeros(denominator: Any, variable: Any) -> list[Any]:
    """Return the zeros that the solver finds and that exist whatever the other symbols are."""
    if not denominator.has(variable):
        return []
    try:
        candidates = find_zeros(denominator, variable, SolverLog()).candidates
    except UnsolvableError:
        return []
    return [
        candidate.value
        for candidate in candidates
        if not candidate.conditions and not candidate.value.has(S.ImaginaryUnit)
    ]
