import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTypeMenuHeading } from '../../lib/operations/catalog';
import { useOperationTarget } from '../algebra/useOperationTarget';
import { usePreviewScheduler } from '../algebra/usePreviews';
import { useEditorStore } from '../app/AppContext';
import { KeyboardPanel } from '../keypad/KeyboardPanel';
import { Page } from '../page/Page';
import { MAX_PAGE_WIDTH } from '../page/pageMetrics';
import { SourceLine } from '../source/SourceLine';
import { spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { EditorSheet } from './EditorSheet';
import { EditorToolbar } from './EditorToolbar';
import { PageFooter } from './PageFooter';
import { useStepAnnouncement } from './useStepAnnouncement';

/**
 * The page with its source line, and under them the keypad or the toolbar. On a phone in landscape,
 * the source line shares a row with the toolbar, or with the page while the user types.
 */
export function EditorWorkspace(): ReactElement {
  const target = useOperationTarget();
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const isLandscape = useIsPhoneLandscape();
  usePreviewScheduler(target);
  useStepAnnouncement();
  const typeMenu = target && getTypeMenuHeading(target);

  return (
    <View style={styles.workspace}>
      <View style={[styles.workspace, isLandscape && isTyping && styles.row]}>
        <Page footer={<PageFooter target={target} />} />
        <View style={isLandscape && [styles.row, isTyping && styles.sideColumn]}>
          <View style={[styles.sourceLine, isLandscape && styles.sharedSourceLine]}>
            <SourceLine />
          </View>
          {typeMenu && (
            <EditorToolbar typeMenuKind={typeMenu.kind} typeMenuTitle={typeMenu.title} />
          )}
        </View>
      </View>
      {isTyping && <KeyboardPanel />}
      <EditorSheet target={target} />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { width: '40%', alignItems: 'flex-end' },
  sourceLine: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  sharedSourceLine: { flex: 1, alignSelf: 'auto' },
});
