import { createConstant } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { hasPlusMinus } from '../expression/plusMinus';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { createList } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { OperationError } from '../operations/operationError';
import {
  createParameterValues,
  type ParameterTexts,
  type ParameterValues,
} from '../operations/parameters';
import { getValueType } from '../operations/valueType';
import { listLikelyVariables } from '../operations/variables';
import type { CatalogFunction, CatalogParameter } from './catalog';
import { listOpenParameters } from './functionFields';
import {
  convertToDictionary,
  convertToMatrix,
  convertToSet,
  readConditions,
  restoreFunctionCalls,
} from './naturalInput';

const NEW_VARIABLE_PARAMETER = 'new variable';

function readWord(name: string, text: string): Expression {
  const word = /^["'“‘]?([A-Za-z0-9][\w-]*)["'”’]?$/.exec(text)?.[1];
  if (word === undefined) throw new OperationError('Enter one word', name);
  return { kind: 'string', value: word };
}

function isVariable(node: Expression): boolean {
  return node.kind === 'list' || node.kind === 'tuple'
    ? node.children.every(isVariable)
    : !['number', 'constant', 'sum', 'product', 'quotient', 'relation'].includes(node.kind);
}

/** Converts a field's one value into what a parameter of its kind takes. */
function convertValue(
  { name, kind }: CatalogParameter,
  value: Expression,
  target: OperationTarget,
): Expression {
  const isScalar = value.kind !== 'call' && getValueType(value, target.symbols) === 'scalar';
  if (kind === 'variable' && !isVariable(value)) {
    throw new OperationError('Enter a variable, such as x', name);
  }
  if (kind === 'row' || kind === 'column') {
    // `multiply` also scales a matrix.
    if ((isScalar && name !== 'other') || isRelational(value)) {
      throw new OperationError('Enter a vector or a matrix, such as [0, 1, 0]', name);
    }
    return convertToMatrix(value, kind);
  }
  if (kind !== 'set') return value;
  const set = convertToSet(value, listLikelyVariables(getOperand(target)));
  if (isScalar || isRelational(set)) {
    throw new OperationError('Enter an interval, such as [0, 1] or x > 0', name);
  }
  return set;
}

function readParameter(
  parameter: CatalogParameter,
  target: OperationTarget,
  values: ParameterValues,
): readonly Expression[] {
  const { name, kind } = parameter;
  if (kind === 'switch') return [createConstant(values.isOn(name) ? 'True' : 'False')];
  if (kind === 'text') return [readWord(name, values.getText(name))];
  const items = values.getArguments(name).map((item) => restoreFunctionCalls(item, target.root));
  if (items.some(hasPlusMinus)) throw new OperationError('This value can’t contain ±', name);
  if (kind === 'values') return items;
  if (kind === 'conditions') return [convertToDictionary(readConditions(items, name))];
  const [onlyItem] = items.length === 1 ? items : [];
  return [convertValue(parameter, onlyItem ?? createList(items), target)];
}

/** An integral transform into a variable that it also integrates over gives a wrong result. */
function checkNewVariable(target: OperationTarget, values: ParameterValues): void {
  if (values.isBlank(NEW_VARIABLE_PARAMETER)) return;
  const name = values.getText(NEW_VARIABLE_PARAMETER);
  if ([values.getText('variable'), ...listFreeSymbols(getOperand(target))].includes(name)) {
    throw new OperationError(`${name} is in use; choose another letter`, NEW_VARIABLE_PARAMETER);
  }
}

/** The arguments that follow the selection. An option that is blank or at its default is left out. */
export function readArguments(
  definition: CatalogFunction,
  target: OperationTarget,
  texts: ParameterTexts,
): Expression[] {
  const values = createParameterValues(texts, target);
  checkNewVariable(target, values);
  const isGiven = ({ name, isRequired, initialText }: CatalogParameter): boolean =>
    isRequired || !(values.isBlank(name) || values.getText(name) === initialText);

  const parameters = listOpenParameters(definition, target);
  // Python can name no parameter that precedes a variadic one that has values.
  const lastIndex = parameters.findLastIndex((item) => !item.isKeyword && isGiven(item));
  const positional = parameters.slice(0, lastIndex + 1);
  const keywords = parameters.slice(lastIndex + 1).filter(isGiven);
  return [
    ...positional.flatMap((parameter) => readParameter(parameter, target, values)),
    ...keywords.flatMap((parameter) =>
      readParameter(parameter, target, values).map((value): Expression => ({
        kind: 'keyword',
        name: parameter.name,
        children: [value],
      })),
    ),
  ];
}
