/** Every unit that a formula can hold. The engine and the exported script take them from here. */

export interface UnitDefinition {
  readonly name: string;
  readonly pluralName: string;
  /** The unit of `sympy.physics.units` that this is a multiple of. Null for a plain number. */
  readonly sympyName: string | null;
  /** That multiple, as an exact decimal or fraction. */
  readonly scale: string;
  /** Set for a unit that is made of others, as in `mi/h`. It replaces `sympyName` and `scale`. */
  readonly composition?: string;
  /** How far absolute zero is below this scale's zero, in its own degrees. */
  readonly offset?: string;
  readonly takesPrefix?: boolean;
}

interface Prefix {
  readonly name: string;
  readonly exponent: number;
}

export const PREFIXES: ReadonlyMap<string, Prefix> = new Map(
  Object.entries({
    y: { name: 'yocto', exponent: -24 },
    z: { name: 'zepto', exponent: -21 },
    a: { name: 'atto', exponent: -18 },
    f: { name: 'femto', exponent: -15 },
    p: { name: 'pico', exponent: -12 },
    n: { name: 'nano', exponent: -9 },
    μ: { name: 'micro', exponent: -6 },
    m: { name: 'milli', exponent: -3 },
    c: { name: 'centi', exponent: -2 },
    d: { name: 'deci', exponent: -1 },
    da: { name: 'deca', exponent: 1 },
    h: { name: 'hecto', exponent: 2 },
    k: { name: 'kilo', exponent: 3 },
    M: { name: 'mega', exponent: 6 },
    G: { name: 'giga', exponent: 9 },
    T: { name: 'tera', exponent: 12 },
    P: { name: 'peta', exponent: 15 },
    E: { name: 'exa', exponent: 18 },
  }),
);

function defineUnit(name: string, options: Partial<UnitDefinition> = {}): UnitDefinition {
  return { name, pluralName: `${name}s`, sympyName: name, scale: '1', ...options };
}

function defineSiUnit(name: string, options: Partial<UnitDefinition> = {}): UnitDefinition {
  return defineUnit(name, { takesPrefix: true, ...options });
}

const UNITS: ReadonlyMap<string, UnitDefinition> = new Map(
  Object.entries({
    m: defineSiUnit('metre', { sympyName: 'meter' }),
    g: defineSiUnit('gram'),
    kg: defineUnit('kilogram'),
    s: defineSiUnit('second'),
    A: defineSiUnit('ampere'),
    K: defineSiUnit('kelvin'),
    mol: defineSiUnit('mole'),
    cd: defineUnit('candela'),
    rad: defineUnit('radian', { sympyName: null }),
    rev: defineUnit('revolution', { sympyName: 'degree', scale: '360' }),
    Hz: defineSiUnit('hertz', { pluralName: 'hertz' }),
    N: defineSiUnit('newton'),
    Pa: defineSiUnit('pascal'),
    J: defineSiUnit('joule'),
    W: defineSiUnit('watt'),
    C: defineSiUnit('coulomb'),
    V: defineSiUnit('volt'),
    Ω: defineSiUnit('ohm'),
    S: defineSiUnit('siemens', { pluralName: 'siemens' }),
    F: defineSiUnit('farad'),
    H: defineSiUnit('henry', { pluralName: 'henries' }),
    T: defineSiUnit('tesla'),
    Wb: defineSiUnit('weber'),
    L: defineSiUnit('litre', { sympyName: 'liter' }),
    eV: defineSiUnit('electronvolt', { sympyName: 'joule', scale: '1.602176634e-19' }),
    min: defineUnit('minute'),
    h: defineUnit('hour'),
    day: defineUnit('day'),
    week: defineUnit('week', { sympyName: 'day', scale: '7' }),
    yr: defineUnit('year', { sympyName: 'day', scale: '365.25' }),
    amu: defineUnit('dalton', { sympyName: 'kilogram', scale: '1.66053906892e-27' }),
    AU: defineUnit('astronomical unit', { sympyName: 'meter', scale: '149597870700' }),
    ly: defineUnit('light year', { sympyName: 'meter', scale: '9460730472580800' }),
    angstrom: defineUnit('angstrom', { sympyName: 'meter', scale: '1e-10' }),
    nmi: defineUnit('nautical mile', { sympyName: 'meter', scale: '1852' }),
    knot: defineUnit('knot', { composition: 'nmi/h' }),
    hectare: defineUnit('hectare'),
    acre: defineUnit('acre', { sympyName: 'hectare', scale: '0.40468564224' }),
    tonne: defineUnit('tonne', { sympyName: 'kilogram', scale: '1000' }),
    '°C': defineUnit('degree Celsius', {
      pluralName: 'degrees Celsius',
      sympyName: 'kelvin',
      offset: '273.15',
    }),
    '°F': defineUnit('degree Fahrenheit', {
      pluralName: 'degrees Fahrenheit',
      sympyName: 'kelvin',
      scale: '5/9',
      offset: '459.67',
    }),
    in: defineUnit('inch', { pluralName: 'inches' }),
    ft: defineUnit('foot', { pluralName: 'feet' }),
    yd: defineUnit('yard'),
    mi: defineUnit('mile'),
    lb: defineUnit('pound'),
    oz: defineUnit('ounce', { sympyName: 'pound', scale: '1/16' }),
    gal: defineUnit('gallon', { sympyName: 'liter', scale: '3.785411784' }),
    hp: defineUnit('horsepower', {
      pluralName: 'horsepower',
      sympyName: 'watt',
      scale: '745.69987158227022',
    }),
    Btu: defineUnit('British thermal unit', { sympyName: 'joule', scale: '1055.05585262' }),
    lbf: defineUnit('pound-force', {
      pluralName: 'pounds-force',
      sympyName: 'newton',
      scale: '4.4482216152605',
    }),
    mph: defineUnit('mile per hour', { pluralName: 'miles per hour', composition: 'mi/h' }),
    psi: defineUnit('pound per square inch', {
      pluralName: 'pounds per square inch',
      composition: 'lbf/in^2',
    }),
    kWh: defineUnit('kilowatt hour', { composition: 'kW*h' }),
    Wh: defineUnit('watt hour', { composition: 'W*h' }),
    MWh: defineUnit('megawatt hour', { composition: 'MW*h' }),
    Ah: defineUnit('ampere hour', { composition: 'A*h' }),
    mAh: defineUnit('milliampere hour', { composition: 'mA*h' }),
    rpm: defineUnit('revolution per minute', {
      pluralName: 'revolutions per minute',
      composition: 'rev/min',
    }),
    mmHg: defineUnit('millimetre of mercury', {
      pluralName: 'millimetres of mercury',
      sympyName: 'pascal',
      scale: '133.322387415',
    }),
    Torr: defineUnit('torr', { pluralName: 'torr', sympyName: 'atmosphere', scale: '1/760' }),
    mbar: defineUnit('millibar', { sympyName: 'bar', scale: '1e-3' }),
    atm: defineUnit('atmosphere'),
    bar: defineUnit('bar'),
    cal: defineSiUnit('calorie', { sympyName: 'joule', scale: '4.184' }),
  }),
);

function applyPrefix(unit: UnitDefinition, { name, exponent }: Prefix): UnitDefinition {
  const [mantissa, unitExponent = 0] = unit.scale.split('e');
  return {
    name: name + unit.name,
    pluralName: name + unit.pluralName,
    sympyName: unit.sympyName,
    scale: `${mantissa}e${Number(unitExponent) + exponent}`,
  };
}

const PREFIXED_UNITS = [...UNITS]
  .filter(([, unit]) => unit.takesPrefix)
  .flatMap(([symbol, unit]) =>
    Array.from(PREFIXES, ([letter, prefix]): [string, UnitDefinition] => [
      letter + symbol,
      applyPrefix(unit, prefix),
    ]),
  );

/** By symbol, with every prefix. */
export const ALL_UNITS: ReadonlyMap<string, UnitDefinition> = new Map([
  ...PREFIXED_UNITS,
  ...UNITS,
]);

/** Throws a RangeError if `symbol` is not in the table. */
export function getUnit(symbol: string): UnitDefinition {
  const unit = ALL_UNITS.get(symbol);
  if (!unit) throw new RangeError(`getUnit: no unit has the symbol "${symbol}"`);
  return unit;
}
