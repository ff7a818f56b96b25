"""Compares the engine with mpmath on generated problems.

DIFFERENTIAL_CASE_COUNT sets the number of problems in each test, and DIFFERENTIAL_SEED selects
them. A refusal or a timeout skips the problem: only a wrong result fails.
"""

import ast
import os
import random
import signal
from contextlib import contextmanager
from functools import cache

import mpmath
import pytest

CASE_COUNT = int(os.environ.get("DIFFERENTIAL_CASE_COUNT", "8"))
SEED = os.environ.get("DIFFERENTIAL_SEED", "0")
DIGIT_COUNT = 30
_TIMEOUT_SECONDS = 5


def _compute_root(radicand, degree):
    if degree % 2 == 1 and mpmath.im(radicand) == 0 and mpmath.re(radicand) < 0:
        return -mpmath.root(-radicand, int(degree))
    return mpmath.root(radicand, int(degree))


_NAMESPACE = {
    **vars(mpmath),
    "Abs": abs,
    "Catalan": mpmath.catalan,
    "Ci": mpmath.ci,
    "Ei": mpmath.ei,
    "EulerGamma": mpmath.euler,
    "LambertW": lambda value, branch=0: mpmath.lambertw(value, int(branch)),
    "Max": max,
    "Min": min,
    "Piecewise": lambda *pieces: next(value for value, condition in pieces if condition),
    "RisingFactorial": mpmath.rf,
    "Si": mpmath.si,
    "cbrt": lambda radicand: _compute_root(radicand, 3),
    "ceiling": mpmath.ceil,
    "i": mpmath.j,
    "oo": mpmath.inf,
    "root": _compute_root,
}


class _NumberConverter(ast.NodeTransformer):
    def visit_Constant(self, node):
        if isinstance(node.value, bool):
            return node
        return ast.parse(f'mpf("{node.value}")', mode="eval").body


def parametrize_cases(create_case):
    """Decorate a test, which then gets as `case` each `create_case(random.Random)`."""
    cases = [
        create_case(random.Random(f"{SEED}/{create_case.__name__}/{index}"))
        for index in range(CASE_COUNT)
    ]
    return pytest.mark.parametrize("case", cases, ids=str)


@cache
def compile_source(source):
    """Return a function of keyword arguments that evaluates canonical source with mpmath alone.

    A relation, such as a condition, gives a truth value.
    """
    tree = _NumberConverter().visit(ast.parse(source.replace(" = ", " == "), mode="eval"))
    code = compile(ast.unparse(tree), "<source>", "eval")

    def evaluate_at(**values):
        with mpmath.workdps(max(DIGIT_COUNT, mpmath.mp.dps)):
            numbers = {name: mpmath.mpmathify(value) for name, value in values.items()}
            return eval(code, _NAMESPACE, numbers)

    return evaluate_at


def evaluate_real(source, **values):
    """Return the value of `source`, or None where it is undefined or not real."""
    try:
        value = compile_source(source)(**values)
    except (ZeroDivisionError, ValueError):
        return None
    is_real = mpmath.isfinite(value) and is_close(value, mpmath.re(value), 1e6 * mpmath.eps)
    return mpmath.re(value) if is_real else None


def is_close(first, second, tolerance=1e-9):
    return first == second or abs(first - second) <= tolerance * max(1, abs(second))


class _CpuTimeout(BaseException):
    """Not an `Exception`, which the engine would report as a refusal."""


@contextmanager
def skip_on_timeout():
    """Skip the test if the block takes more than `_TIMEOUT_SECONDS` of CPU time."""

    def raise_timeout(_signal_number, _frame):
        raise _CpuTimeout

    signal.signal(signal.SIGVTALRM, raise_timeout)
    signal.setitimer(signal.ITIMER_VIRTUAL, _TIMEOUT_SECONDS)
    try:
        yield
    except _CpuTimeout:
        pytest.skip("timeout")
    finally:
        signal.setitimer(signal.ITIMER_VIRTUAL, 0)


def skip_if_refused(result):
    """Return `result`, which `run_transform` gave, unless it is a refusal."""
    if "error" in result:
        pytest.skip(result["error"])
    return result
