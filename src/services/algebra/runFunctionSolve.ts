import { createConstant, createSymbol } from '../../lib/expression/builders';
import type { Expression } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import { withChildren } from '../../lib/expression/path';
import { hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { listFreeSymbols } from '../../lib/expression/symbols';
import { getFunctionNotation } from '../../lib/operations/functionProblem';
import { createList } from '../../lib/operations/nodes';
import { OperationError } from '../../lib/operations/operationError';
import type { FunctionSolvePlan } from '../../lib/operations/plan';
import { writeRealRoots } from '../../lib/operations/rootReadings';
import { listRelations, mapRelations } from '../../lib/operations/statements';
import type { AlgebraClient } from './algebraClient';
import type { StepResult } from './outcome';

/** Writes the `y` of each `y = …` as the problem does. An implicit solution keeps its plain `y`. */
function restoreSubjects(
  answer: Expression,
  { statement, problem }: FunctionSolvePlan,
): Expression {
  return mapRelations(answer, (relation) => {
    const [subject, value] = relation.children;
    const isExplicit =
      subject?.kind === 'symbol' &&
      problem.names.includes(subject.name) &&
      value !== undefined &&
      !listFreeSymbols(value).includes(subject.name);
    if (!isExplicit) return relation;
    const notation = getFunctionNotation(statement, subject.name, problem.variable);
    return withChildren(relation, [notation, value]);
  });
}

export async function runFunctionSolve(
  client: AlgebraClient,
  plan: FunctionSolvePlan,
): Promise<StepResult> {
  if (hasPlusMinus(plan.statement)) {
    throw new OperationError('Choose one sign of ± first, and solve each equation on its own');
  }
  const { kind, names, variable } = plan.problem;
  const statement = plan.usesRealRoots
    ? writeRealRoots(plan.statement, client.symbols)
    : plan.statement;
  const { results } = await client.request('applyTransform', {
    transform: 'solveForFunctions',
    operands: [printPython(createList(listRelations(statement)))],
    parameters: {
      functions: printPython(createList(names.map(createSymbol))),
      variable: printPython(createSymbol(variable)),
      is_recurrence: printPython(createConstant(kind === 'recurrence' ? 'True' : 'False')),
    },
  });
  const [result] = results;
  if (!result?.source) throw new TypeError('runFunctionSolve: the engine returned no source');
  return {
    ...plan,
    replacement: restoreSubjects(parseSource(result.source), plan),
    requiredConditions: result.conditions.map((source) => parseSource(source)),
    integerNames: result.integerNames,
    remark: result.note ?? undefined,
  };
}
