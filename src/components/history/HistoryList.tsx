import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findHeading, listWrittenIndexes } from '../../lib/page/derivation';
import { useDispatch, useEditorStore, useServices } from '../app/AppContext';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { VirtualList, type VirtualListRef } from '../ui/VirtualList';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  /** The padding that keeps the last step clear of the home bar. */
  bottomInset: number;
  /** Called after a step was tapped. */
  onRestore?: () => void;
}

/** The open session's steps. The current step stays in view when it or the list's width changes. */
export function HistoryList({ bottomInset, onRestore }: HistoryListProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const page = useEditorStore((state) => state.page);
  const currentIndex = useEditorStore((state) => state.currentIndex);
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const stepIndexes = useMemo(() => listWrittenIndexes(page), [page]);
  const currentNumber = stepIndexes.filter((index) => index <= currentIndex).length - 1;
  const [listWidth, setListWidth] = useState<number | null>(null);
  const [initialNumber] = useState(currentNumber);
  const [isScrolled, setIsScrolled] = useState(false);
  const list = useRef<VirtualListRef<number>>(null);

  const revealCurrentStep = useCallback(
    (animated: boolean) =>
      void list.current?.scrollToIndex({ index: currentNumber, viewPosition: 0.5, animated }),
    [currentNumber],
  );
  useEffect(() => revealCurrentStep(true), [revealCurrentStep, listWidth]);

  const restoreStep = useCallback(
    (stepId: string) => {
      if (dispatch({ type: 'goToStep', stepId })) haptics.signalSelection();
      // If the step was refused, the Editor says why.
      onRestore?.();
    },
    [dispatch, haptics, onRestore],
  );

  function renderRow(stepIndex: number, stepNumber: number, width: number): ReactElement {
    const line = page.getLine(stepIndex);
    return (
      <HistoryRow
        line={line}
        stepNumber={stepNumber}
        heading={findHeading(page, line)}
        isCurrent={stepIndex === currentIndex}
        isBeingTyped={isTyping && stepIndex === currentIndex}
        width={Math.min(width - 2 * spacing.lg, sizes.maxContentWidth)}
        onPress={restoreStep}
      />
    );
  }

  return (
    <View
      testID="history"
      onLayout={({ nativeEvent }) => {
        // A covered screen can report a width of 0.
        if (nativeEvent.layout.width > 0) setListWidth(nativeEvent.layout.width);
      }}
      style={[styles.container, { borderTopColor: isScrolled ? colors.border : colors.background }]}
    >
      {listWidth !== null && (
        <VirtualList
          ref={list}
          data={stepIndexes}
          initialScrollIndex={initialNumber}
          // The list places its first rows by estimated heights, and misses if the rows are tall.
          onLoad={() => revealCurrentStep(false)}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y >= 1)}
          keyExtractor={String}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomInset }}
          renderItem={({ item, index }) => renderRow(item, index, listWidth)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: sizes.border },
});
