import type { SymbolDefinition } from '../derivation/model';
import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import type { DerivationStep } from '../page/derivation';
import { listScalarProperties } from '../symbols/assumptions';

interface StepAssumption {
  readonly symbol: Expression;
  /** Follows the symbol: "positive, integer" or "a 2×2 matrix". */
  readonly description: string;
}

function describeDefinition({ kind, assumptions, rows, cols }: SymbolDefinition): string {
  return kind === 'matrix'
    ? `a ${rows}×${cols} matrix`
    : listScalarProperties(assumptions).join(', ');
}

/** What a reader must know about the symbols of `step`. */
export function listStepAssumptions(step: DerivationStep): StepAssumption[] {
  return step.symbols.map((definition) => ({
    symbol: createSymbol(definition.name),
    description: describeDefinition(definition),
  }));
}
