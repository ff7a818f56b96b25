import type { Expression } from '../expression/expression';
import { listScalarProperties } from '../symbols/assumptions';
import type { StepDraft, SymbolDefinition } from './model';

function describeSymbol({ name, kind, assumptions, rows, cols }: SymbolDefinition): string {
  if (kind === 'matrix') return `Declare ${name} as a ${rows}×${cols} matrix`;
  const properties = listScalarProperties(assumptions);
  if (properties.length === 0) return `Make ${name} a plain symbol`;
  const phrase = properties.join(', ').replace(/, (\w+)$/, ' and $1');
  return `Assume ${name} is ${phrase === 'integer' ? 'an integer' : phrase}`;
}

export function createSymbolDraft(expression: Expression, symbol: SymbolDefinition): StepDraft {
  return {
    expression,
    label: describeSymbol(symbol),
    operation: { name: 'assume', claimsEquivalence: false },
    addedSymbols: [symbol],
  };
}

export function createSymbolRemovalDraft(expression: Expression, name: string): StepDraft {
  return {
    expression,
    label: `Make ${name} a plain symbol`,
    operation: { name: 'assume', claimsEquivalence: false },
    removedSymbolNames: [name],
  };
}

export function createConditionRemovalDraft(expression: Expression, condition: string): StepDraft {
  return {
    expression,
    label: 'Remove a condition',
    operation: { name: 'removeCondition', claimsEquivalence: false },
    removedConditions: [condition],
  };
}
