"""Changes of variable between two lines, whether a condition states them or not."""

from collections.abc import Sequence

from sympy import Expr, Function, Integral, Pow, Symbol, cos, count_ops, default_sort_key, sin, tan
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ..real_analysis.signs import ZERO
from .statements import Statement, collect_variables, list_certain_constraints

_MAX_CANDIDATE_COUNT = 16


def find_substitutions(conditions: Sequence[Statement]) -> dict[Symbol, Expr]:
    """The conditions that define a variable, such as `u = x**2`, solved for that variable."""
    substitutions: dict[Symbol, Expr] = {}
    for item in list_certain_constraints(conditions):
        variables = collect_variables([item.expression])
        defined = [name for name in variables if item.expression.diff(name) == 1]
        # In `u = t - a`, the coefficient of `a` is 1 too.
        defined.sort(key=lambda name: name not in item.get_sides())
        if item.signs == ZERO and defined:
            definition = (defined[0] - item.expression).xreplace(substitutions)
            substitutions = {
                name: value.xreplace({defined[0]: definition})
                for name, value in substitutions.items()
            } | {defined[0]: definition}
    return substitutions


def list_inner_functions(expressions: Sequence[Expr], variable: Symbol) -> list[Expr]:
    """The parts of `expressions` that a student might call `u`, simplest first."""
    nodes = {node for item in expressions for node in item.atoms(Function, Pow)}
    parts = nodes | {argument for node in nodes for argument in node.args}
    # In `x**4 + 1` or `4**x`, the substitution is a root of the power that is written.
    for base, exponent in (node.as_base_exp() for node in nodes):
        if exponent.is_Integer:
            parts |= {base**degree for degree in (2, 3) if exponent % degree == 0}
        elif exponent.has(variable):
            parts.add(base**variable)
    for angle in {node.args[0] for node in nodes if isinstance(node, TrigonometricFunction)}:
        parts |= {sin(angle), cos(angle), tan(angle)}
    candidates = [
        part for part in parts if part.has(variable) and part != variable and not part.has(Integral)
    ]
    candidates.sort(key=lambda part: (count_ops(part), default_sort_key(part)))
    return candidates[:_MAX_CANDIDATE_COUNT]
