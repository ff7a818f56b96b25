import type { Caret } from '../edits/caret';
import { isOperandList } from '../edits/operands';
import type { Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, type Path } from '../expression/path';
import { findTokenAfter, findTokenBefore, scanTokens } from './scanTokens';
import type { TextBuffer, TextRange } from './textBuffer';

/** The text cursor, as an edge of a typeset node. */
export interface FormulaCursor {
  readonly path: Path;
  readonly side: 'before' | 'after';
}

/** The formula as it will be if the typed text is committed. */
export interface TypingPreview {
  readonly expression: Expression;
  readonly selection: Selection | null;
  readonly cursor: FormulaCursor | null;
}

interface TypedNode extends TextRange {
  readonly path: Path;
  readonly node: Expression;
}

export function getCaretCursor(root: Expression, { path, index }: Caret): FormulaCursor {
  const side = index === 0 ? 'before' : 'after';
  const isBetweenOperands = isOperandList(getNode(root, path));
  return { path: isBetweenOperands ? getChildPath(path, Math.max(index - 1, 0)) : path, side };
}

/** The nodes of `root` that were parsed from the typed text, in pre-order. */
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

function findCursor(typedNodes: readonly TypedNode[], buffer: TextBuffer): FormulaCursor | null {
  const tokens = scanTokens(buffer.text);
  const previousToken = findTokenBefore(tokens, buffer.start);
  if (previousToken && ['operand', 'closer', 'placeholder'].includes(previousToken.kind)) {
    const previous = typedNodes.findLast(({ end }) => end === previousToken.end);
    return previous ? { path: previous.path, side: 'after' } : null;
  }
  const nextToken = findTokenAfter(tokens, buffer.start);
  const next = typedNodes.find(({ start }) => start === nextToken?.start);
  return next ? { path: next.path, side: 'before' } : null;
}

/**
 * Maps the buffer's selection or cursor onto `root`. `spans` locates the nodes that were parsed from
 * the buffer. Both results are null if no node starts or ends there.
 */
export function locateBuffer(
  root: Expression,
  spans: ReadonlyMap<Expression, TextRange>,
  buffer: TextBuffer,
): Pick<TypingPreview, 'selection' | 'cursor'> {
  const typedNodes = listTypedNodes(root, spans);
  if (buffer.start < buffer.end) {
    const selected = typedNodes.find(
      ({ start, end }) => start >= buffer.start && end <= buffer.end,
    );
    return { selection: selected ? { path: selected.path } : null, cursor: null };
  }
  const cursor = findCursor(typedNodes, buffer);
  if (cursor) return { selection: null, cursor };
  // After a trailing operator, the next key fills the placeholder that the parser supplied.
  const missingOperand = typedNodes.find(
    ({ node, end }) => node.kind === 'placeholder' && end >= buffer.start,
  );
  return { selection: missingOperand ? { path: missingOperand.path } : null, cursor: null };
}
