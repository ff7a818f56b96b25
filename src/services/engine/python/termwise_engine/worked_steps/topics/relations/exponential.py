"""Equations and inequalities with the unknown in an exponent or in a logarithm."""

from dataclasses import replace
from functools import reduce

from sympy import Add, Expr, gcd, perfect_power

from ...context import Context
from ...formula.domain import list_restrictions
from ...formula.shapes import create_logarithm, is_constant, list_fraction_factors, read_logarithm
from ...formula.source import quote_node
from ...formula.tree import (
    EULER,
    ONE,
    ZERO,
    Node,
    create_power,
    create_quotient,
    create_relation,
    create_sum,
    is_sum,
    join_statements,
    list_terms,
    replace_nodes,
    split_power,
    split_sign,
)
from ...rules import Step
from ...strategy import derive_result, find_next_steps
from ..logarithms import (
    combine_logarithms,
    expand_logarithm,
    find_exponent,
    move_coefficient_inside,
)
from .sides import (
    conclude_no_solution,
    flip_operators,
    is_equation,
    list_kernels,
    move_terms,
    on_equation,
)

_ONE_TO_ONE_HINT = "Two powers of the same base are equal only if their exponents are."


def _is_exponential(node: Node, context: Context) -> bool:
    return (
        node.kind == "power"
        and context.has_unknown(node.children[1])
        and not context.has_unknown(node.children[0])
    )


def _is_comparison(node: Node, context: Context) -> bool:
    return node.kind == "relation" and len(node.children) == 2 and context.has_unknown(node)


def _undo_function(
    node: Node, sides: tuple[Node, Node], base: Node, context: Context
) -> Node | None:
    """Return `node` with new sides. A power or a logarithm whose base is below 1 decreases."""
    result = node._replace(children=sides)
    excess = context.compute_value(base) - 1
    if is_equation(node) or excess.is_positive:
        return result
    return flip_operators(result) if excess.is_negative else None


def compare_exponents(node: Node, context: Context) -> Step | None:
    if not _is_comparison(node, context):
        return None
    (base, first), (other_base, second) = map(split_power, node.children)
    if base != other_base or context.has_unknown(base) or base == ONE:
        return None
    result = _undo_function(node, (first, second), base, context)
    if not result or not context.compute_value(base).is_positive:
        return None
    if is_equation(node):
        return Step(result, "Set the exponents equal", _ONE_TO_ONE_HINT)
    return Step(result, "Compare the exponents", "The sign turns round if the base is less than 1.")


def _find_smallest_base(base: Node, context: Context) -> Node:
    """Return 2 for 8, and for 1/4."""
    value = context.compute_value(base)
    if not value.is_Rational or value <= 0 or value == 1:
        return base
    value = max(value, 1 / value)
    return context.write_value((perfect_power(value) or (value,))[0])


def _find_total_exponent(side: Node, base: Node, context: Context) -> Expr | None:
    """Return the exponent that makes `base` equal to `side`, a product or quotient of powers."""
    terms: list[Expr] = []
    for sign, factors in zip((1, -1), list_fraction_factors(side), strict=True):
        for factor in factors:
            factor_base, exponent = (factor, ONE) if is_constant(factor) else split_power(factor)
            scale = find_exponent(factor_base, base, context)
            if scale is None:
                return None
            terms.append(sign * scale * context.abstract_node(exponent))
    return Add(*terms)


def write_with_one_base(node: Node, context: Context) -> Step | None:
    kernels = list_kernels(node, context) if _is_comparison(node, context) else []
    if not kernels or not all(_is_exponential(kernel, context) for kernel in kernels):
        return None
    written_base = kernels[0].children[0]
    for base in (written_base, _find_smallest_base(written_base, context)):
        exponents = [_find_total_exponent(side, base, context) for side in node.children]
        if None in exponents:
            continue
        is_whole = all(
            exponent.as_numer_denom()[1] == 1 for exponent in exponents if exponent is not None
        )
        if is_whole or base == _find_smallest_base(written_base, context):
            sides = tuple(
                Node("power", (base, context.write_value(exponent))) for exponent in exponents
            )
            return Step(
                node._replace(children=sides), f"Write both sides as powers of {quote_node(base)}"
            )
    return None


def take_logarithm(node: Node, context: Context) -> Step | None:
    if not _is_comparison(node, context):
        return None
    left, right = node.children
    if not _is_exponential(left, context) or context.has_unknown(right):
        return None
    if context.compute_value(right).is_positive is False:
        reason = f"{quote_node(left)} is always positive, so it can’t be {quote_node(right)}"
        return conclude_no_solution(reason) if is_equation(node) else None
    base, exponent = left.children
    result = _undo_function(node, (exponent, create_logarithm(right, base)), base, context)
    name = "natural logarithm" if base == EULER else f"logarithm to base {quote_node(base)}"
    conditions = context.require_positive(right, base)
    return result and Step(
        result, f"Take the {name} of both sides", "That brings the exponent down.", conditions
    )


@on_equation
def take_logarithms_of_products(left: Node, right: Node, context: Context) -> Step | None:
    equation = create_relation(left, "=", right)
    kernels = list_kernels(equation, context)
    if (
        is_sum(left)
        or is_sum(right)
        or not all(_is_exponential(kernel, context) for kernel in kernels)
    ):
        return None
    if not all(context.compute_value(side).is_positive for side in (left, right)):
        return None
    logarithms = create_relation(create_logarithm(left, EULER), "=", create_logarithm(right, EULER))
    return Step(logarithms, "Take the natural logarithm of both sides", "The bases are different.")


@on_equation
def bring_exponents_down(left: Node, right: Node, context: Context) -> Step | None:
    arguments = [logarithm[0] for side in (left, right) if (logarithm := read_logarithm(side))]
    kernels = [kernel for argument in arguments for kernel in list_kernels(argument, context)]
    if any(map(is_sum, arguments)) or not any(_is_exponential(item, context) for item in kernels):
        return None
    result = derive_result(create_relation(left, "=", right), (expand_logarithm,), context)
    return Step(result, "Bring the exponents down", "Use $log(a**n) = n*log(a)$.")


def write_with_one_exponential(node: Node, context: Context) -> Step | None:
    """`4**x + 2**(x + 1)` is `(2**x)**2 + 2*2**x`."""
    parts = list_kernels(node, context) if _is_comparison(node, context) else []
    kernels = [part for part in parts if _is_exponential(part, context)]
    if len(kernels) < 2:
        return None
    base = _find_smallest_base(kernels[0].children[0], context)
    unknown = context.abstract_node(context.unknown)
    exponents = [_find_total_exponent(kernel, base, context) for kernel in kernels]
    lines = [exponent.as_poly(unknown) for exponent in exponents if exponent is not None]
    if len(lines) < len(kernels) or not all(
        line is not None and line.degree() == 1 and line.LC().is_Rational for line in lines
    ):
        return None
    slope = reduce(gcd, (line.LC() for line in lines))
    unit = create_power(base, context.write_value(slope * unknown))
    values = {
        context.abstract_node(kernel): context.abstract_node(base) ** line.nth(0)
        * context.abstract_node(unit) ** (line.LC() / slope)
        for kernel, line in zip(kernels, lines, strict=True)
    }
    sides = tuple(
        create_sum(
            context.write_value(context.abstract_node(term).xreplace(values))
            for term in list_terms(side)
        )
        for side in node.children
    )
    hint = "Use $a**(m + n) = a**m*a**n$ and $a**(m*n) = (a**m)**n$."
    return Step(node._replace(children=sides), f"Write each power with {quote_node(unit)}", hint)


def _list_domain(node: Node, context: Context) -> tuple[Node, ...]:
    """The restrictions of the problem's logarithms, which the next line no longer shows."""
    original = set(list_restrictions(context.problem))
    return tuple(
        item
        for item in list_restrictions(node)
        if item in original
        and context.has_unknown(item)
        and not context.compute_value(item.children[0]).is_positive
    )


def _is_multiple_of_logarithm(term: Node, context: Context) -> bool:
    magnitude = split_sign(term)[1]
    return bool(read_logarithm(magnitude) or move_coefficient_inside(magnitude, context))


def join_logarithms(node: Node, context: Context) -> list[Step] | Step | None:
    """Bring a relation to the form `log(a) = log(b)` or `log(a) = c`."""
    kernels = list_kernels(node, context) if _is_comparison(node, context) else []
    if not kernels or not all(map(read_logarithm, kernels)):
        return None
    terms = [term for side in node.children for term in list_terms(side) if term != ZERO]
    logarithms = [term for term in terms if _is_multiple_of_logarithm(term, context)]
    if len(logarithms) < 2 or any(
        context.has_unknown(term) for term in terms if term not in logarithms
    ):
        return None
    if len(terms) > len(logarithms) and (
        terms_to_move := [term for term in list_terms(node.children[1]) if term in logarithms]
    ):
        return move_terms(node, terms_to_move, context, "Get the logarithms on one side.")
    steps = find_next_steps(node, (combine_logarithms, move_coefficient_inside), context)
    return [replace(step, conditions=_list_domain(node, context)) for step in steps]


@on_equation
def change_to_one_base(left: Node, right: Node, context: Context) -> Step | None:
    equation = create_relation(left, "=", right)
    logarithms = {
        kernel: item
        for kernel in list_kernels(equation, context)
        if (item := read_logarithm(kernel))
    }
    if len({base for _, base in logarithms.values()}) < 2:
        return None
    base = _find_smallest_base(next(iter(logarithms.values()))[1], context)
    replacements: dict[Node, Node] = {}
    for kernel, (argument, old_base) in logarithms.items():
        scale = find_exponent(old_base, base, context)
        if scale is None:
            return None
        replacements[kernel] = create_quotient(
            create_logarithm(argument, base), context.write_value(scale)
        )
    hint = "Use $log(a, b) = log(a, c)/log(b, c)$."
    return Step(
        replace_nodes(equation, replacements.get), f"Change to the base {quote_node(base)}", hint
    )


def remove_logarithm(node: Node, context: Context) -> Step | None:
    logarithm = read_logarithm(node.children[0]) if _is_comparison(node, context) else None
    if not logarithm:
        return None
    (argument, base), right = logarithm, node.children[1]
    other = read_logarithm(right)
    if other and other[1] == base:
        value, title = other[0], "Drop the logarithms"
        hint = "The logarithms have the same base, so compare what is inside them."
    elif not any(map(read_logarithm, list_kernels(right, context))):
        value, title = create_power(base, right), "Write it as a power"
        hint = "$log(a, b) = c$ means that $a = b**c$."
    else:
        return None
    result = _undo_function(node, (argument, value), base, context)
    if result is None or is_equation(node):
        return result and Step(result, title, hint, _list_domain(node, context))
    statement = join_statements(
        "system", [result, *filter(context.has_unknown, list_restrictions(node))]
    )
    return Step(statement, title, f"{hint} What is inside a logarithm must be positive.")
