import { findRelationColumn } from './relationColumn';

it('is the widest left side if every row fits', () => {
  expect(
    findRelationColumn(
      [
        { left: 2, right: 3 },
        { left: 20, right: 5 },
      ],
      30,
    ),
  ).toBe(20);
});

it('leaves half of the width to a right side that must wrap', () => {
  expect(
    findRelationColumn(
      [
        { left: 2, right: 40 },
        { left: 20, right: 5 },
      ],
      30,
    ),
  ).toBe(2);
});
