import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { formatLabelText } from '../../lib/edits/labelText';
import {
  getOperand,
  type OperationDefinition,
  type OperationTarget,
} from '../../lib/operations/operation';
import { hasShownField } from '../../lib/operations/parameters';
import { canPlot } from '../../lib/plot/plotDefinition';
import { canShowSteps } from '../../lib/workedSteps/canShowSteps';
import type { AlgebraTask } from '../../services/algebra/algebraTask';
import { SHOW_STEPS_TASK } from '../../services/workedSteps/walkthroughTasks';
import type { Command } from './CommandGrid';

/** What the Transform sheet and the type menu receive. */
export interface OperationMenuProps {
  readonly target: OperationTarget;
  /** Opens the operation's form, or runs it if it has no parameters. */
  readonly onChoose: (operation: OperationDefinition) => void;
  /** Closes the sheet and runs `task`. */
  readonly onRun: (task: AlgebraTask) => void;
  readonly onClose: () => void;
}

export function describeTarget(target: OperationTarget): string {
  const written = target.written ?? target;
  const operand = getOperand(written);
  return operand === written.root ? 'Whole formula' : `Selection: ${formatLabelText(operand)}`;
}

export function createOperationCommands(
  operations: readonly OperationDefinition[],
  { target, onChoose }: OperationMenuProps,
): Command[] {
  return operations.map((operation) => ({
    label: hasShownField(operation.parameters, target) ? `${operation.label}…` : operation.label,
    onPress: () => onChoose(operation),
  }));
}

export function listFeaturedCommands({ target, onRun, onClose }: OperationMenuProps): Command[] {
  const showSteps: Command = {
    label: SHOW_STEPS_TASK.label,
    icon: ListOrdered,
    onPress: () => onRun(SHOW_STEPS_TASK),
  };
  const plot: Command = {
    label: 'Plot',
    icon: ChartSpline,
    onPress() {
      onClose();
      router.navigate('./plot', { relativeToDirectory: true });
    },
  };
  return [...(canShowSteps(target) ? [showSteps] : []), ...(canPlot(target) ? [plot] : [])];
}
