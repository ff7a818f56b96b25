"""Builds statements and values from the JSON of `checkProtocol.ts`."""

from collections.abc import Iterable
from typing import TypedDict

from sympy import Determinant

from ..arithmetic import is_matrix
from ..builder import build_object
from ..context import RequestContext
from ..errors import RefusalError
from ..real_analysis.signs import NONZERO, SIGNS_BY_OPERATOR
from .entries import list_entries
from .statements import Alternative, Constraint, Statement
from .values import Value
from .variables import expand_matrix_symbols


class ComparisonJson(TypedDict):
    left: str
    operator: str
    right: str


class AlternativeJson(TypedDict):
    comparisons: list[ComparisonJson]
    restrictions: list[ComparisonJson]


class ValueJson(TypedDict):
    expression: str
    restrictions: list[ComparisonJson]


def build_value(value: ValueJson, context: RequestContext) -> Value:
    formula = build_object(value["expression"], context)
    return Value(formula, _build_restrictions(value["restrictions"], context))


def build_statement(alternatives: Iterable[AlternativeJson], context: RequestContext) -> Statement:
    return tuple(
        Alternative(
            _build_comparisons(alternative["comparisons"], context),
            _build_restrictions(alternative["restrictions"], context),
        )
        for alternative in alternatives
    )


def _build_restrictions(
    restrictions: Iterable[ComparisonJson], context: RequestContext
) -> tuple[Constraint, ...]:
    constraints: list[Constraint] = []
    for restriction in restrictions:
        operand = build_object(restriction["left"], context)
        if not is_matrix(operand):
            constraints += _build_comparisons([restriction], context)
        elif restriction["operator"] == "!=":
            # The restriction of a negative power: the matrix has an inverse.
            determinant = expand_matrix_symbols(Determinant(operand)).doit()
            constraints.append(Constraint(determinant, NONZERO))
    return tuple(constraints)


def _build_comparisons(
    comparisons: Iterable[ComparisonJson], context: RequestContext
) -> tuple[Constraint, ...]:
    """An equation between matrices gives one constraint per entry."""
    constraints: list[Constraint] = []
    for comparison in comparisons:
        left, right = (build_object(comparison[side], context) for side in ("left", "right"))
        operator = comparison["operator"]
        # Opposite a matrix, 0 is the zero matrix.
        if is_matrix(left) != is_matrix(right) and 0 in (left, right):
            left, right = (0 * right, right) if left == 0 else (left, 0 * left)
        left, right = list_entries(left), list_entries(right)
        if not (
            left and right and left.shape == right.shape and (operator == "=" or not left.shape)
        ):
            raise RefusalError("These sides can’t be compared")
        constraints += [
            Constraint(first - second, SIGNS_BY_OPERATOR["==" if operator == "=" else operator])
            for first, second in zip(left.values, right.values, strict=True)
        ]
    return tuple(constraints)
