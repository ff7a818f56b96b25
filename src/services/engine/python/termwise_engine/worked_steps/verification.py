"""Tests the last line of a solution against its problem, with numbers and without any rule."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from sympy import Expr, Integral, Rational, Symbol, check_assumptions, exp, flatten
from sympy.core.function import AppliedUndef

from ..arithmetic import is_matrix
from ..calculus.derivatives import compute_derivative
from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..numeric import compile_real_function
from ..real_analysis.signs import approximate_number
from .context import Context
from .formula.domain import CALCULUS_NAMES, Point, holds_at, is_defined_at, list_branches
from .formula.shapes import is_statement
from .formula.tree import (
    Node,
    create_symbol,
    has_call,
    is_call,
    list_names,
    list_parts,
    walk,
)
from .rules import Step

# Irregular values, so that no pole or coincidence of a textbook problem falls on them.
_SAMPLES = [Rational(value, 97) for value in (41, 233, -67, 139, 713, -311, 17, 1301, -829)]
_POINT_COUNT = 3
_TOLERANCE = 1e-9
_SCAN_GRID = [index / 8 + 0.0137 for index in range(-100, 101)]
_BISECTION_COUNT = 45
# A crossing is rounded to a fraction, so that a hole such as that of `(x**2 - 4)/(x - 2)` is hit.
_MAX_DENOMINATOR = 10**5
_PERIOD_INDEXES = range(-30, 31)


def is_correct_solution(line: Node, steps: Sequence[Step], context: Context) -> bool:
    """Whether the last of `steps` is equivalent to `line`.

    A step that makes something new takes the place of `line`.
    """
    # A later line of an integral lacks its constant, and may be in terms of a substitution.
    has_same_shape = is_statement(line) == is_statement(context.problem)
    start = context.problem if has_call(context.problem, "Integral") and has_same_shape else line
    problem = next((step.result for step in reversed(steps) if not step.is_equivalent), start)
    answer, conditions = steps[-1].result, steps[-1].conditions
    return problem == answer or _are_equivalent(problem, answer, conditions, context)


def _are_equivalent(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    if not is_statement(problem):
        return have_equal_values(problem, answer, conditions, context)
    has_same_shape = answer.kind == "relation" and problem.operators == answer.operators
    if has_same_shape and all(
        first == second or have_equal_values(first, second, conditions, context)
        for first, second in zip(problem.children, answer.children, strict=True)
    ):
        return True
    if has_same_shape and is_call(answer.children[0], "Derivative"):
        return _is_implicit_derivative(problem, answer, context)
    return _have_equal_solutions(problem, answer, conditions, context)


def _is_implicit_derivative(problem: Node, answer: Node, context: Context) -> bool:
    """Whether the value that `answer` gives a derivative makes the sides of `problem` equal."""
    derivative, slope = map(context.compute, answer.children)
    left, right = (
        context.write(evaluate_calculus(context.compute(side)).xreplace({derivative: slope}))
        for side in problem.children
    )
    return have_equal_values(left, right, (), context)


def _list_points(nodes: Sequence[Node], context: Context) -> Iterator[dict[Symbol, Expr]]:
    """Yield values for all symbols: first in one mix of signs after another, then positive."""
    names = dict.fromkeys(name for node in nodes for name in list_names(node))
    symbols = [context.compute(create_symbol(name)) for name in names]
    for samples in (_SAMPLES, [abs(sample) for sample in _SAMPLES]):
        for offset in range(len(samples) if symbols else 1):
            values = (samples[(offset + 2 * index) % len(samples)] for index in range(len(symbols)))
            yield {
                symbol: _fit_assumptions(value, symbol)
                for symbol, value in zip(symbols, values, strict=True)
            }


def _fit_assumptions(value: Expr, symbol: Symbol) -> Expr:
    magnitude = abs(value).ceiling() if symbol.is_integer else abs(value)
    is_negative = symbol.is_negative or (value < 0 and not symbol.is_nonnegative)
    return -magnitude if is_negative else magnitude


def _meets_conditions(conditions: Sequence[Node], point: Point, context: Context) -> bool:
    relations = [item for item in conditions if not is_call(item, "Contains")]
    is_allowed = all(
        check_assumptions(value, symbol) is not False
        for symbol, value in point.items()
        if value.is_real
    )
    return is_allowed and all(holds_at(item, point, context.calculator) for item in relations)


def have_equal_values(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    if is_statement(answer) or len(list_branches(problem)) != len(list_branches(answer)):
        return False
    pairs = [
        pair
        for branches in zip(list_branches(problem), list_branches(answer), strict=True)
        for pair in _pair_entries(*map(context.compute, branches))
    ]
    points = [
        point
        for point in _list_points([problem, answer, *conditions], context)
        if _meets_conditions(conditions, point, context)
    ]
    # A problem that is real nowhere, such as `sqrt(-4)`, is compared as a complex number.
    real_points = [point for point in points if is_defined_at(problem, point, context.calculator)]
    match_count = 0
    for point in real_points or points:
        values = [[approximate_number(value.xreplace(point)) for value in pair] for pair in pairs]
        if has_call(problem, *CALCULUS_NAMES) and not all(v.is_extended_real for v, _ in values):
            continue
        if not all(_is_close(expected, actual) for expected, actual in values):
            return False
        match_count += 1
        if match_count == _POINT_COUNT:
            break
    return match_count > 0


def _pair_entries(problem: Expr, answer: Expr) -> list[tuple[Expr, Expr]]:
    """Evaluate both values. An indefinite integral is compared by its derivative."""
    values = [_choose_functions(value) for value in (problem, answer)]
    while indefinite := [item for item in values[0].atoms(Integral) if len(item.limits[-1]) == 1]:
        variable = max(indefinite, key=lambda integral: integral.count_ops()).limits[-1][0]
        if any(not item.free_symbols >= {variable} for item in indefinite):
            break
        derivatives = [compute_derivative(value, [(variable, 1)]) for value in values]
        if derivatives[0].has(*indefinite):
            break
        values = derivatives
    expected, actual = (evaluate_generic_case(value, []) for value in values)
    if is_matrix(expected):
        return list(zip(flatten(expected), flatten(actual), strict=True))
    return [(expected, actual)]


def _choose_functions(value: Expr) -> Expr:
    """Replace each undefined function with a smooth one that depends on its name."""
    return value.replace(
        lambda node: isinstance(node, AppliedUndef),
        lambda call: exp(sum(call.args) / 5) + Rational(sum(map(ord, call.name)), 100),
    )


def _is_close(expected: Expr, actual: Expr) -> bool:
    if not (expected.is_finite and actual.is_finite):
        return expected == actual and bool(expected.is_extended_real)
    return bool(abs(expected - actual) <= _TOLERANCE * abs(expected))


def _have_equal_solutions(
    problem: Node, answer: Node, conditions: Sequence[Node], context: Context
) -> bool:
    """The answer's values must solve the problem, and the two must agree at other points."""
    calculator = context.calculator
    unknown = context.compute(context.unknown)
    integers = [
        context.compute(item.children[0]) for item in conditions if is_call(item, "Contains")
    ]
    # A step's condition on the unknown must hide neither a lost solution nor a false one.
    given = [
        item for item in conditions if item in context.conditions or not context.has_unknown(item)
    ]
    checked_count = 0
    for sample in _list_points([problem, answer, *conditions], context):
        if not _meets_conditions(given, sample, context):
            continue
        base = sample | dict.fromkeys(integers, Rational(checked_count - 1))
        points = [base, *_list_boundary_points(answer, base, context)]
        if checked_count == 0:
            points += [base | {unknown: value} for value in _SAMPLES]
        for point in points:
            if not _meets_conditions(given, point, context):
                continue
            if holds_at(answer, point, calculator) != holds_at(problem, point, calculator):
                return False
        if checked_count == 0 and _has_lost_root(problem, answer, base, integers, context):
            return False
        checked_count += 1
        if checked_count == _POINT_COUNT or len(sample) == 1:
            break
    return checked_count > 0


def _list_boundary_points(answer: Node, base: Point, context: Context) -> Iterator[Point]:
    """Yield the point that each case of `answer` names, and those at and beside each bound."""
    for case in list_parts("disjunction", answer):
        relations = [part for part in list_parts("system", case) if part.kind == "relation"]
        if relations and all(relation.operators == ("=",) for relation in relations):
            sides = [tuple(map(context.compute, relation.children)) for relation in relations]
            yield {
                **base,
                **{name: value.xreplace(base) for name, value in sides if name.is_Symbol},
            }
            continue
        bounds = [side for item in relations for side in item.children if side != context.unknown]
        for bound in bounds:
            for offset in (0, Rational(-1, 1000), Rational(1, 1000)):
                value = context.compute(bound).xreplace(base) + offset
                yield {**base, context.compute(context.unknown): value}


def _has_lost_root(
    problem: Node, answer: Node, base: Point, integers: Sequence[Symbol], context: Context
) -> bool:
    """Whether the sides of a single relation cross at a value that `answer` does not mention."""
    if problem.kind != "relation" or len(problem.children) != 2 or is_call(answer, "Contains"):
        return False
    unknown = context.compute(context.unknown)
    parameters = {symbol: value for symbol, value in base.items() if symbol != unknown}
    bounds = [
        context.compute(side)
        for relation in walk(answer)
        if relation.kind == "relation"
        for side in relation.children
        if not context.has_unknown(side)
    ]
    known_roots = [
        complex(bound.xreplace(parameters | dict.fromkeys(integers, Rational(index))))
        for bound in bounds
        for index in (_PERIOD_INDEXES if bound.has(*integers) else [0])
    ]
    for branch in list_branches(problem):
        left, right = (evaluate_calculus(context.compute(side)) for side in branch.children)
        for root in _list_crossings((left - right).xreplace(parameters), unknown):
            point = {**base, unknown: Rational(root).limit_denominator(_MAX_DENOMINATOR)}
            is_known = any(abs(root - known) < 1e-4 for known in known_roots)
            is_allowed = _meets_conditions(context.conditions, point, context)
            if not is_known and is_allowed and is_defined_at(branch, point, context.calculator):
                return True
    return False


def _list_crossings(expression: Expr, variable: Symbol) -> Iterator[float]:
    """Yield the values near 0 at which `expression` passes through 0."""
    function = compile_real_function(expression, variable)
    for (lower, lower_value), (upper, upper_value) in pairwise(
        (x, function(x)) for x in _SCAN_GRID
    ):
        if not lower_value * upper_value < -_TOLERANCE:
            continue
        for _ in range(_BISECTION_COUNT):
            middle = (lower + upper) / 2
            lower, upper = (
                (middle, upper) if function(middle) * lower_value > 0 else (lower, middle)
            )
        if abs(function(lower)) < _TOLERANCE:
            yield lower
