"""Simplifying roots, and clearing them from a denominator."""

from sympy import factorint, prod

from ..context import Context
from ..formula.shapes import (
    IMAGINARY_UNIT,
    create_root,
    is_constant,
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
    contains_node,
    create_call,
    create_fraction,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_quotient,
    create_relation,
    create_sum,
    has_call,
    is_sum,
    list_factors,
    list_terms,
    negate_node,
    split_power,
    split_sign,
)
from ..rules import Step

_TRIAL_DIVISION_LIMIT = 10_000


def _name_power(degree: int) -> str:
    return {2: "square", 3: "cube"}.get(degree, f"{degree}th power")


def _name_root(degree: int) -> str:
    return {2: "square root", 3: "cube root"}.get(degree, "root")


def evaluate_root(node: Node, context: Context) -> Step | None:
    root = read_root(node)
    if not root or not is_rational(root[0]):
        return None
    radicand, degree = root
    is_negative, magnitude = split_sign(radicand)
    if (value := context.compute_value(node)).is_Rational:
        hint = f"Which number has {quote_node(radicand)} as its {_name_power(degree)}?"
        return Step(context.write_value(value), f"Take the {_name_root(degree)}", hint)
    if is_negative and degree == 2:
        result = create_product([create_root(magnitude, 2), IMAGINARY_UNIT])
        return Step(result, "Use $sqrt(-1) = i$", "No real number has a negative square.")
    if is_negative and degree % 2:
        return Step(create_negation(create_root(magnitude, degree)), "Take the minus sign out")
    return None


def split_root_of_fraction(node: Node, context: Context) -> Step | None:
    root = read_root(node)
    if not root or root[0].kind != "quotient":
        return None
    numerator, denominator = root[0].children
    is_perfect = all(
        _split_factor(factor, root[1])[2] == ONE for factor in list_factors(denominator)
    )
    if (
        not (is_perfect or is_rational(root[0]))
        or not context.compute_value(denominator).is_nonnegative
    ):
        return None
    result = create_quotient(create_root(numerator, root[1]), create_root(denominator, root[1]))
    return Step(result, "Take the root of the numerator and of the denominator")


def _split_factor(factor: Node, degree: int) -> tuple[Node, Node, Node]:
    """Return the largest perfect power in `factor`, the root of that power, and what is left."""
    if (number := read_integer(factor)) and number > 0:
        exponents = factorint(number, limit=_TRIAL_DIVISION_LIMIT).items()
        root = int(prod(prime ** (count // degree) for prime, count in exponents))
        power = root**degree
        return create_integer(power), create_integer(root), create_integer(number // power)
    base, exponent = split_power(factor)
    root_count, rest_count = divmod(read_integer(exponent) or 0, degree)
    if root_count < 1 or split_sign(base)[0]:
        return ONE, ONE, factor
    rest = create_power(base, create_integer(rest_count)) if rest_count else ONE
    power = create_power(base, create_integer(root_count * degree))
    return power, create_power(base, create_integer(root_count)), rest


def split_radicand(node: Node, _context: Context) -> Step | None:
    root = read_root(node)
    if not root:
        return None
    radicand, degree = root
    parts = [_split_factor(factor, degree) for factor in list_factors(radicand)]
    if all(power == ONE or rest == ONE for power, _, rest in parts):
        return None
    factors = [*(power for power, _, _ in parts), *(rest for _, _, rest in parts)]
    name = _name_power(degree)
    hint = f"Look for the largest perfect {name} that divides {quote_node(radicand)}."
    return Step(create_root(create_product(factors), degree), f"Split off a perfect {name}", hint)


def extract_perfect_powers(node: Node, context: Context) -> Step | None:
    root = read_root(node)
    if not root or root[0].kind not in ("product", "power"):
        return None
    radicand, degree = root
    parts = [_split_factor(factor, degree) for factor in list_factors(radicand)]
    outside = [root for _, root, _ in parts if root != ONE]
    if not outside or any(power != ONE and rest != ONE for power, _, rest in parts):
        return None
    title = f"Take the {_name_root(degree)} of the perfect {_name_power(degree)}"
    signed = [
        item
        for item in outside
        if degree % 2 == 0 and not context.compute_value(item).is_nonnegative
    ]
    if signed and radicand.kind == "power":
        return Step(create_call("Abs", signed[0]), title, "An even root is never negative.")
    if is_statement(context.problem):
        # A condition on the sign of the unknown would lose solutions.
        barred = list(filter(context.has_unknown, signed))
        outside = [create_call("Abs", item) if item in barred else item for item in outside]
        signed = [item for item in signed if item not in barred]
    inside = create_product(rest for _, _, rest in parts)
    result = create_product([*outside, ONE if inside == ONE else create_root(inside, degree)])
    conditions = tuple(create_relation(split_power(item)[0], ">=", ZERO) for item in signed)
    return Step(result, title, conditions=conditions)


def raise_root(node: Node, context: Context) -> Step | None:
    base, exponent = split_power(node)
    root, count = read_root(base), read_integer(exponent)
    if not root or not count or count < root[1]:
        return None
    whole_count, rest_count = divmod(count, root[1])
    if rest_count and not is_constant(base):
        return None
    rest = create_power(base, create_integer(rest_count)) if rest_count else ONE
    result = create_product([create_power(root[0], create_integer(whole_count)), rest])
    return Step(result, f"The {_name_power(root[1])} undoes the {_name_root(root[1])}")


def multiply_roots(node: Node, _context: Context) -> Step | None:
    if node.kind != "product":
        return None
    factors = list_factors(node)
    roots = [(factor, root) for factor in factors if (root := read_root(factor))]
    roots = [(factor, root) for factor, root in roots if root[1] == roots[0][1][1]]
    if len(roots) < 2:
        return None
    others = [factor for factor in factors if factor not in dict(roots)]
    radicands, degree = [root[0] for _, root in roots], roots[0][1][1]
    if radicands == [radicands[0]] * degree:
        return Step(create_product([*others, radicands[0]]), "Multiply the equal roots")
    result = create_product([*others, create_root(create_product(radicands), degree)])
    return Step(result, "Multiply under one root", "Use $sqrt(a)*sqrt(b) = sqrt(a*b)$.")


def divide_roots(node: Node, context: Context) -> Step | None:
    above, below = list_fraction_factors(node)
    if not (above and below and (top := read_root(above[-1])) and (bottom := read_root(below[-1]))):
        return None
    ratio = context.abstract_node(top[0]) / context.abstract_node(bottom[0])
    if top[1] != bottom[1] or top == bottom or ratio.as_numer_denom()[1] != 1:
        return None
    root = create_root(create_quotient(top[0], bottom[0]), top[1])
    fraction = create_fraction(create_product([*above[:-1], root]), create_product(below[:-1]))
    return Step(fraction, "Divide under one root", "Use $sqrt(a)/sqrt(b) = sqrt(a/b)$.")


def _find_rationalizer(denominator: Node) -> Node | None:
    if is_sum(denominator):
        first, *others = list_terms(denominator)
        is_irrational = has_call(denominator, "sqrt") or contains_node(denominator, IMAGINARY_UNIT)
        return (
            create_sum([first, negate_node(others[0])])
            if is_irrational and len(others) == 1
            else None
        )
    for factor in list_factors(denominator):
        if factor == IMAGINARY_UNIT:
            return factor
        if root := read_root(factor):
            radicand, degree = root
            return create_root(create_power(radicand, create_integer(degree - 1)), degree)
    return None


def rationalize_denominator(node: Node, context: Context) -> list[Step] | None:
    """A denominator with a variable is cleared only if it is that of the problem itself."""
    if node.kind != "quotient" or not (is_constant(node.children[1]) or node == context.problem):
        return None
    numerator, denominator = node.children
    multiplier = _find_rationalizer(denominator)
    if multiplier is None:
        return None
    bottom = create_product([denominator, multiplier])
    value = context.compute_value(bottom).expand()
    if not (value.is_Rational if value.is_number else value.is_polynomial()):
        return None
    top = create_product([numerator, multiplier])
    hint = "Its conjugate has the opposite middle sign." if is_sum(denominator) else ""
    return [
        Step(
            create_fraction(top, bottom),
            f"Multiply the numerator and the denominator by {quote_node(multiplier)}",
            f"That makes the denominator rational. {hint}".strip(),
            context.require_nonzero(multiplier),
        ),
        Step(create_fraction(top, context.write_value(value)), "Multiply out the denominator"),
    ]
