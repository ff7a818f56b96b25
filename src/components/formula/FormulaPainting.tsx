import { createContext, memo, use, useMemo, type ReactElement } from 'react';

import { PAINT_OVERFLOW, type PaintLayer } from '../../lib/typeset/highlights';
import { splitIntoTiles } from '../../lib/typeset/tiles';
import { doBoxesIntersect, padBox, type Box } from '../../utils/geometry';
import type { ColorName } from '../ui/tokens';
import { FormulaTile } from './FormulaTile';

/** In points. Android draws an SVG view into one bitmap, and refuses a bitmap over 100 MB. */
const MAX_TILE_SIZE = 1024;

/** The part of the layout that must be painted, in em. Null paints all of it. */
export const PaintedRegionContext = createContext<Box | null>(null);

interface FormulaPaintingProps {
  layers: readonly PaintLayer[];
  /** The part of the layout that holds the layers' glyphs. */
  bounds: Box;
  fontSize: number;
  color: ColorName;
}

/** Paints `layers` with the layout's origin at the parent view's top left corner. */
export const FormulaPainting = memo(function FormulaPainting({
  layers,
  bounds,
  fontSize,
  color,
}: FormulaPaintingProps): ReactElement {
  const region = use(PaintedRegionContext);
  const tiles = useMemo(() => {
    const paintedBounds = padBox(bounds, PAINT_OVERFLOW, PAINT_OVERFLOW);
    return splitIntoTiles(layers, paintedBounds, MAX_TILE_SIZE / fontSize);
  }, [layers, bounds, fontSize]);
  return (
    <>
      {tiles.map(
        (tile, index) =>
          (!region || doBoxesIntersect(tile.bounds, region)) && (
            <FormulaTile key={index} tile={tile} fontSize={fontSize} color={color} />
          ),
      )}
    </>
  );
});
