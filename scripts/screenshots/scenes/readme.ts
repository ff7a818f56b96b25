import { test, type Page } from '@playwright/test';
import { lightColors } from '../../../src/utils/palette';
import { getButton, getSuggestion } from '../../../test/e2e/support/app';
import { selectFormulaPart } from '../../../test/e2e/support/formula';
import { expectVerdict, getCurrentLine } from '../../../test/e2e/support/page';
import { choosePlot } from '../../../test/e2e/support/plot';
import { createSeedRecord, launchWithRecords } from '../../../test/e2e/support/seeding';
import { createHomeworkRecord } from '../records';
import { openTransformWithResults } from '../transformSheet';
import { createEmulator, DEFAULT_VARIANT } from '../variants';

const IMAGE_PATH = 'docs/images/screens.png';
const IMAGE_SIZE = { width: 1680, height: 892 };

async function saveSideBySide(page: Page, screenshots: readonly Buffer[]): Promise<void> {
  const images = screenshots.map(
    (screenshot) => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await page.setViewportSize(IMAGE_SIZE);
  await page.setContent(`<meta name="viewport" content="width=device-width"><style>
    body { display: flex; gap: 24px; margin: 24px; background: ${lightColors.gridMajor} }
    img { border-radius: 40px }
  </style>${images.join('')}`);
  await page.screenshot({ path: IMAGE_PATH, scale: 'css' });
}

test('the README’s picture', async ({ page }) => {
  const emulateVariant = await createEmulator(page);
  const screenshots: Buffer[] = [];

  async function captureScreen(): Promise<void> {
    await emulateVariant(DEFAULT_VARIANT);
    screenshots.push(await page.screenshot({ scale: 'css' }));
  }

  async function openSession(title: string): Promise<void> {
    await getButton(page, new RegExp(`^${title}, `)).tap();
  }

  await emulateVariant(DEFAULT_VARIANT);
  await launchWithRecords(page, [
    { ...createHomeworkRecord(), currentIndex: 3 },
    createSeedRecord('Partial fractions', ['(3*x + 5)/(x**2 + 4*x + 3)']),
    createSeedRecord('Intersections', ['4 - x**2 = x + 2']),
  ]);

  await openSession('Completing the square');
  await getButton(page, 'Dismiss the tip').tap();
  await expectVerdict(getCurrentLine(page), 'Checked');
  await selectFormulaPart(page, '«x**2 + 6*x + 9» = -5 + 9');
  await getSuggestion(page, 'Factor').waitFor();
  await captureScreen();

  await getButton(page, 'Back').tap();
  await openSession('Partial fractions');
  await openTransformWithResults(page);
  await captureScreen();

  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await openSession('Completing the square');
  await getButton(page, 'History').tap();
  await getButton(page, /^Step 5, .*Differs/).waitFor();
  await captureScreen();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await openSession('Intersections');
  await choosePlot(page);
  await getButton(page, 'Intersection (1, 3)').tap();
  await captureScreen();

  await saveSideBySide(await page.context().newPage(), screenshots);
});
