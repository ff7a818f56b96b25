import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../lib/derivation/model';
import { useServices, useSessionStore, useStores } from '../app/AppContext';
import { sizes, spacing } from '../ui/tokens';
import { VirtualList, type VirtualListRef } from '../ui/VirtualList';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  /** The padding that keeps the last step clear of the home bar. */
  bottomInset: number;
  /** Called after a tapped step has become the current one. */
  onRestore?: () => void;
}

/** The open session's steps. The current step stays in view when it or the list's width changes. */
export function HistoryList({ bottomInset, onRestore }: HistoryListProps): ReactElement {
  const { haptics } = useServices();
  const { sessions, typing } = useStores();
  const steps = useSessionStore((state) => state.open?.steps);
  const currentIndex = useSessionStore((state) => state.open?.session.currentStepIndex ?? 0);
  const [listWidth, setListWidth] = useState<number | null>(null);
  const [initialIndex] = useState(currentIndex);
  const list = useRef<VirtualListRef<Step>>(null);

  useEffect(() => {
    void list.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: true });
  }, [currentIndex, listWidth]);

  const restoreStep = useCallback(
    (stepIndex: number) => {
      if (!typing.getState().finishTyping()) return;
      sessions.getState().goToStep(stepIndex);
      haptics.signalSelection();
      onRestore?.();
    },
    [haptics, onRestore, sessions, typing],
  );

  return (
    <View
      testID="history"
      onLayout={({ nativeEvent }) => {
        // A covered screen can report a width of 0.
        if (nativeEvent.layout.width > 0) setListWidth(nativeEvent.layout.width);
      }}
      style={styles.container}
    >
      {listWidth !== null && (
        <VirtualList
          ref={list}
          data={steps}
          initialScrollIndex={initialIndex}
          keyExtractor={(step) => String(step.index)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomInset }}
          renderItem={({ item }) => (
            <HistoryRow
              step={item}
              previousStep={steps?.[item.index - 1]}
              isCurrent={item.index === currentIndex}
              width={Math.min(listWidth - 2 * spacing.lg, sizes.maxContentWidth)}
              onPress={restoreStep}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.xs },
});
