import type { ValueType } from '../operations/valueType';
import type { CatalogFunction } from './catalog';
import { COMMON_WORDS } from './commonWords';

/** A function with its searchable texts, each as `normalizeText` returns it. */
interface IndexEntry {
  readonly definition: CatalogFunction;
  readonly name: string;
  /** The name with no word breaks: `primefactors`. */
  readonly compactName: string;
  /** The title and the common words. */
  readonly phrases: readonly string[];
  /** The name, the phrases and the summary. */
  readonly fullText: string;
  /** The position in `COMMON_WORDS`, or its length for a function that it lacks. */
  readonly commonIndex: number;
}

export type SearchIndex = readonly IndexEntry[];

interface Query {
  readonly input: string;
  readonly text: string;
  readonly compactText: string;
  readonly wordStems: readonly string[];
}

const STOP_WORDS = new Set(['a', 'an', 'the', 'of', 'to', 'for', 'find']);

/** Lower-case words without accents, each after one space, so that ` word` matches a word's start. */
function normalizeText(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.map((word) => ` ${word}`).join('') ?? '';
}

/** `FiniteSet` becomes `Finite Set`, and `LUsolve` becomes `LU solve`. */
function splitName(name: string): string {
  return name.replace(/[a-z](?=[A-Z])|[A-Z]{2}(?=[a-z])/g, '$& ');
}

export function createSearchIndex(catalog: readonly CatalogFunction[]): SearchIndex {
  const commonNames = Object.keys(COMMON_WORDS);
  return catalog.map((definition) => {
    const name = normalizeText(splitName(definition.name));
    const phrases = [definition.title, ...(COMMON_WORDS[definition.name] ?? [])].map(normalizeText);
    const commonIndex = commonNames.indexOf(definition.name);
    return {
      definition,
      name,
      compactName: name.replaceAll(' ', ''),
      phrases,
      fullText: name + phrases.join('') + normalizeText(definition.summary),
      commonIndex: commonIndex === -1 ? commonNames.length : commonIndex,
    };
  });
}

function parseQuery(input: string): Query {
  const text = normalizeText(input);
  const words = text.split(' ').slice(1);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  const wordStems = (keywords.length > 0 ? keywords : words).map(
    (word) => ` ${word.length > 4 ? word.replace(/s$/, '') : word}`,
  );
  return { input: input.trim(), text, compactText: words.join(''), wordStems };
}

/** The ways in which a function can match, best first. */
const MATCHERS: readonly ((entry: IndexEntry, query: Query) => boolean)[] = [
  (entry, query) => entry.definition.name === query.input,
  (entry, query) => entry.compactName === query.compactText || entry.phrases.includes(query.text),
  (entry, query) =>
    entry.compactName.startsWith(query.compactText) ||
    (query.compactText.length > 3 && entry.phrases.some((text) => text.startsWith(query.text))),
  (entry, query) => query.wordStems.every((stem) => entry.name.includes(stem)),
  (entry, query) => entry.compactName.includes(query.compactText),
  (entry, query) => query.wordStems.every((stem) => entry.fullText.includes(stem)),
];

/**
 * The functions that match `input`, best first. Among equal matches, a method that cannot take a
 * value of `operandType` comes last.
 */
export function searchFunctions(
  index: SearchIndex,
  input: string,
  operandType: ValueType,
): CatalogFunction[] {
  const query = parseQuery(input);
  if (query.text === '') return [];
  const matches = index.flatMap((entry) => {
    const rank = MATCHERS.findIndex((isMatch) => isMatch(entry, query));
    const { receiver } = entry.definition;
    const isUnsuited = receiver !== null && receiver !== operandType;
    return rank === -1 ? [] : [{ entry, rank, isUnsuited }];
  });
  matches.sort(
    (left, right) =>
      left.rank - right.rank ||
      Number(left.isUnsuited) - Number(right.isUnsuited) ||
      left.entry.commonIndex - right.entry.commonIndex ||
      left.entry.compactName.length - right.entry.compactName.length,
  );
  return matches.map(({ entry }) => entry.definition);
}
