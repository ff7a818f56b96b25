import { parseSource } from '../expression/parseSource';
import { getDiffHighlights } from './diffMarks';

function listRegions(source: string, marks: string[]) {
  return getDiffHighlights(parseSource(source), marks, 'added').map(({ region }) => region);
}

it('merges adjacent terms and their signs', () => {
  expect(listRegions('a + b - c + d', ['#1', '1', '#2', '2'])).toEqual([
    { path: '', firstSlot: 2, lastSlot: 5 },
  ]);
});

it('keeps terms apart that an unchanged term separates', () => {
  expect(listRegions('a + b + c', ['0', '2'])).toHaveLength(2);
});

it('keeps the sides of a relation apart', () => {
  expect(listRegions('a = b', ['0', '1'])).toHaveLength(2);
});

it("highlights the exponent for a power's operator", () => {
  expect(listRegions('a**b', ['#1'])).toEqual([{ path: '1' }]);
});
