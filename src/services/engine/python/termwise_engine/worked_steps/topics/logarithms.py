"""The values and the laws of logarithms."""

from sympy import Rational, perfect_power

from ..context import Context
from ..formula.shapes import (
    create_logarithm,
    is_constant,
    is_rational,
    read_integer,
    read_logarithm,
    read_root,
)
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    Node,
    apply_sign,
    create_integer,
    create_power,
    create_product,
    create_quotient,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    split_quotient,
    split_sign,
)
from ..rules import Step, create_pattern_rule

_MAX_EXPONENT_DENOMINATOR = 12
_EXPONENT_HINT = "A logarithm is the exponent that the base needs."
_UNDOES_POWER = "The logarithm undoes the power"
_UNDOES_LOGARITHM = "The power undoes the logarithm"

INVERSE_RULES = (
    create_pattern_rule("log(b**n, b)", "n", _UNDOES_POWER, _EXPONENT_HINT),
    create_pattern_rule("log(e**n)", "n", _UNDOES_POWER, _EXPONENT_HINT),
    create_pattern_rule("b**log(a, b)", "a", _UNDOES_LOGARITHM, _EXPONENT_HINT),
    create_pattern_rule("e**log(a)", "a", _UNDOES_LOGARITHM, _EXPONENT_HINT),
    create_pattern_rule("e**(n*log(a))", "a**n", _UNDOES_LOGARITHM, "Use $n*log(a) = log(a**n)$."),
    create_pattern_rule(
        "b**(n*log(a, b))", "a**n", _UNDOES_LOGARITHM, "Use $n*log(a) = log(a**n)$."
    ),
    create_pattern_rule("log(b, b)", "1", "The logarithm of its own base is 1"),
    create_pattern_rule("log(e)", "1", "The logarithm of its own base is 1"),
    create_pattern_rule("log(1, b)", "0", "The logarithm of 1 is 0"),
    create_pattern_rule("log(1)", "0", "The logarithm of 1 is 0"),
    create_pattern_rule(
        "log(a, b)*log(c, a)",
        "log(c, b)",
        "Change the base",
        "Use $log(c, a) = log(c, b)/log(a, b)$.",
    ),
    create_pattern_rule("exp(a)", "e**a", "Write it as a power of $e$"),
)


def find_exponent(power: Node, base: Node, context: Context) -> Rational | None:
    """Return the rational number to which `base` must be raised to give `power`."""
    if not (is_constant(power) and is_constant(base)):
        return None
    value, base_value = context.compute_value(power), context.compute_value(base)
    if not (value.is_positive and base_value.is_positive) or base_value == 1:
        return None
    estimate = context.compute_value(create_logarithm(power, base)).evalf()
    exponent = Rational(estimate).limit_denominator(_MAX_EXPONENT_DENOMINATOR)
    is_close = abs(estimate - exponent) < 1e-9
    return exponent if is_close and base_value**exponent.p == value**exponent.q else None


def write_argument_as_power(node: Node, context: Context) -> Step | None:
    logarithm = read_logarithm(node)
    exponent = logarithm and find_exponent(*logarithm, context)
    if not logarithm or exponent is None:
        return None
    argument, base = logarithm
    result = create_logarithm(create_power(base, context.write_value(exponent)), base)
    return Step(
        result, f"Write {quote_node(argument)} as a power of {quote_node(base)}", _EXPONENT_HINT
    )


def change_base(node: Node, context: Context) -> Step | None:
    """`log(8)/log(2)` is the logarithm of 8 to the base 2."""
    if node.kind != "quotient":
        return None
    top, bottom = map(read_logarithm, node.children)
    if not top or not bottom or top[1] != bottom[1]:
        return None
    if find_exponent(top[0], bottom[0], context) is None:
        return None
    hint = "Use $log(a)/log(b) = log(a, b)$."
    return Step(create_logarithm(top[0], bottom[0]), "Change the base", hint)


def _read_multiple(term: Node) -> tuple[Node, Node, Node] | None:
    """Return the coefficient, the argument and the base of an unsigned multiple of a logarithm."""
    numerator, denominator = split_quotient(term)
    *coefficients, last = list_factors(numerator)
    logarithm = read_logarithm(last)
    coefficient = create_quotient(create_product(coefficients), denominator)
    return (coefficient, *logarithm) if logarithm and is_rational(coefficient) else None


def move_coefficient_inside(node: Node, _context: Context) -> Step | None:
    multiple = _read_multiple(node) if node.kind != "sum" else None
    if not multiple or multiple[0] == ONE:
        return None
    coefficient, argument, base = multiple
    result = create_logarithm(create_power(argument, coefficient), base)
    return Step(result, "Make the coefficient an exponent", "Use $n*log(a) = log(a**n)$.")


def combine_logarithms(node: Node, context: Context) -> Step | None:
    if not is_sum(node):
        return None
    multiples = {
        index: multiple
        for index, term in enumerate(node.children)
        if (multiple := _read_multiple(term))
    }
    base = next((base for _, _, base in multiples.values()), ONE)
    indexes = [index for index, multiple in multiples.items() if multiple[2] == base]
    if len(indexes) < 2:
        return None
    steps = {index: move_coefficient_inside(node.children[index], context) for index in indexes}
    if step := next(filter(None, steps.values()), None):
        terms = [
            (steps.get(index) or Step(term, "")).result for index, term in enumerate(node.children)
        ]
        return Step(node._replace(children=tuple(terms)), step.title, step.hint)
    above, below = (
        [multiples[index][1] for index in indexes if node.operators[index] == sign] for sign in "+-"
    )
    combined = create_logarithm(create_quotient(create_product(above), create_product(below)), base)
    terms = [
        combined if index == indexes[0] else term
        for index, term in enumerate(list_terms(node))
        if index not in indexes[1:]
    ]
    law = "log(a) - log(b) = log(a/b)" if below else "log(a) + log(b) = log(a*b)"
    return Step(create_sum(terms), "Combine the logarithms", f"Use ${law}$.")


def write_number_as_power(node: Node, _context: Context) -> list[Step] | None:
    """`log(8)` is `3*log(2)`."""
    logarithm = read_logarithm(node)
    power = (
        logarithm
        and (read_integer(logarithm[0]) or 0) > 1
        and perfect_power(int(logarithm[0].text))
    )
    if not logarithm or not power:
        return None
    root, exponent = map(create_integer, power)
    return [
        Step(
            create_logarithm(create_power(root, exponent), logarithm[1]),
            "Write the number as a power",
        ),
        Step(
            create_product([exponent, create_logarithm(root, logarithm[1])]),
            "Bring the exponent down",
        ),
    ]


def expand_logarithm(node: Node, context: Context) -> Step | None:
    logarithm = read_logarithm(node)
    if not logarithm or split_sign(logarithm[0])[0]:
        return None
    argument, base = logarithm
    if argument.kind in ("product", "quotient"):
        operands = argument.children
        is_quotient = argument.kind == "quotient"
        terms = [
            apply_sign(is_quotient and index > 0, create_logarithm(operand, base))
            for index, operand in enumerate(operands)
        ]
        law = "log(a/b) = log(a) - log(b)" if is_quotient else "log(a*b) = log(a) + log(b)"
        conditions = _require_positive_bases(argument, context)
        return Step(create_sum(terms), f"Use the {argument.kind} law", f"Use ${law}$.", conditions)
    if root := read_root(argument):
        operand, exponent = root[0], create_quotient(ONE, create_integer(root[1]))
    elif argument.kind == "power":
        operand, exponent = argument.children
    else:
        return None
    result = create_product([exponent, create_logarithm(operand, base)])
    conditions = _require_positive_bases(operand, context)
    return Step(result, "Bring the exponent down", "Use $log(a**n) = n*log(a)$.", conditions)


def _require_positive_bases(node: Node, context: Context) -> tuple[Node, ...]:
    if node.kind in ("product", "quotient"):
        operands = node.children
    elif node.kind == "power" or read_root(node):
        operands = node.children[:1]
    else:
        return context.require_positive(node)
    return tuple(item for part in operands for item in _require_positive_bases(part, context))
