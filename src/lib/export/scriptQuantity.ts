import { getUnit } from '../expression/units/unitTable';
import { findUnitOffset, listSimpleFactors, type UnitFactor } from '../expression/units/unitText';
import type { ScriptNames } from './scriptNames';

function printFactor({ symbol, exponent }: UnitFactor, names: ScriptNames): string {
  const { sympyName, scale } = getUnit(symbol);
  if (sympyName === null) return '';
  const name = names.useUnit(sympyName);
  const unit = scale === '1' ? name : `(sp.Rational("${scale}")*${name})`;
  const power = Math.abs(exponent) === 1 ? '' : `**${Math.abs(exponent)}`;
  return `${exponent < 0 ? '/' : '*'}${unit}${power}`;
}

/** A quantity in SymPy's units. SymPy has no °C or °F, so those are written in kelvins. */
export function printScriptQuantity(magnitude: string, unit: string, names: ScriptNames): string {
  const offset = findUnitOffset(unit);
  const amount = offset ? `(${magnitude} + sp.Rational("${offset}"))` : `sp.S(${magnitude})`;
  const factors = listSimpleFactors(unit).map((factor) => printFactor(factor, names));
  return `(${amount}${factors.join('')})`;
}
