"""What a solution requires of the parameters of its problem."""

from sympy import Derivative, Expr, Gt, Mul, Ne, Pow, Rel, Symbol, Tuple, factor, log, simplify

from .problem import FunctionProblem, Solution
from .verification import create_constant_matrix


def choose_positive_parameters(problem: FunctionProblem) -> dict[Expr, Expr]:
    """Map to positive symbols the parameters whose signs decide the form of the solution.

    The solutions of `m*x'' + k*x = 0` oscillate only if `m` and `k` have the same sign.
    """
    if problem.order == 1 and problem.is_linear():
        return {}
    terms = [term for item in problem.differences for term in item.expand().as_ordered_terms()]
    symbols = Tuple(*(term for term in terms if problem.list_calls(term))).free_symbols
    return {
        symbol: Symbol(symbol.name, **{**symbol.assumptions0, "positive": True})
        for symbol in symbols - {problem.variable}
        if symbol.is_real and symbol.is_positive is None
    }


def require_nonzero(expression: Expr, problem: FunctionProblem) -> list[Rel]:
    """Return a condition for each factor of `expression` that has parameters only."""
    bases = [item.as_base_exp()[0] for item in Mul.make_args(factor(expression))]
    return [Ne(base, 0, evaluate=False) for base in bases if _has_parameters_only(base, problem)]


def _has_parameters_only(expression: Expr, problem: FunctionProblem) -> bool:
    return set() < expression.free_symbols <= problem.parameters


def list_requirements(problem: FunctionProblem, solution: Solution) -> list[Rel]:
    """Return what makes `solution` real, and keeps the order of the equations."""
    equations = Tuple(*solution.equations)
    powers = equations.atoms(Pow)
    radicands = [power.base for power in powers if power.exp.is_Rational and power.exp.q % 2 == 0]
    positives = radicands + [call.args[0] for call in equations.atoms(log)]
    divisors = [power.base for power in powers if power.exp.is_negative]
    if (order := problem.order) and len(problem.equations) == 1 and not problem.is_recurrence:
        highest = Derivative(problem.functions[0], (problem.variable, order))
        divisors.append(problem.differences[0].expand().coeff(highest))
    return [
        *(Gt(item, 0, evaluate=False) for item in positives if _has_parameters_only(item, problem)),
        *(condition for divisor in divisors for condition in require_nonzero(divisor, problem)),
    ]


def remove_positive_factors(condition: Rel) -> Rel:
    """With a positive `k`, `g/k > 0` is `g > 0`."""
    if condition.rhs != 0 or not condition.lhs.is_Mul:
        return condition
    factors = [item for item in condition.lhs.args if not item.is_positive]
    return condition.func(Mul(*factors), 0, evaluate=False)


def require_independence(problem: FunctionProblem, family: Solution) -> list[Rel]:
    """`C_1*exp(a*x) + C_2*exp(b*x)` is a general solution only if `a != b`."""
    if problem.order == 1 or not Tuple(*family.equations).has(*problem.parameters):
        return []
    return require_nonzero(simplify(create_constant_matrix(problem, family).det()), problem)
