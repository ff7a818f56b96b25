"""Relations in disjunctive normal form, and their truth value at a point."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass, field

from sympy import Expr, Rel, S, Symbol

from ..real_analysis.signs import NONZERO, SIGNS_BY_OPERATOR, ZERO, Sign, get_sign

Point = Mapping[Symbol, Expr]

REAL = frozenset({Sign.NEGATIVE, Sign.ZERO, Sign.POSITIVE})

_ASSUMPTIONS = ("positive", "negative", "nonzero", "integer", "rational")


@dataclass(frozen=True)
class Constraint:
    """Holds where the sign of `expression` is one of `signs`."""

    expression: Expr
    signs: frozenset[Sign]
    # The two sides as the line has them, whose difference is `expression`.
    sides: tuple[Expr, Expr] | None = field(default=None, compare=False)

    def get_sides(self) -> tuple[Expr, Expr]:
        return self.sides or (self.expression, S.Zero)

    def get_relation(self, point: Point | None = None) -> Rel:
        operator = next(name for name, signs in SIGNS_BY_OPERATOR.items() if signs == self.signs)
        left, right = (side.xreplace(point or {}) for side in self.get_sides())
        return Rel(left, right, operator, evaluate=False)

    @property
    def is_inequality(self) -> bool:
        return self.signs not in (ZERO, NONZERO)

    def get_negation(self) -> "Constraint":
        """The opposite, wherever `expression` is defined (and real, for an inequality)."""
        universe = REAL if self.is_inequality else ZERO | NONZERO
        return Constraint(self.expression, universe - self.signs)


@dataclass(frozen=True)
class Alternative:
    """A conjunction of `comparisons`, on the domain that `restrictions` describe."""

    comparisons: tuple[Constraint, ...]
    restrictions: tuple[Constraint, ...] = ()

    @property
    def constraints(self) -> tuple[Constraint, ...]:
        return self.restrictions + self.comparisons


Statement = tuple[Alternative, ...]
"""A disjunction of alternatives."""


def create_constraint(left: Expr, right: Expr, operator: str) -> Constraint:
    return Constraint(left - right, SIGNS_BY_OPERATOR[operator], (left, right))


def count_equations(statement: Statement) -> int:
    """The most equations that any one alternative has."""
    counts = (sum(item.signs == ZERO for item in part.comparisons) for part in statement)
    return max(counts, default=0)


def get_only_equation(statement: Statement) -> Constraint | None:
    comparisons = [item for alternative in statement for item in alternative.comparisons]
    is_single = len(statement) == len(comparisons) == 1
    return comparisons[0] if is_single and comparisons[0].signs == ZERO else None


def list_branch_equations(statement: Statement) -> list[Constraint]:
    """The equation of each alternative, or nothing unless each alternative is one equation."""
    equations = [item for part in statement if (item := get_only_equation((part,)))]
    return equations if len(equations) == len(statement) else []


def list_expressions(statements: Iterable[Statement]) -> list[Expr]:
    return [constraint.expression for constraint in list_constraints(statements)]


def list_constraints(statements: Iterable[Statement]) -> Iterator[Constraint]:
    for statement in statements:
        for alternative in statement:
            yield from alternative.constraints


def list_certain_constraints(statements: Iterable[Statement]) -> list[Constraint]:
    """The constraints of the statements that have no `or`."""
    return list(list_constraints(statement for statement in statements if len(statement) == 1))


def collect_variables(expressions: Iterable[Expr]) -> list[Symbol]:
    symbols = {symbol for expression in expressions for symbol in expression.free_symbols}
    return sorted((symbol for symbol in symbols if isinstance(symbol, Symbol)), key=str)


def map_constraints(
    constraints: Iterable[Constraint], transform: Callable[[Expr], Expr]
) -> tuple[Constraint, ...]:
    mapped = ((item.signs, *map(transform, item.get_sides())) for item in constraints)
    return tuple(Constraint(left - right, signs, (left, right)) for signs, left, right in mapped)


def substitute_constraints(constraints: Iterable[Constraint], point: Point) -> list[Constraint]:
    return [Constraint(item.expression.xreplace(point), item.signs) for item in constraints]


def map_statement(statement: Statement, transform: Callable[[Expr], Expr]) -> Statement:
    return tuple(
        Alternative(
            map_constraints(alternative.comparisons, transform),
            map_constraints(alternative.restrictions, transform),
        )
        for alternative in statement
    )


def evaluate_constraints(constraints: Iterable[Constraint], point: Point) -> bool | None:
    """Whether every constraint holds at `point`, or None if that cannot be established."""
    result: bool | None = True
    for constraint in constraints:
        sign = get_sign(constraint.expression.xreplace(point))
        if sign is None:
            result = None
        elif sign not in constraint.signs:
            return False
    return result


def evaluate_statement(statement: Statement, point: Point) -> bool | None:
    """Whether `statement` holds at `point`, or None if that cannot be established."""
    results = [evaluate_constraints(alternative.constraints, point) for alternative in statement]
    if True in results:
        return True
    return None if None in results else False


def evaluate_admissibility(conditions: Iterable[Statement], point: Point) -> bool | None:
    """Whether `point` satisfies `conditions` and its variables' assumptions, or None if unknown."""
    results = [evaluate_statement(condition, point) for condition in conditions]
    for variable, value in point.items():
        results += [
            getattr(value, f"is_{name}") for name in _ASSUMPTIONS if variable.assumptions0.get(name)
        ]
    if False in results:
        return False
    return None if None in results else True
