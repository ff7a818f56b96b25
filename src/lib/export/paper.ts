import type { Size } from '../../utils/geometry';

export type Paper = 'a4' | 'letter';

/** In points. */
export const PAPER_SIZES: Readonly<Record<Paper, Size>> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** In points, on every side. */
export const PAPER_MARGIN = 56;

/** The ISO 3166 codes of the regions that print on US Letter. */
const LETTER_REGIONS: ReadonlySet<string> = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

export function getRegionPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}

/** `html` with the size and margins of its pages, for a renderer that takes them from CSS. */
export function addPageRule(html: string, paper: Paper): string {
  const { width, height } = PAPER_SIZES[paper];
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${PAPER_MARGIN}pt; }`;
  return html.replace('</head>', `<style>${rule}</style>\n</head>`);
}
