import { createFenced, createRow, createTable, createText, withPath } from '../mathml';
import {
  buildOperand,
  getChildOperand,
  isConstant,
  isTuple,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

function buildPiecewise({ children: pieces }: Operand): Notation | null {
  const hasValidPieces = pieces.every((piece) => isTuple(piece, 2));
  if (pieces.length === 0 || !hasValidPieces) return null;

  const rows = pieces.map((piece) => {
    const condition = getChildOperand(piece, 1);
    return [
      buildOperand(getChildOperand(piece, 0)),
      isConstant(condition, 'True')
        ? withPath(createText('otherwise'), condition.path)
        : createRow(createText('if '), buildOperand(condition)),
    ];
  });
  // With no closing brace, anything that follows would read as part of a condition.
  return { mathml: createFenced('{', createTable(rows, 'left'), ''), precedence: Precedence.sum };
}

export const PIECEWISE_NOTATIONS: CallNotations = { Piecewise: buildPiecewise };
