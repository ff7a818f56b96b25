import { parseSource } from '../expression/parseSource';
import { listPaintLayers } from './highlights';
import { getLayoutBounds } from './layout';
import { splitIntoTiles } from './tiles';
import { typesetExpression } from './typesetExpression';

const layout = typesetExpression(parseSource('x + '.repeat(40) + '1'), { maxWidthEm: 20 });
const tiles = splitIntoTiles(listPaintLayers(layout, []), getLayoutBounds(layout), 4);

it('limits each side of a tile to maxSize', () => {
  expect(Math.max(...tiles.flatMap(({ bounds }) => [bounds.width, bounds.height]))).toBe(4);
});

it('paints every glyph in some tile', () => {
  const glyphs = tiles.flatMap((tile) => tile.layers.flatMap((layer) => layer.glyphs));
  expect(new Set(glyphs).size).toBe(layout.glyphs.length);
});
