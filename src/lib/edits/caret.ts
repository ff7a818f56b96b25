import { createProduct, PLACEHOLDER } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, type Path } from '../expression/path';
import { parseSource } from '../expression/parseSource';
import { printSource, printSourceWithSpans } from '../expression/printSource';
import { isRelational } from '../expression/validation';
import { createSumOfTerms, getFactors, getSignedTerms, isOperandList } from './operands';
import {
  getOperandSpan,
  replaceAndSelectNode,
  replaceSelection,
  selectSpan,
  type Replacement,
  type Selection,
} from './selection';

/**
 * The gap before child `index` of the sum or product at `path`. Any other node counts as a product
 * of one factor, so index 0 is before it and index 1 after it.
 */
export interface Caret {
  readonly path: Path;
  readonly index: number;
}

const LEADING_OPERATOR = /^\s*[-+−±∓*·×/÷^=<>≤≥≠!²³]/;
const UNJOINABLE_KINDS = ['placeholder', 'system', 'disjunction'];
/** These three match canonical source. */
const TRAILING_MISSING_OPERAND = /( |[^*]\*)□$/;
const TRAILING_JOINER = /( \+ |\*)$/;
const LEADING_JOINER = /^( \+ | |\*)/;

/** Gives text that starts with an operator a placeholder for the operand left of `caret`. */
export function prefixCaretInput(caret: Caret, text: string): string {
  return caret.index > 0 && LEADING_OPERATOR.test(text) ? `□${text}` : text;
}

/**
 * Inserts `input` as a new term between terms, and as a new factor anywhere else. Input that lacks
 * its first or last operand (`□**2`, `2*□`) takes it from that side of the caret. Throws a
 * ParseError if that operand cannot stand there.
 */
export function insertAtCaret(root: Expression, caret: Caret, input: Expression): Replacement {
  const node = getNode(root, caret.path);
  const operandCount = getOperandCount(node);
  const list = insertPlaceholder(node, caret.index);
  const inputSource = printSource(input);
  const canContinue = !UNJOINABLE_KINDS.includes(input.kind);
  const continuesLeft = canContinue && caret.index > 0 && inputSource.startsWith('□');
  const continuesRight =
    canContinue && caret.index < operandCount && TRAILING_MISSING_OPERAND.test(inputSource);

  if (!continuesLeft && !continuesRight) {
    const { expression, selection } = replaceAndSelectNode(root, caret.path, list);
    return replaceSelection(expression, { path: getChildPath(selection.path, caret.index) }, input);
  }

  // Operators in the input bind to the neighbours by precedence, which the parser already decides.
  let [before, after] = splitSourceAtChild(list, caret.index);
  let middle = inputSource;
  if (continuesLeft) {
    before = before.replace(TRAILING_JOINER, '');
    middle = middle.slice(1);
  }
  if (continuesRight) {
    after = after.replace(LEADING_JOINER, '');
    middle = middle.slice(0, -1);
  }
  const joined = parseSource(before + middle + after);
  if (node.kind !== 'sum' || joined.kind !== 'sum') {
    return replaceSelection(root, { path: caret.path }, joined);
  }
  const { expression, selection } = replaceAndSelectNode(root, caret.path, joined);
  const start = caret.index - Number(continuesLeft);
  const end = joined.children.length - (operandCount - caret.index - Number(continuesRight));
  return { expression, selection: selectSpan(expression, { path: selection.path, start, end }) };
}

export function getCaretAfter(root: Expression, selection: Selection): Caret {
  const span = getOperandSpan(root, selection);
  if (span) return { path: span.path, index: span.end };
  const node = getNode(root, selection.path);
  if (!isRelational(node)) return { path: selection.path, index: getOperandCount(node) };
  return getCaretAfter(root, { path: getChildPath(selection.path, getChildren(node).length - 1) });
}

/** The number of operands that a caret in `node` can stand between or beside. */
export function getOperandCount(node: Expression): number {
  return isOperandList(node) ? getChildren(node).length : 1;
}

function insertPlaceholder(node: Expression, index: number): Expression {
  if (node.kind === 'sum') {
    const terms = getSignedTerms(node);
    terms.splice(index, 0, { sign: '+', term: PLACEHOLDER });
    return createSumOfTerms(terms);
  }
  const factors = getFactors(node);
  return createProduct([...factors.slice(0, index), PLACEHOLDER, ...factors.slice(index)]);
}

function splitSourceAtChild(list: Expression, index: number): [before: string, after: string] {
  const { source, spans } = printSourceWithSpans(list);
  const span = spans.get(getChildPath('', index));
  if (!span) throw new RangeError(`splitSourceAtChild: no child at index ${index} in "${source}"`);
  return [source.slice(0, span.start), source.slice(span.end)];
}
