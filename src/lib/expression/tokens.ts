import { ParseError, type TextSpan } from './parseError';
import { readMarkedUnit } from './units/unitText';

/** `text` is the canonical spelling, and the span is where the token was written. */
export interface Token extends TextSpan {
  readonly kind: 'number' | 'repeatingDecimal' | 'name' | 'string' | 'unit' | 'operator' | 'end';
  readonly text: string;
}

/** Drops redundant zeros and points: `08` is `8`, `.5` is `0.5`, `5.` is `5`. */
export function normalizeNumber(text: string): string {
  if (/^(?:0|[1-9]\d*)$/.test(text)) return text;
  return text
    .toLowerCase()
    .replace(/^0+(?=\d)/, '')
    .replace(/^\./, '0.')
    .replace(/\.(?!\d)/, '');
}

/** SymPy evaluates string arguments as Python, so a string holds nothing that could be a call. */
export function createStringToken(value: string, span: TextSpan): Token {
  if (!/^[\w+\-. ]*$/.test(value) || value.includes('__')) {
    throw new ParseError('Quoted text can only hold letters, digits, + and −', span);
  }
  return { kind: 'string', text: value, start: span.start, end: span.end };
}

const SOURCE_TOKEN_PATTERN =
  /(\d+\.\d*\[\d+\])|(\d+(?:\.\d*)?(?:[eE][+-]?\d+)?)|([A-Za-z]\w*)|"([^"]*)"|⟦([^⟦⟧]*)⟧|(\*\*|[<>!:]=|[-+±∓*/=<>()[\],.□°%'˙⟨⟩∇·×²])|\S/g;

export function tokenizeSource(source: string): Token[] {
  return Array.from(source.matchAll(SOURCE_TOKEN_PATTERN), (match): Token => {
    const [text, repeatingDecimal, number, name, stringValue, unit, operator] = match;
    const start = match.index;
    const end = start + text.length;
    if (repeatingDecimal) return { kind: 'repeatingDecimal', text, start, end };
    if (number) return { kind: 'number', text: normalizeNumber(number), start, end };
    if (operator || name === 'or' || name === 'and') return { kind: 'operator', text, start, end };
    if (name) return { kind: 'name', text, start, end };
    if (unit) return { kind: 'unit', text: readMarkedUnit(unit, { start, end }), start, end };
    if (stringValue !== undefined) return createStringToken(stringValue, { start, end });
    throw new ParseError(`“${text}” can’t be used in a formula`, { start, end });
  });
}
