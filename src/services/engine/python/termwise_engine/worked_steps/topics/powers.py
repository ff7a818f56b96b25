"""The laws of exponents."""

from ..context import Context
from ..formula.shapes import (
    IMAGINARY_UNIT,
    create_root,
    has_brackets,
    has_plus_minus,
    is_constant,
    is_literal,
    is_matrix,
    is_rational,
    is_statement,
    list_fraction_factors,
    read_integer,
    read_root,
)
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    ZERO,
    Node,
    apply_sign,
    create_fraction,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_quotient,
    create_sum,
    create_symbol,
    list_factors,
    list_names,
    split_power,
    split_quotient,
    split_sign,
    walk_nodes,
)
from ..rules import Step

_MAX_EVALUATED_DIGIT_COUNT = 20


def evaluate_power(node: Node, context: Context) -> Step | None:
    if node.kind != "power":
        return None
    base, exponent = node.children
    count = read_integer(exponent)
    if count is None or count < 1 or not (is_rational(base) or base == IMAGINARY_UNIT):
        return None
    if base == IMAGINARY_UNIT:
        return Step(context.write_value(context.compute_value(node)), "Use $i**2 = -1$")
    value = context.compute_value(base)
    if max(abs(value.p), value.q) ** min(count, 100) >= 10**_MAX_EVALUATED_DIGIT_COUNT:
        return None
    hint = "The exponent says how many times the base is a factor."
    return Step(context.write_value(value**count), "Work out the power", hint)


def evaluate_exponent(node: Node, context: Context) -> Step | None:
    if node.kind != "power" or is_rational(node.children[1]):
        return None
    base, exponent = node.children
    if not all(
        part.kind in ("number", "sum", "product", "quotient") for part in walk_nodes(exponent)
    ):
        return None
    if has_plus_minus(exponent):
        return None
    result = create_power(base, context.write_value(context.compute_value(exponent)))
    return Step(result, "Work out the exponents")


def apply_zero_exponent(node: Node, context: Context) -> Step | None:
    base, exponent = split_power(node)
    if exponent != ZERO or base == ZERO or is_matrix(base):
        return None
    return Step(ONE, "A power of 0 is 1", conditions=context.require_nonzero(base))


def _have_one_base(first: Node, second: Node) -> bool:
    """Plain numbers are multiplied, and equal brackets are expanded or cancelled, instead."""
    base = split_power(first)[0]
    powers = [factor for factor in (first, second) if factor.kind == "power"]
    if base != split_power(second)[0] or read_root(base):
        return False
    if is_literal(base):
        return len(powers) == 2
    return bool(powers) or base.kind in ("symbol", "constant", "call")


def add_exponents(node: Node, _context: Context) -> Step | None:
    if node.kind != "product":
        return None
    groups: list[list[Node]] = []
    for factor in list_factors(node):
        group = next((group for group in groups if _have_one_base(group[0], factor)), None)
        if group:
            group.append(factor)
        else:
            groups.append([factor])
    if all(len(group) == 1 for group in groups):
        return None
    factors = [
        create_power(split_power(group[0])[0], _add_written_exponents(group)) for group in groups
    ]
    hint = "To multiply powers of the same base, add their exponents."
    return Step(create_product(factors), "Add the exponents", hint)


def _add_written_exponents(powers: list[Node]) -> Node:
    exponents = [split_power(power)[1] for power in powers]
    return create_integer(len(powers)) if set(exponents) == {ONE} else create_sum(exponents)


def subtract_exponents(node: Node, context: Context) -> Step | None:
    if node.kind != "quotient":
        return None
    above, below = list_fraction_factors(node)
    bases: list[Node] = []
    for index, top in enumerate(above):
        bottom = next((item for item in below if item != top and _have_one_base(top, item)), None)
        if bottom is None or has_plus_minus(top) or has_brackets(top) and has_brackets(bottom):
            continue
        (base, upper), (_, lower) = split_power(top), split_power(bottom)
        position = below.index(bottom)
        if (
            context.compute_value(lower).is_positive
            and (context.compute_value(lower) - context.compute_value(upper)).is_positive
        ):
            above[index] = ONE
            below[position] = create_power(base, create_sum([lower, create_negation(upper)]))
        else:
            above[index] = create_power(base, create_sum([upper, create_negation(lower)]))
            del below[position]
        bases.append(base)
    if not bases:
        return None
    return Step(
        create_fraction(create_product(above), create_product(below)),
        "Subtract the exponents",
        "To divide powers of the same base, subtract their exponents.",
        context.require_nonzero(*bases),
    )


def _require_positive_names(base: Node, exponent: Node, context: Context) -> tuple[Node, ...]:
    """The laws hold for every base if the exponent is whole, and otherwise for positive ones."""
    if context.compute_value(exponent).is_integer:
        return ()
    operands = [
        split_power(factor)[0] for part in split_quotient(base) for factor in list_factors(part)
    ]
    if all(operand.kind in ("symbol", "number", "constant") for operand in operands):
        names = [name for operand in operands for name in list_names(operand)]
        operands = list(map(create_symbol, names))
    return context.require_positive(*operands)


def _may_lose_solutions(conditions: tuple[Node, ...], context: Context) -> bool:
    return is_statement(context.problem) and any(map(context.has_unknown, conditions))


def multiply_exponents(node: Node, context: Context) -> Step | None:
    if node.kind != "power" or node.children[0].kind != "power":
        return None
    (base, inner), outer = node.children[0].children, node.children[1]
    if is_statement(context.problem) and context.has_unknown(inner) and is_constant(outer):
        return None  # An equation in `(2**x)**2` is a quadratic in `2**x`.
    if context.compute_value(base).is_negative and not context.compute_value(outer).is_integer:
        return None
    conditions = _require_positive_names(base, outer, context)
    if _may_lose_solutions(conditions, context):
        return None
    return Step(
        create_power(base, create_product([inner, outer])),
        "Multiply the exponents",
        "For a power of a power, multiply the exponents.",
        conditions,
    )


def raise_each_factor(node: Node, context: Context) -> Step | None:
    if node.kind != "power" or is_rational(node.children[0]) or has_plus_minus(node):
        return None
    (is_negative, base), exponent = split_sign(node.children[0]), node.children[1]
    count = read_integer(exponent)
    if (is_negative and count is None) or not (is_negative or base.kind in ("product", "quotient")):
        return None
    conditions = _require_positive_names(base, exponent, context)
    if _may_lose_solutions(conditions, context):
        return None
    above, below = (
        create_product(create_power(factor, exponent) for factor in factors)
        for factors in list_fraction_factors(base)
    )
    return Step(
        apply_sign(is_negative and bool(count and count % 2), create_quotient(above, below)),
        "Raise each factor to the power",
        "A negative base gives a plus for an even exponent." if is_negative else "",
        conditions,
    )


def _has_negative_exponent(factor: Node) -> bool:
    base, exponent = split_power(factor)
    return split_sign(exponent)[0] and is_rational(exponent) and not is_matrix(base)


def invert_fraction_base(node: Node, _context: Context) -> Step | None:
    if not _has_negative_exponent(node) or split_quotient(node.children[0])[1] == ONE:
        return None
    is_negative, base = split_sign(node.children[0])
    reciprocal = apply_sign(is_negative, create_quotient(*reversed(base.children)))
    result = create_power(reciprocal, split_sign(node.children[1])[1])
    return Step(result, "Turn the fraction over", "A negative exponent means the reciprocal.")


def remove_negative_exponents(node: Node, _context: Context) -> Step | None:
    above, below = list_fraction_factors(node)
    if not any(map(_has_negative_exponent, above + below)):
        return None

    def join_factors(kept: list[Node], moved: list[Node]) -> Node:
        powers = map(split_power, filter(_has_negative_exponent, moved))
        return create_product(
            [
                *(factor for factor in kept if not _has_negative_exponent(factor)),
                *(create_power(base, split_sign(exponent)[1]) for base, exponent in powers),
            ]
        )

    result = create_fraction(join_factors(above, below), join_factors(below, above))
    return Step(result, "Make the exponents positive", "A negative exponent means the reciprocal.")


def write_power_as_root(node: Node, context: Context) -> Step | None:
    if node.kind != "power" or not all(map(is_rational, node.children)):
        return None
    base, exponent = map(context.compute_value, node.children)
    if base <= 0 or exponent <= 0 or exponent.is_Integer:
        return None
    if exponent.q > 3 and not (base**exponent).is_Rational:
        return None
    result = create_power(create_root(node.children[0], exponent.q), create_integer(exponent.p))
    hint = f"The denominator {quote_node(exponent.q)} of the exponent says which root to take."
    return Step(result, "Write the power as a root", hint)


def write_roots_as_powers(node: Node, context: Context) -> Step | None:
    """Prepare `sqrt(x)*cbrt(x)` or `x/sqrt(x)` for the laws of exponents."""
    above, below = list_fraction_factors(node)
    factors = above + below

    def convert_root(factor: Node) -> Node:
        root = read_root(factor)
        if not root or split_power(root[0])[0].kind != "symbol":
            return factor
        base, exponent = split_power(root[0])
        bases = [split_power((read_root(other) or (other,))[0])[0] for other in factors]
        if bases.count(base) < 2:
            return factor
        return create_power(base, create_quotient(exponent, create_integer(root[1])))

    roots = [factor for factor in factors if convert_root(factor) != factor]
    # `x*sqrt(x)` and `sqrt(x)/x` are the results of other rules.
    is_result = len(roots) == 1 and roots[0] in above and node != context.problem
    if not roots or is_result:
        return None
    return Step(
        create_fraction(*(create_product(map(convert_root, part)) for part in (above, below))),
        "Write the roots as powers",
        "A square root is the power $1/2$, a cube root the power $1/3$, and so on.",
        context.require_positive(*(create_symbol(list_names(root)[0]) for root in roots)),
    )
