import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { createHighlightOutline, type HighlightTone } from '../../lib/typeset/highlights';
import { FONT_UNITS_PER_EM, type Glyph } from '../../lib/typeset/layout';
import { mergeOutlines } from '../../lib/typeset/outline';
import type { Tile } from '../../lib/typeset/tiles';
import { sizes, type ColorName } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

interface ToneStyle {
  readonly color: ColorName;
  readonly fill: ColorName;
  /** In points. */
  readonly strokeWidth: number;
  readonly dashPattern?: readonly number[];
  readonly underline?: ColorName;
}

const TONE_STYLES: Readonly<Record<HighlightTone, ToneStyle>> = {
  selected: { color: 'accent', fill: 'accentBackground', strokeWidth: sizes.focusBorder },
  mistake: { color: 'text', fill: 'warningBackground', strokeWidth: 0, underline: 'warning' },
  added: { color: 'added', fill: 'addedBackground', strokeWidth: 0 },
  removed: {
    color: 'removed',
    fill: 'removedBackground',
    strokeWidth: sizes.border,
    dashPattern: [3, 2],
  },
};

/** In points. */
const UNDERLINE_HEIGHT = 2;

interface FormulaTileProps {
  tile: Tile;
  fontSize: number;
  color: ColorName;
}

function GlyphRun({ glyphs, fill }: { glyphs: readonly Glyph[]; fill: string }): ReactElement {
  const fallbackGlyphs = glyphs.filter((glyph) => glyph.fallbackText);
  return (
    <>
      {glyphs.length > 0 && <Path d={mergeOutlines(glyphs)} fill={fill} />}
      {fallbackGlyphs.map(({ origin, fallbackText }, index) => (
        <SvgText key={index} {...origin} fontSize={fallbackText?.fontSize} fill={fill}>
          {fallbackText?.content}
        </SvgText>
      ))}
    </>
  );
}

/**
 * Paints `tile` at its position in the parent view. Each SVG element is a native view, so there is
 * one path per colour.
 */
export const FormulaTile = memo(function FormulaTile({
  tile,
  fontSize,
  color,
}: FormulaTileProps): ReactElement {
  const { colors } = useTheme();
  const { bounds, layers } = tile;
  const unitsPerPoint = FONT_UNITS_PER_EM / fontSize;
  // Native SVG views have a whole number of points a side.
  const left = Math.floor(bounds.x * fontSize);
  const top = Math.floor(bounds.y * fontSize);
  const width = Math.ceil((bounds.x + bounds.width) * fontSize) - left;
  const height = Math.ceil((bounds.y + bounds.height) * fontSize) - top;
  const viewBox = [left, top, width, height].map((length) => length * unitsPerPoint).join(' ');

  return (
    <Svg width={width} height={height} viewBox={viewBox} style={[styles.tile, { left, top }]}>
      {layers.map(({ tone, boxes }) => {
        if (!tone || boxes.length === 0) return null;
        const style = TONE_STYLES[tone];
        return (
          <Path
            key={tone}
            d={createHighlightOutline(boxes, FONT_UNITS_PER_EM)}
            fill={colors[style.fill]}
            stroke={style.strokeWidth > 0 ? colors[style.color] : 'none'}
            strokeWidth={style.strokeWidth * unitsPerPoint}
            strokeDasharray={style.dashPattern?.map((length) => length * unitsPerPoint)}
          />
        );
      })}
      {layers.map(({ tone, boxes }) => {
        const underline = tone && TONE_STYLES[tone].underline;
        if (!underline || boxes.length === 0) return null;
        const thickness = UNDERLINE_HEIGHT / fontSize;
        const lines = boxes.map((box) => ({
          ...box,
          y: box.y + box.height - thickness,
          height: thickness,
        }));
        const outline = createHighlightOutline(lines, FONT_UNITS_PER_EM);
        return <Path key={tone} d={outline} fill={colors[underline]} />;
      })}
      {layers.map(({ tone, glyphs }) => (
        <GlyphRun
          key={tone ?? 'plain'}
          glyphs={glyphs}
          fill={colors[tone ? TONE_STYLES[tone].color : color]}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
