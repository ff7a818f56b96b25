import {
  createElement,
  createLargeOperator,
  createOperator,
  createRow,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  getChildOperand,
  isTuple,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Operand,
} from '../notation';

/** `range` is `(index, lower, upper)`. */
function createSeriesSign(sign: string, range: Operand): MathmlNode {
  const start = createRow(
    buildOperand(getChildOperand(range, 0), Precedence.sum),
    createOperator('=', 'REL'),
    buildOperand(getChildOperand(range, 1), Precedence.sum),
  );
  const end = buildOperand(getChildOperand(range, 2));
  return createElement('munderover', [createLargeOperator(sign), start, end]);
}

function defineSeries(sign: string): CallNotationBuilder {
  return ({ children: [term, ...ranges] }) => {
    const hasValidRanges = ranges.every((range) => isTuple(range, 3));
    if (!term || ranges.length === 0 || !hasValidRanges) return null;
    const signs = ranges.map((range) => createSeriesSign(sign, range)).reverse();
    const mathml = createRow(...signs, buildOperand(term, Precedence.product));
    return { mathml, precedence: Precedence.prefixOperator };
  };
}

export const SERIES_NOTATIONS: CallNotations = {
  Sum: defineSeries('∑'),
  Product: defineSeries('∏'),
};
