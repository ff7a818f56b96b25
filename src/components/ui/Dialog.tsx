import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';
import { useTheme } from './useTheme';

/** Keeps a long title short of filling the dialog, yet larger than the message. */
const MAX_TITLE_FONT_SCALE = 1.7;

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
}

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Stacked in this order above Cancel, or in one row with it on a phone in landscape. */
  actions: readonly DialogAction[];
  onClose: () => void;
  /** For a tap outside the dialog and the back button. The default is `onClose`, as for Cancel. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  actions,
  onClose,
  onDismiss = onClose,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  return (
    <Overlay isVisible={isVisible} onClose={onDismiss} animation="fade">
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          style={[
            styles.panel,
            isLandscape && styles.widePanel,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isLandscape && styles.wideContent]}
          >
            <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
            {children}
            <View style={[styles.actions, isLandscape && styles.actionRow]}>
              {actions.map((action) => (
                <Button key={action.label} {...action} isCompact={isLandscape} />
              ))}
              <Button label="Cancel" variant="plain" onPress={onClose} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderWidth: sizes.border,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  widePanel: { maxWidth: sizes.centeredSheet },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  wideContent: { gap: spacing.sm, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  actionRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
