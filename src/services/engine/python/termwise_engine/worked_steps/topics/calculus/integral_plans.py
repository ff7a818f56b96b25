"""Writes out a plan of `calculus.integration`, with each line as one flat sum."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from sympy import Add, Dummy, Eq, Expr, Rel, S, Symbol

from ....calculus.fundamental_theorem import evaluate_from_side, has_value_at
from ....calculus.integration import (
    PARTIAL_FRACTIONS_LABEL,
    Plan,
    Substitution,
    list_terms,
    resolve_logarithms,
)
from ....calculus.special_cases import require_nonzero_divisors
from ....real_analysis.reduction import reduce_conditions
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import Node, create_call, create_negation, create_product, create_sum
from ...rules import NoStepsError, RootRule, Step
from ...strategy import derive_steps
from ..partial_fractions import split_into_partial_fractions

Limits = tuple[Expr, Expr]


@dataclass(frozen=True)
class _Line:
    """A step of one integral, as the terms that replace it."""

    title: str
    terms: Sequence[Node]
    hint: str = ""
    conditions: Sequence[Rel] = ()
    working: str = ""


def write_plan(plan: Plan, limits: Limits | None, context: Context) -> list[Step]:
    writer = _Writer(context, plan, plan.variable, limits)
    return [
        Step(
            create_sum(line.terms),
            line.title,
            line.hint,
            tuple(map(context.write_value, line.conditions)),
            line.working,
        )
        for line in writer.list_lines(S.One, plan)
    ]


@dataclass(frozen=True)
class _Writer:
    """Writes the integrals over one variable, between the same limits."""

    context: Context
    root: Plan
    variable: Symbol
    limits: Limits | None

    def list_lines(self, coefficient: Expr, plan: Plan) -> Iterator[_Line]:
        """Yield the lines that work out `coefficient` times the integral of `plan`."""
        move = plan.move
        if move is None:
            return
        if self._is_termwise(plan):
            yield self._integrate_terms(
                [(coefficient * factor, part) for factor, part in plan.parts]
            )
            return
        inner = self._change_variable(move.substitution) if move.substitution else self
        parts = [(coefficient * factor, part) for factor, part in plan.parts]
        finished = self._write_finished(coefficient * move.finished)
        title = (
            f"{move.label}, and change the limits"
            if move.substitution and self.limits
            else move.label
        )
        conditions = [
            *(reduce_conditions(move.conditions) or []),
            *self._list_definitions(move.substitution),
        ]
        for value in (move.finished, *(factor for factor, _ in plan.parts)):
            conditions += self._require_divisors(value)
        terms = [*finished, *(inner._write_integral(*part) for part in parts)]
        working = self._find_constants(plan) if move.label == PARTIAL_FRACTIONS_LABEL else ""
        yield _Line(title, terms, move.hint, conditions, working)
        for line in inner._list_part_lines(parts):
            yield replace(line, terms=[*finished, *line.terms])
        if plan.reappears:
            yield self._solve_for_integral(coefficient, plan)
        elif move.substitution and not self.limits:
            definition = quote_node(self._write_definition(move.substitution))
            yield _Line(
                f"Substitute back {definition}",
                self._write_finished(coefficient * plan.antiderivative),
            )

    def _find_constants(self, plan: Plan) -> str:
        """Return the side calculation that finds the numerators of the partial fractions."""
        context = replace(self.context, unknown=self.context.write_value(self.variable))
        rules = (RootRule(split_into_partial_fractions),)
        steps = derive_steps(context.write_value(plan.integrand), rules, context)
        return steps[-1].working if steps else ""

    def _is_termwise(self, plan: Plan) -> bool:
        """Whether a sum of standard integrals needs no line of its own for the sum rule."""
        is_sum = plan.integrand.is_Add and all(_is_standard(part) for _, part in plan.parts)
        return bool(is_sum and (self.limits or plan is not self.root))

    def _list_part_lines(self, parts: list[tuple[Expr, Plan]]) -> Iterator[_Line]:
        """Work out the longer integrals one after another, and then the standard ones together."""
        terms = [[self._write_integral(*part)] for part in parts]
        for index, (coefficient, plan) in enumerate(parts):
            for line in () if _is_standard(plan) else self.list_lines(coefficient, plan):
                terms[index] = list(line.terms)
                yield replace(line, terms=[term for group in terms for term in group])
        standard = {index: part for index, part in enumerate(parts) if _is_standard(part[1])}
        if standard:
            line = self._integrate_terms(list(standard.values()))
            for index, (coefficient, plan) in standard.items():
                terms[index] = self._write_finished(coefficient * plan.antiderivative)
            is_whole = len(standard) == len(parts)
            yield (
                line
                if is_whole
                else replace(line, terms=[term for group in terms for term in group])
            )

    def _integrate_terms(self, parts: list[tuple[Expr, Plan]]) -> _Line:
        moves = [plan.move for _, plan in parts if plan.move]
        values = [coefficient * plan.antiderivative for coefficient, plan in parts]
        conditions = reduce_conditions([item for move in moves for item in move.conditions]) or []
        conditions += [item for move in moves for item in self._require_divisors(move.finished)]
        terms = self._write_finished(*values)
        if len({move.label for move in moves}) == 1:
            return _Line(moves[0].label, terms, moves[0].hint, conditions)
        return _Line("Integrate each term", terms, "Each is a standard integral.", conditions)

    def _solve_for_integral(self, coefficient: Expr, plan: Plan) -> _Line:
        if plan.antiderivative.has(Dummy):
            raise NoStepsError(f"{plan.integrand} reappears together with an enclosing integral")
        return _Line(
            f"Solve for {quote_node(self._write_integral(S.One, plan))}, which has reappeared",
            self._write_finished(coefficient * plan.antiderivative),
            "The integral equals an expression that contains it. Solve that equation.",
            self._require_divisors(plan.antiderivative),
        )

    def _change_variable(self, substitution: Substitution) -> "_Writer":
        limits = self.limits and (
            evaluate_from_side(
                substitution.definition, self.variable, self.limits[0], self._get_side(0)
            ),
            evaluate_from_side(
                substitution.definition, self.variable, self.limits[1], self._get_side(1)
            ),
        )
        return replace(self, variable=substitution.variable, limits=limits)

    def _list_definitions(self, substitution: Substitution | None) -> list[Rel]:
        if substitution is None or self.limits:
            return []
        definition = Eq(substitution.variable, substitution.definition, evaluate=False)
        return [definition] if substitution.branch is None else [definition, substitution.branch]

    def _write_definition(self, substitution: Substitution) -> Node:
        return self.context.write_value(self._list_definitions(substitution)[0])

    def _require_divisors(self, value: Expr) -> list[Rel]:
        variables = {plan.variable for plan in self.root.list_plans()}
        required = require_nonzero_divisors(value, self.root.integrand, *variables)
        return required and (reduce_conditions(required, self.root.list_conditions()) or [])

    def _write_value(self, value: Expr) -> Node:
        return self.context.write_value(resolve_logarithms(value, self.root.integrand))

    def _write_integral(self, coefficient: Expr, plan: Plan) -> Node:
        variable = self.context.write_value(
            (self.variable, *self.limits) if self.limits else self.variable
        )
        integral = create_call("Integral", self._write_value(plan.integrand), variable)
        return create_product([self.context.write_value(coefficient), integral])

    def _write_finished(self, *values: Expr) -> list[Node]:
        """Return the terms of an antiderivative, or of its change between the limits."""
        parts = [
            term for value in values if value != 0 for term in list_terms(value, self.variable)
        ]
        terms = [self._write_value(part) for part in parts]
        if not (self.limits and terms):
            return terms
        value = resolve_logarithms(Add(*parts), S.One)
        upper, lower = (self._write_end(create_sum(terms), value, index) for index in (1, 0))
        return [upper, create_negation(lower)]

    def _write_end(self, antiderivative: Node, value: Expr, index: int) -> Node:
        end = (self.limits or ())[index]
        arguments = (
            antiderivative,
            self.context.write_value(self.variable),
            self.context.write_value(end),
        )
        if has_value_at(value, self.variable, end):
            return create_call("Subs", *arguments)
        direction = Node("keyword", (Node("string", text=self._get_side(index)),), "dir")
        return create_call("Limit", *arguments, *([] if end.is_infinite else [direction]))

    def _get_side(self, index: int) -> str:
        """Return the side from which the interval approaches the limit at `index`."""
        lower, upper = self.limits or (S.Zero, S.One)
        return "+-"[index] if not (upper - lower).is_extended_negative else "-+"[index]


def _is_standard(plan: Plan) -> bool:
    return plan.move is not None and not plan.parts
