import { ParseError } from '../../expression/parseError';
import { REPEATING_DECIMAL_MESSAGE } from '../tokens/numbers';
import type { LatexItem } from './latexItems';
import { isCommand, printItems } from './translation';

const VECTOR_COMMANDS = ['vec', 'mathbf', 'boldsymbol', 'bm', 'overrightarrow'];
const VECTOR_END_PATTERN = new RegExp(`\\\\(${VECTOR_COMMANDS.join('|')}) *[a-z]$`);
const VECTOR_START_PATTERN = new RegExp(`^\\\\(${VECTOR_COMMANDS.join('|')}) *[a-z]`);

/** How many items on each side of a command are compared with the patterns. */
const WINDOW_SIZE = 12;

/** Refuses notation that would otherwise read as a different formula. */
export function refuseMisreadings(items: readonly LatexItem[]): void {
  items.forEach((item, index) => {
    const command = item.kind === 'group' ? item.children[0] : item;
    if (command?.kind !== 'command' || !isCommand(command, 'times', 'overline', 'bar', 'dot'))
      return;
    const before = printItems(items.slice(Math.max(0, index - WINDOW_SIZE), index));
    const after = printItems(items.slice(index + 1, index + WINDOW_SIZE));
    if (
      isCommand(item, 'times') &&
      VECTOR_END_PATTERN.test(before) &&
      VECTOR_START_PATTERN.test(after)
    ) {
      throw new ParseError('Write a cross product as cross(a, b)', item.span);
    }
    if (/\d\.\d*$/.test(before) && /^\\(?:overline|bar|dot) *\d/.test(printItems([item]) + after)) {
      throw new ParseError(REPEATING_DECIMAL_MESSAGE, item.span);
    }
  });
}
