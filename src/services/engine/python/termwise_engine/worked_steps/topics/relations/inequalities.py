"""Inequalities that are not linear, and statements that join several."""

from itertools import groupby, pairwise

from sympy import Expr

from ....real_analysis.sign_chart import Cell, build_sign_chart
from ....real_analysis.signs import Sign, get_sign
from ...context import Context
from ...formula.domain import holds_at, is_defined_at, list_differences, list_restrictions
from ...formula.patterns import fill_template
from ...formula.shapes import has_brackets, list_fraction_factors, read_integer, read_root
from ...formula.source import quote_node
from ...formula.tree import (
    TWO,
    ZERO,
    Node,
    create_negation,
    create_power,
    create_relation,
    is_call,
    is_sum,
    join_statements,
    list_names,
    list_parts,
    negate_node,
    replace_nodes,
    split_power,
    split_sign,
    walk_nodes,
)
from ...rules import Step
from ...strategy import derive_result, find_next_steps
from ..fractions import find_common_denominator
from ..simplifying import EXPAND
from .sides import (
    REVERSED_OPERATORS,
    is_inequality,
    is_solved,
    list_bounds,
    list_kernels,
    reverse_relation,
)

_SIGN_SYMBOLS = {Sign.POSITIVE: "+", Sign.NEGATIVE: "−"}
_SIGN_NAMES = {Sign.POSITIVE: "positive", Sign.NEGATIVE: "negative", Sign.ZERO: "zero"}


def _is_simple_inequality(node: Node, context: Context) -> bool:
    return is_inequality(node) and len(node.children) == 2 and context.has_unknown(node)


def split_chain(node: Node, context: Context) -> Step | None:
    if not is_inequality(node) or len(node.children) < 3 or is_solved(node, context):
        return None
    links = (
        create_relation(left, operator, right)
        for (left, right), operator in zip(pairwise(node.children), node.operators, strict=True)
    )
    return Step(
        join_statements("system", links), "Split it into two inequalities", "Both must hold."
    )


def remove_absolute_value(node: Node, context: Context) -> Step | None:
    if not _is_simple_inequality(node, context) or not is_call(node.children[0], "Abs"):
        return None
    (bars, bound), (operator,) = node.children, node.operators
    (operand,) = bars.children
    if is_call(bound, "Abs"):
        squares = (create_power(operand, TWO), create_power(bound.children[0], TWO))
        return Step(
            node._replace(children=squares), "Square both sides", "Neither side is negative."
        )
    if operator == "!=":
        return None
    if context.compute_value(bound).is_positive is False:
        cells = _chart_statement(node, context)
        title = "An absolute value is never negative"
        return Step(_write_solution(node, cells, context), title) if cells else None
    if "<" in operator:
        chain = Node(
            "relation", (negate_node(bound), operand, bound), operators=(operator, operator)
        )
        hint = f"{quote_node(operand)} is within {quote_node(bound)} of 0."
        return Step(chain, "Write it as a double inequality", hint)
    below = create_relation(operand, REVERSED_OPERATORS[operator], negate_node(bound))
    cases = join_statements("disjunction", [below, create_relation(operand, operator, bound)])
    return Step(
        cases, "Split it into two cases", f"{quote_node(operand)} is far from 0, on either side."
    )


def square_inequality(node: Node, context: Context) -> Step | None:
    root = read_root(node.children[0]) if _is_simple_inequality(node, context) else None
    if not root or root[1] != 2 or not context.compute_value(node.children[1]).is_nonnegative:
        return None
    squared = node._replace(children=(root[0], create_power(node.children[1], TWO)))
    domain = (
        list(list_restrictions(node))
        if ">" not in node.operators[0] or read_root(node.children[1])
        else []
    )
    hint = "Neither side is negative. What is under a root can’t be negative either."
    return Step(join_statements("system", [squared, *domain]), "Square both sides", hint)


def join_fractions(node: Node, context: Context) -> list[Step] | None:
    """The sign of a denominator is unknown, so an inequality is not multiplied by it."""
    if not _is_simple_inequality(node, context) or node.children[1] != ZERO:
        return None
    return find_next_steps(node, (find_common_denominator,), context)


def _write_interval(first: Cell, last: Cell, context: Context) -> Node:
    """Return the statement that the unknown is in one of the cells from `first` to `last`."""
    unknown = context.unknown
    if first == last and first.is_point:
        return create_relation(unknown, "=", context.write_value(first.lower))
    sides, operators = [unknown], []
    if first.lower.is_finite:
        sides.insert(0, context.write_value(first.lower))
        operators.append("<=" if first.is_point else "<")
    if last.upper.is_finite:
        sides.append(context.write_value(last.upper))
        operators.append("<=" if last.is_point else "<")
    if not operators:
        return fill_template("Contains(x, Reals)", x=unknown)
    relation = Node("relation", tuple(sides), operators=tuple(operators))
    return relation if last.upper.is_finite else reverse_relation(relation)


def _write_solution(statement: Node, cells: list[Cell], context: Context) -> Node:
    unknown = context.compute_value(context.unknown)
    runs = groupby(
        cells, lambda cell: holds_at(statement, {unknown: cell.test_point}, context.calculator)
    )
    intervals = [list(run) for is_solution, run in runs if is_solution]
    return join_statements(
        "disjunction", (_write_interval(run[0], run[-1], context) for run in intervals)
    )


def _chart_statement(statement: Node, context: Context) -> list[Cell] | None:
    """Return cells on each of which `statement` is either true or false throughout."""
    if list_names(statement) != [context.unknown.text]:
        return None
    differences = list_differences(statement, context.calculator)
    chart = build_sign_chart(differences, context.compute_value(context.unknown))
    return chart.cells if chart.is_complete and not chart.is_truncated else None


def split_by_sign(node: Node, context: Context) -> list[Step] | None:
    """Remove absolute values, with a case for each interval on which none changes its sign."""
    kernels = list_kernels(node, context) if node.kind == "relation" else []
    operands = {kernel: kernel.children[0] for kernel in kernels if is_call(kernel, "Abs")}
    zeros = [create_relation(operand, "=", ZERO) for operand in operands.values()]
    cells = _chart_statement(join_statements("disjunction", zeros), context) if zeros else None
    if cells is None:
        return None
    cases: list[Node] = []
    for index in range(0, len(cells), 2):
        point = {context.compute_value(context.unknown): cells[index].test_point}
        values = {
            kernel: create_negation(operand)
            if context.compute_value(operand).xreplace(point) < 0
            else operand
            for kernel, operand in operands.items()
        }
        interval = _write_interval(cells[max(index - 1, 0)], cells[index], context)
        cases.append(join_statements("system", [interval, replace_nodes(node, values.get)]))
    hint = (
        "Cut the number line where an absolute value is 0. The bars change the sign of a negative."
    )
    result = join_statements("disjunction", cases)
    return [
        Step(result, "Remove the bars, one interval at a time", hint),
        Step(derive_result(result, EXPAND, context), "Simplify each case"),
    ]


def _describe_signs(expression: Node, cell: Cell, context: Context) -> str:
    point = {context.compute_value(context.unknown): cell.test_point}
    interval = quote_node(_write_interval(cell, cell, context))
    if not is_defined_at(expression, point, context.calculator):
        return f"{interval}: undefined"

    def find_sign(node: Node) -> Sign:
        value: Expr = context.compute_value(node).xreplace(point)
        return get_sign(value) or Sign.ZERO

    is_negative, magnitude = split_sign(expression)
    above, below = (
        "".join(f"({_SIGN_SYMBOLS.get(find_sign(factor), '0')})" for factor in factors)
        for factors in list_fraction_factors(magnitude)
    )
    signs = ("−" if is_negative else "") + (f"{above or '(+)'}/{below}" if below else above)
    name = _SIGN_NAMES[find_sign(expression)]
    if cell.is_point:
        return f"{interval}: {name}"
    if signs.count("(") < 2:
        sample = create_relation(context.unknown, "=", context.write_value(cell.test_point))
        return f"{interval}: {name}, as at {quote_node(sample)}"
    return f"{interval}: {signs} is {name}"


def make_sign_table(node: Node, context: Context) -> Step | None:
    if (
        not _is_simple_inequality(node, context)
        or node.children[1] != ZERO
        or is_solved(node, context)
    ):
        return None
    cells = _chart_statement(node, context)
    if cells is None:
        return None
    result = _write_solution(node, cells, context)
    rows = "\n".join(_describe_signs(node.children[0], cell, context) for cell in cells)
    if len(cells) == 1:
        hint = "The left side is never 0, so its sign never changes."
        return Step(result, "Test one value", hint, working=f"{hint}\n{rows}")
    hint = "Find where each factor is 0, and test one value in each interval between those points."
    return Step(result, "Make a sign table", hint, working=rows)


def is_factored_inequality(node: Node, context: Context) -> bool:
    """Whether `node` compares a product, a quotient or a power with 0."""
    if not _is_simple_inequality(node, context) or node.children[1] != ZERO:
        return False
    left = split_sign(node.children[0])[1]
    above, below = list_fraction_factors(left)
    factors = list(filter(context.has_unknown, above + below))
    has_power = any((read_integer(split_power(factor)[1]) or 0) > 1 for factor in factors)
    is_nonlinear = len(factors) > 1 or has_power or any(map(context.has_unknown, below))
    has_open_work = any(
        is_sum(factor) and any(map(has_brackets, factor.children)) for factor in factors
    )
    return (
        not is_sum(left)
        and is_nonlinear
        and not has_open_work
        and len(list_kernels(left, context)) == 1
    )


def _is_ready(statement: Node, context: Context) -> bool:
    if statement.kind in ("system", "disjunction"):
        return all(_is_ready(part, context) for part in statement.children)
    return is_solved(statement, context)


def join_intervals(line: Node, context: Context) -> Step | None:
    """Intersect and unite relations that are each solved."""
    if line.kind not in ("system", "disjunction") or not _is_ready(line, context):
        return None
    has_system = any(part.kind == "system" for part in walk_nodes(line))
    cells = _chart_statement(line, context) if any(map(is_inequality, walk_nodes(line))) else None
    if cells is None:
        return None
    result = _write_solution(line, cells, context)
    if has_system:
        return Step(result, "Keep what meets every condition", "Draw them on one number line.")
    is_shorter = len(list_parts("disjunction", result)) < len(line.children)
    return (
        Step(result, "Join the intervals", "Draw them on one number line.") if is_shorter else None
    )


def apply_bounds(line: Node, context: Context) -> Step | None:
    """Restrict solved inequalities to the conditions, such as the domain of a logarithm."""
    return _restrict_solution(line, list_bounds(context), context)


def apply_domain(line: Node, context: Context) -> Step | None:
    """Restrict solved inequalities to the problem's domain, which simplifying can widen."""
    if any(part.kind == "disjunction" for part in walk_nodes(context.problem)):
        return None
    restrictions = filter(context.has_unknown, dict.fromkeys(list_restrictions(context.problem)))
    bounds = [item for item in restrictions if _restrict_solution(line, [item], context)]
    return _restrict_solution(line, bounds, context)


def _restrict_solution(line: Node, bounds: list[Node], context: Context) -> Step | None:
    has_interval = is_call(line, "Contains") or any(map(is_inequality, walk_nodes(line)))
    if not bounds or not has_interval or not is_solved(line, context):
        return None
    statement = Node("system", (line, *bounds))
    cells = _chart_statement(statement, context)
    if cells is None:
        return None
    result = _write_solution(statement, cells, context)
    if result == _write_solution(line, cells, context):
        return None
    return Step(result, f"Keep only the part where {' and '.join(map(quote_node, bounds))}")
