"""Tries the methods of integration in order of preference, and backtracks if one fails."""

from collections.abc import Collection
from dataclasses import dataclass, field, replace

from sympy import Abs, Add, Dummy, Expr, Mul, Pow, S, Symbol, exp, factor, log
from sympy.functions.elementary.hyperbolic import HyperbolicFunction, InverseHyperbolicFunction
from sympy.functions.elementary.trigonometric import (
    InverseTrigonometricFunction,
    TrigonometricFunction,
)

from ...real_root import RealRoot
from . import algebra, hyperbolic, parts, quadratics, substitution, table, trigonometry
from .model import Method, Move, Plan, Problem
from .shapes import get_slope, split_constant

_METHODS: tuple[Method, ...] = (
    table.use_standard_integral,
    algebra.write_as_powers,
    algebra.split_sum,
    substitution.substitute_to_standard_form,
    algebra.extract_constant,
    algebra.separate_rational_part,
    algebra.split_rational_function,
    trigonometry.rewrite_product_of_powers,
    hyperbolic.rewrite_power,
    trigonometry.write_product_as_sum,
    parts.integrate_routine_product,
    substitution.substitute_nonlinear_part,
    algebra.expand_brackets,
    algebra.split_rational_factor,
    quadratics.complete_square,
    substitution.substitute_linear_part,
    trigonometry.multiply_by_conjugate,
    trigonometry.prepare_substitution,
    algebra.split_numerator,
    quadratics.substitute_angle,
    parts.integrate_by_parts,
    trigonometry.write_with_one_angle,
    trigonometry.substitute_half_angle,
    substitution.substitute_remaining_part,
    algebra.apply_laws_of_powers,
    algebra.rationalize_denominator,
    hyperbolic.write_with_exponentials,
)

_ELEMENTARY_TYPES = (
    Abs,
    Add,
    HyperbolicFunction,
    InverseHyperbolicFunction,
    InverseTrigonometricFunction,
    Mul,
    Pow,
    RealRoot,
    TrigonometricFunction,
    exp,
    log,
)
_MAX_DEPTH = 24
_MAX_SUBSTITUTION_COUNT = 5
# The search gives up after this many integrals for which it found no plan.
_MAX_FAILURE_COUNT = 12


def find_plan(integrand: Expr, variable: Symbol, used_names: Collection[str] = ()) -> Plan | None:
    """Plan the integral over a real `variable`. New variables avoid `used_names`."""
    if not _is_elementary(integrand, variable):
        return None
    names = frozenset(
        {*used_names, *(symbol.name for symbol in integrand.free_symbols), variable.name}
    )
    return _Search().plan_integral(integrand, _Scope(variable, names))


def _is_elementary(expression: Expr, variable: Symbol) -> bool:
    if expression == variable or (expression.is_commutative and not expression.has(variable)):
        return True
    return (
        isinstance(expression, _ELEMENTARY_TYPES)
        and not expression.is_Matrix
        and all(_is_elementary(argument, variable) for argument in expression.args)
    )


@dataclass(frozen=True)
class _Scope:
    variable: Symbol
    used_names: frozenset[str]
    is_nested: bool = False
    depth: int = 0
    substitution_count: int = 0
    # Whether `variable` is a linear function of the previous one.
    is_shifted: bool = False
    # For each enclosing integrand over `variable`: the symbol that stands for its integral.
    unknowns: dict[Expr, Dummy] = field(default_factory=dict)
    # The enclosing integrands that may reappear, because a finished term was split off since.
    recurring: frozenset[Expr] = frozenset()


class _Search:
    def __init__(self) -> None:
        self._failure_count = 0

    def plan_integral(self, integrand: Expr, scope: _Scope) -> Plan | None:
        variable = scope.variable
        if integrand in scope.recurring:
            return Plan(integrand, variable, None, (), scope.unknowns[integrand])
        if integrand in scope.unknowns or scope.depth > _MAX_DEPTH:
            return None
        separate_scope = replace(
            scope,
            is_nested=True,
            depth=scope.depth + 1,
            recurring=frozenset(),
            unknowns={**scope.unknowns, integrand: Dummy()},
        )
        problem = Problem(
            integrand,
            variable,
            scope.used_names,
            scope.is_nested,
            lambda other: self.plan_integral(other, separate_scope),
        )
        for method in _METHODS:
            for move in method(problem):
                plan = self._follow_move(integrand, move, scope)
                if plan is not None or self._failure_count > _MAX_FAILURE_COUNT:
                    return plan
                if method is algebra.extract_constant:
                    return None
        self._failure_count += 1
        return None

    def _follow_move(self, integrand: Expr, move: Move, scope: _Scope) -> Plan | None:
        unknown = Dummy()
        inner_scope = _enter_move(scope, integrand, unknown, move)
        # A second linear substitution in a row would only undo the first.
        is_repeated = move.substitution and scope.is_shifted and inner_scope.is_shifted
        if is_repeated or inner_scope.substitution_count > _MAX_SUBSTITUTION_COUNT:
            return None
        planned_parts: list[tuple[Expr, Plan]] = []
        for remainder in move.remainders:
            constant, dependent = split_constant(remainder, inner_scope.variable)
            if (part := self.plan_integral(dependent, inner_scope)) is None:
                return None
            planned_parts.append((constant, part))
        total = Add(*(constant * part.antiderivative for constant, part in planned_parts))
        if move.substitution:
            total = move.substitution.substitute_back(total)
        total += move.finished
        divisor = factor(1 - total.diff(unknown)) if total.has(unknown) else S.One
        if divisor == 0:
            return None
        return Plan(
            integrand,
            scope.variable,
            move,
            tuple(planned_parts),
            total.xreplace({unknown: S.Zero}) / divisor,
            reappears=total.has(unknown),
        )


def _enter_move(scope: _Scope, integrand: Expr, unknown: Dummy, move: Move) -> _Scope:
    """Return the scope of the integrals that `move` leaves."""
    depth = scope.depth + 1
    if move.substitution:
        new = move.substitution.variable
        is_shifted = get_slope(move.substitution.definition, scope.variable) is not None
        count = scope.substitution_count + 1
        return _Scope(new, scope.used_names | {new.name}, True, depth, count, is_shifted)
    unknowns = {**scope.unknowns, integrand: unknown}
    return replace(
        scope,
        is_nested=scope.is_nested or move.remainders != (integrand,),
        depth=depth,
        unknowns=unknowns,
        recurring=frozenset(unknowns) if move.finished != 0 else scope.recurring,
    )
