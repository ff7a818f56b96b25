import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import { BoxedFormula, MAX_BOXED_SOURCE_LENGTH, SourceExcerpt } from '../formula/BoxedFormula';
import { MathText } from '../formula/MathText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const MIN_HEIGHT = 60;
const MAX_FORMULA_HEIGHT = 100;
const FONT_SIZE = 20;

interface CardPreviewProps {
  /** Empty for a blank page. */
  source: string;
  /** The text that a search found, which takes the place of the formula. */
  excerpt: string | null;
  width: number;
}

/** The lower half of a card. */
export const CardPreview = memo(function CardPreview({
  source,
  excerpt,
  width,
}: CardPreviewProps): ReactElement {
  function renderContent(): ReactElement {
    if (excerpt !== null) return <MathText text={excerpt} />;
    if (source === '') return <Text color="textMuted">Nothing written yet</Text>;
    const expression = source.length <= MAX_BOXED_SOURCE_LENGTH ? parseStoredSource(source) : null;
    if (!expression) return <SourceExcerpt source={source} />;
    return (
      <BoxedFormula
        expression={expression}
        width={width}
        height={MAX_FORMULA_HEIGHT}
        fontSize={FONT_SIZE}
      />
    );
  }
  return <View style={styles.preview}>{renderContent()}</View>;
});

const styles = StyleSheet.create({
  preview: { minHeight: MIN_HEIGHT, justifyContent: 'center', marginTop: spacing.xs },
});
