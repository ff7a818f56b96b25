"""What a rule knows besides the node that it rewrites."""

from collections.abc import Sequence
from dataclasses import dataclass

from sympy import Basic, Expr, pi

from ..symbols import create_unused_name
from .formula.tree import ONE, ZERO, Node, contains_node, create_relation, create_symbol, list_names
from .formula.values import Calculator


@dataclass(frozen=True)
class Context:
    calculator: Calculator
    problem: Node
    """The first line, which chooses the method and tells false roots from true ones."""
    unknown: Node
    """The symbol that an equation is solved for, or the main variable of an expression."""
    conditions: tuple[Node, ...] = ()
    """What holds at the current line, such as `x > 0` or the `u = x**2` of a substitution."""
    used_names: tuple[str, ...] = ()
    """The names in the rest of the formula, if the problem is a part of one."""
    uses_degrees: bool = False

    def compute_value(self, node: Node) -> Expr:
        return self.calculator.compute_value(node)

    def abstract_node(self, node: Node) -> Expr:
        return self.calculator.abstract_node(node)

    def write_value(self, value: Basic | int) -> Node:
        return self.calculator.write_value(value)

    def write_angle(self, radians: Expr) -> Node:
        if not self.uses_degrees:
            return self.write_value(radians)
        return self.write_value(radians * 180 / pi * self.abstract_node(Node("degrees", (ONE,))))

    def has_unknown(self, node: Node) -> bool:
        return contains_node(node, self.unknown)

    def create_variable(self, preferred_names: Sequence[str]) -> Node:
        """Return a symbol that is in neither the formula nor its conditions."""
        names = [name for node in (self.problem, *self.conditions) for name in list_names(node)]
        return create_symbol(create_unused_name(preferred_names, [*self.used_names, *names]))

    def require_positive(self, *nodes: Node) -> tuple[Node, ...]:
        """Return the condition `node > 0` for each of `nodes` that might not be positive."""
        uncertain = [node for node in nodes if not self.compute_value(node).is_positive]
        return tuple(create_relation(node, ">", ZERO) for node in uncertain)

    def require_nonzero(self, *nodes: Node) -> tuple[Node, ...]:
        """Return a condition for each factor of `nodes` that might be 0: `x != 2` for `2*x - 4`."""
        conditions: list[Node] = []
        for node in nodes:
            numerator = self.abstract_node(node).as_numer_denom()[0].factor()
            for power in numerator.as_ordered_factors():
                constant, rest = power.as_base_exp()[0].as_coeff_Add()
                factor = self.write_value(power.as_base_exp()[0])
                if not list_names(factor) or self.compute_value(factor).is_zero is False:
                    continue
                coefficient, base = rest.as_coeff_Mul()
                sides = (self.write_value(base), self.write_value(-constant / coefficient))
                left, right = sides if base.is_Symbol else (factor, ZERO)
                conditions.append(create_relation(left, "!=", right))
        return tuple(dict.fromkeys(conditions))
