"""Builds statements and values from the JSON of `checkProtocol.ts`."""

from collections.abc import Iterable
from typing import Literal, TypedDict

from sympy import Basic, Determinant, Expr, S, Symbol

from ..arithmetic import is_matrix
from ..builder import build_object
from ..context import RequestContext
from ..errors import NoValueError, RefusalError
from ..real_analysis.relations import get_exact_values
from ..real_analysis.signs import NONZERO
from ..values import Formula
from .entries import list_entries
from .lines import LinePair, StatementPair, ValuePair
from .rounding import DecimalJson
from .statements import Alternative, Constraint, Statement, create_constraint, list_expressions
from .values import Value
from .variables import expand_matrix_symbols
from .wrong_part import Part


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


class StatementPairJson(TypedDict):
    kind: Literal["statements"]
    previous: list[AlternativeJson]
    next: list[AlternativeJson]
    proviso: dict[str, object] | None


class ValuePairJson(TypedDict):
    kind: Literal["values"]
    previous: list[ValueJson]
    next: list[ValueJson]
    proviso: dict[str, object] | None


PairJson = StatementPairJson | ValuePairJson


class PartJson(TypedDict):
    path: str
    size: int
    isCopied: bool
    isSideCopied: bool
    original: str
    template: str
    # The next line with the hole in it, of the same kind as the first reading.
    next: list[AlternativeJson] | list[ValueJson]


class CheckArguments(TypedDict):
    readings: list[PairJson]
    decimals: list[DecimalJson]
    parts: list[PartJson]
    holeName: str
    conditions: list[list[AlternativeJson]]
    hasComplexVariables: bool
    usesDegrees: bool
    comparesRows: bool


def has_complex_solutions(pair: PairJson, context: RequestContext) -> bool:
    """Whether the next line brings in `i`. An inequality always speaks of real numbers."""
    if pair["kind"] != "statements":
        return False
    alternatives = [*pair["previous"], *pair["next"]]
    operators = {item["operator"] for part in alternatives for item in part["comparisons"]}
    expressions = list_expressions([build_statement(pair["next"], context)])
    return operators <= {"=", "!="} and any(item.has(S.ImaginaryUnit) for item in expressions)


def build_pair(pair: PairJson, context: RequestContext, has_complex_solutions: bool) -> LinePair:
    if pair["kind"] == "values":
        lines = (pair["previous"], pair["next"])
        return ValuePair(*([_build_value(item, context) for item in line] for line in lines))
    statements = [build_statement(line, context) for line in (pair["previous"], pair["next"])]
    return StatementPair(
        *(map(_drop_real_restrictions, statements) if has_complex_solutions else statements)
    )


def build_part(part: PartJson, context: RequestContext, hole: Symbol) -> Part:
    original, template = (_build_exactly(part[key], context) for key in ("original", "template"))
    if not all(isinstance(item, Expr) and not is_matrix(item) for item in (original, template)):
        raise RefusalError("Only a number or a scalar formula can be corrected")
    return Part(
        part["path"], part["size"], part["isCopied"], part["isSideCopied"], original, template, hole
    )


def _drop_real_restrictions(statement: Statement) -> Statement:
    return tuple(
        Alternative(
            alternative.comparisons,
            tuple(item for item in alternative.restrictions if not item.is_inequality),
        )
        for alternative in statement
    )


def _build_exactly(text: str, context: RequestContext) -> Formula:
    """A formula with no value, such as `1/0`, is NaN. A Float is the rational that it spells."""
    try:
        formula = build_object(text, context)
    except NoValueError:
        return S.NaN
    return formula.xreplace(get_exact_values(formula)) if isinstance(formula, Basic) else formula


def _build_value(value: ValueJson, context: RequestContext) -> Value:
    formula = _build_exactly(value["expression"], context)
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
        left, right = (_build_exactly(comparison[side], context) for side in ("left", "right"))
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
            create_constraint(first, second, "==" if operator == "=" else operator)
            for first, second in zip(left.values, right.values, strict=True)
        ]
    return tuple(constraints)
