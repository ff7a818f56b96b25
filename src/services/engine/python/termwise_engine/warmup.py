"""Runs school problems before the snapshot, so that SymPy's lazy imports and tables are in it."""

import json
import re

from .dispatch import handle_request

_TRANSFORM_SAMPLES: tuple[tuple[str, str], ...] = (
    ("simplify", "(x**2 - 1)/(x - 1) + sqrt(x**2 + 2*x + 1) + log(E**3)"),
    ("simplify", "sin(x)**2 + cos(x)**2 + factorial(x)"),
    ("expand", "(x + 2*y)**3"),
    ("factor", "x**2*y + 5*x*y + 6*y"),
    ("partialFractions", "(3*x + 5)/(x**2 + 4*x + 3)"),
    ("commonDenominator", "1/x + 1/(x + 1)"),
    ("reduceFraction", "(x**2 - 4)/(x - 2)"),
    ("rationalize", "1/(1 + sqrt(2))"),
    ("completeSquare", "2*x**2 + 12*x + 5"),
    ("trigSimplify", "2*sin(x)*cos(x)"),
    ("combineLogarithms", "log(x) + 2*log(y)"),
    ("numericValue", "sqrt(2) + pi"),
    ("evaluate", "Integral(x*E**x + 1/(x**2 + 1), x)"),
    ("evaluate", "Integral(E**(-x**2), (x, 0, oo))"),
    ("evaluate", "Limit(sin(x)/x, x, 0)"),
    ("evaluate", "Sum(x**2, (x, 1, y))"),
    ("inverse", "Matrix([[1, 2], [3, x]])"),
    ("eigenvectors", "Matrix([[2, 1], [1, 2]])"),
)

_EQUATION_SAMPLES = ("Eq(x**2 + 6*x + 4, 0)", "Eq(2*sin(x), 1)", "Eq(sqrt(3*x), x)", "Lt(x**2, 4)")

_STEP_SAMPLES = (("sin(2*x)", "2*sin(x)*cos(x)"), ("sqrt(x**2 + 2)", "x + sqrt(2)"))

_WORKED_SAMPLES = (
    "Derivative(x*sin(x**2), x)",
    "Integral(x*sin(x) + 1/(x**2 - 1), x)",
    "Limit((sqrt(x + 1) - 1)/x, x, 0)",
)


def warm_up() -> None:
    for transform, operand in _TRANSFORM_SAMPLES:
        _run_transform(transform, operand, {})
    solve_parameters = {
        "variables": "[x]",
        "integer_symbols": "[y]",
        "is_complex": "False",
    }
    for equation in _EQUATION_SAMPLES:
        _run_transform("solve", f"[([{equation}], [Ne(x, 7)])]", solve_parameters)
    conditions = {
        "required": [_quote_symbols("Ne(x**2 - 1, 0)")],
        "known": [_quote_symbols("Gt(x, 0)")],
    }
    _run_request("findConditions", conditions)
    for step_sources in _STEP_SAMPLES:
        previous, following = (
            [{"expression": _quote_symbols(source), "restrictions": []}] for source in step_sources
        )
        reading = {"kind": "values", "previous": previous, "next": following, "proviso": None}
        flags = {"hasComplexVariables": False, "usesDegrees": False, "comparesRows": False}
        lists = {"decimals": [], "parts": [], "conditions": []}
        _run_request("checkStep", {"readings": [reading], "holeName": "", **lists, **flags})
    for source in _WORKED_SAMPLES:
        problem = {"line": source, "problem": source, "conditions": [], "usedNames": []}
        choices = {"unknown": None, "methodId": None, "angleUnit": "radians"}
        _run_request("listWorkedSteps", {**problem, **choices})


def _run_transform(transform: str, operand: str, parameters: dict[str, str]) -> None:
    arguments = {
        "transform": transform,
        "operands": [_quote_symbols(operand)],
        "parameters": {name: _quote_symbols(text) for name, text in parameters.items()},
    }
    _run_request("applyTransform", arguments)


def _run_request(op: str, arguments: object) -> None:
    request = {"op": op, "args": arguments, "symbols": [], "evaluate": True}
    response = json.loads(handle_request(json.dumps(request)))
    if not response["ok"]:
        raise RuntimeError(f"warm-up request {request} failed: {response['error']}")


def _quote_symbols(text: str) -> str:
    return re.sub(r"\b([xy])\b", r'Symbol("\1")', text)
