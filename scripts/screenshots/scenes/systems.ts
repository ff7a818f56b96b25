import { enterSource, getButton, startSession } from '../../../test/e2e/support/app';
import { getCenter, locatePart, startTouch } from '../../../test/e2e/support/formula';
import { test } from '../sceneTest';

test('an equation is dragged onto another of its system', async ({ page, captureState }) => {
  await startSession(page, 'y = 2*x, x + y = 9');
  const start = await locatePart(page, '«y» = 2*x, x + y = 9');
  const target = await locatePart(page, 'y = 2*x, x + y = «9»');
  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: target.x });
  await touch.moveTo(target);
  await captureState('drag-equation');
});

test('an earlier line is dragged onto the current one', async ({ page, captureState }) => {
  await startSession(page, 'v = a*t');
  await getButton(page, 'New problem').tap();
  await enterSource(page, 'p = m*v');
  const target = await locatePart(page, 'p = m*«v»');
  const start = await getCenter(page.getByTestId('draggable-line'));
  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: start.x + 40 });
  await touch.moveTo(target);
  await captureState('drag-earlier-line');
});
