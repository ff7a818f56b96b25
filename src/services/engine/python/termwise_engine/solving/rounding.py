"""Relations with `floor` or `ceiling`, as inequalities on their argument."""

from sympy import Dummy, Ge, Lt, Rel, Symbol, ceiling, floor

from ..nodes import find_nodes


def remove_rounding(relation: Rel, variable: Symbol) -> list[Rel]:
    """Return relations that together equal `relation`: `3 <= x` and `x < 4` for `floor(x) = 3`.

    A relation that does not compare one rounded value with a number is returned as it is.
    """
    calls = find_nodes(relation, variable, floor, ceiling)
    if len(calls) != 1 or relation.rel_op == "!=":
        return [relation]
    # `ceiling(u)` equals `-floor(-u)`.
    sign = 1 if isinstance(calls[0], floor) else -1
    argument, floored = sign * calls[0].args[0], Dummy()
    difference = (relation.lhs - relation.rhs).xreplace({calls[0]: sign * floored})
    slope = difference.diff(floored)
    if difference.free_symbols != {floored} or not (slope.is_number and slope.is_nonzero):
        return [relation]
    bound = -difference.subs(floored, 0) / slope
    at_least, at_most = (
        Ge(argument, ceiling(bound), evaluate=False),
        Lt(argument, floor(bound) + 1, evaluate=False),
    )
    return {
        "==": [at_least, at_most],
        ">=": [at_least],
        "<=": [at_most],
        ">": [Ge(*at_most.args, evaluate=False)],
        "<": [Lt(*at_least.args, evaluate=False)],
    }[relation.rel_op if slope.is_positive else relation.reversed.rel_op]
