import type { ReactElement } from 'react';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE } from './tokens';

interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  variant: 'heading' | 'title';
  numberOfLines: number;
}

export function HeaderTitles({
  title,
  subtitle,
  variant,
  numberOfLines,
}: HeaderTitlesProps): ReactElement {
  const textProps = { numberOfLines, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <>
      <Text role="heading" variant={variant} {...textProps}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted" {...textProps}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
