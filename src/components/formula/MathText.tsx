import { use, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Expression } from '../../lib/expression/expression';
import {
  speakMathText,
  splitIntoWords,
  splitMathText,
  type MathTextSegment,
} from '../../lib/mathText/mathText';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { spacing, typography, type ColorName, type TextVariant } from '../ui/tokens';
import { FormulaErrorBoundary } from './FormulaErrorBoundary';
import { FormulaSvg } from './FormulaSvg';

interface MathTextProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

interface InlineFormulaProps {
  expression: Expression;
  /** The size of the surrounding text on screen, in points. */
  textSize: number;
  color: ColorName;
}

/** Metrics of the interface font, in em. */
const SPACE_WIDTH = 0.28;
const BASELINE_BELOW_CENTER = 0.364;
/** The math font looks smaller than the interface font at the same size. */
const MATH_SCALE = 1.15;
/** In points. A formula wraps so that it fits a line of the page, a dialog or a side sheet. */
const MAX_FORMULA_WIDTH = 320;
const WINDOW_MARGINS = 100;

/** Padded so that, centred in a row of words, it shares their baseline. */
function InlineFormula({ expression, textSize, color }: InlineFormulaProps): ReactElement {
  const maxWidth = Math.min(useWindowDimensions().width - WINDOW_MARGINS, MAX_FORMULA_WIDTH);
  const fontSize = textSize * MATH_SCALE;
  const layout = typesetExpression(expression, { maxWidthEm: maxWidth / fontSize });
  const heightAboveCenter = layout.baseline * fontSize - BASELINE_BELOW_CENTER * textSize;
  const imbalance = layout.isWrapped ? 0 : layout.height * fontSize - 2 * heightAboveCenter;
  return (
    <View style={{ paddingTop: Math.max(imbalance, 0), paddingBottom: Math.max(-imbalance, 0) }}>
      <FormulaSvg layout={layout} fontSize={fontSize} color={color} />
    </View>
  );
}

/** Wrapping text in which each `$…$` is typeset. A screen reader reads it as one element. */
export function MathText({
  text,
  variant = 'body',
  color = 'text',
  style,
}: MathTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = use(MaxFontScaleContext) ?? Infinity;
  const textSize = typography[variant].fontSize * Math.min(fontScale, maxFontScale);

  function renderSegment(segment: MathTextSegment, index: number): ReactElement {
    const plainText = (
      <Text key={index} variant={variant} color={color} style={styles.shrinking}>
        {segment.text || ' '}
      </Text>
    );
    if (segment.kind === 'text') return plainText;
    return (
      <FormulaErrorBoundary key={index} expression={segment.expression} fallback={plainText}>
        <InlineFormula expression={segment.expression} textSize={textSize} color={color} />
      </FormulaErrorBoundary>
    );
  }

  function renderParagraph(paragraph: string, index: number): ReactElement {
    const segments = splitMathText(paragraph);
    if (segments.every(({ kind }) => kind === 'text')) {
      return renderSegment(segments[0] ?? { kind: 'text', text: '' }, index);
    }
    return (
      <View key={index} style={[styles.paragraph, { columnGap: SPACE_WIDTH * textSize }]}>
        {splitIntoWords(segments).map((word, wordIndex) => (
          <View key={wordIndex} style={styles.word}>
            {word.map(renderSegment)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      accessible
      aria-label={speakMathText(text)}
      style={[styles.shrinking, styles.text, style]}
    >
      {text.split('\n').map(renderParagraph)}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  text: { gap: spacing.xxs },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
