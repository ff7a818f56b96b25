"""A function's parameters: `CatalogParameter` in src/lib/functions."""

import inspect
import re
from dataclasses import dataclass, replace
from typing import Any

import sympy

from termwise_engine.builder import OPTION_KEYWORDS
from termwise_engine.printer import print_source

from .members import Member
from .signatures import SIGNATURES

# Options that take Python callables or text, print, or choose a Python type for the result.
_OMITTED_NAMES = """
    F all_symbols cls context dict dotprodsimp evaluate filter generator iszerofunc key
    legacy_matrix list measure optimizations polys postprocess predicate prep prng simpfunc
    solvefun verbose visual algorithm conjugate_convention dkeys error_when_incomplete ex form place
"""
_TEXT_OPTION_NAMES = frozenset({"hint", "method"})
_VARIABLE_NAMES = frozenset({"gen", "sym", "symbol", "var", "x"})
_VARIABLE_LIST_NAMES = frozenset({"gens", "symbols", "syms", "variables", "vars"})
# In these modules the selection is an order or a degree, and `x` or `z` the free variable.
_SPECIAL_FUNCTION_MODULES = ("functions.special.", "polys.orthopolys", "polys.specialpolys")
_CONDITION_NAMES = frozenset({"ics", "initial values"})
_SET_NAMES = frozenset({"domain", "interval"})
_MATRIX_NAMES = frozenset({"B", "b", "onto vector", "other", "other vector", "rhs"})
# The methods for which a plain list is a row.
_ROW_METHOD_NAMES = frozenset({"col_join", "rmultiply", "row_insert"})

_SPECIFICATION_PATTERN = re.compile(r"(\*?)([\w ]+)(?:([?=:!])(.*))?")


@dataclass(frozen=True)
class Parameter:
    name: str
    kind: str = "value"
    is_required: bool = True
    is_keyword: bool = False
    initial_text: str = ""

    def to_json(self) -> dict[str, Any]:
        return {
            "name": self.name,
            "kind": self.kind,
            "isRequired": self.is_required,
            "isKeyword": self.is_keyword,
            "initialText": self.initial_text,
        }


def list_parameters(member: Member) -> list[Parameter]:
    """Return the parameters of `member`. The first one receives the selection."""
    return [replace(item, kind=_refine_kind(member, item)) for item in _read_parameters(member)]


def _refine_kind(member: Member, parameter: Parameter) -> str:
    """Tell apart the values that have a notation of their own in a field."""
    if parameter.kind != "value":
        return parameter.kind
    if parameter.name in _CONDITION_NAMES:
        return "conditions"
    if parameter.name in _SET_NAMES and parameter.initial_text in ("", "Reals", "Complexes"):
        return "set"
    if member.receiver == "matrix" and parameter.name in _MATRIX_NAMES:
        return "row" if member.name in _ROW_METHOD_NAMES else "column"
    is_variable = parameter.initial_text.startswith("$variable") and parameter.name != "x"
    return "variable" if is_variable else "value"


def _read_parameters(member: Member) -> list[Parameter]:
    if member.name in SIGNATURES:
        return [_parse_specification(text) for text in SIGNATURES[member.name].split("; ")]
    value = member.value
    if member.receiver is not None and not callable(member.value):
        return [Parameter(member.receiver)]
    has_eval = _has_own_eval(value)
    signature = inspect.signature(value.eval if has_eval else value)
    first, *remaining = (
        parameter
        for parameter in signature.parameters.values()
        if parameter.kind is not parameter.VAR_KEYWORD
    )
    is_variadic = first.kind is first.VAR_POSITIONAL
    first_name = member.receiver or ("values" if is_variadic else first.name)
    converted = (_convert_parameter(member, item, not has_eval) for item in remaining)
    return [Parameter(first_name, "values" if is_variadic else "value"), *filter(None, converted)]


def _has_own_eval(value: object) -> bool:
    """A `Function` subclass is constructed from `*args`, but its `eval` names them."""
    return (
        isinstance(value, type)
        and issubclass(value, sympy.core.function.Application)
        and value.eval.__module__ != "sympy.core.function"
    )


def _parse_specification(text: str) -> Parameter:
    match = _SPECIFICATION_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"invalid parameter specification {text!r}")
    star, name, marker, initial_text = match.groups("")
    kind = "values" if star else "value"
    if marker == ":" and initial_text in ("true", "false"):
        kind = "switch"
    elif marker == ":" and name in OPTION_KEYWORDS and initial_text:
        kind = "text"
    return Parameter(name, kind, marker in ("", "=", "!"), marker in (":", "!"), initial_text)


def _convert_parameter(
    member: Member, parameter: inspect.Parameter, accepts_keywords: bool
) -> Parameter | None:
    """Return None for an option that a form cannot express."""
    name, default = parameter.name, parameter.default
    if parameter.kind is parameter.VAR_POSITIONAL:
        return Parameter("variables" if name in _VARIABLE_LIST_NAMES else name, "values", False)
    if default is parameter.empty:
        return Parameter(name, initial_text=_get_suggested_text(member, name))
    if name in _OMITTED_NAMES.split() or name.startswith("_") or inspect.isroutine(default):
        return None
    if isinstance(default, bool):
        return Parameter(name, "switch", False, accepts_keywords, str(default).lower())
    if isinstance(default, str) or name in _TEXT_OPTION_NAMES:
        is_allowed = name in OPTION_KEYWORDS
        return Parameter(name, "text", False, True, default or "") if is_allowed else None
    return Parameter(name, "value", False, accepts_keywords, _print_default(default))


def _get_suggested_text(member: Member, name: str) -> str:
    if member.module_name.startswith(_SPECIAL_FUNCTION_MODULES):
        return f"$unused_{name}" if name in ("x", "z") else ""
    if name in _VARIABLE_LIST_NAMES:
        return "[$variables]"
    return "$variable" if name in _VARIABLE_NAMES else ""


def _print_default(default: object) -> str:
    if isinstance(default, float):
        return str(default)
    return print_source(default) if isinstance(default, int | sympy.Basic) else ""
