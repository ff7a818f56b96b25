import { formatSummarySuffix } from './functionSummary';

it.each([
  ['Solve a partial differential equation', 'Solve a partial differential equation'],
  ['Absolute value', 'The absolute value'],
])('leaves out a summary that repeats the title "%s"', (title, summary) => {
  expect(formatSummarySuffix({ title, summary })).toBe('');
});

it('keeps a summary that says more than the title', () => {
  const definition = { title: 'Expand', summary: 'Multiply out products and powers' };

  expect(formatSummarySuffix(definition)).toBe(' · Multiply out products and powers');
});
