import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import { BoxedFormula, MAX_BOXED_SOURCE_LENGTH, SourceExcerpt } from '../formula/BoxedFormula';
import { spacing } from '../ui/tokens';

const HEIGHT = 60;
const FONT_SIZE = 20;

interface FormulaThumbnailProps {
  source: string;
  width: number;
}

/** A formula at a fixed height, so that the cards of a list line up. */
export const FormulaThumbnail = memo(function FormulaThumbnail({
  source,
  width,
}: FormulaThumbnailProps): ReactElement {
  const expression = source.length <= MAX_BOXED_SOURCE_LENGTH ? parseStoredSource(source) : null;
  return (
    <View style={styles.thumbnail}>
      {expression ? (
        <BoxedFormula expression={expression} width={width} height={HEIGHT} fontSize={FONT_SIZE} />
      ) : (
        <SourceExcerpt source={source} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { minHeight: HEIGHT, justifyContent: 'center', marginTop: spacing.xs },
});
