"""Systems of equations, and solving them by substitution."""

from dataclasses import replace

from sympy import Expr

from ....symbols import VARIABLE_NAMES, get_name_rank
from ...context import Context
from ...formula.domain import holds_at
from ...formula.shapes import has_plus_minus, is_constant
from ...formula.source import quote_node
from ...formula.tree import (
    NO_SOLUTION,
    Node,
    contains_node,
    create_symbol,
    join_statements,
    list_names,
    list_parts,
    replace_children,
    replace_nodes,
    substitute_node,
)
from ...rules import RootRule, Step, Table
from ...strategy import condense_rules, derive_result, derive_steps
from ..simplifying import EXPAND
from .sides import conclude_no_solution, get_difference, is_equation, is_solved
from .solving import SOLVE

_ORDINALS = ("first", "second", "third", "fourth", "fifth", "sixth")

MAX_EQUATION_COUNT = len(_ORDINALS)


def name_equation(index: int) -> str:
    return f"the {_ORDINALS[index]} equation"


def list_equations(node: Node) -> tuple[Node, ...]:
    is_system = node.kind == "system" and all(map(is_equation, node.children))
    return node.children if is_system and not has_plus_minus(node) else ()


def rank_names(term: Node) -> list[tuple[int, str]]:
    return list(map(get_name_rank, list_names(term)))


def replace_equations(system: Node, replacements: dict[int, Node]) -> Node:
    """Once every value is known, the unknowns are put in their usual order."""
    equations = [replacements.get(index, item) for index, item in enumerate(system.children)]
    if all(is_definition(item) and is_constant(item.children[1]) for item in equations):
        equations.sort(key=rank_names)
    return replace_children(system, equations)


def is_definition(node: Node) -> bool:
    """Whether `node` gives one symbol in terms of others."""
    return (
        is_equation(node)
        and node.children[0].kind == "symbol"
        and not contains_node(node.children[1], node.children[0])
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
    for index, equation in enumerate(list_equations(node)):
        if not is_constant(equation):
            continue
        if not holds_at(equation, {}, context.calculator):
            return conclude_no_solution(
                f"{quote_node(equation)} is never true, so there is no solution"
            )
        others = node.children[:index] + node.children[index + 1 :]
        return Step(
            join_statements("system", others),
            f"Leave out {quote_node(equation)}, which is always true",
        )
    return None


def distribute_cases(node: Node, _context: Context) -> Step | None:
    indexes = [index for index, part in enumerate(node.children) if part.kind == "disjunction"]
    if node.kind != "system" or not indexes:
        return None
    cases = (
        replace_equations(node, {indexes[0]: case}) for case in node.children[indexes[0]].children
    )
    return Step(join_statements("disjunction", cases), "Take each value in turn")


def solve_single_unknown(node: Node, context: Context) -> list[Step] | None:
    if node.kind != "system":
        return None
    for index, part in enumerate(node.children):
        names = list_names(part)
        if len(names) != 1:
            continue
        local = replace(context, problem=part, unknown=create_symbol(names[0]))
        if (steps := derive_steps(part, SOLVE, local)) and is_solved(steps[-1].result, local):
            return [
                replace(step, result=replace_equations(node, {index: step.result}))
                for step in steps
            ]
    return None


def substitute_values(node: Node, _context: Context) -> Step | None:
    """Put the values that are known into the equation that then has the fewest unknowns."""
    equations = list_equations(node)
    known = {
        item.children[0]: item
        for item in reversed(equations)
        if is_definition(item) and is_constant(item.children[1])
    }
    results = {
        index: replace_nodes(equation, {name: item.children[1] for name, item in known.items()}.get)
        for index, equation in enumerate(equations)
        if equation not in known.values() and any(contains_node(equation, name) for name in known)
    }
    if not results:
        return None
    index = min(results, key=lambda key: len(list_names(results[key])))
    used = " and ".join(
        quote_node(item)
        for item in equations
        if item in known.values() and contains_node(equations[index], item.children[0])
    )
    return Step(
        replace_equations(node, {index: results[index]}),
        f"Put {used} into {name_equation(index)}",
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
    equations = list_equations(node)
    unsolved = [index for index, equation in enumerate(equations) if not is_definition(equation)]
    for definition in filter(is_definition, equations):
        name, value = definition.children
        candidates = unsolved or [
            index for index, item in enumerate(equations) if item != definition
        ]
        if targets := [index for index in candidates if contains_node(equations[index], name)]:
            results = {index: substitute_node(equations[index], name, value) for index in targets}
            where = name_equation(targets[0]) if len(targets) == 1 else "the other equations"
            hint = f"Put {quote_node(value)} in place of {quote_node(name)}."
            return Step(
                replace_equations(node, results),
                f"Substitute for {quote_node(name)} in {where}",
                hint,
            )
    return None


def list_unknown_names(problem: Node) -> list[str]:
    """In `a*x + y = 1, x - y = 2`, the letter `a` is a parameter."""
    customary = [name for name in list_names(problem) if name in VARIABLE_NAMES]
    return customary if len(customary) >= len(problem.children) else list_names(problem)


def _get_isolation_cost(
    equation: Node, name: Node, context: Context
) -> tuple[bool, bool, Expr] | None:
    """Return the cost of solving `equation` for `name`, or None if it is not linear in it."""
    difference = get_difference(equation.children[0], equation.children[1], context).expand()
    polynomial = difference.as_poly(context.abstract_node(name))
    if polynomial is None or polynomial.degree() != 1:
        return None
    slope = polynomial.LC()
    return not slope.is_Number, not difference.as_poly().is_linear, abs(slope.as_coeff_Mul()[0])


def isolate_variable(line: Node, context: Context) -> Step | None:
    """Solve one equation for the unknown that makes the fewest fractions."""
    equations = list_parts("system", line)
    if not all(map(is_equation, equations)):
        return None
    defined = [equation.children[0] for equation in equations if is_definition(equation)]
    unknowns = list_unknown_names(context.problem)
    choices = [
        (cost, index, name)
        for index, equation in enumerate(equations)
        for name in map(create_symbol, list_names(equation))
        if not is_definition(equation) and name not in defined and name.text in unknowns
        if (cost := _get_isolation_cost(equation, name, context))
    ]
    if not choices:
        return None
    _, index, name = min(choices)
    local = replace(context, problem=equations[index], unknown=name)
    steps = derive_steps(equations[index], SOLVE, local)
    if not steps:
        return None
    if line.kind != "system":
        return Step(
            steps[-1].result, f"Solve for {quote_node(name)}", conditions=steps[-1].conditions
        )
    return Step(
        replace_equations(line, {index: steps[-1].result}),
        f"Solve {name_equation(index)} for {quote_node(name)}",
        "Choose the unknown that is easiest to get by itself.",
        steps[-1].conditions,
    )


BACK_SUBSTITUTION: Table = (
    drop_decided_equation,
    solve_single_unknown,
    distribute_cases,
    RootRule(finish_cases),
    substitute_values,
)

SUBSTITUTION: Table = (
    *BACK_SUBSTITUTION,
    condense_rules("Simplify", EXPAND),
    substitute_expression,
    RootRule(isolate_variable),
)
