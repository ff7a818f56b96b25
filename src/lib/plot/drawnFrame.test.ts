import { TEST_FRAME } from '../../../test/support/plotFixtures';
import { canReuseDrawing, createDrawnFrame, getDrawingTransform, OVERSCAN } from './drawnFrame';
import { panViewport, zoomViewport } from './viewport';

const DRAWN_FRAME = createDrawnFrame(TEST_FRAME);

const panFrame = (x: number) => ({ ...TEST_FRAME, ...panViewport(TEST_FRAME, { x, y: 0 }) });

it('moves a drawing with a pan', () => {
  expect(getDrawingTransform(DRAWN_FRAME, panFrame(30))).toEqual({
    offset: { x: expect.closeTo(30), y: 0 },
    magnification: 1,
  });
});

it('reuses a drawing until a pan passes its edge', () => {
  const frames = [OVERSCAN - 1, OVERSCAN + 1].map(panFrame);
  expect(frames.map((frame) => canReuseDrawing(DRAWN_FRAME, frame))).toEqual([true, false]);
});

it.each([0.5, 2])('does not reuse a drawing after a zoom by %d', (factor) => {
  const frame = { ...TEST_FRAME, ...zoomViewport(TEST_FRAME, factor, { x: 200, y: 200 }) };
  expect(canReuseDrawing(DRAWN_FRAME, frame)).toBe(false);
});
