"""Antiderivatives of rational functions of `x` and the square root of one quadratic.

SymPy tries trigonometric substitutions and Meijer G-functions on these, which takes seconds and
often gives imaginary cases. Two algebraic substitutions make each of them a rational integral.
"""

from sympy import (
    Abs,
    Dummy,
    Expr,
    Poly,
    S,
    Symbol,
    acos,
    atan,
    cancel,
    div,
    expand,
    factor,
    factor_list,
    factor_terms,
    fraction,
    log,
    sqrt,
)
from sympy.integrals.manualintegrate import manualintegrate
from sympy.integrals.rationaltools import ratint, ratint_ratpart

from ..nodes import find_radicals


def integrate_quadratic_root(function: Expr, variable: Symbol) -> Expr | None:
    """Return an antiderivative that the caller must verify.

    Return None for another kind of `function`, if a sign that selects the method is unknown, or if
    a table has the integral.
    """
    radicals = find_radicals(function, variable)
    radicands = {power.base for power in radicals}
    if len(radicands) != 1 or any(power.exp.q != 2 for power in radicals):
        return None
    (radicand,) = radicands
    root = Dummy(positive=True)
    integrand = function.xreplace({power: root**power.exp.p for power in radicals})
    is_quadratic = radicand.is_polynomial(variable) and Poly(radicand, variable).degree() == 2
    if not (is_quadratic and integrand.is_rational_function(variable, root)):
        return None
    quadratic = _Quadratic(radicand, variable)
    if not quadratic.has_known_signs():
        return None
    conjugate = integrand.xreplace({root: -root})
    rational_part, coefficient = (
        cancel(cancel(part / 2).xreplace({root: sqrt(radicand)}))
        for part in (integrand + conjugate, (integrand - conjugate) * root)
    )
    if integrand.is_polynomial(variable) and coefficient.is_polynomial(variable):
        return None
    return ratint(rational_part, variable) + quadratic.integrate_quotient(coefficient)


class _Quadratic:
    """`radicand`, written as `leading*(variable - center)**2 + extremum`."""

    def __init__(self, radicand: Expr, variable: Symbol) -> None:
        self._radicand = radicand
        self._variable = variable
        self._leading, linear, _ = Poly(radicand, variable).all_coeffs()
        self._center = -linear / (2 * self._leading)
        self._extremum = expand(radicand.subs(variable, self._center))

    def has_known_signs(self) -> bool:
        return all(map(_has_known_sign, (self._leading, self._extremum)))

    def integrate_quotient(self, numerator: Expr) -> Expr:
        """Integrate `numerator/sqrt(radicand)`, where `numerator` is a rational function."""
        variable = self._variable
        pole_terms = S.Zero
        for pole in self._list_simple_poles(numerator):
            residue = cancel(numerator * (variable - pole)).subs(variable, pole)
            pole_terms += residue * self._integrate_pole(pole)
            numerator = cancel(numerator - residue / (variable - pole))

        offset = Dummy()
        shifted = numerator.xreplace({variable: self._center + offset})
        mirrored = shifted.xreplace({offset: -offset})
        odd_algebraic, odd_terms = self._integrate_odd_part(
            cancel((shifted - mirrored) / (2 * offset)), offset
        )
        even_algebraic, even_terms = self._integrate_even_part(
            cancel((shifted + mirrored) / 2), offset
        )
        algebraic = self._multiply_by_root(odd_algebraic + even_algebraic)
        return algebraic + pole_terms + odd_terms + even_terms

    def _list_simple_poles(self, function: Expr) -> list[Expr]:
        variable = self._variable
        poles = [
            -base.subs(variable, 0) / base.diff(variable)
            for base, multiplicity in factor_list(fraction(function)[1], variable)[1]
            if multiplicity == 1 and Poly(base, variable).degree() == 1
        ]
        return [pole for pole in poles if _has_known_sign(self._radicand.subs(variable, pole))]

    def _integrate_pole(self, pole: Expr) -> Expr:
        """Integrate `1/((variable - pole)*sqrt(radicand))`."""
        variable, root = self._variable, sqrt(self._radicand)
        value = self._radicand.subs(variable, pole)
        scale = sqrt(abs(value))
        polar = value + self._radicand.diff(variable).subs(variable, pole) * (variable - pole) / 2
        if value.is_positive:
            return -log((expand(polar / scale) + root) / (variable - pole)) / scale
        if pole == self._center:
            return acos(scale / sqrt(self._leading) / Abs(variable - pole)) / scale
        return atan(factor_terms(polar) / (scale * root)) / scale

    def _integrate_odd_part(self, function: Expr, offset: Symbol) -> tuple[Expr, Expr]:
        """Integrate `offset*function/root` with `u = root`, for an even `function` of `offset`.

        Return the rational function that multiplies `root` in the result, and the other terms.
        """
        new = Dummy(real=True)
        root = sqrt(self._radicand)
        square = (new**2 - self._extremum) / self._leading
        integrand = function.xreplace({offset: sqrt(square)}) / self._leading
        rational, remainder = _split_rational_integral(integrand, new)
        return (
            cancel(rational / new).xreplace({new: root}),
            ratint(remainder, new).xreplace({new: root}),
        )

    def _integrate_even_part(self, function: Expr, offset: Symbol) -> tuple[Expr, Expr]:
        """Integrate `function/root` with `u = offset/root`. The result is as for the odd part."""
        new = Dummy(real=True)
        root, shift = sqrt(self._radicand), self._variable - self._center
        # `d(offset)/root` equals `du/divisor`.
        divisor = 1 - self._leading * new**2
        integrand = function.xreplace({offset: sqrt(self._extremum * new**2 / divisor)}) / divisor
        rational, remainder = _split_rational_integral(integrand, new)
        # A multiple of `1/divisor` is a table integral in the original variable.
        multiple = cancel(remainder * divisor).xreplace({new: sqrt(1 / self._leading)})
        others = ratint(cancel(remainder - multiple / divisor), new)
        table_term = multiple and multiple * manualintegrate(1 / root, self._variable)
        return (
            cancel(rational / new).xreplace({new: shift / root}) * shift / self._radicand,
            others.xreplace({new: shift / root}) + table_term,
        )

    def _multiply_by_root(self, function: Expr) -> Expr:
        """Return `function*sqrt(radicand)` with the radicand's factors merged into one power."""
        exponent = S.Half
        parts: list[Expr] = []
        for part, step in zip(fraction(cancel(function)), (1, -1), strict=True):
            while part != 0 and (division := div(part, self._radicand, self._variable))[1] == 0:
                part, exponent = division[0], exponent + step
            parts.append(part)
        coefficient, quotient = factor(parts[0] / parts[1]).as_coeff_Mul()
        return quotient * self._radicand**exponent * coefficient


def _has_known_sign(value: Expr) -> bool:
    return bool(value.is_positive or value.is_negative)


def _split_rational_integral(integrand: Expr, variable: Symbol) -> tuple[Expr, Expr]:
    """Return the rational part of the antiderivative, and the integrand that remains."""
    numerator, denominator = (Poly(part, variable) for part in fraction(cancel(integrand)))
    polynomial, remainder = numerator.div(denominator)
    rational, logarithmic = ratint_ratpart(remainder, denominator, variable)
    return polynomial.integrate().as_expr() + rational, logarithmic
