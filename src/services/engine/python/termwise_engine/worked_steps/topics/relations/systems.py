"""Systems of equations, by substitution and by elimination."""

from dataclasses import replace
from itertools import combinations
from typing import NamedTuple

from sympy import Expr, ilcm

from ....symbols import VARIABLE_NAMES
from ...context import Context
from ...formula.domain import holds_at
from ...formula.shapes import has_plus_minus, is_constant
from ...formula.source import quote
from ...formula.tree import (
    NO_SOLUTION,
    Node,
    contains,
    create_relation,
    create_sum,
    create_symbol,
    join_statements,
    list_names,
    list_parts,
    list_terms,
    replace_children,
    replace_nodes,
    substitute,
)
from ...rules import RootRule, Step, Table
from ...strategy import condense, derive, derive_result
from ..simplifying import EXPAND
from .sides import get_difference, is_equation, is_solved, refute
from .solving import SOLVE

_ORDINALS = ("first", "second", "third", "fourth", "fifth", "sixth")

MAX_EQUATION_COUNT = len(_ORDINALS)


def _name_equation(index: int) -> str:
    return f"the {_ORDINALS[index]} equation"


def _list_equations(node: Node) -> tuple[Node, ...]:
    is_system = node.kind == "system" and all(map(is_equation, node.children))
    return node.children if is_system and not has_plus_minus(node) else ()


def _replace_equations(system: Node, replacements: dict[int, Node]) -> Node:
    """Once every value is known, the unknowns are put in their usual order."""
    equations = [replacements.get(index, item) for index, item in enumerate(system.children)]
    if all(is_definition(item) and is_constant(item.children[1]) for item in equations):
        equations.sort(key=_rank_names)
    return replace_children(system, equations)


def is_definition(node: Node) -> bool:
    """Whether `node` gives one symbol in terms of others."""
    return (
        is_equation(node)
        and node.children[0].kind == "symbol"
        and not contains(node.children[1], node.children[0])
    )


def is_system_solved(line: Node, _context: Context) -> bool:
    def is_case_solved(case: Node) -> bool:
        equations = list_parts("system", case)
        if not all(map(is_definition, equations)):
            return False
        names = [equation.children[0].text for equation in equations]
        others = {name for equation in equations for name in list_names(equation.children[1])}
        return len(set(names)) == len(names) and not others & set(names)

    return line == NO_SOLUTION or all(map(is_case_solved, list_parts("disjunction", line)))


def drop_decided_equation(node: Node, context: Context) -> Step | None:
    for index, equation in enumerate(_list_equations(node)):
        if not is_constant(equation):
            continue
        if not holds_at(equation, {}, context.calculator):
            return refute(f"{quote(equation)} is never true, so there is no solution")
        others = node.children[:index] + node.children[index + 1 :]
        return Step(
            join_statements("system", others), f"Leave out {quote(equation)}, which is always true"
        )
    return None


def distribute_cases(node: Node, _context: Context) -> Step | None:
    indexes = [index for index, part in enumerate(node.children) if part.kind == "disjunction"]
    if node.kind != "system" or not indexes:
        return None
    cases = (
        _replace_equations(node, {indexes[0]: case}) for case in node.children[indexes[0]].children
    )
    return Step(join_statements("disjunction", cases), "Take each value in turn")


def solve_single_unknown(node: Node, context: Context) -> list[Step] | None:
    if node.kind != "system":
        return None
    for index, part in enumerate(node.children):
        names = list_names(part)
        local = (
            replace(context, problem=part, unknown=create_symbol(names[0]))
            if len(names) == 1
            else None
        )
        if local and (steps := derive(part, SOLVE, local)) and is_solved(steps[-1].result, local):
            return [
                replace(step, result=_replace_equations(node, {index: step.result}))
                for step in steps
            ]
    return None


def substitute_values(node: Node, _context: Context) -> Step | None:
    """Put the values that are known into the equation that then has the fewest unknowns."""
    equations = _list_equations(node)
    known = {
        item.children[0]: item
        for item in reversed(equations)
        if is_definition(item) and is_constant(item.children[1])
    }
    results = {
        index: replace_nodes(equation, {name: item.children[1] for name, item in known.items()}.get)
        for index, equation in enumerate(equations)
        if equation not in known.values() and any(contains(equation, name) for name in known)
    }
    if not results:
        return None
    index = min(results, key=lambda key: len(list_names(results[key])))
    used = " and ".join(
        quote(item)
        for item in equations
        if item in known.values() and contains(equations[index], item.children[0])
    )
    return Step(
        _replace_equations(node, {index: results[index]}),
        f"Put {used} into {_name_equation(index)}",
    )


def finish_cases(line: Node, context: Context) -> list[Step] | None:
    """Find the other unknown for all the values of the first at once."""
    steps = [step for case in line.children if (step := substitute_values(case, context))]
    if line.kind != "disjunction" or len(steps) < len(line.children):
        return None
    substituted = join_statements("disjunction", (step.result for step in steps))
    return [
        Step(substituted, "Put each value into the other equation"),
        Step(derive_result(substituted, (solve_single_unknown,), context), "Work out each case"),
    ]


def substitute_expression(node: Node, _context: Context) -> Step | None:
    equations = _list_equations(node)
    unsolved = [index for index, equation in enumerate(equations) if not is_definition(equation)]
    for definition in filter(is_definition, equations):
        name, value = definition.children
        candidates = unsolved or [
            index for index, item in enumerate(equations) if item != definition
        ]
        if targets := [index for index in candidates if contains(equations[index], name)]:
            results = {index: substitute(equations[index], name, value) for index in targets}
            where = _name_equation(targets[0]) if len(targets) == 1 else "the other equations"
            hint = f"Put {quote(value)} in place of {quote(name)}."
            return Step(
                _replace_equations(node, results), f"Substitute for {quote(name)} in {where}", hint
            )
    return None


def isolate_variable(node: Node, context: Context) -> Step | None:
    """Solve one equation for the unknown that makes the fewest fractions."""
    equations = _list_equations(node) or (node,)
    if not all(map(is_equation, equations)):
        return None
    defined = {equation.children[0].text for equation in equations if is_definition(equation)}
    choices: list[tuple[bool, bool, Expr, int, Node]] = []
    for index, equation in enumerate(equations):
        difference = get_difference(equation.children[0], equation.children[1], context).expand()
        for name in (
            sorted(set(list_names(equation)) - defined) if not is_definition(equation) else []
        ):
            polynomial = difference.as_poly(context.abstract(create_symbol(name)))
            if polynomial is not None and polynomial.degree() == 1:
                slope = polynomial.LC()
                size = abs(slope) if slope.is_Number else 0
                choices.append(
                    (
                        not slope.is_Number,
                        difference.as_poly().total_degree() > 1,
                        size,
                        index,
                        create_symbol(name),
                    )
                )
    if not choices:
        return None
    *_, index, name = min(choices)
    step = derive(
        equations[index], SOLVE, replace(context, problem=equations[index], unknown=name)
    )[-1]
    if node.kind != "system":
        return Step(step.result, f"Solve for {quote(name)}", conditions=step.conditions)
    title = f"Solve {_name_equation(index)} for {quote(name)}"
    hint = "Choose the unknown that is easiest to get by itself."
    return Step(_replace_equations(node, {index: step.result}), title, hint, step.conditions)


def _read_terms(value: Expr) -> dict[Expr, Expr]:
    return {
        part: factor
        for part, factor in value.expand().as_coefficients_dict().items()
        if factor != 0
    }


def _write_standard_form(difference: Expr, context: Context) -> Node:
    constant, rest = difference.expand().as_coeff_Add()
    terms = sorted(list_terms(context.write(rest)), key=_rank_names)
    return create_relation(create_sum(terms), "=", context.write(-constant))


def _rank_names(term: Node) -> list[tuple[int, str]]:
    ranks = {name: rank for rank, name in enumerate(VARIABLE_NAMES)}
    return [(ranks.get(name, len(ranks)), name) for name in list_names(term)]


def write_standard_forms(node: Node, context: Context) -> Step | None:
    forms: dict[int, Node] = {}
    for index, equation in enumerate(_list_equations(node)):
        if len(list_names(equation)) > 1:
            difference = get_difference(equation.children[0], equation.children[1], context)
            scale = ilcm(1, *(value.q for value in _read_terms(difference).values()))
            forms[index] = _write_standard_form(scale * difference, context)
    if sum(len(list_names(item)) > 1 for item in node.children) < 2:
        return None
    hint = "Clear any fractions, and put the unknowns on the left and the number on the right."
    return Step(_replace_equations(node, forms), "Line up the equations", hint) if forms else None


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
        get_difference(item.children[0], item.children[1], context)
        for item in _list_equations(node)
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
    name = quote(context.write(part))
    if len(rows) == 2 and (indexes := [index for index in scales if scales[index] != 1]):
        forms = {index: _write_standard_form(scaled[index], context) for index in indexes}
        actions = " and ".join(
            f"{_name_equation(index)} by {quote(scales[index])}" for index in indexes
        )
        hint = f"Make the coefficients of {name} the same size."
        return Step(_replace_equations(node, forms), f"Multiply {actions}", hint)
    source, target = (
        ("" if scale == 1 else f"{quote(scale)} × ") + _name_equation(index)
        for index, scale in scales.items()
    )
    is_opposite = rows[kept][part] * rows[changed][part] < 0
    combined = scaled[changed] + scaled[kept] * (1 if is_opposite else -1)
    title = f"Add {source} to {target}" if is_opposite else f"Subtract {source} from {target}"
    result = _replace_equations(node, {changed: _write_standard_form(combined, context)})
    return Step(result, title, f"That eliminates {name}.")


_BACK_SUBSTITUTION: Table = (
    drop_decided_equation,
    solve_single_unknown,
    distribute_cases,
    RootRule(finish_cases),
    substitute_values,
)

SUBSTITUTION: Table = (
    *_BACK_SUBSTITUTION,
    condense("Simplify", EXPAND),
    substitute_expression,
    RootRule(isolate_variable),
)

ELIMINATION: Table = (
    *_BACK_SUBSTITUTION,
    write_standard_forms,
    eliminate_unknown,
    *SUBSTITUTION[len(_BACK_SUBSTITUTION) :],
)
