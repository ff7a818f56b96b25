import type { LatexItem } from './latexItems';
import { getText, joinTranslations, listFragments, type Translation } from './translation';

const DIFFERENTIAL_PATTERN = /^\s*[d∂]\s*[A-Za-zΑ-ω□]/;
const OPERAND_OR_END_PATTERN = /^\s*(?:$|[\wΑ-ω([{|√])/;

/** The offset after the brace that closes the one at `start`. */
function skipBraces(text: string, start: number): number {
  let depth = 0;
  let offset = start;
  do {
    depth += Number(text[offset] === '{') - Number(text[offset] === '}');
  } while (++offset < text.length && depth > 0);
  return offset;
}

/** Whether a denominator is like `dx` or `dx^{n + 1}`, and not a sum such as `dx + e`. */
function isDifferential(denominator: string): boolean {
  if (!DIFFERENTIAL_PATTERN.test(denominator)) return false;
  return !/[+-]/.test(denominator.replace(/^([^{([]*)[{([].*[})\]]/, '$1'));
}

/** A numerator's leading `d` or `d^{2}`, if an operand or nothing follows it. */
function findDerivativeHead(numerator: string): string | null {
  const [start, exponentStart] = /^\s*[d∂](\s*\^\{)?/.exec(numerator) ?? [];
  if (start === undefined) return null;
  const end = exponentStart ? skipBraces(numerator, start.length - 1) : start.length;
  return OPERAND_OR_END_PATTERN.test(numerator.slice(end)) ? numerator.slice(0, end) : null;
}

/** Writes `dx dy` as `dx ∂y`, so that an enclosing integral does not take `dy` as its own. */
function markLaterVariables(denominator: Translation): Translation {
  let previousText = '';
  return listFragments(denominator).map((fragment) => {
    const text = fragment.text.trim();
    const isLaterSign = text === 'd' && /[^d∂]$/.test(previousText);
    previousText = text || previousText;
    return isLaterSign ? { ...fragment, text: '∂' } : fragment;
  });
}

/** A quotient, or a derivative if both parts start with a `d`. */
export function translateFraction(
  item: LatexItem,
  numerator: Translation,
  denominator: Translation,
): Translation {
  const [top, bottom] = [getText(numerator), getText(denominator)];
  const head = isDifferential(bottom) ? findDerivativeHead(top) : null;
  if (head !== null) {
    const operand = top.slice(head.length).trim();
    const variables = head.includes('^') ? markLaterVariables(denominator) : denominator;
    if (operand === '') return joinTranslations(item, ` ${head}/`, variables, ' ');
    return joinTranslations(item, `{${head}{${operand}}/`, variables, '}');
  }
  // Without inner braces, `2\frac{1}{2}` reads as a mixed number.
  if (/^\d+$/.test(top) && /^\d+$/.test(bottom))
    return joinTranslations(item, '{', numerator, '/', denominator, '}');
  return joinTranslations(item, '{{', numerator, '}/{', denominator, '}}');
}
