import {
  createCommaSeparatedRow,
  createElement,
  createFenced,
  createOperator,
  createRow,
  withPath,
} from '../mathml';
import {
  buildOperand,
  defineBinary,
  getChildOperand,
  isKeyword,
  isTuple,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';
import { createSet } from './set';

/** `Dict((x, 1), (y, 2))` is {x: 1, y: 2}. */
function buildDictionary({ children: entries }: Operand): Notation | null {
  const hasValidEntries = entries.every((entry) => isTuple(entry, 2));
  if (!hasValidEntries) return null;
  const items = entries.map((entry) => {
    const key = buildOperand(getChildOperand(entry, 0), Precedence.sum);
    const value = buildOperand(getChildOperand(entry, 1), Precedence.sum);
    return withPath(createRow(key, createOperator(':', 'PUNCT'), value), entry.path);
  });
  return createSet(createCommaSeparatedRow(items));
}

function listItems(operand: Operand): readonly Operand[] {
  return operand.expression.kind === 'tuple' ? operand.children : [operand];
}

/** `Subs(f, x, 2)` is f followed by a bar with the subscript x = 2. */
function buildSubstitution({ children }: Operand): Notation | null {
  const [body, variableArgument, valueArgument] = children;
  if (!body || !variableArgument || !valueArgument || children.length > 3) return null;
  const variables = listItems(variableArgument);
  const values = listItems(valueArgument);
  if (variables.length !== values.length || children.some(isKeyword)) return null;

  const assignments = variables.map((variable, index) =>
    createRow(
      buildOperand(variable, Precedence.sum),
      createOperator('=', 'REL'),
      buildOperand(values[index] ?? valueArgument, Precedence.sum),
    ),
  );
  const barredBody = createFenced('', buildOperand(body, Precedence.product), '|');
  const mathml = createElement('msub', [barredBody, createCommaSeparatedRow(assignments)]);
  return { mathml, precedence: Precedence.product };
}

export const MAPPING_NOTATIONS: CallNotations = {
  Dict: buildDictionary,
  Subs: buildSubstitution,
  Lambda: defineBinary((signature, body) => ({
    mathml: createRow(
      buildOperand(signature, Precedence.sum),
      createOperator('↦', 'REL'),
      buildOperand(body, Precedence.sum),
    ),
    precedence: Precedence.connective,
  })),
};
