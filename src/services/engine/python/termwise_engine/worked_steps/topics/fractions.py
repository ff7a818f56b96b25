"""Fractions, of numbers and of polynomials."""

from collections import Counter
from functools import reduce

from sympy import Expr, factor_list, gcd, ilcm, lcm

from ..context import Context
from ..formula.shapes import (
    has_brackets,
    has_plus_minus,
    is_constant,
    is_literal,
    is_rational,
    list_fraction_factors,
    read_integer,
)
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    Node,
    apply_sign,
    create_fraction,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_quotient,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    split_power,
    split_quotient,
    split_sign,
    walk_nodes,
)
from ..rules import Step
from .numbers import divide_numbers

_COMMON_DENOMINATOR_HINT = "Find the lowest common multiple of the denominators."


def convert_mixed_number(node: Node, context: Context) -> Step | None:
    if node.kind != "mixedNumber":
        return None
    value = context.compute_value(node)
    return Step(
        create_quotient(create_integer(value.p), create_integer(value.q)),
        "Write the mixed number as an improper fraction",
        "Multiply the whole number by the denominator, and add the numerator.",
    )


def describe_mixed_number(answer: Node, context: Context) -> str:
    """A problem in mixed numbers is answered with one too."""
    is_mixed = any(part.kind == "mixedNumber" for part in walk_nodes(context.problem))
    if not is_mixed or not is_rational(answer) or is_literal(answer):
        return ""
    value = context.compute_value(answer)
    whole, remainder = divmod(abs(value.p), value.q)
    mixed = apply_sign(bool(value < 0), Node("mixedNumber", text=f"{whole} {remainder}/{value.q}"))
    return f"As a mixed number, that is {quote_node(mixed)}." if whole else ""


def _has_fractions_to_add(node: Node) -> bool:
    """The parts of a compound fraction are each made one fraction first."""
    terms = (term for part in walk_nodes(node) if is_sum(part) for term in part.children)
    return node.kind == "quotient" and any(
        not is_constant(split_quotient(term)[1]) for term in terms
    )


def divide_by_fraction(node: Node, _context: Context) -> Step | None:
    if (
        node.kind != "quotient"
        or split_quotient(node.children[1])[1] == ONE
        or _has_fractions_to_add(node)
    ):
        return None
    dividend, divisor = node.children
    is_negative, magnitude = split_sign(divisor)
    reciprocal = apply_sign(is_negative, create_quotient(*reversed(magnitude.children)))
    hint = "To divide by a fraction, turn it upside down and multiply."
    return Step(create_product([dividend, reciprocal]), "Multiply by the reciprocal", hint)


def multiply_fractions(node: Node, _context: Context) -> Step | None:
    """Join the factors under one bar. `2/3*x` is left as it is: its fraction is a coefficient."""
    if node.kind not in ("product", "quotient") or _has_fractions_to_add(node):
        return None
    above, below = list_fraction_factors(node)
    pairs = [split_quotient(factor) for factor in above]
    fractions = [factor for factor in above if split_quotient(factor)[1] != ONE]
    is_coefficient = all(map(is_rational, fractions)) and not all(map(is_rational, above))
    if not fractions or (is_coefficient and not below):
        return None
    numerator = create_product(top for top, _ in pairs)
    denominator = create_product([*(bottom for _, bottom in pairs), *below])
    hint = "Multiply the numerators, and multiply the denominators."
    return Step(create_fraction(numerator, denominator), "Write it as one fraction", hint)


def cancel_numbers(node: Node, context: Context) -> Step | None:
    """Divide the numerator and the denominator by the number that is a factor of both."""
    if node.kind != "quotient":
        return None
    above, below = list_fraction_factors(node)
    if not (above and below and is_literal(above[0]) and is_literal(below[0])):
        return None
    if above[0] == below[0] and set(above[1:]) & set(below[1:]):
        return None  # `cancel_equal_factors` cancels them together.
    top, bottom = context.compute_value(above[0]), context.compute_value(below[0])
    ratio = top / bottom
    if (ratio.p, ratio.q) == (top, bottom):
        return None
    numerator = create_product([create_integer(ratio.p), *above[1:]])
    denominator = create_product([create_integer(ratio.q), *below[1:]])
    divisor = abs(top / ratio.p)
    title = f"Cancel the common factor {quote_node(context.write_value(divisor))}"
    if not divisor.is_Integer or divisor == 1:
        title = "Simplify the fraction"
    hint = "Divide the numerator and the denominator by the same number."
    return Step(create_fraction(numerator, denominator), title, hint)


def cancel_number_from_terms(node: Node, context: Context) -> Step | None:
    """`(4 ± 2*sqrt(3))/2` is `2 ± sqrt(3)`."""
    if node.kind != "quotient" or not is_sum(node.children[0]) or not is_literal(node.children[1]):
        return None
    numerator, denominator = node.children
    if any(has_brackets(term) or has_plus_minus(term) for term in numerator.children):
        return None
    values = [context.abstract_node(term) for term in (*numerator.children, denominator)]
    divisor = reduce(gcd, (value.as_coeff_Mul()[0] for value in values))
    if not divisor.is_Integer or divisor < 2:
        return None
    *terms, bottom = (context.write_value(value / divisor) for value in values)
    return Step(
        create_quotient(numerator._replace(children=tuple(terms)), bottom),
        f"Cancel the common factor {quote_node(divisor)}",
        "Divide every term of the numerator, and the denominator, by the same number.",
    )


def add_like_fractions(node: Node, context: Context) -> Step | None:
    if not is_sum(node) or has_plus_minus(node):
        return None
    numerators, denominators = zip(*map(split_quotient, list_terms(node)), strict=True)
    if len(set(denominators)) > 1 or denominators[0] == ONE:
        return None
    numerator = create_sum(
        # A subtracted numerator keeps its brackets.
        create_negation(term.children[0]) if sign == "-" else term.children[0]
        for sign, term in zip(node.operators, node.children, strict=True)
    )
    if all(map(is_literal, numerators)):
        numerator = context.write_value(context.compute_value(numerator))
    elif is_literal(denominators[0]) and not _should_combine_fractions(node, context):
        return None
    verb = {"+": "Add", "-": "Subtract"}.get("".join(set(node.operators[1:])), "Combine")
    result = create_fraction(numerator, denominators[0])
    return Step(result, f"{verb} the numerators", "The denominator stays the same.")


def _should_combine_fractions(node: Node, context: Context) -> bool:
    """False for `x**2/2 + x/3`, which is a polynomial in its usual form."""
    if (
        has_brackets(context.problem)
        and not is_sum(context.problem)
        and not any(factor.kind == "quotient" for factor in list_factors(context.problem))
    ):
        return False  # `(x + 1/x)**2` asks to be expanded.
    fractions = [split_quotient(term) for term in list_terms(node)]
    like_parts = {context.abstract_node(term).as_coeff_Mul()[1] for term in node.children}
    return any(
        not is_constant(bottom) or (bottom != ONE and (has_brackets(top) or len(like_parts) == 1))
        for top, bottom in fractions
    )


def add_unlike_fractions(node: Node, context: Context) -> list[Step] | None:
    """Add numbers, once each of their fractions is in lowest terms."""
    if not is_sum(node) or not all(map(is_rational, list_terms(node))):
        return None
    if all(map(is_literal, node.children)) or any(
        cancel_numbers(term, context) or divide_numbers(term, context) or split_sign(term)[0]
        for term in node.children
    ):
        return None
    values = [context.compute_value(term) for term in list_terms(node)]
    denominator = ilcm(*(value.q for value in values))
    total = create_sum(
        create_fraction(create_integer(value * denominator), create_integer(denominator))
        for value in values
    )
    title = f"Use the common denominator {quote_node(denominator)}"
    addition = add_like_fractions(total, context)
    return [Step(total, title, _COMMON_DENOMINATOR_HINT), *([addition] if addition else [])]


def write_factored(value: Expr, context: Context) -> Node:
    """Write each factor by itself, since SymPy would multiply out `2*(x + 1)`."""
    coefficient, factors = factor_list(value) if value.free_symbols else (value, [])
    powers = [
        create_power(context.write_value(base), create_integer(count)) for base, count in factors
    ]
    powers.sort(key=lambda power: is_sum(split_power(power)[0]))
    return create_product([context.write_value(coefficient), *powers])


def is_polynomial(node: Node, context: Context) -> bool:
    """Whether `node` is a polynomial in its symbols and its atoms."""
    if has_plus_minus(node) or any(part.kind == "quotient" for part in list_factors(node)):
        return False
    return context.abstract_node(node).as_numer_denom()[1].is_Number


def factor_denominators(node: Node, context: Context) -> Node:
    """Return the sum `node` with each denominator that has several factors written as a product."""

    def factor_term(term: Node) -> Node:
        numerator, denominator = split_quotient(term)
        if not is_sum(denominator) or not is_polynomial(denominator, context):
            return term
        is_negative, factored = split_sign(
            write_factored(context.abstract_node(denominator), context)
        )
        if is_sum(factored):
            return term
        return apply_sign(is_negative, create_fraction(numerator, factored))

    return create_sum(map(factor_term, list_terms(node)))


def find_common_multiple(denominators: list[Node], context: Context) -> Node:
    """Return the lowest common multiple, with the factors as written if that is possible."""
    common = reduce(lcm, map(context.abstract_node, denominators))
    factors = dict.fromkeys(factor for item in denominators for factor in list_factors(item))
    written = create_product(
        sorted(factors, key=lambda factor: (not is_literal(factor), has_brackets(factor)))
    )
    is_lowest = (context.abstract_node(written) / common).cancel() in (1, -1)
    if (
        is_lowest
        and sum(map(is_literal, factors.keys() - {ONE})) < 2
        and not split_sign(written)[0]
    ):
        return written
    return split_sign(write_factored(common, context))[1]


def find_common_denominator(node: Node, context: Context) -> Step | None:
    if not is_sum(node) or has_plus_minus(node) or not _should_combine_fractions(node, context):
        return None
    fractions = [split_quotient(term) for term in list_terms(node)]
    if not all(is_polynomial(part, context) for fraction in fractions for part in fraction):
        return None
    if (factored := factor_denominators(node, context)) != create_sum(list_terms(node)):
        return Step(factored, "Factor the denominators", "That shows which factors they share.")
    denominator = find_common_multiple([bottom for _, bottom in fractions], context)
    terms = [
        create_fraction(multiply_numerator(top, bottom, denominator, context), denominator)
        for top, bottom in fractions
    ]
    title = f"Use the common denominator {quote_node(denominator)}"
    return Step(create_sum(terms), title, _COMMON_DENOMINATOR_HINT)


def multiply_numerator(top: Node, bottom: Node, multiple: Node, context: Context) -> Node:
    """Return `top/bottom` times `multiple`, a multiple of `bottom`, without expanding brackets."""
    kept, cancelled = Counter(list_factors(multiple)), Counter(list_factors(bottom))
    if cancelled - kept - Counter([ONE]):
        ratio = (context.abstract_node(multiple) / context.abstract_node(bottom)).cancel()
        missing = write_factored(ratio, context)
    else:
        missing = create_product((kept - cancelled).elements())
    (is_top_negative, first), (is_missing_negative, second) = split_sign(top), split_sign(missing)
    factors = list_factors(first) + list_factors(second)
    brackets = [factor for factor in factors if has_brackets(factor)]
    monomial = create_product(factor for factor in factors if not has_brackets(factor))
    product = create_product([context.write_value(context.abstract_node(monomial)), *brackets])
    return apply_sign(is_top_negative != is_missing_negative, product)


def _count_factors(factors: list[Node]) -> Counter[Node]:
    """A power of a bracket counts as that many of the bracket."""
    counts: Counter[Node] = Counter()
    for factor in factors:
        base, exponent = split_power(factor) if has_brackets(factor) else (factor, ONE)
        counts[base] += read_integer(exponent) or 1
    return counts


def _join_factors(counts: Counter[Node]) -> Node:
    return create_product(
        create_power(base, create_integer(count)) for base, count in counts.items()
    )


def cancel_equal_factors(node: Node, context: Context) -> Step | None:
    if node.kind != "quotient":
        return None
    above, below = map(_count_factors, list_fraction_factors(node))
    shared = above & below
    if all(map(is_literal, shared)):
        return None
    common = _join_factors(shared)
    return Step(
        create_fraction(_join_factors(above - shared), _join_factors(below - shared)),
        f"Cancel the common factor {quote_node(common)}",
        "It is a factor of both the numerator and the denominator.",
        () if has_plus_minus(common) else context.require_nonzero(common),
    )


def factor_to_cancel(node: Node, context: Context) -> Step | None:
    if node.kind != "quotient" or not any(map(is_sum, walk_nodes(node))) or is_constant(node):
        return None
    if not all(is_polynomial(part, context) for part in node.children):
        return None
    values = [context.abstract_node(part) for part in node.children]
    divisor = gcd(*values)
    if divisor.is_Number and (not divisor.is_Integer or divisor == 1):
        return None
    (is_top_negative, top), (is_bottom_negative, bottom) = (
        split_sign(write_factored(value, context)) for value in values
    )
    names = [
        name
        for name, old, new in zip(
            ("numerator", "denominator"), node.children, (top, bottom), strict=True
        )
        if old != new
    ]
    result = apply_sign(is_top_negative != is_bottom_negative, create_quotient(top, bottom))
    return Step(
        result, f"Factor the {' and the '.join(names)}", "Look for a factor that they share."
    )
