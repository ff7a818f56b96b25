"""Linear equations with constant coefficients, read off their characteristic roots."""

from dataclasses import dataclass

from sympy import Add, Dummy, Expr, Poly, Symbol, Tuple, cancel, cos, exp, expand, roots, sin, sqrt

from .problem import FunctionProblem


@dataclass(frozen=True)
class ConstantCoefficientForm:
    """`a*y'' + b*y' + c*y = forcing`, where `coefficients` are the numbers `a`, `b` and `c`."""

    coefficients: tuple[Expr, ...]
    forcing: Expr

    def apply_to(self, value: Expr, variable: Symbol) -> Expr:
        orders = enumerate(reversed(self.coefficients))
        return expand(Add(*(item * value.diff(variable, order) for order, item in orders)))

    def find_roots(self) -> dict[Expr, int]:
        """Return the characteristic roots in ascending order, with their multiplicities."""
        found = roots(Poly(self.coefficients, Dummy()))
        return dict(sorted(found.items(), key=lambda item: item[0].as_real_imag()))


def find_second_order_form(problem: FunctionProblem) -> ConstantCoefficientForm | None:
    form = _read_second_order(problem)
    is_numeric = form and all(item.is_number and item.is_real for item in form.coefficients)
    return form if is_numeric else None


def solve_underdamped(problem: FunctionProblem, constants: list[Symbol]) -> Expr | None:
    """Return the general solution, if a fact such as `b < omega` makes the roots complex."""
    form, variable = _read_second_order(problem), problem.variable
    if form is None or form.forcing != 0 or Tuple(*form.coefficients).has(variable):
        return None
    mass, damping, stiffness = form.coefficients
    rate = cancel(damping / (2 * mass))
    squared_frequency = stiffness / mass - rate**2
    margins = [fact.gts - fact.lts for fact in problem.facts if fact.rel_op in ("<", ">")]
    if damping == 0 or not any(cancel(squared_frequency / item).is_positive for item in margins):
        return None
    phase = sqrt(squared_frequency) * variable
    return exp(-rate * variable) * (constants[0] * cos(phase) + constants[1] * sin(phase))


def _read_second_order(problem: FunctionProblem) -> ConstantCoefficientForm | None:
    """The coefficients of the result can be any expressions."""
    is_single = not problem.is_recurrence and len(problem.functions) == 1
    if not (is_single and problem.order == 2 and problem.is_linear()):
        return None
    dummies = {problem.functions[0].diff(problem.variable, order): Dummy() for order in (2, 1, 0)}
    difference = problem.differences[0].xreplace(dummies)
    coefficients = tuple(difference.diff(dummy) for dummy in dummies.values())
    forcing = -difference.subs(dict.fromkeys(dummies.values(), 0))
    return ConstantCoefficientForm(coefficients, forcing)


def solve_homogeneous(
    form: ConstantCoefficientForm, variable: Symbol, constants: list[Symbol]
) -> Expr:
    """Return the general solution for a forcing of 0, several times sooner than `dsolve`."""
    basis: list[Expr] = []
    for root, multiplicity in form.find_roots().items():
        rate, frequency = root.as_real_imag()
        wave = sin(frequency * variable) if frequency > 0 else cos(frequency * variable)
        basis += [variable**power * exp(rate * variable) * wave for power in range(multiplicity)]
    return Add(*(constant * term for constant, term in zip(constants, basis, strict=True)))
