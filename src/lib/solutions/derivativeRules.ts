import { formatLabelText } from '../edits/labelText';
import {
  createCall,
  createConstant,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
} from '../expression/builders';
import type { CallNode, Expression, PowerNode, QuotientNode } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';
import { decrementExponent } from './decrementExponent';
import { getFunctionDerivative } from './functionDerivatives';

export interface DerivativeRule {
  readonly label: string;
  /** May hold further derivatives, and redundant brackets. */
  readonly result: Expression;
}

const CONSTANT_MULTIPLE_LABEL = 'Constant multiple rule';

function createDerivative(operand: Expression, variable: string): Expression {
  return createCall('Derivative', [operand, createSymbol(variable)]);
}

function dependsOn(node: Expression, variable: string): boolean {
  return listFreeSymbols(node).includes(variable);
}

/** The one rule that applies to the derivative of `operand`, or null if there is none. */
export function findDerivativeRule(operand: Expression, variable: string): DerivativeRule | null {
  if (!dependsOn(operand, variable)) {
    return { label: 'The derivative of a constant is 0', result: createNumber(0) };
  }
  switch (operand.kind) {
    case 'symbol':
      return {
        label: `The derivative of ${formatLabelText(operand)} is 1`,
        result: createNumber(1),
      };
    case 'sum': {
      const terms = operand.children.map((term) => createDerivative(term, variable));
      const label = terms.length === 1 ? CONSTANT_MULTIPLE_LABEL : 'Sum rule';
      return { label, result: createSum(operand.signs, terms) };
    }
    case 'product':
      return findProductRule(operand.children, variable);
    case 'quotient':
      return findQuotientRule(operand, variable);
    case 'power':
      return findPowerRule(operand, variable);
    case 'call':
      return findFunctionRule(operand, variable);
    default:
      return null;
  }
}

function findProductRule(factors: readonly Expression[], variable: string): DerivativeRule {
  const constants = factors.filter((factor) => !dependsOn(factor, variable));
  if (constants.length > 0) {
    const rest = createProduct(factors.filter((factor) => dependsOn(factor, variable)));
    return applyConstantMultipleRule(
      createProduct(factors),
      createProduct(constants),
      rest,
      variable,
    );
  }
  const terms = factors.map((_, termIndex) =>
    createProduct(
      factors.map((factor, index) =>
        index === termIndex ? createDerivative(factor, variable) : factor,
      ),
    ),
  );
  return {
    label: 'Product rule',
    result: createSum(
      terms.map(() => '+'),
      terms,
    ),
  };
}

/** `operand` is `constant` times `rest`. */
function applyConstantMultipleRule(
  operand: Expression,
  constant: Expression,
  rest: Expression,
  variable: string,
): DerivativeRule {
  if (rest.kind === 'symbol')
    return { label: describeTableEntry(operand, constant), result: constant };
  const result = createProduct([constant, createDerivative(rest, variable)]);
  return { label: CONSTANT_MULTIPLE_LABEL, result };
}

function findQuotientRule(quotient: QuotientNode, variable: string): DerivativeRule {
  const [numerator, denominator] = quotient.children;
  if (!dependsOn(denominator, variable)) {
    const reciprocal = createQuotient(createNumber(1), denominator);
    return applyConstantMultipleRule(quotient, reciprocal, numerator, variable);
  }
  const [base, exponent] =
    denominator.kind === 'power' ? denominator.children : [denominator, createNumber(1)];
  if (!dependsOn(numerator, variable) && exponent.kind === 'number') {
    const power = createPower(base, createNegation(exponent));
    const isOne = numerator.kind === 'number' && numerator.text === '1';
    const result = createDerivative(isOne ? power : createProduct([numerator, power]), variable);
    return { label: 'Write the fraction with a negative power', result };
  }
  const difference = createSum(
    ['+', '-'],
    [
      createProduct([createDerivative(numerator, variable), denominator]),
      createProduct([numerator, createDerivative(denominator, variable)]),
    ],
  );
  const result = createQuotient(difference, createPower(denominator, createNumber(2)));
  return { label: 'Quotient rule', result };
}

function findPowerRule(power: PowerNode, variable: string): DerivativeRule {
  const [base, exponent] = power.children;
  if (!dependsOn(exponent, variable)) {
    const newExponent = decrementExponent(exponent);
    const isOne = newExponent.kind === 'number' && newExponent.text === '1';
    const outer = createProduct([exponent, isOne ? base : createPower(base, newExponent)]);
    return applyChainRule('Power rule', outer, base, variable);
  }
  const logarithm = createCall('log', [base]);
  if (dependsOn(base, variable)) {
    const rewritten = createPower(createConstant('e'), createProduct([exponent, logarithm]));
    return { label: 'Write it as a power of e', result: createDerivative(rewritten, variable) };
  }
  const isNatural = base.kind === 'constant' && base.name === 'e';
  const outer = isNatural ? power : createProduct([power, logarithm]);
  return applyChainRule(describeTableEntry(power, outer), outer, exponent, variable);
}

function findFunctionRule(call: CallNode, variable: string): DerivativeRule | null {
  const [argument, option] = call.children;
  if (!argument) return null;
  if (option && call.name === 'root' && !dependsOn(option, variable)) {
    const power = createPower(call, decrementExponent(option));
    const outer = createQuotient(createNumber(1), createProduct([option, power]));
    return applyChainRule('Power rule', outer, argument, variable);
  }
  if (option) {
    if (call.name !== 'log') return null;
    const quotient = createQuotient(createCall('log', [argument]), createCall('log', [option]));
    return {
      label: 'Change to the natural logarithm',
      result: createDerivative(quotient, variable),
    };
  }
  const outer = getFunctionDerivative(call.name, argument);
  return outer && applyChainRule(describeTableEntry(call, outer), outer, argument, variable);
}

function describeTableEntry(operand: Expression, derivative: Expression): string {
  return `The derivative of ${formatLabelText(operand)} is ${formatLabelText(derivative)}`;
}

/** `directLabel` names the rule if `inner` is the variable itself, which needs no chain rule. */
function applyChainRule(
  directLabel: string,
  outerDerivative: Expression,
  inner: Expression,
  variable: string,
): DerivativeRule {
  if (inner.kind === 'symbol') return { label: directLabel, result: outerDerivative };
  return {
    label: `Chain rule with the inner function ${formatLabelText(inner)}`,
    result: createProduct([outerDerivative, createDerivative(inner, variable)]),
  };
}
