"""Linear equations and inequalities."""

from typing import Any

from sympy import cancel

from ..real_analysis.signs import SIGNS_BY_OPERATOR, get_sign
from .equation import Equation
from .step_log import NoStepsError
from .terms import Bracket, Term, evaluate_terms


def solve_linear(equation: Equation) -> list[Any]:
    """Returns the solution of an equation that has exactly one, and otherwise an empty list."""
    equation.simplify_sides()
    if any(map(equation.has_unknown, equation.left + equation.right)):
        equation.isolate_unknown_terms()
    if not any(map(equation.has_unknown, equation.left)):
        _conclude_without_unknown(equation)
        return []
    solution = isolate_power(equation, equation.unknown)
    return [solution] if equation.operator == "=" else []


def isolate_power(equation: Equation, power: Any) -> Any:
    """Divides by the coefficient of `power`, the only term on the left. Returns the right side."""
    coefficients = [term.multiply_by(1 / power) for term in equation.left]
    if len(coefficients) > 1:
        equation.left = [Term(power, [Bracket(coefficients)])]
        equation.add_step(f"Factor out {equation.log.quote_value(power)}")
    divisor = evaluate_terms(coefficients)
    value = create_quotient(evaluate_terms(equation.right), divisor)
    equation.divide_sides(divisor, [Term(power)], [Term(value)])
    return value


def create_quotient(dividend: Any, divisor: Any) -> Any:
    """The quotient as one fraction."""
    return cancel(dividend / divisor).together()


def _conclude_without_unknown(equation: Equation) -> None:
    sign = get_sign(equation.difference)
    if sign is None:
        raise NoStepsError(f"the sign of {equation.difference} is unknown")
    log = equation.log
    if sign in SIGNS_BY_OPERATOR["==" if equation.operator == "=" else equation.operator]:
        label = f"This is always true, so every {log.quote_value(equation.unknown)} is a solution"
        log.add_step(label, f"Contains({log.print_value(equation.unknown)}, Reals)")
    else:
        log.add_step("This is never true, so there is no solution", "EmptySet")
