import type { TextSpan } from '../expression/parseError';

/** Says how ambiguous input was read, and offers the other reading. */
export interface ReadingHint {
  readonly message: string;
  readonly alternativeLabel: string;
  /** The whole input, rewritten for the other reading. */
  readonly alternativeText: string;
}

interface TextEdit extends TextSpan {
  readonly text: string;
}

/** Each hint holds a copy of the input, so their count is bounded to keep parsing linear. */
const MAX_HINT_COUNT = 5;

export function replaceSpan({ start, end }: TextSpan, text: string): TextEdit[] {
  return [{ start, end, text }];
}

export function insertAt(offset: number, text: string): TextEdit[] {
  return [{ start: offset, end: offset, text }];
}

export function bracketSpan({ start, end }: TextSpan): TextEdit[] {
  return [...insertAt(start, '('), ...insertAt(end, ')')];
}

/** Collects the hints of one input. Hints with the same message merge, and switch together. */
export class HintCollector {
  private readonly entries = new Map<string, { label: string; edits: TextEdit[] }>();

  constructor(private readonly text: string) {}

  add(message: string, alternativeLabel: string, edits: readonly TextEdit[]): void {
    const entry = this.entries.get(message);
    if (entry) entry.edits.push(...edits);
    else if (this.entries.size < MAX_HINT_COUNT) {
      this.entries.set(message, { label: alternativeLabel, edits: [...edits] });
    }
  }

  listHints(): ReadingHint[] {
    return Array.from(this.entries, ([message, { label, edits }]) => ({
      message,
      alternativeLabel: label,
      alternativeText: this.applyEdits(edits),
    }));
  }

  private applyEdits(edits: readonly TextEdit[]): string {
    let result = '';
    let offset = 0;
    for (const edit of [...edits].sort((left, right) => left.start - right.start)) {
      result += this.text.slice(offset, edit.start) + edit.text;
      offset = Math.max(offset, edit.end);
    }
    return result + this.text.slice(offset);
  }
}
