"""Applies tables of rules to a line."""

from collections.abc import Iterable
from dataclasses import replace

from .context import Context
from .formula.tree import Node, list_names, replace_nodes
from .rules import NoStepsError, RootRule, Rule, Step, Table

_MAX_STEP_COUNT = 120


def find_next_steps(line: Node, rules: Table, context: Context) -> list[Step]:
    """Return what the first rule that applies makes of `line`, or nothing if none applies."""
    for rule in rules:
        if isinstance(rule, RootRule):
            steps = _list_results(rule, line, context)
        else:
            steps = _apply_everywhere(rule, line, context)
        if steps:
            return steps
    return []


def derive_steps(line: Node, rules: Table, context: Context) -> list[Step]:
    """Apply `rules` until none applies. Each step states all of the conditions that it needs."""
    steps: list[Step] = []
    visited = {line}
    while next_steps := find_next_steps(line, rules, context):
        for step in next_steps:
            conditions = (*context.conditions, *step.conditions)
            context = replace(
                context, conditions=_list_live_conditions(conditions, step.result, context)
            )
            if step.result != line:
                steps.append(replace(step, conditions=context.conditions))
            line = step.result
        if line in visited or len(steps) > _MAX_STEP_COUNT:
            raise NoStepsError(f"the rules repeat, or exceed {_MAX_STEP_COUNT} steps, at {line}")
        visited.add(line)
    return steps


def derive_result(line: Node, rules: Table, context: Context) -> Node:
    steps = derive_steps(line, rules, context)
    return steps[-1].result if steps else line


def condense_rules(title: str, rules: Table, hint: str = "") -> RootRule:
    """Return a rule that does all that `rules` can in one step, for work that is routine by now.

    If that is a single step, it keeps its own title.
    """

    def apply_rules(line: Node, context: Context) -> Step | None:
        steps = derive_steps(line, rules, context)
        if len(steps) <= 1:
            return next(iter(steps), None)
        return Step(steps[-1].result, title, hint, steps[-1].conditions)

    return RootRule(apply_rules)


def _list_results(rule: Rule, node: Node, context: Context) -> list[Step]:
    result = rule(node, context)
    steps = [result] if isinstance(result, Step) else result or []
    return steps if any(step.result != node for step in steps) else []


def _apply_everywhere(rule: Rule, line: Node, context: Context) -> list[Step]:
    """Rewrite the first match, and along with it the later ones that have the same titles."""
    matches: dict[Node, list[Step]] = {}

    def record_match(node: Node) -> Node | None:
        steps = _list_results(rule, node, context)
        first_steps = next(iter(matches.values()), steps)
        if not steps or [step.title for step in steps] != [step.title for step in first_steps]:
            return None
        matches[node] = steps
        return node

    replace_nodes(line, record_match)
    merged_steps: list[Step] = []
    for steps in zip(*matches.values(), strict=True):
        results = {node: step.result for node, step in zip(matches, steps, strict=True)}
        merged_steps.append(
            replace(
                steps[0],
                result=replace_nodes(line, results.get),
                conditions=tuple(condition for step in steps for condition in step.conditions),
                working="\n".join(step.working for step in steps if step.working),
            )
        )
    return merged_steps


def _list_live_conditions(
    conditions: Iterable[Node], line: Node, context: Context
) -> tuple[Node, ...]:
    """Drop the conditions on names that a step introduced, once nothing refers to them."""
    candidates = list(dict.fromkeys(conditions))
    given_names = {*list_names(context.problem), *context.used_names}
    live_names = set(list_names(line))
    live: list[Node] = []
    for condition in reversed(candidates):
        new_names = set(list_names(condition)) - given_names
        if not new_names or new_names & live_names:
            live.append(condition)
            # `w = u + 1` refers to `u`, so the earlier `u = x**2` is kept.
            if condition.operators == ("=",) and condition.children[0].text in live_names:
                live_names |= new_names
    return tuple(reversed(live))
