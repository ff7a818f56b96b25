"""Solves a problem, and returns only the solutions that hold when they are substituted back."""

from dataclasses import dataclass

from sympy import Abs, Expr, Gt, Matrix, Rel, S, Tuple, linsolve, sign, solve, true

from ..nodes import is_undefined
from ..real_analysis.model import INTEGER_PARAMETER, UnsolvableError
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import substitute_sides
from ..symbols import invert_mapping
from .constant_solutions import includes_constant, list_lost_solutions
from .first_order import find_slope, integrate_term, isolate_unknown
from .general_solutions import create_constants, list_families
from .parameters import (
    choose_positive_parameters,
    list_requirements,
    remove_positive_factors,
    require_independence,
    require_nonzero,
)
from .problem import FunctionProblem, Solution
from .substitutions import reduce_order
from .textbook_form import simplify_solution
from .verification import (
    count_independent_constants,
    sample_equations,
    sample_relations,
    substitute_into_conditions,
)


@dataclass(frozen=True)
class Answer:
    # The problem with the assumptions that were made, whose symbols the solutions have.
    problem: FunctionProblem
    solutions: list[Solution]
    # What the solutions require of the parameters.
    conditions: list[Rel]


def solve_problem(given: FunctionProblem) -> Answer:
    """Raise `UnsolvableError` unless verified solutions are found, or provably there are none."""
    if (equilibrium := _find_equilibrium(given)) is not None:
        return Answer(given, [equilibrium], [])
    positive_symbols = choose_positive_parameters(given)
    problem = given.substitute_symbols(positive_symbols)
    conditions: list[Rel] = []
    if problem.is_linear():
        solutions = _solve_linear_problem(
            problem, list_families(problem, conditions)[0], conditions
        )
    else:
        families = _list_nonlinear_families(problem, conditions)
        solutions = _solve_nonlinear_problem(problem, families)
    conditions += [item for solution in solutions for item in list_requirements(problem, solution)]
    names = invert_mapping(positive_symbols)
    required = [Gt(symbol, 0, evaluate=False) for symbol in positive_symbols]
    undecided = [remove_positive_factors(item) for item in conditions if item.doit() is not true]
    required += [substitute_sides(item, names) for item in undecided]
    reduced = reduce_conditions(sorted(required, key=str))
    if reduced is None:
        raise UnsolvableError
    return Answer(problem, solutions, reduced)


def _find_equilibrium(problem: FunctionProblem) -> Solution | None:
    """Return the initial value, if it stays constant and no other solution passes through it."""
    slope = find_slope(problem)
    if slope is None or len(problem.conditions) != 1 or len(problem.points) != 1:
        return None
    (unknown,), (point,) = problem.unknowns, problem.points
    for value in solve(problem.conditions[0], problem.functions[0].func(point))[:1]:
        rate = slope.diff(unknown).subs({unknown: value, problem.variable: point})
        if slope.subs(unknown, value).expand() == 0 and not (
            is_undefined(rate) or rate.is_infinite
        ):
            return problem.create_solution(value)
    return None


def _list_nonlinear_families(problem: FunctionProblem, conditions: list[Rel]) -> list[Solution]:
    """`y'' = f(x, y')` with an initial slope is solved for `y'`, which is then integrated."""
    slope_problem = reduce_order(problem)
    if slope_problem is None:
        return list_families(problem, conditions)
    answer = solve_problem(slope_problem)
    conditions += answer.conditions
    (constant,) = create_constants(problem, 1)
    slopes = [item.equations[0].rhs for item in answer.solutions if problem.is_explicit(item)]
    integrals = [integrate_term(slope, problem.variable, conditions) for slope in slopes]
    return [problem.create_solution(integral + constant) for integral in integrals]


def _verify_solution(problem: FunctionProblem, solution: Solution) -> Solution | None:
    """Return `solution` with its bounds if it satisfies the equations and the conditions."""
    bounded, result = sample_equations(problem, solution)
    if not (result.holds and _meets_conditions(problem, bounded)):
        return None
    return Solution(bounded.equations, tuple(reduce_conditions(bounded.bounds) or ()))


def _meets_conditions(problem: FunctionProblem, solution: Solution) -> bool:
    conditions = substitute_into_conditions(problem, solution)
    return not problem.conditions or sample_relations(conditions, problem, solution).holds


def _solve_linear_problem(
    problem: FunctionProblem, family: Solution, conditions: list[Rel]
) -> list[Solution]:
    is_general = (
        problem.is_explicit(family)
        and count_independent_constants(problem, family) == problem.order
    )
    if not is_general:
        raise UnsolvableError
    conditions += require_independence(problem, family)
    solution = _fit_linear_family(problem, family, conditions) if problem.conditions else family
    if solution is None:
        if problem.parameters or not sample_equations(problem, family)[1].holds:
            raise UnsolvableError
        return []
    verified = _verify_solution(problem, simplify_solution(problem, solution))
    if verified is None:
        raise UnsolvableError
    return [verified]


def _fit_linear_family(
    problem: FunctionProblem, family: Solution, conditions: list[Rel]
) -> Solution | None:
    """Return the members of `family` that meet the conditions, or None if there are none."""
    family = _remove_bars(problem, family)
    constants = problem.list_constants(family)
    residuals = Matrix(
        [item.lhs - item.rhs for item in substitute_into_conditions(problem, family)]
    )
    coefficients = residuals.jacobian(constants)
    if (
        is_undefined(residuals)
        or residuals.has(S.Infinity, -S.Infinity)
        or coefficients.has(*constants)
    ):
        raise UnsolvableError
    if coefficients.is_square and coefficients.free_symbols:
        conditions += require_nonzero(coefficients.det(), problem)
    offsets = residuals.subs(dict.fromkeys(constants, 0))
    for values in linsolve((coefficients, -offsets), constants):
        solution = family.substitute_symbols(dict(zip(constants, values, strict=True)))
        remaining = problem.list_constants(solution)
        names = create_constants(problem, len(remaining))
        return solution.substitute_symbols(dict(zip(remaining, names, strict=True)))
    return None


def _remove_bars(problem: FunctionProblem, solution: Solution) -> Solution:
    """A solution through `x = 1` ends at the pole of `log(Abs(x))`, so it has `log(x)`."""
    if Tuple(*problem.equations).has(Abs):
        return solution
    values: dict[Expr, Expr] = {}
    for call in Tuple(*solution.equations).atoms(Abs):
        signs = {sign(call.args[0].subs(problem.variable, point)) for point in problem.points}
        if signs in ({1}, {-1}):
            values[call] = signs.pop() * call.args[0]
    return solution.substitute_symbols(values)


def _solve_nonlinear_problem(problem: FunctionProblem, families: list[Solution]) -> list[Solution]:
    if len(problem.functions) > 1 or (
        problem.order > 1 and not all(map(problem.is_explicit, families))
    ):
        raise UnsolvableError
    solutions = [item for family in families for item in _list_members(problem, family)]
    for value in list_lost_solutions(problem):
        constant = problem.create_solution(value)
        is_included = any(includes_constant(problem, item, value) for item in solutions)
        is_periodic = value.has(INTEGER_PARAMETER)
        is_allowed = not problem.conditions or (
            not is_periodic and _meets_conditions(problem, constant)
        )
        if is_allowed and not is_included and (solutions or problem.conditions):
            solutions.append(constant)
    if not solutions:
        raise UnsolvableError
    return list(dict.fromkeys(solutions))


def _list_members(problem: FunctionProblem, family: Solution) -> list[Solution]:
    """Return the verified branches of `family` that meet the conditions."""
    members: list[Solution] = []
    for member in _fit_nonlinear_family(problem, family):
        (equation,) = member.equations
        values = (
            [equation.rhs] if problem.is_explicit(member) else isolate_unknown(equation, problem)
        )
        branches = (simplify_solution(problem, problem.create_solution(item)) for item in values)
        branches = (_remove_bars(problem, branch) for branch in branches)
        verified = [item for branch in branches if (item := _verify_solution(problem, branch))]
        members += verified or ([member] if _is_implicit_solution(problem, family, member) else [])
    return members


def _is_implicit_solution(problem: FunctionProblem, family: Solution, member: Solution) -> bool:
    """The slope of one curve is right only on that curve, so its whole family is tested."""
    return (
        not problem.is_explicit(member)
        and sample_equations(problem, family)[1].holds
        and _meets_conditions(problem, member)
    )


def _fit_nonlinear_family(problem: FunctionProblem, family: Solution) -> list[Solution]:
    if not problem.conditions:
        return [family]
    family = _remove_bars(problem, family)
    residuals = [item.lhs - item.rhs for item in substitute_into_conditions(problem, family)]
    if is_undefined(Tuple(*residuals)):
        return []
    if all(residual == 0 for residual in residuals):
        return [family]
    assignments = solve(residuals, problem.list_constants(family), dict=True)
    return [family.substitute_symbols(values) for values in assignments]
