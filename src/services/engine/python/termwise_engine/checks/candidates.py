"""Points in several variables that may satisfy one statement and not the other."""

from collections.abc import Iterator, Sequence

from sympy import Expr, Symbol, solve

from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.signs import ZERO
from ..real_analysis.zeros.finder import find_zeros
from .points import list_sample_points, sort_points
from .statements import (
    Point,
    Statement,
    collect_variables,
    list_expressions,
)

_SAMPLE_COUNT = 25
_MAX_SYSTEM_VARIABLE_COUNT = 6
_SAMPLE_COUNT_PER_SOLUTION = 10


def list_candidates(
    previous: Statement, following: Statement, conditions: Sequence[Statement]
) -> Iterator[Point]:
    """Yield simple points and simple solutions, then solutions for the other variables."""
    systems: list[list[Expr]] = []
    for alternative in (*previous, *following):
        equations = [item.expression for item in alternative.comparisons if item.signs == ZERO]
        systems += (
            [equations] if equations else [[item.expression] for item in alternative.comparisons]
        )
    boundaries = list_expressions([previous, following, *conditions])
    variables = collect_variables(boundaries)

    def list_solutions(rank: int) -> Iterator[Point]:
        for solution in (item for system in systems for item in solve_system(system, rank)):
            free = [variable for variable in variables if variable not in solution]
            for sample in list_sample_points(free, boundaries, _SAMPLE_COUNT_PER_SOLUTION):
                solved = {name: value.xreplace(sample) for name, value in solution.items()}
                if all(_is_possible_value(name, value) for name, value in solved.items()):
                    yield {**sample, **solved}

    samples = list_sample_points(variables, boundaries, _SAMPLE_COUNT)
    yield from sort_points([*samples, *list_solutions(rank=0)])
    yield from sort_points(list_solutions(rank=1))


def solve_system(equations: Sequence[Expr], rank: int) -> list[dict[Symbol, Expr]]:
    """Return some solutions, which need not be complete or checked.

    One equation is solved for its rarest variable at `rank` 0, and for the next one at `rank` 1.
    """
    variables = collect_variables(equations)
    if rank >= (len(variables) if len(equations) == 1 else min(1, len(variables))):
        return []
    try:
        if len(variables) > _MAX_SYSTEM_VARIABLE_COUNT and len(equations) > 1:
            return _solve_for_own_variables(equations)
        if len(equations) > 1:
            return solve(equations, dict=True, check=False, simplify=False)
        unknown = sorted(variables, key=equations[0].count)[rank]
        zeros = find_zeros(equations[0], unknown, SolverLog(is_complex=not unknown.is_real))
    except (NotImplementedError, UnsolvableError):
        return []
    return [{unknown: item.value.subs(INTEGER_PARAMETER, 0)} for item in zeros.candidates]


def _solve_for_own_variables(equations: Sequence[Expr]) -> list[dict[Symbol, Expr]]:
    """Solve a large system, such as that of `A*B = C`, if each equation defines one variable."""
    solution: dict[Symbol, Expr] = {}
    for equation in equations:
        others = collect_variables(other for other in equations if other is not equation)
        for variable in collect_variables([equation]):
            if variable not in others and (slope := equation.diff(variable)).is_number:
                solution[variable] = -equation.subs(variable, 0) / slope
                break
    return [solution] if len(solution) == len(equations) else []


def _is_possible_value(variable: Symbol, value: Expr) -> bool:
    return bool(value.is_number and (value.is_real if variable.is_real else value.is_finite))
