"""Builds formulas and sends requests from short text, in which an unknown name is a symbol."""

import ast
import json

from termwise_engine.builder import build_object
from termwise_engine.context import RequestContext
from termwise_engine.dispatch import handle_request
from termwise_engine.errors import RefusalError
from termwise_engine.names import CONSTANTS


class _SymbolQuoter(ast.NodeTransformer):
    def visit_Call(self, node):
        function = node.func
        self.generic_visit(node)
        node.func = function
        return node

    def visit_Name(self, node):
        if node.id in CONSTANTS:
            return node
        return ast.Call(ast.Name("Symbol"), [ast.Constant(node.id)], [])


def quote_symbols(text):
    """Return `Eq(x, 1)` as the app sends it: `Eq(Symbol('x'), 1)`."""
    return ast.unparse(_SymbolQuoter().visit(ast.parse(text, mode="eval")))


def define_symbols(symbols):
    """Return the definitions for a map from a name to an assumption, or to "matrix" for 2×2."""
    return [
        {"name": name, "kind": "matrix", "assumptions": [], "rows": 2, "cols": 2}
        if kind == "matrix"
        else {
            "name": name,
            "kind": "scalar",
            "assumptions": [kind, "commutative"],
            "rows": None,
            "cols": None,
        }
        for name, kind in (symbols or {}).items()
    ]


def build_formula(text, symbols=None):
    return build_object(quote_symbols(text), RequestContext(define_symbols(symbols)))


def send_request(op, args, symbols=None):
    """Return the result of a request, or raise `RefusalError` with the message that users see."""
    request = {"op": op, "args": args, "symbols": define_symbols(symbols), "evaluate": True}
    response = json.loads(handle_request(json.dumps(request)))
    if not response["ok"]:
        raise RefusalError(response["error"])
    return response["result"]


def run_transform(transform, text, symbols=None, **parameters):
    """Return the `OperandResult` of a transform. Each of `parameters` is text, like `text`."""
    args = {
        "transform": transform,
        "operands": [quote_symbols(text)],
        "parameters": {name: quote_symbols(value) for name, value in parameters.items()},
    }
    return send_request("applyTransform", args, symbols)["results"][0]
