"""Definite integrals whose value needs no antiderivative of the integrand itself."""

from sympy import (
    Dummy,
    Expr,
    Gt,
    Mul,
    Poly,
    Rel,
    S,
    Symbol,
    cos,
    count_ops,
    gamma,
    gammasimp,
    pi,
    sin,
    together,
)

from ..real_root import RealRoot


def integrate_beta_form(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr, conditions: list[Rel]
) -> Expr | None:
    """Evaluate an integral that is `t**p*(1 - t**n)**q` from 0 to 1, for `p` or `q` not whole."""
    unit = Dummy(positive=True)
    if (lower, upper) == (0, pi / 2) and integrand.has(sin, cos):
        cosine = (1 - unit**2) ** S.Half
        scaled = integrand.xreplace({sin(variable): unit, cos(variable): cosine}) / cosine
    elif (upper - lower).is_positive:
        scaled = integrand.xreplace({variable: lower + (upper - lower) * unit}) * (upper - lower)
    else:
        return None
    form = None if scaled.has(variable) else _read_beta_form(scaled, unit)
    if form is None:
        return None
    constant, p, n, q = form
    first, second = (p + 1) / n, q + 1
    if (p.is_Integer and q.is_Integer) or first.is_nonpositive or second.is_nonpositive:
        return None
    conditions += [Gt(item, 0, evaluate=False) for item in (first, second) if not item.is_positive]
    value = constant * gamma(first) * gamma(second) / (n * gamma(first + second))
    return min(value, gammasimp(value), key=count_ops)


def _read_beta_form(product: Expr, unit: Symbol) -> tuple[Expr, Expr, int, Expr] | None:
    """Return `(c, p, n, q)` if `product` is `c*unit**p*(1 - unit**n)**q` between 0 and 1."""
    constant, dependent = product.as_independent(unit, as_Add=False)
    p, q, degrees = S.Zero, S.Zero, set[int]()
    for part in Mul.make_args(dependent):
        base, exponent = part.as_base_exp()
        if isinstance(base, RealRoot):
            base, exponent = base.args[0], exponent / base.args[1]
        if exponent.has(unit) or not base.is_polynomial(unit):
            return None
        *higher_terms, ((low_degree,), scale) = Poly(base, unit).terms()
        is_beta_factor = [coefficient for _, coefficient in higher_terms] in ([], [-scale])
        if not is_beta_factor or not (scale.is_positive or exponent.is_Integer):
            return None
        constant, p = constant * scale**exponent, p + low_degree * exponent
        for (degree,), _ in higher_terms:
            degrees.add(degree - low_degree)
            q += exponent
    return (constant, p, degrees.pop(), q) if len(degrees) == 1 else None


def average_with_reflection(
    integrand: Expr, variable: Symbol, lower: Expr, upper: Expr
) -> Expr | None:
    """Return the mean of `integrand` and its mirror image, if that is simpler.

    It has the same integral between finite limits, if that converges. An odd integrand gives 0.
    """
    total = integrand + integrand.subs(variable, lower + upper - variable)
    numerator, denominator = together(total).as_numer_denom()
    mean = together(numerator.expand(deep=False) / denominator / 2)
    return mean if mean.count(variable) < integrand.count(variable) else None
