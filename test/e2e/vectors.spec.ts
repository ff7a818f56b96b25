import { test } from '@playwright/test';
import {
  applyTransform,
  chooseOperation,
  expectSource,
  getButton,
  getSuggestion,
  startSession,
} from './support/app';
import { selectKeypadTab, tapKeys } from './support/keypad';

test('a gradient is typed on the keypad and evaluated', async ({ page }) => {
  await startSession(page);
  await selectKeypadTab(page, 'Calculus');
  await tapKeys(page, 'Gradient', 'x', 'Squared', 'y', 'Done');
  await expectSource(page, '∇(x**2*y)');

  await applyTransform(page, 'Evaluate');
  await expectSource(page, 'Matrix([[2*x*y], [x**2]])');
});

test('a Lagrangian is differentiated by its velocity', async ({ page }) => {
  await startSession(page, 'm θ˙^2/2 + k cos θ');
  await chooseOperation(page, 'Transform', 'Differentiate');
  await page.getByTestId('math-field').first().tap();
  await tapKeys(page, 'Backspace', 'theta');
  await selectKeypadTab(page, 'Calculus');
  await tapKeys(page, 'Dot derivative');
  await getButton(page, 'Apply').tap();
  await expectSource(page, 'm*theta˙⟨t⟩');
});

test('a pendulum’s Lagrangian leads to its equation of motion', async ({ page }) => {
  await startSession(page, 'L = 1/2 m l^2 θ˙^2 + m g l cos θ');
  await getSuggestion(page, 'Euler–Lagrange equation').tap();
  await expectSource(page, 'm*l**2*theta˙˙⟨t⟩ + m*g*l*sin(theta⟨t⟩) = 0');
});
