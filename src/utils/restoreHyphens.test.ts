import { restoreHyphens } from './restoreHyphens';

it.each([
  ['5-', '5—', '5--'],
  ['5--', '5—', '5--'],
  ['5-3', '5—3', '5--3'],
])('restores the hyphens when %s becomes %s', (previousText, text, expected) => {
  expect(restoreHyphens(previousText, text)).toBe(expected);
});

it.each([
  ['5', '5—'],
  ['', '5 — 3'],
  ['5-', '5-—'],
  ['5—', '5—3'],
])('keeps a dash that replaced no hyphen when %s becomes %s', (previousText, text) => {
  expect(restoreHyphens(previousText, text)).toBe(text);
});
