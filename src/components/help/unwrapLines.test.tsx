import { unwrapLines } from './unwrapLines';

it('joins the lines of a paragraph', () => {
  expect(unwrapLines('Permission is\n  hereby granted')).toBe('Permission is hereby granted');
});

it('keeps the blank line between paragraphs', () => {
  expect(unwrapLines('First.\n\nSecond.')).toBe('First.\n\nSecond.');
});

it.each(['b.', '2.', '(b)', '*'])('keeps the line break before the list marker %s', (marker) => {
  expect(unwrapLines(`disclaimer.\n  ${marker} Neither`)).toBe(`disclaimer.\n${marker} Neither`);
});
