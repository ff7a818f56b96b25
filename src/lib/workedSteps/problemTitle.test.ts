import { formatProblemTitle, readTask } from './problemTitle';

it.each([
  [{ verb: 'find', unknown: 'y' }, 'Solve for $y$'],
  [{ verb: 'factorise' }, 'Factorise'],
  [{ verb: 'what' }, null],
])('titles the instruction %j', (instruction, expected) => {
  expect(formatProblemTitle(instruction)).toBe(expected);
});

it.each([
  ['Solve for $y$', { unknown: 'y' }],
  ['Solve for $\\theta$ by factoring', { unknown: 'theta', methodId: 'factoring' }],
  ['Factorise fully', { methodId: 'factor' }],
  ['Question 4', {}],
])('reads the task of the title %j', (title, expected) => {
  expect(readTask(title)).toEqual(expected);
});
