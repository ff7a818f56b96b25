import { getRegionPaper } from './paper';

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('prints in the region %s on %s', (regionCode, expectedPaper) => {
  expect(getRegionPaper(regionCode)).toBe(expectedPaper);
});
