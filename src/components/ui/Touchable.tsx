import { use, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { IsOverlayClosingContext } from './Overlay';
import { opacities } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with no appearance of its own, apart from its pressed and disabled states. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  // A closing overlay blocks touches, but a keyboard or a screen reader can still press its buttons.
  const isOverlayClosing = use(IsOverlayClosingContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={isOverlayClosing ? undefined : onPress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
