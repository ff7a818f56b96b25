"""Substitutes a solution into its problem."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import islice, product

from sympy import (
    Abs,
    Eq,
    Expr,
    Ge,
    Heaviside,
    Lambda,
    Le,
    Matrix,
    Rational,
    Rel,
    Symbol,
    Tuple,
    check_assumptions,
    expand,
    factor,
    false,
    roots,
    sign,
    solve,
)

from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import NONZERO, approximate_number, get_sign, is_real_number, is_true
from .problem import FunctionProblem, Solution

Point = dict[Symbol, Expr]

# Simple values come first, because a counterexample is shown to the user.
_OFFSETS = tuple(
    map(Rational, ["0", "1", "-1", "2", "1/7", "-1/7", "-13/5", "7/10", "3", "-3/5", "17/3", "-6"])
)
_SYMBOL_VALUES = tuple(
    map(Rational, ["1", "2", "3", "5", "1/3", "-2", "7", "-1/2", "11/2", "-3", "19"])
)
_MAX_BAR_COUNT = 2
_RANK_TOLERANCE = 1e-12


@dataclass(frozen=True)
class Mismatch:
    point: Point
    # The equation or condition at `point`, whose sides are different numbers.
    equation: Eq


@dataclass(frozen=True)
class SampleResult:
    match_count: int
    mismatch: Mismatch | None = None

    @property
    def holds(self) -> bool:
        return self.match_count > 0 and self.mismatch is None


def substitute_solution(relation: Eq, problem: FunctionProblem, solution: Solution) -> Eq:
    """Return `relation` with `solution` in place of the functions.

    An implicit solution must be of first order. Its slope replaces the derivative.
    """
    variable = problem.variable
    if not problem.is_explicit(solution):
        (function,), (unknown,) = problem.functions, problem.unknowns
        slope = _find_implicit_slope(problem, solution)
        return substitute_sides(relation, {function.diff(variable): slope, function: unknown})
    values = {equation.lhs.name: equation.rhs for equation in solution.equations}
    sides = Tuple(*relation.args)
    for function in problem.functions:
        sides = sides.replace(function.func, Lambda(variable, values[function.name]))
    return Eq(*(_factor_radicands(side.doit()) for side in sides), evaluate=False)


def _find_implicit_slope(problem: FunctionProblem, solution: Solution) -> Expr:
    (equation,), (unknown,) = solution.equations, problem.unknowns
    level = equation.lhs - equation.rhs
    slope = -level.diff(problem.variable) / level.diff(unknown)
    constants = [item for item in problem.list_constants(solution) if slope.has(item)]
    values = solve(level, constants[0]) if constants else []
    return slope.subs(constants[0], values[0]) if values else slope


def _factor_radicands(expression: Expr) -> Expr:
    """Turn `sqrt(x**2 + 2*x + 1)` into `Abs(x + 1)`."""

    def factor_radicand(radical: Expr) -> Expr:
        factored = factor(radical.base) ** radical.exp
        return factored if factored.has(Abs) else radical

    return expression.replace(
        lambda node: node.is_Pow and node.exp.is_Rational and node.exp.q == 2, factor_radicand
    )


def substitute_into_conditions(problem: FunctionProblem, solution: Solution) -> list[Eq]:
    if problem.is_explicit(solution):
        # A condition at the instant of an impulse describes the state just before it.
        steps = Tuple(*solution.equations).atoms(Heaviside)
        earlier = solution.substitute_symbols({item: Heaviside(item.args[0], 0) for item in steps})
        return [substitute_solution(item, problem, earlier) for item in problem.conditions]
    (equation,), (unknown,), (function,) = solution.equations, problem.unknowns, problem.functions
    return [
        substitute_sides(equation, {problem.variable: point, unknown: value})
        for point in problem.points
        for condition in problem.conditions
        for value in solve(condition, function.func(point))
    ]


def list_sample_points(
    problem: FunctionProblem, solution: Solution, extra_positions: Sequence[Expr] = ()
) -> Iterator[Point]:
    """Yield values of all symbols, around the initial point, at which `solution` is real."""
    is_explicit = problem.is_explicit(solution)
    symbols = [*problem.list_constants(solution), *sorted(problem.parameters, key=str)]
    symbols += [] if is_explicit else problem.unknowns
    values = [equation.rhs.doit() for equation in solution.equations] if is_explicit else []
    for index, position in enumerate([*_list_positions(problem), *extra_positions]):
        point = {
            symbol: _fit_assumptions(
                _SYMBOL_VALUES[(index + 3 * rank) % len(_SYMBOL_VALUES)], symbol
            )
            for rank, symbol in enumerate(symbols)
        }
        point[problem.variable] = position.xreplace(point)
        relations = (substitute_sides(item, point) for item in (*problem.facts, *solution.bounds))
        if (
            check_assumptions(point[problem.variable], problem.variable) is not False
            and all(map(is_true, relations))
            and all(is_real_number(value.xreplace(point)) for value in values)
        ):
            yield point


def _list_positions(problem: FunctionProblem) -> list[Expr]:
    if not problem.is_recurrence:
        return [next(iter(problem.points), 0) + offset for offset in _OFFSETS]
    first_index = min((point for point in problem.points if point.is_Integer), default=1)
    return [first_index - min(problem.list_shifts()) + count for count in range(len(_OFFSETS))]


def _list_positions_at_bars(relations: Sequence[Eq], variable: Symbol) -> list[Expr]:
    """Return a position on each side of where an absolute value changes its formula."""
    bars = sorted((call.args[0] for call in Tuple(*relations).atoms(Abs)), key=str)
    polynomials = [bar.as_poly(variable) for bar in bars]
    zeros = [zero for item in polynomials if item and item.degree() <= 2 for zero in roots(item)]
    return [zero + offset for zero in zeros for offset in (-1, 1)]


def _fit_assumptions(value: Expr, symbol: Symbol) -> Expr:
    magnitude = abs(value).ceiling() if symbol.is_integer else abs(value)
    is_negative = symbol.is_negative or (value < 0 and not symbol.is_nonnegative)
    return -magnitude if is_negative else magnitude


def sample_relations(
    relations: Sequence[Eq], problem: FunctionProblem, solution: Solution
) -> SampleResult:
    """Compare the sides of `relations` at each sample point where they are real."""
    positions = _list_positions_at_bars(relations, problem.variable)
    points = list_sample_points(problem, solution, positions)
    if all(expand(relation.lhs - relation.rhs) == 0 for relation in relations):
        # An identity needs only points at which the solution exists.
        return SampleResult(len(list(islice(points, 2))))
    match_count = 0
    for point in points:
        instances = [substitute_sides(relation, point) for relation in relations]
        if not all(is_real_number(side) for instance in instances for side in instance.args):
            continue
        for relation, instance in zip(relations, instances, strict=True):
            if get_sign(instance.lhs - instance.rhs) in NONZERO:
                shown = {symbol: point[symbol] for symbol in relation.free_symbols}
                return SampleResult(match_count, Mismatch(shown, instance))
        match_count += 1
    return SampleResult(match_count)


def sample_equations(problem: FunctionProblem, solution: Solution) -> tuple[Solution, SampleResult]:
    """Test the equations. The returned solution has the bounds within which it passed.

    `y = (x + 2)**2/4` solves `y' = sqrt(y)` for `x >= -2` only.
    """
    equations = [substitute_solution(item, problem, solution) for item in problem.equations]
    result = sample_relations(equations, problem, solution)
    bars = {call.args[0] for call in Tuple(*equations).atoms(Abs)}
    if result.mismatch is None or not 0 < len(bars) <= _MAX_BAR_COUNT:
        return solution, result
    for bounds in product(*([Ge(bar, 0), Le(bar, 0)] for bar in sorted(bars, key=str))):
        bounded = replace(solution, bounds=(*solution.bounds, *bounds))
        if _includes_conditions(problem, bounds):
            bounded_result = sample_relations(equations, problem, bounded)
            # At the bound itself, `u` and `Abs(u)` always agree.
            if bounded_result.holds and bounded_result.match_count > 1:
                return bounded, bounded_result
    return solution, result


def _includes_conditions(problem: FunctionProblem, bounds: Sequence[Rel]) -> bool:
    pairs = product(bounds, problem.points)
    return all(bound.subs(problem.variable, point) is not false for bound, point in pairs)


def resolve_bars(expression: Expr, bounds: Sequence[Rel]) -> Expr:
    """Write `expression` without `sign`, and without the absolute values that `bounds` decide."""
    values = {Abs(b.lhs - b.rhs): b.gts - b.lts for b in bounds if b.rel_op != "!="}
    return expression.replace(sign, lambda argument: Abs(argument) / argument).xreplace(values)


def create_constant_matrix(problem: FunctionProblem, solution: Solution) -> Matrix:
    """How the initial values of an explicit solution vary with its constants: its Wronskian."""
    variable = problem.variable
    values = {equation.lhs.name: equation.rhs for equation in solution.equations}
    rows: list[Expr] = []
    for function in problem.functions:
        value = values[function.name]
        if problem.is_recurrence:
            shifts = range(problem.order // len(values))
            rows += [value.subs(variable, variable + shift) for shift in shifts]
        else:
            rows += [value.diff(variable, count) for count in range(problem.get_order(function))]
    return Matrix(rows).jacobian(problem.list_constants(solution))


def count_independent_constants(problem: FunctionProblem, solution: Solution) -> int:
    """`C_1*exp(x) + C_2*exp(x)` has one."""
    constant_count = len(problem.list_constants(solution))
    if constant_count == 0 or not problem.is_explicit(solution):
        return min(constant_count, 1)
    matrix = create_constant_matrix(problem, solution)
    rank = 0
    for point in list_sample_points(problem, solution):
        numbers = matrix.xreplace(point).applyfunc(approximate_number)
        if all(entry.is_real for entry in numbers):
            rank = max(rank, _compute_rank(numbers))
        if rank == min(matrix.shape):
            break
    return rank


def _compute_rank(numbers: Matrix) -> int:
    columns = [numbers.col(index) for index in range(numbers.cols)]
    scaled = Matrix.hstack(*(column / (max(map(abs, column)) or 1) for column in columns))
    return scaled.rank(iszerofunc=lambda entry: abs(entry) < _RANK_TOLERANCE)
