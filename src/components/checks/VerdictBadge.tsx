import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeVerdict } from '../../lib/checks/describeVerdict';
import type { StepVerdict } from '../../lib/derivation/model';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const ICONS = { checked: Check, differs: TriangleAlert, undecided: CircleDashed };

interface VerdictBadgeProps {
  verdict: StepVerdict | null;
}

/** Renders nothing while the check is pending, or if the step claims no equivalence. */
export function VerdictBadge({ verdict }: VerdictBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (verdict === null || verdict.status === 'unrelated') {
    return null;
  }
  const isWarning = verdict.status === 'differs';
  const color = isWarning ? 'warning' : 'textMuted';
  const Icon = ICONS[verdict.status];
  return (
    <View
      style={[
        styles.badge,
        isWarning && [styles.pill, { backgroundColor: colors.warningBackground }],
      ]}
    >
      <Icon size={sizes.smallIcon} color={colors[color]} aria-hidden />
      <Text variant={isWarning ? 'captionStrong' : 'caption'} color={color} style={styles.text}>
        {describeVerdict(verdict)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  pill: { paddingHorizontal: spacing.sm, borderRadius: radii.field },
  text: { flexShrink: 1 },
});
