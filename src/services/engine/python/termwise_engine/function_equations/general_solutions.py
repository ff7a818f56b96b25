"""Families of solutions, before any initial condition. Nothing here is verified."""

from sympy import (
    Abs,
    Derivative,
    Eq,
    Expr,
    I,
    Integral,
    Order,
    Rel,
    Symbol,
    Tuple,
    cacheit,
    dsolve,
    expand_power_exp,
    log,
)

from ..calculus.special_cases import select_generic_cases
from ..real_analysis.model import UnsolvableError
from ..symbols import create_unused_name
from .constant_coefficients import find_second_order_form, solve_homogeneous, solve_underdamped
from .first_order import (
    find_linear_form,
    find_potential,
    find_separated_form,
    solve_linear,
    solve_separated,
)
from .particular_solutions import find_particular_solution
from .problem import FunctionProblem, Solution
from .recurrences import solve_recurrences
from .substitutions import find_substitution, solve_bernoulli, solve_substituted
from .textbook_form import sort_constants


def create_constants(problem: FunctionProblem, count: int) -> list[Symbol]:
    """`C`, or `C_1` and `C_2`. Beside a capacitance `C`, they have another letter."""
    symbols = (*problem.parameters, *problem.unknowns)
    stem = create_unused_name(("C", "K", "A"), [item.name.split("_")[0] for item in symbols])
    names = [f"{stem}_{index + 1}" for index in range(count)]
    return [Symbol(name, real=True) for name in ([stem] if count == 1 else names)]


def list_families(problem: FunctionProblem, conditions: list[Rel]) -> list[Solution]:
    """Append to `conditions` what the integrals on the way rely on."""
    constants = create_constants(problem, problem.order)
    if linear_form := find_linear_form(problem):
        value = solve_linear(linear_form, problem.variable, constants[0], conditions)
        return [problem.create_solution(value)]
    if separated_form := find_separated_form(problem):
        return [Solution((solve_separated(separated_form, problem, constants[0], conditions),))]
    form = find_second_order_form(problem)
    if (
        form
        and (particular := find_particular_solution(form, problem.variable, conditions)) is not None
    ):
        homogeneous = solve_homogeneous(form, problem.variable, constants)
        return [problem.create_solution(homogeneous + particular)]
    if (oscillation := solve_underdamped(problem, constants)) is not None:
        return [problem.create_solution(oscillation)]
    if potential := find_potential(problem, conditions):
        return [Solution((Eq(potential, constants[0], evaluate=False),))]
    if substitution := find_substitution(problem):
        return [Solution((solve_substituted(substitution, problem, constants[0], conditions),))]
    if (implicit := solve_bernoulli(problem, constants[0], conditions)) is not None:
        return [Solution((implicit,))]
    try:
        if problem.is_recurrence:
            families = [problem.create_solution(*solve_recurrences(problem, constants))]
        else:
            families = _solve_with_sympy(problem, conditions)
    except (NotImplementedError, ValueError, TypeError) as error:
        raise UnsolvableError from error
    return [_rename_constants(problem, family, constants) for family in families]


@cacheit
def _call_dsolve(problem: FunctionProblem) -> tuple[tuple[Eq, ...], ...]:
    """Return the equations of each family. A preview that ran out of time resumes from here."""
    if len(problem.functions) > 1:
        return (tuple(dsolve(problem.differences, problem.functions)),)
    # To simplify a nonlinear solution, SymPy solves it for the function, often at great length.
    result = dsolve(problem.differences[0], problem.functions[0], simplify=problem.order > 1)
    return tuple((equation,) for equation in (result if isinstance(result, list) else [result]))


def _solve_with_sympy(problem: FunctionProblem, conditions: list[Rel]) -> list[Solution]:
    if _is_nonlinear_oscillator(problem):
        raise UnsolvableError
    groups = _call_dsolve(problem)
    unusable = (Integral, Order) if Tuple(*problem.equations).has(I) else (Integral, Order, I)
    if any(equation.has(*unusable) for group in groups for equation in group):
        raise UnsolvableError
    symbols = dict(zip(problem.functions, problem.unknowns, strict=True))

    def read_side(side: Expr) -> Expr:
        value = select_generic_cases(side, problem.differences[0], conditions)
        return _add_bars(value.xreplace(symbols), problem)

    return [
        Solution(tuple(Eq(*map(read_side, equation.args), evaluate=False) for equation in group))
        for group in groups
    ]


def _is_nonlinear_oscillator(problem: FunctionProblem) -> bool:
    """`y'' = f(y)` leads to an elliptic integral, on which SymPy spends minutes."""
    function, difference = problem.functions[0], problem.differences[0]
    has_slope = function.diff(problem.variable) in difference.atoms(Derivative)
    return problem.order == 2 and not (has_slope or problem.is_linear())


def _add_bars(value: Expr, problem: FunctionProblem) -> Expr:
    """SymPy integrates `1/x` to `log(x)`, which is real on one side of 0 only."""
    given = Tuple(*problem.equations).atoms(log)
    variables = (problem.variable, *problem.unknowns)
    logarithms = [call for call in value.atoms(log) - given if call.has(*variables)]
    return value.xreplace({call: log(Abs(call.args[0])) for call in logarithms})


def _rename_constants(
    problem: FunctionProblem, family: Solution, constants: list[Symbol]
) -> Solution:
    is_linear = problem.is_linear() and problem.is_explicit(family)
    if is_linear:
        family = problem.create_solution(*(expand_power_exp(item.rhs) for item in family.equations))
    own_constants = sort_constants(problem, family)
    if len(own_constants) > len(constants):
        raise UnsolvableError
    return family.substitute_symbols(
        {
            own: constant / _find_scale(family, own) if is_linear else constant
            for own, constant in zip(own_constants, constants, strict=False)
        }
    )


def _find_scale(family: Solution, constant: Symbol) -> Expr:
    """Return the number that `constant` can absorb: the -1/2 of `-C*exp(t)/2`."""
    term = next(term for item in family.equations if (term := item.rhs.diff(constant)) != 0)
    return term.as_coeff_Mul()[0]
