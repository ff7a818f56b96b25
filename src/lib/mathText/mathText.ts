import type { Expression } from '../expression/expression';
import { parseInput } from '../input/parseInput';
import { speakExpression } from '../speech/speakExpression';

/** For mathematics, `text` is what stood between the dollar signs. */
export type MathTextSegment =
  | { readonly kind: 'text'; readonly text: string }
  | { readonly kind: 'math'; readonly text: string; readonly expression: Expression };

/**
 * An escaped dollar sign, or mathematics. As in Pandoc, there is no space just inside the dollar
 * signs and no digit after them, so "from $5 to $10" is text.
 */
const MARKUP_PATTERN = /\\\$|\$([^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)/g;
const NO_NAMES: ReadonlySet<string> = new Set();

/** Splits plain text at each `$…$`, which holds typed input or LaTeX. Invalid input stays text. */
export function splitMathText(text: string): MathTextSegment[] {
  const segments: MathTextSegment[] = [];
  let start = 0;

  function appendText(end: number): void {
    const plainText = text.slice(start, end).replaceAll('\\$', '$$');
    if (plainText !== '') segments.push({ kind: 'text', text: plainText });
  }

  for (const { 0: markup, 1: input, index } of text.matchAll(MARKUP_PATTERN)) {
    if (input === undefined) continue;
    const result = parseInput(input, NO_NAMES);
    if (!result.ok) continue;
    appendText(index);
    segments.push({ kind: 'math', text: input, expression: result.expression });
    start = index + markup.length;
  }
  appendText(text.length);
  return segments;
}

export function speakMathText(text: string): string {
  return splitMathText(text)
    .map((segment) =>
      segment.kind === 'math' ? speakExpression(segment.expression) : segment.text,
    )
    .join('');
}

/** Groups a paragraph's segments into words, between which a line may break. */
export function splitIntoWords(segments: readonly MathTextSegment[]): MathTextSegment[][] {
  const words: MathTextSegment[][] = [];
  let word: MathTextSegment[] = [];
  for (const segment of segments) {
    const parts = segment.kind === 'math' ? [segment.text] : segment.text.split(/\s+/);
    parts.forEach((text, index) => {
      if (index > 0) word = [];
      if (text === '') return;
      if (word.length === 0) words.push(word);
      word.push({ ...segment, text });
    });
  }
  return words;
}
