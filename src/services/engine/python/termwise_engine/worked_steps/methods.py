"""Every method. The first that accepts a problem and has steps for it is the default."""

from .rules import Method
from .topics import expression_methods
from .topics.calculus import methods as calculus_methods
from .topics.differential_equations import methods as differential_methods
from .topics.relations import methods as relation_methods

METHODS: tuple[Method, ...] = (
    *differential_methods.METHODS,
    *calculus_methods.METHODS,
    *expression_methods.METHODS,
    *relation_methods.METHODS,
    calculus_methods.IMPLICIT_DIFFERENTIATION,
)
