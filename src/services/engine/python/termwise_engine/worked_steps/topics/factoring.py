"""Every school kind of factoring. Each rule rewrites one sum."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import reduce

from sympy import Add, Expr, Mul, Poly, Rational, factor_list, gcd, sqrt

from ..context import Context
from ..formula.shapes import has_brackets, has_plus_minus, is_constant, read_square
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    TWO,
    Node,
    apply_sign,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_relation,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    replace_children,
    split_power,
    split_sign,
)
from ..rules import RootRule, Rule, Step, Table
from ..strategy import condense_rules, derive_steps
from .fractions import is_polynomial, write_factored
from .simplifying import COLLECT, EXPAND

_GROUPINGS = ((0, 1, 2, 3), (0, 2, 1, 3), (0, 3, 1, 2))


def is_reducible(value: Expr) -> bool:
    """Whether `value` is a polynomial with more than one factor that is not a number."""
    numerator, denominator = value.as_numer_denom()
    if not numerator.free_symbols or denominator.free_symbols:
        return False
    return sum(count for _, count in factor_list(numerator)[1]) > 1


def _list_values(node: Node, context: Context) -> list[Expr]:
    return [context.abstract_node(term) for term in list_terms(node)]


def _is_expanded(node: Node) -> bool:
    return not any(map(has_brackets, node.children))


def _find_root(value: Expr, degree: int) -> Expr | None:
    """Return the monomial whose power of `degree` is the positive monomial `value`."""
    coefficient, rest = value.as_coeff_Mul()
    powers = {} if rest == 1 else rest.as_powers_dict()
    root = abs(coefficient) ** Rational(1, degree)
    if coefficient < 0 or not root.is_Rational or any(count % degree for count in powers.values()):
        return None
    return root * Mul(*(base ** (count // degree) for base, count in powers.items()))


def take_out_bracket(node: Node, context: Context) -> Step | None:
    """`x*(x + 1) + 2*(x + 1)` is `(x + 1)*(x + 2)`."""
    terms = [split_sign(term) for term in list_terms(node)]
    factor_lists = [[split_power(item) for item in list_factors(term)] for _, term in terms]
    shared = [
        base
        for base, _ in factor_lists[0]
        if is_sum(base) and all(base in dict(factors) for factors in factor_lists)
    ]
    if not shared or not all(map(has_brackets, node.children)):
        return None
    lowest = min((dict(factors)[shared[0]] for factors in factor_lists), key=context.compute_value)

    def divide_factor(base: Node, exponent: Node) -> Node:
        if base != shared[0]:
            return create_power(base, exponent)
        remaining = context.compute_value(exponent) - context.compute_value(lowest)
        return create_power(base, context.write_value(remaining)) if remaining else ONE

    rests = [
        apply_sign(is_negative, create_product(divide_factor(*power) for power in factors))
        for (is_negative, _), factors in zip(terms, factor_lists, strict=True)
    ]
    common = create_power(shared[0], lowest)
    title = f"Take out the common factor {quote_node(common)}"
    return Step(create_product([common, create_sum(rests)]), title, "Every term has this bracket.")


def _split_common_factor(values: Sequence[Expr], context: Context) -> tuple[Node, Node]:
    """Return the greatest common factor, with the sign of the first value, and its cofactor."""
    common = reduce(gcd, values) * (-1 if values[0].could_extract_minus_sign() else 1)
    return context.write_value(common), create_sum(
        context.write_value(value / common) for value in values
    )


def take_out_common_factor(node: Node, context: Context) -> Step | None:
    values = _list_values(node, context)
    if not _is_expanded(node) or len({value.as_coeff_Mul()[1] for value in values}) < len(values):
        return None
    if len(values) > 2:
        values = _list_values(context.write_value(Add(*values)), context)
    common, rest = _split_common_factor(values, context)
    if common == ONE:
        return None
    if split_sign(common)[1] == ONE:
        is_useful = len(values) > 2 and is_reducible(Add(*values))
        return Step(create_negation(rest), "Take out the minus sign") if is_useful else None
    hint = "Find the largest factor that every term has."
    return Step(create_product([common, rest]), "Take out the common factor", hint)


def _read_square_root(term: Node, context: Context) -> Node | None:
    *coefficients, last = list_factors(term)
    base = read_square(last)
    is_bracket = base is not None and is_sum(base)
    root = _find_root(
        context.abstract_node(create_product(coefficients) if is_bracket else term), 2
    )
    if root is None or (has_brackets(term) and not is_bracket):
        return None
    return create_product([context.write_value(root), base if base and is_bracket else ONE])


def factor_difference_of_squares(node: Node, context: Context) -> Step | None:
    if sorted(node.operators) != ["+", "-"]:
        return None
    terms = node.children if node.operators[0] == "+" else node.children[::-1]
    first, second = (_read_square_root(term, context) for term in terms)
    if not first or not second:
        return None
    factors = [create_sum([first, create_negation(second)]), create_sum([first, second])]
    hint = "Both terms are squares. Use $a**2 - b**2 = (a - b)*(a + b)$."
    return Step(create_product(factors), "Factor the difference of two squares", hint)


def factor_cubes(node: Node, context: Context) -> Step | None:
    if sorted(node.operators) not in (["+", "+"], ["+", "-"]) or not _is_expanded(node):
        return None
    terms = node.children if node.operators[0] == "+" else node.children[::-1]
    first, second = (_find_root(context.abstract_node(term), 3) for term in terms)
    if first is None or second is None:
        return None
    is_difference = "-" in node.operators
    second = -second if is_difference else second
    factors = [
        create_sum(map(context.write_value, values))
        for values in ((first, second), (first**2, -first * second, second**2))
    ]
    name, sign, opposite = ("difference", "-", "+") if is_difference else ("sum", "+", "-")
    hint = f"Use $a**3 {sign} b**3 = (a {sign} b)*(a**2 {opposite} a*b + b**2)$."
    return Step(create_product(factors), f"Factor the {name} of two cubes", hint)


def _read_trinomial(values: Sequence[Expr]) -> tuple[list[Expr], Expr, Expr] | None:
    """Return `[a, b, c]`, `u` and `v` if `values` are the terms of `a*u**2 + b*u*v + c*v**2`."""
    if len(values) != 3:
        return None
    pairs = [value.as_coeff_Mul() for value in values]
    for middle in (1, 0, 2):
        first, last = (pair for index, pair in enumerate(pairs) if index != middle)
        first, last = (last, first) if first[1] == 1 else (first, last)
        u, v = _find_root(first[1], 2), _find_root(last[1], 2)
        if u is not None and v is not None and u != v and u * v == pairs[middle][1]:
            return [first[0], pairs[middle][0], last[0]], u, v
    return None


def _write_perfect_square(values: Sequence[Expr], context: Context) -> Node | None:
    trinomial = _read_trinomial(values)
    if not trinomial:
        return None
    (a, b, c), u, v = trinomial
    if a < 0 or b**2 != 4 * a * c or not sqrt(a).is_Rational:
        return None
    terms = (sqrt(a) * u, b / (2 * sqrt(a)) * v)
    return create_power(create_sum(map(context.write_value, terms)), TWO)


def factor_perfect_square(node: Node, context: Context) -> Step | None:
    square = _is_expanded(node) and _write_perfect_square(_list_values(node, context), context)
    hint = "The outer terms are squares, and the middle term is twice the product of their roots."
    return Step(square, "Write it as a perfect square", hint) if square else None


def factor_trinomial(node: Node, context: Context) -> Step | None:
    trinomial = _is_expanded(node) and _read_trinomial(_list_values(node, context))
    if not trinomial:
        return None
    (a, b, c), u, v = trinomial
    root = sqrt(b**2 - 4 * a * c)
    if not root.is_Rational:
        return None
    numbers = sorted([(b + root) / 2, (b - root) / 2], key=abs)
    product, total = quote_node(context.write_value(a * c)), quote_node(context.write_value(b))
    hint = f"Find two numbers whose product is {product} and whose sum is {total}."
    if not u.is_Symbol:
        hint = f"It is a quadratic in {quote_node(context.write_value(u))}. {hint}"
    if a == 1:
        factors = (create_sum(map(context.write_value, (u, number * v))) for number in numbers)
        return Step(create_product(factors), "Factor the trinomial", hint)
    terms = [a * u**2, *(number * u * v for number in reversed(numbers)), c * v**2]
    return Step(create_sum(map(context.write_value, terms)), "Split the middle term", hint)


def _multiply_bracket(common: Node, bracket: Node) -> Node:
    """A factor of 1 is written, so that every term is seen to have the bracket."""
    is_negative, magnitude = split_sign(common)
    return apply_sign(is_negative, Node("product", (*list_factors(magnitude), bracket)))


def factor_by_grouping(node: Node, context: Context) -> Step | None:
    values = _list_values(node, context)
    if len(values) != 4 or not _is_expanded(node):
        return None
    for order in _GROUPINGS:
        groups = [
            _split_common_factor([values[index] for index in indexes], context)
            for indexes in (order[:2], order[2:])
        ]
        if groups[0][1] == groups[1][1] and context.abstract_node(groups[0][1]).is_Add:
            terms = [_multiply_bracket(common, rest) for common, rest in groups]
            hint = "Take a common factor out of each pair of terms, so that the brackets match."
            return Step(create_sum(terms), "Factor in pairs", hint)
    return None


def group_perfect_square(node: Node, context: Context) -> Step | None:
    """`x**2 + 2*x + 1 - y**2` is `(x + 1)**2 - y**2`."""
    values = _list_values(node, context)
    if len(values) != 4 or not _is_expanded(node):
        return None
    for index, value in enumerate(values):
        sign = 1 if value.could_extract_minus_sign() else -1
        others = [sign * other for other in values[:index] + values[index + 1 :]]
        square = _write_perfect_square(others, context)
        if square and _find_root(-sign * value, 2) is not None:
            terms = [apply_sign(sign < 0, square), context.write_value(value)][::sign]
            return Step(create_sum(terms), "Group three terms as a perfect square")
    return None


def apply_factor_theorem(node: Node, context: Context) -> Step | None:
    polynomial = Poly(context.abstract_node(node))
    if not _is_expanded(node) or not polynomial.is_univariate or polynomial.degree() < 3:
        return None
    roots = sorted(polynomial.ground_roots(), key=lambda root: (root.q, abs(root), -root))
    if not roots:
        return None
    divisor = roots[0].q * polynomial.gen - roots[0].p
    factors = [
        context.write_value(divisor),
        context.write_value((polynomial.as_expr() / divisor).cancel()),
    ]
    point = create_relation(context.write_value(polynomial.gen), "=", context.write_value(roots[0]))
    return Step(
        create_product(factors),
        "Use the factor theorem",
        "Try the divisors of the constant term, until one makes the polynomial 0.",
        working=f"It is 0 at {quote_node(point)}, so divide it by {quote_node(factors[0])}.",
    )


def factor_with_sympy(node: Node, context: Context) -> Step | None:
    value = context.abstract_node(node)
    if not _is_expanded(node) or not is_reducible(value):
        return None
    hint = "Look for polynomials of lower degree whose product it is."
    return Step(write_factored(value, context), "Factor", hint)


def join_equal_factors(node: Node, context: Context) -> Step | None:
    """Write repeated brackets as a power, and the other factors as one term in front."""
    is_negative, magnitude = split_sign(node)
    exponents: dict[Node, int] = {}
    monomials = [create_integer(-1 if is_negative else 1)]
    for factor in list_factors(magnitude):
        base, exponent = split_power(factor)
        if has_brackets(factor) and is_sum(base):
            exponents[base] = exponents.get(base, 0) + int(exponent.text)
        else:
            monomials.append(factor)
    if not exponents or any(map(has_brackets, monomials)):
        return None
    powers = (create_power(base, create_integer(count)) for base, count in exponents.items())
    coefficient = context.write_value(Mul(*map(context.abstract_node, monomials)))
    result = create_product([coefficient, *powers])
    is_shorter = len(list_factors(split_sign(result)[1])) < len(list_factors(magnitude))
    return Step(result, "Gather the factors") if is_shorter else None


def _expand_sum(node: Node, context: Context) -> Step | None:
    steps = derive_steps(node, EXPAND, context)
    if len(steps) <= 1:
        return next(iter(steps), None)
    return Step(steps[-1].result, "Simplify" if _is_expanded(node) else "Expand and collect")


def _list_sum_rewrites(node: Node, rule: Rule, context: Context) -> Iterator[Step]:
    """Apply `rule` to each sum that is a factor of `node`, or of its numerator or denominator."""
    if is_sum(node):
        is_candidate = not is_constant(node) and is_polynomial(node, context)
        step = rule(node, context) if is_candidate and not has_plus_minus(node) else None
        if isinstance(step, Step) and step.result != node:
            yield step
    elif node.kind in ("sum", "product", "quotient", "power"):
        for index, child in enumerate(node.children[: 1 if node.kind == "power" else None]):
            for step in _list_sum_rewrites(child, rule, context):
                yield replace(step, result=_replace_factor(node, index, step.result))


def _replace_factor(node: Node, index: int, factored: Node) -> Node:
    """A minus sign that was taken out of a bracket goes before the whole product."""
    if node.kind == "power" and factored.kind in ("product", "power"):
        return _raise_factors(factored, node.children[1])
    is_negative, magnitude = split_sign(factored) if node.kind != "power" else (False, factored)
    children = (*node.children[:index], magnitude, *node.children[index + 1 :])
    return apply_sign(is_negative, replace_children(node, children))


def _raise_factors(product: Node, exponent: Node) -> Node:
    return create_product(create_power(factor, exponent) for factor in list_factors(product))


def _apply_to_factors(rule: Rule) -> RootRule:
    return RootRule(lambda line, context: next(_list_sum_rewrites(line, rule, context), None))


FINISH_GROUPING: Table = tuple(map(_apply_to_factors, (take_out_bracket, factor_by_grouping)))

FACTOR: Table = (
    *map(
        _apply_to_factors,
        (
            take_out_bracket,
            take_out_common_factor,
            factor_difference_of_squares,
            factor_by_grouping,
            _expand_sum,
            factor_cubes,
            factor_perfect_square,
            factor_trinomial,
            group_perfect_square,
            apply_factor_theorem,
            factor_with_sympy,
        ),
    ),
    RootRule(join_equal_factors),
    condense_rules("Simplify", COLLECT),
)
