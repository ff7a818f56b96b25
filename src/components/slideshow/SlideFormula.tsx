import { useState, type ReactElement } from 'react';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { getDiffHighlights } from '../../lib/diff/diffMarks';
import type { Expression } from '../../lib/expression/expression';
import type { Line } from '../../lib/page/line';
import { getLineDiff } from '../../lib/page/lineDiff';
import { listMistakeHighlights } from '../../lib/page/mistakeHighlights';
import { fitFormulaInBox, type BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';
import type { SizedLayout } from '../../lib/typeset/layout';
import { Formula } from '../formula/Formula';
import { FormulaTransition } from '../formula/FormulaTransition';
import { MIN_FORMULA_FONT_SIZE } from '../ui/tokens';
import { FadingDiff } from './FadingDiff';

/** Slow enough for a class to follow, and shorter than the fastest slide. */
const TRANSITION_MS = 450;
/** How long the colours stay after the transition. */
const HIGHLIGHT_MS = 700;

interface SlideFormulaProps {
  line: Line;
  expression: Expression;
  /** Whether the change from the line above plays. */
  isAnimated: boolean;
}

/** A step's formula. One that would be illegible in `box` overflows it, and the slide scrolls. */
export function SlideFormula(props: SlideFormulaProps & { box: BoxFitOptions }): ReactElement {
  const { line, expression, isAnimated, box } = props;
  const [hasTransitionEnded, setHasTransitionEnded] = useState(false);
  const formula = fitFormulaInBox(expression, box);
  const fromExpression = isAnimated && line.above && getStepExpression(line.above.step);

  if (formula.fontSize < MIN_FORMULA_FONT_SIZE) {
    return (
      <Formula expression={expression} fontSize={MIN_FORMULA_FONT_SIZE} maxWidth={box.width} />
    );
  }
  if (fromExpression && !hasTransitionEnded) {
    return (
      <FormulaTransition
        from={fitFormulaInBox(fromExpression, box)}
        to={formula}
        fromExpression={fromExpression}
        toExpression={expression}
        duration={TRANSITION_MS}
        keepsHighlights
        onEnd={() => setHasTransitionEnded(true)}
      />
    );
  }
  const marks = fromExpression ? getLineDiff(line).added : [];
  const highlights = getDiffHighlights(expression, marks, 'added');
  return (
    <FadingDiff
      formula={formula}
      color="text"
      highlights={highlights}
      lastingHighlights={listMistakeHighlights(line)}
      delayMs={HIGHLIGHT_MS}
    />
  );
}

/** The formula above `line`. Its removed parts are red for as long as the added ones are green. */
export function PreviousFormula(props: SlideFormulaProps & { formula: SizedLayout }): ReactElement {
  const { line, expression, isAnimated, formula } = props;
  const marks = isAnimated ? getLineDiff(line).removed : [];
  return (
    <FadingDiff
      formula={formula}
      color="textMuted"
      highlights={getDiffHighlights(expression, marks, 'removed')}
      delayMs={TRANSITION_MS + HIGHLIGHT_MS}
    />
  );
}
