import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { opacities, radii, shadows, type ColorName } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KEY_GAP } from './keypadMetrics';

interface KeyButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  background?: ColorName;
  children: ReactNode;
}

/** A key cap whose touch target also covers the gaps around it. */
export function KeyButton({
  label,
  background = 'background',
  children,
  ...props
}: KeyButtonProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle =
    background === 'accent'
      ? { opacity: opacities.pressed }
      : { backgroundColor: colors.accentBackground };
  return (
    <Pressable role="button" aria-label={label} tabIndex={-1} {...props} style={styles.target}>
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            { backgroundColor: colors[background] },
            pressed && pressedStyle,
            props.disabled && { opacity: opacities.disabled },
          ]}
        >
          {children}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: KEY_GAP / 2 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
    boxShadow: shadows.key,
  },
});
