import { getUnit, PREFIXES } from '../../lib/expression/units/unitTable';
import { createTemplateKey, type KeyDefinition } from './keyDefinition';

export const COMMON_UNIT_SYMBOLS = 'm km cm s min h kg g L N J W Pa K °C V A Ω'.split(' ');
export const OTHER_UNIT_SYMBOLS = 'in ft mi mph lb °F Hz C F T H mol eV kWh cal atm bar rad'.split(
  ' ',
);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `prefix` applies if the unit takes one. With `isDivisor`, the unit goes under the slash. */
export function createUnitKey(
  baseSymbol: string,
  prefix: string,
  isDivisor: boolean,
): KeyDefinition {
  const symbol = getUnit(baseSymbol).takesPrefix ? prefix + baseSymbol : baseSymbol;
  const { name } = getUnit(symbol);
  return {
    label: isDivisor ? `Per ${name}` : capitalizeText(name),
    face: { text: isDivisor ? `/${symbol}` : symbol, isWord: true },
    command: { kind: 'unit', factor: { symbol, exponent: isDivisor ? -1 : 1 } },
  };
}

export const PREFIX_KEYS = Array.from(PREFIXES, ([symbol, { name }]) => ({
  symbol,
  label: capitalizeText(name),
}));

/** The key writes the value, in brackets so that a digit or a power beside it keeps its meaning. */
function createConstantKey(label: string, faceSource: string, value: string): KeyDefinition {
  return createTemplateKey(label, `(${value})`, { source: faceSource });
}

/** The values are those of CODATA 2022. */
export const CONSTANT_KEYS: readonly KeyDefinition[] = [
  createConstantKey('Standard gravity', 'g', '9.80665⟦m/s^2⟧'),
  createConstantKey('Gravitational constant', 'G', '6.6743e-11⟦N*m^2/kg^2⟧'),
  createConstantKey('Speed of light', 'c', '299792458⟦m/s⟧'),
  createConstantKey('Planck constant', 'h', '6.62607015e-34⟦J*s⟧'),
  {
    ...createConstantKey('Reduced Planck constant', 'h', '1.054571817e-34⟦J*s⟧'),
    face: { text: 'ħ' },
  },
  createConstantKey('Elementary charge', 'e', '1.602176634e-19⟦C⟧'),
  createConstantKey('Boltzmann constant', 'k_B', '1.380649e-23⟦J/K⟧'),
  createConstantKey('Avogadro constant', 'N_A', '6.02214076e23⟦mol^-1⟧'),
  createConstantKey('Gas constant', 'R', '8.314462618⟦J/(mol*K)⟧'),
  createConstantKey('Electron mass', 'm_e', '9.1093837139e-31⟦kg⟧'),
  createConstantKey('Proton mass', 'm_p', '1.67262192595e-27⟦kg⟧'),
  createConstantKey('Neutron mass', 'm_n', '1.67492750056e-27⟦kg⟧'),
  createConstantKey('Vacuum permittivity', 'epsilon_0', '8.8541878188e-12⟦F/m⟧'),
  createConstantKey('Vacuum permeability', 'mu_0', '1.25663706127e-6⟦N/A^2⟧'),
  createConstantKey('Coulomb constant', 'k_e', '8.9875517862e9⟦N*m^2/C^2⟧'),
  createConstantKey('Stefan–Boltzmann constant', 'sigma', '5.670374419e-8⟦W/(m^2*K^4)⟧'),
  createConstantKey('Faraday constant', 'F', '96485.33212⟦C/mol⟧'),
  createConstantKey('Atomic mass constant', 'm_u', '1.66053906892e-27⟦kg⟧'),
];
