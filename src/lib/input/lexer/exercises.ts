import { findCommonFunction, isFunctionName } from '../../expression/names';
import type { TextSpan } from '../../expression/parseError';
import { INSTRUCTION_WORDS } from '../../expression/vocabulary';
import type { InputContext } from '../inputContext';
import { insertAt, replaceSpan } from '../readingHints';
import { FORMULA_BREAK } from './normalizeText';

const INFIX_WORD = String.raw`(?:or|and(?! (?:${INSTRUCTION_WORDS}))|mod|\\(?:cdot|times|div|pm|mp|[lgn]eq?|in|cup|cap|setminus|land|lor|oplus|otimes|bmod|mapsto|mathbin|quad|\w+arrow))\b`;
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
  /(?:\\q?quad|[\s&]|\.{3}|…|-{2,6}>?)\s?(?:\\text\{)?(?:\((?:[Ee]qn?\.? ?)?(?:\d{1,2}|[iv]{1,4})\)|\[\d\]|([([]\d+ ?(?:marks?|points?|pts?)[)\]]|[①-⒇]))\}?\s*$/;
const TRAILING_LABEL_LENGTH = 40;
const ROW = /[^\n\u2028]+/g;
const LATEX_ROW = /(?:[^\n\u2028\\$]|\\(?![\\\])]|begin|end)[^]){1,2000}/g;
const RELATION_SIGN = /[=<>≤≥≠]|\\[lgn]eq?\b/;
const INSTRUCTION = new RegExp(
  String.raw`\s*(?:and )?(what['’]s|${INSTRUCTION_WORDS})${BEFORE_FORMULA}`,
  'iy',
);
/** What follows an instruction: `for x:`, `x if`, `the equation` or a colon. */
const INSTRUCTION_OBJECT =
  /(?:\s+(?:(?:the )?(?:equation|inequality|expression|system|following)s?\b|(?:the )?value of(?! \w (?:if|when|given))|fully|completely|for \w+\b|(?:the value of )?\w+ (?:if|when|given)\b|\w(?=:(?!=)))){0,2}(?:\s*:|[.,](?= ))?/y;
const TRAILING_INSTRUCTION = /[\s,.](?:(?:[Ss]olve )?for|[Ff]ind) [A-Za-zα-ω]\w*[.?]?\s*$/;

/** What an exercise asks for: `Solve for y` is the verb `solve` and the unknown `y`. */
export interface Instruction {
  /** In lower case. */
  readonly verb: string;
  readonly unknown?: string;
}

export interface Exercise {
  /** The input with everything around its formulas blanked, so that every offset is kept. */
  readonly formula: string;
  /** If the input is a numbered list, the text of each item, which can be a problem of its own. */
  readonly items?: readonly string[];
  readonly instruction?: Instruction;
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
    ? { start, isFactor: /^ [([]\d/.test(match[0]) }
    : null;
}

/** Blanks `spans`, in any order. A span with `isBreak` leaves a break between formulas. */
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

/** The labels and the instructions that start the lines of `text`. */
function listLeadingSpans(
  text: string,
  context: InputContext,
): { labels: TextSpan[]; instructions: TextSpan[] } {
  const labels: TextSpan[] = [];
  const instructions: TextSpan[] = [];
  for (const { 0: line, index } of text.matchAll(ROW)) {
    const lineLabels = listLabels(line, context);
    lineLabels.forEach(({ start, end }) => labels.push({ start: index + start, end: index + end }));
    for (const { end: start } of lineLabels.length > 0 ? lineLabels : [{ end: 0 }]) {
      const end = skipInstruction(line, start, context);
      if (end > start) instructions.push({ start: index + start, end: index + end });
    }
  }
  return { labels, instructions };
}

/** The equation numbers and marks that end the rows of `text`. A lone `(2)` gets a hint. */
function listTrailingLabels(text: string, { isLatex, isPartial, hints }: InputContext): TextSpan[] {
  const rows = /[)\]①-⒇]/.test(text) ? [...text.matchAll(isLatex ? LATEX_ROW : ROW)] : [];
  const labels = rows.flatMap(({ 0: row, index }) => {
    const label = findTrailingLabel(row);
    if (!label || (label.isFactor && isPartial)) return [];
    return { ...label, start: index + label.start, end: index + row.length };
  });
  const [label, otherLabel] = labels;
  if (label?.isFactor && !otherLabel) {
    hints.add(
      'Read the last bracket as an equation’s number',
      'Multiply by it',
      insertAt(label.start, '*'),
    );
  }
  return labels;
}

/** The quotation marks around all of `text`. */
function listQuotationMarks(text: string): TextSpan[] {
  const opening = /^\s*[“"](?=[^“”"]+[”"]\s*$)/.exec(text)?.[0];
  const end = text.trimEnd().length;
  return opening
    ? [
        { start: 0, end: opening.length },
        { start: end - 1, end },
      ]
    : [];
}

function readInstruction(words: string): Instruction {
  const verb = /^\W*(?!for\b)([a-z]+)/i.exec(words)?.[1]?.toLowerCase() ?? 'solve';
  const [, named, sought] = /\bfor (\w+)|(\w+) (?:if|when|given)\b/.exec(words) ?? [];
  return { verb, unknown: named ?? sought };
}

/** Separates the formulas of `text` from the numbers, instructions and marks of an exercise. */
export function readExercise(text: string, context: InputContext): Exercise {
  // Every label and instruction is set apart by a space, a quotation mark or a circle.
  if (!/[\s“"①-⒛]/.test(text)) return { formula: text };
  const { labels, instructions } = listLeadingSpans(text, context);
  if (labels.length === 1 && labels[0]) addLabelHint(labels[0], context);
  const ending = context.knownNames.has('for')
    ? undefined
    : TRAILING_INSTRUCTION.exec(text.slice(-TRAILING_LABEL_LENGTH))?.[0];
  if (ending) instructions.push({ start: text.length - ending.length, end: text.length });

  const formula = blankSpans(text, [
    ...labels.map((span) => ({ ...span, isBreak: true })),
    ...instructions,
    ...listTrailingLabels(text, context),
    ...listQuotationMarks(text),
  ]);
  const items = labels
    .map(({ end }, index) => formula.slice(end, labels[index + 1]?.start).trim())
    .map((item) => item.replace(/[,;]$/, ''))
    .filter((item) => item !== '');
  if (items.length > 1) return { formula, items };
  const words = instructions.map(({ start, end }) => text.slice(start, end)).join(' ');
  return words ? { formula, instruction: readInstruction(words) } : { formula };
}
