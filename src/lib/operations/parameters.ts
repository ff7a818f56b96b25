import { declareDefinedNames } from '../definitions/declaredNames';
import { NO_DEFINITIONS, omitDefinitions } from '../definitions/definition';
import { expandDefinitions } from '../definitions/expandDefinitions';
import { createNumber } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { hasQuantity } from '../expression/notation';
import { getChildren, hasNode } from '../expression/path';
import { getBoundNamesAt, hasPlaceholder, listSymbolNames } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { parseInput, type InputResult } from '../input/parseInput';
import { createList } from './nodes';
import { getSelection, type OperationTarget } from './operation';
import { OperationError } from './operationError';
import { isEquation } from './statements';

interface ParameterChoice {
  readonly value: string;
  readonly label: string;
}

export interface ParameterDefinition {
  readonly name: string;
  readonly label: string;
  /** The plural kinds are comma-separated. The text of a `switch` is `true` or `false`. */
  readonly kind:
    'expression' | 'variable' | 'variables' | 'integer' | 'integers' | 'word' | 'choice' | 'switch';
  readonly isOptional?: boolean;
  /** True if a lone name in this `expression` field is that variable, and never its value. */
  readonly canNameVariable?: boolean;
  readonly choices?: readonly ParameterChoice[];
  /** Parameters with the same index share a row of the form. */
  readonly rowIndex?: number;
  /** False if the form leaves the field out for `target`. */
  isShown?(target: OperationTarget): boolean;
  /** Texts that one tap puts in the field. */
  listSuggestions?(target: OperationTarget): readonly string[];
  getInitialValue(target: OperationTarget): string;
}

/** The texts of the form's fields, by parameter name. */
export type ParameterTexts = Readonly<Record<string, string>>;

/** Reads the fields. Each method throws an `OperationError` that names the field if it is invalid. */
export interface ParameterValues {
  getText(name: string): string;
  isBlank(name: string): boolean;
  isOn(name: string): boolean;
  getExpression(name: string): Expression;
  /** The comma-separated items of the field, which may be relations. */
  getArguments(name: string): readonly Expression[];
  getVariable(name: string): string;
  getVariables(name: string): string[];
  getInteger(name: string, min: number, max: number): Expression;
  getIntegers(name: string): Expression[];
}

/** Whether a form for `target` would have a field. Otherwise the operation runs at once. */
export function hasShownField(
  definitions: readonly ParameterDefinition[],
  target: OperationTarget,
): boolean {
  return definitions.some(({ isShown }) => isShown?.(target) ?? true);
}

export function getInitialTexts(
  definitions: readonly ParameterDefinition[],
  target: OperationTarget,
): ParameterTexts {
  return Object.fromEntries(
    definitions.map((definition) => [definition.name, definition.getInitialValue(target)]),
  );
}

function splitItems(text: string): string[] {
  return text.split(/[\s,;()[\]×*]+/).filter((item) => item !== '');
}

/** A form whose variable is x takes `x = 2` for 2. For x and y, `x = 2, y = 3` is `[2, 3]`. */
function readPoint(node: Expression, variableText = ''): Expression {
  const equations = node.kind === 'system' ? node.children : [node];
  const variables = splitItems(variableText);
  const values = variables.flatMap((variable) =>
    equations.filter(isEquation).flatMap((equation) => {
      const [subject, ...others] = getChildren(equation);
      return subject?.kind === 'symbol' && subject.name === variable ? others : [];
    }),
  );
  const [firstValue] = values;
  if (!firstValue || values.length !== equations.length || values.length !== variables.length)
    return node;
  return values.length === 1 ? firstValue : createList(values);
}

/** The names that a field reads as they are written, and not as products of letters. */
export function getKnownNames(target: OperationTarget): ReadonlySet<string> {
  const { root, symbols, definitions = NO_DEFINITIONS } = target;
  const declaredNames = [...symbols, ...definitions].map(({ name }) => name);
  return new Set([...listSymbolNames(root), ...declaredNames]);
}

function parseFieldText(text: string, target: OperationTarget): InputResult {
  return parseInput(text, getKnownNames(target), {
    boundNames: getBoundNamesAt(target.root, getSelection(target).path),
    symbols: declareDefinedNames(target.symbols, target.definitions ?? NO_DEFINITIONS),
    angleUnit: target.angleUnit,
    hasUnits: hasQuantity(target.root),
  });
}

/** The names that the fields give as variables. */
export function listVariableNames(
  fields: readonly ParameterDefinition[],
  texts: ParameterTexts,
): string[] {
  return fields.flatMap(({ name, kind, canNameVariable }) => {
    const text = texts[name]?.trim() ?? '';
    const words = kind === 'variable' || kind === 'variables' ? splitItems(text) : [];
    return (canNameVariable ? [text] : words).flatMap((word) => {
      const result = parseInput(word, new Set([word]));
      return result.ok && result.expression.kind === 'symbol' ? [result.expression.name] : [];
    });
  });
}

/** The formulas in the `expression` fields, as they are written. */
export function listFieldValues(
  fields: readonly ParameterDefinition[],
  texts: ParameterTexts,
  target: OperationTarget,
): Expression[] {
  return fields.flatMap(({ name, kind }) => {
    const result = kind === 'expression' ? parseFieldText(texts[name] ?? '', target) : null;
    return result?.ok ? [result.expression] : [];
  });
}

export function createParameterValues(
  texts: ParameterTexts,
  target: OperationTarget,
): ParameterValues {
  const knownNames = getKnownNames(target);
  const boundNames = getBoundNamesAt(target.root, getSelection(target).path);
  const definitions = omitDefinitions(target.definitions ?? NO_DEFINITIONS, [...boundNames]);
  const getText = (name: string): string => texts[name]?.trim() ?? '';

  function parseAnyText(name: string, text: string): Expression {
    if (text === '') throw new OperationError('Enter a value', name);
    const result = parseFieldText(text, target);
    if (!result.ok) throw new OperationError(result.error.message, name);
    if (hasPlaceholder(result.expression)) throw new OperationError('Fill in every □', name);
    return expandDefinitions(result.expression, definitions);
  }

  function parseText(name: string, text: string): Expression {
    const node = readPoint(parseAnyText(name, text), texts.variable);
    if (isRelational(node)) throw new OperationError('Enter a value, not an equation', name);
    return node;
  }

  function parseArguments(name: string, text: string): readonly Expression[] {
    const node = readPoint(parseAnyText(name, text), texts.variable);
    if (node.kind === 'system') return node.children;
    // `x, y` and `(x, y)` parse alike, but only the first is two arguments.
    return node.kind === 'tuple' ? getChildren(parseAnyText(name, `Tuple(${text})`)) : [node];
  }

  function parseVariable(name: string, text: string): string {
    const isUnknownFunction = (node: Expression): boolean =>
      node.kind === 'dependentVariable' && node.name === text;
    if (knownNames.has(text) || hasNode(target.root, isUnknownFunction)) return text;
    const node = parseText(name, text);
    if (node.kind === 'symbol') return node.name;
    throw new OperationError('Enter a variable, such as x', name);
  }

  function parseInteger(name: string, text: string): number {
    if (!/^\d{1,9}$/.test(text)) throw new OperationError('Enter a whole number', name);
    return Number(text);
  }

  function listItems(name: string): string[] {
    const items = splitItems(getText(name));
    return items.length > 0 ? items : [''];
  }

  return {
    getText,
    isBlank: (name) => getText(name) === '',
    isOn: (name) => getText(name) === 'true',
    getExpression: (name) => parseText(name, getText(name)),
    getArguments: (name) => parseArguments(name, getText(name)),
    getVariable: (name) => parseVariable(name, getText(name)),
    getVariables: (name) => [...new Set(listItems(name).map((item) => parseVariable(name, item)))],
    getInteger(name, min, max) {
      const value = parseInteger(name, getText(name));
      if (value < min || value > max) {
        throw new OperationError(`Enter a whole number from ${min} to ${max}`, name);
      }
      return createNumber(value);
    },
    getIntegers: (name) => listItems(name).map((item) => createNumber(parseInteger(name, item))),
  };
}
