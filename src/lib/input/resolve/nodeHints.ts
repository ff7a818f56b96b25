import { isFiniteSet } from '../../expression/collections';
import type { Expression, SymbolNode } from '../../expression/expression';
import { isFunctionName, isGreekLetterName } from '../../expression/names';
import type { TextSpan } from '../../expression/parseError';
import { getChildren } from '../../expression/path';
import type { InputContext } from '../inputContext';
import { NUMBER_SET_SIGNS } from '../lexer/signs';
import { bracketSpan, insertAt, replaceSpan } from '../readingHints';

/** A parsed formula before its names are resolved. */
export interface WrittenFormula {
  readonly root: Expression;
  readonly spans: Map<Expression, TextSpan>;
  /** Whether the name is written anywhere in the input. */
  readonly hasName: (name: string) => boolean;
}

/** The rest of `(f + g)(x)`, after the g. */
const APPLIED_ARGUMENT = /\s*\)\s*(\([^()]*\))/y;

function isOnlyName(text: string, { start, end }: TextSpan): boolean {
  return !/[A-Za-z]/.test(text.slice(end)) && text.search(/[A-Za-z]/) === start;
}

/** Hints for a symbol that can also be a constant, a function, a power or a calculator's operator. */
function addSymbolHint(
  { spans, hasName }: WrittenFormula,
  { name }: SymbolNode,
  span: TextSpan,
  parent: Expression | null,
  index: number,
  context: InputContext,
): void {
  const factors = parent?.kind === 'product' ? parent.children : [];
  const [previous, next] = [factors[index - 1], factors[index + 1]];
  const offer = (label: string, text: string, reading = 'a variable'): void =>
    context.hints.add(`Read ${name} as ${reading}`, label, replaceSpan(span, text));
  const [coefficient, coefficientSpan] =
    previous?.kind === 'number' ? [previous.text, spans.get(previous)] : [];
  const set =
    parent?.kind === 'call' &&
    parent.name === 'Contains' &&
    index === 1 &&
    NUMBER_SET_SIGNS.get(name);
  const nextSpan = next && spans.get(next);
  const [letter = '', digits] =
    name.length > 1 ? (/^([A-Za-z])(\d+)$/.exec(name)?.slice(1) ?? []) : [];

  if (name === 'E') offer('Use Euler’s number', ' e ');
  else if (name === 'I' || (name === 'j' && coefficient && !context.isLatex))
    offer('Use the imaginary unit', ' i ');
  else if (set) offer(`Use ${set}`, ` ${set} `);
  else if (coefficientSpan && /^[CP]$/.test(letter)) {
    const call = `${letter === 'C' ? 'binomial' : 'nPr'}(${coefficient}, ${digits})`;
    context.hints.add(
      `Read as ${coefficient} times ${name}`,
      `Use ${call}`,
      replaceSpan({ ...span, start: coefficientSpan.start }, call),
    );
  } else if (digits && /^[a-z][2-9]$/.test(name) && hasName(letter) && !hasName(`${letter}1`)) {
    // `x2` beside `x` is often x² that lost its superscript when it was copied.
    offer(`Use ${letter}^${digits}`, `${letter}^${digits}`, 'one name');
  } else if (coefficient && letter === 'x' && isOnlyName(context.text, span))
    offer(`Use ×${digits}`, `×${digits}`, 'one name');
  else if (
    nextSpan &&
    name.length > 1 &&
    isFunctionName(name) &&
    !isGreekLetterName(name) &&
    context.text.slice(span.end, nextSpan.start).trim() === ''
  ) {
    const argument = context.text.slice(nextSpan.start, nextSpan.end);
    context.hints.add(
      `Read ${name} as a variable`,
      `Use ${name}(${argument})`,
      bracketSpan(nextSpan),
    );
  }
}

/** Offers `f(x) + g(x)` for `(f + g)(x)`, whose first bracket is `node`. */
function addFunctionArithmeticHint(
  { spans }: WrittenFormula,
  node: Expression,
  { text, hints, knownNames }: InputContext,
): void {
  const letters = getChildren(node);
  const isFunctionLetter = (child: Expression): boolean =>
    child.kind === 'symbol' && /^[fgh]$/.test(child.name) && !knownNames.has(child.name);
  const [left, right] =
    letters.length === 2 && letters.every(isFunctionLetter)
      ? letters.map((letter) => spans.get(letter))
      : [];
  if (!left || !right) return;
  APPLIED_ARGUMENT.lastIndex = right.end;
  const [written, argument] = APPLIED_ARGUMENT.exec(text) ?? [];
  if (!written || !argument) return;
  const end = right.end + written.length;
  hints.add(`Read (${text.slice(left.start, right.end)})(…) as a product`, 'Use functions', [
    ...insertAt(left.end, argument),
    ...insertAt(right.end, argument),
    ...replaceSpan({ start: end - argument.length, end }, ''),
  ]);
}

/** Offers Wolfram's readings of `D[f, x]` and `{{1, 2}, {3, 4}}`. */
function addWolframHint(
  { spans }: WrittenFormula,
  node: Expression,
  { hints, knownNames }: InputContext,
): void {
  const children = getChildren(node);
  const [first, , variable] = children;
  const firstSpan = first && spans.get(first);
  if (node.kind === 'index') {
    const isCall =
      first?.kind === 'symbol' &&
      first.name === 'D' &&
      !knownNames.has('D') &&
      variable &&
      variable.kind !== 'number';
    if (isCall && firstSpan)
      hints.add(
        'Read D[…] as an entry',
        'Use the derivative',
        replaceSpan(firstSpan, 'Derivative'),
      );
    return;
  }
  const columnCount = first ? getChildren(first).length : 0;
  if (
    children.length < 2 ||
    columnCount < 2 ||
    !children.every((row) => isFiniteSet(row) && row.children.length === columnCount)
  )
    return;
  const edits = [node, ...children].flatMap((set) => {
    const { start = 0, end = 0 } = spans.get(set) ?? {};
    return [
      ...replaceSpan({ start, end: start + 1 }, '['),
      ...replaceSpan({ start: end - 1, end }, ']'),
    ];
  });
  hints.add('Read as a set of sets', 'Use a matrix', edits);
}

/** Adds the hints for `node`, which is child `index` of `parent`. */
export function addNodeHints(
  formula: WrittenFormula,
  node: Expression,
  parent: Expression | null,
  index: number,
  context: InputContext,
): void {
  if (node.kind === 'number') return;
  const span = formula.spans.get(node);
  if (!span) return;
  if (node.kind === 'symbol') {
    // A name that the formula has, or that is spelled as `Symbol("E")`, is not in doubt.
    const isInDoubt =
      !context.knownNames.has(node.name) && span.end - span.start === node.name.length;
    if (isInDoubt) addSymbolHint(formula, node, span, parent, index, context);
  } else if (node.kind === 'index' || (isFiniteSet(node) && context.text[span.start] === '{')) {
    addWolframHint(formula, node, context);
  } else if (
    parent?.kind === 'product' &&
    (node.kind === 'sum' || node.kind === 'product' || node.kind === 'quotient')
  ) {
    addFunctionArithmeticHint(formula, node, context);
  }
}
