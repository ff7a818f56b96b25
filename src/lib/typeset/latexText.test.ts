import { escapeLatexText } from './latexText';

const tex = String.raw;

it.each([
  ['commands and line breaks', '}\\input{a} 5%\n\n$_', tex`\}\textbackslash{}input\{a\} 5\% \$\_`],
  ['a doubled hyphen', '5--3', '5-{}-3'],
  ['mathematical signs', 'x² − π', tex`x\textsuperscript{2} \ensuremath{-} \ensuremath{\pi}`],
  ['a raised letter', '10ˣ', tex`10\textsuperscript{x}`],
  ['a cube root', '∛', tex`\ensuremath{\sqrt[3]{\phantom{x}}}`],
  ['words in any script', 'é Ответ λύση 答案', 'é Ответ λύση 答案'],
  ['half of an emoji', '\ud83d', '\ufffd'],
])('keeps %s as text', (_, text, expected) => {
  expect(escapeLatexText(text)).toBe(expected);
});
