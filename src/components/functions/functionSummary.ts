import type { CatalogFunction } from '../../lib/functions/catalog';

const ARTICLE_PATTERN = /^(?:the|an?) /;

const normalizeText = (text: string): string => text.toLowerCase().replace(ARTICLE_PATTERN, '');

/** What follows the function's name under its title: its summary, unless that repeats the title. */
export function formatSummarySuffix({
  title,
  summary,
}: Pick<CatalogFunction, 'title' | 'summary'>): string {
  return normalizeText(summary) === normalizeText(title) ? '' : ` · ${summary}`;
}
