"""A function's title: a few plain words."""

import re

from .written_texts import read_written_texts

_MAX_TITLE_LENGTH = 48
_WRITTEN_TITLES = read_written_texts("written_titles.txt")

_OPENING_PATTERN = re.compile(
    r"^((returns?|computes?|calculates?|generates?|creates?|gives?|finds?) )?((the|an?) )?",
    re.IGNORECASE,
)
# A subordinate clause, or a closing mention of SymPy's parameters, such as "of f and g".
_DETAIL_PATTERN = re.compile(
    r"([,:;] | \(| (where|((at|by|for|in|of) )?which|such that|using|without) ).*"
    r"| (of|in) \w( and \w)?$"
)
_WORD_BOUNDARY_PATTERN = re.compile(r"_|(?<=[a-z])(?=[A-Z\d])|(?<=[A-Z]{2})(?=[a-z])")


def get_title(name: str, summary: str) -> str:
    """The written title, else the summary's main clause if it is short, else the name's words."""
    if name in _WRITTEN_TITLES:
        return _WRITTEN_TITLES[name]
    clause = _DETAIL_PATTERN.sub("", _OPENING_PATTERN.sub("", summary))
    name_words = _WORD_BOUNDARY_PATTERN.sub(" ", name)
    title = clause if len(clause) <= _MAX_TITLE_LENGTH else name_words
    return title if re.match(r"n-?th ", title) else title[0].upper() + title[1:]
