import { findCommonFunction, isFunctionName } from '../../expression/names';
import type { TextSpan } from '../../expression/parseError';
import { INSTRUCTION_WORDS } from '../../expression/vocabulary';
import type { InputContext } from '../inputContext';
import { insertAt, replaceSpan } from '../readingHints';
import { FORMULA_BREAK } from './normalizeText';

const INFIX_WORD = String.raw`(?:or|and|mod|\\(?:cdot|times|div|pm|mp|[lgn]eq?|in|cup|cap|setminus|land|lor|oplus|otimes|bmod|mapsto|mathbin|quad|\w+arrow))\b`;
/** A colon, or a space and then a formula, which can start with a sign but not with an operator. */
const BEFORE_FORMULA = String.raw`(?=\s*:(?!=)|\s+(?!${INFIX_WORD})(?:[^\s\-−+±*×·/÷^=<>≤≥≠∈∉∪∩∧∨⇒%,;!')\]]|[-−+±]\S))`;
const COUNTER = String.raw`(?:\d{1,3}[a-h]?|[a-h]|[iv]{2,4}|i)`;
const HEADING = String.raw`(?:Q|(?:Question|Problem|Exercise|Example|Ex|No|Eqn?|Step)\.? ?|#)\d{1,3}[a-h]?`;
/** `(2)`, `b)`, `1.`, `Q1`, `Problem 3:`, `②` and a bullet. */
const LABEL = new RegExp(
  String.raw`[^\S\n]*((?:[(（]?${COUNTER}[)）]|[A-H]\)|${COUNTER}\.|${HEADING}[.:)]?|[•◦▪‣*])${BEFORE_FORMULA}|[①-⒛])`,
  'y',
);
/** A label inside a line, as in `a) x = 1 b) x = 2`, follows the end of a formula. */
const INLINE_LABEL = new RegExp(String.raw`[\w)²³,;.][^\S\n]+(?=\(?(${COUNTER})\)\s)`, 'g');
/** `(1)`, `…(2)`, `(eq. 1)`, `①` and `[2 marks]`, at the end of a row. */
const TRAILING_LABEL =
  /(?:\\q?quad|[\s&]|\.{3}|…|-{2,6}>?)\s?(?:\\text\{)?(?:\((?:[Ee]qn?\.? ?)?(?:\d{1,2}|[iv]{1,4})\)|([([]\d+ ?(?:marks?|points?|pts?)[)\]]|[①-⒇]))\}?\s*$/;
const TRAILING_LABEL_LENGTH = 40;
const ROW = /[^\n\u2028]+/g;
const LATEX_ROW = /(?:[^\n\u2028\\$]|\\(?![\\\])]|begin|end)[^]){1,2000}/g;
const RELATION_SIGN = /[=<>≤≥≠]|\\[lgn]eq?\b/;
const INSTRUCTION = new RegExp(
  String.raw`\s*(what['’]s|${INSTRUCTION_WORDS})${BEFORE_FORMULA}`,
  'iy',
);
/** What follows an instruction: `for x:`, `x if`, `the equation` or a colon. */
const INSTRUCTION_OBJECT =
  /(?:\s+(?:(?:the )?(?:equation|inequality|expression|system|following)s?\b|(?:the )?value of(?! \w (?:if|when|given))|for \w+\b|(?:the value of )?\w+ (?:if|when|given)\b)){0,2}\s*:?/y;
const TRAILING_INSTRUCTION = /[\s,.](?:[Ss]olve )?(for) [A-Za-zα-ω]\w*[.?]?\s*$/;

export interface Exercise {
  /** The input with everything around its formulas blanked, so that every offset is kept. */
  readonly formula: string;
  /** The text of each item, if the input is a numbered list. */
  readonly items?: readonly string[];
}

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/** Whether `text` is all inside one round bracket, unlike `(x + 1)(x + 2)`. */
function isOneBracket(text: string): boolean {
  let depth = 0;
  const staysOpen = (character: string): boolean =>
    (depth += Number(character === '(') - Number(character === ')')) > 0;
  return text.endsWith(')') && [...text.slice(0, -1)].every(staysOpen);
}

/** The offset after the `Simplify`, `What is`, `Find x if` or `Solve for x:` at `start`. */
function skipInstruction(line: string, start: number, { knownNames }: InputContext): number {
  let end = start;
  for (let count = 0, match; count < 2 && (match = matchAt(INSTRUCTION, line, end)); count++) {
    const [written, word = ''] = match;
    const isCall = isFunctionName(word) && isOneBracket(line.slice(end + written.length).trim());
    if (isCall || knownNames.has(word)) break;
    end += written.length;
  }
  return end > start ? end + (matchAt(INSTRUCTION_OBJECT, line, end)?.[0].length ?? 0) : start;
}

/** The labels that start `line`, as in `1. (a)`, and those that continue their count inside it. */
function listLabels(line: string, { knownNames, isPartial }: InputContext): TextSpan[] {
  const labels: TextSpan[] = [];
  function acceptLabel(offset: number): boolean {
    const [written, label = ''] = matchAt(LABEL, line, offset) ?? [];
    // The keypad spells the product of a bracket and a name as `(2) x`.
    if (!written || knownNames.has(label) || (isPartial && label.startsWith('('))) return false;
    const end = offset + written.length;
    labels.push({ start: end - label.length, end: end + Number(line[end] === ':') });
    return true;
  }
  if (!acceptLabel(0)) return labels;
  acceptLabel(labels[0]?.end ?? 0);
  for (const { 0: gap, 1: counter = '', index } of line.matchAll(INLINE_LABEL)) {
    const { start, end } = labels.at(-1) ?? { start: 0, end: 0 };
    const previous = line.slice(start, end).replace(/\W/g, '');
    const isNext = counter.length === 1 && counter.charCodeAt(0) === previous.charCodeAt(0) + 1;
    if (isNext && index > end) acceptLabel(index + gap.length);
  }
  return labels;
}

/** The `(1)` or `(2 marks)` that ends `row`. `isFactor` says that it could also be multiplied. */
function findTrailingLabel(row: string): { start: number; isFactor: boolean } | null {
  const tail = row.trimEnd().slice(-TRAILING_LABEL_LENGTH);
  const match = TRAILING_LABEL.exec(tail);
  if (!match) return null;
  const start = row.trimEnd().length - tail.length + match.index;
  if (match[1]) return { start, isFactor: false };
  const before = row
    .slice(0, start)
    .replace(/[,.]\s*$/, '')
    .trimEnd();
  const word = /\\?[A-Za-z]*$/.exec(before.slice(-TRAILING_LABEL_LENGTH))?.[0] ?? '';
  const isOperand = /^[fgh]$|^\\(?!pi)/.test(word) || findCommonFunction(word.replace('\\', ''));
  const isComplete = /[^-+−*×·/÷^_=<>≤≥≠±(&]$/.test(before) && !isOperand;
  return isComplete && RELATION_SIGN.test(before)
    ? { start, isFactor: /^ \(\d/.test(match[0]) }
    : null;
}

/** Blanks `spans`, which are in order. A span with `isBreak` leaves a break between formulas. */
function blankSpans(text: string, spans: readonly (TextSpan & { isBreak?: boolean })[]): string {
  let result = '';
  for (const { start, end, isBreak } of [...spans].sort(
    (left, right) => left.start - right.start,
  )) {
    result += text.slice(result.length, start);
    result = (isBreak && result.length < end ? result + FORMULA_BREAK : result).padEnd(end);
  }
  return result + text.slice(result.length);
}

/** Mathematica writes a coefficient as `2. x`, and `(a) x` could be a product. */
function addLabelHint(span: TextSpan, { text, hints }: InputContext): void {
  const label = text.slice(span.start, span.end);
  if (/^(\d+\.|\(\w+\)|Q\d+)$/.test(label)) {
    const [noun, factor] = label.endsWith('.') ? ['number', label.slice(0, -1)] : ['label', label];
    const edits = replaceSpan(span, `${factor}*`);
    hints.add(`Read ${label} as an exercise’s ${noun}`, `Multiply by ${factor}`, edits);
  }
}

/** Separates the formulas of `text` from the numbers, instructions and marks of an exercise. */
export function readExercise(text: string, context: InputContext): Exercise {
  // Every label and instruction is set apart by a space, a quotation mark or a circle.
  if (!/[\s“"①-⒛]/.test(text)) return { formula: text };
  const labels: TextSpan[] = [];
  const otherSpans: TextSpan[] = [];
  for (const { 0: line, index } of text.matchAll(ROW)) {
    const lineLabels = listLabels(line, context);
    lineLabels.forEach(({ start, end }) => labels.push({ start: index + start, end: index + end }));
    for (const { end } of lineLabels.length > 0 ? lineLabels : [{ end: 0 }]) {
      const instructionEnd = skipInstruction(line, end, context);
      if (instructionEnd > end)
        otherSpans.push({ start: index + end, end: index + instructionEnd });
    }
  }
  const factorStarts: number[] = [];
  const rows = /[)\]①-⒇]/.test(text) ? text.matchAll(context.isLatex ? LATEX_ROW : ROW) : [];
  for (const { 0: row, index } of rows) {
    const label = findTrailingLabel(row);
    if (!label || (label.isFactor && context.isPartial)) continue;
    otherSpans.push({ start: index + label.start, end: index + row.length });
    if (label.isFactor) factorStarts.push(index + label.start);
  }
  const tailStart = Math.max(0, text.length - TRAILING_LABEL_LENGTH);
  const unknown = TRAILING_INSTRUCTION.exec(text.slice(tailStart));
  if (unknown && !context.knownNames.has('for'))
    otherSpans.push({ start: tailStart + unknown.index, end: text.length });
  const quotation = /^\s*[“"](?=[^“”"]+[”"]\s*$)/.exec(text);
  if (quotation) {
    const end = text.trimEnd().length;
    otherSpans.push({ start: 0, end: quotation[0].length }, { start: end - 1, end });
  }

  const [label, factorStart] = [labels[0], factorStarts[0]];
  if (label && labels.length === 1) addLabelHint(label, context);
  if (factorStart !== undefined && factorStarts.length === 1) {
    context.hints.add(
      'Read the last bracket as an equation’s number',
      'Multiply by it',
      insertAt(factorStart, '*'),
    );
  }
  const formula = blankSpans(text, [
    ...labels.map((span) => ({ ...span, isBreak: true })),
    ...otherSpans,
  ]);
  const items = labels
    .map(({ end }, index) =>
      formula
        .slice(end, labels[index + 1]?.start)
        .trim()
        .replace(/[,;]$/, ''),
    )
    .filter((item) => item !== '');
  return items.length > 1 ? { formula, items } : { formula };
}
