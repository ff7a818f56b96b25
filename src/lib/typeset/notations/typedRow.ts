import {
  createOperator,
  createSeparatedRow,
  createThinSpace,
  getLeadingElement,
  getTrailingElement,
  type MathmlNode,
} from '../mathml';
import { buildOperand, createAtom, Precedence, type Notation, type Operand } from '../notation';
import { createConnective, DEFINITION_SIGN, RELATION_SIGNS } from './relation';

const BINARY_SIGNS = { '+': '+', '-': '−', '±': '±', '∓': '∓', '*': '×', '/': '/', '**': '^' };

const SIGNS: ReadonlyMap<string, MathmlNode> = new Map([
  ...Object.entries(BINARY_SIGNS).map(
    ([text, sign]) => [text, createOperator(sign, 'BIN')] as const,
  ),
  ...Object.entries(RELATION_SIGNS).map(
    ([text, sign]) => [text, createOperator(sign, 'REL')] as const,
  ),
  [':=', createOperator(DEFINITION_SIGN, 'REL')],
  [',', createOperator(',', 'PUNCT')],
  ['or', createConnective('or')],
  ['and', createConnective('and')],
]);

export function buildTypedSign(text: string): Notation {
  return createAtom(SIGNS.get(text) ?? createOperator(text, 'ORD'));
}

/** The parts side by side, with a space between two numbers so that they do not read as one. */
export function buildTypedRow({ children }: Operand): Notation {
  const items = children.map((child) => buildOperand(child));
  const mathml = createSeparatedRow(items, (index) => {
    const [left, right] = [items[index - 1], items[index]];
    const areNumbers =
      left &&
      right &&
      getTrailingElement(left).tag === 'mn' &&
      getLeadingElement(right).tag === 'mn';
    return areNumbers ? createThinSpace() : null;
  });
  return { mathml, precedence: Precedence.factor };
}
