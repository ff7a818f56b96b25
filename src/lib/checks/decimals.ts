import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { listNodes, mapChildren, withChildren } from '../expression/path';
import type { Decimal } from './checkProtocol';
import type { Precision } from './comparison';

/** A computed decimal has more digits than this, and its last ones may be wrong. */
const MAX_RELIABLE_DIGIT_COUNT = 12;

function getPrecision(text: string): Precision {
  const [mantissa = '', exponent] = text.toLowerCase().split('e');
  const digitCount = mantissa.replace('.', '').replace(/^0+/, '').length;
  return exponent === undefined && digitCount <= MAX_RELIABLE_DIGIT_COUNT
    ? { kind: 'decimalPlaces', count: mantissa.split('.')[1]?.length ?? 0 }
    : { kind: 'significantFigures', count: Math.min(digitCount, MAX_RELIABLE_DIGIT_COUNT) };
}

function listPrecisions(line: Expression): [text: string, precision: Precision][] {
  return listNodes(line).flatMap((node): [string, Precision][] => {
    if (node.kind === 'approximation') {
      const count = Math.min(node.digitCount, MAX_RELIABLE_DIGIT_COUNT);
      return [[node.text, { kind: 'significantFigures', count }]];
    }
    return node.kind === 'number' && node.text.includes('.')
      ? [[node.text, getPrecision(node.text)]]
      : [];
  });
}

/** An answer such as 1629 or 37° may be rounded. A smaller number is more likely a mistake. */
function listWholeAnswer(line: Expression): [text: string, precision: Precision][] {
  const isSolution = line.kind === 'relation' && line.children[0]?.kind === 'symbol';
  const answer = (isSolution && line.children[1]) || line;
  const number =
    answer.kind === 'degrees' || answer.kind === 'quantity' ? answer.children[0] : answer;
  const pattern = answer.kind === 'degrees' ? /^\d+$/ : /^\d{3,}$/;
  const isWhole = number.kind === 'number' && pattern.test(number.text);
  return isWhole ? [[number.text, { kind: 'decimalPlaces', count: 0 }]] : [];
}

/** The decimals of `next` that may be rounded: those that were not copied from `previous`. */
export function listNewDecimals(previous: Expression, next: Expression): Decimal[] {
  const copied = new Map(listPrecisions(previous));
  return [...new Map([...listPrecisions(next), ...listWholeAnswer(next)])]
    .filter(([text]) => !copied.has(text))
    .map(([text, precision], index) => ({ name: `decimal_${index}`, text, precision }));
}

/** Writes each of `decimals` as its symbol. A literal exponent stays, since it sets the domain. */
export function nameDecimals(node: Expression, decimals: readonly Decimal[]): Expression {
  if (node.kind === 'power' && node.children[1].kind === 'number') {
    return withChildren(node, [nameDecimals(node.children[0], decimals), node.children[1]]);
  }
  const decimal = node.kind === 'number' && decimals.find(({ text }) => text === node.text);
  return decimal
    ? createSymbol(decimal.name)
    : mapChildren(node, (child) => nameDecimals(child, decimals));
}
