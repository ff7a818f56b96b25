import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Selection } from '../../lib/edits/selection';
import { areExpressionsEqual, getStructuralHash } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { listSelectionHighlights, type FormulaHighlight } from '../../lib/typeset/highlights';
import type { SizedLayout } from '../../lib/typeset/layout';
import { useEditorStore } from '../app/AppContext';
import { FormulaSvg } from '../formula/FormulaSvg';
import { FormulaTransition } from '../formula/FormulaTransition';
import { isLongFormula } from './canvasMetrics';

interface CurrentFormulaProps {
  expression: Expression;
  sized: SizedLayout;
  selection: Selection | null;
  highlights: readonly FormulaHighlight[];
  /** Typed changes appear at once. */
  isTyping: boolean;
}

interface DrawnFormula {
  readonly expression: Expression;
  readonly sized: SizedLayout;
}

/** Draws the formula with its selection, and animates transforms, moves, Undo and Redo. */
export function CurrentFormula({
  expression,
  sized,
  selection,
  highlights,
  isTyping,
}: CurrentFormulaProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isChangeAnimated = useEditorStore((state) => state.isChangeAnimated);
  const [drawn, setDrawn] = useState<DrawnFormula>({ expression, sized });
  const [origin, setOrigin] = useState<DrawnFormula | null>(null);
  if (drawn.expression !== expression || drawn.sized !== sized) {
    setDrawn({ expression, sized });
    if (!areExpressionsEqual(drawn.expression, expression)) {
      const isLong = isLongFormula(drawn.sized.layout) || isLongFormula(sized.layout);
      setOrigin(isChangeAnimated && !isTyping && !isMotionReduced && !isLong ? drawn : null);
    }
  }
  const drawnHighlights = useMemo(
    () => [...highlights, ...listSelectionHighlights(selection)],
    [selection, highlights],
  );

  return origin ? (
    <FormulaTransition
      key={getStructuralHash(expression)}
      from={origin.sized}
      to={sized}
      fromExpression={origin.expression}
      toExpression={expression}
      onEnd={() => setOrigin(null)}
    />
  ) : (
    <FormulaSvg layout={sized.layout} fontSize={sized.fontSize} highlights={drawnHighlights} />
  );
}
