"""Proofs that one statement implies another, by refuting each way in which it could fail."""

from collections.abc import Callable, Iterable, Sequence
from itertools import combinations, product
from math import prod

from sympy import LC, Abs, Dummy, Expr, Mul, S, Symbol, expand, groebner, ordered, rem

from ..forms import expand_numerator
from ..nodes import is_undefined
from ..real_analysis.factors import list_factors
from ..real_analysis.identities import prove_zero, prove_zero_by_expansion
from ..real_analysis.signs import SIGNS_BY_OPERATOR, ZERO, Sign
from .monotonic import remove_increasing_function
from .points import list_chart_values
from .statements import (
    Constraint,
    Statement,
    collect_variables,
    evaluate_admissibility,
    evaluate_constraints,
    substitute_constraints,
)

Refutation = Callable[[Sequence[Constraint]], bool]
"""Returns True only if no point satisfies all of the constraints."""

_MAX_CASE_COUNT = 128
_MAX_SIGN_TABLE_SIZE = 3**7
_SIGN_BY_VALUE = {-1: Sign.NEGATIVE, 0: Sign.ZERO, 1: Sign.POSITIVE}


def prove_equivalence(
    first: Statement, second: Statement, conditions: Sequence[Statement], refute: Refutation
) -> bool:
    return prove_implication([first, *conditions], second, refute) and prove_implication(
        [second, *conditions], first, refute
    )


def prove_implication(
    premises: Sequence[Statement], conclusion: Statement, refute: Refutation
) -> bool:
    choices = [[alternative.constraints for alternative in premise] for premise in premises]
    for alternative in conclusion:
        # An alternative fails outside its domain, or inside it where a comparison fails.
        failures = [(restriction.get_negation(),) for restriction in alternative.restrictions]
        failures += [
            (*alternative.restrictions, item.get_negation()) for item in alternative.comparisons
        ]
        choices.append(failures)
    if prod(map(len, choices)) > _MAX_CASE_COUNT:
        return False
    cases = (map(remove_increasing_function, sum(case, ())) for case in product(*choices))
    return all(refute(list(dict.fromkeys(case))) for case in cases)


def refute_by_signs(constraints: Sequence[Constraint]) -> bool:
    """Try every assignment of signs to the irreducible factors, as if they were independent."""
    if any(is_undefined(constraint.expression) for constraint in constraints):
        return True
    factorizations = [list_factors(constraint.expression) for constraint in constraints]
    bases = list({base for factors in factorizations for base, _ in factors})
    choices = [_list_possible_signs(base) for base in bases]
    if prod(map(len, choices)) > _MAX_SIGN_TABLE_SIZE:
        return False
    for signs in product(*choices):
        sign_by_base = dict(zip(bases, signs, strict=True))
        if all(
            _multiply_signs(factors, sign_by_base) in constraint.signs
            for constraint, factors in zip(constraints, factorizations, strict=True)
        ):
            return False
    return True


def _list_possible_signs(base: Expr) -> list[int]:
    """A nonreal value counts as either nonzero sign, which equations cannot tell apart."""
    facts = {-1: base.is_extended_negative, 0: base.is_zero, 1: base.is_extended_positive}
    if facts[-1] is False and facts[1] is False and not base.is_zero:
        facts = {-1: None, 0: facts[0], 1: None}
    return [sign for sign, is_possible in facts.items() if is_possible is not False]


def _multiply_signs(factors: Iterable[tuple[Expr, int]], sign_by_base: dict[Expr, int]) -> Sign:
    result = 1
    for base, exponent in factors:
        if exponent < 0 and sign_by_base[base] == 0:
            return Sign.UNDEFINED
        result *= sign_by_base[base] ** abs(exponent)
    return _SIGN_BY_VALUE[result]


def refute_by_algebra(constraints: Sequence[Constraint]) -> bool:
    if refute_by_signs(constraints) or _refute_by_remainder(constraints):
        return True
    cases = _split_product(constraints)
    if cases is not None:
        return all(map(refute_by_algebra, cases))
    variables = collect_variables(constraint.expression for constraint in constraints)
    if len(variables) > 1 and (cases := _split_absolute_value(constraints)) is not None:
        return all(map(refute_by_algebra, cases))
    if len(variables) == 1 and refute_by_sign_chart(constraints, variables[0]):
        return True
    reduced = _eliminate_variable(constraints)
    if reduced is not None and refute_by_algebra(reduced):
        return True
    return _refute_by_ideal(constraints) or _refute_by_identity(constraints)


def _split_product(constraints: Sequence[Constraint]) -> list[list[Constraint]] | None:
    """If an equation says that a product is zero, return one case for each of its factors."""
    for equation in (constraint for constraint in constraints if constraint.signs == ZERO):
        factors = list_factors(equation.expression)
        bases = [base for base, exponent in factors if exponent > 0 and not base.is_nonzero]
        if len(bases) > 1:
            others = [constraint for constraint in constraints if constraint is not equation]
            return [[*others, Constraint(base, ZERO)] for base in bases]
    return None


def _split_absolute_value(constraints: Sequence[Constraint]) -> list[list[Constraint]] | None:
    """If there is an absolute value of a real number, return one case for each of its signs."""
    calls = (call for item in constraints for call in ordered(item.expression.atoms(Abs)))
    call = next((call for call in calls if call.args[0].is_real), None)
    if call is None:
        return None
    (argument,) = call.args
    return [
        [
            *substitute_constraints(constraints, {call: value}),
            Constraint(argument, SIGNS_BY_OPERATOR[operator]),
        ]
        for value, operator in ((argument, ">="), (-argument, "<"))
    ]


def _refute_by_remainder(constraints: Sequence[Constraint]) -> bool:
    """Simplify an inequality with an equation: on the unit circle, `1 - x**2` is `y**2`."""
    polynomials = [item for item in constraints if item.expression.is_polynomial()]
    return any(
        refute_by_signs(
            [Constraint(rem(item.expression, equation.expression, variable), item.signs)]
        )
        for equation, item in product(polynomials, repeat=2)
        if equation.signs == ZERO and item.is_inequality
        for variable in collect_variables([equation.expression])
        if LC(equation.expression, variable).is_nonzero
    )


def _refute_by_identity(constraints: Sequence[Constraint]) -> bool:
    """Find a nonzero expression that is identically zero, or equal ones with different signs."""
    # Logarithms and roots split only over factors that SymPy knows to be positive.
    positives = {
        item.expression: Dummy(positive=True)
        for item in constraints
        if item.expression.is_Symbol and item.signs == SIGNS_BY_OPERATOR[">"]
    }
    constraints = substitute_constraints(constraints, positives)
    return any(
        not first.signs & second.signs and prove_zero(first.expression - second.expression)
        for first, second in combinations([Constraint(S.Zero, ZERO), *constraints], 2)
    )


def refute_by_sign_chart(constraints: Sequence[Constraint], variable: Symbol) -> bool:
    values, is_complete = list_chart_values((item.expression for item in constraints), variable)
    return is_complete and all(
        evaluate_admissibility([], {variable: value}) is False
        or evaluate_constraints(constraints, {variable: value}) is False
        for value in values
    )


def _eliminate_variable(constraints: Sequence[Constraint]) -> list[Constraint] | None:
    """Solve an equation that is linear in some variable, and substitute into the others."""
    for equation in (constraint for constraint in constraints if constraint.signs == ZERO):
        numerator = expand_numerator(equation.expression)
        for variable in collect_variables([numerator]):
            slope = numerator.diff(variable)
            if slope.has(variable) or not refute_by_signs([*constraints, Constraint(slope, ZERO)]):
                continue
            solution = {variable: -numerator.subs(variable, 0) / slope}
            others = [constraint for constraint in constraints if constraint is not equation]
            if variable.is_positive or variable.is_negative:
                operator = ">" if variable.is_positive else "<"
                others.append(Constraint(variable, SIGNS_BY_OPERATOR[operator]))
            return substitute_constraints(others, solution)
    return None


def _refute_by_ideal(constraints: Sequence[Constraint]) -> bool:
    """Show that the equations force a nonzero expression to vanish (Rabinowitsch's method)."""
    equations = [expand_numerator(item.expression) for item in constraints if item.signs == ZERO]
    nonzero_product = Mul(
        *(expand_numerator(item.expression) for item in constraints if Sign.ZERO not in item.signs)
    )
    if prove_zero_by_expansion(nonzero_product):
        return True
    if not equations:
        return False
    return list(groebner([*equations, expand(1 - Dummy() * nonzero_product)], order="grevlex")) == [
        1
    ]
