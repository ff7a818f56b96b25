import { createDefaultTitle, createUniqueTitle, findTitleError } from './titles';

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

describe('createUniqueTitle', () => {
  it('numbers a title that is in use', () => {
    expect(createUniqueTitle('A', ' copy', ['A copy', 'A copy 2'])).toBe('A copy 3');
  });

  it('shortens the base title to fit the suffix', () => {
    expect(createUniqueTitle('🙂'.repeat(80), ' copy', [])).toBe(`${'🙂'.repeat(75)} copy`);
  });
});
