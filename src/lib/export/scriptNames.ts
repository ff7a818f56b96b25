import type { SymbolDefinition } from '../derivation/model';
import { isPlainSymbol } from '../derivation/stepSymbols';
import { listScalarProperties } from '../symbols/assumptions';

/** Python's keywords, and the names that the script itself uses. */
const RESERVED_IDENTIFIER_PATTERN = new RegExp(
  `^(${`False None True and as assert async await break class continue def del elif else except
  finally for from global if import in is lambda nonlocal not or pass raise return try while with
  yield print sp sys Exception build_step contextmanager step_\\d+`.replace(/\s+/g, '|')})$`,
);

function printConstructor(name: string, definition: SymbolDefinition | undefined): string {
  if (definition?.kind === 'matrix') {
    return `sp.MatrixSymbol("${name}", ${definition.rows}, ${definition.cols})`;
  }
  const options = (definition ? listScalarProperties(definition.assumptions) : []).map(
    (property) => (property === 'noncommutative' ? 'commutative=False' : `${property}=True`),
  );
  return `sp.Symbol(${[`"${name}"`, ...options].join(', ')})`;
}

/** Gives each symbol and undefined function a Python identifier, and writes its declarations. */
export class ScriptNames {
  private readonly identifiers = new Map<string, string>();
  /** The expression that each identifier is currently assigned. */
  private readonly values = new Map<string, string>();
  private readonly plainSymbolNames: string[] = [];
  private readonly declarations: string[] = [];
  private redeclarations: string[] = [];

  useSymbol(name: string, definition: SymbolDefinition | undefined): string {
    const identifier = this.getIdentifier('symbol', name);
    const value = printConstructor(name, definition);
    const previousValue = this.values.get(identifier);
    this.values.set(identifier, value);
    if (previousValue === undefined) {
      const isPlain = identifier === name && (!definition || isPlainSymbol(definition));
      if (isPlain) this.plainSymbolNames.push(name);
      else this.declarations.push(`${identifier} = ${value}`);
    } else if (previousValue !== value) {
      this.redeclarations.push(`${identifier} = ${value}`);
    }
    return identifier;
  }

  useFunction(name: string): string {
    const identifier = this.getIdentifier('function', name);
    if (!this.values.has(identifier)) {
      const value = `sp.Function("${name}")`;
      this.values.set(identifier, value);
      this.declarations.push(`${identifier} = ${value}`);
    }
    return identifier;
  }

  /** `name` is a unit of `sympy.physics.units`. */
  useUnit(name: string): string {
    const identifier = this.getIdentifier('unit', name);
    if (!this.values.has(identifier)) {
      const alias = identifier === name ? '' : ` as ${identifier}`;
      this.values.set(identifier, name);
      this.declarations.unshift(`from sympy.physics.units import ${name}${alias}`);
    }
    return identifier;
  }

  /** The lines that declare every name as it was first used. */
  listDeclarations(): string[] {
    const names = this.plainSymbolNames;
    const plainDeclaration = `${names.join(', ')} = sp.symbols("${names.join(' ')}")`;
    return [...(names.length > 0 ? [plainDeclaration] : []), ...this.declarations];
  }

  /** The lines for the symbols whose definition has changed since the last call. */
  takeRedeclarations(): string[] {
    const lines = this.redeclarations;
    this.redeclarations = [];
    return lines;
  }

  private getIdentifier(kind: 'symbol' | 'function' | 'unit', name: string): string {
    const key = `${kind} ${name}`;
    let identifier = this.identifiers.get(key);
    if (identifier === undefined) {
      identifier = name;
      while (RESERVED_IDENTIFIER_PATTERN.test(identifier) || this.values.has(identifier)) {
        identifier += '_';
      }
      this.identifiers.set(key, identifier);
    }
    return identifier;
  }
}
