import { truncateText } from '../../utils/truncateText';
import { printSource } from '../expression/printSource';
import { parseInput } from '../input/parseInput';
import type { Step } from './document';

/** `text` has the problem title, the user's label and the note, on one line. */
export type SearchableStep = readonly [source: string, text: string];

/** The steps of one session, from "Start" on, with what a query is compared with. */
export interface SearchEntry {
  readonly steps: readonly SearchableStep[];
  /** Each has one line for each step. */
  readonly foldedSources: string;
  readonly foldedTexts: string;
}

interface SearchQuery {
  readonly words: readonly string[];
  /** The query as it was typed, and as the parser reads it. */
  readonly formulas: readonly string[];
}

/** Where a query was found. */
export type SearchMatch =
  | { readonly kind: 'title' }
  | { readonly kind: 'formula'; readonly stepIndex: number; readonly source: string }
  | { readonly kind: 'text'; readonly stepIndex: number; readonly excerpt: string };

const NO_NAMES: ReadonlySet<string> = new Set();
const MAX_EXCERPT_LENGTH = 110;
const LEADING_WORD_COUNT = 5;
const OPERATOR_PATTERN = /[=+*/^<>]| [-−] /;

/** Letter case, accents and the kind of apostrophe do not count. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'");
}

/** Spaces, and the signs of products, do not count. */
function foldSource(source: string): string {
  return source.toLowerCase().replaceAll('**', '^').replace(/[ *]/g, '');
}

export function createSearchableStep(
  source: string,
  texts: readonly (string | null | undefined)[],
): SearchableStep {
  return [source, texts.filter(Boolean).join(' · ').replaceAll('\n', ' ')];
}

export function listSearchableSteps(steps: readonly Step[]): SearchableStep[] {
  return steps.map(({ source, heading, customLabel, note }) =>
    createSearchableStep(source, [heading?.title, customLabel, note]),
  );
}

export function createSearchEntry(steps: readonly SearchableStep[]): SearchEntry {
  // "Start" is not on the page, so its 0 is never found.
  const sources = steps.map(([source], index) => (index === 0 ? '' : source));
  return {
    steps,
    foldedSources: foldSource(sources.join('\n')),
    foldedTexts: foldText(steps.map(([, text]) => text).join('\n')),
  };
}

/** Null if `text` is blank. */
export function createSearchQuery(text: string): SearchQuery | null {
  const phrase = foldText(text).trim();
  if (phrase === '') return null;
  const result = parseInput(text, NO_NAMES);
  const spellings = result.ok ? [text, printSource(result.expression)] : [text];
  return {
    // The pieces of "x = 5" would each be found somewhere in most sessions.
    words: OPERATOR_PATTERN.test(phrase) ? [phrase] : phrase.split(/\s+/),
    formulas: spellings.map(foldSource).filter(Boolean),
  };
}

/** Of the parts between the separators of `text`, the first in which `target` starts, or -1. */
function findPartIndex(text: string, separator: string, target: string): number {
  const offset = text.indexOf(target);
  return offset < 0 ? -1 : text.slice(0, offset).split(separator).length - 1;
}

/** The start of `text`, or the part of it around `word` if that comes later. */
function createExcerpt(text: string, word: string): string {
  const textWords = text.split(' ');
  const wordIndex = findPartIndex(foldText(text), ' ', word);
  const start = wordIndex - LEADING_WORD_COUNT;
  const rest = start > LEADING_WORD_COUNT ? `…${textWords.slice(start).join(' ')}` : text;
  return truncateText(rest, MAX_EXCERPT_LENGTH);
}

/** A session matches if it has the formula, or has every word in its title or its texts. */
export function findMatch(
  { words, formulas }: SearchQuery,
  title: string,
  { steps, foldedSources, foldedTexts }: SearchEntry,
): SearchMatch | null {
  const foldedTitle = foldText(title);
  const [firstWord, ...otherWords] = words.filter((word) => !foldedTitle.includes(word));
  if (firstWord === undefined) return { kind: 'title' };
  for (const formula of formulas) {
    const stepIndex = findPartIndex(foldedSources, '\n', formula);
    const step = steps[stepIndex];
    if (step) return { kind: 'formula', stepIndex, source: step[0] };
  }
  const stepIndex = findPartIndex(foldedTexts, '\n', firstWord);
  const step = steps[stepIndex];
  const hasEveryWord = step && otherWords.every((word) => foldedTexts.includes(word));
  return hasEveryWord
    ? { kind: 'text', stepIndex, excerpt: createExcerpt(step[1], firstWord) }
    : null;
}
