import { isBindableConstantName } from '../../expression/binders';
import type { Expression } from '../../expression/expression';
import { listFreeSymbols } from '../../expression/symbols';

/** Collects the variables that each differentiated symbol depends on: x for the y of `dy/dx`. */
export class Dependencies {
  private readonly variablesByName: Map<string, readonly string[]>;
  private readonly partialDerivatives: { operand: Expression; variables: readonly string[] }[] = [];

  constructor(dependentVariables: ReadonlyMap<string, readonly string[]>) {
    this.variablesByName = new Map(dependentVariables);
  }

  /** The variables that `name` is so far known to depend on. */
  get(name: string): readonly string[] | undefined {
    return this.variablesByName.get(name);
  }

  /** Makes `name` a function of `variables`. */
  add(name: string, variables: readonly string[]): void {
    const known = this.get(name) ?? [];
    const added = variables.filter((variable) => !known.includes(variable));
    if (added.length > 0) this.variablesByName.set(name, [...known, ...new Set(added)]);
  }

  /**
   * A symbol that is differentiated is a function. In a partial derivative, each function also depends
   * on `variables`: otherwise the second term of `∂u/∂t + ∂(u^2)/∂x` would be 0.
   */
  addDerivative(
    operand: Expression,
    variables: readonly string[],
    options: { isFunction: boolean; isPartial: boolean },
  ): void {
    // The i of `di/dt` is a current, and the e of `de/dt` an error.
    const isName =
      operand.kind === 'symbol' ||
      (operand.kind === 'constant' && isBindableConstantName(operand.name));
    if (options.isFunction && isName && !variables.includes(operand.name))
      this.add(operand.name, variables);
    if (options.isPartial) this.partialDerivatives.push({ operand, variables });
  }

  /** Call once the whole input is parsed. */
  resolve(): ReadonlyMap<string, readonly string[]> {
    for (const { operand, variables } of this.variablesByName.size > 0
      ? this.partialDerivatives
      : []) {
      listFreeSymbols(operand)
        .filter((name) => this.variablesByName.has(name) && !variables.includes(name))
        .forEach((name) => this.add(name, variables));
    }
    return this.variablesByName;
  }
}
