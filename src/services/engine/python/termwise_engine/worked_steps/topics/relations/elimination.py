"""Solving a system by elimination."""

from itertools import combinations
from typing import NamedTuple

from sympy import Expr, ilcm

from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import (
    Node,
    create_relation,
    create_sum,
    list_names,
    list_terms,
)
from ...rules import Step, Table
from .sides import get_difference
from .systems import (
    BACK_SUBSTITUTION,
    SUBSTITUTION,
    list_equations,
    name_equation,
    rank_names,
    replace_equations,
)


def _read_terms(value: Expr) -> dict[Expr, Expr]:
    return {
        part: factor
        for part, factor in value.expand().as_coefficients_dict().items()
        if factor != 0
    }


def _write_standard_form(difference: Expr, context: Context) -> Node:
    constant, rest = difference.expand().as_coeff_Add()
    terms = sorted(list_terms(context.write_value(rest)), key=rank_names)
    return create_relation(create_sum(terms), "=", context.write_value(-constant))


def write_standard_forms(node: Node, context: Context) -> Step | None:
    forms: dict[int, Node] = {}
    for index, equation in enumerate(list_equations(node)):
        if len(list_names(equation)) > 1:
            difference = get_difference(equation.children[0], equation.children[1], context)
            scale = ilcm(1, *(value.q for value in _read_terms(difference).values()))
            forms[index] = _write_standard_form(scale * difference, context)
    if sum(len(list_names(item)) > 1 for item in node.children) < 2:
        return None
    hint = "Clear any fractions, and put the unknowns on the left and the number on the right."
    return Step(replace_equations(node, forms), "Line up the equations", hint) if forms else None


class _Elimination(NamedTuple):
    """Removes `part` from the equation at `changed`, with a multiple of the one at `kept`."""

    part: Expr
    kept: int
    changed: int


def _choose_elimination(rows: list[dict[Expr, Expr]]) -> _Elimination | None:
    """Go on with the unknown that the fewest equations have, and prefer small multipliers."""
    candidates = [
        _Elimination(part, kept, changed)
        for kept, changed in combinations(range(len(rows)), 2)
        for part in sorted(rows[kept], key=str)
        if part in rows[changed] and len(rows[kept]) > 1 and len(rows[changed]) > 1
    ]

    def get_cost(choice: _Elimination) -> tuple[int, int, int, Expr, bool]:
        part, kept, changed = choice
        first, second = rows[kept], rows[changed]
        multipliers = [
            abs(ilcm(first[part], row[part]) ** 2 / (first[part] * row[part]))
            for row in rows
            if part in row
        ]
        is_subtraction = bool(first[part] * second[part] > 0)
        return (
            len(first.keys() - second.keys()),
            -len(second),
            len(multipliers),
            sum(multipliers),
            is_subtraction,
        )

    is_triangular = sorted(map(len, rows)) == list(range(1, len(rows) + 1))
    return None if is_triangular else min(candidates, key=get_cost, default=None)


def eliminate_unknown(node: Node, context: Context) -> Step | None:
    """With two equations, multiplying them is a step of its own."""
    differences = [
        get_difference(item.children[0], item.children[1], context) for item in list_equations(node)
    ]
    rows = [_read_terms(difference.expand().as_coeff_Add()[1]) for difference in differences]
    choice = (
        _choose_elimination(rows)
        if all(value.is_Integer for row in rows for value in row.values())
        else None
    )
    if choice is None:
        return None
    part, kept, changed = choice
    multiple = ilcm(rows[kept][part], rows[changed][part])
    scales = {index: abs(multiple / rows[index][part]) for index in (kept, changed)}
    scaled = {index: scale * differences[index] for index, scale in scales.items()}
    name = quote_node(context.write_value(part))
    if len(rows) == 2 and (indexes := [index for index in scales if scales[index] != 1]):
        forms = {index: _write_standard_form(scaled[index], context) for index in indexes}
        actions = " and ".join(
            f"{name_equation(index)} by {quote_node(scales[index])}" for index in indexes
        )
        hint = f"Make the coefficients of {name} the same size."
        return Step(replace_equations(node, forms), f"Multiply {actions}", hint)
    source, target = (
        ("" if scale == 1 else f"{quote_node(scale)} × ") + name_equation(index)
        for index, scale in scales.items()
    )
    is_opposite = rows[kept][part] * rows[changed][part] < 0
    combined = scaled[changed] + scaled[kept] * (1 if is_opposite else -1)
    title = f"Add {source} to {target}" if is_opposite else f"Subtract {source} from {target}"
    result = replace_equations(node, {changed: _write_standard_form(combined, context)})
    return Step(result, title, f"That eliminates {name}.")


ELIMINATION: Table = (*BACK_SUBSTITUTION, write_standard_forms, eliminate_unknown, *SUBSTITUTION)
