"""Trigonometric equations."""

from sympy import Expr, acos, asin, atan, pi, sqrt

from ....symbols import INTEGER_NAMES
from ...context import Context
from ...formula.patterns import fill_template
from ...formula.shapes import TRIGONOMETRIC_NAMES, is_statement, list_integer_names
from ...formula.source import quote_node
from ...formula.tree import (
    ZERO,
    Node,
    create_call,
    create_relation,
    create_sum,
    has_call,
    is_call,
    join_statements,
    list_names,
    negate_node,
    replace_nodes,
)
from ...rules import Step
from ..identities import list_angles
from .sides import conclude_no_solution, get_difference, list_kernels, on_equation

_INVERSES = {"sin": asin, "cos": acos, "tan": atan}
_RECIPROCALS = {"csc": "sin", "sec": "cos", "cot": "tan"}
# A square, the function that can replace it, and how.
_SQUARES = (
    ("sin", "cos", "1 - cos(u)**2"),
    ("cos", "sin", "1 - sin(u)**2"),
    ("sec", "tan", "1 + tan(u)**2"),
    ("tan", "sec", "sec(u)**2 - 1"),
    ("csc", "cot", "1 + cot(u)**2"),
    ("cot", "csc", "csc(u)**2 - 1"),
)


def declare_integers(line: Node, context: Context) -> tuple[Node, ...]:
    """The `n` of a family that the student wrote is an integer, whether or not they said so."""
    new_names = set(list_names(line)) - set(list_names(context.problem))
    is_periodic = is_statement(context.problem) and has_call(context.problem, *TRIGONOMETRIC_NAMES)
    names = [name for name in INTEGER_NAMES if is_periodic and name in new_names]
    return tuple(fill_template(f"Contains({name}, Integers)") for name in names)


def _write_families(
    angle: Node, offsets: list[Node], period: Expr, title: str, hint: str, context: Context
) -> Step:
    declared = list_integer_names(context.conditions)
    integer = declared[0] if declared else context.create_variable(INTEGER_NAMES)
    turns = context.write_angle(period * context.abstract_node(integer))
    cases = (
        create_relation(angle, "=", turns if offset == ZERO else create_sum([offset, turns]))
        for offset in offsets
    )
    return Step(
        join_statements("disjunction", cases),
        title,
        hint,
        (fill_template("Contains(n, Integers)", n=integer),),
    )


@on_equation
def invert_trigonometric_function(left: Node, right: Node, context: Context) -> Step | None:
    if not is_call(left, *_INVERSES) or context.has_unknown(right):
        return None
    name, value = left.text, context.compute_value(right)
    if not value.is_number:
        return None
    if name != "tan" and abs(value) > 1:
        return conclude_no_solution(
            f"{quote_node(left)} stays between $-1$ and $1$, so it can’t be {quote_node(right)}"
        )
    principal = _INVERSES[name](value)
    is_known = (principal / pi).is_Rational
    period = pi if name == "tan" or value == 0 else 2 * pi
    if is_known:
        values = {
            "sin": [principal, pi - principal],
            "cos": [principal, -principal],
            "tan": [principal],
        }[name]
        offsets = [context.write_angle(item) for item in sorted({item % period for item in values})]
    else:
        first = create_call(f"a{name}", right)
        others = {
            "sin": [create_sum([context.write_angle(pi), negate_node(first)])],
            "cos": [negate_node(first)],
            "tan": [],
        }
        offsets = [first, *others[name]]
    spacing = quote_node(context.write_angle(period))
    hint = f"Find the angles in one turn of the unit circle. They repeat every {spacing}."
    return _write_families(left.children[0], offsets, period, "Find all the angles", hint, context)


@on_equation
def take_reciprocals(left: Node, right: Node, context: Context) -> Step | None:
    if not is_call(left, *_RECIPROCALS) or context.has_unknown(right):
        return None
    if right == ZERO and left.text != "cot":
        return conclude_no_solution(f"{quote_node(left)} is never 0")
    if right == ZERO:
        return Step(
            create_relation(left._replace(text="cos"), "=", ZERO),
            "The cotangent is 0 where the cosine is",
        )
    result = create_relation(
        left._replace(text=_RECIPROCALS[left.text]),
        "=",
        context.write_value(1 / context.abstract_node(right)),
    )
    return Step(result, "Take the reciprocal of both sides")


@on_equation
def undo_inverse_function(left: Node, right: Node, context: Context) -> Step | None:
    if not is_call(left, "asin", "acos", "atan") or context.has_unknown(right):
        return None
    result = create_relation(left.children[0], "=", create_call(left.text[1:], right))
    return Step(result, f"Apply {left.text[1:]} to both sides")


@on_equation
def equate_angles(left: Node, right: Node, context: Context) -> Step | None:
    """`sin(a) = sin(b)`, and likewise for the cosine."""
    if not is_call(left, "sin", "cos") or not is_call(right, left.text):
        return None
    (first,), (second,) = left.children, right.children
    mirror = (
        create_sum([context.write_angle(pi), negate_node(second)])
        if left.text == "sin"
        else negate_node(second)
    )
    hint = "Two angles in each turn have the same value."
    return _write_families(first, [second, mirror], 2 * pi, "Compare the angles", hint, context)


@on_equation
def write_with_one_function(left: Node, right: Node, context: Context) -> Step | None:
    equation = create_relation(left, "=", right)
    kernels = list_kernels(equation, context)
    if len(kernels) != 2 or not all(is_call(kernel, *TRIGONOMETRIC_NAMES) for kernel in kernels):
        return None
    angle = kernels[0].children[0]
    for name, other_name, template in _SQUARES:
        if {create_call(name, angle), create_call(other_name, angle)} != set(kernels):
            continue
        square = fill_template(f"{name}(u)**2", u=angle)
        result = replace_nodes(equation, {square: fill_template(template, u=angle)}.get)
        if not has_call(result, name):
            hint = f"Use ${name}(u)**2 = {template}$, so that only one function is left."
            return Step(result, "Use a Pythagorean identity", hint)
    return None


@on_equation
def join_sine_and_cosine(left: Node, right: Node, context: Context) -> Step | None:
    """Make one function of `a*sin(u) + b*cos(u) = c`, or of `a*sin(u)*cos(u) = c`."""
    equation = create_relation(left, "=", right)
    angle = next(iter(list_angles(equation)), ZERO)
    kernels = [create_call(name, angle) for name in ("sin", "cos")]
    if set(list_kernels(equation, context)) != set(kernels):
        return None
    polynomial = get_difference(left, right, context).as_poly(*map(context.abstract_node, kernels))
    if polynomial is None:
        return None
    terms = polynomial.as_dict()
    constant = -terms.pop((0, 0), 0)
    if set(terms) == {(1, 1)} and constant != 0:
        result = fill_template(
            "sin(2*u) = c", u=angle, c=context.write_value(2 * constant / terms[1, 1])
        )
        return Step(result, "Use the double angle formula", "Use $sin(2*u) = 2*sin(u)*cos(u)$.")
    if set(terms) != {(1, 0), (0, 1)}:
        return None
    a, b = terms[1, 0], terms[0, 1]
    if constant == 0:
        result = fill_template("tan(u) = c", u=angle, c=context.write_value(-b / a))
        hint = "Where the cosine is 0 the sine is not, so no solution is lost."
        return Step(result, f"Divide by {quote_node(kernels[1])} to get a tangent", hint)
    shift = atan(b / a)
    written_shift = (
        context.write_angle(shift) if (shift / pi).is_Rational else context.write_value(shift)
    )
    amplitude = context.write_value(sqrt(a**2 + b**2) * a / abs(a))
    result = fill_template(
        "r*sin(u + p) = c", r=amplitude, u=angle, p=written_shift, c=context.write_value(constant)
    )
    hint = (
        "Use $a*sin(u) + b*cos(u) = r*sin(u + p)$, where $r**2 = a**2 + b**2$ and $tan(p) = b/a$."
    )
    return Step(result, "Write the left side as one sine", hint)
