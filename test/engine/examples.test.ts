import { createExampleSnapshot, EXAMPLES } from '../../src/lib/document/examples';
import { createNodeEngine } from '../support/nodeEngine';
import { CHANGE_CONTEXT } from '../support/sessionFixtures';
import { checkPage, openSnapshot } from '../support/stepChecking';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

const EXPECTED_STATUSES: Record<string, string[]> = {
  Homework: ['checked', 'checked', 'none', 'differs', 'followsMistake', 'followsMistake'],
  'Completing the square': Array(7).fill('checked'),
  Projectile: ['none', 'none', 'checked', 'checked', 'none', 'checked', 'checked'],
};

it.each(EXAMPLES)('gives the lines of "$title" their intended verdicts', async (example) => {
  const editorStore = openSnapshot(createExampleSnapshot(example, CHANGE_CONTEXT));

  const verdicts = await checkPage(engine, editorStore);

  expect(verdicts.map(({ status }) => status)).toEqual(EXPECTED_STATUSES[example.title]);
});
