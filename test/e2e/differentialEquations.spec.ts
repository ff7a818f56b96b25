import { expect, test } from '@playwright/test';
import { chooseOperation, expectSource, getButton, startSession } from './support/app';
import { expectVerdict, getCurrentLine } from './support/page';
import { choosePlot, getPlot } from './support/plot';

test('a damped spring is solved as typed, checked and plotted', async ({ page }) => {
  await startSession(page, "q'' + 2q' + 5q = 0, q(0) = 1, q'(0) = 0");
  await getButton(page, /^Solve for q\(t\):/).tap();

  await expectSource(page, 'q⟨t⟩ = e**(-t)*(cos(2*t) + sin(2*t)/2)');
  await expect(getCurrentLine(page)).toContainText('Solve for q(t)');
  await expectVerdict(getCurrentLine(page), /^Checked/);
  await expect(page.getByText('Solved', { exact: true })).toBeVisible();

  await choosePlot(page);
  await expect(getPlot(page)).toHaveAccessibleName(/Maximum \(0, 1\)/);
});

test('Solve needs no form, and its general solution plots with sliders', async ({ page }) => {
  await startSession(page, "y'' + 4y = 0");
  await chooseOperation(page, 'Transform', 'Solve');
  await expectSource(page, 'y⟨x⟩ = C_1*cos(2*x) + C_2*sin(2*x)');

  await choosePlot(page);
  await expect(page.getByRole('slider')).toHaveCount(2);
});
