"""Mistakes in differentiating and integrating. The patterns see the line's normal form."""

import re
from collections.abc import Iterator

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template, find_match
from ...worked_steps.formula.tree import Node, create_call, is_call, list_factors
from ..distance import have_equal_values
from ..rules import FaultyRule, Rewrite, Variant, create_rewrite, join_rewrites
from ..sampling import SLOPE

_OUTER_DERIVATIVES = (
    "u**n -> n*u**(n - 1)",
    "n**u -> log(n)*n**u",
    "sin(u) -> cos(u)",
    "cos(u) -> -sin(u)",
    "tan(u) -> sec(u)**2",
    "log(u, g) -> 1/(u*log(g))",
    "asin(u) -> 1/sqrt(1 - u**2)",
    "atan(u) -> 1/(1 + u**2)",
)
_OUTER_ANTIDERIVATIVES = (
    "u**n -> u**(n + 1)/(n + 1)",
    "u**(-1) -> log(Abs(u))",
    "e**u -> e**u",
    "sin(u) -> -cos(u)",
    "cos(u) -> sin(u)",
    "sec(u)**2 -> tan(u)",
)


def _expand_primes(template: str) -> str:
    return re.sub(r"(\w)'", r"Derivative(\1, x)", template)


def _create_derivative_rewrite(*forms: str) -> Rewrite:
    """Each form is "function -> its faulty derivative". The other parts get their true ones."""
    pairs = (_expand_primes(form).split(" -> ") for form in forms)
    return create_rewrite(*(f"{part} -> {SLOPE}({part}, {slope})" for part, slope in pairs))


def _create_integral_rewrite(*forms: str) -> Rewrite:
    """Each form is "integrand -> its faulty antiderivative"."""
    pairs = (_expand_primes(form).split(" -> ") for form in forms)
    return create_rewrite(*(f"Integral({body}, x) -> {result}" for body, result in pairs))


def _find_antiderivative(node: Node, context: Context) -> Node | None:
    """Look `node` up among the standard integrals, since SymPy can take seconds for others."""
    if node == context.unknown:
        return fill_template("x**2/2", x=node)
    for form in _OUTER_ANTIDERIVATIVES:
        pattern, template = form.split(" -> ")
        bindings = find_match(pattern, node)
        if bindings:
            result = fill_template(
                _expand_primes(f"({template})/u'"), x=context.unknown, **bindings
            )
            if have_equal_values(create_call("Derivative", result, context.unknown), node):
                return result
    return None


def _integrate_product(template: str) -> Rewrite:
    """Return the rewrite of the integral of `u*v`. `U` and `V` are their antiderivatives."""

    def apply_template(node: Node, context: Context) -> Iterator[Variant]:
        factors = list_factors(node.children[0]) if is_call(node, "Integral") else []
        if len(factors) != 2 or node.children[1] != context.unknown:
            return
        for u, v in (factors, factors[::-1]):
            found = {"U": _find_antiderivative(u, context), "V": _find_antiderivative(v, context)}
            known = {name: value for name, value in found.items() if value}
            if all(name in known for name in found if name in template):
                yield Variant(
                    fill_template(_expand_primes(template), u=u, v=v, x=context.unknown, **known)
                )

    return apply_template


CALCULUS_RULES = (
    FaultyRule(
        "chainRule",
        "The chain rule was left out",
        "Multiply by the derivative of the inner function, {u}.",
        _create_derivative_rewrite(*_OUTER_DERIVATIVES),
    ),
    FaultyRule(
        "innerDerivativeInside",
        "The inner function was replaced",
        "The inner function {u} stays as it is. Its derivative is a factor outside.",
        _create_derivative_rewrite(
            "sin(u) -> cos(u')", "cos(u) -> -sin(u')", "e**u -> e**u'", "u**n -> n*u'**(n - 1)"
        ),
        is_general=True,
    ),
    FaultyRule(
        "productRule",
        "The factors were differentiated separately",
        "A product needs the product rule: differentiate each factor in turn, keep the other, and "
        "add.",
        _create_derivative_rewrite("u*v -> u'*v'"),
    ),
    FaultyRule(
        "productRuleTerm",
        "Half of the product rule is missing",
        "{v} depends on the variable too, so there is a second term, with its derivative.",
        _create_derivative_rewrite("u*v -> u'*v"),
        is_general=True,
    ),
    FaultyRule(
        "productRuleSign",
        "The product rule has the wrong sign",
        "The two terms of the product rule are added.",
        _create_derivative_rewrite("u*v -> u'*v - u*v'"),
        is_general=True,
    ),
    FaultyRule(
        "quotientRule",
        "Top and bottom were differentiated separately",
        "A fraction needs the quotient rule: the top’s derivative times the bottom, minus the top "
        "times the bottom’s derivative, over the bottom squared.",
        _create_derivative_rewrite("u/v -> u'/v'"),
    ),
    FaultyRule(
        "quotientRuleSign",
        "The quotient rule has the wrong sign",
        "Start with the derivative of {u} times {v}, and subtract the other product.",
        _create_derivative_rewrite("u/v -> (u*v' - u'*v)/v**2", "u/v -> (u'*v + u*v')/v**2"),
    ),
    FaultyRule(
        "quotientRuleDenominator",
        "The denominator was not squared",
        "The quotient rule divides by the square of {v}.",
        _create_derivative_rewrite("u/v -> (u'*v - u*v')/v"),
    ),
    FaultyRule(
        "reciprocalDerivative",
        "Only the denominator was differentiated",
        "Write the fraction as a negative power first, and then use the power rule.",
        _create_derivative_rewrite("u**(-n) -> 1/(n*u**(n - 1)*u')"),
        is_general=True,
    ),
    FaultyRule(
        "exponentNotLowered",
        "The exponent was not lowered by 1",
        "The exponent {n} comes down as a factor, and the new exponent is 1 less.",
        _create_derivative_rewrite("u**n -> n*u**n*u'", "u**n -> n*u**(n + 1)*u'"),
    ),
    FaultyRule(
        "exponentNotBroughtDown",
        "The exponent was not brought down",
        "The power rule also multiplies by the old exponent, {n}.",
        _create_derivative_rewrite("u**n -> u**(n - 1)*u'"),
        is_general=True,
    ),
    FaultyRule(
        "negativeExponentSign",
        "A minus sign was lost",
        "As a power, this has a negative exponent, which comes down with its sign.",
        _create_derivative_rewrite("u**(-n) -> n*u**(-n - 1)*u'"),
    ),
    FaultyRule(
        "exponentialAsPower",
        "The power rule was used on an exponential",
        "The variable is in the exponent, so the exponent stays as it is.",
        join_rewrites(
            _create_derivative_rewrite("n**u -> u*n**(u - 1)", "n**u -> u*n**(u - 1)*u'"),
            _create_integral_rewrite("n**u -> n**(u + 1)/(u + 1)"),
        ),
    ),
    FaultyRule(
        "logarithmOfBaseMissing",
        "The logarithm of the base is missing",
        "Only $e**x$ is its own derivative. With the base {k}, multiply by its natural logarithm.",
        _create_derivative_rewrite("k**u -> k**u*u'"),
    ),
    FaultyRule(
        "constantKept",
        "A constant term was kept",
        "The derivative of a constant, such as {k}, is 0.",
        create_rewrite("Derivative(k + u, x) -> Derivative(u, x) + k"),
    ),
    FaultyRule(
        "trigonometricDerivativeSign",
        "The derivative has the wrong sign",
        "The derivative of $sin(x)$ is $cos(x)$, and the derivative of $cos(x)$ is $-sin(x)$.",
        _create_derivative_rewrite("cos(u) -> sin(u)*u'", "sin(u) -> -cos(u)*u'"),
    ),
    FaultyRule(
        "trigonometricIntegralSign",
        "The integral has the wrong sign",
        "The integral of $cos(x)$ is $sin(x)$, and the integral of $sin(x)$ is $-cos(x)$.",
        _create_integral_rewrite("sin(u) -> cos(u)/u'", "cos(u) -> -sin(u)/u'"),
    ),
    FaultyRule(
        "differentiatedForIntegrated",
        "It was differentiated, not integrated",
        "An integral is a function whose derivative is the integrand.",
        _create_integral_rewrite("a -> a'"),
        is_general=True,
    ),
    FaultyRule(
        "notDividedByExponent",
        "It was not divided by the new exponent",
        "Raise the exponent by 1, and then divide by that new exponent.",
        _create_integral_rewrite("u**n -> u**(n + 1)/u'", "u**n -> u**(n + 1)/(n*u')"),
    ),
    FaultyRule(
        "exponentNotRaised",
        "The exponent was not raised by 1",
        "Integrating adds 1 to the exponent {n}, and divides by the result.",
        _create_integral_rewrite("x**n -> x**n/(n + 1)", "x**n -> x**(n - 1)/(n - 1)"),
    ),
    FaultyRule(
        "innerFactorIgnored",
        "The inner function was ignored",
        "Differentiating your line brings out the derivative of {u}, by the chain rule. "
        "Substitute for {u} to allow for it.",
        _create_integral_rewrite(*_OUTER_ANTIDERIVATIVES),
    ),
    FaultyRule(
        "innerFactorMultiplied",
        "It was multiplied by the inner derivative",
        "Integrating undoes the chain rule, so divide by the derivative of {u}.",
        _create_integral_rewrite(*(f"{form}*u'" for form in _OUTER_ANTIDERIVATIVES)),
    ),
    FaultyRule(
        "logarithmForPower",
        "A logarithm was used for another power",
        "Only $1/x$ integrates to a logarithm. Write this as a power, and use the power rule.",
        _create_integral_rewrite("x**(-n) -> log(x**n)"),
    ),
    FaultyRule(
        "constantNotIntegrated",
        "A constant term was not integrated",
        "The integral of a constant is that constant times the variable.",
        _create_integral_rewrite("1 -> 0"),
    ),
    FaultyRule(
        "integralOfProduct",
        "The factors were integrated separately",
        "There is no such rule for a product. Multiply out, substitute, or integrate by parts.",
        _integrate_product("U*V"),
    ),
    FaultyRule(
        "partsSign",
        "Integration by parts has the wrong sign",
        "In integration by parts, the new integral is subtracted.",
        _integrate_product("u*V + Integral(u'*V, x)"),
    ),
    FaultyRule(
        "limitsSwapped",
        "The limits were swapped",
        "Take the value at the upper limit, {b}, minus the value at the lower limit, {a}.",
        create_rewrite("Integral(u, (x, a, b)) -> Integral(u, (x, b, a))"),
    ),
    FaultyRule(
        "limitsInIntegrand",
        "The limits went into the integrand",
        "Find an antiderivative first, and put the limits into that.",
        create_rewrite("Integral(u, (x, a, b)) -> Integral(Derivative(u, x), (x, a, b))"),
        is_general=True,
    ),
)
