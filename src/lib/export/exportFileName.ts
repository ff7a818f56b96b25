/** Keeps the name under the 255 bytes that file systems allow, at 4 bytes a character. */
const MAX_TITLE_CHARACTERS = 56;

/**
 * Joins the letters and digits of `title` with hyphens. The fixed last word keeps the name from
 * being empty, reserved on Windows (`CON`), or a module that SymPy imports (`fractions.py`).
 */
export function createExportFileName(title: string, extension: string): string {
  const shortTitle = [...title.normalize('NFC')].slice(0, MAX_TITLE_CHARACTERS).join('');
  const words = shortTitle.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return `${[...words, 'steps'].join('-')}.${extension}`;
}
