import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import type { Expression } from '../../lib/expression/expression';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const BOX = { height: 60, maxFontSize: 20, minFontSize: 15 };
/** A longer formula would be illegible at this size, and slow to typeset while scrolling. */
const MAX_TYPESET_SOURCE_LENGTH = 400;

interface FormulaThumbnailProps {
  source: string;
  width: number;
}

/** A formula at a fixed height, so that the cards of a list line up. */
export const FormulaThumbnail = memo(function FormulaThumbnail({
  source,
  width,
}: FormulaThumbnailProps): ReactElement {
  const expression = source.length <= MAX_TYPESET_SOURCE_LENGTH ? parseStoredSource(source) : null;
  const sourceText = (
    <Text variant="source" color="textMuted" numberOfLines={2}>
      {source.slice(0, MAX_TYPESET_SOURCE_LENGTH)}
    </Text>
  );
  return (
    <View style={styles.thumbnail}>
      {expression ? (
        <FormulaErrorBoundary expression={expression} fallback={sourceText}>
          <ThumbnailSvg expression={expression} width={width} />
        </FormulaErrorBoundary>
      ) : (
        sourceText
      )}
    </View>
  );
});

function ThumbnailSvg(props: { expression: Expression; width: number }): ReactElement {
  return <FormulaSvg {...fitFormulaInBox(props.expression, { ...BOX, width: props.width })} />;
}

const styles = StyleSheet.create({
  thumbnail: { minHeight: BOX.height, justifyContent: 'center', marginTop: spacing.xs },
});
