"""Takes relations apart, and rewrites their sides without deciding them."""

from sympy import And, Expr, Float, Rational, Rel

from ..values import Formula


def list_relations(statement: Formula) -> list[Rel]:
    """Return the relations of a conjunction. A statement of another form asserts none."""
    parts = statement.args if isinstance(statement, And) else [statement]
    return [part for part in parts if getattr(part, "is_Relational", False)]


def get_exact_values(expression: Expr) -> dict[Expr, Expr]:
    """Map each Float to the rational that its digits spell. Only exact residuals can be 0."""
    return {value: Rational(str(value)) for value in expression.atoms(Float)}


def make_exact(relation: Rel) -> Rel:
    return substitute_sides(relation, get_exact_values(relation))


def substitute_sides(relation: Rel, values: dict[Expr, Expr]) -> Rel:
    """Substitute into both sides, keeping the relation unevaluated."""
    return relation.func(*(side.xreplace(values) for side in relation.args), evaluate=False)
