import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPageRows, type PageRow } from '../../lib/page/pageRows';
import { hasStepsToReveal } from '../../services/store/editor/walkthrough';
import { useEditorStore } from '../app/AppContext';
import { VirtualList } from '../ui/VirtualList';
import { CollapsedLines } from './CollapsedLines';
import { CurrentLine } from './CurrentLine';
import { GestureTip } from './GestureTip';
import { LineRow } from './LineRow';
import type { PageMetrics } from './pageMetrics';
import { ProblemHeading } from './ProblemHeading';
import { useCurrentLineReveal } from './useCurrentLineReveal';

interface PageListProps {
  metrics: PageMetrics;
  /** Reports whether any content is above the top edge. */
  onScrolledChange: (isScrolled: boolean) => void;
}

/** In points. Rows are typeset as they mount, so few are drawn ahead. */
const DRAW_DISTANCE = 100;
/** FlashList leaves out the rows above `initialScrollIndex` if its content is too short to scroll. */
const MIN_INITIAL_ROW_INDEX = 30;

const getRowKey = (row: PageRow): string => row.key;
const getRowKind = (row: PageRow): string => row.kind;

/** Every line of the session under its problem's heading. A keystroke renders only the current one. */
export function PageList({ metrics, onScrolledChange }: PageListProps): ReactElement {
  const page = useEditorStore((state) => state.page);
  const currentIndex = useEditorStore((state) => state.currentIndex);
  const isRevealingSteps = useEditorStore(hasStepsToReveal);
  const [expandedStepIds, setExpandedStepIds] = useState<ReadonlySet<string>>(new Set());
  const rows = listPageRows(page, currentIndex, expandedStepIds);
  const currentRowIndex = rows.findIndex(({ kind }) => kind === 'currentLine');
  const [initialRowIndex] = useState(
    currentRowIndex > MIN_INITIAL_ROW_INDEX ? currentRowIndex - 1 : undefined,
  );
  const { rowWidth: width, visibleHeight } = metrics;
  const { listRef, rowRef, cardRef, reveal, recordScrollOffset } = useCurrentLineReveal({
    currentRowIndex,
    visibleHeight,
    width,
  });

  function renderRow(row: PageRow): ReactElement {
    switch (row.kind) {
      case 'heading': {
        const { problem } = row;
        const isBeingWorked = isRevealingSteps && currentIndex === problem.endIndex - 1;
        return (
          <ProblemHeading
            problem={problem}
            isFirst={problem === page.problems[0]}
            isSolved={!isBeingWorked && page.isSolved(problem)}
          />
        );
      }
      case 'line': {
        const lineNumber = row.index - row.problem.startIndex + 1;
        return <LineRow line={page.getLine(row.index)} lineNumber={lineNumber} width={width} />;
      }
      case 'currentLine':
        return <CurrentLine metrics={metrics} rowRef={rowRef} cardRef={cardRef} />;
      case 'collapsed':
        return (
          <CollapsedLines
            lineCount={row.lineCount}
            onExpand={() => setExpandedStepIds(new Set([...expandedStepIds, row.stepId]))}
          />
        );
    }
  }

  return (
    <VirtualList
      ref={listRef}
      testID="page"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      initialScrollIndex={initialRowIndex}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={{ paddingBottom: metrics.bottomPadding }}
      renderItem={({ item }) => <View style={[styles.row, { width }]}>{renderRow(item)}</View>}
      ListFooterComponent={<GestureTip />}
      ListFooterComponentStyle={[styles.row, { width }]}
      onLoad={reveal}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        recordScrollOffset(contentOffset.y);
        onScrolledChange(contentOffset.y >= 1);
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { alignSelf: 'center' } });
