"""Simplifying with trigonometric identities."""

from collections.abc import Sequence
from itertools import permutations, product

from sympy import Rational

from ..context import Context
from ..formula.patterns import fill_template
from ..formula.shapes import TRIGONOMETRIC_NAMES, has_brackets, is_constant, read_integer
from ..formula.source import quote_node
from ..formula.tree import (
    ONE,
    Node,
    count_nodes,
    create_call,
    create_integer,
    create_power,
    create_product,
    create_relation,
    create_sum,
    has_call,
    is_call,
    is_sum,
    list_terms,
    replace_nodes,
    split_power,
    substitute_node,
    walk_nodes,
)
from ..rules import RootRule, Step, Table, create_pattern_rule
from ..strategy import condense_rules, derive_result, derive_steps, find_next_steps
from .expanding import multiply_conjugates
from .factoring import FACTOR
from .simplifying import ALGEBRA, ARITHMETIC, COLLECT

# The first two add up to the third.
_PYTHAGOREAN_SUMS = (
    ("sin(u)**2", "cos(u)**2", "1"),
    ("1", "-sin(u)**2", "cos(u)**2"),
    ("1", "-cos(u)**2", "sin(u)**2"),
    ("1", "tan(u)**2", "sec(u)**2"),
    ("1", "cot(u)**2", "csc(u)**2"),
    ("sec(u)**2", "-1", "tan(u)**2"),
    ("csc(u)**2", "-1", "cot(u)**2"),
    ("sec(u)**2", "-tan(u)**2", "1"),
    ("csc(u)**2", "-cot(u)**2", "1"),
)
_DOUBLE_ANGLE_SUMS = (
    ("cos(u)**2", "-sin(u)**2", "cos(2*u)"),
    ("2*cos(u)**2", "-1", "cos(2*u)"),
    ("1", "-2*sin(u)**2", "cos(2*u)"),
)
_QUOTIENTS = {"tan": "sin(u)/cos(u)", "cot": "cos(u)/sin(u)", "sec": "1/cos(u)", "csc": "1/sin(u)"}
_DOUBLE_ANGLE_TITLE = "Use the double angle formula"
_ADDITION_TITLE = "Use the angle addition formula"
_ADDITION_FORMULAS = (
    ("sin(a - b)", "sin(a)*cos(b) - cos(a)*sin(b)"),
    ("sin(a + b)", "sin(a)*cos(b) + cos(a)*sin(b)"),
    ("cos(a - b)", "cos(a)*cos(b) + sin(a)*sin(b)"),
    ("cos(a + b)", "cos(a)*cos(b) - sin(a)*sin(b)"),
)
# Pairs of table angles whose sum or difference is each odd multiple of 15°.
_TABLE_DEGREES = (45, 30, 60, 120, 135, 150, 210, 225, 240, 300, 315)


def list_angles(node: Node) -> list[Node]:
    calls = (part for part in walk_nodes(node) if is_call(part, *TRIGONOMETRIC_NAMES))
    return list(dict.fromkeys(call.children[0] for call in calls))


def _join_two_terms(
    node: Node, sums: Sequence[tuple[str, str, str]], title: str, context: Context
) -> Step | None:
    """Replace two terms that are the same multiple of the two addends of an identity."""
    if not is_sum(node) or any(map(has_brackets, node.children)):
        return None
    terms = list_terms(node)
    for angle, templates in product(list_angles(node), sums):
        parts = [fill_template(template, u=angle) for template in templates]
        first, second, total = map(context.abstract_node, parts)
        for left, right in permutations(range(len(terms)), 2):
            multiple = context.abstract_node(terms[left]) / first
            if multiple.as_numer_denom()[
                1
            ].is_Number and multiple * second == context.abstract_node(terms[right]):
                joined = {
                    min(left, right): [context.write_value(multiple * total)],
                    max(left, right): [],
                }
                result = create_sum(
                    item for index, term in enumerate(terms) for item in joined.get(index, [term])
                )
                identity = create_relation(create_sum(parts[:2]), "=", parts[2])
                return Step(result, title, f"Use {quote_node(identity)}.")
    return None


def apply_pythagoras(node: Node, context: Context) -> Step | None:
    return _join_two_terms(node, _PYTHAGOREAN_SUMS, "Use a Pythagorean identity", context)


def fold_double_cosine(node: Node, context: Context) -> Step | None:
    return _join_two_terms(node, _DOUBLE_ANGLE_SUMS, _DOUBLE_ANGLE_TITLE, context)


def write_with_sine_and_cosine(node: Node, _context: Context) -> Step | None:
    if not is_call(node, *_QUOTIENTS):
        return None
    hint = f"Use ${node.text}(u) = {_QUOTIENTS[node.text]}$."
    return Step(
        fill_template(_QUOTIENTS[node.text], u=node.children[0]),
        "Write it with sine and cosine",
        hint,
    )


def expand_multiple_angle(line: Node, context: Context) -> Step | None:
    """Split the largest multiple of an angle, if it is alone or the line has a smaller one."""
    multiples = {angle: context.abstract_node(angle).as_coeff_Mul() for angle in list_angles(line)}
    for angle, (count, unit) in sorted(multiples.items(), key=lambda item: -item[1][0]):
        smaller = [
            other for other, part in multiples.values() if part == unit and 0 < other < count
        ]
        is_alone = len(multiples) == 1 and count in (2, 3, 4)
        smallest = min(smaller, default=1 if is_alone else count)
        ratio = Rational(count, smallest)
        if is_constant(angle) or not ratio.is_Integer or ratio == 1:
            continue
        if ratio % 2 == 0:
            return _halve_angle(line, angle, context.write_value(count / 2 * unit))
        parts = create_sum(
            context.write_value(value * unit) for value in (count - smallest, smallest)
        )
        result = derive_result(substitute_node(line, angle, parts), ADDITION_RULES, context)
        return Step(result, _ADDITION_TITLE, f"Write {quote_node(angle)} as {quote_node(parts)}.")
    return None


def _halve_angle(line: Node, angle: Node, half: Node) -> Step:
    formulas = {
        "sin": "2*sin(u)*cos(u)",
        "cos": _choose_double_cosine(line, half),
        "tan": "2*tan(u)/(1 - tan(u)**2)",
    }
    used = {
        name: text
        for name, text in formulas.items()
        if create_call(name, angle) in walk_nodes(line)
    }
    results = {create_call(name, angle): fill_template(text, u=half) for name, text in used.items()}
    hint = " and ".join(f"${name}(2*u) = {text}$" for name, text in used.items())
    return Step(replace_nodes(line, results.get), _DOUBLE_ANGLE_TITLE, f"Use {hint}.")


def _choose_double_cosine(line: Node, half: Node) -> str:
    """Prefer the form that brings in no new function."""
    has_sine, has_cosine = (
        fill_template(f"{name}(u)", u=half) in walk_nodes(line) for name in ("sin", "cos")
    )
    if has_sine == has_cosine:
        return "cos(u)**2 - sin(u)**2"
    return "1 - 2*sin(u)**2" if has_sine else "2*cos(u)**2 - 1"


def split_special_angle(node: Node, context: Context) -> Step | None:
    """`sin(75°)` is `sin(45° + 30°)`."""
    if not is_call(node, "sin", "cos", "tan") or not is_constant(node) or is_sum(node.children[0]):
        return None
    angle = node.children[0]
    degree = fill_template("1°")
    count = context.compute_value(angle) / context.compute_value(degree)
    for first, second in product(_TABLE_DEGREES, (30, -30, 45, -45)):
        if count % 30 == 15 and count % 45 and first + second == count:
            unit = (
                context.abstract_node(degree)
                if angle.kind == "degrees"
                else context.compute_value(degree)
            )
            parts = create_sum(context.write_value(value * unit) for value in (first, second))
            return Step(node._replace(children=(parts,)), "Write the angle with two known angles")
    return None


def replace_squared_cosine(node: Node, _context: Context) -> Step | None:
    base, exponent = split_power(node)
    count = read_integer(exponent) or 0
    if not is_call(base, "cos") or count < 2:
        return None
    remaining = create_power(base, create_integer(count - 2)) if count > 2 else ONE
    result = create_product([remaining, fill_template("1 - sin(u)**2", u=base.children[0])])
    return Step(result, "Use a Pythagorean identity", "Use $cos(u)**2 = 1 - sin(u)**2$.")


def factor_for_pythagoras(node: Node, context: Context) -> list[Step] | None:
    """Factor a sum such as `sin(x)**4 - cos(x)**4`, if an identity then shortens a factor."""
    steps = derive_steps(node, FACTOR, context) if is_sum(node) and not is_constant(node) else []
    for index, step in enumerate(steps):
        if shortened := derive_steps(step.result, (apply_pythagoras,), context):
            return steps[: index + 1] + shortened
    return None


ADDITION_RULES: Table = (
    *(
        create_pattern_rule(call, terms, _ADDITION_TITLE, f"Use ${call} = {terms}$.")
        for call, terms in _ADDITION_FORMULAS
    ),
    create_pattern_rule("tan(a - b)", "(tan(a) - tan(b))/(1 + tan(a)*tan(b))", _ADDITION_TITLE),
    create_pattern_rule("tan(a + b)", "(tan(a) + tan(b))/(1 - tan(a)*tan(b))", _ADDITION_TITLE),
)

SYMMETRY_RULES: Table = (
    *(
        create_pattern_rule(f"{name}(-u)", f"{name}(u)", "An even function ignores the sign")
        for name in ("cos", "sec")
    ),
    *(
        create_pattern_rule(f"{name}(-u)", f"-{name}(u)", "An odd function passes the sign out")
        for name in ("sin", "tan", "cot", "csc")
    ),
)

_FOLD_ANGLES: Table = (
    create_pattern_rule(
        "2*sin(u)*cos(u)", "sin(2*u)", _DOUBLE_ANGLE_TITLE, "Use $sin(2*u) = 2*sin(u)*cos(u)$."
    ),
    fold_double_cosine,
    *(
        create_pattern_rule(terms, call, _ADDITION_TITLE, f"Use ${call} = {terms}$.")
        for call, terms in _ADDITION_FORMULAS
    ),
)

_FOLD_QUOTIENTS: Table = tuple(
    create_pattern_rule(pattern, template, f"Use ${quotient} = {name}(u)$")
    for name, quotient in _QUOTIENTS.items()
    for top, bottom in [quotient.split("/")]
    for pattern, template in (
        (quotient, f"{name}(u)"),
        (f"{top}**n/{bottom}**n" if top != "1" else f"1/{bottom}**n", f"{name}(u)**n"),
        (f"a*{top}/{bottom}" if top != "1" else f"a/{bottom}", f"a*{name}(u)"),
        (f"a*{top}**n/{bottom}**n" if top != "1" else f"a/{bottom}**n", f"a*{name}(u)**n"),
    )
)

_SIMPLIFY_ARITHMETIC = condense_rules("Simplify", ARITHMETIC)
_SIMPLIFY_ALGEBRA: Table = (_SIMPLIFY_ARITHMETIC, *ALGEBRA)

UNFOLD: Table = (
    *SYMMETRY_RULES,
    apply_pythagoras,
    *ADDITION_RULES,
    _SIMPLIFY_ARITHMETIC,
    RootRule(expand_multiple_angle),
    *ALGEBRA,
    multiply_conjugates,
    factor_for_pythagoras,
    write_with_sine_and_cosine,
)
_FOLD: Table = (*_FOLD_ANGLES, *_FOLD_QUOTIENTS, condense_rules("Simplify", COLLECT))
_REDUCE_TO_SINE: Table = (*_SIMPLIFY_ALGEBRA, replace_squared_cosine)


def _fold_unknown_angles(line: Node, context: Context) -> list[Step] | None:
    """`2*sin(15°)*cos(15°)` is `sin(2*15°)`, whose value is in the table."""
    if line != context.problem or not has_call(
        derive_result(line, COLLECT, context), *TRIGONOMETRIC_NAMES
    ):
        return None
    steps = find_next_steps(line, (apply_pythagoras, *_FOLD_ANGLES), context)
    return steps and _extend_path(line, steps, COLLECT, context)


EXACT_VALUE_RULES: Table = (RootRule(_fold_unknown_angles), split_special_angle, *ADDITION_RULES)


def _extend_path(line: Node, steps: list[Step], rules: Table, context: Context) -> list[Step]:
    return steps + derive_steps(steps[-1].result if steps else line, rules, context)


def list_paths(line: Node, context: Context) -> list[list[Step]]:
    """Return three ways to rewrite `line`: by folding, after unfolding, and through sines alone."""
    unfolded = derive_steps(line, UNFOLD, context)
    reduced = _extend_path(
        line, _extend_path(line, unfolded, _REDUCE_TO_SINE, context), UNFOLD, context
    )
    return [_extend_path(line, steps, _FOLD, context) for steps in ([], unfolded, reduced)]


def simplify_with_identities(line: Node, context: Context) -> list[Step]:
    """Return the shortest way to the smallest form that unfolding and then folding passes."""
    prefixes = [
        path[:length] for path in list_paths(line, context) for length in range(len(path) + 1)
    ]
    return min(
        prefixes, key=lambda steps: (_measure_size(steps[-1].result if steps else line), len(steps))
    )


def _measure_size(node: Node) -> tuple[bool, int]:
    """One term counts as simpler than a sum."""
    return any(map(is_sum, walk_nodes(node))), count_nodes(node)
