import { useDeferredValue, useEffect, useState } from 'react';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import {
  createSearchEntry,
  createSearchQuery,
  findMatch,
  type SearchEntry,
  type SearchMatch,
} from '../../lib/document/sessionSearch';
import { useSessionStore } from '../app/AppContext';

/** A card of the list. `match` is null while there is no query. */
export interface SessionItem {
  readonly summary: SessionSummary;
  readonly match: SearchMatch | null;
}

interface SearchIndex {
  /** The list at the time of reading. Any change of a session replaces it. */
  readonly summaries: readonly SessionSummary[];
  /** Null if the storage could not be read. */
  readonly entries: ReadonlyMap<string, SearchEntry> | null;
}

interface SearchResult {
  /** Null while the sessions are being read for the first query. */
  readonly items: readonly SessionItem[] | null;
  readonly coversOnlyTitles: boolean;
}

const EMPTY_ENTRY = createSearchEntry([]);

/** The sessions that match `text`, in the order of `summaries`. Blank text matches all. */
export function useSessionSearch(summaries: readonly SessionSummary[], text: string): SearchResult {
  const readSearchEntries = useSessionStore((state) => state.readSearchEntries);
  const [index, setIndex] = useState<SearchIndex | null>(null);
  // The field shows a key before the cards are typeset again.
  const query = createSearchQuery(useDeferredValue(text));
  const needsIndex = text !== '' && index?.summaries !== summaries;

  useEffect(() => {
    if (!needsIndex) return;
    readSearchEntries().then(
      (entries) => setIndex({ summaries, entries }),
      (error: unknown) => {
        console.warn('readSearchEntries failed', error);
        setIndex({ summaries, entries: null });
      },
    );
  }, [needsIndex, summaries, readSearchEntries]);

  if (!query) {
    return {
      items: summaries.map((summary) => ({ summary, match: null })),
      coversOnlyTitles: false,
    };
  }
  if (!index) return { items: null, coversOnlyTitles: false };
  const items = summaries.flatMap((summary) => {
    const match = findMatch(query, summary.title, index.entries?.get(summary.id) ?? EMPTY_ENTRY);
    return match ? [{ summary, match }] : [];
  });
  return { items, coversOnlyTitles: index.entries === null };
}
