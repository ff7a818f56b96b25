"""The poles that a definite integral must avoid. SymPy ignores them."""

from sympy import (
    Expr,
    Gt,
    Integral,
    Pow,
    S,
    Symbol,
    cacheit,
    cot,
    csc,
    limit,
    sec,
    sign,
    tan,
    together,
)
from sympy.logic.boolalg import Boolean

from ..real_analysis.breakpoints import get_breakpoint_expression
from ..real_analysis.families import get_spacing, list_members
from ..real_analysis.model import SolverLog, UnsolvableError
from ..real_analysis.zeros.finder import find_zeros
from ..symbols import create_real_dummies, invert_mapping


def list_pole_conditions(integral: Integral) -> list[Boolean]:
    """Return relations that keep every pole outside the limits. One that cannot hold is false."""
    return [condition for condition, _ in _list_relevant_poles(integral)]


def has_interior_pole(integral: Integral) -> bool:
    return S.false in list_pole_conditions(integral)


def has_sign_changing_pole(integral: Integral) -> bool:
    """Whether the areas on the two sides of an interior pole are infinite with opposite signs."""
    poles = _list_relevant_poles(integral)
    return any(condition is S.false and changes_sign for condition, changes_sign in poles)


@cacheit
def _list_relevant_poles(integral: Integral) -> tuple[tuple[Boolean, bool], ...]:
    """Return, for each pole that may be inside, its condition and whether the sign changes."""
    variable, *bounds = integral.limits[0]
    if len(bounds) != 2:
        return ()
    dummies = create_real_dummies({variable, *integral.free_symbols})
    integrand, variable, *bounds = (
        part.xreplace(dummies) for part in (integral.function, variable, *bounds)
    )
    if any(bound.is_extended_real is False for bound in bounds):
        return ()
    poles: list[tuple[Boolean, bool]] = []
    for pole in _list_poles(integrand, variable, bounds):
        lower, upper = (sign(bound) if bound.is_infinite else bound - pole for bound in bounds)
        # A pole at a limit makes the integral improper, which SymPy handles.
        if lower == 0 or upper == 0 or (condition := Gt(lower * upper, 0)) is S.true:
            continue
        left, right = (limit(integrand * (variable - pole), variable, pole, side) for side in "-+")
        if left != 0 or right != 0:
            changes_sign = bool((left * right).is_extended_positive)
            poles.append((condition.xreplace(invert_mapping(dummies)), changes_sign))
    return tuple(poles)


def list_denominators(integrand: Expr) -> list[Expr]:
    """Return expressions whose zeros include the poles of `integrand`."""
    powers = together(integrand).atoms(Pow)
    return [
        *(power.base for power in powers if (power.exp + 1).is_nonpositive),
        *map(get_breakpoint_expression, integrand.atoms(tan, sec, cot, csc)),
    ]


def _list_poles(integrand: Expr, variable: Symbol, bounds: list[Expr]) -> list[Expr]:
    """Return the real zeros of the denominators, and of a periodic family those beside a limit."""
    origin = next((bound for bound in bounds if bound.is_number and bound.is_finite), S.Zero)
    poles: list[Expr] = []
    for denominator in list_denominators(integrand):
        for zero in _list_zeros(denominator, variable):
            if (spacing := get_spacing(zero)) is not None:
                poles += list_members(zero, origin - spacing, origin + spacing)
            elif zero.free_symbols <= integrand.free_symbols:
                poles.append(zero)
    return list(dict.fromkeys(poles))


def _list_zeros(denominator: Expr, variable: Symbol) -> list[Expr]:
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
