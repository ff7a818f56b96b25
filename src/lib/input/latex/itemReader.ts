import { ParseError } from '../../expression/parseError';
import type { LatexItem } from './latexItems';
import { isCharacter, type Translation } from './translation';

const BINARY_COMMAND_PATTERN = /^[dtc]?(frac|binom)$/;
const UNARY_COMMAND_PATTERN =
  /^(math\w+|text(rm|it|bf)?|sqrt|vec|bar|hat|tilde|overline|boldsymbol)$/;

/** What the translation of each construct needs from the translator. */
export interface Translator {
  translate(items: readonly LatexItem[]): Translation;
  /** Marks `name` as one variable, so that it is not split into letters. */
  declareName(name: string): void;
}

/** A position in a list of items, from which a command takes its arguments. */
export class ItemReader {
  private index = 0;

  constructor(private readonly items: readonly LatexItem[]) {}

  /** Offset 0 is the next item, and -1 is the one just read. */
  peek(offset = 0): LatexItem | undefined {
    return this.items[this.index + offset];
  }

  read(): LatexItem | undefined {
    return this.items[this.index++];
  }

  /** Skips spaces, and returns the next item without reading it. */
  peekVisible(): LatexItem | undefined {
    while (isCharacter(this.peek(), ' ')) this.index++;
    return this.peek();
  }

  /** One group's content or one item. A missing or empty argument is a placeholder. */
  readArgument(command: LatexItem): readonly LatexItem[] {
    this.peekVisible();
    const item = this.read();
    const content = item?.kind === 'group' ? item.children : this.readOwnArguments(item);
    const isEmpty = content.every((child) => isCharacter(child, ' '));
    return isEmpty ? [{ ...command, kind: 'character', name: '□', text: '□' }] : content;
  }

  /** `item` with the arguments that it takes itself, as `\frac` does in `x^\frac12`. */
  private readOwnArguments(item: LatexItem | undefined): LatexItem[] {
    const isBinary = item?.kind === 'command' && BINARY_COMMAND_PATTERN.test(item.name);
    const isUnary = item?.kind === 'command' && UNARY_COMMAND_PATTERN.test(item.name);
    const items = item ? [item] : [];
    for (let count = isBinary ? 2 : Number(isUnary); count > 0; count--) {
      const argument = this.peekVisible() && this.read();
      if (argument) items.push(argument);
    }
    return items;
  }

  /** Runs `readItems`, and returns the items that it consumed. */
  record(readItems: () => void): LatexItem[] {
    const start = this.index;
    readItems();
    return this.items.slice(start, this.index);
  }

  /** Reads through the item that closes `opening`, and returns the items before it. */
  readEnclosed(
    opening: LatexItem,
    isOpening: (item: LatexItem) => boolean,
    isClosing: (item: LatexItem) => boolean,
  ): readonly LatexItem[] {
    const start = this.index;
    let depth = 1;
    for (let item; (item = this.read());) {
      depth += Number(isOpening(item)) - Number(isClosing(item));
      if (depth > 0) continue;
      const first = this.items[start];
      return first?.kind === 'fenced' ? first.children : this.items.slice(start, this.index - 1);
    }
    throw new ParseError('This bracket is never closed', opening.span);
  }
}
