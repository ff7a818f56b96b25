import { getStepExpression, parseStoredSource } from '../derivation/stepExpression';
import { splitMathText } from '../mathText/mathText';
import { omitStart, type Derivation, type DerivationStep } from '../page/derivation';
import { escapeLatexText } from '../typeset/latexSymbols';
import { printLatex } from '../typeset/printLatex';
import { listStepAssumptions } from './stepAssumptions';

/** amsmath's matrices have at most 10 columns by default. */
const MAX_MATRIX_COLUMN_COUNT = 100;

function printUnreadableSource(source: string): string {
  return `\\texttt{${escapeLatexText(source)}}`;
}

function printCondition(source: string): string {
  const condition = parseStoredSource(source);
  return condition ? `$${printLatex(condition)}$` : printUnreadableSource(source);
}

function printMathText(text: string): string {
  return splitMathText(text)
    .map((part) =>
      part.kind === 'math' ? `$${printLatex(part.expression)}$` : escapeLatexText(part.text),
    )
    .join('');
}

function printStep(step: DerivationStep): string {
  const expression = getStepExpression(step);
  const notes = [
    ...step.conditions.map(printCondition),
    ...listStepAssumptions(step).map(
      ({ symbol, description }) => `$${printLatex(symbol)}$ ${escapeLatexText(description)}`,
    ),
  ];
  return [
    ...(step.heading === null ? [] : [`\\item[] \\textbf{${printMathText(step.heading)}}`]),
    `\\item[${step.index}.] ${printMathText(step.label)}`,
    ...(step.note?.split('\n').map((paragraph) => `\\par ${printMathText(paragraph)}`) ?? []),
    `\\[ ${expression ? printLatex(expression) : printUnreadableSource(step.source)} \\]`,
    ...(notes.length > 0 ? [`for ${notes.join('; ')}`] : []),
    ...(step.remark === null ? [] : [`\\par ${printMathText(step.remark)}`]),
    '\n',
  ].join('\n');
}

/** A complete LaTeX document, in one chunk per step between its opening and its closing. */
export function* generateLatexDocument({ title, steps }: Derivation): Generator<string> {
  yield `\\documentclass{article}
\\usepackage{amsmath,amssymb}
\\setcounter{MaxMatrixCols}{${MAX_MATRIX_COLUMN_COUNT}}

\\begin{document}
\\section*{${escapeLatexText(title)}}

\\begin{enumerate}
`;
  for (const step of omitStart(steps)) yield printStep(step);
  yield '\\end{enumerate}\n\\end{document}\n';
}
