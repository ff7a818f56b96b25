import { createExportFileName } from './exportFileName';

it.each([
  ['Completing the square', 'Completing-the-square-steps.py'],
  ['../../a/b\\c: "d"?\n#1 50%', 'a-b-c-d-1-50-steps.py'],
  ['Übung 数学', 'Übung-数学-steps.py'],
  ['fractions', 'fractions-steps.py'],
  ['❤️ ...', 'steps.py'],
])('names the export of %j', (title, expectedName) => {
  expect(createExportFileName(title, 'py')).toBe(expectedName);
});

it('stays within 255 bytes', () => {
  const fileName = createExportFileName('𝑥'.repeat(80), 'html');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
