"""The `checkStep` operation."""

import json
from collections.abc import Mapping
from dataclasses import replace
from typing import cast

from sympy import Dummy, Expr, Rational
from sympy.core.function import AppliedUndef

from ..builder import has_quantity
from ..context import RequestContext
from ..errors import RefusalError
from ..real_analysis.zeros.scan import locate_zeros
from .implication import prove_implication, refute_by_algebra
from .lines import LinePair, StatementPair, compare_lines
from .points import list_chart_values
from .quantities import LineDimensions, list_magnitudes
from .requests import (
    CheckArguments,
    PairJson,
    build_pair,
    build_part,
    build_statement,
    has_complex_solutions,
)
from .rounding import list_exact_values, list_numbers, rounds_to
from .row_equivalence import compare_rows
from .statements import collect_variables, get_only_equation
from .variables import CheckContext
from .verdicts import UNDECIDED, Evidence, Json, Verdict, create_differs_verdict, serialize_verdict
from .wrong_part import Part, find_wrong_part


def check_step(args: CheckArguments, context: RequestContext) -> Json:
    """The line is right if any reading is. Otherwise the first reading gives the verdict."""
    verdicts: list[Verdict] = []
    for reading in args["readings"]:
        if has_quantity(json.dumps(reading)):
            verdict = _check_quantities(args, reading, context)
        else:
            verdict = _Check(args, reading, context).find_verdict(needs_part=not verdicts)
        verdicts.append(verdict)
        if verdict.is_right:
            provisos = [*verdict.provisos, *filter(None, [reading["proviso"]])]
            return serialize_verdict(replace(verdict, provisos=provisos), args["usesDegrees"])
    return serialize_verdict(verdicts[0], args["usesDegrees"])


def _check_quantities(args: CheckArguments, reading: PairJson, context: RequestContext) -> Verdict:
    written = {item["name"]: Rational(item["text"]) for item in args["decimals"]}
    is_real = not args["hasComplexVariables"]
    dimensions = LineDimensions(reading, CheckContext.create(context, is_real, written))
    if mismatch := dimensions.find_mismatch():
        return create_differs_verdict(mismatch)
    check = _Check(args, reading, replace(context, omits_units=True))
    return dimensions.attach_units(check.find_verdict(needs_part=False))


class _Check:
    def __init__(self, args: CheckArguments, reading: PairJson, context: RequestContext) -> None:
        self._reading = reading
        self._parts = args["parts"]
        self._hole_name = args["holeName"]
        self._decimals = args["decimals"]
        self._compares_rows = args["comparesRows"]
        written = {item["name"]: Rational(item["text"]) for item in self._decimals}
        self._has_complex_solutions = has_complex_solutions(reading, context)
        is_real = not (self._has_complex_solutions or args["hasComplexVariables"])
        self._context = CheckContext.create(context, is_real, written)
        self._conditions = [build_statement(item, self._context) for item in args["conditions"]]

    def find_verdict(self, needs_part: bool) -> Verdict:
        verdict = self._compare_lines(needs_part)
        if verdict.evidence and verdict.evidence.point:
            return verdict
        # Under conditions that no point satisfies, any two lines have the same solutions.
        return UNDECIDED if prove_implication(self._conditions, (), refute_by_algebra) else verdict

    def _compare_lines(self, needs_part: bool) -> Verdict:
        pair = self._build_pair(self._reading, {})
        if self._compares_rows and (verdict := compare_rows(pair, self._conditions)):
            # A rounded entry changes the rows, and is no mistake.
            may_be_rounded = verdict.status == "differs" and self._decimals
            return UNDECIDED if may_be_rounded else verdict
        verdict = compare_lines(pair, self._conditions)
        if verdict.status == "differs" and self._decimals:
            verdict = self._allow_for_rounding(pair) or verdict
        if not (needs_part and verdict.status == "differs" and verdict.evidence):
            return verdict
        wrong_part = self._find_wrong_part(pair, verdict.evidence)
        return replace(verdict, evidence=replace(verdict.evidence, wrong_part=wrong_part))

    def _build_pair(self, reading: PairJson, values: Mapping[str, Expr]) -> LinePair:
        context = replace(self._context, values={**self._context.values, **values})
        return build_pair(reading, context, self._has_complex_solutions)

    def _allow_for_rounding(self, pair: LinePair) -> Verdict | None:
        numbers = list_numbers([*pair.list_solution_values(), *pair.list_scalars()[0]])
        numbers = [*list_magnitudes(numbers, self._context.written_units), *numbers]
        for values in list_exact_values(self._decimals, numbers):
            verdict = compare_lines(self._build_pair(self._reading, values), self._conditions)
            if verdict.is_right:
                rounded = [
                    item["precision"]
                    for item in self._decimals
                    if values[item["name"]] != Rational(item["text"])
                ]
                coarsest = min(rounded, key=lambda precision: precision["count"])
                return replace(verdict, provisos=[dict(coarsest)])
        return UNDECIDED if self._rounds_scanned_zeros(pair) else None

    def _rounds_scanned_zeros(self, pair: LinePair) -> bool:
        """Whether the decimals match roots with no closed form. A scan for those is no proof."""
        equation = get_only_equation(pair.previous) if isinstance(pair, StatementPair) else None
        variables = collect_variables([equation.expression]) if equation else []
        if (
            not equation
            or len(variables) != 1
            or list_chart_values([equation.expression], variables[0])[1]
        ):
            return False
        zeros = [Rational(abs(zero)) for zero in locate_zeros(equation.expression, variables[0])]
        return all(any(rounds_to(zero, item) for zero in zeros) for item in self._decimals)

    def _find_wrong_part(self, pair: LinePair, evidence: Evidence) -> tuple[str, Expr] | None:
        has_unknown_function = any(
            item.has(AppliedUndef) for line in pair.list_scalars() for item in line
        )
        if evidence.change == "noValue" or has_unknown_function or not self._parts:
            return None
        hole = Dummy(real=True)
        context = replace(self._context, values={**self._context.values, self._hole_name: hole})
        lines = {item["path"]: item["next"] for item in self._parts}

        def is_right(part: Part, correction: Expr) -> bool:
            reading = cast(PairJson, {**self._reading, "next": lines[part.path]})
            return (
                self._build_pair(reading, {self._hole_name: correction})
                .compare(self._conditions)
                .is_right
            )

        try:
            parts = [build_part(item, context, hole) for item in self._parts]
            references = pair.list_references(evidence)
            is_relation = isinstance(pair, StatementPair)
            return find_wrong_part(parts, references, evidence.point, is_relation, is_right)
        except RefusalError:
            # A line that cannot be evaluated is still wrong, and is marked as a whole.
            return None
