import type { Expression } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { getLiteralValue } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { OperationError } from '../operations/operationError';
import type { ParameterTexts } from '../operations/parameters';
import type { CatalogFunction } from './catalog';
import { listEditedParameters } from './functionFields';
import type { ArgumentFault } from './functionProtocol';
import { convertToMatrix } from './naturalInput';
import { formatParameterLabel } from './parameterLabel';

function describeOperand(operand: Expression): string {
  if (operand.kind === 'matrix') {
    const { rowCount, columnCount } = operand;
    return columnCount === 1
      ? `this vector of ${rowCount} entries`
      : `this ${rowCount}×${columnCount} matrix`;
  }
  if (operand.kind === 'list' || operand.kind === 'tuple') return 'this list';
  if (isRelational(operand)) return 'this relation';
  return listFreeSymbols(operand).length > 0 ? 'this expression' : 'this value';
}

/**
 * SymPy does not say which argument it rejects. The refusal goes to the edited field that can
 * have `fault`, and to the selection if there is none.
 */
export function createArgumentError(
  fault: ArgumentFault,
  definition: CatalogFunction,
  target: OperationTarget,
  texts: ParameterTexts,
): OperationError {
  const { name, title, receiver } = definition;
  const operand = getOperand(target);
  const subject = describeOperand(receiver ? convertToMatrix(operand, 'column') : operand);
  const fields = listEditedParameters(definition, target, texts).map((parameter) => ({
    ...parameter,
    label: formatParameterLabel(parameter.name),
    value: Number(texts[parameter.name]),
  }));

  switch (fault) {
    case 'integer': {
      const isOperandFractional = !Number.isInteger(getLiteralValue(operand) ?? 0);
      const field = fields.find(({ kind, value }) => kind === 'value' && !Number.isInteger(value));
      return field && !isOperandFractional
        ? new OperationError(`${field.label} must be a whole number`, field.name)
        : new OperationError(`${name} needs whole numbers in its range`);
    }
    case 'index': {
      const [field] = fields
        .filter(({ value }) => Number.isInteger(value))
        .sort((left, right) => Math.abs(right.value) - Math.abs(left.value));
      if (!field) break;
      const message = `${field.label} is out of range for ${subject}. Counting starts at 0`;
      return new OperationError(message, field.name);
    }
    case 'shape': {
      const field = fields.find(({ kind }) => kind === 'column' || kind === 'row');
      if (name === 'cross') {
        return new OperationError('Both vectors need 3 entries', field?.name);
      }
      if (!field) break;
      return new OperationError(`${field.label} has the wrong size for ${subject}`, field.name);
    }
    case 'convergence':
      return new OperationError('No solution was found near this starting value', 'starting value');
    case 'type':
      break;
  }
  const [field, otherField] = fields;
  if (!field) return new OperationError(`“${title}” doesn’t work on ${subject}`);
  const labels = fields.map(({ label }) => label).join(' and ');
  return otherField
    ? new OperationError(`“${title}” can’t use these values of ${labels} with ${subject}`)
    : new OperationError(
        `“${title}” can’t use this value of ${labels} with ${subject}`,
        field.name,
      );
}
