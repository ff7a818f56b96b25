"""Sums, products, determinants, inverses and eigenvalues of matrices."""

from collections.abc import Iterable

from ...errors import SINGULAR_MATRIX_MESSAGE, RefusalError
from ..context import Context
from ..formula.patterns import fill_template
from ..formula.shapes import is_constant, is_matrix, read_integer
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    ZERO,
    Node,
    apply_sign,
    create_call,
    create_integer,
    create_negation,
    create_power,
    create_product,
    create_quotient,
    create_relation,
    create_sum,
    has_call,
    is_call,
    is_sum,
    list_factors,
    negate_node,
    replace_nodes,
    split_sign,
    walk_nodes,
)
from ..rules import Step, Table
from ..strategy import derive_result
from .simplifying import EXPAND

Rows = list[list[Node]]

_MAX_COFACTOR_SIZE = 4
_MAX_ADJUGATE_SIZE = 3
_MAX_EXPONENT = 6
_ARITHMETIC_KINDS = ("sum", "product", "quotient", "power")


def read_rows(node: Node) -> Rows | None:
    if not is_matrix(node) or node.children[0].kind != "list":
        return None
    return [list(row.children) for row in node.children[0].children]


def create_matrix(rows: Iterable[Iterable[Node]]) -> Node:
    return create_call("Matrix", Node("list", tuple(Node("list", tuple(row)) for row in rows)))


def read_square_rows(node: Node) -> Rows | None:
    rows = read_rows(node)
    return rows if rows and len(rows) == len(rows[0]) else None


def _read_operand(node: Node, *names: str) -> Rows | None:
    return read_square_rows(node.children[0]) if is_call(node, *names) else None


def _multiply_entries(first: Node, second: Node) -> Node:
    """The product as written, with its 1s and the brackets around a negative factor."""
    return Node("product", (first, second))


def write_identity_matrix(node: Node, _context: Context) -> Step | None:
    size = read_integer(node.children[0]) if is_call(node, "eye", "Identity") else None
    if not size or size > _MAX_COFACTOR_SIZE:
        return None
    rows = ((ONE if row == column else ZERO for column in range(size)) for row in range(size))
    return Step(create_matrix(rows), "Write out the identity matrix")


def simplify_entries(node: Node, context: Context) -> Step | None:
    rows = read_rows(node)
    if not rows or has_call(node, "det"):
        return None
    entries = ((derive_result(entry, EXPAND, context) for entry in row) for row in rows)
    return Step(create_matrix(entries), "Work out each entry")


def simplify_scalars(node: Node, context: Context) -> Step | None:
    if node.kind not in _ARITHMETIC_KINDS or has_call(node, "Matrix"):
        return None
    brackets = {part for child in node.children for part in walk_nodes(child) if is_sum(part)}
    inner = replace_nodes(
        node, {part: derive_result(part, EXPAND, context) for part in brackets}.get
    )
    if inner != node:
        return Step(inner, "Work out the brackets")
    return Step(
        derive_result(node, EXPAND, context),
        "Work out the numbers" if is_constant(node) else "Simplify",
    )


def _add_entries(signs: tuple[str, ...], entries: tuple[Node, ...]) -> Node:
    """A negative entry keeps its brackets, unless it comes first."""
    first, *others = (
        create_negation(entry, sign) for sign, entry in zip(signs, entries, strict=True)
    )
    return create_sum([entries[0] if signs[0] == "+" else first, *others])


def add_matrices(node: Node, context: Context) -> Step | None:
    operands = [rows for child in node.children if (rows := read_rows(child))]
    if node.kind != "sum" or len(operands) < len(node.children):
        return None
    context.compute_value(node)  # Raises `RefusalError` if the shapes differ.
    rows = (
        (_add_entries(node.operators, entries) for entries in zip(*row_group, strict=True))
        for row_group in zip(*operands, strict=True)
    )
    verb = "Negate" if len(operands) == 1 else "Subtract" if "-" in node.operators else "Add"
    return Step(create_matrix(rows), f"{verb} entry by entry")


def scale_matrix(node: Node, _context: Context) -> Step | None:
    if node.kind == "quotient" and (rows := read_rows(node.children[0])):
        entries = ((create_quotient(entry, node.children[1]) for entry in row) for row in rows)
        return Step(create_matrix(entries), f"Divide each entry by {quote_node(node.children[1])}")
    is_negative, magnitude = split_sign(node)
    factors = list_factors(magnitude)
    scalars = [factor for factor in factors if not has_call(factor, "Matrix")]
    others = [factor for factor in factors if factor not in scalars]
    if not scalars or not others or not (rows := read_rows(others[0])):
        return None
    scalar = apply_sign(is_negative, create_product(scalars))
    if scalar == ONE:
        return Step(create_product(others), "Multiplying by 1 changes nothing")
    scaled = create_matrix((_multiply_entries(scalar, entry) for entry in row) for row in rows)
    return Step(
        create_product([scaled, *others[1:]]), f"Multiply each entry by {quote_node(scalar)}"
    )


def multiply_matrices(node: Node, context: Context) -> Step | None:
    if node.kind != "product":
        return None
    factors = list_factors(node)
    for index in range(len(factors) - 1):
        left, right = map(read_rows, factors[index : index + 2])
        if left and right:
            # Raises `RefusalError` if the shapes cannot be multiplied.
            context.compute_value(create_product(factors[index : index + 2]))
            columns = list(zip(*right, strict=True))
            product = create_matrix(
                (create_sum(map(_multiply_entries, row, column)) for column in columns)
                for row in left
            )
            return Step(
                create_product([*factors[:index], product, *factors[index + 2 :]]),
                "Multiply each row by each column",
                "Each entry comes from one row of the first matrix and one column of the second.",
            )
    return None


def expand_matrix_power(node: Node, _context: Context) -> Step | None:
    if node.kind != "power" or not is_matrix(node.children[0]):
        return None
    matrix, count = node.children[0], read_integer(node.children[1]) or 0
    if not 2 <= count <= _MAX_EXPONENT:
        return None
    return Step(Node("product", (matrix,) * count), "Write the power as a product")


def transpose_matrix(node: Node, _context: Context) -> Step | None:
    is_transpose = node.kind == "transpose" or is_call(node, "transpose", "Transpose")
    rows = read_rows(node.children[0]) if is_transpose else None
    return (
        Step(create_matrix(zip(*rows, strict=True)), "Write the rows as columns") if rows else None
    )


def take_trace(node: Node, _context: Context) -> Step | None:
    rows = _read_operand(node, "trace", "Trace")
    if not rows:
        return None
    diagonal = tuple(row[index] for index, row in enumerate(rows))
    total = Node("sum", diagonal, operators=("+",) * len(rows)) if len(rows) > 1 else diagonal[0]
    return Step(total, "Add the entries of the main diagonal")


def _create_minor(rows: Rows, row_index: int, column_index: int) -> Node:
    kept = (
        row[:column_index] + row[column_index + 1 :]
        for row in rows[:row_index] + rows[row_index + 1 :]
    )
    return create_call("det", create_matrix(kept))


def _write_small_determinant(rows: Rows) -> Node:
    (a, b), (c, d) = rows
    return create_sum([_multiply_entries(a, d), create_negation(_multiply_entries(b, c))])


def expand_determinant(node: Node, _context: Context) -> Step | None:
    rows = _read_operand(node, "det", "Determinant")
    if not rows or not 2 <= len(rows) <= _MAX_COFACTOR_SIZE:
        return None
    if len(rows) == 2:
        hint = "Multiply down the main diagonal, and subtract the product of the other diagonal."
        return Step(_write_small_determinant(rows), "Work out the 2×2 determinant", hint)
    indexes = range(len(rows))
    lines = {f"row {row + 1}": [(row, column) for column in indexes] for row in indexes}
    lines |= {f"column {column + 1}": [(row, column) for row in indexes] for column in indexes}
    name = max(lines, key=lambda key: sum(rows[row][column] == ZERO for row, column in lines[key]))
    terms = (
        apply_sign(
            (row + column) % 2 == 1,
            _multiply_entries(rows[row][column], _create_minor(rows, row, column)),
        )
        for row, column in lines[name]
        if rows[row][column] != ZERO
    )
    hint = (
        "Multiply each entry by the determinant left without its row and column. Signs alternate."
    )
    return Step(create_sum(terms), f"Expand along {name}", hint)


def invert_matrix(node: Node, context: Context) -> list[Step] | None:
    is_power = node.kind == "power" and node.children[1] == create_integer(-1)
    rows = (
        read_square_rows(node.children[0])
        if is_power
        else _read_operand(node, "inv", "inverse", "Inverse")
    )
    if not rows or not 2 <= len(rows) <= _MAX_ADJUGATE_SIZE:
        return None
    determinant = create_call("det", node.children[0])
    if context.compute_value(determinant).is_zero:
        raise RefusalError(SINGULAR_MATRIX_MESSAGE)
    conditions = context.require_nonzero(context.write_value(context.compute_value(determinant)))
    if len(rows) == 2:
        (a, b), (c, d) = rows
        adjugate = create_matrix([[d, negate_node(b)], [negate_node(c), a]])
        result = fill_template("1/d*m", d=_write_small_determinant(rows), m=adjugate)
        hint = (
            "Swap the main diagonal, negate the other two entries, and divide by the determinant."
        )
        return [Step(result, "Use the formula for a 2×2 inverse", hint, conditions)]
    indexes = range(len(rows))
    cofactors = create_matrix(
        (
            apply_sign((row + column) % 2 == 1, _create_minor(rows, row, column))
            for column in indexes
        )
        for row in indexes
    )
    result = fill_template("1/d*m.T", d=determinant, m=cofactors)
    hint = "The inverse is the transposed matrix of cofactors, divided by the determinant."
    return [Step(result, "Write the matrix of cofactors", hint, conditions)]


def write_characteristic_equation(line: Node, context: Context) -> Step | None:
    """The unknown of `context` stands for the eigenvalue."""
    rows = _read_operand(line, "eigenvals") or read_square_rows(line)
    if not rows:
        return None
    shift = negate_node(context.unknown)
    shifted = create_matrix(
        (
            entry if row_index != index else shift if entry == ZERO else create_sum([entry, shift])
            for index, entry in enumerate(row)
        )
        for row_index, row in enumerate(rows)
    )
    return Step(
        create_relation(create_call("det", shifted), "=", ZERO),
        "Write the characteristic equation",
        f"Subtract {quote_node(context.unknown)} from the main diagonal, "
        "and set the determinant to 0.",
        is_equivalent=False,
    )


def apply_determinant(line: Node, context: Context) -> Step | None:
    if line != context.problem or not read_square_rows(line):
        return None
    return Step(create_call("det", line), "Take the determinant", is_equivalent=False)


def apply_inverse(line: Node, context: Context) -> Step | None:
    if line != context.problem or not read_square_rows(line):
        return None
    return Step(create_power(line, negate_node(ONE)), "Take the inverse", is_equivalent=False)


DETERMINANT_RULES: Table = (
    write_identity_matrix,
    simplify_entries,
    expand_determinant,
    scale_matrix,
    add_matrices,
)
"""Turns the determinant in an equation into a polynomial."""

MATRIX_RULES: Table = (
    write_identity_matrix,
    simplify_entries,
    simplify_scalars,
    expand_determinant,
    transpose_matrix,
    take_trace,
    invert_matrix,
    expand_matrix_power,
    multiply_matrices,
    scale_matrix,
    add_matrices,
)
