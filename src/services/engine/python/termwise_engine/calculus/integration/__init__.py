"""A textbook's methods of integration. Integrate and the worked steps both use them."""

from .answers import simplify_antiderivative
from .logarithms import LogAbs, resolve_logarithms
from .model import Plan, Substitution
from .search import find_plan

__all__ = [
    "LogAbs",
    "Plan",
    "Substitution",
    "find_plan",
    "resolve_logarithms",
    "simplify_antiderivative",
]
