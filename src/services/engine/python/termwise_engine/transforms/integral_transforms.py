"""Laplace and Fourier transforms, with convergence as a condition. Parameters are real."""

import cmath
import math

import sympy
from sympy import (
    Abs,
    And,
    DiracDelta,
    Dummy,
    Expr,
    Ge,
    Gt,
    Heaviside,
    LaplaceTransform,
    Piecewise,
    Rel,
    Symbol,
)
from sympy.core.function import AppliedUndef
from sympy.integrals.transforms import IntegralTransform

from ..errors import RefusalError
from ..numeric import compile_real_function
from ..real_analysis.identities import prove_zero
from ..symbols import create_real_dummies, invert_mapping
from .output import TransformOutput

_NO_TRANSFORM_MESSAGE = "No closed form was found for this transform, which may not exist"

# A Fourier transform is compared with the midpoint rule on these points, at these frequencies.
_QUADRATURE_STEP = 0.02
_QUADRATURE_POINTS = [(index + 0.5) * _QUADRATURE_STEP for index in range(-2000, 2000)]
_SAMPLE_FREQUENCIES = (0.21, -0.13)
_QUADRATURE_TOLERANCE = 0.03


def compute_laplace_transform(f: Expr, t: Symbol, s: Expr) -> TransformOutput:
    """The parameters have the names of SymPy's, so that a formula can pass them as keywords."""
    parameters = create_real_dummies(f.free_symbols - {t})
    value, abscissa, condition = sympy.laplace_transform(f.xreplace(parameters), t, s)
    if any(not isinstance(item.function, AppliedUndef) for item in value.atoms(LaplaceTransform)):
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    conditions = [item for item in And.make_args(condition) if item is not sympy.true]
    if not all(isinstance(item, Rel) for item in conditions):
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    if abscissa is not sympy.S.NegativeInfinity:
        conditions.append(Gt(s, abscissa, evaluate=False))
    names = invert_mapping(parameters)
    return TransformOutput(value.xreplace(names), [item.xreplace(names) for item in conditions])


def compute_inverse_laplace_transform(F: Expr, s: Symbol, t: Expr) -> TransformOutput:
    """Return the function of `t >= 0` whose transform is `F`, after transforming it back."""
    time = Dummy(real=True)
    parameters = _create_positive_dummies(F, s)
    value = sympy.inverse_laplace_transform(F.xreplace(parameters), s, time)
    if value.has(IntegralTransform):
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    value = value.xreplace({Heaviside(time): 1, **invert_mapping(parameters)})
    forward = compute_laplace_transform(value, time, s)
    if not prove_zero(forward.value - F):
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    conditions = [item for item in forward.conditions if not item.has(s)]
    return TransformOutput(value.xreplace({time: t}), [*conditions, Ge(t, 0, evaluate=False)])


def compute_fourier_transform(f: Expr, x: Symbol, k: Expr) -> TransformOutput:
    """Return the integral of `f * exp(-2*pi*i*k*x)` over the real line, for positive parameters."""
    position, frequency = Dummy(real=True), Dummy(real=True)
    parameters = _create_positive_dummies(f, x)
    function = f.xreplace({**parameters, x: position})
    # SymPy's result often holds for one sign of the frequency only.
    above = _transform_at_positive(function, position, frequency)
    mirrored = function.subs(position, -position)
    if mirrored == function:
        below = above.subs(frequency, -frequency)
    else:
        below = _transform_at_positive(mirrored, position, -frequency)
    value = sympy.simplify(_join_signs(above, below, frequency))
    if not function.has(DiracDelta) and not _matches_quadrature(
        function, position, value, frequency
    ):
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    value = sympy.factor_terms(sympy.together(value.subs(frequency, k)))
    conditions = [Gt(symbol, 0, evaluate=False) for symbol in parameters]
    return TransformOutput(value.xreplace(invert_mapping(parameters)), conditions)


def compute_inverse_fourier_transform(F: Expr, k: Symbol, x: Expr) -> TransformOutput:
    return compute_fourier_transform(F.subs(k, -k), k, x)


def _create_positive_dummies(expression: Expr, variable: Symbol) -> dict[Symbol, Symbol]:
    parameters = sorted(expression.free_symbols - {variable}, key=str)
    return {symbol: Dummy(symbol.name, positive=True) for symbol in parameters}


def _transform_at_positive(function: Expr, position: Symbol, frequency: Expr) -> Expr:
    positive = Dummy(positive=True)
    result = sympy.fourier_transform(function, position, positive, noconds=False)
    if not isinstance(result, tuple) or result[1] is not sympy.true:
        raise RefusalError(_NO_TRANSFORM_MESSAGE)
    return result[0].xreplace({positive: frequency})


def _join_signs(above: Expr, below: Expr, frequency: Symbol) -> Expr:
    if prove_zero(above - below):
        return above
    if prove_zero(above - below.subs(frequency, -frequency)):
        return above.subs(frequency, Abs(frequency))
    return Piecewise((above, frequency > 0), (below, frequency < 0))


def _matches_quadrature(function: Expr, position: Symbol, value: Expr, frequency: Symbol) -> bool:
    parameters = dict.fromkeys(function.free_symbols - {position}, sympy.Rational(3, 2))
    parts = function.subs(parameters).as_real_imag()
    real_part, imaginary_part = (compile_real_function(part, position) for part in parts)
    heights = [complex(real_part(x), imaginary_part(x)) for x in _QUADRATURE_POINTS]

    def integrate_at(sample: float) -> complex:
        return _QUADRATURE_STEP * sum(
            height * cmath.exp(-2j * math.pi * sample * x)
            for x, height in zip(_QUADRATURE_POINTS, heights, strict=True)
        )

    return all(
        cmath.isclose(
            integrate_at(sample),
            complex(value.subs({**parameters, frequency: sample})),
            rel_tol=_QUADRATURE_TOLERANCE,
            abs_tol=_QUADRATURE_TOLERANCE,
        )
        for sample in _SAMPLE_FREQUENCIES
    )
