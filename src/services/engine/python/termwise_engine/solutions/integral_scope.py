"""The variable and limits of an integral, and what follows from them alone."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sympy import Abs, Integral, Piecewise, Symbol
from sympy import log as logarithm
from sympy.integrals import manualintegrate as rules

from .integral_limits import Limits, create_limits_part
from .integral_rules import require_generic_case
from .rewrites import Part
from .step_log import NoStepsError, StepLog


@dataclass(frozen=True)
class IntegralScope:
    variable: Symbol
    limits: Limits | None
    used_names: Sequence[str]
    log: StepLog

    def print_integral(self, integrand: Any) -> str:
        return self.log.print_value(Integral(integrand, (self.variable, *(self.limits or ()))))

    def quote_differential(self, rate: Any) -> str:
        quoted = self.log.quote_value(rate)
        factor = {1: "", -1: "−"}.get(rate, f"({quoted}) " if rate.is_Add else f"{quoted} ")
        return f"{factor}d{self.log.quote_value(self.variable)}"

    def create_variable(self, names: Sequence[str]) -> Symbol:
        name = next((name for name in names if name not in self.used_names), None)
        if name is None:
            raise NoStepsError(f"all of the names {names} are in use")
        return Symbol(name, real=True) if self.variable.is_real else Symbol(name)

    def evaluate_rule(self, rule: rules.Rule) -> Any:
        antiderivative: Any = rule.eval()
        for cases in antiderivative.atoms(Piecewise):
            generic_value, condition = cases.args[0].args
            require_generic_case(condition, self.log)
            antiderivative = antiderivative.xreplace({cases: generic_value})
        return self.add_absolute_values(antiderivative, rule.integrand)

    def add_absolute_values(self, antiderivative: Any, integrand: Any) -> Any:
        calls = antiderivative.atoms(logarithm) - integrand.atoms(logarithm)
        return antiderivative.xreplace(
            {
                call: logarithm(Abs(call.args[0]))
                for call in calls
                if self._can_be_negative(call.args[0])
            }
        )

    def _can_be_negative(self, argument: Any) -> bool:
        if self.limits:
            return any(argument.subs(self.variable, end).is_negative for end in self.limits)
        return bool(self.variable.is_real and argument.has(self.variable))

    def apply_limits(self, antiderivative: Any) -> Part:
        if self.limits:
            return create_limits_part(antiderivative, self.variable, self.limits, self.log)
        return Part(self.log.print_value(antiderivative), antiderivative)
