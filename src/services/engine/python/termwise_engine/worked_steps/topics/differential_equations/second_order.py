"""The characteristic equation, and undetermined coefficients."""

from sympy import (
    Eq,
    I,
    Symbol,
    Tuple,
    exp,
    im,
)

from ....function_equations.constant_coefficients import (
    ConstantCoefficientForm,
    find_second_order_form,
    solve_homogeneous,
)
from ....function_equations.general_solutions import create_constants
from ....function_equations.particular_solutions import fit_trial_solution, list_trial_terms
from ....function_equations.problem import Solution
from ....function_equations.textbook_form import arrange_equation
from ....symbols import create_unused_name
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import (
    ZERO,
    Node,
    create_negation,
    create_relation,
    create_sum,
    create_symbol,
    join_statements,
)
from ...rules import NoStepsError, Step
from .notation import (
    get_problem,
    has_derivative,
    read_solutions,
    write_combination,
    write_equation,
    write_solutions,
)

_COEFFICIENT_NAMES = ("A", "B", "D", "F", "G", "H", "J", "L")


def _get_form(context: Context) -> ConstantCoefficientForm:
    form = find_second_order_form(get_problem(context))
    if form is None:
        raise NoStepsError(f"{context.problem} does not have constant coefficients")
    return form


def _create_part_name(context: Context, subscript: str) -> Node:
    return create_symbol(f"{get_problem(context).unknowns[0].name}_{subscript}")


def _read_subject(line: Node) -> Node | None:
    return line.children[0] if line.operators == ("=",) else None


def _find_homogeneous_solution(context: Context) -> Solution:
    problem = get_problem(context)
    constants = create_constants(problem, problem.order)
    return problem.create_solution(
        solve_homogeneous(_get_form(context), problem.variable, constants)
    )


def _write_value(solution: Solution, context: Context) -> Node:
    return context.write_value(
        arrange_equation(get_problem(context), solution, solution.equations[0]).rhs
    )


def write_characteristic_equation(line: Node, context: Context) -> Step | None:
    if not has_derivative(line):
        return None
    problem, form = get_problem(context), _get_form(context)
    names = [item.name for item in (*problem.parameters, *problem.unknowns, problem.variable)]
    root = Symbol(create_unused_name(("r", "m", "lambda"), names))
    terms = zip(form.coefficients, (root**2, root, 1), strict=True)
    trial = write_equation(problem.functions[0], exp(root * problem.variable), context)
    return Step(
        create_relation(write_combination(terms, context), "=", ZERO),
        "Write the characteristic equation",
        f"Try {quote_node(trial)}"
        + (", with 0 in place of the other terms." if form.forcing else "."),
    )


def _read_root_equations(line: Node, context: Context) -> tuple[Symbol, list[Eq]] | None:
    """Return the equations of `line` and their one symbol, if that is new to the problem."""
    problem = get_problem(context)
    equations = [solution.equations[0] for solution in read_solutions(line, context)]
    symbols = Tuple(*equations).free_symbols
    is_new = symbols.isdisjoint({problem.variable, *problem.unknowns, *problem.parameters})
    is_part = _read_subject(line) in [_create_part_name(context, item) for item in "hp"]
    return (symbols.pop(), equations) if len(symbols) == 1 and is_new and not is_part else None


def solve_characteristic_equation(line: Node, context: Context) -> Step | None:
    symbol, equations = _read_root_equations(line, context) or (None, [])
    if not equations or all(equation.lhs == symbol for equation in equations):
        return None
    name, values = context.write_value(symbol), list(_get_form(context).find_roots())
    leading, linear, constant = _get_form(context).coefficients
    discriminant = context.write_value(linear**2 - 4 * leading * constant)
    working = f"The discriminant is {quote_node(discriminant)}."
    if im(values[0]) == 0:
        cases = [create_relation(name, "=", context.write_value(value)) for value in values]
        result = join_statements("disjunction", cases)
    else:
        real, imaginary = values[-1].as_real_imag()
        terms = [context.write_value(real)] if real else []
        terms.append(create_negation(context.write_value(imaginary * I), "±"))
        result = create_relation(name, "=", create_sum(terms))
    return Step(
        result, "Find its roots", "Factor it, or use the quadratic formula.", working=working
    )


def write_homogeneous_solution(line: Node, context: Context) -> Step | None:
    _, equations = _read_root_equations(line, context) or (None, [])
    values = list(_get_form(context).find_roots())
    if not equations or any(equation.rhs.expand() not in values for equation in equations):
        return None
    if len(values) == 1:
        variable = quote_node(context.write_value(get_problem(context).variable))
        hint = f"A repeated root gives an exponential, and {variable} times that exponential."
    elif im(values[0]) == 0:
        hint = "Each root is the rate of an exponential."
    else:
        hint = "The real part is the rate of an exponential, and the imaginary part a frequency."
    solution = _find_homogeneous_solution(context)
    if _get_form(context).forcing == 0:
        return Step(write_solutions([solution], context), "Write the general solution", hint)
    result = create_relation(_create_part_name(context, "h"), "=", _write_value(solution, context))
    return Step(result, "Write the homogeneous solution", hint)


def try_particular_solution(line: Node, context: Context) -> Step | None:
    if _read_subject(line) != _create_part_name(context, "h"):
        return None
    problem = get_problem(context)
    used_names = [item.name for item in (*problem.parameters, *problem.unknowns)]
    symbols = [Symbol(name) for name in _COEFFICIENT_NAMES if name not in used_names]
    trial_terms = list_trial_terms(_get_form(context), problem.variable)
    if trial_terms is None:
        raise NoStepsError("the forcing term has no short trial solution")
    terms = zip(symbols, trial_terms, strict=False)
    variable = quote_node(context.write_value(problem.variable))
    return Step(
        create_relation(_create_part_name(context, "p"), "=", write_combination(terms, context)),
        "Try a particular solution",
        f"Copy the forcing term’s form, times {variable} if that solves the homogeneous equation.",
    )


def finish_particular_solution(line: Node, context: Context) -> Step | None:
    """Find the coefficients of a trial solution. Once it has none, add the homogeneous part."""
    name = _create_part_name(context, "p")
    if _read_subject(line) != name:
        return None
    problem, form = get_problem(context), _get_form(context)
    trial = read_solutions(line, context)[0].equations[0].rhs
    symbols = problem.list_constants(problem.create_solution(trial))
    if not symbols:
        value = _find_homogeneous_solution(context).equations[0].rhs + trial
        return Step(
            write_solutions([problem.create_solution(value)], context),
            "Add the two parts",
            "The general solution is the homogeneous one plus a particular one.",
        )
    found = fit_trial_solution(form, problem.variable, trial, symbols)
    if found is None:
        raise NoStepsError(f"no coefficients make {trial} a solution")
    equation = write_equation(form.apply_to(trial, problem.variable), form.forcing, context)
    values = ", ".join(quote_node(write_equation(*item, context)) for item in found.items())
    solution = problem.create_solution(trial.subs(found))
    return Step(
        create_relation(name, "=", _write_value(solution, context)),
        "Find its coefficients",
        "Put it into the equation, and compare like terms.",
        working=f"The equation becomes {quote_node(equation)}, so {values}.",
    )
