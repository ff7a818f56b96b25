import { ParseError } from '../../expression/parseError';
import { findFunction } from '../functionNames';
import { translateLeftRight, translateOpening } from './fences';
import { translateFraction } from './fractions';
import { translateFunction, translateOperatorName } from './functions';
import { translatePossibleInterval } from './intervals';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import {
  translateAccent,
  translateBlackboard,
  translateDelta,
  translateLiteralName,
  translateStyled,
} from './names';
import { translateBraces } from './sets';
import { SYMBOL_COMMANDS } from './symbols';
import {
  getText,
  isCharacter,
  joinTranslations,
  printItems,
  type Translation,
} from './translation';

const NEGATED_SIGNS: ReadonlyMap<string, string> = new Map([
  ['=', '!='],
  ['∈', '∉'],
]);

function translateRoot(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  if (isCharacter(reader.peekVisible(), '(')) return joinTranslations(item, '√');
  if (!isCharacter(reader.peek(), '[')) {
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

function translateNegatedSign(item: LatexItem, sign: Translation): Translation {
  const negatedSign = NEGATED_SIGNS.get(getText(sign).trim());
  if (!negatedSign)
    throw new ParseError('Termwise can only read \\not before = or \\in', item.span);
  return joinTranslations(item, negatedSign);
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
    case 'nicefrac':
    case 'sfrac':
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
      return translateOperatorName(item, reader, translator);
    case 'mathnormal':
      return translateLiteralName(item, reader, translator);
    case 'mathinner':
      return translatePossibleInterval(item, reader.readArgument(item), translator);
    case 'mathopen':
      return translateOpening(item, reader, translator);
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
    case 'mathscr':
    case 'mathfrak':
    case 'ensuremath':
    case 'cancel':
    case 'bcancel':
    case 'underline':
    case 'overrightarrow':
    case 'mathop':
    case 'vec':
    case 'boxed':
      return readArgument();
    case 'mathbin': {
      const sign = reader.readArgument(item);
      return printItems(sign) === '\\times'
        ? joinTranslations(item, '⨉')
        : translator.translate(sign);
    }
    case 'overset':
    case 'stackrel':
      reader.readArgument(item);
      return readArgument();
    case 'underset': {
      const [script, base] = [reader.readArgument(item), readArgument()];
      if (getText(base).trim() !== 'lim') return base;
      return joinTranslations(item, base, '_{', translator.translate(script), '}');
    }
    case 'underbrace':
    case 'overbrace': {
      const content = readArgument();
      if (isCharacter(reader.peekVisible(), '_', '^') && reader.read()) reader.readArgument(item);
      return content;
    }
    case 'not':
      return translateNegatedSign(item, readArgument());
    case 'mathbb':
      // `\mathbb{E}[X]` is an expectation.
      return reader.peekVisible()?.text === 'E' &&
        /^([[(]|\\left)$/.test(reader.peek(1)?.text ?? '')
        ? translateOperatorName(item, reader, translator)
        : translateBlackboard(item, reader, translator);
    case 'bar':
    case 'hat':
    case 'tilde':
    case 'widehat':
    case 'widetilde':
      return translateAccent(item, reader, translator);
    case 'overline':
      return joinTranslations(item, '{conjugate(', readArgument(), ')}');
    case 'dot':
      return joinTranslations(item, '{d{', readArgument(), '}/d t}');
    case 'ddot':
      return joinTranslations(item, '{d^2{', readArgument(), '}/d t^2}');
    case 'Delta':
      return translateDelta(item, reader, translator);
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
