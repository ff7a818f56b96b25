const EM_DASH = '—';

/**
 * Undoes iOS's Smart Punctuation, which React Native cannot switch off: if the edit from
 * `previousText` to `text` replaced hyphens with an em dash, returns `text` with `--` there.
 */
export function restoreHyphens(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) index += 1;
  if (text[index] !== EM_DASH) return text;
  const before = text.slice(0, index);
  const after = text.slice(index + 1);
  const restoredText = `${before}--${after}`;
  return previousText === `${before}-${after}` || previousText === restoredText
    ? restoredText
    : text;
}
