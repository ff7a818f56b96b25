import { File, Paths } from 'expo-file-system';
import { cleanCache } from './cleanCache';
import { createShareService } from './sharing/shareService';

jest.mock('../../generated/engine.html', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ hash: 'current' }) } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

it('deletes a shared file', async () => {
  await createShareService().shareFile({ fileName: 'a.txt', mimeType: 'text/plain', content: 'x' });
  const file = new File(jest.requireMock('expo-sharing').shareAsync.mock.lastCall[0]);
  expect(file.exists).toBe(true);
  cleanCache();
  expect(file.exists).toBe(false);
});

it.each([
  ['the engine page of an earlier version', 'ExponentAsset-earlier.html'],
  ['an export of version 1.2.0', 'Homework-steps.py'],
])('deletes %s', (_, name) => {
  const file = createCachedFile(name);
  cleanCache();
  expect(file.exists).toBe(false);
});

it.each([
  ['the current engine page', 'ExponentAsset-current.html'],
  ['a font', 'ExponentAsset-font.ttf'],
])('keeps %s', (_, name) => {
  const file = createCachedFile(name);
  cleanCache();
  expect(file.exists).toBe(true);
});
