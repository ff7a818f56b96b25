"""The rules of differentiation."""

from ...context import Context
from ...formula.patterns import fill_template
from ...formula.shapes import is_rational
from ...formula.source import quote_node
from ...formula.tree import (
    EULER,
    ONE,
    ZERO,
    Node,
    contains_node,
    create_negation,
    create_power,
    create_product,
    create_quotient,
    create_sum,
    is_call,
    list_factors,
    split_power,
    substitute_node,
)
from ...rules import Step, Table
from .calls import create_derivative, derivative_rule

_DERIVATIVES = {
    "sin": "cos(u)",
    "cos": "-sin(u)",
    "tan": "sec(u)**2",
    "cot": "-csc(u)**2",
    "sec": "sec(u)*tan(u)",
    "csc": "-csc(u)*cot(u)",
    "asin": "1/sqrt(1 - u**2)",
    "acos": "-1/sqrt(1 - u**2)",
    "atan": "1/(1 + u**2)",
    "acot": "-1/(1 + u**2)",
    "asec": "1/(Abs(u)*sqrt(u**2 - 1))",
    "acsc": "-1/(Abs(u)*sqrt(u**2 - 1))",
    "sinh": "cosh(u)",
    "cosh": "sinh(u)",
    "tanh": "sech(u)**2",
    "coth": "-csch(u)**2",
    "sech": "-sech(u)*tanh(u)",
    "csch": "-csch(u)*coth(u)",
    "asinh": "1/sqrt(u**2 + 1)",
    "acosh": "1/sqrt(u**2 - 1)",
    "atanh": "1/(1 - u**2)",
    "Abs": "u/Abs(u)",
    "erf": "2*e**(-u**2)/sqrt(pi)",
    "exp": "exp(u)",
    "log": "1/u",
    "sqrt": "1/(2*sqrt(u))",
    "cbrt": "1/(3*cbrt(u)**2)",
}
_CONSTANT_MULTIPLE_TITLE = "Constant multiple rule"
_POWER_HINT = "Bring the exponent down, and lower it by 1."


def apply_fundamental_theorem(node: Node, _context: Context) -> Step | None:
    match node:
        case Node("call", (Node("call", (integrand, limits), "Integral"), variable), "Derivative"):
            title = "Use the fundamental theorem of calculus"
            if limits == variable:
                return Step(integrand, title, "Differentiating undoes integrating.")
            if limits.kind != "tuple" or variable.kind != "symbol":
                return None
            bound, lower, upper = limits.children
            if bound != variable and contains_node(integrand, variable):
                return None
            above, below = (
                _multiply_by_rate(substitute_node(integrand, bound, end), end, variable)
                for end in (upper, lower)
            )
            terms = [above] if contains_node(upper, variable) else []
            terms += [create_negation(below)] if contains_node(lower, variable) else []
            hint = "Put each variable limit into the integrand, and multiply by its derivative."
            return Step(create_sum(terms), title, hint)
    return None


def _multiply_by_rate(outer: Node, inner: Node, variable: Node) -> Node:
    return (
        outer if inner == variable else create_product([outer, create_derivative(inner, variable)])
    )


@derivative_rule
def apply_sum_rule(operand: Node, variable: Node, _context: Context) -> Step | None:
    if operand.kind != "sum" or not contains_node(operand, variable):
        return None
    terms = tuple(create_derivative(term, variable) for term in operand.children)
    if len(terms) == 1:
        return Step(operand._replace(children=terms), _CONSTANT_MULTIPLE_TITLE)
    return Step(operand._replace(children=terms), "Sum rule", "Differentiate each term by itself.")


def _split_constant(operand: Node, variable: Node) -> tuple[Node, Node]:
    """Return the constant factor of a product or of a quotient by a constant, and the rest."""
    numerator, divisor = operand, ONE
    if operand.kind == "quotient" and not contains_node(operand.children[1], variable):
        numerator, divisor = operand.children
    factors = list_factors(numerator)
    constant = create_product(part for part in factors if not contains_node(part, variable))
    rest = create_product(part for part in factors if contains_node(part, variable))
    return create_quotient(constant, divisor), rest


@derivative_rule
def apply_constant_multiple_rule(operand: Node, variable: Node, _context: Context) -> Step | None:
    constant, rest = _split_constant(operand, variable)
    if constant == ONE or rest in (ONE, variable):
        return None
    result = create_product([constant, create_derivative(rest, variable)])
    return Step(result, _CONSTANT_MULTIPLE_TITLE, "A constant factor stays in front.")


@derivative_rule
def apply_product_rule(operand: Node, variable: Node, _context: Context) -> Step | None:
    factors = list_factors(operand)
    if len(factors) < 2 or not all(contains_node(part, variable) for part in factors):
        return None
    terms = [
        create_product([*factors[:index], create_derivative(part, variable), *factors[index + 1 :]])
        for index, part in enumerate(factors)
    ]
    hint = "Differentiate one factor at a time, and add the results."
    return Step(create_sum(terms), "Product rule", hint)


@derivative_rule
def apply_quotient_rule(operand: Node, variable: Node, _context: Context) -> Step | None:
    if operand.kind != "quotient" or not contains_node(operand.children[1], variable):
        return None
    numerator, denominator = operand.children
    is_root = is_call(denominator, "sqrt")
    base, exponent = (
        (denominator.children[0], fill_template("1/2")) if is_root else split_power(denominator)
    )
    if not contains_node(numerator, variable) and is_rational(exponent):
        power = create_product([numerator, create_power(base, create_negation(exponent))])
        title = "Write the fraction with a negative power"
        return Step(create_derivative(power, variable), title, "Use $1/u**n = u**(-n)$.")
    template = "(Derivative(u, x)*v - u*Derivative(v, x))/v**2"
    hint = (
        "Top’s derivative times bottom, minus top times bottom’s derivative, over bottom squared."
    )
    return Step(
        fill_template(template, u=numerator, v=denominator, x=variable), "Quotient rule", hint
    )


@derivative_rule
def rewrite_to_standard_function(operand: Node, variable: Node, _context: Context) -> Step | None:
    match operand:
        case Node("power", (base, exponent)) if contains_node(base, variable) and contains_node(
            exponent, variable
        ):
            power = fill_template("e**(v*log(u))", u=base, v=exponent)
            hint = "The variable is in both the base and the exponent. Use $u**v = e**(v*log(u))$."
            return Step(create_derivative(power, variable), "Write it as a power of $e$", hint)
        case Node("call", (argument, base), "log") if contains_node(operand, variable):
            quotient = fill_template("log(u)/log(b)", u=argument, b=base)
            title = "Change to the natural logarithm"
            return Step(
                create_derivative(quotient, variable), title, "Use $log(u, b) = log(u)/log(b)$."
            )
        case Node("degrees", (angle,)) if contains_node(angle, variable):
            return Step(
                create_derivative(fill_template("pi*u/180", u=angle), variable), "Change to radians"
            )
    return None


def _find_outer_derivative(
    operand: Node, variable: Node, context: Context
) -> tuple[Node, Node] | None:
    """Return the inner function of `operand`, and the derivative of `operand` by that."""
    match operand:
        case Node("power", (base, exponent)) if not contains_node(exponent, variable):
            return base, create_product(
                [exponent, create_power(base, _decrement_exponent(exponent, context))]
            )
        case Node("power", (base, exponent)) if not contains_node(base, variable):
            return exponent, operand if base == EULER else fill_template(
                "p*log(b)", p=operand, b=base
            )
        case Node("call", (radicand, degree), "root") if not contains_node(degree, variable):
            power = create_power(operand, _decrement_exponent(degree, context))
            return radicand, fill_template("1/(n*p)", n=degree, p=power)
        case Node("call", (Node("call", (argument,), "Abs"),), "log"):
            return argument, fill_template("1/u", u=argument)
        case Node("call", (argument,), name) if name in _DERIVATIVES:
            return argument, fill_template(_DERIVATIVES[name], u=argument)
    return None


def _decrement_exponent(exponent: Node, context: Context) -> Node:
    return context.write_value(context.compute_value(exponent) - 1)


@derivative_rule
def apply_chain_rule(operand: Node, variable: Node, context: Context) -> Step | None:
    found = contains_node(operand, variable) and _find_outer_derivative(operand, variable, context)
    if not found or found[0] == variable:
        return None
    inner, outer = found
    return Step(
        create_product([outer, create_derivative(inner, variable)]),
        f"Chain rule with the inner function {quote_node(inner)}",
        "Differentiate the outer function, and multiply by the derivative of the inner one.",
    )


@derivative_rule
def use_standard_derivative(operand: Node, variable: Node, context: Context) -> Step | None:
    if not contains_node(operand, variable):
        return Step(ZERO, "The derivative of a constant is 0")
    constant, rest = _split_constant(operand, variable)
    found = (
        (variable, constant)
        if rest == variable
        else _find_outer_derivative(operand, variable, context)
    )
    if found is None:
        return None
    if operand.kind == "power" and operand.children[0] == variable:
        return Step(found[1], "Power rule", _POWER_HINT)
    return Step(found[1], f"The derivative of {quote_node(operand)} is {quote_node(found[1])}")


# Rules that split a derivative come first, so that its parts can be finished together.
RULES: Table = (
    apply_sum_rule,
    apply_constant_multiple_rule,
    apply_product_rule,
    apply_quotient_rule,
    rewrite_to_standard_function,
    apply_chain_rule,
    use_standard_derivative,
)
