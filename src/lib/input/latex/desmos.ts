import type { Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { hasRelationSign } from './symbols';
import { isCharacter, joinTranslations, joinWithCommas, type Translation } from './translation';

/** Desmos ends a formula with its domain: `y = x^2 \{0 < x < 3\}`. Null for any other braces. */
export function translateRestriction(
  item: LatexItem,
  content: readonly LatexItem[],
  [previous, next]: readonly (LatexItem | undefined)[],
  { translate }: Translator,
): Translation | null {
  const isAfterOperand =
    previous?.kind === 'group' || (previous?.kind === 'character' && /[\w)|]/.test(previous.name));
  if (!isAfterOperand || next || !hasRelationSign(content)) return null;
  const isOneCondition = !content.some(
    (part) => isCharacter(part, ',', ':', '|') || part.name === 'mid',
  );
  return isOneCondition ? joinTranslations(item, ', ', translate(content)) : null;
}

/** Desmos' `\{x < 0: -x, x\}`, from its entries split at each colon. Null for any other entries. */
export function translateBracedCases(
  item: LatexItem,
  entries: readonly LatexItem[][][],
  { translate }: Translator,
): Translation | null {
  const isCase = (sides: LatexItem[][], index: number): boolean =>
    sides.length === 2
      ? hasRelationSign(sides[0] ?? [])
      : sides.length === 1 && index > 0 && index === entries.length - 1;
  if (!entries.every(isCase)) return null;
  const pieces = entries.map((sides) => {
    const [value = [], condition = 'True'] = sides.map(translate).reverse();
    return joinTranslations(item, '(', value, ', ', condition, ')');
  });
  return joinTranslations(item, ' Piecewise(', joinWithCommas(item, pieces), ')');
}
