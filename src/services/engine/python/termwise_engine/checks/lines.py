"""A pair of lines of either kind, and what their comparison needs of both kinds alike."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from sympy import Eq, Expr, Integral, Symbol, cancel

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.factors import list_factors
from .antiderivatives import differentiate_antiderivative, list_antiderivatives
from .candidates import solve_system
from .constants import is_integration_constant
from .entries import list_entries
from .families import is_parameter
from .points import list_chart_values
from .relations import compare_statements
from .statements import (
    Alternative,
    Statement,
    collect_variables,
    create_constraint,
    list_expressions,
)
from .substitutions import list_inner_functions
from .values import Value, compare_values
from .verdicts import UNDECIDED, Evidence, Verdict, create_differs_verdict


@dataclass(frozen=True)
class ValuePair:
    """Two expressions. One with ± has two values, and any other has one."""

    previous: Sequence[Value]
    next: Sequence[Value]

    def compare(self, conditions: Sequence[Statement]) -> Verdict:
        if len(self.previous) == len(self.next) == 1:
            return compare_values(self.previous[0], self.next[0], conditions)
        # The two values may match in either order.
        orders = [
            [compare_values(self.previous[index], ordered[index], conditions) for index in (0, -1)]
            for ordered in (self.next, self.next[::-1])
        ]
        for first, second in orders:
            if first.is_right and second.is_right:
                return first
        refutations = [[item for item in order if item.status == "differs"] for order in orders]
        return refutations[0][0] if all(refutations) else UNDECIDED

    def list_scalars(self) -> tuple[list[Expr], list[Expr]]:
        """Return the scalars of the previous line, and those of the next."""
        return _list_value_scalars(self.previous), _list_value_scalars(self.next)

    def list_solution_values(self) -> list[Expr]:
        return []

    def list_references(self, evidence: Evidence) -> list[Expr]:
        """Return what the next line should equal."""
        return [evaluate_calculus(scalar) for scalar in self.list_scalars()[0]]


@dataclass(frozen=True)
class StatementPair:
    previous: Statement
    next: Statement

    def compare(self, conditions: Sequence[Statement]) -> Verdict:
        return compare_statements(self.previous, self.next, conditions)

    def list_scalars(self) -> tuple[list[Expr], list[Expr]]:
        """Return the sides of the previous line, and those of the next."""
        return _list_sides(self.previous), _list_sides(self.next)

    def list_solution_values(self) -> list[Expr]:
        """Return numbers among which are the coordinates of the previous line's solutions."""
        expressions = list_expressions([self.previous])
        variables = collect_variables(expressions)
        if len(variables) == 1:
            return list_chart_values(expressions, variables[0])[0]
        systems = [[item.expression for item in part.comparisons] for part in self.previous]
        solutions = [solution for system in systems for solution in solve_system(system, rank=0)]
        return [value for solution in solutions for value in solution.values()]

    def list_references(self, evidence: Evidence) -> list[Expr]:
        """Return differences of sides that a relation of the next line may have been meant as."""
        comparisons = [item.expression for part in self.previous for item in part.comparisons]
        solved = [name - value for name, value in evidence.point.items() if value.is_Rational]
        if len(variables := collect_variables(comparisons)) == 1:
            factors = [base for item in comparisons for base, _ in list_factors(item)]
            solved += [base for base in factors if base.has(variables[0])]
        return list(dict.fromkeys([*map(evaluate_calculus, comparisons), *solved]))


LinePair = ValuePair | StatementPair


def _list_value_scalars(values: Sequence[Value]) -> list[Expr]:
    entries = (list_entries(value.formula) for value in values)
    return [scalar for item in entries if item for scalar in item.values]


def _list_sides(statement: Statement) -> list[Expr]:
    return [side for part in statement for item in part.comparisons for side in item.get_sides()]


def compare_lines(pair: LinePair, conditions: Sequence[Statement]) -> Verdict:
    """Where one variable takes the place of another, look for the substitution that is meant."""
    previous, following = pair.list_scalars()
    old, new = collect_variables(previous), collect_variables(following)
    defined = collect_variables(list_expressions(conditions))
    added = [
        variable
        for variable in new
        if variable not in (*old, *defined)
        and not (is_integration_constant(variable) or is_parameter(variable))
    ]
    integration_variables = [item.limits[0][0] for item in list_antiderivatives(previous)]
    replaced = integration_variables or [variable for variable in old if variable not in new]
    if not (added and replaced):
        return pair.compare(conditions)
    if len(added) > 1:
        return UNDECIDED
    inner_functions = list_inner_functions(previous, replaced[0])
    for function in inner_functions:
        definition = (Alternative((create_constraint(added[0], function, "=="),)),)
        if (verdict := pair.compare([*conditions, definition])).is_right:
            stated = Eq(added[0], function, evaluate=False)
            return replace(verdict, conditions=[stated])
    if len(previous) == len(following) == 1 and integration_variables:
        is_wrong = any(
            _is_misapplied(previous[0], following[0], replaced[0], {added[0]: function})
            for function in inner_functions
        )
        return create_differs_verdict(Evidence("derivative")) if is_wrong else UNDECIDED
    return UNDECIDED


def _is_misapplied(
    previous: Expr, following: Expr, variable: Symbol, substitution: dict[Symbol, Expr]
) -> bool:
    """Whether the new variable left its integral, or only a factor or `du` is wrong."""
    ((new_variable, function),) = substitution.items()
    coefficient, integral = following.as_independent(Integral, as_Add=False)
    if not isinstance(integral, Integral) or integral.variables != [new_variable]:
        return False
    if coefficient.has(new_variable, variable):
        return True
    expected = differentiate_antiderivative(previous, variable, {})
    ratio = integral.function.xreplace(substitution) / expected
    return any(cancel(ratio * rate).is_number for rate in (function.diff(variable), 1))
