import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { parseCaret, parseSelection, printCaret } from '../../../test/support/markedSource';
import { getBoxCenter, getDistance, type Point } from '../../utils/geometry';
import { parseSource } from '../expression/parseSource';
import { getRegionGlyphs } from '../typeset/regions';
import { typesetExpression } from '../typeset/typesetExpression';
import { findNearestCaret, getCaretBox, listCarets } from './caretGeometry';
import { findTapTarget, getGlyphTarget } from './hitTest';

const FONT_SIZE = 34;

/** Taps `offset` points away from the centre of the first glyph of the marked part. */
function tapNear(markedSource: string, offset: Point) {
  const { root, selection } = parseSelection(markedSource);
  const layout = typesetExpression(root);
  const center = getBoxCenter(getRegionGlyphs(layout, selection)[0]!.box);
  const point = { x: center.x + offset.x / FONT_SIZE, y: center.y + offset.y / FONT_SIZE };
  return { target: findTapTarget(root, layout, FONT_SIZE, point), path: selection.path };
}

describe('findTapTarget', () => {
  it.each([
    'x**«2» + 1',
    'Integral(x, (x, «0», oo))',
    'Sum(n, (n, 1, «9»))',
    'Limit(1/x, x, «0»)',
    'sqrt(«x» + 1)',
    'root(x, «5»)',
    'Matrix([[1, 2], [«3», 4]])',
    'Array([[[1, 2]], [[3, «4»]]])',
    '«sin(x)» + 1',
  ])('reaches %s', (markedSource) => {
    const { target, path } = tapNear(markedSource, { x: 0, y: 0 });
    expect(target).toEqual({ kind: 'node', path });
  });

  it.each([
    ['x**«2»', { x: 16, y: -16 }],
    ['«x» + y', { x: -24, y: 0 }],
    ['1/«x»', { x: 0, y: 26 }],
    ['sqrt(«x» + y)', { x: 0, y: 12 }],
  ])('picks the nearest glyph for a near miss of %s', (markedSource, offset) => {
    const { target, path } = tapNear(markedSource, offset);
    expect(target).toEqual({ kind: 'node', path });
  });

  it('returns null for a tap on empty canvas', () => {
    expect(tapNear('«x» + y', { x: 0, y: 80 }).target).toBeNull();
  });

  it.each(['a + b', 'a - b', 'a = b', 'a/b', '2*3', '2*x'])(
    'finds the operator of %s',
    (source) => {
      const root = parseSource(source);
      const layout = typesetExpression(root);
      expect(
        findTapTarget(root, layout, FONT_SIZE, getBoxCenter(layout.operators[0]!.box)),
      ).toEqual({
        kind: 'operator',
        position: { path: '', index: 1 },
      });
    },
  );

  it('selects the glyph whose centre is nearest to the tap and within 8 pt', () => {
    const tapArbitrary = fc.record({
      fontSize: fc.integer({ min: 11, max: 136 }),
      radius: fc.double({ min: 0, max: 7.999, noNaN: true }),
      angle: fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
    });
    fc.assert(
      fc.property(expressionArbitrary, tapArbitrary, (root, { fontSize, radius, angle }) => {
        const layout = typesetExpression(root);
        for (const glyph of layout.glyphs) {
          const center = getBoxCenter(glyph.box);
          const point = {
            x: center.x + (radius * Math.cos(angle)) / fontSize,
            y: center.y + (radius * Math.sin(angle)) / fontSize,
          };
          const isNearest = layout.glyphs.every(
            (other) =>
              other === glyph ||
              getDistance(point, getBoxCenter(other.box)) > getDistance(point, center),
          );
          if (!isNearest) continue;
          expect(findTapTarget(root, layout, fontSize, point)).toEqual(getGlyphTarget(root, glyph));
        }
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});

describe('findNearestCaret', () => {
  it.each(['a‸ + b', '‸a + b', 'a + b‸', '2‸*x + 1', '2*x‸ + 1', 'f(x‸) = 1', '(a‸ - b)/c'])(
    'finds %s at its own position',
    (markedSource) => {
      const { root, caret } = parseCaret(markedSource);
      const layout = typesetExpression(root);
      const point = getBoxCenter(getCaretBox(root, layout, caret));
      const nearestCaret = findNearestCaret(root, layout, listCarets(root), point);
      expect(printCaret(root, nearestCaret!)).toBe(markedSource);
    },
  );

  it('takes a press on a sign as the gap between its terms', () => {
    const root = parseSource('a + b');
    const layout = typesetExpression(root);
    const point = getBoxCenter(layout.operators[0]!.box);
    expect(findNearestCaret(root, layout, listCarets(root), point)).toEqual({ path: '', index: 1 });
  });
});
