import {
  createDegrees,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { expandNotation, hasQuantity } from '../../expression/notation';
import { hasNode, listNodes, mapChildren } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import {
  findUnitOffset,
  formatUnit,
  listSimpleFactors,
  parseUnit,
  printUnit,
} from '../../expression/units/unitText';
import { hasPi } from '../angles';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import type { TransformPlan } from '../plan';
import { listSides, mapSides } from '../sides';

/** Units that people convert between, the likeliest first. */
const UNIT_FAMILIES = [
  'm ft km mi cm in',
  'm/s km/h mph ft/s',
  'm/s^2 ft/s^2',
  'kg lb g oz',
  's min h ms day yr',
  'K °C °F',
  'L m^3 mL cm^3 gal',
  'm^2 ft^2 cm^2 km^2',
  'N lbf kN',
  'J kJ eV kWh kcal',
  'W kW hp mW',
  'Pa kPa atm bar psi mmHg',
  'rad ° rev',
  'rad/s rpm',
  'kg/m^3 g/cm^3',
].map((family) => family.split(' '));

const DEGREES_PATTERN = /^(°|deg|degrees?)$/;

function listUnits(root: Expression): string[] {
  return listNodes(root).flatMap((node) => (node.kind === 'quantity' ? [node.unit] : []));
}

function isConvertible(side: Expression): boolean {
  return hasQuantity(side) && listFreeSymbols(side).length === 0;
}

/** Only a quantity, or a sum of them, shows without the engine what it measures. */
function listLikelyUnits(target: OperationTarget): string[] {
  const [unit = '', ...others] = listUnits(getOperand(target));
  const family = UNIT_FAMILIES.find((units) =>
    [unit, ...others].every((item) => units.includes(item)),
  );
  if (!family || hasNode(getOperand(target), changesDimension)) return [];
  return family.filter((item) => item !== unit).map(formatUnit);
}

function changesDimension(node: Expression): boolean {
  if (node.kind === 'product') return node.children.filter(hasQuantity).length > 1;
  if (node.kind === 'quotient') return hasQuantity(node.children[1]);
  return (node.kind === 'power' || node.kind === 'call') && hasQuantity(node);
}

function readUnitField(text: string): string {
  const plainText = text
    .replace(/[⁰¹²³⁴-⁹⁻]+/g, '^$&')
    .normalize('NFKC')
    .replace(/−/g, '-')
    .replace(/[⟦⟧]/g, '')
    .replace(/ per /g, '/')
    .replace(/^(?:deg(?:rees?)? ?|° ?)?(?:([CF])(?:elsius|ahrenheit))$|^deg ?([CF])$/, '°$1$2');
  const factors = parseUnit(plainText);
  if (!factors) throw new OperationError('Enter a unit, such as ft, km/h or m/s^2', 'unit');
  return printUnit(factors);
}

function getHertzExponent(unit: string): number {
  return listSimpleFactors(unit).find(({ symbol }) => symbol.endsWith('Hz'))?.exponent ?? 0;
}

function getTurnExponent(unit: string): number {
  return listSimpleFactors(unit).find(({ symbol }) => symbol === 'rev')?.exponent ?? 0;
}

/** With a factor of π, a number of hertz is an angular frequency. */
function countsHertz(side: Expression): boolean {
  return !hasPi(side) && listUnits(side).some((unit) => getHertzExponent(unit) !== 0);
}

function countsTurns(side: Expression): boolean {
  return listUnits(side).some((unit) => getTurnExponent(unit) !== 0);
}

/** Refuses the conversions that are right by dimension, but that can mean two things. */
function checkMeaning(operand: Expression, unit: string): void {
  const isSum = (node: Expression): boolean =>
    node.kind === 'sum' && node.children.length > 1 && hasQuantity(node);
  if (findUnitOffset(unit) && hasNode(operand, isSum)) {
    throw new OperationError(
      `This could be a temperature or a difference, so it can’t be given in ${unit}. Use kelvins`,
    );
  }
  if (listSides(operand).some((side) => countsHertz(side) && countsTurns(side))) {
    throw new OperationError(
      'Hz and revolutions count turns differently. Convert one of them first',
    );
  }
  const units = [unit, ...listUnits(operand)];
  if (
    !hasPi(operand) &&
    ['Hz', 'rad'].every((symbol) => units.some((item) => item.includes(symbol)))
  ) {
    throw new OperationError('Hz counts turns, and a turn is 2π rad. Write the factor 2π first');
  }
}

/** A revolution is the angle 2π, while a hertz counts it as 1. */
function adjustForTurns(side: Expression, unit: string): Expression {
  const exponent =
    (countsHertz(side) ? getTurnExponent(unit) : 0) -
    (countsTurns(side) ? getHertzExponent(unit) : 0);
  if (exponent === 0) return side;
  const turn: Expression = { kind: 'quantity', unit: 'rev', children: [createNumber(1)] };
  const factor = createPower(turn, createNumber(Math.abs(exponent)));
  return exponent > 0 ? createProduct([side, factor]) : createQuotient(side, factor);
}

/** Degrees are notation and no unit, so the engine converts the same number of radians. */
function planDegrees(target: OperationTarget): TransformPlan {
  const writeDegrees = (node: Expression): Expression =>
    node.kind === 'quantity' ? createDegrees(node.children[0]) : mapChildren(node, writeDegrees);
  const degree = createDegrees(createNumber(1));
  return {
    ...planConversion(target, 'rad', (side) => createQuotient(side, expandNotation(degree))),
    label: 'Convert to degrees',
    formatResult: (result) =>
      mapSides(result, (side) => (isConvertible(side) ? writeDegrees(side) : side)),
  };
}

function planConversion(
  target: OperationTarget,
  unit: string,
  adjustSide: (side: Expression) => Expression,
): TransformPlan {
  return {
    kind: 'transform',
    transform: 'convertUnit',
    label: `Convert to ${formatUnit(unit)}`,
    selection: getSelection(target),
    claimsEquivalence: false,
    parameters: { unit: { kind: 'quantity', unit, children: [createNumber(1)] } },
    getSideTask: (side) =>
      isConvertible(side) ? { operand: adjustSide(side) } : { written: side },
  };
}

export const convertUnit: OperationDefinition = {
  id: 'convertUnit',
  label: 'Convert to',
  section: 'rewrite',
  parameters: [
    {
      name: 'unit',
      label: 'Unit',
      kind: 'word',
      getInitialValue: (target) => listLikelyUnits(target)[0] ?? '',
      listSuggestions: listLikelyUnits,
    },
  ],
  isApplicable: (target) => listSides(getOperand(target)).some(isConvertible),
  createPlan({ target, values }) {
    if (DEGREES_PATTERN.test(values.getText('unit'))) return planDegrees(target);
    const unit = readUnitField(values.getText('unit'));
    const operand = getOperand(target);
    checkMeaning(operand, unit);
    const isFromKelvins = findUnitOffset(unit) && !listUnits(operand).some(findUnitOffset);
    return {
      ...planConversion(target, unit, (side) => adjustForTurns(side, unit)),
      note: isFromKelvins ? 'Converted as a temperature, not as a difference of two' : undefined,
    };
  },
};
