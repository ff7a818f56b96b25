"""Turns the user's relations into scalar ones with no integral, sum or derivative."""

import sympy
from sympy import And, Eq, Expr, Ge, Product, Rel, Sum, Symbol
from sympy.core.function import AppliedUndef

from ..calculus.evaluation import evaluate_calculus
from ..calculus.generic_case import evaluate_generic_case
from ..errors import RefusalError
from ..real_analysis.reduction import list_facts
from ..real_analysis.relations import list_relations
from ..solving.model import Problem


def prepare_problem(
    statements: list[Rel], restrictions: list[Rel], variables: list[Symbol]
) -> Problem:
    """The facts of the result also say where each closed form equals what it replaces."""
    facts = [relation for item in restrictions for relation in list_relations(item)]
    relations: list[Rel] = []
    for statement in statements:
        for part in statement.args if isinstance(statement, And) else [statement]:
            if not getattr(part, "is_Relational", False):
                raise RefusalError("Solve needs an equation or an inequality")
            if part.has(AppliedUndef) and part.free_symbols.isdisjoint(variables):
                raise RefusalError(
                    "To use a function’s value, Solve needs one equation for each function"
                )
            sides = [_evaluate_side(side, facts) for side in part.args]
            relations += _split_matrix_equation(part.func(*sides, evaluate=False))
            facts += _list_term_count_facts(part, variables)
    return relations, list_facts(facts)


def _evaluate_side(side: Expr, facts: list[Rel]) -> Expr:
    """Return `side` in closed form, and append to `facts` the conditions of its convergence."""
    # The special cases of a finite sum, such as a ratio of 1, can be solutions.
    has_finite_sum = any(node.has_finite_limits is not False for node in side.atoms(Sum, Product))
    value = evaluate_calculus(side) if has_finite_sum else evaluate_generic_case(side, facts)
    if value.has(sympy.binomial, sympy.factorial):
        expanded = sympy.expand_func(sympy.combsimp(value))
        value = expanded if expanded.is_rational_function() else value
    return value.as_explicit() if isinstance(value, sympy.MatrixExpr) else value


def _split_matrix_equation(relation: Rel) -> list[Rel]:
    left, right = relation.args
    if not left.is_Matrix and not right.is_Matrix:
        return [relation]
    return [relation.func(entry, 0, evaluate=False) for entry in left - right]


def _list_term_count_facts(relation: Rel, variables: list[Symbol]) -> list[Rel]:
    """A sum's closed form has values at negative and fractional counts, where the sum has none."""
    term_counts = [
        upper - lower + 1
        for node in relation.atoms(Sum, Product)
        for _, lower, upper in node.limits
        if set() < (upper - lower).free_symbols <= set(variables)
    ]
    facts = [Ge(term_count, 0, evaluate=False) for term_count in term_counts]
    # The sign chart of an inequality has no points for integers.
    if isinstance(relation, Eq):
        facts += [Eq(sympy.floor(item), item, evaluate=False) for item in term_counts]
    return facts
