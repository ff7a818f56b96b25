import { readAsSource, readError } from '../../../test/support/typedInput';
import { TOO_DEEP_MESSAGE, TOO_LONG_MESSAGE, TOO_MANY_NODES_MESSAGE } from '../expression/limits';
import { InputParser } from './grammar/parser';

describe('parseInput limits', () => {
  it('refuses more than 50,000 characters', () => {
    expect(readError('1'.repeat(50_001)).message).toBe(TOO_LONG_MESSAGE);
  });

  it('refuses short text whose canonical source is too long', () => {
    expect(readError(`${'x!+'.repeat(4000)}x`).message).toBe(TOO_LONG_MESSAGE);
  });

  it('accepts 10,000 nodes', () => {
    const source = Array(9999).fill('x').join(' + ');
    expect(readAsSource(source)).toBe(source);
  });

  it('refuses 10,001 nodes', () => {
    expect(readError(Array(10_000).fill('x').join('+')).message).toBe(TOO_MANY_NODES_MESSAGE);
  });

  it('accepts a depth of 100', () => {
    const source = `${'sin('.repeat(99)}x${')'.repeat(99)}`;
    expect(readAsSource(source)).toBe(source);
  });

  it('refuses LaTeX with too many nodes', () => {
    expect(readError(`$${'x+'.repeat(10_000)}x$`).message).toBe(TOO_MANY_NODES_MESSAGE);
  });

  it('refuses a depth of 101', () => {
    expect(readError(`${'sin('.repeat(100)}x`).message).toBe(TOO_DEEP_MESSAGE);
  });

  it('refuses nested brackets in LaTeX at the bracket that is too deep', () => {
    const error = readError(`\\frac{1}{${'('.repeat(20_000)}}`);
    expect(error).toMatchObject({ message: TOO_DEEP_MESSAGE, start: 308, markedText: '(' });
  });

  it('accepts a LaTeX polynomial of 9,996 nodes with subscripts', () => {
    const latex = `$${Array(1999).fill('2x_{1}^{2}').join('+')}$`;
    expect(readAsSource(latex)).toBe(Array(1999).fill('2*x_1**2').join(' + '));
  });

  it('does not count blank lines as parts', () => {
    expect(readAsSource(`x${'\n'.repeat(30_000)}+1`)).toBe('x + 1');
  });

  it('refuses a chain of suffixes before reading the rest', () => {
    const error = readError(`A${'.T'.repeat(400)} + )`);
    expect(error.message).toBe(TOO_DEEP_MESSAGE);
  });

  it('refuses words that split into too many letters', () => {
    expect(readError(`${'xyz+'.repeat(4000)}x`).message).toBe(TOO_MANY_NODES_MESSAGE);
  });

  it.each([
    ['evaluations', '[', ']_{x=0}^1', TOO_MANY_NODES_MESSAGE],
    ['congruences', String.raw`\{a\equiv b\pmod{`, '}, 0\\}', TOO_MANY_NODES_MESSAGE],
  ])('refuses nested %s, which double at each level', (_name, opening, closing, message) => {
    expect(readError(`${opening.repeat(40)}x${closing.repeat(40)}`).message).toBe(message);
  });

  it('reads image sets nested 40 deep', () => {
    const latex = `${'\\{'.repeat(40)}n${'\\mid n\\in S\\}'.repeat(40)}`;
    expect(readAsSource(latex)).toBe(`${'ImageSet(Lambda(n, '.repeat(40)}n${'), S)'.repeat(40)}`);
  });

  it('refuses a function of so many variables that its source passes the length limit', () => {
    const terms = Array.from({ length: 500 }, (_, index) => `∂y/∂x_${index}`);
    expect(readError(terms.join('+')).message).toBe(TOO_LONG_MESSAGE);
  });

  it('reports a stack overflow in the parser as too deep', () => {
    const recurse = (): never => recurse();
    jest.spyOn(InputParser.prototype, 'parsePrimary').mockImplementationOnce(recurse);
    expect(readError('x').message).toBe(TOO_DEEP_MESSAGE);
  });

  it.each([
    '(',
    '[',
    '-',
    'x^',
    'x/',
    '√',
    '|',
    '∫',
    'sin ',
    'log_{',
    'd/dx ',
    '\\sqrt{',
    'x\\over ',
    '\\left(',
    '\\{',
  ])('refuses %j repeated 4,000 times without overflowing the stack', (unit) => {
    expect(readError(`${unit.repeat(4000)}x`).message).toMatch(/nested too deeply|too many parts/);
  });
});
