"""The methods for equations, inequalities and systems."""

from dataclasses import replace

from ...context import Context
from ...formula.domain import CALCULUS_NAMES
from ...formula.shapes import TRIGONOMETRIC_NAMES, has_plus_minus, is_constant, is_statement
from ...formula.tree import Node, has_call, list_names, walk_nodes
from ...rules import Method, Predicate, RootRule, Step, Table
from ...strategy import find_next_steps
from ...verification.values import have_equal_values
from .. import proofs
from ..expanding import EXPAND_BRACKETS
from ..simplifying import SIMPLIFY
from . import answers, elimination, linear, polynomial, quadratic, systems
from .sides import get_difference, is_equation, is_solved
from .solving import SOLVE, create_solving_table


def _is_algebraic_statement(problem: Node, _context: Context) -> bool:
    has_function = any(part.kind == "undefinedCall" for part in walk_nodes(problem))
    if has_call(problem, "Matrix") and not has_call(problem, "det", "Determinant"):
        return False
    return is_statement(problem) and not has_call(problem, *CALCULUS_NAMES) and not has_function


def _is_identity(problem: Node, context: Context) -> bool:
    if not is_equation(problem) or not has_call(problem, *TRIGONOMETRIC_NAMES):
        return False
    left, right = problem.children
    return _is_algebraic_statement(problem, context) and have_equal_values(left, right, (), context)


def _is_system(problem: Node, context: Context) -> bool:
    return (
        problem.kind == "system"
        and _is_algebraic_statement(problem, context)
        and all(map(is_equation, problem.children))
        and len(problem.children) <= systems.MAX_EQUATION_COUNT
        and len(list_names(problem)) > 1
    )


def _can_substitute(problem: Node, context: Context) -> bool:
    return _is_system(problem, context) and any(map(systems.is_definition, problem.children))


def _can_eliminate(problem: Node, context: Context) -> bool:
    if not _is_system(problem, context):
        return False
    steps = find_next_steps(problem, (elimination.write_standard_forms,), context)
    return elimination.eliminate_unknown(steps[0].result if steps else problem, context) is not None


def _is_quadratic(problem: Node, context: Context) -> bool:
    if (
        not is_equation(problem)
        or not _is_algebraic_statement(problem, context)
        or has_plus_minus(problem)
    ):
        return False
    difference = quadratic.read_quadratic(problem.children[0], problem.children[1], context)
    return difference is not None and difference.degree() == 2 and difference.gen.is_Symbol


def _can_take_square_root(problem: Node, context: Context) -> bool:
    return _is_quadratic(problem, context) and linear.find_single_part(problem, context) is not None


def _can_factor(problem: Node, context: Context) -> bool:
    if not _is_quadratic(problem, context):
        return False
    difference = get_difference(problem.children[0], problem.children[1], context)
    factors = difference.as_poly(context.abstract_node(context.unknown)).factor_list()[1]
    return all(factor.degree() == 1 for factor, _ in factors)


def _can_complete_square(problem: Node, context: Context) -> bool:
    if not _is_quadratic(problem, context) or _can_take_square_root(problem, context):
        return False
    return (
        get_difference(problem.children[0], problem.children[1], context)
        .expand()
        .coeff(context.abstract_node(context.unknown))
        != 0
    )


def _is_other_relation(problem: Node, context: Context) -> bool:
    is_relation = _is_algebraic_statement(problem, context) and not is_constant(problem)
    others = (_is_quadratic, _is_system, _is_identity)
    return is_relation and not any(accepts(problem, context) for accepts in others)


def _expand_problem(line: Node, context: Context) -> list[Step]:
    """A later line that is a product or a square is on its way to the answer, and stays."""
    return find_next_steps(line, EXPAND_BRACKETS, context) if line == context.problem else []


def _bring_to_standard_form(line: Node, context: Context) -> Step | None:
    if not _is_quadratic(line, context) or linear.has_unknown_in_brackets(line, context):
        return None
    return (
        linear.swap_sides(line, context)
        or polynomial.move_all_to_left(line, context)
        or polynomial.divide_by_common_number(line, context)
    )


def _factor_quadratic(line: Node, context: Context) -> list[Step] | None:
    is_ready = _is_quadratic(line, context) and not linear.has_unknown_in_brackets(line, context)
    return (
        polynomial.factor_left_side(line, context)
        if is_ready and line.children[0].kind == "sum"
        else None
    )


def _create_method(method_id: str, label: str, accepts: Predicate, rules: Table) -> Method:
    return Method(method_id, label, accepts, rules, is_solved, answers.describe_check)


_SUBSTITUTION = Method(
    "substitution",
    "Substitution",
    _can_substitute,
    systems.SUBSTITUTION,
    systems.is_system_solved,
)

METHODS = (
    Method(
        "identity",
        "Prove the identity",
        _is_identity,
        (RootRule(proofs.prove_identity),),
        proofs.is_proved,
        lambda _line, _context: "The two sides are the same, so the identity holds.",
    ),
    _SUBSTITUTION,
    Method(
        "elimination",
        "Elimination",
        _can_eliminate,
        elimination.ELIMINATION,
        systems.is_system_solved,
    ),
    replace(_SUBSTITUTION, accepts=_is_system),
    _create_method("squareRoots", "Square roots", _can_take_square_root, SOLVE),
    _create_method(
        "factoring",
        "Factoring",
        _can_factor,
        create_solving_table(
            late_rules=(RootRule(_bring_to_standard_form), RootRule(_factor_quadratic))
        ),
    ),
    _create_method(
        "quadraticFormula",
        "Quadratic formula",
        _is_quadratic,
        create_solving_table(
            late_rules=(
                RootRule(_expand_problem),
                RootRule(_bring_to_standard_form),
                quadratic.apply_formula,
            )
        ),
    ),
    _create_method(
        "completingSquare",
        "Completing the square",
        _can_complete_square,
        create_solving_table((quadratic.complete_square,), (RootRule(_expand_problem),)),
    ),
    _create_method("solve", "Solve", _is_other_relation, SOLVE),
    Method(
        "simplifySides",
        "Simplify",
        lambda problem, context: _is_algebraic_statement(problem, context) and is_constant(problem),
        SIMPLIFY,
    ),
)
