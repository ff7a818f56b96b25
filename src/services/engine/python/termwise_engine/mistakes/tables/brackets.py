"""Mistakes in multiplying out."""

from ...worked_steps.formula.shapes import is_constant, read_integer
from ...worked_steps.formula.tree import (
    ONE,
    Node,
    is_sum,
    list_factors,
    split_power,
    split_sign,
)
from ..rules import FaultyRule, create_rewrite
from ..shapes import has_multiplied_bracket


def _is_multiplier(a: Node, **_: Node) -> bool:
    bases = (split_power(factor)[0] for factor in list_factors(a))
    return a != ONE and not any(is_sum(base) and not is_constant(base) for base in bases)


def _are_binomials(*terms: Node) -> bool:
    return not any(map(is_sum, terms))


BRACKET_RULES = (
    FaultyRule(
        "partialDistribution",
        "Only one term was multiplied",
        "The {a} multiplies every term in the bracket.",
        create_rewrite("a*(b + c) -> a*b + c", "-a*(b + c) -> -a*b + c", where=_is_multiplier),
        is_general=True,
    ),
    FaultyRule(
        "termNotMultiplied",
        "A term was not multiplied",
        "The {a} multiplies every term in the bracket, including {b}.",
        create_rewrite(
            "a*(b + c) -> b + a*c", where=lambda a, b, c: _is_multiplier(a) and is_sum(c)
        ),
    ),
    FaultyRule(
        "minusBeforeBracket",
        "The minus sign missed a term",
        "A minus sign before a bracket changes the sign of every term in it.",
        create_rewrite(
            "-(b + c) -> -b + c",
            "-(b + c) -> b - c",
            "-a*(b + c) -> a*(-b + c)",
            "-a*(b + c) -> a*(b - c)",
            "(-a)*(b + c) -> a*(-b + c)",
        ),
    ),
    FaultyRule(
        "minusBeforeFraction",
        "The minus sign missed a term",
        "A minus sign before a fraction applies to the whole numerator, as if it were in brackets.",
        create_rewrite("-(b + c)/d -> (-b + c)/d"),
    ),
    FaultyRule(
        "addedForMultiplied",
        "Numbers were added, not multiplied",
        "Multiplying out gives {j} times {k}, not their sum.",
        create_rewrite(
            "j*(u + k) -> j*u + j + k",
            "(u + j)*(v + k) -> u*v + u*k + j*v + j + k",
            where=lambda j, k, **_: not (split_sign(j)[0] or split_sign(k)[0]),
        ),
        is_general=True,
    ),
    FaultyRule(
        "powerOfSum",
        "The power was applied to each term",
        "A power of a bracket multiplies the bracket by itself, which also gives middle terms: "
        "$(a + b)**2 = a**2 + 2*a*b + b**2$.",
        create_rewrite(
            "(a + b)**k -> a**k + b**k",
            "(a - b)**k -> a**k - b**k",
            where=lambda k, **_: (read_integer(k) or 0) > 1,
        ),
    ),
    FaultyRule(
        "middleTermNotDoubled",
        "The middle term was not doubled",
        "The product of {a} and {b} appears twice when the bracket is multiplied by itself.",
        create_rewrite("(a + b)**2 -> a**2 + a*b + b**2"),
    ),
    FaultyRule(
        "middleTermSign",
        "The middle term has the wrong sign",
        "The square of a difference has a negative middle term: "
        "$(a - b)**2 = a**2 - 2*a*b + b**2$.",
        create_rewrite("(a - b)**2 -> a**2 + 2*a*b + b**2"),
        accepts_line=lambda line: not has_multiplied_bracket(line),
    ),
    FaultyRule(
        "missingProducts",
        "Not every pair was multiplied",
        "Each term of the first bracket multiplies each term of the second, which makes four "
        "products.",
        create_rewrite(
            "(u + b)*(v + d) -> u*v + b*d",
            "(u + b)*(v + d) -> u*v + u*d + b*d",
            where=lambda **terms: _are_binomials(*terms.values()),
        ),
    ),
)
