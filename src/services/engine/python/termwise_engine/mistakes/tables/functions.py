"""Mistakes with logarithms, trigonometric functions and absolute values. `g` is a base."""

from ...worked_steps.formula.tree import has_call
from ..distance import Distance
from ..rules import FaultyRule, create_rewrite

_TRIGONOMETRIC_NAMES = ("sin", "cos", "tan")

FUNCTION_RULES = (
    FaultyRule(
        "logarithmOfSum",
        "The logarithm of a sum was split",
        "There is no law for the logarithm of a sum or a difference. It is a product that splits: "
        "$log(a*b) = log(a) + log(b)$.",
        create_rewrite(
            "log(a + b, g) -> log(a, g) + log(b, g)",
            "log(a + b, g) -> log(a, g)*log(b, g)",
            "log(a - b, g) -> log(a, g) - log(b, g)",
            "log(a - b, g) -> log(a, g)/log(b, g)",
        ),
    ),
    FaultyRule(
        "sumOfLogarithms",
        "The arguments were added",
        "Adding logarithms multiplies their arguments: $log(a) + log(b) = log(a*b)$.",
        create_rewrite(
            "log(a, g) + log(b, g) -> log(a + b, g)",
            "log(a, g) + log(b, g) = c -> a + b = g**c",
            "log(a, g) + log(b, g) = log(c, g) -> a + b = c",
        ),
    ),
    FaultyRule(
        "differenceOfLogarithms",
        "The quotient law was misused",
        "Subtracting logarithms divides their arguments: $log(a) - log(b) = log(a/b)$.",
        create_rewrite(
            "log(a, g) - log(b, g) -> log(a - b, g)",
            "log(a, g) - log(b, g) -> log(a, g)/log(b, g)",
            "log(a/b, g) -> log(a, g)/log(b, g)",
            "log(a, g) - log(b, g) = c -> a - b = g**c",
            "log(a, g) - log(b, g) = log(c, g) -> a - b = c",
        ),
    ),
    FaultyRule(
        "productOfLogarithms",
        "The product law was misused",
        "The logarithm of a product is a sum, not a product: $log(a*b) = log(a) + log(b)$.",
        create_rewrite(
            "log(a*b, g) -> log(a, g)*log(b, g)",
            "log(a, g)*log(b, g) -> log(a*b, g)",
            "log(a, g)*log(b, g) -> log(a + b, g)",
            "log(a, g) + log(b, g) -> log(a, g)*log(b, g)",
        ),
    ),
    FaultyRule(
        "quotientOfLogarithms",
        "Two logarithms were divided inside",
        "A quotient of logarithms does not combine: $log(a/b)$ is $log(a) - log(b)$.",
        create_rewrite(
            "log(a, g)/log(b, g) -> log(a/b, g)",
            "log(a, g)/log(b, g) -> log(a - b, g)",
            "log(a, g)/log(b, g) -> a/b",
        ),
    ),
    FaultyRule(
        "logarithmPower",
        "The power law was misused",
        "A factor in front is an exponent of the whole argument: $n*log(a) = log(a**n)$.",
        create_rewrite(
            "log(a, g)**p -> p*log(a, g)",
            "log(a**p, g) -> log(a, g)**p",
            "log(b*a**p, g) -> p*log(b*a, g)",
            "k*log(a, g) -> log(k*a, g)",
            "log(k*a, g) -> k*log(a, g)",
            "g**(k*log(a, g)) -> k*a",
        ),
    ),
    FaultyRule(
        "logarithmUndone",
        "The logarithm was not undone",
        "The logarithm is the exponent, so {u} is {g} to the power {c}.",
        create_rewrite("log(u, g) = c -> u = g*c", "log(u, g) = c -> u = c**g"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "dividedByBase",
        "The base was divided away",
        "{k} is a base, not a factor. Take a logarithm of both sides to reach the exponent.",
        create_rewrite("k**u = n -> u = n/k"),
        Distance.SIMPLIFIED,
    ),
    FaultyRule(
        "functionOfSum",
        "The function was applied to each term",
        "A function is not a factor, so it can’t be multiplied into its bracket. Use an addition "
        "formula.",
        create_rewrite(
            *(
                f"{name}(a {sign} b) -> {name}(a) {sign} {name}(b)"
                for name in _TRIGONOMETRIC_NAMES
                for sign in "+-"
            )
        ),
    ),
    FaultyRule(
        "factorOutOfFunction",
        "A factor was taken out of the angle",
        "The {k} multiplies the angle, not the value of the function.",
        create_rewrite(
            *(f"{name}(k*a) -> k*{name}(a)" for name in _TRIGONOMETRIC_NAMES),
            *(f"{name}(k*a) = c -> {name}(a) = c/k" for name in _TRIGONOMETRIC_NAMES),
        ),
    ),
    FaultyRule(
        "cosineAdditionSign",
        "The addition formula has the wrong sign",
        "For the cosine the sign changes: $cos(a + b) = cos(a)*cos(b) - sin(a)*sin(b)$.",
        create_rewrite("cos(a + b) -> cos(a)*cos(b) + sin(a)*sin(b)"),
        accepts_line=lambda line: has_call(line, "sin"),
    ),
    FaultyRule(
        "absoluteValueOfSum",
        "The absolute value was taken of each term",
        "Work out what is between the bars first. The bars do not change each sign to a plus.",
        create_rewrite("Abs(a + b) -> Abs(a) + Abs(b)"),
        Distance.SIMPLIFIED,
        is_general=True,
    ),
)
