"""A problem and its solutions, read from relations in any of the notations that users write."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from sympy import And, Derivative, Dummy, Eq, Expr, Function, Indexed, Rel, Subs, Symbol, Tuple
from sympy.core.function import AppliedUndef

from ..errors import RefusalError
from ..real_analysis.relations import make_exact, substitute_sides

_SIGN_ASSUMPTIONS = {">": "positive", "<": "negative"}


@dataclass(frozen=True)
class Solution:
    """`equations` name each function by a plain symbol: `y = C*exp(x)`, or `x**2 + y**2 = C`."""

    equations: tuple[Eq, ...]
    # Where it holds, if that is not everywhere that it is real.
    bounds: tuple[Rel, ...] = ()

    def substitute_symbols(self, replacements: dict[Expr, Expr]) -> "Solution":
        equations, bounds = (
            tuple(substitute_sides(item, replacements) for item in relations)
            for relations in (self.equations, self.bounds)
        )
        return Solution(equations, bounds)


@dataclass(frozen=True)
class FunctionProblem:
    variable: Symbol
    # Each unknown as a plain symbol, such as `y`. The equations have `y(x)`.
    unknowns: tuple[Symbol, ...]
    is_recurrence: bool
    equations: tuple[Eq, ...] = ()
    # Initial and boundary conditions.
    conditions: tuple[Eq, ...] = ()
    # Inequalities on the variable and the parameters.
    facts: tuple[Rel, ...] = ()

    @property
    def functions(self) -> list[Expr]:
        return [Function(unknown.name)(self.variable) for unknown in self.unknowns]

    @property
    def differences(self) -> list[Expr]:
        return [equation.lhs - equation.rhs for equation in self.equations]

    @property
    def parameters(self) -> set[Symbol]:
        symbols = Tuple(*self.equations, *self.conditions, *self.facts).free_symbols
        return symbols - {self.variable}

    @property
    def order(self) -> int:
        """The number of constants in the general solution."""
        if self.is_recurrence:
            shifts = self.list_shifts()
            return int(max(shifts) - min(shifts)) * len(self.unknowns)
        return sum(map(self.get_order, self.functions))

    @property
    def points(self) -> list[Expr]:
        """The values of the variable at which the conditions apply."""
        points = [point for item in self.conditions for point in _list_points(item, self)]
        return list(dict.fromkeys(points))

    def get_order(self, function: Expr) -> int:
        derivatives = Tuple(*self.equations).atoms(Derivative)
        return max((int(d.derivative_count) for d in derivatives if d.expr == function), default=0)

    def list_calls(self, relation: Rel | Tuple) -> list[Expr]:
        names = [unknown.name for unknown in self.unknowns]
        return sorted((c for c in relation.atoms(AppliedUndef) if c.name in names), key=str)

    def list_shifts(self) -> list[Expr]:
        """The 1 and the 0 of a recurrence in `a(n + 1)` and `a(n)`."""
        return [call.args[0] - self.variable for call in self.list_calls(Tuple(*self.equations))]

    def is_explicit(self, solution: Solution) -> bool:
        """Whether `solution` gives each unknown in terms of the variable."""
        subjects = [equation.lhs for equation in solution.equations]
        return sorted(subjects, key=str) == sorted(self.unknowns, key=str) and not any(
            equation.rhs.has(*self.unknowns) for equation in solution.equations
        )

    def list_constants(self, solution: Solution) -> list[Symbol]:
        symbols = Tuple(*solution.equations).free_symbols
        return sorted(symbols - {self.variable, *self.unknowns, *self.parameters}, key=str)

    def is_linear(self) -> bool:
        equations = Tuple(*self.differences)
        terms = {
            term: Dummy() for term in (*equations.atoms(Derivative), *self.list_calls(equations))
        }
        return not any(
            difference.diff(dummy).has(*terms.values())
            for difference in equations.xreplace(terms)
            for dummy in terms.values()
        )

    def create_solution(self, *values: Expr) -> Solution:
        pairs = zip(self.unknowns, values, strict=True)
        return Solution(tuple(Eq(unknown, value, evaluate=False) for unknown, value in pairs))

    def substitute_symbols(self, replacements: dict[Expr, Expr]) -> "FunctionProblem":
        equations, conditions, facts = (
            tuple(substitute_sides(item, replacements) for item in relations)
            for relations in (self.equations, self.conditions, self.facts)
        )
        variable = replacements.get(self.variable, self.variable)
        return replace(
            self, variable=variable, equations=equations, conditions=conditions, facts=facts
        )


def read_problem(
    relations: Iterable[Rel], names: Sequence[str], variable: Symbol, is_recurrence: bool
) -> FunctionProblem:
    """Sort `relations` into equations for the functions `names`, their conditions, and facts."""
    variable = Symbol(variable.name, integer=True) if is_recurrence else _make_real(variable)
    unknowns = tuple(Symbol(name, real=True) for name in names)
    problem = FunctionProblem(variable, unknowns, is_recurrence)
    calls = dict(zip(unknowns, problem.functions, strict=True))
    equations, conditions, facts = [], [], []
    for written in _read_relations(relations, problem):
        relation = substitute_sides(written, calls)
        if not problem.list_calls(relation) and not isinstance(relation, Eq):
            facts.append(relation)
        elif not (problem.list_calls(relation) and isinstance(relation, Eq)):
            raise RefusalError(
                f"Beside this equation, Solve takes conditions such as {names[0]}(0) = 1, "
                f"and bounds such as {variable} > 0"
            )
        elif variable in relation.free_symbols:
            equations.append(Eq(relation.lhs.doit(), relation.rhs.doit(), evaluate=False))
        else:
            conditions.append(relation)
    signed_symbols = {
        fact.lhs: Symbol(fact.lhs.name, **{_SIGN_ASSUMPTIONS[fact.rel_op]: True})
        for fact in facts
        if fact.rel_op in _SIGN_ASSUMPTIONS and fact.lhs.is_Symbol and fact.rhs == 0
    }
    return replace(
        problem, equations=tuple(equations), conditions=tuple(conditions), facts=tuple(facts)
    ).substitute_symbols(signed_symbols)


def read_solution(relations: Iterable[Rel], problem: FunctionProblem) -> Solution:
    """Read an answer to `problem`. It may repeat the conditions, and bound the variable."""
    symbols = dict(zip(problem.functions, problem.unknowns, strict=True))
    written = [
        item for item in _read_relations(relations, problem) if item not in problem.conditions
    ]
    items = [substitute_sides(item, symbols) for item in written]
    equations = [
        item.reversed if item.rhs in problem.unknowns else item
        for item in items
        if isinstance(item, Eq)
    ]
    return Solution(tuple(equations), tuple(item for item in items if not isinstance(item, Eq)))


def _make_real(symbol: Symbol) -> Symbol:
    return Symbol(symbol.name, real=True) if symbol.is_complex is None else symbol


def _remove_assumptions(call: Expr) -> Expr:
    return Function(call.name)(*call.args)


def _read_relations(relations: Iterable[Rel], problem: FunctionProblem) -> list[Rel]:
    """Split chains, make the symbols real, and write `a[n + 1]`, `a_n` and `a_0` as calls."""
    known = {item.name: item for item in (*problem.parameters, *problem.unknowns, problem.variable)}
    names = [unknown.name for unknown in problem.unknowns]

    def read_symbol(symbol: Symbol) -> Expr:
        stem, _, subscript = symbol.name.rpartition("_")
        is_term = problem.is_recurrence and stem in names
        if is_term and (subscript.isdigit() or subscript == problem.variable.name):
            return Function(stem)(int(subscript) if subscript.isdigit() else problem.variable)
        return known.get(symbol.name) or _make_real(symbol)

    def read_side(side: Expr) -> Expr:
        side = side.replace(Indexed, lambda base, *indexes: Function(base.name)(*indexes))
        side = side.replace(lambda node: isinstance(node, AppliedUndef), _remove_assumptions)
        return side.xreplace({symbol: read_symbol(symbol) for symbol in side.atoms(Symbol)})

    parts = [
        part for item in relations for part in (item.args if isinstance(item, And) else [item])
    ]
    return [part.func(*map(read_side, make_exact(part).args), evaluate=False) for part in parts]


def _list_points(condition: Eq, problem: FunctionProblem) -> list[Expr]:
    derivatives = condition.atoms(Subs)
    others = substitute_sides(condition, {derivative: Dummy() for derivative in derivatives})
    points = [call.args[0] for call in problem.list_calls(others)]
    return points + sorted((derivative.point[0] for derivative in derivatives), key=str)
