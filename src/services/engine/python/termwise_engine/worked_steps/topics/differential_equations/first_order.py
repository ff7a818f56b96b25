"""Separating the variables, and the integrating factor."""

from dataclasses import replace

from sympy import Abs, Expr, Mul, S, exp, log, powsimp, simplify

from ....function_equations.first_order import (
    LinearForm,
    build_exponential,
    clear_coefficients,
    find_linear_form,
    find_separated_form,
    integrate_term,
)
from ....function_equations.general_solutions import create_constants
from ....function_equations.problem import Solution
from ....function_equations.textbook_form import simplify_solution
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import (
    EULER,
    Node,
    create_call,
    create_power,
    create_product,
    create_relation,
    create_sum,
    is_call,
    list_parts,
    replace_nodes,
    walk_nodes,
)
from ...rules import NoStepsError, Step
from .answers import list_answer_conditions
from .notation import (
    get_problem,
    has_derivative,
    read_function_solutions,
    write_combination,
    write_solutions,
)


def _has_sides(line: Node, other: Node, context: Context) -> bool:
    """Whether the equation of `line` is `other`, apart from the order of terms and factors."""
    equation = next(part for part in list_parts("system", line) if has_derivative(part))
    pairs = zip(equation.children, other.children, strict=False)
    return all(
        context.compute_value(first) == context.compute_value(second) for first, second in pairs
    )


def _write_integral(integrand: Expr, variable: Expr, context: Context) -> Node:
    return create_call("Integral", context.write_value(integrand), context.write_value(variable))


def separate_variables(line: Node, context: Context) -> Step | None:
    problem = get_problem(context)
    form = find_separated_form(problem) if has_derivative(line) else None
    if form is None:
        return None
    (unknown,), (function,), variable = problem.unknowns, problem.functions, problem.variable
    terms = [(form.unknown_side.subs(unknown, function), function.diff(variable))]
    separated = create_relation(
        write_combination(terms, context), "=", context.write_value(form.variable_side)
    )
    conditions = list_answer_conditions(context)
    if not _has_sides(line, separated, context):
        names = [quote_node(context.write_value(symbol)) for symbol in (unknown, variable)]
        hint = f"Bring every {names[0]} beside the derivative, and every {names[1]} across."
        return Step(separated, "Separate the variables", hint, conditions)
    is_direct = form.unknown_side == 1
    left = (
        context.write_value(function)
        if is_direct
        else _write_integral(form.unknown_side, unknown, context)
    )
    return Step(
        create_relation(left, "=", _write_integral(form.variable_side, variable, context)),
        "Integrate both sides",
        "Each side is integrated over its own variable.",
        conditions,
    )


def evaluate_integrals(line: Node, context: Context) -> Step | None:
    integrals = [node for node in walk_nodes(line) if is_call(node, "Integral")]
    if line.operators != ("=",) or not integrals or has_derivative(line):
        return None
    if any(node not in line.children or node.children[-1].kind != "symbol" for node in integrals):
        raise NoStepsError(f"an integral of {line} is not a whole side")
    problem = get_problem(context)
    names = {symbol.name: symbol for symbol in (*problem.parameters, problem.variable)}

    def evaluate_integral(node: Node) -> Node | None:
        if node not in integrals:
            return None
        integral = context.compute_value(node)
        known = {s: names.get(s.name, s) for s in integral.free_symbols}
        integrand, variable = (
            item.xreplace(known) for item in (integral.function, *integral.variables)
        )
        return context.write_value(integrate_term(integrand, variable, []))

    left, right = replace_nodes(line, evaluate_integral).children
    constant = context.write_value(create_constants(problem, 1)[0])
    return Step(
        create_relation(
            left, "=", create_sum([right, constant] if right.text != "0" else [constant])
        ),
        "Work out the integrals" if len(integrals) > 1 else "Work out the integral",
        "One constant of integration is enough, on the right.",
    )


def absorb_into_constant(line: Node, context: Context) -> Step | None:
    """Simplify `G(y) = F(x) + C`."""
    problem, solutions = get_problem(context), read_function_solutions(line, context)
    constants = problem.list_constants(solutions[0]) if len(solutions) == 1 else []
    if len(constants) != 1 or problem.is_explicit(solutions[0]):
        return None
    (left, right), (unknown,), (constant,) = (
        solutions[0].equations[0].args,
        problem.unknowns,
        constants,
    )
    if left.has(problem.variable, constant) or (right - constant).has(unknown, constant):
        return None
    cleared = clear_coefficients(left, right - constant, unknown, constant)
    if simplify(cleared.lhs - left) == 0:
        return None
    name = quote_node(context.write_value(constant))
    if left.has(log) and not cleared.lhs.has(log):
        title, hint = "Exponentiate both sides", "The exponential of a sum is a product."
        absorbed = "the sign and the factor that this leaves" if left.has(Abs) else "the factor"
    else:
        title, hint, absorbed = (
            "Clear the coefficient",
            "A multiple of a constant is a constant.",
            "the factor",
        )
    result = write_solutions([Solution((cleared,))], context)
    return Step(result, title, hint, working=f"The new {name} takes in {absorbed}.")


def _get_linear_form(context: Context) -> LinearForm:
    form = find_linear_form(get_problem(context))
    if form is None:
        raise NoStepsError(f"{context.problem} is not linear")
    return LinearForm(simplify(form.coefficient), form.forcing.expand(power_exp=False))


def use_integrating_factor(line: Node, context: Context) -> Step | None:
    """Take the next of the four steps from the equation to an integral."""
    if not has_derivative(line):
        return None
    problem, form = get_problem(context), _get_linear_form(context)
    (function,), variable = problem.functions, problem.variable
    exponent = integrate_term(form.coefficient, variable, [])
    multiplier = build_exponential(exponent)
    forcing = powsimp(multiplier * form.forcing)

    def write_multiple(factor: Expr, right: Expr) -> Node:
        terms = [(factor, function.diff(variable)), (simplify(factor * form.coefficient), function)]
        return create_relation(write_combination(terms, context), "=", context.write_value(right))

    product = create_product([context.write_value(multiplier), context.write_value(function)])
    derivative = create_call("Derivative", product, context.write_value(variable))
    power = create_power(EULER, _write_integral(form.coefficient, variable, context))
    factor_equation = create_relation(power, "=", context.write_value(multiplier))
    steps = [
        Step(
            write_multiple(S.One, form.forcing),
            "Write it in standard form",
            "The derivative stands alone, followed by a multiple of the function.",
        ),
        Step(
            write_multiple(multiplier, forcing),
            "Multiply by the integrating factor",
            f"The integrating factor is {quote_node(power)}.",
            working=f"The integrating factor is {quote_node(factor_equation)}.",
        ),
        Step(
            create_relation(derivative, "=", context.write_value(forcing)),
            "Recognize the derivative of a product",
            "Read the product rule backwards on the left side.",
        ),
        Step(
            create_relation(product, "=", _write_integral(forcing, variable, context)),
            "Integrate both sides",
            "Integrating undoes the derivative on the left.",
        ),
    ]
    done = [index for index, step in enumerate(steps) if _has_sides(line, step.result, context)]
    conditions = (*list_answer_conditions(context), *_require_nonzero(multiplier, context))
    return replace(steps[max(done, default=-1) + 1], conditions=conditions)


def _require_nonzero(multiplier: Expr, context: Context) -> tuple[Node, ...]:
    factors = [item for item in Mul.make_args(multiplier) if not isinstance(item, exp)]
    return context.require_nonzero(
        *(context.write_value(item.as_base_exp()[0]) for item in factors)
    )


def divide_by_integrating_factor(line: Node, context: Context) -> Step | None:
    problem, solutions = get_problem(context), read_function_solutions(line, context)
    if len(solutions) != 1 or problem.is_explicit(solutions[0]):
        return None
    (equation,), (unknown,) = solutions[0].equations, problem.unknowns
    multiplier = equation.lhs / unknown
    if multiplier.has(unknown) or equation.rhs.has(unknown):
        return None
    solution = simplify_solution(problem, problem.create_solution(equation.rhs / multiplier))
    return Step(
        write_solutions([solution], context),
        "Divide by the integrating factor",
        "The constant is divided too.",
    )
