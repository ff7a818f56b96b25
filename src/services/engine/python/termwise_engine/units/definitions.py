"""A unit as a request defines it, and its size and dimension in SI base units."""

from dataclasses import dataclass
from functools import cache
from typing import TypeAlias, TypedDict

from sympy import Add, Basic, Expr, Mul, Rational, S
from sympy.physics import units
from sympy.physics.units import Quantity
from sympy.physics.units.systems.si import SI

Dimension: TypeAlias = Expr
"""The exponents of the base units, as a sum: an acceleration is `meter - 2*second`."""

BASE_SYMBOLS: dict[Quantity, str] = {
    units.kilogram: "kg",
    units.meter: "m",
    units.second: "s",
    units.ampere: "A",
    units.mole: "mol",
    units.kelvin: "K",
    units.candela: "cd",
}


class UnitJson(TypedDict):
    text: str
    # For each factor: its symbol, its exponent, and the multiple of a SymPy unit that it is.
    factors: list[tuple[str, int, str, str]]
    offset: str


@dataclass(frozen=True)
class Unit:
    text: str
    scale: Expr
    dimension: Dimension
    # How far absolute zero is below the unit's zero, in the unit itself.
    offset: Expr = S.Zero
    # The units that this is made of, without their exponents.
    parts: tuple["Unit", ...] = ()


@dataclass(frozen=True)
class Measurement:
    """A result in a unit that is already chosen."""

    magnitude: Expr
    unit: Unit


@cache
def create_sympy_unit(symbol: str, name: str, multiple: str = "1") -> Unit:
    """Return `multiple` times SymPy's unit `name`. An empty name is a plain number."""
    if not name:
        return Unit(symbol, Rational(multiple), S.Zero)
    quantity = getattr(units, name)
    exponents = SI.get_dimension_system().get_dimensional_dependencies(quantity.dimension)
    by_base = {base: exponents.get(base.dimension, 0) for base in BASE_SYMBOLS}
    # SymPy's scale factors count mass in grams.
    base_scale = Mul(*(base.scale_factor**exponent for base, exponent in by_base.items()))
    dimension = Add(*(base * exponent for base, exponent in by_base.items()))
    return Unit(symbol, Rational(multiple) * quantity.scale_factor / base_scale, dimension)


def read_unit(definition: UnitJson) -> Unit:
    factors = [
        (create_sympy_unit(symbol, name, multiple), exponent)
        for symbol, exponent, multiple, name in definition["factors"]
    ]
    return Unit(
        definition["text"],
        Mul(*(part.scale**exponent for part, exponent in factors)),
        Add(*(part.dimension * exponent for part, exponent in factors)),
        Rational(definition["offset"]),
        tuple(part for part, _ in factors),
    )


def list_exponents(dimension: Dimension) -> dict[Quantity, Rational]:
    """Return the base units that `dimension` has, in the order in which they are written."""
    return {base: exponent for base in BASE_SYMBOLS if (exponent := dimension.coeff(base))}


def create_base_units(dimension: Dimension) -> Expr:
    """Return the product of base units that has `dimension`."""
    return Mul(*(base**exponent for base, exponent in list_exponents(dimension).items()))


def is_unit_power(factor: Basic) -> bool:
    if factor.is_Pow:
        return isinstance(factor.base, Quantity) and bool(factor.exp.is_Rational)
    return isinstance(factor, Quantity)
