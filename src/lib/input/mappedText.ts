import type { TextSpan } from '../expression/parseError';

/** Text derived from other text, which records where each of its characters came from. */
export class MappedText {
  text = '';
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];

  constructor(private readonly original: string) {}

  /** Appends `text` in place of the original text at `origin`. */
  append(text: string, origin: TextSpan): void {
    this.text += text;
    for (let index = 0; index < text.length; index++) {
      this.starts.push(origin.start);
      this.ends.push(origin.end);
    }
  }

  /** Appends a part of the original text unchanged. */
  copy(start: number, end: number): void {
    this.text += this.original.slice(start, end);
    for (let offset = start; offset < end; offset++) {
      this.starts.push(offset);
      this.ends.push(offset + 1);
    }
  }

  /** Counts the original text up to `end` as part of the last character, so it leaves no gap. */
  absorb(end: number): void {
    if (this.ends.length > 0) this.ends[this.ends.length - 1] = end;
  }

  getOriginalSpan({ start, end }: TextSpan): TextSpan {
    const originalStart = this.starts[start] ?? this.original.length;
    const originalEnd = this.ends[end - 1] ?? this.original.length;
    return { start: originalStart, end: Math.max(originalStart, originalEnd) };
  }
}
