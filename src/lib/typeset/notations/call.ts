import { createFunctionName, createOperator, createRow, createText } from '../mathml';
import {
  buildOperand,
  getChildOperand,
  Precedence,
  type CallNotationBuilder,
  type Notation,
  type Operand,
} from '../notation';
import { BRACKET_NOTATIONS } from './brackets';
import { COMBINATORICS_NOTATIONS } from './combinatorics';
import { DERIVATIVE_NOTATIONS } from './derivative';
import { ELEMENTARY_FUNCTION_NOTATIONS } from './elementaryFunction';
import { FRACTION_NOTATIONS } from './fraction';
import { INFIX_NOTATIONS } from './infix';
import { INTEGRAL_NOTATIONS } from './integral';
import { LIMIT_NOTATIONS } from './limit';
import { MAPPING_NOTATIONS } from './mapping';
import { MATRIX_NOTATIONS } from './matrix';
import { createName } from './name';
import { NUMBER_NOTATIONS } from './number';
import { PIECEWISE_NOTATIONS } from './piecewise';
import { POWER_NOTATIONS } from './power';
import { ROOT_NOTATIONS } from './root';
import { SERIES_NOTATIONS } from './series';
import { SET_NOTATIONS } from './set';
import {
  applyToArguments,
  LETTER_FUNCTION_NOTATIONS,
  SPECIAL_FUNCTION_NOTATIONS,
} from './specialFunction';
import { VECTOR_NOTATIONS } from './vector';

const CALL_NOTATIONS: ReadonlyMap<string, CallNotationBuilder> = new Map(
  [
    BRACKET_NOTATIONS,
    COMBINATORICS_NOTATIONS,
    DERIVATIVE_NOTATIONS,
    ELEMENTARY_FUNCTION_NOTATIONS,
    FRACTION_NOTATIONS,
    INFIX_NOTATIONS,
    INTEGRAL_NOTATIONS,
    LETTER_FUNCTION_NOTATIONS,
    LIMIT_NOTATIONS,
    MAPPING_NOTATIONS,
    MATRIX_NOTATIONS,
    NUMBER_NOTATIONS,
    PIECEWISE_NOTATIONS,
    POWER_NOTATIONS,
    ROOT_NOTATIONS,
    SERIES_NOTATIONS,
    SET_NOTATIONS,
    SPECIAL_FUNCTION_NOTATIONS,
    VECTOR_NOTATIONS,
  ].flatMap((notations) => Object.entries(notations)),
);

export function buildNamedCall(call: Operand, name: string): Notation {
  return applyToArguments(createFunctionName(name), call.children);
}

/** The function's own notation, or `name(arguments)` if it has none that fits the arguments. */
export function buildCall(call: Operand, name: string): Notation {
  return CALL_NOTATIONS.get(name)?.(call) ?? buildNamedCall(call, name);
}

export function buildUndefinedCall(call: Operand, name: string): Notation {
  return applyToArguments(createName(name), call.children);
}

export function buildKeyword(keyword: Operand, name: string): Notation {
  const value = buildOperand(getChildOperand(keyword, 0), Precedence.sum);
  const mathml = createRow(createText(name), createOperator('=', 'REL'), value);
  return { mathml, precedence: Precedence.relation };
}
