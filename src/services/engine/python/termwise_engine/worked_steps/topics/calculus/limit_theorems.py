"""The standard limits, l’Hôpital’s rule, and the derivative as a limit."""

from sympy import (
    Add,
    Dummy,
    Expr,
    Mul,
    cos,
    exp,
    expand,
    factor_terms,
    factorial,
    gamma,
    log,
    sin,
    tan,
    together,
)

from ....calculus.derivatives import compute_derivative
from ....calculus.integration import write_with_sine_and_cosine
from ...context import Context
from ...formula.patterns import fill_template
from ...formula.source import quote_node
from ...formula.tree import (
    Node,
    count_nodes,
    create_fraction,
    create_product,
    create_sum,
    split_quotient,
    substitute_node,
)
from ...rules import Step
from .calls import derivative_rule
from .limit_forms import LimitProblem, limit_rule

_MAX_ROUND_COUNT = 6
_MAX_NODE_COUNT = 80
_U = Dummy("u", real=True)

# The limit of each of these, divided by `_U`, as `_U` tends to 0.
_STANDARD_LIMITS = {
    sin(_U): 1,
    tan(_U): 1,
    exp(_U) - 1: 1,
    log(1 + _U): 1,
    cos(_U) - 1: 0,
    1 - cos(_U): 0,
}


@derivative_rule
def write_as_difference_quotient(operand: Node, variable: Node, context: Context) -> Step:
    step = context.create_variable(("h", "k"))
    neighbor = create_sum([variable, step])
    shifted = substitute_node(operand, variable, neighbor)
    result = fill_template("Limit((a - b)/h, h, 0)", a=shifted, b=operand, h=step)
    hint = f"Find the slope of the chord from {quote_node(variable)} to {quote_node(neighbor)}."
    return Step(result, "Use the definition of the derivative", hint)


def _match_standard_limit(limit: LimitProblem, numerator: Expr) -> tuple[Expr, Expr] | None:
    """Return the key of `_STANDARD_LIMITS` that `numerator` is, and what stands for its `_U`."""
    rates = {call.args[0].diff(limit.variable) for call in numerator.atoms(sin, cos, tan, exp, log)}
    if len(rates) != 1 or (rate := rates.pop()).has(limit.variable) or rate == 0:
        return None
    inner = rate * limit.variable
    return next(
        ((key, inner) for key in _STANDARD_LIMITS if key.xreplace({_U: inner}) == numerator), None
    )


@limit_rule
def use_standard_limit(limit: LimitProblem) -> Step | None:
    context = limit.context
    constant, quotient = limit.value.as_independent(limit.variable, as_Add=False)
    match = _match_standard_limit(limit, quotient * limit.variable) if limit.point == 0 else None
    if match is None:
        return None
    key, inner = match
    standard = limit.replace_function(
        create_fraction(*map(context.write_value, (quotient * limit.variable, inner)))
    )
    coefficient = constant * inner / limit.variable
    if coefficient != 1 or context.compute_value(split_quotient(limit.function)[1]) != inner:
        hint = (
            f"A standard limit needs {quote_node(context.write_value(inner))} in the denominator."
        )
        return Step(
            create_product([context.write_value(coefficient), standard]),
            "Match the denominator to the argument",
            hint,
        )
    value = context.write_value(_STANDARD_LIMITS[key])
    pattern = fill_template("Limit(n/u, u, 0)", n=context.write_value(key))
    return Step(value, f"Use the standard limit {quote_node(pattern)} = {quote_node(value)}")


@limit_rule
def split_difference_quotient(limit: LimitProblem) -> list[Step] | None:
    """Reduce the difference quotient of a sine, a cosine or an exponential to standard limits."""
    numerator, denominator = limit.quotient
    variable, context = limit.variable, limit.context
    if limit.point != 0 or denominator != variable or not numerator.free_symbols - {variable}:
        return None
    expanded = expand(
        numerator.replace(_has_sum_argument, lambda call: _apply_addition_law(call, variable))
    )
    groups: dict[Expr, Expr] = {}
    for term in Add.make_args(expanded):
        coefficient, function = term.as_independent(variable, as_Add=False)
        if function != 1:
            difference = function - function.subs(variable, 0)
            groups[difference] = groups.get(difference, 0) + coefficient
    if not numerator.has(sin, cos, exp) or not all(
        item.is_polynomial(variable) or _match_standard_limit(limit, item) for item in groups
    ):
        return None
    terms = [
        create_product(
            [
                context.write_value(coefficient),
                limit.replace_function(
                    create_fraction(context.write_value(item), context.write_value(variable))
                ),
            ]
        )
        for item, coefficient in groups.items()
    ]
    title = "Use the addition formula" if numerator.has(sin, cos) else "Split the exponent"
    return [
        Step(
            limit.replace_function(
                create_fraction(context.write_value(expanded), context.write_value(variable))
            ),
            title,
        ),
        Step(
            create_sum(terms),
            "Take out the factors that do not depend on "
            + quote_node(context.write_value(variable)),
        ),
    ]


def _has_sum_argument(node: Expr) -> bool:
    return isinstance(node, sin | cos | exp) and expand(node.args[0]).is_Add


def _apply_addition_law(call: Expr, variable: Expr) -> Expr:
    first, second = expand(call.args[0]).as_independent(variable, as_Add=True)
    if isinstance(call, sin):
        return sin(first) * cos(second) + cos(first) * sin(second)
    return (
        cos(first) * cos(second) - sin(first) * sin(second)
        if isinstance(call, cos)
        else call.func(first + second)
    )


def _repeat_lhopital_rule(limit: LimitProblem) -> list[Step] | None:
    """Apply the rule as often as it takes, unless that leads nowhere."""
    steps: list[Step] = []
    context = limit.context
    for _ in range(_MAX_ROUND_COUNT):
        if count_nodes(limit.function) > _MAX_NODE_COUNT or limit.value.has(factorial, gamma):
            return None
        if (form := limit.describe_quotient()) is None:
            return steps if steps and limit.find_limit(limit.value) is not None else None
        parts = split_quotient(limit.function)
        derivatives = [compute_derivative(part, [(limit.variable, 1)]) for part in limit.quotient]
        written = [context.write_value(derivative) for derivative in derivatives]
        working = "\n".join(
            f"The derivative of {quote_node(part)} is {quote_node(result)}."
            for part, result in zip(parts, written, strict=True)
        )
        hint = f"The limit has the form {form}. Differentiate the top and the bottom separately."
        steps.append(
            Step(
                limit.replace_function(create_fraction(*written)),
                f"Use l’Hôpital’s rule for {form}",
                hint,
                working=working,
            )
        )
        limit = LimitProblem(steps[-1].result, context)
        simplified = create_fraction(
            *map(
                context.write_value,
                factor_terms(together(derivatives[0] / derivatives[1])).as_numer_denom(),
            )
        )
        is_resolved = all(map(limit.is_determinate, derivatives)) and not limit.describe_quotient()
        if not is_resolved and count_nodes(simplified) < count_nodes(limit.function):
            steps.append(Step(limit.replace_function(simplified), "Simplify"))
            limit = LimitProblem(steps[-1].result, context)
    return None


apply_lhopital_rule = limit_rule(_repeat_lhopital_rule)


@limit_rule
def write_as_quotient(limit: LimitProblem) -> list[Step] | None:
    """Turn 0·∞ or ∞ − ∞ into a quotient that l’Hôpital’s rule resolves."""
    if limit.describe_quotient() is not None:
        return None
    value, context = limit.value, limit.context
    in_sines = write_with_sine_and_cosine(value)
    quotients = [together(in_sines).as_numer_denom()] if not value.has(log) or value.is_Add else []
    factors = sorted(
        Mul.make_args(value) if value.is_Mul else [],
        key=lambda part: bool(part.is_algebraic_expr(limit.variable)),
        reverse=True,
    )
    quotients += [(value / part, 1 / part) for part in factors if part.has(limit.variable)]
    for quotient in quotients:
        result = limit.replace_with_quotient(*quotient)
        steps = quotient[1].has(limit.variable) and _repeat_lhopital_rule(
            LimitProblem(result, context)
        )
        if steps:
            return [Step(result, "Write it as a quotient", "Aim for the form 0/0 or ∞/∞."), *steps]
    return None
