import type { TextSpan } from '../expression/parseError';

/** Text derived from other text, which records where each of its characters came from. */
export class MappedText {
  text = '';
  private readonly origins: TextSpan[] = [];

  constructor(private readonly originalLength: number) {}

  append(text: string, origin: TextSpan): void {
    this.text += text;
    for (let index = 0; index < text.length; index++) this.origins.push(origin);
  }

  getOriginalSpan({ start, end }: TextSpan): TextSpan {
    const originalStart = this.origins[start]?.start ?? this.originalLength;
    const originalEnd = this.origins[end - 1]?.end ?? this.originalLength;
    return { start: originalStart, end: Math.max(originalStart, originalEnd) };
  }
}
