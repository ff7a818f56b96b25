import { getOperand, type OperationTarget } from '../operations/operation';
import type { ParameterDefinition, ParameterTexts } from '../operations/parameters';
import { createUnusedName, listLikelyVariables } from '../operations/variables';
import type { CatalogFunction, CatalogParameter } from './catalog';
import { findDelegation } from './delegation';
import { formatParameterLabel } from './parameterLabel';

interface FunctionField extends ParameterDefinition {
  /** The form shows it only on request. */
  readonly isAdvanced?: boolean;
}

const VISIBLE_OPTION_COUNT = 2;

const FIELD_KINDS = {
  value: 'expression',
  values: 'expression',
  variable: 'expression',
  row: 'expression',
  column: 'expression',
  set: 'expression',
  conditions: 'expression',
  switch: 'switch',
  text: 'word',
} as const;

/** Whether the items of the selection are the arguments, as in `Max` of `[1, 5, 2]`. */
export function spreadsOperand({ parameters }: CatalogFunction, target: OperationTarget): boolean {
  const { kind } = getOperand(target);
  return parameters[0].kind === 'values' && ['list', 'tuple', 'system'].includes(kind);
}

/** The parameters that the selection does not fill, in SymPy's order. */
export function listOpenParameters(
  definition: CatalogFunction,
  target: OperationTarget,
): CatalogParameter[] {
  const [first, ...remaining] = definition.parameters;
  if (first.kind !== 'values') return remaining;
  const isRequired = !spreadsOperand(definition, target);
  return [{ ...first, name: `other ${first.name}`, isRequired }, ...remaining];
}

function fillTemplate(template: string, target: OperationTarget): string {
  const variables = listLikelyVariables(getOperand(target));
  const variable = variables[0] ?? 'x';
  return template
    .replace('$variables', [...variables].sort().join(', ') || variable)
    .replace(
      /\$variable(\w*)/,
      (_, customaryNames: string) =>
        customaryNames.split('_').find((name) => variables.includes(name)) ?? variable,
    )
    .replace(/\$unused_(\w)/, (_, name: string) => createUnusedName([name], variables));
}

/** The parameters whose fields the user has filled in or changed. */
export function listEditedParameters(
  definition: CatalogFunction,
  target: OperationTarget,
  texts: ParameterTexts,
): CatalogParameter[] {
  return listOpenParameters(definition, target).filter(({ name, initialText }) => {
    const text = texts[name]?.trim() ?? '';
    return text !== '' && text !== fillTemplate(initialText, target);
  });
}

/** The label of the parameter that receives the selection. */
export function getOperandLabel({ parameters }: CatalogFunction): string {
  const { name } = parameters[0];
  // As a later parameter, `e` is an exponent.
  return formatParameterLabel(name === 'e' ? 'expression' : name);
}

/** The fields of the function's form, required ones first. */
export function listFunctionFields(
  definition: CatalogFunction,
  target: OperationTarget,
): readonly FunctionField[] {
  const delegation = findDelegation(definition.name, target);
  if (delegation) return delegation.operation.parameters;

  const parameters = listOpenParameters(definition, target);
  const required = parameters.filter(({ isRequired }) => isRequired);
  const options = parameters.filter(({ isRequired }) => !isRequired);
  // Rewrites need no input: their options only tune the algorithm.
  const visibleOptions = options
    .slice(0, definition.usage === 'rewrite' ? 0 : VISIBLE_OPTION_COUNT)
    .filter(({ kind }) => FIELD_KINDS[kind] === 'expression');
  return [...required, ...options].map((parameter) => ({
    name: parameter.name,
    label: formatParameterLabel(parameter.name),
    kind: FIELD_KINDS[parameter.kind],
    isOptional: !parameter.isRequired,
    isAdvanced: !parameter.isRequired && !visibleOptions.includes(parameter),
    getInitialValue: () => fillTemplate(parameter.initialText, target),
  }));
}
