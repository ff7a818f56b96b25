"""Reduces a list of required relations to the ones that a step must state."""

from collections.abc import Sequence

from sympy import I, Ne, Rel, S, expand_mul

from ..symbols import is_declared_complex, list_variables
from .implication import is_contradicted, is_implied, split_into_factors


def reduce_conditions(required: Sequence[Rel], known: Sequence[Rel] = ()) -> list[Rel] | None:
    """Return the `required` relations that `known` does not imply, or None if one is false."""
    facts = list_facts(known)
    candidates = list_facts(required)
    candidates = [_make_strict(relation, candidates) for relation in candidates]
    # Strict inequalities come first because they imply the others.
    candidates.sort(key=lambda relation: relation.rel_op not in ("<", ">"))
    conditions: list[Rel] = []
    for relation in candidates:
        if relation in facts or is_implied(relation, facts + conditions):
            continue
        if is_contradicted(relation, facts + conditions):
            return None
        conditions.append(_normalize_relation(relation))
    return conditions


def _make_strict(relation: Rel, others: Sequence[Rel]) -> Rel:
    """Write `x >= 0` as `x > 0` if `x != 0` is among `others`."""
    if relation.rel_op not in ("<=", ">="):
        return relation
    exclusions = [other for other in others if other.rel_op == "!="]
    is_strict = exclusions and is_implied(Ne(*relation.args, evaluate=False), exclusions)
    return Rel(*relation.args, relation.rel_op[0], evaluate=False) if is_strict else relation


def list_facts(relations: Sequence[Rel]) -> list[Rel]:
    """Return `relations` in the form that implication works on."""
    return [
        part
        for relation in relations
        if _is_comparable(relation)
        for part in split_into_factors(relation)
    ]


def _is_comparable(relation: Rel) -> bool:
    """Whether `relation` compares commutative scalars, and real ones if it is an inequality."""
    if not all(getattr(side, "is_commutative", False) for side in relation.args):
        return False
    if relation.rel_op in ("==", "!="):
        return True
    return not (relation.has(I) or is_declared_complex(relation))


def _normalize_relation(relation: Rel) -> Rel:
    """Write `2*x - 2 > 0` as `x > 1`, and `4 - x**2 > 0` as `x**2 < 4`."""
    difference = relation.lhs - relation.rhs
    expanded = expand_mul(difference)
    symbols = list_variables(expanded)
    for group in (*([symbol] for symbol in symbols), symbols):
        constant, dependent = expanded.as_independent(*group, as_Add=True)
        slope, subject = dependent.as_independent(*group, as_Add=False)
        is_isolated = subject in group or (
            group is symbols and constant != 0 and not subject.is_Add
        )
        if is_isolated and slope.is_number and slope.is_nonzero:
            relation_type = type(relation.reversed if slope.is_negative else relation)
            return relation_type(subject, expand_mul(-constant / slope), evaluate=False)
    return Rel(difference.primitive()[1], S.Zero, relation.rel_op, evaluate=False)
