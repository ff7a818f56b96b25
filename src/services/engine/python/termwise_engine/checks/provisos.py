"""The conditions under which two lines with different domains agree."""

from collections.abc import Sequence

from sympy import Derivative, Limit, Rel
from sympy.concrete.expr_with_limits import ExprWithLimits

from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.signs import NONZERO
from .statements import Constraint
from .variables import has_named_value


def list_domain_provisos(
    previous: Sequence[Constraint], following: Sequence[Constraint], known: Sequence[Constraint]
) -> list[Rel] | None:
    """Return what `following` adds to the domain, and the excluded values that it drops.

    Return None if the two domains have no point in common.
    """
    added = [item for item in following if item not in previous]
    dropped = [item for item in previous if item.signs == NONZERO and item not in following]
    narrowing = reduce_conditions(_list_relations(added), _list_relations([*previous, *known]))
    widening = reduce_conditions(_list_relations(dropped), _list_relations([*following, *known]))
    return None if narrowing is None or widening is None else narrowing + widening


def _list_relations(constraints: Sequence[Constraint]) -> list[Rel]:
    """Return the constraints on the user's own variables, which are the only ones stated."""
    return [
        item.get_relation()
        for item in constraints
        if item.expression.free_symbols
        and not item.expression.has(ExprWithLimits, Limit, Derivative)
        and not has_named_value(item.expression)
    ]
