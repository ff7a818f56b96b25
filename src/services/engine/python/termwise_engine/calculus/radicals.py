"""Antiderivatives that a substitution for a root makes rational."""

from typing import Any

from sympy import Dummy, Poly, Pow, Rational, cancel, ilcm, log
from sympy.integrals.rationaltools import ratint

from ..nodes import find_nodes, find_radicals
from ..real_analysis.model import INTEGER_PARAMETER, SolverLog, UnsolvableError
from ..real_analysis.zeros.finder import find_zeros
from .quadratic_roots import integrate_quadratic_root


def integrate_radical(integrand: Any, variable: Any) -> Any:
    """Return an antiderivative that the caller must verify, or None if no substitution applies."""
    radicals = find_radicals(integrand, variable)
    radicands = {power.base for power in radicals}
    if len(radicands) != 1:
        return None
    (radicand,) = radicands
    degree = ilcm(1, *(power.exp.q for power in radicals))
    root = Dummy(positive=True)
    function = integrand.xreplace({power: root ** (power.exp * degree) for power in radicals})
    if not radicand.is_polynomial(variable):
        return _substitute_root(function, variable, root, radicand, degree)
    if not function.is_rational_function(variable, root):
        return None
    match Poly(radicand, variable).degree():
        case 2 if degree == 2:
            return integrate_quadratic_root(function, variable, root, radicand)
        # With a single root of a linear radicand, SymPy's rules give the textbook form.
        case 1 if len(radicals) > 1:
            return _substitute_root(function, variable, root, radicand, degree)
        case _:
            return None


def _substitute_root(function: Any, variable: Any, root: Any, radicand: Any, degree: int) -> Any:
    """Integrate over `root`, which is possible if the radicand has exactly one inverse."""
    if len(find_nodes(radicand, variable, Pow)) > 1 or radicand.count(variable) > 2:
        return None
    try:
        inverses = find_zeros(radicand - root**degree, variable, SolverLog()).candidates
    except UnsolvableError:
        return None
    if len(inverses) != 1:
        return None
    inverse = inverses[0].value.subs(INTEGER_PARAMETER, 0)
    integrand = function.xreplace({variable: inverse}) * inverse.diff(root)
    if not integrand.is_rational_function(root):
        return None
    antiderivative: Any = ratint(cancel(integrand), root)
    return antiderivative.xreplace(
        {log(root): log(radicand) / degree, root: Pow(radicand, Rational(1, degree))}
    )
