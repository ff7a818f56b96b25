"""Evaluation that answers for the general case and states its conditions, as a textbook does."""

from sympy import (
    Add,
    Basic,
    Derivative,
    Determinant,
    Integral,
    Limit,
    MatrixBase,
    MatrixExpr,
    Mul,
    NDimArray,
    Pow,
    Product,
    Rel,
    Subs,
    Sum,
    Trace,
    Tuple,
)

from ..errors import NoValueError, RefusalError
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import substitute_sides
from ..real_analysis.signs import is_true
from ..values import Formula
from .bound_conditions import require_for_indexes, restrict_limit
from .corners import list_corner_conditions
from .derivatives import compute_derivative
from .integrals import evaluate_integral
from .limit_parameters import evaluate_limit
from .sums import evaluate_sum, require_ordered_ranges


def evaluate_generic_case(operand: Formula, conditions: list[Rel]) -> Formula:
    """Compute every unevaluated construct of `operand`, innermost first.

    Append to `conditions` the relations that the value relies on. Raise `RefusalError` if a part
    has no closed form, and `NoValueError` if it has no value.
    """
    found: list[Rel] = []
    value = _evaluate_tree(operand, found)
    relations = [
        item for item in found if item.is_Relational and item.free_symbols <= operand.free_symbols
    ]
    reduced = reduce_conditions(relations)
    if reduced is None:
        raise RefusalError("This needs conditions that can never hold together")
    conditions += reduced
    return value


def _evaluate_tree(value: Formula, conditions: list[Rel]) -> Formula:
    if isinstance(value, MatrixBase | NDimArray):
        return value.applyfunc(lambda entry: _evaluate_tree(entry, conditions))
    if not isinstance(value, Basic) or not value.args:
        return value
    if isinstance(value, Sum | Product):
        require_ordered_ranges(value)
    inner: list[Rel] = []
    arguments = tuple(_evaluate_argument(value, argument, inner) for argument in value.args)
    node = value if arguments == value.args else value.func(*arguments)
    match node:
        case Limit():
            node, required = restrict_limit(inner, node)
            conditions += required
            return evaluate_limit(node, conditions)
        case Integral():
            return evaluate_integral(node, conditions, inner)
        case Sum() | Product():
            for index, lower, upper in node.limits:
                inner = require_for_indexes(inner, index, lower, upper)
            conditions += inner
            return evaluate_sum(node, conditions)
    conditions += inner
    match node:
        case Derivative():
            conditions += list_corner_conditions(node)
            return compute_derivative(node.expr, node.variable_count)
        case Determinant() | Subs() | MatrixExpr() | Trace():
            return node.doit()
        case Add() | Mul() | Pow() | Tuple():
            # `doit` would multiply out the `2*(x + 3)` that a call of `factor` returned.
            return node
        case _:
            return node.doit(deep=False)


def _evaluate_argument(parent: Basic, argument: Basic, conditions: list[Rel]) -> Formula:
    # The derivative of an integral needs no antiderivative.
    if isinstance(parent, Derivative) and isinstance(argument, Integral):
        return argument
    if not (isinstance(parent, Subs) and argument is parent.expr):
        return _evaluate_tree(argument, conditions)
    found: list[Rel] = []
    value = _evaluate_tree(argument, found)
    point = dict(zip(parent.variables, parent.point, strict=True))
    for relation in (substitute_sides(condition, point) for condition in found):
        if not relation.free_symbols and not is_true(relation):
            raise NoValueError("This is undefined at that point")
        conditions.append(relation)
    return value
