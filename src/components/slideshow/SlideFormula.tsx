import { useMemo, useState, type ReactElement } from 'react';
import { getDiffHighlights } from '../../lib/derivation/diffMarks';
import type { Expression } from '../../lib/expression/expression';
import { fitFormulaInBox, type BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';
import { FormulaSvg } from '../formula/FormulaSvg';
import { FormulaTransition } from '../formula/FormulaTransition';

/** Slow enough for a class to follow, and shorter than the fastest slide. */
const TRANSITION_MS = 450;

interface SlideFormulaProps {
  expression: Expression;
  marks: readonly string[];
  tone: 'added' | 'removed';
  box: BoxFitOptions;
  /** The formula that this one is animated from when it mounts. */
  fromExpression?: Expression | null;
}

export function SlideFormula({
  expression,
  marks,
  tone,
  box,
  fromExpression,
}: SlideFormulaProps): ReactElement {
  const [hasTransitionEnded, setHasTransitionEnded] = useState(false);
  const fitted = useMemo(() => fitFormulaInBox(expression, box), [expression, box]);
  const highlights = useMemo(
    () => getDiffHighlights(expression, marks, tone),
    [expression, marks, tone],
  );

  if (fromExpression && !hasTransitionEnded) {
    return (
      <FormulaTransition
        from={fitFormulaInBox(fromExpression, box)}
        to={fitted}
        fromExpression={fromExpression}
        toExpression={expression}
        duration={TRANSITION_MS}
        keepsHighlights
        onEnd={() => setHasTransitionEnded(true)}
      />
    );
  }
  const color = tone === 'removed' ? 'textMuted' : 'text';
  return <FormulaSvg {...fitted} color={color} highlights={highlights} />;
}
