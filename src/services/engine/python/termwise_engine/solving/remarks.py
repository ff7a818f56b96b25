"""What the user is told beside an answer, or in place of one."""

import sympy
from sympy import Expr, Ne, Rel, S, Symbol

from ..forms import get_numerator
from ..printer import print_source
from ..real_analysis.relations import make_exact
from ..statement import Chain
from .model import Problem, list_operands


def describe_solution(
    rows: list[list[Expr]], integer_names: list[str], exclusions: list[Rel]
) -> str | None:
    if exclusions and not integer_names:
        values = " and ".join(map(print_source, exclusions))
        cause = f"at {values} the equation is undefined, or a condition fails"
        return f"Left out: {cause}" if rows else f"No solution: {cause}"
    if not rows:
        return "No solution"
    if integer_names and all(isinstance(item, Ne) for row in rows for item in row):
        return f"Every other real number is a solution; {integer_names[0]} can be any integer"
    if integer_names:
        return f"{' and '.join(integer_names)} can be any integer"
    first = rows[0][0]
    if len(rows[0]) == 1 and isinstance(first, Chain) and first.operands[0] is S.NegativeInfinity:
        return "Every real number is a solution"
    if any(operand.has(sympy.CRootOf) for row in rows for operand in list_operands(row[0])):
        return "These roots have no simple closed form; Numeric value gives their decimals"
    return None


def has_complex_solutions(problem: Problem, variables: list[Symbol]) -> bool:
    """Whether numeric polynomial equations have a solution that is not real."""
    relations, facts = problem
    statement = sympy.Tuple(*map(make_exact, relations))
    if statement.free_symbols != set(variables) or any(item.is_real for item in variables):
        return False
    numerators = [get_numerator(item.lhs - item.rhs) for item in statement]
    if not all(numerator.is_polynomial(*variables) for numerator in numerators):
        return False
    poles = [fact.lhs - fact.rhs for fact in facts if isinstance(fact, Ne)]
    for variable in variables:
        others = [other for other in variables if other != variable]
        # The last polynomial of this basis has exactly the values of `variable` as its roots.
        basis = sympy.groebner(numerators, *others, variable, order="lex")
        if not basis.is_zero_dimensional or not (basis.domain.is_QQ or basis.domain.is_ZZ):
            return False
        for factor, _ in sympy.Poly(basis.exprs[-1], variable).factor_list()[1]:
            is_pole = any(sympy.cancel(pole / factor.as_expr()).is_number for pole in poles)
            if not is_pole and factor.count_roots() < factor.degree():
                return True
    return False
