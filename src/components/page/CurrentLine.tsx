import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRemark, isContinuation } from '../../lib/page/lineText';
import { listMistakeHighlights } from '../../lib/page/mistakeHighlights';
import { getOpenWalkthrough } from '../../services/store/editor/walkthrough';
import { useDispatch, useEditorStore } from '../app/AppContext';
import type { CanvasParts } from '../canvas/EditableFormula';
import { FormulaCanvas } from '../canvas/FormulaCanvas';
import { MathText } from '../formula/MathText';
import { StepConditions } from '../history/StepConditions';
import { Card } from '../ui/Card';
import { MaxFontScaleContext } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { CurrentLineHeader } from './CurrentLineHeader';
import { LineActions } from './LineActions';
import { LineRemark } from './LineRemark';
import { LINE_INDENT, type PageMetrics } from './pageMetrics';
import type { CurrentLineRefs } from './useCurrentLineReveal';
import { WalkthroughCard } from './WalkthroughCard';

interface CurrentLineProps extends CurrentLineRefs {
  metrics: PageMetrics;
}

/** The line that takes touches and typing, on its card, with the actions under it. */
export const CurrentLine = memo(function CurrentLine({
  metrics,
  rowRef,
  cardRef,
}: CurrentLineProps): ReactElement {
  const dispatch = useDispatch();
  const line = useEditorStore((state) => state.line);
  const walkthrough = useEditorStore(getOpenWalkthrough);
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const { note } = line.step;
  const remark = getRemark(line);
  const hasDetails = !isTyping && (line.conditions.length > 0 || remark !== null);

  const detailsHeight = hasDetails ? sizes.touchTarget : 0;
  const bounds = { ...metrics.canvas, maxHeight: metrics.canvas.maxHeight - detailsHeight };

  const header = (zoomChip: CanvasParts['zoomChip']): ReactElement | false =>
    metrics.hasCardHeader && <CurrentLineHeader line={line} zoomChip={zoomChip} />;
  const details = hasDetails && (
    <View style={styles.details}>
      <StepConditions
        conditions={line.conditions}
        onRemove={(condition) => dispatch({ type: 'removeCondition', condition })}
      />
      <LineRemark line={line} />
    </View>
  );

  function renderParts({ canvas, zoomChip, controls }: CanvasParts): ReactElement {
    return (
      <>
        <View ref={cardRef} collapsable={false}>
          <Card style={styles.card}>
            {header(zoomChip)}
            <View style={!metrics.hasCardHeader && styles.centeredCanvas}>{canvas}</View>
            {details}
          </Card>
          {walkthrough && !isTyping && <WalkthroughCard walkthrough={walkthrough} />}
        </View>
        {!isTyping && <View style={styles.controls}>{controls || <LineActions />}</View>}
      </>
    );
  }

  return (
    <View ref={rowRef} testID="line" collapsable={false} style={styles.line}>
      {note && <MathText text={note} style={styles.note} />}
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <FormulaCanvas
          bounds={bounds}
          hasEqualsSign={isContinuation(line)}
          highlights={listMistakeHighlights(line)}
          renderParts={renderParts}
        />
      </MaxFontScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.xs },
  note: { paddingLeft: LINE_INDENT, paddingBottom: spacing.sm },
  card: { padding: 0 },
  // The canvas has more padding below the formula than above it.
  centeredCanvas: { top: spacing.sm },
  details: {
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingLeft: LINE_INDENT,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  controls: { paddingTop: spacing.sm },
});
