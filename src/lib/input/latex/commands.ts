import { ParseError } from '../../expression/parseError';
import { findFunction } from '../functionNames';
import { translateBraces, translateLeftRight } from './fences';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { translateAccent, translateBlackboard, translateFunction, translateStyled } from './names';
import { SYMBOL_COMMANDS } from './symbols';
import {
  getText,
  isCharacter,
  joinTranslations,
  printItems,
  type Translation,
} from './translation';

const DIFFERENTIAL_PATTERN = /^\s*[d∂]\s*[A-Za-zΑ-ω]/;

/** A numerator's leading `d` or `d^{2}`, when an operand or nothing follows it. */
const DERIVATIVE_HEAD_PATTERN = /^\s*[d∂](?:\s*\^\{[^{}]*\})?(?=\s*(?:$|[\wΑ-ω([{|√]))/;

export function translateFraction(
  item: LatexItem,
  numerator: Translation,
  denominator: Translation,
): Translation {
  const [top, bottom] = [getText(numerator), getText(denominator)];
  const head = DIFFERENTIAL_PATTERN.test(bottom)
    ? DERIVATIVE_HEAD_PATTERN.exec(top)?.[0]
    : undefined;
  if (head !== undefined) {
    const operand = top.slice(head.length).trim();
    if (operand === '') return joinTranslations(item, ` ${head}/`, denominator, ' ');
    return joinTranslations(item, `{${head}{${operand}}/`, denominator, '}');
  }
  // Without inner braces, `2\frac{1}{2}` reads as a mixed number.
  if (/^\d+\/\d+$/.test(`${top}/${bottom}`))
    return joinTranslations(item, '{', numerator, '/', denominator, '}');
  return joinTranslations(item, '{{', numerator, '}/{', denominator, '}}');
}

function translateRoot(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  if (!isCharacter(reader.peekVisible(), '[')) {
    return joinTranslations(item, '√{', translate(reader.readArgument(item)), '}');
  }
  reader.read();
  const index = reader.readEnclosed(
    item,
    (part) => isCharacter(part, '['),
    (part) => isCharacter(part, ']'),
  );
  const radicand = translate(reader.readArgument(item));
  if (printItems(index) === '3') return joinTranslations(item, '∛{', radicand, '}');
  return joinTranslations(item, '{root(', radicand, ', ', translate(index), ')}');
}

/** Translates the command that `reader` has just read, consuming its arguments. */
export function translateCommand(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const readArgument = (): Translation => translator.translate(reader.readArgument(item));
  switch (item.name) {
    case 'frac':
    case 'dfrac':
    case 'tfrac':
    case 'cfrac':
      return translateFraction(item, readArgument(), readArgument());
    case 'binom':
    case 'dbinom':
    case 'tbinom':
      return joinTranslations(item, '{binomial(', readArgument(), ', ', readArgument(), ')}');
    case 'sqrt':
      return translateRoot(item, reader, translator);
    case 'left':
      return translateLeftRight(item, reader, translator);
    case '{':
      return translateBraces(item, reader, translator);
    case 'operatorname':
      return translateFunction(
        item,
        printItems(reader.readArgument(item)).replaceAll('\\_', '_'),
        reader,
        translator,
      );
    case 'text':
    case 'textrm':
    case 'textit':
    case 'textbf':
    case 'mbox':
    case 'mathrm':
    case 'mathit':
    case 'mathsf':
      return translateStyled(item, reader, translator);
    case 'mathbf':
    case 'boldsymbol':
    case 'bm':
    case 'mathcal':
    case 'mathbin':
    case 'mathop':
    case 'vec':
    case 'boxed':
      return readArgument();
    case 'mathbb':
      return translateBlackboard(item, reader, translator);
    case 'bar':
    case 'hat':
    case 'tilde':
      return translateAccent(item, reader, translator);
    case 'overline':
      return joinTranslations(item, '{conjugate(', readArgument(), ')}');
    case 'dot':
      return joinTranslations(item, '{d{', readArgument(), '}/d t}');
    case 'ddot':
      return joinTranslations(item, '{d^2{', readArgument(), '}/d t^2}');
    case 'Delta':
      // Δx is one name.
      return /^[A-Za-z]$/.test(reader.peekVisible()?.name ?? '')
        ? joinTranslations(item, ` Δ${reader.read()?.name}`)
        : joinTranslations(item, ' Δ');
    case 'begin':
    case 'end':
    case 'right':
      throw new ParseError(`This \\${item.name} is missing its other half`, item.span);
    case 'label':
    case 'tag':
    case 'color':
    case 'textcolor':
    case 'hspace':
    case 'phantom':
      reader.readArgument(item);
      return [];
  }
  const symbol = SYMBOL_COMMANDS.get(item.name);
  if (symbol !== undefined) return joinTranslations(item, symbol);
  if (item.name === 'lg' || findFunction(item.name))
    return translateFunction(item, item.name, reader, translator);
  throw new ParseError(`Termwise can’t read the LaTeX command \\${item.name}`, item.span);
}
