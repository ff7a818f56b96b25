import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOpenWalkthrough } from '../../services/store/editor/walkthrough';
import type { Size } from '../../utils/geometry';
import { useEditorStore } from '../app/AppContext';
import { LineDragArea } from '../canvas/LineDragArea';
import { sizes } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { useTheme } from '../ui/useTheme';
import { PageList } from './PageList';
import { getPageMetrics } from './pageMetrics';

interface PageProps {
  /** Messages and suggestions, under the lines. */
  footer?: ReactNode;
}

/** The session's lines, sized to the room that the screen leaves them. */
export function Page({ footer }: PageProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { colors } = useTheme();
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const hasWalkthrough = useEditorStore((state) => getOpenWalkthrough(state) !== null);
  const isLandscape = useIsPhoneLandscape();
  const metrics =
    size && getPageMetrics(size, { isTyping, isLandscape, hasWalkthrough, footerHeight });

  return (
    <View
      testID="page-area"
      style={styles.page}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one in the stack can report an empty size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <LineDragArea>
        {metrics && <PageList metrics={metrics} onScrolledChange={setIsScrolled} />}
      </LineDragArea>
      {isScrolled && <View style={[styles.topEdge, { backgroundColor: colors.border }]} />}
      <View
        style={[styles.footer, { backgroundColor: colors.background }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  topEdge: { position: 'absolute', left: 0, right: 0, height: sizes.border },
  // It covers the list's padding. Resizing the list instead would move a page that is scrolled to its end.
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
