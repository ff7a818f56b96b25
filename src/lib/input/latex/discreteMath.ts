import { ParseError } from '../../expression/parseError';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import {
  isCharacter,
  isCommand,
  joinTranslations,
  splitItems,
  type Translation,
} from './translation';

const COUNT_FUNCTIONS: ReadonlyMap<string, string> = new Map([
  ['C', 'binomial'],
  ['P', 'FallingFactorial'],
]);

/** `{}^{n}C_{r}` and `{}_{n}P_{r}`, from the empty group just read. Null for any other group. */
export function translateCombination(
  group: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation | null {
  if (group.children.length > 0 || !isCharacter(reader.peek(), '^', '_')) return null;
  const name = COUNT_FUNCTIONS.get(reader.peek(2)?.name ?? '');
  if (!name) return null;
  reader.read();
  const total = translate(reader.readArgument(group));
  reader.read();
  if (!isCharacter(reader.read(), '_'))
    throw new ParseError('Write this as {}^{n}C_{r}', group.span);
  return joinTranslations(
    group,
    `{${name}(`,
    total,
    ', ',
    translate(reader.readArgument(group)),
    ')}',
  );
}

/** `a \equiv b \pmod{m}` says that two remainders are equal. Null for anything else. */
export function translateCongruence(
  items: readonly LatexItem[],
  { translate }: Translator,
): Translation | null {
  const sign = items.find(({ kind, name }) => kind === 'command' && name === 'equiv');
  if (!sign) return null;
  // Wikipedia puts `\pmod{m}` in braces of its own.
  const parts = items.flatMap((item) =>
    isCommand(item.children[0], 'pmod') ? item.children : item,
  );
  const [congruence = [], modulus] = splitItems(parts, (item) => isCommand(item, 'pmod', 'mod'));
  if (!modulus) return null;
  const divisor = translate(modulus.filter((item) => !isCharacter(item, ',', '.')));
  return splitItems(congruence, (item) => isCommand(item, 'equiv')).flatMap((side, index) =>
    joinTranslations(sign, index > 0 ? ' = ' : '', 'Mod(', translate(side), ', ', divisor, ')'),
  );
}
