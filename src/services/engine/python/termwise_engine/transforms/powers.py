"""The laws of logarithms and powers.

Most hold only for positive operands. The conditions that a logarithm or a square root puts on its
operand are read from the syntax tree by the caller, so only those of other powers are returned.
"""

from collections import defaultdict
from collections.abc import Callable

import sympy
from sympy import Expr, Gt, Integer, Mul, Pow, Rel, log
from sympy.concrete.expr_with_limits import ExprWithLimits

from ..real_analysis.reduction import reduce_conditions
from ..symbols import invert_mapping
from ..values import Formula
from .output import TransformOutput, apply_to_entries, skip_if_unchanged


@skip_if_unchanged
@apply_to_entries
def expand_logarithms(operand: Expr) -> Expr:
    if operand.has(ExprWithLimits, sympy.I):
        return sympy.expand_log(operand)
    # SymPy stores `log(x, 10)` as `log(x)/log(10)`, whose divisor must stay whole.
    divisors = [power for power in operand.atoms(Pow) if _is_base_divisor(power)]
    placeholders = {divisor: sympy.Dummy() for divisor in divisors}
    expanded = operand.xreplace(placeholders).replace(log, _expand_logarithm)
    distributed = sympy.expand_mul(expanded, deep=False).xreplace(invert_mapping(placeholders))
    return _collect_whole_logarithms(distributed, divisors)


def _is_base_divisor(power: Expr) -> bool:
    return power.exp == -1 and isinstance(power.base, log) and power.base.args[0].is_Atom


def _collect_whole_logarithms(expression: Expr, divisors: list[Expr]) -> Expr:
    """Write `log(2, 10) + log(5, 10)`, which `log(10*x, 10)` leaves, as 1."""
    for divisor in divisors:
        base = divisor.base.args[0]
        if not base.is_Integer:
            continue
        prime_terms = {
            log(prime) * divisor: count for prime, count in sympy.factorint(base).items()
        }
        multiples = [expression.coeff(term) / count for term, count in prime_terms.items()]
        if all(multiple.is_Rational for multiple in multiples):
            multiple = min(multiples, key=abs) if min(multiples) * max(multiples) > 0 else 0
            expression += multiple * (1 - sum(term * count for term, count in prime_terms.items()))
    return expression


def _expand_logarithm(argument: Expr) -> Expr:
    if argument.is_Rational and argument.is_positive:
        return sympy.Add(
            *(count * log(prime) for prime, count in sympy.factorrat(argument).items())
        )
    base, exponent = argument.as_base_exp()
    if argument.is_Mul and not any(factor.is_negative for factor in argument.args):
        return sympy.Add(*map(_expand_logarithm, argument.args))
    if exponent.is_even and base.is_real:
        return exponent * log(sympy.Abs(base))
    if exponent != 1 and not base.is_negative:
        return exponent * _expand_logarithm(base)
    return log(argument)


@skip_if_unchanged
@apply_to_entries
def combine_logarithms(operand: Expr) -> Expr:
    arguments = [logarithm.args[0] for logarithm in operand.atoms(log)]
    is_real = not operand.has(ExprWithLimits, sympy.I)
    force = is_real and not any(argument.is_negative for argument in arguments)
    # SymPy stores `log(x, 2)` as `log(x)/log(2)`, and would move the divisor into an exponent.
    terms_by_divisor: dict[Expr, list[Expr]] = defaultdict(list)
    for term in sympy.Add.make_args(operand):
        divisor = Mul(*(f for f in Mul.make_args(sympy.denom(term)) if isinstance(f, log)))
        terms_by_divisor[divisor].append(term * divisor)
    return sympy.Add(
        *(
            sympy.logcombine(sympy.Add(*terms), force=force) / divisor
            for divisor, terms in terms_by_divisor.items()
        )
    )


def expand_powers(operand: Formula) -> TransformOutput:
    def apply_law(expression: Expr, force: bool) -> Expr:
        with_split_bases = sympy.expand_power_base(expression, force=force)
        return with_split_bases.replace(_has_sum_exponent, _split_exponent)

    return _apply_power_law(operand, apply_law)


def combine_powers(operand: Formula) -> TransformOutput:
    def apply_law(expression: Expr, force: bool) -> Expr:
        combined = sympy.powsimp(expression, force=force, deep=True)
        return combined.replace(_is_nested_power, _multiply_exponents) if force else combined

    return _apply_power_law(operand, apply_law)


def _has_sum_exponent(node: Expr) -> bool:
    return isinstance(node, Pow | sympy.exp) and node.exp.is_Add and bool(node.is_commutative)


def _split_exponent(power: Expr) -> Expr:
    return Mul(*(power.base**term for term in power.exp.args))


def _is_nested_power(node: Expr) -> bool:
    return bool(node.is_Pow and isinstance(node.base, Pow | sympy.exp))


def _multiply_exponents(power: Expr) -> Expr:
    return power.base.base ** (power.base.exp * power.exp)


def _apply_power_law(operand: Formula, rewrite: Callable[[Expr, bool], Expr]) -> TransformOutput:
    """Apply `rewrite`, forcing it under the condition that the affected bases are positive."""
    rewrite_entries = apply_to_entries(rewrite)
    unconditional = rewrite_entries(operand, force=False)
    if isinstance(operand, sympy.Expr) and not operand.has(ExprWithLimits, sympy.I):
        forced = rewrite_entries(operand, force=True)
        changed_powers = forced.atoms(Pow) ^ unconditional.atoms(Pow)
        conditions = reduce_conditions(
            [relation for power in changed_powers for relation in _list_base_conditions(power)]
        )
        if forced != unconditional and conditions is not None:
            return TransformOutput(forced, sorted(conditions, key=str))
    return TransformOutput(unconditional)


def _list_base_conditions(power: Expr) -> list[Rel]:
    if power.exp.is_integer:
        return []
    relation = sympy.Ge if power.exp.is_positive else Gt
    bases = [factor.as_base_exp()[0] for factor in Mul.make_args(power.base)]
    return [relation(base, Integer(0), evaluate=False) for base in bases]
