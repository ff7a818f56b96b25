import { flattenArray } from '../../../utils/flatMapArray';
import { MAX_SOURCE_LENGTH, TOO_DEEP_MESSAGE, TOO_LONG_MESSAGE } from '../../expression/limits';
import { ParseError, type TextSpan } from '../../expression/parseError';
import { translateCharacter } from './characters';
import { translateCommand } from './commands';
import { translateCombination, translateCongruence } from './discreteMath';
import { extractMath } from './delimiters';
import { translateEnvironment } from './environments';
import { translateFraction } from './fractions';
import { ItemReader, type Translator } from './itemReader';
import { MAX_LATEX_DEPTH, parseLatexItems, type LatexItem } from './latexItems';
import { cleanPastedText } from './pastedText';
import { refuseMisreadings } from './refusals';
import {
  createBundle,
  findOrigin,
  getText,
  joinTranslations,
  type Translation,
} from './translation';

/** A congruence repeats its modulus, so a translation can be far longer than its LaTeX. */
const MAX_TRANSLATION_LENGTH = 4 * MAX_SOURCE_LENGTH;

interface TranslatedLatex {
  readonly typedText: string;
  /** Where a part of `typedText` was written in the LaTeX. */
  readonly getLatexSpan: (typedSpan: TextSpan) => TextSpan;
  /** Words that the LaTeX marks as one variable, as in `\mathrm{ab}`. */
  readonly names: ReadonlySet<string>;
}

function translateItem(item: LatexItem, reader: ItemReader, translator: Translator): Translation {
  switch (item.kind) {
    case 'character':
      return translateCharacter(item, reader, translator);
    case 'command':
      return translateCommand(item, reader, translator);
    case 'environment':
      return translateEnvironment(item, translator);
    case 'fenced':
      return translator.translate(item.children);
    case 'group':
      // Braces that no command takes are invisible on the page, so they do not group.
      return translateCombination(item, reader, translator) ?? translator.translate(item.children);
  }
}

function translateSequence(items: readonly LatexItem[], translator: Translator): Translation {
  const infixIndex = items.findIndex(
    ({ kind, name }) => kind === 'command' && (name === 'over' || name === 'choose'),
  );
  const infix = items[infixIndex];
  if (infix) {
    const top = translator.translate(items.slice(0, infixIndex));
    const bottom = translator.translate(items.slice(infixIndex + 1));
    if (infix.name === 'over') return translateFraction(infix, top, bottom);
    return joinTranslations(infix, '{binomial(', top, ', ', bottom, ')}');
  }
  const congruence = translateCongruence(items, translator);
  if (congruence) return congruence;
  refuseMisreadings(items);
  const reader = new ItemReader(items);
  const parts: Translation[] = [];
  for (let item; (item = reader.read());) parts.push(translateItem(item, reader, translator));
  return flattenArray(parts);
}

/** Rewrites LaTeX in typed notation, for the one grammar to read. Throws a ParseError. */
export function translateLatex(latex: string): TranslatedLatex {
  const names = new Set<string>();
  const span = { start: 0, end: latex.length };
  let depth = 0;
  const translator: Translator = {
    declareName: (name) => names.add(name),
    translate(items) {
      if (++depth > MAX_LATEX_DEPTH) throw new ParseError(TOO_DEEP_MESSAGE, span);
      const bundle = createBundle(translateSequence(items, translator));
      if (bundle.text.length > MAX_TRANSLATION_LENGTH) throw new ParseError(TOO_LONG_MESSAGE, span);
      depth--;
      return [bundle];
    },
  };
  const math = extractMath(cleanPastedText(latex));
  const translation = translator.translate(parseLatexItems(math));
  function getLatexSpan(typedSpan: TextSpan): TextSpan {
    const start = findOrigin(translation, typedSpan.start)?.start ?? latex.length;
    const end = findOrigin(translation, typedSpan.end - 1)?.end ?? latex.length;
    return { start, end: Math.max(start, end) };
  }
  return { typedText: getText(translation), names, getLatexSpan };
}
