import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from './tokens';
import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Limits how far the text inside an area of fixed size follows the system's text size. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
