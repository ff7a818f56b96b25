"""Sends requests to the engine as the app does, from formulas written as canonical source."""

import ast
import json

from termwise_engine.dispatch import handle_request
from termwise_engine.names import CONSTANTS

_CONSTANT_SPELLINGS = {"e": "E", "i": "I"}


class _SymbolQuoter(ast.NodeTransformer):
    def visit_Call(self, node):
        node.args = [self.visit(argument) for argument in node.args]
        return node

    def visit_Name(self, node):
        name = _CONSTANT_SPELLINGS.get(node.id, node.id)
        return ast.parse(name if name in CONSTANTS else f'Symbol("{name}")', mode="eval").body


def print_python(source):
    """Return `source` as `printPython` writes it. Relations must be calls, such as `Lt(x, 0)`."""
    return ast.unparse(_SymbolQuoter().visit(ast.parse(source, mode="eval")))


def send_request(op, args, symbols=None):
    """Return the decoded response. `symbols` maps a name to an assumption, or to "matrix" (2×2)."""
    definitions = [
        {"name": name, "kind": "matrix", "assumptions": [], "rows": 2, "cols": 2}
        if assumption == "matrix"
        else {"name": name, "kind": "scalar", "assumptions": [assumption, "commutative"]}
        for name, assumption in (symbols or {}).items()
    ]
    request = {"op": op, "args": args, "symbols": definitions, "evaluate": True}
    return json.loads(handle_request(json.dumps(request)))


def run_transform(transform, source, symbols=None, **parameters):
    """Return the `OperandResult` for `source`, or `{"error": message}`."""
    args = {
        "transform": transform,
        "operands": [print_python(source)],
        "parameters": {name: print_python(str(value)) for name, value in parameters.items()},
    }
    response = send_request("applyTransform", args, symbols)
    return response["result"]["results"][0] if response["ok"] else {"error": response["error"]}


def describe_transform(transform, source, symbols=None, **parameters):
    """Return "SOURCE", "SOURCE if CONDITION and CONDITION" or "refused: MESSAGE"."""
    result = run_transform(transform, source, symbols, **parameters)
    if "error" in result:
        return f"refused: {result['error']}"
    conditions = " and ".join(result["conditions"])
    return f"{result['source']} if {conditions}" if conditions else result["source"]
