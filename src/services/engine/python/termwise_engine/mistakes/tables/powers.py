"""Mistakes with powers and roots."""

import math
from collections.abc import Iterator

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template
from ...worked_steps.formula.shapes import read_integer
from ...worked_steps.formula.tree import Node, create_integer, is_call
from ..distance import Distance
from ..rules import FaultyRule, Variant, create_rewrite, join_rewrites

_MAX_SQUARE_FACTOR_ROOT = 30


def _list_quotient_forms(exponent: str) -> list[str]:
    """The forms that give a quotient of two powers `exponent`, with or without coefficients."""
    return [
        f"{above}a**p/({below}a**q) -> {above}a**({exponent})/({below}1)"
        for above in ("", "b*")
        for below in ("", "c*")
    ]


def _take_out_square(node: Node, _context: Context) -> Iterator[Variant]:
    radicand = abs(read_integer(node.children[0]) or 0) if is_call(node, "sqrt") else 0
    if math.isqrt(radicand) ** 2 == radicand:
        return
    for root in range(2, _MAX_SQUARE_FACTOR_ROOT):
        if radicand % root**2 == 0:
            bindings = {"a": create_integer(root**2), "b": create_integer(root)}
            yield Variant(fill_template("b*c", c=node, **bindings), bindings)


POWER_RULES = (
    FaultyRule(
        "exponentsMultiplied",
        "The exponents were multiplied",
        "To multiply powers of {a}, add the exponents.",
        create_rewrite("a**p*a**q -> a**(p*q)", "a*a**p -> a**p"),
    ),
    FaultyRule(
        "basesMultiplied",
        "The bases were multiplied",
        "Exponents are added only when the base is the same, and that base stays as it is.",
        create_rewrite("j**p*k**q -> (j*k)**(p + q)"),
    ),
    FaultyRule(
        "exponentsDivided",
        "The exponents were divided",
        "To divide powers of {a}, subtract the exponents.",
        create_rewrite(*_list_quotient_forms("p/q")),
    ),
    FaultyRule(
        "exponentsNotSubtracted",
        "The exponents were combined the wrong way",
        "To divide powers of {a}, subtract the lower exponent, {q}, from the upper one, {p}.",
        create_rewrite(*_list_quotient_forms("p + q"), *_list_quotient_forms("q - p")),
    ),
    FaultyRule(
        "powerOfPower",
        "The exponents were not multiplied",
        "For a power of a power, multiply the exponents: {p} times {q}.",
        create_rewrite(
            "(a**p)**q -> a**(p + q)",
            "(a**p)**q -> a**(p**q)",
            "(b*a**p)**q -> b**q*a**(p + q)",
            "(b*a**p)**q -> b**q*a**(p**q)",
        ),
    ),
    FaultyRule(
        "factorNotRaised",
        "The power missed a factor",
        "The power applies to everything in the bracket, including {a}.",
        create_rewrite("(a*b)**p -> a*b**p", "(b/a)**p -> b**p/a", "(a/b)**p -> a/b**p"),
    ),
    FaultyRule(
        "powerAsProduct",
        "The base was multiplied by the exponent",
        "An exponent is not a factor: $a**3$ means $a*a*a$, not $3*a$.",
        create_rewrite(
            "j**k -> j*k",
            "(j*a)**k -> j*k*a**k",
            "(a + j)**2 -> a**2 + 2*a*j + 2*j",
            "sqrt(u) = k -> u = 2*k",
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "negativeExponent",
        "The exponent’s sign went to the front",
        "A negative exponent means a reciprocal: $a**(-n) = 1/a**n$.",
        create_rewrite("a**(-p) -> -a**p", "a**(-p) -> -1/a**p"),
    ),
    FaultyRule(
        "coefficientInverted",
        "The number in front moved too",
        "The negative exponent belongs to {a} only, so {k} stays in the numerator.",
        create_rewrite("k*a**(-p) -> 1/(k*a**p)"),
    ),
    FaultyRule(
        "zeroExponent",
        "A power of 0 was misread",
        "Any number except 0, raised to the power 0, is 1.",
        create_rewrite("a**0 -> 0", "a**0 -> a"),
    ),
    FaultyRule(
        "powersAdded",
        "The exponents of a sum were combined",
        "Exponents are added when powers are multiplied, not when they are added.",
        create_rewrite(
            "a**p + a**q -> a**(p + q)",
            "a**p - a**q -> a**(p - q)",
            "a**(p + q) -> a**p + a**q",
            "a**(p - q) -> a**p - a**q",
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "rootAsDivision",
        "A root was taken by dividing",
        "A root undoes a power: the square root of 36 is 6, because $6**2 = 36$.",
        create_rewrite(
            "sqrt(k) -> k/2",
            "cbrt(k) -> k/3",
            "a**(j/k) -> a*j/k",
            "u**j = k -> u = k/j",
            "u**2 = k -> u = ±k/2",
        ),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
    FaultyRule(
        "rootOfSum",
        "The root was taken of each term",
        "The root of a sum is not the sum of the roots: $sqrt(9 + 16)$ is 5, not $3 + 4$.",
        create_rewrite(
            "sqrt(a + b) -> sqrt(a) + sqrt(b)",
            "sqrt(a - b) -> sqrt(a) - sqrt(b)",
            "a**2 + b = c -> a + sqrt(b) = sqrt(c)",
            "a**2 - b = c -> a - sqrt(b) = sqrt(c)",
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "rootsAdded",
        "The roots were joined into one",
        "Roots can be multiplied under one root sign, but not added or subtracted.",
        create_rewrite("sqrt(a) + sqrt(b) -> sqrt(a + b)", "sqrt(a) - sqrt(b) -> sqrt(a - b)"),
    ),
    FaultyRule(
        "squareTakenOut",
        "A factor left the root unchanged",
        "The factor {a} comes out of the root as its square root.",
        join_rewrites(_take_out_square, create_rewrite("sqrt(a*b) -> a*sqrt(b)")),
        is_general=True,
    ),
    FaultyRule(
        "rootOfSquare",
        "The absolute value is missing",
        "A square root is never negative, and {a} can be: $sqrt(a**2) = Abs(a)$.",
        create_rewrite("sqrt(a**2) -> a"),
    ),
    FaultyRule(
        "squaredTermByTerm",
        "Each term was squared separately",
        "Squaring a side squares all of it, as one bracket. Get the root alone on its side first.",
        create_rewrite(
            "sqrt(u) + b = c -> u + b**2 = c**2",
            "sqrt(u) - b = c -> u - b**2 = c**2",
            "sqrt(u) + k = c -> u + k = c**2",
        ),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "powerOfSum",
        "The power was applied to each term",
        "The whole side is squared, which also gives a middle term: "
        "$(a + b)**2 = a**2 + 2*a*b + b**2$.",
        create_rewrite("sqrt(u) = a + b -> u = a**2 + b**2", "sqrt(u) = a - b -> u = a**2 - b**2"),
        Distance.TERMS_MOVED,
    ),
)
