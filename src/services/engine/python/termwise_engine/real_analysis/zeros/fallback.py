"""SymPy's general solvers, for the equations that no elementary method solves."""

import math

import sympy
from sympy import Expr, FiniteSet, ImageSet, LambertW, S, Set, Symbol, Union
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from ...real_root import RealRoot
from ..model import INTEGER_PARAMETER, Candidate, UnsolvableError
from ..signs import is_real_number, is_zero
from .scan import SCAN_TOLERANCE, locate_zeros

# SymPy's `solve` takes seconds on these, and finds nothing.
_UNSUPPORTED_TYPES = (
    *(sympy.Sum, sympy.Integral, sympy.Product, sympy.factorial, sympy.gamma, sympy.binomial),
    *(sympy.floor, sympy.ceiling, sympy.Mod, TrigonometricFunction),
)


def find_complex_zeros(expression: Expr, variable: Symbol) -> list[Candidate]:
    if expression.has(sympy.Abs, sympy.sign, RealRoot):
        raise UnsolvableError
    return _list_set_members(sympy.solveset(expression, variable, S.Complexes))


def find_lambert_zeros(expression: Expr, variable: Symbol) -> list[Candidate]:
    """Solve a numeric equation such as `x*exp(x) = 1`, and confirm that no zero is missing."""
    if expression.free_symbols != {variable} or expression.has(*_UNSUPPORTED_TYPES):
        raise UnsolvableError
    exponentials = [power for power in expression.atoms(sympy.Pow) if power.exp.has(variable)]
    # SymPy searches without end when the bases differ, as in `2**x + 3**x = 5`.
    if len({power.base for power in exponentials}) > 1:
        raise UnsolvableError
    try:
        solutions = sympy.solve(expression, variable)
    except NotImplementedError as error:
        raise UnsolvableError from error
    if not solutions:
        raise UnsolvableError
    other_branches = [
        solution.replace(LambertW, lambda argument, *_: LambertW(argument, -1))
        for solution in solutions
    ]
    # SymPy takes logarithms, which loses the solutions at which a base is 0.
    base_zeros = [
        value
        for power in exponentials
        if power.base.is_polynomial(variable)
        for value in sympy.solve(power.base, variable)
        if is_zero(expression.subs(variable, value))
    ]
    values = [
        value
        for value in {*solutions, *other_branches, *base_zeros}
        if is_real_number(value) and not _is_zero_to_the_zero(exponentials, variable, value)
    ]
    for zero in locate_zeros(expression, variable):
        if not any(math.isclose(zero, value, abs_tol=SCAN_TOLERANCE) for value in values):
            raise UnsolvableError
    return [Candidate(value) for value in values]


def _is_zero_to_the_zero(powers: list[Expr], variable: Symbol, value: Expr) -> bool:
    return any(all(part.subs(variable, value) == 0 for part in power.args) for power in powers)


def _list_set_members(solutions: Set) -> list[Candidate]:
    if solutions is S.EmptySet or isinstance(solutions, FiniteSet):
        return [Candidate(value) for value in solutions]
    if isinstance(solutions, Union):
        return [candidate for part in solutions.args for candidate in _list_set_members(part)]
    if isinstance(solutions, ImageSet) and solutions.base_sets == (S.Integers,):
        family = solutions.lamda
        return [Candidate(family(INTEGER_PARAMETER))]
    raise UnsolvableError
