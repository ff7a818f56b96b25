"""Reads a limit, and tells its determinate forms from the indeterminate ones."""

from collections.abc import Callable
from dataclasses import dataclass

from sympy import Add, Expr, S, Symbol

from ....calculus.limits import evaluate_one_side
from ....errors import RefusalError
from ....nodes import is_undefined
from ....real_root import expand_real_roots
from ...context import Context
from ...formula.source import quote_node
from ...formula.tree import Node, create_fraction, is_call, split_quotient
from ...rules import Rule, Step
from .calls import has_pending_call

_INFINITIES = (S.Infinity, S.NegativeInfinity)


@dataclass(frozen=True)
class LimitProblem:
    node: Node
    context: Context

    @property
    def function(self) -> Node:
        return self.node.children[0]

    @property
    def value(self) -> Expr:
        return self.context.compute_value(self.function)

    @property
    def variable(self) -> Symbol:
        return self.context.compute_value(self.node.children[1])

    @property
    def point(self) -> Expr:
        return self.context.compute_value(self.node.children[2])

    @property
    def sides(self) -> str:
        """The directions from which the point is approached."""
        if self.point.is_infinite:
            return "-" if self.point is S.Infinity else "+"
        return str(self.context.compute_value(self.node).args[3])

    @property
    def quotient(self) -> tuple[Expr, Expr]:
        """The numerator and the denominator as written, before SymPy cancels anything."""
        numerator, denominator = map(self.context.compute_value, split_quotient(self.function))
        return numerator, denominator

    def replace_function(self, function: Node) -> Node:
        return self.node._replace(children=(function, *self.node.children[1:]))

    def replace_with_quotient(self, numerator: Expr, denominator: Expr) -> Node:
        """Write the two parts separately, since SymPy would cancel their factors."""
        parts = map(self.context.write_value, (numerator, denominator))
        return self.replace_function(create_fraction(*parts))

    def describe_approach(self) -> str:
        superscript = "" if self.point.is_infinite else {"+": "⁺", "-": "⁻"}.get(self.sides, "")
        variable, point = map(quote_node, self.node.children[1:3])
        return f"{variable} → {point}{superscript}"

    def find_limit(self, expression: Expr) -> Expr | None:
        """Return the limit of `expression` from one of the sides, or None if it has none."""
        if not expression.has(self.variable):
            return expression
        try:
            return evaluate_one_side(
                expand_real_roots(expression), self.variable, self.point, self.sides[0]
            )
        except RefusalError:
            return None

    def is_determinate(self, expression: Expr) -> bool:
        """Whether the limit of `expression` follows from those of its operands, at each level."""
        if expression.is_Atom or not expression.has(self.variable):
            return True
        return all(map(self.is_determinate, expression.args)) and self.follows_from_operands(
            expression
        )

    def follows_from_operands(self, expression: Expr) -> bool:
        """False for ∞ − ∞, 0·∞, 1^∞, 0^0 and ∞^0, and for a function that oscillates."""
        limits = [self.find_limit(operand) for operand in expression.args]
        if any(limit is None for limit in limits):
            return False
        sizes = [_get_size(limit) for limit in limits]
        if expression.is_Add:
            return sum(size == "infinite" for size in sizes) < 2 or not is_undefined(Add(*limits))
        if expression.is_Mul:
            return not {"zero", "infinite"} <= set(sizes)
        if expression.is_Pow and all(operand.has(self.variable) for operand in expression.args):
            return sizes not in (["zero", "zero"], ["infinite", "zero"], ["one", "infinite"])
        return self.find_limit(expression) is not None

    def describe_quotient(self) -> str | None:
        """Return "0/0" or "∞/∞" if the function is a quotient of that form."""
        sizes = {_get_size(self.find_limit(part)) for part in self.quotient}
        return {"zero": "0/0", "infinite": "∞/∞"}.get(sizes.pop()) if len(sizes) == 1 else None


def _get_size(limit: Expr | None) -> str:
    if limit is not None and limit.has(*_INFINITIES):
        return "infinite"
    return {S.Zero: "zero", S.One: "one"}.get(limit, "other")


def limit_rule(rule: Callable[[LimitProblem], Step | list[Step] | None]) -> Rule:
    """Make a rule of `rule(limit)`, for a limit that contains no other call."""

    def apply_rule(node: Node, context: Context) -> Step | list[Step] | None:
        is_innermost = is_call(node, "Limit") and not has_pending_call(node.children[0])
        return rule(LimitProblem(node, context)) if is_innermost else None

    return apply_rule
