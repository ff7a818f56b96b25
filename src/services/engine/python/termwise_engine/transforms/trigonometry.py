"""Rewrites of trigonometric and hyperbolic functions."""

import sympy
from sympy import Expr, FunctionClass
from sympy.functions.elementary.hyperbolic import HyperbolicFunction
from sympy.functions.elementary.trigonometric import TrigonometricFunction

from .output import apply_to_entries, skip_if_unchanged

_FUNCTION_TYPES = (TrigonometricFunction, HyperbolicFunction)


@skip_if_unchanged
@apply_to_entries
def simplify_trigonometry(operand: Expr) -> Expr:
    simplified = sympy.trigsimp(operand)
    has_same_functions = simplified.atoms(*_FUNCTION_TYPES) == operand.atoms(*_FUNCTION_TYPES)
    is_shorter = sympy.count_ops(simplified) < sympy.count_ops(operand)
    return operand if has_same_functions and not is_shorter else simplified


@skip_if_unchanged
@apply_to_entries
def expand_trigonometry(operand: Expr) -> Expr:
    return sympy.expand_trig(operand)


@skip_if_unchanged
@apply_to_entries
def rewrite_as_exponential(operand: Expr) -> Expr:
    return operand.rewrite(list(_FUNCTION_TYPES), sympy.exp)


@skip_if_unchanged
@apply_to_entries
def rewrite_as_sine(operand: Expr) -> Expr:
    return _rewrite_with(operand, sympy.sin, sympy.cos)


@skip_if_unchanged
@apply_to_entries
def rewrite_as_cosine(operand: Expr) -> Expr:
    return _rewrite_with(operand, sympy.cos, sympy.sin)


@skip_if_unchanged
@apply_to_entries
def rewrite_as_tangent(operand: Expr) -> Expr:
    # `sin(x)/cos(x)` needs no half angles.
    simplified = sympy.trigsimp(operand)
    functions = simplified.atoms(TrigonometricFunction)
    if functions and all(isinstance(function, sympy.tan) for function in functions):
        return simplified
    return operand.rewrite([TrigonometricFunction], sympy.tan)


def _rewrite_with(operand: Expr, function: FunctionClass, cofunction: FunctionClass) -> Expr:
    """Rewrite with `function`: by Pythagoras for even powers, by Euler for imaginary exponents."""
    rewritten = operand.replace(
        lambda node: node.is_Pow and isinstance(node.base, cofunction) and node.exp.is_even,
        lambda node: (1 - function(node.base.args[0]) ** 2) ** (node.exp / 2),
    ).rewrite([TrigonometricFunction], function)
    return rewritten.replace(
        lambda node: isinstance(node, sympy.exp) and node.exp.has(sympy.I), _apply_euler_formula
    )


def _apply_euler_formula(exponential: Expr) -> Expr:
    real_part, imaginary_part = sympy.expand(exponential.exp).as_independent(sympy.I, as_Add=True)
    angle = sympy.expand(imaginary_part / sympy.I)
    return sympy.exp(real_part) * (sympy.cos(angle) + sympy.I * sympy.sin(angle))
