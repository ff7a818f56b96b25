import { readAsSource } from '../../../../test/support/typedInput';
import { parseInput } from '../parseInput';

describe('an exercise', () => {
  it.each([
    'a. 2x+3=7',
    '(2) 2x+3=7',
    '② 2x+3=7',
    'Q1 2x+3=7',
    'Question 3: Solve 2x+3=7',
    '1. (a) 2x+3=7',
    '• 2x+3=7',
    'Solve for x. 2x+3=7',
    'Determine x: 2x+3=7',
    'Show that 2x+3=7',
    'Expand and simplify fully 2x+3=7',
    'If 2x+3=7, find x',
    'Solve: 2x+3=7 [2]',
    '“2x+3=7”',
    '2x + 3 = 7 (2 marks)',
    '2x + 3 = 7 [1 point]',
    '2x + 3 = 7 ...(ii)',
    'Q2. Find the value of x if 2x + 3 = 7',
    String.raw`$2x + 3 = 7 \quad (1)$`,
  ])('loses its number, instruction and marks in %j', (input) => {
    expect(readAsSource(input)).toBe('2*x + 3 = 7');
  });

  it.each([
    '1. x+y=3\n2. x-y=1',
    '1) x+y=3\n2) x-y=1',
    '(1) x+y=3\n(2) x-y=1',
    '(a) x+y=3\n(b) x-y=1',
    'x+y=3 (1)\nx-y=1 (2)',
    'x+y=3 ①\nx-y=1 ②',
  ])('is a system in %j', (input) => {
    expect(readAsSource(input)).toBe('x + y = 3, x - y = 1');
  });

  it.each([
    ['(2) - x', '(2) - x'],
    ['(a) mod 3', 'Mod(a, 3)'],
    ['y = 3(1)', 'y = 3*(1)'],
    ['y = sin (1)', 'y = sin(1)'],
    ['y = x + (1)', 'y = x + (1)'],
    [String.raw`(2) \cdot 3`, '(2)*3'],
  ])('keeps the bracket of %j, which is no label', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['1. Solve 2x=4\n2. Factor x^2-1', ['2x=4', 'x^2-1']],
    ['Solve the following:\n(a) 2x=4 (2 marks)\n(b) 3y=9', ['2x=4', '3y=9']],
    ['a) 2x=4, b) 3x=9 c) x=1', ['2x=4', '3x=9', 'x=1']],
    ['1. $\\frac{x}{2}=4$\n2. $x^2=9$', ['$\\frac{x}{2}=4$', '$x^2=9$']],
    ['1. 2x=4', undefined],
    ['x+y=3 (1)\nx-y=1 (2)', undefined],
  ])('%j has the items %j', (input, items) => {
    expect(parseInput(input, new Set()).items).toEqual(items);
  });

  it.each([
    ['Solve for y: 3x+2y=8', { verb: 'solve', unknown: 'y' }],
    ['3x+2y=8 for y', { verb: 'solve', unknown: 'y' }],
    ['Find x if 2x=10', { verb: 'find', unknown: 'x' }],
    ['2. Factorise (x+1)^2-9', { verb: 'factorise' }],
    ['x + 1', undefined],
  ])('%j has the instruction %j', (input, instruction) => {
    expect(parseInput(input, new Set()).instruction).toEqual(instruction);
  });
});
