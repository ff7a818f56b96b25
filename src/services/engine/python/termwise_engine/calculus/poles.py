"""The poles that a definite integral must avoid. SymPy ignores them."""

from sympy import (
    Expr,
    Gt,
    Integral,
    Pow,
    Rel,
    S,
    Symbol,
    cacheit,
    cancel,
    ceiling,
    cot,
    csc,
    expand,
    floor,
    limit,
    sec,
    sign,
    tan,
    together,
)
from sympy.logic.boolalg import Boolean

from ..real_analysis.breakpoints import get_breakpoint_expression
from ..real_analysis.model import INTEGER_PARAMETER, Candidate, SolverLog, UnsolvableError
from ..real_analysis.reduction import reduce_conditions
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
    locations, exclusions = _list_poles(integrand, variable, bounds)
    poles = [(item.xreplace(invert_mapping(dummies)), False) for item in exclusions]
    for pole in locations:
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


def _list_poles(
    integrand: Expr, variable: Symbol, bounds: list[Expr]
) -> tuple[list[Expr], list[Rel]]:
    """Return the real zeros of the denominators, and relations that rule out the other zeros.

    Those are the zeros that exist only for some values of the other symbols, as in `x**2 + a`,
    and the distant members of a periodic family.
    """
    poles: list[Expr] = []
    exclusions: list[Rel] = []
    for denominator in list_denominators(integrand):
        for zero in _list_zeros(denominator, variable):
            if (conditions := reduce_conditions(zero.conditions)) is None:
                continue
            if conditions and reduce_conditions([conditions[0].negated]) is not None:
                exclusion = conditions[0].negated
                is_negated = exclusion.lhs.could_extract_minus_sign()
                exclusions.append(exclusion.reversedsign if is_negated else exclusion)
            elif not zero.value.has(S.ImaginaryUnit):
                members, confinement = _list_nearest_members(zero.value, bounds)
                poles += members
                exclusions += confinement
    return list(dict.fromkeys(poles)), exclusions


def _list_nearest_members(zero: Expr, bounds: list[Expr]) -> tuple[list[Expr], list[Rel]]:
    """Return `zero`, or the members on both sides of a limit if it is a linear family.

    If no limit has a known position in the family, the relations put one between those members.
    """
    if not zero.has(INTEGER_PARAMETER):
        return [zero], []
    offset, spacing = zero.subs(INTEGER_PARAMETER, 0), zero.diff(INTEGER_PARAMETER)
    if spacing.has(INTEGER_PARAMETER):
        return [], []
    finite_bounds = [bound for bound in bounds if bound.is_finite]
    positions = [cancel((bound - offset) / spacing) for bound in (*finite_bounds, S.Zero)]
    position = next((item for item in positions if item.is_comparable), S.Zero)
    indexes = range(ceiling(position) - 1, floor(position) + 2)
    members = [expand(offset + spacing * index) for index in indexes]
    if any(item.is_comparable for item in positions[:-1]):
        return members, []
    return members, [
        Gt((bound - members[0]) * (members[-1] - bound), 0) for bound in finite_bounds[:1]
    ]


def _list_zeros(denominator: Expr, variable: Symbol) -> list[Candidate]:
    if not denominator.has(variable):
        return []
    try:
        return find_zeros(denominator, variable, SolverLog()).candidates
    except UnsolvableError:
        return []
