import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { fonts, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';
import { useTheme } from './useTheme';

const TONES = {
  error: { Icon: CircleAlert, foreground: 'removed', background: 'removedBackground' },
  warning: { Icon: TriangleAlert, foreground: 'warning', background: 'warningBackground' },
  info: { Icon: Info, foreground: 'accent', background: 'accentBackground' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  action?: { label: string; onPress: () => void };
  dismissLabel?: string;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  action,
  dismissLabel = 'Dismiss',
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { Icon, foreground, background } = TONES[tone];
  const isActionInline = useIsPhoneLandscape();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.icon}>
        <Icon size={sizes.smallIcon} color={colors[foreground]} />
      </View>
      <View style={[styles.content, isActionInline && styles.inlineContent]}>
        <Text variant="caption" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, !isActionInline && styles.stackedAction]}
          >
            <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={sizes.smallIcon}
          label={dismissLabel}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  icon: { height: sizes.touchTarget, justifyContent: 'center' },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  message: { flexShrink: 1, fontFamily: fonts.medium, paddingVertical: spacing.md },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  stackedAction: { marginTop: -spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -spacing.md, marginLeft: -spacing.sm },
});
