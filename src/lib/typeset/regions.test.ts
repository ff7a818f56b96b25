import { parseSource } from '../expression/parseSource';
import { getRegionBoxes, getRegionGlyphs, type Region } from './regions';
import { typesetExpression } from './typesetExpression';

/** The owner of each glyph in `region`: a path, or `path#index` for an operator. */
function listOwners(source: string, region: Region): string[] {
  return getRegionGlyphs(typesetExpression(parseSource(source)), region).map(
    ({ path, operatorIndex }) => (operatorIndex === null ? path : `${path}#${operatorIndex}`),
  );
}

describe('getRegionGlyphs', () => {
  it('excludes the sign before a term', () => {
    expect(listOwners('a - b + c', { path: '1' })).toEqual(['1']);
  });

  it('includes the leading sign of a range of terms', () => {
    const region = { path: '', range: { start: 1, end: 3 } };
    expect(listOwners('a - b + c', region)).toEqual(['#1', '1', '#2', '2']);
  });

  it('excludes the dot before a range of factors', () => {
    const region = { path: '', range: { start: 1, end: 3 } };
    expect(listOwners('2*3*4', region)).toEqual(['1', '#2', '2']);
  });

  it('does not treat path 10 as a descendant of path 1', () => {
    expect(listOwners('x + '.repeat(11) + 'y', { path: '1' })).toEqual(['1']);
  });

  it('excludes the children from a notation region', () => {
    expect(listOwners('Abs(x)', { path: '', isNotationOnly: true })).toEqual(['', '']);
  });
});

describe('getRegionBoxes', () => {
  it('covers a range with one box that starts at its sign', () => {
    const layout = typesetExpression(parseSource('a - b + c'));
    const boxes = getRegionBoxes(layout, { path: '', range: { start: 1, end: 3 } });
    expect(boxes.map((box) => box.x)).toEqual([layout.operators[0]!.box.x]);
  });

  it('covers a wrapped range with one box per line', () => {
    const layout = typesetExpression(parseSource('a + b + c + d + x + y'), { maxWidthEm: 8 });
    expect(getRegionBoxes(layout, { path: '', range: { start: 1, end: 6 } })).toHaveLength(2);
  });

  it('returns no box for a path that is not in the layout', () => {
    expect(getRegionBoxes(typesetExpression(parseSource('x')), { path: '3.1' })).toEqual([]);
  });
});
