import type { Caret } from '../edits/caret';
import { isOperandList } from '../edits/operands';
import type { Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, getParentPath, type Path } from '../expression/path';
import { listSelectionHighlights, type FormulaHighlight } from '../typeset/highlights';
import { endsOperand, findTokenAfter, findTokenBefore, scanTokens, type Token } from './scanTokens';
import { listTemplates } from './templates';
import type { TextBuffer, TextRange } from './textBuffer';

/** The text cursor, as an edge of a typeset node. */
export interface FormulaCursor {
  readonly path: Path;
  readonly side: 'before' | 'after';
}

/** The formula as it will be if the typed text is committed or, if it cannot be, as it was typed. */
export interface TypingPreview {
  readonly expression: Expression;
  readonly selection: Selection | null;
  readonly cursor: FormulaCursor | null;
  /** True if `expression` draws the keys one by one, and so has no canonical source. */
  readonly isAsTyped?: boolean;
  /** The part that stops the typed text from being a formula. */
  readonly fault?: Selection;
}

interface TypedNode extends TextRange {
  readonly path: Path;
  readonly node: Expression;
}

/** The selection in the accent colour, and the fault in red. */
export function listPreviewHighlights({
  selection,
  fault,
}: Pick<TypingPreview, 'selection' | 'fault'>): FormulaHighlight[] {
  const faultHighlights: FormulaHighlight[] = fault ? [{ region: fault, tone: 'removed' }] : [];
  return [...listSelectionHighlights(selection), ...faultHighlights];
}

export function getCaretCursor(root: Expression, { path, index }: Caret): FormulaCursor {
  const side = index === 0 ? 'before' : 'after';
  const isBetweenOperands = isOperandList(getNode(root, path));
  return { path: isBetweenOperands ? getChildPath(path, Math.max(index - 1, 0)) : path, side };
}

/** The nodes of `root` that came from the typed text, in pre-order. */
function listTypedNodes(root: Expression, spans: ReadonlyMap<Expression, TextRange>): TypedNode[] {
  const typedNodes: TypedNode[] = [];
  function visitNode(node: Expression, path: Path): void {
    const span = spans.get(node);
    if (span) typedNodes.push({ path, node, start: span.start, end: span.end });
    getChildren(node).forEach((child, index) => visitNode(child, getChildPath(path, index)));
  }
  visitNode(root, '');
  return typedNodes;
}

/** The path of the smallest subtree that holds every typed node inside `range`. */
function findPathOfRange(typedNodes: readonly TypedNode[], range: TextRange): Path | undefined {
  const innerNodes = typedNodes.filter(
    ({ start, end }) => start >= range.start && end <= range.end,
  );
  const lastPath = innerNodes.at(-1)?.path;
  let path: Path | null | undefined = innerNodes[0]?.path;
  while (path && !`${lastPath}.`.startsWith(`${path}.`)) path = getParentPath(path);
  return path ?? undefined;
}

/** The path of the node that `token` begins or ends. Required brackets belong to their content. */
function findPathAtEdge(
  typedNodes: readonly TypedNode[],
  tokens: readonly Token[],
  token: Token,
  edge: 'start' | 'end',
): Path | undefined {
  const template = listTemplates(tokens).find((each) => each[edge] === token[edge]);
  const innermost = typedNodes.findLast(
    (node) =>
      node[edge] === token[edge] &&
      (!template || (node.start <= template.start && node.end >= template.end)),
  );
  const isGroup = template?.opener === '(';
  const isExact = innermost?.start === template?.start && innermost?.end === template?.end;
  return isGroup && !isExact
    ? (findPathOfRange(typedNodes, template) ?? innermost?.path)
    : innermost?.path;
}

function findCursor(typedNodes: readonly TypedNode[], buffer: TextBuffer): FormulaCursor | null {
  const tokens = scanTokens(buffer.text);
  const previous = findTokenBefore(tokens, buffer.start);
  const isSign = typedNodes.some(
    ({ node, end }) => node.kind === 'typedSign' && end === previous?.end,
  );
  if (previous && (endsOperand(previous) || isSign)) {
    const path = findPathAtEdge(typedNodes, tokens, previous, 'end');
    return path === undefined ? null : { path, side: 'after' };
  }
  const next = findTokenAfter(tokens, buffer.start);
  const path = next && findPathAtEdge(typedNodes, tokens, next, 'start');
  const isBlank = typedNodes.some((each) => each.path === path && each.node.kind === 'placeholder');
  return path === undefined || isBlank ? null : { path, side: 'before' };
}

/**
 * Maps the buffer's selection or cursor onto `root`. `spans` locates the nodes that came from the
 * buffer. Returns null if no node starts or ends there.
 */
export function locateBuffer(
  root: Expression,
  spans: ReadonlyMap<Expression, TextRange>,
  buffer: TextBuffer,
): TypingPreview | null {
  const typedNodes = listTypedNodes(root, spans);
  const cursor = buffer.start === buffer.end ? findCursor(typedNodes, buffer) : null;
  if (cursor) return { expression: root, selection: null, cursor };
  const next = findTokenAfter(scanTokens(buffer.text), buffer.start);
  // After a trailing operator, the next key fills the placeholder that the parser supplied.
  const path =
    buffer.start < buffer.end
      ? findPathOfRange(typedNodes, buffer)
      : typedNodes.find(
          ({ node, start, end }) =>
            node.kind === 'placeholder' &&
            end >= buffer.start &&
            start <= (next?.start ?? Infinity),
        )?.path;
  return path === undefined ? null : { expression: root, selection: { path }, cursor: null };
}

/** The smallest part of a typed formula that covers `range`. */
export function locateFault(
  root: Expression,
  spans: ReadonlyMap<Expression, TextRange>,
  range: TextRange,
): Selection | undefined {
  const typedNodes = listTypedNodes(root, spans);
  const part =
    typedNodes.findLast(({ start, end }) => start <= range.start && end >= range.end) ??
    typedNodes[0];
  if (part?.node.kind !== 'typedRow') return part && { path: part.path };
  const isInRange = part.node.children.map((child) => {
    const { start, end } = spans.get(child) ?? range;
    return start < range.end && end > range.start;
  });
  const [start, end] = [isInRange.indexOf(true), isInRange.lastIndexOf(true) + 1];
  return start < 0 ? { path: part.path } : { path: part.path, range: { start, end } };
}
