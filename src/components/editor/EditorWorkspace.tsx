import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTypeMenuHeading } from '../../lib/operations/catalog';
import { createOperationTask } from '../../services/algebra/algebraTask';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useOperationTarget } from '../algebra/useOperationTarget';
import { usePreviewScheduler } from '../algebra/usePreviews';
import { useSessionStore, useStores, useTypingStore } from '../app/AppContext';
import { FormulaCanvas } from '../canvas/FormulaCanvas';
import { VerdictBadge } from '../checks/VerdictBadge';
import { KeyboardPanel } from '../keypad/KeyboardPanel';
import { SourceLine } from '../source/SourceLine';
import { MaxFontScaleContext } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { CanvasFooter } from './CanvasFooter';
import { EditorSheet, type SheetName } from './EditorSheet';
import { EditorToolbar } from './EditorToolbar';
import { GestureTip } from './GestureTip';
import { SheetBackdropFormula } from './SheetBackdropFormula';
import { useStepAnnouncement } from './useStepAnnouncement';

const ISOLATE_TASK = createOperationTask({
  label: 'Isolate',
  operationId: 'isolate',
  parameters: {},
});

function CurrentVerdict(): ReactElement {
  const verdict = useSessionStore((state) => getCurrentStep(state)?.verdict ?? null);
  return <VerdictBadge verdict={verdict} />;
}

/**
 * The formula with its source line, and under them the keypad or the toolbar. On a phone in
 * landscape, the source line shares a row with the toolbar, or with the formula while typing.
 */
export function EditorWorkspace(): ReactElement {
  const { algebra, typing } = useStores();
  const target = useOperationTarget();
  const isTyping = useTypingStore((state) => state.mode !== 'off');
  const isLandscape = useIsPhoneLandscape();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  usePreviewScheduler(target);
  useStepAnnouncement(target);

  const sheetTarget = sheetName && target;
  const typeMenu = target && getTypeMenuHeading(target);

  function openSheet(name: SheetName): void {
    if (typing.getState().finishTyping()) setSheetName(name);
  }

  return (
    <View style={styles.workspace}>
      {!isTyping && <GestureTip />}
      <View style={[styles.workspace, isLandscape && isTyping && styles.row]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <FormulaCanvas
            onIsolate={() => void algebra.getState().runTask(ISOLATE_TASK)}
            badge={<CurrentVerdict />}
            footer={<CanvasFooter target={target} />}
          />
        </MaxFontScaleContext>
        <View style={isLandscape && [styles.row, isTyping && styles.sideColumn]}>
          <View style={[styles.sourceLine, isLandscape && styles.sharedSourceLine]}>
            <SourceLine />
          </View>
          {typeMenu && (
            <EditorToolbar
              typeMenuKind={typeMenu.kind}
              typeMenuTitle={typeMenu.title}
              onOpen={openSheet}
            />
          )}
        </View>
      </View>
      {isTyping && <KeyboardPanel />}
      {sheetTarget && <SheetBackdropFormula target={sheetTarget} />}
      <EditorSheet name={sheetName} target={sheetTarget} onClose={() => setSheetName(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { width: '45%', alignItems: 'flex-end' },
  sourceLine: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  sharedSourceLine: { flex: 1, alignSelf: 'auto', paddingHorizontal: spacing.sm },
});
