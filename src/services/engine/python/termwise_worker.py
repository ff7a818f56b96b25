"""The worker's entry point into Python: runs one request, and ends it cleanly at its deadline."""

import signal
import traceback
from types import FrameType

import mpmath
from sympy.core.parameters import global_parameters

from termwise_engine.dispatch import handle_request


def interrupt_request(_signal_number: int, frame: FrameType | None) -> None:
    """Raises KeyboardInterrupt where that is safe. The worker repeats the signal until then.

    An interrupted import would leave a half-initialized package for every later request.
    """
    code_objects = [stack_frame.f_code for stack_frame, _ in traceback.walk_stack(frame)]
    is_importing = any(code.co_filename.startswith("<frozen importlib") for code in code_objects)
    if handle_request.__code__ in code_objects and not is_importing:
        raise KeyboardInterrupt


def run_request(request_json: str) -> str | None:
    """Returns the response as JSON, or None if the request was interrupted."""
    precision = mpmath.mp.prec
    parameters = vars(global_parameters).copy()
    try:
        return handle_request(request_json)
    except KeyboardInterrupt:
        # The interrupt may have skipped the code that restores these global settings.
        mpmath.mp.prec = precision
        for name, value in parameters.items():
            setattr(global_parameters, name, value)
        return None


signal.signal(signal.SIGINT, interrupt_request)
