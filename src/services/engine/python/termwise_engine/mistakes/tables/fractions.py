"""Mistakes in working with fractions, and in cancelling."""

import math
from collections.abc import Iterator
from itertools import product

from sympy import gcd

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template, list_matches
from ...worked_steps.formula.shapes import has_plus_minus, is_rational, read_integer
from ...worked_steps.formula.tree import (
    ONE,
    Node,
    create_integer,
    create_quotient,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    split_quotient,
    walk_nodes,
)
from ..distance import Distance
from ..rules import FaultyRule, Variant, create_rewrite, join_rewrites


def _keep_numerators(node: Node, _context: Context) -> Iterator[Variant]:
    """Write two fractions over their lowest common denominator, with the old numerators."""
    for sign in "+-":
        for match in list_matches(f"a/b {sign} c/d", node):
            denominators = [read_integer(match.bindings[name]) or 0 for name in "bd"]
            common = create_integer(math.lcm(*denominators))
            yield Variant(
                match.replace_with(fill_template(f"(a {sign} c)/m", m=common, **match.bindings))
            )


def _cancel_in_one_term(node: Node, context: Context) -> Iterator[Variant]:
    """Divide one term above the bar and one below it by a factor that they share."""
    if node.kind != "quotient" or not any(map(is_sum, node.children)) or has_plus_minus(node):
        return
    above, below = map(list_terms, node.children)
    for top, bottom in product(above, below):
        common = context.write_value(gcd(context.abstract_node(top), context.abstract_node(bottom)))
        for factor in dict.fromkeys([common, *list_factors(common)]) if common != ONE else ():
            sums = (
                create_sum(create_quotient(t, factor) if t is chosen else t for t in terms)
                for terms, chosen in ((above, top), (below, bottom))
            )
            yield Variant(create_quotient(*sums), {"a": factor})


FRACTION_RULES = (
    FaultyRule(
        "denominatorsAdded",
        "The denominators were combined",
        "Write the fractions over a common denominator first. Then only the numerators are added "
        "or subtracted.",
        create_rewrite(
            "a/b + c/d -> (a + c)/(b + d)",
            "a/b - c/d -> (a - c)/(b - d)",
            "a/b + a/d -> a/(b + d)",
            "a/b - a/d -> a/(b - d)",
        ),
    ),
    FaultyRule(
        "numeratorsNotScaled",
        "The numerators were not scaled",
        "When a denominator is multiplied by something, its numerator is multiplied by the same.",
        join_rewrites(
            _keep_numerators,
            create_rewrite(
                "a/b + c/d -> (a + c)/(b*d)",
                "a/b - c/d -> (a - c)/(b*d)",
                where=lambda b, d, **_: b != d,
            ),
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "termPutInNumerator",
        "A term was put on top unchanged",
        "To join the fraction, {a} is first multiplied by the denominator {d}.",
        create_rewrite(
            "a + c/d -> (a + c)/d",
            "a - c/d -> (a - c)/d",
            where=lambda a, **_: not is_sum(a) and split_quotient(a)[1] == ONE,
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "denominatorSplit",
        "The denominator was split",
        "A sum in the numerator can be split into two fractions, but a sum in the denominator "
        "can’t.",
        create_rewrite("a/(b + c) -> a/b + a/c", "(u + m)/(v + n) -> u/v + m/n"),
    ),
    FaultyRule(
        "termCancelled",
        "A term was cancelled",
        "Only a factor of the whole numerator and the whole denominator cancels, and {a} is a "
        "term of a sum.",
        create_rewrite(
            "(a + b)/(a + c) -> b/c", "(a + b)/a -> b", "a/(a + b) -> 1/b", "(a + b)/(a*c) -> b/c"
        ),
    ),
    FaultyRule(
        "partialCancelling",
        "Only part of a sum was divided",
        "To cancel {a}, every term above and below the bar must be divided by it.",
        join_rewrites(_cancel_in_one_term, create_rewrite("(b + c)/a -> b/a + c")),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "divisorNotInverted",
        "The fraction was not turned over",
        "To divide by a fraction, multiply by its reciprocal.",
        create_rewrite("a/(c/d) -> a*c/d"),
    ),
    FaultyRule(
        "wrongFractionInverted",
        "The wrong fraction was turned over",
        "The first fraction stays as it is. Turn over the one that you divide by.",
        create_rewrite("(a/b)/(c/d) -> b*c/(a*d)"),
    ),
    FaultyRule(
        "fractionDividedByWhole",
        "The fraction was multiplied, not divided",
        "Dividing a fraction by {c} multiplies its denominator by {c}.",
        create_rewrite("(a/b)/c -> a*c/b", where=lambda c, **_: c.kind != "quotient"),
    ),
    FaultyRule(
        "denominatorMultipliedToo",
        "The denominator was multiplied too",
        "Multiplying a fraction by {k} multiplies only its numerator.",
        create_rewrite("k*(a/b) -> a/b", "k*j/b -> j/b"),
        Distance.SIMPLIFIED,
        accepts_line=lambda line: any(node.kind == "quotient" for node in walk_nodes(line)),
    ),
    FaultyRule(
        "mixedNumberMultiplied",
        "Only the whole number was multiplied",
        "The {k} multiplies the fraction too. It is easiest to make an improper fraction first.",
        create_rewrite(
            "k*(j + a/b) -> k*j + a/b", where=lambda a, b, **_: is_rational(create_quotient(a, b))
        ),
    ),
    FaultyRule(
        "productCrossMultiplied",
        "The fractions were cross-multiplied",
        "To multiply fractions, multiply the numerators, and multiply the denominators.",
        create_rewrite("(a/b)*(c/d) -> a*d/(b*c)"),
    ),
    FaultyRule(
        "crossMultiplication",
        "The wrong pairs were multiplied",
        "Each numerator is multiplied by the denominator of the other side.",
        create_rewrite("a/b = c/d -> a*c = b*d", "a/b = c/d -> a*b = c*d"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "reciprocalOfEachTerm",
        "Each fraction was turned over separately",
        "Add the fractions first. The reciprocal of a sum is not the sum of the reciprocals.",
        create_rewrite("a/b + c/d = p/q -> b/a + d/c = q/p", "a/b - c/d = p/q -> b/a - d/c = q/p"),
        Distance.TERMS_MOVED,
    ),
)
