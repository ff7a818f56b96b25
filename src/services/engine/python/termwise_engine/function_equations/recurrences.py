"""General solutions of linear recurrences."""

from sympy import Abs, Expr, Matrix, Symbol, arg, cos, linear_eq_to_matrix, rsolve, sin

from ..real_analysis.model import UnsolvableError
from .problem import FunctionProblem


def solve_recurrences(problem: FunctionProblem, constants: list[Symbol]) -> list[Expr]:
    """Return one value for each function. It may have SymPy's constants in place of `constants`."""
    if not problem.is_linear():
        raise UnsolvableError
    if len(problem.functions) > 1:
        return _solve_system(problem, constants)
    value = rsolve(problem.differences[0].expand(), problem.functions[0])
    if value is None:
        raise UnsolvableError
    return [value.replace(_is_complex_power, _write_real_part)]


def _solve_system(problem: FunctionProblem, constants: list[Symbol]) -> list[Expr]:
    """Solve `v(n + 1) = A*v(n)`, where `A` is constant."""
    index, shift = problem.variable, min(problem.list_shifts())
    terms = [f.func(index + shift + step) for step in (1, 0) for f in problem.functions]
    coefficients, forcing = linear_eq_to_matrix(problem.differences, terms)
    if coefficients.has(index) or not forcing.is_zero_matrix:
        raise UnsolvableError
    count = len(problem.functions)
    matrix = -coefficients[:, :count].inv() * coefficients[:, count:]
    basis, jordan_form = matrix.jordan_form()
    return list(basis * jordan_form**index * Matrix(constants))


def _is_complex_power(node: Expr) -> bool:
    return bool(node.is_Pow and node.base.is_number and node.base.is_real is False)


def _write_real_part(power: Expr) -> Expr:
    """The powers of two conjugate roots span the same sequences as a cosine and a sine."""
    angle = arg(power.base)
    wave = cos if angle.is_positive else sin
    return Abs(power.base) ** power.exp * wave(Abs(angle) * power.exp)
