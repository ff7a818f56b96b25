import type { Expression } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';

type Dependencies = Map<string, Set<string>>;

/** Collects the variables that each differentiated symbol depends on: x for the y of `dy/dx`. */
export class DependencyCollector {
  private readonly dependencies: Dependencies = new Map();
  private readonly partialDerivatives: { operand: Expression; variableNames: readonly string[] }[] =
    [];

  /** Makes `operand` a function of `variableNames`, if it is a symbol other than those. */
  addOperand(operand: Expression, variableNames: readonly string[]): void {
    if (operand.kind === 'symbol' && !variableNames.includes(operand.name))
      this.add(operand.name, variableNames);
  }

  /** Makes `name` a function of `variableNames`. */
  add(name: string, variableNames: readonly string[]): void {
    const names = this.dependencies.get(name) ?? new Set();
    variableNames.forEach((variableName) => names.add(variableName));
    this.dependencies.set(name, names);
  }

  /**
   * Each symbol in `operand` that is a function also depends on `variableNames`. Otherwise the second
   * term of `∂u/∂t + ∂(u^2)/∂x` would be 0.
   */
  addPartialDerivative(operand: Expression, variableNames: readonly string[]): void {
    this.partialDerivatives.push({ operand, variableNames });
  }

  /** Call once the whole input is parsed. */
  resolve(): Dependencies {
    if (this.dependencies.size === 0) return this.dependencies;
    for (const { operand, variableNames } of this.partialDerivatives) {
      listFreeSymbols(operand)
        .filter((name) => this.dependencies.has(name) && !variableNames.includes(name))
        .forEach((name) => this.add(name, variableNames));
    }
    return this.dependencies;
  }
}
