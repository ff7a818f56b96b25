import { createDefaultTitle, createMarkedTitle, findTitleError } from './titles';

describe('findTitleError', () => {
  it.each(['x', 'x'.repeat(80), '🙂'.repeat(80), ` ${'x'.repeat(80)}\n`])('accepts %j', (title) => {
    expect(findTitleError(title)).toBeNull();
  });

  it.each(['', ' \t\n', '\u0000'])('refuses the blank title %j', (title) => {
    expect(findTitleError(title)).toBe('Enter a title');
  });

  it('names the length of a title that is too long', () => {
    expect(findTitleError('x'.repeat(81))).toBe('Use up to 80 characters; this has 81');
  });
});

it('numbers a default title after the highest one in use', () => {
  expect(createDefaultTitle(['Session 2', 'Limits', 'Session 10'])).toBe('Session 11');
});

describe('createMarkedTitle', () => {
  it('numbers a title that is in use', () => {
    expect(createMarkedTitle('A', 'copy', ['Copy of A', 'Copy 2 of A'])).toBe('Copy 3 of A');
  });

  it('replaces the mark of a title that has one', () => {
    expect(createMarkedTitle('Copy 2 of A', 'fileCopy', [])).toBe('Copy from a file: A');
  });

  it('keeps the mark of a title that must be shortened', () => {
    expect(createMarkedTitle('🙂'.repeat(80), 'copy', [])).toBe(`Copy of ${'🙂'.repeat(71)}…`);
  });
});
