import type { Path } from '../expression/path';

export type MathmlTag =
  | 'mi'
  | 'mn'
  | 'mo'
  | 'mtext'
  | 'mspace'
  | 'mrow'
  | 'mstyle'
  | 'mfrac'
  | 'msqrt'
  | 'mroot'
  | 'msub'
  | 'msup'
  | 'msubsup'
  | 'munder'
  | 'mover'
  | 'munderover'
  | 'mtable'
  | 'mtr'
  | 'mtd';

/** TeX's atom classes, which decide the space between adjacent tokens. */
type TexClass = 'ORD' | 'OP' | 'BIN' | 'REL' | 'OPEN' | 'CLOSE' | 'PUNCT' | 'NONE';

type MathmlAttributes = Readonly<Record<string, string | boolean>>;

/** Identifies the OperatorBox that an element draws. */
interface OperatorReference {
  readonly path: Path;
  readonly index: number;
  readonly isSign: boolean;
}

/** A presentation MathML element, from which both the layout and LaTeX derive. */
export interface MathmlNode {
  readonly tag: MathmlTag;
  /** The content of a token element; empty for other elements. */
  readonly text: string;
  readonly children: readonly MathmlNode[];
  readonly attributes?: MathmlAttributes;
  readonly texClass?: TexClass;
  /** Whether brackets around the element must stretch. */
  readonly isTall: boolean;
  /** True for an `mrow` of an opening fence, the content and a closing fence. */
  readonly isFenced?: boolean;
  /** The expression node that this element draws, or draws a piece of. */
  readonly path?: Path;
  readonly operator?: OperatorReference;
  /** The command whose argument the element is in LaTeX, such as `mathinner`. */
  readonly latexCommand?: string;
}

export const INVISIBLE_TIMES = '\u2062';

/** MathJax scans a row once per operator in it, so longer rows are split to stay linear. */
const MAX_ROW_ITEM_COUNT = 12;

const TALL_TAGS: ReadonlySet<MathmlTag> = new Set(['mfrac', 'mtable', 'munder', 'munderover']);

const NO_CHILDREN: readonly MathmlNode[] = [];

export function createElement(
  tag: MathmlTag,
  children: readonly MathmlNode[],
  attributes?: MathmlAttributes,
): MathmlNode {
  const isTall = TALL_TAGS.has(tag) || children.some((child) => child.isTall);
  return { tag, text: '', children, attributes, isTall };
}

export function createRow(...children: readonly MathmlNode[]): MathmlNode {
  return createElement('mrow', children);
}

function createToken(
  tag: MathmlTag,
  text: string,
  texClass: TexClass,
  attributes?: MathmlAttributes,
): MathmlNode {
  return { tag, text, children: NO_CHILDREN, attributes, texClass, isTall: false };
}

/** Italic if `text` is one character, otherwise upright. */
export function createIdentifier(text: string): MathmlNode {
  return createToken('mi', text, 'ORD');
}

export function createUprightIdentifier(text: string): MathmlNode {
  return createToken('mi', text, 'ORD', { mathvariant: 'normal' });
}

/** An upright name that is spaced like `sin`. */
export function createFunctionName(text: string): MathmlNode {
  return createToken('mi', text, 'OP', { mathvariant: 'normal' });
}

export function createNumeral(text: string): MathmlNode {
  return createToken('mn', text, 'ORD');
}

export function createText(text: string): MathmlNode {
  return createToken('mtext', text.replace(/\s/g, '\u00a0'), 'ORD');
}

export function createOperator(
  text: string,
  texClass: TexClass,
  attributes?: MathmlAttributes,
): MathmlNode {
  return createToken('mo', text, texClass, { stretchy: false, ...attributes });
}

export function createLargeOperator(text: string): MathmlNode {
  return { ...createOperator(text, 'OP', { linebreak: 'nobreak' }), isTall: true };
}

export function createAccented(base: MathmlNode, accent: string): MathmlNode {
  return createElement('mover', [base, createOperator(accent, 'ORD')], { accent: true });
}

export function createOverline(base: MathmlNode): MathmlNode {
  const line = createOperator('―', 'ORD', { stretchy: true });
  return createElement('mover', [base, line], { accent: true });
}

export function createThinSpace(): MathmlNode {
  return createToken('mspace', '', 'NONE', { width: '0.167em', linebreak: 'nobreak' });
}

export function createComma(): MathmlNode {
  return createOperator(',', 'PUNCT');
}

/** Puts `content` between fences that stretch if it is tall. An empty fence is not drawn. */
export function createFenced(open: string, content: MathmlNode, close: string): MathmlNode {
  const { isTall } = content;
  const attributes = { stretchy: isTall, symmetric: isTall, linebreak: 'nobreak' };
  const openFence = createOperator(open, 'OPEN', attributes);
  const closeFence = createOperator(close, 'CLOSE', attributes);
  return { ...createRow(openFence, content, closeFence), isFenced: true };
}

export function createParenthesized(content: MathmlNode): MathmlNode {
  return createFenced('(', content, ')');
}

/** A row in which `getSeparator(index)`, unless it is null, precedes `items[index]`. */
export function createSeparatedRow(
  items: readonly MathmlNode[],
  getSeparator: (index: number) => MathmlNode | null,
): MathmlNode {
  const rows: MathmlNode[][] = [];
  items.forEach((item, index) => {
    if (index % MAX_ROW_ITEM_COUNT === 0) rows.push([]);
    const row = rows[rows.length - 1]!;
    const separator = getSeparator(index);
    if (separator) row.push(separator);
    row.push(item);
  });
  const children = rows.length > 1 ? rows.map((row) => createElement('mrow', row)) : rows[0];
  return createElement('mrow', children ?? NO_CHILDREN);
}

/** A row with `separator` between each two adjacent items. */
export function createJoinedRow(items: readonly MathmlNode[], separator: MathmlNode): MathmlNode {
  return createSeparatedRow(items, (index) => (index === 0 ? null : separator));
}

export function createCommaSeparatedRow(items: readonly MathmlNode[]): MathmlNode {
  return createJoinedRow(items, createComma());
}

export function createTable(
  rows: readonly (readonly MathmlNode[])[],
  columnAlignment: 'left' | 'center',
  barIndex?: number,
): MathmlNode {
  const tableRows = rows.map((cells) =>
    createElement(
      'mtr',
      cells.map((cell) => createElement('mtd', [cell])),
    ),
  );
  return createElement('mtable', tableRows, {
    columnalign: columnAlignment,
    ...(barIndex && { columnlines: `${'none '.repeat(barIndex - 1)}solid none` }),
    columnspacing: '1em',
    rowspacing: tableRows.some((row) => row.isTall) ? '0.5em' : '0.3em',
    displaystyle: true,
  });
}

export function withLatexCommand(node: MathmlNode, latexCommand: string): MathmlNode {
  return { ...createRow(node), latexCommand };
}

/** Marks `node` as drawing the expression node at `path`. */
export function withPath(node: MathmlNode, path: Path): MathmlNode {
  return { ...(node.path === undefined ? node : createRow(node)), path };
}

/** Marks `node` as drawing the operator of the expression node at `path` before child `index`. */
export function withOperator(
  node: MathmlNode,
  path: Path,
  index: number,
  isSign = false,
): MathmlNode {
  return { ...node, operator: { path, index, isSign } };
}

/** The leftmost element of `node`: a token, a fraction, a root or a table. */
export function getLeadingElement(node: MathmlNode): MathmlNode {
  const isTransparent = node.tag === 'mrow' || node.tag.startsWith('msu');
  const [firstChild] = node.children;
  return isTransparent && firstChild ? getLeadingElement(firstChild) : node;
}

/** The rightmost element of `node` that is not a row. */
export function getTrailingElement(node: MathmlNode): MathmlNode {
  const lastChild = node.children.at(-1);
  return node.tag === 'mrow' && lastChild ? getTrailingElement(lastChild) : node;
}
