import { memo, type ReactElement } from 'react';
import type { Expression } from '../../lib/expression/expression';
import { printSource } from '../../lib/expression/printSource';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import type { FormulaHighlight } from '../../lib/typeset/highlights';
import { Text } from '../ui/Text';
import { FormulaErrorBoundary } from './FormulaErrorBoundary';
import { FormulaSvg } from './FormulaSvg';

/** A longer formula would be illegible in a small box, and slow to typeset while scrolling. */
export const MAX_BOXED_SOURCE_LENGTH = 400;
const MIN_FONT_SCALE = 0.75;

interface BoxedFormulaProps {
  expression: Expression;
  width: number;
  height: number;
  fontSize: number;
  highlights?: readonly FormulaHighlight[];
}

export function SourceExcerpt({ source }: { source: string }): ReactElement {
  return (
    <Text variant="source" color="textMuted" numberOfLines={2}>
      {source.slice(0, MAX_BOXED_SOURCE_LENGTH)}
    </Text>
  );
}

function BoxedSvg({ expression, fontSize, highlights, ...box }: BoxedFormulaProps): ReactElement {
  const options = { ...box, maxFontSize: fontSize, minFontSize: fontSize * MIN_FONT_SCALE };
  return <FormulaSvg {...fitFormulaInBox(expression, options)} highlights={highlights} />;
}

/** A formula that shrinks until it fits `width` and `height`, for rows and cards of a fixed size. */
export const BoxedFormula = memo(function BoxedFormula(props: BoxedFormulaProps): ReactElement {
  const source = printSource(props.expression);
  const excerpt = <SourceExcerpt source={source} />;
  if (source.length > MAX_BOXED_SOURCE_LENGTH) return excerpt;
  return (
    <FormulaErrorBoundary expression={props.expression} fallback={excerpt}>
      <BoxedSvg {...props} />
    </FormulaErrorBoundary>
  );
});
