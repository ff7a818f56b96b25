import {
  chooseOperation,
  getButton,
  getSheet,
  getSuggestion,
  startSession,
  submitOperation,
} from '../../../test/e2e/support/app';
import { test } from '../sceneTest';
import { openTransformWithResults } from '../transformSheet';

test('Transform and the type menu', async ({ page, captureState }) => {
  await startSession(page, '(3x + 5)/(x^2 + 4x + 3) = 1');
  await getButton(page, 'Equation').tap();
  await captureState('sheet-type-menu');

  await getButton(page, 'Close').tap();
  await openTransformWithResults(page);
  await captureState('sheet-transform');

  await getButton(page, 'Close').tap();
  await chooseOperation(page, 'Transform', 'Integrate');
  await getSheet(page).getByRole('textbox').first().fill('2 +');
  await getButton(page, 'Apply').tap();
  await getSheet(page).getByRole('alert').waitFor();
  await captureState('sheet-form-error');
});

test('the sheets of a matrix', async ({ page, captureState }) => {
  await startSession(page, 'Matrix([[1, 2], [3, 4]])');
  await getButton(page, 'Symbols').tap();
  await captureState('sheet-symbols-empty');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Matrix').tap();
  await captureState('sheet-matrix');
});

test('a form whose operation fails', async ({ page, captureState }) => {
  await startSession(page, 'sin(1/x)');
  await chooseOperation(page, 'Transform', 'Series');
  await getButton(page, 'Apply').tap();
  await getSheet(page).getByRole('alert').waitFor();
  await captureState('sheet-form-failure');
});

test('Search and Symbols', async ({ page, captureState }) => {
  await startSession(page, 'sqrt(x^2) + theta y');
  await getButton(page, 'Search').tap();
  await captureState('sheet-search');

  await page.getByRole('searchbox').fill('qqqqq');
  await captureState('sheet-search-empty');

  await page.getByRole('searchbox').fill('expand');
  await getButton(page, /, expand:/).tap();
  await getButton(page, 'More options').tap();
  await captureState('sheet-function');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Symbols').tap();
  await getButton(page, /^Edit x/).tap();
  await page.getByRole('checkbox', { name: 'positive' }).tap();
  await page.getByRole('checkbox', { name: 'integer' }).tap();
  await captureState('sheet-symbol');

  await getButton(page, 'Save').tap();
  await captureState('sheet-symbols');

  await getButton(page, 'Add symbol').tap();
  await page.getByRole('radio', { name: 'Matrix' }).tap();
  await page.getByRole('textbox', { name: 'Rows' }).fill('101');
  await getButton(page, 'Save').tap();
  await captureState('sheet-symbol-error');
});

test('Substitute with several values', async ({ page, captureState }) => {
  await startSession(page, 's = u t + a t^2/2');
  await chooseOperation(page, 'Transform', 'Substitute');
  await getSheet(page).getByRole('textbox', { name: 'With', exact: true }).nth(2).fill('3/2');
  await captureState('sheet-substitute');
});

test('previews of two roots', async ({ page, captureState }) => {
  await startSession(page, '2x^2 + 3x - 1 = 0');
  await getSuggestion(page, 'Solve for x').waitFor();
  await getSuggestion(page, 'Solve for x').scrollIntoViewIfNeeded();
  await captureState('suggestion-two-roots');
});

test('a row operation', async ({ page, captureState }) => {
  await startSession(page, 'Matrix([[2, 1, -1], [-3, -1, 2], [-2, 1, 2]])');
  await chooseOperation(page, 'Matrix', 'Add a multiple of a row');
  await captureState('sheet-row-operation');

  await getButton(page, 'Apply').tap();
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureState('page-row-operation');
});

test('a Laplace transform', async ({ page, captureState }) => {
  await startSession(page, 't e^(-2t) + sin(3t)');
  await submitOperation(page, 'Transform', 'Laplace transform');
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureState('page-laplace');
});

test('a function with a long title', async ({ page, captureState }) => {
  await startSession(page, 'Derivative(u(x, y), x) + 2 Derivative(u(x, y), y) = 0');
  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill('differential equation');
  await captureState('sheet-search-results');

  await getButton(page, /, pdsolve:/).tap();
  await captureState('sheet-function-title');
});
