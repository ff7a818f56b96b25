"""Integrals, as a tree of rewrites."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any

from sympy import Add, Symbol, asin, atan, sin, tan
from sympy.integrals import manualintegrate as rules

from ..calculus.integrals import evaluate_integral
from ..calculus.poles import has_interior_pole, list_pole_conditions
from ..printer.ordering import has_minus_sign, order_terms
from ..real_analysis.identities import prove_zero
from ..real_analysis.reduction import reduce_conditions
from .integral_limits import evaluate_at_limit
from .integral_rules import (
    ConstantMultiple,
    Rearrangement,
    Substitution,
    Sum,
    find_method,
    find_standard_rule,
)
from .integral_scope import IntegralScope
from .rewrites import Part, Rewrite, log_rewrites
from .simplification import simplify_answer
from .step_log import NoStepsError, StepLog

_SUBSTITUTION_NAMES = ("u", "w", "t", "s", "z", "p", "q", "r")
_ANGLE_NAMES = ("theta", "phi", "alpha")
_MAX_QUOTED_LENGTH = 20
_MAX_RULE_DEPTH = 16


def solve_integral(integral: Any, used_names: Sequence[str], log: StepLog) -> None:
    variable, *limits = integral.limits[0]
    planner = _Planner(variable, (limits[0], limits[1]) if limits else None, used_names, log)
    expected = evaluate_integral(integral, []) if limits else None
    if has_interior_pole(integral):
        raise NoStepsError(f"{integral} has a pole between its limits")
    log.conditions += map(log.print_value, reduce_conditions(list_pole_conditions(integral)) or [])
    root = planner.plan_integral(integral.function)
    # The rules ignore discontinuities between the limits.
    if limits and root.value != expected and not prove_zero(root.value - expected):
        raise NoStepsError(f"the steps give {root.value}, but the integral is {expected}")
    log_rewrites(root, log)
    log.add_step("Simplify", log.print_value(simplify_answer(root.value)))


@dataclass(frozen=True)
class _Planner(IntegralScope):
    """Plans integrals over one variable, between the same limits."""

    depth: int = 0
    """The number of integrals that enclose the ones that this planner's rules leave."""

    def plan_integral(self, integrand: Any) -> Part:
        if self.depth > _MAX_RULE_DEPTH:
            raise NoStepsError(f"{integrand} is more than {_MAX_RULE_DEPTH} rules deep")
        rewrite = replace(self, depth=self.depth + 1)._plan_first_rule(integrand)
        return Part(self.print_integral(integrand), rewrite.result.value, rewrite=rewrite)

    def _plan_first_rule(self, integrand: Any) -> Rewrite:
        match find_method(integrand, self.variable, self.log):
            case Sum():
                return self._plan_sum(integrand)
            case ConstantMultiple(constant, rest):
                return Rewrite("Constant multiple rule", self._plan_multiple(constant, rest))
            case Rearrangement(label, rearranged):
                return Rewrite(label, self.plan_integral(rearranged))
            case Substitution() as substitution:
                return self._plan_substitution(integrand, substitution)
            case rules.TrigSubstitutionRule() as rule:
                return self._plan_trigonometric_substitution(rule)
            case rules.PartsRule() as rule:
                return self._plan_parts([rule], is_cyclic=False)
            case rules.CyclicPartsRule() as rule:
                return self._plan_cyclic_parts(rule)
            case rules.PowerRule() as rule:
                return Rewrite("Power rule", self.apply_limits(self.evaluate_rule(rule)))
            case rules.AtomicRule() as rule:
                return self._plan_standard_integral(integrand, self.evaluate_rule(rule))
            case rule:
                raise NoStepsError(f"{type(rule).__name__} has no textbook steps")

    def _plan_standard_integral(self, integrand: Any, antiderivative: Any) -> Rewrite:
        formulas = (integrand, antiderivative)
        label = "Use a standard integral"
        if all(len(self.log.print_value(item)) <= _MAX_QUOTED_LENGTH for item in formulas):
            label = "The integral of {} is {}".format(*map(self.log.quote_value, formulas))
        return Rewrite(label, self.apply_limits(antiderivative))

    def _plan_sum(self, integrand: Any) -> Rewrite:
        terms = order_terms(integrand)
        if self.limits:
            # A textbook writes the limits once, around the antiderivative of the whole sum.
            pairs = [term.as_independent(self.variable, as_Add=False) for term in terms]
            found = [
                (constant, find_standard_rule(rest, self.variable)) for constant, rest in pairs
            ]
            if all(rule for _, rule in found):
                total = Add(
                    *(constant * self.evaluate_rule(rule) for constant, rule in found if rule)
                )
                return Rewrite("Integrate each term", self.apply_limits(total))
        signs = [-1 if has_minus_sign(term) else 1 for term in terms]
        parts = [self.plan_integral(sign * term) for sign, term in zip(signs, terms, strict=True)]
        template = " ".join("- {}" if sign < 0 else "+ {}" for sign in signs).removeprefix("+ ")
        value = Add(*(sign * part.value for sign, part in zip(signs, parts, strict=True)))
        return Rewrite("Sum rule", Part(template, value, parts))

    def _plan_multiple(self, constant: Any, integrand: Any) -> Part:
        part = self.plan_integral(integrand)
        template = {1: "{}", -1: "-{}"}.get(constant, f"({self.log.print_value(constant)})*{{}}")
        return Part(template, constant * part.value, [part])

    def _plan_substitution(self, integrand: Any, substitution: Substitution) -> Rewrite:
        definition = substitution.definition
        rate = definition.diff(self.variable)
        if not rate.has(self.variable):
            self.log.require_nonzero(rate)
            constant, rest = substitution.integrand.as_independent(
                substitution.variable, as_Add=False
            )
            rule = find_standard_rule(rest, substitution.variable)
            # Within a longer solution, a linear inner function does not get steps of its own.
            if rule and self.depth > 1:
                antiderivative = constant * self.evaluate_rule(rule).subs(
                    substitution.variable, definition
                )
                return self._plan_standard_integral(
                    integrand, self.add_absolute_values(antiderivative, integrand)
                )
        new = self.create_variable(_SUBSTITUTION_NAMES)
        differential = self.quote_differential(rate)
        label = f"Substitute {new} = {self.log.quote_value(definition)}, d{new} = {differential}"
        return self._change_variable(
            label, new, definition, substitution.integrand.subs(substitution.variable, new)
        )

    def _plan_trigonometric_substitution(self, rule: Any) -> Rewrite:
        angle = self.create_variable(_ANGLE_NAMES)
        scale, function = rule.func.as_independent(rule.theta, as_Add=False)
        inverse = {sin: asin, tan: atan}.get(function.func)
        if inverse is None:
            raise NoStepsError(f"substitution {rule.func} has no inverse on the whole domain")
        substitute = self.log.quote_value(rule.func.subs(rule.theta, angle))
        label = f"Substitute {self.log.quote_value(self.variable)} = {substitute}"
        integrand = rule.rewritten.subs(rule.theta, angle)
        return self._change_variable(label, angle, inverse(self.variable / scale), integrand)

    def _change_variable(self, label: str, new: Symbol, definition: Any, integrand: Any) -> Rewrite:
        planner = replace(self, variable=new, used_names=[*self.used_names, new.name])
        constant, rest = integrand.as_independent(new, as_Add=False)
        if self.limits:
            lower, upper = (
                evaluate_at_limit(definition, self.variable, self.limits, index) for index in (0, 1)
            )
            part = replace(planner, limits=(lower, upper))._plan_multiple(constant, rest)
            return Rewrite(f"{label}, and change the limits", part)
        part = planner._plan_multiple(constant, rest)
        value = part.value.subs(new, definition)
        equation = f"{new} = {self.log.print_value(definition)}"
        back = Rewrite(f"Substitute back ${equation}$", Part(self.log.print_value(value), value))
        return Rewrite(label, Part("{}", value, [part], back, condition=equation))

    def _plan_parts(self, steps: Sequence[Any], *, is_cyclic: bool) -> Rewrite:
        rule, *later_steps = steps
        antiderivative = self.evaluate_rule(rule.v_step)
        integrand = antiderivative * rule.u.diff(self.variable)
        sign = 1 if has_minus_sign(integrand) and not later_steps else -1
        if is_cyclic:
            rewrite = self._plan_parts(later_steps, is_cyclic=True) if later_steps else None
            remainder = Part(self.print_integral(-sign * integrand), 0, rewrite=rewrite)
        else:
            remainder = self.plan_integral(-sign * integrand)
        product = self.apply_limits(rule.u * antiderivative)
        label = self._describe_parts(rule.u, rule.dv)
        template = "{} + {}" if sign > 0 else "{} - {}"
        return Rewrite(
            label, Part(template, product.value + sign * remainder.value, [product, remainder])
        )

    def _describe_parts(self, first: Any, second: Any) -> str:
        quoted = self.log.quote_value(first)
        if {"u", "v"} & set(self.used_names):
            quoted_second = self.log.quote_value(second)
            return f"Integrate by parts: differentiate {quoted}, integrate {quoted_second}"
        return f"Integrate by parts with u = {quoted}, dv = {self.quote_differential(second)}"

    def _plan_cyclic_parts(self, rule: rules.CyclicPartsRule) -> Rewrite:
        first = self._plan_parts(rule.parts_rules, is_cyclic=True)
        answer = self.apply_limits(self.evaluate_rule(rule))
        last = Rewrite("The original integral has reappeared: solve for it", answer)
        return Rewrite(first.label, Part("{}", answer.value, [first.result], last))
