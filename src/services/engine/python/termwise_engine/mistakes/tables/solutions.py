"""Mistakes that lose solutions, invent them, or reverse an inequality."""

from collections.abc import Callable, Iterator

from ...worked_steps.context import Context
from ...worked_steps.formula.patterns import fill_template
from ...worked_steps.formula.shapes import has_plus_minus, is_constant, read_square
from ...worked_steps.formula.tree import (
    ONE,
    TWO,
    ZERO,
    Node,
    create_integer,
    create_quotient,
    create_relation,
    create_sum,
    has_call,
    is_call,
    list_factors,
    list_terms,
    split_power,
    split_quotient,
    split_sign,
    substitute_node,
    walk_nodes,
)
from ...worked_steps.topics.relations.sides import REVERSED_OPERATORS, is_equation, is_inequality
from ..distance import Distance, have_equal_values
from ..rules import FaultyRule, Rewrite, Variant, create_rewrite, join_rewrites
from ..sampling import evaluate_sample
from ..shapes import read_quadratic


def _is_inequality(node: Node) -> bool:
    """Whether every operator of `node` has a direction, which `!=` has not."""
    return is_inequality(node) and "!=" not in node.operators


def _subtract_sides(relation: Node) -> Node:
    return fill_template("a - b", a=relation.children[0], b=relation.children[-1])


def _read_linear(node: Node, variable: Node) -> tuple[Node, Node] | None:
    """Return the slope and the intercept of `node`, if it is linear in the part `variable`."""
    intercept, at_one, at_two = (
        substitute_node(node, variable, value) for value in (ZERO, ONE, TWO)
    )
    slope = fill_template("a - b", a=at_one, b=intercept)
    is_linear = have_equal_values(slope, fill_template("a - b", a=at_two, b=at_one))
    return (slope, intercept) if is_linear and evaluate_sample(slope, 0) else None


def _undo_function(
    accepts: Callable[[Node], bool], read_argument: Callable[[Node], Node | None], *templates: str
) -> Rewrite:
    """Return the rewrite that finds the value `c` of a function, and then its argument."""

    def isolate_argument(node: Node, context: Context) -> Iterator[Variant]:
        if not accepts(node) or len(node.children) > 2:
            return
        for part in walk_nodes(node):
            argument = read_argument(part)
            line = argument and _read_linear(_subtract_sides(node), part)
            if argument and line and not any(map(context.has_unknown, line)):
                value = fill_template("-b/a", a=line[0], b=line[1])
                operator = node.operators[0]
                if evaluate_sample(line[0], 0) < 0:
                    operator = REVERSED_OPERATORS[operator]
                for template in templates:
                    result = create_relation(argument, operator, fill_template(template, c=value))
                    yield Variant(result, {"a": argument})

    return isolate_argument


def _read_absolute_value(node: Node) -> Node | None:
    return node.children[0] if is_call(node, "Abs") else None


def _list_bases(term: Node) -> list[Node]:
    return [split_power(factor)[0] for factor in list_factors(split_sign(term)[1])]


def _divide_by_unknown(node: Node, context: Context) -> Iterator[Variant]:
    """Divide every term by a factor with the unknown that all of them have."""
    if node.kind != "relation" or has_plus_minus(node):
        return
    terms = [term for side in node.children if side != ZERO for term in list_terms(side)]
    for factor in filter(context.has_unknown, _list_bases(terms[0]) if terms else ()):
        if all(factor in _list_bases(term) for term in terms):
            sides = (
                create_sum(
                    context.write_value(context.abstract_node(term) / context.abstract_node(factor))
                    for term in list_terms(side)
                )
                for side in node.children
            )
            yield Variant(node._replace(children=tuple(sides)), {"a": factor})


def _multiply_by_unknown(node: Node, context: Context) -> Iterator[Variant]:
    for side in node.children if _is_inequality(node) else ():
        denominator = split_quotient(side)[1]
        if context.has_unknown(denominator):
            sides = (fill_template("a*b", a=denominator, b=item) for item in node.children)
            yield Variant(node._replace(children=tuple(sides)), {"a": denominator})


def _solve_quadratic(*templates: str) -> Rewrite:
    def apply_formula(node: Node, context: Context) -> Iterator[Variant]:
        bindings = read_quadratic(_subtract_sides(node), context) if is_equation(node) else None
        if bindings:
            yield from (Variant(fill_template(template, **bindings)) for template in templates)

    return apply_formula


def _find_coefficient(node: Node, context: Context) -> Node | None:
    """Return what a linear inequality is divided by, once its unknown is on one side."""
    if not _is_inequality(node):
        return None
    sides = list(filter(context.has_unknown, node.children))
    collected = sides[0] if len(sides) == 1 else _subtract_sides(node)
    line = _read_linear(collected, context.unknown)
    return line[0] if line and is_constant(line[0]) else None


def _divide_sides(node: Node, divisor: Node) -> Node:
    return node._replace(children=tuple(create_quotient(side, divisor) for side in node.children))


def _keep_direction(node: Node, context: Context) -> Iterator[Variant]:
    coefficient = _find_coefficient(node, context)
    if coefficient and evaluate_sample(coefficient, 0) < 0:
        yield Variant(_divide_sides(node, coefficient))
    if _is_inequality(node) and any(split_sign(list_terms(side)[0])[0] for side in node.children):
        yield Variant(_divide_sides(node, create_integer(-1)))


def _reverse_direction(node: Node, context: Context) -> Iterator[Variant]:
    coefficient = _find_coefficient(node, context)
    if coefficient:
        operators = tuple(REVERSED_OPERATORS[sign] for sign in node.operators)
        reversed_line = node._replace(operators=operators)
        yield Variant(reversed_line)
        if evaluate_sample(coefficient, 0) > 0:
            yield Variant(_divide_sides(reversed_line, coefficient))


def _has_root(line: Node) -> bool:
    return has_call(line, "sqrt")


SOLUTION_RULES = (
    FaultyRule(
        "negativeRootLost",
        "The negative root is missing",
        "A number and its negative have the same square, so taking the root gives two cases, "
        "with ±.",
        _undo_function(is_equation, read_square, "sqrt(c)"),
    ),
    FaultyRule(
        "negativeCaseLost",
        "The negative case is missing",
        "{a} can be positive or negative between the bars, so there are two cases.",
        _undo_function(lambda node: node.kind == "relation", _read_absolute_value, "c"),
    ),
    FaultyRule(
        "rootOfInequality",
        "The root was taken as in an equation",
        "Negative values have positive squares too: $x**2 < 9$ means $-3 < x < 3$, and "
        "$x**2 > 9$ means $x < -3$ or $x > 3$.",
        _undo_function(_is_inequality, read_square, "sqrt(c)", "±sqrt(c)"),
    ),
    FaultyRule(
        "dividedByUnknown",
        "A factor that can be 0 was dropped",
        "Dividing by {a}, or leaving it out, loses the case in which it is 0.",
        lambda node, context: _divide_by_unknown(node, context) if is_equation(node) else (),
    ),
    FaultyRule(
        "unknownSign",
        "The sign of a factor is not known",
        "{a} can be negative, which would reverse the inequality. Bring everything to one side, "
        "and make a sign table.",
        join_rewrites(
            _multiply_by_unknown,
            lambda node, context: _divide_by_unknown(node, context) if _is_inequality(node) else (),
        ),
    ),
    FaultyRule(
        "productNotZero",
        "The product is not 0",
        "A product can be split into its factors only when it equals 0. Bring the {k} over first.",
        create_rewrite("u*v = k -> u = k or v = k"),
    ),
    FaultyRule(
        "rootSigns",
        "The solutions have the wrong signs",
        "A solution makes its factor 0: the factor $x + a$ gives $x = -a$.",
        _solve_quadratic("x = (b ± sqrt(b**2 - 4*a*c))/(2*a)"),
        accepts_line=lambda line: not (_has_root(line) or has_plus_minus(line)),
    ),
    FaultyRule(
        "formulaSign",
        "The formula starts with the wrong sign",
        "The quadratic formula starts with $-b$, the opposite of the middle coefficient.",
        _solve_quadratic("x = (b ± sqrt(b**2 - 4*a*c))/(2*a)"),
        accepts_line=lambda line: _has_root(line) or has_plus_minus(line),
    ),
    FaultyRule(
        "discriminantSign",
        "A sign under the root is wrong",
        "Under the root is $b**2 - 4*a*c$. Put negative coefficients in brackets.",
        _solve_quadratic(
            "x = (-b ± sqrt(b**2 + 4*a*c))/(2*a)", "x = (-b ± sqrt(-b**2 - 4*a*c))/(2*a)"
        ),
        accepts_line=_has_root,
    ),
    FaultyRule(
        "formulaDenominator",
        "The formula’s denominator is wrong",
        "The whole of $-b ± sqrt(b**2 - 4*a*c)$ is divided by $2*a$.",
        _solve_quadratic(
            "x = (-b ± sqrt(b**2 - 4*a*c))/2",
            "x = (-b ± sqrt(b**2 - 4*a*c))/a",
            "x = -b ± sqrt(b**2 - 4*a*c)/(2*a)",
        ),
        accepts_line=_has_root,
    ),
    FaultyRule(
        "inequalityNotReversed",
        "The inequality was not reversed",
        "Multiplying or dividing by a negative number reverses the inequality sign.",
        _keep_direction,
        Distance.TERMS_MOVED,
    ),
    FaultyRule(
        "inequalityReversed",
        "The inequality points the wrong way",
        "The sign turns round only when you swap the sides, or multiply or divide by a negative "
        "number.",
        _reverse_direction,
        Distance.TERMS_MOVED,
        is_general=True,
    ),
)
