"""Limits at infinity, by the term that grows fastest."""

from dataclasses import dataclass, field
from functools import reduce

from sympy import Add, Dummy, Expr, Mul, S, cos, expand_power_exp, powsimp, sin

from ....real_root import RealRoot
from ...formula.source import quote_node
from ...formula.tree import create_product
from ...rules import Step
from .limit_forms import LimitProblem, limit_rule


@limit_rule
def divide_by_dominant_term(limit: LimitProblem) -> Step | None:
    numerator, denominator = limit.quotient
    if not limit.point.is_infinite or not (numerator.has(Add) or denominator.has(Add)):
        return None
    if limit.find_limit(denominator) not in (S.Infinity, S.NegativeInfinity):
        return None
    growth = _Growth(limit)
    divisor = growth.find_divisor(denominator)
    top, bottom = (growth.divide_expression(part, divisor) for part in limit.quotient)
    terms = [term for part in (top, bottom) for term in Add.make_args(part)]
    if not all(limit.is_determinate(term) or _is_squeezed(limit, term) for term in terms):
        return None
    return Step(
        limit.replace_with_quotient(top, bottom),
        f"Divide above and below by {quote_node(limit.context.write_value(divisor))}",
        "Find the term of the denominator that grows fastest.",
    )


def _is_squeezed(limit: LimitProblem, term: Expr) -> bool:
    return term.has(sin, cos) and limit.find_limit(term) == 0


@limit_rule
def factor_out_dominant_term(limit: LimitProblem) -> Step | None:
    """Write `x**3 - x` as `x**3*(1 - 1/x**2)`."""
    if not (limit.point.is_infinite and limit.value.is_Add):
        return None
    growth = _Growth(limit)
    divisor = growth.find_divisor(limit.value)
    rest = growth.divide_expression(limit.value, divisor)
    if not limit.find_limit(rest) or not limit.is_determinate(divisor):
        return None
    factors = [limit.context.write_value(part) for part in (divisor, rest)]
    result = limit.replace_function(create_product(factors))
    return Step(result, f"Factor out {quote_node(factors[0])}", "Find the term that grows fastest.")


@dataclass(frozen=True)
class _Growth:
    """Works with the positive size of the variable, so that `sqrt(x**2)` is `-x` towards −∞."""

    limit: LimitProblem
    size: Dummy = field(default_factory=lambda: Dummy(positive=True))

    @property
    def direction(self) -> int:
        return 1 if self.limit.point is S.Infinity else -1

    def find_divisor(self, expression: Expr) -> Expr:
        """Return the part of `expression` that grows fastest, without its coefficient."""
        return self._restore_variable(
            self._apply_direction(self._find_dominant_term(self._substitute_size(expression)))
        )

    def divide_expression(self, expression: Expr, divisor: Expr) -> Expr:
        """Divide term by term, also under roots and inside brackets."""
        return self._restore_variable(
            self._divide_terms(self._substitute_size(expression), self._substitute_size(divisor))
        )

    def _substitute_size(self, expression: Expr) -> Expr:
        return expression.subs(self.limit.variable, self.direction * self.size)

    def _restore_variable(self, expression: Expr) -> Expr:
        return expression.subs(self.size, self.direction * self.limit.variable)

    def _apply_direction(self, term: Expr) -> Expr:
        """Return the power of the variable itself that has the size `term`."""
        return term * self.direction if term.as_base_exp()[1].is_odd else term

    def _find_dominant_term(self, expression: Expr) -> Expr:
        if not expression.has(self.size) or isinstance(expression, sin | cos):
            return S.One
        if expression.is_Add:
            return reduce(self._choose_faster, map(self._find_dominant_term, expression.args))
        if expression.is_Mul:
            return Mul(*map(self._find_dominant_term, expression.args))
        base, exponent = self._split_power(expression)
        if exponent != 1:
            return self._find_dominant_term(base) ** exponent
        return expand_power_exp(expression).as_independent(self.size)[1]

    def _choose_faster(self, first: Expr, second: Expr) -> Expr:
        return (
            second if self.limit.find_limit(self._restore_variable(first / second)) == 0 else first
        )

    def _split_power(self, expression: Expr) -> tuple[Expr, Expr]:
        if isinstance(expression, RealRoot):
            return expression.args[0], 1 / expression.args[1]
        is_power = expression.is_Pow and not expression.exp.has(self.size)
        return expression.args if is_power else (expression, S.One)

    def _divide_terms(self, expression: Expr, divisor: Expr) -> Expr:
        if expression.is_Add:
            return Add(*(self._divide_terms(term, divisor) for term in expression.args))
        factors = [1 / divisor]
        for part in Mul.make_args(expression):
            base, exponent = self._split_power(part)
            if not (base.is_Add and base.has(self.size)):
                factors.append(part)
                continue
            inner = self._find_dominant_term(base)
            inner = self._apply_direction(inner) if exponent.is_Integer else inner
            factors += [part.xreplace({base: self._divide_terms(base, inner)}), inner**exponent]
        return powsimp(Mul(*factors))
