import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OperationTarget } from '../../lib/operations/operation';
import { EngineStatus } from '../algebra/EngineStatus';
import { SuggestionRow } from '../algebra/SuggestionRow';
import {
  useAlgebraStore,
  useEditorStore,
  useSessionStore,
  useTypingStore,
} from '../app/AppContext';
import { StepConditions } from '../history/StepConditions';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { EditorNotice } from './EditorNotice';

/** What floats over the bottom of the canvas. `target` is null while the user types. */
export function CanvasFooter({ target }: { target: OperationTarget | null }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const removeCondition = useSessionStore((state) => state.removeCondition);
  const hasNotice = useEditorStore((state) => state.notice !== null);
  const isRunning = useAlgebraStore((state) => state.runningTask !== null);
  const hasUnsavedText = useTypingStore((state) => state.run !== null);
  const canSuggest = height >= sizes.shortHeight && !hasNotice && !isRunning && !hasUnsavedText;
  return (
    <View style={styles.footer}>
      {/* Opaque, because a tall formula extends under it. */}
      <View style={[styles.messages, { backgroundColor: colors.background }]}>
        {target && (
          <StepConditions
            conditions={target.conditions}
            onRemove={removeCondition}
            style={styles.conditions}
          />
        )}
        <EngineStatus />
        <EditorNotice />
      </View>
      {target && canSuggest && <SuggestionRow target={target} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
  messages: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  conditions: { justifyContent: 'center', pointerEvents: 'box-none' },
});
