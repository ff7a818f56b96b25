import type {
  DependentVariableNode,
  DerivativeMark,
  PrimedCallNode,
} from '../../expression/expression';
import {
  createElement,
  createNumeral,
  createOperator,
  createParenthesized,
  type MathmlNode,
} from '../mathml';
import { Precedence, type Notation, type Operand } from '../notation';
import { buildGroup } from './brackets';
import { buildSymbol, createName, type NameMarks } from './name';
import { applyToArguments } from './specialFunction';

/** By order, from 1. A higher order is written as a number in brackets. */
const PRIMES = ['′', '″', '‴'];
const DOTS = ['˙', '¨'];

function createPrimes(order: number): MathmlNode {
  const primes = PRIMES[order - 1];
  return primes ? createOperator(primes, 'ORD') : createParenthesized(createNumeral(String(order)));
}

function createNameMarks({ style, order }: DerivativeMark): NameMarks {
  const accent = style === 'dot' ? DOTS[order - 1] : undefined;
  return accent ? { accent } : { superscript: createPrimes(order) };
}

export function buildDependentVariable({ name, mark }: DependentVariableNode): Notation {
  return buildSymbol(name, mark ? createNameMarks(mark) : undefined);
}

export function buildPrimedCall({ children }: Operand, { name, mark }: PrimedCallNode): Notation {
  return applyToArguments(createName(name, createNameMarks(mark)), children);
}

export function buildPrimedGroup(group: Operand, order: number): Notation {
  const mathml = createElement('msup', [buildGroup(group).mathml, createPrimes(order)]);
  return { mathml, precedence: Precedence.factor };
}
