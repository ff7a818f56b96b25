"""The allow-list: the SymPy functions, methods and constants that a request may name."""

from collections.abc import Callable

import sympy
from sympy import Basic, ImmutableDenseNDimArray, ImmutableMatrix

from .values import Value

# Modules that print, plot, parse text, generate code or run tests.
_EXCLUDED_MODULE_PREFIXES = (
    "sympy.conftest",
    "sympy.core.cache",
    "sympy.core.multidimensional",
    "sympy.core.parameters",
    "sympy.core.singleton",
    "sympy.core.sympify",
    "sympy.core.traversal",
    "sympy.interactive",
    "sympy.multipledispatch",
    "sympy.parsing",
    "sympy.plotting",
    "sympy.printing",
    "sympy.testing",
    "sympy.utilities.decorator",
    "sympy.utilities.lambdify",
    "sympy.utilities.misc",
    "sympy.utilities.source",
    "sympy.utilities.timeutils",
)

_EXCLUDED_FUNCTION_NAMES = frozenset(
    " ".join(
        [
            # They take text or Python callables, or change global state.
            "Dummy EPath Function FunctionClass MatrixSymbol Symbol Wild WildFunction assuming",
            "capture epath field register_handler remove_handler ring seterr sfield sring",
            "symarray symbols var vfield vring xfield xring DeferredVector cycle_length sift",
            # Abstract classes and SymPy's own machinery.
            "AppliedPredicate AssumptionsContext Atom AtomicExpr Basic DenseNDimArray Domain Expr",
            "MatrixBase MatrixExpr NumberSymbol Options Predicate PythonRational Set Sieve",
            "SparseNDimArray arity check_assumptions failing_assumptions default_sort_key ordered",
            # Utilities for Python's and NumPy's containers.
            "dict_merge group has_dups has_variety list2numpy matrix2numpy numbered_symbols",
            "reshape take unflatten",
        ]
    ).split()
)

_EXCLUDED_METHOD_NAMES = frozenset(
    " ".join(
        [
            # They print, or take Python callables.
            "applyfunc class_key compare copy fromiter print_nonzero rcall replace sort_key table",
            "xreplace",
            # They expose how SymPy stores a matrix.
            "as_coeff_mmul as_immutable as_mutable canonicalize from_dok from_index_summation",
            "irregular iter_items iter_values key2bounds key2ij to_DM todod todok valid_index",
            # Deprecated spellings of other methods.
            "berkowitz berkowitz_charpoly berkowitz_det berkowitz_eigenvals berkowitz_minors",
            "cofactorMatrix det_LU_decomposition det_bareis jordan_cells minorEntry minorMatrix",
            "permuteBkwd permuteFwd",
        ]
    ).split()
)


def _is_mathematical(name: str, value: object) -> bool:
    module_name = getattr(value, "__module__", None) or ""
    return (
        callable(value)
        and not isinstance(value, Basic)
        and not (isinstance(value, type) and issubclass(value, BaseException))
        and module_name.startswith("sympy.")
        and not module_name.startswith(_EXCLUDED_MODULE_PREFIXES)
        and name not in _EXCLUDED_FUNCTION_NAMES
    )


FUNCTIONS: dict[str, Callable[..., Value]] = {
    name: getattr(sympy, name)
    for name in sympy.__all__
    if _is_mathematical(name, getattr(sympy, name))
}

METHOD_NAMES = frozenset(
    name
    for owner in (ImmutableMatrix, ImmutableDenseNDimArray)
    for name in dir(owner)
    if not name.startswith("_") and name not in _EXCLUDED_METHOD_NAMES
)

# Class methods, which take all their operands as arguments and ignore the receiver.
MATRIX_CONSTRUCTORS: dict[str, Callable[..., Value]] = {
    name: getattr(ImmutableMatrix, name)
    for name in ["companion", "hstack", "jordan_block", "orthogonalize", "vstack", "wilkinson"]
}

CONSTANTS: dict[str, Basic] = {
    name: getattr(sympy, name)
    for name in [
        "E",
        "I",
        "pi",
        "oo",
        "zoo",
        "nan",
        "EulerGamma",
        "GoldenRatio",
        "TribonacciConstant",
        "Catalan",
        "true",
        "false",
        "EmptySet",
        "UniversalSet",
        "Naturals",
        "Naturals0",
        "Integers",
        "Rationals",
        "Reals",
        "Complexes",
    ]
}

# Canonical source spells these constants differently from SymPy.
_SOURCE_SPELLINGS = {"E": "e", "I": "i", "true": "True", "false": "False"}

SOURCE_CONSTANTS = {_SOURCE_SPELLINGS.get(name, name): value for name, value in CONSTANTS.items()}
