"""Every method. The first that accepts a problem and has steps for it is the default."""

from .rules import Method
from .topics import expression_methods
from .topics.relations import methods as relation_methods

METHODS: tuple[Method, ...] = (*expression_methods.METHODS, *relation_methods.METHODS)
