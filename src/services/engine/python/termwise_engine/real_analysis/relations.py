"""Takes relations apart, and rewrites their sides without deciding them."""

from typing import Any

from sympy import And, Float, Rational


def list_relations(statement: Any) -> list[Any]:
    """Return the relations of a conjunction. A statement of another form asserts none."""
    parts = statement.args if isinstance(statement, And) else [statement]
    return [part for part in parts if getattr(part, "is_Relational", False)]


def get_exact_values(expression: Any) -> dict[Any, Any]:
    """Map each Float to the rational that its digits spell. Only exact residuals can be 0."""
    return {value: Rational(str(value)) for value in expression.atoms(Float)}


def make_exact(relation: Any) -> Any:
    return substitute_sides(relation, get_exact_values(relation))


def substitute_sides(relation: Any, values: dict[Any, Any]) -> Any:
    """Substitute into both sides, keeping the relation unevaluated."""
    return relation.func(*(side.xreplace(values) for side in relation.args), evaluate=False)
