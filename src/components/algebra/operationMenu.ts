import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Equal from 'lucide-react-native/icons/equal';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { formatLabelText } from '../../lib/edits/labelText';
import { isRelational } from '../../lib/expression/validation';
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

/** Whether `operation` heads its sheet, above anything whose height can change. */
export function isFeatured({ id }: OperationDefinition, { root }: OperationTarget): boolean {
  return id === 'solve' && isRelational(root);
}

export function listFeaturedCommands(
  operations: readonly OperationDefinition[],
  props: OperationMenuProps,
): Command[] {
  const { target, onRun, onClose } = props;
  const featured = operations.filter((operation) => isFeatured(operation, target));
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
  return [
    ...createOperationCommands(featured, props).map((command) => ({ ...command, icon: Equal })),
    ...(canShowSteps(target) ? [showSteps] : []),
    ...(canPlot(target) ? [plot] : []),
  ];
}
