import {
  getFormulaBox,
  getNearbyRegion,
  INITIAL_VIEWPORT,
  revealBox,
  zoomViewport,
} from './viewport';

const area = { x: 10, y: 10, width: 300, height: 200 };
const smallFrame = { width: 100, height: 40, area };
const wideFrame = { ...smallFrame, width: 1000 };

describe('getFormulaBox', () => {
  it('left-aligns a formula that fits, whatever the scroll offset', () => {
    const box = getFormulaBox(smallFrame, { zoom: 1, scrollX: 50, scrollY: 50 });
    expect(box).toEqual({ x: 10, y: 90, width: 100, height: 40 });
  });

  it('shows the start of a formula that does not fit', () => {
    expect(getFormulaBox(wideFrame, INITIAL_VIEWPORT).x).toBe(area.x);
  });

  it('stops scrolling at the end of the formula', () => {
    const box = getFormulaBox(wideFrame, { zoom: 1, scrollX: 5000, scrollY: 0 });
    expect(box.x + box.width).toBe(area.x + area.width);
  });
});

describe('getNearbyRegion', () => {
  const tallFrame = { ...smallFrame, height: 40_000 };

  it('extends beyond both ends of the visible part', () => {
    const { y, height } = getNearbyRegion(tallFrame, { zoom: 1, scrollX: 0, scrollY: 20_399 });
    expect([y, y + height]).toEqual([19_600, 21_200]);
  });

  it('is in points at zoom 1', () => {
    expect(getNearbyRegion(tallFrame, { zoom: 0.5, scrollX: 0, scrollY: 10_000 }).y).toBe(19_600);
  });
});

describe('zoomViewport', () => {
  it('keeps the point between the fingers in position', () => {
    const viewport = zoomViewport(wideFrame, INITIAL_VIEWPORT, 2, { x: 210, y: 100 });
    expect(getFormulaBox(wideFrame, viewport).x + 2 * 200).toBe(210);
  });

  it('limits the zoom', () => {
    expect(zoomViewport(smallFrame, INITIAL_VIEWPORT, 100, { x: 0, y: 0 }).zoom).toBe(4);
  });
});

describe('revealBox', () => {
  it('scrolls just far enough to show the box', () => {
    const box = { x: 600, y: 0, width: 20, height: 40 };
    expect(revealBox(wideFrame, INITIAL_VIEWPORT, box).scrollX).toBe(320);
  });

  it('does not scroll to a box that is in view', () => {
    const viewport = { zoom: 1, scrollX: 500, scrollY: 0 };
    expect(revealBox(wideFrame, viewport, { x: 600, y: 0, width: 20, height: 40 })).toEqual(
      viewport,
    );
  });
});
