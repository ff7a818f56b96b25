"""Expanding brackets, and collecting like terms."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial

from sympy import Add, Expr, binomial

from ..context import Context
from ..formula.shapes import has_brackets, has_plus_minus, is_constant, is_statement, read_integer
from ..formula.tree import (
    ONE,
    TWO,
    Node,
    apply_sign,
    count_nodes,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    negate_node,
    replace_children,
    split_power,
    split_sign,
)
from ..rules import RootRule, Rule, Step

_MAX_EXPONENT = 10
_REMOVAL_TITLE = "Remove the brackets"

Expansion = Callable[[Node, Context], list[Step] | None]
"""Rewrites one term, which has its sign."""


def collect_like_terms(node: Node, context: Context) -> Step | None:
    if not is_sum(node) or has_plus_minus(node) or any(map(has_brackets, node.children)):
        return None
    groups: dict[Expr, list[Node]] = {}
    for term in list_terms(node):
        groups.setdefault(context.abstract_node(term).as_coeff_Mul()[1], []).append(term)
    if len(groups) == len(node.children):
        return None
    total = Add(*map(context.abstract_node, list_terms(node)))
    if [part for part, terms in groups.items() if len(terms) > 1] == [1]:
        return Step(context.write_value(total), "Combine the numbers")
    hint = "Like terms differ only in the number in front, so add those numbers."
    return Step(context.write_value(total), "Collect like terms", hint)


def _is_open_sum(node: Node) -> bool:
    return is_sum(node) and not has_plus_minus(node) and not any(map(has_brackets, node.children))


def _multiply_terms(first: Node, second: Node, context: Context) -> Node:
    return create_sum(
        context.write_value(context.abstract_node(left) * context.abstract_node(right))
        for left in list_terms(first)
        for right in list_terms(second)
    )


def _replace_factors(term: Node, old: list[Node], new: Node) -> Node:
    """Put `new` in place of the factors `old`. It keeps its brackets after a minus sign."""
    is_negative, magnitude = split_sign(term)
    factors = list_factors(magnitude)
    position = factors.index(old[0])
    for factor in old:
        factors.remove(factor)
    product = create_product([*factors[:position], new, *factors[position:]])
    return create_negation(product) if is_negative else product


def _list_open_sums(term: Node) -> list[Node]:
    """Return the brackets of `term`, or none while one of them still has work inside."""
    brackets = [factor for factor in list_factors(split_sign(term)[1]) if has_brackets(factor)]
    return brackets if all(map(_is_open_sum, brackets)) else []


def _distribute_term(term: Node, context: Context) -> list[Step] | None:
    brackets = _list_open_sums(term)
    if not brackets:
        return None
    if len(brackets) > 1:
        result = _replace_factors(
            term, brackets[:2], _multiply_terms(brackets[0], brackets[1], context)
        )
        hint = "Multiply each term of one bracket by each term of the other."
        return [Step(result, "Expand the brackets", hint)]
    multiplier = _replace_factors(term, brackets, ONE)
    if multiplier == ONE:
        return [Step(brackets[0], _REMOVAL_TITLE)]
    if multiplier == negate_node(ONE):
        result = create_sum(map(negate_node, list_terms(brackets[0])))
        hint = "A minus sign before a bracket changes the sign of every term in it."
        return [Step(result, _REMOVAL_TITLE, hint)]
    hint = "Multiply every term in the bracket by the factor outside it, with its sign."
    return [Step(_multiply_terms(multiplier, brackets[0], context), "Expand the brackets", hint)]


def _apply_formula(
    term: Node, factors: list[Node], terms: list[Node], title: str, hint: str, context: Context
) -> list[Step]:
    """Write `terms` in place of `factors`, and work them out: at once if that is routine."""
    values = create_sum(context.write_value(context.abstract_node(item)) for item in terms)
    written, result = (
        _replace_factors(term, factors, item) for item in (create_sum(terms), values)
    )
    if is_statement(context.problem) or count_nodes(written) <= count_nodes(result) + 2:
        return [Step(result, title, hint)]
    return [Step(written, title, hint), Step(result, "Work out each term")]


def _list_binomial_terms(binomial_sum: Node, count: int) -> list[Node]:
    first, second = list_terms(binomial_sum)
    is_difference, magnitude = split_sign(second)
    terms: list[Node] = []
    for index in range(count + 1):
        exponents = ((first, count - index), (magnitude, index))
        powers = [create_power(base, create_integer(power)) for base, power in exponents if power]
        term = create_product([create_integer(binomial(count, index)), *powers])
        terms.append(apply_sign(is_difference and index % 2 == 1, term))
    return terms


def _expand_power(term: Node, context: Context) -> list[Step] | None:
    for factor in list_factors(split_sign(term)[1]):
        base, exponent = split_power(factor)
        count = read_integer(exponent) or 0
        if not _is_open_sum(base) or not 2 <= count <= _MAX_EXPONENT:
            continue
        if len(base.children) > 2:
            product = _replace_factors(term, [factor], create_product([base] * count))
            return [
                Step(product, "Write the power as a product"),
                *(_distribute_term(product, context) or []),
            ]
        sign = base.operators[1]
        title, hint = "Square the bracket", f"Use $(a {sign} b)**2 = a**2 {sign} 2*a*b + b**2$."
        if count > 2:
            title = "Use the binomial theorem"
            hint = f"The coefficients are row {count} of Pascal’s triangle."
        terms = _list_binomial_terms(base, count)
        return _apply_formula(term, [factor], terms, title, hint, context)
    return None


def _expand_conjugates(term: Node, context: Context) -> list[Step] | None:
    brackets = _list_open_sums(term)
    for index, bracket in enumerate(brackets):
        first, *others = list_terms(bracket)
        conjugate = create_sum([first, *map(negate_node, others)])
        if len(others) == 1 and conjugate in brackets[index:]:
            squares = [
                create_power(first, TWO),
                negate_node(create_power(split_sign(others[0])[1], TWO)),
            ]
            title, hint = (
                "Use the difference of two squares",
                "Use $(a + b)*(a - b) = a**2 - b**2$.",
            )
            return _apply_formula(term, [bracket, conjugate], squares, title, hint, context)
    return None


def _expand_parts(
    expansion: Expansion, parts: list[Node], join: Callable[[list[Node]], Node], context: Context
) -> list[Step]:
    """Apply `expansion` to all of `parts` at once, and `join` them again after each step."""
    results = [expansion(part, context) or [] for part in parts]
    # Expanding a bracket includes removing another, but not the reverse.
    model = max(results, key=lambda steps: (len(steps), _is_multiplication(steps)))
    merged_steps: list[Step] = []
    for index, step in enumerate(model):
        pairs = zip(parts, results, strict=True)
        new_parts = [
            steps[min(index, len(steps) - 1)].result if steps else part for part, steps in pairs
        ]
        merged_steps.append(replace(step, result=join(new_parts)))
    return merged_steps


def _is_multiplication(steps: list[Step]) -> bool:
    return any(step.title != _REMOVAL_TITLE for step in steps)


def _expand_terms(expansion: Expansion, node: Node, context: Context) -> list[Step]:
    return _expand_parts(expansion, list_terms(node), create_sum, context)


def multiply_conjugates(node: Node, context: Context) -> list[Step] | None:
    return _expand_conjugates(node, context) if node.kind == "product" else None


def _create_inner_rule(expansion: Expansion) -> Rule:
    """A product of brackets above or below a fraction bar stays factored, unless it is a number."""

    def expand_node(node: Node, context: Context) -> list[Step] | None:
        is_term = node.kind in ("product", "power", "sum") and is_constant(node)
        return _expand_terms(expansion, node, context) if is_sum(node) or is_term else None

    return expand_node


def _create_root_rule(expansion: Expansion) -> RootRule:
    def expand_line(line: Node, context: Context) -> list[Step] | None:
        if line.kind != "relation":
            return _expand_terms(expansion, line, context)
        expand_side, join = partial(_expand_terms, expansion), partial(replace_children, line)
        return _expand_parts(expand_side, list(line.children), join, context)

    return RootRule(expand_line)


_EXPANSIONS = (_expand_power, _expand_conjugates, _distribute_term)

EXPAND_BRACKETS = tuple(
    create_rule(expansion)
    for expansion in _EXPANSIONS
    for create_rule in (_create_root_rule, _create_inner_rule)
)
