"""`dsolve`, with the constant solutions that SymPy loses when it separates the variables."""

from sympy import Derivative, Dict, Dummy, Eq, Expr, Mul, Symbol, dsolve, factor, simplify, solve
from sympy.core.function import AppliedUndef

from ..nodes import is_undefined
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.zeros.finder import find_zeros
from ..symbols import create_unused_name
from ..values import Formula
from .output import TransformOutput


def solve_differential_equation(
    eq: Formula, func: Expr | None = None, **options: Formula
) -> TransformOutput | None:
    """The parameters have SymPy's names. Return None for anything but one ordinary equation."""
    if not isinstance(eq, Eq | Expr) or options.get("hint", "default") != "default":
        return None
    difference = eq.lhs - eq.rhs if isinstance(eq, Eq) else eq
    functions = {func} if func else {item.expr for item in difference.atoms(Derivative)}
    if len(functions) != 1:
        return None
    (function,) = functions
    if not isinstance(function, AppliedUndef) or len(function.args) != 1:
        return None
    constants = _list_constant_solutions(difference, function)
    if initial_values := options.get("ics"):
        matches = [
            item for item in constants if _meets_initial_values(item, function, initial_values)
        ]
        return TransformOutput(Eq(function, matches[0])) if matches else None
    general = dsolve(eq, function, **options)
    solutions = general if isinstance(general, list) else [general]
    missing = [
        constant
        for constant in constants
        if not any(_includes_constant(item, function, constant, difference) for item in solutions)
    ]
    if not missing:
        return TransformOutput(general)
    name = create_unused_name(("n", "k", "m"), [symbol.name for symbol in difference.free_symbols])
    integer = {INTEGER_PARAMETER: Symbol(name, integer=True)}
    is_periodic = any(constant.has(INTEGER_PARAMETER) for constant in missing)
    return TransformOutput(
        [*solutions, *(Eq(function, constant.xreplace(integer)) for constant in missing)],
        integer_names=[name] if is_periodic else [],
    )


def _list_constant_solutions(difference: Expr, function: Expr) -> list[Expr]:
    (variable,) = function.args
    constant = Dummy(real=True)
    residual = difference.subs(function, constant).doit()
    if is_undefined(residual):
        return []
    factors = Mul.make_args(factor(residual.as_numer_denom()[0]))
    equation = Mul(*(part for part in factors if part.has(constant) and not part.has(variable)))
    try:
        zeros = find_zeros(equation, constant, SolverLog()).candidates if equation != 1 else []
    except UnsolvableError:
        return []
    return [zero.value for zero in zeros if simplify(residual.subs(constant, zero.value)) == 0]


def _meets_initial_values(constant: Expr, function: Expr, initial_values: Dict) -> bool:
    return all(
        value == (constant if key.func == function.func else 0)
        for key, value in dict(initial_values).items()
    )


def _includes_constant(solution: Eq, function: Expr, constant: Expr, difference: Expr) -> bool:
    """Whether finite values of the constants of integration make `solution` equal `constant`."""
    (variable,) = function.args
    residual = (solution.lhs - solution.rhs).subs(function, constant)
    unknowns = solution.free_symbols - difference.free_symbols
    if is_undefined(residual) or not unknowns:
        return residual == 0
    if residual.xreplace(dict.fromkeys(unknowns, 0)) == 0:
        return True
    try:
        assignments = solve(residual, list(unknowns), dict=True)
    except NotImplementedError:
        return False
    return any(not any(value.has(variable) for value in item.values()) for item in assignments)
