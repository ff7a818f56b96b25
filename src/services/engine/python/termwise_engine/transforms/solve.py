"""Solve and Isolate."""

from collections.abc import Iterable, Sequence
from itertools import chain
from typing import Any

import sympy
from sympy import And, Dummy, Eq, Gt, Lt, Ne, S

from ..calculus.evaluation import evaluate_calculus
from ..conditions.implication import list_relations
from ..conditions.reduction import list_facts, reduce_conditions
from ..errors import RefusalError
from ..printer import print_source
from ..solving.answer import list_operands, rewrite_statement, sort_branches
from ..solving.fallback import locate_sign_changes
from ..solving.model import Branch, SolverLog, UnsolvableError
from ..solving.systems import solve_system
from ..solving.truth import substitute
from ..solving.univariate import solve_univariate
from ..statement import Alternatives, Chain
from ..symbols import create_real_dummies, invert_mapping, is_declared_complex
from .output import TransformOutput

_MAX_LISTED_ZERO_COUNT = 3


# Relations that hold together, and the restrictions on their symbols.
Problem = tuple[list[Any], list[Any]]


def solve(
    operand: list[Problem], variables: list[Any], integer_symbols: list[Any], is_complex: bool
) -> TransformOutput:
    """Return the values of `variables` that solve any problem of `operand`.

    `integer_symbols` are unused names for the parameters of periodic solutions.
    """
    problems = [
        (_list_scalar_relations(relations), list_facts(_flatten(map(list_relations, restrictions))))
        for relations, restrictions in operand
    ]
    statement = sympy.Tuple(*_flatten(relations for relations, _ in problems))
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
        raise RefusalError(_describe_unsolvable(statement, variables)) from error
    if is_complex or not has_only_equations:
        return output
    if not any(_has_complex_solutions(problem, variables) for problem in problems):
        return output
    note = "There are also complex solutions" if output.value.branches else "No real solution"
    return TransformOutput(output.value, output.conditions, note, output.integer_names, True)


def _flatten(lists: Iterable[list[Any]]) -> list[Any]:
    return list(chain.from_iterable(lists))


def _list_scalar_relations(alternative: list[Any]) -> list[Any]:
    relations: list[Any] = []
    for statement in alternative:
        for part in statement.args if isinstance(statement, And) else [statement]:
            if not getattr(part, "is_Relational", False):
                raise RefusalError("Solve needs an equation or an inequality")
            relations += _split_matrix_equation(
                part.func(*map(_evaluate_side, part.args), evaluate=False)
            )
    return relations


def _evaluate_side(side: Any) -> Any:
    value = evaluate_calculus(side)
    return value.as_explicit() if isinstance(value, sympy.MatrixExpr) else value


def _split_matrix_equation(relation: Any) -> list[Any]:
    left, right = relation.args
    if not left.is_Matrix and not right.is_Matrix:
        return [relation]
    difference = left if right == 0 else left - right
    return [relation.func(entry, 0, evaluate=False) for entry in difference]


def _solve_over_domain(
    problems: list[Problem],
    variables: list[Any],
    integer_symbols: list[Any],
    is_complex: bool,
) -> TransformOutput:
    log = SolverLog(is_complex)
    # The unknowns lose their assumptions, which become restrictions, so that none is ignored.
    dummies = {
        variable: Dummy(variable.name, real=not is_complex or None) for variable in variables
    }
    if not is_complex:
        relations = sympy.Tuple(*_flatten(relations for relations, _ in problems))
        dummies = create_real_dummies(relations.free_symbols) | dummies
    unknowns = [dummies[variable] for variable in variables]

    branches: list[Branch] = []
    for originals, facts in problems:
        # The domain of a real root or logarithm does not restrict complex solutions.
        facts = [fact for fact in facts if not is_complex or isinstance(fact, Eq | Ne)]
        domain = [substitute(fact, dummies) for fact in facts + _list_assumed_bounds(variables)]
        relations = [substitute(relation, dummies) for relation in originals]
        if len(unknowns) == 1:
            branches += solve_univariate(relations, domain, unknowns[0], log)
        else:
            branches += solve_system(relations, domain, unknowns, log)
    names = invert_mapping(dummies)
    branches = [branch for branch in sort_branches(branches) if _meets_assumptions(branch, names)]
    return _create_output(branches, log, names, integer_symbols)


def _list_assumed_bounds(variables: Sequence[Any]) -> list[Any]:
    bounds: list[Any] = []
    for variable in variables:
        facts = {Gt: variable.is_positive, Lt: variable.is_negative, Ne: variable.is_nonzero}
        bounds += [bound(variable, 0, evaluate=False) for bound, fact in facts.items() if fact][:1]
    return bounds


def _meets_assumptions(branch: Branch, names: dict[Any, Any]) -> bool:
    return all(
        sympy.check_assumptions(statement.args[1], names[statement.args[0]]) is not False
        for statement in branch.statements
        if isinstance(statement, Eq)
    )


def _create_output(
    branches: list[Branch], log: SolverLog, names: dict[Any, Any], integer_symbols: list[Any]
) -> TransformOutput:
    """State the conditions that all branches share once, and the others within their branch."""
    shared = [
        condition
        for condition in (branches[0].conditions if branches else ())
        if all(condition in branch.conditions for branch in branches)
        and not _list_integer_parameters([condition])
    ]
    assumptions = [substitute(relation, names) for relation in log.assumptions + shared]
    conditions = reduce_conditions([item for item in assumptions if item.free_symbols])
    if conditions is None or _list_integer_parameters(conditions):
        raise UnsolvableError

    rows: list[list[Any]] = []
    parameter_count = 0
    for branch in branches:
        statements = [*branch.statements, *(c for c in branch.conditions if c not in shared)]
        parameters = _list_integer_parameters(statements)
        parameter_count = max(parameter_count, len(parameters))
        row_names = names | dict(zip(parameters, integer_symbols, strict=False))
        rows.append([rewrite_statement(statement, row_names) for statement in statements])
    integer_names = [symbol.name for symbol in integer_symbols[:parameter_count]]
    note = _describe_solution(rows, integer_names, [substitute(e, names) for e in log.exclusions])
    return TransformOutput(Alternatives(rows), conditions, note, integer_names)


def _list_integer_parameters(statements: Sequence[Any]) -> list[Any]:
    parameters = {
        symbol
        for statement in statements
        for operand in list_operands(statement)
        for symbol in operand.free_symbols
        if symbol.is_Dummy and symbol.is_integer
    }
    return sorted(parameters, key=lambda symbol: symbol.dummy_index)


def _describe_solution(
    rows: list[list[Any]], integer_names: list[str], exclusions: list[Any]
) -> str | None:
    if not rows and exclusions:
        values = " and ".join(map(print_source, exclusions))
        return f"No solution: the equation is undefined or ruled out at {values}"
    if not rows:
        return "No solution"
    if integer_names:
        return f"{' and '.join(integer_names)} can be any integer"
    first = rows[0][0]
    if len(rows[0]) == 1 and isinstance(first, Chain) and first.operands[0] is S.NegativeInfinity:
        return "Every real number is a solution"
    if any(operand.has(sympy.CRootOf) for row in rows for operand in list_operands(row[0])):
        return "These roots have no simple closed form; Numeric value gives their decimals"
    return None


def _has_complex_solutions(problem: Problem, variables: list[Any]) -> bool:
    """Whether numeric polynomial equations have a solution that is not real."""
    relations, facts = problem
    statement = sympy.Tuple(*relations)
    if statement.free_symbols != set(variables) or any(item.is_real for item in variables):
        return False
    numerators = [sympy.numer(sympy.together(item.lhs - item.rhs)) for item in statement]
    if not all(numerator.is_polynomial(*variables) for numerator in numerators):
        return False
    if len(variables) > 1:
        basis: Any = sympy.groebner(numerators, *variables, order="lex")
        numerators = basis.exprs[-1:] if basis.is_zero_dimensional else []
    poles = [fact.lhs - fact.rhs for fact in facts if isinstance(fact, Ne)]
    for numerator in numerators:
        polynomial = sympy.Poly(numerator, variables[-1])
        if polynomial.degree() < 2 or not (polynomial.domain.is_QQ or polynomial.domain.is_ZZ):
            continue
        for factor, _ in polynomial.factor_list()[1]:
            is_pole = any(sympy.cancel(pole / factor.as_expr()).is_number for pole in poles)
            if not is_pole and factor.count_roots() < factor.degree():
                return True
    return False


def _describe_unsolvable(statement: Any, variables: list[Any]) -> str:
    message = "No closed form was found for the solutions"
    if len(statement) != 1 or not isinstance(statement[0], Eq):
        return message
    if statement.free_symbols != {variables[0]} or statement.has(sympy.core.function.AppliedUndef):
        return message
    zeros = locate_sign_changes(statement[0].lhs - statement[0].rhs, variables[0])
    nearest = sorted(sorted(zeros, key=abs)[:_MAX_LISTED_ZERO_COUNT])
    values = ", ".join(f"{variables[0]} ≈ {round(zero, 12) + 0:.10g}" for zero in nearest)
    return f"{message}. They include {values}" if zeros else message
