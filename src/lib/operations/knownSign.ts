import type { SymbolDefinition } from '../derivation/model';
import type { Expression, PowerNode, SumNode } from '../expression/expression';
import { expandNotation, isNotationNode } from '../expression/notation';
import { findUnitOffset } from '../expression/units/unitText';
import { getLiteralValue } from './nodes';

type KnownSign = 'positive' | 'negative' | 'zero' | 'nonzero' | 'unknown';

const POSITIVE_CONSTANT_NAMES = ['pi', 'e', 'EulerGamma', 'GoldenRatio', 'Catalan'];

function multiplySigns(signs: readonly KnownSign[]): KnownSign {
  const weakSign = (['unknown', 'zero', 'nonzero'] as const).find((sign) => signs.includes(sign));
  if (weakSign) return weakSign;
  return signs.filter((sign) => sign === 'negative').length % 2 === 0 ? 'positive' : 'negative';
}

function getSumSign(sum: SumNode, termSigns: readonly KnownSign[]): KnownSign {
  const operatorSigns = {
    '+': 'positive',
    '-': 'negative',
    '±': 'nonzero',
    '∓': 'nonzero',
  } as const;
  const signs = termSigns
    .map((sign, index) => multiplySigns([sign, operatorSigns[sum.signs[index] ?? '+']]))
    .filter((sign) => sign !== 'zero');
  const [firstSign = 'zero'] = signs;
  if (signs.length <= 1) return firstSign;
  return firstSign !== 'nonzero' && signs.every((sign) => sign === firstSign)
    ? firstSign
    : 'unknown';
}

function getPowerSign(power: PowerNode, baseSign: KnownSign, exponentSign: KnownSign): KnownSign {
  const exponent = getLiteralValue(power.children[1]);
  if (baseSign === 'unknown' || baseSign === 'zero') return 'unknown';
  if (baseSign === 'positive') {
    const isExponentReal = exponentSign === 'positive' || exponentSign === 'negative';
    return isExponentReal || exponent !== null ? 'positive' : 'nonzero';
  }
  if (baseSign === 'nonzero' || exponent === null || !Number.isSafeInteger(exponent)) {
    return 'nonzero';
  }
  return exponent % 2 === 0 ? 'positive' : 'negative';
}

/** The sign that follows from the syntax of `node` and the assumptions, without the engine. */
export function getKnownSign(node: Expression, symbols: readonly SymbolDefinition[]): KnownSign {
  const getSign = (child: Expression): KnownSign => getKnownSign(child, symbols);
  if (isNotationNode(node)) return getSign(expandNotation(node));
  switch (node.kind) {
    case 'number':
      return /^[0.]+(e|$)/.test(node.text) ? 'zero' : 'positive';
    case 'constant':
      if (node.name === 'i') return 'nonzero';
      return POSITIVE_CONSTANT_NAMES.includes(node.name) ? 'positive' : 'unknown';
    case 'symbol': {
      const assumptions = symbols.find(({ name }) => name === node.name)?.assumptions ?? [];
      const signs = ['positive', 'negative', 'nonzero'] as const;
      return signs.find((sign) => assumptions.includes(sign)) ?? 'unknown';
    }
    case 'quantity':
      // 0 °C is not zero, and −5 °C is not negative.
      return findUnitOffset(node.unit) ? 'unknown' : getSign(node.children[0]);
    case 'group':
    case 'product':
      return multiplySigns(node.children.map(getSign));
    case 'quotient':
      return getSign(node.children[1]) === 'zero'
        ? 'unknown'
        : multiplySigns(node.children.map(getSign));
    case 'sum':
      return getSumSign(node, node.children.map(getSign));
    case 'power':
      return getPowerSign(node, getSign(node.children[0]), getSign(node.children[1]));
    case 'call': {
      const argumentSign = multiplySigns(node.children.map(getSign));
      if (node.name === 'Abs' && argumentSign !== 'unknown' && argumentSign !== 'zero') {
        return 'positive';
      }
      const keepsPositiveSign = ['sqrt', 'cbrt', 'exp'].includes(node.name);
      return keepsPositiveSign && argumentSign === 'positive' ? 'positive' : 'unknown';
    }
    default:
      return 'unknown';
  }
}

/** Whether `condition`, a comparison with 0, evidently holds. */
export function isKnownTrue(condition: Expression, symbols: readonly SymbolDefinition[]): boolean {
  if (condition.kind !== 'relation') return false;
  const [leftSign, rightSign] = condition.children.map((side) => getKnownSign(side, symbols));
  if (condition.children.length !== 2 || rightSign !== 'zero') return false;
  if (condition.operators[0] === '!=') return leftSign !== 'unknown' && leftSign !== 'zero';
  return (
    leftSign === 'positive' && (condition.operators[0] === '>' || condition.operators[0] === '>=')
  );
}
