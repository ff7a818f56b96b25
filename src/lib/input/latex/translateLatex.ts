import { TOO_DEEP_MESSAGE } from '../../expression/limits';
import { ParseError } from '../../expression/parseError';
import { MappedText } from '../mappedText';
import { translateCharacter } from './characters';
import { translateCommand } from './commands';
import { translateCombination, translateCongruence } from './discreteMath';
import { extractMath } from './delimiters';
import { translateEnvironment } from './environments';
import { translateFraction } from './fractions';
import { ItemReader, type Translator } from './itemReader';
import { MAX_LATEX_DEPTH, parseLatexItems, type LatexItem } from './latexItems';
import { refuseMisreadings } from './refusals';
import { isCommand, joinTranslations, type Translation } from './translation';

interface TranslatedLatex {
  readonly typedText: MappedText;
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
    case 'group':
      // Braces that no command takes are invisible on the page, so they do not group.
      return translateCombination(item, reader, translator) ?? translator.translate(item.children);
  }
}

function translateSequence(items: readonly LatexItem[], translator: Translator): Translation {
  const infixIndex = items.findIndex((item) => isCommand(item, 'over', 'choose'));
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
  return parts.flat();
}

/** Rewrites LaTeX in typed notation, for the one grammar to read. Throws a ParseError. */
export function translateLatex(latex: string): TranslatedLatex {
  const names = new Set<string>();
  let depth = 0;
  const translator: Translator = {
    declareName: (name) => names.add(name),
    translate(items) {
      if (++depth > MAX_LATEX_DEPTH) {
        throw new ParseError(TOO_DEEP_MESSAGE, { start: 0, end: latex.length });
      }
      const translation = translateSequence(items, translator);
      depth--;
      return translation;
    },
  };
  const typedText = new MappedText(latex);
  for (const { text, origin } of translator.translate(parseLatexItems(extractMath(latex)))) {
    typedText.append(text, origin);
  }
  return { typedText, names };
}
