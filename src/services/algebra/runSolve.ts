import { formatLabelText } from '../../lib/edits/labelText';
import { createConstant, createSymbol, createTuple } from '../../lib/expression/builders';
import type { Expression } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import { hasPlusMinus, listPlusMinusBranches } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { printSource } from '../../lib/expression/printSource';
import { listFreeSymbols, listSymbolNames } from '../../lib/expression/symbols';
import { COMPLEX_PARAMETER } from '../../lib/operations/definitions/solving';
import { mergeBranches } from '../../lib/operations/mergeBranches';
import { createList } from '../../lib/operations/nodes';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import type { SolvePlan } from '../../lib/operations/plan';
import { restoreAnswerNotation } from '../../lib/operations/resultNotation';
import { listRestrictions } from '../../lib/operations/restrictions';
import { writeRealRoots } from '../../lib/operations/rootReadings';
import { listAlternatives, listRelations } from '../../lib/operations/statements';
import { substituteExpression } from '../../lib/operations/substitution';
import { createUnusedName } from '../../lib/operations/variables';
import { listScalarProperties } from '../../lib/symbols/assumptions';
import type { AlgebraClient } from './algebraClient';
import type { StepResult } from './outcome';
import { parseConditions } from './stepConditions';

/** One name for each unknown. A name that is declared as a plain integer may be used again. */
function listIntegerNames({ root, symbols }: OperationTarget, count: number): string[] {
  const usedNames = [
    ...listSymbolNames(root),
    ...symbols
      .filter(({ assumptions }) => listScalarProperties(assumptions).join() !== 'integer')
      .map(({ name }) => name),
  ];
  const names: string[] = [];
  while (names.length < count)
    names.push(createUnusedName(['n', 'k', 'm'], [...usedNames, ...names]));
  return names;
}

/** A `(relations, restrictions)` tuple for each alternative of the statement and each sign of ±. */
function createProblems(statement: Expression, conditions: Expression[]): Expression {
  const branches = listPlusMinusBranches(statement);
  const knownConditions = conditions.filter((condition) =>
    listFreeSymbols(condition).some((name) => listFreeSymbols(statement).includes(name)),
  );
  const problems = branches.flatMap(listAlternatives).map((relations) => {
    const restrictions = [...knownConditions, ...listRestrictions(createList(relations))];
    return createTuple([createList(relations), createList(restrictions)]);
  });
  return createList(problems);
}

/** Writes the two answers to an equation with ± as one, where they differ only in signs. */
function restorePlusMinus(answer: Expression, target: OperationTarget): Expression {
  const isOnlyRelation = hasPlusMinus(target.root) && listRelations(target.root).length === 1;
  const [upper, lower, third] = answer.kind === 'disjunction' ? answer.children : [];
  if (!isOnlyRelation || !upper || !lower || third) return answer;
  const merged = [mergeBranches(upper, lower), mergeBranches(lower, upper)];
  return merged.find((node) => node && !printSource(node).includes('∓')) ?? answer;
}

export async function runSolve(
  client: AlgebraClient,
  target: OperationTarget,
  plan: SolvePlan,
  call: OperationCall,
): Promise<StepResult> {
  const { variables, isolatedTerm, transform } = plan;
  const statement = plan.usesRealRoots
    ? writeRealRoots(plan.statement, client.symbols)
    : plan.statement;
  const exactParameters = {
    integer_symbols: printPython(
      createList(listIntegerNames(target, variables.length).map(createSymbol)),
    ),
    is_complex: printPython(createConstant(plan.isComplex ? 'True' : 'False')),
  };
  const { results } = await client.request('applyTransform', {
    transform,
    operands: [printPython(createProblems(statement, parseConditions(target)))],
    parameters: {
      variables: printPython(createList(variables.map(createSymbol))),
      ...(transform === 'solve' && exactParameters),
    },
  });
  const [result] = results;
  if (!result?.source) throw new TypeError('runSolve: the engine returned no source');

  const [unknown = ''] = variables;
  const readSource = (source: string): Expression =>
    isolatedTerm
      ? substituteExpression(parseSource(source), createSymbol(unknown), isolatedTerm)
      : parseSource(source);
  const written = isolatedTerm
    ? substituteExpression(plan.statement, createSymbol(unknown), isolatedTerm)
    : plan.statement;
  const note = isolatedTerm
    ? result.note?.replaceAll(unknown, formatLabelText(isolatedTerm))
    : (result.note ?? undefined);
  // The note of a restricted problem names the values that were left out, and stays with the line.
  const isRestricted = target.conditions.length > 0 || listRestrictions(statement).length > 0;
  const isRemark = isRestricted && result.integerNames.length === 0;
  const complexCall: OperationCall = {
    ...call,
    label: 'Show complex solutions',
    parameters: { ...call.parameters, [COMPLEX_PARAMETER.name]: 'true' },
  };
  return {
    ...plan,
    replacement: restorePlusMinus(
      restoreAnswerNotation(readSource(result.source), written, target),
      target,
    ),
    requiredConditions: result.conditions.map(readSource),
    integerNames: result.integerNames,
    remark: isRemark ? note : undefined,
    note: isRemark && !result.hasComplexSolutions ? plan.note : (note ?? plan.note),
    followUp: result.hasComplexSolutions ? complexCall : undefined,
  };
}
