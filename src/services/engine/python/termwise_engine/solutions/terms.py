"""The sides of a polynomial equation, as lists of terms that keep their order and brackets."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from itertools import product
from typing import Any, TypedDict

from sympy import Add, Mul, expand

from ..builder import build_object
from ..context import RequestContext
from ..printer.ordering import has_minus_sign


class BracketJson(TypedDict):
    terms: list["TermJson"]
    exponent: int


class TermJson(TypedDict):
    coefficient: str
    brackets: list[BracketJson]


@dataclass(frozen=True)
class Bracket:
    terms: Sequence["Term"]
    exponent: int = 1


@dataclass(frozen=True)
class Term:
    coefficient: Any
    brackets: Sequence[Bracket] = ()

    @property
    def value(self) -> Any:
        factors = (evaluate_terms(bracket.terms) ** bracket.exponent for bracket in self.brackets)
        return Mul(self.coefficient, *factors)

    def multiply_by(self, factor: Any) -> "Term":
        return Term(self.coefficient * factor, self.brackets)


def build_terms(terms: Iterable[TermJson], context: RequestContext) -> list[Term]:
    return [
        Term(
            build_object(term["coefficient"], context),
            [
                Bracket(build_terms(item["terms"], context), item["exponent"])
                for item in term["brackets"]
            ],
        )
        for term in terms
    ]


def evaluate_terms(terms: Iterable[Term]) -> Any:
    return expand(Add(*(term.value for term in terms)))


def print_terms(terms: Iterable[Term], print_value: Callable[[Any], str]) -> str:
    sources: list[str] = []
    for term in terms:
        is_negative = has_minus_sign(term.coefficient)
        magnitude = -term.coefficient if is_negative else term.coefficient
        factors = [] if magnitude == 1 and term.brackets else [f"({print_value(magnitude)})"]
        for bracket in term.brackets:
            exponent = "" if bracket.exponent == 1 else f"**{bracket.exponent}"
            factors.append(f"({print_terms(bracket.terms, print_value)}){exponent}")
        sources.append(("- " if is_negative else "+ ") + "*".join(factors))
    return " ".join(sources).removeprefix("+ ") or "0"


def expand_innermost_brackets(terms: Iterable[Term]) -> list[Term]:
    """Multiplies out the brackets that contain no others, without combining the products."""
    return [expanded for term in terms for expanded in _expand_brackets(term)]


def _expand_brackets(term: Term) -> list[Term]:
    if any(inner.brackets for bracket in term.brackets for inner in bracket.terms):
        brackets = [
            Bracket(expand_innermost_brackets(bracket.terms), bracket.exponent)
            for bracket in term.brackets
        ]
        return [Term(term.coefficient, brackets)]
    # A square expands by the binomial formula, whose middle terms are already combined.
    sums = [
        bracket.terms
        if bracket.exponent == 1
        else combine_like_terms(_multiply_sums([bracket.terms] * bracket.exponent))
        for bracket in term.brackets
    ]
    return [item.multiply_by(term.coefficient) for item in _multiply_sums(sums)]


def _multiply_sums(sums: Iterable[Sequence[Term]]) -> list[Term]:
    return [Term(Mul(*(term.coefficient for term in terms))) for terms in product(*sums)]


def combine_like_terms(terms: Iterable[Term]) -> list[Term]:
    """Each result takes the position of its first like term. Terms with brackets are kept."""
    combined: dict[Any, Term] = {}
    for index, term in enumerate(terms):
        key = index if term.brackets else (term.coefficient.as_coeff_Mul()[1],)
        total = term.coefficient + (combined[key].coefficient if key in combined else 0)
        combined[key] = Term(total, term.brackets)
    return [term for term in combined.values() if term.coefficient != 0]
