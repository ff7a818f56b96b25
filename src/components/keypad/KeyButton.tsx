import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { opacities, radii, shadows } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KEY_GAP } from './keypadMetrics';
import { KeyRolloverContext } from './keyRollover';

const TONE_COLORS = {
  plain: 'key',
  bright: 'numeralKey',
  control: 'controlKey',
  accent: 'accent',
} as const;

interface KeyButtonProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONE_COLORS;
  children: ReactNode;
}

/** A key cap whose touch target also covers the gaps around it. */
export function KeyButton({
  label,
  tone = 'plain',
  onPress,
  children,
  ...props
}: KeyButtonProps): ReactElement {
  const { colors } = useTheme();
  const rollover = use(KeyRolloverContext);
  const viewRef = useRef<View>(null);
  const press = useLatestCallback(() => {
    if (!props.disabled) onPress();
  });
  useEffect(() => rollover?.registerKey({ viewRef, press }), [rollover, press]);

  // A screen reader's press has no touch, so the rollover never takes it.
  const isTouched = useRef(false);

  function handleTouchStart(): void {
    isTouched.current = true;
  }

  function handlePress(): void {
    if (!isTouched.current || !rollover?.isActive) onPress();
    isTouched.current = false;
  }

  function handleLongPress(event: GestureResponderEvent): void {
    if (!rollover?.isActive) props.onLongPress?.(event);
  }

  const pressedStyle =
    tone === 'accent'
      ? { opacity: opacities.pressed }
      : { backgroundColor: colors.accentBackground };
  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={label}
      {...props}
      onTouchStart={handleTouchStart}
      onPress={handlePress}
      onLongPress={props.onLongPress && handleLongPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            { backgroundColor: colors[TONE_COLORS[tone]] },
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
