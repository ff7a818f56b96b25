"""Quadratic equations: by square roots, by factoring or by the formula. Each returns the roots."""

from collections.abc import Sequence
from typing import Any

from sympy import Poly, S, expand, factor_list, sqrt

from .equation import Equation
from .linear import create_quotient, isolate_power
from .quadratic_formula import apply_quadratic_formula
from .step_log import StepLog
from .terms import Bracket, Term, evaluate_terms, print_terms


def solve_quadratic(equation: Equation) -> list[Any]:
    unknown_terms = list(filter(equation.has_unknown, equation.left + equation.right))
    if len(unknown_terms) == 1 and _is_squared_bracket(unknown_terms[0], equation):
        return _solve_squared_bracket(equation)
    if len(equation.left) == 1 and evaluate_terms(equation.right) == 0:
        factors = _list_linear_factors(equation.left[0], equation)
        if len(factors) == 2:
            return _solve_product(factors, equation)

    equation.simplify_sides()
    if equation.difference.coeff(equation.unknown) == 0:
        equation.isolate_unknown_terms()
        square = isolate_power(equation, equation.unknown**2)
        return _take_square_roots([Term(equation.unknown)], square, equation)
    polynomial = _write_standard_form(equation)
    factors = [base for base, count in factor_list(polynomial.as_expr())[1] for _ in range(count)]
    if len(factors) == 2 and all(base.has(equation.unknown) for base in factors):
        return _solve_product(_list_factor_terms(polynomial, factors, equation), equation)
    return apply_quadratic_formula(polynomial, equation.log)


def _is_squared_bracket(term: Term, equation: Equation) -> bool:
    exponents = [bracket.exponent for bracket in term.brackets]
    return exponents == [2] and not term.coefficient.has(equation.unknown)


def _list_linear_factors(term: Term, equation: Equation) -> list[Sequence[Term]]:
    """The factors of `term` that hold the unknown. Empty if another factor could be zero."""
    constant, power = term.coefficient.as_independent(equation.unknown, as_Add=False)
    factors = [bracket.terms for bracket in term.brackets]
    if constant.is_zero is not False or not all(
        evaluate_terms(terms).has(equation.unknown) for terms in factors
    ):
        return []
    return factors if power == 1 else [[Term(power)], *factors]


def _solve_squared_bracket(equation: Equation) -> list[Any]:
    equation.combine_like_terms()
    equation.isolate_unknown_terms()
    [term] = equation.left
    square = create_quotient(evaluate_terms(equation.right), term.coefficient)
    equation.divide_sides(term.coefficient, [Term(S.One, term.brackets)], [Term(square)])
    return _take_square_roots(term.brackets[0].terms, square, equation)


def _take_square_roots(base: Sequence[Term], square: Any, equation: Equation) -> list[Any]:
    log = equation.log
    if square.is_negative:
        log.add_step("No real number has a negative square, so there is no solution", "EmptySet")
        return []
    left = print_terms(base, log.print_value)
    if square == 0:
        log.add_step("Only 0 has the square 0", f"{left} = 0")
        return _solve_cases([(base, square)], equation)
    log.require_nonnegative(square)
    log.add_step("Take the square root of both sides", f"{left} = ±sqrt({log.print_value(square)})")
    root = sqrt(square)
    log.add_step("Simplify the square root", f"{left} = ±({log.print_value(root)})")
    cases = [(base, -root), (base, root)]
    log.add_step("Write ± as two cases", _print_cases(cases, log))
    return _solve_cases(cases, equation)


def _solve_product(factors: Sequence[Sequence[Term]], equation: Equation) -> list[Any]:
    is_square = evaluate_terms(factors[0]) == evaluate_terms(factors[1])
    cases = [(terms, 0) for terms in (factors[:1] if is_square else factors)]
    label = (
        "Only 0 has the square 0" if is_square else "A product is 0 when one of its factors is 0"
    )
    equation.log.add_step(label, _print_cases(cases, equation.log))
    return _solve_cases(cases, equation)


def _print_cases(cases: Sequence[tuple[Sequence[Term], Any]], log: StepLog) -> str:
    return " or ".join(
        f"{print_terms(left, log.print_value)} = {log.print_value(right)}" for left, right in cases
    )


def _solve_cases(cases: Sequence[tuple[Sequence[Term], Any]], equation: Equation) -> list[Any]:
    roots = []
    for left, right in cases:
        slope, constant = Poly(evaluate_terms(left), equation.unknown).all_coeffs()
        equation.log.require_nonzero(slope)
        roots.append(create_quotient(right - constant, slope))
    name = equation.log.quote_value(equation.unknown)
    label = f"Solve each equation for {name}" if len(cases) > 1 else f"Solve for {name}"
    equation.log.add_step(label, equation.log.print_roots(equation.unknown, roots))
    return roots


def _write_standard_form(equation: Equation) -> Poly:
    """Leaves a*x**2 + b*x + c = 0 with a positive `a` and no common numeric factor."""
    if not evaluate_terms(equation.left).has(equation.unknown**2):
        equation.swap_sides()
    equation.move_terms(list(equation.right), equation.right, equation.left)
    polynomial = Poly(equation.difference, equation.unknown)
    equation.left = _list_descending_terms(polynomial)
    equation.add_step("Order the terms by their powers")
    divisor = polynomial.as_expr().as_content_primitive()[0]
    if polynomial.LC().could_extract_minus_sign():
        divisor = -divisor
    polynomial = Poly(expand(polynomial.as_expr() / divisor), equation.unknown)
    equation.divide_sides(divisor, _list_descending_terms(polynomial), [])
    return polynomial


def _list_descending_terms(polynomial: Poly) -> list[Term]:
    return [Term(value * polynomial.gen**degree) for (degree,), value in polynomial.terms()]


def _list_factor_terms(
    polynomial: Poly, factors: Sequence[Any], equation: Equation
) -> list[list[Term]]:
    """Logs the factorization, and returns the terms of both factors."""
    log, unknown = equation.log, equation.unknown
    leading, _, constant = polynomial.all_coeffs()
    first, second = (
        Poly(base, unknown) for base in sorted(factors, key=lambda base: base != unknown)
    )
    first_terms, second_terms = _list_descending_terms(first), _list_descending_terms(second)
    brackets = [Bracket(first_terms), Bracket(second_terms)]
    if first == second:
        label, brackets = "Write the left side as a perfect square", [Bracket(first_terms, 2)]
    elif constant == 0:
        label = f"Factor out {log.quote_value(first.as_expr())}"
    elif leading == 1:
        label = f"Factor: {_describe_pair((first.TC(), second.TC()), log)}"
    else:
        equation.left = [
            Term(a.coefficient * b.coefficient) for a in first_terms for b in second_terms
        ]
        numbers = (first.LC() * second.TC(), first.TC() * second.LC())
        equation.add_step(f"Split the middle term: {_describe_pair(numbers, log)}")
        # A factor 1 is written out, so that both brackets stay visible.
        pairs = (
            f"({log.print_value(term.coefficient)})*({log.print_value(second.as_expr())})"
            for term in first_terms
        )
        log.add_step("Factor each pair of terms", f"{' + '.join(pairs)} = 0")
        label = f"Factor out {log.quote_value(second.as_expr())}"
    equation.left = [Term(S.One, brackets)]
    equation.add_step(label)
    return [first_terms, second_terms]


def _describe_pair(numbers: tuple[Any, Any], log: StepLog) -> str:
    first, second = numbers
    values = (first, second, first + second, first * second)
    return "{} and {} add to {} and multiply to {}".format(*map(log.quote_value, values))
