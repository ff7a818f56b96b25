"""Solve and Isolate."""

from collections.abc import Sequence
from dataclasses import replace

import sympy
from sympy import Dummy, Eq, Expr, Gt, Lt, Ne, Rel, Symbol

from ..errors import RefusalError
from ..real_analysis.model import SolverLog, UnsolvableError
from ..real_analysis.reduction import reduce_conditions
from ..real_analysis.relations import make_exact, substitute_sides
from ..solving.answer import map_operands, rewrite_statement, sort_branches
from ..solving.model import Branch, Problem, list_integer_parameters
from ..solving.number_sets import apply_number_sets
from ..solving.regions import merge_intervals
from ..solving.remarks import describe_solution, has_complex_solutions
from ..solving.systems import solve_system
from ..solving.univariate import solve_univariate
from ..statement import Alternatives
from ..symbols import create_real_dummies, create_value_dummies, invert_mapping, is_declared_complex
from .evaluation import convert_to_decimals
from .output import TransformOutput
from .solve_preparation import prepare_problem


def solve_problems(
    operand: list[Problem], variables: list[Symbol], integer_symbols: list[Symbol], is_complex: bool
) -> TransformOutput:
    """Return the values of `variables` that solve any problem of `operand`.

    `integer_symbols` are unused names for the parameters of periodic solutions.
    """
    problems = [prepare_problem(*problem, variables) for problem in operand]
    statement = _join_relations(problems)
    if not all(variable.is_Symbol and variable.is_commutative for variable in variables):
        raise RefusalError("Solve works for numbers, not for matrices")
    has_only_equations = all(isinstance(relation, Eq) for relation in statement)
    if is_complex and not has_only_equations:
        raise RefusalError("Inequalities have no complex solutions")
    is_complex = is_complex or (
        has_only_equations and (statement.has(sympy.I) or any(map(is_declared_complex, variables)))
    )

    try:
        output = _solve_over_domain(problems, variables, integer_symbols, is_complex)
    except UnsolvableError as error:
        raise RefusalError("No closed form was found for the solutions") from error
    if statement.has(sympy.Float):
        output = replace(output, value=_approximate_answer(output.value))
    if is_complex or not has_only_equations:
        return output
    if not any(has_complex_solutions(problem, variables) for problem in problems):
        return output
    notes = [output.note, "There are also complex solutions"]
    note = ". ".join(filter(None, notes)) if output.value.branches else "No real solution"
    return replace(output, note=note, has_complex_solutions=True)


def _approximate_answer(answer: Alternatives) -> Alternatives:
    rows = [
        [map_operands(item, convert_to_decimals) for item in branch] for branch in answer.branches
    ]
    return Alternatives(rows)


def _join_relations(problems: list[Problem]) -> sympy.Tuple:
    return sympy.Tuple(*(relation for relations, _ in problems for relation in relations))


def _solve_over_domain(
    problems: list[Problem],
    variables: list[Symbol],
    integer_symbols: list[Symbol],
    is_complex: bool,
) -> TransformOutput:
    log = SolverLog(is_complex)
    # The unknowns lose their assumptions, which become restrictions, so that none is ignored.
    dummies = {
        variable: Dummy(variable.name, real=not is_complex or None) for variable in variables
    }
    statement = _join_relations(problems)
    dummies |= create_value_dummies(statement, is_real=not is_complex)
    if not is_complex:
        dummies = create_real_dummies(statement.free_symbols) | dummies
    unknowns = [dummies[variable] for variable in variables]

    branches: list[Branch] = []
    for originals, facts in problems:
        # The domain of a real root or logarithm does not restrict complex solutions.
        facts = [fact for fact in facts if not is_complex or isinstance(fact, Eq | Ne)]
        domain = [
            substitute_sides(make_exact(fact), dummies)
            for fact in facts + _list_assumed_bounds(variables)
        ]
        relations = [substitute_sides(make_exact(relation), dummies) for relation in originals]
        if len(unknowns) == 1:
            branches += solve_univariate(relations, domain, unknowns[0], log)
        else:
            branches += solve_system(relations, domain, unknowns, log)
    names = invert_mapping(dummies)
    if len(problems) > 1 and len(unknowns) == 1:
        branches = merge_intervals(branches, unknowns[0])
    branches = [kept for branch in branches for kept in apply_number_sets(branch, names)]
    return _create_answer(sort_branches(branches), log, names, integer_symbols)


def _list_assumed_bounds(variables: Sequence[Symbol]) -> list[Rel]:
    bounds: list[Expr] = []
    for variable in variables:
        facts = {Gt: variable.is_positive, Lt: variable.is_negative, Ne: variable.is_nonzero}
        bounds += [bound(variable, 0, evaluate=False) for bound, fact in facts.items() if fact][:1]
    return bounds


def _create_answer(
    branches: list[Branch], log: SolverLog, names: dict[Expr, Expr], integer_symbols: list[Symbol]
) -> TransformOutput:
    """State the conditions that all branches share once, and the others within their branch."""
    shared = [
        condition
        for condition in (branches[0].conditions if branches else ())
        if all(condition in branch.conditions for branch in branches)
        and not list_integer_parameters([condition])
    ]
    symbol_names = {dummy: name for dummy, name in names.items() if name.is_Symbol}
    assumptions = [substitute_sides(item, symbol_names) for item in log.assumptions + shared]
    reduced = reduce_conditions([item for item in assumptions if item.free_symbols])
    if reduced is None or list_integer_parameters(reduced):
        raise UnsolvableError
    conditions = [substitute_sides(item, names) for item in reduced]

    rows: list[list[Expr]] = []
    parameter_count = 0
    for branch in branches:
        statements = [*branch.statements, *(c for c in branch.conditions if c not in shared)]
        parameters = list_integer_parameters(statements)
        parameter_count = max(parameter_count, len(parameters))
        row_names = names | dict(zip(parameters, integer_symbols, strict=False))
        rows.append([rewrite_statement(statement, row_names) for statement in statements])
    integer_names = [symbol.name for symbol in integer_symbols[:parameter_count]]
    note = describe_solution(
        rows, integer_names, [substitute_sides(e, names) for e in log.exclusions]
    )
    if log.has_whole_arguments:
        note = ". ".join(filter(None, [note, "Factorials are taken of whole numbers only"]))
    return TransformOutput(Alternatives(rows), conditions, note, integer_names)
