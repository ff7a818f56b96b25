import { formatLabelText } from '../edits/labelText';
import { createCall } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { isFunctionName } from '../expression/names';
import { getChildren } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';
import { findNodeError, isRelational } from '../expression/validation';
import { isMatrixOrName, type ValueChange } from '../operations/changedValue';
import { createList } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { OperationError, PLACEHOLDER_MESSAGE } from '../operations/operationError';
import type { ParameterTexts } from '../operations/parameters';
import { labelRootReading, writeRealRoots } from '../operations/rootReadings';
import { listSides, subtractFromSide } from '../operations/sides';
import { listRelations } from '../operations/statements';
import { getValueType } from '../operations/valueType';
import type { CatalogFunction } from './catalog';
import { spreadsOperand } from './functionFields';
import { convertToMatrix } from './naturalInput';
import { readArguments } from './readArguments';

export interface FunctionPlan {
  readonly label: string;
  readonly claimsEquivalence: boolean;
  /** True if the function applies to each side of the selection, and not to the whole of it. */
  readonly appliesToSides: boolean;
  /** True if the call is written into the formula instead of being computed. */
  readonly isUnevaluated: boolean;
  readonly note?: string;
  readonly valueChange?: ValueChange;
  createCall(operand: Expression): Expression;
}

const UNEVALUATED_NAMES = new Map([
  ['per', 'Permanent'],
  ['product', 'Product'],
]);

function hasOnlyEquations(statement: Expression): boolean {
  return listRelations(statement).every(({ operators }) => operators.every((sign) => sign === '='));
}

/** Such a function of both sides of `y = t**2` would take y to be a constant. */
function isOverVariable(name: string): boolean {
  return /Transform$|^[Pp]roduct$/.test(name);
}

/** Refuses a selection of which the function has no meaningful result. */
function checkOperand({ name, usage, receiver }: CatalogFunction, target: OperationTarget): void {
  const operand = getOperand(target);
  if (hasPlaceholder(operand)) throw new OperationError(PLACEHOLDER_MESSAGE);
  if (isRelational(operand) && (usage === 'expression' || isOverVariable(name))) {
    throw new OperationError(`${name} applies to an expression. Select one side first`);
  }
  const isSingleEquation = hasOnlyEquations(operand) && listSides(operand).length === 2;
  if (isRelational(operand) && usage === 'zeroForm' && !isSingleEquation) {
    throw new OperationError(`${name} applies to an expression or to one equation`);
  }
  if (isRelational(operand) && usage === 'value' && !hasOnlyEquations(operand)) {
    throw new OperationError(`${name} may not keep the inequality true. Select one side first`);
  }
  const isScalar = (side: Expression): boolean =>
    side.kind !== 'call' && getValueType(side, target.symbols) === 'scalar';
  if (receiver !== null && listSides(operand).some(isScalar)) {
    throw new OperationError(`${name} needs ${receiver === 'array' ? 'an array' : 'a matrix'}`);
  }
}

/** The arguments that `operand` becomes. A system is no value, so it needs another form. */
function listLeadingArguments(
  definition: CatalogFunction,
  target: OperationTarget,
  operand: Expression,
): readonly Expression[] {
  if (operand === getOperand(target) && spreadsOperand(definition, target))
    return getChildren(operand);
  if (definition.usage === 'zeroForm' && isRelational(operand)) {
    return [listSides(operand).reduce(subtractFromSide)];
  }
  if (definition.receiver === 'matrix') return [convertToMatrix(operand, 'column')];
  if (definition.parameters[0].name === 'vectors' && operand.kind === 'list') {
    return [createList(operand.children.map((item) => convertToMatrix(item, 'column')))];
  }
  if (operand.kind !== 'system') return [operand];
  const { children } = operand;
  return [definition.usage === 'system' ? createList(children) : createCall('And', children)];
}

/** Describes the call without making it. Throws `OperationError` to refuse. */
export function planFunction(
  definition: CatalogFunction,
  target: OperationTarget,
  texts: ParameterTexts,
  evaluate: boolean,
): FunctionPlan {
  checkOperand(definition, target);
  const { name, usage } = definition;
  const operand = getOperand(target);
  const trailingArguments = readArguments(definition, target, texts);
  // A property, such as `is_square`, has no notation to write out.
  const isUnevaluated = !evaluate && isFunctionName(name);
  const calledName = isUnevaluated ? (UNEVALUATED_NAMES.get(name) ?? name) : name;

  function createCheckedCall(part: Expression): Expression {
    const leadingArguments = listLeadingArguments(definition, target, part);
    const call = createCall(calledName, [...leadingArguments, ...trailingArguments]);
    const error = findNodeError(call);
    if (error !== null) throw new OperationError(error);
    return call;
  }

  const keepsValue = usage === 'rewrite' || usage === 'approximation';
  const isBothSides = usage === 'value' && isRelational(operand);
  const valueChange: ValueChange = {
    writeOperation: isFunctionName(name) ? createCheckedCall : undefined,
    acceptsEqualSide: (side) =>
      usage === 'value' &&
      !isOverVariable(name) &&
      (definition.receiver === null || isMatrixOrName(side, target)),
  };
  const part = operand === target.root ? '' : `, applied to ${formatLabelText(operand)}`;
  const label = `${definition.title}${isBothSides ? ', applied to both sides' : part}`;
  const hasTwoReadings = !isUnevaluated && writeRealRoots(operand, target.symbols) !== operand;
  return {
    label: hasTwoReadings ? labelRootReading(label, 'principal') : label,
    // An option such as `modulus` or `force` can change the value.
    claimsEquivalence:
      usage === 'rewrite' && trailingArguments.every(({ kind }) => kind !== 'keyword'),
    appliesToSides: keepsValue || isBothSides,
    isUnevaluated,
    valueChange: keepsValue ? undefined : valueChange,
    note: isBothSides ? 'This can change the solutions, so check them in the original' : undefined,
    createCall: createCheckedCall,
  };
}
