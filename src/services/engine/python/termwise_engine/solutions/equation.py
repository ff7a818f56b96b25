"""An equation or inequality, and the rules that rearrange it. Each rule logs its own step."""

from dataclasses import dataclass
from typing import Any

from sympy import Symbol, ilcm

from ..printer.ordering import has_minus_sign
from .step_log import NoStepsError, StepLog
from .terms import Term, combine_like_terms, evaluate_terms, expand_innermost_brackets, print_terms

_REVERSED_OPERATORS = {"=": "=", "!=": "!=", "<": ">", "<=": ">=", ">": "<", ">=": "<="}


@dataclass
class Equation:
    left: list[Term]
    operator: str
    right: list[Term]
    unknown: Symbol
    log: StepLog

    @property
    def difference(self) -> Any:
        return evaluate_terms(self.left) - evaluate_terms(self.right)

    def has_unknown(self, term: Term) -> bool:
        return term.value.has(self.unknown)

    def add_step(self, label: str) -> None:
        left, right = (print_terms(side, self.log.print_value) for side in (self.left, self.right))
        self.log.add_step(label, f"{left} {self.operator} {right}")

    def simplify_sides(self) -> None:
        """Leaves each side without brackets, like terms or fractions of the unknown."""
        self._clear_fractions()
        while any(term.brackets for term in self.left + self.right):
            self.left, self.right = map(expand_innermost_brackets, (self.left, self.right))
            self.add_step("Expand the brackets")
            self._clear_fractions()
        self.combine_like_terms()

    def _clear_fractions(self) -> None:
        terms = self.left + self.right
        denominators = [term.coefficient.as_coeff_Mul(rational=True)[0].q for term in terms]
        if not self.log.context.uses_decimals and any(
            denominator != 1 and self.has_unknown(term)
            for term, denominator in zip(terms, denominators, strict=True)
        ):
            multiplier = ilcm(1, *denominators)
            self._scale_sides(multiplier)
            self.add_step(f"Multiply both sides by {multiplier} to clear the fractions")

    def combine_like_terms(self) -> None:
        before = [term for term in self.left + self.right if term.coefficient != 0]
        self.left, self.right = map(combine_like_terms, (self.left, self.right))
        after = self.left + self.right
        if len(after) < len(before):
            counts = [sum(not term.value.is_number for term in terms) for terms in (before, after)]
            self.add_step(
                "Work out the numbers" if counts[0] == counts[1] else "Combine like terms"
            )

    def swap_sides(self) -> None:
        self.left, self.right = self.right, self.left
        self.operator = _REVERSED_OPERATORS[self.operator]
        self.add_step("Swap the sides")

    def move_terms(self, terms: list[Term], source: list[Term], destination: list[Term]) -> None:
        """Moves `terms` from the side `source` to the other side, and combines like terms."""
        if not terms:
            return
        for term in terms:
            source.remove(term)
        destination[:] = [term for term in destination if term.coefficient != 0]
        destination += [term.multiply_by(-1) for term in terms]
        value = evaluate_terms(terms)
        if len(terms) > 1:
            side = "left" if destination is self.left else "right"
            self.add_step(f"Move {self.log.quote_value(value)} to the {side}, changing the signs")
        elif has_minus_sign(value):
            self.add_step(f"Add {self.log.quote_value(-value)} to both sides")
        else:
            self.add_step(f"Subtract {self.log.quote_value(value)} from both sides")
        self.combine_like_terms()

    def isolate_unknown_terms(self) -> None:
        """Leaves the terms with the unknown on the left, and all others on the right."""
        left, right = (
            evaluate_terms(filter(self.has_unknown, side)) for side in (self.left, self.right)
        )
        # Collecting on the side that has more of the unknown keeps its coefficient positive.
        if left == 0 or (right != 0 and (left - right).subs(self.unknown, 1).is_negative):
            self.swap_sides()
        self.move_terms(list(filter(self.has_unknown, self.right)), self.right, self.left)
        if any(map(self.has_unknown, self.left)):
            constants = [term for term in self.left if not self.has_unknown(term)]
            self.move_terms(constants, self.left, self.right)

    def divide_sides(self, divisor: Any, left: list[Term], right: list[Term]) -> None:
        """Logs the division by `divisor`, whose results are `left` and `right`."""
        if divisor == 1:
            return
        self.log.require_nonzero(divisor)
        self.left, self.right = left, right
        is_fraction = divisor.as_numer_denom()[1] != 1 and not self.log.context.uses_decimals
        if is_fraction or (divisor + 1).is_zero:
            label = f"Multiply both sides by {self.log.quote_value(1 / divisor)}"
        else:
            label = f"Divide both sides by {self.log.quote_value(divisor)}"
        if self.operator not in ("=", "!=") and not divisor.is_positive:
            if not divisor.is_negative:
                raise NoStepsError(f"the sign of divisor {divisor} is unknown")
            self.operator = _REVERSED_OPERATORS[self.operator]
            label += " and reverse the inequality"
        self.add_step(label)

    def _scale_sides(self, factor: Any) -> None:
        self.left, self.right = (
            [term.multiply_by(factor) for term in side] for side in (self.left, self.right)
        )
