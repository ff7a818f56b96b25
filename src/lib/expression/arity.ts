import { getFunctionDefinition, type Arity } from './functionTable';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four'];

export function isNumericFunction(name: string): boolean {
  return getFunctionDefinition(name).isNumeric === true;
}

function getArity(name: string): Arity {
  return getFunctionDefinition(name).arity ?? [0, Infinity];
}

export function getMinimumArity(name: string): number {
  return getArity(name)[0];
}

function describeArity([minimum, maximum]: Arity): string {
  const noun = (maximum === Infinity ? minimum : maximum) === 1 ? 'argument' : 'arguments';
  if (minimum === maximum) return `${COUNT_WORDS[minimum]} ${noun}`;
  if (maximum === Infinity) return `at least ${COUNT_WORDS[minimum]} ${noun}`;
  const conjunction = maximum === minimum + 1 ? 'or' : 'to';
  return `${COUNT_WORDS[minimum]} ${conjunction} ${COUNT_WORDS[maximum]} ${noun}`;
}

/** Checks the functions that have a notation. SymPy checks the others when they are evaluated. */
export function findArityError(name: string, argumentCount: number): string | null {
  const arity = getArity(name);
  if (argumentCount >= arity[0] && argumentCount <= arity[1]) return null;
  return `${name} takes ${describeArity(arity)}`;
}
