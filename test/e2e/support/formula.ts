import { expect, type Locator, type Page } from '@playwright/test';
import { fitFormulaOnCanvas } from '../../../src/components/canvas/canvasMetrics';
import { CANVAS_INDENT } from '../../../src/components/page/pageMetrics';
import { getCaretBox } from '../../../src/lib/edits/caretGeometry';
import { extendSelection } from '../../../src/lib/edits/extendSelection';
import { getParentSelection } from '../../../src/lib/edits/navigation';
import {
  areSelectionsEqual,
  getSelectedExpression,
  type Selection,
} from '../../../src/lib/edits/selection';
import { getChildPath } from '../../../src/lib/expression/path';
import type { Expression } from '../../../src/lib/expression/expression';
import type { FormulaLayout } from '../../../src/lib/typeset/layout';
import { getRegionGlyphs } from '../../../src/lib/typeset/regions';
import { speakExpression } from '../../../src/lib/speech/speakExpression';
import { getBoxCenter, type Box, type Point } from '../../../src/utils/geometry';
import { parseCaret, parseOperator, parseSelection } from '../../support/markedSource';
import { getButton } from './app';

// Positions are given as marked source (see markedSource.ts) of the formula on screen.

const LONG_PRESS_DURATION_MS = 600;
const DRAG_STEP_COUNT = 8;

export function getFormula(page: Page): Locator {
  return page.getByTestId('formula').filter({ visible: true });
}

/** The element's box, once it has stopped moving. */
export async function getStableBox(locator: Locator): Promise<Box> {
  let box: Box | null = null;
  await expect(async () => {
    const previousBox = box;
    box = await locator.boundingBox();
    expect(box).not.toBeNull();
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [60] });
  return box!;
}

/** Converts the point that `choosePoint` picks in the layout of `root` to page coordinates. */
async function locatePoint(
  page: Page,
  root: Expression,
  choosePoint: (layout: FormulaLayout) => Point,
): Promise<Point> {
  await expect(getFormula(page)).toHaveAccessibleName(speakExpression(root));
  await expect(page.getByTestId('double-tap-guard').filter({ visible: true })).toHaveCount(0);
  const box = await getStableBox(getFormula(page));
  const canvas = page.getByTestId('canvas').filter({ visible: true });
  const { width } = (await canvas.boundingBox())!;
  const hasEqualsSign = (await canvas.getByTestId('equals-sign').count()) > 0;
  const bounds = { width, maxHeight: Infinity, indent: CANVAS_INDENT };
  const { layout } = fitFormulaOnCanvas(root, bounds, hasEqualsSign);
  const { x, y } = choosePoint(layout);
  const fontSize = box.width / layout.width;
  return { x: box.x + x * fontSize, y: box.y + y * fontSize };
}

function findFirstGlyph(layout: FormulaLayout, selection: Selection) {
  return getRegionGlyphs(layout, selection).find((glyph) => glyph.operatorIndex === null)!;
}

/** The centre of the first glyph of the part marked in `x + «y»`. */
export function locatePart(page: Page, markedSource: string): Promise<Point> {
  const { root, selection } = parseSelection(markedSource);
  return locatePoint(page, root, (layout) => getBoxCenter(findFirstGlyph(layout, selection).box));
}

/** The position marked in `a‸ + b`. */
export function locateCaret(page: Page, markedSource: string): Promise<Point> {
  const { root, caret } = parseCaret(markedSource);
  return locatePoint(page, root, (layout) => getBoxCenter(getCaretBox(root, layout, caret)));
}

/** Taps once on the first glyph of the marked part. */
export async function tapFormulaPart(page: Page, markedSource: string): Promise<void> {
  const { x, y } = await locatePart(page, markedSource);
  await page.touchscreen.tap(x, y);
}

/** Taps the operator marked in `a ‹+› b`. */
export async function tapOperator(page: Page, markedSource: string): Promise<void> {
  const { root, position } = parseOperator(markedSource);
  const { x, y } = await locatePoint(page, root, ({ operators }) => {
    const { box } = operators.find(
      ({ path, index }) => path === position.path && index === position.index,
    )!;
    return getBoxCenter(box);
  });
  await page.touchscreen.tap(x, y);
}

/** Taps, widens and extends until the marked part is selected. Nothing may be selected before. */
export async function selectFormulaPart(page: Page, markedSource: string): Promise<void> {
  const { root, selection } = parseSelection(markedSource);
  const { path, range } = selection;
  const firstNode = { path: range ? getChildPath(path, range.start) : path };
  let current: Selection | null = null;
  const { x, y } = await locatePoint(page, root, (layout) => {
    const glyph = findFirstGlyph(layout, firstNode);
    current = { path: glyph.path };
    return getBoxCenter(glyph.box);
  });
  await page.touchscreen.tap(x, y);
  for (; !areSelectionsEqual(current, firstNode); current = getParentSelection(root, current)) {
    await getButton(page, 'Widen').tap();
  }
  for (
    ;
    !areSelectionsEqual(current, selection);
    current = extendSelection(root, current!, 'end')
  ) {
    await getButton(page, 'Extend right').tap();
  }
  await expectSelection(page, markedSource);
}

export async function expectSelection(page: Page, markedSource: string): Promise<void> {
  const { root, selection } = parseSelection(markedSource);
  const part = getSelectedExpression(root, selection);
  const spokenPart = part === root ? 'Whole formula' : speakExpression(part);
  await expect(getFormula(page)).toHaveAttribute('aria-valuetext', `${spokenPart}, selected`);
}

export async function expectNoSelection(page: Page): Promise<void> {
  await expect(getFormula(page)).toHaveAttribute('aria-valuetext', 'Nothing selected');
}

interface Touch {
  /** Moves each finger in a straight line to its new position. */
  moveTo(...points: Point[]): Promise<void>;
  release(): Promise<void>;
}

/** Puts one finger on each of `points`. Playwright's touchscreen can only tap. */
export async function startTouch(page: Page, ...points: Point[]): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let currentPoints = points;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: points });
  return {
    async moveTo(...targets) {
      for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
        const touchPoints = currentPoints.map(({ x, y }, index) => ({
          x: x + ((targets[index]!.x - x) * step) / DRAG_STEP_COUNT,
          y: y + ((targets[index]!.y - y) * step) / DRAG_STEP_COUNT,
        }));
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      currentPoints = targets;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragTouch(page: Page, from: Point, to: Point): Promise<void> {
  const touch = await startTouch(page, from);
  await touch.moveTo(to);
  await touch.release();
}

/** Long-presses the position marked in `a‸ + b`. */
export async function longPressGap(page: Page, markedSource: string): Promise<void> {
  const touch = await startTouch(page, await locateCaret(page, markedSource));
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}

export async function getCenter(locator: Locator): Promise<Point> {
  return getBoxCenter(await getStableBox(locator));
}
