import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeVerdict } from '../../lib/page/describeVerdict';
import type { Verdict } from '../../lib/page/line';
import { getVerdictText } from '../../lib/page/verdictText';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

const ICONS = { check: Check, warning: TriangleAlert };

interface VerdictBadgeProps {
  verdict: Verdict | null;
  /** The line above's verdict. A reminder that is inherited from it is not written out again. */
  verdictAbove?: Verdict | null;
  /** Makes a verdict that has words a button. A bare check mark has nothing to explain. */
  onPress?: () => void;
}

/** Renders nothing while the check is pending, or if the line claims nothing. */
export function VerdictBadge({
  verdict,
  verdictAbove,
  onPress,
}: VerdictBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  const text = getVerdictText(verdict);
  if (!verdict || !text) return null;
  const isInherited = verdict.status === 'implied' && verdict.result === verdictAbove?.result;
  const label = isInherited && text.mark === 'check' ? '' : text.label;
  const isWarning = text.mark === 'warning';
  const color = isWarning ? 'warning' : 'textMuted';
  const Icon = text.mark && ICONS[text.mark];
  const name = describeVerdict(verdict) ?? undefined;
  const badge = (
    <View
      style={[
        styles.badge,
        isWarning && [styles.pill, { backgroundColor: colors.warningBackground }],
      ]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colors[color]} aria-hidden />}
      {label !== '' && (
        <Text
          variant={isWarning ? 'captionStrong' : 'caption'}
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.text}
        >
          {label}
        </Text>
      )}
    </View>
  );
  if (!onPress || !label) {
    return (
      <View testID="verdict" accessible role="img" aria-label={name} style={styles.text}>
        {badge}
      </View>
    );
  }
  return (
    <Touchable
      testID="verdict"
      aria-label={name}
      accessibilityHint="Explains this mark"
      onPress={onPress}
      style={styles.button}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.field,
  },
  text: { flexShrink: 1 },
});
