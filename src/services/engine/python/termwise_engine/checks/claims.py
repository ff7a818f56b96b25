"""Claims that two scalars are equal, and their proof or refutation."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from sympy import (
    Abs,
    Dummy,
    Expr,
    Integral,
    Limit,
    Order,
    S,
    Sum,
)

from ..calculus.evaluation import evaluate_calculus
from ..real_analysis.identities import prove_zero_by_expansion
from ..real_analysis.signs import NONZERO, get_sign
from .antiderivatives import (
    Substitutions,
    differentiate_antiderivative,
    eliminate_antiderivatives,
    is_linear_in_antiderivatives,
    list_antiderivatives,
    remove_antiderivatives,
)
from .constants import is_integration_constant
from .domains import prove_zero_on_domain
from .points import list_sample_points
from .statements import (
    Constraint,
    Statement,
    collect_variables,
    evaluate_admissibility,
    evaluate_constraints,
    list_certain_constraints,
    list_constraints,
    map_constraints,
    map_statement,
)
from .variables import create_function_renaming
from .verdicts import (
    CHECKED,
    UNDECIDED,
    Change,
    Evidence,
    Verdict,
    create_differs_verdict,
)

_SAMPLE_COUNT = 30
# With more variables, as in a product of matrices, sampling is quicker than expanding.
_MAX_EXPANDED_VARIABLE_COUNT = 4


@dataclass(frozen=True)
class Claim:
    """Two scalars that are equal if the step is right."""

    first: Expr
    second: Expr
    change: Change = "value"
    # False if the scalars are the result of a computation that would mean nothing to the user.
    is_shown: bool = True

    @property
    def difference(self) -> Expr:
        return self.first - self.second


def are_plainly_equal(first: Expr, second: Expr) -> bool:
    """Whether the two expand to the same, also under a limit, sum or integral that both have."""
    if isinstance(first, Limit | Sum | Integral) and first.func == second.func:
        return first.args[1:] == second.args[1:] and are_plainly_equal(
            first.args[0], second.args[0]
        )
    is_small = len((first - second).free_symbols) <= _MAX_EXPANDED_VARIABLE_COUNT
    return first == second or (is_small and prove_zero_by_expansion(first - second))


def list_antiderivative_claims(
    first: Expr, second: Expr, substitutions: Substitutions
) -> list[Claim] | None:
    """Return None if the integrals are over unrelated variables, or are multiplied together."""
    integrals = list_antiderivatives([first, second])
    variables = {integral.limits[0][0] for integral in integrals}
    # After u = a*x, an integral over u alone is an antiderivative in x, the later letter.
    originals = variables - substitutions.keys() or {
        name for variable in variables for name in collect_variables([substitutions[variable]])[-1:]
    }
    if len(originals) != 1 or not is_linear_in_antiderivatives(first - second):
        return None
    (variable,) = originals
    if any(_has_variable_coefficient(side, integrals) for side in (first, second)):
        residual = eliminate_antiderivatives(first - second, variable, substitutions)
        claims = [Claim(residual, S.Zero, "derivative", is_shown=False)]
    else:
        slopes = [
            differentiate_antiderivative(side, variable, substitutions) for side in (first, second)
        ]
        claims = [Claim(slopes[0], slopes[1], "derivative")]
    # The constant of integration cannot depend on a variable that no integrand has.
    inner = collect_variables(item.function.xreplace(substitutions) for item in integrals)
    remainders = [remove_antiderivatives(side).xreplace(substitutions) for side in (first, second)]
    return claims + [
        Claim(remainders[0].diff(other), remainders[1].diff(other), "derivative")
        for other in collect_variables(remainders)
        if other not in (*inner, variable) and not is_integration_constant(other)
    ]


def _has_variable_coefficient(side: Expr, integrals: Sequence[Integral]) -> bool:
    placeholders = {integral: Dummy() for integral in integrals}
    outer = side.xreplace(placeholders)
    return any(not outer.diff(placeholder).is_number for placeholder in placeholders.values())


def decide_claims(
    claims: Sequence[Claim],
    restrictions: Sequence[Constraint],
    conditions: Sequence[Statement],
    substitutions: Substitutions,
) -> Verdict:
    if not claims:
        return CHECKED
    if any(claim.difference.has(Order) for claim in claims):
        return UNDECIDED
    rename = create_function_renaming([claim.difference for claim in claims])

    def prepare_expression(expression: Expr) -> Expr:
        return rename(evaluate_calculus(expression).xreplace(substitutions))

    restrictions = map_constraints(restrictions, prepare_expression)
    conditions = [map_statement(condition, prepare_expression) for condition in conditions]
    claims = [
        replace(claim, first=rename(claim.first), second=rename(claim.second)) for claim in claims
    ]
    claims = [claim for claim in claims if not are_plainly_equal(claim.first, claim.second)]
    if (evidence := _find_counterexample(claims, restrictions, conditions)) is not None:
        return create_differs_verdict(evidence)
    known = [*restrictions, *list_certain_constraints(conditions)]
    is_proved = all(prove_zero_on_domain(claim.difference, known) for claim in claims)
    return CHECKED if is_proved else UNDECIDED


def _find_counterexample(
    claims: Sequence[Claim], restrictions: Sequence[Constraint], conditions: Sequence[Statement]
) -> Evidence | None:
    if not claims:
        return None
    sides = [side for claim in claims for side in (claim.first, claim.second)]
    variables = collect_variables(sides)
    boundaries = [item.expression for item in (*restrictions, *list_constraints(conditions))]
    boundaries += [node.args[0] for side in sides for node in side.atoms(Abs)]
    all_variables = collect_variables([*variables, *boundaries])
    for point in list_sample_points(all_variables, boundaries, _SAMPLE_COUNT):
        if not (
            evaluate_admissibility(conditions, point) and evaluate_constraints(restrictions, point)
        ):
            continue
        for claim in claims:
            first, second = claim.first.xreplace(point), claim.second.xreplace(point)
            # At a point, an infinite value is a pole. Without variables, it is a limit.
            is_pole = variables and (first - second).is_infinite
            if not is_pole and get_sign(first - second) in NONZERO:
                if not claim.is_shown:
                    return Evidence(claim.change)
                shown = {variable: point[variable] for variable in variables}
                return Evidence(claim.change, shown, first, second)
    return None
