import { getUnit } from '../expression/units/unitTable';
import { listUnitFactors } from '../expression/units/unitText';

const POWER_WORDS: Partial<Record<number, string>> = { 1: '', 2: ' squared', 3: ' cubed' };

/** "metres per second squared". Only the last unit before "per" takes the plural. */
export function speakUnit(unit: string, isPlural: boolean): string {
  const factors = listUnitFactors(unit);
  const pluralIndex = isPlural ? factors.findLastIndex(({ exponent }) => exponent > 0) : -1;
  return factors
    .map(({ symbol, exponent }, index) => {
      const { name, pluralName } = getUnit(symbol);
      const power = POWER_WORDS[Math.abs(exponent)] ?? ` to the power ${Math.abs(exponent)}`;
      return `${exponent < 0 ? 'per ' : ''}${index === pluralIndex ? pluralName : name}${power}`;
    })
    .join(' ');
}
