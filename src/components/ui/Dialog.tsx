import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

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
  /** Stacked in this order, above the Cancel button. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} animation="fade">
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button label={cancelLabel} variant="plain" onPress={onClose} />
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
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
