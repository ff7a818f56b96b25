import type { Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getChildPath, getNode, type Path } from '../expression/path';
import { needsBrackets } from '../expression/precedence';
import type { TextRange } from './textBuffer';

/** The result of `printSourceWithSpans`. */
export interface SpannedSource {
  readonly source: string;
  readonly spans: ReadonlyMap<Path, TextRange>;
}

export function getSpan({ spans }: SpannedSource, path: Path): TextRange {
  const span = spans.get(path);
  if (!span) throw new RangeError(`getSpan: path "${path}" not found in source`);
  return span;
}

/** The span of child `index` of the node at `path`, with the brackets that it requires. */
export function getChildSpan(
  root: Expression,
  printed: SpannedSource,
  path: Path,
  index: number,
): TextRange {
  const { start, end } = getSpan(printed, getChildPath(path, index));
  return needsBrackets(getNode(root, path), index)
    ? { start: start - 1, end: end + 1 }
    : { start, end };
}

/** The characters of the source of `root` that spell `selection`. */
export function getSelectionRange(
  root: Expression,
  printed: SpannedSource,
  { path, range }: Selection,
): TextRange {
  if (!range) return getSpan(printed, path);
  const node = getNode(root, path);
  const { start } = getChildSpan(root, printed, path, range.start);
  const { end } = getChildSpan(root, printed, path, range.end - 1);
  const sign = node.kind === 'sum' ? node.signs[range.start] : undefined;
  const hasLeadingSign = sign !== undefined && sign !== '+';
  return { start: hasLeadingSign ? printed.source.lastIndexOf(sign, start - 1) : start, end };
}
