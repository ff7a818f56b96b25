import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Expression } from '../../lib/expression/expression';
import type { Line } from '../../lib/page/line';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import type { Size } from '../../utils/geometry';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { UnreadableStep } from '../history/UnreadableStep';
import { spacing } from '../ui/tokens';
import { PreviousFormula, SlideFormula } from './SlideFormula';
import {
  fitPreviousFormula,
  FORMULA_COLUMN_RATIO,
  getColumnBox,
  getStackedBox,
  prefersColumns,
} from './slideLayout';
import { hasSlideText, SlideCaption, SlideLabel } from './SlideText';

/** Around the stage, for the highlights that paint outside a formula's box. */
export const SLIDE_PADDING = spacing.sm;
/** The gap between a slide's parts, as a share of the stage's height. */
const GAP_RATIO = 1 / 24;

interface SlideProps {
  line: Line;
  /** Whether the change from the line above plays. */
  isAnimated: boolean;
  stage: Size;
}

interface LayoutProps extends SlideProps {
  expression: Expression;
}

function ColumnSlide({ stage, ...props }: LayoutProps): ReactElement {
  const { line } = props;
  return (
    <ScrollView contentContainerStyle={styles.columns}>
      <View style={[styles.formulaColumn, { minHeight: stage.height }]}>
        <SlideFormula {...props} box={getColumnBox(stage)} />
      </View>
      <View style={styles.textColumn}>
        <SlideLabel line={line} stage={stage} />
        <SlideCaption line={line} stage={stage} />
      </View>
    </ScrollView>
  );
}

/** The formula gets the height that the text leaves, and the previous formula what remains. */
function StackedSlide({ stage, ...props }: LayoutProps): ReactElement {
  const { line, expression } = props;
  const [labelHeight, setLabelHeight] = useState<number | null>(null);
  const [captionHeight, setCaptionHeight] = useState<number | null>(null);
  const gap = GAP_RATIO * stage.height;
  const isMeasured = labelHeight !== null && captionHeight !== null;
  const textHeight = (labelHeight ?? 0) + (captionHeight ?? 0) + 2 * gap;
  const box = getStackedBox(stage, textHeight);

  function renderPreviousFormula(): ReactElement | null {
    const previous = line.above && getStepExpression(line.above.step);
    if (!previous) return null;
    const freeHeight = stage.height - textHeight - gap;
    const formula = fitPreviousFormula(
      previous,
      fitFormulaInBox(expression, box),
      stage,
      freeHeight,
    );
    return formula && <PreviousFormula {...props} expression={previous} formula={formula} />;
  }

  return (
    <ScrollView contentContainerStyle={[styles.stack, { gap }, !isMeasured && styles.hidden]}>
      {isMeasured && renderPreviousFormula()}
      <View
        onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
        style={styles.textRow}
      >
        <SlideLabel line={line} stage={stage} />
      </View>
      {isMeasured && <SlideFormula {...props} box={box} />}
      <View
        onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
        style={[styles.textRow, { gap }]}
      >
        <SlideCaption line={line} stage={stage} />
      </View>
    </ScrollView>
  );
}

function TypesetSlide(props: LayoutProps): ReactElement {
  const hasColumns = hasSlideText(props.line) && prefersColumns(props.expression, props.stage);
  // A change of layout, as after a rotation, mounts the formula again and must not replay it.
  const [hadColumns] = useState(hasColumns);
  const [hasLayoutChanged, setHasLayoutChanged] = useState(false);
  if (hasColumns !== hadColumns && !hasLayoutChanged) setHasLayoutChanged(true);
  const Layout = hasColumns ? ColumnSlide : StackedSlide;
  return <Layout {...props} isAnimated={props.isAnimated && !hasLayoutChanged} />;
}

/** One step, as large as the stage allows. What does not fit the stage scrolls inside it. */
export const Slide = memo(function Slide(props: SlideProps): ReactElement {
  const { step } = props.line;
  const expression = getStepExpression(step);
  const unreadableStep = <UnreadableStep source={step.source} />;
  return (
    <View importantForAccessibility="no-hide-descendants" style={styles.slide}>
      {expression ? (
        <FormulaErrorBoundary expression={expression} fallback={unreadableStep}>
          <TypesetSlide {...props} expression={expression} />
        </FormulaErrorBoundary>
      ) : (
        unreadableStep
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slide: { flex: 1, justifyContent: 'center' },
  stack: { flexGrow: 1, padding: SLIDE_PADDING, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
  textRow: { alignSelf: 'stretch', alignItems: 'center' },
  columns: { flexDirection: 'row', padding: SLIDE_PADDING, gap: spacing.lg },
  formulaColumn: {
    width: `${100 * FORMULA_COLUMN_RATIO}%`,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  textColumn: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: spacing.lg },
});
