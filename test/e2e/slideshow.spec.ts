import { expect, test, type Page } from '@playwright/test';
import { getButton } from './support/app';
import { createSeedRecord, openRecord, readStoredSession } from './support/seeding';

const FIVE_STEPS = createSeedRecord('Lesson', [
  'x + x',
  '2*x',
  '2*x + 2',
  '2*(x + 1)',
  '2*(1 + x)',
]);

function withSpeed(slideshowSecondsPerStep: number) {
  return { ...FIVE_STEPS, session: { ...FIVE_STEPS.session, slideshowSecondsPerStep } };
}

async function playSlideshow(page: Page) {
  await getButton(page, 'History').tap();
  await getButton(page, 'Play slideshow').tap();
}

async function openSlowSlideshow(page: Page) {
  await openRecord(page, withSpeed(10));
  await playSlideshow(page);
}

async function expectSlide(page: Page, stepIndex: number) {
  await expect(page.getByTestId('slide')).toHaveAccessibleName(new RegExp(`^Step ${stepIndex}, `));
}

test('acceptance: five steps at 1 s per step play in 5 s', async ({ page }) => {
  await page.clock.install();
  await openRecord(page, withSpeed(1));
  await playSlideshow(page);
  await expect(getButton(page, 'Play')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await getButton(page, 'Play').tap();

  for (let stepIndex = 1; stepIndex <= 5; stepIndex += 1) {
    await expectSlide(page, stepIndex);
    await page.clock.runFor(900);
    await expectSlide(page, stepIndex);
    await expect(getButton(page, 'Pause')).toBeVisible();
    await page.clock.runFor(100);
  }
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('the speed is saved with the session', async ({ page }) => {
  await openSlowSlideshow(page);

  await page.getByRole('slider', { name: 'Seconds per step' }).tap({ position: { x: 2, y: 22 } });

  await expect(page.getByText('0.5 s per step')).toBeVisible();
  await expect
    .poll(async () => (await readStoredSession(page, FIVE_STEPS.session.id))?.session)
    .toMatchObject({ slideshowSecondsPerStep: 0.5 });
});

test('a swipe to the left shows the next step', async ({ page }) => {
  await openSlowSlideshow(page);
  await getButton(page, 'Pause').tap();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();

  await expectSlide(page, 2);
});

test('the controls fade while it plays, and return when it is paused', async ({ page }) => {
  await openSlowSlideshow(page);
  const controls = page.getByTestId('slideshow-controls');
  await expect(controls).toHaveCSS('opacity', '0.15');

  await getButton(page, 'Pause').tap();

  await expect(controls).toHaveCSS('opacity', '1');
});

test('the red and the green fade once the change has played', async ({ page }) => {
  await openSlowSlideshow(page);
  await getButton(page, 'Pause').tap();

  await getButton(page, 'Next step').tap();

  const diffs = page.getByTestId('slide-diff');
  await expect(diffs).toHaveCount(2);
  await expect(diffs.first()).toHaveCSS('opacity', '0');
  await expect(diffs.last()).toHaveCSS('opacity', '0');
});
