import type { Size } from '../../utils/geometry';
import { renderMathml, UNLIMITED_WIDTH_EM } from './mathjax';
import {
  createElement,
  createOperator,
  createRow,
  createTable,
  createThinSpace,
  INVISIBLE_TIMES,
  withLatexCommand,
  type MathmlNode,
} from './mathml';
import { readLayout } from './readLayout';

/** In em: the room that a line's indent, a term's sign and its brackets take beside the term. */
const TERM_MARGIN = 4;
const INDENT = 1;
/** In em, with the space around it. */
const MAX_CHARACTER_WIDTH = 2;
/** In em. Below this, breaking a nested part gives one term to a line, and shrinking reads better. */
const MIN_NESTED_WIDTH = 8;

/** The elements whose children can each be a stack of lines. */
const STACKING_TAGS: ReadonlySet<string> = new Set(['mfrac', 'msqrt']);

/** Lengths are in em. */
export interface MeasuredLine extends Size {
  readonly nodes: readonly MathmlNode[];
}

/** An operator is spaced as binary only after an operand. */
const EMPTY_OPERAND = createOperator('', 'ORD');

/** LaTeX sets a matrix in an exponent or a limit at full size, where MathJax shrinks it. */
function restoreTableSizes(node: MathmlNode): MathmlNode {
  if (!node.isTall) return node;
  const restored = { ...node, children: node.children.map(restoreTableSizes) };
  return node.tag === 'mtable'
    ? createElement('mstyle', [restored], { scriptlevel: '0' })
    : restored;
}

function countCharacters({ text, children }: MathmlNode): number {
  return children.reduce((count, child) => count + countCharacters(child), text.length);
}

/** Most terms have too few characters to need measuring, which takes as long as typesetting. */
function isWiderThan(node: MathmlNode, width: number): boolean {
  return countCharacters(node) * MAX_CHARACTER_WIDTH > width && measureMathml([node]).width > width;
}

/** The size of the row of `nodes` in LaTeX, in em. */
export function measureMathml(nodes: readonly MathmlNode[]): Size {
  const row = createElement('mrow', [EMPTY_OPERAND, ...nodes.map(restoreTableSizes)]);
  const { width, height } = readLayout(renderMathml(row, UNLIMITED_WIDTH_EM));
  return { width, height };
}

/** Whether the children of `node` can be printed without `node` itself. */
function isPlainRow({ tag, isFenced, latexCommand }: MathmlNode): boolean {
  return tag === 'mrow' && !isFenced && !latexCommand;
}

export function isRelationSign(node: MathmlNode | undefined): boolean {
  return node?.texClass === 'REL';
}

/** The nodes before the first relation sign, and those from it on. Null if there is no such sign. */
export function splitAtRelation(node: MathmlNode): [MathmlNode[], MathmlNode[]] | null {
  const [first, ...others] = node.children;
  if (!first || !isPlainRow(node)) return null;
  const [left = [], right = []] = splitAtRelation(first) ?? [];
  if (left.length > 0) return [left, [...right, ...others]];
  const index = node.children.findIndex(isRelationSign);
  return index < 0 ? null : [node.children.slice(0, index), node.children.slice(index)];
}

/** The opening bracket, the content and the closing bracket, or null if they must stay together. */
function separateBrackets(node: MathmlNode): MathmlNode[] | null {
  const [open, content, close] = node.children;
  if (node.tag === 'msup' && open && content) {
    const parts = separateBrackets(open);
    return parts && [...parts.slice(0, -1), createElement('msup', [...parts.slice(-1), content])];
  }
  if (!node.isFenced || !open?.text || !close?.text || content?.tag !== 'mrow') return null;
  // `\left` and `\right` cannot be on different lines.
  const size = content.isTall ? 'bigg' : 'big';
  return [withLatexCommand(open, `${size}l`), content, withLatexCommand(close, `${size}r`)];
}

/** `node` as a column of lines if it is wider than `maxWidth`. */
function stackLines(node: MathmlNode, maxWidth: number): MathmlNode {
  if (maxWidth < MIN_NESTED_WIDTH || !isWiderThan(node, maxWidth)) return node;
  const lines = breakIntoLines([node], maxWidth).map(({ nodes }) => createElement('mrow', nodes));
  const [firstLine = node] = lines;
  if (lines.length === 1) return firstLine;
  const table = createTable(
    lines.map((line) => [line]),
    'center',
  );
  return createRow({ ...table, attributes: { ...table.attributes, latexEnvironment: 'gathered' } });
}

/** Breaks the lines inside a fraction, a root, or the first column of a system or of cases. */
function narrowElement(node: MathmlNode, maxWidth: number): MathmlNode {
  const [open, table, close] = node.children;
  if (STACKING_TAGS.has(node.tag)) {
    return { ...node, children: node.children.map((child) => stackLines(child, maxWidth)) };
  }
  if (!node.isFenced || open?.text !== '{' || table?.tag !== 'mtable' || !close) return node;
  const rows = table.children.map((row) => {
    const cellWidth = maxWidth / row.children.length;
    const cells = row.children.map((cell) => ({
      ...cell,
      children: cell.children.map((child) => stackLines(child, cellWidth)),
    }));
    return { ...row, children: cells };
  });
  return { ...node, children: [open, { ...table, children: rows }, close] };
}

/** The parts of `node` that a line break can separate. An operand that fits stays whole. */
function listParts(node: MathmlNode, maxWidth: number): MathmlNode[] {
  if (node.children.length === 0) return [node];
  const isOperand = node.path !== undefined || !isPlainRow(node);
  if (isOperand && !isWiderThan(node, maxWidth)) return [node];
  const children = isPlainRow(node) ? node.children : separateBrackets(node);
  return (
    children?.flatMap((child) => listParts(child, maxWidth)) ?? [narrowElement(node, maxWidth)]
  );
}

function canBreakBefore({ tag, texClass, attributes }: MathmlNode, previous: MathmlNode): boolean {
  if (previous.texClass === 'PUNCT') return true;
  const isInfix = texClass === 'BIN' || texClass === 'REL' || texClass === 'NONE';
  return tag === 'mo' && isInfix && attributes?.linebreak !== 'nobreak';
}

/** Groups `parts` into the runs between two possible breaks. */
function groupIntoTerms(parts: readonly MathmlNode[]): MathmlNode[][] {
  const terms: MathmlNode[][] = [];
  parts.forEach((part, index) => {
    const previous = parts[index - 1];
    if (!previous || canBreakBefore(part, previous)) terms.push([]);
    terms.at(-1)?.push(part);
  });
  return terms;
}

/** A product that goes on in a new line starts it with a dot. */
function startLine(term: readonly MathmlNode[]): MathmlNode[] {
  return term.map((part, index) =>
    index === 0 && part.text === INVISIBLE_TIMES ? createOperator('⋅', 'BIN') : part,
  );
}

/**
 * Breaks the row of `nodes` at operators, into lines of at most `maxWidth` em. Lines after the first
 * leave room for an indent. A line is wider only if it has nowhere to break, as in a matrix.
 */
export function breakIntoLines(nodes: readonly MathmlNode[], maxWidth: number): MeasuredLine[] {
  const parts = nodes
    .flatMap((node) => (isPlainRow(node) ? node.children : node))
    .flatMap((node) => listParts(node, maxWidth - TERM_MARGIN));
  const lines: MeasuredLine[] = [];
  for (const term of groupIntoTerms(parts)) {
    const endsInComma = term.at(-1)?.texClass === 'PUNCT';
    const { width, height } = measureMathml(endsInComma ? [...term, createThinSpace()] : term);
    const line = lines.at(-1);
    if (line && line.width + width + (lines.length > 1 ? INDENT : 0) <= maxWidth) {
      lines[lines.length - 1] = {
        nodes: [...line.nodes, ...term],
        width: line.width + width,
        height: Math.max(line.height, height),
      };
    } else {
      lines.push({ nodes: startLine(term), width, height });
    }
  }
  return lines;
}
