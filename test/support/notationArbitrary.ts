import fc from 'fast-check';
import sympyNames from '../../generated/sympyNames.json';
import {
  createCall,
  createConstant,
  createNumber,
  createSymbol,
  createTuple,
  PLACEHOLDER,
} from '../../src/lib/expression/builders';
import type { ConstantName, Expression } from '../../src/lib/expression/expression';
import { parseSource } from '../../src/lib/expression/parseSource';
import { printSource } from '../../src/lib/expression/printSource';
import { findTreeError } from '../../src/lib/expression/validation';
import {
  createArithmeticArbitrary,
  createListArbitrary,
  createRelationArbitrary,
  createStructureArbitrary,
} from './expressionArbitrary';

type ExpressionArbitrary = fc.Arbitrary<Expression>;

/** Source reads these as other kinds of node, so no tree has a call to one. */
const CONSTRUCTOR_PATTERN = /^(Symbol|Function|Eq|Ne|Lt|Le|Gt|Ge)$/;

function createWordArbitrary(words: string): fc.Arbitrary<string> {
  return fc.constantFrom(...words.trim().split(/\s+/));
}

function createConstantArbitrary(names: readonly ConstantName[]): ExpressionArbitrary {
  return fc.constantFrom(...names).map(createConstant);
}

function createCallArbitrary(names: string, ...args: ExpressionArbitrary[]): ExpressionArbitrary {
  return fc
    .tuple(createWordArbitrary(names), fc.tuple(...args))
    .map(([name, children]) => createCall(name, children));
}

function createTupleArbitrary(...items: ExpressionArbitrary[]): ExpressionArbitrary {
  return fc.tuple(...items).map(createTuple);
}

function createSequenceArbitrary(
  kind: 'tuple' | 'list' | 'system' | 'disjunction',
  item: ExpressionArbitrary,
): ExpressionArbitrary {
  return createListArbitrary(item, 2, 3).map((children) => ({ kind, children }));
}

/** Mostly names that input also reads as a constant, a function, an operator or several letters. */
const name = fc.oneof(
  createWordArbitrary('x k n t d e i f A T'),
  createWordArbitrary('a b g l o r s E I N O U theta Delta Gamma Sigma Pi delta zeta gamma'),
  createWordArbitrary(`
    x2 x_2 C1 x_k x_i a_n a_ij v_max v_0x x_01 x_a_b m1v1 f_1 g2 theta_0 Delta_x Alpha e1 d_1 x_or
    y_hat y_hat_i x_bar u_vec v_bold omega_prime f_inv R_mu_nu varphi phi
    pi oo sin log10 max ab dx mass cost Asin lim int sum mod deg if for and find times in Reals`),
);

const variable = name.map(createSymbol);

const leaf: ExpressionArbitrary = fc.oneof(
  { weight: 6, arbitrary: variable },
  { weight: 3, arbitrary: createWordArbitrary('0 1 2 3 10 200 0.5 1e-3 2.5e10').map(createNumber) },
  { weight: 2, arbitrary: createConstantArbitrary(['pi', 'e', 'i', 'oo']) },
  fc.oneof(
    createConstantArbitrary(['zoo', 'nan', 'EulerGamma', 'GoldenRatio', 'Catalan']),
    fc.constant(PLACEHOLDER),
  ),
);

const flag = createConstantArbitrary(['True', 'False']);

const option: ExpressionArbitrary = fc.record({
  kind: fc.constant('keyword' as const),
  name: createWordArbitrary('n dir deep modulus'),
  children: fc.tuple(fc.oneof(leaf, flag, fc.constant({ kind: 'string' as const, value: '+' }))),
});

function createFunctionArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const allNames = sympyNames.filter((word) => !CONSTRUCTOR_PATTERN.test(word)).join(' ');
  return fc.oneof(
    createCallArbitrary('sin cos asin sech acsch log exp re im arg sign trace det', operand),
    createCallArbitrary('sqrt cbrt Abs norm floor ceiling factorial factorial2 conjugate', operand),
    createCallArbitrary('gamma zeta LambertW Order Inverse Adjoint Identity N', operand),
    createCallArbitrary('log root binomial Mod Max gcd besselj RootOf Rational', operand, operand),
    createCallArbitrary('KroneckerProduct KroneckerDelta', operand, operand),
    createCallArbitrary('Order', operand, createTupleArbitrary(variable, leaf)),
    createCallArbitrary('series factor', operand, option),
    fc.oneof(createCallArbitrary(allNames, operand), createCallArbitrary(allNames, operand, leaf)),
    fc.record({
      kind: fc.constant('undefinedCall' as const),
      name,
      children: createListArbitrary(operand, 1, 2),
    }),
  );
}

function createCalculusArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const range = createTupleArbitrary(variable, operand, leaf);
  const differential = fc.oneof(
    variable,
    createTupleArbitrary(variable, leaf),
    createCallArbitrary('sin', variable),
  );
  const direction = createWordArbitrary('+ - +-').map((value): Expression => ({
    kind: 'keyword',
    name: 'dir',
    children: [{ kind: 'string', value }],
  }));
  return fc.oneof(
    createCallArbitrary('Derivative Integral', operand, differential),
    createCallArbitrary('Derivative Integral', operand, differential, differential),
    createCallArbitrary('Integral Sum Product', operand, range),
    createCallArbitrary('Integral Sum', operand, range, range),
    createCallArbitrary('Limit Subs', operand, variable, operand),
    createCallArbitrary('Limit', operand, variable, operand, direction),
    createCallArbitrary(
      'Subs',
      operand,
      createTupleArbitrary(variable, variable),
      createTupleArbitrary(leaf, leaf),
    ),
  );
}

function createArrayArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  return createListArbitrary(fc.integer({ min: 1, max: 2 }), 1, 6).chain((shape) => {
    const entryCount = shape.reduce((count, length) => count * length);
    const entries = createListArbitrary(entryCount > 2 ? leaf : operand, entryCount, entryCount);
    return entries.map((children): Expression => ({ kind: 'array', shape, children }));
  });
}

const { formula } = fc.letrec<Record<'operand' | 'set' | 'condition' | 'formula', Expression>>(
  (tie) => {
    const [operand, set, condition] = [tie('operand'), tie('set'), tie('condition')];
    const options = { maxDepth: 3, depthIdentifier: 'notation' };
    const piece = createTupleArbitrary(operand, condition);
    const proposition = fc.oneof(condition, variable);
    return {
      operand: fc.oneof(
        options,
        { weight: 4, arbitrary: leaf },
        { weight: 8, arbitrary: createArithmeticArbitrary(operand) },
        { weight: 4, arbitrary: createFunctionArbitrary(operand) },
        { weight: 3, arbitrary: createCalculusArbitrary(operand) },
        { weight: 2, arbitrary: createStructureArbitrary(operand) },
        fc.oneof(createArrayArbitrary(operand), createCallArbitrary('Piecewise', piece, piece)),
      ),
      set: fc.oneof(
        options,
        createConstantArbitrary(['EmptySet', 'Reals', 'Naturals0', 'UniversalSet']),
        createCallArbitrary('Interval FiniteSet', operand, operand),
        createCallArbitrary('Interval', operand, operand, flag, flag),
        createCallArbitrary(
          'FiniteSet',
          fc.oneof(operand, set, createSequenceArbitrary('tuple', leaf)),
        ),
        createCallArbitrary(
          'Union Intersection Complement SymmetricDifference ProductSet',
          set,
          set,
        ),
        createCallArbitrary('Union ProductSet', set, variable, set),
        createCallArbitrary('ImageSet', createCallArbitrary('Lambda', variable, operand), set),
        createCallArbitrary('ConditionSet', variable, condition, set),
        createCallArbitrary('ConditionSet', variable, condition),
      ),
      condition: fc.oneof(
        options,
        { weight: 3, arbitrary: createRelationArbitrary(operand) },
        flag,
        createCallArbitrary('Contains', operand, set),
        createCallArbitrary('And Or Xor Implies Equivalent', proposition, proposition),
        createCallArbitrary('And Or Equivalent', proposition, proposition, proposition),
        createCallArbitrary('Not', proposition),
      ),
      formula: fc.oneof(
        { weight: 8, arbitrary: operand },
        { weight: 2, arbitrary: set },
        { weight: 2, arbitrary: condition },
        createRelationArbitrary(fc.oneof(variable, set)),
        fc.oneof(
          createSequenceArbitrary('system', condition),
          createSequenceArbitrary('disjunction', condition),
        ),
        fc.oneof(
          createSequenceArbitrary('tuple', fc.oneof(operand, condition, set)),
          createSequenceArbitrary(
            'list',
            fc.oneof(operand, condition, createSequenceArbitrary('list', leaf)),
          ),
          createCallArbitrary('FiniteSet solve', condition, condition),
          createCallArbitrary('Dict', createTupleArbitrary(operand, fc.oneof(operand, set))),
          createCallArbitrary('Lambda', variable, operand),
        ),
      ),
    };
  },
);

/** Valid formulas that between them have every notation, and names that are easy to misread. */
export const notationArbitrary: ExpressionArbitrary = formula
  .filter((tree) => findTreeError(tree) === null)
  .map((tree) => parseSource(printSource(tree)));
