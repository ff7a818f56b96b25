"""The form of a rule, and the ways to write one."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from .context import Context
from .formula.patterns import fill_template, list_matches
from .formula.source import quote_node
from .formula.tree import Node


class NoStepsError(Exception):
    """The problem needs a method that has no steps here."""


@dataclass(frozen=True)
class Step:
    """Text is for the user, and has source between dollar signs: see `quote_node`."""

    result: Node
    title: str
    """What to do, as a short imperative."""
    hint: str = ""
    """A sentence that helps to take the step, without giving its result away."""
    conditions: tuple[Node, ...] = ()
    """What holds from here on. One about a new name ends when that name leaves the line."""
    working: str = ""
    """A side calculation, shown with the result."""
    is_equivalent: bool = True
    """False if the step makes something new, as differentiating both sides does."""


Rule = Callable[[Node, Context], Step | list[Step] | None]
"""Rewrites one node, or returns None. A list holds consecutive results for that node."""


@dataclass(frozen=True)
class RootRule:
    """Marks a rule that applies to the whole line only, and not to its parts."""

    rule: Rule

    def __call__(self, node: Node, context: Context) -> Step | list[Step] | None:
        return self.rule(node, context)


Predicate = Callable[[Node, Context], bool]

Table = Sequence[Rule]
"""Rules in order of preference: the first that applies anywhere in the line makes the step."""


@dataclass(frozen=True, eq=False)
class Method:
    """One way to work a kind of problem, from its first line or from any later one."""

    id: str
    label: str
    accepts: Predicate
    """Whether the method applies to a first line."""
    rules: Table
    is_finished: Predicate = lambda _line, _context: True
    """Whether a line to which no rule applies is an answer."""
    describe_answer: Callable[[Node, Context], str] = lambda _line, _context: ""
    """A closing remark on the last line, such as the outcome of a check."""
    is_self_verifying: bool = False
    """Whether `is_finished` also verifies the answer, which is a function and not a value."""


def create_pattern_rule(
    pattern: str,
    template: str,
    title: str,
    hint: str = "",
    *,
    where: Callable[..., object] | None = None,
) -> Rule:
    """Return the rule that turns `pattern` into `template`.

    `title` and `hint` may name a wildcard: "Divide by {a}". `where` gets the context, and the
    wildcards as keywords.
    """

    def apply_rule(node: Node, context: Context) -> Step | None:
        for match in list_matches(pattern, node):
            bindings = match.bindings
            if where and not where(context, **bindings):
                continue
            quoted = {name: quote_node(value) for name, value in bindings.items()}
            return Step(
                match.replace_with(fill_template(template, **bindings)),
                title.format_map(quoted),
                hint.format_map(quoted),
            )
        return None

    return apply_rule


def restrict_rule(rule: Rule, accepts: Callable[[Node], bool]) -> Rule:
    """Return `rule` for the nodes that `accepts` is true of."""
    return lambda node, context: rule(node, context) if accepts(node) else None
