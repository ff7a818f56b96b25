import type { Caret } from '../edits/caret';
import { isOperandList } from '../edits/operands';
import type { Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, listPaths, type Path } from '../expression/path';
import { printSourceWithSpans } from '../expression/printSource';
import { getChildSpan, getSelectionRange, getSpan, type SpannedSource } from './sourceRange';
import { collapseSelection, selectRange, type TextBuffer, type TextRange } from './textBuffer';

interface Splice extends TextRange {
  readonly text: string;
}

/** Puts braces around a child, in place of the brackets that it requires. */
function listBraceSplices(
  root: Expression,
  printed: SpannedSource,
  path: Path,
  index: number,
): Splice[] {
  const inner = getSpan(printed, getChildPath(path, index));
  const outer = getChildSpan(root, printed, path, index);
  return [
    { start: outer.start, end: inner.start, text: '{' },
    { start: inner.end, end: outer.end, text: '}' },
  ];
}

/** A product sign in front of a name is not drawn, so the cursor must not stop on both sides. */
function listProductSplices(root: Expression, printed: SpannedSource, path: Path): Splice[] {
  return getChildren(getNode(root, path)).flatMap((_, index) => {
    const { start } = getChildSpan(root, printed, path, index);
    const isBeforeName = index > 0 && /[A-Za-z]/.test(printed.source.charAt(start));
    return isBeforeName ? [{ start: start - 1, end: start, text: ' ' }] : [];
  });
}

function listSplices(root: Expression, printed: SpannedSource, path: Path): Splice[] {
  const node = getNode(root, path);
  switch (node.kind) {
    case 'mixedNumber': {
      const { start, end } = getSpan(printed, path);
      return [
        {
          start: start + node.whole.length,
          end,
          text: `{${node.numerator}}/{${node.denominator}}`,
        },
      ];
    }
    case 'power':
      return listBraceSplices(root, printed, path, 1);
    case 'quotient':
      return [0, 1].flatMap((index) => listBraceSplices(root, printed, path, index));
    case 'product':
      return listProductSplices(root, printed, path);
    default:
      return [];
  }
}

/** Spells `root` as the keypad would have, with `selection` selected. */
export function createTypesetBuffer(root: Expression, selection: Selection): TextBuffer {
  const printed = printSourceWithSpans(root);
  const splices = listPaths(root)
    .flatMap((path) => listSplices(root, printed, path))
    .sort((first, second) => first.start - second.start || first.end - second.end);
  const range = getSelectionRange(root, printed, selection);

  let text = '';
  let sourceOffset = 0;
  let { start, end } = range;
  for (const splice of splices) {
    text += printed.source.slice(sourceOffset, splice.start) + splice.text;
    sourceOffset = splice.end;
    const growth = splice.text.length - (splice.end - splice.start);
    if (splice.end <= range.start) start += growth;
    if (splice.start < range.end) end += growth;
  }
  text += printed.source.slice(sourceOffset);
  return selectRange(text, includeOwnBraces(text, { start, end }));
}

/** Spells `root` with the cursor at `caret`, outside the brackets of the operand beside it. */
export function createCaretBuffer(root: Expression, { path, index }: Caret): TextBuffer {
  const start = Math.max(index - 1, 0);
  const range = isOperandList(getNode(root, path)) ? { start, end: start + 1 } : undefined;
  return collapseSelection(
    createTypesetBuffer(root, { path, range }),
    index === 0 ? 'start' : 'end',
  );
}

/** Extends `range` over the braces whose other half lies inside it. */
function includeOwnBraces(text: string, { start, end }: TextRange): TextRange {
  let depth = 0;
  let minDepth = 0;
  for (const character of text.slice(start, end)) {
    depth += Number(character === '{') - Number(character === '}');
    minDepth = Math.min(minDepth, depth);
  }
  return { start: start + minDepth, end: end + depth - minDepth };
}
