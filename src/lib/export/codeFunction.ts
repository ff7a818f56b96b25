import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren } from '../expression/path';
import { hasPlusMinus } from '../expression/plusMinus';
import { hasPlaceholder } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { createColumn } from '../expression/vectorCalculus';
import { OperationError, PLACEHOLDER_MESSAGE } from '../operations/operationError';

export type CodeLanguage = 'numpy' | 'c' | 'julia' | 'matlab';

/** The arguments of the engine's `printCode`. `expression` is `printPython` text. */
export interface CodeArguments {
  readonly expression: string;
  readonly name: string;
  readonly parameterNames: readonly string[];
  readonly language: CodeLanguage;
}

interface CodeFunction extends Pick<CodeArguments, 'name' | 'parameterNames'> {
  readonly body: Expression;
}

const DEFAULT_NAME = 'f';

/**
 * Reads `y = …`, `f(x, y) = …`, a plain expression, and a solved system, whose function returns a
 * column of the values. Throws `OperationError` for anything else.
 */
export function readCodeFunction(formula: Expression): CodeFunction {
  if (hasPlaceholder(formula)) throw new OperationError(PLACEHOLDER_MESSAGE);
  if (hasPlusMinus(formula)) throw new OperationError('A function has one value, and ± gives two');
  if (formula.kind === 'system') {
    const values = formula.children.map((equation) => readCodeFunction(equation).body);
    return { name: DEFAULT_NAME, parameterNames: [], body: createColumn(values) };
  }
  if (!isRelational(formula) && formula.kind !== 'definition') {
    return { name: DEFAULT_NAME, parameterNames: [], body: formula };
  }
  const isEquation = formula.kind !== 'relation' || formula.operators.join() === '=';
  const [head, body] = getChildren(expandNotation(formula));
  if (isEquation && body && (head?.kind === 'symbol' || head?.kind === 'undefinedCall')) {
    const parameters = getChildren(head);
    if (parameters.every((parameter) => parameter.kind === 'symbol')) {
      return { name: head.name, parameterNames: parameters.map(({ name }) => name), body };
    }
  }
  throw new OperationError('Select one side, or write the formula as y = … or f(x) = …');
}
