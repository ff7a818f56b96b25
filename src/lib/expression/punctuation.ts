import type { CompoundNode, DerivativeMark, IndexNode } from './expression';
import { markUnit } from './units/unitText';
import { NABLA_SIGNS } from './nabla';

/** The text around and between a node's children, which source and Python have in common. */
interface Punctuation {
  readonly opening: string;
  /** The text between child `index - 1` and child `index`. */
  readonly getSeparator: (index: number) => string;
  readonly closing: string;
}

export const MARK_CHARACTERS: Record<DerivativeMark['style'], string> = { prime: "'", dot: '˙' };

export function printMark(mark: DerivativeMark | null): string {
  return mark ? MARK_CHARACTERS[mark.style].repeat(mark.order) : '';
}

function createPunctuation(opening: string, separator: string, closing: string): Punctuation {
  return { opening, getSeparator: () => separator, closing };
}

/** Nested lists in the brackets of a call: `([[1, 2], [3, 4]])`. */
function getGridPunctuation(shape: readonly number[]): Punctuation {
  function getSeparator(index: number): string {
    let closedCount = 0;
    let stride = 1;
    for (const length of shape.slice(1).reverse()) {
      stride *= length;
      if (index % stride === 0) closedCount++;
    }
    return `${']'.repeat(closedCount)}, ${'['.repeat(closedCount)}`;
  }
  return {
    opening: `(${'['.repeat(shape.length)}`,
    getSeparator,
    closing: `${']'.repeat(shape.length)})`,
  };
}

const ONE_WORD_KINDS = ['number', 'repeatingDecimal', 'symbol', 'constant', 'placeholder'];

/** Typed `v[n + 1]` is a product, so a lone index that is not one word ends with a comma. */
function getIndexPunctuation({ children }: IndexNode): Punctuation {
  const isAmbiguous =
    children.length === 2 && children.slice(1).some(({ kind }) => !ONE_WORD_KINDS.includes(kind));
  return {
    opening: '',
    getSeparator: (index) => (index === 1 ? '[' : ', '),
    closing: isAmbiguous ? ',]' : ']',
  };
}

export function getPunctuation(node: CompoundNode): Punctuation {
  switch (node.kind) {
    case 'sum': {
      const [firstSign = '+'] = node.signs;
      const opening = firstSign === '+' ? '' : firstSign;
      return { opening, getSeparator: (index) => ` ${node.signs[index]} `, closing: '' };
    }
    case 'relation':
      return {
        opening: '',
        getSeparator: (index) => ` ${node.operators[index - 1]} `,
        closing: '',
      };
    case 'product':
      return createPunctuation('', '*', '');
    case 'quotient':
      return createPunctuation('', '/', '');
    case 'power':
      return createPunctuation('', '**', '');
    case 'disjunction':
      return createPunctuation('', ' or ', '');
    case 'system':
      return createPunctuation('', ', ', '');
    case 'definition':
      return createPunctuation('', ' := ', '');
    case 'group':
    case 'call':
    case 'undefinedCall':
    case 'primedCall':
      return createPunctuation('(', ', ', ')');
    case 'keyword':
      return createPunctuation('=', '', '');
    case 'tuple':
      return createPunctuation('(', ', ', node.children.length === 1 ? ',)' : ')');
    case 'list':
      return createPunctuation('[', ', ', ']');
    case 'matrix':
      return getGridPunctuation([node.rowCount, node.columnCount]);
    case 'array':
      return getGridPunctuation(node.shape);
    case 'transpose':
      return createPunctuation('', '', '.T');
    case 'typedRow':
      return createPunctuation('', ' ', '');
    case 'degrees':
      return createPunctuation('', '', '°');
    case 'percent':
      return createPunctuation('', '', '%');
    case 'quantity':
      return createPunctuation('', '', markUnit(node.unit));
    case 'nabla':
      return createPunctuation(`∇${NABLA_SIGNS[node.operator]}(`, '', ')');
    case 'primedGroup': {
      const primes = printMark({ style: 'prime', order: node.order });
      return createPunctuation('(', '', `)${primes}⟨${node.variable}⟩`);
    }
    case 'index':
      return getIndexPunctuation(node);
  }
}
