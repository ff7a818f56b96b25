"""A textbook's methods of integration. Integrate and the worked steps both use them."""

from .algebra import PARTIAL_FRACTIONS_LABEL
from .answers import list_terms, simplify_antiderivative
from .logarithms import LogAbs, resolve_logarithms
from .model import Plan, Substitution
from .search import find_plan
from .trigonometry import write_with_sine_and_cosine

__all__ = [
    "PARTIAL_FRACTIONS_LABEL",
    "LogAbs",
    "Plan",
    "Substitution",
    "find_plan",
    "list_terms",
    "write_with_sine_and_cosine",
    "resolve_logarithms",
    "simplify_antiderivative",
]
