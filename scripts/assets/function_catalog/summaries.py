"""One plain sentence about a function, from its docstring."""

import inspect
import re
import unicodedata

from .members import Member
from .written_texts import read_written_texts

_MAX_SUMMARY_LENGTH = 130
_WRITTEN_SUMMARIES = read_written_texts("written_summaries.txt")

_MARKUP_REPLACEMENTS = (
    (r"\s*\[\d+\]_", ""),
    (r":[a-z:]+:`~?\.?(?:[\w.]*\.)?(\w+)(?:\(\))?`", r"\1"),
    (r":[a-z]+:", ""),
    (r"\\(?:operatorname|mathrm|mathbb|text|mathbf)\{([^{}]*)\}", r"\1"),
    (r"\\left|\\right|[`$]", ""),
    (r"\\times", "×"),
    (r"\\(?:ldots|dots|cdots)", "…"),
    (r"\\(sin|cos|log|exp)\b", r"\1"),
    (r"(?<![\w*])\*{1,2}(\w[\w ]*)\*{1,2}(?![\w*])", r"\1"),
    (r"(?<=[_^])\{(\w+)\}", r"\1"),
    (r"\*\*", "^"),
    (r"\bself\b", "the matrix"),
    (r"\b((the|an) )?(expression |sentence )?expr\b", "the expression"),
    (r"^\w+\([^)]*\) (is|gives) ", ""),
    (
        r"^(Returns? True if|Returns? whether|Checks? if|Tests? if)(.*?)(, else False|$)",
        r"Whether\2",
    ),
    (r",? \w+_[nk]\(x\)$", ""),
    (r"^Class (representing|for) ", ""),
    (r",? (is )?(defined|given) (as|by)$", ""),
)
_OPENING_PATTERN = re.compile(
    r"^(this (function|class|method|routine) |function (to|which|that) )?"
    r"((returns?|represents?|computes?|calculates?|generates?) (?=(the|an?) )|represents )?",
    re.IGNORECASE,
)
_SENTENCE_END_PATTERN = re.compile(r"(?<!e\.g)(?<!i\.e)(?<!w\.r\.t)\.\s+(?=[A-Z])")
_LEFTOVER_MARKUP_PATTERN = re.compile(r"[\\{}]|>>>|==|\.\. |:$")


def get_summary(member: Member) -> str:
    """Raise `ValueError` if the docstring lacks a short, plain opening and none is written."""
    if member.name in _WRITTEN_SUMMARIES:
        return _WRITTEN_SUMMARIES[member.name]
    paragraph = " ".join((inspect.getdoc(member.value) or "").strip().split("\n\n")[0].split())
    for pattern, replacement in _MARKUP_REPLACEMENTS:
        paragraph = re.sub(pattern, replacement, paragraph)
    paragraph = re.sub(r"\\([A-Za-z]+)", _replace_greek_letter, paragraph)
    summary = _OPENING_PATTERN.sub("", _SENTENCE_END_PATTERN.split(paragraph)[0]).rstrip(" .,")
    if not 0 < len(summary) <= _MAX_SUMMARY_LENGTH or _LEFTOVER_MARKUP_PATTERN.search(summary):
        raise ValueError(f"{member.name} needs a line in written_summaries.txt, got {summary!r}")
    return summary[0].upper() + summary[1:]


def _replace_greek_letter(match: re.Match[str]) -> str:
    command = match[1]
    letter_case = "CAPITAL" if command[0].isupper() else "SMALL"
    try:
        return unicodedata.lookup(f"GREEK {letter_case} LETTER {command}")
    except KeyError:
        return match[0]
