import {
  chooseOperation,
  enterSource,
  getButton,
  getSheet,
  getSuggestion,
  startSession,
  submitOperation,
} from '../../../test/e2e/support/app';
import { getCenter, locatePart, startTouch } from '../../../test/e2e/support/formula';
import { getCurrentLine } from '../../../test/e2e/support/page';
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

test('a pendulum’s equation of motion, at once and by hand', async ({ page, captureState }) => {
  async function differentiate(variable: string): Promise<void> {
    await submitOperation(page, 'Transform', 'Differentiate', { 'With respect to': variable });
    await getCurrentLine(page).getByLabel(`Differentiate with respect to ${variable}`).waitFor();
  }
  const lagrangian = 'L = 1/2 m l^2 θ˙^2 + m g l cos θ';
  await startSession(page, lagrangian);
  await getSuggestion(page, 'Euler–Lagrange equation').waitFor();
  await captureState('lagrangian');

  await differentiate('θ');
  await getButton(page, 'New problem').tap();
  await enterSource(page, lagrangian);
  await differentiate('θ˙');
  await differentiate('t');
  await chooseOperation(page, 'Equation', 'Add or subtract an earlier line');
  await getSheet(page).getByRole('button', { name: 'Apply' }).waitFor();
  await captureState('sheet-earlier-line');

  await getButton(page, 'Apply').tap();
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureState('lagrangian-by-hand');
});
