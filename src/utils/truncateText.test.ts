import { truncateText } from './truncateText';

it('keeps text that fits', () => {
  expect(truncateText('🙂🙂🙂', 3)).toBe('🙂🙂🙂');
});

it.each([
  ['a family', '👨‍👩‍👧‍👦'],
  ['a skin tone', '👍🏽'],
  ['a flag', '🇺🇦'],
  ['a flag with tags', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['a keycap', '1️⃣'],
  ['a letter and its accent', 'e\u0301'],
])('never splits %s', (_description, character) => {
  const length = [...character].length;
  for (let maxLength = length + 1; maxLength <= 2 * length; maxLength += 1) {
    expect(truncateText(character.repeat(3), maxLength)).toBe(`${character}…`);
  }
});
