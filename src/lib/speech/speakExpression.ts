import { splitIntoRows } from '../../utils/splitIntoRows';
import type {
  Expression,
  MatrixNode,
  PowerNode,
  ProductNode,
  QuotientNode,
  SumNode,
} from '../expression/expression';
import { getChildren } from '../expression/path';
import { needsBrackets } from '../expression/precedence';
import { formatApproximation } from '../expression/rounding';
import { speakApplication, speakCall } from './speakCall';
import { speakMark, speakName } from './speakName';
import { isSingleValue, speakBracketed, type Speaker } from './speaker';
import { speakUnit } from './speakUnit';
import { CONSTANT_WORDS, RELATION_WORDS, SIGN_WORDS, TYPED_SIGN_WORDS } from './vocabulary';

const POWER_WORDS: ReadonlyMap<string, string> = new Map([
  ['2', 'squared'],
  ['3', 'cubed'],
]);

const SPEAKER: Speaker = { speak: speakNode, speakEnclosed };

function speakEnclosed(node: Expression, constructName: string): string {
  const text = speakNode(node);
  return isSingleValue(node) ? text : `${text}, end ${constructName},`;
}

function speakOperands(parent: Expression): string[] {
  return getChildren(parent).map((child, index) =>
    needsBrackets(parent, index) ? speakBracketed(speakNode(child)) : speakNode(child),
  );
}

function speakNumber(text: string): string {
  return text.replace(/e\+?/, ' times 10 to the power ').replace('-', 'minus ');
}

function speakSum(node: SumNode): string {
  const terms = speakOperands(node);
  return node.signs
    .map((sign, index) =>
      index === 0 && sign === '+' ? terms[index] : `${SIGN_WORDS[sign]} ${terms[index]}`,
    )
    .join(' ');
}

/** A letter, or a power of one, which follows a simple factor with no "times": "2 x squared". */
function isLetterFactor(node: Expression): boolean {
  const base = node.kind === 'power' ? node.children[0] : node;
  return ['symbol', 'constant', 'dependentVariable'].includes(base.kind);
}

function speakProduct(node: ProductNode): string {
  const factors = speakOperands(node);
  return node.children
    .map((child, index) => {
      const previous = node.children[index - 1];
      const isSilent = !previous || (isSingleValue(previous) && isLetterFactor(child));
      return isSilent ? factors[index] : `times ${factors[index]}`;
    })
    .join(' ');
}

function speakQuotient({ children }: QuotientNode): string {
  const [numerator, denominator] = children.map(speakNode);
  return children.every(isSingleValue)
    ? `${numerator} over ${denominator}`
    : `the fraction ${numerator}, over ${denominator}, end fraction,`;
}

function speakPower(node: PowerNode): string {
  const [base, exponent] = node.children;
  const baseText = speakNode(base);
  // "sine of x squared" could be either power, so a comma sets a called base apart.
  const isCall = ['call', 'undefinedCall', 'primedCall', 'nabla'].includes(base.kind);
  const isScientific = base.kind === 'number' && !isSingleValue(base);
  const head =
    isScientific || needsBrackets(node, 0)
      ? speakBracketed(baseText)
      : `${baseText}${isCall ? ',' : ''}`;
  const powerWord = exponent.kind === 'number' ? POWER_WORDS.get(exponent.text) : undefined;
  return `${head} ${powerWord ?? `to the power ${speakEnclosed(exponent, 'power')}`}`;
}

function speakMatrix({ rowCount, columnCount, barIndex, children }: MatrixNode): string {
  const rows = splitIntoRows(children, columnCount).map(
    (entries, rowIndex) => `row ${rowIndex + 1}: ${entries.map(speakNode).join(', ')}`,
  );
  const bar = barIndex === undefined ? '' : ` with a bar after column ${barIndex}`;
  return `the ${rowCount} by ${columnCount} matrix${bar}, ${rows.join('; ')}, end matrix,`;
}

function speakNode(node: Expression): string {
  switch (node.kind) {
    case 'number':
      return speakNumber(node.text);
    case 'mixedNumber':
      return `${node.whole} and ${node.numerator} over ${node.denominator}`;
    case 'repeatingDecimal':
      return `${node.prefix}${node.period} with ${node.period} repeating`;
    case 'approximation':
      return `approximately ${speakNumber(formatApproximation(node))}`;
    case 'typedRow':
      return node.children.map(speakNode).join(' ');
    case 'typedSign':
      return TYPED_SIGN_WORDS.get(node.text) ?? node.text;
    case 'degrees':
    case 'percent':
      return `${speakOperands(node).join()} ${node.kind}`;
    case 'quantity': {
      const magnitude = speakOperands(node).join();
      return `${magnitude} ${speakUnit(node.unit, magnitude !== '1')}`;
    }
    case 'dependentVariable':
      return speakName(node.name) + speakMark(node.mark);
    case 'primedCall':
      return speakApplication(speakName(node.name) + speakMark(node.mark), node.children, SPEAKER);
    case 'nabla':
      return speakApplication(`the ${node.operator}`, node.children, SPEAKER);
    case 'primedGroup':
      return (
        speakBracketed(speakNode(node.children[0])) +
        speakMark({ style: 'prime', order: node.order })
      );
    case 'symbol':
      return speakName(node.name);
    case 'constant':
      return CONSTANT_WORDS[node.name];
    case 'placeholder':
      return 'blank';
    case 'string':
      return node.value;
    case 'group':
    case 'tuple':
    case 'list':
      return speakBracketed(speakOperands(node).join(', '));
    case 'sum':
      return speakSum(node);
    case 'product':
      return speakProduct(node);
    case 'quotient':
      return speakQuotient(node);
    case 'power':
      return speakPower(node);
    case 'relation': {
      const sides = speakOperands(node);
      return (
        sides[0] +
        node.operators
          .map((operator, index) => ` ${RELATION_WORDS[operator]} ${sides[index + 1]}`)
          .join('')
      );
    }
    case 'definition':
      return speakOperands(node).join(' is defined as ');
    case 'disjunction':
      return speakOperands(node).join(', or ');
    case 'system':
      return speakOperands(node).join(', and ');
    case 'call':
      return speakCall(node, SPEAKER);
    case 'undefinedCall':
      return speakApplication(speakName(node.name), node.children, SPEAKER);
    case 'keyword':
      return `${node.name} set to ${speakOperands(node).join()}`;
    case 'matrix':
      return speakMatrix(node);
    case 'array':
      return `the ${node.shape.join(' by ')} array, ${speakOperands(node).join(', ')}, end array,`;
    case 'transpose':
      return `${speakOperands(node).join()} transpose`;
    case 'index': {
      const [operand, ...indexes] = speakOperands(node);
      const isSimple = node.children.slice(1).every(isSingleValue);
      return `${operand} entry ${indexes.join(', ')}${isSimple ? '' : ', end entry,'}`;
    }
  }
}

/** The formula in words for a screen reader: "x squared plus 2 x". */
export function speakExpression(node: Expression): string {
  return speakNode(node).replace(/,+(?=[,;]|$)/g, '');
}
