"""Mistakes with signs, like terms and the order of operations."""

from collections.abc import Callable, Iterator
from itertools import combinations

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template
from ...worked_steps.formula.shapes import has_brackets, is_constant, is_literal, read_integer
from ...worked_steps.formula.tree import (
    ONE,
    Node,
    apply_sign,
    create_product,
    create_sum,
    is_sum,
    list_factors,
    list_terms,
    split_sign,
)
from ..distance import Distance
from ..rules import FaultyRule, Rewrite, Variant, create_rewrite, join_rewrites


def _split_number(term: Node) -> tuple[Node, Node]:
    """Return the signed number in `term`, and its other factors."""
    is_negative, magnitude = split_sign(term)
    factors = list_factors(magnitude)
    number = create_product(filter(is_literal, factors))
    rest = create_product(factor for factor in factors if not is_literal(factor))
    return apply_sign(is_negative, number), rest


def _combine_terms(*templates: str, where: Callable[..., object]) -> Rewrite:
    """Return the rewrite of any two terms `j*a` and `k*b` of a sum, in that order."""

    def combine_pairs(node: Node, _context: Context) -> Iterator[Variant]:
        terms = list_terms(node)
        for first, second in combinations(range(len(terms)), 2):
            (j, a), (k, b) = _split_number(terms[first]), _split_number(terms[second])
            if has_brackets(a) or has_brackets(b) or not where(j=j, a=a, k=k, b=b):
                continue
            others = [term for index, term in enumerate(terms) if index not in (first, second)]
            for template in templates:
                result = create_sum([fill_template(template, j=j, a=a, k=k, b=b), *others])
                yield Variant(result, {"first": terms[first], "second": terms[second]})

    return combine_pairs


def _are_like_terms(a: Node, b: Node, **_: Node) -> bool:
    return a == b and not is_constant(a)


def _are_unlike_terms(a: Node, b: Node, **_: Node) -> bool:
    return a != b and "quotient" not in (a.kind, b.kind) and not is_constant(create_sum([a, b]))


def _is_even(k: Node, **_: Node) -> bool:
    return (read_integer(k) or 1) % 2 == 0


TERM_RULES = (
    FaultyRule(
        "unlikeTerms",
        "Unlike terms were combined",
        "{first} and {second} are not like terms, so they stay separate.",
        join_rewrites(
            _combine_terms("(j + k)*a*b", where=_are_unlike_terms),
            _combine_terms(
                "(j + k)*a",
                "(j + k)*b",
                where=lambda a, b, **_: _are_unlike_terms(a, b) and ONE not in (a, b),
            ),
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "likeTermsPower",
        "Collecting terms changed the power",
        "Collecting {first} and {second} changes only the number in front.",
        _combine_terms("(j + k)*a*a", "j*k*a*a", where=_are_like_terms),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "likeTermsLetterLost",
        "The letter was lost",
        "Collecting {first} and {second} changes the number in front, and keeps the letter.",
        _combine_terms(
            "j + k", "j", where=lambda k, **rest: _are_like_terms(**rest) and split_sign(k)[0]
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "signedAddition",
        "A sign slipped in adding",
        "Each term keeps the sign in front of it: here {first} and {second} are added.",
        join_rewrites(
            _combine_terms(
                "(j - k)*a",
                "(k - j)*a",
                "-(j + k)*a",
                where=lambda j, a, b, **_: a == b and split_sign(j)[0],
            ),
            _combine_terms("-(j + k)*a", where=lambda k, a, b, **_: a == b and split_sign(k)[0]),
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "subtractedNegative",
        "Two minus signs make a plus",
        "Subtracting a negative is the same as adding: $a - (-b) = a + b$.",
        create_rewrite("-(-a) -> -a"),
    ),
    FaultyRule(
        "productOfNegatives",
        "A product has the wrong sign",
        "A negative times a negative is positive.",
        create_rewrite(
            "(-a)*(-b) -> -a*b",
            "-a*(-b) -> -a*b",
            "(a - b)*(c - d) -> a*c - a*d - b*c - b*d",
            "(a - b)**2 -> a**2 - 2*a*b - b**2",
        ),
    ),
    FaultyRule(
        "quotientOfNegatives",
        "A quotient has the wrong sign",
        "A negative divided by a negative is positive.",
        create_rewrite("(-a)/(-b) -> -a/b", "-a/(-b) -> -a/b"),
    ),
    FaultyRule(
        "evenPowerOfNegative",
        "The power has the wrong sign",
        "The minus sign is inside the bracket, and an even power of a negative is positive.",
        create_rewrite("(-a)**k -> -a**k", where=_is_even),
    ),
    FaultyRule(
        "minusRaisedToPower",
        "The minus sign was raised to the power",
        "Without brackets, the power applies to {j} only, and the minus sign stays in front.",
        create_rewrite("-j**k -> j**k", where=_is_even),
    ),
    FaultyRule(
        "orderOfOperations",
        "The operations were done in the wrong order",
        "Multiply and divide before you add or subtract.",
        create_rewrite(
            "j + k*a -> (j + k)*a",
            "j - k*a -> (j - k)*a",
            "j + k/a -> (j + k)/a",
            "j - k/a -> (j - k)/a",
            where=lambda a, **_: is_sum(a) or is_constant(a),
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "powerAfterProduct",
        "The operations were done in the wrong order",
        "The power applies to {a} only, and comes before multiplying by {j}.",
        create_rewrite("j*a**b -> (j*a)**b", where=lambda a, **_: is_sum(a) or is_constant(a)),
    ),
)
