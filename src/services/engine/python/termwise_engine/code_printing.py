"""The `printCode` request: a formula as a function in a programming language."""

import re
import textwrap
from collections.abc import Callable, Sequence
from dataclasses import replace
from typing import Literal, TypedDict

import sympy
from sympy import Expr, Integer, MatrixBase, Piecewise, Rel, Symbol
from sympy.printing.c import C99CodePrinter
from sympy.printing.codeprinter import CodePrinter
from sympy.printing.julia import JuliaCodePrinter
from sympy.printing.numpy import NumPyPrinter
from sympy.printing.octave import OctaveCodePrinter

from .builder import build_object, has_quantity
from .calculus.generic_case import evaluate_generic_case
from .context import RequestContext
from .errors import RefusalError
from .printer import print_source
from .real_root import expand_real_roots

Language = Literal["numpy", "c", "julia", "matlab"]


class CodeArguments(TypedDict):
    expression: str
    name: str
    parameterNames: list[str]
    language: Language


_UNSUPPORTED_MESSAGE = "Part of this formula has no counterpart in that language"
_MAX_EXACT_INTEGER = 2**53
_DOUBLE_DIGIT_COUNT = 17
# Names that the generated code may use, or that a language reserves and its printer doesn't know.
_RESERVED_NAME_PATTERN = re.compile(
    "numpy|math|result|pi|NAN|NaN|Inf|im|pow|exp|log|sqrt|sign|gamma|erf|floor|ceil|fabs|abs|end|"
    "function|begin|global|local|let|module|return|if|for|while|case|try|lambda|in|is|as|not|def|"
    "del|class|None|True|False|do|else|int|long|float|double"
)
_JULIA_SPECIAL_FUNCTION_PATTERN = re.compile(r"\b(gamma|erf\w*|bessel\w|airy\w+|zeta|beta)\(")


def _write_numpy(name: str, parameters: Sequence[str], value: Expr | MatrixBase) -> str:
    printer = NumPyPrinter({"strict": True})
    body = printer.doprint(value)
    modules = set(printer.module_imports)
    definition = f"def {name}({', '.join(parameters)}):\n    return {body}\n"
    # NumPy has no `erf` or `gamma`, and those of `math` take no arrays.
    if "math" in modules and not isinstance(value, MatrixBase):
        modules.add("numpy")
        definition = f"@numpy.vectorize\n{definition}"
    imports = "".join(f"import {module}\n" for module in sorted(modules))
    return f"{imports}\n\n{definition}".lstrip()


def _write_c(name: str, parameters: Sequence[str], value: Expr | MatrixBase) -> str:
    if value.has(sympy.I):
        raise RefusalError("C code needs a formula with real values")
    printer = C99CodePrinter({"strict": True})
    declarations = [f"double {parameter}" for parameter in parameters]
    if isinstance(value, MatrixBase):
        declarations.append(f"double result[{value.rows}][{value.cols}]")
        statements = [
            f"result[{row}][{column}] = {_print_line(printer, value[row, column])};"
            for row in range(value.rows)
            for column in range(value.cols)
        ]
    else:
        statements = [f"return {_print_line(printer, value)};"]
    result_type = "void" if isinstance(value, MatrixBase) else "double"
    body = "".join(f"    {statement}\n" for statement in statements)
    signature = f"{result_type} {name}({', '.join(declarations) or 'void'})"
    return f"#include <math.h>\n\n{signature}\n{{\n{body}}}\n"


def _write_julia(name: str, parameters: Sequence[str], value: Expr | MatrixBase) -> str:
    body = JuliaCodePrinter({"strict": True, "user_functions": {"atan2": "atan"}}).doprint(value)
    imports = "using SpecialFunctions\n\n" if _JULIA_SPECIAL_FUNCTION_PATTERN.search(body) else ""
    return f"{imports}function {name}({', '.join(parameters)})\n    return {body}\nend\n"


def _write_matlab(name: str, parameters: Sequence[str], value: Expr | MatrixBase) -> str:
    # The inline form of cases multiplies every case by 0 or 1, so one NaN would spoil them all.
    if isinstance(value, MatrixBase) and value.has(Piecewise):
        raise RefusalError(_UNSUPPORTED_MESSAGE)
    printer = OctaveCodePrinter({"strict": True, "inline": False})
    folded = sympy.piecewise_fold(value) if value.has(Piecewise) else value
    body = textwrap.indent(printer.doprint(folded, "result"), "    ")
    return f"function result = {name}({', '.join(parameters)})\n{body}\nend\n"


def _print_line(printer: CodePrinter, value: Expr) -> str:
    return re.sub(r"\s*\n\s*", " ", printer.doprint(value))


# The comment marker and the writer of each language.
_LANGUAGES: dict[Language, tuple[str, Callable[[str, Sequence[str], Expr | MatrixBase], str]]] = {
    "numpy": ("#", _write_numpy),
    "c": ("//", _write_c),
    "julia": ("#", _write_julia),
    "matlab": ("%", _write_matlab),
}


def _create_identifier(name: str, used_names: Sequence[str]) -> str:
    while _RESERVED_NAME_PATTERN.fullmatch(name) or name in used_names:
        name += "_"
    return name


def _adapt_value(value: Expr | MatrixBase) -> Expr | MatrixBase:
    """Rewrite what a printer lacks or gets wrong, such as the sign of C's remainder."""
    large_integers = [item for item in value.atoms(Integer) if abs(item) > _MAX_EXACT_INTEGER]
    constants = value.atoms(sympy.NumberSymbol) - {sympy.pi}
    floats = {item: item.evalf(_DOUBLE_DIGIT_COUNT) for item in [*large_integers, *constants]}
    return (
        expand_real_roots(value.xreplace(floats))
        .replace(sympy.Heaviside, lambda *args: sympy.Heaviside(*args).rewrite(Piecewise))
        .replace(Piecewise, lambda *pieces: Piecewise(*pieces, (sympy.nan, True)))
        .replace(sympy.Mod, lambda first, second: first - second * sympy.floor(first / second))
        .replace(sympy.factorial, lambda argument: sympy.gamma(argument + 1))
    )


def print_code(args: CodeArguments, context: RequestContext) -> str:
    """The function's parameters are `parameterNames`, then the other symbols alphabetically."""
    conditions: list[Rel] = []
    operand = build_object(args["expression"], context)
    has_units = has_quantity(args["expression"])
    if has_units:
        # The first build has refused dimensions that do not match.
        operand = build_object(args["expression"], replace(context, omits_units=True))
    value = evaluate_generic_case(operand, conditions)
    if not isinstance(value, Expr | MatrixBase) or not all(
        isinstance(symbol, Symbol) for symbol in value.free_symbols
    ):
        raise RefusalError("Only a formula of numbers and variables can be copied as code")
    symbols = {symbol.name: symbol for symbol in value.free_symbols}
    identifiers: dict[str, str] = {}
    for name in dict.fromkeys([*args["parameterNames"], *sorted(symbols)]):
        identifiers[name] = _create_identifier(name, list(identifiers.values()))
    parameters = list(identifiers.values())
    renamed = value.xreplace(
        {symbol: Symbol(identifiers[name]) for name, symbol in symbols.items()}
    )
    function_name = _create_identifier(args["name"], parameters)
    comment_marker, write_function = _LANGUAGES[args["language"]]
    remarks = [f"Valid for {print_source(item)}" for item in [*context.conditions, *conditions]]
    if has_units:
        remarks.append("The arguments and the result are in SI base units")
    comments = [f"{comment_marker} {remark}\n" for remark in remarks]
    try:
        return "".join(comments) + write_function(function_name, parameters, _adapt_value(renamed))
    except NotImplementedError as error:
        raise RefusalError(_UNSUPPORTED_MESSAGE) from error
