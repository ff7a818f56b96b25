"""The `findMistake` operation. Its shapes are those of `mistakeArguments.ts` and `Mistake`."""

from collections.abc import Iterator
from typing import NamedTuple, TypedDict

from ..context import RequestContext
from ..symbols import VARIABLE_NAMES
from ..worked_steps.context import Context
from ..worked_steps.formula.parser import UnsupportedSourceError, parse_formula
from ..worked_steps.formula.shapes import is_constant, is_statement
from ..worked_steps.formula.source import quote_node
from ..worked_steps.formula.tree import (
    Node,
    count_nodes,
    create_call,
    create_symbol,
    has_call,
    is_call,
    list_names,
    list_terms,
    walk_nodes,
)
from ..worked_steps.formula.values import Calculator
from .distance import Distance, have_equal_values, measure_distance
from .normal_form import normalize_line, restore_notation
from .rules import FaultyRule, Variant, list_variants
from .sampling import SAMPLE_COUNT
from .tables.brackets import BRACKET_RULES
from .tables.calculus import CALCULUS_RULES
from .tables.factoring import FACTORING_RULES
from .tables.fractions import FRACTION_RULES
from .tables.functions import FUNCTION_RULES
from .tables.powers import POWER_RULES
from .tables.sides import SIDE_RULES
from .tables.solutions import SOLUTION_RULES
from .tables.terms import TERM_RULES

ALGEBRA_RULES = (
    *BRACKET_RULES,
    *TERM_RULES,
    *FACTORING_RULES,
    *FRACTION_RULES,
    *POWER_RULES,
    *FUNCTION_RULES,
    *SIDE_RULES,
    *SOLUTION_RULES,
)

_CALCULUS_NAMES = ("Derivative", "Integral")
_MAX_NODE_COUNT = 60


class MistakeArguments(TypedDict):
    previous: str
    next: str


class MistakeJson(TypedDict):
    id: str
    title: str
    sentence: str


class _Fit(NamedTuple):
    rule: FaultyRule
    variant: Variant
    distance: Distance

    def get_rank(self) -> tuple[Distance, bool]:
        return self.distance, self.rule.is_general


def find_mistake(args: MistakeArguments, request: RequestContext) -> MistakeJson | None:
    """Return the rule that fits most closely. If two fit equally, neither is named."""
    try:
        previous, line = parse_formula(args["previous"]), parse_formula(args["next"])
    except UnsupportedSourceError:
        return None
    symbols = map(request.create_symbol, [*list_names(previous), *list_names(line)])
    is_scalar = all(symbol.is_commutative for symbol in symbols)
    if not is_scalar or max(map(count_nodes, (previous, line))) > _MAX_NODE_COUNT:
        return None
    previous, line = normalize_line(previous), normalize_line(line)
    context = Context(Calculator(request, previous), previous, _choose_unknown(previous, line))
    fits = sorted(_list_fits(previous, line, context), key=_Fit.get_rank)
    if len({fit.rule.id for fit in fits if fit.get_rank() == fits[0].get_rank()}) != 1:
        return None
    rule, variant, _ = fits[0]
    quoted = {name: quote_node(restore_notation(node)) for name, node in variant.bindings.items()}
    return {"id": rule.id, "title": rule.title, "sentence": rule.sentence.format_map(quoted)}


def _choose_unknown(previous: Node, line: Node) -> Node:
    """The variable of a derivative or an integral, else the subject of `line`, else the usual."""
    ranges = [node.children[-1] for node in walk_nodes(previous) if is_call(node, *_CALCULUS_NAMES)]
    variables = [name for node in ranges for name in list_names(node)]
    subjects = [side.text for side in line.children if is_statement(line) and side.kind == "symbol"]
    names = list_names(previous)
    candidates = (
        name for name in (*variables, *subjects, *VARIABLE_NAMES, *names) if name in names
    )
    return create_symbol(next(candidates, VARIABLE_NAMES[0]))


def _select_rules(previous: Node, line: Node) -> tuple[FaultyRule, ...]:
    if not has_call(previous, *_CALCULUS_NAMES):
        return ALGEBRA_RULES
    is_evaluated = not has_call(line, *_CALCULUS_NAMES)
    return CALCULUS_RULES if is_evaluated else (*CALCULUS_RULES, *ALGEBRA_RULES)


def _list_fits(previous: Node, line: Node, context: Context) -> Iterator[_Fit]:
    is_antiderivative = not is_statement(previous) and any(
        is_call(node, "Integral") and node.children[-1] == context.unknown
        for node in walk_nodes(previous)
    )

    def remove_constant(node: Node) -> Node:
        return create_call("Derivative", node, context.unknown) if is_antiderivative else node

    for rule in _select_rules(previous, line):
        if not rule.accepts_line(line):
            continue
        for variant in list_variants(previous, rule.rewrite, context):
            result = remove_constant(variant.result)
            distance = measure_distance(result, remove_constant(line))
            if distance > rule.max_distance or _is_coincidence(distance, result, line, context):
                continue
            # A faulty rule can happen to give a right result, as 2 + 2 for 2·2 does.
            is_wrong = (
                measure_distance(result, remove_constant(previous), SAMPLE_COUNT)
                == Distance.UNRELATED
            )
            if is_wrong:
                yield _Fit(rule, variant, distance)


def _is_coincidence(distance: Distance, result: Node, line: Node, context: Context) -> bool:
    """Whether `line` shows too little of the work that would lead to it from `result`."""
    previous = context.problem
    if distance == Distance.SIMPLIFIED or not line.kind == previous.kind == "relation":
        return False
    # Moving terms and scaling change both sides.
    sides = zip(previous.children, line.children, strict=False)
    if any(have_equal_values(*pair) for pair in sides):
        return True
    # Scaling keeps the terms of each side, so a further term shows that something else was done.
    has_further_term = result.kind == "relation" and any(
        len(list_terms(side)) > len(list_terms(result_side))
        for side, result_side in zip(line.children, result.children, strict=False)
    )
    # Several steps on, any slip can end at the same number.
    is_answer = all(side == context.unknown or is_constant(side) for side in line.children)
    unknown_count = sum(node == context.unknown for node in walk_nodes(result))
    return distance == Distance.SCALED and (has_further_term or is_answer and unknown_count > 1)
