import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { getCaretAfter } from '../../lib/edits/caret';
import {
  getChildSelection,
  getNextSelection,
  getParentSelection,
  getPreviousSelection,
} from '../../lib/edits/navigation';
import { findPrecedingOperator, type OperatorPosition } from '../../lib/edits/operators';
import { getSelectedExpression, type Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { speakExpression } from '../../lib/speech/speakExpression';
import type { CanvasActions } from './useCanvasActions';

interface FormulaAccessibilityProps {
  expression: Expression;
  selection: Selection | null;
  actions: CanvasActions;
  onOperatorPress: (position: OperatorPosition) => void;
  children: ReactNode;
}

interface FormulaAction {
  readonly name: string;
  readonly label: string;
  readonly run: () => void;
}

/**
 * Presents the formula to a screen reader as one adjustable element: swiping up and down moves the
 * selection through its parts, and the selection bar that follows it acts on them.
 */
export function FormulaAccessibility(props: FormulaAccessibilityProps): ReactElement {
  const { expression, selection, actions, onOperatorPress, children } = props;
  const spokenFormula = useMemo(() => speakExpression(expression), [expression]);

  function describeSelection(part: Selection | null): string {
    if (!part) return 'Nothing selected';
    const isWholeFormula = part.path === '' && !part.range;
    const spokenPart = isWholeFormula
      ? 'Whole formula'
      : speakExpression(getSelectedExpression(expression, part));
    return `${spokenPart}, selected`;
  }

  function createNavigation(
    name: string,
    label: string,
    navigate: (root: Expression, selection: Selection | null) => Selection | null,
  ): FormulaAction {
    const run = (): void => {
      const part = navigate(expression, selection);
      if (part) actions.select(part);
      // VoiceOver reads the value before React has updated it.
      AccessibilityInfo.announceForAccessibility(part ? describeSelection(part) : 'No more parts');
    };
    return { name, label, run };
  }

  function typeOverSelection(): void {
    if (!selection) actions.select({ path: '' });
    actions.startTyping();
  }

  const formulaActions: FormulaAction[] = [
    createNavigation('increment', 'Next part', getNextSelection),
    createNavigation('decrement', 'Previous part', getPreviousSelection),
    createNavigation('narrow', 'Go into this part', getChildSelection),
    createNavigation('widen', 'Go out of this part', getParentSelection),
    { name: 'activate', label: 'Type over this part', run: typeOverSelection },
  ];
  if (selection) {
    const insertAfter = (): void => {
      if (actions.setCaret(getCaretAfter(expression, selection))) actions.startTyping();
    };
    formulaActions.push({ name: 'insert', label: 'Type after this part', run: insertAfter });
  }
  const operator = selection && findPrecedingOperator(expression, selection);
  if (operator) {
    const label = 'Change the operator before this part';
    formulaActions.push({ name: 'operator', label, run: () => onOperatorPress(operator) });
  }

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    formulaActions.find(({ name }) => name === nativeEvent.actionName)?.run();
  }

  return (
    <View
      testID="formula"
      accessible
      accessibilityRole="adjustable"
      aria-label={spokenFormula}
      aria-valuetext={describeSelection(selection)}
      accessibilityActions={formulaActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runAction}
      // iOS reports a double tap here, and not as the activate action.
      onAccessibilityTap={typeOverSelection}
    >
      {children}
    </View>
  );
}
