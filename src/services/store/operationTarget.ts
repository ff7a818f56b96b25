import { shallow } from 'zustand/vanilla/shallow';
import { DefinitionError } from '../../lib/definitions/expandDefinitions';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { convertIntegerConditions } from '../../lib/document/conditions';
import type { Document } from '../../lib/document/document';
import type { Expression } from '../../lib/expression/expression';
import type { OperationTarget } from '../../lib/operations/operation';
import { resolveTarget } from '../../lib/operations/resolveTarget';
import { listEarlierEquations } from '../../lib/page/earlierEquations';
import { findRecomputeCall } from '../../lib/page/outdatedResult';
import type { EditorState } from './editorStore';

/** A resolved target keeps its identity, so that menus and previews are not computed again. */
const targetsByRoot = new WeakMap<Expression, OperationTarget>();

type EquationLister = OperationTarget['listEarlierEquations'];

const listersByDocument = new WeakMap<Document, { index: number; lister: EquationLister }>();

/** The result keeps its identity while the document and the current line do. */
function getEquationLister({ document, page, currentIndex }: EditorState): EquationLister {
  const cached = listersByDocument.get(document);
  if (cached?.index === currentIndex) return cached.lister;
  const lister: EquationLister = () => listEarlierEquations(page, currentIndex);
  listersByDocument.set(document, { index: currentIndex, lister });
  return lister;
}

function findResolvedTarget(written: OperationTarget): OperationTarget | null {
  const cached = targetsByRoot.get(written.root);
  if (cached && shallow(cached.written, written)) return cached;
  try {
    const target = resolveTarget(written);
    targetsByRoot.set(written.root, target);
    return target;
  } catch (error) {
    if (error instanceof DefinitionError) return null;
    throw error;
  }
}

/**
 * Returns what an operation would apply to now. It is null if there is no readable step, or if its
 * definitions cannot be applied, which the line's remark explains.
 */
export function getOperationTarget(state: EditorState): OperationTarget | null {
  const { session, expression, selection, premises, document, line } = state;
  if (!session || !expression) return null;
  const { definitions } = line;
  const { angleUnit } = document;
  return findResolvedTarget({
    root: expression,
    selection,
    ...premises,
    angleUnit,
    definitions,
    listEarlierEquations: getEquationLister(state),
  });
}

/** The line above an outdated result, as the target on which to compute that result again. */
export function getRecomputeTarget({ line, document }: EditorState): OperationTarget | null {
  const call = findRecomputeCall(line);
  const root = line.above && getStepExpression(line.above.step);
  if (!call || !line.above || !root) return null;
  return findResolvedTarget({
    root,
    selection: call.selection,
    ...convertIntegerConditions(line.above),
    angleUnit: document.angleUnit,
    definitions: line.definitions,
  });
}
