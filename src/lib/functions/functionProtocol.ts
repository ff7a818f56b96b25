import type { TransformResult } from '../operations/transformProtocol';

/** Why SymPy rejected an argument. */
export type ArgumentFault = 'integer' | 'index' | 'shape' | 'convergence' | 'type';

export type FunctionResult = TransformResult | { readonly argumentFault: ArgumentFault };

export interface FunctionArguments {
  /** The function's name in the catalog. */
  readonly name: string;
  /** Calls of that function as `printPython` text. The result has one entry for each. */
  readonly calls: readonly string[];
}
