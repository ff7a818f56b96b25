import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { listOperators, listSelections } from '../../../test/support/markedSource';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { getRegionBoxes } from '../typeset/regions';
import { typesetExpression } from '../typeset/typesetExpression';
import { insertAtCaret } from './caret';
import { listCarets } from './caretGeometry';
import { changeOperator, deleteOperator } from './changeOperator';
import { deleteSelection } from './deleteSelection';
import { createEditResult, type EditResult } from './editResult';
import { addMatrixLine, findMatrixEntry, removeMatrixLine } from './matrixEdits';
import { replaceSelection } from './selection';
import { unwrapSelection } from './unwrap';

const INPUTS = ['z', '-z', 'a + b', 'a*b', 'a/b', '(a + b)', '□**2', '□ - 1', '2*□', '□ = 1'];
const OPERATORS = ['+', '-', '*', '/', '^', '='] as const;
const AXES = ['row', 'column'] as const;

const EDITS: Record<string, (root: Expression, input: Expression) => EditResult[]> = {
  replaceSelection: (root, input) =>
    listSelections(root).map((selection) =>
      createEditResult(replaceSelection(root, selection, input), 'Type'),
    ),
  insertAtCaret: (root, input) =>
    listCarets(root).map((caret) => createEditResult(insertAtCaret(root, caret, input), 'Type')),
  deleteSelection: (root) => listSelections(root).map((part) => deleteSelection(root, part)),
  unwrapSelection: (root) => listSelections(root).map((part) => unwrapSelection(root, part)),
  changeOperator: (root) =>
    listOperators(root).flatMap((position) =>
      OPERATORS.map((operator) => changeOperator(root, position, operator)),
    ),
  deleteOperator: (root) => listOperators(root).map((position) => deleteOperator(root, position)),
  'a matrix edit': (root) =>
    listSelections(root)
      .flatMap((selection) => findMatrixEntry(root, selection) ?? [])
      .flatMap((entry) =>
        AXES.flatMap((axis) => [
          addMatrixLine(root, entry, axis),
          removeMatrixLine(root, entry, axis),
        ]),
      ),
};

describe.each(Object.entries(EDITS))('%s at every position', (_, listResults) => {
  it('gives a tree that round-trips and typesets, with its selection', () => {
    let acceptedCount = 0;
    const inputArbitrary = fc.constantFrom(...INPUTS).map(parseSource);
    fc.assert(
      fc.property(expressionArbitrary, inputArbitrary, (root, input) => {
        for (const result of listResults(root, input)) {
          if (!result.ok) continue;
          acceptedCount += 1;
          const { expression, selection } = result;
          const source = printSource(expression);
          expect([source, areExpressionsEqual(parseSource(source), expression)]).toEqual([
            source,
            true,
          ]);
          const boxes = getRegionBoxes(typesetExpression(expression), selection ?? { path: '' });
          expect(boxes).not.toHaveLength(0);
        }
      }),
      { seed: 3, numRuns: 40 },
    );
    expect(acceptedCount).toBeGreaterThan(20);
  });
});
