import { createJoinedRow, createOperator, createRow, type MathmlNode } from '../mathml';
import {
  buildOperand,
  defineUnary,
  isKeyword,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
} from '../notation';
import { createConnective, RELATION_SIGNS } from './relation';

/** A function written between its two or more arguments, up to `maxArgumentCount` of them. */
function defineInfix(
  operator: MathmlNode,
  precedence: Precedence,
  operandPrecedence: Precedence,
  maxArgumentCount: number,
): CallNotationBuilder {
  return ({ children }) => {
    if (children.length < 2 || children.length > maxArgumentCount) return null;
    if (children.some(isKeyword)) return null;
    const operands = children.map((child) => buildOperand(child, operandPrecedence));
    return { mathml: createJoinedRow(operands, operator), precedence };
  };
}

function defineConnective(sign: string, maxArgumentCount = Infinity): CallNotationBuilder {
  const operator = createConnective(sign);
  return defineInfix(operator, Precedence.connective, Precedence.relation, maxArgumentCount);
}

function defineRelation(sign: string): CallNotationBuilder {
  return defineInfix(createOperator(sign, 'REL'), Precedence.relation, Precedence.sum, 2);
}

export function defineOperation(sign: string, maxArgumentCount = Infinity): CallNotationBuilder {
  const operator = createOperator(sign, 'BIN');
  return defineInfix(operator, Precedence.sum, Precedence.application, maxArgumentCount);
}

export const INFIX_NOTATIONS: CallNotations = {
  And: defineConnective('∧'),
  Or: defineConnective('∨'),
  Xor: defineConnective('⊕'),
  Implies: defineConnective('⇒', 2),
  Equivalent: defineConnective('⇔'),
  Not: defineUnary((argument) => ({
    mathml: createRow(createOperator('¬', 'ORD'), buildOperand(argument, Precedence.application)),
    precedence: Precedence.sum,
  })),
  Eq: defineRelation(RELATION_SIGNS['=']),
  Ne: defineRelation(RELATION_SIGNS['!=']),
  Lt: defineRelation(RELATION_SIGNS['<']),
  Le: defineRelation(RELATION_SIGNS['<=']),
  Gt: defineRelation(RELATION_SIGNS['>']),
  Ge: defineRelation(RELATION_SIGNS['>=']),
  Contains: defineRelation('∈'),
  Union: defineOperation('∪'),
  Intersection: defineOperation('∩'),
  Complement: defineOperation('∖', 2),
  SymmetricDifference: defineOperation('△', 2),
  ProductSet: defineOperation('×'),
  KroneckerProduct: defineOperation('⊗'),
  Mod: defineOperation('mod', 2),
};
