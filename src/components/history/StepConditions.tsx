import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import { speakExpression } from '../../lib/speech/speakExpression';
import { Formula } from '../formula/Formula';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

const DEFAULT_FONT_SIZE = 15;
const MAX_FORMULA_WIDTH_EM = 12;
/** The interface font looks larger than the math font at the same size. */
const WORD_SCALE = 0.87;

interface StepConditionsProps {
  conditions: readonly string[];
  fontSize?: number;
  /** Makes each condition a button that removes it. */
  onRemove?: (condition: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function speakCondition(condition: string): string {
  const expression = parseStoredSource(condition);
  return expression ? speakExpression(expression) : condition;
}

export function StepConditions({
  conditions,
  fontSize = DEFAULT_FONT_SIZE,
  onRemove,
  style,
}: StepConditionsProps): ReactElement | null {
  const { colors } = useTheme();
  if (conditions.length === 0) return null;

  function renderCondition(condition: string): ReactElement {
    const pill = (
      <View key={condition} style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
        <View importantForAccessibility={onRemove ? 'no-hide-descendants' : 'auto'}>
          <Formula
            source={condition}
            fontSize={fontSize}
            maxWidth={MAX_FORMULA_WIDTH_EM * fontSize}
          />
        </View>
        {onRemove && <X size={sizes.smallIcon} color={colors.textMuted} />}
      </View>
    );
    if (!onRemove) return pill;
    return (
      <Touchable
        key={condition}
        aria-label={`Remove the condition ${speakCondition(condition)}`}
        onPress={() => onRemove(condition)}
        style={styles.button}
      >
        {pill}
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, style]}>
      <Text
        color="textMuted"
        style={{ fontSize: WORD_SCALE * fontSize, lineHeight: 1.4 * fontSize }}
      >
        where
      </Text>
      {conditions.map(renderCondition)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.key,
  },
});
