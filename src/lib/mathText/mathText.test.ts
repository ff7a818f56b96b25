import { parseSource } from '../expression/parseSource';
import { speakMathText, splitIntoWords, splitMathText } from './mathText';

it('reads the input between dollar signs', () => {
  expect(splitMathText('Add $x^2$ here')).toEqual([
    { kind: 'text', text: 'Add ' },
    { kind: 'math', text: 'x^2', expression: parseSource('x**2') },
    { kind: 'text', text: ' here' },
  ]);
});

it('reads LaTeX between dollar signs', () => {
  expect(splitMathText('$\\frac{a}{b}$')).toMatchObject([{ expression: parseSource('a/b') }]);
});

it.each(['from $5 to $10', '$5-$10', 'a lone $', '$x +* 2$', '$$'])('keeps %s as text', (text) => {
  expect(splitMathText(text)).toEqual([{ kind: 'text', text }]);
});

it('reads an escaped dollar sign as text', () => {
  expect(splitMathText('\\$x\\$')).toEqual([{ kind: 'text', text: '$x$' }]);
});

it('speaks the mathematics in a text', () => {
  expect(speakMathText('Add $x^2$.')).toBe('Add x squared.');
});

it('keeps punctuation in one word with its formula', () => {
  const words = splitIntoWords(splitMathText('so ($a + b$), then'));
  expect(words.map((word) => word.map(({ text }) => text))).toEqual([
    ['so'],
    ['(', 'a + b', '),'],
    ['then'],
  ]);
});
