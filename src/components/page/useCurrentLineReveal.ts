import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { PageRow } from '../../lib/page/pageRows';
import { useStores } from '../app/AppContext';
import type { VirtualListRef } from '../ui/VirtualList';

/** The current line's row, and inside that row its card, together with any hint. */
export interface CurrentLineRefs {
  readonly rowRef: RefObject<View | null>;
  readonly cardRef: RefObject<View | null>;
}

interface RevealOptions {
  currentRowIndex: number;
  /** The height in which the card and the row above it must fit. */
  visibleHeight: number;
  width: number;
}

interface CurrentLineReveal extends CurrentLineRefs {
  readonly listRef: RefObject<VirtualListRef<PageRow> | null>;
  recordScrollOffset(offset: number): void;
  reveal(): void;
}

const REVEALING_FIELDS = ['document', 'typing', 'walkthrough'] as const;

/**
 * After each edit, and whenever the page changes size, scrolls as little as possible to show the
 * current line's card and, if there is room, the row above it.
 */
export function useCurrentLineReveal(options: RevealOptions): CurrentLineReveal {
  const { currentRowIndex, visibleHeight, width } = options;
  const { editor } = useStores();
  const listRef = useRef<VirtualListRef<PageRow>>(null);
  const rowRef = useRef<View>(null);
  const cardRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  const scrollToCard = useLatestCallback((cardY: number, cardHeight: number) => {
    const list = listRef.current;
    const row = list?.getLayout(currentRowIndex);
    if (!list || !row) return;
    const cardTop = row.y + cardY;
    const contextTop = currentRowIndex > 0 ? list.getLayout(currentRowIndex - 1)?.y : 0;
    const withContext = Math.min(scrollOffset.current, contextTop ?? cardTop);
    const offset = Math.min(Math.max(withContext, cardTop + cardHeight - visibleHeight), cardTop);
    if (Math.abs(offset - scrollOffset.current) >= 1) list.scrollToOffset({ offset });
  });

  const reveal = useLatestCallback(async () => {
    // The list mounts only the rows near its window.
    if (!cardRef.current) await listRef.current?.scrollToIndex({ index: currentRowIndex });
    const row = rowRef.current;
    if (row)
      cardRef.current?.measureLayout(row, (_x, y, _width, height) => scrollToCard(y, height));
  });

  useEffect(() => {
    // By the next frame the list has measured its rows.
    let frame = requestAnimationFrame(reveal);
    const unsubscribe = editor.subscribe((state, previous) => {
      if (REVEALING_FIELDS.every((field) => state[field] === previous[field])) return;
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(reveal);
    });
    return () => {
      cancelAnimationFrame(frame);
      unsubscribe();
    };
  }, [editor, reveal, currentRowIndex, visibleHeight, width]);

  return {
    listRef,
    rowRef,
    cardRef,
    reveal,
    recordScrollOffset(offset) {
      scrollOffset.current = offset;
    },
  };
}
