"""Chooses the unit in which a result is shown, and names dimensions."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import permutations

from sympy import Expr, Integer, Mul
from sympy.physics.units import ampere, kelvin, kilogram, meter, mole, second

from .definitions import BASE_SYMBOLS, Dimension, Unit, create_sympy_unit, list_exponents

# Hertz is left out, since s⁻¹ can as well be an angular frequency or a rate of decay.
_DERIVED_UNITS = {
    "N": ("newton", "a force"),
    "J": ("joule", "an energy"),
    "W": ("watt", "a power"),
    "Pa": ("pascal", "a pressure"),
    "C": ("coulomb", "a charge"),
    "V": ("volt", "a voltage"),
    "Ω": ("ohm", "a resistance"),
    "F": ("farad", "a capacitance"),
    "H": ("henry", "an inductance"),
    "T": ("tesla", "a magnetic field"),
    "Wb": ("weber", "a magnetic flux"),
}

_DIMENSION_NAMES: dict[Dimension, str] = {
    meter: "a length",
    kilogram: "a mass",
    second: "a time",
    ampere: "a current",
    kelvin: "a temperature",
    mole: "an amount of substance",
    2 * meter: "an area",
    3 * meter: "a volume",
    -second: "a frequency",
    meter - second: "a speed",
    meter - 2 * second: "an acceleration",
    kilogram - 3 * meter: "a density",
    kilogram + meter - second: "a momentum",
}

_PREFIXES = {-9: "n", -6: "μ", -3: "m", 3: "k", 6: "M", 9: "G"}
# Nobody writes megametres or kiloseconds.
_MAX_PREFIX_EXPONENTS = {**dict.fromkeys(_DERIVED_UNITS, 9), "m": 3, "A": 3, "s": 0}
_MIN_UNPREFIXED, _MAX_UNPREFIXED = 0.01, 10_000

_SUPERSCRIPTS = str.maketrans("-0123456789*", "⁻⁰¹²³⁴⁵⁶⁷⁸⁹·", "^")


def choose_unit(value: Expr, dimension: Dimension, written: Sequence[Unit]) -> Unit:
    """Return the unit for `value`, which is in base units. `dimension` has whole exponents.

    The first that fits is taken: a unit of the formula, a named SI unit, a quotient of the
    formula's units, and a product of base units.
    """
    # A result in °C could be a temperature or a difference, while kelvins are right for both.
    written = [unit for unit in written if not unit.offset]
    if unit := next((unit for unit in written if unit.dimension == dimension), None):
        return unit
    parts = list(dict.fromkeys(part for unit in written for part in unit.parts))
    candidates = [*_list_derived_units(), *_list_written_units(parts, dimension)]
    unit = next((unit for unit in candidates if unit.dimension == dimension), None)
    return _add_prefix(unit or _compose_unit(dimension, parts), value)


def describe_dimension(dimension: Dimension) -> str:
    """Return words such as "a length (m)"."""
    if not list_exponents(dimension):
        return "a plain number"
    for unit in _list_derived_units():
        if unit.dimension == dimension:
            return f"{_DERIVED_UNITS[unit.text][1]} ({unit.text})"
    text = _compose_unit(dimension, []).text.translate(_SUPERSCRIPTS)
    name = _DIMENSION_NAMES.get(dimension)
    return f"{name} ({text})" if name else f"a quantity in {text}"


def _list_derived_units() -> list[Unit]:
    return [create_sympy_unit(symbol, name) for symbol, (name, _) in _DERIVED_UNITS.items()]


def _list_written_units(parts: Sequence[Unit], dimension: Dimension) -> Iterator[Unit]:
    """Yield the units such as L, mol/L and N/m, which no product of base units gives."""
    yield from (part for part in parts if part.dimension not in BASE_SYMBOLS)
    # A speed or an acceleration reads badly in W/N or N/kg.
    if len(list_exponents(dimension)) > 1 and dimension not in (meter - second, meter - 2 * second):
        for top, bottom in permutations(parts, 2):
            if top.dimension not in BASE_SYMBOLS or bottom.dimension not in BASE_SYMBOLS:
                text = f"{top.text}/{bottom.text}"
                yield Unit(text, top.scale / bottom.scale, top.dimension - bottom.dimension)


def _compose_unit(dimension: Dimension, parts: Sequence[Unit]) -> Unit:
    """Multiply base units, each replaced by the formula's unit of its kind if it has only one."""
    factors: list[tuple[Unit, Expr]] = []
    for base, exponent in list_exponents(dimension).items():
        matches = [part for part in parts if part.dimension == base and "°" not in part.text]
        # A rate is given per second or per hour, and not per millisecond.
        if base == second and exponent < 0:
            matches = [part for part in matches if part.scale >= 1]
        unit = matches[0] if len(matches) == 1 else Unit(BASE_SYMBOLS[base], Integer(1), base)
        factors.append((unit, exponent))
    scale = Mul(*(unit.scale**exponent for unit, exponent in factors))
    return Unit(_print_factors(factors), scale, dimension)


def _print_factors(factors: Sequence[tuple[Unit, Expr]]) -> str:
    def print_power(unit: Unit, exponent: Expr) -> str:
        return unit.text if exponent == 1 else f"{unit.text}^{exponent}"

    above = [print_power(unit, exponent) for unit, exponent in factors if exponent > 0]
    below = [print_power(unit, -exponent) for unit, exponent in factors if exponent < 0]
    if not (above and below):
        return "*".join(print_power(*factor) for factor in factors)
    divisor = below[0] if len(below) == 1 else f"({'*'.join(below)})"
    return f"{'*'.join(above)}/{divisor}"


def _add_prefix(unit: Unit, value: Expr) -> Unit:
    if unit.text not in _MAX_PREFIX_EXPONENTS or not value.is_comparable:
        return unit
    size = abs(value.evalf())
    if _MIN_UNPREFIXED <= size < _MAX_UNPREFIXED:
        return unit
    for exponent, prefix in _PREFIXES.items():
        scale = Integer(10) ** exponent
        if scale <= size < 1000 * scale and exponent <= _MAX_PREFIX_EXPONENTS[unit.text]:
            return replace(unit, text=prefix + unit.text, scale=scale)
    return unit
