"""Taylor, Laurent and asymptotic series."""

from typing import Any

import sympy

from ..calculus.evaluation import evaluate_calculus
from ..errors import RefusalError
from ..real_root import expand_real_roots
from .output import apply_to_entries


@apply_to_entries
def expand_series(operand: Any, variable: Any, point: Any, order: Any) -> Any:
    function = expand_real_roots(evaluate_calculus(operand))
    try:
        series = function.series(variable, point, int(order))
    except sympy.PoleError as error:
        raise RefusalError("This has no series at that point") from error
    if series == function and not function.is_rational_function(variable):
        raise RefusalError("This has no series at that point")
    if point.is_finite and function.has(sympy.Abs, sympy.sign, sympy.floor, sympy.Piecewise):
        left_series = function.series(variable, point, int(order), dir="-")
        if sympy.expand(left_series.removeO() - series.removeO()) != 0:
            raise RefusalError("This has different series from the left and from the right")
    remainder = series.getO()
    if point == 0 or point.is_infinite or remainder is None:
        return series
    # Keeps the linear term a multiple of `x - 1`, which SymPy would merge with the constant.
    offset = sympy.Dummy()
    shifted = sympy.expand_mul(series.removeO().subs(variable, offset + point))
    powers = shifted.xreplace({offset: sympy.UnevaluatedExpr(variable - point)})
    return sympy.Add(*sympy.Add.make_args(powers), remainder, evaluate=False)
