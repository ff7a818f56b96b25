import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSource } from '../../lib/expression/parseSource';
import { speakExpression } from '../../lib/speech/speakExpression';
import { BoxedFormula } from '../formula/BoxedFormula';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

interface FormulaChoicesProps {
  label: string;
  /** Canonical source. */
  sources: readonly string[];
  value: string;
  onChange: (source: string) => void;
}

const FORMULA_LIMITS = { height: 56, fontSize: 20 };
/** A row's padding and its check mark. */
const MARGIN_WIDTH = 3 * spacing.md + sizes.smallIcon;

/** A choice of one among typeset formulas. */
export function FormulaChoices(props: FormulaChoicesProps): ReactElement {
  const { label, sources, value, onChange } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function renderChoice(source: string): ReactElement {
    const expression = parseSource(source);
    const isChecked = source === value;
    const backgroundColor = isChecked ? colors.accentBackground : colors.surfaceMuted;
    return (
      <Touchable
        key={source}
        role="radio"
        aria-checked={isChecked}
        aria-label={speakExpression(expression)}
        onPress={() => onChange(source)}
        style={[styles.choice, { backgroundColor }]}
      >
        {width > 0 && (
          <BoxedFormula expression={expression} width={width - MARGIN_WIDTH} {...FORMULA_LIMITS} />
        )}
        {isChecked && <Check size={sizes.smallIcon} color={colors.accent} />}
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.choices}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {sources.map(renderChoice)}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.xs },
  choice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});
