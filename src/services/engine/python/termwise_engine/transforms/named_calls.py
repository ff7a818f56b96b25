"""Makes a function that a formula calls by name give what its menu entry gives."""

from collections.abc import Mapping
from inspect import signature

from sympy import Eq, Expr, S, Symbol, Tuple

from ..arithmetic import is_matrix
from ..calls import UNEVALUATED_FORMS
from ..context import RequestContext
from ..symbols import create_unused_name, list_variables
from ..values import Value
from . import (
    differential_equations,
    eigenvalues,
    evaluation,
    integral_transforms,
    matrices,
    series,
    solve,
)
from .output import Transform, TransformOutput


def _expand_series(expr: Expr, x: Symbol | None = None, x0: Expr = S.Zero, n: int = 6) -> Value:
    """The parameters have the names of SymPy's, so that a formula can pass them as keywords."""
    variables = [x] if x is not None else list_variables(expr)
    return series.expand_series(expr, variables[0], x0, n) if variables else expr


def _solve_equations(equations: Value, *unknowns: Value) -> TransformOutput | None:
    items = Tuple(*equations) if isinstance(equations, list | tuple) else Tuple(equations)
    variables = [
        item
        for group in unknowns
        for item in (group if isinstance(group, list | tuple) else [group])
    ] or list_variables(items)[: len(items)]
    is_scalar = all(
        item.is_Relational or isinstance(item, Expr) and not is_matrix(item) for item in items
    )
    if not (is_scalar and variables and all(isinstance(item, Symbol) for item in variables)):
        return None
    relations = [item if item.is_Relational else Eq(item, 0, evaluate=False) for item in items]
    names = [symbol.name for symbol in items.free_symbols]
    for _ in variables:
        names.append(create_unused_name(("n", "k", "m"), names))
    integer_symbols = [Symbol(name, integer=True) for name in names[-len(variables) :]]
    return solve.solve_problems([(relations, [])], variables, integer_symbols, is_complex=False)


def _create_evaluation(name: str) -> Transform:
    def evaluate_form(*arguments: Value, dir: str | None = None) -> TransformOutput:
        options = {} if dir is None else {"dir": dir}
        return evaluation.evaluate_exactly(UNEVALUATED_FORMS[name](*arguments, **options))

    return evaluate_form


_MATRIX_TRANSFORMS: dict[str, Transform] = {
    "charpoly": eigenvalues.compute_characteristic_polynomial,
    "det": matrices.compute_determinant,
    "eigenvals": eigenvalues.compute_eigenvalues,
    "eigenvects": eigenvalues.compute_eigenvectors,
    "inv": matrices.compute_inverse,
    "inverse": matrices.compute_inverse,
    "nullspace": matrices.compute_null_space,
    "rank": matrices.compute_rank,
    "rref": matrices.reduce_rows,
    "trace": matrices.compute_trace,
}

# An entry may return None, to leave the call to SymPy.
_TRANSFORMS: dict[str, Transform] = {
    **{name: _create_evaluation(name) for name in UNEVALUATED_FORMS},
    "dsolve": differential_equations.solve_differential_equation,
    "LaplaceTransform": integral_transforms.compute_laplace_transform,
    "laplace_transform": integral_transforms.compute_laplace_transform,
    "inverse_laplace_transform": integral_transforms.compute_inverse_laplace_transform,
    "fourier_transform": integral_transforms.compute_fourier_transform,
    "inverse_fourier_transform": integral_transforms.compute_inverse_fourier_transform,
    "series": _expand_series,
    "solve": _solve_equations,
}


def call_menu_operation(
    name: str, arguments: list[Value], keywords: Mapping[str, Value], context: RequestContext
) -> Value:
    """Return the result and record its remarks in `context`, or return None if no entry applies."""
    is_matrix_call = name in _MATRIX_TRANSFORMS and arguments and is_matrix(arguments[0])
    transform = _MATRIX_TRANSFORMS[name] if is_matrix_call else _TRANSFORMS.get(name)
    if transform is None or not _accepts_arguments(transform, arguments, keywords):
        return None
    output = transform(*arguments, **keywords)
    if not isinstance(output, TransformOutput):
        return output
    context.conditions += output.conditions
    context.integer_names += output.integer_names
    context.note = output.note or context.note
    return output.value


def _accepts_arguments(
    transform: Transform, arguments: list[Value], keywords: Mapping[str, Value]
) -> bool:
    try:
        signature(transform).bind(*arguments, **keywords)
    except TypeError:
        return False
    return True
