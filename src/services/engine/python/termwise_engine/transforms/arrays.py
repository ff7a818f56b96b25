"""The N-dimensional array menu. Axes are numbered from 0, like indexes."""

import math

import sympy
from sympy import Array, ImmutableMatrix, Integer, MatrixBase, NDimArray, Symbol

from ..arithmetic import is_matrix
from ..errors import RefusalError
from ..values import Operand, Value
from .matrices import show_entries


def convert_to_array(operand: Operand) -> NDimArray:
    if isinstance(operand, NDimArray):
        return operand
    if not is_matrix(operand):
        raise RefusalError("This needs an array or a matrix")
    return Array(show_entries(operand))


def convert_to_matrix(operand: Operand) -> MatrixBase:
    array = convert_to_array(operand)
    if array.rank() > 2:
        raise RefusalError(
            f"A matrix has 2 axes, and this array has {array.rank()}; reshape it first"
        )
    return ImmutableMatrix(array.tolist())


def permute_axes(operand: Operand, axes: list[Integer]) -> NDimArray:
    array = convert_to_array(operand)
    if sorted(axes) != list(range(array.rank())):
        raise RefusalError(f"List each axis from 0 to {array.rank() - 1} once")
    return sympy.permutedims(array, [int(axis) for axis in axes])


def contract_axes(operand: Operand, axes: list[Integer]) -> Operand:
    array = convert_to_array(operand)
    if len(set(axes)) != len(axes) or len(axes) < 2 or not all(0 <= a < array.rank() for a in axes):
        raise RefusalError(f"Choose two or more different axes from 0 to {array.rank() - 1}")
    if len({array.shape[axis] for axis in axes}) > 1:
        raise RefusalError("Only axes of equal length can be contracted")
    return sympy.tensorcontraction(array, tuple(int(axis) for axis in axes))


def compute_tensor_product(operand: Operand, other: Value) -> NDimArray:
    factor = Array(other) if isinstance(other, list | tuple) else other
    factor = convert_to_array(factor) if is_matrix(factor) else factor
    return sympy.tensorproduct(convert_to_array(operand), factor)


def reshape_array(operand: Operand, shape: list[Integer]) -> NDimArray:
    array = convert_to_array(operand)
    entry_count = math.prod(array.shape)
    if math.prod(shape) != entry_count or min(shape) < 1:
        raise RefusalError(f"The lengths must multiply to {entry_count}, the number of entries")
    return array.reshape(*shape)


def differentiate_array(operand: Operand, variables: list[Symbol]) -> NDimArray:
    """Differentiate by one variable, or by several, which adds a leading axis."""
    denominator = variables[0] if len(variables) == 1 else variables
    return sympy.derive_by_array(convert_to_array(operand), denominator)
