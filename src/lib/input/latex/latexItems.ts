import { MAX_BRACKET_DEPTH, MAX_DEPTH, TOO_DEEP_MESSAGE } from '../../expression/limits';
import { ParseError, type TextSpan } from '../../expression/parseError';
import { nestFences } from './nestFences';
import {
  isCharacter,
  isClosingBracket,
  isCommand,
  isOpeningBracket,
  joinItemTexts,
} from './translation';

/** One unit of LaTeX, which a command can take as an argument. */
export interface LatexItem {
  readonly kind: 'character' | 'command' | 'group' | 'environment' | 'fenced';
  /** The character, or the name of the command or environment. */
  readonly name: string;
  readonly children: readonly LatexItem[];
  /** The item as written, without braces. */
  readonly text: string;
  readonly span: TextSpan;
}

/** A group or an environment whose end has not been read yet. */
interface OpenItem extends Omit<LatexItem, 'text'> {
  readonly children: LatexItem[];
}

/** A fraction is two groups deep at most, so this admits every formula within the depth limit. */
export const MAX_LATEX_DEPTH = 2 * MAX_DEPTH;

const COMMAND_ALIASES: ReadonlyMap<string, string> = new Map([
  ['lbrace', '{'],
  ['rbrace', '}'],
]);

const NO_CHILDREN: readonly LatexItem[] = [];

/** An environment's start or end, a command, a comment, white space, or one character. */
const TOKEN_PATTERN =
  /\\(begin|end) *\{([A-Za-z]+)\*?\}|\\([A-Za-z]+|[^])|(%[^\n]*\n?[ \t]*)|([ \t\r\n]+)|[^]/g;

/** The delimiter after `\left` or `\right` can be any bracket, so the command counts instead. */
function getDepthChange(item: LatexItem, previous: LatexItem | undefined): number {
  if (item.text === '\\left') return 1;
  if (item.text === '\\right') return -1;
  const change = Number(isOpeningBracket(item)) - Number(isClosingBracket(item));
  return change !== 0 && isCommand(previous, 'left', 'right') ? 0 : change;
}

/** Whether a space beside `item` says nothing about what belongs together. */
function absorbsSpace(item: LatexItem | undefined): boolean {
  return item?.kind === 'group' || (item?.kind === 'character' && '^_&'.includes(item.name));
}

function appendItem(items: LatexItem[], item: LatexItem): void {
  if (absorbsSpace(item) && isCharacter(items.at(-1), ' ')) items.pop();
  items.push(item);
}

function createUnmatchedError(command: string, { start }: TextSpan): ParseError {
  const span = { start, end: start + command.length };
  return new ParseError(`This ${command} is missing its other half`, span);
}

/** Parses math-mode LaTeX in one pass. Braces that are still open at the end close there. */
export function parseLatexItems(latex: string): readonly LatexItem[] {
  const parents: OpenItem[] = [];
  let current: OpenItem = { kind: 'group', name: '', children: [], span: { start: 0, end: 0 } };
  let bracketDepth = 0;

  function openItem(kind: LatexItem['kind'], name: string, span: TextSpan): void {
    if (parents.push(current) > MAX_LATEX_DEPTH) throw new ParseError(TOO_DEEP_MESSAGE, span);
    current = { kind, name, children: [], span };
  }

  function closeItem(end: number): void {
    const { kind, name } = current;
    const children = nestFences(current.children);
    const span = { start: current.span.start, end };
    const item = { kind, name, children, text: name + joinItemTexts(children), span };
    current = parents.pop() ?? current;
    appendItem(current.children, item);
  }

  function addLeaf(kind: LatexItem['kind'], name: string, span: TextSpan): void {
    const text = kind === 'command' ? `\\${name}` : name;
    const item = { kind, name, children: NO_CHILDREN, text, span };
    bracketDepth = Math.max(0, bracketDepth + getDepthChange(item, current.children.at(-1)));
    if (bracketDepth > MAX_BRACKET_DEPTH) throw new ParseError(TOO_DEEP_MESSAGE, span);
    appendItem(current.children, item);
  }

  const pattern = new RegExp(TOKEN_PATTERN);
  for (let match; (match = pattern.exec(latex));) {
    const { 0: text, 1: boundary, 2: environment = '', 3: command, 4: comment, 5: space } = match;
    const span = { start: match.index, end: match.index + text.length };
    if (comment || (space && absorbsSpace(current.children.at(-1)))) continue;
    if (boundary === 'end' && current.name !== environment)
      throw createUnmatchedError('\\end', span);

    if (boundary === 'begin') openItem('environment', environment, span);
    else if (text === '{') openItem('group', '', span);
    else if (boundary || (text === '}' && current.kind === 'group' && parents.length > 0))
      closeItem(span.end);
    else if (command) addLeaf('command', COMMAND_ALIASES.get(command) ?? command, span);
    else addLeaf('character', space ? ' ' : text, span);
  }
  while (parents.length > 0) {
    if (current.kind === 'environment') throw createUnmatchedError('\\begin', current.span);
    closeItem(latex.length);
  }
  return nestFences(current.children);
}
