import { readBracketContent } from './bracketContent';
import { ItemReader, type Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { isComma, joinTranslations, printItems, splitItems, type Translation } from './translation';

/** Translates `content` where a bracketed pair is an interval: in `\mathinner`, or after `∈`. */
export function translatePossibleInterval(
  item: LatexItem,
  content: readonly LatexItem[],
  { translate }: Translator,
): Translation {
  const fences = /^(?:\\left)?([[\](]).*([[\])])$/s.exec(printItems(content));
  const reader = new ItemReader(content);
  const bounds = fences ? readBracketContent(item, reader) : [];
  if (!fences || reader.peekVisible() || splitItems(bounds, isComma).length !== 2)
    return translate(content);
  const [isLeftOpen, isRightOpen] = [fences[1] !== '[', fences[2] !== ']'];
  const flags = isLeftOpen || isRightOpen ? [isLeftOpen, isRightOpen] : [];
  const options = flags.map((isOpen) => (isOpen ? ', True' : ', False')).join('');
  return joinTranslations(item, '{Interval(', translate(bounds), options, ')}');
}
