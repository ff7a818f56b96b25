"""The tasks that an expression can stand for, with the most natural one first."""

from dataclasses import replace

from ..context import Context
from ..formula.domain import CALCULUS_NAMES
from ..formula.shapes import (
    TRIGONOMETRIC_NAMES,
    has_brackets,
    has_plus_minus,
    is_constant,
    is_literal,
    is_matrix,
    is_statement,
)
from ..formula.tree import Node, has_call, is_call, is_sum, split_quotient, split_sign, walk_nodes
from ..rules import Method, RootRule, Table
from . import division, identities, logarithms, matrices, row_reduction
from .factoring import FACTOR, is_reducible, take_out_bracket
from .fractions import describe_mixed_number
from .numbers import multiply_numbers
from .partial_fractions import split_into_partial_fractions
from .powers import evaluate_exponent
from .relations.sides import is_solved
from .relations.solving import SOLVE
from .scientific_notation import compute_in_scientific_notation
from .simplifying import EXPAND, SIMPLIFY

_SCHOOL_FUNCTION_NAMES = (
    *TRIGONOMETRIC_NAMES,
    "asin",
    "acos",
    "atan",
    "Abs",
    "cbrt",
    "factorial",
    "log",
    "root",
    "sqrt",
)


def _is_scalar(problem: Node, _context: Context) -> bool:
    is_collection = any(part.kind in ("tuple", "list") for part in walk_nodes(problem))
    return not (is_statement(problem) or is_collection or has_call(problem, *CALCULUS_NAMES))


def _is_simplified(line: Node, context: Context) -> bool:
    """False where only the engine can go on, as with `gcd(12, 18)`, `2**100` or `(x + 1)**50`."""
    is_large_power = line.kind == "power" and (
        has_brackets(line) or all(map(is_literal, line.children))
    )
    calls = (part.text for part in walk_nodes(line) if part.kind == "call")
    return all(name in _SCHOOL_FUNCTION_NAMES for name in calls) and not (
        is_large_power and line == context.problem
    )


def _is_algebraic(problem: Node, context: Context) -> bool:
    return _is_scalar(problem, context) and not is_constant(problem) and not has_plus_minus(problem)


def _is_trigonometric(problem: Node, context: Context) -> bool:
    return _is_scalar(problem, context) and has_call(problem, *TRIGONOMETRIC_NAMES)


def _has_variable_angle(problem: Node, context: Context) -> bool:
    return _is_trigonometric(problem, context) and not all(
        map(is_constant, identities.list_angles(problem))
    )


def _is_in_scientific_notation(problem: Node, context: Context) -> bool:
    return compute_in_scientific_notation(problem, context) is not None


def _has_sum(problem: Node, context: Context) -> bool:
    return _is_algebraic(problem, context) and any(map(is_sum, walk_nodes(problem)))


def _is_factored(line: Node, _context: Context) -> bool:
    return not is_sum(line)


def _is_quotient(problem: Node, context: Context) -> bool:
    return _has_sum(problem, context) and split_sign(problem)[1].kind == "quotient"


def _is_polynomial_division(problem: Node, context: Context) -> bool:
    """A long numerator over a short denominator is divided, even if factoring would cancel it."""
    if problem.kind != "quotient" or not _is_quotient(problem, context):
        return False
    numerator, denominator = problem.children
    if not is_sum(numerator) or any(map(has_brackets, numerator.children)):
        return False
    if not has_brackets(denominator):
        return (
            not is_constant(denominator) and context.abstract_node(problem).cancel().is_polynomial()
        )
    polynomials = division.read_rational_function(problem, context)
    is_long = polynomials and polynomials[0].degree() > max(2, polynomials[1].degree())
    return bool(is_long) and is_sum(denominator) and len(numerator.children) > 2


def _has_several_denominators(problem: Node, context: Context) -> bool:
    denominator = split_quotient(problem)[1]
    return (
        _is_quotient(problem, context)
        and has_brackets(denominator)
        and is_reducible(context.abstract_node(denominator))
    )


def _has_common_bracket(problem: Node, context: Context) -> bool:
    """`x*(x + 1) + 2*(x + 1)` asks to be factored, and `3*(x + 1) + 2*(x + 1)` does not."""
    step = (
        _is_algebraic(problem, context) and is_sum(problem) and take_out_bracket(problem, context)
    )
    return bool(step) and not is_constant(step.result.children[-1])


def _has_matrix(problem: Node, _context: Context) -> bool:
    return (
        has_call(problem, "Matrix")
        and not is_statement(problem)
        and not has_call(problem, *CALCULUS_NAMES)
    )


def _is_matrix_arithmetic(problem: Node, context: Context) -> bool:
    return _has_matrix(problem, context) and not is_call(problem, "eigenvals", "rref")


def _is_evaluated(line: Node, _context: Context) -> bool:
    return is_matrix(line) or not has_call(line, "Matrix")


def _is_reducible_matrix(problem: Node, _context: Context) -> bool:
    rows = matrices.read_rows(problem.children[0] if is_call(problem, "rref") else problem)
    return rows is not None and 1 < len(rows) <= row_reduction.MAX_ROW_COUNT


def _is_square_matrix(problem: Node, _context: Context) -> bool:
    return matrices.read_square_rows(problem) is not None


def _has_eigenvalues(problem: Node, context: Context) -> bool:
    return _is_square_matrix(
        problem.children[0] if is_call(problem, "eigenvals") else problem, context
    )


_DIVIDE: Table = (RootRule(division.divide_each_term), RootRule(division.continue_division))
_DIVISION = Method("divide", "Divide", _is_polynomial_division, _DIVIDE)

METHODS = (
    Method(
        "trigonometry",
        "Simplify",
        _has_variable_angle,
        (RootRule(identities.simplify_with_identities),),
    ),
    Method(
        "exactValue",
        "Exact value",
        lambda problem, context: _is_trigonometric(problem, context) and is_constant(problem),
        (*identities.EXACT_VALUE_RULES, *SIMPLIFY),
    ),
    Method(
        "scientific",
        "Scientific notation",
        _is_in_scientific_notation,
        (RootRule(compute_in_scientific_notation), evaluate_exponent, multiply_numbers),
    ),
    _DIVISION,
    Method("factor", "Factor", _has_common_bracket, FACTOR),
    Method("simplify", "Simplify", _is_scalar, SIMPLIFY, _is_simplified, describe_mixed_number),
    Method(
        "partialFractions",
        "Partial fractions",
        _has_several_denominators,
        (RootRule(division.continue_division), split_into_partial_fractions),
    ),
    replace(_DIVISION, accepts=_is_quotient),
    Method("factor", "Factor", _has_sum, FACTOR, _is_factored),
    Method(
        "completeSquare",
        "Complete the square",
        _is_algebraic,
        (RootRule(division.complete_square), RootRule(division.combine_constants)),
    ),
    Method(
        "expandLogarithms",
        "Expand the logarithms",
        lambda problem, context: _is_scalar(problem, context) and has_call(problem, "log"),
        (
            *logarithms.INVERSE_RULES,
            logarithms.expand_logarithm,
            *EXPAND,
            logarithms.write_number_as_power,
        ),
    ),
    Method(
        "expandAngles",
        "Expand",
        _has_variable_angle,
        (*identities.ADDITION_RULES, RootRule(identities.expand_multiple_angle), *SIMPLIFY),
    ),
    Method(
        "matrixArithmetic",
        "Work it out",
        _is_matrix_arithmetic,
        matrices.MATRIX_RULES,
        _is_evaluated,
    ),
    Method(
        "rowReduction", "Row reduce", _is_reducible_matrix, (RootRule(row_reduction.reduce_rows),)
    ),
    Method(
        "determinant",
        "Determinant",
        _is_square_matrix,
        (RootRule(matrices.apply_determinant), *matrices.MATRIX_RULES),
        _is_evaluated,
    ),
    Method(
        "inverse",
        "Inverse",
        _is_square_matrix,
        (RootRule(matrices.apply_inverse), *matrices.MATRIX_RULES),
        _is_evaluated,
    ),
    Method(
        "eigenvalues",
        "Eigenvalues",
        _has_eigenvalues,
        (RootRule(matrices.write_characteristic_equation), *SOLVE),
        is_solved,
    ),
)
