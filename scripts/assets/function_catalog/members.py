"""The allow-listed functions and methods that can turn a formula into a formula."""

import inspect
from dataclasses import dataclass
from typing import Any

from sympy import Expr, ImmutableDenseNDimArray, ImmutableMatrix

from termwise_engine.names import FUNCTIONS, MATRIX_CONSTRUCTORS, METHOD_NAMES

# Domains and monomial orders are options of other functions, and no formula on their own.
_OPTION_MODULE_PREFIXES = ("sympy.polys.domains", "sympy.polys.orderings")

_OMITTED_NAMES = frozenset(
    " ".join(
        [
            # The same as Matrix, Array or Float in another storage format.
            "ImmutableDenseMatrix ImmutableMatrix ImmutableSparseMatrix MutableDenseMatrix",
            "MutableMatrix MutableSparseMatrix SparseMatrix ImmutableDenseNDimArray NDimArray",
            "ImmutableSparseNDimArray MutableDenseNDimArray MutableSparseNDimArray RealNumber",
            "Number",
            # Deprecated, or not implemented.
            "carmichael npartitions gff",
            # They take or return one of SymPy's internal structures.
            "apart_list assemble_partfrac_list construct_domain get_contraction_structure Monomial",
            "parallel_poly_from_expr poly_from_expr polarify posify prime_decomp prime_valuation",
            "round_two Rel reduce_abs_inequality reduce_abs_inequalities solve_poly_inequality",
            "solve_rational_inequalities ComplexRegion MatrixPermute OmegaPower Ordinal",
            "PermutationMatrix",
            # Type flags and abbreviations among the attributes of a matrix.
            "C D I is_Identity is_Inverse is_MatrixExpr is_Transpose is_ZeroMatrix one zero",
        ]
    ).split()
)

# Search runs these as catalog operations, on any formula.
_SCALAR_METHOD_NAMES = frozenset({"doit", "evalf", "subs"})
# The other attributes that every expression has are about SymPy's representation.
_EXPRESSION_METHOD_NAMES = _SCALAR_METHOD_NAMES | {"as_real_imag", "is_hermitian"}

# Some of these would accept a scalar and return a meaningless result.
_MATRIX_FUNCTION_NAMES = """
    Adjoint Determinant DiagonalMatrix DiagonalOf Inverse Permanent Trace Transpose det det_quick
    inv_quick per trace
"""


@dataclass(frozen=True)
class Member:
    name: str
    # A function, a class, an unbound method or a property.
    value: Any
    # What the first argument must be, or None if it need be no matrix or array.
    receiver: str | None

    @property
    def module_name(self) -> str:
        return getattr(self.value, "__module__", "").removeprefix("sympy.")


def _create_method(name: str) -> Member:
    if name in MATRIX_CONSTRUCTORS:
        return Member(name, MATRIX_CONSTRUCTORS[name], None)
    if hasattr(ImmutableMatrix, name):
        receiver = None if name in _SCALAR_METHOD_NAMES else "matrix"
        return Member(name, inspect.getattr_static(ImmutableMatrix, name), receiver)
    return Member(name, inspect.getattr_static(ImmutableDenseNDimArray, name), "array")


def list_members() -> list[Member]:
    functions = [
        Member(name, value, "matrix" if name in _MATRIX_FUNCTION_NAMES.split() else None)
        for name, value in FUNCTIONS.items()
        if not value.__module__.startswith(_OPTION_MODULE_PREFIXES)
    ]
    methods = [
        _create_method(name)
        for name in METHOD_NAMES.difference(FUNCTIONS)
        if name in _EXPRESSION_METHOD_NAMES or not hasattr(Expr, name)
    ]
    return [member for member in functions + methods if member.name not in _OMITTED_NAMES]
