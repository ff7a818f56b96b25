"""Finds a superset of the isolated zeros of an expression in one variable."""

from dataclasses import dataclass, field

import sympy
from sympy import Dummy, Expr, Mul, Ne, Poly, Pow, Rel, Symbol
from sympy.polys.polyerrors import BasePolynomialError

from ...forms import get_numerator
from ...nodes import find_nodes
from ..identities import prove_zero
from ..model import Candidate, SolverLog, UnsolvableError
from ..relations import substitute_sides
from ..signs import is_true, is_zero
from .fallback import find_complex_zeros, find_lambert_zeros
from .inversion import invert_outermost
from .polynomial_roots import find_polynomial_roots
from .rewrites import REWRITES

_MAX_REWRITE_DEPTH = 8


@dataclass
class Zeros:
    candidates: list[Candidate] = field(default_factory=list)
    # False if a rewrite, such as squaring, may have added values that are not zeros.
    is_exact: bool = True
    # True if the expression may also be zero on whole intervals.
    has_intervals: bool = False


def find_zeros(expression: Expr, variable: Symbol, log: SolverLog) -> Zeros:
    """Return every zero of `expression`, or raise `UnsolvableError`."""
    finder = _ZeroFinder(variable, log)
    finder.add_zeros(expression, conditions=(), depth=0)
    return finder.zeros


class _ZeroFinder:
    def __init__(self, variable: Symbol, log: SolverLog) -> None:
        self.zeros = Zeros()
        self._variable = variable
        self._log = log

    def add_zeros(self, expression: Expr, conditions: tuple[Rel, ...], depth: int) -> None:
        if depth > _MAX_REWRITE_DEPTH:
            raise UnsolvableError
        if self._can_invert(expression) and not self._has_low_degree(expression):
            self._add_inverses(expression, sympy.S.Zero, conditions, depth)
            return
        numerator = get_numerator(expression)
        for factor in Mul.make_args(sympy.factor(numerator)):
            base = factor.base if factor.is_Pow and factor.exp.is_Rational else factor
            if base.has(self._variable):
                self._add_factor_zeros(base, conditions, depth)
            elif base.free_symbols:
                self._log.assumptions.append(Ne(base, 0, evaluate=False))
            elif is_zero(base):
                self.zeros.has_intervals = True

    def _add_factor_zeros(self, factor: Expr, conditions: tuple[Rel, ...], depth: int) -> None:
        variable = self._variable
        if factor.is_polynomial(variable):
            self._add_polynomial_zeros(Poly(factor, variable), conditions, depth)
        elif self._log.is_complex:
            self._add_candidates(find_complex_zeros(factor, variable), conditions)
        elif factor.is_positive or factor.is_negative:
            return
        elif (kernel := self._find_kernel(factor)) is not None:
            self._add_kernel_zeros(factor, kernel, conditions, depth)
        elif (equation := self._isolate_root(factor)) is not None:
            self._add_inverses(*equation, conditions, depth)
        else:
            self._add_rewritten_zeros(factor, conditions, depth)

    def _add_polynomial_zeros(
        self, polynomial: Poly, conditions: tuple[Rel, ...], depth: int
    ) -> None:
        (step,), _ = polynomial.deflate()
        if polynomial.degree() > 2 and step > 1 and not self._log.is_complex:
            self._add_kernel_zeros(polynomial.as_expr(), self._variable**step, conditions, depth)
        else:
            self._add_candidates(find_polynomial_roots(polynomial, self._log), conditions)

    def _add_kernel_zeros(
        self, factor: Expr, kernel: Expr, conditions: tuple[Rel, ...], depth: int
    ) -> None:
        """Solve a polynomial in `kernel`, such as `sin(x)`, then solve `kernel` for each root."""
        unknown = Dummy(real=True)
        polynomial = sympy.expand(factor).subs(kernel, unknown)
        roots = find_zeros(polynomial, unknown, self._log)
        self.zeros.has_intervals |= roots.has_intervals
        for root in roots.candidates:
            if (merged := _merge_conditions(conditions, root.conditions)) is not None:
                self._add_inverses(kernel, root.value, merged, depth)

    def _add_inverses(
        self, expression: Expr, target: Expr, conditions: tuple[Rel, ...], depth: int
    ) -> None:
        operand, candidates = invert_outermost(expression, target, self._variable, self._log)
        for candidate in candidates:
            merged = _merge_conditions(conditions, candidate.conditions)
            if merged is None:
                continue
            is_isolated = not candidate.value.has(self._variable)
            if is_isolated and operand == self._variable:
                self._add_candidates([Candidate(candidate.value)], merged)
            elif is_isolated and self._can_invert(operand):
                self._add_inverses(operand, candidate.value, merged, depth)
            else:
                self.add_zeros(operand - candidate.value, merged, depth + 1)

    def _add_rewritten_zeros(self, factor: Expr, conditions: tuple[Rel, ...], depth: int) -> None:
        self.zeros.is_exact = False
        for rewrite in REWRITES:
            if (expressions := rewrite(factor, self._variable)) is not None:
                for expression in expressions:
                    self.add_zeros(expression, conditions, depth + 1)
                return
        if prove_zero(factor):
            self.zeros.has_intervals = True
        else:
            self._add_candidates(find_lambert_zeros(factor, self._variable), conditions)

    def _add_candidates(self, candidates: list[Candidate], conditions: tuple[Rel, ...]) -> None:
        for candidate in candidates:
            values = {self._variable: candidate.value}
            inherited = tuple(substitute_sides(condition, values) for condition in conditions)
            if (merged := _merge_conditions((), inherited + candidate.conditions)) is not None:
                self.zeros.candidates.append(Candidate(candidate.value, merged))

    def _has_low_degree(self, expression: Expr) -> bool:
        """Whether the linear or the quadratic formula solves `expression`."""
        variable = self._variable
        return bool(expression.is_rational_function(variable)) and all(
            abs(power.exp) <= 2 for power in find_nodes(expression, variable, Pow)
        )

    def _isolate_root(self, factor: Expr) -> tuple[Expr, Expr] | None:
        """Write `factor = 0` as `root = value`, for its only square root or absolute value."""
        roots = [
            node
            for node in find_nodes(factor, self._variable, Pow, sympy.Abs)
            if not (node.is_Pow and node.exp.is_Integer)
        ]
        if len(roots) != 1 or (roots[0].is_Pow and roots[0].exp != sympy.S.Half):
            return None
        slope = factor.coeff(roots[0])
        remainder = sympy.expand(factor - slope * roots[0])
        if not slope.is_number or slope == 0 or not remainder.is_polynomial(self._variable):
            return None
        return roots[0], -remainder / slope

    def _can_invert(self, expression: Expr) -> bool:
        has_cases = expression.has(sympy.Piecewise, sympy.sign, sympy.Max, sympy.Min)
        return not (self._log.is_complex or has_cases) and expression.count(self._variable) == 1

    def _find_kernel(self, factor: Expr) -> Expr | None:
        """Return the only function of the variable in which `factor` is a polynomial, or None."""
        try:
            generators = Poly(factor).gens
        except BasePolynomialError:
            return None
        kernels = [generator for generator in generators if generator.has(self._variable)]
        if len(kernels) != 1:
            return None
        kernel = kernels[0]
        is_variable_power = kernel.is_Pow and all(part.has(self._variable) for part in kernel.args)
        has_cases = isinstance(kernel, sympy.Piecewise | sympy.sign | sympy.Max | sympy.Min)
        return None if is_variable_power or has_cases else kernel


def _merge_conditions(inherited: tuple[Rel, ...], added: tuple[Rel, ...]) -> tuple[Rel, ...] | None:
    """Return the undecided conditions, or None if a numeric one is false."""
    if not all(is_true(relation) for relation in added if not relation.free_symbols):
        return None
    return inherited + tuple(relation for relation in added if relation.free_symbols)
