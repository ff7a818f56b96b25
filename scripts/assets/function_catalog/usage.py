"""How a function relates to its first argument: `FunctionUsage` in src/lib/functions."""

import sympy

from .members import Member

_REWRITE_NAMES = """
    apart besselsimp block_collapse cancel collect collect_const combsimp expand expand_complex
    expand_func expand_log expand_mul expand_multinomial expand_power_base expand_power_exp
    expand_trig exptrigsimp factor factor_nc factor_terms fu gammasimp gcd_terms horner hyperexpand
    kroneckersimp logcombine piecewise_exclusive piecewise_fold powdenest powsimp radsimp ratsimp
    rcollect separatevars signsimp simplify sqf sqrtdenest terms_gcd together trigsimp as_explicit
"""
_APPROXIMATION_NAMES = "N nfloat nsimplify"
_VALUE_NAMES = """
    sqrt cbrt root real_root Max Min E1 deg rad product Product Determinant Inverse Trace Transpose
    H T adjugate det inv inverse norm pinv trace
"""
_SYSTEM_NAMES = """
    checkodesol checksol dsolve factor_system groebner linear_eq_to_matrix linsolve nonlinsolve
    nsolve reduce_inequalities solve_poly_system solve_triangulated substitution
"""
_ZERO_FORM_NAMES = """
    all_roots count_roots discriminant ground_roots idiff intervals nroots real_roots roots viete
    CRootOf ComplexRootOf RootOf rootof
"""

_USAGES = {
    name: usage
    for usage, names in {
        "rewrite": _REWRITE_NAMES,
        "approximation": _APPROXIMATION_NAMES,
        "value": _VALUE_NAMES,
        "system": _SYSTEM_NAMES,
        "zeroForm": _ZERO_FORM_NAMES,
    }.items()
    for name in names.split()
}


def get_usage(member: Member) -> str:
    if member.name in _USAGES:
        return _USAGES[member.name]
    if member.module_name.startswith(("assumptions.ask", "logic.", "solvers.")):
        return "statement"
    if isinstance(member.value, type) and issubclass(member.value, sympy.Function):
        return "value"
    return "expression"
