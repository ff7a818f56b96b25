import {
  listUnitFactors,
  MARKED_UNIT_PATTERN,
  markUnit,
  parseUnit,
  printUnit,
  type UnitFactor,
} from '../expression/units/unitText';
import { insertPostfix } from './insertTemplate';
import { insertText, type TextBuffer } from './textBuffer';

const UNIT_AT_END = new RegExp(`${MARKED_UNIT_PATTERN.source}$`);

/** Rewrites the unit that ends at the cursor. Returns null if none does. */
function editUnit(
  buffer: TextBuffer,
  edit: (factors: readonly UnitFactor[]) => readonly UnitFactor[],
): TextBuffer | null {
  const match = buffer.start === buffer.end && UNIT_AT_END.exec(buffer.text.slice(0, buffer.end));
  if (!match || !parseUnit(match[1] ?? '')) return null;
  const factors = edit(listUnitFactors(match[1] ?? ''));
  const text = factors.length > 0 ? markUnit(printUnit(factors)) : '';
  return insertText({ ...buffer, start: match.index }, text);
}

/** Gives the operand before the cursor a unit, or adds `factor` to the unit that it has. */
export function insertUnit(buffer: TextBuffer, factor: UnitFactor): TextBuffer {
  return (
    editUnit(buffer, (factors) => [...factors, factor]) ??
    insertPostfix(buffer, markUnit(printUnit([factor])))
  );
}

/** After m/s, the key x² gives m/s². Returns null unless a digit is applied to a unit. */
export function raiseUnit(buffer: TextBuffer, exponentText: string): TextBuffer | null {
  if (!/^[2-9]$/.test(exponentText)) return null;
  return editUnit(buffer, (factors) =>
    factors.map(({ symbol, exponent }, index) => ({
      symbol,
      exponent: index < factors.length - 1 ? exponent : Math.sign(exponent) * Number(exponentText),
    })),
  );
}

/** Removes the last factor of the unit before the cursor. Returns null if there is no such unit. */
export function shortenUnit(buffer: TextBuffer): TextBuffer | null {
  return editUnit(buffer, (factors) => factors.slice(0, -1));
}
