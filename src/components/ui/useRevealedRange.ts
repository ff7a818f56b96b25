import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** A vertical span of a scroll view's content, in points. */
export interface ContentRange {
  readonly top: number;
  readonly bottom: number;
}

type RevealProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
};

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Props for a ScrollView that scrolls as little as it must to show `range`, also after a resize. */
export function useRevealedRange(range: ContentRange | undefined): RevealProps {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const { top, bottom } = range ?? {};

  useEffect(() => {
    if (top === undefined || bottom === undefined || height === 0) return;
    const y = Math.min(top, Math.max(offset.current, bottom - height));
    ref.current?.scrollTo({ y, animated: false });
  }, [top, bottom, height]);

  return {
    ref,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}
