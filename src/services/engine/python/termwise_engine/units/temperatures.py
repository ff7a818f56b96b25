"""Refuses °C and °F where they could mean either a temperature or a difference of two."""

import ast

from ..errors import RefusalError

_AMBIGUOUS_MESSAGE = (
    "{} is ambiguous here: it could be a temperature or a difference. Write this value in kelvins"
)


def require_clear_temperatures(node: ast.AST, is_in_arithmetic: bool = False) -> None:
    """Allow a temperature alone, in a difference of two, or once in a sum with other terms."""
    terms = _list_signed_terms(node)
    scales = [(sign, scale) for sign, term in terms if (scale := _find_offset_scale(term))]
    if scales:
        total = sum(sign for sign, _ in scales)
        is_lone_in_arithmetic = len(terms) == 1 and (is_in_arithmetic or total < 0)
        if is_lone_in_arithmetic or (len(scales) > 1 and total != 0):
            raise RefusalError(_AMBIGUOUS_MESSAGE.format(scales[0][1]))
    for _, term in terms:
        for child in ast.iter_child_nodes(term):
            require_clear_temperatures(child, isinstance(term, ast.BinOp))


def _list_signed_terms(root: ast.AST) -> list[tuple[int, ast.AST]]:
    terms: list[tuple[int, ast.AST]] = []
    pending = [(1, root)]
    while pending:
        sign, node = pending.pop()
        match node:
            case ast.BinOp(op=ast.Add() | ast.Sub() as operator):
                right_sign = sign if isinstance(operator, ast.Add) else -sign
                pending += [(right_sign, node.right), (sign, node.left)]
            case ast.UnaryOp(op=ast.USub()):
                pending.append((-sign, node.operand))
            case _:
                terms.append((sign, node))
    return terms


def _find_offset_scale(node: ast.AST) -> str | None:
    match node:
        case ast.Call(func=ast.Name(id="Quantity"), args=[_, definition]):
            unit = ast.literal_eval(definition)
            return unit["text"] if unit["offset"] != "0" else None
        case _:
            return None
