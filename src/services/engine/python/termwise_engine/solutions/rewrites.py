"""A formula whose parts are each due to be rewritten, and the order in which that happens."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from typing import Any

from .step_log import StepLog


@dataclass(frozen=True, eq=False)
class Part:
    template: str
    """Source, with a `{}` for each of the `operands`."""
    value: Any
    """What the part comes to in the end."""
    operands: Sequence["Part"] = ()
    rewrite: "Rewrite | None" = None
    """Applies once the operands have no rewrites left."""
    condition: str | None = None
    """Source of a condition that holds for as long as the part exists."""


@dataclass(frozen=True, eq=False)
class Rewrite:
    label: str
    result: Part
    priority: int = 0
    """A rewrite waits until none of a higher priority is possible."""


def log_rewrites(root: Part, log: StepLog) -> None:
    """Rewrites from left to right. Parts that need the same rule take it in one step."""
    while ready := list(_list_ready_rewrites(root)):
        first = max(ready, key=lambda rewrite: rewrite.priority)
        # Two substitutions at once could give one name two meanings.
        chosen = [
            rewrite
            for rewrite in ready
            if rewrite is first or (rewrite.label == first.label and not rewrite.result.condition)
        ]
        root = _apply_rewrites(root, chosen)
        log.add_step(first.label, _print_part(root), _list_conditions(root))


def _list_ready_rewrites(part: Part) -> Iterator[Rewrite]:
    inner = [rewrite for operand in part.operands for rewrite in _list_ready_rewrites(operand)]
    yield from inner
    if part.rewrite and not inner:
        yield part.rewrite


def _apply_rewrites(part: Part, rewrites: Sequence[Rewrite]) -> Part:
    if part.rewrite and part.rewrite in rewrites:
        return part.rewrite.result
    return replace(part, operands=[_apply_rewrites(operand, rewrites) for operand in part.operands])


def _print_part(part: Part) -> str:
    return part.template.format(*(f"({_print_part(operand)})" for operand in part.operands))


def _list_conditions(part: Part) -> Iterator[str]:
    if part.condition:
        yield part.condition
    for operand in part.operands:
        yield from _list_conditions(operand)
