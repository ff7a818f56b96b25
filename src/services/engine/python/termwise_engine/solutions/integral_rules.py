"""Chooses the first rule of an integral, as a textbook would.

SymPy's `integral_steps` finds a method for most integrals, but not always the familiar one: it
integrates `(x + 1)*(x - 2)` by substitution. The routine cases are therefore recognized first.
"""

from dataclasses import dataclass
from typing import Any

from sympy import Add, Dummy, Function, Ne, Pow, Symbol, apart, count_ops, expand, ordered
from sympy.functions.elementary.trigonometric import TrigonometricFunction
from sympy.integrals import manualintegrate as rules

from ..real_root import RealRoot
from .step_log import NoStepsError, StepLog


@dataclass(frozen=True)
class Sum:
    """The integrand is a sum, to be integrated term by term."""


@dataclass(frozen=True)
class ConstantMultiple:
    constant: Any
    integrand: Any


@dataclass(frozen=True)
class Rearrangement:
    label: str
    integrand: Any


@dataclass(frozen=True)
class Substitution:
    """`integrand` is in terms of `variable`, which stands for `definition`."""

    variable: Symbol
    definition: Any
    integrand: Any


@dataclass
class _RootRule(rules.AtomicRule):
    """The power rule for a real odd root, which SymPy does not know."""

    exponent: Any

    def eval(self) -> Any:
        return self.variable * self.integrand / (self.exponent + 1)


Method = Sum | ConstantMultiple | Rearrangement | Substitution | rules.Rule


def find_method(integrand: Any, variable: Symbol, log: StepLog) -> Method:
    """Raises `NoStepsError` if there is none. Each integral that it leaves needs its own call."""
    if standard_rule := find_standard_rule(integrand, variable):
        return standard_rule
    if integrand.is_Add:
        return Sum()
    constant, rest = integrand.as_independent(variable, as_Add=False)
    is_multiple = constant != 1 and (rest.is_Add or find_standard_rule(rest, variable))
    substitution = None if is_multiple else _find_substitution(integrand, variable)
    # In 2*x*cos(x**2), the 2 is part of du.
    if substitution and (constant == 1 or _has_no_constant_factor(substitution)):
        return substitution
    if constant != 1:
        return ConstantMultiple(constant, rest)
    return _find_rearrangement(integrand, variable) or _search_method(integrand, variable, log)


def find_standard_rule(integrand: Any, variable: Symbol) -> rules.Rule | None:
    """The rule of an integral that is in every table."""
    if not integrand.has(variable):
        return rules.ConstantRule(integrand, variable)
    base, exponent = integrand.as_base_exp()
    if isinstance(base, RealRoot) and base.args[0] == variable and exponent.is_Integer:
        return _RootRule(integrand, variable, exponent / base.args[1])
    problem = rules.IntegralInfo(integrand, variable)
    candidates: list[Any] = [rules.power_rule(problem)]
    if all(call.args == (variable,) for call in integrand.atoms(Function)):
        candidates += [rules.trig_rule(problem), rules.hyperbolic_rule(problem)]
    offset = 1 / integrand - variable**2
    if offset.is_positive and not offset.has(variable):
        candidates.append(rules.quadratic_denom_rule(problem))
    return next((rule for rule in candidates if isinstance(rule, rules.AtomicRule)), None)


def _find_substitution(integrand: Any, variable: Symbol) -> Substitution | None:
    """The simplest substitution that leaves a multiple of a standard integral."""
    new = Dummy()
    candidates = [
        Substitution(new, definition, constant * rest)
        for definition, constant, rest in rules.find_substitutions(integrand, variable, new)
    ]
    # SymPy does not try the base of a power that is inside a sum, as in 1/((x + 1)**2 + 4).
    candidates += [
        Substitution(new, base, integrand.xreplace({base: new}) / base.diff(variable))
        for base in ordered({power.base for power in integrand.atoms(Pow) if power.base.is_Add})
        if base.has(variable) and not base.diff(variable).has(variable)
    ]
    substitutions = [
        item
        for item in candidates
        if not item.integrand.has(variable)
        and find_standard_rule(item.integrand.as_independent(new, as_Add=False)[1], new)
    ]
    return min(substitutions, key=lambda item: count_ops(item.definition), default=None)


def _has_no_constant_factor(substitution: Substitution) -> bool:
    return substitution.integrand.as_independent(substitution.variable, as_Add=False)[0] == 1


def _find_rearrangement(integrand: Any, variable: Symbol) -> Rearrangement | None:
    if integrand.is_polynomial(variable):
        return Rearrangement("Expand the brackets", expand(integrand))
    numerator, denominator = integrand.as_numer_denom()
    if not integrand.is_rational_function(variable):
        terms = Add.make_args(expand(integrand))
        is_power_sum = len(terms) > 1 and all(
            term.as_independent(variable)[1].as_base_exp()[0] in (variable, 1) for term in terms
        )
        return Rearrangement("Write it as a sum of powers", Add(*terms)) if is_power_sum else None
    fractions = apart(integrand, variable)
    if not fractions.is_Add:
        return _rearrange_simple_fraction(numerator, denominator, variable)
    if denominator.as_poly(variable).is_monomial:
        return Rearrangement("Divide each term by the denominator", fractions)
    is_division = denominator.as_poly(variable).degree() == 1
    label = "Divide the polynomials" if is_division else "Split into partial fractions"
    return Rearrangement(label, fractions)


def _rearrange_simple_fraction(
    numerator: Any, denominator: Any, variable: Symbol
) -> Rearrangement | None:
    """Handles a fraction whose denominator is a quadratic with no rational root."""
    coefficients = denominator.as_poly(variable).all_coeffs()
    if len(coefficients) != 3:
        return None
    a, b, c = coefficients
    if b == 0 and numerator.is_Add:
        return Rearrangement(
            "Split the fraction", Add(*(term / denominator for term in numerator.args))
        )
    shift = b / (2 * a)
    offset = c / a - shift**2
    if numerator.has(variable) or b == 0 or not offset.is_positive:
        return None
    return Rearrangement("Complete the square", numerator / a / ((variable + shift) ** 2 + offset))


def _search_method(integrand: Any, variable: Symbol, log: StepLog) -> Method:
    # `integral_steps` marks the integrals that it has visited in these caches. Marks left by an
    # earlier or an interrupted search would make it give up.
    rules._parts_u_cache.clear()
    rules._integral_cache.clear()
    methods: Any = rules.integral_steps(integrand, variable)
    rule = _select_rule(methods, log)
    match rule:
        case rules.ConstantTimesRule():
            return ConstantMultiple(rule.constant, rule.other)
        case rules.URule():
            return Substitution(rule.u_var, rule.u_func, _get_integrand(rule.substep))
        case rules.RewriteRule():
            return Rearrangement(_describe_rewrite(rule), rule.rewritten)
        case _:
            return rule


def _get_integrand(rule: rules.Rule) -> Any:
    """The integrand in `rule.variable`. SymPy records that of a shift in the shifted variable."""
    if isinstance(rule, rules.URule):
        return rule.integrand.subs(rule.u_var, rule.u_func).cancel()
    return rule.integrand


def _select_rule(rule: rules.Rule, log: StepLog) -> rules.Rule:
    """Resolves the choices at the top of `rule`: the shortest method, and the generic case."""
    if isinstance(rule, rules.AlternativeRule):
        methods = [method for method in rule.alternatives if not method.contains_dont_know()]
        if methods:
            return _select_rule(min(methods, key=_count_rules), log)
    if rule.contains_dont_know():
        raise NoStepsError(f"integral_steps has no rule for {rule.integrand}")
    if isinstance(rule, rules.PiecewiseRule):
        generic_rule, condition = rule.subfunctions[0]
        require_generic_case(condition, log)
        return _select_rule(generic_rule, log)
    if isinstance(rule, rules.RewriteRule) and rule.rewritten == rule.integrand:
        return _select_rule(rule.substep, log)
    return rule


def require_generic_case(condition: Any, log: StepLog) -> None:
    if not isinstance(condition, Ne):
        raise NoStepsError(f"condition {condition} does not describe a generic case")
    log.conditions.append(log.print_value(condition))


def _count_rules(value: Any) -> int:
    if isinstance(value, rules.AlternativeRule):
        return min(map(_count_rules, value.alternatives))
    if isinstance(value, rules.Rule):
        return 1 + sum(map(_count_rules, vars(value).values()))
    return sum(map(_count_rules, value)) if isinstance(value, list | tuple) else 0


def _describe_rewrite(rule: rules.RewriteRule) -> str:
    if isinstance(rule, rules.CompleteSquareRule):
        return "Complete the square"
    if expand(rule.integrand) == rule.rewritten:
        return "Expand the brackets"
    if rule.integrand.has(TrigonometricFunction):
        return "Use a trigonometric identity"
    return "Rewrite the integrand"
